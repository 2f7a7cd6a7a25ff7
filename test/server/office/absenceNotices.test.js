import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { MINUTE_MS } from "@chalkpost/rules/durations.js";
import { sql } from "../../../server/database/sql.js";
import { SYNC_NOTICES_JOB } from "../../../server/office/absenceNoticeJobs.js";
import {
  buildMarks,
  buildRegisterKey,
  listFieldValues,
  saveRegister,
} from "../../support/apiRequests.js";
import { createTestClassroom, createTestSchool } from "../../support/fixtures.js";
import { assertErrorCode, assertStatus } from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";

const server = await setUpServerSuite();

async function advanceMinutes(minuteCount) {
  await server.advanceTime(minuteCount * MINUTE_MS);
  await server.runDueJobs();
}

/** The kinds of the guardian's notifications after due jobs have run, oldest first. */
async function listKinds(guardian) {
  await server.runDueJobs();
  return (await listFieldValues(guardian, "/parent/notifications", "kind")).reverse();
}

async function countQueuedJobs() {
  const { count } = await server.db.queryRow(
    sql`SELECT count(*) FROM graphile_worker.jobs WHERE task_identifier = ${SYNC_NOTICES_JOB}`,
  );
  return count;
}

async function createNotifyingClassroom(studentCount = 2) {
  const classroom = await createTestClassroom(server, { studentCount });
  const { admin, teacher, schoolClass, students, guardians } = classroom;
  const setNoticesEnabled = (isEnabled) =>
    admin.client.patch("/admin/school", { absence_notices: isEnabled });
  await setNoticesEnabled(true);
  return {
    ...classroom,
    guardian: guardians[0],
    setNoticesEnabled,
    saveStatuses: (statuses, keyOptions) =>
      saveRegister(
        teacher,
        buildRegisterKey(schoolClass, keyOptions),
        buildMarks(students, statuses),
      ),
    postDecision: (decision, person = admin) =>
      person.client.post(`/admin/absence-notices/${decision}`, { class_id: schoolClass.id }),
    listHeldCounts: async () =>
      (await admin.client.read("/admin/today")).held_notices.map((held) => held.notice_count),
  };
}

/** A classroom whose day register was saved with `statuses` ten minutes ago. */
async function createDueNotices(statuses) {
  const classroom = await createNotifyingClassroom(statuses.length);
  await classroom.saveStatuses(statuses);
  await advanceMinutes(10);
  return classroom;
}

describe("an absence", () => {
  test("is sent to that child's guardians after ten minutes", async () => {
    const { guardians, saveStatuses } = await createNotifyingClassroom();
    await saveStatuses(["absent", "excused"]);

    await advanceMinutes(9);
    assert.deepEqual(await listKinds(guardians[0]), []);
    await advanceMinutes(1);
    assert.deepEqual(await listKinds(guardians[0]), ["absence"]);
    assert.deepEqual(await listKinds(guardians[1]), []);
  });

  test("corrected within ten minutes sends nothing", async () => {
    const { guardian, saveStatuses } = await createNotifyingClassroom();
    await saveStatuses(["absent"]);
    await advanceMinutes(5);
    await saveStatuses(["present"]);
    await advanceMinutes(30);

    assert.deepEqual(await listKinds(guardian), []);
  });

  test("added by a later save has its own ten minutes and repeats no other notice", async () => {
    const { guardians, saveStatuses } = await createNotifyingClassroom(4);
    await saveStatuses(["absent"]);
    await advanceMinutes(8);
    await saveStatuses(["absent", "absent"]);

    await advanceMinutes(2);
    assert.deepEqual(await listKinds(guardians[0]), ["absence"]);
    assert.deepEqual(await listKinds(guardians[1]), []);
    await advanceMinutes(8);
    assert.deepEqual(await listKinds(guardians[0]), ["absence"]);
    assert.deepEqual(await listKinds(guardians[1]), ["absence"]);
  });

  test("is not sent if notices are turned off during the delay", async () => {
    const { guardian, saveStatuses, setNoticesEnabled } = await createNotifyingClassroom();
    await saveStatuses(["absent"]);
    await setNoticesEnabled(false);
    await advanceMinutes(10);

    assert.deepEqual(await listKinds(guardian), []);
  });

  test("is recorded for no restricted guardian and none without an address", async () => {
    const { school, admin, students, saveStatuses } = await createNotifyingClassroom();
    await school.addGuardian(students[0], "Karim Haddad", { restricted: true });
    await school.addGuardian(students[0], "Nadia Haddad", { email: null });
    await saveStatuses(["absent"]);
    await advanceMinutes(10);

    const { guardians } = (await admin.client.read("/admin/today")).students[0];
    assert.deepEqual(
      guardians.filter((guardian) => guardian.was_notified).map(({ name }) => name),
      ["Farah Haddad"],
    );
  });
});

