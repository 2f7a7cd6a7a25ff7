export function repeatConcurrently(count, callback) {
  return Promise.all(Array.from({ length: count }, (item, index) => callback(index)));
}

/** Calls `send(index)` `requestCount` times, `concurrency` at once, and counts each response status. */
export async function countStatuses(requestCount, send, concurrency = 20) {
  const countsByStatus = {};
  let startedCount = 0;
  await repeatConcurrently(concurrency, async () => {
    while (startedCount < requestCount) {
      startedCount += 1;
      const { status } = await send(startedCount - 1);
      countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
    }
  });
  return countsByStatus;
}
