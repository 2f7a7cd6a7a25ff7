import * as v from "valibot";
import { idParamsSchema } from "../http/requestSchemas.js";
import { definePage } from "../http/responseSchemas.js";
import { entryCursorSchema, listParentEntries } from "./queries.js";
import { recordReceipt } from "./receipts.js";
import { parentEntryResponse, receiptTimesResponse } from "./responses.js";

export function registerParentDiaryRoutes(app, { db }) {
  app.get("/parent/diary", {
    access: "parent",
    schema: {
      summary: "List entries, newest first, marking none as seen",
      querystring: v.object({ cursor: entryCursorSchema }),
      response: { 200: definePage(parentEntryResponse) },
    },
    handler: ({ actor, query }) => listParentEntries(db, actor, query),
  });

  app.post("/parent/diary/:id/seen", {
    access: "parent",
    schema: {
      summary: "Record that the parent opened an entry",
      params: idParamsSchema,
      response: { 200: receiptTimesResponse },
    },
    handler: ({ actor, params }) =>
      db.runTransaction((tx) => recordReceipt(tx, actor, params.id, { isAcknowledged: false })),
  });

  app.post("/parent/diary/:id/ack", {
    access: "parent",
    schema: {
      summary: "Acknowledge an entry, which also marks it seen",
      params: idParamsSchema,
      response: { 200: receiptTimesResponse },
    },
    handler: ({ actor, params }) =>
      db.runTransaction((tx) => recordReceipt(tx, actor, params.id, { isAcknowledged: true })),
  });
}
