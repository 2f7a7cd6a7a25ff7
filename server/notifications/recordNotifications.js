import { sql } from "../database/sql.js";
import { enqueueJob } from "../jobs/enqueueJob.js";

/**
 * Records, in the action's transaction, one notification per distinct row of the `recipients` query
 * (columns user_id, role, item_id; a null user_id is skipped). Delivery follows the commit.
 * Returns the number recorded.
 */
export async function recordNotifications(tx, { kind, recipients, now }) {
  const rows = await tx.queryRows(sql`
    INSERT INTO notifications (user_id, role, item_id, kind, created_at)
    SELECT DISTINCT user_id, role, item_id, ${kind}::text, ${now}::timestamptz
    FROM (${recipients}) recipient
    WHERE user_id IS NOT NULL
    RETURNING id`);
  if (rows.length > 0)
    await enqueueJob(tx, "deliver_notifications", { ids: rows.map((row) => row.id) });
  return rows.length;
}
