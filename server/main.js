import { createServer } from "./createServer.js";
import { createSmtpMailer } from "./mail/smtpMailer.js";
import { runCommand } from "./runCommand.js";
import { readSettings } from "./settings.js";

// The listeners stay attached, because under npm one Ctrl-C delivers SIGINT twice.
function waitForStopSignal() {
  return new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
}

await runCommand(async () => {
  const settings = readSettings(process.env);
  const server = await createServer({ settings, mailer: createSmtpMailer(settings) });
  const { logger } = server.context;
  const stopSignal = waitForStopSignal();
  await server.listen();
  server.startWorker();

  logger.info({ signal: await stopSignal }, "shutting down");
  setTimeout(() => {
    logger.error("work was still in flight after SHUTDOWN_TIMEOUT_SECONDS");
    process.exit(1);
  }, settings.shutdownTimeoutMs);
  await server.close();
  // A half-open connection from an earlier outage would keep the process alive.
  process.exit(0);
});
