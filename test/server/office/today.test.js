import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  buildMarks,
  buildRegisterKey,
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

const createClassroom = (studentCount = 1) => createTestClassroom(server, { studentCount });
const readToday = ({ admin }) => admin.client.read("/admin/today");

const saveStatuses = ({ teacher, schoolClass, students }, statuses, keyOptions) =>
  saveRegister(teacher, buildRegisterKey(schoolClass, keyOptions), buildMarks(students, statuses));

async function listUnsaved(classroom) {
  const { unsaved_registers: registers } = await readToday(classroom);
  return registers.map((register) => [
    register.class_label,
    register.subject,
    register.teacher_name,
  ]);
}

describe("unsaved registers", () => {
  test("are listed with their teachers until they are saved", async () => {
    const classroom = await createClassroom();
    const { school, schoolClass } = classroom;
    const mathsTeacher = await school.addStaff("Tomas Dvorak");
    await school.addPeriod(schoolClass, mathsTeacher);
    await school.addPeriod(schoolClass, mathsTeacher, { weekday: 2 });
    await school.addClass("No students");
    const maths = ["5B", "Maths", "Tomas Dvorak"];

    assert.deepEqual(await listUnsaved(classroom), [["5B", null, "Maya Okafor"], maths]);
    await saveStatuses(classroom, []);
    assert.deepEqual(await listUnsaved(classroom), [maths]);
  });

  test("leave out the class teacher's own periods, as Home does", async () => {
    const classroom = await createClassroom();
    await classroom.school.addPeriod(classroom.schoolClass, classroom.teacher);

    assert.deepEqual(await listUnsaved(classroom), [["5B", null, "Maya Okafor"]]);
  });

  test("include the day register of a class whose teacher has left", async () => {
    const classroom = await createClassroom();
    const { school, admin, teacher, schoolClass } = classroom;
    await school.addPeriod(schoolClass, teacher, { weekday: 2 });
    await saveStatuses(classroom, [], { date: "2027-01-08" });
    await admin.client.delete(`/admin/staff/${teacher.id}`);

    assert.deepEqual(await listUnsaved(classroom), [["5B", null, null]]);
  });

  test("include only the periods of a teaching group", async () => {
    const school = await createTestSchool(server);
    const group = await school.addClass("Set 1");
    await school.addStudent(group, "Amir Haddad");
    await school.addPeriod(group, school.admin);

    assert.deepEqual(await listUnsaved(school), [["Set 1", "Maths", "Ada Lindqvist"]]);
  });
});

describe("students", () => {
  test("are listed when absent or late in any of today's registers", async () => {
    const classroom = await createClassroom(3);
    const period = await classroom.school.addPeriod(classroom.schoolClass, classroom.teacher);
    await saveStatuses(classroom, ["absent", "absent", "absent"], { date: "2027-01-08" });
    await saveStatuses(classroom, ["late", "present", "excused"]);
    await saveStatuses(classroom, ["present", "absent"], { period });

    const { students, totals } = await readToday(classroom);

    assert.deepEqual(
      students.flatMap(({ full_name, marks }) =>
        marks.map((mark) => [full_name, mark.status, mark.subject]),
      ),
      [
        ["Amir Haddad", "late", null],
        ["Bea Ortega", "absent", "Maths"],
      ],
    );
    assert.deepEqual(totals, { present: 1, absent: 0, late: 1, excused: 1 });
  });

  test("have their guardians' numbers, except a restricted guardian's, even through a twin", async () => {
    const classroom = await createClassroom(2);
    const { school, admin, students, guardians } = classroom;
    await admin.client.patch(`/admin/guardians/${guardians[0].id}`, { phone: "07700 900111" });
    const father = { phone: "07700 900222", email: `${school.id}@family.example` };
    await school.addGuardian(students[0], "Karim Haddad", father);
    await school.addGuardian(students[1], "Karim Haddad", { ...father, restricted: true });
    await saveStatuses(classroom, ["absent", "absent"]);

    const contacts = (await readToday(classroom)).students.flatMap((student) => student.guardians);

    assert.deepEqual(
      contacts.map(({ name, phone, restricted }) => [name, phone, restricted]),
      [
        ["Farah Haddad", "07700 900111", false],
        ["Karim Haddad", null, true],
        ["Lucia Ortega", null, false],
        ["Karim Haddad", null, true],
      ],
    );
  });

  test("are shown to no teacher and no other school", async () => {
    const classroom = await createClassroom();
    await saveStatuses(classroom, ["absent"]);

    assertStatus(await classroom.teacher.client.get("/admin/today"), 403);
    assertProperties(await readToday(await createTestSchool(server)), {
      students: [],
      unsaved_registers: [],
    });
  });
});

describe("closed days", () => {
  const SNOW_DAY = { name: "Snow day", starts_on: TEST_TODAY, ends_on: TEST_TODAY };
  const createClosure = ({ admin }, fields) =>
    admin.client.create("/admin/closed-days", { ...SNOW_DAY, ...fields });

  async function assertNoRegisterDue(classroom) {
    const home = await classroom.teacher.client.read("/me/home");
    assert.equal(home.classes[0].attendance_status, null);
    assertProperties(await readToday(classroom), { is_school_day: false, unsaved_registers: [] });
  }

  test("Home and Today ask for no register during a closure", async () => {
    const classroom = await createClassroom();
    await createClosure(classroom);

    await assertNoRegisterDue(classroom);
    assert.equal((await readToday(classroom)).closure_name, "Snow day");
  });

  test("Home and Today ask for no register on a weekday that is not a school day", async () => {
    const classroom = await createClassroom();
    await classroom.admin.client.patch("/admin/school", { school_days: [2, 3, 4] });

    await assertNoRegisterDue(classroom);
  });

  test("a register can still be taken", async () => {
    const classroom = await createClassroom();
    await createClosure(classroom);
    await saveStatuses(classroom, ["absent"]);

    assert.equal((await readToday(classroom)).students.length, 1);
  });

  test("deleting a closure makes the registers due again", async () => {
    const classroom = await createClassroom();
    const { id } = await createClosure(classroom);
    await classroom.admin.client.delete(`/admin/closed-days/${id}`);

    assert.equal((await listUnsaved(classroom)).length, 1);
  });

  test("are listed with upcoming ones first", async () => {
    const school = await createTestSchool(server);
    const expected = ["2027-02-15", "2027-04-02", "2026-12-25", "2026-10-26"];
    for (const date of [...expected].sort())
      await createClosure(school, { starts_on: date, ends_on: date });

    assert.deepEqual(
      await listFieldValues(school.admin, "/admin/closed-days", "starts_on"),
      expected,
    );
  });

  test("cannot be changed to end before they start", async () => {
    const school = await createTestSchool(server);
    const { id } = await createClosure(school);

    assertInvalidFields(
      await school.admin.client.patch(`/admin/closed-days/${id}`, { ends_on: "2027-01-10" }),
      "ends_on",
    );
  });
});
