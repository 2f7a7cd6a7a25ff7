import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "../../../server/database/sql.js";
import { buildMessageFrame } from "../../support/apiRequests.js";
import { assertStatus } from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { waitUntil } from "../../support/waitUntil.js";
import { pauseAtWrite } from "./support/locks.js";
import { startChatProcess } from "./support/processes.js";

const server = await setUpServerSuite({ clock: { now: () => new Date() } });

/** Sends SIGTERM while `startWork` is about to write to the `tableSql` table. */
function stopDuringWrite(serverProcess, tableSql, startWork) {
  return pauseAtWrite(server, tableSql, {
    startWork,
    whileBlocked() {
      serverProcess.stop();
      return waitUntil(() => serverProcess.getOutput().includes("shutting down"));
    },
  });
}

test("shutdown answers a request in flight", async (context) => {
  const { serverProcess, client, messagesPath } = await startChatProcess(server, context);

  const response = await stopDuringWrite(serverProcess, sql`chat_messages`, () =>
    client.post(messagesPath, { text: "Hello" }),
  );

  assertStatus(response, 201);
  assert.equal((await serverProcess.exited).exitCode, 0);
});

test("shutdown acknowledges a frame in flight before it closes the socket", async (context) => {
  const { serverProcess, client, thread } = await startChatProcess(server, context);
  const socket = await client.openSocket();

  await stopDuringWrite(serverProcess, sql`chat_messages`, () =>
    socket.send(buildMessageFrame(thread)),
  );

  await socket.waitForClose();
  assert.equal(socket.getFrames("message.ack").length, 1);
  assert.equal((await serverProcess.exited).exitCode, 0);
});

test("shutdown finishes a running job", async (context) => {
  const { serverProcess, client, guardian } = await startChatProcess(server, context);

  await stopDuringWrite(serverProcess, sql`password_codes`, () =>
    client.post("/auth/forgot", { email: guardian.email }),
  );

  assert.equal((await serverProcess.exited).exitCode, 0);
  assert.equal(server.getMailsTo(guardian.email).length, 1);
  assert.equal(
    await server.db.execute(sql`SELECT FROM graphile_worker.jobs WHERE attempts > 0`),
    0,
  );
});

test("shutdown gives up on work that outlasts SHUTDOWN_TIMEOUT_SECONDS", async (context) => {
  const { serverProcess, client, thread } = await startChatProcess(server, context, {
    SHUTDOWN_TIMEOUT_SECONDS: "1",
  });
  const socket = await client.openSocket();

  await pauseAtWrite(server, sql`chat_messages`, {
    startWork: () => socket.send(buildMessageFrame(thread)),
    whileBlocked: () => serverProcess.stop(),
  });

  assert.equal((await serverProcess.exited).exitCode, 1);
  assert.deepEqual(socket.getFrames("message.ack"), []);
});
