import { getRetryDelayMs } from "@/rules/retries";
import { getErrorMessage, ignoreError, isTransientError, UserError } from "@/services/errors";

export function sortByQueueOrder(items) {
  return [...items].sort((first, second) => first.order - second.order);
}

/**
 * Sends stored items, in order within each `queueKey`, and retries with backoff.
 *
 * An item is `{ id, kind, queueKey, order, queuedAt, state, reason?, payload }`, where `state` is
 * "waiting", "failed" or "conflict". The sender registered for its kind is
 * `{ send(item), release?(item), expiryMs? }`; `send` removes or updates the item when it has an answer.
 */
export function createOutbox({ records, clock }) {
  const sendersByKind = {};
  const queuesByKey = new Map();
  let isStopped = false;

  const findNextItem = (queueKey) =>
    sortByQueueOrder(records.list()).find(
      (item) => item.queueKey === queueKey && item.state === "waiting",
    );

  async function sendItem(item) {
    const { send, expiryMs = Infinity } = sendersByKind[item.kind];
    try {
      if (clock.now() - item.queuedAt >= expiryMs)
        throw new UserError("Couldn't be sent for 24 hours");
      await send(item);
    } catch (error) {
      if (isTransientError(error)) throw error;
      // An item that was queued again meanwhile gets its own attempt.
      await records.commit(item.id, (current) =>
        current?.order === item.order
          ? { ...current, state: "failed", reason: getErrorMessage(error) }
          : current,
      );
    }
  }

  async function drainQueue(queueKey) {
    const queue = queuesByKey.get(queueKey) ?? {
      failureCount: 0,
      isSending: false,
      retryTimer: null,
    };
    if (queue.isSending || isStopped) return;
    queuesByKey.set(queueKey, queue);
    clearTimeout(queue.retryTimer);
    queue.isSending = true;
    try {
      for (let item = findNextItem(queueKey); item && !isStopped; item = findNextItem(queueKey)) {
        await sendItem(item);
        queue.failureCount = 0;
      }
      queuesByKey.delete(queueKey);
    } catch {
      queue.isSending = false;
      queue.failureCount += 1;
      if (!isStopped)
        queue.retryTimer = setTimeout(
          () => drainQueue(queueKey),
          getRetryDelayMs(queue.failureCount),
        );
    }
  }

  /** Tries every queue now, without waiting for its backoff. */
  async function flush() {
    await records.reload().catch(ignoreError);
    await Promise.all([...new Set(records.list().map((item) => item.queueKey))].map(drainQueue));
  }

  const toWaitingItem = ({ reason, ...item }) => ({
    ...item,
    state: "waiting",
    queuedAt: clock.now().getTime(),
  });

  async function remove(id) {
    const item = records.get(id);
    await records.commit(id, () => null);
    if (item) await sendersByKind[item.kind].release?.(item);
  }

  return {
    store: records.store,
    read: records.read,
    update: records.commit,
    flush,
    remove,

    registerSender(kind, sender) {
      sendersByKind[kind] = sender;
    },

    /** Stores `buildItem(existingItem)`, which returns `{ kind, queueKey, payload }`, and starts sending. */
    async enqueue(id, buildItem) {
      const item = await records.commit(id, (existing) => {
        const order = Math.max(0, ...records.list().map((other) => other.order)) + 1;
        return toWaitingItem({ ...buildItem(existing), id, order });
      });
      drainQueue(item.queueKey);
    },

    async retry(id) {
      const item = await records.commit(id, (current) =>
        current?.state === "failed" ? toWaitingItem(current) : current,
      );
      if (item) drainQueue(item.queueKey);
    },

    stop() {
      isStopped = true;
      for (const queue of queuesByKey.values()) clearTimeout(queue.retryTimer);
    },
  };
}
