// npm run drill -- [--seed N] [--faults N]
import { setTimeout as sleep } from "node:timers/promises";
import { parseArgs } from "node:util";
import * as v from "valibot";
import { mockTime } from "../server/appServices/support/mockTime.js";
import { listExpectedMails, listViolations } from "./checks.js";
import { createDrillClassroom } from "./classroom.js";
import { startDeployment } from "./deployment.js";
import { injectFault, planFaults } from "./faults.js";
import { startLoad } from "./load.js";

const CLASSROOM_COUNT = 3;
const MAX_PRINTED_VIOLATIONS = 20;
const CHECK_INTERVAL_MS = 3000;
const CLOCK_TICK_MS = 20;

// Covers the app's longest backoff, and a job that is unlocked and then retried with backoff.
const CONVERGENCE_TIMEOUT_MS = 150000;

function readOptions() {
  const { values } = parseArgs({
    options: { seed: { type: "string", default: "1" }, faults: { type: "string", default: "50" } },
  });
  const parseInteger = (name) =>
    v.parse(
      v.pipe(v.string(), v.digits(`--${name} must be an integer`), v.toNumber()),
      values[name],
    );
  return { seed: parseInteger("seed"), faultCount: parseInteger("faults") };
}

/** Makes the mocked clock and timers of the app's services follow real time. */
function startAppClock() {
  mockTime.reset(Date.now());
  setInterval(() => mockTime.advance(Date.now() - mockTime.now(), () => {}), CLOCK_TICK_MS).unref();
}

/** Nothing prompts the phones or the job queue, so they must recover by themselves. */
async function waitForConvergence(referenceServer, classrooms) {
  const deadline = Date.now() + CONVERGENCE_TIMEOUT_MS;
  for (;;) {
    const violations = await listViolations(referenceServer, classrooms);
    if (violations.length === 0 || Date.now() > deadline) return violations;
    await sleep(CHECK_INTERVAL_MS);
  }
}

function printTotals(referenceServer, classrooms) {
  const listWrites = (name) => classrooms.flatMap(({ writes }) => [...writes[name]]);
  const mails = classrooms.flatMap((classroom) => listExpectedMails(classroom, referenceServer));
  console.table({
    messages: listWrites("messages").length,
    "messages with a photo": listWrites("messages").filter(({ hasPhoto }) => hasPhoto).length,
    "acknowledged register saves": listWrites("acknowledgedRegisterNotes").length,
    "diary entries with a photo": listWrites("entryTitles").length,
    broadcasts: listWrites("broadcastTitles").length,
    "mails expected": mails.length,
    "mails received more than once": mails.filter(({ copyCount }) => copyCount > 1).length,
  });
}

async function runDrill(deployment, faults) {
  const { referenceServer } = deployment;
  startAppClock();
  const classrooms = await Promise.all(
    Array.from({ length: CLASSROOM_COUNT }, () => createDrillClassroom(deployment)),
  );
  const stopLoad = startLoad(deployment, classrooms);
  for (const [index, fault] of faults.entries()) {
    console.log(`Fault ${index + 1} of ${faults.length}: ${fault.kind}`);
    await injectFault(deployment, fault);
  }
  await stopLoad();

  const violations = await waitForConvergence(referenceServer, classrooms);
  printTotals(referenceServer, classrooms);
  return [...classrooms.flatMap(({ writes }) => writes.failures), ...violations];
}

/** Rejects on Ctrl-C or a background failure, so that the throwaway database is still dropped. */
function rejectOnInterruption() {
  return new Promise((resolve, reject) => {
    for (const event of ["SIGINT", "SIGTERM", "unhandledRejection"]) process.on(event, reject);
  });
}

const { seed, faultCount } = readOptions();
const deployment = await startDeployment();
const violations = await Promise.race([
  runDrill(deployment, planFaults(seed, faultCount)),
  rejectOnInterruption(),
]).catch((error) => [error]);

for (const violation of violations.slice(0, MAX_PRINTED_VIOLATIONS)) console.error(violation);
console.log(`seed=${seed} faults=${faultCount} violations=${violations.length}`);
await deployment.close();
process.exit(violations.length === 0 ? 0 : 1);
