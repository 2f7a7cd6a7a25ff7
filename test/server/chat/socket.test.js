import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import WebSocket from "ws";
import { sql } from "../../../server/database/sql.js";
import {
  buildMessageFrame,
  createEntry,
  sendParentMessage,
  sendStaffMessage,
} from "../../support/apiRequests.js";
import { createTestChat } from "../../support/chatFixtures.js";
import { createTestSchool } from "../../support/fixtures.js";
import { openTestSocket } from "../../support/httpClient.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { waitUntil } from "../../support/waitUntil.js";

const server = await setUpServerSuite();

async function openAdminSocket() {
  const { admin } = await createTestSchool(server);
  return admin.client.openSocket();
}

test("a connection without a valid token is refused", async () => {
  await assert.rejects(openTestSocket(server.url, ""), /401/);
  await assert.rejects(openTestSocket(server.url, "not.a.token"), /401/);
});

test("an unreadable frame gets an error frame and the socket stays usable", async () => {
  const { socket, flushFrames, getFrames } = await openAdminSocket();
  const texts = ["{", "null", '{"type":"constructor"}', '{"type":"message.send"}'];
  for (const text of texts) socket.send(text);
  await flushFrames();
  assert.deepEqual(
    getFrames("error").map(({ code }) => code),
    texts.map(() => "invalid_input"),
  );
});

test("an oversized frame closes the socket with 1009", async () => {
  const { socket } = await openAdminSocket();
  socket.send("a".repeat(64 * 1024));
  const [closeCode] = await once(socket, "close");
  assert.equal(closeCode, 1009);
});

test("a message sent before the ready frame is stored", async () => {
  const { teacher, thread, listMessageValues } = await createTestChat(server);
  const socket = new WebSocket(`${server.url}/ws?token=${teacher.client.getAccessToken()}`);
  socket.once("open", () => socket.send(JSON.stringify(buildMessageFrame(thread))));
  assert.equal(await waitUntil(async () => (await listMessageValues("text"))[0]), "Hello");
});

test("a receipt sends data.changed to the class's teachers and not to other teachers", async () => {
  const { school, teacher, guardian, schoolClass } = await createTestChat(server);
  const entry = await createEntry(teacher, schoolClass);
  const otherSocket = await (await school.addStaff("Tom Reid")).client.openSocket();
  const teacherSocket = await teacher.client.openSocket();
  const isDiaryChange = ({ topics }) => topics.includes("diary");

  await guardian.client.create(`/parent/diary/${entry.id}/seen`);
  await teacherSocket.waitForFrame("data.changed", isDiaryChange);
  await otherSocket.flushFrames();
  assert.deepEqual(otherSocket.getFrames("data.changed").filter(isDiaryChange), []);
});

test("a message sent after a logout does not reach the socket while its session is being rechecked", async (context) => {
  const { teacher, guardian, thread } = await createTestChat(server);
  const socket = await teacher.client.openSocket();
  const { loadActor } = server.instance.context;
  const pendingLookups = [];
  context.mock.method(
    server.instance.context,
    "loadActor",
    (sessionId) =>
      new Promise((resolve) => pendingLookups.push(() => resolve(loadActor(sessionId)))),
    { times: 1 },
  );

  await teacher.client.create("/auth/logout");
  const completeLookup = await waitUntil(() => pendingLookups[0]);
  await sendParentMessage(guardian, thread);
  await socket.flushFrames();
  completeLookup();

  await socket.waitForClose();
  assert.deepEqual(socket.getFrames("message.new"), []);
});

test("when the database listener is lost, sockets close and delivery resumes after a reconnect", async () => {
  const { teacher, guardian, thread } = await createTestChat(server);
  const firstSocket = await guardian.client.openSocket();
  const terminatedCount = await server.db.execute(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'chalkpost-events'`);
  assert.equal(terminatedCount, 1);
  await firstSocket.waitForClose();

  const secondSocket = await waitUntil(() => guardian.client.openSocket().catch(() => null));
  const message = await sendStaffMessage(teacher, thread);
  assert.deepEqual((await secondSocket.waitForFrame("message.new")).message, message);
});
