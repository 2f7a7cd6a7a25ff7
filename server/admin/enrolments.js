import { MAX_CLASS_SIZE } from "@chalkpost/rules/roster.js";
import { addDays, formatFullDate } from "@chalkpost/rules/schoolTime.js";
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

/** The student's last number in the class if it is still free, or else the next number. */
async function getDefaultRollNumber(tx, { classId, studentId }, takenRollNumbers) {
  const previous = await tx.queryRow(sql`
    SELECT roll_no FROM enrolments
    WHERE student_id = ${studentId} AND class_id = ${classId} AND roll_no <> ALL (${takenRollNumbers})
    ORDER BY starts_on DESC LIMIT 1`);
  return previous?.roll_no ?? Math.max(0, ...takenRollNumbers) + 1;
}

function findLastEnrolment(tx, studentId) {
  return tx.queryRow(
    sql`SELECT * FROM enrolments WHERE student_id = ${studentId} ORDER BY starts_on DESC LIMIT 1`,
  );
}

function truncateEnrolments(tx, studentId, firstDayOut) {
  return tx.execute(sql`
    UPDATE enrolments SET ends_on = greatest(starts_on, ${firstDayOut}) - 1
    WHERE student_id = ${studentId} AND dates && daterange(${firstDayOut}, NULL)`);
}

/** Puts a student in `classId` from `startsOn`, replacing any membership from that day on. */
export async function enrolStudent(tx, actor, enrolment) {
  const { studentId, classId, startsOn } = enrolment;
  await requireOpenClass(tx, actor, classId);
  const takenRollNumbers = await listTakenRollNumbers(tx, enrolment);
  const rollNo = enrolment.rollNo ?? (await getDefaultRollNumber(tx, enrolment, takenRollNumbers));
  requireFreeRollNumber(rollNo, takenRollNumbers);
  if (takenRollNumbers.length >= MAX_CLASS_SIZE)
    throw new ValidationError({ class_id: `A class can hold up to ${MAX_CLASS_SIZE} students` });

  await tx.execute(
    sql`DELETE FROM enrolments WHERE student_id = ${studentId} AND starts_on >= ${startsOn}`,
  );
  await truncateEnrolments(tx, studentId, startsOn);

  // Parents see a class's posts from starts_on, so undoing a move or a withdrawal must not reset it.
  const extendedCount = await tx.execute(sql`
    UPDATE enrolments SET ends_on = NULL, roll_no = ${rollNo}
    WHERE student_id = ${studentId} AND class_id = ${classId} AND ends_on = ${addDays(startsOn, -1)}`);
  if (extendedCount > 0) return;

  await tx.execute(sql`
    INSERT INTO enrolments (school_id, student_id, class_id, roll_no, starts_on)
    VALUES (${actor.schoolId}, ${studentId}, ${classId}, ${rollNo}, ${startsOn})`);
}

/** Makes a student inactive from `firstDayOut`. Their earliest enrolment stays, so they keep a last class. */
export async function withdrawStudent(tx, studentId, firstDayOut) {
  await tx.execute(sql`
    DELETE FROM enrolments
    WHERE student_id = ${studentId} AND starts_on >= ${firstDayOut}
      AND starts_on > (SELECT min(starts_on) FROM enrolments WHERE student_id = ${studentId})`);
  await truncateEnrolments(tx, studentId, firstDayOut);
}

/** Like enrolStudent, but a leaving date later than `enrolment.startsOn` still applies. */
export async function moveStudent(tx, actor, enrolment) {
  const { ends_on: lastDay } = await findLastEnrolment(tx, enrolment.studentId);
  await enrolStudent(tx, actor, enrolment);
  if (lastDay !== null && lastDay >= enrolment.startsOn)
    await withdrawStudent(tx, enrolment.studentId, addDays(lastDay, 1));
}

export async function cancelWithdrawal(tx, actor, studentId) {
  const { class_id: classId, ends_on: lastDay } = await findLastEnrolment(tx, studentId);
  if (lastDay !== null)
    await enrolStudent(tx, actor, { studentId, classId, startsOn: addDays(lastDay, 1) });
}

/** Like withdrawStudent, but `firstDayOut` also replaces an earlier leaving date. */
export async function setLeavingDate(tx, actor, studentId, firstDayOut) {
  const { ends_on: lastDay } = await findLastEnrolment(tx, studentId);
  if (lastDay !== null && addDays(lastDay, 1) < firstDayOut)
    await cancelWithdrawal(tx, actor, studentId);
  await withdrawStudent(tx, studentId, firstDayOut);
}

/** Starts the enrolment of `state`, a row of students_on, on `startsOn`. The one before it lasts until then. */
async function postponeEnrolment(tx, state, startsOn) {
  await tx.execute(sql`
    UPDATE enrolments SET starts_on = ${startsOn} WHERE student_id = ${state.id} AND dates @> ${startsOn}::date`);
  const previous = await tx.queryRow(sql`
    SELECT e.id, e.class_id FROM enrolments e JOIN classes c ON c.id = e.class_id AND c.archived_on IS NULL
    WHERE e.student_id = ${state.id} AND e.dates @> ${addDays(state.starts_on, -1)}::date`);
  if (!previous) return;

  const extension = { studentId: state.id, classId: previous.class_id, startsOn: state.starts_on };
  const rollNo = await getDefaultRollNumber(
    tx,
    extension,
    await listTakenRollNumbers(tx, extension),
  );
  await tx.execute(sql`
    UPDATE enrolments SET ends_on = ${addDays(startsOn, -1)}, roll_no = ${rollNo} WHERE id = ${previous.id}`);
}

/**
 * For an `enrolment` in the class that `state`, the row of students_on for its first day, already has.
 * It postpones a start that is not yet past, or else cancels what is planned after that day.
 */
export function rescheduleEnrolment(tx, actor, state, enrolment) {
  const cancelsPlan = state.ends_on !== null && state.starts_on <= actor.today;
  if (cancelsPlan || enrolment.startsOn === state.starts_on)
    return enrolStudent(tx, actor, enrolment);
  if (state.starts_on >= actor.today) return postponeEnrolment(tx, state, enrolment.startsOn);
  throw new ValidationError({
    effective_on: `Already in this class since ${formatFullDate(state.starts_on)}. If that date is wrong, first move them out from that day.`,
  });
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
