import assert from "node:assert/strict";
import { test } from "node:test";
import { createEntry, listFieldValues } from "../../support/apiRequests.js";
import { createTestClassroom } from "../../support/fixtures.js";
import { setUpServerSuite } from "../../support/serverSuite.js";

const server = await setUpServerSuite();

const listVacancies = async (admin) => (await admin.client.read("/admin/vacancies")).items;

test("deactivating a teacher lists their class and periods, and nobody else's", async () => {
  const { school, admin, teacher, schoolClass } = await createTestClassroom(server, {
    studentCount: 0,
  });
  const otherClass = await school.addClass("10A", { class_teacher_id: admin.id });
  const period = await school.addPeriod(otherClass, teacher);
  await school.addPeriod(schoolClass, admin);
  await admin.client.requestBody("DELETE", `/admin/staff/${teacher.id}`);

  assert.deepEqual(await listVacancies(admin), [
    { id: schoolClass.id, label: "5B", needs_class_teacher: true, periods: [] },
    {
      id: otherClass.id,
      label: "10A",
      needs_class_teacher: false,
      periods: [{ id: period.id, weekday: 1, index: 2, subject: "Maths" }],
    },
  ]);
});

test("a successor fills the vacancy and reads what the leaver wrote", async () => {
  const { admin, teacher, schoolClass } = await createTestClassroom(server, { studentCount: 0 });
  await createEntry(teacher, schoolClass);
  await admin.client.requestBody("DELETE", `/admin/staff/${teacher.id}`);
  await admin.client.requestBody("PATCH", `/admin/classes/${schoolClass.id}`, {
    class_teacher_id: admin.id,
  });

  assert.deepEqual(await listVacancies(admin), []);
  assert.deepEqual(
    await listFieldValues(admin, "/diary", "author_name", { class_id: schoolClass.id }),
    ["Maya Okafor"],
  );
});
