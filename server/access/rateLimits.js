import { addMilliseconds, MINUTE_MS } from "@chalkpost/rules/durations.js";
import { sql } from "../database/sql.js";
import { RateLimitError } from "../http/errors.js";
import { hashSecret } from "./secrets.js";

// A `limit` is { name, maxAttempts, windowMs }. Counters live in PostgreSQL, so all processes share them.

function hashKey(limit, subject) {
  return hashSecret(`${limit.name}:${subject}`);
}

/** Counts one attempt by `subject` and throws a RateLimitError past `limit.maxAttempts`. */
export async function consumeRateLimit(db, limit, subject, now) {
  const counter = await db.queryRow(sql`
    INSERT INTO rate_limits AS counter (key_hash, attempt_count, resets_at)
    VALUES (${hashKey(limit, subject)}, 1, ${addMilliseconds(now, limit.windowMs)})
    ON CONFLICT (key_hash) DO UPDATE SET
      attempt_count = CASE WHEN counter.resets_at > ${now} THEN counter.attempt_count + 1 ELSE 1 END,
      resets_at = CASE WHEN counter.resets_at > ${now} THEN counter.resets_at ELSE excluded.resets_at END
    RETURNING attempt_count, resets_at`);
  if (counter.attempt_count <= limit.maxAttempts) return;

  const minuteCount = Math.ceil((counter.resets_at - now) / MINUTE_MS);
  const delay = minuteCount === 1 ? "a minute" : `${minuteCount} minutes`;
  throw new RateLimitError(`Too many tries. Try again in ${delay}.`, counter.resets_at, now);
}

export function resetRateLimit(db, limit, subject) {
  return db.execute(sql`DELETE FROM rate_limits WHERE key_hash = ${hashKey(limit, subject)}`);
}
