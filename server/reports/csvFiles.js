import { ATTENDANCE_STATUSES } from "@chalkpost/rules/attendance.js";
import { calculateAttendancePercent, getReportFileName } from "@chalkpost/rules/reports.js";
import { sql } from "../database/sql.js";
import { ValidationError } from "../http/errors.js";
import { buildMarksSql } from "./scope.js";
import { listStudentTotals } from "./summary.js";

const STUDENT_HEADERS = ["Class", "Student", "Student ID"];

const toStudentCells = (row) => [row.label, row.full_name, row.external_id];

export async function buildTotalsCsv(db, actor, filter) {
  const rows = await listStudentTotals(db, actor, filter);
  return {
    fileName: getReportFileName("totals", filter),
    headers: [...STUDENT_HEADERS, "Present", "Absent", "Late", "Excused", "Attendance %"],
    rows: rows.map((row) => [
      ...toStudentCells(row),
      ...ATTENDANCE_STATUSES.map((status) => row.totals[status]),
      calculateAttendancePercent(row.totals),
    ]),
  };
}

export async function buildMarksCsv(db, actor, filter) {
  // A large school's period marks for a year exceed the row limit of a spreadsheet.
  if (!filter.class_id && !filter.student_id)
    throw new ValidationError({ class_id: "Choose a class or a student" });

  const rows = await db.queryRows(sql`
    SELECT mark.date, mark.period_index, mark.subject, mark.status, mark.note,
           c.label, student.full_name, student.external_id
    FROM (${buildMarksSql(actor, filter)}) mark
    JOIN classes c ON c.id = mark.class_id
    JOIN students student ON student.id = mark.student_id
    ORDER BY mark.date, mark.period_index, student.full_name, student.id`);
  return {
    fileName: getReportFileName("marks", filter),
    headers: ["Date", "Period", "Subject", ...STUDENT_HEADERS, "Status", "Note"],
    rows: rows.map((row) => [
      row.date,
      row.period_index,
      row.subject,
      ...toStudentCells(row),
      row.status,
      row.note,
    ]),
  };
}
