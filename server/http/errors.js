/** A refusal that is sent to the client. `message` is shown to users; `details` extend the error body. */
export class HttpError extends Error {
  constructor(statusCode, code, message, details = {}) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
    this.headers = {};
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export class UnauthorizedError extends HttpError {
  constructor(message = "Please sign in again") {
    super(401, "unauthorized", message);
  }
}

export class ForbiddenError extends HttpError {
  constructor(message = "You don't have access to this", code = "forbidden") {
    super(403, code, message);
  }
}

export class NotFoundError extends HttpError {
  constructor(message = "We couldn't find that. It may have been removed.") {
    super(404, "not_found", message);
  }
}

export class ValidationError extends HttpError {
  /** `fields` maps each invalid field's name to its message. */
  constructor(fields, code = "invalid_input") {
    super(422, code, Object.values(fields)[0], { fields });
  }
}

export class RateLimitError extends HttpError {
  constructor(message, nextAllowedAt, now) {
    super(429, "rate_limited", message, { next_allowed_at: nextAllowedAt });
    this.headers = { "Retry-After": Math.max(1, Math.ceil((nextAllowedAt - now) / 1000)) };
  }
}
