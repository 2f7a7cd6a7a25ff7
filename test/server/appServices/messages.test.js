import assert from "node:assert/strict";
import { test } from "node:test";
import { CLOSED_THREAD_MESSAGE } from "../../../rules/chat.js";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../../../rules/durations.js";
import { sql } from "../../../server/database/sql.js";
import {
  listFieldValues,
  registerPushDevice,
  sendParentMessage,
} from "../../support/apiRequests.js";
import { waitUntil } from "../../support/waitUntil.js";
import { queries } from "./support/appModules.js";
import { createSlowHandler, dropRequest, limitToRoute } from "./support/faults.js";
import { mockTime } from "./support/mockTime.js";
import { setUpPhoneSuite } from "./support/phoneSuite.js";

const { server, createSignedInTeacher } = await setUpPhoneSuite();
const slowUpload = limitToRoute(/^POST \/uploads/, createSlowHandler(30 * SECOND_MS));

const summarizeMessages = (messages) =>
  messages.map(({ seq, text, photo_key: photoKey }) => [seq, text, photoKey]);

/** The server stores a message but its ack is lost. Both sides restart, 25 hours later. */
async function createExpiredStoredMessage(fixture) {
  const { phone, guardian } = fixture;
  phone.network.handleFrame = (frame, forward) => frame.type === "message.send" && forward();
  await phone.sendMessage(guardian, "Trip money is due");
  await phone.kill();
  await server.stop();
  mockTime.skip(25 * HOUR_MS);
  await server.start();
  phone.network.restore();
  await phone.launch();
  assert.deepEqual(phone.listUnsentStates(), ["failed"]);
}

test("Retry 25 hours after a lost ack leaves one message and one notification", async () => {
  const fixture = await createSignedInTeacher();
  const { phone, guardian, listMessageValues } = fixture;
  const listPushes = await registerPushDevice(server, guardian);
  await createExpiredStoredMessage(fixture);

  await phone.retryItem(phone.listUnsentItems()[0]);

  assert.deepEqual(phone.listUnsentItems(), []);
  assert.deepEqual(await listMessageValues("text"), ["Trip money is due"]);
  assert.deepEqual(await listFieldValues(guardian, "/parent/notifications", "kind"), ["message"]);
  assert.equal((await listPushes()).length, 1);
});

test("a failed message leaves the outbox when its thread shows that the server has it", async () => {
  const fixture = await createSignedInTeacher();
  const { phone, thread } = fixture;
  await createExpiredStoredMessage(fixture);

  await phone.loadQuery(phone.session.chatCache.getMessagesQuery(thread.id));

  assert.deepEqual(phone.listUnsentItems(), []);
});

test("a message waits for 24 hours, then fails and is sent only on Retry", async () => {
  const { phone, guardian, listMessageValues } = await createSignedInTeacher();
  await phone.goOffline();
  await phone.sendMessage(guardian, "Hello");
  mockTime.skip(24 * HOUR_MS - MINUTE_MS);
  await phone.advanceTime(59 * SECOND_MS);
  assert.deepEqual(phone.listUnsentStates(), ["waiting"]);
  await phone.advanceTime(MINUTE_MS);
  assert.deepEqual(phone.listUnsentStates(), ["failed"]);
  await phone.goOnline();
  assert.deepEqual(await listMessageValues("text"), []);

  const [item] = phone.listUnsentItems();
  await phone.retryItem(item);

  assert.deepEqual(await listMessageValues("client_id"), [item.id]);
});

test("a text, a slow photo and a text arrive in order and read the same on both sides", async () => {
  const { phone, guardian, thread, listMessageValues } = await createSignedInTeacher();
  await phone.goOffline();
  await phone.sendMessage(guardian, "First");
  await phone.sendMessage(guardian, null, { hasPhoto: true });
  await phone.sendMessage(guardian, "Third");

  phone.network.restore();
  phone.network.handleRequest = slowUpload;
  await phone.advanceTime(29 * SECOND_MS);
  assert.deepEqual(await listMessageValues("text"), ["First"]);
  await phone.advanceTime(SECOND_MS);
  assert.deepEqual(await listMessageValues("text"), ["First", null, "Third"]);

  await phone.goOffline();
  await phone.restart();
  const { messages } = await phone.loadQuery(phone.session.chatCache.getMessagesQuery(thread.id));
  const { items } = await guardian.client.read(`/parent/threads/${thread.id}/messages`);
  assert.deepEqual(summarizeMessages(messages), summarizeMessages(items));
});

