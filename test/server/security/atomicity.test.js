import assert from "node:assert/strict";
import { describe, test } from "node:test";
import pino from "pino";
import { listAllowedNames, readAccessTable } from "./support/accessTable.js";
import { startChangeLog } from "./support/changeLog.js";
import { omitIndependentWrites } from "./support/independentWrites.js";
import { buildRequest } from "./support/requests.js";
import { addPreviews, createFullSchool, getPeople } from "./support/school.js";
import { sendRequest } from "./support/sendRequest.js";
import { setUpSecuritySuite } from "./support/suite.js";

const server = await setUpSecuritySuite({ logger: pino({ level: "silent" }) });
const school = await addPreviews(await createFullSchool(server, "Oakfield"));
const changeLog = await startChangeLog(server.db);

describe("a request writes nothing when any one of its tables fails", () => {
  for (const [label, statuses] of Object.entries(readAccessTable("Routes"))) {
    const [personName] = listAllowedNames(statuses);
    if (label.startsWith("GET") || !personName) continue;

    test(label, async () => {
      const person = getPeople(school)[personName];
      const send = () => sendRequest(server.url, person, buildRequest(label, school, person));
      assert.equal((await send()).status, statuses[personName]);
      const writtenTables = await changeLog.takeChangedTables();
      await changeLog.restoreSnapshot();

      for (const failingTable of writtenTables) {
        const { status } = await changeLog.runWithFailingTable(failingTable, send);
        const changedTables = omitIndependentWrites(label, await changeLog.takeChangedTables());
        assert.deepEqual(
          { failingTable, status, changedTables },
          { failingTable, status: 500, changedTables: [] },
        );
      }
    });
  }
});
