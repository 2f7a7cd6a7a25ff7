import { Logger, parseCronItems, run, runOnce } from "graphile-worker";

const CONCURRENCY = 4;

/** `jobs` maps a name to `(context, payload) => Promise`; `schedules` maps a job name to a cron pattern. */
export function createWorker(context, { jobs, schedules }) {
  let runner = null;

  function createTask(name) {
    return async (payload) => {
      try {
        await jobs[name](context, payload);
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

  async function start() {
    const cronItems = Object.entries(schedules).map(([task, match]) => ({ task, match }));
    runner = await run({
      ...options,
      concurrency: CONCURRENCY,
      parsedCronItems: parseCronItems(cronItems),
    });
  }

  return { start, stop: () => runner?.stop(), runDueJobs: () => runOnce(options) };
}
