import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { DAY_MS } from "../../../rules/durations.js";
import {
  buildMarks,
  createEntry,
  listFieldValues,
  saveRegister,
} from "../../support/apiRequests.js";
import { queries, StorageError } from "./support/appModules.js";
import { dropRequest } from "./support/faults.js";
import { mockTime } from "./support/mockTime.js";
import { setUpPhoneSuite } from "./support/phoneSuite.js";

const { server, createSignedInTeacher } = await setUpPhoneSuite();
const FRIDAY_MORNING = "2027-01-08T09:00:00.000Z";

const getDiaryQuery = ({ id }) => queries.defineQuery("/diary", { params: { class_id: id } });

const getOutboxKey = (version, teacher, id) =>
  `chalkpost/v${version}/${encodeURIComponent(server.url)}/${teacher.id}/outbox/${id}`;

/** The teacher of 5B and 6A has used 5B's diary and chat, and loses 5B while the phone is offline. */
async function createUnassignedClass() {
  const fixture = await createSignedInTeacher();
  const { phone, school, admin, teacher, schoolClass, guardian } = fixture;
  const keptClass = await school.addClass("6A", { class_teacher_id: teacher.id });
  await school.addStudent(keptClass, "Noor Aziz");
  await createEntry(teacher, schoolClass);
  await phone.restart();
  await phone.loadQuery(getDiaryQuery(schoolClass));
  await phone.sendMessage(guardian, "About today");
  await phone.goOffline();
  const { items } = await admin.client.read("/admin/assignments", { class_id: schoolClass.id });
  await admin.client.requestBody("DELETE", `/admin/assignments/${items[0].id}`);
  const privateTexts = [fixture.student.full_name, guardian.name, "Fractions", "About today"];
  assert.deepEqual(privateTexts.filter(phone.disk.includesText), privateTexts);
  return { ...fixture, keptClass, privateTexts };
}

test("a cold start without a network has every loaded list and its age", async () => {
  const { phone, teacher, schoolClass } = await createSignedInTeacher();
  await createEntry(teacher, schoolClass);
  await phone.loadQuery(getDiaryQuery(schoolClass));
  const loadedAt = mockTime.now().getTime();
  await phone.goOffline();

  // The second start shows that a failed refetch drops nothing.
  for (const dayCount of [3, 30]) {
    mockTime.skip(dayCount * DAY_MS);
    await phone.restart();

    assert.equal(phone.isOffline(), true);
    assert.equal((await phone.loadQuery(getDiaryQuery(schoolClass))).items[0].title, "Fractions");
    const homeState = phone.session.cache.queryClient.getQueryState(queries.HOME_QUERY.queryKey);
    assert.equal(homeState.dataUpdatedAt, loadedAt);
  }
});

test("a phone last online on Friday takes Monday's register and writes a first message", async () => {
  mockTime.reset(FRIDAY_MORNING);
  const { phone, schoolClass, students, guardians, registerKey, readStatuses } =
    await createSignedInTeacher();
  await phone.goOffline();
  mockTime.skip(3 * DAY_MS);
  await phone.restart();

  const roster = phone.getQueryData(queries.getRosterQuery(schoolClass.id));
  await phone.saveRegister(registerKey, buildMarks(students, ["present", "absent"]));
  await phone.sendMessage(
    roster.guardians.find(({ student_id }) => student_id === students[1].id),
    "Is Bea unwell?",
  );
  await phone.goOnline();

  assert.deepEqual(await readStatuses(), ["present", "absent"]);
  const [lastMessage] = await listFieldValues(guardians[1], "/parent/threads", "last_message");
  assert.equal(lastMessage.text, "Is Bea unwell?");
});

test("today's register, saved on another device and never opened here, opens offline", async () => {
  const { phone, teacher, students, registerKey } = await createSignedInTeacher();
  await saveRegister(teacher, registerKey, buildMarks(students, ["absent"]));
  await phone.setActive(true);
  await phone.goOffline();
  await phone.restart();

  assert.equal((await phone.loadRegister(registerKey)).marks[0].status, "absent");
});

