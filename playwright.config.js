import { defineConfig } from "@playwright/test";
import { getLaunchOptions, PHONE_CONTEXT } from "./test/acceptance/support/browser.js";

export default defineConfig({
  testDir: "test/acceptance",
  globalSetup: "./test/acceptance/support/buildWebApp.js",
  reporter: "list",
  forbidOnly: true,
  workers: 2,
  timeout: 90000,
  expect: { timeout: 20000 },
  use: {
    ...PHONE_CONTEXT,
    actionTimeout: 20000,
    launchOptions: getLaunchOptions(),
    screenshot: "only-on-failure",
  },
});
