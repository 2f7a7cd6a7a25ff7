import { EventEmitter, once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { Logger, parseCronItems, run, runOnce } from "graphile-worker";
import { startHeartbeat } from "./heartbeat.js";

const CONCURRENCY = 4;
const RESTART_DELAY_MS = 1000;

// While a job or a stopping runner hangs, the heartbeat goes on and keeps its jobs locked.
const JOB_TIMEOUT_MS = 90000;

function limitDuration(promise, timeoutMs) {
  let timer = null;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`Exceeded timeoutMs=${timeoutMs}`)), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

/** `jobs` maps a name to `(context, payload) => Promise`; `schedules` maps a job name to a cron pattern. */
export function createWorker(context, { jobs, schedules }) {
  const parsedCronItems = parseCronItems(
    Object.entries(schedules).map(([task, match]) => ({ task, match })),
  );
  const stopController = new AbortController();
  const stopRequested = once(stopController.signal, "abort");
  let supervision = null;

  function createTask(name) {
    return async (payload) => {
      try {
        await limitDuration(jobs[name](context, payload), JOB_TIMEOUT_MS);
      } catch (error) {
        context.logger.warn({ err: error, job: name }, "job failed and will be retried");
        throw error;
      }
    };
  }

  const options = {
    pgPool: context.db.pool,
    noHandleSignals: true,
    // The library's own messages quote error texts, which may hold e-mail addresses.
    logger: new Logger(() => () => {}),
    taskList: Object.fromEntries(Object.keys(jobs).map((name) => [name, createTask(name)])),
  };

  // A failed claim or a lost result can leave a job locked that nothing is running. The runner
  // therefore ends there, and the job is unlocked when that runner's heartbeat expires.
  async function runUntilInterrupted() {
    const events = new EventEmitter();
    const poolCreated = once(events, "pool:create");
    const claimFailed = once(events, "worker:getJob:error");
    const resultLost = once(events, "pool:fatalError");
    const runner = await run({
      ...options,
      events,
      concurrency: CONCURRENCY,
      parsedCronItems,
      // Unbatched, a result that cannot be stored is an unhandled rejection. Batched, it ends the runner.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    const [{ workerPool }] = await poolCreated;
    const stopHeartbeat = startHeartbeat(context, workerPool.id);
    try {
      await Promise.race([stopRequested, claimFailed, resultLost, runner.promise]);
      // In graphile-worker 0.17, stop() never settles once two results have been lost.
      await limitDuration(Promise.race([runner.stop(), resultLost]), JOB_TIMEOUT_MS);
    } finally {
      await stopHeartbeat();
    }
  }

  async function superviseRunner(signal) {
    while (!signal.aborted) {
      await runUntilInterrupted().catch((error) =>
        context.logger.warn({ err: error }, "job runner failed"),
      );
      if (!signal.aborted) await sleep(RESTART_DELAY_MS);
    }
  }

  function start() {
    supervision = superviseRunner(stopController.signal);
  }

  function stop() {
    stopController.abort();
    return supervision;
  }

  return { start, stop, runDueJobs: () => runOnce(options) };
}
