import assert from "node:assert/strict";
import { test } from "node:test";
import { PAGE_SIZE } from "../../../server/http/pagination.js";
import { listFieldValues, readAllPages } from "../../support/apiRequests.js";
import { createTestClassroom, createTestSchool } from "../../support/fixtures.js";
import { assertProperties, assertStatus } from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { TEST_START_TIME } from "../../support/testServer.js";

const PATH = "/admin/audit-log";
const server = await setUpServerSuite();

test("an entry says who did what and when", async () => {
  const school = await createTestSchool(server);
  await school.addStaff("Maya Okafor");
  const { items } = await school.admin.client.read(PATH);
  assertProperties(items[0], {
    summary: "Added teacher Maya Okafor",
    staff_name: "Ada Lindqvist",
    created_at: TEST_START_TIME,
    reason: null,
  });
});

for (const [resourceName, changes, expectedSummary] of [
  ["guardians", { restricted: true }, "Restricted Farah Haddad, guardian of Amir Haddad"],
  [
    "guardians",
    { relation: "Aunt", phone: "020 7946 0001" },
    "Changed Farah Haddad, guardian of Amir Haddad: relation is now Aunt (was Mother); phone is now 020 7946 0001 (was blank)",
  ],
  ["staff", { is_admin: true }, "Made Maya Okafor an admin"],
  ["students", { roll_no: 9 }, "Changed student Amir Haddad: roll number is now 9 (was 1)"],
  ["students", { active: false }, "Changed student Amir Haddad: left 5B on 11 Jan 2027"],
  ["classes", { name: "5B" }, "Saved class 5B"],
]) {
  test(`an update reads "${expectedSummary}"`, async () => {
    const { admin, teacher, schoolClass, students, guardians } = await createTestClassroom(server, {
      studentCount: 1,
    });
    const rows = {
      guardians: guardians[0],
      staff: teacher,
      students: students[0],
      classes: schoolClass,
    };
    await admin.client.patch(`/admin/${resourceName}/${rows[resourceName].id}`, changes);
    assert.equal((await listFieldValues(admin, PATH, "summary"))[0], expectedSummary);
  });
}

test("pages list each entry once, newest first", async () => {
  const school = await createTestSchool(server);
  const labels = Array.from({ length: PAGE_SIZE + 2 }, (_, index) => `C${index}`);
  for (const label of labels) await school.addClass(label);

  const pages = await readAllPages(school.admin, PATH);
  assert.equal(pages.length, 2);
  assert.deepEqual(
    pages.flat().map(({ summary }) => summary.split(" ")[2]),
    labels.reverse(),
  );
});

test("search matches the summary, the reason or the admin's name", async () => {
  const { school, admin, students } = await createTestClassroom(server, { studentCount: 1 });
  const deputy = await school.addStaff("Noor Brooks", { is_admin: true });
  await deputy.client.create(`/admin/students/${students[0].id}/conversation-export`, {
    reason: "Referral 14",
  });
  const searchActions = (search) => listFieldValues(admin, PATH, "action", { search });

  assert.deepEqual(await searchActions("farah"), ["guardian.create"]);
  assert.deepEqual(await searchActions("REFERRAL"), ["conversations.export"]);
  assert.deepEqual(await searchActions("noor"), ["conversations.export", "staff.create"]);
  assert.deepEqual(await searchActions("%"), []);
});

test("only the school's own admins read its log", async () => {
  const { teacher } = await createTestClassroom(server, { studentCount: 0 });
  const otherSchool = await createTestSchool(server);
  assertStatus(await teacher.client.get(PATH), 403);
  assert.deepEqual(await listFieldValues(otherSchool.admin, PATH, "summary"), []);
});
