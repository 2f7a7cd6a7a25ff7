import { SECOND_MS } from "@chalkpost/rules/durations.js";
import { shouldAlert } from "@chalkpost/rules/notifications.js";
import { sql } from "../database/sql.js";
import { enqueueJob } from "../jobs/enqueueJob.js";
import { getUtcOffsets } from "../schools/timeZones.js";
import { buildVisibleNotificationsSql } from "./visibleNotifications.js";

const FIRST_RETRY_DELAY_MS = 10 * SECOND_MS;

/** The notifications of `notificationIds` that are still visible and not silenced, with their push_tokens. */
async function listDuePushes({ db, clock }, notificationIds) {
  const now = clock.now();
  const rows = await db.queryRows(sql`
    SELECT visible.*, school.timezone, staff.notify_chat, staff.notify_school_broadcasts, staff.notify_class_broadcasts,
           staff.quiet_starts, staff.quiet_ends,
           coalesce(staff.push_tokens, ARRAY(
             SELECT push_token FROM sessions WHERE user_id = visible.user_id AND role = 'parent' AND push_token IS NOT NULL
           )) AS push_tokens
    FROM (${buildVisibleNotificationsSql(now)} WHERE n.id = ANY (${notificationIds})) visible
    LEFT JOIN staff_users staff ON visible.role = 'staff' AND staff.id = visible.user_id
    LEFT JOIN schools school ON school.id = staff.school_id
    ORDER BY visible.id`);
  return rows.filter(
    (row) => row.role === "parent" || shouldAlert(row, row, getUtcOffsets(row.timezone, now), now),
  );
}

/**
 * The server's side of PushChannel is `{ send(token, push): Promise }`, where `push` is
 * `{ kind, item_id, class_id, thread_id, guardian_id, title, body }`. A rejection retries the push
 * on all of that recipient's devices, so devices drop repeats by `item_id`.
 */
function sendToDevices(pushChannel, row) {
  const { kind, item_id, class_id, thread_id, guardian_id, title, body } = row;
  const push = { kind, item_id, class_id, thread_id, guardian_id, title, body };
  return Promise.all(row.push_tokens.map((token) => pushChannel.send(token, push)));
}

/** A failed push gets a job of its own, so it neither blocks nor repeats the other recipients'. */
export async function sendPushes(context, notifications) {
  const { db, logger, pushChannel } = context;
  const notificationIds = notifications.map(({ id }) => id);
  for (const row of await listDuePushes(context, notificationIds)) {
    try {
      await sendToDevices(pushChannel, row);
    } catch (error) {
      logger.warn({ err: error }, "push failed and will be retried");
      await enqueueJob(
        db,
        "retry_push",
        { notificationId: row.id },
        { delayMs: FIRST_RETRY_DELAY_MS },
      );
    }
  }
}

export async function retryPush(context, { notificationId }) {
  const [row] = await listDuePushes(context, [notificationId]);
  if (row && context.pushChannel) await sendToDevices(context.pushChannel, row);
}
