import { randomUUID } from "node:crypto";
import { CLOSED_THREAD_MESSAGE } from "@chalkpost/rules/chat.js";
import { getThreadReaderId, requireThreadReader } from "../access/policy.js";
import { sql } from "../database/sql.js";
import { ForbiddenError, HttpError } from "../http/errors.js";
import { recordNotifications } from "../notifications/recordNotifications.js";
import { attachMessagePhoto } from "../photos/attachPhotos.js";
import { publishEvent } from "../realtime/publishEvent.js";
import { MESSAGE_COLUMNS } from "./messages.js";
import { getOtherRole } from "./sides.js";

const getDeduplicationKey = (senderId, clientId) => `${senderId} ${clientId}`;

// Numbering under the thread's row lock makes seq follow commit order. Locking by id avoids deadlocks.
async function lockThreads(tx, requests, now) {
  const rows = await tx.queryRows(sql`
    SELECT t.school_id, t.last_seq, access.*
    FROM chat_threads t JOIN thread_access(${now}) access ON access.thread_id = t.id
    WHERE t.id = ANY (${requests.map(({ input }) => input.thread_id)})
    ORDER BY t.id
    FOR NO KEY UPDATE OF t`);
  return new Map(rows.map((row) => [row.thread_id, row]));
}

async function findStoredMessages(tx, requests) {
  const rows = await tx.queryRows(sql`
    SELECT ${MESSAGE_COLUMNS}
    FROM unnest(${requests.map(({ actor }) => actor.userId)}::uuid[], ${requests.map(({ input }) => input.client_id)}::uuid[])
      AS request (sender_id, client_id)
    JOIN chat_messages m USING (sender_id, client_id)
    JOIN chat_threads t ON t.id = m.thread_id`);
  return new Map(rows.map((row) => [getDeduplicationKey(row.sender_id, row.client_id), row]));
}

async function buildMessage(tx, { actor, input }, thread, now) {
  requireThreadReader(actor, thread);
  if (!thread.is_open) throw new ForbiddenError(CLOSED_THREAD_MESSAGE, "thread_closed");
  if (input.photo_key) await attachMessagePhoto(tx, { ...actor, now }, input.photo_key);

  thread.last_seq += 1;
  const recipientRole = getOtherRole(actor.role);
  return {
    id: randomUUID(),
    thread_id: input.thread_id,
    seq: thread.last_seq,
    sender_role: actor.role,
    sender_id: actor.userId,
    text: input.text,
    photo_key: input.photo_key,
    client_id: input.client_id,
    created_at: now,
    status: "sent",
    class_id: thread.current_class_id,
    recipient_role: recipientRole,
    recipient_id: getThreadReaderId(thread, recipientRole),
  };
}

async function insertMessages(tx, messages, now) {
  const pluck = (field) => messages.map((message) => message[field]);
  await tx.execute(sql`
    WITH message AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(messages)}) AS (
        id uuid, thread_id uuid, seq integer, sender_role text, sender_id uuid, text text, photo_key text,
        client_id uuid, class_id uuid)
    ),
    inserted AS (
      INSERT INTO chat_messages (id, thread_id, seq, sender_role, sender_id, text, photo_key, client_id, created_at)
      SELECT id, thread_id, seq, sender_role, sender_id, text, photo_key, client_id, ${now} FROM message
    )
    UPDATE chat_threads t SET last_seq = latest.seq, last_message_at = ${now}, class_id = latest.class_id
    FROM (SELECT thread_id, class_id, max(seq) AS seq FROM message GROUP BY thread_id, class_id) latest
    WHERE t.id = latest.thread_id`);
  await recordNotifications(tx, {
    kind: "message",
    now,
    recipients: sql`
      SELECT * FROM unnest(${pluck("recipient_id")}::uuid[], ${pluck("recipient_role")}::text[], ${pluck("id")}::uuid[])
        AS recipient (user_id, role, item_id)`,
  });
  await publishEvent(tx, "messages.stored", { messageIds: pluck("id") });
}

/**
 * Stores `requests`, each `{ actor, input }`, in one transaction. Returns for each the message,
 * new or previously stored under its client_id, or the HttpError that refuses it.
 */
export async function storeMessages(tx, requests, now) {
  const threadsById = await lockThreads(tx, requests, now);
  const messagesByKey = await findStoredMessages(tx, requests);
  const newMessages = [];
  const results = [];

  for (const request of requests) {
    const key = getDeduplicationKey(request.actor.userId, request.input.client_id);
    try {
      if (!messagesByKey.has(key)) {
        const message = await buildMessage(
          tx,
          request,
          threadsById.get(request.input.thread_id),
          now,
        );
        messagesByKey.set(key, message);
        newMessages.push(message);
      }
      results.push(messagesByKey.get(key));
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      results.push(error);
    }
  }

  if (newMessages.length > 0) await insertMessages(tx, newMessages, now);
  return results;
}
