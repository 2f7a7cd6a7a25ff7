import { sql } from "../database/sql.js";

/**
 * A condition that a notification from `schoolId` can reach the parent `userIdSql`: they are signed
 * in to the parent app, or the school mails families and their address takes its mail.
 */
export function buildIsReachableSql(schoolId, userIdSql) {
  return sql`(
    EXISTS (SELECT FROM sessions WHERE user_id = ${userIdSql} AND role = 'parent')
    OR ((SELECT family_mail FROM schools WHERE id = ${schoolId})
        AND NOT EXISTS (SELECT FROM unreachable_addresses WHERE user_id = ${userIdSql} AND school_id = ${schoolId})))`;
}
