import { useState } from "react";
import { indexMarks } from "@/rules/attendance";

/** `replacedMarks` are the absent, late and excused marks that "Mark all present" overwrote and Undo restores. */
export function useMarkAllPresent({ registerId, marks, editMarks }) {
  const [lastReplacement, setLastReplacement] = useState(null);
  const marksByStudentId = indexMarks(marks);
  const isStillPresent = (mark) => marksByStudentId.get(mark.student_id)?.status === "present";
  const replacedMarks =
    lastReplacement?.registerId === registerId ? lastReplacement.marks.filter(isStillPresent) : [];
  const clearReplacedMarks = () => setLastReplacement(null);

  function markAllPresent() {
    const changedMarks = marks.filter(({ status }) => status !== "present");
    const exceptions = changedMarks.filter(({ status }) => status !== null);
    setLastReplacement({ registerId, marks: [...replacedMarks, ...exceptions] });
    const studentIds = changedMarks.map((mark) => mark.student_id);
    editMarks(studentIds, { status: "present" });
  }

  function restoreReplacedMarks() {
    for (const { student_id: studentId, status } of replacedMarks)
      editMarks([studentId], { status });
    clearReplacedMarks();
  }

  return { replacedMarks, markAllPresent, restoreReplacedMarks, clearReplacedMarks };
}
