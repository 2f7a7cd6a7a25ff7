import { groupBy } from "../../groupBy.js";
import { cleanText, stripLeadingZeros, stripZeroFraction, toNameKey } from "../read/text.js";

const toClassNameKey = (classId, name) => `${classId} ${toNameKey(name)}`;

/** Adds each student's guardians, and their enrolments from today on. */
export function listExistingStudents(roster) {
  const guardians = groupBy(
    roster.guardians.filter((guardian) => !guardian.archived),
    (guardian) => guardian.student_id,
  );
  const enrolments = groupBy(roster.enrolments, (enrolment) => enrolment.student_id);
  return roster.students.map((student) => ({
    ...student,
    guardians: guardians.get(student.id) ?? [],
    enrolments: enrolments.get(student.id) ?? [],
    isEnrolled: enrolments.has(student.id),
  }));
}

/** Whether `record` gives `student` no other roll number and no other guardian. */
function agreesWithStudent(record, student) {
  const isKnownGuardian = ({ email, name, phone }) =>
    student.guardians.some((known) => {
      if (email) return known.email === email;
      return name ? toNameKey(known.name) === toNameKey(name) : known.phone === phone;
    });
  return (
    (!record.rollNo || record.rollNo === student.roll_no) && record.guardians.every(isKnownGuardian)
  );
}

/** Matches `records` and `students` that share one class and name. `isOnlyRecord` counts skipped records too. */
function matchNamesakes(review, { records, students, isOnlyRecord }, matches) {
  const unmatchedStudents = new Set(students);
  const listCandidates = (record) =>
    [...unmatchedStudents].filter((student) => !record.externalId || !student.external_id);
  if (isOnlyRecord && records.length === 1 && listCandidates(records[0]).length === 1) {
    matches.set(records[0], listCandidates(records[0])[0]);
    return;
  }

  // A record with fewer guardians agrees with more students, so it chooses later.
  for (const record of records.toSorted(
    (first, second) => second.guardians.length - first.guardians.length,
  )) {
    const candidates = listCandidates(record).filter((student) =>
      agreesWithStudent(record, student),
    );
    if (candidates.length === 0 || (candidates.length > 1 && record.externalId)) continue;
    matches.set(record, candidates[0]);
    unmatchedStudents.delete(candidates[0]);
  }
  for (const record of records) {
    if (matches.has(record) || listCandidates(record).length === 0) continue;
    for (const row of record.rows)
      review.addError(
        row,
        "full_name",
        `More than one student in this class is called ${record.name}. Give each a student ID, here and under Students.`,
      );
  }
}

/** An ID that differs only in leading zeros matches too if the name is the same. */
function matchByExternalId(records, students) {
  const toUnpaddedKey = (id, name) => `${stripLeadingZeros(id)} ${toNameKey(name)}`;
  const recordIds = new Set(records.map((record) => record.externalId));
  const studentsById = new Map();
  const studentsByUnpaddedKey = new Map();
  for (const student of students.filter(({ external_id: id }) => id)) {
    const id = stripZeroFraction(cleanText(student.external_id));
    if (recordIds.has(id)) studentsById.set(id, student);
    else studentsByUnpaddedKey.set(toUnpaddedKey(id, student.full_name), student);
  }

  const matches = new Map();
  for (const record of records.filter(({ externalId }) => externalId)) {
    const unpaddedKey = toUnpaddedKey(record.externalId, record.name);
    const student = studentsById.get(record.externalId) ?? studentsByUnpaddedKey.get(unpaddedKey);
    studentsByUnpaddedKey.delete(unpaddedKey);
    if (student) matches.set(record, student);
  }
  return matches;
}

/** Adds to `matches` and `namedStudents`, taking each student's class from `getClassId(student)`. */
function matchByName(review, { records, students, getClassId }, { matches, namedStudents }) {
  const studentsByName = groupBy(
    students.filter(
      (student) => !student.archived && !namedStudents.has(student) && getClassId(student),
    ),
    (student) => toClassNameKey(getClassId(student), student.full_name),
  );
  const recordsByName = groupBy(
    records.filter((record) => !matches.has(record)),
    (record) => toClassNameKey(record.classId, record.name),
  );
  for (const [key, namesakeRecords] of recordsByName) {
    const namesakes = studentsByName.get(key);
    if (!namesakes) continue;
    const enrolledNamesakes = namesakes.filter((student) => student.isEnrolled);
    const candidates = enrolledNamesakes.length > 0 ? enrolledNamesakes : namesakes;
    const importedRecords = namesakeRecords.filter(
      (record) => !record.rows.every(review.isSkipped),
    );
    matchNamesakes(
      review,
      {
        records: importedRecords,
        students: candidates,
        isOnlyRecord: namesakeRecords.length === 1,
      },
      matches,
    );
    if (namesakeRecords.some((record) => record.rows.every(review.isSkipped)))
      candidates.forEach((student) => namedStudents.add(student));
  }
  for (const student of matches.values()) namedStudents.add(student);
}

const getPresentClassId = (student) => student.class_id;
const getNextClassId = (student) =>
  student.enrolments.find((enrolment) => enrolment.class_id !== student.class_id)?.class_id;

/**
 * Matches by the school's own id, then by class and name. Returns `matches`, a Map from record to
 * student, and `missingStudents`: the enrolled students whom no row names, not even a skipped one.
 */
export function matchStudents(review, records, students) {
  const matches = matchByExternalId(records, students);
  const namedStudents = new Set(matches.values());
  for (const getClassId of [getPresentClassId, getNextClassId])
    matchByName(review, { records, students, getClassId }, { matches, namedStudents });
  return {
    matches,
    missingStudents: students.filter(
      (student) => student.isEnrolled && !namedStudents.has(student),
    ),
  };
}
