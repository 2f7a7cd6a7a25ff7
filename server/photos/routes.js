import { randomUUID } from "node:crypto";
import { finished } from "node:stream";
import { HOUR_MS } from "@chalkpost/rules/durations.js";
import { photoKeySchema } from "@chalkpost/rules/fields.js";
import { MAX_PHOTO_BYTES, PHOTO_TOO_LARGE_MESSAGE } from "@chalkpost/rules/photos.js";
import * as v from "valibot";
import { requirePhotoAccess } from "../access/photoPolicy.js";
import { limitConcurrentUploads } from "../access/processLimits.js";
import { consumeRateLimit } from "../access/rateLimits.js";
import { sql } from "../database/sql.js";
import { HttpError } from "../http/errors.js";
import { BINARY, defineObject, STRING } from "../http/responseSchemas.js";
import { normalizePhoto } from "./normalizePhoto.js";
import { PHOTO_SIZES, sendPhotoFile, writePhotoFiles } from "./photoFiles.js";

const UPLOAD_LIMIT = { name: "upload", maxAttempts: 600, windowMs: HOUR_MS };
const MAX_CONCURRENT_UPLOADS = 20;

export const photoSizeQuerySchema = v.object({ size: v.optional(v.picklist(PHOTO_SIZES), "full") });

// A 413 closes the connection. A client that is still sending would see a network error instead.
function discardBody(request) {
  return new Promise((resolve) => finished(request.raw.resume(), resolve));
}

export function registerPhotoRoutes(app, { db, settings }) {
  // An upload is judged by its content, so every Content-Type is read as bytes.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", { parseAs: "buffer" }, async (request, bytes) => bytes);

  app.post("/uploads", {
    access: "user",
    bodyLimit: MAX_PHOTO_BYTES,
    schema: {
      summary: "Upload a photo as the request body",
      consumes: ["image/jpeg", "image/png", "image/webp"],
      unvalidatedBody: BINARY,
      response: { 201: defineObject({ photo_key: STRING }) },
    },
    async errorHandler(error, request) {
      if (error.statusCode !== 413) throw error;
      await discardBody(request);
      throw new HttpError(413, "too_large", PHOTO_TOO_LARGE_MESSAGE);
    },
    onRequest: ({ actor }) => consumeRateLimit(db, UPLOAD_LIMIT, actor.userId, actor.now),
    ...limitConcurrentUploads(MAX_CONCURRENT_UPLOADS),
    async handler({ actor, body = Buffer.alloc(0) }, reply) {
      const bytesBySize = await normalizePhoto(body);
      const photoKey = randomUUID();
      // The row comes first, so that cleanup finds the files of an upload that fails halfway.
      await db.execute(
        sql`INSERT INTO uploads (photo_key, uploader_id, created_at) VALUES (${photoKey}, ${actor.userId}, ${actor.now})`,
      );
      await writePhotoFiles(settings.photoDirectory, photoKey, bytesBySize);
      return reply.code(201).send({ photo_key: photoKey });
    },
  });

  app.get("/photos/:key", {
    access: "user",
    schema: {
      summary: "Get a photo as JPEG",
      params: v.object({ key: photoKeySchema }),
      querystring: photoSizeQuerySchema,
      response: { 200: { content: { "image/jpeg": { schema: BINARY } } } },
    },
    async handler({ actor, params, query }, reply) {
      await requirePhotoAccess(db, actor, params.key);
      return sendPhotoFile(reply, settings.photoDirectory, params.key, query.size);
    },
  });
}
