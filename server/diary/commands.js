import { isDeepStrictEqual } from "node:util";
import { entrySchema, getNextReminderTime } from "@chalkpost/rules/diary.js";
import { requireAuthoredRow, requireClassAccess } from "../access/policy.js";
import { insertOnce } from "../database/insertOnce.js";
import { sql } from "../database/sql.js";
import { RateLimitError, ValidationError } from "../http/errors.js";
import { parseInput, requireUnchanged } from "../http/requestSchemas.js";
import { buildIsReachableSql } from "../notifications/reachableSql.js";
import { recordNotifications } from "../notifications/recordNotifications.js";
import { attachPhotos } from "../photos/attachPhotos.js";
import { publishDataChange } from "../realtime/publishEvent.js";
import { getEntry, lockEntry } from "./queries.js";

const CONTENT_FIELDS = [
  "type",
  "title",
  "body",
  "entry_date",
  "due_date",
  "requires_ack",
  "photo_keys",
];

export function publishDiaryChange(tx, entry) {
  return publishDataChange(tx, {
    schoolId: entry.school_id,
    classId: entry.class_id,
    topics: ["diary"],
  });
}

function buildUnseenParentsSql(entryId, now) {
  return sql`
    SELECT parent_user_id AS user_id, 'parent' AS role, item_id
    FROM diary_audience(${now}) audience
    WHERE item_id = ${entryId} AND NOT EXISTS (
      SELECT FROM diary_receipts WHERE entry_id = item_id AND guardian_id = audience.guardian_id AND seen_at IS NOT NULL
    )`;
}

function notifyUnseenParents(tx, kind, entryId, now) {
  return recordNotifications(tx, { kind, recipients: buildUnseenParentsSql(entryId, now), now });
}

async function countReachableUnseenParents(tx, entry, now) {
  const row = await tx.queryRow(sql`
    SELECT count(DISTINCT user_id) AS parent_count FROM (${buildUnseenParentsSql(entry.id, now)}) parent
    WHERE ${buildIsReachableSql(entry.school_id, sql`parent.user_id`)}`);
  return row.parent_count;
}

export async function createEntry(tx, actor, input) {
  await requireClassAccess(tx, actor, input.class_id);
  const { now } = actor;
  const isPublished = input.status === "published";
  const { id, isNew } = await insertOnce(tx, actor, "diary_entries", {
    ...input,
    created_at: now,
    updated_at: now,
    published_at: isPublished ? now : null,
  });
  const entry = await getEntry(tx, actor, id);
  if (isNew) {
    await attachPhotos(tx, actor, input.photo_keys);
    if (isPublished) await notifyUnseenParents(tx, "diary", id, now);
    await publishDiaryChange(tx, entry);
  }
  return entry;
}

export async function updateEntry(tx, actor, entryId, changes) {
  const entry = requireAuthoredRow(actor, await lockEntry(tx, actor, entryId));
  requireUnchanged(entry, changes, ["class_id"]);
  const updated = parseInput(entrySchema, { ...entry, ...changes });
  const wasPublished = entry.status === "published";
  if (wasPublished && updated.status === "draft")
    throw new ValidationError({ status: "A published entry can't go back to being a draft" });

  const isPublishing = !wasPublished && updated.status === "published";
  const isEdited =
    wasPublished &&
    CONTENT_FIELDS.some((field) => !isDeepStrictEqual(entry[field], updated[field]));
  await attachPhotos(tx, actor, updated.photo_keys, entry.photo_keys);
  await tx.execute(sql`
    UPDATE diary_entries
    SET type = ${updated.type}, title = ${updated.title}, body = ${updated.body}, entry_date = ${updated.entry_date},
        due_date = ${updated.due_date}, requires_ack = ${updated.requires_ack}, status = ${updated.status},
        photo_keys = ${updated.photo_keys}, updated_at = ${actor.now},
        published_at = ${isPublishing ? actor.now : entry.published_at},
        edited_at = ${isEdited ? actor.now : entry.edited_at}
    WHERE id = ${entryId}`);
  if (isEdited) {
    await tx.execute(sql`
      INSERT INTO diary_revisions (entry_id, title, body, due_date, replaced_at)
      VALUES (${entryId}, ${entry.title}, ${entry.body}, ${entry.due_date}, ${actor.now})`);
  }
  if (isPublishing) await notifyUnseenParents(tx, "diary", entryId, actor.now);
  await publishDiaryChange(tx, entry);
  return getEntry(tx, actor, entryId);
}

export async function deleteEntry(tx, actor, entryId) {
  const entry = requireAuthoredRow(actor, await lockEntry(tx, actor, entryId));
  await tx.execute(
    sql`UPDATE diary_entries SET status = 'deleted', updated_at = ${actor.now} WHERE id = ${entryId}`,
  );
  await publishDiaryChange(tx, entry);
}

export async function remindUnseenParents(tx, actor, entryId) {
  const { now } = actor;
  const entry = await lockEntry(tx, actor, entryId);
  const nextAllowedAt = getNextReminderTime(entry.last_reminder_at, now);
  if (nextAllowedAt)
    throw new RateLimitError("A reminder went out less than 12 hours ago", nextAllowedAt, now);

  const notificationCount = await notifyUnseenParents(tx, "reminder", entryId, now);
  if (notificationCount === 0)
    throw new ValidationError({ id: "There is nobody to remind" }, "nobody_to_remind");

  await tx.execute(sql`UPDATE diary_entries SET last_reminder_at = ${now} WHERE id = ${entryId}`);
  await publishDiaryChange(tx, entry);
  return {
    reminded_count: await countReachableUnseenParents(tx, entry, now),
    next_allowed_at: getNextReminderTime(now, now),
  };
}
