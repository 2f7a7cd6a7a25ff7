import { test as baseTest, expect } from "@playwright/test";
import { startTestServer, TEST_START_TIME } from "../../support/testServer.js";

// Chromium itself reports every refused or failed request, which tests cause on purpose.
// VirtualizedList reports scroll events more than 500 ms apart, which depends on the machine.
const IGNORED_MESSAGE =
  /^(Failed to load resource|WebSocket connection to|VirtualizedList: You have a large list)/;

/** Adds the real `server`, and fails any test during which the app writes to the console. */
export const test = baseTest.extend({
  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: "worker" },
  ],

  async server({ workerServer }, provide) {
    if (!workerServer.instance) await workerServer.start();
    await workerServer.setTime(TEST_START_TIME);
    await provide(workerServer);
  },

  async context({ context }, provide) {
    const messages = [];
    context.on(
      "console",
      (message) => IGNORED_MESSAGE.test(message.text()) || messages.push(message.text()),
    );
    context.on("weberror", (webError) => messages.push(webError.error().stack));
    await provide(context);
    expect(messages).toEqual([]);
  },
});

export { expect };
