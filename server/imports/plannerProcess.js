// The entry of the process that runPlanner starts. It has its own database connection, so that
// neither the roster nor the plan passes through the server's heap.
import { randomUUID } from "node:crypto";
import { addMilliseconds, HOUR_MS } from "@chalkpost/rules/durations.js";
import { connectClient } from "../database/connectClient.js";
import { sql } from "../database/sql.js";
import { planImport } from "./plan/planImport.js";
import { FileError } from "./read/FileError.js";
import { buildRosterSql } from "./rosterSnapshot.js";

const PREVIEW_LIFETIME_MS = HOUR_MS;

async function listTakenEmails(client, { schoolId }, emails) {
  const { rows } = await client.query(
    sql`SELECT email FROM staff_users WHERE email = ANY (${emails}) AND school_id <> ${schoolId}`,
  );
  return rows.map((row) => row.email);
}

async function loadRoster(client, actor) {
  const [{ hash, roster }] = (await client.query(buildRosterSql(actor))).rows;
  return { ...roster, hash };
}

/** Stores the plan and resolves to the preview as JSON bytes. */
async function createPreview({ actor, bytes, options, databaseUrl }) {
  const client = await connectClient(databaseUrl, { options: "-c jit=off" });
  try {
    const { preview, plan, rosterHash } = await planImport({
      bytes,
      options,
      loadRoster: () => loadRoster(client, actor),
      listTakenEmails: (emails) => listTakenEmails(client, actor, emails),
    });
    const id = randomUUID();
    await client.query(sql`
      INSERT INTO imports (id, school_id, plan, counts, roster_hash, expires_at)
      VALUES (${id}, ${actor.schoolId}, ${preview.can_apply ? plan : null}, ${preview.counts}, ${rosterHash},
              ${addMilliseconds(actor.now, PREVIEW_LIFETIME_MS)})`);
    return Buffer.from(JSON.stringify({ id, ...preview }));
  } finally {
    await client.end();
  }
}

process.on("message", async (task) => {
  try {
    process.send({ previewJson: await createPreview(task) });
  } catch (error) {
    process.send(error instanceof FileError ? { refusalMessage: error.message } : { error });
  }
});
