import pg from "pg";
import { CONNECTION_OPTIONS } from "./connectClient.js";
import { isOutageError } from "./errors.js";

const POOL_SIZE = 10;
const STATEMENT_TIMEOUT_MS = 15000;

// Above STATEMENT_TIMEOUT_MS, so it fires only when PostgreSQL's answer cannot arrive.
const QUERY_TIMEOUT_MS = 17000;

// Releases the locks of a process that was cut off in the middle of a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 15000;

const { DATE, INT8, TIME } = pg.types.builtins;
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (text) => text);
types.setTypeParser(TIME, (text) => text.slice(0, "HH:MM".length));
types.setTypeParser(INT8, Number);

/** After query_timeout, pg keeps the connection, and each later query waits behind the lost one. */
class SelfClosingClient extends pg.Client {
  query(...queryArguments) {
    const result = super.query(...queryArguments);
    // The callback form returns nothing. pool.query uses it, and discards the client on any error.
    result?.catch((error) => isOutageError(error) && this.end());
    return result;
  }
}

/** graphile-worker 0.17 releases a client twice if it stops while its LISTEN is failing, and pg then throws. */
class SingleReleasePool extends pg.Pool {
  connect(callback) {
    if (!callback) return super.connect();
    return super.connect((error, client, release) => {
      let isReleased = Boolean(error);
      callback(error, client, (releaseError) => {
        if (!isReleased) release(releaseError);
        isReleased = true;
      });
    });
  }
}

export function createPool(databaseUrl, logger) {
  const logConnectionError = (error) => logger.warn({ err: error }, "database connection failed");
  const pool = new SingleReleasePool({
    ...CONNECTION_OPTIONS,
    Client: SelfClosingClient,
    connectionString: databaseUrl,
    max: POOL_SIZE,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    types,
  });
  // Without both listeners, a dropped connection is an uncaught exception.
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));
  return pool;
}
