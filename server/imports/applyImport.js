import { runRosterChange } from "../admin/runRosterChange.js";
import { recordAuditEntry } from "../audit/recordAuditEntry.js";
import { sql } from "../database/sql.js";
import { HttpError } from "../http/errors.js";
import { requireImport } from "./previews.js";
import { getRosterHash } from "./rosterSnapshot.js";
import { StalePreviewError } from "./StalePreviewError.js";
import { WRITE_STEPS } from "./writeSteps.js";

const ENTITY_NOUNS = {
  classes: ["class", "classes"],
  students: ["student", "students"],
  guardians: ["guardian", "guardians"],
  staff: ["member of staff", "members of staff"],
  periods: ["period", "periods"],
};

const formatCount = (count, [singular, plural]) => `${count} ${count === 1 ? singular : plural}`;

function summarizeCounts(counts) {
  const parts = ["added", "changed"].flatMap((action) => {
    const items = Object.entries(ENTITY_NOUNS)
      .filter(([entity]) => counts[entity][action] > 0)
      .map(([entity, nouns]) => formatCount(counts[entity][action], nouns));
    return items.length > 0 ? `${action} ${items.join(", ")}` : [];
  });
  if (counts.leavers > 0)
    parts.push(`recorded ${formatCount(counts.leavers, ["leaver", "leavers"])}`);
  return `Imported a file: ${parts.join("; ") || "no changes"}`;
}

async function requireApplicable(tx, actor, preview) {
  if (
    preview.expires_at <= actor.now ||
    !preview.roster_hash.equals(await getRosterHash(tx, actor))
  )
    throw new StalePreviewError();
  if (!preview.has_plan)
    throw new HttpError(
      422,
      "import_blocked",
      "Answer the questions, and fix or leave out the rows with problems, before importing.",
    );
}

/** Writes the stored plan in one transaction. A repeat answers with the first result. */
export function applyImport({ db, logger }, actor, importId) {
  // Outside the transaction so that other requests see it. Not awaited, because the pool may be
  // full of requests that are waiting for this transaction's lock.
  function reportProgress(percent) {
    db.execute(
      sql`UPDATE imports SET progress_percent = ${percent} WHERE id = ${importId} AND progress_percent < ${percent}`,
    ).catch((error) => logger.warn({ err: error }, "import progress update failed"));
  }

  return runRosterChange(db, actor, async (tx) => {
    const preview = await requireImport(tx, actor, importId);
    if (preview.applied_at) return preview;
    await requireApplicable(tx, actor, preview);

    for (const [index, writeStep] of WRITE_STEPS.entries()) {
      reportProgress(Math.round((100 * index) / WRITE_STEPS.length));
      await writeStep(tx, actor, importId);
    }
    await recordAuditEntry(tx, actor, {
      action: "import.apply",
      targetId: importId,
      summary: summarizeCounts(preview.counts),
    });
    return tx.queryRow(sql`
      UPDATE imports SET plan = NULL, progress_percent = 100, applied_at = ${actor.now} WHERE id = ${importId} RETURNING *`);
  });
}
