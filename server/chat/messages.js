import { MESSAGE_PAGE_SIZE } from "@chalkpost/rules/chat.js";
import { buildMessageVisibilitySql } from "../access/messagePolicy.js";
import { getThreadReaderId } from "../access/policy.js";
import { emptySql, joinSql, sql } from "../database/sql.js";
import { toPage } from "../http/pagination.js";
import { buildDataChangeSql, buildEventSql } from "../realtime/publishEvent.js";
import { getOtherRole, SIDE_COLUMNS } from "./sides.js";
import { requireReadableThread } from "./threads.js";

/** The columns of a message `m` in thread `t`. Its status follows from how far the other side has got. */
export const MESSAGE_COLUMNS = sql`
  m.id, m.thread_id, m.seq, m.sender_role, m.sender_id, m.text, m.photo_key, m.client_id, m.created_at,
  CASE
    WHEN m.seq <= CASE m.sender_role WHEN 'staff' THEN t.parent_read_seq ELSE t.staff_read_seq END THEN 'read'
    WHEN m.seq <= CASE m.sender_role WHEN 'staff' THEN t.parent_delivered_seq ELSE t.staff_delivered_seq END THEN 'delivered'
    ELSE 'sent'
  END AS status`;

/** Newest first. `before_seq` and `cursor` both select older messages. */
export async function listMessages(db, actor, threadId, query) {
  await requireReadableThread(db, actor, threadId);
  const beforeSeq = query.cursor?.[0] ?? query.before_seq;
  const rows = await db.queryRows(sql`
    SELECT ${MESSAGE_COLUMNS}
    FROM chat_messages m JOIN chat_threads t ON t.id = m.thread_id
    WHERE m.thread_id = ${threadId} AND ${buildMessageVisibilitySql(actor)}
      ${beforeSeq === undefined ? emptySql : sql`AND m.seq < ${beforeSeq}`}
    ORDER BY m.seq DESC
    LIMIT ${MESSAGE_PAGE_SIZE + 1}`);
  return toPage(rows, (message) => [message.seq], MESSAGE_PAGE_SIZE);
}

/** Records that the actor has received, or read, everything up to `seq`. A lower `seq` changes nothing. */
export async function markMessages(db, actor, threadId, { seq: requestedSeq, status }) {
  const thread = await requireReadableThread(db, actor, threadId);
  const seq = Math.min(requestedSeq, thread.last_seq);
  const { deliveredSeq, readSeq } = SIDE_COLUMNS[actor.role];
  const isRead = status === "read";

  const senderRole = getOtherRole(actor.role);
  const senderId = getThreadReaderId(thread, senderRole);
  const events = [
    buildEventSql("messages.marked", { senderId, senderRole, threadId, seq, status }),
  ];
  if (isRead && actor.role === "staff") {
    const { schoolId, userId } = actor;
    events.push(buildDataChangeSql({ schoolId, userId, topics: ["threads"] }));
  }
  await db.execute(sql`
    UPDATE chat_threads
    SET ${deliveredSeq} = greatest(${deliveredSeq}, ${seq}) ${isRead ? sql`, ${readSeq} = ${seq}` : emptySql}
    WHERE id = ${threadId} AND ${isRead ? readSeq : deliveredSeq} < ${seq}
    RETURNING ${joinSql(events)}`);
}
