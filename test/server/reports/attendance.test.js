import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { calculateAttendancePercent, isLowAttendance } from "@chalkpost/rules/reports.js";
import { addDays } from "@chalkpost/rules/schoolTime.js";
import Papa from "papaparse";
import {
  buildMarks,
  buildRegisterKey,
  listFieldValues,
  readAllPages,
  saveRegister,
} from "../../support/apiRequests.js";
import { createTestClassroom } from "../../support/fixtures.js";
import { assertInvalidFields, assertProperties } from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { TEST_TODAY } from "../../support/testServer.js";

const server = await setUpServerSuite();

const YEAR = { from: "2026-09-01", to: "2027-08-31" };

/** A classroom with a day register for each entry of `statusesByDate`. */
async function createMarkedClassroom(statusesByDate) {
  const classroom = await createTestClassroom(server, { studentCount: 2 });
  const { admin, teacher, schoolClass, students } = classroom;
  const saveDay = (date, marks) =>
    saveRegister(teacher, buildRegisterKey(schoolClass, { date }), marks);
  for (const [date, statuses] of Object.entries(statusesByDate))
    await saveDay(date, buildMarks(students, statuses));
  const readReport = (filter) => admin.client.read("/reports/attendance", { ...YEAR, ...filter });
  return { ...classroom, saveDay, readReport };
}

describe("the percentage", () => {
  const calculatePercent = (totals) =>
    calculateAttendancePercent({ present: 0, absent: 0, late: 0, excused: 0, ...totals });

  test("counts late as attended and excused as missed", () => {
    assert.equal(calculatePercent({ present: 4, late: 3, absent: 2, excused: 1 }), 70);
  });

  test("is low just under 90 and not at 90", () => {
    assert.equal(calculatePercent({ present: 8999, absent: 1001 }), 89.9);
    assert.deepEqual([89.9, 90, null].map(isLowAttendance), [true, false, false]);
  });
});

describe("the summary", () => {
  test("totals the marks between the dates by class, student and day", async () => {
    const { readReport } = await createMarkedClassroom({
      "2027-01-05": ["absent", "absent"],
      "2027-01-06": ["present", "late"],
      "2027-01-07": ["present", "excused"],
      "2027-01-08": ["absent", "absent"],
    });

    const report = await readReport({ from: "2027-01-06", to: "2027-01-07" });

    const expected = { totals: { present: 2, absent: 0, late: 1, excused: 1 }, percent: 75 };
    assertProperties(report, expected);
    assertProperties(report.classes[0], { label: "5B", ...expected });
    assert.deepEqual(
      report.students.map(({ full_name, percent }) => `${full_name} ${percent}`),
      ["Amir Haddad 100", "Bea Ortega 50"],
    );
    assert.deepEqual(
      report.series.map(({ starts_on, percent }) => `${starts_on} ${percent}`),
      ["2027-01-06 100", "2027-01-07 50"],
    );
  });

  test("has no percentage without marks", async () => {
    const { readReport } = await createMarkedClassroom({});
    assertProperties(await readReport(), { percent: null, series: [], classes: [], students: [] });
  });

  test("keeps day and period registers apart", async () => {
    const { school, teacher, schoolClass, students, readReport } = await createMarkedClassroom({
      [TEST_TODAY]: [],
    });
    const period = await school.addPeriod(schoolClass, teacher);
    await saveRegister(
      teacher,
      buildRegisterKey(schoolClass, { period }),
      buildMarks(students, ["absent"]),
    );

    assert.equal((await readReport()).percent, 100);
    assert.equal((await readReport({ mode: "period" })).percent, 50);
  });

  test("adds up a moved student's marks from both classes", async () => {
    const { school, admin, teacher, students, readReport } = await createMarkedClassroom({
      "2027-01-08": ["absent"],
    });
    const newClass = await school.addClass("5A", { class_teacher_id: teacher.id });
    await admin.client.patch(`/admin/students/${students[0].id}`, { class_id: newClass.id });
    await saveRegister(teacher, buildRegisterKey(newClass), buildMarks([students[0]]));

    const report = await readReport({ student_id: students[0].id });

    assertProperties(report.students[0], { class_labels: ["5A", "5B"], percent: 50 });
    assert.deepEqual(
      report.classes.map(({ percent }) => percent),
      [100, 0],
    );
  });

  test("includes an archived class and its leavers", async () => {
    const { admin, schoolClass, students, readReport } = await createMarkedClassroom({
      "2027-01-08": ["absent"],
    });
    for (const { id } of students)
      await admin.client.patch(`/admin/students/${id}`, { active: false });
    await admin.client.delete(`/admin/classes/${schoolClass.id}`);

    const report = await readReport({ class_id: schoolClass.id });

    assertProperties(report.classes[0], { archived_on: "2027-01-10", percent: 50 });
    assert.deepEqual(
      report.students.map((student) => student.has_left),
      [true, true],
    );
  });

  test("refuses dates in the wrong order", async () => {
    const { admin } = await createMarkedClassroom({});
    assertInvalidFields(
      await admin.client.get("/reports/attendance", { from: YEAR.to, to: YEAR.from }),
      "to",
    );
  });
});

