import assert from "node:assert/strict";
import { once } from "node:events";
import { after, describe, test } from "node:test";
import autocannon from "autocannon";
import { createRateCounter } from "../../../server/access/processLimits.js";
import { sql } from "../../../server/database/sql.js";
import { buildMessageFrame } from "../../support/apiRequests.js";
import { createTestChat } from "../../support/chatFixtures.js";
import { createTestSchool, generateEmail, TEST_PASSWORD } from "../../support/fixtures.js";
import { createHttpClient } from "../../support/httpClient.js";
import { assertErrorCode, assertStatus } from "../../support/responseAssertions.js";
import { waitUntil } from "../../support/waitUntil.js";
import { getUpgradeStatus } from "./support/frames.js";
import { assertPeakMemory, startObservedProcess } from "./support/observedProcess.js";
import { countStatuses, repeatConcurrently } from "./support/concurrency.js";
import { buildRequest } from "./support/requests.js";
import { addPreviews, createFullSchool } from "./support/school.js";
import { sendEncodedRequest, sendRequest } from "./support/sendRequest.js";
import { setUpSecuritySuite } from "./support/suite.js";

const FRAMES_PER_BURST = 400;

const server = await setUpSecuritySuite();
const school = await addPreviews(await createFullSchool(server, "Oakfield"));
const largeSchool = await createTestSchool(server);
const staffMembers = [];
while (staffMembers.length < 100) staffMembers.push(await largeSchool.addStaff("Maya Okafor"));
await server.runDueJobs();
const processes = await repeatConcurrently(2, () => startObservedProcess(server));
const [{ url, createClient }] = processes;

/** Sends `frame` `count` times, in bursts that each wait for their `answerType` frames. */
async function sendFrames({ send, getFrames }, frame, count, answerType) {
  for (let sentCount = 1; sentCount <= count; sentCount += 1) {
    send(frame);
    if (sentCount % FRAMES_PER_BURST === 0)
      await waitUntil(() => getFrames(answerType).length === sentCount);
  }
}

describe("two processes with capped heaps", () => {
  after(() => Promise.all(processes.map(({ stop }) => stop())));

  test("allow 10 guesses at one password while 100 staff at the same IP address sign in", async () => {
    const logIn = (index, email, password) =>
      processes[index % 2].createClient().post("/auth/login", { email, password });

    const [guessStatuses, staffStatuses] = await Promise.all([
      countStatuses(60, (index) => logIn(index, largeSchool.admin.email, `guess ${index}`)),
      countStatuses(100, (index) => logIn(index, staffMembers[index].email, TEST_PASSWORD)),
    ]);

    assert.deepEqual(guessStatuses, { 401: 10, 429: 50 });
    assert.deepEqual(staffStatuses, { 200: 100 });
  });

  const createRowSender =
    (label, person = {}) =>
    (baseUrl) =>
      sendRequest(baseUrl, person, buildRequest(label, school, person));
  const createEmptySender = (path, person) => (baseUrl) =>
    sendEncodedRequest(baseUrl, person, { method: "POST", path });
  const guessResetCode = (baseUrl) =>
    createHttpClient(baseUrl).post(
      "/auth/reset",
      { code: "guess", password: TEST_PASSWORD },
      { "X-Forwarded-For": "192.0.2.1" },
    );

  for (const [description, maxCount, usualStatus, send] of [
    [
      "reset mails to one address",
      5,
      202,
      createRowSender("POST /auth/forgot", { email: generateEmail() }),
    ],
    ["sign-in or reset attempts from one IP address", 1000, 422, guessResetCode],
    ["uploads by one account", 600, 422, createEmptySender("/uploads", school.parent)],
    [
      "import previews by one admin",
      600,
      422,
      createEmptySender("/admin/imports", largeSchool.admin),
    ],
    ["replies through family links", 60, 303, createRowSender("POST /family/:secret with a reply")],
    [
      "new family links",
      10,
      303,
      createRowSender("POST /family/:secret expired, asking for a new one"),
    ],
  ]) {
    test(`together allow ${maxCount} ${description}`, async () => {
      const statuses = await countStatuses(
        maxCount + 2,
        (index) => send(processes[index % 2].url),
        8,
      );
      assert.deepEqual(statuses, { [usualStatus]: maxCount, 429: 2 });
    });
  }

  test("each allow one account 20,000 requests a minute, and still serve the others", async () => {
    const headers = { Authorization: `Bearer ${school.otherParent.client.getAccessToken()}` };
    const { statusCodeStats } = await autocannon({
      url: `${url}/auth/socket-token`,
      method: "POST",
      headers,
      connections: 100,
      amount: 20100,
      timeout: 60,
    });

    assert.deepEqual(statusCodeStats, { 200: { count: 20000 }, 429: { count: 100 } });
    assertStatus(await createClient(school.colleague).get("/me"), 200);
  });

  test("each allow one account 20,000 messages an hour", async () => {
    const { teacher, thread, messagesPath } = await createTestChat(server);
    const client = createClient(teacher);
    await sendFrames(await client.openSocket(), buildMessageFrame(thread), 20000, "message.ack");

    assertErrorCode(await client.post(messagesPath, { text: "One more" }), 429, "rate_limited");
  });

  test("each close a socket after its account's 20,000 frames in a minute", async () => {
    const socket = await createClient(staffMembers[0]).openSocket();
    await sendFrames(socket, { type: "ping" }, 20001, "pong");

    await socket.waitForClose();
    assert.equal(socket.getFrames("pong").length, 20000);
  });

  test("each close a socket with more than 500 unanswered frames", async () => {
    const { teacher, thread } = await createTestChat(server);
    const { socket, send } = await createClient(teacher).openSocket();

    const [closeCode] = await server.db.runTransaction(async (tx) => {
      await tx.execute(sql`SELECT FROM chat_threads WHERE id = ${thread.id} FOR UPDATE`);
      const frame = buildMessageFrame(thread);
      await repeatConcurrently(501, () => send(frame));
      return once(socket, "close");
    });

    assert.equal(closeCode, 1008);
  });

  test("each allow one account 25 sockets", async () => {
    const { openSocket } = createClient(staffMembers[1]);
    const statuses = await countStatuses(30, async () => ({
      status: await openSocket().then(() => 101, getUpgradeStatus),
    }));
    assert.deepEqual(statuses, { 101: 25, 429: 5 });
  });

  test("stay under 512 MB throughout", async (testContext) => {
    for (const serverProcess of processes) await assertPeakMemory(testContext, serverProcess, 512);
  });
});

test("an in-memory counter starts again in its next window", () => {
  const { tryAttempt } = createRateCounter({ maxAttempts: 1, windowMs: 1000 });
  const results = [1000, 1999, 2000].map((epochMs) => tryAttempt("account", new Date(epochMs)));
  assert.deepEqual(results, [true, false, true]);
});
