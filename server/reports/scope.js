import { getAssignedClassIds, requireClassAccess, requireSchoolRow } from "../access/policy.js";
import { emptySql, sql } from "../database/sql.js";
import { ForbiddenError } from "../http/errors.js";

/**
 * Whether the actor may report on the attendance_sessions row `session`. Admins read the whole
 * school. Teachers read, in their current classes, the registers that they teach or have saved.
 */
export function buildIsReadableSql(actor) {
  if (actor.isAdmin) return sql`session.school_id = ${actor.schoolId}`;
  return sql`session.class_id = ANY (${getAssignedClassIds(actor)}) AND (
    EXISTS (
      SELECT FROM current_assignments(${actor.now}) assignment
      WHERE assignment.staff_id = ${actor.userId} AND assignment.class_id = session.class_id
        AND coalesce(assignment.covers_staff_id, assignment.staff_id) = CASE session.mode
          WHEN 'day' THEN (SELECT class_teacher_id FROM class_teachers WHERE class_id = session.class_id)
          ELSE (SELECT teacher_id FROM periods WHERE id = session.period_id) END)
    OR EXISTS (SELECT FROM attendance_revisions WHERE session_id = session.id AND saved_by = ${actor.userId}))`;
}

/** Selects the marks that match `filter` and that the actor may read, each with its register's columns. */
export function buildMarksSql(actor, filter) {
  return sql`
    SELECT session.*, mark.student_id, mark.status, mark.note
    FROM (${buildSessionsSql(actor, filter)}) session
    JOIN attendance_marks mark ON mark.session_id = session.id
    ${filter.student_id ? sql`WHERE mark.student_id = ${filter.student_id}` : emptySql}`;
}

/** Selects the registers that match `filter`, its student_id aside, and that the actor may read. */
export function buildSessionsSql(actor, filter) {
  return sql`
    SELECT * FROM attendance_sessions session
    WHERE session.date BETWEEN ${filter.from} AND ${filter.to} AND session.mode = ${filter.mode}
      ${filter.class_id ? sql`AND session.class_id = ${filter.class_id}` : emptySql}
      AND ${buildIsReadableSql(actor)}`;
}

async function requireClassLabel(db, actor, classId) {
  if (!actor.isAdmin) await requireClassAccess(db, actor, classId);
  const row = await db.queryRow(sql`SELECT school_id, label FROM classes WHERE id = ${classId}`);
  return requireSchoolRow(actor, row).label;
}

async function requireStudentName(db, actor, studentId) {
  const student = await db.queryRow(sql`
    SELECT school_id, full_name, EXISTS (
      SELECT FROM attendance_marks mark JOIN attendance_sessions session ON session.id = mark.session_id
      WHERE mark.student_id = student.id AND ${buildIsReadableSql(actor)}
    ) AS has_readable_marks
    FROM students student WHERE id = ${studentId}`);
  requireSchoolRow(actor, student);
  if (!actor.isAdmin && !student.has_readable_marks)
    throw new ForbiddenError("This student isn't in any of your registers");
  return student.full_name;
}

/** Checks the actor's access to the class and student that `filter` names, and returns their names. */
export async function requireReportScope(db, actor, { class_id: classId, student_id: studentId }) {
  return {
    class_label: classId ? await requireClassLabel(db, actor, classId) : null,
    student_name: studentId ? await requireStudentName(db, actor, studentId) : null,
  };
}
