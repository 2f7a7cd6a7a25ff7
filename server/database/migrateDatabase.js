import { resolve } from "node:path";
import { Logger, runMigrations as migrateJobQueue } from "graphile-worker";
import { runner as migrateSchema } from "node-pg-migrate";

export const MIGRATIONS_DIRECTORY = resolve(import.meta.dirname, "../migrations");

const discardLog = () => {};

/** Holds an advisory lock until `client` disconnects, so processes that start together migrate serially. */
export async function migrateDatabase(client, pool) {
  await client.query("SELECT pg_advisory_lock(hashtext('chalkpost.migrations'))");
  await migrateJobQueue({ pgPool: pool, logger: new Logger(() => discardLog) });
  await migrateSchema({
    dbClient: client,
    dir: MIGRATIONS_DIRECTORY,
    direction: "up",
    migrationsTable: "schema_migrations",
    singleTransaction: true,
    noLock: true,
    log: discardLog,
  });
}
