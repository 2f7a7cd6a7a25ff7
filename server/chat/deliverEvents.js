import { sql } from "../database/sql.js";
import { sendFrameToAll } from "../realtime/connectionRegistry.js";
import { MESSAGE_COLUMNS } from "./messages.js";
import { takeOwnBatch } from "./ownBatches.js";

async function loadDeliveries({ db, clock }, messageIds) {
  const rows = await db.queryRows(sql`
    SELECT ${MESSAGE_COLUMNS}, access.staff_id, access.parent_user_id
    FROM chat_messages m
    JOIN chat_threads t ON t.id = m.thread_id
    JOIN thread_access(${clock.now()}) access ON access.thread_id = t.id
    WHERE m.id = ANY (${messageIds})
    ORDER BY m.seq`);
  return rows.map(({ staff_id, parent_user_id, ...message }) => ({
    message,
    thread: { staff_id, parent_user_id },
  }));
}

export async function deliverMessages(context, { messageIds }) {
  const { connections } = context;
  const deliveries =
    (await takeOwnBatch(messageIds)) ?? (await loadDeliveries(context, messageIds));
  for (const { message, thread } of deliveries) {
    const readers = [
      ...connections.getByUser(thread.staff_id, "staff"),
      ...connections.getByUser(thread.parent_user_id, "parent"),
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
