import { DAY_MS } from "../../rules/durations.js";
import { endUserSessions } from "../../server/accounts/sessions.js";
import {
  buildMarks,
  listFieldValues,
  saveRegister,
  sendParentMessage,
} from "../support/apiRequests.js";
import {
  confirmDialog,
  expectAccessible,
  fillField,
  findButton,
  findField,
  findText,
  openTab,
  pressButton,
  submitSignIn,
} from "./support/actions.js";
import {
  expectText,
  goOffline,
  goOnline,
  queueFirstMessage,
  queueRegister,
  sendMessage,
  stopServer,
  test,
} from "./support/offline.js";
import { addPhotos, createPhotoFile } from "./support/photos.js";
import { expect } from "./support/test.js";

test.describe("with a register queued offline", () => {
  test.beforeEach(async ({ page }) => {
    await goOffline(page);
    await queueRegister(page);
  });

  test("Home shows it as waiting, then as done", async ({ page, classroom }) => {
    await pressButton(page, "Home");
    await expectText(page, "Waiting");
    await expectText(page, /^Last updated .*09:0/);
    await expectAccessible(page);

    await goOnline(page);

    await expectText(page, "Done");
    expect(await classroom.readStatuses()).toEqual(["present", "present"]);
  });

  test("a conflict asks about the one student whom both devices changed", async ({
    page,
    classroom,
  }) => {
    const { teacher, students, registerKey } = classroom;
    await saveRegister(teacher, registerKey, buildMarks(students, ["present", "absent"]));

    await goOnline(page);
    await expect(findButton(page, /^Mine: /)).toHaveAccessibleName(/present.*Bea Ortega/);
    await expect(findButton(page, "Save")).toBeDisabled();
    await expectAccessible(page);
    await pressButton(page, /^Already saved: /);
    await pressButton(page, "Save");

    await expect(findButton(page, /^Saved /)).toBeVisible();
    expect(await classroom.readStatuses()).toEqual(["present", "absent"]);
  });

  test("a register refused for a changed class list can be corrected", async ({
    page,
    classroom,
  }) => {
    await pressButton(page, "Home");
    await classroom.school.addStudent(classroom.schoolClass, "Noor Aziz");

    await goOnline(page);
    await expectText(page, "1 item couldn't be sent");
    await findText(page, "Not saved").click();
    await expectText(page, /^The class list has changed/);
    await page.getByRole("radio", { name: "Late, Noor Aziz" }).click();
    await pressButton(page, "Save");

    await expect(findButton(page, /^Saved /)).toBeVisible();
    expect(await classroom.readStatuses()).toEqual(["present", "present", "late"]);
  });

  test("a register refused as too old gives the reason and can be discarded", async ({
    page,
    server,
    classroom,
  }) => {
    await pressButton(page, "Home");
    await pressButton(page, "See what hasn't been sent");
    await server.advanceTime(8 * DAY_MS);

    await goOnline(page);
    await expectText(page, "Attendance more than 7 days old is read-only");
    await pressButton(page, "Discard");
    await confirmDialog(page, "Discard");

    await expectText(page, "All your registers and messages have been sent.");
    expect(await classroom.readStatuses()).toEqual([null, null]);
  });

  test("signing out warns of unsent work and then deletes it", async ({ page, classroom }) => {
    await pressButton(page, "Home");
    await pressButton(page, "Profile");
    await pressButton(page, "Sign out");
    await expectText(page, "Signing out deletes 1 unsent item from this device.");
    await confirmDialog(page, "Delete and sign out");
    await expect(findButton(page, "Sign in")).toBeVisible();

    await goOnline(page);
    await submitSignIn(page, classroom.teacher);

    await expectText(page, "Not taken");
    expect(await classroom.readStatuses()).toEqual([null, null]);
  });
});

