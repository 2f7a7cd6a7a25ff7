import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  buildMarks,
  buildRegisterKey,
  createEntry,
  createThread,
  listFieldValues,
} from "../../support/apiRequests.js";
import { createTestClassroom, createTestSchool, generateEmail } from "../../support/fixtures.js";
import {
  assertErrorCode,
  assertInvalidFields,
  assertProperties,
  assertStatus,
} from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { TEST_TODAY } from "../../support/testServer.js";

const server = await setUpServerSuite();
const createClassroom = () => createTestClassroom(server, { studentCount: 1 });

describe("staff", () => {
  test("an address that is staff at any school cannot be invited again", async () => {
    const { admin, teacher } = await createClassroom();
    const otherSchool = await createTestSchool(server);
    for (const { email } of [teacher, otherSchool.admin]) {
      assertInvalidFields(
        await admin.client.post("/admin/staff", {
          display_name: "Tom",
          email: email.toUpperCase(),
        }),
        "email",
      );
    }
  });

  test("an admin cannot change an account's address", async () => {
    const { admin, teacher } = await createClassroom();
    assertInvalidFields(
      await admin.client.patch(`/admin/staff/${teacher.id}`, { email: generateEmail() }),
      "email",
    );
  });

  test("deactivation leaves the teacher's class and periods vacant", async () => {
    const { school, admin, teacher, schoolClass } = await createClassroom();
    await school.addPeriod(schoolClass, teacher);
    await admin.client.delete(`/admin/staff/${teacher.id}`);

    assert.equal((await admin.client.read(`/admin/staff/${teacher.id}`)).active, false);
    assertProperties(await admin.client.read(`/admin/classes/${schoolClass.id}`), {
      class_teacher_id: null,
      vacant_period_count: 1,
    });
  });

  test("inviting a deactivated teacher restores the account but not its old sessions", async () => {
    const { admin, teacher } = await createClassroom();
    await admin.client.delete(`/admin/staff/${teacher.id}`);
    const restored = await admin.client.create("/admin/staff", {
      display_name: "Maya Okafor",
      email: teacher.email,
    });

    assertProperties(restored, { id: teacher.id, active: true });
    assertStatus(await teacher.client.get("/me"), 401);
  });
});

describe("the admin flag", () => {
  const demoteAdmin = (admin, target) =>
    admin.client.patch(`/admin/staff/${target.id}`, { is_admin: false });

  test("the last admin cannot be removed or demoted", async () => {
    const { admin } = await createTestSchool(server);
    assertErrorCode(await demoteAdmin(admin, admin), 422, "last_admin");
    assertErrorCode(await admin.client.delete(`/admin/staff/${admin.id}`), 422, "last_admin");
  });

  test("an admin cannot step down for one who has no password yet", async () => {
    const { admin } = await createTestSchool(server);
    await admin.client.create("/admin/staff", {
      display_name: "Tom Reid",
      email: generateEmail(),
      is_admin: true,
    });
    assertErrorCode(await demoteAdmin(admin, admin), 422, "last_admin");
  });

  test("of two admins who step down concurrently, one stays", async () => {
    const school = await createTestSchool(server);
    const admins = [school.admin, await school.addStaff("Tom Reid", { is_admin: true })];
    const responses = await Promise.all(admins.map((admin) => demoteAdmin(admin, admin)));
    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 422]);
  });

  test("a demotion applies to the next request", async () => {
    const school = await createTestSchool(server);
    const deputy = await school.addStaff("Tom Reid", { is_admin: true });
    assertStatus(await deputy.client.get("/admin/staff"), 200);
    await demoteAdmin(school.admin, deputy);
    assertStatus(await deputy.client.get("/admin/staff"), 403);
  });

  test("opens neither an unassigned class's diary nor a colleague's chat", async () => {
    const { admin, teacher, schoolClass, guardians } = await createClassroom();
    const thread = await createThread(teacher, guardians[0]);
    assertStatus(await admin.client.get("/diary", { class_id: schoolClass.id }), 403);
    assertStatus(await admin.client.get(`/threads/${thread.id}/messages`), 403);
  });
});

describe("cover", () => {
  async function createCover(startsOn = TEST_TODAY, endsOn = TEST_TODAY) {
    const classroom = await createClassroom();
    const { school, teacher, schoolClass } = classroom;
    const substitute = await school.addStaff("Tom Reid");
    const cover = await school.assignTeacher(substitute, schoolClass, "class", {
      covers_staff_id: teacher.id,
      starts_on: startsOn,
      ends_on: endsOn,
    });
    return { ...classroom, substitute, cover };
  }

  test("opens the class from its first day through its last", async () => {
    const { substitute } = await createCover("2027-01-12", "2027-01-13");
    const expectedLabelsByInstant = {
      "2027-01-11T23:59Z": [],
      "2027-01-12T00:00Z": ["5B"],
      "2027-01-13T23:59Z": ["5B"],
      "2027-01-14T00:00Z": [],
    };
    for (const [instant, expectedLabels] of Object.entries(expectedLabelsByInstant)) {
      await server.setTime(instant);
      assert.deepEqual(
        await listFieldValues(substitute, "/me/classes", "label"),
        expectedLabels,
        instant,
      );
    }
  });

  test("lets the substitute take the absent teacher's registers and nobody else's", async () => {
    const { school, admin, teacher, substitute, schoolClass, students } = await createCover();
    const coveredPeriod = await school.addPeriod(schoolClass, teacher);
    const otherPeriod = await school.addPeriod(schoolClass, admin, { index: 3 });
    const requestSave = (period) =>
      substitute.client.put("/attendance", {
        ...buildRegisterKey(schoolClass, { period }),
        marks: buildMarks(students),
      });

    assertStatus(await requestSave(), 200);
    assertStatus(await requestSave(coveredPeriod), 200);
    assertStatus(await requestSave(otherPeriod), 403);
  });

  test("does not change class_teacher_id", async () => {
    const { teacher, substitute } = await createCover();
    const { items } = await substitute.client.read("/me/classes");
    assertProperties(items[0], { class_teacher_id: teacher.id, is_cover: true });
  });

  test("opens none of the absent teacher's drafts or chats", async () => {
    const { teacher, substitute, schoolClass, guardians } = await createCover();
    const draft = await createEntry(teacher, schoolClass, { status: "draft" });
    const thread = await createThread(teacher, guardians[0]);

    assertStatus(await substitute.client.get(`/diary/${draft.id}`), 403);
    assertStatus(await substitute.client.get(`/threads/${thread.id}/messages`), 403);
  });

  test("can be deleted without affecting the absent teacher", async () => {
    const { admin, teacher, substitute, cover } = await createCover();
    await admin.client.delete(`/admin/assignments/${cover.id}`);
    assert.deepEqual(await listFieldValues(substitute, "/me/classes", "role"), []);
    assert.deepEqual(await listFieldValues(teacher, "/me/classes", "role"), ["class"]);
  });

  test("requires both dates and an absent teacher of that class", async () => {
    const { admin, cover } = await createCover();
    const requestCover = (fields) =>
      admin.client.post("/admin/assignments", { ...cover, ...fields });

    assertInvalidFields(await requestCover({ ends_on: null }), "ends_on");
    assertInvalidFields(await requestCover({ covers_staff_id: null }), "covers_staff_id");
    assertInvalidFields(await requestCover({ covers_staff_id: admin.id }), "covers_staff_id");
  });
});
