import { readFile } from "node:fs/promises";
import { PAGE_SIZE } from "../../server/http/pagination.js";
import {
  createActivity,
  createEntry,
  listFieldValues,
  sendParentMessage,
  uploadPhoto,
} from "../support/apiRequests.js";
import { createTestChat } from "../support/chatFixtures.js";
import { createTestClassroom, createTestSchool } from "../support/fixtures.js";
import {
  endSchoolYear,
  listAuditEntries,
  mapToLeaving,
  readZipFiles,
} from "../support/recordRequests.js";
import {
  chooseOption,
  confirmDialog,
  expectAccessible,
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
  signIn,
} from "./support/actions.js";
import { expect, test } from "./support/test.js";

async function openAdminScreen(page, server, admin, title) {
  await signIn(page, server, admin);
  await pressButton(page, /^Admin setup/);
  await pressButton(page, new RegExp(`^${title} `));
}

async function downloadExport(page, reason) {
  await fillField(page, "Reason", reason);
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    confirmDialog(page, "Export"),
  ]);
  return readZipFiles(await readFile(await download.path()));
}

test("restricting a guardian cuts them off, and teachers see Do not contact", async ({
  page,
  server,
}) => {
  const { admin, teacher, schoolClass, guardian, thread } = await createTestChat(server);
  const entry = await createEntry(teacher, schoolClass, {
    photo_keys: [await uploadPhoto(teacher)],
  });
  const getParentStatuses = () =>
    Promise.all(
      [`/photos/${entry.photo_keys[0]}`, `/parent/threads/${thread.id}/messages`].map(
        async (path) => (await guardian.client.get(path)).status,
      ),
    );
  expect(await getParentStatuses()).toEqual([200, 200]);

  await openAdminScreen(page, server, admin, "Students");
  await pressButton(page, /^Amir Haddad/);
  await pressButton(page, /^Farah Haddad/);
  await page.getByRole("switch", { name: "Restricted" }).click();
  await pressButton(page, "Save");
  await expect(findButton(page, /^Farah Haddad.*Restricted/)).toBeVisible();
  expect(await getParentStatuses()).toEqual([404, 404]);
  expect(await listFieldValues(guardian, "/parent/diary", "id")).toEqual([]);

  await page.context().clearCookies();
  await signIn(page, server, teacher);
  await openTab(page, "Diary");
  await pressButton(page, /Fractions/);
  await expect(findText(page, "Do not contact")).toHaveCount(1);
  await expect(findButton(page, "Chat with Farah Haddad")).toBeDisabled();
});

test("exporting conversations demands a reason, which the audit log shows", async ({
  page,
  server,
}) => {
  const { admin, guardian, thread } = await createTestChat(server);
  await sendParentMessage(guardian, thread, { text: "He slept badly" });
  await openAdminScreen(page, server, admin, "Students");
  await pressButton(page, /^Amir Haddad/);
  await pressButton(page, "Export conversations");
  await confirmDialog(page, "Export");
  await expect(findText(page, "Say why this is needed")).toBeVisible();

  const files = await downloadExport(page, "Referral 14");
  expect(String(files["conversations.html"])).toContain("He slept badly");
  await page.goto(`${server.url}/app/admin/audit-log`);
  await expect(findText(page, "Exported the conversations of Amir Haddad")).toBeVisible();
  await expect(findText(page, "Reason: Referral 14")).toBeVisible();
  await expectAccessible(page);
});

test("the audit log loads older entries and can be searched", async ({ page, server }) => {
  const school = await createTestSchool(server);
  await school.addStaff("Maya Okafor");
  for (let index = 0; index < PAGE_SIZE; index += 1) await school.addClass(`Room ${index}`);
  await openAdminScreen(page, server, school.admin, "Audit log");
  await findText(page, "Added class").first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await findText(page, "Added teacher Maya Okafor").count()).toBe(1);
  }).toPass();

  await fillField(page, "Search", "room 17");
  await expect(findText(page, /^Added/)).toHaveText(["Added class Room 17 (no class teacher)"]);
});

