import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { cp, rm } from "node:fs/promises";
import { after, test } from "node:test";
import { promisify } from "node:util";
import { createServer } from "../../../server/createServer.js";
import { rawSql, sql } from "../../../server/database/sql.js";
import { createSmtpMailer } from "../../../server/mail/smtpMailer.js";
import { readSettings } from "../../../server/settings.js";
import { logIn } from "../../support/accountRequests.js";
import {
  buildMarks,
  buildRegisterKey,
  createActivity,
  createBroadcast,
  createEntry,
  saveRegister,
  sendStaffMessage,
  uploadPhoto,
} from "../../support/apiRequests.js";
import { createTestChat } from "../../support/chatFixtures.js";
import { createHttpClient } from "../../support/httpClient.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { createTestResources } from "../../support/testServer.js";

const runProgram = promisify(execFile);

async function createUsedSchool(server) {
  const chat = await createTestChat(server);
  const { admin, teacher, schoolClass, students, thread } = chat;
  const photoKeys = await Promise.all([1, 2, 3].map(() => uploadPhoto(teacher)));
  await createEntry(teacher, schoolClass, { photo_keys: [photoKeys[0]] });
  await createActivity(teacher, schoolClass, { photo_keys: [photoKeys[1]] });
  await sendStaffMessage(teacher, thread, { text: "Zoë’s model 🌋", photo_key: photoKeys[2] });
  await createBroadcast(admin, null);
  await saveRegister(teacher, buildRegisterKey(schoolClass), buildMarks(students, ["absent"]));
  return { ...chat, photoKeys };
}

/** Backs `source` up and restores it as docs/hosting.md describes, and starts a server on the copy. */
async function startRestoredServer(source) {
  const { environment, smtp, release } = await createTestResources();
  const dumpPath = `${environment.PHOTO_DIR}.dump`;
  let instance = null;
  after(async () => {
    await instance?.close();
    await Promise.all([release(), rm(dumpPath, { force: true })]);
  });

  await runProgram("pg_dump", [
    "--format=custom",
    `--file=${dumpPath}`,
    source.environment.DATABASE_URL,
  ]);
  await runProgram("pg_restore", [
    "--no-owner",
    "--single-transaction",
    `--dbname=${environment.DATABASE_URL}`,
    dumpPath,
  ]);
  await cp(source.environment.PHOTO_DIR, environment.PHOTO_DIR, { recursive: true });

  const settings = readSettings(environment);
  instance = await createServer({ ...source.parts, settings, mailer: createSmtpMailer(settings) });
  const url = await instance.listen();
  return { url, instance, smtp, db: instance.context.db, anonymous: createHttpClient(url) };
}

async function readAllTables({ db }) {
  const tables = await db.queryRows(
    sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  const rowsByTable = {};
  for (const { tablename } of tables)
    rowsByTable[tablename] = await db.queryRows(
      sql`SELECT t::text FROM ${rawSql(tablename)} t ORDER BY 1`,
    );
  return rowsByTable;
}

const original = await setUpServerSuite();
const { teacher, photoKeys, messagesPath } = await createUsedSchool(original);
const restored = await startRestoredServer(original);
const [originalTables, restoredTables] = await Promise.all([original, restored].map(readAllTables));
const { client } = await logIn(restored, teacher.email);

test("a restored database holds every row of every table", () => {
  assert.equal(restoredTables.attendance_marks.length, 2);
  assert.deepEqual(restoredTables, originalTables);
});

test("a restored server serves every photo and thumbnail byte for byte", async () => {
  for (const path of photoKeys.flatMap((key) => [`/photos/${key}`, `/photos/${key}?size=thumb`]))
    assert.deepEqual(await client.read(path), await teacher.client.read(path));
});

test("a restored thread continues its numbering", async () => {
  const message = await client.create(messagesPath, { text: "We are back" });

  assert.equal(message.seq, 2);
});

test("a restored server sends the mail that was queued at the time of the backup", async () => {
  await restored.instance.runDueJobs();

  assert.ok(restored.smtp.mails.some(({ recipients }) => recipients.includes(teacher.email)));
});