test("a photo stays on the phone until its message is acknowledged", async () => {
  const { phone, guardian } = await createSignedInTeacher();
  phone.network.handleRequest = limitToRoute(/^POST .*messages/, dropRequest);
  await phone.sendMessage(guardian, null, { hasPhoto: true });
  assert.equal(phone.disk.photoUris.size, 1);

  await phone.goOnline();

  assert.equal(phone.disk.photoUris.size, 0);
});

test("a photo is uploaded again when the server no longer has its key", async () => {
  const { phone, teacher, guardian, listMessageValues } = await createSignedInTeacher();
  phone.network.handleRequest = limitToRoute(/^POST .*messages/, dropRequest);
  await phone.sendMessage(guardian, "Sports day", { hasPhoto: true });
  await server.db.execute(sql`DELETE FROM uploads WHERE uploader_id = ${teacher.id}`);

  await phone.goOnline();

  assert.equal(phone.network.listRequests(/uploads/).length, 2);
  assert.deepEqual(await listMessageValues("text"), ["Sports day"]);
});

test("a message discarded during its photo's upload is not sent", async () => {
  const { phone, guardian, listMessageValues } = await createSignedInTeacher();
  phone.network.handleRequest = slowUpload;
  await phone.sendMessage(guardian, "Wrong child", { hasPhoto: true });

  await phone.session.outbox.remove(phone.listUnsentItems()[0].id);
  await phone.sendMessage(guardian, "Next");
  await phone.advanceTime(30 * SECOND_MS);

  assert.deepEqual(await listMessageValues("text"), ["Next"]);
});

test("a message that is refused for good does not block later ones", async () => {
  const { phone, guardian, listMessageValues } = await createSignedInTeacher();
  await phone.goOffline();
  await phone.sendMessage(guardian, "x".repeat(2001));
  await phone.sendMessage(guardian, "Short");

  await phone.goOnline();

  assert.deepEqual(phone.listUnsentStates(), ["failed"]);
  assert.deepEqual(await listMessageValues("text"), ["Short"]);
});

test("a message queued for a guardian who is then removed fails with the reason and never reaches them", async () => {
  const { phone, admin, guardian, listMessageValues } = await createSignedInTeacher();
  const guardianSocket = await guardian.client.openSocket();
  const listPushes = await registerPushDevice(server, guardian);
  await phone.goOffline();
  await phone.sendMessage(guardian, "Sports day", { hasPhoto: true });
  await admin.client.requestBody("DELETE", `/admin/guardians/${guardian.id}`);

  await phone.goOnline();

  const [{ state, reason }] = phone.listUnsentItems();
  assert.deepEqual([state, reason], ["failed", CLOSED_THREAD_MESSAGE]);
  assert.deepEqual(await listMessageValues("text"), []);
  assert.deepEqual(await listPushes(), []);
  assert.deepEqual(guardianSocket.getFrames("message.new"), []);
});

test("a message missed by the socket and one during the catch-up each show once and count as unread", async () => {
  const { phone, guardian, thread } = await createSignedInTeacher();
  const messagesQuery = phone.session.chatCache.getMessagesQuery(thread.id);
  const listTexts = () => phone.getQueryData(messagesQuery).messages.map(({ text }) => text);
  await phone.mountQuery(messagesQuery);
  await phone.goOffline();
  await sendParentMessage(guardian, thread, { text: "While down" });

  phone.network.restore();
  phone.network.handleRequest = limitToRoute(
    /^GET \/(threads|me\/home)/,
    createSlowHandler(SECOND_MS),
  );
  await phone.waitForIdle();
  await sendParentMessage(guardian, thread, { text: "During catch-up" });
  await waitUntil(() => listTexts().includes("During catch-up"));
  await phone.advanceTime(5 * SECOND_MS);

  assert.deepEqual(listTexts(), ["During catch-up", "While down"]);
  assert.equal(phone.getQueryData(queries.THREADS_QUERY).items[0].unread_count, 2);
  assert.equal(phone.getQueryData(queries.HOME_QUERY).unread_chat_count, 2);
});
