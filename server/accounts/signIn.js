import { NOT_STAFF_MESSAGE } from "@chalkpost/rules/accounts.js";
import { consumeRateLimit, resetRateLimit } from "../access/rateLimits.js";
import { sql } from "../database/sql.js";
import { ForbiddenError, UnauthorizedError } from "../http/errors.js";
import { PASSWORD_ATTEMPT_LIMIT } from "./limits.js";
import { verifyPassword } from "./passwords.js";
import { createSession } from "./sessions.js";
import { findUserByEmail } from "./users.js";

const WRONG_CREDENTIALS_MESSAGE = "Wrong e-mail or password";

export async function signIn(context, role, { email, password }) {
  const { db, clock } = context;
  await consumeRateLimit(db, PASSWORD_ATTEMPT_LIMIT, email, clock.now());
  const user = await findUserByEmail(db, email);
  if (!(await verifyPassword(user?.password_hash, password)))
    throw new UnauthorizedError(WRONG_CREDENTIALS_MESSAGE);
  await resetRateLimit(db, PASSWORD_ATTEMPT_LIMIT, email);

  if (role === "staff" && !user.is_staff) throw new ForbiddenError(NOT_STAFF_MESSAGE, "not_staff");
  if (role === "parent" && !user.is_parent)
    throw new ForbiddenError("This account is not a parent account", "not_parent");

  const sessionTokens = await db.runTransaction(async (tx) => {
    // A password reset that committed during verification must not leave this session alive.
    const isPasswordCurrent = await tx.queryRow(sql`
      SELECT true FROM users WHERE id = ${user.id} AND password_hash = ${user.password_hash} FOR SHARE`);
    if (!isPasswordCurrent) throw new UnauthorizedError(WRONG_CREDENTIALS_MESSAGE);
    return createSession({ ...context, db: tx }, user.id, role);
  });
  return { user, ...sessionTokens };
}
