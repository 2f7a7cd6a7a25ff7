import { randomUUID } from "node:crypto";
import { CLOSED_THREAD_MESSAGE } from "@chalkpost/rules/chat.js";
import { getThreadReaderId, requireThreadReader } from "../access/policy.js";
import { sql } from "../database/sql.js";
import { ForbiddenError, HttpError, NotFoundError } from "../http/errors.js";
import { attachMessagePhoto } from "../photos/attachPhotos.js";
import { insertMessages } from "./insertMessages.js";
import { MESSAGE_COLUMNS } from "./messages.js";
import { getOtherRole } from "./sides.js";

/** For each request, its thread_access row with the `stored_message` that has its client_id, if any. */
function loadThreads(db, requests, now) {
  const keys = requests.map(({ actor, input }, index) => ({
    index,
    thread_id: input.thread_id,
    sender_id: actor.userId,
    client_id: input.client_id,
  }));
  return db.queryRows(sql`
    SELECT access.*, (
      SELECT to_json(stored) FROM (
        SELECT ${MESSAGE_COLUMNS} FROM chat_messages m JOIN chat_threads t ON t.id = m.thread_id
        WHERE m.sender_id = request.sender_id AND m.client_id = request.client_id
      ) stored
    ) AS stored_message
    FROM json_to_recordset(${JSON.stringify(keys)}) AS request (index integer, thread_id uuid, sender_id uuid, client_id uuid)
    LEFT JOIN LATERAL (SELECT * FROM thread_access(${now}) WHERE thread_id = request.thread_id LIMIT 1) access ON true
    ORDER BY request.index`);
}

async function buildDelivery(db, { actor, input }, thread, now) {
  requireThreadReader(actor, thread);
  if (!thread.is_open) throw new ForbiddenError(CLOSED_THREAD_MESSAGE, "thread_closed");
  if (input.photo_key) await attachMessagePhoto(db, { ...actor, now }, input.photo_key);

  const message = {
    id: randomUUID(),
    thread_id: input.thread_id,
    seq: null,
    sender_role: actor.role,
    sender_id: actor.userId,
    text: input.text,
    photo_key: input.photo_key,
    client_id: input.client_id,
    created_at: now,
    status: "sent",
  };
  const role = getOtherRole(actor.role);
  return { message, thread, recipient: { role, id: getThreadReaderId(thread, role) } };
}

async function storeBatch(db, requests, now) {
  const threads = await loadThreads(db, requests, now);
  const messagesByKey = new Map();
  const deliveries = [];
  const results = [];

  for (const [index, request] of requests.entries()) {
    const key = `${request.actor.userId} ${request.input.client_id}`;
    const stored = threads[index].stored_message;
    if (stored) messagesByKey.set(key, { ...stored, created_at: new Date(stored.created_at) });
    try {
      if (!messagesByKey.has(key)) {
        const delivery = await buildDelivery(db, request, threads[index], now);
        messagesByKey.set(key, delivery.message);
        deliveries.push(delivery);
      }
      results.push(messagesByKey.get(key));
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      results.push(error);
    }
  }

  if (deliveries.length > 0) await insertMessages(db, deliveries, now);
  return results.map((result) => (result.seq === null ? new NotFoundError() : result));
}

/**
 * Stores `requests`, each `{ actor, input }`, with one commit. Returns for each the message,
 * new or previously stored under its client_id, or the HttpError that refuses it.
 */
export function storeMessages(db, requests, now) {
  // Without photos to attach, a batch has a single write and needs no BEGIN or COMMIT round trip.
  return requests.some(({ input }) => input.photo_key)
    ? db.runTransaction((tx) => storeBatch(tx, requests, now))
    : storeBatch(db, requests, now);
}
