import { requireSchoolRow } from "../access/policy.js";
import { sql } from "../database/sql.js";

export async function requireImport(db, actor, id) {
  const row = await db.queryRow(sql`
    SELECT id, school_id, plan IS NOT NULL AS has_plan, counts, roster_hash, progress_percent, expires_at, applied_at
    FROM imports WHERE id = ${id}`);
  return requireSchoolRow(actor, row);
}

export function deleteExpiredImports({ db, clock }) {
  return db.execute(sql`DELETE FROM imports WHERE expires_at <= ${clock.now()}`);
}
