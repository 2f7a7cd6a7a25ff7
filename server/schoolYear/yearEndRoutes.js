import { confirmedYearEndSchema, yearEndSchema } from "@chalkpost/rules/yearEnd.js";
import { classResource } from "../admin/classes.js";
import { runRosterChange } from "../admin/runRosterChange.js";
import {
  allowNull,
  DATE,
  defineArray,
  defineObject,
  INTEGER,
  STRING,
  UUID,
} from "../http/responseSchemas.js";
import { applyYearEnd } from "./applyYearEnd.js";
import { getSchoolYear } from "./getSchoolYear.js";
import { planYearEnd } from "./planYearEnd.js";

const schoolYearResponse = defineObject({
  suggested_last_day: DATE,
  previous_year_end_on: allowNull(DATE),
  classes: defineArray(classResource.schemas.response),
});

const classReferencesResponse = defineArray(defineObject({ id: UUID, label: STRING }));

const planResponse = defineObject({
  preview_hash: STRING,
  last_day: DATE,
  first_day: DATE,
  archived_classes: classReferencesResponse,
  kept_classes: classReferencesResponse,
  new_classes: defineArray(
    defineObject({
      label: STRING,
      source_labels: defineArray(STRING),
      student_count: INTEGER,
      class_teacher_name: allowNull(STRING),
    }),
  ),
  leaving_classes: defineArray(
    defineObject({ id: UUID, label: STRING, leaver_names: defineArray(STRING) }),
  ),
});

export function registerYearEndRoutes(app, { db }) {
  app.get("/admin/year-end", {
    access: "admin",
    schema: {
      summary: "Get the classes that a year end must map",
      response: { 200: schoolYearResponse },
    },
    handler: ({ actor }) => getSchoolYear(db, actor),
  });

  app.post("/admin/year-end/preview", {
    access: "admin",
    schema: {
      summary: "Show what a year end would do, changing nothing",
      body: yearEndSchema,
      response: { 200: planResponse },
    },
    handler: ({ actor, body }) => planYearEnd(db, actor, body),
  });

  app.post("/admin/year-end", {
    access: "admin",
    schema: {
      summary: "Carry out a previewed year end; 409 if it is stale or a repeat",
      body: confirmedYearEndSchema,
      response: { 200: planResponse },
    },
    handler: ({ actor, body }) => runRosterChange(db, actor, (tx) => applyYearEnd(tx, actor, body)),
  });
}
