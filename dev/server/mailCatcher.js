import Fastify from "fastify";
import { LOOPBACK_ADDRESS } from "./network.js";
import { registerPageRoutes } from "./pageRoutes.js";
import { startSmtpListener } from "./smtpListener.js";

// A mail runs no script and loads no remote content; its links open in a normal tab.
const MAIL_BODY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; sandbox allow-popups allow-popups-to-escape-sandbox";

/** Accepts mail on `smtpPort`, keeps it in memory and serves a page on `port`. Both are on loopback. */
export async function startMailCatcher({ port = 0, smtpPort = 0 } = {}) {
  const smtp = await startSmtpListener({ port: smtpPort });
  const app = Fastify({ forceCloseConnections: true });
  await registerPageRoutes(app, "/", "mail");

  app.get("/mails", () =>
    smtp.mails
      .map(({ subject, recipients, date }, index) => ({ index, subject, recipients, date }))
      .reverse(),
  );
  app.get("/mails/:index", ({ params }, reply) => {
    const mail = smtp.mails[Number(params.index)];
    if (!mail) return reply.callNotFound();
    return reply
      .type("text/html; charset=utf-8")
      .header("Content-Security-Policy", MAIL_BODY_POLICY)
      .send(`<!doctype html><base target="_blank">${mail.html || mail.textAsHtml || ""}`);
  });

  return {
    url: await app.listen({ host: LOOPBACK_ADDRESS, port }),
    smtpUrl: smtp.url,
    close: () => Promise.all([app.close(), smtp.close()]),
  };
}
