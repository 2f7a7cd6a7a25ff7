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
import { generateEmail, signInUser } from "../../support/fixtures.js";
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

  /** The restricted guardian's address also belongs to `twinGuardian`, of a child in the same class. */
  async function createTwinRestriction() {
    const chat = await createRestriction();
    const { email } = chat.guardian;
    const twin = await chat.school.addStudent(chat.schoolClass, "Samir Haddad");
    const twinGuardian = await chat.school.addGuardian(twin, "F. Haddad", { email });
    return { ...chat, twinGuardian };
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

  test("still extends to a twin after the restricted row loses its address", async () => {
    const { admin, guardian } = await createTwinRestriction();
    await admin.client.patch(`/admin/guardians/${guardian.id}`, { email: "" });
    assert.deepEqual(await listChildNames(guardian), []);
  });

  test("still extends to a twin whose row gets a new address", async () => {
    const { admin, twinGuardian } = await createTwinRestriction();
    const { body } = await admin.client.patch(`/admin/guardians/${twinGuardian.id}`, {
      email: generateEmail(),
      restricted: false,
    });
    const client = await signInUser(server, body.parent_user_id, "parent");
    assert.deepEqual(await listChildNames({ client }), []);
  });

  test("shows admins do_not_contact on the twin's row", async () => {
    const { admin, twinGuardian } = await createTwinRestriction();
    assertProperties(await admin.client.read(`/admin/guardians/${twinGuardian.id}`), {
      restricted: false,
      do_not_contact: true,
    });
  });

  test("keeps hiding the posts from the child's time in the twin's class after a move", async () => {
    const { school, admin, teacher, schoolClass, student, guardian } =
      await createTwinRestriction();
    const photoKey = await uploadPhoto(teacher);
    await createEntry(teacher, schoolClass, { type: "note", photo_keys: [photoKey] });
    await admin.client.patch(`/admin/students/${student.id}`, {
      class_id: (await school.addClass("5A")).id,
      effective_on: "2027-01-12",
    });
    await server.setTime("2027-01-12T12:00Z");
    await createEntry(teacher, schoolClass, { type: "note", title: "After the move" });

    assert.deepEqual(await listFieldValues(guardian, "/parent/diary", "title"), ["After the move"]);
    assertStatus(await guardian.client.get(`/photos/${photoKey}`), 404);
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
