import { sql } from "../database/sql.js";
import { defineArray, defineObject, STRING, UUID } from "../http/responseSchemas.js";

export const childResponse = defineObject({
  id: UUID,
  student_id: UUID,
  guardian_id: UUID,
  full_name: STRING,
  class_id: UUID,
  class_label: STRING,
  school_name: STRING,
  timezone: STRING,
  teachers: defineArray(defineObject({ id: UUID, display_name: STRING })),
});

export function listChildren(db, parent) {
  return db.queryRows(sql`
    SELECT s.id, g.student_id, g.guardian_id, s.full_name, g.class_id, c.label AS class_label,
           school.name AS school_name, school.timezone,
           (SELECT coalesce(json_agg(json_build_object('id', id, 'display_name', display_name) ORDER BY display_name), '[]')
            FROM staff_users
            WHERE id IN (SELECT staff_id FROM current_assignments(${parent.now}) WHERE class_id = g.class_id)) AS teachers
    FROM current_guardians(${parent.now}) g
    JOIN students s ON s.id = g.student_id
    JOIN classes c ON c.id = g.class_id
    JOIN schools school ON school.id = g.school_id
    WHERE g.parent_user_id = ${parent.userId} AND NOT g.restricted
    ORDER BY s.full_name`);
}
