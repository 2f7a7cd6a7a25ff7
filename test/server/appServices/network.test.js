import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "../../../rules/durations.js";
import { buildMarks, sendParentMessage } from "../../support/apiRequests.js";
import { NetworkError, queries } from "./support/appModules.js";
import {
  createPortalHandler,
  createServerErrorHandler,
  createSlowHandler,
  dropRequest,
  forwardRequest,
  hangRequest,
  limitToRoute,
} from "./support/faults.js";
import { mockTime } from "./support/mockTime.js";
import { setUpPhoneSuite } from "./support/phoneSuite.js";

const { createSignedInTeacher } = await setUpPhoneSuite();
const BACKOFF_SECONDS = [2, 4, 8, 16, 32, 60, 60];
const BACKOFF_TOTAL_MS = BACKOFF_SECONDS.reduce((sum, seconds) => sum + seconds) * SECOND_MS;

const dropFrame = () => {};

function listIntervalSeconds(requests) {
  return requests
    .slice(1)
    .map(({ sentAt }, index) => (sentAt - requests[index].sentAt) / SECOND_MS);
}

test("a request that hangs is aborted and the app goes offline", async () => {
  const { phone } = await createSignedInTeacher();
  phone.network.handleRequest = hangRequest;

  const rejection = assert.rejects(phone.session.api.get("/me/home"), NetworkError);
  await phone.advanceTime(10 * SECOND_MS);

  await rejection;
  assert.equal(phone.isOffline(), true);
});

test("work whose requests hang is sent when the network recovers without an event", async () => {
  const { phone, guardian, students, registerKey, readStatuses, listMessageValues } =
    await createSignedInTeacher();
  phone.network.handleRequest = hangRequest;
  await phone.saveRegister(registerKey, buildMarks(students));
  await phone.sendMessage(guardian, "Look", { hasPhoto: true });
  await phone.advanceTime(MINUTE_MS);
  assert.deepEqual(phone.listUnsentStates(), ["waiting", "waiting"]);

  phone.network.handleRequest = forwardRequest;
  await phone.advanceTime(2 * MINUTE_MS);

  assert.equal(phone.isOffline(), false);
  assert.deepEqual(await readStatuses(), ["present", "present"]);
  assert.deepEqual(await listMessageValues("text"), ["Look"]);
});

for (const status of [200, 401, 403]) {
  test(`a captive portal that answers ${status} leaves the sign-in, the lists and the outbox intact`, async () => {
    const { phone, guardian, students, registerKey } = await createSignedInTeacher();
    phone.network.handleRequest = createPortalHandler(status);
    phone.network.handleFrame = dropFrame;

    await phone.sendMessage(guardian, "Hello");
    await phone.saveRegister(registerKey, buildMarks(students));
    await phone.advanceTime(10 * SECOND_MS);
    await phone.restart();

    assert.equal(phone.isOffline(), true);
    assert.deepEqual(phone.listUnsentStates(), ["waiting", "waiting"]);
    assert.equal(phone.getQueryData(queries.HOME_QUERY).classes[0].label, "5B");
  });
}

test("a message sent on an open but dead socket waits, then goes over HTTP", async () => {
  const { phone, guardian, listMessageValues } = await createSignedInTeacher();
  phone.network.handleFrame = dropFrame;
  await phone.sendMessage(guardian, "Hello");
  assert.deepEqual(phone.listUnsentStates(), ["waiting"]);

  await phone.advanceTime(10 * SECOND_MS);

  assert.deepEqual(phone.listUnsentItems(), []);
  assert.deepEqual(await listMessageValues("text"), ["Hello"]);
});

test("a socket that answers pings but never acknowledges does not block the queue", async () => {
  const { phone, guardian, listMessageValues } = await createSignedInTeacher();
  phone.network.handleFrame = (frame, forward) => frame.type !== "message.ack" && forward();
  await phone.sendMessage(guardian, "First");
  await phone.sendMessage(guardian, "Second");
  await phone.setActive(true);

  await phone.advanceTime(MINUTE_MS);

  assert.deepEqual(await listMessageValues("text"), ["First", "Second"]);
});

test("the heartbeat detects a dead network while the app is idle", async () => {
  const { phone } = await createSignedInTeacher();
  phone.network.handleFrame = dropFrame;
  phone.network.handleRequest = dropRequest;

  await phone.advanceTime(28 * SECOND_MS);

  assert.equal(phone.isOffline(), true);
});

