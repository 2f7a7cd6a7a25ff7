import { sql } from "../database/sql.js";
import { AUDIENCE_FUNCTIONS } from "./audiences.js";
import { UNREAD_DELAY_MS } from "./planDelivery.js";
import { enqueueImmediateSend } from "./sendDueMail.js";

function insertItemMails(db, kind, notificationIds, now) {
  return db.execute(sql`
    INSERT INTO family_mails (notification_id, school_id, user_id, guardian_id, kind, item_id, created_at, due_at)
    SELECT n.id, g.school_id, n.user_id, g.id, n.kind, n.item_id, ${now}, ${now}
    FROM notifications n
    CROSS JOIN LATERAL (
      SELECT guardian_id FROM ${AUDIENCE_FUNCTIONS[kind]}(${now})
      WHERE item_id = n.item_id AND parent_user_id = n.user_id LIMIT 1
    ) audience
    JOIN guardians g ON g.id = audience.guardian_id
    JOIN schools school ON school.id = g.school_id AND school.family_mail
    WHERE n.id = ANY (${notificationIds})
    ORDER BY n.id
    ON CONFLICT DO NOTHING`);
}

// The key includes parent_read_seq, so a run of unread messages shares one waiting row.
function insertChatMails(db, notificationIds, now) {
  return db.execute(sql`
    INSERT INTO family_mails (school_id, user_id, guardian_id, kind, thread_id, read_seq, first_seq, created_at, due_at)
    SELECT t.school_id, n.user_id, t.guardian_id, 'message', t.id, t.parent_read_seq, min(m.seq), ${now},
           min(m.created_at) + ${UNREAD_DELAY_MS}::float8 * interval '1 millisecond'
    FROM notifications n
    JOIN chat_messages m ON m.id = n.item_id
    JOIN chat_threads t ON t.id = m.thread_id AND m.seq > t.parent_read_seq
    JOIN schools school ON school.id = t.school_id AND school.family_mail
    WHERE n.id = ANY (${notificationIds})
    GROUP BY t.id, n.user_id
    ORDER BY t.id, n.user_id
    ON CONFLICT DO NOTHING`);
}

/** Queues the mails owed for `notifications`, with one statement per kind. A repeated call adds none. */
export async function enqueueFamilyMail({ db, clock }, notifications) {
  const parentNotifications = notifications.filter(({ role }) => role === "parent");
  let queuedCount = 0;
  for (const kind of new Set(parentNotifications.map((notification) => notification.kind))) {
    const ids = parentNotifications
      .filter((notification) => notification.kind === kind)
      .map(({ id }) => id);
    queuedCount += await (kind === "message"
      ? insertChatMails(db, ids, clock.now())
      : insertItemMails(db, kind, ids, clock.now()));
  }
  if (queuedCount > 0) await enqueueImmediateSend(db);
}
