import { sql } from "../../../../server/database/sql.js";
import { waitUntil } from "../../../support/waitUntil.js";

const BLOCKED_WRITES_SQL = sql`
  SELECT FROM pg_locks
  WHERE NOT granted AND mode = 'RowExclusiveLock' AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`;

/**
 * Calls `startWork`, holds that work at its first write to the `tableSql` table while `whileBlocked`
 * runs, and resolves to the result of `startWork`.
 */
export async function pauseAtWrite({ db }, tableSql, { startWork, whileBlocked }) {
  let result = null;
  await db.runTransaction(async (tx) => {
    await tx.execute(sql`LOCK TABLE ${tableSql} IN SHARE MODE`);
    result = startWork();
    await waitUntil(() => tx.execute(BLOCKED_WRITES_SQL));
    await whileBlocked();
  });
  return result;
}
