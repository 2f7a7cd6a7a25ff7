import { totalsResponse } from "../attendance/responses.js";
import {
  allowNull,
  BOOLEAN,
  DATE,
  defineArray,
  defineEnum,
  defineObject,
  INSTANT,
  INTEGER,
  NUMBER,
  STRING,
  UUID,
} from "../http/responseSchemas.js";

const attendanceProperties = { totals: totalsResponse, percent: allowNull(NUMBER) };

export const summaryResponse = defineObject({
  class_label: allowNull(STRING),
  student_name: allowNull(STRING),
  ...attendanceProperties,
  interval: defineEnum(["day", "week", "month", "year"]),
  series: defineArray(defineObject({ starts_on: DATE, ...attendanceProperties })),
  classes: defineArray(
    defineObject({
      id: UUID,
      label: STRING,
      archived_on: allowNull(DATE),
      ...attendanceProperties,
    }),
  ),
  students: defineArray(
    defineObject({
      id: UUID,
      full_name: STRING,
      class_labels: defineArray(STRING),
      has_left: BOOLEAN,
      ...attendanceProperties,
    }),
  ),
});

const registerProperties = {
  id: UUID,
  class_id: UUID,
  class_label: STRING,
  date: DATE,
  period_index: allowNull(INTEGER),
  subject: allowNull(STRING),
};

export const registerSummaryResponse = defineObject({
  ...registerProperties,
  taken_by_name: STRING,
  revision_count: INTEGER,
  totals: totalsResponse,
  status: STRING,
  note: allowNull(STRING),
});

const changeResponse = defineObject({
  student_id: UUID,
  full_name: STRING,
  previous_status: allowNull(STRING),
  status: STRING,
  note: allowNull(STRING),
});

export const registerHistoryResponse = defineObject({
  ...registerProperties,
  revisions: defineArray(
    defineObject({
      saved_at: INSTANT,
      saved_by_name: STRING,
      totals: totalsResponse,
      changes: defineArray(changeResponse),
    }),
  ),
});
