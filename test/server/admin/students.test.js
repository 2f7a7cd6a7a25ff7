import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { sql } from "../../../server/database/sql.js";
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
import { TEST_START_TIME, TEST_TODAY } from "../../support/testServer.js";

const server = await setUpServerSuite();

/** A school with two students in 5B and an empty 5A. The functions act on the first student. */
async function createRoster() {
  const classroom = await createTestClassroom(server, { studentCount: 2 });
  const { school, admin, students } = classroom;
  const studentPath = `/admin/students/${students[0].id}`;
  return {
    ...classroom,
    studentPath,
    otherClass: await school.addClass("5A"),
    updateStudent: (changes) => admin.client.requestBody("PATCH", studentPath, changes),
    async getStudentOn(date) {
      await server.setTime(`${date}T12:00Z`);
      return admin.client.read(studentPath);
    },
  };
}

describe("adding a student", () => {
  test("defaults to the next roll number and to joining today", async () => {
    const { admin, schoolClass } = await createRoster();
    const student = await admin.client.create("/admin/students", {
      class_id: schoolClass.id,
      full_name: "Zoe Lund",
    });
    assertProperties(student, { roll_no: 3, joined_on: TEST_TODAY, active: true });
  });

  test("a first day in the future can be postponed", async () => {
    const { school, admin, schoolClass } = await createRoster();
    const joiner = await school.addStudent(schoolClass, "Zoe Lund", { joined_on: "2027-02-01" });
    const { body } = await admin.client.patch(`/admin/students/${joiner.id}`, {
      class_id: schoolClass.id,
      effective_on: "2027-02-08",
    });
    assert.equal(body.joined_on, "2027-02-08");
  });

  test("refuses a roll number or an external id that is in use", async () => {
    const { school, admin, schoolClass } = await createRoster();
    await school.addStudent(schoolClass, "Zoe Lund", { external_id: "S-1" });
    const requestStudent = (fields) =>
      admin.client.post("/admin/students", {
        class_id: schoolClass.id,
        full_name: "Yan Li",
        ...fields,
      });

    assertInvalidFields(await requestStudent({ roll_no: 1 }), "roll_no");
    assertInvalidFields(await requestStudent({ external_id: "S-1" }), "external_id");
  });

  test("the list filters by class and by part of a name", async () => {
    const { school, admin, otherClass } = await createRoster();
    await school.addStudent(otherClass, "Zoe Lund");
    const listNames = (query) => listFieldValues(admin, "/admin/students", "full_name", query);

    assert.deepEqual(await listNames({ class_id: otherClass.id }), ["Zoe Lund"]);
    assert.deepEqual(await listNames({ search: "HADD" }), ["Amir Haddad"]);
  });
});

describe("a move", () => {
  test("applies from effective_on", async () => {
    const { schoolClass, otherClass, updateStudent, getStudentOn } = await createRoster();
    await updateStudent({ class_id: otherClass.id, effective_on: "2027-01-13" });

    assertProperties(await getStudentOn("2027-01-12"), {
      class_id: schoolClass.id,
      ends_on: "2027-01-12",
    });
    assertProperties(await getStudentOn("2027-01-13"), { class_id: otherClass.id, active: true });
  });

  test("keeps a leaving date that is already recorded", async () => {
    const { otherClass, updateStudent, getStudentOn } = await createRoster();
    await updateStudent({ active: false, effective_on: "2027-02-01" });
    await updateStudent({ class_id: otherClass.id, active: true });

    assertProperties(await getStudentOn("2027-01-31"), { class_id: otherClass.id, active: true });
    assertProperties(await getStudentOn("2027-02-01"), { active: false });
  });

  test("keeps a future joiner's first day", async () => {
    const { school, admin, schoolClass, otherClass } = await createRoster();
    const joiner = await school.addStudent(schoolClass, "Zoe Lund", { joined_on: "2027-02-01" });
    const { body } = await admin.client.patch(`/admin/students/${joiner.id}`, {
      class_id: otherClass.id,
    });
    assertProperties(body, { class_id: otherClass.id, joined_on: "2027-02-01", active: false });
  });

  test("that is planned is cancelled by choosing the present class", async () => {
    const { schoolClass, otherClass, updateStudent } = await createRoster();
    await updateStudent({ class_id: otherClass.id, effective_on: "2027-02-01" });
    assertProperties(await updateStudent({ class_id: schoolClass.id, effective_on: TEST_TODAY }), {
      roll_no: 1,
      joined_on: "2026-09-01",
      ends_on: null,
    });
  });

  test("that is planned can be postponed", async () => {
    const { otherClass, updateStudent, getStudentOn } = await createRoster();
    await updateStudent({ class_id: otherClass.id, effective_on: "2027-01-13" });
    await updateStudent({ class_id: otherClass.id, effective_on: "2027-01-20" });

    assertProperties(await getStudentOn("2027-01-19"), { class_label: "5B", active: true });
    assertProperties(await getStudentOn("2027-01-20"), { class_label: "5A", active: true });
  });

  test("that is planned shows in the new class's list and joiner_count", async () => {
    const { admin, otherClass, updateStudent } = await createRoster();
    await updateStudent({ class_id: otherClass.id, effective_on: "2027-01-12" });

    assertProperties(await admin.client.read(`/admin/classes/${otherClass.id}`), {
      student_count: 0,
      joiner_count: 1,
    });
    assert.deepEqual(
      await listFieldValues(admin, "/admin/students", "full_name", { class_id: otherClass.id }),
      ["Amir Haddad"],
    );
  });

  test("can be undone without losing the roll number or the joining date", async () => {
    const { schoolClass, otherClass, updateStudent } = await createRoster();
    await updateStudent({ class_id: otherClass.id });
    assertProperties(await updateStudent({ class_id: schoolClass.id }), {
      class_id: schoolClass.id,
      roll_no: 1,
      joined_on: "2026-09-01",
    });
  });
});

