import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { MINUTE_MS, SECOND_MS } from "../../../rules/durations.js";
import { sql } from "../../../server/database/sql.js";
import { createThread, listFieldValues } from "../../support/apiRequests.js";
import { TEST_START_TIME, TEST_TODAY } from "../../support/testServer.js";
import { mockTime } from "./support/mockTime.js";
import { setUpPhoneSuite } from "./support/phoneSuite.js";
import { createRegisterModel } from "./support/registerModel.js";
import { injectFaults, OUTAGE_HANDLERS, scheduleArbitrary } from "./support/schedules.js";

const SCHEDULE_COUNT = Number(process.env.OUTBOX_SCHEDULE_COUNT ?? 8);
const SEED = Number(process.env.OUTBOX_SEED ?? 20270111);
const REGISTER_DATES = [TEST_TODAY, "2027-01-08"];
const MAX_DRAIN_MS = 5 * MINUTE_MS;
const DRAIN_STEP_MS = 5 * SECOND_MS;

const { server, createSignedInTeacher } = await setUpPhoneSuite();

function createStepRunners({ phone, school, schoolClass, teacher }, chats, registerModels) {
  async function expireSignIn() {
    await phone.revokeSignIn();
    phone.network.restore();
    await phone.restart();
    assert.equal(phone.session, null);
    await phone.signIn(teacher);
    registerModels.forEach((model) => model.recordClearedCache());
  }

  return {
    async sendMessage({ guardianIndex, hasPhoto }) {
      const { guardian, expectedTexts } = chats[guardianIndex];
      const text = `Message ${expectedTexts.length}`;
      await phone.sendMessage(guardian, text, { hasPhoto });
      expectedTexts.push(text);
    },
    saveOnPhone: (step) => registerModels[step.registerIndex].saveOnPhone(step),
    saveOnOtherDevice: (step) => registerModels[step.registerIndex].saveOnOtherDevice(step),
    injectFaults({ faultNames, areSocketsBlocked }) {
      phone.network.restore();
      if (areSocketsBlocked) phone.network.blockSockets();
      injectFaults(phone.network, faultNames);
    },
    goOffline: ({ outage }) => phone.goOffline(OUTAGE_HANDLERS[outage]),
    wait: ({ seconds }) => phone.advanceTime(seconds * SECOND_MS),
    async deliverDelayedRequests() {
      // A refresh that arrives after two later ones counts as token reuse, which ends the sign-in.
      const results = await phone.network.deliverDelayedRequests();
      if (results.some(({ route, status }) => route === "POST /auth/refresh" && status === 401))
        await expireSignIn();
    },
    restartApp: phone.restart,
    async killAppWhileSending({ writeCount }) {
      let outboxWriteCount = 0;
      phone.disk.beforeWrite = (key) => {
        if (key?.includes("/outbox/") && outboxWriteCount++ === writeCount) phone.kill();
      };
      await phone.goOnline();
      phone.disk.beforeWrite = null;
      await phone.restart();
    },
    async restartServer() {
      const sending = phone.setActive(true);
      await server.stop();
      await sending;
      await server.start();
    },
    expireAccessToken: () => mockTime.skip(16 * MINUTE_MS),
    expireSignIn,
    addStudent: () => school.addStudent(schoolClass, "Noor Aziz"),
  };
}

async function drainOutbox(phone) {
  for (
    let elapsedMs = 0;
    phone.listUnsentStates().includes("waiting");
    elapsedMs += DRAIN_STEP_MS
  ) {
    assert.ok(elapsedMs < MAX_DRAIN_MS, `An item is still waiting after elapsedMs=${elapsedMs}`);
    await phone.advanceTime(DRAIN_STEP_MS);
  }
}

/** A register may be left unsent only with a reason or a question, and saving it again must succeed. */
async function resolveUnsentRegister(phone, model) {
  // A refusal can be followed by a conflict, and a conflict by a refusal.
  for (let saveCount = 0; saveCount < 2 && model.findQueuedItem(); saveCount += 1) {
    const { state, reason, payload } = model.findQueuedItem();
    if (state === "conflict") assert.notDeepEqual(payload.conflicts, []);
    else assert.match(reason, /class list has changed/);
    await model.saveOnPhone({ status: "present", conflictChoice: "local" });
    await drainOutbox(phone);
  }
}

async function checkSchedule(fixture, steps) {
  const { phone, teacher, guardians, registerKey } = fixture;
  const chats = guardians.map((guardian) => ({ guardian, expectedTexts: [] }));
  const registerModels = REGISTER_DATES.map((date) =>
    createRegisterModel({ phone, teacher, registerKey: { ...registerKey, date } }),
  );
  const stepRunners = createStepRunners(fixture, chats, registerModels);
  for (const step of steps) {
    await stepRunners[step.type](step);
    await phone.advanceTime(0);
  }

  await phone.goOnline();
  await drainOutbox(phone);
  for (const model of registerModels) await resolveUnsentRegister(phone, model);
  assert.deepEqual(phone.listUnsentItems(), []);
  await phone.network.deliverDelayedRequests();

  for (const model of registerModels) await model.assertServerMarks();
  for (const { guardian, expectedTexts } of chats) {
    const thread = await createThread(teacher, guardian);
    const storedTexts = await listFieldValues(teacher, `/threads/${thread.id}/messages`, "text");
    assert.deepEqual(storedTexts.reverse(), expectedTexts);
  }
}

test(`each message is stored once and in order, and no mark is lost, in ${SCHEDULE_COUNT} random schedules`, async () => {
  const property = fc.asyncProperty(scheduleArbitrary, async (steps) => {
    // Every schedule starts at the same instant, so their sign-ins would share one rate limit window.
    mockTime.reset(TEST_START_TIME);
    await server.db.execute(sql`DELETE FROM rate_limits`);
    const fixture = await createSignedInTeacher();
    await checkSchedule(fixture, steps).finally(fixture.phone.kill);
  });

  await fc.assert(property, {
    seed: SEED,
    numRuns: SCHEDULE_COUNT,
    endOnFailure: true,
    includeErrorInReport: true,
  });
});
