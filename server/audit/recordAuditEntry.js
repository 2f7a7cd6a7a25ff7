import { sql } from "../database/sql.js";

/**
 * Logs an admin's action in its transaction. `action` is "<entity>.<verb>"; `summary` is a sentence
 * for admins. Pass `studentId` whenever `summary` names a student or their guardian.
 */
export function recordAuditEntry(
  tx,
  actor,
  { action, summary, targetId = null, studentId = null, reason = null },
) {
  return tx.execute(sql`
    INSERT INTO audit_log (school_id, staff_id, action, target_id, student_id, summary, reason, created_at)
    VALUES (${actor.schoolId}, ${actor.userId}, ${action}, ${targetId}, ${studentId}, ${summary}, ${reason}, ${actor.now})`);
}
