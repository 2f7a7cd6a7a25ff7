// System errors, and the SQLSTATEs of a lost connection, exhausted resources, a shutdown or a timeout.
const OUTAGE_CODE = /^(E(?!RR_)|08|53|57|25P03)/;

// The errors that pg raises itself carry no code.
const OUTAGE_MESSAGE = /Connection terminated|timeout|not queryable/;

/** PostgreSQL did not answer. A write that failed this way may still have been committed. */
export class DatabaseUnavailableError extends Error {
  constructor(cause) {
    super("PostgreSQL is unavailable", { cause });
    this.code = cause.code;
  }
}

export function isOutageError(error) {
  return error.code ? OUTAGE_CODE.test(error.code) : OUTAGE_MESSAGE.test(error.message);
}

/** Rethrows an error of pg, as a DatabaseUnavailableError if it reports an outage. */
export function throwDatabaseError(error) {
  throw isOutageError(error) ? new DatabaseUnavailableError(error) : error;
}
