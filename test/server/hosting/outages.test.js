import assert from "node:assert/strict";
import { EventEmitter, once } from "node:events";
import { test } from "node:test";
import { Logger, runTaskList } from "graphile-worker";
import { createPool } from "../../../server/database/createPool.js";
import { DatabaseUnavailableError } from "../../../server/database/errors.js";
import { sql } from "../../../server/database/sql.js";
import { enqueueJob } from "../../../server/jobs/enqueueJob.js";
import { recordHeartbeat } from "../../../server/jobs/heartbeat.js";
import { assertErrorCode } from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { startDatabaseProxy } from "../../support/tcpProxy.js";
import { waitUntil } from "../../support/waitUntil.js";
import { pauseAtWrite } from "./support/locks.js";
import { startChatProcess } from "./support/processes.js";

const server = await setUpServerSuite({ clock: { now: () => new Date() } });

async function startProxy(testContext) {
  const proxy = await startDatabaseProxy(server.environment.DATABASE_URL);
  testContext.after(proxy.close);
  return proxy;
}

/** Adds a job that `runnerId` locked an hour ago. Returns a function that reads its locked_by. */
async function createLockedJob(runnerId, heartbeatAge) {
  const { db } = server;
  await enqueueJob(db, "long_job", {}, { key: runnerId });
  await db.execute(
    sql`INSERT INTO job_runners VALUES (${runnerId}, now() - ${heartbeatAge}::interval)`,
  );
  await db.execute(sql`
    UPDATE graphile_worker._private_jobs SET locked_by = key, locked_at = now() - interval '1 hour'
    WHERE key = ${runnerId}`);
  return async () =>
    (await db.queryRow(sql`SELECT locked_by FROM graphile_worker.jobs WHERE key = ${runnerId}`))
      .locked_by;
}

test("/health, reads and writes answer 503 while the database is unreachable", async (context) => {
  const proxy = await startProxy(context);
  const { client, messagesPath } = await startChatProcess(server, context, {
    DATABASE_URL: proxy.url,
  });

  proxy.refuseConnections();

  assertErrorCode(await client.get("/health"), 503, "unavailable");
  assertErrorCode(await client.get(messagesPath), 503, "unavailable");
  assertErrorCode(await client.post(messagesPath, { text: "Hello" }), 503, "unavailable");
});

test("the worker runs jobs again after an outage that interrupted one", async (context) => {
  const proxy = await startProxy(context);
  const { serverProcess, guardians } = await startChatProcess(server, context, {
    DATABASE_URL: proxy.url,
  });
  await pauseAtWrite(server, sql`password_codes`, {
    startWork: () => server.anonymous.post("/auth/forgot", { email: guardians[0].email }),
    whileBlocked: proxy.refuseConnections,
  });
  await waitUntil(() => serverProcess.getOutput().includes("job failed"));

  proxy.forwardTraffic();
  await server.anonymous.post("/auth/forgot", { email: guardians[1].email });

  const mail = await waitUntil(() => server.getMailsTo(guardians[1].email)[0], 60000);
  assert.equal(mail.subject, "Choose a new Chalkpost password");
});

test("the pool survives a job runner that stops while its LISTEN is unanswered", async (context) => {
  const proxy = await startProxy(context);
  const pool = createPool(proxy.url, server.parts.logger);
  // The event precedes the LISTEN statement.
  const events = new EventEmitter().on("pool:listen:success", proxy.dropTraffic);
  const options = { events, noHandleSignals: true, logger: new Logger(() => () => {}) };
  const workerPool = runTaskList(options, { unused_job() {} }, pool);
  await once(events, "pool:listen:success");

  const shutdown = workerPool.gracefulShutdown();
  proxy.close();
  await Promise.allSettled([shutdown, workerPool.promise]);
  await pool.end();

  assert.equal(pool.totalCount, 0);
});

test("the pool discards a connection whose query got no answer", async (context) => {
  const proxy = await startProxy(context);
  const pool = createPool(proxy.url, server.parts.logger);
  context.after(() => pool.end());
  const client = await pool.connect();
  proxy.dropTraffic();

  await assert.rejects(client.query({ text: "SELECT 1", query_timeout: 1 }), /timeout/);
  client.release();

  assert.equal(pool.totalCount, 0);
});

test("an abandoned transaction loses its locks and cannot commit", async () => {
  const lockSql = sql`SELECT pg_advisory_xact_lock(1)`;
  let wasLockReleased = false;
  async function holdLock(tx) {
    await tx.execute(lockSql);
    await server.db.execute(lockSql);
    wasLockReleased = true;
  }

  await assert.rejects(
    server.db.runTransaction(holdLock, { idleTimeoutMs: 1000 }),
    DatabaseUnavailableError,
  );

  assert.equal(wasLockReleased, true);
});

test("a job is unlocked once its runner's heartbeat has expired", async () => {
  const getLockOwner = await createLockedJob("dead-runner", "1 minute");

  await recordHeartbeat(server.db, "other-runner");

  assert.equal(await getLockOwner(), null);
});

test("a long job stays locked while its runner's heartbeat continues", async () => {
  const getLockOwner = await createLockedJob("live-runner", "0 seconds");

  await recordHeartbeat(server.db, "other-runner");

  assert.equal(await getLockOwner(), "live-runner");
});

test("an abandoned job that was replaced under its key is deleted", async () => {
  await createLockedJob("replaced-runner", "1 minute");
  await enqueueJob(server.db, "long_job", {}, { key: "replaced-runner" });
  const countExhaustedJobs = () =>
    server.db.execute(sql`
      SELECT FROM graphile_worker.jobs WHERE task_identifier = 'long_job' AND attempts = max_attempts`);
  assert.equal(await countExhaustedJobs(), 1);

  await recordHeartbeat(server.db, "other-runner");

  assert.equal(await countExhaustedJobs(), 0);
});
