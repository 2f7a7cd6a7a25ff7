import { createTestClassroom } from "../support/fixtures.js";
import { findButton, openTab, pressButton, signIn } from "./support/actions.js";
import { expect, test } from "./support/test.js";

const findToggle = (page, name) => page.getByRole("radio", { name });

test.beforeEach(async ({ page, server }) => {
  const { teacher } = await createTestClassroom(server, { studentCount: 2 });
  await signIn(page, server, teacher);
  await openTab(page, "Attendance");
});

test("a register saved in a second window replaces the first window's draft", async ({
  page,
  context,
}) => {
  await pressButton(page, "Mark all present");
  const secondPage = await context.newPage();
  await secondPage.goto(page.url());

  await findToggle(secondPage, "Absent, Bea Ortega").click();
  await pressButton(secondPage, "Save");

  await expect(findButton(page, /^Saved today/)).toBeVisible();
  await expect(findToggle(page, "Absent, Bea Ortega")).toBeChecked();
});

test("at 320 px a student's name and toggles share one line", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.reload();

  await expect(async () => {
    const toggleBox = await findToggle(page, "Excused, Amir Haddad").boundingBox();
    expect(await findButton(page, "Note for Amir Haddad").boundingBox()).toMatchObject({
      y: toggleBox.y,
      height: toggleBox.height,
    });
  }).toPass();
});
