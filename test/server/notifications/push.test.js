import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { MINUTE_MS } from "@chalkpost/rules/durations.js";
import { sql } from "../../../server/database/sql.js";
import { logIn } from "../../support/accountRequests.js";
import {
  createActivity,
  createBroadcast,
  createEntry,
  createThread,
  listFieldValues,
  registerPushDevice,
  sendParentMessage,
  sendStaffMessage,
} from "../../support/apiRequests.js";
import { createTestClassroom, createTestSchool } from "../../support/fixtures.js";
import { assertInvalidFields, assertProperties } from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";

const server = await setUpServerSuite();

const getTitles = (pushes) => pushes.map(({ title }) => title);

describe("pushes to parents", () => {
  test("publishing, reminding, an activity, a broadcast and a message each send one", async () => {
    const { teacher, schoolClass, guardians } = await createTestClassroom(server, {
      studentCount: 1,
    });
    const listPushes = await registerPushDevice(server, guardians[0]);
    const entry = await createEntry(teacher, schoolClass);
    await teacher.client.create(`/diary/${entry.id}/remind`);
    const activity = await createActivity(teacher, schoolClass);
    const broadcast = await createBroadcast(teacher, schoolClass);
    const message = await sendStaffMessage(teacher, await createThread(teacher, guardians[0]));

    assert.deepEqual(
      (await listPushes()).map((push) => [push.kind, push.item_id, push.title]),
      [
        ["diary", entry.id, "Fractions"],
        ["reminder", entry.id, "Reminder: Fractions"],
        ["activity", activity.id, "Museum trip"],
        ["broadcast", broadcast.id, "Early finish"],
        ["message", message.id, "Maya Okafor"],
      ],
    );
  });

  test("an entry that is deleted before delivery sends none", async () => {
    const { teacher, schoolClass, guardians } = await createTestClassroom(server, {
      studentCount: 1,
    });
    const entry = await createEntry(teacher, schoolClass);
    const listPushes = await registerPushDevice(server, guardians[0]);
    await teacher.client.delete(`/diary/${entry.id}`);
    assert.deepEqual(await listPushes(), []);
  });

  test("a failed push is retried without blocking or repeating the others", async (context) => {
    const { teacher, schoolClass, guardians } = await createTestClassroom(server);
    for (const guardian of guardians) await registerPushDevice(server, guardian);
    // With other jobs pending, the retry could become due while they run.
    await server.runDueJobs();
    const sendMock = context.mock.method(server.parts.pushChannel, "send").mock;
    const secondCallIndex = 1;
    sendMock.mockImplementationOnce(
      () => Promise.reject(new Error("channel unavailable")),
      secondCallIndex,
    );
    const entry = await createEntry(teacher, schoolClass);
    const getPushedTokens = () =>
      server.pushes.filter((push) => push.item_id === entry.id).map(({ token }) => token);

    await server.runDueJobs();
    assert.equal(getPushedTokens().length, 2);
    await server.advanceTime(MINUTE_MS);
    await server.runDueJobs();
    assert.equal(getPushedTokens().length, 3);
    assert.equal(new Set(getPushedTokens()).size, 3);
  });
});

