import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { createServer } from "node:net";
import { networkInterfaces } from "node:os";
import { join } from "node:path";
import { generateSecret } from "../../server/access/secrets.js";
import { ConfigurationError } from "../../server/runCommand.js";
import { readSettings } from "../../server/settings.js";
import { LOCAL_DATABASE_URL } from "./localDatabase.js";

export const LOOPBACK_ADDRESS = "127.0.0.1";

const CACHE_DIRECTORY = join(import.meta.dirname, "../.cache");
const DEFAULT_PORTS = { PORT: 4000, APP_PORT: 8081, MAIL_PORT: 4001, SMTP_PORT: 2525 };
const MAX_PORT = 65535;

async function requireFreePort(variableName, port, host) {
  const probe = createServer().listen(port, host);
  try {
    await once(probe, "listening");
  } catch (error) {
    const reason =
      error.code === "EADDRINUSE" ? "is already in use" : `cannot be opened (${error.code})`;
    throw new ConfigurationError(
      `Port ${port} ${reason}. Stop the program that holds it, or set ${variableName} to another port.`,
    );
  }
  await once(probe.close(), "close");
}

async function readPorts(environment, host) {
  const ports = {};
  for (const [variableName, defaultPort] of Object.entries(DEFAULT_PORTS)) {
    const port = Number(environment[variableName] ?? defaultPort);
    if (!Number.isInteger(port) || port < 1 || port > MAX_PORT)
      throw new ConfigurationError(`${variableName} must be an integer from 1 to ${MAX_PORT}.`);
    if (Object.values(ports).includes(port))
      throw new ConfigurationError(`${variableName}=${port} must differ from the other ports.`);
    await requireFreePort(variableName, port, host);
    ports[variableName] = port;
  }
  return ports;
}

function findLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  if (!lanInterface)
    throw new ConfigurationError(
      "--lan found no network address. Join a network, or set LAN_HOST.",
    );
  return lanInterface.address;
}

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
