import { MAX_CLASS_SIZE } from "@chalkpost/rules/roster.js";
import { sql } from "../database/sql.js";
import { ValidationError } from "../http/errors.js";
import { requireOpenClass } from "./references.js";

async function listTakenRollNumbers(tx, { classId, studentId, startsOn }) {
  const rows = await tx.queryRows(sql`
    SELECT roll_no FROM enrolments
    WHERE class_id = ${classId} AND student_id <> ${studentId} AND dates && daterange(${startsOn}, NULL)`);
  return rows.map((row) => row.roll_no);
}

function requireFreeRollNumber(rollNo, takenRollNumbers) {
  if (takenRollNumbers.includes(rollNo))
    throw new ValidationError({ roll_no: "Another student in this class has that number" });
}

function truncateEnrolments(tx, studentId, firstDayOut) {
  return tx.execute(sql`
    UPDATE enrolments SET ends_on = greatest(starts_on, ${firstDayOut}) - 1
    WHERE student_id = ${studentId} AND dates && daterange(${firstDayOut}, NULL)`);
}

/** Puts a student in `classId` from `startsOn`, replacing any membership from that day on. */
export async function enrolStudent(tx, actor, { studentId, classId, rollNo, startsOn }) {
  await requireOpenClass(tx, actor, classId);
  const takenRollNumbers = await listTakenRollNumbers(tx, { classId, studentId, startsOn });
  requireFreeRollNumber(rollNo, takenRollNumbers);
  if (takenRollNumbers.length >= MAX_CLASS_SIZE)
    throw new ValidationError({ class_id: `A class can hold up to ${MAX_CLASS_SIZE} students` });

  await tx.execute(
    sql`DELETE FROM enrolments WHERE student_id = ${studentId} AND starts_on >= ${startsOn}`,
  );
  await truncateEnrolments(tx, studentId, startsOn);
  await tx.execute(sql`
    INSERT INTO enrolments (school_id, student_id, class_id, roll_no, starts_on)
    VALUES (${actor.schoolId}, ${studentId}, ${classId}, ${rollNo ?? Math.max(0, ...takenRollNumbers) + 1}, ${startsOn})`);
}

/** Makes a student inactive from `firstDayOut`. Their earliest enrolment stays, so they keep a last class. */
export async function withdrawStudent(tx, studentId, firstDayOut) {
  await tx.execute(sql`
    DELETE FROM enrolments
    WHERE student_id = ${studentId} AND starts_on >= ${firstDayOut}
      AND starts_on > (SELECT min(starts_on) FROM enrolments WHERE student_id = ${studentId})`);
  await truncateEnrolments(tx, studentId, firstDayOut);
}

export function cancelWithdrawal(tx, studentId) {
  return tx.execute(sql`
    UPDATE enrolments SET ends_on = NULL
    WHERE id = (SELECT id FROM enrolments WHERE student_id = ${studentId} ORDER BY starts_on DESC LIMIT 1)`);
}

/** `state` is the student's row of students_on(effectiveOn). */
export async function changeRollNumber(tx, state, rollNo, effectiveOn) {
  requireFreeRollNumber(
    rollNo,
    await listTakenRollNumbers(tx, {
      classId: state.class_id,
      studentId: state.id,
      startsOn: effectiveOn,
    }),
  );
  await tx.execute(sql`
    UPDATE enrolments SET roll_no = ${rollNo} WHERE student_id = ${state.id} AND starts_on = ${state.starts_on}`);
}
