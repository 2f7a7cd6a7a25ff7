// The batches that this process is writing or has just written, so that it can deliver them
// without reading them back. A batch that is not found here is read from the database.

// Bounds the entries left by failed writes and missed events.
const MAX_BATCH_COUNT = 32;

const batchesByFirstId = new Map();

/** `insertion` resolves to the stored messages. The event can arrive before it does. */
export function rememberOwnBatch(messageIds, insertion) {
  batchesByFirstId.set(messageIds[0], insertion);
  if (batchesByFirstId.size > MAX_BATCH_COUNT)
    batchesByFirstId.delete(batchesByFirstId.keys().next().value);
}

/** Resolves to the stored messages, or to undefined if this process does not have them. */
export async function takeOwnBatch(messageIds) {
  const insertion = batchesByFirstId.get(messageIds[0]);
  batchesByFirstId.delete(messageIds[0]);
  // A write can commit and still be rejected, if its connection drops before the answer.
  return insertion?.catch(() => undefined);
}
