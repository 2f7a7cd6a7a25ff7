import * as v from "valibot";
import { checkFields, createPhotoKeysSchema, idSchema, instantSchema } from "./fields.js";
import { bodySchema, titleSchema } from "./posts.js";

export const MAX_ACTIVITY_PHOTO_COUNT = 10;
// The time of an end that was given as a date alone. It is never shown.
export const END_OF_DAY = "23:59";

const editableFields = {
  kind: v.picklist(["event", "activity"], "Choose event or activity"),
  title: titleSchema,
  description: bodySchema,
  starts_at: instantSchema,
  ends_at: v.nullable(instantSchema),
  photo_keys: createPhotoKeysSchema(MAX_ACTIVITY_PHOTO_COUNT),
};

export const activityChangesSchema = v.partial(v.object({ ...editableFields, class_id: idSchema }));

export const activitySchema = v.pipe(
  v.object({
    ...editableFields,
    class_id: idSchema,
    description: v.optional(editableFields.description, ""),
    ends_at: v.optional(editableFields.ends_at, null),
    photo_keys: v.optional(editableFields.photo_keys, []),
    client_id: v.nullish(idSchema, null),
  }),
  checkFields(
    ["starts_at", "ends_at"],
    (activity) => activity.ends_at === null || activity.ends_at >= activity.starts_at,
    "The end can't be before the start",
  ),
);

export function isUpcoming(activity, now) {
  return new Date(activity.ends_at ?? activity.starts_at) > now;
}