describe("five weeks of registers", () => {
  const dates = Array.from({ length: 35 }, (_, index) => addDays(TEST_TODAY, index));

  async function createFiveWeeks() {
    const classroom = await createMarkedClassroom({});
    for (const date of dates) {
      await server.setTime(`${date}T09:00:00Z`);
      await classroom.saveDay(date, buildMarks(classroom.students));
    }
    return classroom;
  }

  test("are charted by week", async () => {
    const { interval, series } = await (await createFiveWeeks()).readReport();

    assert.equal(interval, "week");
    assert.equal(series.length, 5);
    assert.deepEqual([series[1].starts_on, series[1].totals.present], ["2027-01-18", 14]);
  });

  test("are listed in pages, newest first", async () => {
    const pages = await readAllPages((await createFiveWeeks()).admin, "/reports/registers", YEAR);

    assert.equal(pages.length, 2);
    assert.deepEqual(
      pages.flat().map(({ date }) => date),
      [...dates].reverse(),
    );
  });
});

test("a student's registers can be narrowed to those where they were not present", async () => {
  const { admin, students } = await createMarkedClassroom({
    "2027-01-06": ["late", "absent"],
    "2027-01-07": ["present", "absent"],
  });
  const listStatuses = (marks) =>
    listFieldValues(admin, "/reports/registers", "status", {
      ...YEAR,
      student_id: students[0].id,
      marks,
    });

  assert.deepEqual(await listStatuses("all"), ["present", "late"]);
  assert.deepEqual(await listStatuses("not_present"), ["late"]);
});

test("each revision names who saved it, when, and what changed", async () => {
  const { admin, students, saveDay } = await createMarkedClassroom({ [TEST_TODAY]: ["absent"] });
  await server.setTime("2027-01-11T09:20:00Z");
  const correction = { student_id: students[0].id, status: "late", note: "Bus" };
  await saveDay(TEST_TODAY, [correction, ...buildMarks([students[1]])]);

  const [registerId] = await listFieldValues(admin, "/reports/registers", "id", YEAR);
  const { revisions } = await admin.client.read(`/reports/registers/${registerId}`);

  const change = { ...correction, full_name: "Amir Haddad" };
  assertProperties(revisions[0], {
    saved_at: "2027-01-11T09:20:00.000Z",
    saved_by_name: "Maya Okafor",
    changes: [{ ...change, previous_status: "absent" }],
  });
  assert.deepEqual(revisions[1].changes, [
    { ...change, previous_status: null, status: "absent", note: null },
  ]);
});

describe("CSV files", () => {
  const parseCsv = (bytes) => Papa.parse(bytes.toString()).data;

  test("the totals have a byte-order mark and one row for each student", async () => {
    const { admin } = await createMarkedClassroom({
      "2027-01-07": ["late", "absent"],
      "2027-01-08": [],
    });

    const bytes = await admin.client.read("/reports/attendance/totals.csv", YEAR);

    assert.equal(bytes.subarray(0, 3).toString("hex"), "efbbbf");
    assert.deepEqual(parseCsv(bytes), [
      ["Class", "Student", "Student ID", "Present", "Absent", "Late", "Excused", "Attendance %"],
      ["5B", "Amir Haddad", "", "1", "0", "1", "0", "100"],
      ["5B", "Bea Ortega", "", "1", "1", "0", "0", "50"],
    ]);
  });

  test("typed names and notes stay text", async () => {
    const { admin, students, saveDay } = await createMarkedClassroom({});
    const studentId = students[0].id;
    await admin.client.patch(`/admin/students/${studentId}`, { full_name: '@Zoë "Z", Ng' });
    await saveDay(TEST_TODAY, [
      { student_id: studentId, status: "late", note: "=1+1\nBus" },
      ...buildMarks([students[1]]),
    ]);

    const bytes = await admin.client.read("/reports/attendance/marks.csv", {
      ...YEAR,
      student_id: studentId,
    });

    assert.deepEqual(parseCsv(bytes).slice(1), [
      [TEST_TODAY, "", "", "5B", `'@Zoë "Z", Ng`, "", "late", "'=1+1\nBus"],
    ]);
  });

  for (const [note, expectedCell] of [
    ["007", `"'007"`],
    ["1/2", `"'1/2"`],
    ["123456789012", `"'123456789012"`],
    ["Bus;=1+1", '"Bus;=1+1"'],
    ["12", "12"],
  ]) {
    test(`the text ${note} is written as ${expectedCell}`, async () => {
      const { admin, schoolClass, students, saveDay } = await createMarkedClassroom({});
      await saveDay(
        TEST_TODAY,
        buildMarks(students).map((mark) => ({ ...mark, note })),
      );
      const query = { ...YEAR, class_id: schoolClass.id };
      const bytes = await admin.client.read("/reports/attendance/marks.csv", query);
      assert.equal(bytes.toString().split(",").at(-1), expectedCell);
    });
  }

  test("the marks need a class or a student", async () => {
    const { admin } = await createMarkedClassroom({});
    assertInvalidFields(await admin.client.get("/reports/attendance/marks.csv", YEAR), "class_id");
  });
});
