import { sql } from "../database/sql.js";
import { buildJobSql } from "../jobs/enqueueJob.js";

/**
 * The WITH queries that recordNotifications runs, for use inside a larger statement. That statement
 * must read `delivery`, which enqueues the job and has no row when nobody is notified.
 */
export function buildNotificationQueriesSql({ kind, recipients, now }) {
  const jobSql = buildJobSql("deliver_notifications", sql`json_build_object('ids', json_agg(id))`);
  return sql`
    notification AS (
      INSERT INTO notifications (user_id, role, item_id, kind, created_at)
      SELECT DISTINCT user_id, role, item_id, ${kind}::text, ${now}::timestamptz
      FROM (${recipients}) recipient
      WHERE user_id IS NOT NULL
      RETURNING id
    ),
    delivery AS (SELECT count(*) AS notification_count, ${jobSql} FROM notification HAVING count(*) > 0)`;
}

/**
 * Records, in the action's transaction, one notification per distinct row of the `recipients` query
 * (columns user_id, role, item_id; a null user_id is skipped). Delivery follows the commit.
 * Returns the number recorded.
 */
export async function recordNotifications(tx, { kind, recipients, now }) {
  const delivery = await tx.queryRow(
    sql`WITH ${buildNotificationQueriesSql({ kind, recipients, now })} SELECT * FROM delivery`,
  );
  return delivery?.notification_count ?? 0;
}
