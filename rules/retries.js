import { DAY_MS, SECOND_MS } from "./durations.js";

const MAX_RETRY_DELAY_MS = 60 * SECOND_MS;

export const MESSAGE_EXPIRY_MS = DAY_MS;

/** 2, 4, 8 … up to 60 seconds, for a `failureCount` of 1, 2, 3 … */
export function getRetryDelayMs(failureCount) {
  return Math.min(2 ** failureCount * SECOND_MS, MAX_RETRY_DELAY_MS);
}
