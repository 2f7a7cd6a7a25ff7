import assert from "node:assert/strict";
import { test } from "node:test";
import {
  buildMarks,
  buildRegisterKey,
  listFieldValues,
  saveRegister,
} from "../../support/apiRequests.js";
import { createTestClassroom } from "../../support/fixtures.js";
import {
  assertInvalidFields,
  assertProperties,
  assertStatus,
} from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";

const server = await setUpServerSuite();

/** A Monday Maths period of a subject teacher. `requestSave` marks the only student absent. */
async function createPeriod() {
  const classroom = await createTestClassroom(server, { studentCount: 1 });
  const { school, schoolClass, students } = classroom;
  const subjectTeacher = await school.addStaff("Tom Reid");
  const period = await school.addPeriod(schoolClass, subjectTeacher);
  return {
    ...classroom,
    subjectTeacher,
    periodPath: `/admin/periods/${period.id}`,
    dayKey: buildRegisterKey(schoolClass),
    periodKey: buildRegisterKey(schoolClass, { period }),
    requestSave: (person, key) =>
      person.client.put("/attendance", { ...key, marks: buildMarks(students, ["absent"]) }),
  };
}

test("only the class teacher takes the day register", async () => {
  const { admin, teacher, subjectTeacher, dayKey, requestSave } = await createPeriod();
  assertStatus(await requestSave(subjectTeacher, dayKey), 403);
  assertStatus(await requestSave(admin, dayKey), 403);
  assertStatus(await requestSave(teacher, dayKey), 200);
});

test("only the period's teacher takes its register", async () => {
  const { teacher, subjectTeacher, periodKey, requestSave } = await createPeriod();
  assert.equal((await teacher.client.read("/attendance", periodKey)).editable, false);
  assertStatus(await requestSave(teacher, periodKey), 403);
  assertStatus(await requestSave(subjectTeacher, periodKey), 200);
});

test("a period can be taken only on its weekday", async () => {
  const { subjectTeacher, periodKey, requestSave } = await createPeriod();
  assertInvalidFields(
    await requestSave(subjectTeacher, { ...periodKey, date: "2027-01-08" }),
    "period_id",
  );
  assertStatus(await requestSave(subjectTeacher, { ...periodKey, date: "2027-01-04" }), 200);
});

test("a period of another class answers 404", async () => {
  const { school, subjectTeacher, periodKey, requestSave } = await createPeriod();
  const otherPeriod = await school.addPeriod(await school.addClass("5A"), subjectTeacher);
  assertStatus(await requestSave(subjectTeacher, { ...periodKey, period_id: otherPeriod.id }), 404);
});

test("day and period registers do not change each other", async () => {
  const { teacher, subjectTeacher, students, dayKey, periodKey, requestSave } =
    await createPeriod();
  const getStatus = async (key) => (await teacher.client.read("/attendance", key)).marks[0].status;

  await saveRegister(teacher, dayKey, buildMarks(students));
  assert.equal(await getStatus(periodKey), null);
  await requestSave(subjectTeacher, periodKey);
  assert.deepEqual([await getStatus(dayKey), await getStatus(periodKey)], ["present", "absent"]);
});

test("a taken period that is moved and then deleted stays readable with its subject and refuses saves", async () => {
  const { admin, subjectTeacher, periodPath, periodKey, requestSave } = await createPeriod();
  const { body: register } = await requestSave(subjectTeacher, periodKey);

  async function assertReadOnly() {
    assertProperties(await subjectTeacher.client.read("/attendance", periodKey), {
      subject: "Maths",
      marks: register.marks,
      editable: false,
    });
    assert.deepEqual(
      await listFieldValues(subjectTeacher, "/attendance/sessions", "subject", periodKey),
      ["Maths"],
    );
    assertInvalidFields(await requestSave(subjectTeacher, periodKey), "period_id");
  }

  await admin.client.patch(periodPath, { weekday: 2, subject: "Algebra" });
  await assertReadOnly();
  await admin.client.delete(periodPath);
  await assertReadOnly();
});

test("a save for a period that was deleted before any register says so", async () => {
  const { admin, subjectTeacher, periodPath, periodKey, requestSave } = await createPeriod();
  await admin.client.delete(periodPath);
  const response = await requestSave(subjectTeacher, periodKey);

  assertStatus(response, 404);
  assert.equal(response.body.error.message, "That period is no longer on the timetable");
});
