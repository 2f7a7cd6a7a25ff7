import { sql } from "../database/sql.js";

/** For each notification kind except "message", the function in 008_access.sql that lists who may see its item. */
export const AUDIENCE_FUNCTIONS = {
  diary: sql`diary_audience`,
  reminder: sql`diary_audience`,
  activity: sql`activity_audience`,
  broadcast: sql`broadcast_audience`,
  absence: sql`absence_audience`,
  absence_cleared: sql`absence_audience`,
};

/** Selects the guardian_id and student_id of each guardian row through which the recipient may see `mail`'s item. */
export function buildMailAudienceSql(mail, now) {
  if (mail.kind === "message") {
    return sql`
      SELECT t.guardian_id, t.student_id
      FROM chat_threads t JOIN thread_access(${now}) access ON access.thread_id = t.id
      WHERE t.id = ${mail.thread_id} AND access.parent_user_id = ${mail.user_id}`;
  }
  return sql`
    SELECT guardian_id, student_id FROM ${AUDIENCE_FUNCTIONS[mail.kind]}(${now})
    WHERE item_id = ${mail.item_id} AND parent_user_id = ${mail.user_id}`;
}