test("a deleted student's records are exported and then erased", async ({ page, server }) => {
  const { admin, student } = await createTestChat(server);
  await admin.client.requestBody("DELETE", `/admin/students/${student.id}`);
  await openAdminScreen(page, server, admin, "Leavers");
  await expect(findText(page, "Left 5B on 11 Jan 2027")).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, /^Amir Haddad/);
  await expect(findText(page, "What is held")).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, "Export all records");
  const files = await downloadExport(page, "The family asked for a copy");
  expect(String(files["records.html"])).toContain("Farah Haddad");

  await pressButton(page, "Erase all records");
  await fillField(page, "Student's name", "Amir");
  await expectAccessible(page);
  await chooseOption(page, "Reason", "The family asked for it");
  await pressButton(page, "Erase for good");
  await expect(findText(page, "That isn't this student's name")).toBeVisible();
  await fillField(page, "Student's name", "amir haddad");
  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(page.getByRole("navigation")).toBeVisible();
  await expect(findButton(page, "Save")).toBeHidden();
  await pressButton(page, "Erase for good");
  await expect(findText(page, "No leavers.")).toBeVisible();
});

test("deactivating a teacher shows the class and period to fill", async ({ page, server }) => {
  const { school, admin, teacher, schoolClass } = await createTestClassroom(server, {
    studentCount: 0,
  });
  await school.addPeriod(schoolClass, teacher);
  await openAdminScreen(page, server, admin, "Staff");
  await pressButton(page, /^Maya Okafor/);
  await pressButton(page, "Deactivate this account");
  await confirmDialog(page, "Deactivate");
  await expect(findText(page, "1 class · 1 period")).toBeVisible();

  await page.goto(`${server.url}/app/admin`);
  await pressButton(page, /^Needs a teacher/);
  await expect(findText(page, "Monday, period 2")).toBeVisible();
  await expectAccessible(page);
  for (const [rowName, fieldLabel] of [
    [/^Class teacher Takes/, "Class teacher"],
    [/^Maths/, "Teacher"],
  ]) {
    await pressButton(page, rowName);
    await chooseOption(page, fieldLabel, "Ada Lindqvist");
    await pressButton(page, "Save");
  }
  await expect(findText(page, "Every class and period has a teacher.")).toBeVisible();
});

test("the year ends after a preview, and a stale preview is refused", async ({ page, server }) => {
  const { school, admin, schoolClass } = await createTestClassroom(server, { studentCount: 1 });
  await school.addStudent(await school.addClass("Owls"), "Zoe Lund");
  await openAdminScreen(page, server, admin, "Year end");
  await pressButton(page, "Preview");
  await expect(findText(page, "Enter a name")).toBeVisible();
  await expectAccessible(page);
  await fillField(page, "Owls becomes", "5B");
  await pressButton(page, "Preview");
  await expect(findText(page, "Owls becomes 5B")).toBeVisible();
  await expectAccessible(page);

  await school.addStudent(schoolClass, "Ivo Petrov");
  await pressButton(page, "End the year");
  await confirmDialog(page, "End the year");
  await expect(findText(page, "The classes have changed")).toBeVisible();
  await pressButton(page, "Change the plan");
  await pressButton(page, "Preview");
  await pressButton(page, "Show names");
  await expect(findText(page, "Amir Haddad")).toBeVisible();
  await expect(findText(page, "Ivo Petrov")).toBeVisible();
  await pressButton(page, "End the year");
  await confirmDialog(page, "End the year");

  await expect(findText(page, "The year has ended")).toBeVisible();
  expect(await listFieldValues(admin, "/admin/students", "class_label", { search: "Zoe" })).toEqual(
    ["5B"],
  );
});

test("an admin reads an archived class, and that is logged", async ({ page, server }) => {
  const { admin, teacher, schoolClass, guardians } = await createTestClassroom(server);
  const entry = await createEntry(teacher, schoolClass);
  await guardians[0].client.create(`/parent/diary/${entry.id}/seen`);
  await createActivity(teacher, schoolClass, { photo_keys: [await uploadPhoto(teacher)] });
  await server.setTime("2027-07-26T09:00Z");
  await endSchoolYear(admin, {
    last_day: "2027-07-23",
    staffing: "none",
    classes: [mapToLeaving(schoolClass)],
  });

  await openAdminScreen(page, server, admin, "Archived classes");
  await expect(findText(page, "3 students · Maya Okafor")).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, /^5B · ended 23 Jul 2027/);
  await expect(findText(page, "Chen Zhao")).toBeVisible();
  await page.getByRole("radio", { name: "Diary" }).click();
  await pressButton(page, /Fractions.*seen by 1 of 3 parents/);
  await expect(findText(page, "Page 12")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("radio", { name: "Activities" }).click();
  await pressButton(page, /Museum trip/);
  await expect(findButton(page, "Photo 1 of 1").locator("img")).toHaveJSProperty(
    "naturalWidth",
    64,
  );
  expect(await listAuditEntries(admin, "archive.read")).toHaveLength(1);
});
