import { MINUTE_MS } from "@chalkpost/rules/durations.js";
import {
  buildMarks,
  buildRegisterKey,
  listFieldValues,
  saveRegister,
} from "../support/apiRequests.js";
import { createTestClassroom } from "../support/fixtures.js";
import {
  chooseOption,
  confirmDialog,
  expectAccessible,
  fillField,
  findButton,
  findText,
  pressButton,
  signIn,
} from "./support/actions.js";
import { expect, test } from "./support/test.js";

const saveStatuses = ({ teacher, schoolClass, students }, statuses) =>
  saveRegister(teacher, buildRegisterKey(schoolClass), buildMarks(students, statuses));

async function openOfficeScreen(page, server, admin, title) {
  await signIn(page, server, admin);
  await pressButton(page, /^Admin setup/);
  await pressButton(page, new RegExp(`^${title}`));
}

test("Today follows a register live and offers no restricted guardian's number", async ({
  page,
  server,
}) => {
  const classroom = await createTestClassroom(server);
  const { school, admin, schoolClass, students } = classroom;
  await school.addGuardian(students[0], "Nadia Haddad", { phone: "07700 900111" });
  await school.addGuardian(students[0], "Karim Haddad", {
    phone: "07700 900222",
    restricted: true,
  });
  await school.addPeriod(schoolClass, admin, { index: 1, subject: "Art", starts: "08:30" });
  await school.addPeriod(schoolClass, admin, { starts: "14:00", ends: "15:00" });
  await signIn(page, server, admin);

  await pressButton(page, /^Today at school 2 registers missing/);
  await expect(findText(page, "Maya Okafor")).toBeVisible();
  await expect(findText(page, "P1 Art")).toBeVisible();
  await saveStatuses(classroom, ["absent", "late"]);
  await expect(findText(page, "Maya Okafor")).toBeHidden();

  await page.getByRole("radio", { name: "Absent 1" }).click();
  await expect(findText(page, "07700 900111")).toBeVisible();
  await expect(findButton(page, /^Call /)).toHaveAccessibleName("Call Nadia Haddad");
  await expect(findText(page, "Do not contact")).toBeVisible();
  await expect(findText(page, "07700 900222")).toBeHidden();
  await expectAccessible(page);

  await page.getByRole("radio", { name: "Late 1" }).click();
  await expect(findText(page, "Bea Ortega")).toBeVisible();
});

test("an admin names a substitute and ends the cover early", async ({ page, server }) => {
  const { school, admin } = await createTestClassroom(server, { studentCount: 0 });
  const substitute = await school.addStaff("Noor Brooks");
  const listClassLabels = () => listFieldValues(substitute, "/me/classes", "label");
  await openOfficeScreen(page, server, admin, "Cover");

  await pressButton(page, "Name a substitute");
  await chooseOption(page, "Teacher who is away", "Maya Okafor");
  await chooseOption(page, "Substitute", "Noor Brooks");
  await expect(page.getByRole("dialog")).toBeHidden();
  await fillField(page, "Last day", "2027-01-15");
  await expectAccessible(page);
  await pressButton(page, "Save");
  await expect(findText(page, "Today – Fri 15 Jan")).toBeVisible();
  await expectAccessible(page);
  expect(await listClassLabels()).toEqual(["5B"]);

  await pressButton(page, /^Noor Brooks for Maya Okafor/);
  await pressButton(page, "End this cover");
  await confirmDialog(page, "End");
  await expect(findText(page, "No cover is arranged")).toBeVisible();
  expect(await listClassLabels()).toEqual([]);
});

test("an admin sets the school days, and a closure stops Today asking for registers", async ({
  page,
  server,
}) => {
  const { admin } = await createTestClassroom(server, { studentCount: 1 });
  await openOfficeScreen(page, server, admin, "School days");
  await expect(findText(page, "No closed days yet")).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, "Add closed days");
  await fillField(page, "Name", "Snow day");
  await expectAccessible(page);
  await pressButton(page, "Save");
  await expect(findButton(page, "Snow day Today")).toBeVisible();

  await page.getByRole("checkbox", { name: "Sat" }).click();
  await pressButton(page, "Back");
  await confirmDialog(page, "Keep editing");
  await pressButton(page, "Save school days");
  await expect
    .poll(() => admin.client.read("/admin/school"))
    .toMatchObject({ school_days: [1, 2, 3, 4, 5, 6] });

  await page.goto(`${server.url}/app/admin/today`);
  await expect(findText(page, "Snow day · No registers are due")).toBeVisible();
});

test("an admin turns absence notices on and approves those of a mostly absent class", async ({
  page,
  server,
}) => {
  const classroom = await createTestClassroom(server);
  const listKinds = () => listFieldValues(classroom.guardians[0], "/parent/notifications", "kind");
  await openOfficeScreen(page, server, classroom.admin, "Absence notices");
  const noticesSwitch = page.getByRole("switch", { name: "Send absence notices" });
  await noticesSwitch.click();
  await expect(noticesSwitch).toBeChecked();

  await saveStatuses(classroom, ["absent", "absent"]);
  await server.advanceTime(10 * MINUTE_MS);
  await server.runDueJobs();
  await expect(findText(page, "2 absence notices waiting")).toBeVisible();
  await expectAccessible(page);
  expect(await listKinds()).toEqual([]);

  await pressButton(page, "Send notices for 5B");
  await confirmDialog(page, "Send");
  await expect(findText(page, "2 absence notices waiting")).toBeHidden();
  expect(await listKinds()).toEqual(["absence"]);
});
