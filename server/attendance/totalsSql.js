import { sql } from "../database/sql.js";

/** An aggregate over a `status` column that yields `{ present, absent, late, excused }`. */
export const TOTALS_SQL = sql`json_build_object(
  'present', count(*) FILTER (WHERE status = 'present'), 'absent', count(*) FILTER (WHERE status = 'absent'),
  'late', count(*) FILTER (WHERE status = 'late'), 'excused', count(*) FILTER (WHERE status = 'excused'))`;
