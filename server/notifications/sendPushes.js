import { shouldAlert } from "@chalkpost/rules/notifications.js";
import { sql } from "../database/sql.js";
import { getUtcOffsets } from "../schools/timeZones.js";
import { buildVisibleNotificationsSql } from "./visibleNotifications.js";

/**
 * The server's side of PushChannel is `{ send(token, push): Promise }`, where `push` is
 * `{ kind, item_id, class_id, thread_id, guardian_id, title, body }`. A rejection retries the whole
 * job, so devices drop repeats by `item_id`.
 */
export async function sendPushes({ db, clock, pushChannel }, notifications) {
  const now = clock.now();
  const rows = await db.queryRows(sql`
    SELECT visible.*, school.timezone, staff.notify_chat, staff.notify_school_broadcasts, staff.notify_class_broadcasts,
           staff.quiet_starts, staff.quiet_ends,
           coalesce(staff.push_tokens, ARRAY(
             SELECT push_token FROM sessions WHERE user_id = visible.user_id AND role = 'parent' AND push_token IS NOT NULL
           )) AS push_tokens
    FROM (${buildVisibleNotificationsSql(now)} WHERE n.id = ANY (${notifications.map(({ id }) => id)})) visible
    LEFT JOIN staff_users staff ON visible.role = 'staff' AND staff.id = visible.user_id
    LEFT JOIN schools school ON school.id = staff.school_id
    ORDER BY visible.id`);

  for (const row of rows) {
    if (row.role === "staff" && !shouldAlert(row, row, getUtcOffsets(row.timezone, now), now))
      continue;
    const { kind, item_id, class_id, thread_id, guardian_id, title, body } = row;
    await Promise.all(
      row.push_tokens.map((token) =>
        pushChannel.send(token, { kind, item_id, class_id, thread_id, guardian_id, title, body }),
      ),
    );
  }
}
