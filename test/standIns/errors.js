import { validateInput } from "../../rules/validation.js";

export class ResponseError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.body = { code, message, ...details };
  }
}

export function createUnauthorizedError(message = "Please sign in again") {
  return new ResponseError(401, "unauthorized", message);
}

export function createForbiddenError(
  message = "You don't have access to this",
  code = "forbidden",
) {
  return new ResponseError(403, code, message);
}

export function createValidationError(fields, code = "invalid_input") {
  return new ResponseError(422, code, Object.values(fields)[0], { fields });
}

export function createRateLimitError(message, nextAllowedAt) {
  return new ResponseError(429, "rate_limited", message, { next_allowed_at: nextAllowedAt });
}

export function requireFound(value) {
  if (value) return value;
  throw new ResponseError(404, "not_found", "We couldn't find that. It may have been removed.");
}

export function requireValid(schema, input) {
  const { value, fields } = validateInput(schema, input);
  if (fields) throw createValidationError(fields);
  return value;
}
