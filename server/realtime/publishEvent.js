import { sql } from "../database/sql.js";

export const EVENT_CHANNEL = "chalkpost_events";

export function buildEventSql(type, payload) {
  return sql`pg_notify(${EVENT_CHANNEL}, ${JSON.stringify({ type, payload })})`;
}

/**
 * Sends an event to every server process when `tx` commits. `payload` holds ids only, because
 * NOTIFY fails at 8,000 bytes.
 */
export function publishEvent(tx, type, payload) {
  return tx.execute(sql`SELECT ${buildEventSql(type, payload)}`);
}

/** The expression that publishDataChange runs, for use inside a larger statement. */
export function buildDataChangeSql({ schoolId, classId = null, userId = null, topics }) {
  return buildEventSql("data.changed", { schoolId, classId, userId, topics });
}

/**
 * Makes the apps of `change.schoolId` refetch the queries tagged with `change.topics`.
 * `classId` narrows that to the class's teachers and the admins, `userId` to one member of staff.
 */
export function publishDataChange(tx, change) {
  return tx.execute(sql`SELECT ${buildDataChangeSql(change)}`);
}

/** Makes every process reload the access of the sockets of `userId`, or of all staff of `schoolId`. */
export function publishAccessChange(tx, { userId, schoolId }) {
  return publishEvent(tx, "access.changed", { userId, schoolId });
}
