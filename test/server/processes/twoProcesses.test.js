import assert from "node:assert/strict";
import { once } from "node:events";
import { after, test } from "node:test";
import { buildBroadcast, buildMessageFrame } from "../../support/apiRequests.js";
import { createTestChat } from "../../support/chatFixtures.js";
import { createTestSchool } from "../../support/fixtures.js";
import { createHttpClient } from "../../support/httpClient.js";
import { assertProperties } from "../../support/responseAssertions.js";
import { startServerProcess } from "../../support/serverProcess.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";

// The in-process server only builds fixtures. Its tokens must be valid on the system clock.
const server = await startTestServer({ clock: { now: () => new Date() } });
const environment = { ...server.environment, PORT: "0" };
const [firstProcess, secondProcess] = await Promise.all([
  startServerProcess(environment),
  startServerProcess(environment),
]);

after(async () => {
  await Promise.all([firstProcess.stop(), secondProcess.stop()]);
  await server.close();
});

const createClient = (serverProcess, person) =>
  createHttpClient(serverProcess.url, person.client.getAccessToken);

test("a message and its read status cross two processes", async () => {
  const { teacher, guardian, thread } = await createTestChat(server);
  const teacherSocket = await createClient(firstProcess, teacher).openSocket();
  const parentSocket = await createClient(secondProcess, guardian).openSocket();

  teacherSocket.send(buildMessageFrame(thread));
  const { id } = await teacherSocket.waitForFrame("message.ack");
  assertProperties((await parentSocket.waitForFrame("message.new")).message, { id, text: "Hello" });

  const mark = { thread_id: thread.id, seq: 1, status: "read" };
  parentSocket.send({ type: "message.mark", ...mark });
  assertProperties(await teacherSocket.waitForFrame("message.status"), mark);
});

test("the same messages sent through both processes are stored once and in order", async () => {
  const { teacher, thread, listMessageValues } = await createTestChat(server);
  const sockets = [
    await createClient(firstProcess, teacher).openSocket(),
    await createClient(secondProcess, teacher).openSocket(),
  ];
  const frames = Array.from({ length: 40 }, () => buildMessageFrame(thread));
  for (const frame of frames) {
    for (const socket of sockets) socket.send(frame);
  }

  await waitUntil(() =>
    sockets.every((socket) => socket.getFrames("message.ack").length === frames.length),
  );
  assert.deepEqual(
    await listMessageValues("client_id"),
    frames.map((frame) => frame.client_id),
  );
});

test("a broadcast crosses two processes", async () => {
  const { admin, teacher } = await createTestChat(server);
  const socket = await createClient(secondProcess, teacher).openSocket();
  const { id } = await createClient(firstProcess, admin).create(
    "/broadcasts",
    buildBroadcast(null),
  );
  assertProperties((await socket.waitForFrame("broadcast.new")).broadcast, { id });
});

test("a logout on one process closes the socket on the other", async () => {
  const { admin } = await createTestSchool(server);
  const socket = await createClient(secondProcess, admin).openSocket();
  await createClient(firstProcess, admin).create("/auth/logout");
  await assert.doesNotReject(socket.waitForClose());
});

test("SIGTERM closes a process's sockets with 1012 and exits with 0", async (context) => {
  const { admin } = await createTestSchool(server);
  const serverProcess = await startServerProcess(environment);
  context.after(() => serverProcess.stop());
  const { socket } = await createClient(serverProcess, admin).openSocket();

  const [[closeCode], { exitCode }] = await Promise.all([
    once(socket, "close"),
    serverProcess.stop(),
  ]);
  assert.deepEqual({ closeCode, exitCode }, { closeCode: 1012, exitCode: 0 });
});
