import { HOUR_MS } from "@chalkpost/rules/durations.js";
import { createRateCounter } from "../access/processLimits.js";
import { storeMessages } from "./storeMessages.js";

const MESSAGE_LIMIT = { maxAttempts: 20000, windowMs: HOUR_MS };

// The ids of one batch must fit in an 8,000-byte NOTIFY.
const MAX_BATCH_SIZE = 150;

// SQLSTATE classes that one message can cause: data exception, constraint violation, deadlock.
const MESSAGE_FAULT_CODE = /^(22|23|40)/;

/**
 * Returns `sendMessage(actor, input)`, which resolves to the committed message. Messages that arrive
 * while a transaction is in flight share the next one, because each NOTIFY's commit takes a
 * database-wide lock.
 */
export function createMessageWriter(db, clock) {
  const messageCounter = createRateCounter(MESSAGE_LIMIT);
  const queue = [];
  let isWriting = false;

  async function writeBatch(requests) {
    try {
      const results = await db.runTransaction((tx) => storeMessages(tx, requests, clock.now()));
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

  return async function sendMessage(actor, input) {
    messageCounter.consumeAttempt(actor.userId, clock.now());
    if (!isWriting) setImmediate(drainQueue);
    isWriting = true;
    return new Promise((resolve, reject) => queue.push({ actor, input, resolve, reject }));
  };
}
