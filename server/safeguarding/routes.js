import { idSchema, nameSchema, searchSchema } from "@chalkpost/rules/fields.js";
import { erasureSchema, exportSchema } from "@chalkpost/rules/safeguarding.js";
import * as v from "valibot";
import { runRosterChange } from "../admin/runRosterChange.js";
import { sendDownload } from "../http/downloads.js";
import { createCursorSchema } from "../http/pagination.js";
import { idParamsSchema } from "../http/requestSchemas.js";
import {
  BINARY,
  BOOLEAN,
  DATE,
  defineObject,
  definePage,
  INTEGER,
  NO_CONTENT,
  STRING,
  UUID,
} from "../http/responseSchemas.js";
import { eraseStudent } from "./eraseStudent.js";
import { CONVERSATIONS_EXPORT, exportStudent, RECORDS_EXPORT } from "./exportStudent.js";
import { getLeaver, listLeavers } from "./leavers.js";

const leaverProperties = {
  id: UUID,
  full_name: STRING,
  class_label: STRING,
  left_on: DATE,
  deleted: BOOLEAN,
};

const recordCountsResponse = defineObject({
  guardians: INTEGER,
  marks: INTEGER,
  receipts: INTEGER,
  messages: INTEGER,
  photos: INTEGER,
});

function defineExportRoute(context, exportType, summary) {
  return {
    access: "admin",
    schema: {
      summary,
      params: idParamsSchema,
      body: exportSchema,
      response: { 200: { content: { "application/zip": { schema: BINARY } } } },
    },
    async handler({ actor, params, body }, reply) {
      const input = { studentId: params.id, reason: body.reason };
      return sendDownload(reply, await exportStudent(context, actor, exportType, input));
    },
  };
}

export function registerSafeguardingRoutes(app, context) {
  const { db } = context;

  app.post(
    "/admin/students/:id/conversation-export",
    defineExportRoute(context, CONVERSATIONS_EXPORT, "Export a student's chats and log the reason"),
  );

  app.get("/admin/leavers", {
    access: "admin",
    schema: {
      summary: "List the students who have left or were deleted",
      querystring: v.object({
        search: searchSchema,
        cursor: createCursorSchema([nameSchema, idSchema]),
      }),
      response: { 200: definePage(defineObject(leaverProperties)) },
    },
    handler: ({ actor, query }) => listLeavers(db, actor, query),
  });

  app.get("/admin/leavers/:id", {
    access: "admin",
    schema: {
      summary: "Get a leaver, with counts of what is held on them",
      params: idParamsSchema,
      response: { 200: defineObject({ ...leaverProperties, counts: recordCountsResponse }) },
    },
    handler: ({ actor, params }) => getLeaver(db, actor, params.id),
  });

  app.post(
    "/admin/leavers/:id/export",
    defineExportRoute(context, RECORDS_EXPORT, "Export a leaver's records and log the reason"),
  );

  app.post("/admin/leavers/:id/erase", {
    access: "admin",
    schema: {
      summary: "Erase all that is held on a leaver",
      params: idParamsSchema,
      body: erasureSchema,
      response: { 204: NO_CONTENT },
    },
    async handler({ actor, params, body }, reply) {
      await runRosterChange(db, actor, (tx) => eraseStudent(tx, actor, params.id, body));
      return reply.code(204).send();
    },
  });
}
