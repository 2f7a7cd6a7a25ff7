import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startMailCatcher } from "../../../dev/server/mailCatcher.js";
import { createSmtpMailer } from "../../../server/mail/smtpMailer.js";
import { createHttpClient } from "../../support/httpClient.js";

const mailCatcher = await startMailCatcher();
after(() => mailCatcher.close());

const client = createHttpClient(mailCatcher.url);
const mailer = createSmtpMailer({
  smtpUrl: mailCatcher.smtpUrl,
  mailFrom: "office@school.example",
});
await mailer.send({ to: "ada@school.example", subject: "First", html: "<p>Welcome</p>" });
await mailer.send({ to: "noel@school.example", subject: "Second", text: "Hello" });

test("the mail catcher lists mail newest first", async () => {
  const subjects = (await client.read("/mails")).map((mail) => mail.subject);
  assert.deepEqual(subjects, ["Second", "First"]);
});

test("the mail catcher serves a mail's HTML in a sandbox", async () => {
  const response = await client.get("/mails/0");
  assert.match(response.body.toString(), /<p>Welcome<\/p>/);
  assert.match(response.headers.get("content-security-policy"), /default-src 'none'.*sandbox/);
});
