import { join } from "node:path";
import { setUpServerSuite } from "../../../support/serverSuite.js";

/** setUpServerSuite with the web app's routes, and with mail kept in `server.parts.mailer.mails`. */
export function setUpSecuritySuite(options) {
  const mails = [];
  return setUpServerSuite({
    settings: { webDirectory: join(import.meta.dirname, "web") },
    mailer: { mails, send: async (mail) => mails.push(mail) },
    ...options,
  });
}
