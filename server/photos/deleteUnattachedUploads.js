import { addMilliseconds, DAY_MS } from "@chalkpost/rules/durations.js";
import { sql } from "../database/sql.js";
import { deletePhotoFiles } from "./photoFiles.js";

const RETENTION_MS = 30 * DAY_MS;

/** Deletes uploads older than 30 days that no message or undeleted entry or activity holds. */
export async function deleteUnattachedUploads({ db, clock, settings }) {
  const uploads = await db.queryRows(sql`
    DELETE FROM uploads u
    WHERE coalesce(attached_at, created_at) <= ${addMilliseconds(clock.now(), -RETENTION_MS)}
      AND NOT EXISTS (SELECT FROM diary_entries, unnest(photo_keys) key WHERE key = u.photo_key AND status <> 'deleted')
      AND NOT EXISTS (SELECT FROM activities, unnest(photo_keys) key WHERE key = u.photo_key AND NOT deleted)
      AND NOT EXISTS (SELECT FROM chat_messages WHERE photo_key = u.photo_key)
    RETURNING photo_key`);
  for (const upload of uploads) await deletePhotoFiles(settings.photoDirectory, upload.photo_key);
}
