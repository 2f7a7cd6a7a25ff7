import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { MINUTE_MS } from "../../../rules/durations.js";
import {
  listFieldValues,
  sendParentMessage,
  sendStaffMessage,
  uploadPhoto,
} from "../../support/apiRequests.js";
import {
  createMailingClassroom,
  getLinkUrl,
  openPage,
  updateGuardian,
} from "../../support/familyMailFixtures.js";
import { generateEmail, signInUser } from "../../support/fixtures.js";
import { assertStatus } from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";

const server = await setUpServerSuite();

/** A thread with one read message that has a photo, one unread message and one reply. */
async function createChatHistory() {
  const classroom = await createMailingClassroom(server);
  const { admin, teacher, guardian, thread } = classroom;
  const parentPath = `/parent/threads/${thread.id}`;
  const markRead = (parent, { seq }) =>
    parent.client.create(`${parentPath}/mark`, { seq, status: "read" });

  const photoKey = await uploadPhoto(teacher);
  await markRead(
    guardian,
    await sendStaffMessage(teacher, thread, { text: "Read", photo_key: photoKey }),
  );
  await sendStaffMessage(teacher, thread, { text: "Unread" });
  await sendParentMessage(guardian, thread, { text: "Reply" });

  return {
    ...classroom,
    photoKey,
    markRead,
    listTexts: async (parent) =>
      (await listFieldValues(parent, `${parentPath}/messages`, "text")).reverse(),
    async changeAddress(email = generateEmail()) {
      const changed = await updateGuardian(admin, guardian, { email });
      return { ...changed, client: await signInUser(server, changed.parent_user_id, "parent") };
    },
    /** Returns the link of the mail that announces the message. */
    async mailNewMessage(parent) {
      await sendStaffMessage(teacher, thread, { text: "New" });
      await server.runDueJobs();
      await server.advanceTime(5 * MINUTE_MS);
      return getLinkUrl((await classroom.collectMails(parent)).at(-1));
    },
  };
}

describe("a guardian's new address", () => {
  test("lists only the messages that the old address neither read nor wrote", async () => {
    const { changeAddress, listTexts } = await createChatHistory();
    assert.deepEqual(await listTexts(await changeAddress()), ["Unread"]);
  });

  test("gets no preview of the old address's last message", async () => {
    const { changeAddress } = await createChatHistory();
    const parent = await changeAddress();
    assert.deepEqual(await listFieldValues(parent, "/parent/threads", "last_message"), [null]);
  });

  test("cannot fetch the photo of a message that the old address read", async () => {
    const { changeAddress, photoKey } = await createChatHistory();
    const parent = await changeAddress();
    assertStatus(await parent.client.get(`/photos/${photoKey}`), 404);
  });

  test("sees no reply of the old address on a mailed page", async () => {
    const { changeAddress, mailNewMessage } = await createChatHistory();
    const url = await mailNewMessage(await changeAddress());
    const { html } = await openPage(url);
    assert.match(html, />Unread</);
    assert.doesNotMatch(html, />Reply</);
  });
});

describe("after a guardian's address changes", () => {
  test("the teacher still lists every message", async () => {
    const { changeAddress, teacher, thread } = await createChatHistory();
    await changeAddress();
    assert.deepEqual(await listFieldValues(teacher, `/threads/${thread.id}/messages`, "text"), [
      "Reply",
      "Unread",
      "Read",
    ]);
  });

  test("changing it back restores the old address's messages", async () => {
    const { changeAddress, listTexts, guardian } = await createChatHistory();
    await changeAddress();
    const parent = await changeAddress(guardian.email);
    assert.deepEqual(await listTexts(parent), ["Read", "Unread", "Reply"]);
  });

  test("changing it back hides what the other address read meanwhile", async () => {
    const { changeAddress, listTexts, markRead, guardian } = await createChatHistory();
    await markRead(await changeAddress(), { seq: 2 });
    assert.deepEqual(await listTexts(await changeAddress(guardian.email)), ["Read", "Reply"]);
  });
});
