import { buildRegisterKey } from "../support/apiRequests.js";
import { createTestClassroom, TEST_PASSWORD } from "../support/fixtures.js";
import { findButton, findField, findText } from "./support/actions.js";
import { test as baseTest, expect } from "./support/test.js";

const MAX_KEY_PRESSES = 60;

const hasFocus = (locator) => locator.evaluate((element) => element.matches(":focus-within"));

// A text input shows focus by the border of its box, and every other control by an outline.
function readFocusStyle(element) {
  const { outlineStyle, borderColor } = getComputedStyle(element.parentElement);
  return [getComputedStyle(element).outlineStyle, outlineStyle, borderColor];
}

async function pressUntilFocused(locator, key) {
  for (let count = 0; count < MAX_KEY_PRESSES && !(await hasFocus(locator)); count += 1)
    await locator.page().keyboard.press(key);
  await expect(locator).toBeFocused();
}

/** Presses Tab until `locator` has focus, and expects that to change its look. */
async function moveFocusTo(locator) {
  await expect(locator).toBeEnabled();
  if (await hasFocus(locator)) return;
  const unfocusedStyle = await locator.evaluate(readFocusStyle);
  await pressUntilFocused(locator, "Tab");
  await expect.poll(() => locator.evaluate(readFocusStyle)).not.toEqual(unfocusedStyle);
}

async function pressKeyOn(locator, key) {
  await moveFocusTo(locator);
  await locator.page().keyboard.press(key);
}

/** Tabs to the group of the radio or tab `locator`, then presses ArrowRight until that has focus. */
async function moveFocusToOption(locator) {
  const group = locator
    .page()
    .locator("[role=radiogroup], [role=tablist]")
    .filter({ has: locator });
  await moveFocusTo(group.locator("[tabindex='0']"));
  await pressUntilFocused(locator, "ArrowRight");
}

async function openTabByKey(page, name, key) {
  await moveFocusToOption(page.getByRole("tab", { name }));
  await page.keyboard.press(key);
}

async function typeInto(locator, text) {
  await moveFocusTo(locator);
  await locator.page().keyboard.type(text);
}

/** `classroom` is createTestClassroom with a second class, and its teacher signed in by keyboard. */
const test = baseTest.extend({
  classroom: [
    async ({ page, server }, provide) => {
      const classroom = await createTestClassroom(server);
      await classroom.school.addClass("6A", { class_teacher_id: classroom.teacher.id });
      await page.goto(`${server.url}/app/`);
      await typeInto(findField(page, "E-mail"), classroom.teacher.email);
      await typeInto(findField(page, "Password"), TEST_PASSWORD);
      await page.keyboard.press("Enter");
      await expect(findText(page, "Today's classes")).toBeVisible();
      await provide(classroom);
    },
    { auto: true },
  ],
});

test("a register is taken by keyboard", async ({ page, classroom }) => {
  await pressKeyOn(findButton(page, "Take attendance for 5B"), "Enter");
  await pressKeyOn(findButton(page, "Mark all present"), "Space");
  await moveFocusToOption(page.getByRole("radio", { name: "Absent, Bea Ortega" }));
  await pressKeyOn(findButton(page, "Save"), "Enter");
  await expect(findButton(page, /^Saved today/)).toBeVisible();

  const { teacher, schoolClass } = classroom;
  const { marks } = await teacher.client.read("/attendance", buildRegisterKey(schoolClass));
  expect(marks.map(({ status }) => status)).toEqual(["present", "absent", "present"]);
});

test("an entry is published by keyboard", async ({ page, classroom }) => {
  await openTabByKey(page, "Diary", "Space");
  await pressKeyOn(findButton(page, "New entry"), "Enter");
  await typeInto(findField(page, "Title"), "Bring a coat");
  await pressKeyOn(page.getByRole("switch", { name: "Require acknowledgement" }), "Space");
  await pressKeyOn(page.getByRole("checkbox", { name: "6A" }), "Space");
  await moveFocusToOption(page.getByRole("radio", { name: "Note" }));
  await pressKeyOn(findButton(page, "Publish"), "Enter");
  await expect(findButton(page, /Bring a coat .*seen by/)).toBeVisible();

  const { teacher, schoolClass } = classroom;
  const { items } = await teacher.client.read("/diary", { class_id: schoolClass.id });
  expect(items).toMatchObject([{ title: "Bring a coat", type: "note", requires_ack: true }]);
});

test("a message is sent by keyboard", async ({ page }) => {
  await openTabByKey(page, "Chat", "Enter");
  await pressKeyOn(findButton(page, "New chat"), "Enter");
  await pressKeyOn(findButton(page, /Bea Ortega/), "Enter");
  await pressKeyOn(findButton(page.getByRole("dialog"), /Lucia Ortega/), "Space");
  await typeInto(findField(page, "Message"), "Is Bea unwell?");
  await pressKeyOn(findButton(page, "Send"), "Enter");
  await expect(findText(page, "sent", { exact: true })).toBeVisible();
});

for (const [dialogName, openerName] of [
  ["the class picker", "Class 5B, change class"],
  ["the note prompt", "Note for Bea Ortega"],
]) {
  test(`${dialogName} traps focus and restores it on Escape`, async ({ page }) => {
    const dialog = page.getByRole("dialog");
    await openTabByKey(page, "Attendance", "Enter");
    await pressKeyOn(findButton(page, openerName), "Enter");
    await expect.poll(() => hasFocus(dialog)).toBe(true);

    for (const key of [...Array(6).fill("Tab"), ...Array(6).fill("Shift+Tab")]) {
      await page.keyboard.press(key);
      expect(await hasFocus(dialog)).toBe(true);
    }
    await page.keyboard.press("Escape");
    await expect(findButton(page, openerName)).toBeFocused();
  });
}
