import { compareByLabel } from "@chalkpost/rules/classes.js";
import { getActingTeacherIds } from "../access/policy.js";
import { sql } from "../database/sql.js";
import {
  allowNull,
  BOOLEAN,
  defineArray,
  defineObject,
  INTEGER,
  STRING,
  UUID,
} from "../http/responseSchemas.js";

export const assignedClassResponse = defineObject({
  id: UUID,
  school_id: UUID,
  name: STRING,
  section: STRING,
  label: STRING,
  class_teacher_id: allowNull(UUID),
  role: STRING,
  is_cover: BOOLEAN,
  takes_day_attendance: BOOLEAN,
  student_count: INTEGER,
  periods: defineArray(
    defineObject({
      id: UUID,
      weekday: INTEGER,
      index: INTEGER,
      subject: STRING,
      starts: STRING,
      ends: STRING,
    }),
  ),
});

/** Selects the classes of a getStaffScope result. Pass the rows to toAssignedClasses. */
export function buildAssignedClassesSql({ classIds, teacherIds, today }) {
  return sql`
    SELECT c.id, c.school_id, c.name, c.section, c.label,
           (SELECT class_teacher_id FROM class_teachers WHERE class_id = c.id),
           (SELECT count(*) FROM enrolments WHERE class_id = c.id AND dates @> ${today}::date) AS student_count,
           (SELECT coalesce(json_agg(period), '[]') FROM (
              SELECT id, weekday, index, subject, teacher_id, left(starts::text, 5) AS starts, left(ends::text, 5) AS ends
              FROM periods WHERE class_id = c.id AND archived_at IS NULL AND teacher_id = ANY (${teacherIds})
              ORDER BY weekday, index
            ) period) AS periods
    FROM classes c
    WHERE c.id = ANY (${classIds})`;
}

/** Adds what the actor is in each class, and keeps only the periods that they teach or cover. */
export function toAssignedClasses(actor, rows) {
  return rows.sort(compareByLabel).map((row) => {
    const teacherIds = getActingTeacherIds(actor, row.id);
    const isClassTeacher = teacherIds.includes(row.class_teacher_id);
    return {
      ...row,
      role: isClassTeacher ? "class" : "subject",
      is_cover: !teacherIds.includes(actor.userId),
      takes_day_attendance: isClassTeacher,
      periods: row.periods.filter((period) => teacherIds.includes(period.teacher_id)),
    };
  });
}
