import { createTestClassroom, TEST_PASSWORD } from "../support/fixtures.js";
import {
  fillField,
  findButton,
  findText,
  pressButton,
  signIn,
  submitSignIn,
} from "./support/actions.js";
import { expect, test } from "./support/test.js";

const NEW_PASSWORD = "otter lantern meadow";

test("a parent's account is told that it is not a staff account", async ({ page, server }) => {
  const { guardians } = await createTestClassroom(server, { studentCount: 1 });
  await page.goto(server.url);

  await submitSignIn(page, guardians[0]);

  await expect(findText(page, "This account is not a staff account")).toBeVisible();
});

async function requestResetLink(page, server, email) {
  await page.goto(server.url);
  await pressButton(page, "Forgot password");
  await fillField(page, "E-mail", email);
  await pressButton(page, "Send link");
  await expect(findText(page, "Check your e-mail")).toBeVisible();
  await server.runDueJobs();
  return server
    .getMailsTo(email)
    .at(-1)
    .text.match(/http\S+/)[0];
}

async function savePassword(page) {
  await fillField(page, "New password", NEW_PASSWORD);
  await pressButton(page, "Save password");
}

test("a password chosen through the mailed link signs a teacher in", async ({ page, server }) => {
  const { teacher } = await createTestClassroom(server, { studentCount: 1 });
  await page.goto(await requestResetLink(page, server, teacher.email));

  await savePassword(page);

  await expect(findText(page, "Today's classes")).toBeVisible();
  await expect(page).not.toHaveURL(/code=/);
});

test("a parent who chooses a password is not signed in to the staff app", async ({
  page,
  server,
}) => {
  const { guardians } = await createTestClassroom(server, { studentCount: 1 });
  await page.goto(await requestResetLink(page, server, guardians[0].email));

  await savePassword(page);

  await expect(findText(page, "Password saved")).toBeVisible();
});

test("an unknown code is reported before a password is typed", async ({ page, server }) => {
  await page.goto(`${server.url}/app/set-password#code=unknown`);

  await expect(findText(page, "This link has expired or was already used")).toBeVisible();
  await expect(findButton(page, "Save password")).toBeHidden();
});

test("a password changed in Profile works at the next sign-in", async ({ page, server }) => {
  const { teacher } = await createTestClassroom(server, { studentCount: 1 });
  await signIn(page, server, teacher);

  await pressButton(page, "Profile");
  await pressButton(page, "Change password");
  await fillField(page, "Current password", TEST_PASSWORD);
  await savePassword(page);
  await pressButton(page, "Sign out");
  await submitSignIn(page, { email: teacher.email, password: NEW_PASSWORD });

  await expect(findText(page, "Today's classes")).toBeVisible();
});

test("no script in the page can read a token", async ({ page, context, server }) => {
  const { teacher } = await createTestClassroom(server, { studentCount: 1 });

  await signIn(page, server, teacher);

  expect(await page.evaluate(() => document.cookie + JSON.stringify(localStorage))).not.toMatch(
    /eyJ[\w-]+\.eyJ/,
  );
  expect(await context.cookies()).toMatchObject([{ httpOnly: true, sameSite: "Strict" }]);
});

test("a deactivated teacher's open app returns to Sign in", async ({ page, server }) => {
  const { admin, teacher } = await createTestClassroom(server, { studentCount: 1 });
  await signIn(page, server, teacher);

  await admin.client.delete(`/admin/staff/${teacher.id}`);

  await expect(findButton(page, "Sign in")).toBeVisible();
});
