import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { startSmtpListener } from "../../../dev/server/smtpListener.js";
import { HOUR_MS, MINUTE_MS } from "../../../rules/durations.js";
import { createServer } from "../../../server/createServer.js";
import { sql } from "../../../server/database/sql.js";
import { createLogger } from "../../../server/logger.js";
import { isRecipientRefusal } from "../../../server/mail/smtpMailer.js";
import { createEntry } from "../../support/apiRequests.js";
import { createMailingClassroom, getLinkUrl, openPage } from "../../support/familyMailFixtures.js";
import { assertProperties } from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";

const logLines = [];
const server = await setUpServerSuite({
  logger: createLogger({ write: (line) => logLines.push(line) }),
});

const isFamilyMail = (mail) => mail.subject.startsWith("Homework");

describe("a refused address", () => {
  async function createRefusedEntry() {
    const classroom = await createMailingClassroom(server);
    server.smtp.refusedAddresses.add(classroom.guardian.email);
    const entry = await createEntry(classroom.teacher, classroom.schoolClass);
    await server.runDueJobs();
    server.smtp.refusedAddresses.clear();
    return { ...classroom, entry };
  }

  test("is marked and not retried", async () => {
    const { entry, guardians, collectMails, getReceipt } = await createRefusedEntry();
    await server.advanceTime(HOUR_MS);
    assert.deepEqual(await collectMails(), []);
    assertProperties(await getReceipt(entry), { unreachable_reason: "refused" });
    assertProperties(await getReceipt(entry, guardians[1]), { unreachable_reason: null });
  });

  test("is cleared when a later mail is accepted", async () => {
    const { entry, mailEntry, getReceipt } = await createRefusedEntry();
    await mailEntry();
    assertProperties(await getReceipt(entry), { unreachable_reason: null });
  });

  for (const [command, response, expected] of [
    ["RCPT TO", "550 5.1.1 No such mailbox", true],
    ["RCPT TO", "450 4.2.0 Try later", false],
    ["RCPT TO", "554 5.7.1 Relay access denied", false],
    ["RCPT TO", "530 Authentication required", false],
    ["MAIL FROM", "550 Unknown sender", false],
    ["DATA", "554 Rejected", false],
  ]) {
    test(`isRecipientRefusal is ${expected} for "${response}" after ${command}`, () => {
      assert.equal(
        isRecipientRefusal({ command, response, responseCode: parseInt(response) }),
        expected,
      );
    });
  }
});

test("a link's secret is in no table and no log", async () => {
  const { mailEntry } = await createMailingClassroom(server);
  const { url } = await mailEntry();
  await openPage(url);
  const rows = await server.db.queryRows(sql`
    SELECT link::text || encode(secret_hash, 'escape') FROM family_links link
    UNION ALL SELECT mail::text FROM family_mails mail`);
  assert.notEqual(rows.length, 0);
  assert.ok(!JSON.stringify([rows, logLines]).includes(url.split("/").at(-1)));
});

test("two servers share one pace, which does not hold back a password mail", async (context) => {
  const pacedServer = await startTestServer({ settings: { mailPerMinute: 3 } });
  const secondInstance = await createServer(pacedServer.parts);
  context.after(() => secondInstance.close().then(pacedServer.close));
  const { admin, teacher, schoolClass } = await createMailingClassroom(pacedServer);
  for (let index = 0; index < 4; index += 1) await createEntry(teacher, schoolClass);

  async function countMailsAfter(elapsedMs) {
    await pacedServer.advanceTime(elapsedMs);
    await Promise.all([pacedServer.runDueJobs(), secondInstance.runDueJobs()]);
    return pacedServer.smtp.mails.filter(isFamilyMail).length;
  }

  assert.equal(await countMailsAfter(0), 3);
  await pacedServer.anonymous.post("/auth/forgot", { email: admin.email });
  assert.equal(await countMailsAfter(MINUTE_MS / 2), 3);
  assert.equal(pacedServer.getMailsTo(admin.email).length, 1);
  assert.equal(await countMailsAfter(MINUTE_MS / 2), 6);
  assert.equal(await countMailsAfter(MINUTE_MS), 8);
});

test("a password mail is sent while family mail hangs", async (context) => {
  const startedMails = [];
  let releaseMails;
  const mailsReleased = new Promise((resolve) => {
    releaseMails = resolve;
  });
  async function send(mail) {
    startedMails.push(mail);
    if (isFamilyMail(mail)) await mailsReleased;
  }
  const slowServer = await startTestServer({ mailer: { send } });
  context.after(() => {
    releaseMails();
    return slowServer.close();
  });
  await slowServer.instance.startWorker();
  const { admin, teacher, schoolClass } = await createMailingClassroom(slowServer);
  for (let index = 0; index < 8; index += 1) await createEntry(teacher, schoolClass);
  await waitUntil(() => startedMails.some(isFamilyMail));

  await slowServer.anonymous.post("/auth/forgot", { email: admin.email });
  const mail = await waitUntil(() => startedMails.find(({ to }) => to === admin.email));
  assert.equal(mail.subject, "Choose a new Chalkpost password");
});

test("mail queued while the mail server is down is sent once when it returns", async (context) => {
  const outageServer = await startTestServer({ logger: server.parts.logger });
  context.after(outageServer.close);
  const { teacher, schoolClass, guardians } = await createMailingClassroom(outageServer);
  await outageServer.runDueJobs();
  await outageServer.smtp.close();
  await createEntry(teacher, schoolClass);
  for (let hourCount = 0; hourCount < 3; hourCount += 1) {
    await outageServer.runDueJobs();
    await outageServer.advanceTime(HOUR_MS);
  }

  const smtp = await startSmtpListener({ port: outageServer.smtp.port });
  context.after(smtp.close);
  await outageServer.runDueJobs();
  assert.deepEqual(
    smtp.mails.flatMap((mail) => mail.recipients).sort(),
    guardians.map(({ email }) => email).sort(),
  );
  assert.equal((await openPage(getLinkUrl(smtp.mails[0]))).status, 200);
});
