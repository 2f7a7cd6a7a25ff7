import { activityChangesSchema, activitySchema } from "@chalkpost/rules/activities.js";
import { idSchema, instantSchema, searchSchema } from "@chalkpost/rules/fields.js";
import * as v from "valibot";
import { requireClassAccess } from "../access/policy.js";
import { createCursorSchema } from "../http/pagination.js";
import { idParamsSchema } from "../http/requestSchemas.js";
import {
  allowNull,
  BOOLEAN,
  defineArray,
  defineObject,
  definePage,
  INSTANT,
  NO_CONTENT,
  STRING,
  UUID,
} from "../http/responseSchemas.js";
import { createActivity, deleteActivity, updateActivity } from "./commands.js";
import { getActivity, listClassActivities, listParentActivities } from "./queries.js";

export const activityResponse = defineObject({
  id: UUID,
  class_id: UUID,
  class_label: STRING,
  author_id: UUID,
  author_name: STRING,
  kind: STRING,
  title: STRING,
  description: STRING,
  starts_at: INSTANT,
  ends_at: allowNull(INSTANT),
  photo_keys: defineArray(STRING),
  deleted: BOOLEAN,
});

export const activityFilterFields = {
  when: v.optional(v.picklist(["upcoming", "past"], "Choose upcoming or past")),
  search: searchSchema,
  cursor: createCursorSchema([instantSchema, idSchema]),
};

export function registerActivityRoutes(app, { db }) {
  app.get("/activities", {
    access: "staff",
    schema: {
      summary: "List a class's events and activities",
      querystring: v.object({ class_id: idSchema, ...activityFilterFields }),
      response: { 200: definePage(activityResponse) },
    },
    async handler({ actor, query }) {
      await requireClassAccess(db, actor, query.class_id);
      return listClassActivities(db, actor, query);
    },
  });

  app.post("/activities", {
    access: "staff",
    schema: {
      summary: "Publish an event or activity",
      body: activitySchema,
      response: { 201: activityResponse },
    },
    handler({ actor, body }, reply) {
      reply.code(201);
      return db.runTransaction((tx) => createActivity(tx, actor, body));
    },
  });

  app.get("/activities/:id", {
    access: "staff",
    schema: {
      summary: "Get an activity",
      params: idParamsSchema,
      response: { 200: activityResponse },
    },
    handler: ({ actor, params }) => getActivity(db, actor, params.id),
  });

  app.patch("/activities/:id", {
    access: "staff",
    schema: {
      summary: "Edit one's own activity",
      params: idParamsSchema,
      body: activityChangesSchema,
      response: { 200: activityResponse },
    },
    handler: ({ actor, params, body }) =>
      db.runTransaction((tx) => updateActivity(tx, actor, params.id, body)),
  });

  app.delete("/activities/:id", {
    access: "staff",
    schema: {
      summary: "Delete one's own activity",
      params: idParamsSchema,
      response: { 204: NO_CONTENT },
    },
    async handler({ actor, params }, reply) {
      await db.runTransaction((tx) => deleteActivity(tx, actor, params.id));
      return reply.code(204).send();
    },
  });

  app.get("/parent/activities", {
    access: "parent",
    schema: {
      summary: "List the events and activities of the parent's children",
      querystring: v.object(activityFilterFields),
      response: { 200: definePage(activityResponse) },
    },
    handler: ({ actor, query }) => listParentActivities(db, actor, query),
  });
}
