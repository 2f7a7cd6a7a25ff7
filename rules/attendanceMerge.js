import { indexMarks } from "./attendance.js";

const MERGED_FIELDS = ["status", "note"];

/**
 * Three-way merge of a queued register with the server's. Returns the merged `marks`, in which a
 * conflicting field keeps the local value, and one `{ local, remote }` conflict per student whom
 * both sides changed differently.
 */
export function mergeMarks({ baseMarks, localMarks, remoteMarks }) {
  const baseByStudentId = indexMarks(baseMarks);
  const remoteByStudentId = indexMarks(remoteMarks);
  const conflicts = [];

  const marks = localMarks.map((local) => {
    const remote = remoteByStudentId.get(local.student_id);
    if (!remote?.status) return local;

    const base = baseByStudentId.get(local.student_id);
    const merged = { ...local };
    let hasConflict = false;
    for (const field of MERGED_FIELDS) {
      const baseValue = base?.[field] ?? null;
      if (local[field] === baseValue) merged[field] = remote[field];
      else if (remote[field] !== baseValue && remote[field] !== local[field]) hasConflict = true;
    }
    if (hasConflict) conflicts.push({ local: merged, remote });
    return merged;
  });

  return { marks, conflicts };
}
