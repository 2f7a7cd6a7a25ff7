import { once } from "node:events";
import { createServer } from "./createServer.js";
import { createSmtpMailer } from "./mail/smtpMailer.js";
import { runCommand } from "./runCommand.js";
import { readSettings } from "./settings.js";

await runCommand(async () => {
  const settings = readSettings(process.env);
  const server = await createServer({ settings, mailer: createSmtpMailer(settings) });
  const stopSignal = Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
  await server.listen();
  await server.startWorker();
  await stopSignal;
  await server.close();
});
