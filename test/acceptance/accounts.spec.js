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

test("a forgotten password is replaced through the mailed link", async ({ page, server }) => {
  const { teacher } = await createTestClassroom(server, { studentCount: 1 });
  await page.goto(server.url);
  await pressButton(page, "Forgot password");
  await fillField(page, "E-mail", teacher.email);
  await pressButton(page, "Send link");
  await expect(findText(page, "Check your e-mail")).toBeVisible();
  await server.runDueJobs();

  await page.goto(
    server
      .getMailsTo(teacher.email)
      .at(-1)
      .text.match(/http\S+/)[0],
  );
  await fillField(page, "New password", NEW_PASSWORD);
  await pressButton(page, "Save password");
  await pressButton(page, "Go to sign in");
  await submitSignIn(page, { email: teacher.email, password: NEW_PASSWORD });

  await expect(findText(page, "Today's classes")).toBeVisible();
});

test("a password changed in Profile works at the next sign-in", async ({ page, server }) => {
  const { teacher } = await createTestClassroom(server, { studentCount: 1 });
  await signIn(page, server, teacher);

  await pressButton(page, "Profile");
  await pressButton(page, "Change password");
  await fillField(page, "Current password", TEST_PASSWORD);
  await fillField(page, "New password", NEW_PASSWORD);
  await pressButton(page, "Save password");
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
