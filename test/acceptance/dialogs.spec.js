import { createTestClassroom } from "../support/fixtures.js";
import {
  confirmDialog,
  fillField,
  findButton,
  openTab,
  pressButton,
  signIn,
} from "./support/actions.js";
import { expect, test } from "./support/test.js";

const pressBackdrop = (page) => page.getByRole("dialog").click({ position: { x: 8, y: 8 } });

test.beforeEach(async ({ page, server }) => {
  const { teacher } = await createTestClassroom(server);
  await signIn(page, server, teacher);
  await openTab(page, "Attendance");
  await pressButton(page, "Note for Bea Ortega");
  await expect(page.getByRole("dialog")).toBeVisible();
});

test("the browser's Back button closes a dialog with its screen", async ({ page }) => {
  await page.goBack();
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("a press on the backdrop closes an unchanged prompt", async ({ page }) => {
  await pressBackdrop(page);
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("a press on the backdrop keeps a prompt's typed text", async ({ page }) => {
  await fillField(page, /^Note/, "Dentist");
  await pressBackdrop(page);
  await confirmDialog(page, "Done");
  await expect(findButton(page, "Note for Bea Ortega: Dentist")).toBeVisible();
});
