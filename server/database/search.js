import { sql } from "./sql.js";

/** A condition that the `column` fragment contains `search`, ignoring case. Empty `search` matches all. */
export function buildSearchSql(column, search) {
  return sql`(${search}::text = '' OR strpos(lower(${column}), lower(${search})) > 0)`;
}
