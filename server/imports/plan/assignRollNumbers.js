import { MAX_CLASS_SIZE } from "@chalkpost/rules/roster.js";
import { groupBy } from "../../groupBy.js";

function assignInClass(review, placements, reservedNumbers) {
  const takenNumbers = new Set(reservedNumbers);
  const rollNumbers = new Map();
  function claimNumbers(getNumber) {
    for (const placement of placements.filter((item) => !rollNumbers.has(item))) {
      const rollNo = getNumber(placement);
      if (!rollNo || takenNumbers.has(rollNo)) continue;
      takenNumbers.add(rollNo);
      rollNumbers.set(placement, rollNo);
    }
  }

  claimNumbers(({ record }) => record.rollNo);
  claimNumbers(({ enrolment }) => enrolment?.roll_no);
  let highestNumber = [...takenNumbers].reduce((first, second) => Math.max(first, second), 0);
  claimNumbers(() => (highestNumber += 1));

  for (const [index, placement] of placements.entries()) {
    const { rows, rollNo, name } = placement.record;
    if (reservedNumbers.length + index >= MAX_CLASS_SIZE)
      review.addError(rows[0], "class", `A class can hold up to ${MAX_CLASS_SIZE} students`);
    else if (rollNo && rollNo !== rollNumbers.get(placement))
      review.addWarning(
        rows[0],
        "roll_no",
        `Another student in this class has that number, so ${name} is number ${rollNumbers.get(placement)}`,
      );
  }
  return rollNumbers;
}

/**
 * Maps each of `placements` to a roll number: the file's if it is free, else the student's present
 * one, else the next. Leavers and the students being numbered give theirs up, so numbers can swap.
 */
export function assignRollNumbers({ review, roster, plan }, placements) {
  const releasedIds = new Set([
    ...placements.filter(({ isJoining }) => isJoining).map(({ student }) => student?.id),
    ...plan.leavers.map((leaver) => leaver.student_id),
  ]);
  const renumberedEnrolments = new Set(placements.map(({ enrolment }) => enrolment));
  const keptEnrolments = groupBy(
    roster.enrolments.filter(
      (enrolment) => !releasedIds.has(enrolment.student_id) && !renumberedEnrolments.has(enrolment),
    ),
    (enrolment) => enrolment.class_id,
  );
  return new Map(
    [...groupBy(placements, (placement) => placement.classId)].flatMap(([classId, group]) => [
      ...assignInClass(
        review,
        group,
        (keptEnrolments.get(classId) ?? []).map((enrolment) => enrolment.roll_no),
      ),
    ]),
  );
}
