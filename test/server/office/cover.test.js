import assert from "node:assert/strict";
import { test } from "node:test";
import {
  buildMarks,
  buildRegisterKey,
  createEntry,
  listFieldValues,
  saveRegister,
} from "../../support/apiRequests.js";
import { createTestClassroom, createTestSchool } from "../../support/fixtures.js";
import { assertInvalidFields, assertStatus } from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { TEST_TODAY } from "../../support/testServer.js";

const server = await setUpServerSuite();

const listClassLabels = (person) => listFieldValues(person, "/me/classes", "label");

/** The teacher has 5B and one period in 6A. */
async function createAbsentTeacher() {
  const classroom = await createTestClassroom(server, { studentCount: 1 });
  const { school, admin, teacher } = classroom;
  const otherClass = await school.addClass("6A");
  const period = await school.addPeriod(otherClass, teacher);
  const substitute = await school.addStaff("Noor Brooks");
  const postCover = (fields) =>
    admin.client.post("/admin/cover", {
      covers_staff_id: teacher.id,
      staff_id: substitute.id,
      starts_on: TEST_TODAY,
      ends_on: "2027-01-15",
      ...fields,
    });
  return { ...classroom, otherClass, period, substitute, postCover };
}

async function createCover(fields) {
  const fixture = await createAbsentTeacher();
  const response = await fixture.postCover(fields);
  assertStatus(response, 201);
  return { ...fixture, coverPath: `/admin/cover/${response.body.id}` };
}

test("the substitute takes the teacher's day and period registers", async () => {
  const { school, substitute, schoolClass, students, otherClass, period } = await createCover();
  const otherStudent = await school.addStudent(otherClass, "Chen Zhao");

  const registers = [
    await saveRegister(substitute, buildRegisterKey(schoolClass), buildMarks(students)),
    await saveRegister(
      substitute,
      buildRegisterKey(otherClass, { period }),
      buildMarks([otherStudent]),
    ),
  ];

  assert.deepEqual(
    registers.map((register) => register.taken_by),
    [substitute.id, substitute.id],
  );
});

test("access lasts from the first day to the end of the last", async () => {
  const { substitute } = await createCover({ starts_on: "2027-01-12" });

  assert.deepEqual(await listClassLabels(substitute), []);
  await server.setTime("2027-01-15T23:59:00Z");
  assert.deepEqual(await listClassLabels(substitute), ["5B", "6A"]);
  await server.setTime("2027-01-16T00:00:00Z");
  assert.deepEqual(await listClassLabels(substitute), []);
});

test("the list has one item for all classes, until the cover is over", async () => {
  const { admin } = await createCover();

  const { items } = await admin.client.read("/admin/cover");
  assert.deepEqual(
    items.map((cover) => cover.classes.map(({ label }) => label)),
    [["5B", "6A"]],
  );
  await server.setTime("2027-01-16T09:00:00Z");
  assert.deepEqual((await admin.client.read("/admin/cover")).items, []);
});

test("Today names the substitute for an unsaved register", async () => {
  const { admin } = await createCover();

  const today = await admin.client.read("/admin/today");

  assert.deepEqual(today.unsaved_registers[0].substitute_names, ["Noor Brooks"]);
});

test("ending a cover removes its classes at once and keeps the substitute's own", async () => {
  const { school, admin, substitute, otherClass, coverPath } = await createCover();
  await school.assignTeacher(substitute, otherClass, "subject");

  await admin.client.delete(coverPath);

  assert.deepEqual(await listClassLabels(substitute), ["6A"]);
});

test("an earlier last day applies to every class", async () => {
  const { admin, substitute, coverPath } = await createCover();

  await admin.client.patch(coverPath, { ends_on: TEST_TODAY });

  await server.setTime("2027-01-12T09:00:00Z");
  assert.deepEqual(await listClassLabels(substitute), []);
});

test("saving a cover again adds a class that the teacher has gained", async () => {
  const { school, admin, teacher, substitute, coverPath } = await createCover();
  await school.addClass("7C", { class_teacher_id: teacher.id });

  await admin.client.patch(coverPath, {});

  assert.deepEqual(await listClassLabels(substitute), ["5B", "6A", "7C"]);
});

test("invalid cover is refused at its field", async () => {
  const { admin, teacher, postCover } = await createAbsentTeacher();

  assertInvalidFields(await postCover({ staff_id: teacher.id }), "staff_id");
  assertInvalidFields(await postCover({ covers_staff_id: admin.id }), "covers_staff_id");
  assertInvalidFields(await postCover({ starts_on: "2027-01-18" }), "ends_on");
  assertInvalidFields(
    await postCover({ starts_on: "2027-01-04", ends_on: "2027-01-08" }),
    "ends_on",
  );
});

test("the same substitute cannot cover a teacher twice on one day", async () => {
  const { postCover } = await createCover();

  assertInvalidFields(
    await postCover({ starts_on: "2027-01-15", ends_on: "2027-01-20" }),
    "staff_id",
  );
  assertStatus(await postCover({ starts_on: "2027-01-16", ends_on: "2027-01-20" }), 201);
});

test("another school's cover and staff answer 404", async () => {
  const { coverPath, postCover } = await createCover();
  const { admin: otherAdmin } = await createTestSchool(server);

  assertStatus(await otherAdmin.client.delete(coverPath), 404);
  assertStatus(await postCover({ staff_id: otherAdmin.id }), 404);
});

test("cover can still be extended after one of its classes is archived", async () => {
  const { admin, teacher, otherClass } = await createCover();
  await createEntry(teacher, otherClass);
  await admin.client.requestBody("DELETE", `/admin/classes/${otherClass.id}`);

  const [coverId] = await listFieldValues(admin, "/admin/cover", "id");
  assertStatus(await admin.client.patch(`/admin/cover/${coverId}`, { ends_on: "2027-01-22" }), 200);
});
