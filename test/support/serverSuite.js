import { after, beforeEach } from "node:test";
import { startTestServer, TEST_START_TIME } from "./testServer.js";

// Far from UTC and from the test schools, so that code which depends on the process's zone fails.
process.env.TZ = "America/Los_Angeles";

/** One server for a test file. Each test starts at TEST_START_TIME and builds its own school. */
export async function setUpServerSuite(options) {
  const server = await startTestServer(options);
  beforeEach(() => server.setTime(TEST_START_TIME));
  after(() => server.close());
  return server;
}
