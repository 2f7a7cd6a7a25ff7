import assert from "node:assert/strict";
import { test } from "node:test";
import { startSmtpListener } from "../../../dev/server/smtpListener.js";
import { createSmtpMailer } from "../../../server/mail/smtpMailer.js";

test("the mailer refuses to send an SMTP password to a server without TLS", async (context) => {
  const smtp = await startSmtpListener();
  context.after(smtp.close);
  const mailer = createSmtpMailer({
    smtpUrl: `smtp://school:password@127.0.0.1:${smtp.port}`,
    mailFrom: "chalkpost@school.example",
  });
  await assert.rejects(
    mailer.send({ to: "ada@school.example", subject: "Welcome", text: "Hello" }),
    {
      code: "ETLS",
    },
  );
});
