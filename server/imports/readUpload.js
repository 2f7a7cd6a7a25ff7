import {
  IMPORT_LIMIT_MESSAGES,
  importOptionsSchema,
  MAX_IMPORT_BYTES,
} from "@chalkpost/rules/imports.js";
import * as v from "valibot";
import { HttpError, ValidationError } from "../http/errors.js";
import { parseInput } from "../http/requestSchemas.js";

const MAX_OPTIONS_BYTES = 4 * 1024 * 1024;

export const UPLOAD_LIMITS = {
  fileSize: MAX_IMPORT_BYTES,
  fieldSize: MAX_OPTIONS_BYTES,
  files: 1,
  fields: 1,
};

const partsSchema = v.object({
  // The multipart plugin has already parsed a part that was sent as application/json.
  options: v.optional(
    v.union([
      v.pipe(v.string(), v.parseJson(undefined, "Send options as JSON")),
      v.looseObject({}),
    ]),
    {},
  ),
  file: v.instance(Buffer, "Choose a file"),
});

async function readParts(request) {
  const parts = new Map();
  try {
    for await (const part of request.parts())
      parts.set(part.fieldname, part.type === "file" ? await part.toBuffer() : part.value);
  } catch (error) {
    throw error instanceof request.server.multipartErrors.RequestFileTooLargeError
      ? new HttpError(413, "too_large", IMPORT_LIMIT_MESSAGES.bytes)
      : new ValidationError({ file: "The upload couldn't be read. Choose the file again." });
  }
  return Object.fromEntries(parts);
}

export async function readUpload(request) {
  const { file, options } = parseInput(partsSchema, await readParts(request));
  return { bytes: file, options: parseInput(importOptionsSchema, options) };
}
