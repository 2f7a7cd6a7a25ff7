import * as v from "valibot";

export const PAGE_SIZE = 30;

const INVALID_CURSOR_MESSAGE = "Refresh the list and try again";

/** The optional `cursor` query parameter, decoded to an array that matches `sortKeySchemas`. */
export function createCursorSchema(sortKeySchemas) {
  return v.optional(
    v.pipe(
      v.string(INVALID_CURSOR_MESSAGE),
      v.transform((cursor) => Buffer.from(cursor, "base64url").toString()),
      v.parseJson({}, INVALID_CURSOR_MESSAGE),
      v.check((sortKey) => v.is(v.strictTuple(sortKeySchemas), sortKey), INVALID_CURSOR_MESSAGE),
    ),
  );
}

/** Builds `{ items, next }` from `rows` selected with `LIMIT pageSize + 1`. */
export function toPage(rows, getSortKey, pageSize = PAGE_SIZE) {
  if (rows.length <= pageSize) return toSinglePage(rows);
  const items = rows.slice(0, pageSize);
  return {
    items,
    next: Buffer.from(JSON.stringify(getSortKey(items.at(-1)))).toString("base64url"),
  };
}

export function toSinglePage(items) {
  return { items, next: null };
}
