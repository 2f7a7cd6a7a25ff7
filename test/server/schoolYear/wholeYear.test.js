import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays, getWeekday } from "@chalkpost/rules/schoolTime.js";
import Papa from "papaparse";
import { createEntry, createThread, listFieldValues } from "../../support/apiRequests.js";
import { createTestSchool } from "../../support/fixtures.js";
import {
  endSchoolYear,
  mapToLeaving,
  mapToNewClass,
  withdrawStudent,
} from "../../support/recordRequests.js";
import { assertStatus } from "../../support/responseAssertions.js";
import { startTestServer } from "../../support/testServer.js";
import { createAttendanceLedger, readReport } from "./attendanceLedger.js";

const FIRST_DAY = "2026-09-01";
const LAST_DAY = "2027-07-16";
const HOLIDAY = { name: "Winter holiday", starts_on: "2026-12-21", ends_on: "2027-01-01" };
const WEDNESDAY = 3;
const FRIDAY = 5;

function isSchoolDay(date) {
  return getWeekday(date) <= FRIDAY && (date < HOLIDAY.starts_on || date > HOLIDAY.ends_on);
}

function toTotals(csvRow) {
  return {
    present: csvRow.Present,
    absent: csvRow.Absent,
    late: csvRow.Late,
    excused: csvRow.Excused,
  };
}

/** The test's own record of a class: who teaches it and who is in it. */
async function createClassModel(school, { label, teacherName, studentNames }) {
  const teacher = await school.addStaff(teacherName);
  const schoolClass = await school.addClass(label, { class_teacher_id: teacher.id });
  const students = [];
  for (const name of studentNames)
    students.push(await school.addStudent(schoolClass, name, { joined_on: FIRST_DAY }));
  return { teacher, schoolClass, students };
}

