import { once } from "node:events";
import { createServer } from "node:net";
import { networkInterfaces } from "node:os";
import { ConfigurationError } from "../../server/runCommand.js";

export const LOOPBACK_ADDRESS = "127.0.0.1";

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

export async function readPorts(environment, host) {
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

export function findLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  if (!lanInterface)
    throw new ConfigurationError(
      "--lan found no network address. Join a network, or set LAN_HOST.",
    );
  return lanInterface.address;
}
