import { randomUUID } from "node:crypto";
import { messageMarkSchema, messageSchema, seqSchema } from "@chalkpost/rules/chat.js";
import { idSchema } from "@chalkpost/rules/fields.js";
import * as v from "valibot";
import { createCursorSchema, toSinglePage } from "../http/pagination.js";
import { idParamsSchema } from "../http/requestSchemas.js";
import { definePage, NO_CONTENT } from "../http/responseSchemas.js";
import { listMessages, markMessages } from "./messages.js";
import { messageResponse, parentThreadResponse, staffThreadResponse } from "./responses.js";
import { listThreads, openParentThread, openStaffThread } from "./threads.js";

const SIDES = [
  {
    access: "staff",
    path: "/threads",
    openThread: openStaffThread,
    threadResponse: staffThreadResponse,
    newThreadSchema: v.object({ guardian_id: idSchema }),
  },
  {
    access: "parent",
    path: "/parent/threads",
    openThread: openParentThread,
    threadResponse: parentThreadResponse,
    newThreadSchema: v.partial(
      v.object({ guardian_id: idSchema, student_id: idSchema, staff_id: idSchema }),
    ),
  },
];

const messagesQuerySchema = v.object({
  before_seq: v.optional(v.pipe(v.string(), v.digits(), v.toNumber(), seqSchema)),
  cursor: createCursorSchema([seqSchema]),
});

export function registerChatRoutes(app, { db, sendMessage }) {
  for (const { access, path, openThread, threadResponse, newThreadSchema } of SIDES) {
    app.get(path, {
      access,
      schema: {
        summary: "List threads, latest first",
        response: { 200: definePage(threadResponse) },
      },
      handler: async ({ actor }) => toSinglePage(await listThreads(db, actor)),
    });

    app.post(path, {
      access,
      schema: {
        summary: "Open a thread, new or existing",
        body: newThreadSchema,
        response: { 201: threadResponse },
      },
      handler: async ({ actor, body }, reply) =>
        reply.code(201).send(await openThread(db, actor, body)),
    });

    app.get(`${path}/:id/messages`, {
      access,
      schema: {
        summary: "List messages, newest first",
        params: idParamsSchema,
        querystring: messagesQuerySchema,
        response: { 200: definePage(messageResponse) },
      },
      handler: ({ actor, params, query }) => listMessages(db, actor, params.id, query),
    });

    app.post(`${path}/:id/messages`, {
      access,
      schema: {
        summary: "Send a message without a socket",
        params: idParamsSchema,
        body: messageSchema,
        response: { 201: messageResponse },
      },
      handler({ actor, params, body }, reply) {
        reply.code(201);
        return sendMessage(actor, {
          ...body,
          thread_id: params.id,
          client_id: body.client_id ?? randomUUID(),
        });
      },
    });

    app.post(`${path}/:id/mark`, {
      access,
      schema: {
        summary: "Mark messages up to seq delivered or read",
        params: idParamsSchema,
        body: messageMarkSchema,
        response: { 204: NO_CONTENT },
      },
      async handler({ actor, params, body }, reply) {
        await markMessages(db, actor, params.id, body);
        return reply.code(204).send();
      },
    });
  }
}
