import * as v from "valibot";
import { addMilliseconds, HOUR_MS } from "./durations.js";
import {
  booleanSchema,
  checkFields,
  createPhotoKeysSchema,
  dateSchema,
  idSchema,
} from "./fields.js";
import { bodySchema, titleSchema } from "./posts.js";

export const MAX_ENTRY_PHOTO_COUNT = 5;
const REMINDER_INTERVAL_MS = 12 * HOUR_MS;

const editableFields = {
  type: v.picklist(["homework", "note"], "Choose homework or note"),
  title: titleSchema,
  body: bodySchema,
  entry_date: dateSchema,
  due_date: v.nullable(dateSchema),
  requires_ack: booleanSchema,
  status: v.picklist(["draft", "published"], "Choose draft or published"),
  photo_keys: createPhotoKeysSchema(MAX_ENTRY_PHOTO_COUNT),
};

export const entryChangesSchema = v.partial(v.object({ ...editableFields, class_id: idSchema }));

export const entrySchema = v.pipe(
  v.object({
    ...editableFields,
    class_id: idSchema,
    body: v.optional(editableFields.body, ""),
    due_date: v.optional(editableFields.due_date, null),
    requires_ack: v.optional(editableFields.requires_ack, false),
    photo_keys: v.optional(editableFields.photo_keys, []),
    client_id: v.nullish(idSchema, null),
  }),
  checkFields(
    ["entry_date", "due_date"],
    (entry) => entry.due_date === null || entry.due_date >= entry.entry_date,
    "The due date can't be before the entry date",
  ),
);

/** A whole percentage with halves rounded up, or null when `total` is 0. */
export function calculatePercent(count, total) {
  return total === 0 ? null : Math.round((count * 100) / total);
}

export function getReceiptStatus(receipt) {
  if (receipt.ack_at) return "acknowledged";
  return receipt.seen_at ? "seen" : "not_seen";
}

/** `receipts` has one item for each guardian of an active student. */
export function summarizeInvolvement(receipts, requiresAck) {
  const seenCount = receipts.filter((receipt) => receipt.seen_at).length;
  const ackCount = receipts.filter((receipt) => receipt.ack_at).length;
  return {
    guardian_count: receipts.length,
    seen_count: seenCount,
    ack_count: ackCount,
    seen_percent: calculatePercent(seenCount, receipts.length),
    ack_percent: requiresAck ? calculatePercent(ackCount, receipts.length) : null,
  };
}

/** When the next reminder is allowed, or null if it is allowed at `now`. */
export function getNextReminderTime(lastReminderAt, now) {
  const nextReminderAt = lastReminderAt && addMilliseconds(lastReminderAt, REMINDER_INTERVAL_MS);
  return nextReminderAt && nextReminderAt > now ? nextReminderAt : null;
}
