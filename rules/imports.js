import * as v from "valibot";
import { createTextSchema, dateSchema, idSchema } from "./fields.js";
import { classSchema } from "./roster.js";

const MEGABYTE = 1024 * 1024;

export const MAX_IMPORT_BYTES = 20 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 100 * MEGABYTE;
export const MAX_IMPORT_ROWS = 50000;
export const IMPORT_LIMITS_TEXT = "Up to 20 MB and 50,000 rows.";
export const IMPORT_LIMIT_MESSAGES = {
  bytes: "This file is over 20 MB. Split it and import each part.",
  unpackedBytes: "This file unpacks to more than 100 MB. Split it and import each part.",
  rows: "This file has more than 50,000 rows. Split it and import each part.",
};

export const STALE_PREVIEW_MESSAGE =
  "This preview is out of date, so nothing was imported. Check the file again.";

export const IMPORT_KIND_LABELS = {
  students: "Students and guardians",
  staff: "Staff",
  timetable: "Timetable",
};
export const importKindSchema = v.picklist(Object.keys(IMPORT_KIND_LABELS));

export const GUARDIAN_NUMBERS = [1, 2, 3, 4, 5, 6];
const GUARDIAN_ATTRIBUTE_LABELS = {
  full_name: "name",
  given_name: "first name",
  family_name: "surname",
  relation: "relation",
  email: "e-mail",
  phone: "phone",
};
export const GUARDIAN_ATTRIBUTES = Object.keys(GUARDIAN_ATTRIBUTE_LABELS);

const NAME_LABELS = { full_name: "Full name", given_name: "First name", family_name: "Surname" };

/** The fields that a column can be mapped to, by kind of file. No other column is read. */
export const IMPORT_FIELD_LABELS = {
  students: {
    ...NAME_LABELS,
    class: "Class",
    section: "Section",
    external_id: "Student ID",
    roll_no: "Roll number",
    status: "Status",
    school: "School",
    ...Object.fromEntries(
      GUARDIAN_NUMBERS.flatMap((number) =>
        Object.entries(GUARDIAN_ATTRIBUTE_LABELS).map(([attribute, label]) => [
          `guardian_${number}_${attribute}`,
          `Guardian ${number} ${label}`,
        ]),
      ),
    ),
  },
  staff: {
    ...NAME_LABELS,
    email: "E-mail",
    class: "Class teacher of",
    section: "Section",
    status: "Status",
    school: "School",
  },
  timetable: {
    class: "Class",
    section: "Section",
    weekday: "Day",
    index: "Period",
    subject: "Subject",
    teacher: "Teacher",
    starts: "Starts",
    ends: "Ends",
    school: "School",
  },
};

const answerSchema = createTextSchema(300);
const rowKeysSchema = v.array(v.pipe(v.union([answerSchema, v.number()]), v.transform(String)));

export const importOptionsSchema = v.object({
  sheet: v.optional(v.string()),
  kind: v.optional(importKindSchema),
  school: v.optional(answerSchema),
  as_of: v.optional(dateSchema),
  // Maps a field to its header, or to null to leave the field unread.
  columns: v.optional(v.record(answerSchema, v.nullable(answerSchema)), {}),
  class_name: v.optional(classSchema.entries.name),
  repeated_names: v.optional(v.picklist(["same", "different"])),
  guardian_kinds: v.optional(v.array(answerSchema)),
  // Maps a OneRoster student's sourcedId to their class's.
  student_classes: v.optional(v.record(answerSchema, answerSchema), {}),
  excluded_rows: v.optional(rowKeysSchema, []),
  // Held rows to import without the guardian that they were held for.
  released_rows: v.optional(rowKeysSchema, []),
  leavers: v.optional(v.array(idSchema), []),
});
