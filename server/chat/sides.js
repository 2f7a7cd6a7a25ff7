import { sql } from "../database/sql.js";

/** The columns of thread_access and chat_threads that belong to each role. */
export const SIDE_COLUMNS = {
  staff: {
    userId: sql`staff_id`,
    deliveredSeq: sql`staff_delivered_seq`,
    readSeq: sql`staff_read_seq`,
  },
  parent: {
    userId: sql`parent_user_id`,
    deliveredSeq: sql`parent_delivered_seq`,
    readSeq: sql`parent_read_seq`,
  },
};

export function getOtherRole(role) {
  return role === "staff" ? "parent" : "staff";
}
