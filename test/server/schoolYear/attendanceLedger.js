import { createHash } from "node:crypto";
import { buildRegisterKey, saveRegister } from "../../support/apiRequests.js";

const WEIGHTED_STATUSES = [...Array(13).fill("present"), "absent", "late", "excused"];

function pickStatus(seed) {
  const [byte] = createHash("sha256").update(seed).digest();
  return WEIGHTED_STATUSES[byte % WEIGHTED_STATUSES.length];
}

function summarizeMarks(marks) {
  const totals = { present: 0, absent: 0, late: 0, excused: 0 };
  for (const mark of marks) totals[mark.status] += 1;
  const percent =
    marks.length === 0
      ? null
      : Math.floor(((totals.present + totals.late) * 1000) / marks.length) / 10;
  return { totals, percent };
}

function summarizeMarksBy(fieldName, marks) {
  const ids = [...new Set(marks.map((mark) => mark[fieldName]))];
  return Object.fromEntries(
    ids.map((id) => [id, summarizeMarks(marks.filter((mark) => mark[fieldName] === id))]),
  );
}

/** Saves registers and keeps its own copy of what it sent, to count without any of the server's code. */
export function createAttendanceLedger() {
  const marksByRegister = new Map();

  return {
    /** A different `revision` gives the same register different marks. */
    async takeRegister({ teacher, schoolClass, students, date, period, revision = 1 }) {
      const registerKey = buildRegisterKey(schoolClass, { date, period });
      const marks = students.map((student) => ({
        student_id: student.id,
        status: pickStatus([student.full_name, date, registerKey.mode, revision].join()),
      }));
      await saveRegister(teacher, registerKey, marks);
      marksByRegister.set(
        JSON.stringify(registerKey),
        marks.map((mark) => ({ ...registerKey, ...mark })),
      );
    },

    /** `filters` are mode and, optionally, class_id and student_id. */
    calculateReport({ from, to, ...filters }) {
      const marks = [...marksByRegister.values()]
        .flat()
        .filter((mark) => from <= mark.date && mark.date <= to)
        .filter((mark) => Object.entries(filters).every(([name, value]) => mark[name] === value));
      return {
        ...summarizeMarks(marks),
        classes: summarizeMarksBy("class_id", marks),
        students: summarizeMarksBy("student_id", marks),
      };
    },
  };
}

/** The server's attendance report, in the shape of the ledger's calculateReport. */
export async function readReport(person, query) {
  const report = await person.client.read("/reports/attendance", query);
  const indexById = (rows) =>
    Object.fromEntries(rows.map(({ id, totals, percent }) => [id, { totals, percent }]));
  return {
    totals: report.totals,
    percent: report.percent,
    classes: indexById(report.classes),
    students: indexById(report.students),
  };
}
