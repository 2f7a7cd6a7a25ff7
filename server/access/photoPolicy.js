import { recordArchiveRead } from "../audit/recordArchiveRead.js";
import { sql } from "../database/sql.js";
import { ForbiddenError, NotFoundError } from "../http/errors.js";
import { buildMessageVisibilitySql } from "./messagePolicy.js";
import { getAssignedClassIds } from "./policy.js";

function buildVisibilitySql({ role, userId, now, ...actor }) {
  if (role === "parent") {
    return {
      entry: sql`EXISTS (SELECT FROM diary_audience(${now}) WHERE item_id = item.id AND parent_user_id = ${userId})`,
      activity: sql`EXISTS (SELECT FROM activity_audience(${now}) WHERE item_id = item.id AND parent_user_id = ${userId})`,
      thread: sql`EXISTS (SELECT FROM thread_access(${now}) a WHERE a.thread_id = item.id AND a.parent_user_id = ${userId})`,
    };
  }
  const isAssigned = sql`item.class_id = ANY (${getAssignedClassIds(actor)})`;
  return {
    entry: sql`${isAssigned} AND (item.status = 'published' OR item.author_id = ${userId})`,
    activity: isAssigned,
    thread: sql`EXISTS (SELECT FROM thread_access(${now}) a WHERE a.thread_id = item.id AND a.staff_id = ${userId})`,
  };
}

function findArchivedClass(db, actor, photoKey) {
  return db.queryRow(sql`
    SELECT id FROM classes
    WHERE school_id = ${actor.schoolId} AND archived_on IS NOT NULL AND id IN (
      SELECT class_id FROM diary_entries
      WHERE photo_keys @> ${[photoKey]} AND (status = 'published' OR (status = 'draft' AND author_id = ${actor.userId}))
      UNION ALL
      SELECT class_id FROM activities WHERE photo_keys @> ${[photoKey]} AND NOT deleted)
    LIMIT 1`);
}

/**
 * Passes only if the actor may see an entry, activity or message that holds `photoKey`.
 * An admin may also see the posts of an archived class, which is logged.
 */
export async function requirePhotoAccess(db, actor, photoKey) {
  const isVisible = buildVisibilitySql(actor);
  const items = await db.queryRows(sql`
    SELECT school_id, ${isVisible.entry} AS is_visible
    FROM diary_entries item WHERE photo_keys @> ${[photoKey]} AND status <> 'deleted'
    UNION ALL
    SELECT school_id, ${isVisible.activity}
    FROM activities item WHERE photo_keys @> ${[photoKey]} AND NOT deleted
    UNION ALL
    SELECT school_id, ${isVisible.thread}
    FROM chat_threads item WHERE id IN (
      SELECT thread_id FROM chat_messages m WHERE photo_key = ${photoKey} AND ${buildMessageVisibilitySql(actor)})`);
  if (items.some((item) => item.is_visible)) return;

  const archivedClass = actor.isAdmin && (await findArchivedClass(db, actor, photoKey));
  if (archivedClass) return recordArchiveRead(db, actor, archivedClass.id);
  throw items.some((item) => item.school_id === actor.schoolId)
    ? new ForbiddenError()
    : new NotFoundError();
}
