import { requireSchoolRow } from "../access/policy.js";
import { buildSearchSql } from "../database/search.js";
import { emptySql, sql } from "../database/sql.js";
import { ValidationError } from "../http/errors.js";
import { PAGE_SIZE, toPage } from "../http/pagination.js";

/** Every student of the school, deleted ones included. A leaver has no class today or later. */
function buildStudentsSql(actor) {
  return sql`
    SELECT s.id, s.school_id, s.full_name, s.external_id, s.ends_on + 1 AS left_on,
           s.archived_at IS NOT NULL AS deleted,
           (SELECT label FROM classes WHERE id = s.class_id) AS class_label,
           NOT EXISTS (SELECT FROM enrolments WHERE student_id = s.id AND dates && daterange(${actor.today}, NULL))
             AS has_left
    FROM students_on(${actor.today}) s
    WHERE s.school_id = ${actor.schoolId}`;
}

export async function listLeavers(db, actor, { search, cursor }) {
  const rows = await db.queryRows(sql`
    SELECT * FROM (${buildStudentsSql(actor)}) s
    WHERE has_left AND ${buildSearchSql(sql`concat_ws(' ', full_name, external_id)`, search)}
      ${cursor ? sql`AND (full_name, id) > (${cursor[0]}, ${cursor[1]})` : emptySql}
    ORDER BY full_name, id
    LIMIT ${PAGE_SIZE + 1}`);
  return toPage(rows, (leaver) => [leaver.full_name, leaver.id]);
}

export async function requireStudent(db, actor, studentId) {
  return requireSchoolRow(
    actor,
    await db.queryRow(sql`${buildStudentsSql(actor)} AND s.id = ${studentId}`),
  );
}

export async function requireLeaver(db, actor, studentId) {
  const student = await requireStudent(db, actor, studentId);
  if (!student.has_left)
    throw new ValidationError({ id: "This student hasn't left the school" }, "student_enrolled");
  return student;
}

export async function getLeaver(db, actor, studentId) {
  const leaver = await requireLeaver(db, actor, studentId);
  const counts = await db.queryRow(sql`
    SELECT (SELECT count(*) FROM guardians WHERE student_id = ${studentId}) AS guardians,
           (SELECT count(*) FROM attendance_marks WHERE student_id = ${studentId}) AS marks,
           (SELECT count(*) FROM diary_receipts r JOIN guardians g ON g.id = r.guardian_id
            WHERE g.student_id = ${studentId}) AS receipts,
           count(*) AS messages, count(DISTINCT m.photo_key) AS photos
    FROM chat_messages m JOIN chat_threads t ON t.id = m.thread_id
    WHERE t.student_id = ${studentId}`);
  return { ...leaver, counts };
}
