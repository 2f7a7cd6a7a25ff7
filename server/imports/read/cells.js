import { emailSchema, nameSchema } from "@chalkpost/rules/fields.js";
import {
  classSchema,
  guardianSchema,
  periodSchema,
  studentSchema,
} from "@chalkpost/rules/roster.js";
import { getWeekdayName } from "@chalkpost/rules/schoolTime.js";
import * as v from "valibot";
import { stripZeroFraction, toDisplayName } from "./text.js";

export const NAME_FIELDS = ["full_name", "given_name", "family_name"];
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const EARLIEST_UNAMBIGUOUS_HOUR = 6;
const TIME_PATTERN = /^(\d{1,2})(?:[:.h]?([0-5]\d)(?::00)?)? ?(?:([ap])\.?m\.?)?$/i;
const EMPTY_PLACEHOLDER = /^([-–—?]+|#?N\/A|n\/a|NULL|null|[Nn]one|NaN)$/;
const FORMULA_ERROR = /^(#(N\/A|NAME\?|(DIV\/0|NULL|NUM|REF|SPILL|VALUE)!)|Err:\d{3})$/;
const NOT_A_NAME = /:|^(required|optional|(grand |sub)?totals?)\b|^#|^\P{L}+$/iu;
const ACTIVE_STATUS = /^(active|current|enroll?ed|on roll|yes|true)?$/i;
const INACTIVE_STATUS =
  /^(inactive|left|leaver|withdrawn|graduated|transferred|archived|deleted|off roll|no|false)$/i;

const createCellSchema = (parseText, schema) => v.pipe(v.string(), v.transform(parseText), schema);

function parseInteger(text) {
  // NFKC turns the full-width digits of East Asian keyboards into ASCII.
  const numeral = stripZeroFraction(text.normalize("NFKC"));
  return /^\d+((\.\d+)?e\+\d+)?$/i.test(numeral) ? Number(numeral) : NaN;
}

function parseWeekday(text) {
  const prefix = text.toLowerCase().replace(/\.$/, "");
  return WEEKDAYS.find(
    (weekday) =>
      weekday === parseInteger(text) ||
      (prefix.length > 1 && getWeekdayName(weekday).toLowerCase().startsWith(prefix)),
  );
}

/** Returns "HH:MM", or null for a time such as "1:30" that could be morning or afternoon. */
function parseTime(text) {
  const [, hourText, minutes = "00", meridiem] = text.normalize("NFKC").match(TIME_PATTERN) ?? [];
  const hour = Number(hourText);
  if (!hourText || hour > (meridiem ? 12 : 23)) return null;
  if (!meridiem && hourText.length === 1 && hour < EARLIEST_UNAMBIGUOUS_HOUR) return null;
  const meridiemOffset = meridiem?.toLowerCase() === "p" ? 12 : 0;
  return `${String(meridiem ? (hour % 12) + meridiemOffset : hour).padStart(2, "0")}:${minutes}`;
}

/** The roster's own rules, each behind the conversion from a cell's text. */
export const CELL_SCHEMAS = {
  name: v.pipe(
    nameSchema,
    v.check(
      (name) => !NOT_A_NAME.test(name),
      "This looks like an instruction or a total, not a name",
    ),
    v.excludes("\uFFFD", "A letter in this name was lost when the file was saved. Type it again."),
  ),
  externalId: v.pipe(
    createCellSchema(stripZeroFraction, studentSchema.entries.external_id),
    v.check(
      (id) => !/^\d([.,]\d+)?e\+\d+$/i.test(id),
      "The spreadsheet has shortened this ID. Format the column as text and save it again.",
    ),
  ),
  className: v.pipe(
    v.string(),
    v.nonEmpty("Enter a class"),
    v.check(
      (name) => !/^\d{4}-\d\d-\d\d$/.test(name),
      "The spreadsheet has turned this class into a date. Format the column as text and type it again.",
    ),
    v.transform(stripZeroFraction),
    classSchema.entries.name,
  ),
  section: createCellSchema(stripZeroFraction, classSchema.entries.section),
  rollNo: createCellSchema(parseInteger, studentSchema.entries.roll_no),
  email: emailSchema,
  relation: guardianSchema.entries.relation,
  phone: v.pipe(
    createCellSchema(stripZeroFraction, guardianSchema.entries.phone),
    v.check(
      (phone) => !/\de\+\d/i.test(phone),
      "The spreadsheet has shortened this number. Format the column as text and save it again.",
    ),
  ),
  weekday: createCellSchema(parseWeekday, v.number("Enter one day, such as Monday")),
  periodIndex: createCellSchema(
    (text) => parseInteger(text.replace(/^(period|lesson|p) ?/i, "")),
    periodSchema.entries.index,
  ),
  subject: periodSchema.entries.subject,
  time: createCellSchema(parseTime, v.string("Enter a time such as 13:30 or 1:30 pm")),
};

/** Parses `text`, by default the cell of `field`. Reports an error and returns null if it is invalid. */
export function readCell(review, row, field, schema, text = row.values[field] ?? "") {
  if (FORMULA_ERROR.test(text)) {
    review.addError(row, field, "The spreadsheet's formula gave an error here. Type the value.");
    return null;
  }
  const result = v.safeParse(schema, text, { abortPipeEarly: true });
  if (result.success) return result.output;
  review.addError(row, field, result.issues[0].message);
  return null;
}

export function hasValue(row, field) {
  return Boolean(row.values[field]) && !EMPTY_PLACEHOLDER.test(row.values[field]);
}

export function readOptionalCell(review, row, field, schema) {
  return hasValue(row, field) ? readCell(review, row, field, schema) : null;
}

/** The unvalidated name in `<prefix>given_name` and `<prefix>family_name`, or in `<prefix>full_name`. */
export function getNameText(row, prefix = "") {
  const [fullName, givenName, familyName] = NAME_FIELDS.map(
    (field) => row.values[prefix + field] ?? "",
  );
  if (fullName && !(givenName && familyName)) return toDisplayName(fullName);
  return `${givenName} ${familyName}`.trim();
}

export function readName(review, row, prefix = "") {
  const mappedField = NAME_FIELDS.map((field) => prefix + field).find(
    (field) => row.headers[field],
  );
  return readCell(review, row, mappedField, CELL_SCHEMAS.name, getNameText(row, prefix));
}

/** Returns `{ name, section }`, or null if the class is invalid. */
export function readClass(review, row, text = row.values.class) {
  const name = readCell(review, row, "class", CELL_SCHEMAS.className, text);
  const section = readOptionalCell(review, row, "section", CELL_SCHEMAS.section) ?? "";
  return name && { name, section };
}

/** Drops the rows whose status says that the person has left, each with a warning. */
export function filterActiveRows(review, rows) {
  return rows.filter((row) => {
    const { status = "" } = row.values;
    const isInactive = INACTIVE_STATUS.test(status);
    if (isInactive) review.addWarning(row, "status", "Not imported, because of this status");
    else if (!ACTIVE_STATUS.test(status))
      review.addWarning(row, "status", "This status is read as still being at the school");
    return !isInactive;
  });
}
