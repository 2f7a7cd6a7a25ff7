import * as v from "valibot";
import { checkFields, createRequiredTextSchema, dateSchema, idSchema } from "./fields.js";

export const ABSENCE_NOTICE_DELAY_MINUTES = 10;

const dateRangeFields = { starts_on: dateSchema, ends_on: dateSchema };

const datesAreOrdered = checkFields(
  ["starts_on", "ends_on"],
  (input) => input.ends_on >= input.starts_on,
  "The last day can't be before the first day",
);

const coverFields = v.object({ covers_staff_id: idSchema, staff_id: idSchema, ...dateRangeFields });
export const coverChangesSchema = v.partial(coverFields);
export const coverSchema = v.pipe(
  coverFields,
  checkFields(
    ["covers_staff_id", "staff_id"],
    (input) => input.covers_staff_id !== input.staff_id,
    "Choose someone other than the teacher who is away",
  ),
  datesAreOrdered,
);

const closureFields = v.object({
  name: createRequiredTextSchema(60, "Enter a name, such as Half term"),
  ...dateRangeFields,
});
export const closureChangesSchema = v.partial(closureFields);
export const closureSchema = v.pipe(closureFields, datesAreOrdered);

/** Whether a register that is not saved yet counts as missing at `time`. `starts` is null for a day register. */
export function isRegisterDue(register, time) {
  return register.starts === null || register.starts <= time;
}
