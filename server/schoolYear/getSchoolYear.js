import { addDays } from "@chalkpost/rules/schoolTime.js";
import { classResource } from "../admin/classes.js";
import { sql } from "../database/sql.js";

export const YEAR_END_ACTION = "year.end";

/**
 * The open classes, and the dates that limit a year end: `last_used_on` is the latest register or
 * published entry, and `previous_year_end_on` the day on which an admin last ended a year.
 */
export async function getSchoolYear(db, actor) {
  const { items: classes } = await classResource.list(db, actor);
  const classIds = classes.map(({ id }) => id);
  const dates = await db.queryRow(sql`
    SELECT greatest(
             (SELECT max(date) FROM attendance_sessions WHERE class_id = ANY (${classIds})),
             (SELECT school_date(max(published_at), school.timezone) FROM diary_entries WHERE class_id = ANY (${classIds}))
           ) AS last_used_on,
           (SELECT school_date(max(created_at), school.timezone) FROM audit_log
            WHERE school_id = school.id AND action = ${YEAR_END_ACTION}) AS previous_year_end_on
    FROM schools school WHERE id = ${actor.schoolId}`);
  return {
    ...dates,
    classes,
    suggested_last_day: dates.last_used_on === actor.today ? actor.today : addDays(actor.today, -1),
  };
}
