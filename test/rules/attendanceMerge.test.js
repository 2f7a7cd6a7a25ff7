import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { ATTENDANCE_STATUSES } from "@chalkpost/rules/attendance.js";
import { mergeMarks } from "@chalkpost/rules/attendanceMerge.js";
import fc from "fast-check";
import { checkProperty } from "../support/properties.js";

const buildMark = (studentId, status, note = null) => ({ student_id: studentId, status, note });

const marksArbitrary = fc
  .array(
    fc.tuple(fc.constantFrom(...ATTENDANCE_STATUSES), fc.constantFrom(null, "Bus", "Dentist")),
    { minLength: 4, maxLength: 4 },
  )
  .map((pairs) =>
    pairs.map(([status, note], index) => buildMark(`student-${index}`, status, note)),
  );

describe("mergeMarks", () => {
  test("reports only the student whom two first saves marked differently", () => {
    const { conflicts } = mergeMarks({
      baseMarks: [],
      localMarks: [buildMark("amir", "present"), buildMark("bea", "present")],
      remoteMarks: [buildMark("amir", "present"), buildMark("bea", "absent")],
    });
    assert.deepEqual(conflicts, [
      { local: buildMark("bea", "present"), remote: buildMark("bea", "absent") },
    ]);
  });

  test("combines a local status with a remote note", () => {
    const result = mergeMarks({
      baseMarks: [buildMark("amir", "absent")],
      localMarks: [buildMark("amir", "late")],
      remoteMarks: [buildMark("amir", "absent", "Dentist")],
    });
    assert.deepEqual(result, { marks: [buildMark("amir", "late", "Dentist")], conflicts: [] });
  });

  test("treats an omitted note as no note", () => {
    const remoteMarks = [buildMark("amir", "late", "Bus")];
    const result = mergeMarks({
      baseMarks: [],
      localMarks: [{ student_id: "amir", status: "late" }],
      remoteMarks,
    });
    assert.deepEqual(result, { marks: remoteMarks, conflicts: [] });
  });

  test("keeps the mark of a student whom only one side has marked", () => {
    const { marks } = mergeMarks({
      baseMarks: [],
      localMarks: [buildMark("amir", "late")],
      remoteMarks: [buildMark("amir", null), buildMark("bea", "absent"), buildMark("chen", null)],
    });
    assert.deepEqual(marks, [buildMark("amir", "late"), buildMark("bea", "absent")]);
  });

  test("returns the changed side when the other side is unchanged or equal to it", () => {
    checkProperty(marksArbitrary, marksArbitrary, (baseMarks, changedMarks) => {
      for (const [localMarks, remoteMarks] of [
        [changedMarks, baseMarks],
        [baseMarks, changedMarks],
        [changedMarks, changedMarks],
      ]) {
        assert.deepEqual(mergeMarks({ baseMarks, localMarks, remoteMarks }), {
          marks: changedMarks,
          conflicts: [],
        });
      }
    });
  });

  test("never drops a changed status without reporting a conflict", () => {
    checkProperty(
      marksArbitrary,
      marksArbitrary,
      marksArbitrary,
      (baseMarks, localMarks, remoteMarks) => {
        const { marks, conflicts } = mergeMarks({ baseMarks, localMarks, remoteMarks });
        const conflictingIds = conflicts.map(({ local }) => local.student_id);
        marks.forEach((mark, index) => {
          const droppedMarks = [localMarks[index], remoteMarks[index]].filter(
            ({ status }) => status !== baseMarks[index].status && status !== mark.status,
          );
          assert.ok(droppedMarks.length === 0 || conflictingIds.includes(mark.student_id));
        });
      },
    );
  });
});
