import { formatFullDate, isCalendarDate } from "@chalkpost/rules/schoolTime.js";
import * as v from "valibot";
import { groupBy } from "../../groupBy.js";
import { readClass, readOptionalCell } from "./cells.js";
import { hasKeyword, isDeleted, splitIds } from "./oneRosterTables.js";
import { toMatchKey } from "./text.js";

const dateCellSchema = v.pipe(
  v.string(),
  v.transform((text) => text.split(/[T ]/)[0]),
  v.check(isCalendarDate, "Write this date as year, month and day, such as 2027-01-31"),
);

/** OneRoster's end dates are exclusive. A blank date is null. */
export function readDateRange(review, row) {
  return {
    startDate: readOptionalCell(review, row, "starts_on", dateCellSchema),
    endDate: readOptionalCell(review, row, "ends_on", dateCellSchema),
  };
}

export function includesDate({ startDate, endDate }, date) {
  return (!startDate || startDate <= date) && (!endDate || date < endDate);
}

function reportNoEnrolments(review, enrolments, date) {
  const hasEnded = ({ ranges }) => ranges.every(({ endDate }) => endDate && endDate <= date);
  const day = formatFullDate(date);
  const cause = enrolments.every(hasEnded)
    ? `Every enrolment in this file has ended by ${day}.`
    : `No enrolment in this file covers ${day}.`;
  review.addError(null, null, `${cause} Export this year's roster, or choose another date.`);
}

/**
 * The `{ row, classRow }` of each enrolment at `schoolId` on `date`, or null if the dates rule out
 * every student. An enrolment without dates lasts for its class's terms.
 */
export function listCurrentEnrolments(review, tables, { schoolId, date }) {
  const classRows = new Map(tables.classes.map((row) => [row.values.id, row]));
  const terms = new Map(
    tables.academicSessions.map((row) => [row.values.id, readDateRange(review, row)]),
  );
  const enrolments = [];
  for (const row of tables.enrollments.filter((enrolment) => !isDeleted(enrolment))) {
    const classRow = classRows.get(row.values.class_id);
    if (!classRow)
      review.addWarning(row, "class_id", "Not imported, because classes.csv lacks this class");
    if (!classRow || isDeleted(classRow)) continue;
    if (schoolId && classRow.values.school && classRow.values.school !== schoolId) continue;

    const range = readDateRange(review, row);
    const termRanges = splitIds(classRow.values.term_ids).flatMap((id) => terms.get(id) ?? []);
    const usesTerms = !range.startDate && !range.endDate && termRanges.length > 0;
    if (!review.isSkipped(row))
      enrolments.push({ row, classRow, ranges: usesTerms ? termRanges : [range] });
  }

  const isCurrent = ({ ranges }) => ranges.some((range) => includesDate(range, date));
  const studentEnrolments = enrolments.filter(({ row }) => hasKeyword(row, "role", "student"));
  if (studentEnrolments.length === 0 || studentEnrolments.some(isCurrent))
    return enrolments.filter(isCurrent);
  reportNoEnrolments(review, studentEnrolments, date);
  return null;
}

/** The student's homeroom, else their only class, else the admin's answer. */
export function chooseStudentClass({ review, options }, row, enrolments) {
  const classRows = [...new Set(enrolments.map((enrolment) => enrolment.classRow))];
  const homerooms = classRows.filter((classRow) => hasKeyword(classRow, "type", "homeroom"));
  const candidates = homerooms.length > 0 ? homerooms : classRows;
  if (candidates.length <= 1) return candidates[0];

  const { external_id: id, given_name: givenName, family_name: familyName } = row.values;
  const classId = review.askChoice({
    option: "student_classes",
    key: id,
    message: `Which class is ${givenName} ${familyName} (${id}) in?`,
    required: false,
    choices: candidates.map(({ values }) => ({
      value: values.id,
      label: values.class,
      description: values.code,
    })),
    answer: options.student_classes[id],
  });
  if (!classId)
    review.skipRow(
      row,
      "external_id",
      `${givenName} ${familyName} is in ${candidates.length} classes, and isn't imported until you choose one`,
    );
  return candidates.find(({ values }) => values.id === classId);
}

/** Maps each valid row to `{ name, section }`. Classes that share a title are told apart by code or id. */
export function readClassNames(review, classRows) {
  const names = new Map();
  for (const group of groupBy(classRows, (row) => toMatchKey(row.values.class)).values()) {
    const hasDistinctCodes = new Set(group.map((row) => row.values.code)).size === group.length;
    for (const row of group) {
      const { class: title, code, id } = row.values;
      const suffix = hasDistinctCodes ? code : id;
      const schoolClass = readClass(review, row, group.length > 1 ? `${title} ${suffix}` : title);
      if (!review.isSkipped(row)) names.set(row, schoolClass);
    }
  }
  return names;
}

/** The enrolments that name a class teacher: a class's only primary teacher, or its only teacher. */
export function findClassTeacherEnrolments(enrolments) {
  const teacherEnrolments = enrolments.filter(({ row }) => hasKeyword(row, "role", "teacher"));
  const groups = [...groupBy(teacherEnrolments, ({ classRow }) => classRow).values()];
  return new Set(
    groups.flatMap((group) => {
      const primaries = group.filter(({ row }) => hasKeyword(row, "primary", "true"));
      const candidates = primaries.length > 0 ? primaries : group;
      return new Set(candidates.map(({ row }) => row.values.user_id)).size === 1 ? candidates : [];
    }),
  );
}
