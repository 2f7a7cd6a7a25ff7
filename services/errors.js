/** A failure whose message can be shown to the user. */
export class UserError extends Error {}

/** No answer from our server: no network, a timeout, or a proxy's or captive portal's page. */
export class NetworkError extends UserError {
  constructor(options) {
    super("Can't reach Chalkpost. Check your connection and try again.", options);
  }
}

/** A NetworkError on a write that the server may have carried out. */
class UnconfirmedError extends NetworkError {
  message =
    "Chalkpost didn't answer, so this may or may not have been sent. Send it again: it won't go out twice.";
}

export function throwAsUnconfirmed(error) {
  throw error instanceof NetworkError ? new UnconfirmedError({ cause: error }) : error;
}

export class StorageError extends UserError {
  constructor(options) {
    super("This couldn't be saved on your device. Free some storage and try again.", options);
  }
}

/** An error response from our server. `details` is the body's `error` object. */
export class ApiError extends UserError {
  constructor(status, details) {
    super(details.message);
    this.status = status;
    this.code = details.code;
    this.details = details;
  }
}

/** Whether the same request may succeed later. */
export function isTransientError(error) {
  if (error instanceof ApiError)
    return error.status >= 500 || [401, 408, 429].includes(error.status);
  return error instanceof NetworkError || error instanceof StorageError;
}

export function isAccessError(error) {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

export function ignoreNotFound(error) {
  if (error.status !== 404) throw error;
}

export function getErrorMessage(error) {
  return error instanceof UserError ? error.message : "Something went wrong. Please try again.";
}

/** For background work whose failure needs no message because it is repeated later. */
export function ignoreError() {}
