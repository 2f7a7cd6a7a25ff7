import { sql } from "../../../../server/database/sql.js";
import { waitUntil } from "../../../support/waitUntil.js";

// Other lock waits are left out: any commit may wait for the server-wide NOTIFY lock.
export const BLOCKED_SESSIONS_SQL = sql`
  SELECT FROM pg_stat_activity
  WHERE datname = current_database() AND wait_event IN ('relation', 'advisory')`;

/**
 * Calls `startWork`, holds that work at its first write to the `tableSql` table while `whileBlocked`
 * runs, and resolves to the result of `startWork`.
 */
export async function pauseAtWrite({ db }, tableSql, { startWork, whileBlocked }) {
  let result = null;
  await db.runTransaction(async (tx) => {
    await tx.execute(sql`LOCK TABLE ${tableSql} IN SHARE MODE`);
    result = startWork();
    await waitUntil(() => db.execute(BLOCKED_SESSIONS_SQL));
    await whileBlocked();
  });
  return result;
}
