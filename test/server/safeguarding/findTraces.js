import { readdir } from "node:fs/promises";
import { rawSql, sql } from "../../../server/database/sql.js";

function listTables(db) {
  return db.queryRows(sql`
    SELECT oid::regclass::text AS name FROM pg_class
    WHERE relkind = 'r' AND relnamespace::regnamespace::text NOT IN ('pg_catalog', 'information_schema')
    ORDER BY name`);
}

/**
 * Names each table, in any schema, with a row that contains one of `values` as text or as bytes,
 * and adds "PHOTO_DIR" if a file's path there does.
 */
export async function findTraces(server, values) {
  const patterns = values.flatMap((value) => [value, Buffer.from(value).toString("hex")]);
  const locations = [];
  for (const { name } of await listTables(server.db)) {
    const match = await server.db.queryRow(sql`
      SELECT pattern FROM ${rawSql(name)} scanned_row, unnest(${patterns}::text[]) pattern
      WHERE strpos(lower(scanned_row::text), lower(pattern)) > 0 LIMIT 1`);
    if (match) locations.push(name);
  }

  const paths = await readdir(server.parts.settings.photoDirectory, { recursive: true });
  if (paths.some((path) => values.some((value) => path.includes(value))))
    locations.push("PHOTO_DIR");
  return locations;
}
