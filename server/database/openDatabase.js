import pg from "pg";
import { connectClient } from "./connectClient.js";
import { migrateDatabase } from "./migrateDatabase.js";

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 5000;
const { DATE, INT8, TIME } = pg.types.builtins;

const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (text) => text);
types.setTypeParser(TIME, (text) => text.slice(0, "HH:MM".length));
types.setTypeParser(INT8, Number);

// A named statement is parsed once per connection. Pass lists as arrays so that texts stay finite.
const statementNames = new Map();

function toPreparedStatement({ text, values }) {
  if (!statementNames.has(text)) statementNames.set(text, `statement_${statementNames.size}`);
  return { name: statementNames.get(text), text, values };
}

/** The query methods shared by the pool and a transaction. Each takes a `sql` template. */
function createQueryMethods(connection) {
  const runQuery = (statement) => connection.query(toPreparedStatement(statement));
  return {
    queryRows: async (statement) => (await runQuery(statement)).rows,
    queryRow: async (statement) => (await runQuery(statement)).rows[0],
    execute: async (statement) => (await runQuery(statement)).rowCount,
  };
}

export async function openDatabase(databaseUrl, logger) {
  const logConnectionError = (error) => logger.warn({ err: error }, "database connection failed");
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    options: "-c jit=off -c timezone=UTC",
    types,
  });
  // Without both listeners, a dropped connection is an uncaught exception.
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));

  const migrationClient = await connectClient(databaseUrl);
  try {
    await migrateDatabase(migrationClient, pool);
  } finally {
    await migrationClient.end();
  }

  async function runTransaction(callback) {
    const client = await pool.connect();
    let isConnectionBroken = false;
    try {
      await client.query("BEGIN");
      const result = await callback(createQueryMethods(client));
      await client.query("COMMIT");
      return result;
    } catch (error) {
      await client.query("ROLLBACK").catch(() => {
        isConnectionBroken = true;
      });
      throw error;
    } finally {
      client.release(isConnectionBroken);
    }
  }

  return { ...createQueryMethods(pool), runTransaction, pool, close: () => pool.end() };
}
