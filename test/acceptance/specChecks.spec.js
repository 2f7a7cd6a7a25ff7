import { MINUTE_MS } from "../../rules/durations.js";
import { createSchool } from "../../server/schools/createSchool.js";
import {
  createTestClassroom,
  createTestSchool,
  generateEmail,
  TEST_PASSWORD,
} from "../support/fixtures.js";
import { TEST_TODAY } from "../support/testServer.js";
import {
  chooseOption,
  confirmDialog,
  fillField,
  findButton,
  findField,
  findText,
  openTab,
  pressButton,
  signIn,
} from "./support/actions.js";
import { addPhotos, createPhotoFile } from "./support/photos.js";
import { expect, test } from "./support/test.js";

// Check 11 needs the dev entry's push channel and is in push.spec.js.

async function acceptInvitation(page, server, email) {
  await server.runDueJobs();
  await page.goto(
    server
      .getMailsTo(email)
      .at(-1)
      .text.match(/http\S+/)[0],
  );
  await fillField(page, "New password", TEST_PASSWORD);
  await pressButton(page, "Save password");
}

test("1. an admin sets up 5B from an empty school, and its teacher sees it on Home", async ({
  page,
  server,
}) => {
  const [adminEmail, teacherEmail] = [generateEmail(), generateEmail()];
  await createSchool(server.instance.context, {
    name: "Oakfield Primary",
    timezone: "Europe/London",
    admin_name: "Ada Lindqvist",
    admin_email: adminEmail,
  });
  await acceptInvitation(page, server, adminEmail);

  await pressButton(page, /^Admin setup/);
  await pressButton(page, /^Staff/);
  await pressButton(page, "Invite staff");
  await fillField(page, "Name", "Maya Okafor");
  await fillField(page, "E-mail", teacherEmail);
  await pressButton(page, "Send invitation");
  await pressButton(page, "Back");

  await pressButton(page, /^Classes/);
  await pressButton(page, "Add the first class");
  await fillField(page, "Name", "5B");
  await chooseOption(page, "Class teacher", "Maya Okafor");
  await pressButton(page, "Save");
  await pressButton(page, /^Students/);
  await pressButton(page, "Add the first student");
  await fillField(page, "Full name", "Amir Haddad");
  await pressButton(page, "Save");
  await pressButton(page, "Add a guardian");
  await fillField(page, "Name", "Farah Haddad");
  await fillField(page, "Relation", "Mother");
  await pressButton(page, "Save");
  await expect(findButton(page, /Farah Haddad/)).toBeVisible();

  await page.goto(`${server.url}/app/profile`);
  await pressButton(page, "Sign out");
  await expect(findButton(page, "Sign in")).toBeVisible();
  await acceptInvitation(page, server, teacherEmail);

  await expect(findButton(page, /5B Day attendance 1 to mark Not taken/)).toBeVisible();
});

test("2. a teacher with no assignment is told to ask the admin", async ({ page, server }) => {
  const school = await createTestSchool(server);

  await signIn(page, server, await school.addStaff("Noah Brooks"));

  await expect(findText(page, "No classes assigned yet — ask your school admin")).toBeVisible();
});

test("3. a due date before the entry date blocks publishing", async ({ page, server }) => {
  const { teacher, schoolClass } = await createTestClassroom(server);
  await signIn(page, server, teacher);

  await openTab(page, "Diary");
  await pressButton(page, "New entry");
  await fillField(page, "Title", "Spelling list");
  await fillField(page, "Due date (optional)", "2027-01-10");
  await pressButton(page, "Publish");

  await expect(findText(page, "The due date can't be before the entry date")).toBeVisible();
  await expect(findField(page, "Title")).toHaveValue("Spelling list");
  expect((await teacher.client.read("/diary", { class_id: schoolClass.id })).items).toEqual([]);
});

test("4. an entry opened by 5 of 20 parents shows 25%", async ({ page, server }) => {
  const { teacher, guardians } = await createTestClassroom(server, { studentCount: 20 });
  await signIn(page, server, teacher);
  await openTab(page, "Diary");
  await pressButton(page, "New entry");
  await fillField(page, "Title", "Fractions");
  await pressButton(page, "Publish");
  await pressButton(page, /seen by 0 of 20 parents/);

  for (const { client } of guardians.slice(0, 5)) {
    const { items } = await client.read("/parent/diary");
    await client.create(`/parent/diary/${items[0].id}/seen`);
  }

  await expect(findText(page, "seen by 5 of 20")).toBeVisible();
  await expect(findText(page, "25%")).toBeVisible();
});

