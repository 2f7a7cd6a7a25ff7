import { addMilliseconds, SECOND_MS } from "@chalkpost/rules/durations.js";
import { RateLimitError } from "../http/errors.js";

// Unlike those in rateLimits.js, these limits count in memory: they cost no query, and each process counts alone.

/** Counts attempts per subject in fixed windows of `windowMs`. */
export function createRateCounter({ maxAttempts, windowMs }) {
  const attemptCounts = new Map();
  let windowStartMs = 0;

  /** Counts one attempt and returns whether it is within `maxAttempts`. */
  function tryAttempt(subject, now) {
    const startMs = now - (now % windowMs);
    if (startMs !== windowStartMs) attemptCounts.clear();
    windowStartMs = startMs;

    const attemptCount = (attemptCounts.get(subject) ?? 0) + 1;
    attemptCounts.set(subject, attemptCount);
    return attemptCount <= maxAttempts;
  }

  /** Counts one attempt and throws a RateLimitError past `maxAttempts`. */
  function consumeAttempt(subject, now) {
    if (tryAttempt(subject, now)) return;
    const nextAllowedAt = new Date(windowStartMs + windowMs);
    throw new RateLimitError("That's too much at once. Try again later.", nextAllowedAt, now);
  }

  return { tryAttempt, consumeAttempt };
}

/** Route hooks that let each account hold at most `maxCount` request bodies in memory. */
export function limitConcurrentUploads(maxCount) {
  const activeRequests = new Set();

  return {
    async preParsing(request) {
      const { userId, now } = request.actor;
      const ownRequests = [...activeRequests].filter(({ actor }) => actor.userId === userId);
      if (ownRequests.length >= maxCount) {
        const message = "Other files are still being sent. Try again in a moment.";
        throw new RateLimitError(message, addMilliseconds(now, SECOND_MS), now);
      }
      // A request that was aborted before its body is read never reaches onSend.
      if (!request.raw.destroyed) activeRequests.add(request);
    },
    async onSend(request) {
      activeRequests.delete(request);
    },
  };
}
