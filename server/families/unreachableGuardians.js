import { idSchema, nameSchema, searchSchema } from "@chalkpost/rules/fields.js";
import * as v from "valibot";
import { buildSearchSql } from "../database/search.js";
import { emptySql, sql } from "../database/sql.js";
import { createCursorSchema, PAGE_SIZE, toPage } from "../http/pagination.js";

export const unreachableQuerySchema = v.object({
  search: searchSchema,
  cursor: createCursorSchema([nameSchema, idSchema]),
});

/** Guardians whom mail does not reach, and active students who have no unrestricted guardian. */
export async function listUnreachableGuardians(db, { schoolId, today, now }, { search, cursor }) {
  const rows = await db.queryRows(sql`
    WITH unreachable AS (
      SELECT guardian_id AS id, student_id, class_id, unreachable_reason
      FROM guardian_reachability(${now}) WHERE school_id = ${schoolId} AND unreachable_reason IS NOT NULL
      UNION ALL
      SELECT student_id, student_id, class_id, 'no_guardian'
      FROM enrolments e
      WHERE school_id = ${schoolId} AND dates @> ${today}::date
        AND (SELECT count(*) FROM current_guardians(${now}) WHERE student_id = e.student_id AND NOT restricted) = 0
    )
    SELECT unreachable.*, g.name, g.relation, g.phone, u.email, s.full_name AS student_name, c.label AS class_label
    FROM unreachable
    JOIN students s ON s.id = unreachable.student_id
    JOIN classes c ON c.id = unreachable.class_id
    LEFT JOIN guardians g ON g.id = unreachable.id
    LEFT JOIN users u ON u.id = g.parent_user_id
    WHERE ${buildSearchSql(sql`concat_ws(' ', g.name, s.full_name, c.label)`, search)}
      ${cursor ? sql`AND (s.full_name, unreachable.id) > (${cursor[0]}, ${cursor[1]})` : emptySql}
    ORDER BY s.full_name, unreachable.id
    LIMIT ${PAGE_SIZE + 1}`);
  return toPage(rows, (row) => [row.student_name, row.id]);
}
