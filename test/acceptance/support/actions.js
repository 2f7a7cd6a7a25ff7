import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { TEST_PASSWORD } from "../../support/fixtures.js";

/** Screens lower in the stack stay in the document, so only visible matches count. */
export const findText = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true });

export const findButton = (page, name) => page.getByRole("button", { name, exact: true });

export const findField = (page, label) =>
  page
    .getByLabel(label, { exact: true })
    .and(page.locator("input, textarea"))
    .filter({ visible: true });

export const pressButton = (page, name) => findButton(page, name).click();

export const fillField = (page, label, text) => findField(page, label).fill(text);

export const openTab = (page, name) => page.getByRole("tab", { name }).click();

export const confirmDialog = (page, name) => pressButton(page.getByRole("dialog"), name);

export async function chooseOption(page, fieldLabel, optionName) {
  await pressButton(page, new RegExp(`^${fieldLabel}, `));
  await page.getByRole("dialog").getByRole("radio", { name: optionName }).click();
}

export async function submitSignIn(page, { email, password = TEST_PASSWORD }) {
  await fillField(page, "E-mail", email);
  await fillField(page, "Password", password);
  await pressButton(page, "Sign in");
}

export async function signIn(page, server, user) {
  await page.goto(`${server.url}/app/`);
  await submitSignIn(page, user);
  await expect(findButton(page, "See all")).toBeVisible({ timeout: 20000 });
}

async function listAxeViolations(page, axeOptions) {
  // Injecting axe takes longer than running it, so a page that has it gets an empty script.
  const axeSource = (await page.evaluate(() => "axe" in window)) ? ";" : undefined;
  // Legacy mode saves opening a second page for each run. It skips cross-origin frames; the app has none.
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ["violations"], ...axeOptions })
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Polls, because axe misreads the contrast of an element that fades, moves or unmounts during a run. */
export const expectAccessible = (page, axeOptions) =>
  expect.poll(() => listAxeViolations(page, axeOptions)).toEqual([]);
