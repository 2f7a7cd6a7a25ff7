import { join, resolve } from "node:path";
import { createLocalPushParts } from "../../dev/push/createLocalPushParts.js";
import { PUSH_FRAME_TYPE } from "../../dev/push/protocol.js";
import { exportBundle } from "../../scripts/exportBundle.js";
import { createBroadcast } from "../support/apiRequests.js";
import { createTestClassroom } from "../support/fixtures.js";
import { startTestServer } from "../support/testServer.js";
import { findButton, findText, submitSignIn } from "./support/actions.js";
import { expect, test } from "./support/test.js";

const DEV_DIRECTORY = resolve(import.meta.dirname, "../../dev");
const DEV_BUNDLE_DIRECTORY = join(DEV_DIRECTORY, ".cache/web");
const BUILD_TIMEOUT_MS = 10 * 60 * 1000;

let server;

test.beforeAll(async () => {
  test.setTimeout(BUILD_TIMEOUT_MS);
  await exportBundle({
    platform: "web",
    projectDirectory: DEV_DIRECTORY,
    outputDirectory: DEV_BUNDLE_DIRECTORY,
    environment: { EXPO_PUBLIC_API_URL: "" },
    isOptimized: false,
  });
  server = await startTestServer(createLocalPushParts());
});

test.afterAll(() => server.close());

async function openDevEntry(page) {
  await page.route(
    ({ pathname }) => /^\/(_expo\/|assets\/|$)/.test(pathname),
    (route) =>
      route.fulfill({
        path: join(
          DEV_BUNDLE_DIRECTORY,
          new URL(route.request().url()).pathname.replace(/^\/$/, "index.html"),
        ),
      }),
  );
  await page.goto(server.url);
}

test("11. a school broadcast reaches a teacher as a push and carries the School label", async ({
  page,
  context,
}) => {
  const { admin, teacher } = await createTestClassroom(server);
  const frameTypes = [];
  page.on("websocket", (socket) =>
    socket.on("framereceived", ({ payload }) => frameTypes.push(JSON.parse(payload).type)),
  );
  await context.grantPermissions(["local-network-access"]);
  await openDevEntry(page);
  await Promise.all([page.waitForResponse("**/me/push-token"), submitSignIn(page, teacher)]);
  await expect.poll(() => frameTypes).toContain("ready");

  await Promise.all([
    findText(page.getByRole("alert"), "Early closing").waitFor(),
    createBroadcast(admin, null, { title: "Early closing" }),
  ]);
  await server.runDueJobs();

  await expect.poll(() => frameTypes).toContain(PUSH_FRAME_TYPE);
  await expect(findButton(page, /Early closing Unread .* School/)).toBeVisible();
});
