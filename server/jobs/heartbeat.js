import { sql } from "../database/sql.js";

const HEARTBEAT_INTERVAL_MS = 5000;
const EXPIRY_TIME_SQL = sql`now() - interval '30 seconds'`;

/** graphile-worker itself unlocks the jobs of a dead process only after four hours. */
async function unlockAbandonedJobs(db) {
  await db.execute(sql`DELETE FROM job_runners WHERE heartbeat_at < ${EXPIRY_TIME_SQL}`);
  await db.execute(sql`
    SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
    FROM graphile_worker.jobs
    WHERE locked_at < ${EXPIRY_TIME_SQL} AND locked_by NOT IN (SELECT id FROM job_runners)
    HAVING count(*) > 0`);
}

/** An interrupted job that was replaced under its key has no attempts left, and would never be deleted. */
function deleteExhaustedJobs(db) {
  return db.execute(sql`
    SELECT FROM graphile_worker.complete_jobs(ARRAY(
      SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts AND locked_by IS NULL))`);
}

/** Records that `runnerId` is alive, and cleans up after runners that no longer do so. */
export async function recordHeartbeat(db, runnerId) {
  await db.execute(sql`
    INSERT INTO job_runners (id, heartbeat_at) VALUES (${runnerId}, now())
    ON CONFLICT (id) DO UPDATE SET heartbeat_at = now()`);
  await unlockAbandonedJobs(db);
  await deleteExhaustedJobs(db);
}

/** Returns a function that stops the heartbeat. */
export function startHeartbeat({ db, logger }, runnerId) {
  let pendingHeartbeat = null;

  function sendHeartbeat() {
    pendingHeartbeat ??= recordHeartbeat(db, runnerId)
      .catch((error) => logger.warn({ err: error }, "job heartbeat failed"))
      .finally(() => {
        pendingHeartbeat = null;
      });
  }

  sendHeartbeat();
  const timer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  return function stopHeartbeat() {
    clearInterval(timer);
    return pendingHeartbeat;
  };
}
