import { MESSAGE_STATUSES } from "@chalkpost/rules/chat.js";
import {
  allowNull,
  BOOLEAN,
  defineEnum,
  defineObject,
  INSTANT,
  INTEGER,
  STRING,
  UUID,
} from "../http/responseSchemas.js";

export const parentThreadResponse = defineObject({
  id: UUID,
  staff_id: UUID,
  staff_name: STRING,
  staff_back_at: allowNull(INSTANT),
  guardian_id: UUID,
  guardian_name: STRING,
  relation: STRING,
  has_account: BOOLEAN,
  student_id: UUID,
  student_name: STRING,
  class_id: UUID,
  class_label: STRING,
  is_open: BOOLEAN,
  last_message_at: allowNull(INSTANT),
  last_message: allowNull(
    defineObject({ sender_role: STRING, text: allowNull(STRING), has_photo: BOOLEAN }),
  ),
  last_seq: INTEGER,
  delivered_seq: INTEGER,
  unread_count: INTEGER,
});

export const staffThreadResponse = defineObject({
  ...parentThreadResponse.properties,
  do_not_contact: BOOLEAN,
});

export const messageResponse = defineObject({
  id: UUID,
  thread_id: UUID,
  seq: INTEGER,
  sender_role: defineEnum(["staff", "parent"]),
  sender_id: UUID,
  text: allowNull(STRING),
  photo_key: allowNull(STRING),
  client_id: UUID,
  status: defineEnum(MESSAGE_STATUSES),
  created_at: INSTANT,
});
