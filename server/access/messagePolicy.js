import { sql } from "../database/sql.js";

/** Whether a reader of a thread may see its message `m`. See chat_messages.former_parent_user_id. */
export function buildMessageVisibilitySql({ role, userId }) {
  return role === "parent"
    ? sql`(m.former_parent_user_id IS NULL OR m.former_parent_user_id = ${userId})`
    : sql`true`;
}
