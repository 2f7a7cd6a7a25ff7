import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pino from "pino";
import { startSmtpListener } from "../../dev/server/smtpListener.js";
import { createServer } from "../../server/createServer.js";
import { sql } from "../../server/database/sql.js";
import { createSmtpMailer } from "../../server/mail/smtpMailer.js";
import { readSettings } from "../../server/settings.js";
import { findFreePort } from "./findFreePort.js";
import { createHttpClient } from "./httpClient.js";
import { createEmptyDatabase, createMigratedDatabase, waitForIdlePool } from "./testDatabase.js";

/** A Monday morning in London. */
export const TEST_START_TIME = "2027-01-11T09:00:00.000Z";
export const TEST_TODAY = "2027-01-11";

/** A throwaway database, photo directory and SMTP listener, with the environment that names them. */
export async function createTestResources(createDatabase = createEmptyDatabase) {
  const port = await findFreePort();
  const smtpPort = await findFreePort();
  const [database, smtp, photoDirectory] = await Promise.all([
    createDatabase(),
    startSmtpListener({ port: smtpPort }),
    mkdtemp(join(tmpdir(), "chalkpost-photos-")),
  ]);
  return {
    smtp,
    environment: {
      DATABASE_URL: database.url,
      PORT: String(port),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      TOKEN_SECRET: randomBytes(32).toString("hex"),
      SMTP_URL: smtp.url,
      MAIL_FROM: "chalkpost@school.example",
      MAIL_PER_MINUTE: "100000",
      PHOTO_DIR: photoDirectory,
    },
    release: () =>
      Promise.all([database.drop(), smtp.close(), rm(photoDirectory, { recursive: true })]),
  };
}

/**
 * Starts the real server in this process. Its clock is frozen and its jobs run only in
 * `runDueJobs()`. `parts` override those passed to createServer.
 */
export async function startTestServer({
  now = TEST_START_TIME,
  settings: settingOverrides,
  createDatabase = createMigratedDatabase,
  ...parts
} = {}) {
  const { smtp, environment, release } = await createTestResources(createDatabase);
  const settings = { ...readSettings(environment), ...settingOverrides };
  const pushes = [];
  let currentTime = new Date(now);
  const serverParts = {
    settings,
    mailer: createSmtpMailer(settings),
    pushChannel: { send: async (token, push) => pushes.push({ token, ...push }) },
    clock: { now: () => currentTime },
    logger: pino({ level: "error" }, process.stderr),
    ...parts,
  };

  const testServer = {
    url: settings.publicUrl,
    environment,
    parts: serverParts,
    smtp,
    pushes,
    anonymous: createHttpClient(settings.publicUrl),
    instance: null,

    get db() {
      return testServer.instance.context.db;
    },

    async start() {
      testServer.instance = await createServer(serverParts);
      await testServer.instance.listen();
    },

    async stop() {
      await testServer.instance?.close();
      testServer.instance = null;
    },

    async close() {
      await testServer.stop();
      await release();
    },

    /** Moves the clock. Queued jobs follow the database's time, so they move by the same amount. */
    async setTime(instant) {
      const elapsedMs = new Date(instant) - currentTime;
      currentTime = new Date(instant);
      if (elapsedMs <= 0 || !testServer.instance) return;
      await testServer.db.execute(sql`
        SELECT graphile_worker.reschedule_jobs(ARRAY[id], run_at => run_at - ${elapsedMs}::float8 * interval '1 millisecond')
        FROM graphile_worker.jobs`);
    },

    advanceTime: (milliseconds) => testServer.setTime(currentTime.getTime() + milliseconds),

    async runDueJobs() {
      await testServer.instance.runDueJobs();
      // graphile-worker's runOnce does not await the query that completes or reschedules a job.
      await waitForIdlePool(testServer.db);
    },

    getMailsTo: (address) => smtp.mails.filter((mail) => mail.recipients.includes(address)),
  };
  await testServer.start();
  return testServer;
}
