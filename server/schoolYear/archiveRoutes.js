import { searchSchema } from "@chalkpost/rules/fields.js";
import * as v from "valibot";
import { activityFilterFields, activityResponse } from "../activities/routes.js";
import { entryCursorSchema } from "../diary/queries.js";
import { entryResponse } from "../diary/responses.js";
import { idParamsSchema } from "../http/requestSchemas.js";
import {
  allowNull,
  DATE,
  defineArray,
  defineObject,
  definePage,
  INTEGER,
  STRING,
  UUID,
} from "../http/responseSchemas.js";
import {
  getArchivedClass,
  listArchivedActivities,
  listArchivedClasses,
  listArchivedEntries,
} from "./archivedClasses.js";

const classProperties = {
  id: UUID,
  label: STRING,
  archived_on: DATE,
  class_teacher_name: allowNull(STRING),
  student_count: INTEGER,
};

const enrolmentsResponse = defineArray(
  defineObject({ id: UUID, full_name: STRING, roll_no: INTEGER, starts_on: DATE, ends_on: DATE }),
);

export function registerArchiveRoutes(app, { db }) {
  app.get("/admin/archived-classes", {
    access: "admin",
    schema: {
      summary: "List archived classes, latest first",
      response: { 200: definePage(defineObject(classProperties)) },
    },
    handler: ({ actor }) => listArchivedClasses(db, actor),
  });

  app.get("/admin/archived-classes/:id", {
    access: "admin",
    schema: {
      summary: "Get an archived class with its roster; logged",
      params: idParamsSchema,
      response: { 200: defineObject({ ...classProperties, enrolments: enrolmentsResponse }) },
    },
    handler: ({ actor, params }) => getArchivedClass(db, actor, params.id),
  });

  app.get("/admin/archived-classes/:id/diary", {
    access: "admin",
    schema: {
      summary: "List an archived class's entries, counted on its last day; logged",
      params: idParamsSchema,
      querystring: v.object({ search: searchSchema, cursor: entryCursorSchema }),
      response: { 200: definePage(entryResponse) },
    },
    handler: ({ actor, params, query }) => listArchivedEntries(db, actor, params.id, query),
  });

  app.get("/admin/archived-classes/:id/activities", {
    access: "admin",
    schema: {
      summary: "List an archived class's events and activities; logged",
      params: idParamsSchema,
      querystring: v.object(activityFilterFields),
      response: { 200: definePage(activityResponse) },
    },
    handler: ({ actor, params, query }) => listArchivedActivities(db, actor, params.id, query),
  });
}
