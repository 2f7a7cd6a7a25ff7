import assert from "node:assert/strict";
import { test } from "node:test";
import {
  buildMarks,
  buildRegisterKey,
  listFieldValues,
  saveRegister,
} from "../../support/apiRequests.js";
import { createTestClassroom, createTestSchool } from "../../support/fixtures.js";
import { assertStatus } from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { TEST_TODAY } from "../../support/testServer.js";

const server = await setUpServerSuite();

const FILTER = { from: TEST_TODAY, to: TEST_TODAY, mode: "period" };
const FILTERED_PATHS = [
  "/reports/attendance",
  "/reports/registers",
  "/reports/attendance/totals.csv",
  "/reports/attendance/marks.csv",
];

const listSubjects = (person, filter) =>
  listFieldValues(person, "/reports/registers", "subject", { ...FILTER, ...filter });

/** The class teacher has saved the day and Maths, and `musicTeacher` has saved Music. */
async function createSharedClassroom() {
  const classroom = await createTestClassroom(server, { studentCount: 1 });
  const { school, teacher, schoolClass, students } = classroom;
  const musicTeacher = await school.addStaff("Tomas Dvorak");
  const maths = await school.addPeriod(schoolClass, teacher);
  const music = await school.addPeriod(schoolClass, musicTeacher, { index: 3, subject: "Music" });
  const saveMarks = (person, period) =>
    saveRegister(person, buildRegisterKey(schoolClass, { period }), buildMarks(students));
  await saveMarks(teacher);
  await saveMarks(teacher, maths);
  await saveMarks(musicTeacher, music);
  return { ...classroom, musicTeacher, music };
}

async function assertRefused(person, { admin, schoolClass, students }, status) {
  for (const path of FILTERED_PATHS) {
    assertStatus(await person.client.get(path, { ...FILTER, class_id: schoolClass.id }), status);
    assertStatus(await person.client.get(path, { ...FILTER, student_id: students[0].id }), status);
  }
  const [registerId] = await listFieldValues(admin, "/reports/registers", "id", FILTER);
  assertStatus(await person.client.get(`/reports/registers/${registerId}`), status);
  assert.deepEqual((await person.client.read("/reports/attendance", FILTER)).students, []);
}

test("an admin reads every register and a teacher only their own", async () => {
  const { admin, teacher, musicTeacher } = await createSharedClassroom();

  assert.deepEqual(await listSubjects(admin), ["Music", "Maths"]);
  assert.deepEqual(await listSubjects(teacher), ["Maths"]);
  assert.deepEqual(await listSubjects(teacher, { mode: "day" }), [null]);
  assert.deepEqual(await listSubjects(musicTeacher), ["Music"]);
  assert.deepEqual(await listSubjects(musicTeacher, { mode: "day" }), []);
});

test("a reassigned period's registers are read by its new teacher and the one who saved them", async () => {
  const { admin, teacher, musicTeacher, music } = await createSharedClassroom();
  await admin.client.patch(`/admin/periods/${music.id}`, { teacher_id: teacher.id });

  assert.deepEqual(await listSubjects(teacher), ["Music", "Maths"]);
  assert.deepEqual(await listSubjects(musicTeacher), ["Music"]);
});

test("a teacher removed from the class gets 403, even for a register that they saved", async () => {
  const classroom = await createSharedClassroom();
  const { admin, musicTeacher } = classroom;
  const { items } = await admin.client.read("/admin/assignments");
  const assignment = items.find((item) => item.staff_id === musicTeacher.id);
  await admin.client.delete(`/admin/assignments/${assignment.id}`);

  await assertRefused(musicTeacher, classroom, 403);
});

test("another school's admin gets 404", async () => {
  const otherSchool = await createTestSchool(server);
  await assertRefused(otherSchool.admin, await createSharedClassroom(), 404);
});
