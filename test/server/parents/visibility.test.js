import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { DAY_MS } from "@chalkpost/rules/durations.js";
import {
  createActivity,
  createBroadcast,
  createEntry,
  createThread,
  listFieldValues,
  registerPushDevice,
  sendStaffMessage,
} from "../../support/apiRequests.js";
import { createTestClassroom } from "../../support/fixtures.js";
import {
  assertInvalidFields,
  assertProperties,
  assertStatus,
} from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { TEST_START_TIME, TEST_TODAY } from "../../support/testServer.js";

const server = await setUpServerSuite();
const createClassroom = () => createTestClassroom(server, { studentCount: 1 });
const listTitles = async (parent, path) => (await listFieldValues(parent, path, "title")).sort();

describe("a parent with children in two families", () => {
  /** Parents A and B share a child in 5B; B and C share one in 5A. */
  async function createFamilies() {
    const { school, teacher, schoolClass, students, guardians } = await createClassroom();
    const secondClass = await school.addClass("5A", { class_teacher_id: teacher.id });
    const secondChild = await school.addStudent(secondClass, "Zoe Lund");
    const parentB = await school.addGuardian(students[0], "Omar Haddad");
    const parentBRows = [
      parentB,
      await school.addGuardian(secondChild, "Omar Haddad", { email: parentB.email }),
    ];
    return {
      teacher,
      classes: [schoolClass, secondClass],
      parentA: guardians[0],
      parentB,
      parentBRows,
      parentC: await school.addGuardian(secondChild, "Ingrid Lund"),
    };
  }

  test("sees both children, while each co-parent sees only their own", async () => {
    const { teacher, classes, parentA, parentB, parentC } = await createFamilies();
    for (const schoolClass of classes) {
      for (const createPost of [createEntry, createActivity, createBroadcast])
        await createPost(teacher, schoolClass);
    }

    for (const path of [
      "/parent/children",
      "/parent/diary",
      "/parent/activities",
      "/parent/broadcasts",
    ]) {
      const listLabels = async (parent) =>
        (await listFieldValues(parent, path, "class_label")).sort();
      assert.deepEqual(
        await Promise.all([parentA, parentB, parentC].map(listLabels)),
        [["5B"], ["5A", "5B"], ["5A"]],
        path,
      );
    }
  });

  test("has chats that neither co-parent can see", async () => {
    const { teacher, parentA, parentBRows, parentC } = await createFamilies();
    for (const guardian of parentBRows) {
      const thread = await createThread(teacher, guardian);
      await sendStaffMessage(teacher, thread);
      for (const coParent of [parentA, parentC]) {
        assertStatus(await coParent.client.get(`/parent/threads/${thread.id}/messages`), 404);
        assert.deepEqual(await listFieldValues(coParent, "/parent/threads", "id"), []);
        assert.deepEqual(await listTitles(coParent, "/parent/notifications"), []);
      }
    }
  });

  test("must say which child a new thread is about", async () => {
    const { parentB } = await createFamilies();
    assertInvalidFields(await parentB.client.post("/parent/threads", {}), "guardian_id");
  });
});

describe("a parent of twins", () => {
  async function createTwins() {
    const classroom = await createClassroom();
    const { school, schoolClass, guardians } = classroom;
    await school.addGuardian(await school.addStudent(schoolClass, "Samir Haddad"), "Farah Haddad", {
      email: guardians[0].email,
    });
    return { ...classroom, parent: guardians[0] };
  }

  test("counts twice, and one opening marks both rows", async () => {
    const { teacher, schoolClass, parent } = await createTwins();
    const entry = await createEntry(teacher, schoolClass);
    await parent.client.create(`/parent/diary/${entry.id}/seen`);
    assertProperties(await teacher.client.read(`/diary/${entry.id}`), {
      seen_count: 2,
      guardian_count: 2,
    });
  });

  test("gets each post and each push once", async () => {
    const { teacher, schoolClass, parent } = await createTwins();
    const listPushes = await registerPushDevice(server, parent);
    const entry = await createEntry(teacher, schoolClass);
    await teacher.client.create(`/diary/${entry.id}/remind`);
    await createActivity(teacher, schoolClass);
    await createBroadcast(teacher, schoolClass);

    assert.deepEqual(
      (await listPushes()).map(({ kind }) => kind),
      ["diary", "reminder", "activity", "broadcast"],
    );
    for (const path of ["/parent/diary", "/parent/activities", "/parent/broadcasts"])
      assert.equal((await listTitles(parent, path)).length, 1, path);
  });
});

describe("a parent whose child moved to the class after it posted", () => {
  async function createMovedChild() {
    const classroom = await createClassroom();
    const { school, admin, teacher, students, guardians } = classroom;
    const newClass = await school.addClass("5A", { class_teacher_id: teacher.id });
    await admin.client.requestBody("PATCH", `/admin/students/${students[0].id}`, {
      class_id: newClass.id,
      effective_on: "2027-01-12",
    });
    return { ...classroom, newClass, parent: guardians[0] };
  }

  test("sees only the earlier homework that is still due", async () => {
    const { teacher, newClass, parent } = await createMovedChild();
    await createEntry(teacher, newClass, { title: "Overdue", due_date: TEST_TODAY });
    await createEntry(teacher, newClass, { title: "Still due", due_date: "2027-01-12" });
    await createEntry(teacher, newClass, { title: "Earlier note", type: "note" });
    await server.advanceTime(DAY_MS);
    await createEntry(teacher, newClass, { title: "First day", type: "note" });

    assert.deepEqual(await listTitles(parent, "/parent/diary"), ["First day", "Still due"]);
  });

  test("sees only the earlier events that are upcoming", async () => {
    const { teacher, newClass, parent } = await createMovedChild();
    await createActivity(teacher, newClass, { title: "Past", starts_at: TEST_START_TIME });
    await createActivity(teacher, newClass, { title: "Upcoming" });
    await server.advanceTime(DAY_MS);
    assert.deepEqual(await listTitles(parent, "/parent/activities"), ["Upcoming"]);
  });

  test("keeps earlier school broadcasts but sees neither class's", async () => {
    const { admin, teacher, schoolClass, newClass, parent } = await createMovedChild();
    await createBroadcast(admin, null, { title: "School" });
    await createBroadcast(teacher, schoolClass);
    await createBroadcast(teacher, newClass);
    await server.advanceTime(DAY_MS);
    assert.deepEqual(await listTitles(parent, "/parent/broadcasts"), ["School"]);
  });
});

test("one account lists its children in different schools", async () => {
  const { guardians } = await createClassroom();
  const { school, students } = await createTestClassroom(server, {
    studentCount: 1,
    name: "Hillside",
  });
  await school.addGuardian(students[0], "Farah Haddad", { email: guardians[0].email });
  assert.deepEqual(
    (await listFieldValues(guardians[0], "/parent/children", "school_name")).sort(),
    ["Hillside", "Oakfield Primary"],
  );
});

test("a parent's entry holds nothing about other families", async () => {
  const { teacher, schoolClass, students, guardians } = await createTestClassroom(server);
  const entry = await createEntry(teacher, schoolClass);
  await guardians[1].client.create(`/parent/diary/${entry.id}/ack`);

  const { items } = await guardians[0].client.read("/parent/diary");
  assertProperties(items[0], {
    student_ids: [students[0].id],
    seen_at: null,
    ack_at: null,
    seen_count: undefined,
    guardian_count: undefined,
  });
});
