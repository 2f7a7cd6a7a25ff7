import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { HOUR_MS } from "@chalkpost/rules/durations.js";
import { sql } from "../../../server/database/sql.js";
import {
  buildMessageFrame,
  listFieldValues,
  readAllPages,
  sendParentMessage,
  sendStaffMessage,
} from "../../support/apiRequests.js";
import { createTestChat } from "../../support/chatFixtures.js";
import { assertProperties } from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { TEST_START_TIME } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";

const server = await setUpServerSuite();

async function openChat() {
  const chat = await createTestChat(server);
  return {
    ...chat,
    teacherSocket: await chat.teacher.client.openSocket(),
    parentSocket: await chat.guardian.client.openSocket(),
  };
}

describe("message.send", () => {
  test("is acknowledged and reaches the guardian, but no other parent", async () => {
    const { teacher, guardians, thread, teacherSocket, parentSocket } = await openChat();
    const otherParentSocket = await guardians[1].client.openSocket();
    const frame = buildMessageFrame(thread);
    teacherSocket.send(frame);

    const ack = await teacherSocket.waitForFrame("message.ack");
    assertProperties(ack, { client_id: frame.client_id, status: "sent", sender_id: teacher.id });
    const { message } = await parentSocket.waitForFrame("message.new");
    assert.deepEqual(message, {
      id: ack.id,
      thread_id: thread.id,
      seq: 1,
      sender_role: "staff",
      sender_id: teacher.id,
      text: "Hello",
      photo_key: null,
      client_id: frame.client_id,
      status: "sent",
      created_at: TEST_START_TIME,
    });
    await otherParentSocket.flushFrames();
    assert.deepEqual(otherParentSocket.getFrames("message.new"), []);
  });

  test("carries 2,000 emoji, even with each escaped in the JSON", async () => {
    const { thread, teacherSocket, parentSocket } = await openChat();
    const text = "🍎".repeat(2000);
    teacherSocket.socket.send(
      JSON.stringify(buildMessageFrame(thread, { text })).replaceAll("🍎", "\\ud83c\\udf4e"),
    );
    assert.equal((await parentSocket.waitForFrame("message.new")).message.text, text);
  });

  test("answers 2,001 characters with an error frame that has the client_id", async () => {
    const { thread, teacherSocket } = await openChat();
    const frame = buildMessageFrame(thread, { text: "a".repeat(2001) });
    teacherSocket.send(frame);
    assertProperties(await teacherSocket.waitForFrame("error"), {
      code: "invalid_input",
      message: "Use 2000 characters or fewer",
      client_id: frame.client_id,
    });
  });

  test("numbers a burst from both sides without gaps and keeps each side's order", async () => {
    const { teacher, thread, messagesPath, teacherSocket, parentSocket } = await openChat();
    const texts = Array.from({ length: 200 }, (_, index) => `Message ${index}`);
    for (const text of texts) {
      teacherSocket.send(buildMessageFrame(thread, { text }));
      parentSocket.send(buildMessageFrame(thread, { text }));
    }
    await parentSocket.waitForFrame("message.new", ({ message }) => message.seq === 400);

    const messages = parentSocket.getFrames("message.new").map(({ message }) => message);
    assert.deepEqual(
      messages.map(({ seq }) => seq),
      Array.from({ length: 400 }, (_, index) => index + 1),
    );
    for (const role of ["staff", "parent"]) {
      assert.deepEqual(
        messages.filter((message) => message.sender_role === role).map(({ text }) => text),
        texts,
      );
    }
    assert.deepEqual((await readAllPages(teacher, messagesPath)).flat().reverse(), messages);
  });
});

describe("deduplication", () => {
  test("one client_id sent concurrently by socket and HTTP makes one message", async () => {
    const { teacher, thread, teacherSocket, listMessageValues } = await openChat();
    const frame = buildMessageFrame(thread);
    teacherSocket.send(frame);
    teacherSocket.send(frame);
    const message = await sendStaffMessage(teacher, thread, frame);
    await waitUntil(() => teacherSocket.getFrames("message.ack").length === 2);

    assert.deepEqual(
      teacherSocket.getFrames("message.ack").map(({ id }) => id),
      [message.id, message.id],
    );
    assert.deepEqual(await listMessageValues("id"), [message.id]);
  });

  test("two senders can use the same client_id", async () => {
    const { teacher, guardian, thread, listMessageValues } = await createTestChat(server);
    const fields = { client_id: randomUUID(), text: "Hello" };
    await sendStaffMessage(teacher, thread, fields);
    await sendParentMessage(guardian, thread, fields);
    assert.deepEqual(await listMessageValues("sender_role"), ["staff", "parent"]);
  });

  test("a retry after a restart and 25 hours leaves one message and one notification", async () => {
    const { teacher, guardian, thread, listMessageValues } = await createTestChat(server);
    const frame = buildMessageFrame(thread);
    const { id } = await sendStaffMessage(teacher, thread, frame);
    await server.stop();
    await server.start();
    await server.advanceTime(25 * HOUR_MS);

    const socket = await teacher.client.openSocket();
    socket.send(frame);
    assertProperties(await socket.waitForFrame("message.ack"), { id });
    assert.deepEqual(await listMessageValues("id"), [id]);
    assert.deepEqual(await listFieldValues(guardian, "/parent/notifications", "item_id"), [id]);
  });
});

