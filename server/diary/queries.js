import { dateSchema, idSchema, instantSchema } from "@chalkpost/rules/fields.js";
import { requireClassRow } from "../access/policy.js";
import { buildSearchSql } from "../database/search.js";
import { emptySql, sql } from "../database/sql.js";
import { ForbiddenError } from "../http/errors.js";
import { createCursorSchema, PAGE_SIZE, toPage } from "../http/pagination.js";

export const entryCursorSchema = createCursorSchema([dateSchema, instantSchema, idSchema]);

const ENTRY_COLUMNS = sql`
  d.*,
  (SELECT label FROM classes WHERE id = d.class_id) AS class_label,
  (SELECT display_name FROM staff_users WHERE id = d.author_id) AS author_name`;

/** Adds to each row of the `entries` query its counts over the guardians of `classId` at `countedAt`. */
function buildCountedEntriesSql(entries, classId, countedAt) {
  return sql`
    WITH counted AS MATERIALIZED (
      SELECT coalesce(array_agg(guardian_id), '{}') AS guardian_ids FROM current_guardians(${countedAt}) WHERE class_id = ${classId}
    )
    SELECT ${ENTRY_COLUMNS}, cardinality(counted.guardian_ids) AS guardian_count, receipts.*
    FROM (${entries}) d, counted, LATERAL (
      SELECT count(seen_at) AS seen_count, count(ack_at) AS ack_count
      FROM diary_receipts WHERE entry_id = d.id AND array_position(counted.guardian_ids, guardian_id) > 0
    ) receipts`;
}

const NEWEST_FIRST = sql`ORDER BY d.entry_date DESC, d.created_at DESC, d.id DESC`;

function buildCursorSql(cursor) {
  return cursor
    ? sql`AND (d.entry_date, d.created_at, d.id) < (${cursor[0]}, ${new Date(cursor[1])}, ${cursor[2]})`
    : emptySql;
}

function toEntryPage(rows) {
  return toPage(rows, (entry) => [entry.entry_date, entry.created_at, entry.id]);
}

/** The caller checks access to the class. */
export async function listEntries(
  db,
  actor,
  { class_id: classId, search, cursor },
  countedAt = actor.now,
) {
  const entries = sql`
    SELECT * FROM diary_entries d
    WHERE class_id = ${classId} AND (status = 'published' OR (status = 'draft' AND author_id = ${actor.userId}))
      AND ${buildSearchSql(sql`title || ' ' || body`, search)} ${buildCursorSql(cursor)}
    ${NEWEST_FIRST} LIMIT ${PAGE_SIZE + 1}`;
  return toEntryPage(
    await db.queryRows(sql`${buildCountedEntriesSql(entries, classId, countedAt)} ${NEWEST_FIRST}`),
  );
}

export async function getEntry(db, actor, entryId) {
  const entries = sql`SELECT * FROM diary_entries WHERE id = ${entryId} AND status <> 'deleted'`;
  const classId = sql`(SELECT class_id FROM diary_entries WHERE id = ${entryId})`;
  const entry = requireClassRow(
    actor,
    await db.queryRow(buildCountedEntriesSql(entries, classId, actor.now)),
  );
  if (entry.status === "draft" && entry.author_id !== actor.userId)
    throw new ForbiddenError("Only its author can see a draft");
  return entry;
}

export async function lockEntry(tx, actor, entryId) {
  await tx.execute(
    sql`SELECT FROM diary_entries WHERE id = ${entryId} AND school_id = ${actor.schoolId} FOR NO KEY UPDATE`,
  );
  return getEntry(tx, actor, entryId);
}

export async function listParentEntries(db, parent, { cursor }) {
  const rows = await db.queryRows(sql`
    SELECT ${ENTRY_COLUMNS}, receipt.*
    FROM (
      SELECT d.*, array_agg(DISTINCT audience.student_id) AS student_ids, array_agg(audience.guardian_id) AS guardian_ids
      FROM diary_audience(${parent.now}) audience JOIN diary_entries d ON d.id = audience.item_id
      WHERE audience.parent_user_id = ${parent.userId} ${buildCursorSql(cursor)}
      GROUP BY d.id ${NEWEST_FIRST} LIMIT ${PAGE_SIZE + 1}
    ) d, LATERAL (
      SELECT min(seen_at) AS seen_at, min(ack_at) AS ack_at
      FROM diary_receipts WHERE entry_id = d.id AND guardian_id = ANY (d.guardian_ids)
    ) receipt
    ${NEWEST_FIRST}`);
  return toEntryPage(rows);
}