test("chat runs in both directions over HTTP when sockets are blocked", async () => {
  const { phone, guardian, thread } = await createSignedInTeacher();
  phone.network.blockSockets();
  const messagesQuery = phone.session.chatCache.getMessagesQuery(thread.id);
  await phone.mountQuery(messagesQuery);

  await phone.sendMessage(guardian, "Hello");
  await sendParentMessage(guardian, thread);
  await guardian.client.create(`/parent/threads/${thread.id}/mark`, { seq: 1, status: "read" });
  await phone.advanceTime(10 * SECOND_MS);

  const [reply, ownMessage] = phone.getQueryData(messagesQuery).messages;
  assert.deepEqual([ownMessage.status, reply.text], ["read", "Thank you"]);
  assert.equal(phone.isOffline(), false);
});

/** A teacher without a socket. `alertTexts` collects the body of each banner. */
async function createPollingTeacher() {
  const fixture = await createSignedInTeacher();
  const alertTexts = [];
  fixture.phone.session.alerts.onAlert(({ body }) => alertTexts.push(body));
  fixture.phone.network.blockSockets();
  await fixture.phone.advanceTime(SECOND_MS);
  return { ...fixture, alertTexts };
}

test("a message raises one banner when sockets are blocked", async () => {
  const { phone, guardian, thread, alertTexts } = await createPollingTeacher();

  await sendParentMessage(guardian, thread);
  await phone.advanceTime(20 * SECOND_MS);

  assert.deepEqual(alertTexts, ["Thank you"]);
});

test("a broadcast raises one banner when sockets are blocked", async () => {
  const { phone, admin, alertTexts } = await createPollingTeacher();

  await admin.client.create("/broadcasts", { class_id: null, title: "Snow", body: "Stay inside" });
  await phone.advanceTime(20 * SECOND_MS);

  assert.deepEqual(alertTexts, ["Stay inside"]);
});

test("a message that arrived in the background raises no banner when sockets are blocked", async () => {
  const { phone, guardian, thread, alertTexts } = await createPollingTeacher();
  await phone.setActive(false);
  await sendParentMessage(guardian, thread);
  await phone.advanceTime(SECOND_MS);

  await phone.setActive(true);

  assert.equal(phone.getQueryData(queries.HOME_QUERY).unread_chat_count, 1);
  assert.deepEqual(alertTexts, []);
});

test("the outbox retries after 2, 4, 8 and up to 60 seconds", async () => {
  const { phone, guardian } = await createSignedInTeacher();
  await phone.goOffline();
  await phone.sendMessage(guardian, "Hello");

  await phone.advanceTime(BACKOFF_TOTAL_MS);

  assert.deepEqual(
    listIntervalSeconds(phone.network.listRequests(/^POST .*messages/)),
    BACKOFF_SECONDS,
  );
});

test("the socket reconnects after 2, 4, 8 and up to 60 seconds", async () => {
  const { phone } = await createSignedInTeacher();
  phone.network.blockSockets();

  await phone.advanceTime(BACKOFF_TOTAL_MS);

  assert.deepEqual(
    listIntervalSeconds(phone.network.listRequests(/socket-token/)),
    BACKOFF_SECONDS,
  );
});

test("one failing route among working ones is retried with backoff", async () => {
  const { phone } = await createSignedInTeacher();
  const maxFailureCount = 30;
  let failureCount = 0;
  phone.network.handleRequest = limitToRoute(/^GET \/me\/home/, (request) => {
    failureCount += 1;
    // Ends a retry loop, so that the test fails instead of hanging.
    return failureCount < maxFailureCount ? createServerErrorHandler(500)() : request.forward();
  });

  await phone.setActive(true);
  await phone.advanceTime(MINUTE_MS);

  assert.ok(failureCount < maxFailureCount, `failureCount=${failureCount}`);
});

test("returning to the foreground sends queued work without waiting for the backoff", async () => {
  const { phone, guardian, listMessageValues } = await createSignedInTeacher();
  await phone.goOffline();
  await phone.sendMessage(guardian, "See you tomorrow");
  await phone.setActive(false);
  phone.network.handleRequest = forwardRequest;

  await phone.setActive(true);

  assert.deepEqual(await listMessageValues("text"), ["See you tomorrow"]);
});

test("a response that is read after days in the background does not set the clock back", async () => {
  const { phone } = await createSignedInTeacher();
  phone.network.handleRequest = createSlowHandler(SECOND_MS);
  const response = phone.session.api.get("/me/home");
  await phone.setActive(false);
  phone.network.handleRequest = dropRequest;

  mockTime.skip(3 * DAY_MS);
  await phone.advanceTime(0);
  await response;

  assert.equal(phone.services.clock.now().toISOString(), mockTime.now().toISOString());
});
