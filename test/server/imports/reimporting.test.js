import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { createTestClassroom, generateEmail } from "../../support/fixtures.js";
import { endSchoolYear, mapToNewClass } from "../../support/recordRequests.js";
import { assertProperties } from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import {
  importFile,
  listItems,
  listProblemLocations,
  listStudents,
  previewFile,
} from "./requests.js";

const server = await setUpServerSuite();

/** Class 5B has Amir Haddad, whose guardian is Farah Haddad, and Bea Ortega. */
const createClassroom = () => createTestClassroom(server, { studentCount: 2 });

const updateStudent = (admin, student, changes) =>
  admin.client.requestBody("PATCH", `/admin/students/${student.id}`, changes);

describe("matching students", () => {
  test("by ID moves a student and leaves past rosters alone", async () => {
    const { admin, teacher, schoolClass, students } = await createClassroom();
    await updateStudent(admin, students[0], { external_id: "7" });
    await importFile(admin, "ID,Name,Class\n7.0,Amir Haddad-Reid,6A");
    assert.deepEqual(await listStudents(admin), ["5B 2 Bea Ortega", "6A 1 Amir Haddad-Reid"]);
    const register = await teacher.client.read("/attendance", {
      class_id: schoolClass.id,
      date: "2027-01-08",
      mode: "day",
    });
    assert.equal(register.marks.length, 2);
  });

  test("an ID and a phone number that a spreadsheet stripped of zeros change nothing", async () => {
    const { admin } = await createClassroom();
    const header = "ID,Name,Class,Parent,Parent phone";
    await importFile(admin, `${header}\n007,Zoe Lund,5B,Ingrid Lund,07700900123`);
    const preview = await previewFile(admin, `${header}\n7,Zoe Lund,5B,Ingrid Lund,7700900123`);
    assertProperties(preview, { has_changes: false, problem_count: 0 });
  });

  test("an ID without its zeros is another student's if the name differs", async () => {
    const { admin, students } = await createClassroom();
    await updateStudent(admin, students[0], { external_id: "007" });
    const { counts } = await previewFile(admin, "ID,Name,Class\n7,Zoe Lund,5B");
    assertProperties(counts.students, { added: 1, changed: 0 });
  });

  test("by class and name lets roll numbers swap", async () => {
    const { admin } = await createClassroom();
    await importFile(admin, 'ID,Name,Class,Roll\n7,"Haddad, Amir",5b,2\n8,Bea Ortega,5B,1');
    assert.deepEqual(await listStudents(admin), ["5B 1 Bea Ortega", "5B 2 Amir Haddad"]);
  });

  test("by class and name works on the last day of a year that has been ended", async () => {
    const { admin, schoolClass } = await createClassroom();
    await endSchoolYear(admin, {
      last_day: "2027-01-11",
      staffing: "none",
      classes: [mapToNewClass(schoolClass, "6B")],
    });
    await importFile(admin, "Name,Class\nAmir Haddad,6B\nBea Ortega,6B");
    await server.setTime("2027-01-12T12:00Z");
    assert.deepEqual(await listStudents(admin), ["6B 1 Amir Haddad", "6B 2 Bea Ortega"]);
  });

  test("sets the roll number in a class that the student is due to move to", async () => {
    const { school, admin, students } = await createClassroom();
    await updateStudent(admin, students[0], {
      external_id: "7",
      class_id: (await school.addClass("5A")).id,
      effective_on: "2027-01-12",
    });
    await importFile(admin, "ID,Name,Class,Roll\n7,Amir Haddad,5A,9");
    assert.deepEqual(await listStudents(admin), ["5B 1 Amir Haddad", "5B 2 Bea Ortega"]);
    await server.setTime("2027-01-12T12:00Z");
    assert.deepEqual(await listStudents(admin), ["5A 9 Amir Haddad", "5B 2 Bea Ortega"]);
  });

  test("never gives a guardian to one of two namesakes", async () => {
    const { school, admin, schoolClass } = await createClassroom();
    await school.addStudent(schoolClass, "Amir Haddad");
    const preview = await previewFile(admin, "Name,Class,Parent\nAmir Haddad,5B,Omar Haddad");
    assert.deepEqual(listProblemLocations(preview), [["error", 2, "Name"]]);
  });

  test("adds a namesake who has another ID", async () => {
    const { admin, students } = await createClassroom();
    await updateStudent(admin, students[0], { external_id: "7" });
    await importFile(admin, "ID,Name,Class,Roll\n8,Amir Haddad,5B,1");
    assert.deepEqual(await listStudents(admin), [
      "5B 1 Amir Haddad",
      "5B 2 Bea Ortega",
      "5B 3 Amir Haddad",
    ]);
  });

  test("keeps the joining date of a student who left today and is listed again", async () => {
    const { admin, students } = await createClassroom();
    await updateStudent(admin, students[0], { active: false });
    await importFile(admin, "Name,Class\nAmir Haddad,5B");
    assertProperties((await listItems(admin, "students"))[0], {
      id: students[0].id,
      active: true,
      joined_on: "2026-09-01",
    });
  });
});

