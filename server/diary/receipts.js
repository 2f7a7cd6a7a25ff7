import { summarizeInvolvement } from "@chalkpost/rules/diary.js";
import { sql } from "../database/sql.js";
import { NotFoundError } from "../http/errors.js";
import { toSinglePage } from "../http/pagination.js";
import { publishDiaryChange } from "./commands.js";
import { getEntry } from "./queries.js";

export async function listReceipts(db, actor, entryId) {
  const entry = await getEntry(db, actor, entryId);
  const receipts = await db.queryRows(sql`
    SELECT g.id AS guardian_id, g.name, g.relation, s.id AS student_id, s.full_name AS student_name,
           access.restricted AS do_not_contact, access.unreachable_reason, r.seen_at, r.ack_at
    FROM guardian_reachability(${actor.now}) access
    JOIN guardians g ON g.id = access.guardian_id
    JOIN students s ON s.id = g.student_id
    LEFT JOIN diary_receipts r ON r.entry_id = ${entryId} AND r.guardian_id = g.id
    WHERE access.class_id = ${entry.class_id}
    ORDER BY s.full_name, g.name, g.id`);
  return { ...toSinglePage(receipts), ...summarizeInvolvement(receipts, entry.requires_ack) };
}

/** Marks the entry seen, or acknowledged, on each guardian row of `parent`. First times are kept. */
export async function recordReceipt(tx, parent, entryId, { isAcknowledged }) {
  const { now } = parent;
  const receipt = await tx.queryRow(sql`
    WITH written AS (
      INSERT INTO diary_receipts AS existing (entry_id, guardian_id, seen_at, ack_at)
      SELECT item_id, guardian_id, ${now}, ${isAcknowledged ? now : null}
      FROM diary_audience(${now}) WHERE item_id = ${entryId} AND parent_user_id = ${parent.userId}
      ORDER BY guardian_id
      ON CONFLICT (entry_id, guardian_id) DO UPDATE
      SET seen_at = coalesce(existing.seen_at, excluded.seen_at), ack_at = coalesce(existing.ack_at, excluded.ack_at)
      RETURNING *
    )
    SELECT written.seen_at, written.ack_at, d.school_id, d.class_id
    FROM written JOIN diary_entries d ON d.id = written.entry_id
    ORDER BY written.seen_at`);
  if (!receipt) throw new NotFoundError();
  await publishDiaryChange(tx, receipt);
  return receipt;
}
