import { findClosure, isSchoolDay } from "@chalkpost/rules/attendanceStatus.js";
import { compareByLabel } from "@chalkpost/rules/classes.js";
import { getWeekday } from "@chalkpost/rules/schoolTime.js";
import { TOTALS_SQL } from "../attendance/totalsSql.js";
import { sql } from "../database/sql.js";
import { buildIsReachableSql } from "../notifications/reachableSql.js";
import { buildCalendarSql } from "../schools/calendar.js";

const compareByClassLabel = (first, second) =>
  compareByLabel({ label: first.class_label }, { label: second.class_label });

/**
 * Today's unsaved registers, day registers first. As on Home, a class teacher owes the day register
 * and not their own periods. A timetabled class that has no class teacher and has never had a day
 * register is a teaching group, and owes only its periods.
 */
async function listUnsavedRegisters(db, { schoolId, today, now }) {
  const registers = await db.queryRows(sql`
    SELECT c.id AS class_id, c.label AS class_label, register.*,
           (SELECT display_name FROM staff_users WHERE id = register.teacher_id) AS teacher_name,
           ARRAY(
             SELECT staff.display_name FROM current_assignments(${now}) cover JOIN staff_users staff ON staff.id = cover.staff_id
             WHERE cover.class_id = c.id AND cover.covers_staff_id = register.teacher_id ORDER BY 1
           ) AS substitute_names
    FROM classes c
    LEFT JOIN class_teachers ON class_teachers.class_id = c.id
    CROSS JOIN LATERAL (
      SELECT id AS period_id, index AS period_index, subject, starts, teacher_id
      FROM periods WHERE class_id = c.id AND weekday = ${getWeekday(today)} AND archived_at IS NULL
        AND (teacher_id = class_teacher_id) IS NOT TRUE
      UNION ALL
      SELECT NULL, NULL, NULL, NULL, class_teacher_id
      WHERE class_teacher_id IS NOT NULL
         OR NOT EXISTS (SELECT FROM periods WHERE class_id = c.id AND archived_at IS NULL)
         OR EXISTS (SELECT FROM attendance_sessions WHERE class_id = c.id AND mode = 'day')
    ) register
    WHERE c.school_id = ${schoolId} AND c.archived_on IS NULL
      AND EXISTS (SELECT FROM enrolments WHERE class_id = c.id AND dates @> ${today}::date)
      AND NOT EXISTS (
        SELECT FROM attendance_sessions
        WHERE class_id = c.id AND date = ${today} AND period_id IS NOT DISTINCT FROM register.period_id)`);
  return registers.sort(
    (first, second) =>
      (first.starts ?? "").localeCompare(second.starts ?? "") || compareByClassLabel(first, second),
  );
}

/** The students with an absent or late mark today. A restricted guardian's number is left out. */
async function listAbsentOrLateStudents(db, { schoolId, today, now }) {
  const students = await db.queryRows(sql`
    SELECT student.id, student.full_name, c.id AS class_id, c.label AS class_label,
           json_agg(json_build_object('status', mark.status, 'note', mark.note, 'period_index', session.period_index,
                                      'subject', session.subject) ORDER BY session.period_index NULLS FIRST) AS marks,
           (SELECT coalesce(json_agg(contact ORDER BY contact.restricted, contact.name), '[]') FROM (
              SELECT g.id, g.name, g.relation, access.restricted, CASE WHEN NOT access.restricted THEN g.phone END AS phone,
                     EXISTS (
                       SELECT FROM absence_notices notice JOIN notifications n ON n.item_id = notice.id
                       WHERE notice.student_id = student.id AND notice.date = ${today} AND notice.status = 'sent'
                         AND n.user_id = g.parent_user_id
                     ) AND ${buildIsReachableSql(schoolId, sql`g.parent_user_id`)} AS was_notified
              FROM current_guardians(${now}) access JOIN guardians g ON g.id = access.guardian_id
              WHERE access.student_id = student.id
            ) contact) AS guardians
    FROM attendance_sessions session
    JOIN attendance_marks mark ON mark.session_id = session.id AND mark.status IN ('absent', 'late')
    JOIN students student ON student.id = mark.student_id
    JOIN classes c ON c.id = session.class_id
    WHERE session.school_id = ${schoolId} AND session.date = ${today}
    GROUP BY student.id, c.id
    ORDER BY student.full_name, student.id`);
  return students.sort(compareByClassLabel);
}

function getOverview(db, { schoolId, today }) {
  return db.queryRow(sql`
    SELECT ${buildCalendarSql(schoolId, today)} AS calendar,
           (SELECT ${TOTALS_SQL} FROM attendance_sessions session JOIN attendance_marks ON session_id = session.id
            WHERE session.school_id = school.id AND date = ${today} AND mode = 'day') AS totals,
           (SELECT coalesce(json_agg(held ORDER BY class_label), '[]') FROM (
              SELECT c.id AS class_id, c.label AS class_label, count(*) AS notice_count
              FROM classes c JOIN absence_notices notice ON notice.class_id = c.id
              WHERE c.school_id = school.id AND school.absence_notices AND notice.date = ${today} AND notice.status = 'held'
              GROUP BY c.id
            ) held) AS held_notices
    FROM schools school WHERE id = ${schoolId}`);
}

export async function getToday(db, actor) {
  const { calendar, ...overview } = await getOverview(db, actor);
  const isOpen = isSchoolDay(calendar, actor.today);
  return {
    ...overview,
    date: actor.today,
    is_school_day: isOpen,
    closure_name: findClosure(calendar, actor.today)?.name ?? null,
    unsaved_registers: isOpen ? await listUnsavedRegisters(db, actor) : [],
    students: await listAbsentOrLateStudents(db, actor),
  };
}
