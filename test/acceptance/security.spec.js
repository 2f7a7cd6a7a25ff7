import { once } from "node:events";
import { createServer } from "node:http";
import { createEntry, uploadPhoto } from "../support/apiRequests.js";
import { createMailingClassroom } from "../support/familyMailFixtures.js";
import { createTestClassroom } from "../support/fixtures.js";
import {
  expectAccessible,
  findButton,
  findText,
  openTab,
  pressButton,
  signIn,
} from "./support/actions.js";
import { expect, test as baseTest } from "./support/test.js";

const test = baseTest.extend({
  /** A second site on loopback, which records the paths requested from it. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async otherSite({}, provide) {
    const requestedPaths = [];
    const httpServer = createServer((request, response) => {
      requestedPaths.push(request.url);
      response
        .setHeader("Content-Type", "text/html")
        .end("<!doctype html><title>Other site</title>");
    });
    await once(httpServer.listen(0, "127.0.0.1"), "listening");
    await provide({ port: httpServer.address().port, requestedPaths });
    httpServer.close().closeAllConnections();
  },

  /** A signed-in teacher's page that may write to the console, where Chromium reports what it blocks. */
  async teacherPage({ browser, server }, provide) {
    const page = await browser.newPage();
    const { teacher } = await createTestClassroom(server, { studentCount: 1 });
    await signIn(page, server, teacher);
    await provide(page);
    await page.close();
  },
});

test("the app and the family pages contact no host but their own", async ({ page, server }) => {
  const { school, admin, schoolClass, collectLatestUrl } = await createMailingClassroom(server);
  await school.assignTeacher(admin, schoolClass, "subject");
  await createEntry(admin, schoolClass, { photo_keys: [await uploadPhoto(admin)] });
  const urls = [];
  page.on("request", (request) => urls.push(request.url()));
  page.on("websocket", (socket) => urls.push(socket.url()));

  await signIn(page, server, admin);
  for (const tabName of ["Attendance", "Activities", "Chat", "Broadcasts"])
    await openTab(page, tabName);
  await Promise.all([page.waitForResponse(/\/photos\//), page.goto(`${server.url}/app/diary`)]);
  await pressButton(page, /Fractions/);
  await page.goto(`${server.url}/app/admin/unreachable`);
  await expect(findText(page, "Cannot be reached").first()).toBeVisible();
  await page.goto(await collectLatestUrl());
  await Promise.all([page.waitForResponse(/\/photos\//), pressButton(page, /^Open/)]);

  const origins = urls.filter((url) => !url.startsWith("data:")).map((url) => new URL(url).origin);
  expect(new Set(origins)).toEqual(new Set([server.url, server.url.replace("http", "ws")]));
});

test("markup injected into the app runs no script and loads nothing from elsewhere", async ({
  teacherPage,
  otherSite,
}) => {
  await teacherPage.evaluate((otherUrl) => {
    window.blockedDirectives = [];
    document.addEventListener("securitypolicyviolation", (event) =>
      window.blockedDirectives.push(event.effectiveDirective),
    );
    const markup = `<script>window.hasRun = true</script><script src="${otherUrl}/a.js"></script><img src="${otherUrl}/a.png">`;
    document.body.append(document.createRange().createContextualFragment(markup));
    navigator.sendBeacon(otherUrl);
  }, `http://127.0.0.1:${otherSite.port}`);

  await expect
    .poll(() => teacherPage.evaluate(() => window.blockedDirectives.sort()))
    .toEqual(["connect-src", "img-src", "script-src-elem", "script-src-elem"]);
  expect(await teacherPage.evaluate(() => window.hasRun)).toBeUndefined();
  expect(otherSite.requestedPaths).toEqual([]);
});

// Another port of the same host is the same "site", as a sibling subdomain is, so SameSite does not apply.
for (const [description, hostname, isCookieSent] of [
  ["another site", "localhost", false],
  ["another origin of the same site", "127.0.0.1", true],
]) {
  test(`${description} cannot use the cookie`, async ({ teacherPage, otherSite, server }) => {
    const refreshUrl = `${server.url}/auth/refresh`;
    await teacherPage.goto(`http://${hostname}:${otherSite.port}`);
    await teacherPage.setContent(
      `<form method="post" action="${refreshUrl}"><button>Send</button></form>`,
    );

    const fetchOutcome = await teacherPage.evaluate(
      (url) =>
        fetch(url, { method: "POST", credentials: "include" }).then(
          () => "readable",
          () => "blocked",
        ),
      refreshUrl,
    );
    const [formResponse] = await Promise.all([
      teacherPage.waitForResponse((response) => response.request().isNavigationRequest()),
      pressButton(teacherPage, "Send"),
    ]);

    expect(fetchOutcome).toBe("blocked");
    expect(formResponse.status()).toBe(403);
    expect("cookie" in (await formResponse.request().allHeaders())).toBe(isCookieSent);
    await teacherPage.goto(server.url);
    await expect(findButton(teacherPage, "See all")).toBeVisible();
  });
}

test("another origin cannot show the app in a frame", async ({ browser, otherSite, server }) => {
  const page = await browser.newPage();
  await page.goto(`http://127.0.0.1:${otherSite.port}`);

  const [failedRequest] = await Promise.all([
    page.waitForEvent("requestfailed"),
    page.setContent(`<iframe src="${server.url}/app/"></iframe>`),
  ]);

  expect(failedRequest.failure().errorText).toBe("net::ERR_BLOCKED_BY_RESPONSE");
  await page.close();
});

test("the privacy screen opens from Sign in and from Profile", async ({ page, server }) => {
  const { teacher } = await createTestClassroom(server, { studentCount: 1 });
  await page.goto(server.url);
  await pressButton(page, "Privacy");
  await expect(findText(page, "Who sees it")).toBeVisible();

  await signIn(page, server, teacher);
  await pressButton(page, "Profile");
  await pressButton(page, "Privacy");

  await expect(findText(page, "Who sees it")).toBeVisible();
  await expectAccessible(page);
});
