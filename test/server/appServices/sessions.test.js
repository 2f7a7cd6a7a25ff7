import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { MINUTE_MS, SECOND_MS } from "../../../rules/durations.js";
import { buildMarks, sendParentMessage } from "../../support/apiRequests.js";
import { queries } from "./support/appModules.js";
import {
  createServerErrorHandler,
  dropResponse,
  hangRequest,
  limitToRoute,
} from "./support/faults.js";
import { mockTime } from "./support/mockTime.js";
import { PHOTO_URI } from "./support/phone.js";
import { setUpPhoneSuite } from "./support/phoneSuite.js";

const { server, createSignedInTeacher } = await setUpPhoneSuite();
const REFRESH_ROUTE = /^POST \/auth\/refresh/;

/** An offline phone with a queued message, a queued register and a draft with a photo. */
async function createUnsentWork(phoneOverrides) {
  const fixture = await createSignedInTeacher(phoneOverrides);
  const { phone, guardian, students, registerKey } = fixture;
  await phone.goOffline();
  await phone.sendMessage(guardian, "Queued");
  await phone.saveRegister(registerKey, buildMarks(students));
  const photo = await phone.session.photos.addPhoto(PHOTO_URI);
  const draft = { kind: "entry", values: { title: "Fractions", photos: [photo] } };
  await phone.session.drafts.set("draft", draft);
  return { ...fixture, draft, photo };
}

async function getRefreshStatus(refreshToken) {
  return (await server.anonymous.post("/auth/refresh", { refresh_token: refreshToken })).status;
}

for (const [description, isKnownToBeExpired] of [
  ["that the app knows to be expired", true],
  ["that only the server knows to be expired", false],
]) {
  test(`five requests and the socket share one refresh of a token ${description}`, async () => {
    const { phone } = await createSignedInTeacher();
    const { api } = phone.session;
    const frameTypes = [];
    phone.network.blockSockets();
    await phone.waitForIdle();
    mockTime.skip(16 * MINUTE_MS);
    if (!isKnownToBeExpired) api.tokenStore.setState({ issuedAt: mockTime.now().getTime() });
    phone.network.areSocketsBlocked = false;
    phone.network.handleFrame = (frame) => frameTypes.push(frame.type);

    const paths = ["/me", "/me/home", "/me/classes", "/threads", "/broadcasts"];
    await Promise.all([...paths.map((path) => api.get(path)), phone.setActive(true)]);

    assert.equal(phone.network.listRequests(REFRESH_ROUTE).length, 1);
    assert.deepEqual(frameTypes, ["ready"]);
  });
}

test("a refresh that times out or answers 503 keeps the sign-in, and a 401 ends it with drafts kept", async () => {
  const { phone, teacher, draft } = await createUnsentWork();

  for (const handleRefresh of [hangRequest, createServerErrorHandler(503)]) {
    phone.network.handleRequest = limitToRoute(REFRESH_ROUTE, handleRefresh);
    await phone.restart();
    await phone.advanceTime(21 * SECOND_MS);
    assert.equal(phone.isOffline(), true);
    assert.equal(phone.getQueryData(queries.CLASSES_QUERY).items[0].label, "5B");
  }

  await phone.revokeSignIn();
  await phone.goOnline();
  assert.equal(phone.session, null);
  assert.equal(phone.services.sessionManager.store.getState().hasExpired, true);

  await phone.signIn(teacher);
  assert.deepEqual(phone.session.drafts.list(), [draft]);
});

test("a refresh whose response is lost signs nobody out", async () => {
  const { phone, teacher } = await createSignedInTeacher();
  phone.network.handleRequest = limitToRoute(REFRESH_ROUTE, dropResponse);
  await phone.restart();

  await phone.goOnline();

  assert.equal((await phone.session.api.get("/me")).user.id, teacher.id);
});

test("an expired sign-in clears cached lists and photos", async () => {
  const { phone, student } = await createSignedInTeacher();
  assert.equal(phone.disk.includesText(student.full_name), true);

  await phone.revokeSignIn();
  await phone.restart();

  assert.equal(phone.disk.includesText(student.full_name), false);
  assert.equal(phone.disk.cachedFilesClearCount, 1);
});

test("after an expired sign-in the same teacher's queue is sent and draft photos remain", async () => {
  const { phone, teacher, photo, listMessageValues, countRevisions } = await createUnsentWork();
  await phone.revokeSignIn();
  await phone.goOnline();
  await phone.restart();

  await phone.signIn(teacher);

  assert.deepEqual(await listMessageValues("text"), ["Queued"]);
  assert.equal(await countRevisions(), 1);
  assert.equal(await phone.session.photos.getLocalUri(photo.localId), PHOTO_URI);
});

for (const [description, endSignIn] of [
  ["signed out", (phone) => phone.signOut()],
  ["was signed out by the server", (phone) => phone.revokeSignIn()],
]) {
  test(`the next teacher sees, sends and is pushed nothing of one who ${description}`, async () => {
    const pushToken = randomUUID();
    const createPushChannel = () => ({
      register: async () => pushToken,
      onReceive: () => () => {},
    });
    const fixture = await createUnsentWork({ createPushChannel });
    const { phone, school, guardian, thread } = fixture;
    async function countPushesAfterReply() {
      await sendParentMessage(guardian, thread);
      await server.runDueJobs();
      return server.pushes.filter(({ token }) => token === pushToken).length;
    }
    assert.equal(await countPushesAfterReply(), 1);

    await endSignIn(phone);
    await phone.goOnline();
    await phone.signIn(await school.addStaff("Tom Reid"));

    assert.deepEqual([...phone.listUnsentItems(), ...phone.session.drafts.list()], []);
    assert.deepEqual(phone.getQueryData(queries.THREADS_QUERY).items, []);
    assert.deepEqual(await fixture.listMessageValues("sender_role"), ["parent"]);
    assert.equal(await fixture.countRevisions(), 0);
    assert.equal(await countPushesAfterReply(), 1);
  });
}

test("signing out offline deletes the teacher's data at once", async () => {
  const { phone, teacher } = await createUnsentWork();

  await phone.signOut();
  await phone.restart();

  assert.equal(phone.session, null);
  assert.deepEqual([...phone.disk.values.values()].map(JSON.parse), [
    { signedOutUserId: teacher.id },
  ]);
  assert.equal(phone.disk.photoUris.size, 0);
});

test("a sign-out made offline reaches the server on reconnect, also after a restart", async () => {
  const { phone } = await createUnsentWork();
  const [refreshToken] = phone.disk.secrets.values();
  await phone.signOut();
  await phone.restart();

  await phone.goOnline();

  assert.equal(await getRefreshStatus(refreshToken), 401);
  assert.deepEqual([phone.disk.values.size, phone.disk.secrets.size], [0, 0]);
});

test("signing out on a full disk does not leave the teacher signed in", async () => {
  const { phone } = await createSignedInTeacher();
  phone.disk.capacityBytes = 0;

  await phone.signOut();
  await phone.restart();

  assert.equal(phone.session, null);
  assert.equal(phone.disk.secrets.size, 0);
});

test("a token that outlived a reinstall is deleted on the first launch", async () => {
  const { phone } = await createSignedInTeacher();
  await phone.kill();
  phone.disk.values.clear();

  await phone.launch();

  assert.equal(phone.disk.secrets.size, 0);
});