describe("pushes to staff", () => {
  const TITLES_BY_TOGGLE = {
    notify_school_broadcasts: "School news",
    notify_class_broadcasts: "Class news",
    notify_chat: "Farah Haddad",
  };
  const ALL_TITLES = Object.values(TITLES_BY_TOGGLE);

  /** Sends a school broadcast, a class broadcast and a message to a teacher with `settings`. */
  async function notifyTeacher(settings) {
    const { school, admin, teacher, schoolClass, guardians } = await createTestClassroom(server, {
      studentCount: 1,
    });
    await school.assignTeacher(admin, schoolClass, "subject");
    await teacher.client.requestBody("PATCH", "/me/notifications", settings);
    const listPushes = await registerPushDevice(server, teacher);

    await createBroadcast(admin, null, { title: "School news" });
    await createBroadcast(admin, schoolClass, { title: "Class news" });
    await sendParentMessage(guardians[0], await createThread(teacher, guardians[0]));
    return { teacher, guardian: guardians[0], pushedTitles: getTitles(await listPushes()) };
  }

  test("every toggle starts on", async () => {
    const { pushedTitles } = await notifyTeacher({});
    assert.deepEqual(pushedTitles, ALL_TITLES);
  });

  for (const [toggle, silencedTitle] of Object.entries(TITLES_BY_TOGGLE)) {
    test(`${toggle} is stored and silences only its own kind`, async () => {
      const { teacher, pushedTitles } = await notifyTeacher({ [toggle]: false });
      assert.equal((await teacher.client.read("/me")).notifications[toggle], false);
      assert.deepEqual(
        pushedTitles,
        ALL_TITLES.filter((title) => title !== silencedTitle),
      );
    });
  }

  test("quiet hours silence pushes but not lists or counts", async () => {
    const { teacher, pushedTitles } = await notifyTeacher({
      quiet_starts: "18:00",
      quiet_ends: "09:30",
    });
    assert.deepEqual(pushedTitles, []);
    assertProperties(await teacher.client.read("/me/home"), {
      unread_broadcast_count: 2,
      unread_chat_count: 1,
    });
  });

  test("a parent sees when the teacher's quiet hours end", async () => {
    const { guardian } = await notifyTeacher({ quiet_starts: "08:00", quiet_ends: "07:30" });
    assert.deepEqual(await listFieldValues(guardian, "/parent/threads", "staff_back_at"), [
      "2027-01-12T07:30:00.000Z",
    ]);
  });

  test("pushes resume when quiet hours end", async () => {
    const { pushedTitles } = await notifyTeacher({ quiet_starts: "18:00", quiet_ends: "09:00" });
    assert.deepEqual(pushedTitles, ALL_TITLES);
  });

  test("quiet hours need both a start and an end", async () => {
    const { admin } = await createTestSchool(server);
    assertInvalidFields(
      await admin.client.patch("/me/notifications", { quiet_starts: "18:00" }),
      "quiet_ends",
    );
  });

  test("the author of a broadcast gets none", async () => {
    const { admin } = await createTestSchool(server);
    const listPushes = await registerPushDevice(server, admin);
    await createBroadcast(admin, null);
    assert.deepEqual(await listPushes(), []);
  });
});

describe("push tokens", () => {
  const createClassroom = () => createTestClassroom(server, { studentCount: 0 });

  async function getStoredTokens(staff) {
    const row = await server.db.queryRow(
      sql`SELECT push_tokens FROM staff_users WHERE id = ${staff.id}`,
    );
    return row.push_tokens;
  }

  test("each signed-in device gets the push", async () => {
    const { admin, teacher } = await createClassroom();
    const listPhonePushes = await registerPushDevice(server, teacher);
    const listTabletPushes = await registerPushDevice(server, await logIn(server, teacher.email));
    await createBroadcast(admin, null);

    assert.deepEqual(getTitles(await listPhonePushes()), ["Early finish"]);
    assert.deepEqual(getTitles(await listTabletPushes()), ["Early finish"]);
  });

  test("a session holds only its latest token", async () => {
    const { teacher } = await createClassroom();
    for (const token of ["first-token", "second-token", "second-token"])
      await registerPushDevice(server, teacher, token);
    assert.deepEqual(await getStoredTokens(teacher), ["second-token"]);
  });

  test("logout removes the token", async () => {
    const { teacher } = await createClassroom();
    await registerPushDevice(server, teacher);
    await teacher.client.create("/auth/logout");
    assert.deepEqual(await getStoredTokens(teacher), []);
  });

  test("a token moves to the next user of the device", async () => {
    const { admin, teacher } = await createClassroom();
    await registerPushDevice(server, teacher, "shared-device");
    await registerPushDevice(server, admin, "shared-device");

    assert.deepEqual(await getStoredTokens(teacher), []);
    assert.deepEqual(await getStoredTokens(admin), ["shared-device"]);
  });
});
