import getPort from "get-port";

const MIN_PORT = 11000;
const RANGE_COUNT = 1000;
const RANGE_SIZE = 20;

let lastPort = MIN_PORT + (process.pid % RANGE_COUNT) * RANGE_SIZE;

/**
 * A port that stays free while its server starts or restarts. It is below the ephemeral ports, which
 * the system may assign to any socket, and in a range that concurrent test processes do not share.
 */
export function findFreePort() {
  lastPort += 1;
  return getPort({ host: "127.0.0.1", port: lastPort });
}
