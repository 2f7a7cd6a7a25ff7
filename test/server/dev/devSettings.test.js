import assert from "node:assert/strict";
import { test } from "node:test";
import { readDevSettings } from "../../../dev/server/devSettings.js";
import { startSmtpListener } from "../../../dev/server/smtpListener.js";
import { findFreePort } from "../../support/findFreePort.js";

async function createEnvironment(overrides) {
  const environment = {};
  for (const name of ["PORT", "APP_PORT", "MAIL_PORT", "SMTP_PORT"])
    environment[name] = await findFreePort();
  return { ...environment, ...overrides };
}

test("the dev server listens on loopback by default", async () => {
  const { settings } = await readDevSettings(await createEnvironment({ HOST: "0.0.0.0" }), []);
  assert.equal(settings.host, "127.0.0.1");
});

test("--lan gives the app and the API the same LAN host name", async () => {
  const environment = await createEnvironment({ LAN_HOST: "laptop.example" });
  const { settings } = await readDevSettings(environment, ["--lan"]);
  assert.equal(settings.appUrl, `http://laptop.example:${environment.APP_PORT}`);
  assert.equal(settings.publicUrl, `http://laptop.example:${environment.PORT}`);
});

test("a port in use is reported with the variable that overrides it", async (context) => {
  const listener = await startSmtpListener();
  context.after(listener.close);
  const environment = await createEnvironment({ APP_PORT: listener.port });
  await assert.rejects(readDevSettings(environment, []), /already in use.*APP_PORT/);
});
