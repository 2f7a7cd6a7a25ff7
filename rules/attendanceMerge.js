import { indexMarks } from "./attendance.js";

const MERGED_FIELDS = ["status", "note"];

/**
 * Three-way merge of a queued register with the server's. Returns the merged `marks`, in which a
 * conflicting field keeps the local value, and one `{ local, remote }` conflict per student whom
 * both sides changed differently. A student whom only the server has marked keeps that mark.
 */
export function mergeMarks({ baseMarks, localMarks, remoteMarks }) {
  const baseByStudentId = indexMarks(baseMarks);
  const localByStudentId = indexMarks(localMarks);
  const remoteByStudentId = indexMarks(remoteMarks);
  const conflicts = [];

  const marks = localMarks.map((local) => {
    const remote = remoteByStudentId.get(local.student_id);
    if (!remote?.status) return local;

    const base = baseByStudentId.get(local.student_id);
    const merged = { ...local };
    let hasConflict = false;
    for (const field of MERGED_FIELDS) {
      const [baseValue, localValue, remoteValue] = [base, local, remote].map(
        (mark) => mark?.[field] ?? null,
      );
      if (localValue === baseValue) merged[field] = remoteValue;
      else if (remoteValue !== baseValue && remoteValue !== localValue) hasConflict = true;
    }
    if (hasConflict) conflicts.push({ local: merged, remote });
    return merged;
  });

  const remoteOnlyMarks = remoteMarks.filter(
    (remote) => remote.status && !localByStudentId.has(remote.student_id),
  );
  return { marks: [...marks, ...remoteOnlyMarks], conflicts };
}
