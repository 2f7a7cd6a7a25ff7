import { entryChangesSchema, entrySchema } from "@chalkpost/rules/diary.js";
import { idSchema, searchSchema } from "@chalkpost/rules/fields.js";
import * as v from "valibot";
import { requireClassAccess } from "../access/policy.js";
import { sql } from "../database/sql.js";
import { toSinglePage } from "../http/pagination.js";
import { idParamsSchema } from "../http/requestSchemas.js";
import { defineObject, definePage, INSTANT, INTEGER, NO_CONTENT } from "../http/responseSchemas.js";
import { createEntry, deleteEntry, remindUnseenParents, updateEntry } from "./commands.js";
import { entryCursorSchema, getEntry, listEntries } from "./queries.js";
import { listReceipts } from "./receipts.js";
import { entryResponse, receiptsResponse, revisionResponse } from "./responses.js";

const listQuerySchema = v.object({
  class_id: idSchema,
  search: searchSchema,
  cursor: entryCursorSchema,
});

export function registerDiaryRoutes(app, { db }) {
  app.get("/diary", {
    access: "staff",
    schema: {
      summary: "List a class's entries, newest first",
      querystring: listQuerySchema,
      response: { 200: definePage(entryResponse) },
    },
    async handler({ actor, query }) {
      await requireClassAccess(db, actor, query.class_id);
      return listEntries(db, actor, query);
    },
  });

  app.post("/diary", {
    access: "staff",
    schema: {
      summary: "Create an entry as a draft or published",
      body: entrySchema,
      response: { 201: entryResponse },
    },
    handler({ actor, body }, reply) {
      reply.code(201);
      return db.runTransaction((tx) => createEntry(tx, actor, body));
    },
  });

  app.get("/diary/:id", {
    access: "staff",
    schema: { summary: "Get an entry", params: idParamsSchema, response: { 200: entryResponse } },
    handler: ({ actor, params }) => getEntry(db, actor, params.id),
  });

  app.patch("/diary/:id", {
    access: "staff",
    schema: {
      summary: "Edit or publish one's own entry",
      params: idParamsSchema,
      body: entryChangesSchema,
      response: { 200: entryResponse },
    },
    handler: ({ actor, params, body }) =>
      db.runTransaction((tx) => updateEntry(tx, actor, params.id, body)),
  });

  app.delete("/diary/:id", {
    access: "staff",
    schema: {
      summary: "Delete one's own entry, keeping its receipts",
      params: idParamsSchema,
      response: { 204: NO_CONTENT },
    },
    async handler({ actor, params }, reply) {
      await db.runTransaction((tx) => deleteEntry(tx, actor, params.id));
      return reply.code(204).send();
    },
  });

  app.get("/diary/:id/receipts", {
    access: "staff",
    schema: {
      summary: "List who has seen an entry",
      params: idParamsSchema,
      response: { 200: receiptsResponse },
    },
    handler: ({ actor, params }) => listReceipts(db, actor, params.id),
  });

  app.get("/diary/:id/revisions", {
    access: "staff",
    schema: {
      summary: "List an entry's earlier texts, newest first",
      params: idParamsSchema,
      response: { 200: definePage(revisionResponse) },
    },
    async handler({ actor, params }) {
      const entry = await getEntry(db, actor, params.id);
      return toSinglePage(
        await db.queryRows(
          sql`SELECT * FROM diary_revisions WHERE entry_id = ${entry.id} ORDER BY id DESC`,
        ),
      );
    },
  });

  app.post("/diary/:id/remind", {
    access: "staff",
    schema: {
      summary:
        "Remind parents who have not seen an entry; 429 within 12 hours of the last reminder",
      params: idParamsSchema,
      response: { 200: defineObject({ reminded_count: INTEGER, next_allowed_at: INSTANT }) },
    },
    handler: ({ actor, params }) =>
      db.runTransaction((tx) => remindUnseenParents(tx, actor, params.id)),
  });
}
