import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { suggestClassMappings } from "@chalkpost/rules/yearEnd.js";
import pino from "pino";
import { sql } from "../../../server/database/sql.js";
import {
  buildMarks,
  buildRegisterKey,
  listFieldValues,
  saveRegister,
} from "../../support/apiRequests.js";
import { createTestClassroom } from "../../support/fixtures.js";
import {
  confirmPreview,
  endSchoolYear,
  listAuditEntries,
  mapToLeaving,
  mapToNewClass,
  mapToUnchanged,
  withdrawStudent,
} from "../../support/recordRequests.js";
import {
  assertErrorCode,
  assertInvalidFields,
  assertProperties,
  assertStatus,
} from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { TEST_TODAY } from "../../support/testServer.js";

const PATH = "/admin/year-end";
const server = await setUpServerSuite({ logger: pino({ enabled: false }) });

/** Zoe is in 4B with Tomas Dvorak; Amir and Bea are in 5B. By `input`, 4B becomes 5B and 5B leaves. */
async function createTwoYearSchool() {
  const classroom = await createTestClassroom(server, { studentCount: 2 });
  const { school, admin, schoolClass: upperClass } = classroom;
  const lowerTeacher = await school.addStaff("Tomas Dvorak");
  const lowerClass = await school.addClass("4B", { class_teacher_id: lowerTeacher.id });
  const input = {
    last_day: "2027-01-10",
    staffing: "same_name",
    classes: [mapToNewClass(lowerClass, "5B"), mapToLeaving(upperClass)],
  };
  return {
    ...classroom,
    upperClass,
    lowerClass,
    lowerTeacher,
    lowerStudent: await school.addStudent(lowerClass, "Zoe Lund", { roll_no: 7 }),
    input,
    requestPreview: (fields) => admin.client.post(`${PATH}/preview`, { ...input, ...fields }),
    endYear: (fields) => endSchoolYear(admin, { ...input, ...fields }),
    getStudent: (student) => admin.client.read(`/admin/students/${student.id}`),
    readRoster: () =>
      Promise.all(["/admin/classes", "/admin/students"].map((path) => admin.client.read(path))),
  };
}

function planMove(admin, student, schoolClass) {
  return admin.client.patch(`/admin/students/${student.id}`, {
    class_id: schoolClass.id,
    effective_on: "2027-02-01",
  });
}

test("the suggested mapping moves each year up, lets the highest leave and keeps empty classes", () => {
  const studentCounts = { Reception: 20, "1A": 0, "Year 9 Blue": 25, "10B": 30 };
  const classes = Object.entries(studentCounts).map(([label, count]) => ({
    id: label,
    label,
    student_count: count,
  }));
  assert.deepEqual(
    suggestClassMappings(classes).map(({ outcome, name }) => (outcome === "move" ? name : outcome)),
    ["", "keep", "Year 10 Blue", "leave"],
  );
});