test("taps and queued work survive a reload with the server down", async ({
  page,
  server,
  classroom,
}) => {
  await stopServer(page, server);
  await openTab(page, "Attendance");
  await page.getByRole("radio", { name: "Late, Amir Haddad" }).click();
  await page.reload();
  await page.getByRole("radio", { name: "Absent, Bea Ortega" }).click();
  await pressButton(page, "Save");
  await queueFirstMessage(page);

  await page.goto(`${server.url}/app/`);
  await expectText(page, "2 items saved on this device, waiting to send");
  await pressButton(page, "See what hasn't been sent");
  await expectText(page, /1\sabsent.*1\slate/);
  await expectText(page, /Is Bea unwell\?/);
  await expectAccessible(page);
  await findButton(page, "Retry").first().click();
  await expectText(page, /^Can't reach Chalkpost/);

  await server.start();
  await page.unrouteAll();
  await page.reload();

  await expectText(page, "All your registers and messages have been sent.");
  expect(await classroom.readStatuses()).toEqual(["late", "absent"]);
  expect(await classroom.listNewChatLengths()).toEqual([1]);
});

test("a first message to a guardian waits offline and is then sent once", async ({
  page,
  classroom,
}) => {
  await goOffline(page);
  await queueFirstMessage(page);

  await goOnline(page);

  await expectText(page, "sent");
  expect(await classroom.listNewChatLengths()).toEqual([1]);
});

test("publishing is disabled offline and says why", async ({ page, classroom }) => {
  await expectText(page, classroom.schoolClass.label);
  await goOffline(page);

  for (const [tabName, buttonName] of [
    ["Diary", "New entry"],
    ["Activities", "New activity"],
  ]) {
    await openTab(page, tabName);
    await pressButton(page, buttonName);
    await expectText(page, "Publishing needs a connection. Your draft is kept.");
    await expect(findButton(page, "Publish")).toBeDisabled();
    await pressButton(page, "Close");
  }
});

test("a draft with a photo survives a reload and an expired sign-in", async ({
  page,
  server,
  classroom,
}) => {
  await openTab(page, "Diary");
  await pressButton(page, "New entry");
  await fillField(page, "Title", "Fractions");
  await addPhotos(page, await createPhotoFile());
  await expect(findButton(page, "Remove photo 1")).toBeVisible();

  await page.reload();
  await expect(findField(page, "Title")).toHaveValue("Fractions");
  await endUserSessions(server.db, classroom.teacher.id);
  await expectText(page, "Please sign in again. Your drafts and unsent work are still here.");
  await submitSignIn(page, classroom.teacher);
  await openTab(page, "Diary");
  await expectText(page, "Draft on this device");
  await findText(page, "Fractions").click();
  await pressButton(page, "Publish");

  await expect(findButton(page, /Fractions .*seen by/)).toBeVisible();
  const [photoKeys] = await listFieldValues(classroom.guardian, "/parent/diary", "photo_keys");
  expect(photoKeys).toHaveLength(1);
});

test("chat runs over HTTP when sockets are blocked", async ({ page, server, classroom }) => {
  await page.clock.install();
  await page.routeWebSocket(/\/ws/, (socket) => socket.close());
  await page.goto(`${server.url}/app/chat/${classroom.guardian.id}`);

  await sendMessage(page, "Hello");
  await expectText(page, "sent");
  await sendParentMessage(classroom.guardian, classroom.thread);
  await page.clock.fastForward("00:10");

  await expectText(page, "Thank you");
});

test("a second tab sends what a closed tab queued", async ({
  page,
  context,
  server,
  classroom,
}) => {
  const secondPage = await context.newPage();
  await secondPage.goto(`${server.url}/app/chat`);
  await expectText(secondPage, /^No chats yet/);
  await goOffline(page);
  await queueFirstMessage(page);
  await page.close();

  await goOnline(page);

  await expectText(secondPage, "You: Is Bea unwell?");
  await expect.poll(classroom.listNewChatLengths).toEqual([1]);
});
