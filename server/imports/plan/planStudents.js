import { randomUUID } from "node:crypto";
import { compareByLabel } from "@chalkpost/rules/classes.js";
import { isSameName, splitWords, toNameKey } from "../read/text.js";
import { assignRollNumbers } from "./assignRollNumbers.js";
import { listExistingStudents, matchStudents } from "./matchStudents.js";
import { indexBlockedGuardians, planGuardian, filterImportableGuardians } from "./planGuardians.js";

/** A move, start or leaving date that the admin has set for later outranks the file. */
function findSkipReason({ roster }, record, student, isJoining) {
  if (student?.archived) return "Not imported, because the student with this ID was deleted";
  if (!record.classId && !student?.isEnrolled)
    return "Not imported, because the file gives this student no class";
  const hasScheduledChange =
    student?.isEnrolled && (student.starts_on > roster.today || student.ends_on !== null);
  if (isJoining && hasScheduledChange)
    return `Not imported, because ${student.full_name} already has a start, move or leaving date. Change their class under Students.`;
  return null;
}

/** Returns where `record` goes and with which guardians, or null if all its rows are skipped. */
function placeStudent(context, blockedGuardians, record, student) {
  const { review } = context;
  if (record.rows.every(review.isSkipped)) return null;
  const classId = record.classId ?? student?.enrolments[0]?.class_id;
  const enrolment = student?.enrolments.find((item) => item.class_id === classId);
  const isJoining = !enrolment;
  const skipReason = findSkipReason(context, record, student, isJoining);
  if (skipReason) {
    review.addWarning(record.rows[0], "full_name", skipReason);
    return null;
  }

  const guardians = filterImportableGuardians(
    review,
    blockedGuardians,
    record.guardians,
    student?.guardians ?? [],
  );
  if (record.rows.every(review.isSkipped)) return null;
  const needsRollNo = isJoining || (record.rollNo !== null && record.rollNo !== enrolment.roll_no);
  return { record, student, classId, enrolment, isJoining, needsRollNo, guardians };
}

function planIdentity({ review, plan }, id, { record, student }) {
  if (!student) {
    plan.students.push({ id, full_name: record.name, external_id: record.externalId });
    return [];
  }
  const isRenamed = !isSameName(student.full_name, record.name);
  const gainsId = Boolean(record.externalId) && !student.external_id;
  if (isRenamed || gainsId)
    plan.students.push({
      id,
      full_name: isRenamed ? record.name : student.full_name,
      external_id: student.external_id ?? record.externalId,
    });
  if (
    isRenamed &&
    !splitWords(record.name).some((word) => splitWords(student.full_name).includes(word))
  )
    review.addWarning(
      record.rows[0],
      "external_id",
      `This ID belongs to ${student.full_name}, who would be renamed ${record.name}. Leave the row out if they are different students.`,
    );
  return [isRenamed && `Was ${student.full_name}`, gainsId && `ID ${record.externalId}`];
}

function planMembership({ classes, plan }, id, { student, classId, enrolment, isJoining }, rollNo) {
  classes.markUsed(classId);
  if (isJoining) {
    plan.enrolments.push({ student_id: id, class_id: classId, roll_no: rollNo });
    const destination = `${classes.getLabel(classId)}, number ${rollNo}`;
    if (!student) return `Class ${destination}`;
    return student.isEnrolled
      ? `Moves from ${classes.getLabel(student.class_id)} to ${destination}`
      : `Had left, and rejoins ${destination}`;
  }
  if (!rollNo || rollNo === enrolment.roll_no) return null;
  plan.roll_numbers.push({ student_id: id, starts_on: enrolment.starts_on, roll_no: rollNo });
  return `Roll number ${enrolment.roll_no} → ${rollNo}`;
}

/** Only a student whom the preview offers can be made a leaver. */
function planLeavers({ options, classes, plan }, missingStudents) {
  const chosenIds = new Set(options.leavers);
  plan.leavers = missingStudents
    .filter(({ id }) => chosenIds.has(id))
    .map(({ id }) => ({ student_id: id }));
  return missingStudents
    .map((student) => ({
      student,
      label: `${classes.getLabel(student.class_id)} ${student.full_name}`,
    }))
    .sort(compareByLabel)
    .map(({ student }) => ({
      id: student.id,
      full_name: student.full_name,
      class_label: classes.getLabel(student.class_id),
    }));
}

function warnOfPossibleDuplicates({ review, classes }, placements, missingStudents) {
  const missingByName = new Map(
    missingStudents.map((student) => [toNameKey(student.full_name), student]),
  );
  for (const { record } of placements.filter(({ student }) => !student)) {
    const namesake = missingByName.get(toNameKey(record.name));
    if (namesake)
      review.addWarning(
        record.rows[0],
        "full_name",
        `This adds a new student, but ${classes.getLabel(namesake.class_id)} already has one called ${namesake.full_name}. If they are the same, correct their class or ID under Students first.`,
      );
  }
}

/** Plans students, their classes and their guardians. Returns the students to offer as leavers. */
export function planStudents(context, { students: records, leaverExternalIds }) {
  const { review, roster } = context;
  const { matches, missingStudents } = matchStudents(review, records, listExistingStudents(roster));
  const leavers = planLeavers(
    context,
    missingStudents.filter(
      (student) => !leaverExternalIds || leaverExternalIds.has(student.external_id),
    ),
  );

  const blockedGuardians = indexBlockedGuardians(roster.guardians);
  const placements = records.flatMap(
    (record) => placeStudent(context, blockedGuardians, record, matches.get(record)) ?? [],
  );
  const rollNumbers = assignRollNumbers(
    context,
    placements.filter((placement) => placement.needsRollNo),
  );
  warnOfPossibleDuplicates(context, placements, missingStudents);

  for (const placement of placements) {
    const { record, student, guardians } = placement;
    const id = student?.id ?? randomUUID();
    const details = [
      ...planIdentity(context, id, placement),
      planMembership(context, id, placement, rollNumbers.get(placement)),
      ...guardians
        .filter(({ guardian }) => !review.isSkipped(guardian.row))
        .map((match) => planGuardian(context, id, match)),
    ].filter(Boolean);
    review.addRecord("students", {
      isNew: !student,
      rows: record.rows,
      title: record.name,
      details,
    });
  }
  return leavers;
}
