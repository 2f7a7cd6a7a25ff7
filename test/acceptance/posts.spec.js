import sharp from "sharp";
import { createTestClassroom } from "../support/fixtures.js";
import {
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

let classroom;

test.beforeEach(async ({ page, server }) => {
  classroom = await createTestClassroom(server, { studentCount: 2 });
  await signIn(page, server, classroom.teacher);
});

async function startEntry(page, title) {
  await openTab(page, "Diary");
  await pressButton(page, "New entry");
  await fillField(page, "Title", title);
}

const listAsParent = async (path) => (await classroom.guardians[0].client.read(path)).items;

test("a saved draft reaches parents only once it is published", async ({ page }) => {
  await startEntry(page, "Museum trip");
  await pressButton(page, "Save draft");
  await pressButton(page, /Draft · only you can see it/);
  expect(await listAsParent("/parent/diary")).toEqual([]);

  await pressButton(page, "Publish");

  await expect(findButton(page, /Museum trip seen by 0 of 2 parents/)).toBeVisible();
  expect(await listAsParent("/parent/diary")).toMatchObject([{ title: "Museum trip" }]);
});

test("closing the editor keeps what was typed", async ({ page }) => {
  await startEntry(page, "Half a thought");
  await pressButton(page, "Close");

  await pressButton(page, /Half a thought Draft on this device/);

  await expect(findField(page, "Title")).toHaveValue("Half a thought");
});

test("an edited entry says so and shows its earlier text", async ({ page }) => {
  await startEntry(page, "Page 41");
  await pressButton(page, "Publish");
  await pressButton(page, /Page 41 seen by/);
  await pressButton(page, "Edit");
  await fillField(page, "Title", "Page 42");
  await pressButton(page, "Save changes");

  await pressButton(page, "Show earlier text");

  await expect(findText(page, /· edited$/)).toBeVisible();
  await expect(findText(page, "Page 41")).toBeVisible();
});

test("a deleted entry is hidden from parents", async ({ page }) => {
  await startEntry(page, "Wrong class");
  await pressButton(page, "Publish");
  await pressButton(page, /Wrong class seen by/);

  await pressButton(page, "Delete");
  await confirmDialog(page, "Delete");

  await expect(findText(page, "No homework or notes for 5B yet.")).toBeVisible();
  expect(await listAsParent("/parent/diary")).toEqual([]);
});

test("a rotated 12-megapixel photo is published upright at 1200 by 1600", async ({ page }) => {
  await startEntry(page, "Worksheet");
  await addPhotos(page, [await createPhotoFile({ width: 4032, height: 3024, orientation: 6 })]);

  await pressButton(page, "Publish");

  await expect(findButton(page, /Worksheet .*seen by/)).toBeVisible();
  const [entry] = await listAsParent("/parent/diary");
  const photo = await classroom.guardians[0].client.read(`/photos/${entry.photo_keys[0]}`);
  expect(await sharp(photo).metadata()).toMatchObject({ width: 1200, height: 1600 });
});

test("a text file named .jpg is refused and the title is kept", async ({ page }) => {
  await startEntry(page, "Worksheet");

  await addPhotos(page, [
    { name: "notes.jpg", mimeType: "image/jpeg", buffer: Buffer.from("not a photo") },
  ]);

  await expect(findText(page, "That file isn't a photo we can read")).toBeVisible();
  await expect(findField(page, "Title")).toHaveValue("Worksheet");
});

test("the viewer opens at the pressed photo, moves to the next and closes on Escape", async ({
  page,
}) => {
  await startEntry(page, "Worksheets");
  await addPhotos(page, Array(3).fill(await createPhotoFile()));
  await pressButton(page, "Publish");
  await pressButton(page, /Worksheets .*seen by/);

  await pressButton(page, "Photo 2 of 3");
  await expect(page.getByRole("img", { name: "Photo 2", exact: true })).toBeInViewport();
  await pressButton(page, "Next photo");

  await expect(page.getByRole("heading", { name: "3 of 3" })).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(findButton(page, "Photo 2 of 3")).toBeVisible();
});

test("an event on the day the clocks change keeps its school time", async ({ page }) => {
  await openTab(page, "Activities");
  await pressButton(page, "New activity");
  await fillField(page, "Title", "Spring fair");
  await fillField(page, "Start date", "2027-03-28");
  await fillField(page, "Start time", "09:00");

  await pressButton(page, "Publish");

  await expect(findButton(page, /28 MAR Spring fair Activity · 09:00/)).toBeVisible();
  expect(await listAsParent("/parent/activities")).toMatchObject([
    { starts_at: "2027-03-28T08:00:00.000Z" },
  ]);
});

test("a class broadcast reaches the class's parents", async ({ page }) => {
  await openTab(page, "Broadcasts");
  await pressButton(page, "New broadcast");
  await fillField(page, "Title", "Swimming kit");
  await fillField(page, "Message", "Bring it on Tuesday.");

  await pressButton(page, "Send to 5B");

  await expect(findButton(page, /Swimming kit 09:00 · You 5B/)).toBeVisible();
  expect(await listAsParent("/parent/broadcasts")).toMatchObject([{ title: "Swimming kit" }]);
});

test("opening a broadcast marks it read", async ({ page }) => {
  await classroom.admin.client.create("/broadcasts", {
    class_id: null,
    title: "Fire drill",
    body: "At 10:00.",
  });
  await expect(page.getByRole("tab", { name: "Broadcasts, 1 unread" })).toBeVisible();

  await pressButton(page, /Fire drill Unread/);
  await expect(page.getByRole("heading", { name: "Fire drill" })).toBeVisible();
  await page.goBack();

  await expect(page.getByRole("tab", { name: "Broadcasts", exact: true })).toBeVisible();
});
