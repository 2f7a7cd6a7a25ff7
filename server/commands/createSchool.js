import { parseArgs } from "node:util";
import { openDatabase } from "../database/openDatabase.js";
import { ValidationError } from "../http/errors.js";
import { createLogger } from "../logger.js";
import { createSmtpMailer } from "../mail/smtpMailer.js";
import { ConfigurationError, runCommand } from "../runCommand.js";
import { createSchool } from "../schools/createSchool.js";
import { readSettings } from "../settings.js";
import { systemClock } from "../systemClock.js";

const USAGE =
  "Usage: npm run school:create -- --name N --timezone Z --admin-name A --admin-email E";
const OPTION_NAMES = ["name", "timezone", "admin-name", "admin-email"];

function readOptions() {
  const options = Object.fromEntries(OPTION_NAMES.map((name) => [name, { type: "string" }]));
  try {
    const { values } = parseArgs({ options });
    return Object.fromEntries(OPTION_NAMES.map((name) => [name.replace("-", "_"), values[name]]));
  } catch (error) {
    throw new ConfigurationError(`${error.message}\n${USAGE}`);
  }
}

function toCommandError(error) {
  if (error instanceof ValidationError) {
    const lines = Object.entries(error.details.fields).map(
      ([field, message]) => `--${field.replace("_", "-")}: ${message}`,
    );
    return new ConfigurationError([...lines, USAGE].join("\n"));
  }
  // Nodemailer sets `command` on every SMTP failure.
  if (error.command)
    return new ConfigurationError(
      `No school was created: sending through SMTP_URL failed: ${error.message}`,
    );
  return error;
}

await runCommand(async () => {
  const input = readOptions();
  const settings = readSettings(process.env);
  const db = await openDatabase(settings.databaseUrl, createLogger());
  try {
    await createSchool(
      { db, settings, mailer: createSmtpMailer(settings), clock: systemClock },
      input,
    );
    console.log(
      `Created ${input.name}. A link to set a password was mailed to ${input.admin_email}.`,
    );
  } catch (error) {
    throw toCommandError(error);
  } finally {
    await db.close();
  }
});
