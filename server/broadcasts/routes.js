import { broadcastSchema } from "@chalkpost/rules/broadcasts.js";
import { idSchema, instantSchema, searchSchema } from "@chalkpost/rules/fields.js";
import * as v from "valibot";
import { createCursorSchema } from "../http/pagination.js";
import { idParamsSchema } from "../http/requestSchemas.js";
import { definePage } from "../http/responseSchemas.js";
import { markBroadcastRead, sendBroadcast } from "./commands.js";
import { getBroadcast, listBroadcasts } from "./queries.js";
import { broadcastResponse, parentBroadcastResponse } from "./responses.js";

const listQuerySchema = v.object({
  search: searchSchema,
  cursor: createCursorSchema([instantSchema, idSchema]),
});

export function registerBroadcastRoutes(app, { db }) {
  app.get("/broadcasts", {
    access: "staff",
    schema: {
      summary: "List broadcasts, newest first",
      querystring: listQuerySchema,
      response: { 200: definePage(broadcastResponse) },
    },
    handler: ({ actor, query }) => listBroadcasts(db, actor, query),
  });

  app.post("/broadcasts", {
    access: "staff",
    schema: {
      summary: "Send a broadcast; a null class_id addresses the school",
      body: broadcastSchema,
      response: { 201: broadcastResponse },
    },
    handler({ actor, body }, reply) {
      reply.code(201);
      return db.runTransaction((tx) => sendBroadcast(tx, actor, body));
    },
  });

  app.get("/broadcasts/:id", {
    access: "staff",
    schema: {
      summary: "Get a broadcast",
      params: idParamsSchema,
      response: { 200: broadcastResponse },
    },
    handler: ({ actor, params }) => getBroadcast(db, actor, params.id),
  });

  app.post("/broadcasts/:id/read", {
    access: "staff",
    schema: {
      summary: "Mark a broadcast read",
      params: idParamsSchema,
      response: { 200: broadcastResponse },
    },
    handler: ({ actor, params }) =>
      db.runTransaction((tx) => markBroadcastRead(tx, actor, params.id)),
  });

  app.get("/parent/broadcasts", {
    access: "parent",
    schema: {
      summary: "List broadcasts, newest first",
      querystring: listQuerySchema,
      response: { 200: definePage(parentBroadcastResponse) },
    },
    handler: ({ actor, query }) => listBroadcasts(db, actor, query),
  });
}
