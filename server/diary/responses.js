import { UNREACHABLE_REASON } from "../families/responses.js";
import {
  allowNull,
  BOOLEAN,
  DATE,
  defineArray,
  defineObject,
  definePage,
  INSTANT,
  INTEGER,
  STRING,
  UUID,
} from "../http/responseSchemas.js";

const contentProperties = {
  id: UUID,
  class_id: UUID,
  class_label: STRING,
  author_id: UUID,
  author_name: STRING,
  type: STRING,
  title: STRING,
  body: STRING,
  entry_date: DATE,
  due_date: allowNull(DATE),
  requires_ack: BOOLEAN,
  status: STRING,
  photo_keys: defineArray(STRING),
  published_at: allowNull(INSTANT),
  edited_at: allowNull(INSTANT),
};

const countProperties = { seen_count: INTEGER, ack_count: INTEGER, guardian_count: INTEGER };

export const receiptTimesResponse = defineObject({
  seen_at: allowNull(INSTANT),
  ack_at: allowNull(INSTANT),
});

export const entryResponse = defineObject({
  ...contentProperties,
  ...countProperties,
  created_at: INSTANT,
  updated_at: INSTANT,
  last_reminder_at: allowNull(INSTANT),
});

export const parentEntryResponse = defineObject({
  ...contentProperties,
  ...receiptTimesResponse.properties,
  student_ids: defineArray(UUID),
});

export const revisionResponse = defineObject({
  title: STRING,
  body: STRING,
  due_date: allowNull(DATE),
  replaced_at: INSTANT,
});

export const receiptsResponse = definePage(
  defineObject({
    guardian_id: UUID,
    name: STRING,
    relation: STRING,
    student_id: UUID,
    student_name: STRING,
    do_not_contact: BOOLEAN,
    unreachable_reason: UNREACHABLE_REASON,
    ...receiptTimesResponse.properties,
  }),
  { ...countProperties, seen_percent: allowNull(INTEGER), ack_percent: allowNull(INTEGER) },
);
