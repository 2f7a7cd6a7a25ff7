import {
  allowNull,
  BOOLEAN,
  DATE,
  defineArray,
  defineObject,
  INSTANT,
  INTEGER,
  STRING,
  UUID,
} from "../http/responseSchemas.js";

export const totalsResponse = defineObject({
  present: INTEGER,
  absent: INTEGER,
  late: INTEGER,
  excused: INTEGER,
});

export const registerResponse = defineObject({
  class_id: UUID,
  date: DATE,
  mode: STRING,
  period_id: allowNull(UUID),
  subject: allowNull(STRING),
  taken_by: allowNull(UUID),
  saved_at: allowNull(INSTANT),
  editable: BOOLEAN,
  totals: totalsResponse,
  marks: defineArray(
    defineObject({
      student_id: UUID,
      full_name: STRING,
      roll_no: allowNull(INTEGER),
      status: allowNull(STRING),
      note: allowNull(STRING),
    }),
  ),
});

export const sessionResponse = defineObject({
  id: UUID,
  mode: STRING,
  period_id: allowNull(UUID),
  period_index: allowNull(INTEGER),
  subject: allowNull(STRING),
  taken_by: UUID,
  saved_at: INSTANT,
});
