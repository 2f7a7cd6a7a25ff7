import { ENDPOINTS } from "@/config/endpoints";
import { createFromDraft } from "@/services/createFromDraft";
import { getErrorMessage, ignoreError, UserError } from "@/services/errors";
import { updateFromDraft } from "@/services/updateFromDraft";

// A draft on the server has one class, so the others chosen for it are kept on the device.
const getOtherClassesKey = (entryId) => `otherClassIds:${entryId}`;

export function getOtherClassIds({ preferences }, entryId) {
  return preferences.get(getOtherClassesKey(entryId)) ?? [];
}

export function setOtherClassIds({ preferences }, entryId, classIds) {
  return preferences
    .set(getOtherClassesKey(entryId), classIds.length > 0 ? classIds : null)
    .catch(ignoreError);
}

export const listLabels = (classes) => classes.map(({ label }) => label).join(", ");

/** Other text on a later day is a new entry, not a correction. */
function isSameEntry(entry, input) {
  const hasSameText = entry.title === input.title && entry.body === input.body;
  return hasSameText || entry.status === "draft" || entry.entry_date === input.entry_date;
}

function saveInClass(session, { draftId, entry, input, values }, classId) {
  return session.photos.submitWithPhotos(values.photos, (photoKeys) => {
    const body = { ...input, class_id: classId, photo_keys: photoKeys };
    const request = { draftId, path: ENDPOINTS.diary, input: body };
    if (classId === entry?.class_id) return updateFromDraft(session, { ...request, item: entry });
    return createFromDraft(session, {
      ...request,
      listParams: { class_id: classId },
      isSameItem: isSameEntry,
    });
  });
}

/** A `submission` is `{ draftId, entry, input, values }`, where `entry` is the one being edited, or null. */
export async function saveEntry(session, submission) {
  const { class_id: classId, other_class_ids: otherClassIds } = submission.values;
  const { id } = await saveInClass(session, submission, classId);
  await setOtherClassIds(session, id, otherClassIds);
}

/** Publishes a separate entry in each of `classes`. Repeating it after a failure duplicates none. */
export async function publishEntry(session, submission, classes) {
  for (const [index, { id }] of classes.entries()) {
    await saveInClass(session, submission, id).catch((error) => {
      if (index === 0) throw error;
      throw new UserError(
        `Published to ${listLabels(classes.slice(0, index))}, but not yet to ${listLabels(classes.slice(index))}. ${getErrorMessage(error)}`,
        { cause: error },
      );
    });
  }
  await setOtherClassIds(session, submission.draftId, []);
}
