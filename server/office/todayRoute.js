import { totalsResponse } from "../attendance/responses.js";
import {
  allowNull,
  BOOLEAN,
  DATE,
  defineArray,
  defineObject,
  INTEGER,
  STRING,
  UUID,
} from "../http/responseSchemas.js";
import { getToday } from "./getToday.js";

const classProperties = { class_id: UUID, class_label: STRING };
const periodProperties = { period_index: allowNull(INTEGER), subject: allowNull(STRING) };

const unsavedRegisterResponse = defineObject({
  ...classProperties,
  ...periodProperties,
  period_id: allowNull(UUID),
  starts: allowNull(STRING),
  teacher_name: allowNull(STRING),
  substitute_names: defineArray(STRING),
});

const guardianResponse = defineObject({
  id: UUID,
  name: STRING,
  relation: STRING,
  phone: allowNull(STRING),
  restricted: BOOLEAN,
  was_notified: BOOLEAN,
});

const studentResponse = defineObject({
  id: UUID,
  full_name: STRING,
  ...classProperties,
  marks: defineArray(
    defineObject({ status: STRING, note: allowNull(STRING), ...periodProperties }),
  ),
  guardians: defineArray(guardianResponse),
});

const todayResponse = defineObject({
  date: DATE,
  is_school_day: BOOLEAN,
  closure_name: allowNull(STRING),
  totals: totalsResponse,
  unsaved_registers: defineArray(unsavedRegisterResponse),
  students: defineArray(studentResponse),
  held_notices: defineArray(defineObject({ ...classProperties, notice_count: INTEGER })),
});

export function registerTodayRoute(app, { db }) {
  app.get("/admin/today", {
    access: "admin",
    schema: {
      summary: "Get today's unsaved registers, absent and late students, and held absence notices",
      response: { 200: todayResponse },
    },
    handler: ({ actor }) => getToday(db, actor),
  });
}
