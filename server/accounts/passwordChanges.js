import { consumeRateLimit, resetRateLimit } from "../access/rateLimits.js";
import { hashSecret } from "../access/secrets.js";
import { sql } from "../database/sql.js";
import { ValidationError } from "../http/errors.js";
import { PASSWORD_ATTEMPT_LIMIT } from "./limits.js";
import { hashNewPassword, verifyPassword } from "./passwords.js";
import { endUserSessions } from "./sessions.js";
import { findUserByEmail } from "./users.js";

async function storePassword(tx, userId, password, exceptSessionId = null) {
  const user = await tx.queryRow(sql`
    UPDATE users SET password_hash = ${await hashNewPassword(password)} WHERE id = ${userId} RETURNING email`);
  await tx.execute(sql`DELETE FROM password_codes WHERE user_id = ${userId}`);
  await resetRateLimit(tx, PASSWORD_ATTEMPT_LIMIT, user.email);
  await endUserSessions(tx, userId, { exceptSessionId });
}

function createInvalidCodeError() {
  return new ValidationError(
    { code: "This link has expired or was already used. Ask for a new one." },
    "invalid_code",
  );
}

export async function getPasswordCodeUser({ db, clock }, code) {
  const user = await db.queryRow(sql`
    SELECT email FROM password_codes JOIN users ON users.id = user_id
    WHERE code_hash = ${hashSecret(code)} AND expires_at > ${clock.now()}`);
  if (!user) throw createInvalidCodeError();
  return findUserByEmail(db, user.email);
}

export function redeemPasswordCode({ db, clock }, { code, password }) {
  return db.runTransaction(async (tx) => {
    const passwordCode = await tx.queryRow(sql`
      DELETE FROM password_codes WHERE code_hash = ${hashSecret(code)} AND expires_at > ${clock.now()}
      RETURNING user_id`);
    if (!passwordCode) throw createInvalidCodeError();
    await storePassword(tx, passwordCode.user_id, password);
  });
}

export async function changePassword(db, actor, { current_password: currentPassword, password }) {
  const user = await db.queryRow(
    sql`SELECT email, password_hash FROM users WHERE id = ${actor.userId}`,
  );
  await consumeRateLimit(db, PASSWORD_ATTEMPT_LIMIT, user.email, actor.now);
  if (!(await verifyPassword(user.password_hash, currentPassword))) {
    throw new ValidationError({ current_password: "That isn't your current password" });
  }
  await db.runTransaction((tx) => storePassword(tx, actor.userId, password, actor.sessionId));
}
