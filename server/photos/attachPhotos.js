import { sql } from "../database/sql.js";
import { ValidationError } from "../http/errors.js";

// The "photo_missing" code tells the app to upload its copies again.
async function markAttached(tx, actor, photoKeys, fieldName) {
  const attachedCount = await tx.execute(sql`
    UPDATE uploads SET attached_at = ${actor.now}
    WHERE photo_key = ANY (${photoKeys}) AND uploader_id = ${actor.userId}`);
  if (attachedCount < photoKeys.length) {
    throw new ValidationError(
      { [fieldName]: "A photo didn't arrive. Add it again." },
      "photo_missing",
    );
  }
}

/** Attaches the actor's uploads to a post. Keys in `currentKeys` are already on it. */
export async function attachPhotos(tx, actor, photoKeys, currentKeys = []) {
  const newKeys = [...new Set(photoKeys)].filter((photoKey) => !currentKeys.includes(photoKey));
  if (newKeys.length > 0) await markAttached(tx, actor, newKeys, "photo_keys");
}

export function attachMessagePhoto(tx, actor, photoKey) {
  return markAttached(tx, actor, [photoKey], "photo_key");
}
