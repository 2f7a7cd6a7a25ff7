import { createIntegerSchema, searchSchema } from "@chalkpost/rules/fields.js";
import * as v from "valibot";
import { buildSearchSql } from "../database/search.js";
import { emptySql, sql } from "../database/sql.js";
import { createCursorSchema, PAGE_SIZE, toPage } from "../http/pagination.js";
import {
  allowNull,
  defineObject,
  definePage,
  INSTANT,
  INTEGER,
  STRING,
} from "../http/responseSchemas.js";

const auditQuerySchema = v.object({
  search: searchSchema,
  cursor: createCursorSchema([createIntegerSchema(1, Number.MAX_SAFE_INTEGER)]),
});

const auditEntryResponse = defineObject({
  id: INTEGER,
  action: STRING,
  summary: STRING,
  reason: allowNull(STRING),
  staff_name: STRING,
  created_at: INSTANT,
});

async function listAuditEntries(db, actor, { search, cursor }) {
  const rows = await db.queryRows(sql`
    SELECT entry.*, staff.display_name AS staff_name
    FROM audit_log entry JOIN staff_users staff ON staff.id = entry.staff_id
    WHERE entry.school_id = ${actor.schoolId}
      AND ${buildSearchSql(sql`concat_ws(' ', entry.summary, entry.reason, staff.display_name)`, search)}
      ${cursor ? sql`AND entry.id < ${cursor[0]}` : emptySql}
    ORDER BY entry.id DESC
    LIMIT ${PAGE_SIZE + 1}`);
  return toPage(rows, (entry) => [entry.id]);
}

export function registerAuditRoutes(app, { db }) {
  app.get("/admin/audit-log", {
    access: "admin",
    schema: {
      summary: "List what admins changed, exported and read, newest first",
      querystring: auditQuerySchema,
      response: { 200: definePage(auditEntryResponse) },
    },
    handler: ({ actor, query }) => listAuditEntries(db, actor, query),
  });
}
