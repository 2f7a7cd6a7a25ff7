import { ATTENDANCE_STATUSES } from "@chalkpost/rules/attendance.js";
import { UNREACHABLE_REASON_LABELS } from "@chalkpost/rules/families.js";
import {
  allowNull,
  BOOLEAN,
  DATE,
  defineArray,
  defineEnum,
  defineObject,
  definePage,
  INSTANT,
  INTEGER,
  STRING,
  UUID,
} from "../http/responseSchemas.js";

export const UNREACHABLE_REASON = allowNull(
  defineEnum([...Object.keys(UNREACHABLE_REASON_LABELS), null]),
);

const guardianProperties = {
  id: UUID,
  name: STRING,
  relation: STRING,
  phone: allowNull(STRING),
  unreachable_reason: UNREACHABLE_REASON,
};

export const classFamiliesResponse = defineObject({
  weeks: defineArray(
    defineObject({ starts_on: DATE, entry_count: INTEGER, seen_percent: allowNull(INTEGER) }),
  ),
  students: defineArray(
    defineObject({
      id: UUID,
      full_name: STRING,
      entry_count: INTEGER,
      seen_count: INTEGER,
      missed_count: INTEGER,
      absent_count: INTEGER,
      guardian_count: INTEGER,
      reachable_count: INTEGER,
    }),
  ),
});

export const studentFamilyResponse = defineObject({
  id: UUID,
  full_name: STRING,
  class_label: STRING,
  guardians: defineArray(
    defineObject({ ...guardianProperties, do_not_contact: BOOLEAN, seen_count: INTEGER }),
  ),
  attendance: defineArray(defineObject({ date: DATE, status: defineEnum(ATTENDANCE_STATUSES) })),
  entries: defineArray(
    defineObject({
      id: UUID,
      title: STRING,
      entry_date: DATE,
      seen_at: allowNull(INSTANT),
      ack_at: allowNull(INSTANT),
    }),
  ),
});

export const unreachableGuardiansResponse = definePage(
  defineObject({
    // A student with no guardian to contact is listed under their own id, with a null name.
    ...guardianProperties,
    name: allowNull(STRING),
    relation: allowNull(STRING),
    email: allowNull(STRING),
    student_id: UUID,
    student_name: STRING,
    class_label: STRING,
  }),
);
