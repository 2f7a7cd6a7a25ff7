import { addMilliseconds, HOUR_MS } from "@chalkpost/rules/durations.js";
import { formatFullDate } from "@chalkpost/rules/schoolTime.js";
import { sql } from "../database/sql.js";
import { recordAuditEntry } from "./recordAuditEntry.js";

const ACTION = "archive.read";

/** Logs that the actor read archived class `classId`. One entry covers an hour of pages and photos. */
export function recordArchiveRead(db, actor, classId) {
  return db.runTransaction(async (tx) => {
    // The row lock keeps concurrent requests from each adding an entry.
    const { label, archived_on: lastDay } = await tx.queryRow(
      sql`SELECT label, archived_on FROM classes WHERE id = ${classId} FOR NO KEY UPDATE`,
    );
    const recentEntry = await tx.queryRow(sql`
      SELECT id FROM audit_log
      WHERE school_id = ${actor.schoolId} AND staff_id = ${actor.userId} AND action = ${ACTION}
        AND target_id = ${classId} AND created_at > ${addMilliseconds(actor.now, -HOUR_MS)}
      ORDER BY id DESC LIMIT 1`);
    if (recentEntry) return;
    await recordAuditEntry(tx, actor, {
      action: ACTION,
      summary: `Read archived class ${label} (ended ${formatFullDate(lastDay)})`,
      targetId: classId,
    });
  });
}