test("a full disk gives an error and shows nothing as waiting", async () => {
  const { phone, guardian, students, registerKey } = await createSignedInTeacher();
  phone.disk.capacityBytes = 0;
  await phone.goOffline();

  await assert.rejects(phone.sendMessage(guardian, "Hello"), StorageError);
  await assert.rejects(phone.saveRegister(registerKey, buildMarks(students)), StorageError);
  await assert.rejects(phone.session.drafts.set("draft", { kind: "entry" }), StorageError);

  assert.deepEqual(phone.listUnsentItems(), []);
});

test("on a nearly full disk cached lists are evicted for the outbox, but rosters are kept", async () => {
  const { phone, teacher, schoolClass, guardian } = await createSignedInTeacher();
  await createEntry(teacher, schoolClass, { body: "x".repeat(5000) });
  await phone.loadQuery(getDiaryQuery(schoolClass));
  await phone.goOffline();
  phone.disk.capacityBytes = phone.disk.countBytes();

  await phone.sendMessage(guardian, "Hello");
  await phone.restart();

  assert.deepEqual(phone.listUnsentStates(), ["waiting"]);
  assert.equal(phone.getQueryData(queries.getRosterQuery(schoolClass.id)).enrolments.length, 2);
});

test("a class that is no longer assigned leaves the cache", async () => {
  const { phone, schoolClass, privateTexts } = await createUnassignedClass();

  await phone.goOnline();

  assert.deepEqual(privateTexts.filter(phone.disk.includesText), []);
  assert.equal(phone.getQueryData(getDiaryQuery(schoolClass)), undefined);
  assert.ok(phone.disk.cachedFilesClearCount > 0);
});

test("losing a class just before the network fails keeps the other classes usable offline", async () => {
  const { phone, keptClass, privateTexts } = await createUnassignedClass();

  await phone.goOffline((request) =>
    /health|me\/classes/.test(request.route) ? request.forward() : dropRequest(),
  );
  await phone.goOffline();
  await phone.restart();

  assert.deepEqual(privateTexts.filter(phone.disk.includesText), []);
  assert.equal(phone.getQueryData(queries.getRosterQuery(keptClass.id)).enrolments.length, 1);
  assert.deepEqual(
    phone.getQueryData(queries.HOME_QUERY).classes.map(({ label }) => label),
    ["6A"],
  );
});

test("every stored name carries the format version", async () => {
  const { phone, guardian } = await createSignedInTeacher();
  await phone.goOffline();
  await phone.sendMessage(guardian, "Hello", { hasPhoto: true });

  const { values, secrets, photoUris } = phone.disk;
  for (const store of [values, secrets, photoUris]) {
    assert.ok(store.size > 0);
    for (const name of store.keys()) assert.match(name, /^chalkpost[/_]v1[/_]/);
  }
});

test("outbox items stored in format 1 are sent", async () => {
  const { phone, teacher, guardian, students, registerKey, readStatuses, listMessageValues } =
    await createSignedInTeacher();
  const registerId = `register:${registerKey.class_id}:${registerKey.date}:day`;
  const items = [
    {
      id: randomUUID(),
      kind: "message",
      queueKey: `chat:${guardian.id}`,
      payload: { guardianId: guardian.id, title: "Message", text: "Stored earlier", photos: [] },
    },
    {
      id: registerId,
      kind: "register",
      queueKey: registerId,
      payload: {
        registerKey,
        title: "Attendance",
        marks: buildMarks(students, ["late"]),
        clientId: randomUUID(),
        base: { savedAt: null, marks: [] },
        attempt: null,
      },
    },
  ];
  for (const [order, item] of items.entries()) {
    const record = { ...item, order, state: "waiting", queuedAt: mockTime.now().getTime() };
    phone.disk.values.set(getOutboxKey(1, teacher, item.id), JSON.stringify(record));
  }

  await phone.restart();

  assert.deepEqual(await listMessageValues("text"), ["Stored earlier"]);
  assert.deepEqual(await readStatuses(), ["late", "present"]);
});

test("a value in another format version is neither read nor changed", async () => {
  const { phone, teacher } = await createSignedInTeacher();
  const key = getOutboxKey(2, teacher, randomUUID());
  phone.disk.values.set(key, "not JSON");

  await phone.restart();

  assert.deepEqual(phone.listUnsentItems(), []);
  assert.equal(phone.disk.values.get(key), "not JSON");
});