describe("a preview", () => {
  test("lists the new classes and the leavers", async () => {
    const { requestPreview } = await createTwoYearSchool();
    const { body } = await requestPreview();
    assert.deepEqual(body.new_classes, [
      { label: "5B", source_labels: ["4B"], student_count: 1, class_teacher_name: "Maya Okafor" },
    ]);
    assert.deepEqual(body.leaving_classes[0].leaver_names, ["Amir Haddad", "Bea Ortega"]);
  });

  test("lists as a leaver a student who is due to move to a class that leaves", async () => {
    const { admin, lowerStudent, upperClass, requestPreview } = await createTwoYearSchool();
    await planMove(admin, lowerStudent, upperClass);
    const { body } = await requestPreview();
    assert.deepEqual(body.leaving_classes[0].leaver_names, [
      "Amir Haddad",
      "Bea Ortega",
      "Zoe Lund",
    ]);
  });

  test("changes nothing", async () => {
    const { requestPreview, readRoster } = await createTwoYearSchool();
    const rosterBefore = await readRoster();
    assertStatus(await requestPreview(), 200);
    assert.deepEqual(await readRoster(), rosterBefore);
  });

  test("refuses a last day in the future", async () => {
    const { requestPreview } = await createTwoYearSchool();
    assertInvalidFields(await requestPreview({ last_day: "2027-01-12" }), "last_day");
  });

  test("refuses a last day before the latest register, and suggests that register's day", async () => {
    const { admin, teacher, upperClass, students, requestPreview } = await createTwoYearSchool();
    await saveRegister(teacher, buildRegisterKey(upperClass), buildMarks(students));
    assertInvalidFields(await requestPreview(), "last_day");
    assertProperties(await admin.client.read(PATH), { suggested_last_day: TEST_TODAY });
  });

  test("refuses the name of a class that is kept", async () => {
    const { lowerClass, upperClass, requestPreview } = await createTwoYearSchool();
    const classes = [mapToUnchanged(upperClass), mapToNewClass(lowerClass, "5b")];
    assertInvalidFields(await requestPreview({ classes }), "classes.1.name");
  });

  test("refuses a mapping that does not name each open class once", async () => {
    const { lowerClass, requestPreview } = await createTwoYearSchool();
    const { schoolClass: foreignClass } = await createTestClassroom(server, { studentCount: 0 });
    for (const classes of [[lowerClass], [lowerClass, lowerClass], [lowerClass, foreignClass]])
      assertErrorCode(
        await requestPreview({ classes: classes.map(mapToLeaving) }),
        409,
        "stale_preview",
      );
  });
});

describe("a year end", () => {
  test("puts students in a new class, even when its name was in use", async () => {
    const { upperClass, lowerStudent, endYear, getStudent } = await createTwoYearSchool();
    const { "5B": newClass } = await endYear();
    assert.notEqual(newClass.id, upperClass.id);
    assertProperties(await getStudent(lowerStudent), {
      class_id: newClass.id,
      roll_no: 7,
      joined_on: TEST_TODAY,
      active: true,
    });
  });

  test("makes leavers of a class that leaves", async () => {
    const { admin, guardians, endYear } = await createTwoYearSchool();
    await endYear();
    assert.deepEqual(await listFieldValues(admin, "/admin/leavers", "full_name"), [
      "Amir Haddad",
      "Bea Ortega",
    ]);
    assert.deepEqual(await listFieldValues(guardians[0], "/parent/children", "id"), []);
  });

  test("is logged", async () => {
    const { admin, endYear } = await createTwoYearSchool();
    await endYear();
    const [{ summary }] = await listAuditEntries(admin, "year.end");
    assert.equal(summary, "Ended the school year on 10 Jan 2027: 4B became 5B, 5B left");
  });

  test("merges classes that are given one name, numbering them again", async () => {
    const { admin, lowerClass, upperClass, endYear } = await createTwoYearSchool();
    const classes = await endYear({
      classes: [mapToNewClass(lowerClass, "Oak"), mapToNewClass(upperClass, "oak")],
    });
    assert.deepEqual(
      await listFieldValues(admin, "/admin/students", "roll_no", { class_id: classes.Oak.id }),
      [1, 2, 3],
    );
  });

  test("drops a planned move between two classes that merge", async () => {
    const { admin, lowerClass, upperClass, lowerStudent, endYear, getStudent } =
      await createTwoYearSchool();
    await planMove(admin, lowerStudent, upperClass);
    await endYear({ classes: [lowerClass, upperClass].map((item) => mapToNewClass(item, "6")) });
    assertProperties(await getStudent(lowerStudent), { class_label: "6", ends_on: null });
  });

  test("leaves a kept class as it is", async () => {
    const { lowerClass, upperClass, lowerStudent, endYear, getStudent } =
      await createTwoYearSchool();
    await endYear({ classes: [mapToUnchanged(lowerClass), mapToLeaving(upperClass)] });
    assert.deepEqual(await getStudent(lowerStudent), lowerStudent);
  });

  test("carries over a planned leaving date", async () => {
    const { admin, lowerStudent, endYear, getStudent } = await createTwoYearSchool();
    await withdrawStudent(admin, lowerStudent, { effective_on: "2027-03-01" });
    await endYear();
    assertProperties(await getStudent(lowerStudent), { class_label: "5B", ends_on: "2027-02-28" });
  });

  test("carries over a planned joining date", async () => {
    const { school, lowerClass, endYear, getStudent } = await createTwoYearSchool();
    const joiner = await school.addStudent(lowerClass, "Ivo Petrov", { joined_on: "2027-03-01" });
    await endYear();
    assertProperties(await getStudent(joiner), {
      class_label: "5B",
      joined_on: "2027-03-01",
      ends_on: null,
    });
  });

  for (const [staffing, teacherNames, subjects] of [
    ["same_name", ["Maya Okafor"], ["Maths"]],
    ["same_students", ["Tomas Dvorak"], ["Music"]],
    ["none", [], []],
  ]) {
    test(`sets teachers and timetable by staffing=${staffing}`, async () => {
      const { school, admin, teacher, lowerTeacher, lowerClass, upperClass, endYear } =
        await createTwoYearSchool();
      await school.addPeriod(upperClass, teacher, { subject: "Maths" });
      await school.addPeriod(lowerClass, lowerTeacher, { subject: "Music" });
      await endYear({ staffing });
      assert.deepEqual(
        await listFieldValues(admin, "/admin/assignments", "staff_name"),
        teacherNames,
      );
      assert.deepEqual(await listFieldValues(admin, "/admin/periods", "subject"), subjects);
    });
  }

  test("changes nothing when its last statement fails", async (context) => {
    const { admin, input, readRoster } = await createTwoYearSchool();
    const rosterBefore = await readRoster();
    await server.db.execute(
      sql`ALTER TABLE audit_log ADD CONSTRAINT injected_failure CHECK (false) NOT VALID`,
    );
    context.after(() =>
      server.db.execute(sql`ALTER TABLE audit_log DROP CONSTRAINT injected_failure`),
    );

    assertStatus(await admin.client.post(PATH, await confirmPreview(admin, input)), 500);
    assert.deepEqual(await readRoster(), rosterBefore);
  });
});

