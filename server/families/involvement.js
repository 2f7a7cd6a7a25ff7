import { calculatePercent } from "@chalkpost/rules/diary.js";
import { addMilliseconds } from "@chalkpost/rules/durations.js";
import {
  compareFamilies,
  INVOLVEMENT_DAY_COUNT,
  listChartWeeks,
  MISSED_ENTRY_AGE_MS,
} from "@chalkpost/rules/families.js";
import { addDays } from "@chalkpost/rules/schoolTime.js";
import { requireClassRow } from "../access/policy.js";
import { sql } from "../database/sql.js";

const getFirstRecentDate = (actor) => addDays(actor.today, 1 - INVOLVEMENT_DAY_COUNT);

/**
 * The recent entries of the enrolment `e`, with when anyone at home first saw and acknowledged each.
 * An entry from before the student joined counts only if it was seen.
 */
function buildRecentEntriesSql(actor) {
  return sql`
    SELECT d.id, d.title, d.entry_date, d.created_at, d.published_at, min(r.seen_at) AS seen_at, min(r.ack_at) AS ack_at,
           array_agg(r.guardian_id) AS reader_ids
    FROM diary_entries d
    LEFT JOIN diary_receipts r ON r.entry_id = d.id AND r.seen_at IS NOT NULL AND r.guardian_id = ANY (ARRAY(
      SELECT guardian_id FROM current_guardians(${actor.now}) WHERE student_id = e.student_id))
    WHERE d.class_id = e.class_id AND d.status = 'published' AND d.entry_date >= ${getFirstRecentDate(actor)}
    GROUP BY d.id
    HAVING d.entry_date >= e.starts_on OR count(r.seen_at) > 0`;
}

/** One status for each recent marked day of the enrolment `e`: the day register's, or else its worst period's. */
function buildRecentAttendanceSql(actor) {
  return sql`
    SELECT DISTINCT ON (register.date) register.date, mark.status
    FROM attendance_sessions register
    JOIN attendance_marks mark ON mark.session_id = register.id AND mark.student_id = e.student_id
    WHERE register.class_id = e.class_id AND register.date >= ${getFirstRecentDate(actor)}
    ORDER BY register.date, register.mode = 'day' DESC,
             array_position(ARRAY['absent', 'excused', 'late', 'present'], mark.status)`;
}

async function listWeeklyShares(db, actor, classId) {
  const weeks = await db.queryRows(sql`
    WITH counted AS MATERIALIZED (
      SELECT guardian_id FROM current_guardians(${actor.now}) WHERE class_id = ${classId}
    )
    SELECT week.starts_on, count(DISTINCT d.id) AS entry_count, count(r.seen_at) AS seen_count,
           (SELECT count(*) FROM counted) AS guardian_count
    FROM unnest(${listChartWeeks(actor.today)}::date[]) AS week (starts_on)
    LEFT JOIN diary_entries d ON d.class_id = ${classId} AND d.status = 'published'
      AND d.entry_date BETWEEN week.starts_on AND week.starts_on + 6
    LEFT JOIN diary_receipts r ON r.entry_id = d.id AND r.guardian_id IN (SELECT guardian_id FROM counted)
    GROUP BY week.starts_on
    ORDER BY week.starts_on`);
  return weeks.map((week) => ({
    ...week,
    seen_percent: calculatePercent(week.seen_count, week.entry_count * week.guardian_count),
  }));
}

/** The caller checks access to the class. */
export async function getClassFamilies(db, actor, classId) {
  const missedBefore = addMilliseconds(actor.now, -MISSED_ENTRY_AGE_MS);
  const [weeks, students] = await Promise.all([
    listWeeklyShares(db, actor, classId),
    db.queryRows(sql`
      SELECT s.id, s.full_name, entries.*, contacts.*,
             (SELECT count(*) FROM (${buildRecentAttendanceSql(actor)}) marked WHERE status = 'absent') AS absent_count
      FROM enrolments e
      JOIN students s ON s.id = e.student_id
      CROSS JOIN LATERAL (
        SELECT count(*) AS entry_count, count(seen_at) AS seen_count,
               count(*) FILTER (WHERE seen_at IS NULL AND published_at <= ${missedBefore}) AS missed_count
        FROM (${buildRecentEntriesSql(actor)}) entry
      ) entries
      CROSS JOIN LATERAL (
        SELECT count(*) AS guardian_count,
               count(*) FILTER (WHERE NOT restricted AND unreachable_reason IS NULL) AS reachable_count
        FROM guardian_reachability(${actor.now}) WHERE student_id = s.id
      ) contacts
      WHERE e.class_id = ${classId} AND e.dates @> ${actor.today}::date
      ORDER BY s.full_name, s.id`),
  ]);
  return { weeks, students: students.sort(compareFamilies) };
}

export async function getStudentFamily(db, actor, studentId) {
  const student = requireClassRow(
    actor,
    await db.queryRow(sql`
      SELECT s.id, s.school_id, s.full_name, e.id AS enrolment_id, e.class_id, c.label AS class_label
      FROM students s
      LEFT JOIN enrolments e ON e.student_id = s.id AND e.dates @> ${actor.today}::date
      LEFT JOIN classes c ON c.id = e.class_id
      WHERE s.id = ${studentId}`),
  );
  const [guardians, entries, attendance] = await Promise.all([
    db.queryRows(sql`
      SELECT g.id, g.name, g.relation, access.unreachable_reason, access.restricted AS do_not_contact,
             CASE WHEN NOT access.restricted THEN g.phone END AS phone
      FROM guardian_reachability(${actor.now}) access JOIN guardians g ON g.id = access.guardian_id
      WHERE access.student_id = ${studentId}
      ORDER BY g.name, g.id`),
    db.queryRows(sql`
      SELECT entry.* FROM enrolments e, LATERAL (${buildRecentEntriesSql(actor)}) entry
      WHERE e.id = ${student.enrolment_id}
      ORDER BY entry.entry_date DESC, entry.created_at DESC, entry.id`),
    db.queryRows(sql`
      SELECT marked.* FROM enrolments e, LATERAL (${buildRecentAttendanceSql(actor)}) marked
      WHERE e.id = ${student.enrolment_id}
      ORDER BY marked.date DESC`),
  ]);
  const countSeenEntries = ({ id }) =>
    entries.filter((entry) => entry.reader_ids.includes(id)).length;
  return {
    ...student,
    guardians: guardians.map((guardian) => ({
      ...guardian,
      seen_count: countSeenEntries(guardian),
    })),
    entries,
    attendance,
  };
}
