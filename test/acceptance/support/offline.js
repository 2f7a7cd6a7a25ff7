import { extname, join } from "node:path";
import { buildRegisterKey, listFieldValues } from "../../support/apiRequests.js";
import { createTestChat } from "../../support/chatFixtures.js";
import { fillField, findButton, findText, openTab, pressButton, signIn } from "./actions.js";
import { test as baseTest, expect } from "./test.js";

async function provideClassroom({ page, server }, provide) {
  const chat = await createTestChat(server);
  const registerKey = buildRegisterKey(chat.schoolClass);
  await signIn(page, server, chat.teacher);
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .toContain("/roster");
  await provide({
    ...chat,
    registerKey,
    readStatuses: async () =>
      (await chat.teacher.client.read("/attendance", registerKey)).marks.map(
        ({ status }) => status,
      ),
    /** The message count of each chat of the guardian whom queueFirstMessage writes to. */
    listNewChatLengths: () => listFieldValues(chat.guardians[1], "/parent/threads", "last_seq"),
  });
}

/** Each test starts with the teacher of createTestChat signed in and the roster stored on the device. */
export const test = baseTest.extend({ classroom: [provideClassroom, { auto: true }] });

export const expectText = (page, text) =>
  expect(findText(page, text, { exact: true })).toBeVisible();

export async function goOffline(page) {
  await page.context().setOffline(true);
  await expectText(page, "Offline");
}

export const goOnline = (page) => page.context().setOffline(false);

export async function queueRegister(page) {
  await openTab(page, "Attendance");
  await pressButton(page, "Mark all present");
  await pressButton(page, "Save");
  await expect(findButton(page, "Waiting to send")).toBeVisible();
}

export async function sendMessage(page, text) {
  await fillField(page, "Message", text);
  await pressButton(page, "Send");
}

export async function queueFirstMessage(page) {
  await openTab(page, "Chat");
  await pressButton(page, "New chat");
  await pressButton(page, /Bea Ortega/);
  await page.getByRole("dialog").getByText("Lucia Ortega").click();
  await sendMessage(page, "Is Bea unwell?");
  await expectText(page, "waiting");
}

/** Stops the server, and serves the page's own files as a proxy in front of it would. */
export async function stopServer(page, server) {
  await page.route("**/app/**", (route) => {
    const path = decodeURIComponent(new URL(route.request().url()).pathname).replace("/app/", "");
    return route.fulfill({
      path: join(server.parts.settings.webDirectory, extname(path) ? path : "index.html"),
    });
  });
  await server.stop();
  await expectText(page, "Offline");
}
