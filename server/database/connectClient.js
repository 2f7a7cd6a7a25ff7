import pg from "pg";
import { ConfigurationError } from "../runCommand.js";

const CONNECT_TIMEOUT_MS = 5000;

function redactDatabaseUrl(databaseUrl) {
  const url = new URL(databaseUrl);
  url.password = "";
  url.search = "";
  return url.href;
}

/** Opens one connection outside the pool, or explains why it cannot. */
export async function connectClient(databaseUrl, options = {}) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    ...options,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL at ${redactDatabaseUrl(databaseUrl)}: ${error.message || error.code}\n` +
        "Start PostgreSQL and create the role as README.md describes, or set DATABASE_URL to your server's address.",
      { cause: error },
    );
  }
}
