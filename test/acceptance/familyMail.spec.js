import { startSmtpListener } from "../../dev/server/smtpListener.js";
import { DAY_MS, MINUTE_MS } from "../../rules/durations.js";
import { sendStaffMessage, uploadPhoto } from "../support/apiRequests.js";
import {
  createMailingClassroom,
  getLinkUrl,
  requestPage,
  setFamilyMail,
} from "../support/familyMailFixtures.js";
import { createTestClassroom } from "../support/fixtures.js";
import { startServerProcess } from "../support/serverProcess.js";
import { startTestServer } from "../support/testServer.js";
import {
  expectAccessible,
  fillField,
  findText,
  openTab,
  pressButton,
  signIn,
} from "./support/actions.js";
import { test as baseTest, expect } from "./support/test.js";

const test = baseTest.extend({
  async parentPage({ browser }, provide) {
    const context = await browser.newContext({ javaScriptEnabled: false });
    await provide(await context.newPage());
    await context.close();
  },

  // The in-process server builds a class of 20, then hands its port to the production entry.
  async production({ page }, provide) {
    const server = await startTestServer({ clock: { now: () => new Date() } });
    const classroom = await createTestClassroom(server, { studentCount: 20 });
    await setFamilyMail(classroom.admin, true);
    await server.stop();
    const serverProcess = await startServerProcess(server.environment);
    await signIn(page, server, classroom.teacher);
    await provide({ ...classroom, smtp: server.smtp, getOutput: serverProcess.getOutput });
    await serverProcess.stop();
    await server.close();
  },
});

async function publishHomework(page) {
  await openTab(page, "Diary");
  await pressButton(page, "New entry");
  await fillField(page, "Title", "Fractions");
  await pressButton(page, "Publish");
  await expect(findText(page, "seen by 0 of 20")).toBeVisible();
}

/** Waits until each of `guardians` has exactly one homework mail, and returns those mails. */
async function waitForHomeworkMails(smtp, guardians) {
  const listMails = () => smtp.mails.filter((mail) => mail.subject.startsWith("Homework"));
  const listRecipients = () => listMails().flatMap((mail) => mail.recipients);
  await expect
    .poll(() => listRecipients().sort())
    .toEqual(guardians.map(({ email }) => email).sort());
  return listMails();
}

async function openLink(page, url) {
  await page.goto(url);
  await pressButton(page, "Open");
}

async function openChat(page, server) {
  const { teacher, thread, collectLatestUrl } = await createMailingClassroom(server);
  await sendStaffMessage(teacher, thread);
  await server.advanceTime(5 * MINUTE_MS);
  await openLink(page, await collectLatestUrl());
}