test("a school runs for a year, and its reports equal what was marked", async (context) => {
  const server = await startTestServer({ now: `${FIRST_DAY}T09:00Z` });
  context.after(() => server.close());
  const ledger = createAttendanceLedger();
  let today = FIRST_DAY;

  const school = await createTestSchool(server);
  const { admin } = school;
  const lower = await createClassModel(school, {
    label: "4B",
    teacherName: "Tomas Dvorak",
    studentNames: ["Eli Reid", "Freya Lund", "Gabe Mensah", "Hana Sato"],
  });
  const upper = await createClassModel(school, {
    label: "5B",
    teacherName: "Maya Okafor",
    studentNames: ["Amir Haddad", "Bea Ortega", "Chen Zhao"],
  });
  const namesById = new Map(
    [...lower.students, ...upper.students].map((student) => [student.id, student.full_name]),
  );
  const maths = await school.addPeriod(lower.schoolClass, upper.teacher, { weekday: WEDNESDAY });
  const lowerParent = await school.addGuardian(lower.students[0], "Sam Reid");
  const upperParent = await school.addGuardian(upper.students[0], "Farah Haddad");

  const updateResource = (name, { id }, changes) =>
    admin.client.requestBody("PATCH", `/admin/${name}/${id}`, changes);
  const listClassLabels = (teacher) => listFieldValues(teacher, "/me/classes", "label");

  async function setDate(date) {
    today = date;
    await server.setTime(`${date}T09:00Z`);
  }

  /** Whoever has 5B also has Wednesday's Maths in 4B. Each Friday, 4B's register is corrected. */
  async function takeRegisters(date) {
    await Promise.all([lower, upper].map((model) => ledger.takeRegister({ ...model, date })));
    if (getWeekday(date) === WEDNESDAY)
      await ledger.takeRegister({ ...lower, teacher: upper.teacher, period: maths, date });
    if (getWeekday(date) === FRIDAY) await ledger.takeRegister({ ...lower, date, revision: 2 });
  }

  /** Stops on the morning of `date`, before its registers. */
  async function runSchoolUntil(date) {
    while (today < date) {
      if (isSchoolDay(today)) await takeRegisters(today);
      await setDate(addDays(today, 1));
    }
  }

  await context.test(
    "a substitute has the teacher's classes for the week of cover only",
    async () => {
      const absentTeacher = upper.teacher;
      const substitute = await school.addStaff("Noor Brooks");
      await admin.client.create("/admin/cover", {
        covers_staff_id: absentTeacher.id,
        staff_id: substitute.id,
        starts_on: "2026-10-05",
        ends_on: "2026-10-09",
      });
      assert.deepEqual(await listClassLabels(substitute), []);

      await runSchoolUntil("2026-10-05");
      assert.deepEqual(await listClassLabels(substitute).then((labels) => labels.sort()), [
        "4B",
        "5B",
      ]);
      upper.teacher = substitute;
      await runSchoolUntil("2026-10-10");
      upper.teacher = absentTeacher;
      assert.deepEqual(await listClassLabels(substitute), []);
    },
  );

  await context.test("one student moves class and another leaves, on the dates set", async () => {
    const effectiveOn = "2026-11-11";
    const [mover, leaver] = lower.students.slice(2);
    await updateResource("students", mover, {
      class_id: upper.schoolClass.id,
      effective_on: effectiveOn,
    });
    await withdrawStudent(admin, leaver, { effective_on: effectiveOn });
    await runSchoolUntil(effectiveOn);
    lower.students = lower.students.slice(0, 2);
    upper.students = [...upper.students, mover];
    assert.deepEqual(await listFieldValues(admin, "/admin/classes", "student_count"), [2, 4]);
  });

  await context.test("Home asks for no register during the holiday", async () => {
    const getStatus = async () =>
      (await lower.teacher.client.read("/me/home")).classes[0].attendance_status;
    await admin.client.create("/admin/closed-days", HOLIDAY);
    await runSchoolUntil(HOLIDAY.starts_on);
    assert.equal(await getStatus(), null);
    await runSchoolUntil("2027-01-04");
    assert.equal(await getStatus(), "not_taken");
  });

  await context.test("a restriction closes the guardian's diary and chat", async () => {
    await runSchoolUntil("2027-02-08");
    await createEntry(upper.teacher, upper.schoolClass, {
      entry_date: today,
      due_date: "2027-09-30",
    });
    const thread = await createThread(upper.teacher, upperParent);
    assert.deepEqual(await listFieldValues(upperParent, "/parent/diary", "title"), ["Fractions"]);

    await updateResource("guardians", upperParent, { restricted: true });
    assert.deepEqual(await listFieldValues(upperParent, "/parent/diary", "title"), []);
    assertStatus(
      await upper.teacher.client.post(`/threads/${thread.id}/messages`, { text: "Hello" }),
      403,
    );
  });

  await context.test("a teacher leaves, and a successor takes their class and period", async () => {
    await runSchoolUntil("2027-04-12");
    await admin.client.requestBody("DELETE", `/admin/staff/${upper.teacher.id}`);
    assertStatus(await upper.teacher.client.get("/me/classes"), 401);
    assert.deepEqual(await listFieldValues(admin, "/admin/vacancies", "label"), ["4B", "5B"]);

    upper.teacher = await school.addStaff("Priya Nair");
    await updateResource("classes", upper.schoolClass, { class_teacher_id: upper.teacher.id });
    await updateResource("periods", maths, { teacher_id: upper.teacher.id });
    assert.deepEqual(await listFieldValues(admin, "/admin/vacancies", "label"), []);
  });

  await context.test("after the year end, only admins read last year's 5B", async () => {
    await runSchoolUntil(addDays(LAST_DAY, 1));
    const { "5B": newClass } = await endSchoolYear(admin, {
      last_day: LAST_DAY,
      staffing: "same_name",
      classes: [mapToNewClass(lower.schoolClass, "5B"), mapToLeaving(upper.schoolClass)],
    });
    await setDate("2027-09-01");
    await ledger.takeRegister({
      teacher: upper.teacher,
      schoolClass: newClass,
      students: lower.students,
      date: today,
    });
    await createEntry(upper.teacher, newClass, { title: "Welcome to 5B", entry_date: today });

    assert.deepEqual(await listFieldValues(lowerParent, "/parent/diary", "title"), [
      "Welcome to 5B",
    ]);
    assert.deepEqual(
      await listFieldValues(
        admin,
        `/admin/archived-classes/${upper.schoolClass.id}/diary`,
        "author_name",
      ),
      ["Maya Okafor"],
    );
  });

  const year = { from: FIRST_DAY, to: LAST_DAY, mode: "day" };

  await context.test(
    "the year's report counts one mark for each student and school day",
    async () => {
      const { totals } = await readReport(admin, year);
      // 51 school days with 7 students, then 168 with 6.
      assert.equal(totals.present + totals.absent + totals.late + totals.excused, 51 * 7 + 168 * 6);
    },
  );

  await context.test(
    "the spreadsheet equals the independent count by class and student",
    async () => {
      const csv = await admin.client.read("/reports/attendance/totals.csv", year);
      const { data: rows } = Papa.parse(String(csv), { header: true, dynamicTyping: true });
      for (const { id, label } of [lower.schoolClass, upper.schoolClass]) {
        const { students } = ledger.calculateReport({ ...year, class_id: id });
        const expected = Object.entries(students).map(([studentId, { totals }]) => [
          namesById.get(studentId),
          totals,
        ]);
        const actual = rows
          .filter((row) => row.Class === label)
          .map((row) => [row.Student, toTotals(row)]);
        assert.deepEqual(new Map(actual), new Map(expected));
      }
    },
  );

  const reportQueries = {
    "the year's days": year,
    "the year's periods": { ...year, mode: "period" },
    "the week of cover": { ...year, from: "2026-10-05", to: "2026-10-09" },
    "the holiday": { ...year, from: HOLIDAY.starts_on, to: HOLIDAY.ends_on },
    "the student who moved": { ...year, student_id: upper.students.at(-1).id },
    "last year's 4B": { ...year, class_id: lower.schoolClass.id },
    "last year's 5B": { ...year, class_id: upper.schoolClass.id },
    "dates in both years": { ...year, from: "2027-07-01", to: "2027-09-01" },
  };
  for (const [scope, query] of Object.entries(reportQueries)) {
    await context.test(`the report on ${scope} equals the independent count`, async () => {
      assert.deepEqual(await readReport(admin, query), ledger.calculateReport(query));
    });
  }
});
