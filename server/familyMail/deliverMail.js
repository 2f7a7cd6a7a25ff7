import { addMilliseconds, HOUR_MS, SECOND_MS } from "@chalkpost/rules/durations.js";
import { sql } from "../database/sql.js";
import { isRecipientRefusal } from "../mail/smtpMailer.js";
import { composeMail } from "./composeMail.js";
import { findMailItem } from "./items.js";
import { createLinkUrl } from "./links.js";
import { planDelivery } from "./planDelivery.js";
import { getRecipient, setUnreachable } from "./recipients.js";

const MAX_RETRY_DELAY_MS = HOUR_MS;

function setDueTime(db, mail, dueAt) {
  return db.execute(sql`UPDATE family_mails SET due_at = ${dueAt} WHERE id = ${mail.id}`);
}

/** A mail that was sent before keeps its row, so that its links still lead to the mail settings. */
function cancelMail(db, mail) {
  return mail.sent_at
    ? setDueTime(db, mail, null)
    : db.execute(sql`DELETE FROM family_mails WHERE id = ${mail.id}`);
}

async function sendMail(context, mail, recipient, item) {
  const { db, clock, mailer } = context;
  const message = composeMail(mail, recipient, item, await createLinkUrl(context, mail));
  let isRefused = false;
  try {
    await mailer.send(message);
  } catch (error) {
    if (!isRecipientRefusal(error)) throw error;
    isRefused = true;
  }
  await db.runTransaction(async (tx) => {
    await tx.execute(sql`
      UPDATE family_mails SET due_at = NULL, sent_at = ${clock.now()}, first_seq = ${mail.first_seq}
      WHERE id = ${mail.id}`);
    await setUnreachable(tx, mail, "refused", isRefused);
  });
}

async function attemptDelivery(context, mail) {
  const { db, clock } = context;
  const now = clock.now();
  const recipient = await getRecipient(db, mail, now);
  const item = recipient?.is_school_mailing && (await findMailItem(db, mail, recipient, now));
  if (!item) return cancelMail(db, mail);

  // A sent mail is due again only because its recipient asked for a new link.
  if (mail.sent_at) return sendMail(context, mail, recipient, item);

  const plannedMail = !recipient.is_unsubscribed && (await planDelivery(db, mail, item));
  if (!plannedMail) return cancelMail(db, mail);
  if (plannedMail.due_at > now) return setDueTime(db, mail, plannedMail.due_at);
  return sendMail(context, plannedMail, recipient, item);
}

/** Sends, postpones or cancels one due row of family_mails. A failure is retried with exponential backoff. */
export async function deliverMail(context, mail) {
  try {
    await attemptDelivery(context, mail);
  } catch (error) {
    context.logger.warn({ err: error }, "family mail failed and will be retried");
    const delayMs = Math.min(2 ** (mail.failure_count + 1) * SECOND_MS, MAX_RETRY_DELAY_MS);
    await context.db.execute(sql`
      UPDATE family_mails
      SET failure_count = failure_count + 1, due_at = ${addMilliseconds(context.clock.now(), delayMs)}
      WHERE id = ${mail.id}`);
  }
}
