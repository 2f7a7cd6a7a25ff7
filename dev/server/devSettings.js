import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { generateSecret } from "../../server/access/secrets.js";
import { ConfigurationError } from "../../server/runCommand.js";
import { readSettings } from "../../server/settings.js";
import { LOCAL_DATABASE_URL } from "./localDatabase.js";
import { findLanAddress, LOOPBACK_ADDRESS, readPorts } from "./network.js";

const CACHE_DIRECTORY = join(import.meta.dirname, "../.cache");

// A stored secret keeps sessions valid across restarts.
async function loadTokenSecret() {
  const path = join(CACHE_DIRECTORY, "token-secret");
  if (!existsSync(path)) {
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await writeFile(path, generateSecret(), { mode: 0o600 });
  }
  return readFile(path, "utf8");
}

/** Returns the server's `settings`, free `ports` by variable name, and whether `args` has --lan. */
export async function readDevSettings(environment, args) {
  const unknownArgument = args.find((argument) => argument !== "--lan");
  if (unknownArgument)
    throw new ConfigurationError(
      `Unknown argument ${unknownArgument}. Usage: npm run dev [-- --lan]`,
    );

  const isLan = args.includes("--lan");
  const listenHost = isLan ? "0.0.0.0" : LOOPBACK_ADDRESS;
  // App and API share a host name, because the browser's refresh cookie is SameSite=Strict.
  const publicHost = isLan ? (environment.LAN_HOST ?? findLanAddress()) : LOOPBACK_ADDRESS;
  const ports = await readPorts(environment, listenHost);
  const settings = readSettings({
    DATABASE_URL: LOCAL_DATABASE_URL,
    HOST: listenHost,
    PORT: String(ports.PORT),
    PUBLIC_URL: `http://${publicHost}:${ports.PORT}`,
    TOKEN_SECRET: await loadTokenSecret(),
    SMTP_URL: `smtp://${LOOPBACK_ADDRESS}:${ports.SMTP_PORT}`,
    MAIL_FROM: "Chalkpost <chalkpost@school.example>",
    PHOTO_DIR: join(CACHE_DIRECTORY, "photos"),
  });
  return {
    settings: { ...settings, appUrl: `http://${publicHost}:${ports.APP_PORT}` },
    ports,
    isLan,
  };
}
