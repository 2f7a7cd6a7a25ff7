import { sql } from "../database/sql.js";

/** Everything that a plan depends on, as ordered JSON text. One statement reads one consistent state. */
function buildSnapshotSql({ schoolId, today }) {
  return sql`
    WITH snapshot AS MATERIALIZED (SELECT json_build_object(
      'today', ${today}::date,
      'classes', ARRAY(SELECT to_json(item) FROM (
        SELECT id, label FROM classes WHERE school_id = ${schoolId} AND archived_on IS NULL ORDER BY id) item),
      'students', ARRAY(SELECT to_json(item) FROM (
        SELECT id, full_name, external_id, archived_at IS NOT NULL AS archived, class_id, roll_no, starts_on, ends_on
        FROM students_on(${today}) WHERE school_id = ${schoolId} ORDER BY id) item),
      'enrolments', ARRAY(SELECT to_json(item) FROM (
        SELECT student_id, class_id, roll_no, starts_on FROM enrolments
        WHERE school_id = ${schoolId} AND dates && daterange(${today}, NULL) ORDER BY student_id, starts_on) item),
      'guardians', ARRAY(SELECT to_json(item) FROM (
        SELECT id, student_id, name, relation, phone, restricted, archived_at IS NOT NULL AS archived,
               (SELECT email FROM users WHERE id = parent_user_id) AS email
        FROM guardians WHERE school_id = ${schoolId} ORDER BY id) item),
      'staff', ARRAY(SELECT to_json(item) FROM (
        SELECT display_name, email, active FROM staff_users WHERE school_id = ${schoolId} ORDER BY id) item),
      'assignments', ARRAY(SELECT to_json(item) FROM (
        SELECT class_id, role, (SELECT email FROM users WHERE id = staff_id) AS email
        FROM teacher_assignments WHERE school_id = ${schoolId} AND covers_staff_id IS NULL ORDER BY id) item),
      'periods', ARRAY(SELECT to_json(item) FROM (
        SELECT class_id, weekday, index, subject, left(starts::text, 5) AS starts, left(ends::text, 5) AS ends,
               (SELECT email FROM users WHERE id = teacher_id) AS email
        FROM periods WHERE school_id = ${schoolId} AND archived_at IS NULL ORDER BY id) item)
    )::text AS json_text)`;
}

const SELECT_HASH = sql`SELECT sha256(convert_to(json_text, 'UTF8')) AS hash`;

/** Selects `hash` and the parsed `roster`. */
export function buildRosterSql(actor) {
  return sql`${buildSnapshotSql(actor)} ${SELECT_HASH}, json_text::json AS roster FROM snapshot`;
}

export async function getRosterHash(db, actor) {
  const { hash } = await db.queryRow(sql`${buildSnapshotSql(actor)} ${SELECT_HASH} FROM snapshot`);
  return hash;
}
