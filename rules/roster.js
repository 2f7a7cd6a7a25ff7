import * as v from "valibot";
import {
  allowBlank,
  booleanSchema,
  checkFields,
  createIntegerSchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  emailSchema,
  idSchema,
  nameSchema,
  timeSchema,
} from "./fields.js";
import { addDays, formatFullDate } from "./schoolTime.js";

export const MAX_CLASS_SIZE = 500;

const weekdaySchema = createIntegerSchema(1, 7);

export const schoolChangesSchema = v.partial(
  v.object({
    name: nameSchema,
    timezone: createRequiredTextSchema(64, "Choose a time zone"),
    family_mail: booleanSchema,
    absence_notices: booleanSchema,
    school_days: v.pipe(
      v.array(weekdaySchema),
      v.minLength(1, "Choose at least one day"),
      v.maxLength(7),
    ),
  }),
);

export const staffSchema = v.object({
  display_name: nameSchema,
  email: emailSchema,
  is_admin: v.optional(booleanSchema),
});
export const staffChangesSchema = v.partial(staffSchema);

export const classSchema = v.object({
  name: createRequiredTextSchema(40, "Enter a name"),
  section: v.optional(allowBlank(createTextSchema(20))),
  class_teacher_id: v.nullish(idSchema),
});
export const classChangesSchema = v.partial(classSchema);

const assignmentFields = v.object({
  staff_id: idSchema,
  class_id: idSchema,
  role: v.picklist(["class", "subject"], "Choose a role"),
  covers_staff_id: v.nullish(idSchema),
  starts_on: v.nullish(dateSchema),
  ends_on: v.nullish(dateSchema),
});
export const assignmentChangesSchema = v.partial(assignmentFields);
export const assignmentSchema = v.pipe(
  assignmentFields,
  checkFields(
    ["starts_on", "ends_on", "covers_staff_id"],
    (input) => Boolean(input.covers_staff_id) || !(input.starts_on || input.ends_on),
    "Choose the teacher who is away",
  ),
  checkFields(
    ["covers_staff_id", "staff_id"],
    (input) => input.covers_staff_id !== input.staff_id,
    "Choose someone other than the teacher who is away",
  ),
  checkFields(
    ["covers_staff_id", "starts_on"],
    (input) => !input.covers_staff_id || Boolean(input.starts_on),
    "Choose the first day",
  ),
  checkFields(
    ["covers_staff_id", "ends_on"],
    (input) => !input.covers_staff_id || Boolean(input.ends_on),
    "Choose the last day",
  ),
  checkFields(
    ["starts_on", "ends_on"],
    (input) => !input.starts_on || !input.ends_on || input.ends_on >= input.starts_on,
    "The last day can't be before the first day",
  ),
);

const periodFields = v.object({
  class_id: idSchema,
  weekday: weekdaySchema,
  index: createIntegerSchema(0, 30),
  subject: createRequiredTextSchema(60, "Enter a subject"),
  teacher_id: v.nullable(idSchema),
  starts: timeSchema,
  ends: timeSchema,
});
export const periodChangesSchema = v.partial(periodFields);
export const periodSchema = v.pipe(
  periodFields,
  checkFields(
    ["starts", "ends"],
    (input) => input.ends > input.starts,
    "The period must end after it starts",
  ),
);

export function doPeriodsOverlap(first, second) {
  return (
    first.weekday === second.weekday && first.starts < second.ends && second.starts < first.ends
  );
}

const studentFields = {
  class_id: idSchema,
  full_name: nameSchema,
  roll_no: v.nullish(createIntegerSchema(1, 999999999)),
  external_id: v.optional(allowBlank(createTextSchema(255))),
};
export const studentSchema = v.object({ ...studentFields, joined_on: v.nullish(dateSchema) });
export const studentChangesSchema = v.partial(
  v.object({ ...studentFields, active: booleanSchema, effective_on: dateSchema }),
);

export const guardianSchema = v.object({
  student_id: idSchema,
  name: nameSchema,
  relation: createRequiredTextSchema(40, "Enter a relation, such as Mother"),
  email: v.optional(allowBlank(emailSchema)),
  phone: v.optional(
    allowBlank(
      v.pipe(createTextSchema(40), v.regex(/\d.*\d.*\d/, "That doesn't look like a phone number")),
    ),
  ),
  restricted: v.optional(booleanSchema),
});
export const guardianChangesSchema = v.partial(guardianSchema);

/** Whether `date` lies in `range`, whose `ends_on` is inclusive or null. */
export function isDateInRange(date, range) {
  return range.starts_on <= date && (range.ends_on === null || date <= range.ends_on);
}

/** An admin's summary of a student's class, with every planned move, leaving date and return. */
export function describeMembership(student) {
  const { enrolments } = student;
  if (enrolments.length === 0)
    return `left ${student.class_label} on ${formatFullDate(addDays(student.ends_on, 1))}`;

  const describeStart = (verb, enrolment) =>
    `${verb} ${enrolment.class_label} on ${formatFullDate(enrolment.starts_on)}`;
  const steps = [student.active ? student.class_label : describeStart("joins", enrolments[0])];
  for (const [index, { ends_on: endsOn }] of enrolments.entries()) {
    if (endsOn === null) break;
    const changeDay = addDays(endsOn, 1);
    const next = enrolments[index + 1];
    const isMove = next?.starts_on === changeDay;
    if (!isMove) steps.push(`leaves on ${formatFullDate(changeDay)}`);
    if (next) steps.push(describeStart(isMove ? "moves to" : "joins", next));
  }
  return steps.join(", ");
}
