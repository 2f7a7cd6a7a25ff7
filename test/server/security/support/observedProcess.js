import assert from "node:assert/strict";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createHttpClient } from "../../../support/httpClient.js";
import { startServerProcess } from "../../../support/serverProcess.js";
import { TEST_START_TIME } from "../../../support/testServer.js";

const MAX_HEAP_MEGABYTES = 128;
const OBSERVER_URL = new URL("./observer.js", import.meta.url);

/**
 * Starts the production entry on `server`'s database, with a capped heap and observer.js loaded.
 * `stop()` resolves to `{ exitCode, output, destinations, peakMegabytes }`, and can be repeated.
 */
export async function startObservedProcess(server) {
  const directory = await mkdtemp(join(tmpdir(), "chalkpost-observer-"));
  const observationsPath = join(directory, "observations.jsonl");
  const serverProcess = await startServerProcess({
    ...server.environment,
    PORT: "0",
    NODE_OPTIONS: `--max-old-space-size=${MAX_HEAP_MEGABYTES} --disable-warning=ExperimentalWarning --import=${OBSERVER_URL}`,
    OBSERVER_FILE: observationsPath,
    OBSERVER_TIME: TEST_START_TIME,
  });
  let report = null;

  async function stopAndReport() {
    const result = await serverProcess.stop();
    const lines = (await readFile(observationsPath, "utf8")).trim().split("\n");
    await rm(directory, { recursive: true });
    const observations = lines.map((line) => JSON.parse(line));
    return {
      ...result,
      destinations: new Set(observations.flatMap(({ destination }) => destination ?? [])),
      peakMegabytes: observations.findLast(({ pid }) => pid === serverProcess.pid).peakMegabytes,
    };
  }

  return {
    ...serverProcess,
    createClient: (person) => createHttpClient(serverProcess.url, person?.client.getAccessToken),
    stop: () => (report ??= stopAndReport()),
  };
}

/** Stops `observedProcess`, and asserts a clean exit with resident memory never above `maxMegabytes`. */
export async function assertPeakMemory(testContext, observedProcess, maxMegabytes) {
  const { exitCode, peakMegabytes } = await observedProcess.stop();
  testContext.diagnostic(`peakMegabytes=${peakMegabytes}`);
  assert.equal(exitCode, 0);
  assert.ok(peakMegabytes <= maxMegabytes, `peakMegabytes=${peakMegabytes}`);
}
