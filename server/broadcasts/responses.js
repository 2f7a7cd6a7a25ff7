import { allowNull, defineObject, INSTANT, STRING, UUID } from "../http/responseSchemas.js";

export const parentBroadcastResponse = defineObject({
  id: UUID,
  school_id: UUID,
  class_id: allowNull(UUID),
  class_label: allowNull(STRING),
  author_id: UUID,
  author_name: STRING,
  title: STRING,
  body: STRING,
  sent_at: INSTANT,
});

export const broadcastResponse = defineObject({
  ...parentBroadcastResponse.properties,
  read_at: allowNull(INSTANT),
});
