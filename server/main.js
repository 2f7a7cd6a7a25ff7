import { createServer } from "./createServer.js";
import { createSmtpMailer } from "./mail/smtpMailer.js";
import { runCommand } from "./runCommand.js";
import { readSettings } from "./settings.js";

await runCommand(async () => {
  const settings = readSettings(process.env);
  const server = await createServer({ settings, mailer: createSmtpMailer(settings) });
  await server.listen();
  await server.startWorker();
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, server.close);
});
