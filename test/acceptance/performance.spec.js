import { PALETTES } from "../../constants/palette.js";
import { sql } from "../../server/database/sql.js";
import { createTestClassroom } from "../support/fixtures.js";
import { TEST_START_TIME, TEST_TODAY } from "../support/testServer.js";
import {
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
  signIn,
} from "./support/actions.js";
import { fillThread, scrollToRow } from "./support/longLists.js";
import { createPhotoFile } from "./support/photos.js";
import {
  countRenderedRows,
  countSpinners,
  installReactHook,
  recordPhotoSizes,
} from "./support/rendering.js";
import { expect, test } from "./support/test.js";

const LONG_LIST_ROW_COUNT = 300;
const MAX_MOUNTED_ROW_COUNT = 150;

/** Adds "Student 001", "Student 002" and so on to the class. */
function addStudents(server, { school, schoolClass }, studentCount) {
  return server.db.execute(sql`
    WITH new_students AS (
      INSERT INTO students (school_id, full_name)
      SELECT ${school.id}, 'Student ' || lpad(number::text, 3, '0') FROM generate_series(1, ${studentCount}::integer) number
      RETURNING id, school_id, full_name
    )
    INSERT INTO enrolments (school_id, student_id, class_id, roll_no, starts_on)
    SELECT school_id, id, ${schoolClass.id}, right(full_name, 3)::integer, ${TEST_TODAY} FROM new_students`);
}

async function openLongThread(page, server) {
  const { teacher, guardians } = await createTestClassroom(server, { studentCount: 1 });
  const thread = await teacher.client.create("/threads", { guardian_id: guardians[0].id });
  await fillThread(server.db, thread.id, LONG_LIST_ROW_COUNT, TEST_START_TIME);
  await signIn(page, server, teacher);
  await page.goto(`${server.url}/app/chat/${guardians[0].id}`);
  await expect(findText(page, `Message ${LONG_LIST_ROW_COUNT}`)).toBeVisible();
}

const holdRequests = (page, urlPattern) => page.route(urlPattern, () => {});

const toCssColor = (hexColor) => `rgb(${[...Buffer.from(hexColor.slice(1), "hex")].join(", ")})`;

test("a tap on a register of 60 renders one row", async ({ page, server }) => {
  const classroom = await createTestClassroom(server, { studentCount: 0 });
  await addStudents(server, classroom, 60);
  await installReactHook(page);
  await signIn(page, server, classroom.teacher);
  await openTab(page, "Attendance");
  await pressButton(page, "Mark all present");

  const renderedRowCount = await countRenderedRows(page, "Student", () =>
    page.getByRole("radio", { name: "Absent, Student 002" }).check(),
  );

  expect(renderedRowCount).toBe(1);
});

test("sending a message renders none of the earlier ones", async ({ page, server }) => {
  await installReactHook(page);
  await openLongThread(page, server);

  const renderedRowCount = await countRenderedRows(page, "Message", async () => {
    await fillField(page, "Message", "Thank you");
    await pressButton(page, "Send");
    await expect(findText(page, /^Thank you.*sent$/)).toBeVisible();
  });

  expect(renderedRowCount).toBe(0);
});

test("a long thread scrolls with a bounded number of rows mounted", async ({ page, server }) => {
  await openLongThread(page, server);

  expect(await scrollToRow(page, "Message", 1)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test("a long list of students scrolls with a bounded number of rows mounted", async ({
  page,
  server,
}) => {
  const classroom = await createTestClassroom(server, { studentCount: 0 });
  await addStudents(server, classroom, LONG_LIST_ROW_COUNT);
  await signIn(page, server, classroom.admin);
  await page.goto(`${server.url}/app/admin/students`);
  await expect(findText(page, "Student 001")).toBeVisible();

  expect(await scrollToRow(page, "Student", LONG_LIST_ROW_COUNT)).toBeLessThan(
    MAX_MOUNTED_ROW_COUNT,
  );
});

test("a visited tab reopens without a spinner", async ({ page, server }) => {
  const textsByTab = {
    Diary: "No homework or notes",
    Attendance: "Mark all present",
    Activities: "No upcoming events",
    Chat: "No chats yet",
    Broadcasts: "No school or class announcements",
  };
  async function visitTabs() {
    for (const [name, text] of Object.entries(textsByTab)) {
      await openTab(page, name);
      await expect(findText(page, text)).toBeVisible();
    }
  }
  await signIn(page, server, (await createTestClassroom(server)).teacher);

  expect(await countSpinners(page, visitTabs)).toBeGreaterThan(0);
  expect(await countSpinners(page, visitTabs)).toBe(0);
});

test("the diary and activity feeds fetch only thumbnails", async ({ page, server }) => {
  const { teacher, schoolClass } = await createTestClassroom(server, { studentCount: 1 });
  async function createPost(path, fields) {
    const upload = await teacher.client.create("/uploads", (await createPhotoFile()).buffer);
    const post = { class_id: schoolClass.id, title: "Trip", photo_keys: [upload.photo_key] };
    await teacher.client.create(path, { ...post, ...fields });
  }
  await createPost("/diary", { type: "note", entry_date: TEST_TODAY, status: "published" });
  await createPost("/activities", { kind: "event", starts_at: "2027-02-01T09:00:00.000Z" });
  const photoSizes = recordPhotoSizes(page);
  await signIn(page, server, teacher);

  for (const name of ["Diary", "Activities"])
    await Promise.all([page.waitForResponse("**/photos/*"), openTab(page, name)]);

  expect([...new Set(photoSizes)]).toEqual(["thumb"]);
});

test("Home is drawn from the cache before the server answers", async ({ page, server }) => {
  await signIn(page, server, (await createTestClassroom(server)).teacher);
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .toContain("/me/home");
  await holdRequests(page, "**/auth/refresh");

  await page.reload();

  await expect(findButton(page, /Day attendance/)).toBeVisible();
});

test("the first screen does not wait for the icon font", async ({ page, server }) => {
  await holdRequests(page, /Ionicons/);

  await page.goto(`${server.url}/app/`, { waitUntil: "commit" });

  await expect(findButton(page, "Sign in")).toBeVisible();
  await expect(page.getByText("Opening Chalkpost")).toBeHidden();
});

for (const [colorScheme, palette] of Object.entries(PALETTES)) {
  test(`the page says that it is opening until its script arrives, in the ${colorScheme} theme`, async ({
    page,
    server,
  }) => {
    await page.emulateMedia({ colorScheme });
    await holdRequests(page, "**/*.js");

    await page.goto(`${server.url}/app/`, { waitUntil: "commit" });

    await expect(findText(page, "Opening Chalkpost")).toHaveCSS("color", toCssColor(palette.muted));
    await expect(page.locator("body")).toHaveCSS("background-color", toCssColor(palette.paper));
  });
}
