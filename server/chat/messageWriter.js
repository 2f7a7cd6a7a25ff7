import { HOUR_MS } from "@chalkpost/rules/durations.js";
import { createRateCounter } from "../access/processLimits.js";
import { storeMessages } from "./storeMessages.js";

const MESSAGE_LIMIT = { maxAttempts: 20000, windowMs: HOUR_MS };

// The ids of one batch must fit in an 8,000-byte NOTIFY.
const MAX_BATCH_SIZE = 150;

// With two queues, one batch is checked and inserted while the other waits for the disk.
const QUEUE_COUNT = 2;

// SQLSTATE classes that one message can cause: data exception, constraint violation, deadlock.
const MESSAGE_FAULT_CODE = /^(22|23|40)/;

/** If another process has just stored one of the client_ids, a second attempt finds its message. */
async function storeWithRetry(db, requests, now) {
  try {
    return await storeMessages(db, requests, now);
  } catch (error) {
    if (error.constraint !== "chat_messages_client_id_key") throw error;
    return storeMessages(db, requests, now);
  }
}

function createWriteQueue(db, clock) {
  const queue = [];
  let isWriting = false;

  async function writeBatch(requests) {
    try {
      const results = await storeWithRetry(db, requests, clock.now());
      results.forEach((result, index) =>
        result instanceof Error ? requests[index].reject(result) : requests[index].resolve(result),
      );
    } catch (error) {
      const shouldIsolate = requests.length > 1 && MESSAGE_FAULT_CODE.test(error.code);
      for (const request of requests) {
        if (shouldIsolate) await writeBatch([request]);
        else request.reject(error);
      }
    }
  }

  async function drainQueue() {
    while (queue.length > 0) await writeBatch(queue.splice(0, MAX_BATCH_SIZE));
    isWriting = false;
  }

  return function enqueueMessage(actor, input) {
    if (!isWriting) setImmediate(drainQueue);
    isWriting = true;
    return new Promise((resolve, reject) => queue.push({ actor, input, resolve, reject }));
  };
}

/**
 * Returns `sendMessage(actor, input)`, which resolves to the committed message. Messages that arrive
 * while a batch is in flight share the next commit, because each NOTIFY's commit takes a
 * database-wide lock.
 */
export function createMessageWriter(db, clock) {
  const messageCounter = createRateCounter(MESSAGE_LIMIT);
  const queues = Array.from({ length: QUEUE_COUNT }, () => createWriteQueue(db, clock));

  return async function sendMessage(actor, input) {
    messageCounter.consumeAttempt(actor.userId, clock.now());
    // A sender always uses the same queue, so their messages keep their order.
    const enqueueMessage = queues[Number.parseInt(actor.userId.slice(-2), 16) % QUEUE_COUNT];
    return enqueueMessage(actor, input);
  };
}
