import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { sql } from "../../../server/database/sql.js";
import {
  buildMarks,
  buildRegisterKey,
  createEntry,
  listFieldValues,
  saveRegister,
} from "../../support/apiRequests.js";
import { createTestClassroom, createTestSchool } from "../../support/fixtures.js";
import {
  assertInvalidFields,
  assertProperties,
  assertStatus,
} from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { TEST_TODAY } from "../../support/testServer.js";

const server = await setUpServerSuite();

async function createClassroom(studentCount = 0) {
  const classroom = await createTestClassroom(server, { studentCount });
  return { ...classroom, classPath: `/admin/classes/${classroom.schoolClass.id}` };
}

describe("class names", () => {
  test("the list is ordered by label, with numbers compared by value", async () => {
    const school = await createTestSchool(server);
    await school.addClass("10", { section: "A" });
    await school.addClass("9B");
    assert.deepEqual(await listFieldValues(school.admin, "/admin/classes", "label"), ["9B", "10A"]);
  });

  test("two classes cannot have the same label", async () => {
    const { admin } = await createClassroom();
    assertInvalidFields(
      await admin.client.post("/admin/classes", { name: "5", section: "b" }),
      "name",
    );
  });
});

describe("deleting a class", () => {
  const findClassRow = ({ id }) =>
    server.db.queryRow(sql`SELECT archived_on FROM classes WHERE id = ${id}`);

  test("is refused while it has students", async () => {
    const { admin, classPath } = await createClassroom(1);
    const response = await admin.client.delete(classPath);
    assertStatus(response, 422);
    assert.match(response.body.error.message, /^5B still has students/);
  });

  test("removes a class without history, along with its periods", async () => {
    const { school, admin, teacher, schoolClass, classPath } = await createClassroom();
    await school.addPeriod(schoolClass, teacher);

    assertStatus(await admin.client.delete(classPath), 204);
    assert.equal(await findClassRow(schoolClass), undefined);
    assert.deepEqual(await listFieldValues(admin, "/admin/periods", "id"), []);
  });

  test("archives a class with history and frees its name", async () => {
    const { admin, teacher, schoolClass, classPath } = await createClassroom();
    await createEntry(teacher, schoolClass);

    assertStatus(await admin.client.delete(classPath), 204);
    assert.deepEqual(await findClassRow(schoolClass), { archived_on: TEST_TODAY });
    assert.deepEqual(await listFieldValues(teacher, "/me/classes", "id"), []);
    assertStatus(await admin.client.post("/admin/classes", { name: "5B" }), 201);
  });

  test("an archived class takes no students", async () => {
    const { admin, teacher, schoolClass, classPath } = await createClassroom();
    await createEntry(teacher, schoolClass);
    await admin.client.delete(classPath);
    assertInvalidFields(
      await admin.client.post("/admin/students", {
        class_id: schoolClass.id,
        full_name: "Zoe Lund",
      }),
      "class_id",
    );
  });
});

describe("the class teacher", () => {
  test("class_teacher_id follows the assignment with role class", async () => {
    const { school, teacher } = await createClassroom();
    const newClass = await school.addClass("6A");
    const getClassTeacherId = async () =>
      (await school.admin.client.read(`/admin/classes/${newClass.id}`)).class_teacher_id;

    const assignment = await school.assignTeacher(teacher, newClass, "class");
    assert.equal(await getClassTeacherId(), teacher.id);
    await school.admin.client.patch(`/admin/assignments/${assignment.id}`, { role: "subject" });
    assert.equal(await getClassTeacherId(), null);
  });

  test("a second assignment with role class is refused", async () => {
    const { admin, schoolClass } = await createClassroom();
    assertInvalidFields(
      await admin.client.post("/admin/assignments", {
        staff_id: admin.id,
        class_id: schoolClass.id,
        role: "class",
      }),
      "role",
    );
  });

  test("a replaced class teacher loses the class", async () => {
    const { admin, teacher, classPath } = await createClassroom();
    await admin.client.patch(classPath, { class_teacher_id: admin.id });
    assert.deepEqual(await listFieldValues(admin, "/me/classes", "role"), ["class"]);
    assert.deepEqual(await listFieldValues(teacher, "/me/classes", "role"), []);
  });

  test("a replaced class teacher who has a period stays as a subject teacher", async () => {
    const { school, admin, teacher, schoolClass, classPath } = await createClassroom();
    await school.addPeriod(schoolClass, teacher);
    await admin.client.patch(classPath, { class_teacher_id: admin.id });
    assert.deepEqual(await listFieldValues(teacher, "/me/classes", "role"), ["subject"]);
  });

  test("a teacher of another school cannot be named", async () => {
    const { admin, classPath } = await createClassroom();
    const otherSchool = await createTestSchool(server);
    assertStatus(
      await admin.client.patch(classPath, { class_teacher_id: otherSchool.admin.id }),
      404,
    );
  });
});

describe("periods", () => {
  test("naming a teacher assigns them to the class and offers them only their own periods", async () => {
    const { school, teacher, schoolClass } = await createClassroom();
    const artTeacher = await school.addStaff("Tom Reid");
    await school.addPeriod(schoolClass, teacher);
    await school.addPeriod(schoolClass, artTeacher, { index: 3, subject: "Art" });

    const { items } = await artTeacher.client.read("/me/classes");
    assertProperties(items[0], {
      id: schoolClass.id,
      role: "subject",
      takes_day_attendance: false,
    });
    assert.deepEqual(
      items[0].periods.map(({ subject }) => subject),
      ["Art"],
    );
  });

  test("a class has one period for each weekday and index", async () => {
    const { school, admin, teacher, schoolClass } = await createClassroom();
    const period = await school.addPeriod(schoolClass, teacher);
    assertInvalidFields(await admin.client.post("/admin/periods", period), "index");
    assertStatus(await admin.client.post("/admin/periods", { ...period, weekday: 2 }), 201);
  });

  test("removing the teacher's assignment leaves the period vacant", async () => {
    const { school, admin, teacher, schoolClass } = await createClassroom();
    await school.addPeriod(schoolClass, teacher);
    const [assignmentId] = await listFieldValues(admin, "/admin/assignments", "id");

    await admin.client.delete(`/admin/assignments/${assignmentId}`);
    assert.deepEqual(await listFieldValues(admin, "/admin/periods", "teacher_id"), [null]);
  });

  test("deleting a period that has a register frees its slot", async () => {
    const { school, admin, teacher, schoolClass, students } = await createClassroom(1);
    const period = await school.addPeriod(schoolClass, teacher);
    await saveRegister(teacher, buildRegisterKey(schoolClass, { period }), buildMarks(students));

    await admin.client.delete(`/admin/periods/${period.id}`);
    await school.addPeriod(schoolClass, teacher, { subject: "Art" });
    assert.deepEqual(await listFieldValues(admin, "/admin/periods", "subject"), ["Art"]);
  });
});
