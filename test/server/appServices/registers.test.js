import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, MINUTE_MS } from "../../../rules/durations.js";
import { buildMarks, saveRegister } from "../../support/apiRequests.js";
import { queries } from "./support/appModules.js";
import {
  delayRequest,
  dropRequest,
  dropResponse,
  duplicateRequest,
  forwardRequest,
  limitToRoute,
} from "./support/faults.js";
import { mockTime } from "./support/mockTime.js";
import { setUpPhoneSuite } from "./support/phoneSuite.js";

const { createSignedInTeacher } = await setUpPhoneSuite();
const SAVE_ROUTE = /^PUT \/attendance/;

/** The phone queues "all present" at 09:00, another device saves an absence at 09:30, and it reconnects at 10:00. */
async function createConflict() {
  const fixture = await createSignedInTeacher();
  const { phone, teacher, students, registerKey } = fixture;
  await phone.goOffline();
  await phone.saveRegister(registerKey, buildMarks(students));
  mockTime.skip(30 * MINUTE_MS);
  await saveRegister(teacher, registerKey, buildMarks(students, ["present", "absent"]));
  mockTime.skip(30 * MINUTE_MS);
  await phone.goOnline();
  return fixture;
}

async function createSavedRegister() {
  const fixture = await createSignedInTeacher();
  await fixture.phone.saveRegister(fixture.registerKey, buildMarks(fixture.students));
  return fixture;
}

async function createRefusedRegister() {
  const fixture = await createSignedInTeacher();
  const { phone, school, schoolClass, students, registerKey } = fixture;
  await phone.goOffline();
  await phone.saveRegister(registerKey, buildMarks(students, ["late"]));
  const newStudent = await school.addStudent(schoolClass, "Noor Aziz");
  await phone.goOnline();
  return { ...fixture, newStudent };
}

test("a register sent twice at once and again from the queue is stored as one revision", async () => {
  const { phone, students, registerKey, readStatuses, countRevisions } =
    await createSignedInTeacher();
  phone.network.handleRequest = limitToRoute(SAVE_ROUTE, (request) =>
    duplicateRequest(request).then(dropRequest),
  );
  await phone.saveRegister(registerKey, buildMarks(students, ["absent"]));
  assert.deepEqual(phone.listUnsentStates(), ["waiting"]);

  await phone.goOnline();

  assert.deepEqual(phone.listUnsentItems(), []);
  assert.deepEqual(await readStatuses(), ["absent", "present"]);
  assert.equal(await countRevisions(), 1);
});

test("a queued register keeps another device's absence and asks about that one student", async () => {
  const { phone, students, readStatuses } = await createConflict();

  const [{ state, payload }] = phone.listUnsentItems();
  assert.equal(state, "conflict");
  assert.deepEqual(
    payload.conflicts.map(({ local, remote }) => [local.student_id, local.status, remote.status]),
    [[students[1].id, "present", "absent"]],
  );
  assert.deepEqual(await readStatuses(), ["present", "absent"]);
});

test("a conflict survives a restart and ends with the teacher's choice", async () => {
  const { phone, students, registerKey, readStatuses } = await createConflict();
  await phone.restart();
  assert.deepEqual(phone.listUnsentStates(), ["conflict"]);

  await phone.saveRegister(registerKey, buildMarks([students[1]], ["late"]));

  assert.deepEqual(phone.listUnsentItems(), []);
  assert.deepEqual(await readStatuses(), ["present", "late"]);
});

test("Retry does not resolve a conflict", async () => {
  const { phone, readStatuses } = await createConflict();

  await phone.retryItem(phone.listUnsentItems()[0]);

  assert.deepEqual(phone.listUnsentStates(), ["conflict"]);
  assert.deepEqual(await readStatuses(), ["present", "absent"]);
});

test("changes to different students merge without a conflict", async () => {
  const { phone, teacher, students, registerKey, readStatuses } = await createSavedRegister();
  await phone.goOffline();
  await phone.saveRegister(registerKey, buildMarks([students[0]], ["late"]));
  await saveRegister(teacher, registerKey, buildMarks(students, ["present", "absent"]));

  await phone.goOnline();

  assert.deepEqual(phone.listUnsentItems(), []);
  assert.deepEqual(await readStatuses(), ["late", "absent"]);
});

