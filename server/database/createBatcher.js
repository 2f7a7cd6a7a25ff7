import DataLoader from "dataloader";

// Small, so that a burst of requests still spreads over several connections and cores.
const DEFAULT_BATCH_SIZE = 8;

// A batch on a dead connection must not hold up the next one until its timeout.
const MAX_WAIT_MS = 5;

/**
 * Returns `run(item)`. Calls made in one tick share a call of `runBatch(items)`, which resolves to
 * one result per item, in order. A round trip costs more than most of the queries that it carries.
 */
export function createBatcher(runBatch, options = { maxBatchSize: DEFAULT_BATCH_SIZE }) {
  const loader = new DataLoader(runBatch, { ...options, cache: false });
  return (item) => loader.load(item);
}

/** Like createBatcher, but calls made while a batch is running also share the next one. */
export function createQueuedBatcher(runBatch) {
  let previousBatch = Promise.resolve();

  function runTrackedBatch(items) {
    const results = runBatch(items);
    previousBatch = new Promise((resolve) => {
      const timer = setTimeout(resolve, MAX_WAIT_MS);
      Promise.allSettled([results]).then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
    return results;
  }

  return createBatcher(runTrackedBatch, {
    batchScheduleFn: (dispatch) => previousBatch.then(() => setImmediate(dispatch)),
  });
}
