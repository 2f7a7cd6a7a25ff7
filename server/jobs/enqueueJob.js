import { sql } from "../database/sql.js";

// Lower values run first.
export const JOB_PRIORITY = { passwordMail: -10, normal: 0, bulkMail: 10 };

/** The expression that enqueueJob runs, for use inside a larger statement. `payloadSql` yields JSON. */
export function buildJobSql(
  name,
  payloadSql,
  { delayMs = 0, priority = JOB_PRIORITY.normal, key = null, keepRunTime = false } = {},
) {
  return sql`(graphile_worker.add_job(
    ${name}, (${payloadSql})::json,
    run_at => now() + ${delayMs}::float8 * interval '1 millisecond',
    priority => ${priority}::integer,
    job_key => ${key},
    job_key_mode => ${keepRunTime ? "preserve_run_at" : "replace"})).id`;
}

/**
 * Adds a job in the caller's transaction. `payload` holds ids only: the job reads current data.
 * A pending job with the same `options.key` is replaced, keeping its run time if `keepRunTime` is set.
 */
export function enqueueJob(tx, name, payload, options) {
  return tx.execute(sql`SELECT ${buildJobSql(name, JSON.stringify(payload), options)}`);
}
