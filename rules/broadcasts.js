import * as v from "valibot";
import { createRequiredTextSchema, idSchema } from "./fields.js";
import { MAX_BODY_LENGTH, titleSchema } from "./posts.js";

export const broadcastSchema = v.object({
  // Required, so that a forgotten field never addresses the whole school.
  class_id: v.nullable(idSchema),
  title: titleSchema,
  body: createRequiredTextSchema(MAX_BODY_LENGTH, "Enter a message"),
  client_id: v.nullish(idSchema, null),
});
