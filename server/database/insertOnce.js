import pg from "pg";
import { joinSql, rawSql, sql } from "./sql.js";

const toIdentifier = (name) => rawSql(pg.escapeIdentifier(name));

/**
 * Inserts `values` into `tableName` with the actor as author, unless they already used
 * `values.client_id` there. Returns `{ id, isNew }`.
 */
export async function insertOnce(tx, actor, tableName, values) {
  const table = toIdentifier(tableName);
  const row = { ...values, school_id: actor.schoolId, author_id: actor.userId };
  const inserted = await tx.queryRow(sql`
    INSERT INTO ${table} (${joinSql(Object.keys(row).map(toIdentifier))}) VALUES (${joinSql(Object.values(row))})
    ON CONFLICT (author_id, client_id) DO NOTHING
    RETURNING id`);
  if (inserted) return { id: inserted.id, isNew: true };

  const existing = await tx.queryRow(
    sql`SELECT id FROM ${table} WHERE author_id = ${actor.userId} AND client_id = ${values.client_id}`,
  );
  return { id: existing.id, isNew: false };
}
