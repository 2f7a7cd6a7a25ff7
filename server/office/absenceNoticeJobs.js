import { indexMarks } from "@chalkpost/rules/attendance.js";
import { MINUTE_MS } from "@chalkpost/rules/durations.js";
import { ABSENCE_NOTICE_DELAY_MINUTES } from "@chalkpost/rules/office.js";
import { sql } from "../database/sql.js";
import { buildJobSql } from "../jobs/enqueueJob.js";

export const SYNC_NOTICES_JOB = "sync_absence_notices";

const NOTICE_DELAY_MS = ABSENCE_NOTICE_DELAY_MINUTES * MINUTE_MS;

// A sent notice stays in force while its student is excused, since they are still not at school.
const AWAY_STATUSES = ["absent", "excused"];

function listStatusChanges(previousMarks, marks) {
  const previousByStudentId = indexMarks(previousMarks);
  return marks
    .map((mark) => ({ from: previousByStudentId.get(mark.student_id).status, to: mark.status }))
    .filter(({ from, to }) => from !== to);
}

/**
 * The SQL expressions that enqueue the jobs owed for saving `marks` over `register` at `savedAt`:
 * a delayed one for a new absence and an immediate one for a corrected absence.
 */
export function buildAbsenceNoticeJobsSql(actor, register, marks, savedAt) {
  if (register.mode !== "day" || register.date !== actor.today) return [];

  const changes = listStatusChanges(register.marks, marks);
  const registerKey = { classId: register.class_id, date: register.date };
  const expressions = [];
  if (changes.some(({ to }) => to === "absent")) {
    const payload = JSON.stringify({ ...registerKey, absentSince: savedAt });
    expressions.push(sql`(
      SELECT ${buildJobSql(SYNC_NOTICES_JOB, payload, { delayMs: NOTICE_DELAY_MS })}
      FROM schools WHERE id = ${actor.schoolId} AND absence_notices)`);
  }
  if (changes.some(({ from }) => AWAY_STATUSES.includes(from))) {
    // An all-clear is owed even if notices were turned off after the notice was sent.
    expressions.push(sql`(
      SELECT ${buildJobSql(SYNC_NOTICES_JOB, JSON.stringify(registerKey))}
      FROM schools school WHERE id = ${actor.schoolId} AND (school.absence_notices OR EXISTS (
        SELECT FROM absence_notices WHERE class_id = ${register.class_id} AND date = ${register.date})))`);
  }
  return expressions;
}
