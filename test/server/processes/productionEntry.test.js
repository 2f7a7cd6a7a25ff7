import assert from "node:assert/strict";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { after, describe, test } from "node:test";
import { extractPasswordCode, logIn } from "../../support/accountRequests.js";
import { findFreePort } from "../../support/findFreePort.js";
import { generateEmail, TEST_PASSWORD } from "../../support/fixtures.js";
import { createHttpClient } from "../../support/httpClient.js";
import { assertProperties, assertStatus } from "../../support/responseAssertions.js";
import { runScript, startServerProcess } from "../../support/serverProcess.js";
import { createTestResources } from "../../support/testServer.js";

const { environment, smtp, release } = await createTestResources();
after(release);

async function assertStartFails(overrides, expectedOutput) {
  const { exitCode, output } = await runScript("server/main.js", { ...environment, ...overrides });
  assert.equal(exitCode, 1);
  assert.match(output, expectedOutput);
  assert.doesNotMatch(output, /^\s+at /m, "the output holds a stack trace");
  return output;
}

async function startProcessForTest(context) {
  const serverProcess = await startServerProcess({ ...environment, PORT: "0" });
  context.after(() => serverProcess.stop());
  return serverProcess;
}

describe("the production entry", () => {
  test("migrates, serves /health and exits with 0 on SIGTERM", async (context) => {
    const serverProcess = await startProcessForTest(context);
    assertStatus(await createHttpClient(serverProcess.url).get("/health"), 200);
    assertProperties(await serverProcess.stop("SIGTERM"), { exitCode: 0, signal: null });
  });

  test("names every missing setting", async () => {
    const names = [
      "DATABASE_URL",
      "PUBLIC_URL",
      "TOKEN_SECRET",
      "SMTP_URL",
      "MAIL_FROM",
      "PHOTO_DIR",
    ];
    const overrides = Object.fromEntries(names.map((name) => [name, undefined]));
    const output = await assertStartFails(overrides, /^Missing or invalid settings/);
    assert.deepEqual(output.match(/(?<=^ {2})[A-Z_]+/gm), names);
  });

  test("names PHOTO_DIR when it cannot be written to", async () => {
    const filePath = join(environment.PHOTO_DIR, "notes.txt");
    await writeFile(filePath, "");
    await assertStartFails({ PHOTO_DIR: filePath }, /Cannot write to PHOTO_DIR=/);
  });

  test("names PORT when it is in use", async () => {
    await assertStartFails({ PORT: String(smtp.port) }, /PORT=\d+: EADDRINUSE/);
  });

  test("names the database address that it cannot reach, without the password", async () => {
    const port = await findFreePort();
    const output = await assertStartFails(
      { DATABASE_URL: `postgres://school:hidden-password@127.0.0.1:${port}/chalkpost` },
      /set DATABASE_URL/,
    );
    assert.ok(output.includes(`postgres://school@127.0.0.1:${port}/chalkpost`), output);
    assert.doesNotMatch(output, /hidden-password/);
  });

  test("says that the database does not exist", async () => {
    const databaseUrl = new URL(environment.DATABASE_URL);
    databaseUrl.pathname += "_missing";
    await assertStartFails(
      { DATABASE_URL: databaseUrl.href },
      /Cannot connect to PostgreSQL at \S+_missing: .*_missing/,
    );
  });
});

describe("school:create", () => {
  function runCreateSchool(options) {
    const values = {
      name: "Oakfield Primary",
      timezone: "Pacific/Auckland",
      "admin-name": "Ada Lindqvist",
      ...options,
    };
    const args = Object.entries(values).flatMap(([name, value]) => [`--${name}`, value]);
    return runScript("server/commands/createSchool.js", environment, args);
  }

  test("mails a link with which the admin signs in to an empty school", async (context) => {
    const email = generateEmail();
    assertProperties(await runCreateSchool({ "admin-email": email }), { exitCode: 0 });
    const mail = smtp.mails.find(({ recipients }) => recipients.includes(email));
    assert.ok(mail.text.includes(`${environment.PUBLIC_URL}/app/set-password#code=`), mail.text);

    const { url } = await startProcessForTest(context);
    const anonymous = createHttpClient(url);
    await anonymous.create("/auth/reset", {
      code: extractPasswordCode(mail),
      password: TEST_PASSWORD,
    });
    const session = await logIn({ url, anonymous }, email);
    assertProperties(session.school, { name: "Oakfield Primary", timezone: "Pacific/Auckland" });
    assert.deepEqual(await session.client.read("/admin/classes"), { items: [], next: null });
  });

  test("names a missing or invalid option", async () => {
    const missingEmail = await runCreateSchool({});
    assert.equal(missingEmail.exitCode, 1);
    assert.match(missingEmail.output, /^--admin-email: .+\nUsage:/);

    const unknownZone = await runCreateSchool({
      "admin-email": generateEmail(),
      timezone: "London",
    });
    assert.equal(unknownZone.exitCode, 1);
    assert.match(unknownZone.output, /^--timezone: /);
  });

  test("creates nothing when the mail is refused, so it can be run again, once", async () => {
    const options = { "admin-email": generateEmail() };
    smtp.refusedAddresses.add(options["admin-email"]);
    assert.match((await runCreateSchool(options)).output, /^No school was created: .*SMTP_URL/);

    smtp.refusedAddresses.clear();
    assertProperties(await runCreateSchool(options), { exitCode: 0 });
    assert.match((await runCreateSchool(options)).output, /already has a staff account/);
  });
});
