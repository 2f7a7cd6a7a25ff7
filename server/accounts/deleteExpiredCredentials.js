import { addMilliseconds } from "@chalkpost/rules/durations.js";
import { sql } from "../database/sql.js";
import { endSession, SESSION_IDLE_TIMEOUT_MS } from "./sessions.js";

export async function deleteExpiredCredentials({ db, clock }) {
  const now = clock.now();
  await db.execute(sql`DELETE FROM password_codes WHERE expires_at <= ${now}`);
  await db.execute(sql`DELETE FROM rate_limits WHERE resets_at <= ${now}`);
  const idleSessions = await db.queryRows(sql`
    SELECT id FROM sessions WHERE refreshed_at <= ${addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS)}`);
  for (const session of idleSessions) await endSession(db, session.id);
}