describe("a batch of messages", () => {
  /** Calls the writer three times in one tick, which guarantees a shared transaction. */
  async function writeBatch(middleFields) {
    const { teacher, thread, listMessageValues } = await createTestChat(server);
    const { tokens, loadActor, sendMessage } = server.instance.context;
    const actor = await loadActor(
      tokens.verifyToken(teacher.client.getAccessToken(), ["access"]).sid,
    );
    const results = await Promise.allSettled(
      [{ text: "First" }, middleFields, { text: "Third" }].map((fields) =>
        sendMessage(actor, buildMessageFrame(thread, fields)),
      ),
    );
    return {
      thread,
      errorCodes: results.map(({ reason }) => reason?.code),
      texts: await listMessageValues("text"),
      seqs: await listMessageValues("seq"),
    };
  }

  test("is stored by one transaction", async () => {
    const { thread } = await writeBatch({ text: "Second" });
    const counts = await server.db.queryRow(sql`
      SELECT count(*) AS message_count, count(DISTINCT xmin::text) AS transaction_count
      FROM chat_messages WHERE thread_id = ${thread.id}`);
    assert.deepEqual(counts, { message_count: 3, transaction_count: 1 });
  });

  test("keeps the other messages when the server refuses one", async () => {
    assertProperties(await writeBatch({ photo_key: "never-uploaded" }), {
      errorCodes: [undefined, "photo_missing", undefined],
      texts: ["First", "Third"],
      seqs: [1, 2],
    });
  });

  test("keeps the other messages when one violates a database constraint", async () => {
    const checkViolationCode = "23514";
    assertProperties(await writeBatch({ text: "" }), {
      errorCodes: [undefined, checkViolationCode, undefined],
      texts: ["First", "Third"],
      seqs: [1, 2],
    });
  });
});

describe("message status", () => {
  async function sendThreeMessages() {
    const chat = await openChat();
    const { teacher, guardian, thread } = chat;
    for (const text of ["First", "Second", "Third"])
      await sendStaffMessage(teacher, thread, { text });
    return {
      ...chat,
      markAsParent: (seq, status) =>
        guardian.client.create(`/parent/threads/${thread.id}/mark`, { seq, status }),
    };
  }

  test("stays sent until the other side marks it", async () => {
    const { teacher, guardian, thread, messagesPath, listMessageValues } =
      await sendThreeMessages();
    await guardian.client.read(`/parent${messagesPath}`);
    await teacher.client.create(`/threads/${thread.id}/mark`, { seq: 3, status: "read" });
    assert.deepEqual(await listMessageValues("status"), ["sent", "sent", "sent"]);
  });

  test("message.mark applies up to seq and is reported to the sender", async () => {
    const { thread, teacherSocket, parentSocket, listMessageValues } = await sendThreeMessages();
    for (const [seq, status] of [
      [2, "delivered"],
      [1, "read"],
    ]) {
      const mark = { thread_id: thread.id, seq, status };
      parentSocket.send({ type: "message.mark", ...mark });
      assertProperties(
        await teacherSocket.waitForFrame("message.status", (frame) => frame.status === status),
        mark,
      );
    }
    assert.deepEqual(await listMessageValues("status"), ["read", "delivered", "sent"]);
  });

  test("never goes back", async () => {
    const { markAsParent, listMessageValues } = await sendThreeMessages();
    await markAsParent(3, "read");
    await markAsParent(3, "delivered");
    await markAsParent(1, "read");
    assert.deepEqual(await listMessageValues("status"), ["read", "read", "read"]);
  });

  test("a seq beyond the last message does not mark later ones", async () => {
    const { teacher, thread, markAsParent, listMessageValues } = await sendThreeMessages();
    await markAsParent(1000, "read");
    await sendStaffMessage(teacher, thread);
    assert.deepEqual(await listMessageValues("status"), ["read", "read", "read", "sent"]);
  });
});
