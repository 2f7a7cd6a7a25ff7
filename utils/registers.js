import { applyMarks, ATTENDANCE_STATUSES, indexMarks } from "@/rules/attendance";
import { isDateInRange } from "@/rules/roster";
import { joinDetails } from "@/utils/formatText";

/** Stands for the day register wherever a period's id stands for that period's register. */
export const DAY_MODE = "day";

/** Whether a draft or an outbox item holds a register. */
export function isRegisterRecord({ kind }) {
  return kind === "register";
}

export function createRegisterKey(classId, date, periodId) {
  return { class_id: classId, date, mode: periodId ? "period" : "day", period_id: periodId };
}

/** The id of a register's draft and of its outbox item. */
export function getRegisterId({ class_id: classId, date, period_id: periodId }) {
  return `register:${classId}:${date}:${periodId ?? DAY_MODE}`;
}

/** The register for `date` as far as the stored roster can tell, for use without a connection. */
export function buildBlankRegister(roster, date) {
  const marks = roster.enrolments
    .filter((enrolment) => isDateInRange(date, enrolment))
    .map(({ student_id, full_name, roll_no }) => ({
      student_id,
      full_name,
      roll_no,
      status: null,
      note: null,
    }));
  return { saved_at: null, marks };
}

/** Whether a register's query shows it as not taken without a current answer from the server. */
export function isUnconfirmedBlank({ data, status, fetchStatus }, isOffline) {
  return !data?.saved_at && (isOffline || status !== "success" || fetchStatus !== "idle");
}

/** `marks` under `edits`, which is `{ [studentId]: { status?, note? } }`. */
export function applyEdits(marks, edits = {}) {
  return marks.map((mark) => ({ ...mark, ...edits[mark.student_id] }));
}

/** The server's marks, under those of a queued save. */
export function getSavedMarks(register, queuedItem) {
  return applyMarks(register.marks, queuedItem?.payload.marks ?? []);
}

/** The marks of `studentIds`, in the shape of `edits`. */
export function pickMarks(marks, studentIds) {
  const marksByStudentId = indexMarks(marks);
  return Object.fromEntries(
    studentIds.map((studentId) => {
      const { status = null, note = null } = marksByStudentId.get(studentId) ?? {};
      return [studentId, { status, note }];
    }),
  );
}

export function hasChangedMarks(marks, edits) {
  const marksByStudentId = indexMarks(marks);
  return Object.entries(edits).some(([studentId, edit]) =>
    Object.entries(edit).some(
      ([field, value]) => value !== marksByStudentId.get(studentId)?.[field],
    ),
  );
}

export function formatTotals(totals) {
  return joinDetails(
    ...ATTENDANCE_STATUSES.filter((status) => totals[status] > 0).map(
      (status) => `${totals[status]} ${status}`,
    ),
  );
}

export function formatRegisterName({ period_index: periodIndex, subject }) {
  return subject ? `P${periodIndex} ${subject}` : "Day register";
}
