import { createIntegerSchema, dateSchema, idSchema } from "@chalkpost/rules/fields.js";
import { createReportFilterSchema } from "@chalkpost/rules/reports.js";
import * as v from "valibot";
import { sendCsv } from "../http/downloads.js";
import { createCursorSchema } from "../http/pagination.js";
import { idParamsSchema } from "../http/requestSchemas.js";
import { BINARY, definePage } from "../http/responseSchemas.js";
import { buildMarksCsv, buildTotalsCsv } from "./csvFiles.js";
import { getRegisterHistory, listRegisters } from "./registers.js";
import { registerHistoryResponse, registerSummaryResponse, summaryResponse } from "./responses.js";
import { requireReportScope } from "./scope.js";
import { getSummary } from "./summary.js";

const filterSchema = createReportFilterSchema();

const registerListSchema = createReportFilterSchema({
  marks: v.optional(v.picklist(["all", "not_present"]), "all"),
  cursor: createCursorSchema([dateSchema, createIntegerSchema(0, 1000), idSchema]),
});

const CSV_ROUTES = [
  {
    path: "/reports/attendance/totals.csv",
    summary: "Download each student's totals in each class",
    buildCsv: buildTotalsCsv,
  },
  {
    path: "/reports/attendance/marks.csv",
    summary: "Download every mark of one class or student",
    buildCsv: buildMarksCsv,
  },
];

export function registerReportRoutes(app, { db }) {
  app.get("/reports/attendance", {
    access: "staff",
    schema: {
      summary: "Get attendance totals by class, by student and over time",
      querystring: filterSchema,
      response: { 200: summaryResponse },
    },
    async handler({ actor, query }) {
      const scopeNames = await requireReportScope(db, actor, query);
      return { ...scopeNames, ...(await getSummary(db, actor, query)) };
    },
  });

  app.get("/reports/registers", {
    access: "staff",
    schema: {
      summary: "List the registers behind a report, newest first",
      querystring: registerListSchema,
      response: { 200: definePage(registerSummaryResponse) },
    },
    async handler({ actor, query }) {
      await requireReportScope(db, actor, query);
      return listRegisters(db, actor, query);
    },
  });

  app.get("/reports/registers/:id", {
    access: "staff",
    schema: {
      summary: "Get a register's revisions, newest first",
      params: idParamsSchema,
      response: { 200: registerHistoryResponse },
    },
    handler: ({ actor, params }) => getRegisterHistory(db, actor, params.id),
  });

  for (const { path, summary, buildCsv } of CSV_ROUTES) {
    app.get(path, {
      access: "staff",
      schema: { summary, querystring: filterSchema, response: { 200: BINARY } },
      async handler({ actor, query }, reply) {
        await requireReportScope(db, actor, query);
        return sendCsv(reply, await buildCsv(db, actor, query));
      },
    });
  }
}
