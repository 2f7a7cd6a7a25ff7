import { useState } from "react";
import { indexMarks } from "@/rules/attendance";

/** "Mark all present" and its Undo. `getMarks` returns the marks as they are on screen. */
export function useMarkAllPresent({ registerId, getMarks, editMarks }) {
  const [lastReplacement, setLastReplacement] = useState(null);
  const clearReplacedMarks = () => setLastReplacement(null);

  /** The absent, late and excused marks that were overwritten and are still present in `marks`. */
  function getReplacedMarks(marks) {
    if (lastReplacement?.registerId !== registerId) return [];
    const marksByStudentId = indexMarks(marks);
    return lastReplacement.marks.filter(
      (mark) => marksByStudentId.get(mark.student_id)?.status === "present",
    );
  }

  function markAllPresent() {
    const marks = getMarks();
    const changedMarks = marks.filter(({ status }) => status !== "present");
    const exceptions = changedMarks.filter(({ status }) => status !== null);
    setLastReplacement({ registerId, marks: [...getReplacedMarks(marks), ...exceptions] });
    const studentIds = changedMarks.map((mark) => mark.student_id);
    editMarks(studentIds, { status: "present" });
  }

  function restoreReplacedMarks() {
    for (const { student_id: studentId, status } of getReplacedMarks(getMarks()))
      editMarks([studentId], { status });
    clearReplacedMarks();
  }

  return { getReplacedMarks, markAllPresent, restoreReplacedMarks, clearReplacedMarks };
}
