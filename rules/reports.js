import * as v from "valibot";
import { ATTENDANCE_STATUSES } from "./attendance.js";
import { checkFields, dateSchema, idSchema } from "./fields.js";

export const LOW_ATTENDANCE_PERCENT = 90;

/** The filter that every report route takes, plus `extraFields`. Both dates are included. */
export function createReportFilterSchema(extraFields = {}) {
  return v.pipe(
    v.object({
      from: dateSchema,
      to: dateSchema,
      mode: v.optional(v.picklist(["day", "period"], "Choose day or period registers"), "day"),
      class_id: v.optional(idSchema),
      student_id: v.optional(idSchema),
      ...extraFields,
    }),
    checkFields(
      ["from", "to"],
      (filter) => filter.to >= filter.from,
      "The last day can't be before the first day",
    ),
  );
}

export function sumTotals(totalsList) {
  return Object.fromEntries(
    ATTENDANCE_STATUSES.map((status) => [
      status,
      totalsList.reduce((sum, totals) => sum + totals[status], 0),
    ]),
  );
}

/**
 * Present and late marks as a percentage of all marks, or null when there are none. It is rounded
 * down to one decimal place, so that a value under LOW_ATTENDANCE_PERCENT never displays as equal to it.
 */
export function calculateAttendancePercent({ present, absent, late, excused }) {
  const markCount = present + absent + late + excused;
  return markCount === 0 ? null : Math.floor(((present + late) * 1000) / markCount) / 10;
}

export function isLowAttendance(percent) {
  return percent !== null && percent < LOW_ATTENDANCE_PERCENT;
}

/** `kind` is "totals" or "marks". */
export function getReportFileName(kind, { mode, from, to }) {
  return `${mode}-attendance-${kind}-${from}-to-${to}.csv`;
}
