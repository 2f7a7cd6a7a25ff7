import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { HOUR_MS, MINUTE_MS } from "@chalkpost/rules/durations.js";
import { PAGE_SIZE } from "../../../server/http/pagination.js";
import {
  buildBroadcast,
  createBroadcast,
  listFieldValues,
  readAllPages,
  registerPushDevice,
} from "../../support/apiRequests.js";
import { createTestClassroom, createTestSchool } from "../../support/fixtures.js";
import {
  assertInvalidFields,
  assertProperties,
  assertStatus,
} from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { TEST_START_TIME } from "../../support/testServer.js";

const server = await setUpServerSuite();
const createClassroom = () => createTestClassroom(server, { studentCount: 1 });

describe("the audience", () => {
  /** Sends a broadcast and returns the names of those who got it by list, by socket and by push. */
  async function listRecipients(scope) {
    const { school, admin, teacher, schoolClass, guardians } = await createClassroom();
    await school.assignTeacher(admin, schoolClass, "subject");
    const otherStudent = await school.addStudent(await school.addClass("5A"), "Zoe Lund");
    const otherSchool = await createClassroom();
    const candidates = [
      { name: "class teacher", person: teacher, path: "/broadcasts" },
      { name: "class parent", person: guardians[0], path: "/parent/broadcasts" },
      { name: "other teacher", person: await school.addStaff("Tom Reid"), path: "/broadcasts" },
      {
        name: "other parent",
        person: await school.addGuardian(otherStudent, "Ingrid Lund"),
        path: "/parent/broadcasts",
      },
      { name: "other school's teacher", person: otherSchool.teacher, path: "/broadcasts" },
      {
        name: "other school's parent",
        person: otherSchool.guardians[0],
        path: "/parent/broadcasts",
      },
    ];
    for (const candidate of candidates) {
      candidate.socket = await candidate.person.client.openSocket();
      candidate.listPushes = await registerPushDevice(server, candidate.person);
    }

    const { id } = await createBroadcast(admin, scope === "class" ? schoolClass : null);
    await candidates[0].socket.waitForFrame(
      "broadcast.new",
      ({ broadcast }) => broadcast.id === id,
    );

    const recipients = { byList: [], bySocket: [], byPush: [] };
    for (const { name, person, path, socket, listPushes } of candidates) {
      await socket.flushFrames();
      if ((await listFieldValues(person, path, "id")).includes(id)) recipients.byList.push(name);
      if (socket.getFrames("broadcast.new").length > 0) recipients.bySocket.push(name);
      if ((await listPushes()).length > 0) recipients.byPush.push(name);
    }
    return recipients;
  }

  test("of a school broadcast is all of that school's staff and parents", async () => {
    const names = ["class teacher", "class parent", "other teacher", "other parent"];
    assert.deepEqual(await listRecipients("school"), {
      byList: names,
      bySocket: names,
      byPush: names,
    });
  });

  test("of a class broadcast is that class's staff and parents", async () => {
    const names = ["class teacher", "class parent"];
    assert.deepEqual(await listRecipients("class"), {
      byList: names,
      bySocket: names,
      byPush: names,
    });
  });
});

describe("sending", () => {
  test("a teacher can address their class but not the school", async () => {
    const { teacher, schoolClass } = await createClassroom();
    assertProperties(await createBroadcast(teacher, schoolClass), {
      class_label: "5B",
      author_name: "Maya Okafor",
    });
    assertStatus(await teacher.client.post("/broadcasts", buildBroadcast(null)), 403);
  });

  test("an admin cannot address or read an unassigned class", async () => {
    const { admin, teacher, schoolClass } = await createClassroom();
    const broadcast = await createBroadcast(teacher, schoolClass);
    assertStatus(await admin.client.post("/broadcasts", buildBroadcast(schoolClass)), 403);
    assertStatus(await admin.client.post(`/broadcasts/${broadcast.id}/read`), 403);
  });

  test("an omitted class_id does not address the school", async () => {
    const { admin } = await createTestSchool(server);
    assertInvalidFields(
      await admin.client.post("/broadcasts", buildBroadcast(null, { class_id: undefined })),
      "class_id",
    );
  });

  test("a repeated client_id makes one broadcast and one notification", async () => {
    const { admin, guardians } = await createClassroom();
    const fields = { client_id: randomUUID() };
    const broadcast = await createBroadcast(admin, null, fields);

    assert.deepEqual(await createBroadcast(admin, null, fields), broadcast);
    assert.deepEqual(await listFieldValues(guardians[0], "/parent/notifications", "item_id"), [
      broadcast.id,
    ]);
  });

  test("a body larger than a NOTIFY payload reaches a socket", async () => {
    const { admin, teacher } = await createClassroom();
    const socket = await teacher.client.openSocket();
    const body = "🍎".repeat(5000);
    await createBroadcast(admin, null, { body });
    assertProperties((await socket.waitForFrame("broadcast.new")).broadcast, {
      body,
      class_id: null,
      sent_at: TEST_START_TIME,
    });
  });
});

test("read_at is per member of staff and keeps its first time", async () => {
  const { school, admin, teacher } = await createClassroom();
  const colleague = await school.addStaff("Tom Reid");
  const { id } = await createBroadcast(admin, null);
  await teacher.client.create(`/broadcasts/${id}/read`);
  await server.advanceTime(HOUR_MS);
  await teacher.client.create(`/broadcasts/${id}/read`);
  await colleague.client.read(`/broadcasts/${id}`);

  assert.deepEqual(await listFieldValues(teacher, "/broadcasts", "read_at"), [TEST_START_TIME]);
  assert.deepEqual(await listFieldValues(colleague, "/broadcasts", "read_at"), [null]);
});

test("broadcasts and their notifications are paged newest first", async () => {
  const { admin, teacher, guardians } = await createClassroom();
  const titles = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => `Notice ${index}`);
  for (const title of titles) {
    await server.advanceTime(MINUTE_MS);
    await createBroadcast(admin, null, { title });
  }

  for (const [person, path] of [
    [teacher, "/broadcasts"],
    [guardians[0], "/parent/broadcasts"],
    [guardians[0], "/parent/notifications"],
  ]) {
    const pages = await readAllPages(person, path);
    assert.equal(pages.length, 2, path);
    assert.deepEqual(
      pages.flat().map(({ title }) => title),
      titles.toReversed(),
      path,
    );
  }
});
