import assert from "node:assert/strict";
import { readdir } from "node:fs/promises";
import { test } from "node:test";
import { connectClient } from "../../../server/database/connectClient.js";
import { createHttpClient } from "../../support/httpClient.js";
import { assertStatus } from "../../support/responseAssertions.js";
import { startServerProcess } from "../../support/serverProcess.js";
import { createTestResources } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";

const BLOCKED_SESSIONS_SQL =
  "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'";

const MIGRATIONS_URL = new URL("../../../server/migrations", import.meta.url);

test("two processes that start on an empty database apply each migration once", async (context) => {
  const { environment, release } = await createTestResources();
  const client = await connectClient(environment.DATABASE_URL);
  // Holding the lock until both wait for it makes them reach the migrations together.
  await client.query("SELECT pg_advisory_lock(hashtext('chalkpost.migrations'))");
  const startups = [1, 2].map(() => startServerProcess({ ...environment, PORT: "0" }));
  context.after(async () => {
    await client.end();
    await Promise.allSettled(startups.map(async (startup) => (await startup).stop()));
    await release();
  });
  await waitUntil(async () => (await client.query(BLOCKED_SESSIONS_SQL)).rowCount === 2, 60000);

  await client.query("SELECT pg_advisory_unlock_all()");

  for (const { url } of await Promise.all(startups))
    assertStatus(await createHttpClient(url).get("/health"), 200);
  const { rows } = await client.query("SELECT name FROM schema_migrations ORDER BY id");
  assert.deepEqual(
    rows.map(({ name }) => `${name}.sql`),
    (await readdir(MIGRATIONS_URL)).sort(),
  );
});
