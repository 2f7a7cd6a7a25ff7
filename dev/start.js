import { createLogger } from "../server/logger.js";
import { createServer } from "../server/createServer.js";
import { createSmtpMailer } from "../server/mail/smtpMailer.js";
import { runCommand } from "../server/runCommand.js";
import { createLocalPushParts } from "./push/createLocalPushParts.js";
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from "./sampleSchool/logins.js";
import { seedSampleSchool } from "./sampleSchool/seedSampleSchool.js";
import { readDevSettings } from "./server/devSettings.js";
import { createDatabaseIfMissing } from "./server/localDatabase.js";
import { startMailCatcher } from "./server/mailCatcher.js";
import { startMetro } from "./server/metro.js";
import { PARENT_SIMULATOR_PATH, parentSimulatorFeature } from "./server/parentSimulator.js";

function printSummary(settings, mailCatcher) {
  const formatRow = (label, value) => `  ${label.padEnd(28)}${value}`;
  const lines = [
    "\nChalkpost is running. Ctrl-C stops it.\n",
    formatRow("App in a browser", settings.appUrl),
    formatRow("App in Expo Go", settings.appUrl.replace("http:", "exp:")),
    formatRow("Parent simulator", settings.publicUrl + PARENT_SIMULATOR_PATH),
    formatRow("Mail catcher", `${mailCatcher.url} (${settings.smtpUrl})`),
    formatRow("API", settings.publicUrl),
    `\nSample logins, all with the password "${SAMPLE_PASSWORD}":\n`,
    ...Object.values(SAMPLE_LOGINS).map(({ email, description }) => formatRow(email, description)),
  ];
  console.log(`${lines.join("\n")}\n`);
}

await runCommand(async () => {
  const { settings, ports, isLan } = await readDevSettings(process.env, process.argv.slice(2));
  await createDatabaseIfMissing(settings.databaseUrl);
  console.log("Preparing the database…");
  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  if (await seedSampleSchool({ settings, timezone })) console.log("Seeded the sample school.");

  const mailCatcher = await startMailCatcher({ port: ports.MAIL_PORT, smtpPort: ports.SMTP_PORT });
  const { pushChannel, extraFeatures } = createLocalPushParts();
  const server = await createServer({
    settings,
    mailer: createSmtpMailer(settings),
    pushChannel,
    logger: createLogger().child({}, { level: "warn" }),
    extraFeatures: [...extraFeatures, parentSimulatorFeature],
  });
  await server.listen();
  server.startWorker();

  // In a terminal Expo reads Ctrl-C itself, so Metro's exit is what stops the rest.
  const metro = startMetro({ settings, isLan });
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, metro.stop);
  if (await metro.waitUntilReady()) printSummary(settings, mailCatcher);
  process.exitCode = await metro.waitForExit();
  await server.close();
  await mailCatcher.close();
});
