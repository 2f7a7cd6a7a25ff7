import { createTestClassroom } from "../support/fixtures.js";
import {
  chooseOption,
  confirmDialog,
  expectAccessible,
  fillField,
  findButton,
  findField,
  findText,
  pressButton,
  signIn,
} from "./support/actions.js";
import { expect, test } from "./support/test.js";

let classroom;
let otherClass;

test.beforeEach(async ({ page, server }) => {
  classroom = await createTestClassroom(server, { studentCount: 2 });
  otherClass = await classroom.school.addClass("6A");
  await signIn(page, server, classroom.admin);
  await pressButton(page, /^Admin setup/);
});

async function pressButtons(page, ...names) {
  for (const name of names) await pressButton(page, name);
}

test("a period is added to the timetable, moved and deleted", async ({ page }) => {
  await classroom.school.addPeriod(otherClass, classroom.teacher, { weekday: 2, starts: "09:30" });
  await pressButtons(page, /^Classes/, /^5B/, /^Timetable/, "Add period on Monday");
  await fillField(page, "Subject", "Science");
  await chooseOption(page, "Teacher", "Maya Okafor");
  await fillField(page, "Starts", "09:00");
  await fillField(page, "Ends", "09:50");
  await pressButtons(page, "Save", /Science 09:00–09:50 · Maya Okafor/);

  await chooseOption(page, "Day", "Tuesday");
  await expect(findText(page, "Maya Okafor also teaches 6A on Tuesday, 09:30–10:50")).toBeVisible();
  await pressButtons(page, "Save", /Science/);
  await expect(findButton(page, "Day, Tuesday")).toBeVisible();

  await pressButton(page, "Delete this period");
  await confirmDialog(page, "Delete");
  await expect(findText(page, "No periods")).toHaveCount(5);
});

test("a free cell of the wide timetable adds a period on that day and row", async ({ page }) => {
  await pressButtons(page, /^Classes/, /^5B/, /^Timetable/);
  await page.setViewportSize({ width: 1280, height: 800 });
  await pressButton(page, "Add period 1 on Wednesday");
  await fillField(page, "Subject", "Art");
  await fillField(page, "Starts", "13:00");
  await fillField(page, "Ends", "13:50");
  await pressButton(page, "Save");

  await expect(findButton(page, /^Art .* Wednesday, period 1$/)).toBeVisible();
  await expect(findButton(page, /^Add period 2 on/)).toHaveCount(5);
  await expectAccessible(page);
});

test("a duplicate class name is refused at its field", async ({ page }) => {
  await pressButtons(page, /^Classes/, "New class");
  await fillField(page, "Name", "5");
  await fillField(page, "Section (optional)", "B");

  await pressButton(page, "Save");

  await expect(findText(page, "There is already a class with this name")).toBeVisible();
  await expect(findField(page, "Name")).toHaveAttribute("aria-invalid", "true");
});

test("a class with students cannot be deleted", async ({ page }) => {
  await pressButtons(page, /^Classes/, /^5B/);

  await expect(findButton(page, "Delete this class")).toBeDisabled();
  await expect(findText(page, "5B still has students")).toBeVisible();
});

test("a teacher is linked to a class and removed from it", async ({ page }) => {
  await pressButtons(page, /^Classes/, /^6A/, "Link a teacher");
  await chooseOption(page, "Teacher", "Maya Okafor");
  await pressButtons(page, "Save", /Maya Okafor Subject teacher/, "Remove from 6A");

  await confirmDialog(page, "Remove");

  await expect(findButton(page, "Link a teacher")).toBeVisible();
  await expect(findText(page, "Maya Okafor")).toHaveCount(0);
});

test("a student's move takes effect on its date", async ({ page }) => {
  await pressButtons(page, /^Students/, /Amir Haddad/, "Move or leave");
  await chooseOption(page, "Going to", "6A");
  await fillField(page, "From", "2027-01-13");

  await pressButton(page, "Save");

  await expect(findText(page, "5B, moves to 6A on 13 Jan 2027")).toBeVisible();
});

test("closing a changed form asks first", async ({ page }) => {
  await pressButtons(page, /^Students/, "New student");
  await fillField(page, "Full name", "Zoë Adeyemi");

  await pressButton(page, "Close");
  await confirmDialog(page, "Keep editing");

  await expect(findField(page, "Full name")).toHaveValue("Zoë Adeyemi");
});

test("the time zone is chosen from a searchable list", async ({ page }) => {
  await pressButtons(page, /^School Name/, /^Time zone/);
  await fillField(page, "Search", "auck");
  await page.getByRole("radio", { name: "Auckland" }).click();

  await pressButton(page, "Save");

  await expect
    .poll(async () => (await classroom.admin.client.read("/admin/school")).timezone)
    .toBe("Pacific/Auckland");
});