test("a save made online overwrites a change that the phone has not seen", async () => {
  const { phone, teacher, students, registerKey, readStatuses } = await createSavedRegister();
  phone.network.blockSockets();
  await phone.mountQuery(queries.getRegisterQuery(registerKey));
  await saveRegister(teacher, registerKey, buildMarks(students, ["absent", "absent"]));

  await phone.saveRegister(registerKey, buildMarks([students[0]], ["late"]));

  assert.deepEqual(phone.listUnsentItems(), []);
  assert.deepEqual(await readStatuses(), ["late", "present"]);
});

test("a timed-out save that reaches the server late overwrites nothing newer", async () => {
  const { phone, teacher, students, registerKey, readStatuses } = await createSavedRegister();
  phone.network.handleRequest = limitToRoute(SAVE_ROUTE, delayRequest);
  await phone.saveRegister(registerKey, buildMarks([students[0]], ["absent"]));
  await saveRegister(teacher, registerKey, buildMarks(students, ["present", "excused"]));
  phone.network.handleRequest = forwardRequest;
  await phone.advanceTime(MINUTE_MS);
  await phone.saveRegister(registerKey, buildMarks([students[0]], ["late"]));

  await phone.network.deliverDelayedRequests();

  assert.deepEqual(await readStatuses(), ["late", "excused"]);
});

test("a newer save replaces one that was never sent", async () => {
  const { phone, students, registerKey, readStatuses, countRevisions } =
    await createSignedInTeacher();
  await phone.goOffline();
  await phone.saveRegister(registerKey, buildMarks(students, ["absent", "excused"]));
  await phone.saveRegister(registerKey, buildMarks([students[0]], ["late"]));

  await phone.goOnline();

  assert.deepEqual(await readStatuses(), ["late", "excused"]);
  assert.equal(await countRevisions(), 1);
});

test("a newer save is rebased on one whose response was lost, also after a restart", async () => {
  const { phone, students, registerKey, readStatuses } = await createSignedInTeacher();
  phone.network.handleRequest = limitToRoute(SAVE_ROUTE, dropResponse);
  await phone.saveRegister(registerKey, buildMarks(students, ["absent"]));
  await phone.goOffline();
  await phone.saveRegister(registerKey, buildMarks([students[0]], ["excused"]));
  await phone.restart();

  await phone.goOnline();

  assert.deepEqual(phone.listUnsentItems(), []);
  assert.deepEqual(await readStatuses(), ["excused", "present"]);
});

test("a register refused for a changed roster stays on the phone with the reason", async () => {
  const { phone, countRevisions } = await createRefusedRegister();
  await phone.restart();

  const [{ state, reason }] = phone.listUnsentItems();
  assert.equal(state, "failed");
  assert.match(reason, /class list has changed/);
  assert.equal(await countRevisions(), 0);
});

test("a refused register is saved once the new student is marked", async () => {
  const { phone, newStudent, registerKey, readStatuses } = await createRefusedRegister();

  await phone.saveRegister(registerKey, buildMarks([newStudent], ["absent"]));

  assert.deepEqual(phone.listUnsentItems(), []);
  assert.deepEqual(await readStatuses(), ["late", "present", "absent"]);
});

test("a register that waited eight days fails with the reason", async () => {
  const { phone, students, registerKey } = await createSignedInTeacher();
  await phone.goOffline();
  await phone.saveRegister(registerKey, buildMarks(students));
  mockTime.skip(8 * DAY_MS);

  await phone.goOnline();

  assert.match(phone.listUnsentItems()[0].reason, /more than 7 days old/);
});

test("a moved, then deleted period keeps its marks and subject, and its queued save fails visibly", async () => {
  const { phone, school, admin, teacher, schoolClass, students, registerKey } =
    await createSignedInTeacher();
  const period = await school.addPeriod(schoolClass, teacher);
  const periodKey = { ...registerKey, mode: "period", period_id: period.id };
  await phone.saveRegister(periodKey, buildMarks(students, ["absent"]));
  await phone.goOffline();
  await phone.saveRegister(periodKey, buildMarks(students, ["late"]));
  await admin.client.requestBody("PATCH", `/admin/periods/${period.id}`, { weekday: 2 });
  await admin.client.requestBody("DELETE", `/admin/periods/${period.id}`);

  await phone.goOnline();

  const [{ state, reason }] = phone.listUnsentItems();
  assert.deepEqual([state, reason], ["failed", "That period isn't on the timetable for this day"]);
  const { subject, marks } = await phone.loadRegister(periodKey);
  assert.deepEqual([subject, marks[0].status], ["Maths", "absent"]);
});
