import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  applyMarks,
  countTotals,
  isDateEditable,
  matchesRoster,
} from "@chalkpost/rules/attendance.js";
import { getAttendanceStatus } from "@chalkpost/rules/attendanceStatus.js";
import { addDays } from "@chalkpost/rules/schoolTime.js";
import fc from "fast-check";
import { checkProperty } from "../support/properties.js";

const MONDAY = "2027-01-11";

describe("isDateEditable", () => {
  test("accepts today and the 7 days before it", () => {
    checkProperty(
      fc.integer({ min: 0, max: 1500 }),
      fc.integer({ min: -10, max: 3 }),
      (dayIndex, dayOffset) => {
        const today = addDays(MONDAY, dayIndex);
        assert.equal(
          isDateEditable(addDays(today, dayOffset), today),
          dayOffset >= -7 && dayOffset <= 0,
        );
      },
    );
  });
});

describe("marks", () => {
  const toMarks = (studentIds) => studentIds.map((id) => ({ student_id: id }));

  test("countTotals counts each status and skips unmarked students", () => {
    const marks = ["present", "present", "late", null].map((status) => ({ status }));
    assert.deepEqual(countTotals(marks), { present: 2, absent: 0, late: 1, excused: 0 });
  });

  test("matchesRoster accepts exactly the permutations of the roster", () => {
    checkProperty(fc.array(fc.constantFrom("a", "b", "c"), { maxLength: 3 }), (studentIds) => {
      assert.equal(
        matchesRoster(toMarks(studentIds), toMarks(["a", "b"])),
        ["ab", "ba"].includes(studentIds.join("")),
      );
    });
  });

  test("applyMarks changes only the status and note of students on the roster", () => {
    const roster = [
      { student_id: "a", full_name: "Amir" },
      { student_id: "b", full_name: "Bea" },
    ];
    const marks = ["b", "c"].map((id) => ({ student_id: id, status: "late", note: "Bus" }));
    assert.deepEqual(applyMarks(roster, marks), [
      roster[0],
      { ...roster[1], status: "late", note: "Bus" },
    ]);
  });
});

describe("getAttendanceStatus", () => {
  const PERIODS = [
    { id: "maths", weekday: 1 },
    { id: "art", weekday: 1 },
    { id: "music", weekday: 2 },
  ];
  const CALENDAR = {
    school_days: [1, 2, 3, 4, 5],
    closed_days: [{ name: "Half term", starts_on: "2027-02-15", ends_on: "2027-02-19" }],
  };
  const SATURDAY = "2027-01-16";

  function getStatus({ takesDay = true, studentCount = 20, ...options }) {
    const assignedClass = {
      takes_day_attendance: takesDay,
      student_count: studentCount,
      periods: PERIODS,
    };
    return getAttendanceStatus({
      assignedClass,
      calendar: CALENDAR,
      date: MONDAY,
      savedPeriodIds: [],
      ...options,
    });
  }

  const EXAMPLES = [
    ["a class teacher with nothing saved", {}, "not_taken"],
    ["a class teacher with the day register saved", { savedPeriodIds: [null] }, "done"],
    ["a class teacher with only periods saved", { savedPeriodIds: ["maths", "art"] }, "partial"],
    ["marking that has begun on the device", { hasUnsavedMarks: true }, "partial"],
    [
      "a subject teacher when only the day register is saved",
      { takesDay: false, savedPeriodIds: [null] },
      "not_taken",
    ],
    [
      "a subject teacher with one of two periods saved",
      { takesDay: false, savedPeriodIds: ["art"] },
      "partial",
    ],
    [
      "a subject teacher with all of today's periods saved",
      { takesDay: false, savedPeriodIds: ["maths", "art"] },
      "done",
    ],
    ["a subject teacher with no period today", { takesDay: false, date: "2027-01-13" }, null],
    ["a class with no students", { studentCount: 0 }, null],
    ["a weekend", { date: SATURDAY }, null],
    ["the last day of a closure", { date: "2027-02-19" }, null],
    ["a day register saved on a weekend", { date: SATURDAY, savedPeriodIds: [null] }, "done"],
  ];
  for (const [description, options, expectedStatus] of EXAMPLES) {
    test(`returns ${expectedStatus} for ${description}`, () => {
      assert.equal(getStatus(options), expectedStatus);
    });
  }
});
