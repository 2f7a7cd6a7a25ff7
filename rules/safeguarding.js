import * as v from "valibot";
import { createRequiredTextSchema, MAX_NAME_LENGTH } from "./fields.js";

export const MAX_REASON_LENGTH = 300;

export const reasonSchema = createRequiredTextSchema(MAX_REASON_LENGTH, "Say why this is needed");

export const exportSchema = v.object({ reason: reasonSchema });

// A fixed list, because a typed reason could put the erased name back into the audit log.
export const ERASURE_REASONS = {
  family_request: "The family asked for it",
  retention_ended: "The school no longer needs the records",
  added_by_mistake: "The student was added by mistake",
};

export const erasureSchema = v.object({
  reason: v.picklist(Object.keys(ERASURE_REASONS), "Choose a reason"),
  full_name: createRequiredTextSchema(MAX_NAME_LENGTH, "Type the student's name"),
});
