import * as v from "valibot";
import { createRequiredTextSchema, dateSchema, idSchema } from "./fields.js";
import { classSchema } from "./roster.js";

const MAX_CLASS_COUNT = 1000;
const YEAR_NUMBER = /\d+/;

const classMappingSchema = v.variant(
  "outcome",
  [
    v.object({ class_id: idSchema, outcome: v.literal("move"), name: classSchema.entries.name }),
    v.object({ class_id: idSchema, outcome: v.picklist(["leave", "keep"]) }),
  ],
  "Choose what happens to this class",
);

/** `staffing` says which old class gives a new one its teachers and timetable. */
export const yearEndSchema = v.object({
  last_day: dateSchema,
  staffing: v.picklist(["same_name", "same_students", "none"], "Choose one from the list"),
  classes: v.pipe(
    v.array(classMappingSchema),
    v.maxLength(MAX_CLASS_COUNT),
    v.check(
      (mappings) => mappings.some(({ outcome }) => outcome !== "keep"),
      "Choose at least one class that moves up or leaves",
    ),
  ),
});

export const confirmedYearEndSchema = v.object({
  ...yearEndSchema.entries,
  preview_hash: createRequiredTextSchema(64, "Preview the changes first"),
});

function getYearNumber(label) {
  const match = YEAR_NUMBER.exec(label);
  return match && Number(match[0]);
}

/** Default mappings: "5B" moves to "6B", the highest year leaves, and an empty class is kept. */
export function suggestClassMappings(classes) {
  const highestYear = Math.max(
    ...classes.filter((row) => row.student_count > 0).map((row) => getYearNumber(row.label) ?? 0),
  );
  return classes.map(({ id, label, student_count: studentCount }) => {
    const year = getYearNumber(label);
    const name = year === null ? "" : label.replace(YEAR_NUMBER, String(year + 1));
    if (studentCount === 0) return { class_id: id, outcome: "keep", name };
    return { class_id: id, outcome: year === highestYear ? "leave" : "move", name };
  });
}
