import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { HOUR_MS } from "@chalkpost/rules/durations.js";
import {
  createActivity,
  createBroadcast,
  createEntry,
  listFieldValues,
  sendStaffMessage,
  uploadPhoto,
} from "../../support/apiRequests.js";
import { createTestChat } from "../../support/chatFixtures.js";
import { createTestSchool } from "../../support/fixtures.js";
import {
  endSchoolYear,
  listAuditEntries,
  mapToLeaving,
  mapToNewClass,
} from "../../support/recordRequests.js";
import { assertProperties, assertStatus } from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";

const server = await setUpServerSuite();

/** A 5B with posts that reach into next year. `archiveClass` lets it leave and makes 4B the new 5B. */
async function createClassWithPosts() {
  const chat = await createTestChat(server);
  const { school, admin, teacher, schoolClass, guardian } = chat;
  const lowerClass = await school.addClass("4B");
  const photoKeys = [await uploadPhoto(teacher), await uploadPhoto(teacher)];
  const entry = await createEntry(teacher, schoolClass, {
    due_date: "2027-09-10",
    photo_keys: [photoKeys[0]],
  });
  await guardian.client.create(`/parent/diary/${entry.id}/seen`);
  await createActivity(teacher, schoolClass, {
    starts_at: "2027-09-10T09:00Z",
    photo_keys: [photoKeys[1]],
  });
  const classPath = `/admin/archived-classes/${schoolClass.id}`;
  const photoPaths = photoKeys.map((photoKey) => `/photos/${photoKey}`);

  async function archiveClass() {
    await server.setTime("2027-07-26T09:00Z");
    const classes = [mapToNewClass(lowerClass, "5B"), mapToLeaving(schoolClass)];
    await endSchoolYear(admin, { last_day: "2027-07-23", staffing: "same_name", classes });
  }

  const archivePaths = [classPath, `${classPath}/diary`, `${classPath}/activities`, ...photoPaths];
  return { ...chat, lowerClass, classPath, photoPaths, archivePaths, archiveClass };
}

async function assertAllRefused(person, paths, status) {
  for (const path of paths) assertStatus(await person.client.get(path), status);
}

describe("an admin reading an archived class", () => {
  test("sees its roster", async () => {
    const { admin, classPath, archiveClass } = await createClassWithPosts();
    await archiveClass();
    const archivedClass = await admin.client.read(classPath);
    assertProperties(archivedClass, {
      label: "5B",
      archived_on: "2027-07-23",
      class_teacher_name: "Maya Okafor",
    });
    assert.deepEqual(
      archivedClass.enrolments.map((row) => row.full_name),
      ["Amir Haddad", "Bea Ortega"],
    );
  });

  test("sees the diary's counts as of its last day", async () => {
    const { admin, classPath, archiveClass } = await createClassWithPosts();
    await archiveClass();
    const { items } = await admin.client.read(`${classPath}/diary`);
    assertProperties(items[0], { title: "Fractions", seen_count: 1, guardian_count: 2 });
  });

  test("sees no teacher's draft or chat photo", async () => {
    const { admin, teacher, schoolClass, thread, classPath, archiveClass } =
      await createClassWithPosts();
    const photoKey = await uploadPhoto(teacher);
    await createEntry(teacher, schoolClass, { status: "draft", photo_keys: [photoKey] });
    await sendStaffMessage(teacher, thread, { photo_key: photoKey });
    await archiveClass();
    assert.deepEqual(await listFieldValues(admin, `${classPath}/diary`, "status"), ["published"]);
    assertStatus(await admin.client.get(`/photos/${photoKey}`), 403);
  });

  test("is logged on every route, photos included", async () => {
    const { admin, archivePaths, archiveClass } = await createClassWithPosts();
    await archiveClass();
    for (const path of archivePaths) {
      assertStatus(await admin.client.get(path), 200);
      await server.advanceTime(HOUR_MS);
    }
    assert.deepEqual(
      (await listAuditEntries(admin, "archive.read")).map(({ summary }) => summary),
      archivePaths.map(() => "Read archived class 5B (ended 23 Jul 2027)"),
    );
  });

  test("is logged once for concurrent requests", async () => {
    const { admin, archivePaths, archiveClass } = await createClassWithPosts();
    await archiveClass();
    await Promise.all(archivePaths.map((path) => admin.client.read(path)));
    assert.equal((await listAuditEntries(admin, "archive.read")).length, 1);
  });
});

describe("the archive is closed", () => {
  test("while the class is still open", async () => {
    const { admin, archivePaths } = await createClassWithPosts();
    await assertAllRefused(admin, archivePaths, 403);
  });

  test("to the class's former teacher", async () => {
    const { teacher, schoolClass, archivePaths, archiveClass } = await createClassWithPosts();
    await archiveClass();
    await assertAllRefused(teacher, [...archivePaths, `/diary?class_id=${schoolClass.id}`], 403);
  });

  test("to another school's admin", async () => {
    const { archivePaths, archiveClass } = await createClassWithPosts();
    await archiveClass();
    const { admin } = await createTestSchool(server);
    await assertAllRefused(admin, archivePaths, 404);
    assert.deepEqual(await listFieldValues(admin, "/admin/archived-classes", "id"), []);
  });

  test("to the families of next year's 5B", async () => {
    const { school, teacher, schoolClass, lowerClass, photoPaths, archiveClass } =
      await createClassWithPosts();
    const parent = await school.addGuardian(
      await school.addStudent(lowerClass, "Zoe Lund"),
      "Ingrid Lund",
    );
    await createBroadcast(teacher, schoolClass);
    await archiveClass();

    assert.deepEqual(await listFieldValues(parent, "/parent/children", "class_label"), ["5B"]);
    for (const feed of ["diary", "activities", "broadcasts", "notifications", "threads"])
      assert.deepEqual(await listFieldValues(parent, `/parent/${feed}`, "id"), [], feed);
    await assertAllRefused(parent, photoPaths, 404);
  });
});

test("an archived class keeps the name of a class teacher who is later deactivated", async () => {
  const { admin, teacher, classPath, archiveClass } = await createClassWithPosts();
  await archiveClass();

  await admin.client.requestBody("DELETE", `/admin/staff/${teacher.id}`);

  assertProperties(await admin.client.read(classPath), { class_teacher_name: "Maya Okafor" });
});
