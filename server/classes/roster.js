import { EDITABLE_DAY_COUNT } from "@chalkpost/rules/attendance.js";
import { addDays } from "@chalkpost/rules/schoolTime.js";
import { sql } from "../database/sql.js";
import {
  allowNull,
  BOOLEAN,
  DATE,
  defineArray,
  defineObject,
  INTEGER,
  STRING,
  UUID,
} from "../http/responseSchemas.js";

export const rosterResponse = defineObject({
  enrolments: defineArray(
    defineObject({
      student_id: UUID,
      full_name: STRING,
      roll_no: INTEGER,
      starts_on: DATE,
      ends_on: allowNull(DATE),
    }),
  ),
  guardians: defineArray(
    defineObject({
      id: UUID,
      student_id: UUID,
      name: STRING,
      relation: STRING,
      phone: allowNull(STRING),
      has_account: BOOLEAN,
      do_not_contact: BOOLEAN,
    }),
  ),
});

/** What a phone needs to take any editable or coming register, and to start a chat, while offline. */
export async function getRoster(db, actor, classId) {
  const [enrolments, guardians] = await Promise.all([
    db.queryRows(sql`
      SELECT e.student_id, s.full_name, e.roll_no, e.starts_on, e.ends_on
      FROM enrolments e JOIN students s ON s.id = e.student_id
      WHERE e.class_id = ${classId} AND e.dates && daterange(${addDays(actor.today, -EDITABLE_DAY_COUNT)}, NULL)
      ORDER BY e.roll_no, e.student_id`),
    db.queryRows(sql`
      SELECT g.id, g.student_id, g.name, g.relation, g.parent_user_id IS NOT NULL AS has_account,
             access.restricted AS do_not_contact, CASE WHEN NOT access.restricted THEN g.phone END AS phone
      FROM current_guardians(${actor.now}) access JOIN guardians g ON g.id = access.guardian_id
      WHERE access.class_id = ${classId}
      ORDER BY g.name, g.id`),
  ]);
  return { enrolments, guardians };
}
