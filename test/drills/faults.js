import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";
import fc from "fast-check";
import { sql } from "../../server/database/sql.js";
import { waitUntil } from "../support/waitUntil.js";
import { APPLICATION_NAME } from "./deployment.js";

const RECOVERY_TIMEOUT_MS = 60000;

function terminateBackends({ db }, conditionSql) {
  return db.execute(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = ${APPLICATION_NAME} AND ${conditionSql}`);
}

async function findBlockedInstance({ db }, instances, blockingPid) {
  const session = await db.queryRow(sql`
    SELECT client_port FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
      AND ${blockingPid} = ANY (pg_blocking_pids(pid))`);
  return (
    session &&
    instances.find(({ databaseProxy }) => databaseProxy.listPorts().includes(session.client_port))
  );
}

/** Drops a process's database traffic while it waits for a thread's row lock, so its session keeps that lock. */
function partitionLockHolder(referenceServer, instances) {
  async function holdLockUntilPartition(tx) {
    const { pid } = await tx.queryRow(
      sql`SELECT pg_backend_pid() AS pid FROM chat_threads LIMIT 1 FOR NO KEY UPDATE`,
    );
    const instance = await waitUntil(
      () => findBlockedInstance(referenceServer, instances, pid),
      RECOVERY_TIMEOUT_MS,
    );
    const droppedPorts = instance.databaseProxy.listPorts();
    instance.databaseProxy.dropTraffic();
    return { instance, droppedPorts };
  }
  return referenceServer.db.runTransaction(holdLockUntilPartition, {
    idleTimeoutMs: RECOVERY_TIMEOUT_MS,
  });
}

async function killAndRestart(instance, downtimeMs) {
  await instance.stop("SIGKILL");
  await sleep(downtimeMs);
  await instance.start();
}

/** Each function applies one fault and removes it again. */
const FAULTS = {
  "process killed": (deployment, instance, durationMs) => killAndRestart(instance, durationMs),

  async "process killed while sending mail"({ smtpProxy }, instance, durationMs) {
    smtpProxy.dropTraffic();
    await sleep(durationMs);
    smtpProxy.forwardTraffic();
    await killAndRestart(instance, 0);
  },

  async "rolling restart"({ instances }) {
    for (const instance of instances) {
      const { exitCode, output } = await instance.stop("SIGTERM");
      assert.equal(exitCode, 0, `SIGTERM did not drain ${instance.url}:\n${output.slice(-3000)}`);
      await instance.start();
    }
  },

  "database connections terminated": ({ referenceServer }) =>
    terminateBackends(referenceServer, sql`true`),

  async "database refuses connections"({ instances }, instance, durationMs) {
    for (const { databaseProxy } of instances) databaseProxy.refuseConnections();
    await sleep(durationMs);
    assert.equal(await instance.getHealthStatus(), 503);
    for (const { databaseProxy } of instances) databaseProxy.forwardTraffic();
  },

  async "database traffic dropped"({ referenceServer, instances }) {
    const { instance, droppedPorts } = await partitionLockHolder(referenceServer, instances);
    assert.equal(await instance.getHealthStatus(), 503);
    instance.databaseProxy.forwardTraffic();
    // The proxy answers TCP keepalives, so idle sessions would pile up to max_connections.
    await terminateBackends(
      referenceServer,
      sql`state = 'idle' AND client_port = ANY (${droppedPorts})`,
    );
  },

  async "mail server refuses connections"({ smtpProxy }, instance, durationMs) {
    smtpProxy.refuseConnections();
    await sleep(durationMs);
    smtpProxy.forwardTraffic();
  },

  async "mail traffic dropped"({ smtpProxy }, instance, durationMs) {
    smtpProxy.dropTraffic();
    await sleep(durationMs);
    smtpProxy.forwardTraffic();
  },

  async "photo directory unwritable"(
    { referenceServer, setPhotoDirectoryWritable },
    instance,
    durationMs,
  ) {
    const countUploads = () => referenceServer.db.execute(sql`SELECT FROM uploads`);
    await setPhotoDirectoryWritable(false);
    // An upload's row precedes its files, so a new row shows that an upload has met the fault.
    const uploadCount = await countUploads();
    await waitUntil(async () => (await countUploads()) > uploadCount, RECOVERY_TIMEOUT_MS);
    await sleep(durationMs);
    await setPhotoDirectoryWritable(true);
  },
};

/** Lists `faultCount` faults, in shuffled rounds that each hold every kind once. */
export function planFaults(seed, faultCount) {
  const kinds = Object.keys(FAULTS);
  const sampleValues = (arbitrary) =>
    fc.sample(fc.noBias(arbitrary), { seed, numRuns: faultCount });
  const kindSequence = sampleValues(fc.shuffledSubarray(kinds, { minLength: kinds.length })).flat();
  const parameters = fc.record({
    instanceIndex: fc.nat(1),
    durationMs: fc.integer({ min: 1000, max: 4000 }),
    pauseMs: fc.integer({ min: 500, max: 2500 }),
  });
  return sampleValues(parameters).map((fault, index) => ({ ...fault, kind: kindSequence[index] }));
}

export async function injectFault(deployment, { kind, instanceIndex, durationMs, pauseMs }) {
  await sleep(pauseMs);
  await FAULTS[kind](deployment, deployment.instances[instanceIndex], durationMs);
  for (const instance of deployment.instances)
    await waitUntil(async () => (await instance.getHealthStatus()) === 200, RECOVERY_TIMEOUT_MS);
}
