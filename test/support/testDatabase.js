import { createHash, randomBytes } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import {
  createDatabaseIfMissing,
  dropDatabase,
  LOCAL_DATABASE_URL,
  replaceDatabaseName,
  runMaintenance,
} from "../../dev/server/localDatabase.js";
import { MIGRATIONS_DIRECTORY } from "../../server/database/migrateDatabase.js";
import { openDatabase } from "../../server/database/openDatabase.js";
import { createLogger } from "../../server/logger.js";
import { waitUntil } from "./waitUntil.js";

// Kept between runs. Its comment is the hash of the migrations that it was built from.
const TEMPLATE_NAME = "chalkpost_template";

function generateDatabaseUrl() {
  return replaceDatabaseName(
    LOCAL_DATABASE_URL,
    `chalkpost_test_${randomBytes(6).toString("hex")}`,
  );
}

function hashMigrations() {
  const hash = createHash("sha256");
  for (const fileName of readdirSync(MIGRATIONS_DIRECTORY).sort())
    hash.update(fileName).update(readFileSync(join(MIGRATIONS_DIRECTORY, fileName)));
  return hash.digest("hex");
}

async function updateTemplate(client) {
  const migrationsHash = hashMigrations();
  const { rowCount } = await client.query(
    "SELECT FROM pg_database WHERE datname = $1 AND shobj_description(oid, 'pg_database') = $2",
    [TEMPLATE_NAME, migrationsHash],
  );
  if (rowCount > 0) return;

  const url = replaceDatabaseName(LOCAL_DATABASE_URL, TEMPLATE_NAME);
  await dropDatabase(url);
  await createDatabaseIfMissing(url);
  const db = await openDatabase(url, createLogger());
  await db.close();
  await client.query(`COMMENT ON DATABASE ${TEMPLATE_NAME} IS '${migrationsHash}'`);
}

export async function createEmptyDatabase() {
  const url = generateDatabaseUrl();
  await createDatabaseIfMissing(url);
  return { url, drop: () => dropDatabase(url) };
}

/** A copy of the migrated template. Its commits do not wait for the disk, so it is not for benchmarks. */
export async function createMigratedDatabase() {
  const url = generateDatabaseUrl();
  await runMaintenance(url, async (client, name) => {
    await client.query("SELECT pg_advisory_lock(hashtext($1))", [TEMPLATE_NAME]);
    await updateTemplate(client);
    await client.query(`CREATE DATABASE ${name} TEMPLATE ${TEMPLATE_NAME}`);
    await client.query(`ALTER DATABASE ${name} SET synchronous_commit = off`);
  });
  return { url, drop: () => dropDatabase(url) };
}

export function waitForIdlePool({ pool }) {
  return waitUntil(() => pool.idleCount === pool.totalCount);
}
