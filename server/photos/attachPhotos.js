import { sql } from "../database/sql.js";
import { ValidationError } from "../http/errors.js";

/**
 * Marks the actor's uploads as attached. Keys in `currentKeys` are already on the item.
 * The "photo_missing" code tells the app to upload its copies again.
 */
export async function attachPhotos(tx, actor, photoKeys, currentKeys = []) {
  const newKeys = [...new Set(photoKeys)].filter((photoKey) => !currentKeys.includes(photoKey));
  if (newKeys.length === 0) return;

  const attachedCount = await tx.execute(sql`
    UPDATE uploads SET attached_at = ${actor.now}
    WHERE photo_key = ANY (${newKeys}) AND uploader_id = ${actor.userId}`);
  if (attachedCount < newKeys.length) {
    throw new ValidationError(
      { photo_keys: "A photo didn't arrive. Add it again." },
      "photo_missing",
    );
  }
}
