import assert from "node:assert/strict";
import { before, describe, test } from "node:test";
import { TEST_PASSWORD } from "../../support/fixtures.js";
import { waitUntil } from "../../support/waitUntil.js";
import { listAllowedNames, readAccessTable } from "./support/accessTable.js";
import { startChangeLog } from "./support/changeLog.js";
import { startObservedProcess } from "./support/observedProcess.js";
import { buildFrame, buildRequest, MESSAGE_TEXT, NEW_PASSWORD } from "./support/requests.js";
import { addPreviews, createFullSchool, getPeople } from "./support/school.js";
import { encodeRequest, sendEncodedRequest } from "./support/sendRequest.js";
import { setUpSecuritySuite } from "./support/suite.js";

// After one of these succeeds, later rows would find their session, link or item gone.
const DESTRUCTIVE_ROW = /^(DELETE|PATCH \/admin|POST \/(auth|admin))/;

const server = await setUpSecuritySuite();
const school = await addPreviews(await createFullSchool(server, "Oakfield"));
const changeLog = await startChangeLog(server.db);

// A write by the process's job worker can conflict with the restore, which then has to be repeated.
const tryRestoreSnapshot = () => changeLog.restoreSnapshot().catch(() => false);

/** Sends the row's request malformed, with every write failing, and as it is. */
async function exerciseRoute({ url }, label, person) {
  const encoded = await encodeRequest(buildRequest(label, school, person));
  const send = (changes) => sendEncodedRequest(url, person, { ...encoded, ...changes });

  const responses = [await send({ path: `${encoded.path}%` })];
  if (encoded.bytes) responses.push(await send({ bytes: encoded.bytes.subarray(0, -10) }));
  if (encoded.method !== "GET") responses.push(await changeLog.runWithFailingTable("%", send));
  responses.push(await send());
  if (DESTRUCTIVE_ROW.test(label)) await waitUntil(tryRestoreSnapshot);
  return responses;
}

async function exerciseSocket(serverProcess) {
  const socket = await serverProcess.createClient(school.classTeacher).openSocket();
  const frame = buildFrame("message.send", school);
  await changeLog.runWithFailingTable("chat_messages", () => {
    socket.socket.send(JSON.stringify(frame).slice(0, -1));
    socket.send(frame);
    return socket.waitForFrame("error", ({ status }) => status === 500);
  });
  socket.send(frame);
  await socket.waitForFrame("message.new");
}

async function exerciseMail(serverProcess) {
  const requestReset = ({ email }) =>
    serverProcess.createClient().create("/auth/forgot", { email });
  await requestReset(school.parent);
  await waitUntil(() => server.getMailsTo(school.parent.email).length > 0);
  server.smtp.refusedAddresses.add(school.otherParent.email);
  await requestReset(school.otherParent);
  await waitUntil(() => serverProcess.getOutput().includes("job failed"));
}

describe("a production process that has served and failed every route, a chat and mail", () => {
  const responses = [];
  let report;

  before(async () => {
    const serverProcess = await startObservedProcess(server);
    try {
      await exerciseMail(serverProcess);
      await exerciseSocket(serverProcess);
      for (const [label, statuses] of Object.entries(readAccessTable("Routes"))) {
        const person = getPeople(school)[listAllowedNames(statuses)[0] ?? "classTeacher"];
        responses.push(...(await exerciseRoute(serverProcess, label, person)));
      }
    } finally {
      report = await serverProcess.stop();
    }
  });

  test("has logged its failures and exits cleanly", () => {
    assert.match(report.output, /"route":"\/family\/:secret".*"msg":"request failed"/);
    assert.equal(report.exitCode, 0);
  });

  for (const [description, pattern] of Object.entries({
    password: `${TEST_PASSWORD}|${NEW_PASSWORD}|\\$argon2`,
    token: "eyJ[\\w-]{10}",
    "link or code": "(?<![\\w-])[\\w-]{43}(?![\\w-])",
    "message text": MESSAGE_TEXT,
    "name or title": `${school.name}|Aziz|Haddad|Reid`,
    "e-mail address": "@\\w+\\.example",
    setting: `${server.environment.TOKEN_SECRET}|postgres(ql)?://`,
  })) {
    test(`has logged no ${description}`, () => {
      assert.equal(
        report.output.split("\n").find((line) => new RegExp(pattern).test(line)),
        undefined,
      );
    });
  }

  test("has connected only to its database and its mail server", () => {
    const database = new URL(server.environment.DATABASE_URL);
    const expectedDestinations = [
      `${database.hostname}:${database.port || 5432}`,
      new URL(server.smtp.url).host,
    ];
    assert.deepEqual(report.destinations, new Set(expectedDestinations));
  });

  test("has sent every response with a content policy that names no other host and no inline script", () => {
    for (const policy of new Set(
      responses.map(({ headers }) => headers["content-security-policy"]),
    )) {
      assert.match(policy, /^default-src '(none|self)';.*frame-ancestors 'none'/);
      assert.doesNotMatch(policy, /script-src|https?:|wss?:|[*.]/);
    }
  });

  test("has sent every response with no-referrer and nosniff", () => {
    const values = responses.map(
      ({ headers }) => `${headers["referrer-policy"]} ${headers["x-content-type-options"]}`,
    );
    assert.deepEqual(new Set(values), new Set(["no-referrer nosniff"]));
  });
});
