import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { idSchema } from "@chalkpost/rules/fields.js";
import * as v from "valibot";
import { assertProperties } from "../../support/responseAssertions.js";
import { importFile } from "../imports/requests.js";
import { listAllowedNames, readAccessTable } from "./support/accessTable.js";
import { startChangeLog } from "./support/changeLog.js";
import { getAtPath, listInputPaths, replaceAtPath } from "./support/objectPaths.js";
import { getPrivateData, listRevealedData } from "./support/privateData.js";
import { buildRequest } from "./support/requests.js";
import { addPreviews, createFullSchool, getPeople, ROSTER_CSV } from "./support/school.js";
import { sendRequest } from "./support/sendRequest.js";
import { setUpSecuritySuite } from "./support/suite.js";

const ROUTE_TABLE = readAccessTable("Routes");
const DATA_TABLE = readAccessTable("Data");
const CONVERSATION_EXPORT = "POST /admin/students/:id/conversation-export";
const OPENED_LINK = /^POST \/family\/|^GET \/family\/:secret\/item/;
const LOGGED_READ = /archived-classes\/:id|in an archived class|imports\/export/;

const server = await setUpSecuritySuite();
const otherSchool = await addPreviews(await createFullSchool(server, "Riverside"));
const school = await addPreviews(await createFullSchool(server, "Oakfield"));
const people = getPeople(school, otherSchool.admin);
const changeLog = await startChangeLog(server.db);
const privateData = {
  ...getPrivateData(school),
  "Any of these in the other school": Object.values(getPrivateData(otherSchool)).flat(),
};

/** Sends `request`, undoes its writes, and adds `changedTables` and `revealedData` to the response. */
async function tryRequest(person, request) {
  const response = await sendRequest(server.url, person, request);
  const changedTables = await changeLog.takeChangedTables();
  if (changedTables.length > 0) await changeLog.restoreSnapshot();
  return { ...response, changedTables, revealedData: listRevealedData(privateData, response.text) };
}

function isVisible(item, label, personName) {
  if (label === CONVERSATION_EXPORT && item.startsWith("Chat")) return !item.includes("classmate");
  // The mailed code is that teacher's own.
  if (label === "POST /auth/reset/check") return item === "The e-mail address of 6A's teacher";
  // Whoever opens the parent's link acts as the parent.
  const viewerName = OPENED_LINK.test(label) ? "parent" : personName;
  return DATA_TABLE[item][viewerName] === "yes";
}

function assertWithinAccess(label, personName, { status, changedTables, revealedData }) {
  const isRefused = status >= 400;
  if (isRefused || (label.startsWith("GET") && !LOGGED_READ.test(label)))
    assert.deepEqual(changedTables, [], `${personName} changed ${changedTables}`);

  const leakedData = revealedData.filter(
    (item) => isRefused || !isVisible(item, label, personName),
  );
  assert.deepEqual(leakedData, [], `${personName} was shown ${leakedData}`);
}

test("the table has a row for every route, and for no other", () => {
  const routes = server.instance.app.routeTable.map(
    ({ method, url }) => `${method === "HEAD" ? "GET" : method} ${url}`,
  );
  const rows = Object.keys(ROUTE_TABLE).map((label) => label.split(" ", 2).join(" "));
  assert.deepEqual(
    {
      routesWithoutRow: routes.filter((route) => !rows.includes(route)),
      rowsWithoutRoute: rows.filter((row) => !routes.includes(row)),
    },
    { routesWithoutRow: [], rowsWithoutRoute: [] },
  );
});

describe("each person gets the table's status and only their own data", () => {
  for (const [label, expectedStatuses] of Object.entries(ROUTE_TABLE)) {
    const [method] = label.split(" ");
    test(label, async () => {
      for (const sentMethod of method === "GET" ? ["GET", "HEAD"] : [method]) {
        const statuses = {};
        for (const [personName, person] of Object.entries(people)) {
          const response = await tryRequest(person, {
            ...buildRequest(label, school, person),
            method: sentMethod,
          });
          statuses[personName] = response.status;
          assertWithinAccess(label, personName, response);
        }
        assert.deepEqual(statuses, expectedStatuses);
      }
    });
  }
});

describe("each person can read all the data that the table gives them", () => {
  for (const [personName, person] of Object.entries(people)) {
    test(personName, async () => {
      const revealedData = [];
      for (const [label, statuses] of Object.entries(ROUTE_TABLE)) {
        if (!label.startsWith("GET") || OPENED_LINK.test(label) || statuses[personName] !== 200)
          continue;
        const response = await tryRequest(person, buildRequest(label, school, person));
        revealedData.push(...response.revealedData);
      }
      const expectedData = Object.keys(DATA_TABLE).filter(
        (item) => DATA_TABLE[item][personName] === "yes",
      );
      assert.deepEqual(new Set(revealedData), new Set(expectedData));
    });
  }
});

describe("an allowed request shows and changes nothing when one of its ids is another school's", () => {
  // Matched against "<row label> <field path>". Every other foreign id answers 404.
  const SPECIAL_STATUSES = [
    [/ filtered /, 200],
    [/ body\.photo_key/, 422],
    [/ body\.marks\./, 422],
    [/^PATCH \/(diary|activities|admin\/periods)\/:id body\.class_id/, 422],
    [/^PATCH \/admin\/(assignments|guardians|cover)\/:id body\./, 422],
    [/^POST \/admin\/year-end/, 409],
  ];

  for (const [label, statuses] of Object.entries(ROUTE_TABLE)) {
    const person = people[listAllowedNames(statuses)[0]];
    if (!person) continue;
    const request = buildRequest(label, school, person);
    const foreignRequest = buildRequest(label, otherSchool, person);

    for (const path of listInputPaths(request)) {
      const foreignId = getAtPath(foreignRequest, path);
      if (!v.is(idSchema, foreignId) || foreignId === getAtPath(request, path)) continue;
      const name = `${label} ${path.join(".")}`;
      const expectedStatus = SPECIAL_STATUSES.find(([pattern]) => pattern.test(name))?.[1] ?? 404;

      test(`${name} answers ${expectedStatus}`, async () => {
        const response = await tryRequest(person, replaceAtPath(request, path, foreignId));
        assertProperties(response, { status: expectedStatus, changedTables: [], revealedData: [] });
      });
    }
  }
});

test("an import cannot make another school's student a leaver", async (testContext) => {
  testContext.after(changeLog.restoreSnapshot);
  await importFile(school.admin, ROSTER_CSV, { leavers: [otherSchool.child.id] });
  const student = await otherSchool.admin.client.read(`/admin/students/${otherSchool.child.id}`);
  assertProperties(student, { active: true, ends_on: null });
});

test("the roster download omits a guardian who is restricted through a twin", async (testContext) => {
  testContext.after(changeLog.restoreSnapshot);
  const { email, name } = school.restrictedGuardian;
  await school.builder.addGuardian(school.classmate, name, { email });

  const csv = String(await school.admin.client.read("/admin/imports/export"));

  assert.ok(csv.includes(school.classmateParent.email));
  assert.ok(!csv.includes(email));
});
