import { sql } from "../database/sql.js";
import { sendFrameToAll } from "../realtime/connectionRegistry.js";
import { MESSAGE_COLUMNS } from "./messages.js";

export async function deliverMessages({ db, clock, connections }, { messageIds }) {
  const rows = await db.queryRows(sql`
    SELECT ${MESSAGE_COLUMNS}, access.staff_id, access.parent_user_id
    FROM chat_messages m
    JOIN chat_threads t ON t.id = m.thread_id
    JOIN thread_access(${clock.now()}) access ON access.thread_id = t.id
    WHERE m.id = ANY (${messageIds})
    ORDER BY m.seq`);
  for (const { staff_id: staffId, parent_user_id: parentUserId, ...message } of rows) {
    const readers = [
      ...connections.getByUser(staffId, "staff"),
      ...connections.getByUser(parentUserId, "parent"),
    ];
    sendFrameToAll(readers, { type: "message.new", message });
  }
}

export function deliverStatus({ connections }, { senderId, senderRole, threadId, seq, status }) {
  sendFrameToAll(connections.getByUser(senderId, senderRole), {
    type: "message.status",
    thread_id: threadId,
    seq,
    status,
  });
}