test("after a scanner fetches every link and five parents open theirs, the teacher sees 5 of 20", async ({
  page,
  parentPage,
  production,
}) => {
  const { teacher, schoolClass, guardians, smtp } = production;
  await publishHomework(page);
  await pressButton(page, /Fractions/);
  const mails = await waitForHomeworkMails(smtp, guardians);

  for (const url of mails.flatMap((mail) => mail.html.match(/http[^"]+/g)))
    expect((await requestPage(url)).status).toBe(200);
  const { items } = await teacher.client.read("/diary", { class_id: schoolClass.id });
  expect(items[0].seen_count).toBe(0);

  for (const mail of mails.slice(0, 5)) {
    await openLink(parentPage, getLinkUrl(mail));
    await expect(parentPage.getByRole("heading")).toHaveText("Fractions");
  }
  await expect(findText(page, "seen by 5 of 20")).toBeVisible();
  await expect(findText(page, "25%")).toBeVisible();
});

test("publishing succeeds while the mail server is down, and every mail follows", async ({
  page,
  production,
}) => {
  await production.smtp.close();
  await publishHomework(page);

  await expect.poll(production.getOutput).toContain("family mail failed and will be retried");
  const smtp = await startSmtpListener({ port: production.smtp.port });
  const mails = await waitForHomeworkMails(smtp, production.guardians).finally(smtp.close);
  expect(mails).toHaveLength(20);
});

test("a parent answers a chat from its link, and the teacher sees the reply", async ({
  page,
  parentPage,
  server,
}) => {
  const { teacher, thread, collectLatestUrl } = await createMailingClassroom(server);
  await sendStaffMessage(teacher, thread, { text: "Is <b>Friday</b> fine?" });
  await server.advanceTime(5 * MINUTE_MS);
  await signIn(page, server, teacher);
  await openTab(page, "Chat");
  await pressButton(page, /Farah Haddad/);

  await openLink(parentPage, await collectLatestUrl());
  await expect(findText(parentPage, "Is <b>Friday</b> fine?")).toBeVisible();
  await fillField(parentPage, "Your reply", "Friday is fine");
  await pressButton(parentPage, "Send");

  await expect(parentPage.getByRole("status")).toHaveText("Your reply was sent.");
  await expect(findText(page, "Friday is fine")).toBeVisible();
});

test("a parent acknowledges an entry whose markup stays text", async ({ page, server }) => {
  const { teacher, mailEntry } = await createMailingClassroom(server);
  const title = '<img src="x"> & </h1>';
  const { url } = await mailEntry({
    title,
    requires_ack: true,
    photo_keys: [await uploadPhoto(teacher)],
  });

  await openLink(page, url);
  await pressButton(page, "Acknowledge");

  await expect(page.getByRole("status")).toContainText("You acknowledged this");
  await expect(page.getByRole("heading")).toHaveText(title);
  await expect(page.getByRole("img")).toHaveJSProperty("naturalWidth", 64);
  await expectAccessible(page);
});

test("Back and reload work after a photo and after Acknowledge", async ({ page, server }) => {
  const { teacher, mailEntry } = await createMailingClassroom(server);
  const { url } = await mailEntry({ requires_ack: true, photo_keys: [await uploadPhoto(teacher)] });
  await openLink(page, url);

  await page.getByRole("link", { name: "Photo 1 of 1" }).click();
  await expect(page.getByRole("link", { name: "Back to the homework" })).toBeVisible();
  await expectAccessible(page);
  await page.goBack();
  await pressButton(page, "Acknowledge");
  await expect(page.getByRole("status")).toBeVisible();
  await page.reload();
  await expect(page.getByRole("status")).toContainText("You acknowledged this");
  await page.goBack();
  await expect(page.getByRole("banner")).toContainText("Oakfield Primary");
});

test("Back returns to a refused reply with its text", async ({ parentPage, server }) => {
  await openChat(parentPage, server);
  const text = "x".repeat(2001);
  await fillField(parentPage, "Your reply", text);
  await pressButton(parentPage, "Send");

  await parentPage.getByRole("link", { name: "Back to the messages" }).click();
  await expect(parentPage.getByRole("heading")).toHaveText("Maya Okafor");
  await parentPage.goBack();

  await expect(parentPage.getByRole("textbox")).toHaveValue(text);
});

test("the chat page is accessible in light and dark", async ({ page, server }) => {
  await openChat(page, server);
  await expect(page.getByRole("heading")).toHaveText("Maya Okafor");

  for (const colorScheme of ["light", "dark"]) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
});

test("an expired link mails a new one", async ({ parentPage, server }) => {
  const { mailEntry, collectLatestUrl } = await createMailingClassroom(server);
  const { url } = await mailEntry();
  await server.advanceTime(7 * DAY_MS);

  await parentPage.goto(url);
  await pressButton(parentPage, "E-mail me a new link");
  await expect(parentPage.getByRole("heading")).toHaveText("A new link is on its way");

  await openLink(parentPage, await collectLatestUrl());
  await expect(parentPage.getByRole("heading")).toHaveText("Fractions");
});

test("an entry's detail follows a parent who stops and restarts mail", async ({
  page,
  parentPage,
  server,
}) => {
  const { teacher, mailEntry } = await createMailingClassroom(server);
  const { url } = await mailEntry();
  await signIn(page, server, teacher);
  await openTab(page, "Diary");
  await pressButton(page, /Fractions/);
  const notSeenBadges = findText(page, "Not seen", { exact: true });

  await parentPage.goto(url);
  await parentPage.getByRole("link", { name: "Stop these e-mails" }).click();
  await pressButton(parentPage, "Stop e-mails");
  await expect(findText(page, "Unsubscribed from e-mails")).toBeVisible();
  await expect(findText(page, "1 cannot be reached by e-mail")).toBeVisible();
  await expect(notSeenBadges).toHaveCount(1);

  await pressButton(parentPage, "Start e-mails again");
  await expect(notSeenBadges).toHaveCount(2);
});
