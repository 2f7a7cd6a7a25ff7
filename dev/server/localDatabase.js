import pg from "pg";
import { connectClient } from "../../server/database/connectClient.js";

const DEFAULT_DATABASE_URL = "postgres://chalkpost:chalkpost@127.0.0.1:5432/chalkpost_dev";

export const LOCAL_DATABASE_URL = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Calls `callback(client, databaseName)` with a connection to the same server's "postgres" database. */
export async function runMaintenance(databaseUrl, callback) {
  const client = await connectClient(replaceDatabaseName(databaseUrl, "postgres"));
  try {
    await callback(client, new URL(databaseUrl).pathname.slice(1));
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl) {
  return runMaintenance(databaseUrl, async (client, name) => {
    const { rowCount } = await client.query("SELECT FROM pg_database WHERE datname = $1", [name]);
    if (rowCount === 0)
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
      );
  });
}

export function dropDatabase(databaseUrl) {
  return runMaintenance(databaseUrl, (client, name) =>
    client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`),
  );
}
