import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { DAY_MS } from "@chalkpost/rules/durations.js";
import {
  buildMarks,
  buildRegisterKey,
  createEntry,
  listFieldValues,
  readAllPages,
  saveRegister,
} from "../../support/apiRequests.js";
import {
  createMailingClassroom,
  requestPage,
  updateGuardian,
} from "../../support/familyMailFixtures.js";
import { createTestClassroom, createTestSchool, generateEmail } from "../../support/fixtures.js";
import { assertProperties, assertStatus } from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { TEST_START_TIME, TEST_TODAY } from "../../support/testServer.js";

const UNREACHABLE_PATH = "/admin/unreachable-guardians";

const server = await setUpServerSuite();

async function createFamilyClassroom(studentCount) {
  const classroom = await createTestClassroom(server, { studentCount });
  const { teacher, schoolClass } = classroom;
  return {
    ...classroom,
    readFamilies: () => teacher.client.read(`/classes/${schoolClass.id}/families`),
    readFamily: (student) => teacher.client.read(`/students/${student.id}/family`),
    async createSeenEntry(readers, fields) {
      const entry = await createEntry(teacher, schoolClass, fields);
      for (const reader of readers) await reader.client.create(`/parent/diary/${entry.id}/seen`);
      return entry;
    },
  };
}

describe("a class's families", () => {
  test("each week's share is its receipts over its entries times the guardians", async () => {
    const { guardians, createSeenEntry, readFamilies } = await createFamilyClassroom(3);
    await createSeenEntry(guardians, { entry_date: "2027-01-04" });
    await createSeenEntry([guardians[0]], { entry_date: "2027-01-10" });
    await createSeenEntry([]);

    assert.deepEqual((await readFamilies()).weeks.slice(-3), [
      { starts_on: "2026-12-28", entry_count: 0, seen_percent: null },
      { starts_on: "2027-01-04", entry_count: 2, seen_percent: 67 },
      { starts_on: "2027-01-11", entry_count: 1, seen_percent: 0 },
    ]);
  });

  test("an entry counts once if anyone at home saw it", async () => {
    const { school, students, guardians, createSeenEntry, readFamilies } =
      await createFamilyClassroom(1);
    const father = await school.addGuardian(students[0], "Omar Haddad");
    await createSeenEntry([guardians[0], father]);
    await createSeenEntry([father]);
    await createSeenEntry([]);
    assertProperties((await readFamilies()).students[0], { seen_count: 2, entry_count: 3 });
  });

  test("an unopened entry counts as missed after two days", async () => {
    const { createSeenEntry, readFamilies } = await createFamilyClassroom(1);
    await createSeenEntry([]);
    await server.advanceTime(2 * DAY_MS - 1);
    assertProperties((await readFamilies()).students[0], { entry_count: 1, missed_count: 0 });
    await server.advanceTime(1);
    assertProperties((await readFamilies()).students[0], { entry_count: 1, missed_count: 1 });
  });

  test("only published entries of the last 30 days count", async () => {
    const { teacher, createSeenEntry, readFamilies } = await createFamilyClassroom(1);
    await createSeenEntry([], { entry_date: "2026-12-13" });
    await createSeenEntry([], { entry_date: "2026-12-12" });
    await createSeenEntry([], { status: "draft" });
    await teacher.client.delete(`/diary/${(await createSeenEntry([])).id}`);
    assertProperties((await readFamilies()).students[0], { entry_count: 1 });
  });

  test("entries from before a student joined do not count against them", async () => {
    const { school, schoolClass, createSeenEntry, readFamilies } = await createFamilyClassroom(0);
    await createSeenEntry([], { entry_date: "2027-01-08" });
    await school.addStudent(schoolClass, "Zoe Adams", { joined_on: TEST_TODAY });
    assertProperties((await readFamilies()).students[0], { entry_count: 0, guardian_count: 0 });
  });

  test("unreachable families come first, then the least seen, then the most absent", async () => {
    const { admin, teacher, schoolClass, students, guardians, createSeenEntry, readFamilies } =
      await createFamilyClassroom(4);
    await updateGuardian(admin, guardians[3], { email: null });
    await createSeenEntry([guardians[0]]);
    await saveRegister(
      teacher,
      buildRegisterKey(schoolClass),
      buildMarks(students, ["present", "late", "absent"]),
    );

    assert.deepEqual(
      (await readFamilies()).students.map((student) => [student.full_name, student.absent_count]),
      [
        ["Dara Nowak", 0],
        ["Chen Zhao", 1],
        ["Bea Ortega", 0],
        ["Amir Haddad", 0],
      ],
    );
  });

  test("an unassigned admin gets 403, and another school 404", async () => {
    const { admin, schoolClass, students } = await createFamilyClassroom(1);
    const otherSchool = await createTestSchool(server);
    for (const path of [
      `/classes/${schoolClass.id}/families`,
      `/students/${students[0].id}/family`,
    ]) {
      assertStatus(await admin.client.get(path), 403);
      assertStatus(await otherSchool.admin.client.get(path), 404);
    }
  });
});

