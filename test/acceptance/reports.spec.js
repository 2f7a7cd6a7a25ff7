import { readFile } from "node:fs/promises";
import { buildMarks, buildRegisterKey, saveRegister } from "../support/apiRequests.js";
import { createTestClassroom } from "../support/fixtures.js";
import {
  expectAccessible,
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
  signIn,
} from "./support/actions.js";
import { expect, test } from "./support/test.js";

const SAVES = [
  { date: "2027-01-07", statuses: ["absent", "present"] },
  { date: "2027-01-08", statuses: ["present", "absent"] },
  { date: "2027-01-08", statuses: ["present", "late"] },
];

const chooseRadio = (page, name) => page.getByRole("radio", { name }).click();

async function createMarkedClassroom(server) {
  const classroom = await createTestClassroom(server, { studentCount: 2 });
  const { teacher, schoolClass, students } = classroom;
  for (const { date, statuses } of SAVES)
    await saveRegister(
      teacher,
      buildRegisterKey(schoolClass, { date }),
      buildMarks(students, statuses),
    );
  return classroom;
}

test("an admin finds a student under 90% and downloads their marks", async ({ page, server }) => {
  await signIn(page, server, (await createMarkedClassroom(server)).admin);
  await pressButton(page, /^Admin setup/);
  await pressButton(page, /^Reports/);
  await expect(page.getByRole("img", { name: "7 Jan: 50%, 8 Jan: 100%" })).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, /^5B .* 75%$/);
  await chooseRadio(page, "Under 90%");
  await expect(findText(page, "Bea Ortega")).toBeHidden();
  await pressButton(page, /^Amir Haddad .* 50%$/);
  await expect(findButton(page, /^Thu 7 Jan .* Absent$/)).toBeVisible();

  const downloadEvent = page.waitForEvent("download");
  await pressButton(page, "Download CSV");
  await chooseRadio(page, "Every mark");
  const csv = await readFile(await (await downloadEvent).path(), "utf8");
  expect(csv.split("\r\n").slice(1)).toEqual([
    "2027-01-07,,,5B,Amir Haddad,,absent,",
    "2027-01-08,,,5B,Amir Haddad,,present,",
  ]);
});

test("a teacher narrows their report's dates and reads a register's history", async ({
  page,
  server,
}) => {
  await signIn(page, server, (await createMarkedClassroom(server)).teacher);
  await openTab(page, "Attendance");
  await pressButton(page, /^Attendance report/);
  await expect(findText(page, "75% attendance")).toBeVisible();

  await fillField(page, "From", "2027-01-08");
  await expect(findText(page, "100% attendance")).toBeVisible();
  await chooseRadio(page, "Registers");
  await pressButton(page, /^Fri 8 Jan .* 2 saves$/);

  await expect(findText(page, "Changed by Maya Okafor")).toBeVisible();
  await expect(findText(page, "Was absent")).toBeVisible();
  await expectAccessible(page);
});
