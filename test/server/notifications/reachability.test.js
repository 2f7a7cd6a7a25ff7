import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { MINUTE_MS } from "@chalkpost/rules/durations.js";
import { buildMarks, buildRegisterKey, saveRegister } from "../../support/apiRequests.js";
import {
  createMailingClassroom,
  requestPage,
  setFamilyMail,
} from "../../support/familyMailFixtures.js";
import { setUpServerSuite } from "../../support/serverSuite.js";

const server = await setUpServerSuite();

/** Two guardians who use only e-mail and have been mailed an entry. The first has unsubscribed. */
async function createClassroom() {
  const classroom = await createMailingClassroom(server);
  for (const guardian of classroom.guardians) await guardian.client.post("/auth/logout");
  const { entry, url } = await classroom.mailEntry();
  await requestPage(`${url}/mail`, { intent: "stop" });
  return {
    ...classroom,
    sendReminder: () => classroom.teacher.client.create(`/diary/${entry.id}/remind`),
  };
}

describe("reminded_count", () => {
  test("omits a parent who has unsubscribed", async () => {
    const { sendReminder } = await createClassroom();
    assert.equal((await sendReminder()).reminded_count, 1);
  });

  test("is 0 while the school mails nobody", async () => {
    const { admin, sendReminder } = await createClassroom();
    await setFamilyMail(admin, false);
    assert.equal((await sendReminder()).reminded_count, 0);
  });
});

test("Today does not show an unsubscribed guardian as notified of an absence", async () => {
  const { admin, teacher, schoolClass, school, students } = await createClassroom();
  await admin.client.patch("/admin/school", { absence_notices: true });
  for (const name of ["Chen Zhao", "Dara Nowak"])
    students.push(await school.addStudent(schoolClass, name));
  await saveRegister(
    teacher,
    buildRegisterKey(schoolClass),
    buildMarks(students, ["absent", "absent"]),
  );
  await server.advanceTime(10 * MINUTE_MS);
  await server.runDueJobs();

  const today = await admin.client.read("/admin/today");
  assert.deepEqual(
    today.students.map(({ guardians }) => guardians[0].was_notified),
    [false, true],
  );
});
