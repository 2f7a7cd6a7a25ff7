import { addMilliseconds, MINUTE_MS } from "@chalkpost/rules/durations.js";
import { sql } from "../database/sql.js";
import { enqueueJob, JOB_PRIORITY } from "../jobs/enqueueJob.js";
import { deliverMail } from "./deliverMail.js";

// The mails of a batch are sent concurrently, each on its own SMTP connection.
const BATCH_SIZE = 4;
// The lock's transaction is idle during a batch, so this exceeds the mailer's timeouts.
const LOCK_TIMEOUT_MS = 2 * MINUTE_MS;

function enqueueSender(db, key, delayMs) {
  return enqueueJob(db, "send_family_mail", {}, { key, delayMs, priority: JOB_PRIORITY.bulkMail });
}

/** Call in the transaction that queues a mail, or after its commit. */
export function enqueueImmediateSend(db) {
  return enqueueSender(db, "send_family_mail:immediate", 0);
}

/** How many more attempts settings.mailPerMinute allows in the minute up to `now`, and when the next is allowed. */
async function getAllowance({ db, settings }, now) {
  const attempts = await db.queryRow(sql`
    SELECT count(*) AS attempt_count, min(created_at) AS oldest_at
    FROM family_links WHERE created_at > ${addMilliseconds(now, -MINUTE_MS)}`);
  const remainingCount = Math.max(settings.mailPerMinute - attempts.attempt_count, 0);
  return {
    remainingCount,
    nextAllowedAt: remainingCount > 0 ? now : addMilliseconds(attempts.oldest_at, MINUTE_MS),
  };
}

// Whether a mail is needed depends on earlier mails about the same item, so those are never concurrent.
function keepFirstPerItem(mails) {
  const keys = mails.map((mail) => `${mail.user_id} ${mail.thread_id ?? mail.item_id}`);
  return mails.filter((mail, index) => keys.indexOf(keys[index]) === index);
}

async function sendBatch(context) {
  const now = context.clock.now();
  const { remainingCount } = await getAllowance(context, now);
  // Absence notices and requested links go ahead of a backlog.
  const mails = await context.db.queryRows(sql`
    SELECT * FROM family_mails WHERE due_at <= ${now}
    ORDER BY (kind IN ('absence', 'absence_cleared') OR sent_at IS NOT NULL) DESC, due_at, id
    LIMIT ${Math.min(remainingCount, BATCH_SIZE)}`);
  const results = await Promise.allSettled(
    keepFirstPerItem(mails).map((mail) => deliverMail(context, mail)),
  );
  const failure = results.find(({ status }) => status === "rejected");
  if (failure) throw failure.reason;
}

async function scheduleNextBatch(context) {
  const { db, clock } = context;
  const { due_at: dueAt } = await db.queryRow(sql`SELECT min(due_at) AS due_at FROM family_mails`);
  if (!dueAt) return;
  const now = clock.now();
  const { nextAllowedAt } = await getAllowance(context, now);
  await enqueueSender(db, "send_family_mail:timer", Math.max(dueAt, nextAllowedAt) - now);
}

/**
 * Sends one batch. The advisory lock admits one sender across all processes, so the pace holds and a
 * slow mail server occupies one worker, leaving the others to password mail. A crash releases the lock.
 */
export async function sendDueMail(context) {
  const wasLockAcquired = await context.db.runTransaction(
    async (tx) => {
      const lock = await tx.queryRow(
        sql`SELECT pg_try_advisory_xact_lock(hashtext('chalkpost.family_mail')) AS is_acquired`,
      );
      if (lock.is_acquired) await sendBatch(context);
      return lock.is_acquired;
    },
    { idleTimeoutMs: LOCK_TIMEOUT_MS },
  );
  if (wasLockAcquired) await scheduleNextBatch(context);
}
