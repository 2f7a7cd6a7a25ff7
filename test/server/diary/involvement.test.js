import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { DAY_MS, HOUR_MS } from "@chalkpost/rules/durations.js";
import { createEntry, listFieldValues } from "../../support/apiRequests.js";
import { createTestClassroom } from "../../support/fixtures.js";
import {
  assertErrorCode,
  assertProperties,
  assertStatus,
} from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { TEST_START_TIME } from "../../support/testServer.js";

const server = await setUpServerSuite();

async function publishEntry({ studentCount = 2, ...fields } = {}) {
  const classroom = await createTestClassroom(server, { studentCount });
  const { teacher, schoolClass } = classroom;
  const { id } = await createEntry(teacher, schoolClass, fields);
  return {
    ...classroom,
    markSeen: (guardian) => guardian.client.create(`/parent/diary/${id}/seen`),
    markAcknowledged: (guardian) => guardian.client.create(`/parent/diary/${id}/ack`),
    readReceipts: () => teacher.client.read(`/diary/${id}/receipts`),
    readListedEntry: async () =>
      (await teacher.client.read("/diary", { class_id: schoolClass.id })).items[0],
    requestReminder: () => teacher.client.post(`/diary/${id}/remind`),
  };
}

describe("receipts", () => {
  test("5 of 20 parents opening an entry is 25%", async () => {
    const { guardians, markSeen, readReceipts, readListedEntry } = await publishEntry({
      studentCount: 20,
    });
    await Promise.all(guardians.slice(0, 5).map(markSeen));

    const expectedCounts = { seen_count: 5, guardian_count: 20 };
    assertProperties(await readReceipts(), {
      ...expectedCounts,
      seen_percent: 25,
      ack_percent: null,
    });
    assertProperties(await readListedEntry(), expectedCounts);
  });

  test("listing entries marks nothing", async () => {
    const { guardians, readReceipts } = await publishEntry();
    assert.deepEqual(await listFieldValues(guardians[0], "/parent/diary", "seen_at"), [null]);
    assertProperties(await readReceipts(), { seen_count: 0 });
  });

  test("acknowledging implies seeing", async () => {
    const { guardians, markAcknowledged, readReceipts } = await publishEntry({
      requires_ack: true,
    });
    await markAcknowledged(guardians[0]);

    const receipts = await readReceipts();
    assertProperties(receipts, { seen_percent: 50, ack_percent: 50 });
    assertProperties(receipts.items[0], {
      guardian_id: guardians[0].id,
      name: "Farah Haddad",
      seen_at: TEST_START_TIME,
      ack_at: TEST_START_TIME,
    });
  });

  test("a receipt keeps its first times", async () => {
    const { guardians, markSeen, markAcknowledged } = await publishEntry({ requires_ack: true });
    await markSeen(guardians[0]);
    await server.advanceTime(HOUR_MS);
    await markAcknowledged(guardians[0]);
    await server.advanceTime(HOUR_MS);

    const expectedTimes = { seen_at: TEST_START_TIME, ack_at: "2027-01-11T10:00:00.000Z" };
    assert.deepEqual(await markSeen(guardians[0]), expectedTimes);
    assert.deepEqual(await markAcknowledged(guardians[0]), expectedTimes);
  });

  test("a leaver's guardian and a removed guardian leave both counts", async () => {
    const { admin, students, guardians, markSeen, readReceipts, readListedEntry } =
      await publishEntry({ studentCount: 3 });
    await Promise.all(guardians.map(markSeen));
    await admin.client.patch(`/admin/students/${students[0].id}`, { active: false });
    await admin.client.delete(`/admin/guardians/${guardians[1].id}`);

    assertProperties(await readReceipts(), { seen_count: 1, guardian_count: 1, seen_percent: 100 });
    assertProperties(await readListedEntry(), { seen_count: 1, guardian_count: 1 });
  });

  test("a class with no guardians has no percentage", async () => {
    const { readReceipts } = await publishEntry({ studentCount: 0, requires_ack: true });
    assertProperties(await readReceipts(), { items: [], seen_percent: null, ack_percent: null });
  });
});

describe("a reminder", () => {
  const NEXT_ALLOWED_AT = "2027-01-11T21:00:00.000Z";
  const listNotifiedKinds = (guardian) =>
    listFieldValues(guardian, "/parent/notifications", "kind");

  test("goes only to parents who have not seen the entry", async () => {
    const { guardians, markSeen, requestReminder } = await publishEntry();
    await markSeen(guardians[0]);

    assert.deepEqual((await requestReminder()).body, {
      reminded_count: 1,
      next_allowed_at: NEXT_ALLOWED_AT,
    });
    assert.deepEqual(await listNotifiedKinds(guardians[0]), ["diary"]);
    assert.deepEqual(await listNotifiedKinds(guardians[1]), ["reminder", "diary"]);
  });

  test("skips a restricted guardian and the parent of a later joiner", async () => {
    const { school, admin, schoolClass, guardians, requestReminder } = await publishEntry();
    await admin.client.patch(`/admin/guardians/${guardians[0].id}`, { restricted: true });
    await school.addGuardian(
      await school.addStudent(schoolClass, "Zoe Lund", { joined_on: "2027-01-12" }),
      "Ingrid Lund",
    );
    await server.advanceTime(DAY_MS);

    assertProperties((await requestReminder()).body, { reminded_count: 1 });
  });

  test("answers 429 with the next allowed time for 12 hours", async () => {
    const { requestReminder } = await publishEntry();
    await requestReminder();
    await server.advanceTime(11 * HOUR_MS);

    const response = await requestReminder();
    assertStatus(response, 429);
    assert.equal(response.body.error.next_allowed_at, NEXT_ALLOWED_AT);
    assert.equal(response.headers.get("Retry-After"), "3600");
    await server.setTime(NEXT_ALLOWED_AT);
    assertStatus(await requestReminder(), 200);
  });

  test("is limited per entry", async () => {
    const { teacher, schoolClass, requestReminder } = await publishEntry();
    await requestReminder();
    const otherEntry = await createEntry(teacher, schoolClass);
    assertStatus(await teacher.client.post(`/diary/${otherEntry.id}/remind`), 200);
  });

  test("requested on two devices concurrently is sent once", async () => {
    const { guardians, requestReminder } = await publishEntry();
    const responses = await Promise.all([requestReminder(), requestReminder()]);

    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 429]);
    assert.deepEqual(await listNotifiedKinds(guardians[0]), ["reminder", "diary"]);
  });

  test("with nobody to remind answers 422 and starts no window", async () => {
    const { school, students, guardians, markSeen, requestReminder } = await publishEntry({
      studentCount: 1,
    });
    await markSeen(guardians[0]);
    assertErrorCode(await requestReminder(), 422, "nobody_to_remind");

    await school.addGuardian(students[0], "Omar Haddad");
    assertStatus(await requestReminder(), 200);
  });
});