describe("a year end is refused", () => {
  test("when the roster changed after the preview", async () => {
    const { school, admin, upperClass, input } = await createTwoYearSchool();
    const confirmedInput = await confirmPreview(admin, input);
    await school.addStudent(upperClass, "Ivo Petrov");
    assertErrorCode(await admin.client.post(PATH, confirmedInput), 409, "stale_preview");
  });

  test("when it differs from what was previewed", async () => {
    const { admin, input } = await createTwoYearSchool();
    const changedInput = { ...(await confirmPreview(admin, input)), staffing: "none" };
    assertErrorCode(await admin.client.post(PATH, changedInput), 409, "stale_preview");
  });

  test("when it is sent twice at once", async () => {
    const { admin, input } = await createTwoYearSchool();
    const body = await confirmPreview(admin, input);
    const responses = await Promise.all([
      admin.client.post(PATH, body),
      admin.client.post(PATH, body),
    ]);
    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
  });

  test("when it would move the new classes up again", async () => {
    const { endYear, requestPreview } = await createTwoYearSchool();
    const { "5B": newClass } = await endYear();
    const repeat = { last_day: TEST_TODAY, classes: [mapToNewClass(newClass, "6B")] };
    assertErrorCode(await requestPreview(repeat), 409, "year_already_ended");
    await server.setTime("2027-01-12T09:00Z");
    assertInvalidFields(await requestPreview(repeat), "last_day");
  });

  test("to a teacher", async () => {
    const { admin, teacher, input } = await createTwoYearSchool();
    assertStatus(await teacher.client.post(PATH, await confirmPreview(admin, input)), 403);
  });
});
