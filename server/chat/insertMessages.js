import { sql } from "../database/sql.js";
import { buildNotificationQueriesSql } from "../notifications/recordNotifications.js";
import { buildEventSql } from "../realtime/publishEvent.js";
import { rememberOwnBatch } from "./ownBatches.js";

const RECIPIENTS_SQL = sql`SELECT recipient_id AS user_id, recipient_role AS role, id AS item_id FROM numbered`;

// Numbering under the thread's row lock makes seq follow commit order. Locking by id avoids deadlocks.
function buildInsertSql(rows, now) {
  const threadIds = rows.map((row) => row.thread_id);
  return sql`
    WITH message AS (
      SELECT *, count(*) OVER (PARTITION BY thread_id ORDER BY index DESC) - 1 AS later_count
      FROM json_to_recordset(${JSON.stringify(rows)}) AS (
        index integer, id uuid, thread_id uuid, sender_role text, sender_id uuid, text text, photo_key text,
        client_id uuid, class_id uuid, recipient_id uuid, recipient_role text)
    ),
    locked AS (SELECT id FROM chat_threads WHERE id = ANY (${threadIds}) ORDER BY id FOR NO KEY UPDATE),
    thread AS (
      UPDATE chat_threads t
      SET last_seq = last_seq + earliest.later_count + 1, last_message_at = ${now}, class_id = earliest.class_id
      FROM locked, (SELECT DISTINCT ON (thread_id) * FROM message ORDER BY thread_id, index) earliest
      WHERE t.id = locked.id AND earliest.thread_id = locked.id
      RETURNING t.id, t.last_seq
    ),
    numbered AS (
      SELECT message.*, thread.last_seq - later_count AS seq FROM message JOIN thread ON thread.id = message.thread_id
    ),
    inserted AS (
      INSERT INTO chat_messages (id, thread_id, seq, sender_role, sender_id, text, photo_key, client_id, created_at)
      SELECT id, thread_id, seq, sender_role, sender_id, text, photo_key, client_id, ${now} FROM numbered
    ),
    ${buildNotificationQueriesSql({ kind: "message", recipients: RECIPIENTS_SQL, now })}
    SELECT (SELECT json_object_agg(index, seq) FROM numbered) AS seqs_by_index,
           (SELECT notification_count FROM delivery),
           ${buildEventSql("messages.stored", { messageIds: rows.map((row) => row.id) })}`;
}

async function runInsert(db, deliveries, now) {
  const rows = deliveries.map(({ message, thread, recipient }, index) => ({
    index,
    id: message.id,
    thread_id: message.thread_id,
    sender_role: message.sender_role,
    sender_id: message.sender_id,
    text: message.text,
    photo_key: message.photo_key,
    client_id: message.client_id,
    class_id: thread.current_class_id,
    recipient_id: recipient.id,
    recipient_role: recipient.role,
  }));
  const { seqs_by_index: seqs } = await db.queryRow(buildInsertSql(rows, now));
  deliveries.forEach(({ message }, index) => {
    message.seq = seqs?.[index] ?? null;
  });
  return deliveries.filter(({ message }) => message.seq !== null);
}

/**
 * Stores `deliveries`, each `{ message, thread, recipient }`, with their notifications, job and
 * event in one statement. Sets each message's seq, which stays null if its thread was just erased.
 */
export function insertMessages(db, deliveries, now) {
  const insertion = runInsert(db, deliveries, now);
  rememberOwnBatch(
    deliveries.map(({ message }) => message.id),
    insertion,
  );
  return insertion;
}
