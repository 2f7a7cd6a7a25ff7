import * as v from "valibot";
import {
  allowBlank,
  checkFields,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from "./fields.js";
import { MAX_CLASS_SIZE } from "./roster.js";
import { countDaysBetween } from "./schoolTime.js";

export const ATTENDANCE_STATUSES = ["present", "absent", "late", "excused"];
export const EDITABLE_DAY_COUNT = 7;
export const MAX_NOTE_LENGTH = 200;

export const FUTURE_DATE_MESSAGE = "Attendance can't be taken for a future date";
export const READ_ONLY_DATE_MESSAGE = `Attendance more than ${EDITABLE_DAY_COUNT} days old is read-only`;

export const noteSchema = allowBlank(createTextSchema(MAX_NOTE_LENGTH));

const registerKeyFields = {
  class_id: idSchema,
  date: dateSchema,
  mode: v.picklist(["day", "period"], "Choose day or a period"),
  period_id: v.optional(allowBlank(idSchema), null),
};

const periodMatchesMode = checkFields(
  ["mode", "period_id"],
  (input) => (input.mode === "period") === (input.period_id !== null),
  "Choose a period for period attendance, and none for the day",
);

export const registerKeySchema = v.pipe(v.object(registerKeyFields), periodMatchesMode);

const markSchema = v.object({
  student_id: idSchema,
  status: v.picklist(ATTENDANCE_STATUSES, "Give every student a status"),
  note: v.optional(noteSchema, null),
});

export const registerSchema = v.pipe(
  v.object({
    ...registerKeyFields,
    marks: v.pipe(
      v.array(markSchema),
      v.minLength(1, "There are no students to mark"),
      v.maxLength(MAX_CLASS_SIZE),
    ),
    base_saved_at: v.nullish(instantSchema),
    client_id: v.nullish(idSchema, null),
  }),
  periodMatchesMode,
);

export function isDateEditable(date, today) {
  return date <= today && countDaysBetween(date, today) <= EDITABLE_DAY_COUNT;
}

export function countTotals(marks) {
  const totals = { present: 0, absent: 0, late: 0, excused: 0 };
  for (const { status } of marks) {
    if (status) totals[status] += 1;
  }
  return totals;
}

export function indexMarks(marks) {
  return new Map(marks.map((mark) => [mark.student_id, mark]));
}

/** Whether `marks` names each student of `rosterMarks` exactly once. */
export function matchesRoster(marks, rosterMarks) {
  const marksByStudentId = indexMarks(marks);
  return (
    marks.length === rosterMarks.length &&
    rosterMarks.every((mark) => marksByStudentId.has(mark.student_id))
  );
}

/** `rosterMarks` with the status and note of each student that `marks` names. */
export function applyMarks(rosterMarks, marks) {
  const marksByStudentId = indexMarks(marks);
  return rosterMarks.map((rosterMark) => {
    const mark = marksByStudentId.get(rosterMark.student_id);
    return mark ? { ...rosterMark, status: mark.status, note: mark.note } : rosterMark;
  });
}