describe("a student's family", () => {
  test("it lists the entries, and how many each guardian saw", async () => {
    const { school, students, guardians, createSeenEntry, readFamily } =
      await createFamilyClassroom(1);
    await school.addGuardian(students[0], "Omar Haddad", { email: null });
    await createSeenEntry([], { entry_date: "2027-01-08" });
    await createSeenEntry(guardians);

    const family = await readFamily(students[0]);
    assert.deepEqual(
      family.entries.map((entry) => entry.seen_at),
      [TEST_START_TIME, null],
    );
    assertProperties(family.guardians[0], { seen_count: 1, unreachable_reason: null });
    assertProperties(family.guardians[1], { seen_count: 0, unreachable_reason: "no_address" });
  });

  test("a restricted guardian's number is withheld", async () => {
    const { admin, students, guardians, readFamily } = await createFamilyClassroom(1);
    await updateGuardian(admin, guardians[0], { phone: "020 7946 0001", restricted: true });
    assertProperties((await readFamily(students[0])).guardians[0], {
      do_not_contact: true,
      phone: null,
    });
  });

  test("a period's mark stands for the day until the day register is taken", async () => {
    const { school, teacher, schoolClass, students, readFamily } = await createFamilyClassroom(1);
    const period = await school.addPeriod(schoolClass, teacher);
    await saveRegister(
      teacher,
      buildRegisterKey(schoolClass, { period }),
      buildMarks(students, ["absent"]),
    );
    assert.deepEqual((await readFamily(students[0])).attendance, [
      { date: TEST_TODAY, status: "absent" },
    ]);

    await saveRegister(teacher, buildRegisterKey(schoolClass), buildMarks(students, ["late"]));
    assert.deepEqual((await readFamily(students[0])).attendance, [
      { date: TEST_TODAY, status: "late" },
    ]);
  });
});

describe("unreachable guardians", () => {
  test("each reason is listed, and a restricted guardian is not", async () => {
    const { school, admin, students, guardians, mailEntry } = await createMailingClassroom(server);
    await school.addGuardian(students[0], "Omar Haddad", { email: null });
    await school.addGuardian(students[0], "Samir Haddad", { email: null, restricted: true });
    await school.addGuardian(students[1], "Luis Ortega");
    server.smtp.refusedAddresses.add(guardians[1].email);
    await requestPage(`${(await mailEntry()).url}/mail`, { intent: "stop" });

    const { items } = await admin.client.read(UNREACHABLE_PATH);
    assert.deepEqual(
      Object.fromEntries(items.map((item) => [item.name, item.unreachable_reason])),
      {
        "Farah Haddad": "unsubscribed",
        "Omar Haddad": "no_address",
        "Lucia Ortega": "refused",
      },
    );
  });

  test("a student with no guardian, or only a restricted one, is listed", async () => {
    const { school, admin, schoolClass, guardians } = await createFamilyClassroom(2);
    await school.addStudent(schoolClass, "Zoe Adams");
    await updateGuardian(admin, guardians[0], { restricted: true });

    const { items } = await admin.client.read(UNREACHABLE_PATH);
    assert.deepEqual(
      items.map((item) => [item.student_name, item.name, item.unreachable_reason]),
      [
        ["Amir Haddad", null, "no_guardian"],
        ["Zoe Adams", null, "no_guardian"],
      ],
    );
  });

  test("a corrected address leaves the list", async () => {
    const { admin, guardians, mailEntry } = await createMailingClassroom(server);
    server.smtp.refusedAddresses.add(guardians[1].email);
    await mailEntry();
    await updateGuardian(admin, guardians[1], { email: generateEmail() });
    assert.deepEqual(await listFieldValues(admin, UNREACHABLE_PATH, "name"), []);
  });

  test("search results are paged", async () => {
    const { school, admin, students } = await createFamilyClassroom(2);
    await school.addGuardian(students[1], "Luis Ortega", { email: null });
    for (let index = 0; index < 31; index += 1)
      await school.addGuardian(students[0], `Guardian ${index}`, { email: null });
    const pages = await readAllPages(admin, UNREACHABLE_PATH, { search: "amir" });
    assert.deepEqual(
      pages.map((items) => items.length),
      [30, 1],
    );
  });
});
