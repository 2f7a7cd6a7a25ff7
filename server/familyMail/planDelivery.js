import { addMilliseconds, MINUTE_MS } from "@chalkpost/rules/durations.js";
import { sql } from "../database/sql.js";
import { LINK_LIFETIME_MS } from "./links.js";

export const UNREAD_DELAY_MS = 5 * MINUTE_MS;

/** An unread mail silences the thread only while its link works, so one lost mail does not cut a family off. */
async function planChatMail(db, mail) {
  const firstUnread = await db.queryRow(sql`
    SELECT m.seq, m.created_at
    FROM chat_threads t
    JOIN chat_messages m ON m.thread_id = t.id AND m.seq > t.parent_read_seq AND m.sender_role = 'staff'
    WHERE t.id = ${mail.thread_id} AND NOT EXISTS (
      SELECT FROM family_mails earlier
      WHERE earlier.thread_id = t.id AND earlier.user_id = ${mail.user_id}
        AND earlier.first_seq > t.parent_read_seq
        AND earlier.sent_at > ${addMilliseconds(mail.due_at, -LINK_LIFETIME_MS)})
    ORDER BY m.seq LIMIT 1`);
  if (!firstUnread) return null;
  return {
    ...mail,
    first_seq: firstUnread.seq,
    due_at: addMilliseconds(firstUnread.created_at, UNREAD_DELAY_MS),
  };
}

/** An absence mail is sent only if it is still true and differs from what the recipient was last told. */
async function planAbsenceMail(db, mail, item) {
  const lastMail = await db.queryRow(sql`
    SELECT kind FROM family_mails
    WHERE user_id = ${mail.user_id} AND item_id = ${mail.item_id} AND sent_at IS NOT NULL
    ORDER BY sent_at DESC, id DESC LIMIT 1`);
  const announcesAbsence = mail.kind === "absence";
  const wasToldAbsent = lastMail?.kind === "absence";
  return announcesAbsence === item.isAbsent && announcesAbsence !== wasToldAbsent ? mail : null;
}

/** Returns `mail` with its due_at and first_seq brought up to date, or null if it is no longer needed. */
export function planDelivery(db, mail, item) {
  switch (mail.kind) {
    case "message":
      return planChatMail(db, mail);
    case "absence":
    case "absence_cleared":
      return planAbsenceMail(db, mail, item);
    case "reminder":
      return item.isSeen ? null : mail;
    default:
      return mail;
  }
}
