import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { CLOSED_THREAD_MESSAGE } from "@chalkpost/rules/chat.js";
import { MINUTE_MS } from "@chalkpost/rules/durations.js";
import {
  buildMessageFrame,
  createThread,
  listFieldValues,
  sendParentMessage,
  sendStaffMessage,
  uploadPhoto,
} from "../../support/apiRequests.js";
import { createTestChat } from "../../support/chatFixtures.js";
import { createTestSchool } from "../../support/fixtures.js";
import {
  assertErrorCode,
  assertProperties,
  assertStatus,
} from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";

const server = await setUpServerSuite();

describe("opening a thread", () => {
  test("returns the same thread to both sides", async () => {
    const { teacher, guardian, thread } = await createTestChat(server);
    assert.equal((await createThread(teacher, guardian)).id, thread.id);
    assert.equal(
      (await guardian.client.create("/parent/threads", { guardian_id: guardian.id })).id,
      thread.id,
    );
  });

  test("is refused for a guardian outside the teacher's classes", async () => {
    const { admin, guardian } = await createTestChat(server);
    const otherSchool = await createTestSchool(server);
    assertStatus(await admin.client.post("/threads", { guardian_id: guardian.id }), 403);
    assertStatus(
      await otherSchool.admin.client.post("/threads", { guardian_id: guardian.id }),
      404,
    );
  });

  test("a parent can choose only their own child and that child's teachers", async () => {
    const { admin, guardian, guardians } = await createTestChat(server);
    assertStatus(await guardian.client.post("/parent/threads", { staff_id: admin.id }), 404);
    assertStatus(
      await guardian.client.post("/parent/threads", { guardian_id: guardians[1].id }),
      404,
    );
  });

  test("another teacher of the class gets a separate thread and cannot use the first", async () => {
    const { school, admin, schoolClass, guardian, thread, messagesPath } =
      await createTestChat(server);
    await school.assignTeacher(admin, schoolClass, "subject");

    assert.notEqual((await createThread(admin, guardian)).id, thread.id);
    assertStatus(await admin.client.get(messagesPath), 403);
    assertStatus(await admin.client.post(messagesPath, { text: "Hello" }), 403);
  });
});

describe("the thread list", () => {
  test("is ordered by the last message and shows it", async () => {
    const { teacher, guardians, thread } = await createTestChat(server);
    await sendStaffMessage(teacher, await createThread(teacher, guardians[1]), { text: "Older" });
    await server.advanceTime(MINUTE_MS);
    await sendParentMessage(guardians[0], thread, { photo_key: await uploadPhoto(guardians[0]) });

    assert.deepEqual(await listFieldValues(teacher, "/threads", "last_message"), [
      { sender_role: "parent", text: null, has_photo: true },
      { sender_role: "staff", text: "Older", has_photo: false },
    ]);
  });

  test("counts the other side's unread messages, as Home does", async () => {
    const { teacher, guardian, thread } = await createTestChat(server);
    await sendParentMessage(guardian, thread);
    await sendStaffMessage(teacher, thread);
    await sendParentMessage(guardian, thread);

    for (const [seq, status, expectedCount] of [
      [3, "delivered", 2],
      [1, "read", 1],
      [3, "read", 0],
    ]) {
      await teacher.client.create(`/threads/${thread.id}/mark`, { seq, status });
      assert.deepEqual(await listFieldValues(teacher, "/threads", "unread_count"), [expectedCount]);
      assertProperties(await teacher.client.read("/me/home"), { unread_chat_count: expectedCount });
    }
  });
});

describe("closing a thread", () => {
  async function moveStudentToNewClass({ school, admin, student }, classFields) {
    const newClass = await school.addClass("5A", classFields);
    await admin.client.requestBody("PATCH", `/admin/students/${student.id}`, {
      class_id: newClass.id,
    });
  }

  test("after the student leaves the teacher's classes it can be read but not written", async () => {
    const chat = await createTestChat(server);
    const { teacher, guardian, thread, messagesPath, listMessageValues } = chat;
    await sendStaffMessage(teacher, thread);
    await moveStudentToNewClass(chat);

    assert.deepEqual(await listFieldValues(teacher, "/threads", "is_open"), [false]);
    assertErrorCode(
      await teacher.client.post(messagesPath, { text: "Goodbye" }),
      403,
      "thread_closed",
    );
    assertErrorCode(
      await guardian.client.post(`/parent${messagesPath}`, { text: "Goodbye" }),
      403,
      "thread_closed",
    );
    assert.deepEqual(await listMessageValues("text"), ["Hello"]);
  });

  test("a restricted guardian's thread says do_not_contact, also through a twin", async () => {
    const { school, admin, teacher, students, guardian } = await createTestChat(server);
    await createThread(
      teacher,
      await school.addGuardian(students[1], guardian.name, { email: guardian.email }),
    );
    await admin.client.patch(`/admin/guardians/${guardian.id}`, { restricted: true });
    assert.deepEqual(await listFieldValues(teacher, "/threads", "do_not_contact"), [true, true]);
  });

  test("a thread closed by a move does not say do_not_contact", async () => {
    const chat = await createTestChat(server);
    await moveStudentToNewClass(chat);
    assert.deepEqual(await listFieldValues(chat.teacher, "/threads", "do_not_contact"), [false]);
  });

  test("a parent's thread has no do_not_contact field", async () => {
    const { guardian } = await createTestChat(server);
    assert.deepEqual(await listFieldValues(guardian, "/parent/threads", "do_not_contact"), [
      undefined,
    ]);
  });

  test("it stays open when the student moves to another of the teacher's classes", async () => {
    const chat = await createTestChat(server);
    await moveStudentToNewClass(chat, { class_teacher_id: chat.teacher.id });
    assertStatus(await chat.teacher.client.post(chat.messagesPath, { text: "Welcome to 5A" }), 201);
  });

  test("a teacher who is no longer assigned can neither read nor count it", async () => {
    const { admin, teacher, guardian, schoolClass, thread, messagesPath } =
      await createTestChat(server);
    await sendParentMessage(guardian, thread);
    await admin.client.patch(`/admin/classes/${schoolClass.id}`, { class_teacher_id: null });

    assertStatus(await teacher.client.get(messagesPath), 403);
    assert.deepEqual(await listFieldValues(teacher, "/threads", "id"), []);
    assertProperties(await teacher.client.read("/me/home"), { unread_chat_count: 0 });
  });

  test("a queued message to a removed guardian fails with the reason", async () => {
    const { admin, teacher, guardian, thread, listMessageValues } = await createTestChat(server);
    const socket = await teacher.client.openSocket();
    await admin.client.delete(`/admin/guardians/${guardian.id}`);
    const frame = buildMessageFrame(thread);
    socket.send(frame);

    assertProperties(await socket.waitForFrame("error"), {
      code: "thread_closed",
      message: CLOSED_THREAD_MESSAGE,
      client_id: frame.client_id,
    });
    assert.deepEqual(await listMessageValues("id"), []);
  });

  test("the retry of a message stored before the thread closed still succeeds", async () => {
    const chat = await createTestChat(server);
    const fields = { client_id: randomUUID(), text: "Hello" };
    const message = await sendStaffMessage(chat.teacher, chat.thread, fields);
    await moveStudentToNewClass(chat);
    assert.deepEqual(await sendStaffMessage(chat.teacher, chat.thread, fields), message);
  });
});
