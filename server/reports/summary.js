import { compareByLabel } from "@chalkpost/rules/classes.js";
import { calculateAttendancePercent, sumTotals } from "@chalkpost/rules/reports.js";
import { getWeekStart } from "@chalkpost/rules/schoolTime.js";
import { TOTALS_SQL } from "../attendance/totalsSql.js";
import { sql } from "../database/sql.js";
import { groupBy } from "../groupBy.js";
import { buildMarksSql } from "./scope.js";

const MAX_SERIES_LENGTH = 13;

// Finest first.
const INTERVALS = [
  { name: "day", getStart: (date) => date },
  { name: "week", getStart: getWeekStart },
  { name: "month", getStart: (date) => `${date.slice(0, 7)}-01` },
  { name: "year", getStart: (date) => `${date.slice(0, 4)}-01-01` },
];

const groupRows = (rows, getKey) => [...groupBy(rows, getKey).values()];

function summarizeRows(rows) {
  const totals = sumTotals(rows.map((row) => row.totals));
  return { totals, percent: calculateAttendancePercent(totals) };
}

/** One row of totals for each student in each class where they were marked, ordered by class and name. */
export async function listStudentTotals(db, actor, filter) {
  const rows = await db.queryRows(sql`
    SELECT counted.*, c.label, c.archived_on, student.full_name, student.external_id,
           NOT EXISTS (
             SELECT FROM enrolments WHERE student_id = student.id AND dates && daterange(${actor.today}, NULL)
           ) AS has_left
    FROM (
      SELECT class_id, student_id, ${TOTALS_SQL} AS totals
      FROM (${buildMarksSql(actor, filter)}) mark GROUP BY class_id, student_id
    ) counted
    JOIN classes c ON c.id = counted.class_id
    JOIN students student ON student.id = counted.student_id
    ORDER BY c.archived_on DESC, c.id, student.full_name, student.id`);
  return rows.sort(compareByLabel);
}

async function getSeries(db, actor, filter) {
  const days = await db.queryRows(sql`
    SELECT date, ${TOTALS_SQL} AS totals FROM (${buildMarksSql(actor, filter)}) mark GROUP BY date ORDER BY date`);
  const groupDays = ({ getStart }) => groupRows(days, (day) => getStart(day.date));
  const interval =
    INTERVALS.find((candidate) => groupDays(candidate).length <= MAX_SERIES_LENGTH) ??
    INTERVALS.at(-1);
  return {
    interval: interval.name,
    series: groupDays(interval).map((rows) => ({
      starts_on: interval.getStart(rows[0].date),
      ...summarizeRows(rows),
    })),
  };
}

function toClassSummary(rows) {
  const [{ class_id: id, label, archived_on }] = rows;
  return { id, label, archived_on, ...summarizeRows(rows) };
}

function toStudentSummary(rows) {
  const [{ student_id: id, full_name, has_left }] = rows;
  const classLabels = rows.map((row) => row.label);
  return { id, full_name, has_left, class_labels: classLabels, ...summarizeRows(rows) };
}

export async function getSummary(db, actor, filter) {
  const [rows, series] = await Promise.all([
    listStudentTotals(db, actor, filter),
    getSeries(db, actor, filter),
  ]);
  return {
    ...summarizeRows(rows),
    ...series,
    classes: groupRows(rows, (row) => row.class_id).map(toClassSummary),
    students: groupRows(rows, (row) => row.student_id).map(toStudentSummary),
  };
}
