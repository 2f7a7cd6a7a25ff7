import { sql } from "../database/sql.js";

const DEFAULT_SUMMARY = "Changed the records of a student who has since been erased";

const SUMMARIES_BY_ACTION = {
  "student.create": "Added a student who has since been erased",
  "student.delete": "Removed a student who has since been erased",
  "guardian.create": "Added a guardian of a student who has since been erased",
  "guardian.update": "Changed a guardian of a student who has since been erased",
  "guardian.delete": "Removed a guardian of a student who has since been erased",
  "conversations.export": "Exported the conversations of a student who has since been erased",
  "records.export": "Exported the records of a student who has since been erased",
};

function buildWholeWordPattern(text) {
  return `(?<!\\w)${text.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&")}(?!\\w)`;
}

/** Removes `student` and their guardians from the audit log. Who acted, how and when is kept. */
export async function anonymizeAuditEntries(tx, student) {
  await tx.execute(sql`
    UPDATE audit_log
    SET summary = coalesce(${JSON.stringify(SUMMARIES_BY_ACTION)}::jsonb ->> action, ${DEFAULT_SUMMARY}),
        reason = NULL, target_id = NULL, student_id = NULL
    WHERE student_id = ${student.id}`);

  // A reason typed for another student can name this one. Entries about a namesake stay as they are.
  const namePattern = buildWholeWordPattern(student.full_name);
  await tx.execute(sql`
    UPDATE audit_log entry SET reason = regexp_replace(reason, ${namePattern}, '[erased student]', 'gi')
    WHERE school_id = ${student.school_id} AND reason ~* ${namePattern}
      AND NOT EXISTS (SELECT FROM students WHERE id = entry.student_id AND full_name = ${student.full_name})`);
}
