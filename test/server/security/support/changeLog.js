import { sql } from "../../../../server/database/sql.js";
import { waitForIdlePool } from "../../../support/testDatabase.js";

const SCHEMA_SQL = `
  CREATE SCHEMA test;
  CREATE UNLOGGED TABLE test.changes (table_name text);
  CREATE UNLOGGED TABLE test.failing_tables (table_name text);
  CREATE FUNCTION test.record_change() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    IF TG_TABLE_NAME <> 'rate_limits' AND TG_TABLE_NAME LIKE ANY (TABLE test.failing_tables) THEN
      RAISE 'injected failure of row %', NEW USING DETAIL = concat(OLD, NEW);
    END IF;
    INSERT INTO test.changes VALUES (TG_TABLE_NAME);
    RETURN NULL;
  END $$;`;

function listTables(db) {
  return db.queryRows(sql`
    SELECT oid::regclass::text AS name, 'test.copy_' || oid AS copy_name,
           (SELECT string_agg(quote_ident(attname), ', ') FROM pg_attribute
            WHERE attrelid = pg_class.oid AND attnum > 0 AND NOT attisdropped AND attgenerated = '') AS columns
    FROM pg_class
    WHERE relkind = 'r' AND relnamespace::regnamespace::text IN ('public', 'graphile_worker')`);
}

function buildTrackingSql({ name, copy_name: copyName, columns }) {
  return `
    CREATE UNLOGGED TABLE ${copyName} AS SELECT ${columns} FROM ${name};
    CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON ${name} FOR EACH ROW
    WHEN (current_setting('test.is_restoring', true) IS DISTINCT FROM 'on')
    EXECUTE FUNCTION test.record_change();`;
}

// Foreign keys are checked at the end of a statement, so within one the order of tables is free.
function combineStatements(statements) {
  return `WITH ${statements.map((statement, index) => `step_${index} AS (${statement})`)} SELECT;`;
}

function buildRestoreSql(tables) {
  const buildInsertSql = ({ name, copy_name: copyName, columns }) =>
    `INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE TABLE ${copyName}`;
  return `
    SET LOCAL test.is_restoring = 'on';
    SET LOCAL synchronous_commit = off;
    ${combineStatements(tables.map(({ name }) => `DELETE FROM ${name}`))}
    ${combineStatements(tables.map(buildInsertSql))}
    DELETE FROM test.changes;`;
}

/** Takes a snapshot of every table, the job queue included, and records each later committed write. */
export async function startChangeLog(db) {
  const tables = await listTables(db);
  await db.pool.query(SCHEMA_SQL + tables.map(buildTrackingSql).join(""));

  return {
    restoreSnapshot: () => db.pool.query(buildRestoreSql(tables)),

    /** The tables written since the last call, except rate_limits, which counts refused requests too. */
    async takeChangedTables() {
      // A handler can answer before its last statement ends.
      await waitForIdlePool(db);
      const rows = await db.queryRows(sql`DELETE FROM test.changes RETURNING table_name`);
      const names = new Set(rows.map((row) => row.table_name));
      return [...names].filter((name) => name !== "rate_limits");
    },

    /** Runs `callback` while every write to a table LIKE `tablePattern` raises an error that quotes the row. */
    async runWithFailingTable(tablePattern, callback) {
      await db.execute(sql`INSERT INTO test.failing_tables VALUES (${tablePattern})`);
      try {
        return await callback();
      } finally {
        await db.execute(sql`DELETE FROM test.failing_tables`);
      }
    },
  };
}
