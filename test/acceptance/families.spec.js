import {
  buildMarks,
  buildRegisterKey,
  createEntry,
  listFieldValues,
  saveRegister,
  sendParentMessage,
} from "../support/apiRequests.js";
import { createTestChat } from "../support/chatFixtures.js";
import { createMailingClassroom, updateGuardian } from "../support/familyMailFixtures.js";
import { createTestClassroom, generateEmail } from "../support/fixtures.js";
import {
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

const NOT_MAILING_NOTICE = "Families are not being mailed yet";

test.describe("Families", () => {
  test.beforeEach(async ({ page, server }) => {
    const { admin, teacher, schoolClass, students, guardians } = await createTestClassroom(server);
    await updateGuardian(admin, guardians[2], { email: null, phone: "020 7946 0001" });
    const entry = await createEntry(teacher, schoolClass);
    await guardians[0].client.create(`/parent/diary/${entry.id}/seen`);
    await server.setTime("2027-01-13T09:00:00Z");
    await saveRegister(
      teacher,
      buildRegisterKey(schoolClass, { date: "2027-01-13" }),
      buildMarks(students, ["present", "present", "absent"]),
    );
    await signIn(page, server, teacher);
    await openTab(page, "Diary");
    await pressButton(page, /^Families/);
  });

  test("charts the weeks and lists unreached families first", async ({ page }) => {
    await expect(page.getByRole("img", { name: "Share seen by week. 11 Jan: 33%" })).toBeVisible();
    await expect(findButton(page, /of 1 seen/)).toHaveText([
      /Chen Zhao0 of 1 seen · 1\sabsenceCannot be reached/,
      /Bea Ortega0 of 1 seen · no absencesNothing opened at home/,
      /Amir Haddad1 of 1 seen/,
    ]);
    await expectAccessible(page);
  });

  test("a child's page calls or chats in one tap", async ({ page }) => {
    await pressButton(page, /^Chen Zhao/);
    await expect(findText(page, "Absent: today")).toBeVisible();
    await expectAccessible(page);

    const devTools = await page.context().newCDPSession(page);
    const openedUrls = [];
    for (const eventName of ["Page.frameRequestedNavigation", "Page.windowOpen"])
      devTools.on(eventName, ({ url }) => openedUrls.push(url));
    await devTools.send("Page.enable");

    await pressButton(page, "Chat with Wen Zhao");
    await expect(page.getByRole("heading", { name: "Wen Zhao" })).toBeVisible();
    await pressButton(page, "Back");
    await pressButton(page, "Call Wen Zhao");
    await expect.poll(() => openedUrls).toContain("tel:02079460001");
  });
});

test("Home and an entry say that families are not mailed, until the admin starts it", async ({
  page,
  browser,
  server,
}) => {
  const { admin, teacher, schoolClass } = await createTestClassroom(server, { studentCount: 1 });
  await createEntry(teacher, schoolClass);
  const teacherPage = await browser.newPage();
  await signIn(teacherPage, server, teacher);
  await openTab(teacherPage, "Diary");
  await pressButton(teacherPage, /Fractions/);
  await expect(findText(teacherPage, NOT_MAILING_NOTICE)).toBeVisible();

  await signIn(page, server, admin);
  await pressButton(page, new RegExp(NOT_MAILING_NOTICE));
  await pressButton(page, /Start mailing families/);
  await expect(findText(page, "Mail to families", { exact: true })).toBeVisible();
  await pressButton(page, "Start mailing families");
  await confirmDialog(page, "Start");

  await expect(findText(page, "Families are being mailed")).toBeVisible();
  await expect(findText(teacherPage, NOT_MAILING_NOTICE)).toBeHidden();
  await teacherPage.close();
});

test("one publish makes a separate entry in each chosen class", async ({ page, server }) => {
  const { school, teacher, schoolClass, collectSubjects } = await createMailingClassroom(server);
  const otherClass = await school.addClass("6A");
  await school.assignTeacher(teacher, otherClass, "subject");
  const otherGuardian = await school.addGuardian(
    await school.addStudent(otherClass, "Zoe Adams"),
    "Kim Adams",
  );
  await signIn(page, server, teacher);

  await openTab(page, "Diary");
  await pressButton(page, "New entry");
  await fillField(page, "Title", "Spelling");
  await page.getByRole("checkbox", { name: "6A" }).click();
  await pressButton(page, "Publish");
  await expect(findText(page, "seen by 0 of 2")).toBeVisible();

  for (const { id } of [schoolClass, otherClass])
    expect(await listFieldValues(teacher, "/diary", "title", { class_id: id })).toEqual([
      "Spelling",
    ]);
  expect(await collectSubjects(otherGuardian)).toEqual(["Homework for Zoe Adams: Spelling"]);
});

test("in quiet hours a message arrives without a banner, and the parent is told when the teacher is back", async ({
  page,
  server,
}) => {
  await server.setTime("2027-01-11T20:00:00Z");
  const { teacher, guardian, thread } = await createTestChat(server);
  await signIn(page, server, teacher);
  await pressButton(page, "Profile");
  await page.getByRole("switch", { name: "Quiet hours" }).click();
  await expect
    .poll(() => listFieldValues(guardian, "/parent/threads", "staff_back_at"))
    .toEqual(["2027-01-12T07:30:00.000Z"]);
  await pressButton(page, "Back");

  await sendParentMessage(guardian, thread);

  await expect(page.getByRole("tab", { name: "Chat, 1 unread" })).toBeVisible();
  // A retrying assertion would also pass once a banner had timed out.
  expect(await page.getByRole("alert").count()).toBe(0);
});

test("an admin corrects the address of a guardian who cannot be reached", async ({
  page,
  server,
}) => {
  const { admin, guardians } = await createTestClassroom(server, { studentCount: 1 });
  await updateGuardian(admin, guardians[0], { email: null });
  await signIn(page, server, admin);
  await pressButton(page, /^Admin setup/);
  await pressButton(page, /^Cannot be reached/);
  await expect(findText(page, "No e-mail address", { exact: true })).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, "Edit Farah Haddad");
  await fillField(page, /^E-mail/, generateEmail());
  await pressButton(page, "Save");

  await expect(findText(page, "Every guardian has an e-mail address")).toBeVisible();
});
