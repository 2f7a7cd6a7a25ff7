import { spawn } from "node:child_process";
import { once } from "node:events";
import { resolve } from "node:path";
import { waitUntil } from "./waitUntil.js";

const PROJECT_DIRECTORY = resolve(import.meta.dirname, "../..");
const START_TIMEOUT_MS = 60000;
const SCRIPT_TIMEOUT_MS = 60000;
const LISTENING_LOG_LINE = /Server listening at (http:[^"]+)"/;

/** `exited` resolves to `{ exitCode, signal, output }`, where `output` is stdout and stderr. */
function spawnScript(scriptPath, environment, { args = [], timeoutMs } = {}) {
  const child = spawn(process.execPath, [scriptPath, ...args], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ["ignore", "pipe", "pipe"],
    timeout: timeoutMs,
    killSignal: "SIGKILL",
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text) => {
      output += text;
    });
  }

  const killChild = () => child.kill("SIGKILL");
  process.once("exit", killChild);
  const exited = once(child, "close").then(([exitCode, signal]) => {
    process.off("exit", killChild);
    return { exitCode, signal, output };
  });
  return { child, exited, getOutput: () => output };
}

/**
 * Runs `scriptPath`, relative to the project, and resolves to `{ exitCode, signal, output }`.
 * `environment` extends this process's; an undefined value unsets a variable.
 */
export function runScript(scriptPath, environment, args) {
  return spawnScript(scriptPath, environment, { args, timeoutMs: SCRIPT_TIMEOUT_MS }).exited;
}

/**
 * Starts the production entry as an OS process and resolves once it listens. `environment` comes
 * from createTestResources; with PORT "0" the process takes a free port, which `url` reports.
 * `stop(signal)` resolves to `{ exitCode, signal, output }`.
 */
export async function startServerProcess(environment) {
  const { child, exited, getOutput } = spawnScript("server/main.js", environment);
  const getUrl = () => getOutput().match(LISTENING_LOG_LINE)?.[1];

  function stop(signal = "SIGTERM") {
    child.kill(signal);
    return exited;
  }

  try {
    await waitUntil(() => getUrl() || child.exitCode !== null, START_TIMEOUT_MS);
  } finally {
    if (!getUrl()) await stop("SIGKILL");
  }
  if (!getUrl()) throw new Error(`server/main.js exited before listening:\n${getOutput()}`);
  return { url: getUrl(), pid: child.pid, exited, getOutput, stop };
}