test("the notice and its all-clear are mailed while family mail is on", async () => {
  const { admin, guardian, saveStatuses } = await createNotifyingClassroom();
  await admin.client.patch("/admin/school", { family_mail: true });
  await saveStatuses(["absent"]);
  await advanceMinutes(10);
  assert.equal(server.getMailsTo(guardian.email).length, 1);

  await saveStatuses(["late"]);
  await server.runDueJobs();
  assert.equal(server.getMailsTo(guardian.email).length, 2);
});

describe("a save enqueues no job", () => {
  const CASES = {
    "with nobody absent": ({ saveStatuses }) => saveStatuses(["late", "excused"]),
    "for an earlier day": ({ saveStatuses }) => saveStatuses(["absent"], { date: "2027-01-08" }),
    "for a period": async ({ school, schoolClass, teacher, saveStatuses }) =>
      saveStatuses(["absent"], { period: await school.addPeriod(schoolClass, teacher) }),
    "while notices are off": async ({ saveStatuses, setNoticesEnabled }) => {
      await setNoticesEnabled(false);
      await saveStatuses(["absent"]);
      await saveStatuses(["present"]);
    },
  };

  for (const [name, runCase] of Object.entries(CASES)) {
    test(name, async () => {
      const expectedCount = await countQueuedJobs();
      await runCase(await createNotifyingClassroom());
      assert.equal(await countQueuedJobs(), expectedCount);
    });
  }
});

describe("after a notice was sent", () => {
  test("a correction sends one all-clear without a delay", async () => {
    const { guardian, saveStatuses } = await createDueNotices(["absent", "present"]);
    await saveStatuses(["late", "absent"]);
    await saveStatuses(["present"]);

    assert.deepEqual(await listKinds(guardian), ["absence", "absence_cleared"]);
  });

  test("excusing the absence sends no all-clear until the child is at school", async () => {
    const { guardian, saveStatuses } = await createDueNotices(["absent", "present"]);

    await saveStatuses(["excused"]);
    assert.deepEqual(await listKinds(guardian), ["absence"]);
    await saveStatuses(["late"]);
    assert.deepEqual(await listKinds(guardian), ["absence", "absence_cleared"]);
  });

  test("the all-clear is sent even if notices have been turned off", async () => {
    const { guardian, saveStatuses, setNoticesEnabled } = await createDueNotices([
      "absent",
      "present",
    ]);
    await setNoticesEnabled(false);
    await saveStatuses(["present"]);

    assert.deepEqual(await listKinds(guardian), ["absence", "absence_cleared"]);
  });

  test("a guardian added since gets no all-clear", async () => {
    const { school, students, saveStatuses } = await createDueNotices(["absent", "present"]);
    const newGuardian = await school.addGuardian(students[0], "Karim Haddad");
    await saveStatuses(["present"]);

    assert.deepEqual(await listKinds(newGuardian), []);
  });

  test("an absence that follows the all-clear is sent again", async () => {
    const { guardian, saveStatuses } = await createDueNotices(["absent", "present"]);
    await saveStatuses(["present"]);
    await advanceMinutes(1);
    await saveStatuses(["absent"]);
    await advanceMinutes(10);

    assert.deepEqual(await listKinds(guardian), ["absence", "absence_cleared", "absence"]);
  });
});

describe("when more than half of a class is absent", () => {
  const createHeldNotices = () => createDueNotices(["absent", "absent", "present"]);

  test("the notices wait for approval", async () => {
    const { guardian, postDecision, listHeldCounts } = await createHeldNotices();
    assert.deepEqual(await listKinds(guardian), []);
    assert.deepEqual(await listHeldCounts(), [2]);

    await postDecision("approve");

    assert.deepEqual(await listKinds(guardian), ["absence"]);
    assert.deepEqual(await listHeldCounts(), []);
  });

  test("two simultaneous approvals send them once", async () => {
    const { guardian, postDecision } = await createHeldNotices();

    const responses = await Promise.all([postDecision("approve"), postDecision("approve")]);

    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 422]);
    assert.deepEqual(await listKinds(guardian), ["absence"]);
  });

  test("dismissed notices are never sent", async () => {
    const { guardian, postDecision, saveStatuses } = await createHeldNotices();
    await postDecision("dismiss");
    await saveStatuses(["absent"]);
    await advanceMinutes(10);

    assertErrorCode(await postDecision("approve"), 422, "no_held_notices");
    assert.deepEqual(await listKinds(guardian), []);
  });

  test("a correction to half or fewer sends the remaining notices only", async () => {
    const { guardians, saveStatuses, listHeldCounts } = await createHeldNotices();
    await saveStatuses(["absent"]);

    assert.deepEqual(await listKinds(guardians[0]), ["absence"]);
    assert.deepEqual(await listKinds(guardians[1]), []);
    assert.deepEqual(await listHeldCounts(), []);
  });

  test("only that school's admins can approve", async () => {
    const { teacher, postDecision } = await createHeldNotices();

    assertStatus(await postDecision("approve", teacher), 403);
    assertStatus(await postDecision("approve", (await createTestSchool(server)).admin), 404);
  });
});
