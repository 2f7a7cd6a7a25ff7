import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  createActivity,
  createBroadcast,
  createEntry,
  listFieldValues,
  registerPushDevice,
  sendStaffMessage,
  uploadPhoto,
} from "../../support/apiRequests.js";
import { createTestChat } from "../../support/chatFixtures.js";
import { generateEmail } from "../../support/fixtures.js";
import {
  assertErrorCode,
  assertProperties,
  assertStatus,
} from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";

const server = await setUpServerSuite();

const PARENT_LIST_PATHS = [
  "children",
  "diary",
  "activities",
  "broadcasts",
  "threads",
  "notifications",
].map((name) => `/parent/${name}`);

function setRestricted(admin, guardian, restricted = true) {
  return admin.client.requestBody("PATCH", `/admin/guardians/${guardian.id}`, { restricted });
}

async function addSibling({ school, guardian }, schoolClass) {
  const sibling = await school.addStudent(schoolClass, "Samir Haddad");
  return school.addGuardian(sibling, guardian.name, { email: guardian.email });
}

async function listNonEmptyPaths(parent) {
  const paths = [];
  for (const path of PARENT_LIST_PATHS) {
    if ((await parent.client.read(path)).items.length > 0) paths.push(path);
  }
  return paths;
}

const REVOCATIONS = {
  "a removed guardian": ({ admin, guardian }) =>
    admin.client.delete(`/admin/guardians/${guardian.id}`),
  "a leaver's guardian": ({ admin, student }) =>
    admin.client.patch(`/admin/students/${student.id}`, { active: false }),
  "the account of a corrected address": ({ admin, guardian }) =>
    admin.client.patch(`/admin/guardians/${guardian.id}`, { email: generateEmail() }),
  "a restricted guardian": ({ admin, guardian }) => setRestricted(admin, guardian),
  "a guardian restricted for a twin": async (chat) =>
    setRestricted(chat.admin, await addSibling(chat, chat.schoolClass)),
};

for (const [description, revokeAccess] of Object.entries(REVOCATIONS)) {
  describe(description, () => {
    test("loses the lists, receipts, photos and chat on the next request", async () => {
      const chat = await createTestChat(server);
      const { teacher, guardian, schoolClass, thread, messagesPath } = chat;
      const photoKey = await uploadPhoto(teacher);
      const entry = await createEntry(teacher, schoolClass, { photo_keys: [photoKey] });
      await createActivity(teacher, schoolClass, { photo_keys: [photoKey] });
      await createBroadcast(teacher, schoolClass);
      await sendStaffMessage(teacher, thread, { photo_key: photoKey });
      assert.deepEqual(await listNonEmptyPaths(guardian), PARENT_LIST_PATHS);

      await revokeAccess(chat);
      assert.deepEqual(await listNonEmptyPaths(guardian), []);
      assertStatus(await guardian.client.post(`/parent/diary/${entry.id}/ack`), 404);
      assertStatus(await guardian.client.get(`/photos/${photoKey}`), 404);
      assertStatus(await guardian.client.get(`/parent${messagesPath}`), 404);
      assertStatus(await guardian.client.post(`/parent${messagesPath}`, { text: "Hello" }), 404);
      assertStatus(await guardian.client.post("/parent/threads", {}), 404);
    });

    test("gets no event on an open socket and no push that was already queued", async () => {
      const chat = await createTestChat(server);
      const { admin, teacher, guardian, thread } = chat;
      const listPushes = await registerPushDevice(server, guardian);
      const parentSocket = await guardian.client.openSocket();
      const teacherSocket = await teacher.client.openSocket();
      await sendStaffMessage(teacher, thread);

      await revokeAccess(chat);
      await createBroadcast(admin, null);
      await teacherSocket.waitForFrame("broadcast.new");
      await parentSocket.flushFrames();
      assert.deepEqual(parentSocket.getFrames("broadcast.new"), []);
      assert.deepEqual(await listPushes(), []);
    });
  });
}

describe("a restriction", () => {
  async function createRestriction() {
    const chat = await createTestChat(server);
    await setRestricted(chat.admin, chat.guardian);
    return chat;
  }

  const listChildNames = (guardian) => listFieldValues(guardian, "/parent/children", "full_name");

  test("shows teachers do_not_contact, hides the phone number and blocks the chat", async () => {
    const { admin, teacher, guardian, schoolClass, messagesPath } = await createRestriction();
    await admin.client.patch(`/admin/guardians/${guardian.id}`, { phone: "020 7946 0001" });

    const roster = await teacher.client.read(`/classes/${schoolClass.id}/roster`);
    assertProperties(roster.guardians[0], { id: guardian.id, do_not_contact: true, phone: null });
    assertErrorCode(
      await teacher.client.post("/threads", { guardian_id: guardian.id }),
      403,
      "thread_closed",
    );
    assertErrorCode(
      await teacher.client.post(messagesPath, { text: "Hello" }),
      403,
      "thread_closed",
    );
  });

  test("does not extend to a sibling in another class", async () => {
    const chat = await createRestriction();
    await addSibling(chat, await chat.school.addClass("2A"));
    assert.deepEqual(await listChildNames(chat.guardian), ["Samir Haddad"]);
  });

  test("still extends to a twin after the restricted row is removed", async () => {
    const chat = await createRestriction();
    await addSibling(chat, chat.schoolClass);
    await chat.admin.client.delete(`/admin/guardians/${chat.guardian.id}`);
    assert.deepEqual(await listChildNames(chat.guardian), []);
  });

  test("carries over to a guardian who is removed and added again, where it can be lifted", async () => {
    const { school, admin, student, guardian } = await createRestriction();
    await admin.client.delete(`/admin/guardians/${guardian.id}`);
    const newGuardian = await school.addGuardian(student, guardian.name, { email: guardian.email });
    assert.equal(newGuardian.restricted, true);
    assert.deepEqual(await listChildNames(guardian), []);

    await setRestricted(admin, newGuardian, false);
    assert.deepEqual(await listChildNames(guardian), ["Amir Haddad"]);
  });
});
