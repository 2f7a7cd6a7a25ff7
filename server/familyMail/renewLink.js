import { HOUR_MS } from "@chalkpost/rules/durations.js";
import { consumeRateLimit } from "../access/rateLimits.js";
import { sql } from "../database/sql.js";
import { ForbiddenError } from "../http/errors.js";
import { enqueueImmediateSend } from "./sendDueMail.js";

const RENEWAL_LIMIT = { name: "family-link", maxAttempts: 10, windowMs: HOUR_MS };

/** Queues the link's mail again, to the same address. */
export async function renewLink(db, { mail, parent, recipient }) {
  if (!recipient.is_school_mailing)
    throw new ForbiddenError(
      "The school isn't sending e-mails at the moment. Please contact the school office.",
    );
  await consumeRateLimit(db, RENEWAL_LIMIT, parent.userId, parent.now);
  await db.runTransaction(async (tx) => {
    await tx.execute(
      sql`UPDATE family_mails SET due_at = ${parent.now}, failure_count = 0 WHERE id = ${mail.id}`,
    );
    await enqueueImmediateSend(tx);
  });
}
