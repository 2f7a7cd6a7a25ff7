import assert from "node:assert/strict";
import { rename, rm, symlink } from "node:fs/promises";
import { devNull } from "node:os";
import { findFreePort } from "../support/findFreePort.js";
import { createHttpClient } from "../support/httpClient.js";
import { startServerProcess } from "../support/serverProcess.js";
import { createEmptyDatabase } from "../support/testDatabase.js";
import { startTestServer } from "../support/testServer.js";
import { startDatabaseProxy, startTcpProxy } from "../support/tcpProxy.js";

export const APPLICATION_NAME = "chalkpost-drill";

/** One production process on a fixed port, with a database proxy of its own. */
async function startInstance(sharedEnvironment) {
  const databaseProxy = await startDatabaseProxy(sharedEnvironment.DATABASE_URL);
  const databaseUrl = new URL(databaseProxy.url);
  databaseUrl.searchParams.set("application_name", APPLICATION_NAME);
  const port = await findFreePort();
  const environment = { ...sharedEnvironment, DATABASE_URL: databaseUrl.href, PORT: String(port) };
  let serverProcess = await startServerProcess(environment);
  const { url } = serverProcess;
  let isStopping = false;

  // The rejection is left unhandled, so that a crash ends the drill at once.
  async function failOnCrash() {
    const { exitCode, output } = await serverProcess.exited;
    assert.ok(isStopping, `${url} crashed with exitCode=${exitCode}:\n${output.slice(-3000)}`);
  }
  failOnCrash();

  return {
    url,
    databaseProxy,
    getHealthStatus: async () => (await createHttpClient(url).get("/health")).status,
    async start() {
      serverProcess = await startServerProcess(environment);
      isStopping = false;
      failOnCrash();
    },
    stop(signal) {
      isStopping = true;
      return serverProcess.stop(signal);
    },
  };
}

/**
 * Two `instances` on one throwaway database. `referenceServer` runs in this process, bypasses the
 * proxies and runs no jobs. It builds the fixtures and answers the final reads.
 */
export async function startDeployment() {
  const referenceServer = await startTestServer({
    createDatabase: createEmptyDatabase,
    clock: { now: () => new Date() },
  });
  const { environment } = referenceServer;
  const smtpProxy = await startTcpProxy(environment.SMTP_URL);
  const photoSymlink = `${environment.PHOTO_DIR}-symlink`;

  // Permissions do not stop root, so the symlink is pointed at something that is no directory.
  async function setPhotoDirectoryWritable(isWritable) {
    await symlink(isWritable ? environment.PHOTO_DIR : devNull, `${photoSymlink}.new`);
    await rename(`${photoSymlink}.new`, photoSymlink);
  }
  await setPhotoDirectoryWritable(true);

  const sharedEnvironment = { ...environment, SMTP_URL: smtpProxy.url, PHOTO_DIR: photoSymlink };
  const instances = await Promise.all([sharedEnvironment, sharedEnvironment].map(startInstance));

  async function close() {
    await Promise.all(instances.map((instance) => instance.stop("SIGKILL")));
    for (const { databaseProxy } of instances) databaseProxy.close();
    smtpProxy.close();
    await rm(photoSymlink);
    await referenceServer.close();
  }

  return { referenceServer, instances, smtpProxy, setPhotoDirectoryWritable, close };
}
