import assert from "node:assert/strict";
import { applyMarks, indexMarks } from "../../../../rules/attendance.js";
import { saveRegister } from "../../../support/apiRequests.js";
import { registers } from "./appModules.js";

const formatMark = ({ status, note }) => `${status} (${note})`;

/**
 * Saves one register from `phone` and from another device, and tracks the marks that each student
 * may end with. Every edit carries a unique note, so a lost or reordered save cannot go unnoticed.
 */
export function createRegisterModel({ phone, teacher, registerKey }) {
  const allowedMarksByStudentId = new Map();
  const otherDeviceMarksByStudentId = new Map();
  let editCount = 0;
  let hasCacheBeenCleared = false;
  let mayConflict = false;

  const readServerMarks = async () =>
    (await teacher.client.read("/attendance", { ...registerKey, period_id: "" })).marks;
  const findQueuedItem = () =>
    phone.listUnsentItems().find(({ id }) => id === registers.getRegisterId(registerKey));

  function expectMarks(marks) {
    for (const mark of marks) allowedMarksByStudentId.set(mark.student_id, [formatMark(mark)]);
  }

  function allowMarks(marks) {
    for (const mark of marks) allowedMarksByStudentId.get(mark.student_id)?.push(formatMark(mark));
  }

  /** Edits the student at `studentIndex` and every student without a status. */
  function buildEdits(marks, { studentIndex, status }) {
    editCount += 1;
    return marks
      .filter((mark, index) => index === studentIndex || !mark.status)
      .map(({ student_id }) => ({ student_id, status, note: `edit ${editCount}` }));
  }

  return {
    findQueuedItem,

    recordClearedCache() {
      hasCacheBeenCleared = true;
    },

    /** `conflictChoice` is "local" or "remote", for each student that the teacher is asked about. */
    async saveOnPhone({ conflictChoice, ...edit }) {
      const register = await phone.loadRegister(registerKey);
      const queuedItem = findQueuedItem();
      const shownMarks = registers.getSavedMarks(register, queuedItem);
      const conflicts = queuedItem?.payload.conflicts ?? [];
      assert.ok(mayConflict || conflicts.length === 0, "The phone conflicts with itself");
      // An expired sign-in clears the cache, so a saved register can open blank while offline.
      mayConflict ||= hasCacheBeenCleared && !queuedItem && register.saved_at === null;
      const chosenMarks = conflicts.map((conflict) => conflict[conflictChoice]);
      const edits = buildEdits(shownMarks, edit);
      const mayOverwrite = !queuedItem && !phone.isOffline();

      await phone.saveRegister(registerKey, [...chosenMarks, ...edits]);
      if (mayOverwrite) allowMarks(shownMarks);
      expectMarks(chosenMarks);
      // Accepting the other device's mark is no change, so a later one from that device replaces it.
      if (conflictChoice === "remote")
        allowMarks(
          chosenMarks.map((mark) => otherDeviceMarksByStudentId.get(mark.student_id) ?? mark),
        );
      expectMarks(edits);
    },

    async saveOnOtherDevice(edit) {
      const marks = await readServerMarks();
      const edits = buildEdits(marks, edit);
      await saveRegister(teacher, registerKey, applyMarks(marks, edits));
      for (const mark of edits) otherDeviceMarksByStudentId.set(mark.student_id, mark);
      mayConflict = true;
      expectMarks(edits);
    },

    async assertServerMarks() {
      const marksByStudentId = indexMarks(await readServerMarks());
      for (const [studentId, allowedMarks] of allowedMarksByStudentId) {
        const actualMark = formatMark(marksByStudentId.get(studentId));
        assert.ok(
          allowedMarks.includes(actualMark),
          `date=${registerKey.date} has ${actualMark}, expected ${allowedMarks.join(" or ")}`,
        );
      }
    },
  };
}
