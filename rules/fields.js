import * as v from "valibot";
import { isCalendarDate } from "./schoolTime.js";

export const MAX_NAME_LENGTH = 120;
const MAX_EMAIL_LENGTH = 254;

// PostgreSQL rejects NUL and unpaired surrogates. With the u flag the range skips valid pairs.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

export function countCodePoints(text) {
  return [...text].length;
}

/** Trimmed text of at most `maxLength` code points. May be empty. */
export function createTextSchema(maxLength, typeMessage = "Enter some text") {
  return v.pipe(
    v.string(typeMessage),
    v.trim(),
    v.maxCodePoints(maxLength, `Use ${maxLength} characters or fewer`),
    v.check((text) => !UNSTORABLE_CHARACTER.test(text), "Remove the character that can't be shown"),
  );
}

export function createRequiredTextSchema(maxLength, emptyMessage) {
  return v.pipe(createTextSchema(maxLength, emptyMessage), v.nonEmpty(emptyMessage));
}

export function createIntegerSchema(min, max) {
  const message = `Enter a whole number from ${min} to ${max}`;
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

export const idSchema = v.pipe(
  v.string("Choose one from the list"),
  v.uuid("Choose one from the list"),
  v.toLowerCase(),
);

export const booleanSchema = v.boolean("Choose yes or no");

export const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH, "Enter a name");

export const emailSchema = v.pipe(
  createRequiredTextSchema(MAX_EMAIL_LENGTH, "Enter an e-mail address"),
  // A pipe with an issue stops at a transformation, so the patterns never run on over-long text.
  v.toLowerCase(),
  v.rfcEmail("That doesn't look like an e-mail address"),
  v.regex(/@.+\./, "That doesn't look like an e-mail address"),
);

export const dateSchema = v.pipe(
  v.string("Choose a date"),
  v.isoDate("Choose a date"),
  v.check(isCalendarDate, "Choose a real date"),
);

export const timeSchema = v.pipe(v.string("Choose a time"), v.isoTime("Choose a time"));

export const instantSchema = v.pipe(
  v.string("Choose a date and time"),
  v.metadata({ format: "date-time" }),
  // ISO 8601 allows a time without seconds, which isoTimestamp does not.
  v.transform((text) => text.replace(/(T\d\d:\d\d)(?=[Z+-])/, "$1:00")),
  v.isoTimestamp("Choose a date and time"),
  v.check(
    (text) => isCalendarDate(text.slice(0, 10)) && !Number.isNaN(Date.parse(text)),
    "Choose a real date and time",
  ),
  v.transform((text) => new Date(text).toISOString()),
  v.check((utcText) => isCalendarDate(utcText.slice(0, 10)), "Choose a real date and time"),
);

export const photoKeySchema = v.pipe(
  v.string("Add this photo again"),
  v.regex(/^[\w-]{1,64}$/, "Add this photo again"),
);

export function createPhotoKeysSchema(maxCount) {
  return v.pipe(
    v.array(photoKeySchema, "Add the photos again"),
    v.maxLength(maxCount, `Add up to ${maxCount} photos`),
  );
}

export const searchSchema = v.optional(createTextSchema(MAX_NAME_LENGTH), "");

/** Accepts `schema`, null or blank text, which becomes null. */
export function allowBlank(schema) {
  return v.pipe(
    v.nullable(v.string("Enter some text")),
    v.transform((text) => text?.trim() || null),
    v.nullable(schema),
  );
}

/** An object-level check on `fieldNames` that reports `message` at the last of them. */
export function checkFields(fieldNames, isValid, message) {
  return v.forward(
    v.partialCheck(
      fieldNames.map((name) => [name]),
      isValid,
      message,
    ),
    [fieldNames.at(-1)],
  );
}
