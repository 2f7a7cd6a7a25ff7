import { fork } from "node:child_process";
import { MINUTE_MS } from "@chalkpost/rules/durations.js";
import { HttpError, ValidationError } from "../http/errors.js";

const PLANNER_URL = new URL("./plannerProcess.js", import.meta.url);

// A heap limit, and garbage collection that runs early and leaves the other cores to the server.
const V8_FLAGS = [
  "--max-old-space-size=384",
  "--max-semi-space-size=2",
  "--heap-growing-percent=20",
  "--single-threaded-gc",
];

// A process, because a worker thread that exceeds its heap limit in one allocation aborts the server.
const PROCESS_OPTIONS = {
  execArgv: V8_FLAGS,
  serialization: "advanced",
  stdio: ["ignore", "ignore", "ignore", "ipc"],
  timeout: MINUTE_MS,
};

const RESOURCE_LIMIT_MESSAGE =
  "This file is too much to read at once. Remove the columns you don't need, or split it.";

let previousRun = Promise.resolve();

function forkPlanner(task) {
  return new Promise((resolve, reject) => {
    const child = fork(PLANNER_URL, PROCESS_OPTIONS);
    child.on("message", ({ previewJson, refusalMessage, error }) => {
      if (previewJson) resolve(previewJson);
      else reject(error ?? new ValidationError({ file: refusalMessage }));
      child.disconnect();
    });
    child.on("error", reject);
    child.on("close", (exitCode, signal) =>
      reject(
        signal
          ? new HttpError(413, "too_large", RESOURCE_LIMIT_MESSAGE)
          : new Error(`Import planner exited without a result: exitCode=${exitCode}`),
      ),
    );
    child.send(task);
  });
}

/**
 * Previews `task.bytes` in a child process and resolves to the response body. Runs are serialised,
 * which bounds their total memory.
 */
export function runPlanner(task) {
  const run = previousRun.then(() => forkPlanner(task));
  const discardOutcome = () => {};
  previousRun = run.then(discardOutcome, discardOutcome);
  return run;
}
