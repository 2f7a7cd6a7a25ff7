import { HOUR_MS, MINUTE_MS } from "@chalkpost/rules/durations.js";

export const PASSWORD_ATTEMPT_LIMIT = {
  name: "password",
  maxAttempts: 10,
  windowMs: 15 * MINUTE_MS,
};

export const RESET_MAIL_LIMIT = { name: "reset-mail", maxAttempts: 5, windowMs: HOUR_MS };

// A whole school shares one IP address, so this ceiling is far above the per-account limits.
export const IP_ADDRESS_LIMIT = { name: "ip-address", maxAttempts: 1000, windowMs: 5 * MINUTE_MS };