test("5. a second reminder within the hour is disabled and shows the next allowed time", async ({
  page,
  server,
}) => {
  const { teacher, schoolClass } = await createTestClassroom(server);
  await teacher.client.create("/diary", {
    class_id: schoolClass.id,
    type: "note",
    title: "Trip",
    entry_date: TEST_TODAY,
    status: "published",
  });
  await signIn(page, server, teacher);
  await openTab(page, "Diary");
  await pressButton(page, /Trip/);
  await pressButton(page, "Remind unseen");
  await expect(findText(page, "You can remind again")).toBeVisible();

  await server.advanceTime(50 * MINUTE_MS);
  await page.reload();

  await expect(findButton(page, "Remind unseen")).toBeDisabled();
  await expect(findText(page, "You can remind again today at 21:00")).toBeVisible();
});

test("6. a day register with one absentee totals 19 and 1, and Home shows done", async ({
  page,
  server,
}) => {
  const { teacher } = await createTestClassroom(server, { studentCount: 20 });
  await signIn(page, server, teacher);

  await pressButton(page, "Take attendance for 5B");
  await pressButton(page, "Mark all present");
  await page.getByRole("radio", { name: "Absent, Bea Ortega" }).click();
  await pressButton(page, "Save");

  await expect(findButton(page, "Saved today at 09:00")).toBeVisible();
  await expect(findText(page, "19 present")).toBeVisible();
  await expect(findText(page, "1 absent")).toBeVisible();
  await pressButton(page, "Home");
  await expect(findButton(page, /5B .* Done/)).toBeVisible();
});

test("7. a subject teacher is offered only their own period", async ({ page, server }) => {
  const { school, schoolClass, teacher } = await createTestClassroom(server);
  const musicTeacher = await school.addStaff("Tomáš Dvořák");
  await school.addPeriod(schoolClass, teacher, { index: 2, subject: "Maths" });
  await school.addPeriod(schoolClass, musicTeacher, {
    index: 3,
    subject: "Music",
    starts: "11:00",
    ends: "11:50",
  });
  await signIn(page, server, musicTeacher);

  await openTab(page, "Attendance");

  await expect(
    page.getByRole("radiogroup", { name: "Day or period" }).getByRole("radio"),
  ).toHaveText(["P3 Music"]);
});

test("8. attendance from 8 days ago is read-only", async ({ page, server }) => {
  const { teacher } = await createTestClassroom(server);
  await signIn(page, server, teacher);
  await openTab(page, "Attendance");
  const absentToggle = page.getByRole("radio", { name: "Absent, Bea Ortega" });
  await fillField(page, "Date", "2027-01-04");
  await expect(absentToggle).toBeEnabled();

  await pressButton(page, "Previous day");

  await expect(findText(page, "Attendance more than 7 days old is read-only")).toBeVisible();
  await expect(absentToggle).toBeDisabled();
  await expect(findButton(page, /^(Save|Mark all present)/)).toHaveCount(0);
});

test("9. a deleted activity with 3 photos disappears from the feed", async ({ page, server }) => {
  const { teacher } = await createTestClassroom(server);
  await signIn(page, server, teacher);
  await openTab(page, "Activities");
  await pressButton(page, "New activity");
  await fillField(page, "Title", "Straw bridges");
  await addPhotos(page, Array(3).fill(await createPhotoFile()));
  await pressButton(page, "Publish");

  await pressButton(page, /Straw bridges .* 3 photos/);
  await pressButton(page, "Delete");
  await confirmDialog(page, "Delete");

  await expect(findText(page, "No past events or activities for 5B.")).toBeVisible();
  await expect(findText(page, "Straw bridges")).toHaveCount(0);
});

test("10. a message written offline waits, then is sent once", async ({
  page,
  context,
  server,
}) => {
  const { teacher, guardians } = await createTestClassroom(server);
  await signIn(page, server, teacher);
  await openTab(page, "Chat");
  await pressButton(page, "New chat");
  await pressButton(page, /Amir Haddad/);
  await confirmDialog(page, /Farah Haddad/);

  await context.setOffline(true);
  await fillField(page, "Message", "Amir did well today");
  await pressButton(page, "Send");
  await expect(findText(page, "waiting", { exact: true })).toBeVisible();
  await context.setOffline(false);

  await expect(findText(page, "sent", { exact: true })).toBeVisible();
  await expect(findText(page, "Amir did well today")).toHaveCount(1);
  expect((await guardians[0].client.read("/parent/threads")).items[0].last_seq).toBe(1);
});

test("12. a teacher who is not an admin cannot choose the school scope", async ({
  page,
  server,
}) => {
  const { teacher } = await createTestClassroom(server);
  await signIn(page, server, teacher);

  await openTab(page, "Broadcasts");
  await pressButton(page, "New broadcast");
  await pressButton(page, "Send to, 5B");

  await expect(page.getByRole("radio", { name: "Whole school" })).toBeDisabled();
});