describe("leavers", () => {
  const file = "Name,Class\nBea Ortega,5B";

  test("are offered and not removed unasked", async () => {
    const { admin, students } = await createClassroom();
    const { leavers } = await importFile(admin, file);
    assert.deepEqual(leavers, [
      { id: students[0].id, full_name: "Amir Haddad", class_label: "5B" },
    ]);
    assert.equal((await listStudents(admin)).length, 2);
  });

  test("leave when ticked, unless their row was only left out", async () => {
    const { admin, students } = await createClassroom();
    await importFile(admin, file, {
      leavers: students.map((student) => student.id),
      excluded_rows: [2],
    });
    assert.deepEqual(await listStudents(admin), ["5B 2 Bea Ortega"]);
  });
});

describe("guardians", () => {
  const buildFile = (...lines) =>
    ["Name,Class,Parent,Parent email,Parent phone", ...lines].join("\n");
  const blockActions = {
    removed: (admin, { id }) => admin.client.delete(`/admin/guardians/${id}`),
    restricted: (admin, { id }) =>
      admin.client.patch(`/admin/guardians/${id}`, { restricted: true }),
  };

  test("a row that would change an address shared with a restricted guardian is held", async () => {
    const { school, admin, students, guardians } = await createClassroom();
    await blockActions.restricted(admin, guardians[0]);
    await school.addGuardian(students[1], "F. Smith", { email: guardians[0].email });
    const preview = await previewFile(
      admin,
      buildFile(`Bea Ortega,5B,F. Smith,${generateEmail()}`),
    );
    assert.deepEqual(listProblemLocations(preview), [["held", 2, "Parent email"]]);
  });

  for (const [state, blockGuardian] of Object.entries(blockActions)) {
    test(`a ${state} guardian holds every row with their name or address`, async () => {
      const { admin, guardians } = await createClassroom();
      await blockGuardian(admin, guardians[0]);
      const { email } = guardians[0];
      const preview = await previewFile(
        admin,
        buildFile(
          `Amir Haddad,5B,Farah Haddad,${email}`,
          `Zed Haddad,6A,F. Smith,${email}`,
          `Bea Ortega,5B,HADDAD Fárah,${generateEmail()}`,
        ),
      );
      assert.deepEqual(listProblemLocations(preview), [
        ["held", 2, "Parent email"],
        ["held", 3, "Parent email"],
        ["held", 4, "Parent"],
      ]);
      assertProperties(preview, { has_changes: false, leavers: [] });
    });
  }

  test("a released row is imported without the guardian", async () => {
    const { admin, guardians } = await createClassroom();
    await blockActions.removed(admin, guardians[0]);
    await importFile(admin, buildFile(`Zed Haddad,6A,Farah Haddad,${guardians[0].email}`), {
      released_rows: [2],
    });
    assertProperties((await listItems(admin, "students")).at(-1), {
      full_name: "Zed Haddad",
      guardian_count: 0,
    });
  });

  test("a changed address comes with a warning", async () => {
    const { admin } = await createClassroom();
    const preview = await previewFile(
      admin,
      buildFile(`Amir Haddad,5B,Farah Haddad,${generateEmail()}`),
    );
    assert.deepEqual(listProblemLocations(preview), [["warning", 2, "Parent email"]]);
  });

  test("a new phone number is stored, and a blank cell erases nothing", async () => {
    const { admin, guardians } = await createClassroom();
    await importFile(admin, buildFile("Amir Haddad,5B,Farah Haddad,,07700 900123"));
    const { id, email, relation } = guardians[0];
    assertProperties((await listItems(admin, "guardians"))[0], {
      id,
      email,
      relation,
      phone: "07700 900123",
    });
  });
});