describe("a leaver", () => {
  test("is inactive from effective_on", async () => {
    const { updateStudent, getStudentOn } = await createRoster();
    await updateStudent({ active: false, effective_on: "2027-01-13" });

    assertProperties(await getStudentOn("2027-01-12"), { active: true, ends_on: "2027-01-12" });
    assertProperties(await getStudentOn("2027-01-13"), { active: false, class_label: "5B" });
  });

  test("can be given a later leaving date", async () => {
    const { updateStudent } = await createRoster();
    await updateStudent({ active: false, effective_on: "2027-02-01" });
    assertProperties(await updateStudent({ active: false, effective_on: "2027-02-08" }), {
      joined_on: "2026-09-01",
      ends_on: "2027-02-07",
    });
  });

  test("stays inactive when their name is corrected", async () => {
    const { schoolClass, updateStudent } = await createRoster();
    await updateStudent({ active: false });
    assertProperties(await updateStudent({ full_name: "Amir Hadad", class_id: schoolClass.id }), {
      active: false,
    });
  });

  test("recorded by mistake gets back their roll number and joining date", async () => {
    const { updateStudent } = await createRoster();
    await updateStudent({ active: false });
    assertProperties(await updateStudent({ active: true }), {
      active: true,
      roll_no: 1,
      joined_on: "2026-09-01",
      ends_on: null,
    });
  });

  test("who returns later joins again on that day", async () => {
    const { updateStudent } = await createRoster();
    await updateStudent({ active: false, effective_on: "2026-12-01" });
    assertProperties(await updateStudent({ active: true }), {
      active: true,
      joined_on: TEST_TODAY,
    });
  });

  test("who stays after all does not share a roll number with their successor", async () => {
    const { school, schoolClass, updateStudent } = await createRoster();
    await updateStudent({ active: false, effective_on: "2027-02-01" });
    await school.addStudent(schoolClass, "Zoe Lund", { roll_no: 1, joined_on: "2027-02-01" });
    assertProperties(await updateStudent({ active: true }), { roll_no: 3, ends_on: null });
  });
});

describe("deleting a student", () => {
  test("removes one without history", async () => {
    const { admin, students, studentPath } = await createRoster();
    assertStatus(await admin.client.delete(studentPath), 204);
    assert.deepEqual(
      await server.db.queryRows(sql`SELECT id FROM students WHERE id = ${students[0].id}`),
      [],
    );
  });

  test("archives one with marks, which keep the student's name", async () => {
    const { admin, teacher, schoolClass, students, studentPath } = await createRoster();
    const fridayKey = buildRegisterKey(schoolClass, { date: "2027-01-08" });
    await saveRegister(teacher, fridayKey, buildMarks(students, ["absent"]));
    await admin.client.delete(studentPath);

    assertStatus(await admin.client.get(studentPath), 404);
    const { marks } = await teacher.client.read("/attendance", fridayKey);
    assertProperties(marks[0], { full_name: "Amir Haddad", status: "absent" });
    assert.deepEqual(await listFieldValues(teacher, "/me/classes", "student_count"), [1]);
  });
});

describe("guardians", () => {
  test("a guardian needs no e-mail address", async () => {
    const { school, students } = await createRoster();
    assertProperties(await school.addGuardian(students[0], "Omar Haddad", { email: "" }), {
      email: null,
      parent_user_id: null,
    });
  });

  test("two guardians of one student cannot share an address", async () => {
    const { admin, guardians } = await createRoster();
    const { student_id: studentId, email } = guardians[0];
    assertInvalidFields(
      await admin.client.post("/admin/guardians", {
        student_id: studentId,
        name: "Omar",
        relation: "Father",
        email,
      }),
      "email",
    );
  });

  test("correcting the address moves access from the old account to the new one", async () => {
    const { admin, guardians } = await createRoster();
    await admin.client.patch(`/admin/guardians/${guardians[0].id}`, { email: guardians[1].email });

    assert.deepEqual(await listFieldValues(guardians[0], "/parent/children", "full_name"), []);
    assert.deepEqual(await listFieldValues(guardians[1], "/parent/children", "full_name"), [
      "Amir Haddad",
      "Bea Ortega",
    ]);
  });

  test("deleting always archives the row", async () => {
    const { admin, guardians } = await createRoster();
    await admin.client.delete(`/admin/guardians/${guardians[0].id}`);

    assert.deepEqual(await listFieldValues(admin, "/admin/guardians", "id"), [guardians[1].id]);
    const row = await server.db.queryRow(
      sql`SELECT archived_at FROM guardians WHERE id = ${guardians[0].id}`,
    );
    assert.deepEqual(row, { archived_at: new Date(TEST_START_TIME) });
  });
});
