import * as v from "valibot";
import {
  allowBlank,
  checkFields,
  createIntegerSchema,
  createTextSchema,
  idSchema,
  photoKeySchema,
} from "./fields.js";

export const MAX_MESSAGE_LENGTH = 2000;
export const MESSAGE_PAGE_SIZE = 50;
export const MESSAGE_STATUSES = ["sent", "delivered", "read"];
export const CLOSED_THREAD_MESSAGE =
  "This chat is closed: the guardian can no longer be contacted here";

export const seqSchema = createIntegerSchema(0, 2 ** 31 - 1);

const messageFields = {
  client_id: v.nullish(idSchema, null),
  text: v.optional(allowBlank(createTextSchema(MAX_MESSAGE_LENGTH)), null),
  photo_key: v.nullish(photoKeySchema, null),
};

const hasContent = checkFields(
  ["photo_key", "text"],
  (message) => message.text !== null || message.photo_key !== null,
  "Write a message or add a photo",
);

export const messageSchema = v.pipe(v.object(messageFields), hasContent);

export const messageFrameSchema = v.pipe(
  v.object({ ...messageFields, client_id: idSchema, thread_id: idSchema }),
  hasContent,
);

export const messageMarkSchema = v.object({
  seq: seqSchema,
  status: v.picklist(["delivered", "read"]),
});

export function getLaterStatus(firstStatus, secondStatus) {
  return MESSAGE_STATUSES.indexOf(firstStatus) > MESSAGE_STATUSES.indexOf(secondStatus)
    ? firstStatus
    : secondStatus;
}
