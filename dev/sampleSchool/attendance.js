import { getWeekday } from "@chalkpost/rules/schoolTime.js";
import { hashToFraction } from "./hashToFraction.js";
import { MATHS_TEACHER_NAME, MUSIC_TEACHER_NAME } from "./people.js";

const FIRST_REGISTER_DAY = -14;
const FIRST_PERIOD_REGISTER_DAY = -5;
const UNTAKEN_CLASS_LABEL = "4B";
const FREQUENT_ABSENTEE_NAME = "Eli Reid";

// A student gets the first mark whose `threshold` exceeds their fraction for the day.
const MARKS = [
  { threshold: 0.015, status: "absent" },
  { threshold: 0.025, status: "absent", note: "Unwell, parent phoned" },
  { threshold: 0.04, status: "late" },
  { threshold: 0.05, status: "late", note: "Bus was delayed" },
  { threshold: 0.06, status: "excused", note: "Hospital appointment" },
  { threshold: 1, status: "present" },
];

function chooseMark(classLabel, studentName, day) {
  if (classLabel === "5B" && day === 0)
    return studentName === "Bea Ortega"
      ? { status: "absent", note: "Dentist, back at 1" }
      : { status: "present" };
  if (studentName === FREQUENT_ABSENTEE_NAME && day % 4 === -1) return { status: "absent" };
  return MARKS.find(({ threshold }) => hashToFraction(studentName, day) < threshold);
}

export function scheduleAttendance({ timeline, calendar, staff, classes }) {
  function scheduleRegister(schoolClass, day, period) {
    const { client } = period ? staff.get(period.teacher_name) : schoolClass.teacher;
    const registerKey = {
      class_id: schoolClass.id,
      date: calendar.getDate(day),
      ...(period ? { mode: "period", period_id: period.id } : { mode: "day" }),
    };
    timeline.schedule(calendar.getInstant(day, period?.starts ?? "08:35"), async () => {
      const register = await client.get(`/attendance?${new URLSearchParams(registerKey)}`);
      const marks = register.marks.map(({ student_id, full_name }) => {
        const { status, note } = chooseMark(schoolClass.label, full_name, day);
        return { student_id, status, note };
      });
      await client.put("/attendance", { ...registerKey, marks });
    });
  }

  // Day 0 is left incomplete, so that Home shows a done, a partial and an untaken class.
  function hasPeriodRegister(period, day) {
    if (day < FIRST_PERIOD_REGISTER_DAY || period.weekday !== getWeekday(calendar.getDate(day)))
      return false;
    if (day === 0) return period.class_label === "6A" && period.index === 2;
    return [MATHS_TEACHER_NAME, MUSIC_TEACHER_NAME].includes(period.teacher_name);
  }

  for (const schoolClass of classes.values()) {
    for (let day = FIRST_REGISTER_DAY; day <= 0; day += 1) {
      if (day < 0 || schoolClass.label !== UNTAKEN_CLASS_LABEL) scheduleRegister(schoolClass, day);
      for (const period of schoolClass.periods) {
        if (hasPeriodRegister(period, day)) scheduleRegister(schoolClass, day, period);
      }
    }
  }
}
