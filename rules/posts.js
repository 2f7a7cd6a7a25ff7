import { createRequiredTextSchema, createTextSchema } from "./fields.js";

// Shared by diary entries, activities and broadcasts.
export const MAX_TITLE_LENGTH = 120;
export const MAX_BODY_LENGTH = 5000;

export const titleSchema = createRequiredTextSchema(MAX_TITLE_LENGTH, "Enter a title");
export const bodySchema = createTextSchema(MAX_BODY_LENGTH);
