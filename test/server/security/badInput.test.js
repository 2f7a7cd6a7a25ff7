import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@chalkpost/rules/durations.js";
import { importOptionsSchema } from "@chalkpost/rules/imports.js";
import pino from "pino";
import { createTestClassroom } from "../../support/fixtures.js";
import { listAllowedNames, readAccessTable } from "./support/accessTable.js";
import { startChangeLog } from "./support/changeLog.js";
import { sendFrameData } from "./support/frames.js";
import { INPUT_COUNT, SEED } from "./support/fuzzSettings.js";
import { omitIndependentWrites } from "./support/independentWrites.js";
import { createMutator } from "./support/mutations.js";
import { createRandom } from "./support/random.js";
import { buildFrame, buildRequest } from "./support/requests.js";
import { addPreviews, createFullSchool, getPeople } from "./support/school.js";
import { sendEncodedRequest } from "./support/sendRequest.js";
import { setUpSecuritySuite } from "./support/suite.js";

const FRAME_COUNT = Math.round(INPUT_COUNT / 20);
const MAX_FRAME_BYTES = 32 * 1024;
// Accepted writes accumulate for this many inputs, so that later requests and jobs read mutated data.
const INPUTS_PER_SNAPSHOT = 50;

const warnings = [];
const server = await setUpSecuritySuite({
  logger: pino({ level: "warn" }, { write: (line) => warnings.push(line) }),
});
const { students, guardians, ...otherSchool } = await createTestClassroom(server, {
  studentCount: 1,
});
const school = await addPreviews(await createFullSchool(server, "Oakfield"));
const people = getPeople(school, otherSchool.admin);
const records = [school, otherSchool, students, guardians].flatMap(Object.values);
const changeLog = await startChangeLog(server.db);

async function tryRequest(mutator, label, person) {
  const request = buildRequest(label, school, person);
  const { schema } = server.instance.app.routeTable.find(
    ({ method, url }) => method === request.method && url === request.url,
  );
  const isImport = label === "POST /admin/imports";
  const encoded = await mutator.mutateRequest(
    request,
    isImport ? { body: importOptionsSchema } : schema,
  );
  const { status, text } = await sendEncodedRequest(server.url, person, encoded);
  // A file's cells reach the roster only when its preview is applied.
  if (isImport && status === 201)
    await person.client.post(`/admin/imports/${JSON.parse(text).id}/apply`);
  return { status, input: `${encoded.path} ${encoded.bytes?.subarray(0, 1000)}` };
}

async function tryFrame(mutator, label, person) {
  const frame = buildFrame(label, school);
  const bytes = mutator.mutateFrame(frame, server.instance.frames[frame.type].schema);
  const socket = await person.client.openSocket();
  const refusal = await sendFrameData(server, socket, bytes.subarray(0, MAX_FRAME_BYTES));
  socket.close();
  return { status: refusal?.status ?? 200, input: String(bytes.subarray(0, 1000)) };
}

/** Sends `inputCount` mutations, spread evenly over the rows of `table`. */
async function sendMutations(table, inputCount, tryInput) {
  const random = createRandom(SEED);
  const mutator = createMutator(random, records);
  const countsByStatus = {};
  const failures = [];
  let remainingLabels = [];

  for (let index = 1; index <= inputCount; index += 1) {
    if (remainingLabels.length === 0) remainingLabels = Object.keys(table);
    const [label] = remainingLabels.splice(random.pickInteger(remainingLabels.length), 1);
    const personName =
      random.pickItem(listAllowedNames(table[label])) ??
      (label.includes("/parent/") ? "parent" : "classTeacher");

    const { status, input } = await tryInput(mutator, label, people[personName]);
    const changedTables = omitIndependentWrites(label, await changeLog.takeChangedTables());
    // Without its session or its classes, a person's further requests would all be refused.
    const hasEndedAccess =
      changedTables.includes("sessions") || (label === "POST /admin/year-end" && status === 200);
    if (hasEndedAccess || index % INPUTS_PER_SNAPSHOT === 0 || index === inputCount) {
      await server.runDueJobs();
      await changeLog.restoreSnapshot();
    }

    if (status >= 500 || warnings.length > 0 || (status >= 400 && changedTables.length > 0))
      failures.push({
        index,
        label,
        personName,
        input,
        status,
        changedTables,
        log: warnings.splice(0),
      });
    countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
    // The clock is frozen otherwise, and a long run would exhaust the per-minute limits.
    if (index % 10000 === 0) await server.advanceTime(MINUTE_MS);
  }
  return { countsByStatus, failures };
}

for (const [heading, inputCount, tryInput] of [
  ["Routes", INPUT_COUNT - FRAME_COUNT, tryRequest],
  ["Frames", FRAME_COUNT, tryFrame],
]) {
  test(`${heading}: no mutated input causes a server error or a failed job, and no refused one writes`, async (testContext) => {
    const { countsByStatus, failures } = await sendMutations(
      readAccessTable(heading),
      inputCount,
      tryInput,
    );
    testContext.diagnostic(`countsByStatus=${JSON.stringify(countsByStatus)}`);
    assert.equal(failures.length, 0, JSON.stringify(failures.slice(0, 10), null, 2));
    assert.ok(countsByStatus[422] < inputCount * 0.7, "too few mutations got past validation");
  });
}
