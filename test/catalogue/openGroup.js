import { expect } from "@playwright/test";
import {
  fillField,
  findButton,
  findText,
  pressButton,
  signIn,
} from "../acceptance/support/actions.js";
import { waitUntil } from "../support/waitUntil.js";

const SERVER_ERROR = {
  code: "server_error",
  message: "Something went wrong on our side. Please try again.",
};

const isDiaryRequest = (url) => url.pathname.startsWith("/diary");
const findSpinner = (page) => page.getByRole("progressbar", { name: "Loading" });

// Keeps the real response's headers, by which the app recognises its server.
async function respondWithServerError(route) {
  await route.fulfill({
    response: await route.fetch(),
    status: 500,
    json: { error: SERVER_ERROR },
  });
}

/** `apply` runs once, after signing in. `expectState` runs for each view. */
const NETWORK_CONDITIONS = {
  online: {
    apply() {},
    async expectState(page, pendingRequests) {
      await expect(findSpinner(page)).toHaveCount(0);
      await waitUntil(() => pendingRequests.size === 0);
      await expect(findButton(page, "Retry")).toHaveCount(0);
    },
  },
  stalled: {
    apply: (page) => page.route(isDiaryRequest, () => {}),
    expectState: (page) => expect(findSpinner(page)).toBeVisible(),
  },
  failing: {
    apply: (page) => page.route(isDiaryRequest, respondWithServerError),
    expectState: (page) => expect(findText(page, SERVER_ERROR.message)).toBeVisible(),
  },
  offline: {
    apply: (page) => page.context().setOffline(true),
    expectState: (page) => expect(findText(page, "Offline", { exact: true })).toBeVisible(),
  },
};

function trackPendingRequests(page) {
  const pendingRequests = new Set();
  page.on("request", (request) => pendingRequests.add(request));
  page.on("requestfinished", (request) => pendingRequests.delete(request));
  page.on("requestfailed", (request) => pendingRequests.delete(request));
  return pendingRequests;
}

async function uploadCsv(page, buttonName, text) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles({
    name: "students.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(text),
  });
}

function runStep(page, { press, choose, fill, upload, text }) {
  if (press) return pressButton(page, press);
  if (choose) return page.getByRole("radio", { name: choose }).click();
  if (fill) return fillField(page, fill, text);
  return uploadCsv(page, upload, text);
}

/** Resolves once pending renders are painted and every finite animation has ended. */
export function waitForPaint(page) {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    const finiteAnimations = document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations !== Infinity);
    await Promise.allSettled(finiteAnimations.map(({ finished }) => finished));
  });
}

// Acts like the browser's Forward button, which is several times faster than a page load.
async function navigateInPlace(page, path) {
  await page.evaluate((url) => {
    history.pushState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
  }, `/app/${path}`);
  await waitForPaint(page);
}

/** Signs in for a group of the catalogue, and returns `showView(view)` for its views. */
export async function openGroup(page, school, { login, network = "online" }) {
  const { apply, expectState } = NETWORK_CONDITIONS[network];
  const pendingRequests = trackPendingRequests(page);
  if (login) await signIn(page, school.server, school.logins[login]);
  else await page.goto(`${school.server.url}/app/`);
  await expect(page.getByRole("main")).toBeVisible();
  await waitUntil(() => pendingRequests.size === 0);
  await apply(page);

  let previousPath;
  return async function showView({ path, steps = [] }) {
    // Leaves the screen first, which discards the previous view's state.
    if (path === previousPath) await navigateInPlace(page, "privacy");
    previousPath = path;
    await navigateInPlace(
      page,
      path.replace(/:(\w+)/g, (match, name) => school.pathParams[name]),
    );
    for (const step of steps) await runStep(page, step);
    await expectState(page, pendingRequests);
    await waitForPaint(page);
  };
}
