import { createTestClassroom } from "../support/fixtures.js";
import {
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
  signIn,
} from "./support/actions.js";
import { addPhotos, createPhotoFile } from "./support/photos.js";
import { expect, test } from "./support/test.js";

let parent;
let threadPath;

const sendAsParent = (text) => parent.client.create(`${threadPath}/messages`, { text });

test.beforeEach(async ({ page, server }) => {
  const { teacher, guardians } = await createTestClassroom(server, { studentCount: 1 });
  [parent] = guardians;
  threadPath = `/parent/threads/${(await parent.client.create("/parent/threads", {})).id}`;
  await sendAsParent("Good morning");
  await signIn(page, server, teacher);
  await openTab(page, "Chat, 1 unread");
});

test("a message is delivered while the list is open and read once the thread is", async ({
  page,
}) => {
  const getStatus = async () =>
    (await parent.client.read(`${threadPath}/messages`)).items[0].status;
  await expect.poll(getStatus).toBe("delivered");

  await pressButton(page, /Farah Haddad .* 1 unread/);

  await expect.poll(getStatus).toBe("read");
});

test("ticks move from sent to delivered to read", async ({ page }) => {
  await pressButton(page, /Farah Haddad/);
  await fillField(page, "Message", "Hello");
  await pressButton(page, "Send");
  await expect(findText(page, "sent", { exact: true })).toBeVisible();

  for (const status of ["delivered", "read"]) {
    await parent.client.create(`${threadPath}/mark`, { seq: 2, status });
    await expect(findText(page, status, { exact: true })).toBeVisible();
  }
});

test("a photo sent in a chat reaches the parent", async ({ page }) => {
  await pressButton(page, /Farah Haddad/);
  await addPhotos(page, [await createPhotoFile()]);

  await pressButton(page, "Send");

  await expect(findButton(page, "Open photo")).toBeVisible();
  const [message] = (await parent.client.read(`${threadPath}/messages`)).items;
  expect((await parent.client.get(`/photos/${message.photo_key}`)).status).toBe(200);
});

test("a message over 2,000 characters cannot be sent", async ({ page }) => {
  await pressButton(page, /Farah Haddad/);

  await fillField(page, "Message", "a".repeat(2001));

  await expect(findText(page, "Too long: 2001 of 2000 characters")).toBeVisible();
  await expect(findButton(page, "Send")).toBeDisabled();
});

test("scrolling up loads older pages as far as the first message", async ({ page }) => {
  await pressButton(page, /Farah Haddad/);
  await expect(findText(page, "Good morning", { exact: true })).toBeVisible();
  const threadUrl = page.url();
  await page.goto("about:blank");
  await Promise.all(Array.from({ length: 70 }, (value, index) => sendAsParent(`Message ${index}`)));
  await page.goto(threadUrl);
  await expect(findText(page, /^Message \d+$/).first()).toBeVisible();

  await page.mouse.move(200, 400);

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(findText(page, "Good morning", { exact: true })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
});
