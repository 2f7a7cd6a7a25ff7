import { registerKeySchema, registerSchema } from "@chalkpost/rules/attendance.js";
import { dateSchema, idSchema } from "@chalkpost/rules/fields.js";
import * as v from "valibot";
import { requireClassAccess } from "../access/policy.js";
import { sql } from "../database/sql.js";
import { toSinglePage } from "../http/pagination.js";
import { definePage } from "../http/responseSchemas.js";
import { createRegisterLoader, toRegisterResponse } from "./loadRegister.js";
import { registerResponse, sessionResponse } from "./responses.js";
import { saveRegister } from "./saveRegister.js";

export function registerAttendanceRoutes(app, { db }) {
  const loadRegister = createRegisterLoader(db);

  app.get("/attendance", {
    access: "staff",
    schema: {
      summary: "Get a register, taken or not",
      querystring: registerKeySchema,
      response: { 200: registerResponse },
    },
    async handler({ actor, query }) {
      await requireClassAccess(db, actor, query.class_id);
      return toRegisterResponse(actor, await loadRegister(actor, query));
    },
  });

  app.put("/attendance", {
    access: "staff",
    schema: {
      summary: "Save a register; 409 with error.current if base_saved_at is stale",
      body: registerSchema,
      response: { 200: registerResponse },
    },
    async handler({ actor, body }) {
      await requireClassAccess(db, actor, body.class_id);
      return saveRegister({ db, loadRegister }, actor, body);
    },
  });

  app.get("/attendance/sessions", {
    access: "staff",
    schema: {
      summary: "List a class's saved registers on one date",
      querystring: v.object({ class_id: idSchema, date: dateSchema }),
      response: { 200: definePage(sessionResponse) },
    },
    async handler({ actor, query }) {
      await requireClassAccess(db, actor, query.class_id);
      return toSinglePage(
        await db.queryRows(
          sql`SELECT * FROM attendance_sessions WHERE class_id = ${query.class_id} AND date = ${query.date}`,
        ),
      );
    },
  });
}
