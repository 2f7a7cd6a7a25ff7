import { HOUR_MS } from "@chalkpost/rules/durations.js";
import { importKindSchema } from "@chalkpost/rules/imports.js";
import multipart from "@fastify/multipart";
import * as v from "valibot";
import { limitConcurrentUploads } from "../access/processLimits.js";
import { consumeRateLimit } from "../access/rateLimits.js";
import { sendCsv } from "../http/downloads.js";
import { idParamsSchema } from "../http/requestSchemas.js";
import { BINARY, defineObject, STRING } from "../http/responseSchemas.js";
import { applyImport } from "./applyImport.js";
import { buildExport, buildTemplate } from "./downloads.js";
import { requireImport } from "./previews.js";
import { readUpload, UPLOAD_LIMITS } from "./readUpload.js";
import { importResponse, previewResponse } from "./responses.js";
import { runPlanner } from "./runPlanner.js";

const PREVIEW_LIMIT = { name: "import_preview", maxAttempts: 600, windowMs: HOUR_MS };
const MAX_CONCURRENT_PREVIEWS = 8;

const downloadSchema = {
  querystring: v.object({ kind: v.optional(importKindSchema, "students") }),
  response: { 200: { content: { "text/csv": { schema: STRING } } } },
};

export async function registerImportRoutes(app, context) {
  const { db, settings } = context;
  await app.register(multipart, { limits: UPLOAD_LIMITS });

  app.post("/admin/imports", {
    access: "admin",
    schema: {
      summary: "Preview the import of a CSV file, a workbook or a OneRoster zip",
      consumes: ["multipart/form-data"],
      unvalidatedBody: defineObject({ options: STRING, file: BINARY }),
      response: { 201: previewResponse },
    },
    onRequest: ({ actor }) => consumeRateLimit(db, PREVIEW_LIMIT, actor.userId, actor.now),
    ...limitConcurrentUploads(MAX_CONCURRENT_PREVIEWS),
    async handler(request, reply) {
      const upload = await readUpload(request);
      const previewJson = await runPlanner({
        ...upload,
        actor: request.actor,
        databaseUrl: settings.databaseUrl,
      });
      return reply.code(201).type("application/json").send(previewJson);
    },
  });

  app.get("/admin/imports/:id", {
    access: "admin",
    schema: {
      summary: "Get an import's progress",
      params: idParamsSchema,
      response: { 200: importResponse },
    },
    handler: ({ actor, params }) => requireImport(db, actor, params.id),
  });

  app.post("/admin/imports/:id/apply", {
    access: "admin",
    schema: {
      summary: "Carry out a previewed import, all or nothing",
      params: idParamsSchema,
      response: { 200: importResponse },
    },
    handler: ({ actor, params }) => applyImport(context, actor, params.id),
  });

  app.get("/admin/imports/template", {
    access: "admin",
    schema: { summary: "Download an empty file to fill in", ...downloadSchema },
    handler: ({ query }, reply) => sendCsv(reply, buildTemplate(query.kind)),
  });

  app.get("/admin/imports/export", {
    access: "admin",
    schema: { summary: "Download the roster as a file that imports unchanged", ...downloadSchema },
    handler: async ({ actor, query }, reply) =>
      sendCsv(reply, await buildExport(db, actor, query.kind)),
  });
}
