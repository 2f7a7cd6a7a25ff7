import { createTestClassroom } from "../support/fixtures.js";
import { TEST_TODAY } from "../support/testServer.js";
import {
  findButton,
  findField,
  findText,
  openTab,
  pressButton,
  signIn,
} from "./support/actions.js";
import { expect, test } from "./support/test.js";

const getTapCount = (page) => page.evaluate(() => window.tapCount);

test.beforeEach(async ({ page, server }) => {
  const { teacher, schoolClass } = await createTestClassroom(server);
  await teacher.client.create("/diary", {
    class_id: schoolClass.id,
    type: "note",
    title: "Trip",
    entry_date: TEST_TODAY,
    status: "published",
  });
  await signIn(page, server, teacher);
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener("pointerdown", () => (window.tapCount += 1), { capture: true });
  });
});

test("a register with one absentee is saved in 4 taps from Home", async ({ page }) => {
  await pressButton(page, /Day attendance/);
  await pressButton(page, "Mark all present");
  await page.getByRole("radio", { name: "Absent, Chen Zhao" }).click();
  await pressButton(page, "Save");

  await expect(findButton(page, /^Saved today/)).toBeVisible();
  expect(await getTapCount(page)).toBe(4);
});

test("homework is published in 3 taps from Home", async ({ page }) => {
  await openTab(page, "Diary");
  await pressButton(page, "New entry");
  await expect(findField(page, "Title")).toBeFocused();
  await page.keyboard.type("Read chapter 3");
  await pressButton(page, "Publish");

  await expect(findButton(page, /Homework Read chapter 3 seen by/)).toBeVisible();
  expect(await getTapCount(page)).toBe(3);
});

test("those who missed the latest entry are shown and reminded in 3 taps from Home", async ({
  page,
}) => {
  await openTab(page, "Diary");
  await pressButton(page, /Trip/);
  await expect(findText(page, "Not seen", { exact: true })).toHaveCount(3);
  await pressButton(page, "Remind unseen");

  await expect(findText(page, "You can remind again")).toBeVisible();
  expect(await getTapCount(page)).toBe(3);
});

test("an unseen parent's row opens the chat in 1 tap", async ({ page }) => {
  await openTab(page, "Diary");
  await pressButton(page, /Trip/);
  const initialTapCount = await getTapCount(page);

  await pressButton(page, "Chat with Wen Zhao");

  await expect(findField(page, "Message")).toBeVisible();
  expect((await getTapCount(page)) - initialTapCount).toBe(1);
});
