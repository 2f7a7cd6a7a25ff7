import { addMilliseconds, DAY_MS } from "@chalkpost/rules/durations.js";
import { sql } from "../database/sql.js";
import { UnauthorizedError } from "../http/errors.js";
import { publishAccessChange } from "../realtime/publishEvent.js";

export const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;

function issueTokens(tokens, session) {
  return {
    user_id: session.user_id,
    access_token: tokens.signToken("access", { sid: session.id }),
    refresh_token: tokens.signToken("refresh", {
      sid: session.id,
      gen: session.refresh_generation,
    }),
  };
}

export async function createSession({ db, tokens, clock }, userId, role) {
  const session = await db.queryRow(sql`
    INSERT INTO sessions (user_id, role, refreshed_at) VALUES (${userId}, ${role}, ${clock.now()})
    RETURNING id, user_id, refresh_generation`);
  return issueTokens(tokens, session);
}

/**
 * Rotates `refreshToken`. The previous generation yields the current one again, so a lost response
 * signs nobody out. An older generation may be stolen, so it ends the session.
 */
export async function refreshSession({ db, tokens, clock }, refreshToken) {
  const claims = tokens.verifyToken(refreshToken, ["refresh"]);
  if (!claims) throw new UnauthorizedError();

  const now = clock.now();
  const nextGeneration = claims.gen + 1;
  const session = await db.queryRow(sql`
    UPDATE sessions SET refresh_generation = ${nextGeneration}, refreshed_at = ${now}
    WHERE id = ${claims.sid}
      AND refresh_generation IN (${claims.gen}, ${nextGeneration})
      AND refreshed_at > ${addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS)}
      AND CASE role
        WHEN 'staff' THEN EXISTS (SELECT FROM staff_users WHERE id = user_id AND active)
        ELSE EXISTS (SELECT FROM guardians WHERE parent_user_id = user_id AND archived_at IS NULL)
      END
    RETURNING id, user_id, refresh_generation`);
  if (session) return issueTokens(tokens, session);

  await endSession(db, claims.sid);
  throw new UnauthorizedError();
}

export function endSession(db, sessionId) {
  return db.runTransaction(async (tx) => {
    const session = await tx.queryRow(
      sql`DELETE FROM sessions WHERE id = ${sessionId} RETURNING user_id`,
    );
    if (session) await publishAccessChange(tx, { userId: session.user_id });
  });
}

/** Ends the sessions of `userId`: only those of `role` if given, and never `exceptSessionId`. */
export async function endUserSessions(tx, userId, { role = null, exceptSessionId = null } = {}) {
  await tx.execute(sql`
    DELETE FROM sessions
    WHERE user_id = ${userId} AND role = coalesce(${role}, role) AND id IS DISTINCT FROM ${exceptSessionId}`);
  await publishAccessChange(tx, { userId });
}
