import { connectClient } from "./connectClient.js";
import { createPool } from "./createPool.js";
import { throwDatabaseError } from "./errors.js";
import { migrateDatabase } from "./migrateDatabase.js";
import { sql } from "./sql.js";

// A named statement is parsed once per connection. Pass lists as arrays so that texts stay finite.
const statementNames = new Map();

function toPreparedStatement({ text, values }) {
  if (!statementNames.has(text)) statementNames.set(text, `statement_${statementNames.size}`);
  return { name: statementNames.get(text), text, values };
}

/** The query methods shared by the pool and a transaction. Each takes a `sql` template. */
function createQueryMethods(connection) {
  const runQuery = (statement) =>
    connection.query(toPreparedStatement(statement)).catch(throwDatabaseError);
  return {
    queryRows: async (statement) => (await runQuery(statement)).rows,
    queryRow: async (statement) => (await runQuery(statement)).rows[0],
    execute: async (statement) => (await runQuery(statement)).rowCount,
  };
}

export async function openDatabase(databaseUrl, logger) {
  const pool = createPool(databaseUrl, logger);
  const migrationClient = await connectClient(databaseUrl);
  try {
    await migrateDatabase(migrationClient, pool);
  } finally {
    await migrationClient.end();
  }

  /** A `callback` that waits on something other than the database passes its own `idleTimeoutMs`. */
  async function runTransaction(callback, { idleTimeoutMs } = {}) {
    const client = await pool.connect().catch(throwDatabaseError);
    const tx = createQueryMethods(client);
    let isConnectionBroken = false;
    try {
      await client.query("BEGIN").catch(throwDatabaseError);
      if (idleTimeoutMs)
        await tx.execute(
          sql`SELECT set_config('idle_in_transaction_session_timeout', ${idleTimeoutMs}, true)`,
        );
      const result = await callback(tx);
      await client.query("COMMIT").catch(throwDatabaseError);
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
