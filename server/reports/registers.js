import { countTotals, indexMarks } from "@chalkpost/rules/attendance.js";
import { requireSchoolRow } from "../access/policy.js";
import { TOTALS_SQL } from "../attendance/totalsSql.js";
import { emptySql, sql } from "../database/sql.js";
import { ForbiddenError } from "../http/errors.js";
import { PAGE_SIZE, toPage } from "../http/pagination.js";
import { buildIsReadableSql, buildMarksSql, buildSessionsSql } from "./scope.js";

/** A page of registers, newest first. With `filter.student_id`, each has that student's status and note. */
export async function listRegisters(db, actor, { cursor, marks, ...filter }) {
  const buildSourceSql = filter.student_id ? buildMarksSql : buildSessionsSql;
  const rows = await db.queryRows(sql`
    SELECT session.*,
           (SELECT label FROM classes WHERE id = session.class_id) AS class_label,
           (SELECT display_name FROM staff_users WHERE id = session.taken_by) AS taken_by_name,
           (SELECT count(*) FROM attendance_revisions WHERE session_id = session.id) AS revision_count,
           (SELECT ${TOTALS_SQL} FROM attendance_marks WHERE session_id = session.id) AS totals
    FROM (${buildSourceSql(actor, filter)}) session
    WHERE ${filter.student_id && marks === "not_present" ? sql`status <> 'present'` : sql`true`}
      ${cursor ? sql`AND (date, coalesce(period_index, 0), id) < (${cursor[0]}, ${cursor[1]}, ${cursor[2]})` : emptySql}
    ORDER BY date DESC, coalesce(period_index, 0) DESC, id DESC
    LIMIT ${PAGE_SIZE + 1}`);
  return toPage(rows, (row) => [row.date, row.period_index ?? 0, row.id]);
}

/** The marks of `revision` that differ from `previousRevision`, or from a plain "present" if it is the first. */
function listChanges(students, revision, previousRevision) {
  const marks = indexMarks(revision.marks);
  const previousMarks = indexMarks(previousRevision?.marks ?? []);
  return students.flatMap(({ id, full_name }) => {
    const mark = marks.get(id);
    const previousMark = previousMarks.get(id);
    const baseline = previousRevision ? previousMark : { status: "present", note: null };
    if (!mark || (mark.status === baseline?.status && mark.note === baseline.note)) return [];
    return { ...mark, full_name, previous_status: previousMark?.status ?? null };
  });
}

export async function getRegisterHistory(db, actor, sessionId) {
  const session = await db.queryRow(sql`
    SELECT session.*, c.label AS class_label, ${buildIsReadableSql(actor)} AS is_readable
    FROM attendance_sessions session JOIN classes c ON c.id = session.class_id
    WHERE session.id = ${sessionId}`);
  requireSchoolRow(actor, session);
  if (!session.is_readable) throw new ForbiddenError("This isn't one of your registers");

  const revisions = await db.queryRows(sql`
    SELECT revision.saved_at, revision.marks, staff.display_name AS saved_by_name
    FROM attendance_revisions revision JOIN staff_users staff ON staff.id = revision.saved_by
    WHERE revision.session_id = ${sessionId} ORDER BY revision.saved_at DESC`);
  const students = await db.queryRows(sql`
    SELECT student.id, student.full_name
    FROM attendance_marks mark JOIN students student ON student.id = mark.student_id
    WHERE mark.session_id = ${sessionId} ORDER BY student.full_name, student.id`);
  return {
    ...session,
    revisions: revisions.map((revision, index) => ({
      ...revision,
      totals: countTotals(revision.marks),
      changes: listChanges(students, revision, revisions[index + 1]),
    })),
  };
}
