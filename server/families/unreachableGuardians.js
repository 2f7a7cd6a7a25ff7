import { idSchema, nameSchema, searchSchema } from "@chalkpost/rules/fields.js";
import * as v from "valibot";
import { buildSearchSql } from "../database/search.js";
import { emptySql, sql } from "../database/sql.js";
import { createCursorSchema, PAGE_SIZE, toPage } from "../http/pagination.js";

export const unreachableQuerySchema = v.object({
  search: searchSchema,
  cursor: createCursorSchema([nameSchema, idSchema]),
});

export async function listUnreachableGuardians(db, actor, { search, cursor }) {
  const rows = await db.queryRows(sql`
    SELECT g.id, g.name, g.relation, g.phone, g.student_id, u.email, access.unreachable_reason,
           s.full_name AS student_name, c.label AS class_label
    FROM guardian_reachability(${actor.now}) access
    JOIN guardians g ON g.id = access.guardian_id
    JOIN students s ON s.id = access.student_id
    JOIN classes c ON c.id = access.class_id
    LEFT JOIN users u ON u.id = g.parent_user_id
    WHERE access.school_id = ${actor.schoolId} AND access.unreachable_reason IS NOT NULL
      AND ${buildSearchSql(sql`g.name || ' ' || s.full_name || ' ' || c.label`, search)}
      ${cursor ? sql`AND (s.full_name, g.id) > (${cursor[0]}, ${cursor[1]})` : emptySql}
    ORDER BY s.full_name, g.id
    LIMIT ${PAGE_SIZE + 1}`);
  return toPage(rows, (guardian) => [guardian.student_name, guardian.id]);
}
