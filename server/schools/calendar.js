import { sql } from "../database/sql.js";
import { DATE, defineArray, defineObject, INTEGER, STRING } from "../http/responseSchemas.js";

export const calendarResponse = defineObject({
  school_days: defineArray(INTEGER),
  closed_days: defineArray(defineObject({ name: STRING, starts_on: DATE, ends_on: DATE })),
});

/** A JSON expression for the `calendar` that rules/attendanceStatus.js takes, valid from `fromDate` on. */
export function buildCalendarSql(schoolId, fromDate) {
  return sql`(
    SELECT json_build_object('school_days', school_days, 'closed_days', (
      SELECT coalesce(json_agg(closure), '[]') FROM closed_days closure WHERE school_id = school.id AND ends_on >= ${fromDate}
    ))
    FROM schools school WHERE id = ${schoolId})`;
}
