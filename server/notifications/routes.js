import { createIntegerSchema, createRequiredTextSchema } from "@chalkpost/rules/fields.js";
import { notificationChangesSchema } from "@chalkpost/rules/notifications.js";
import * as v from "valibot";
import { emptySql, sql } from "../database/sql.js";
import { createCursorSchema, PAGE_SIZE, toPage } from "../http/pagination.js";
import {
  allowNull,
  defineObject,
  definePage,
  INSTANT,
  INTEGER,
  NO_CONTENT,
  STRING,
  UUID,
} from "../http/responseSchemas.js";
import {
  notificationSettingsResponse,
  registerPushToken,
  updateNotificationSettings,
} from "./settings.js";
import { buildVisibleNotificationsSql } from "./visibleNotifications.js";

const notificationResponse = defineObject({
  id: INTEGER,
  kind: STRING,
  item_id: UUID,
  thread_id: allowNull(UUID),
  title: STRING,
  body: STRING,
  created_at: INSTANT,
});

export function registerNotificationRoutes(app, { db }) {
  app.patch("/me/notifications", {
    access: "staff",
    schema: {
      summary: "Change notification toggles and quiet hours",
      body: notificationChangesSchema,
      response: { 200: notificationSettingsResponse },
    },
    handler: ({ actor, body }) =>
      db.runTransaction((tx) => updateNotificationSettings(tx, actor, body)),
  });

  app.put("/me/push-token", {
    access: "user",
    schema: {
      summary: "Register this session's push token",
      body: v.object({ token: createRequiredTextSchema(512, "A push token is required") }),
      response: { 204: NO_CONTENT },
    },
    async handler({ actor, body }, reply) {
      await db.runTransaction((tx) => registerPushToken(tx, actor, body.token));
      return reply.code(204).send();
    },
  });

  app.get("/parent/notifications", {
    access: "parent",
    schema: {
      summary: "List notifications, newest first",
      querystring: v.object({
        cursor: createCursorSchema([createIntegerSchema(0, Number.MAX_SAFE_INTEGER)]),
      }),
      response: { 200: definePage(notificationResponse) },
    },
    async handler({ actor, query }) {
      const rows = await db.queryRows(sql`
        ${buildVisibleNotificationsSql(actor.now)}
        WHERE n.user_id = ${actor.userId} AND n.role = 'parent' ${query.cursor ? sql`AND n.id < ${query.cursor[0]}` : emptySql}
        ORDER BY n.id DESC
        LIMIT ${PAGE_SIZE + 1}`);
      return toPage(rows, (notification) => [notification.id]);
    },
  });
}
