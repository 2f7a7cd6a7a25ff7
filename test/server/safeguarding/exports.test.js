import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { deletePhotoFiles } from "../../../server/photos/photoFiles.js";
import {
  buildMarks,
  buildRegisterKey,
  createEntry,
  createThread,
  listFieldValues,
  saveRegister,
  sendParentMessage,
  sendStaffMessage,
  uploadPhoto,
} from "../../support/apiRequests.js";
import { createTestChat } from "../../support/chatFixtures.js";
import { createTestSchool, generateEmail } from "../../support/fixtures.js";
import { listAuditEntries, readZipFiles, withdrawStudent } from "../../support/recordRequests.js";
import {
  assertErrorCode,
  assertInvalidFields,
  assertProperties,
  assertStatus,
} from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";

const REASON = "Referral 14 from social services";
const server = await setUpServerSuite();

const getConversationsPath = (student) => `/admin/students/${student.id}/conversation-export`;
const getRecordsPath = (student) => `/admin/leavers/${student.id}/export`;

async function downloadFiles(admin, path, reason = REASON) {
  return readZipFiles(await admin.client.create(path, { reason }));
}

async function downloadTranscript(admin, student) {
  return String((await downloadFiles(admin, getConversationsPath(student)))["conversations.html"]);
}

describe("exporting conversations", () => {
  test("gives each message in order, with its sender and the school's time", async () => {
    const { admin, teacher, guardian, student, thread } = await createTestChat(server);
    await sendStaffMessage(teacher, thread, { text: "Amir seemed tired" });
    await server.setTime("2027-06-01T23:30Z");
    await sendParentMessage(guardian, thread, { text: "He slept badly" });

    assert.match(
      await downloadTranscript(admin, student),
      /Maya Okafor.*11 Jan 2027, 09:00.*Amir seemed tired.*Farah Haddad.*2 Jun 2027, 00:30.*He slept badly/s,
    );
  });

  test("leaves out other students' chats", async () => {
    const { admin, teacher, guardians, student } = await createTestChat(server);
    await sendStaffMessage(teacher, await createThread(teacher, guardians[1]), {
      text: "About Bea",
    });
    const transcript = await downloadTranscript(admin, student);
    assert.match(transcript, /No messages have been sent/);
    assert.doesNotMatch(transcript, /Bea|Ortega/);
  });

  test("includes each photo, linked from the page", async () => {
    const { admin, teacher, student, thread } = await createTestChat(server);
    const photoKey = await uploadPhoto(teacher);
    await sendStaffMessage(teacher, thread, { photo_key: photoKey });

    const files = await downloadFiles(admin, getConversationsPath(student));
    const [, photoPath] = /<img src="(.+?)"/.exec(files["conversations.html"]);
    assert.deepEqual(files[photoPath], await teacher.client.read(`/photos/${photoKey}`));
  });

  test("says when a photo's file is missing", async () => {
    const { admin, teacher, student, thread } = await createTestChat(server);
    const message = await sendStaffMessage(teacher, thread, {
      photo_key: await uploadPhoto(teacher),
    });
    await deletePhotoFiles(server.parts.settings.photoDirectory, message.photo_key);
    assert.match(await downloadTranscript(admin, student), /its file is missing/);
  });

  test("includes the chat of a removed guardian and a deactivated teacher", async () => {
    const { admin, teacher, guardian, student, thread } = await createTestChat(server);
    await sendParentMessage(guardian, thread, { text: "Please call me" });
    await admin.client.requestBody("DELETE", `/admin/guardians/${guardian.id}`);
    await admin.client.requestBody("DELETE", `/admin/staff/${teacher.id}`);
    assert.match(await downloadTranscript(admin, student), /Please call me/);
  });

  test("names the address that sent a message, also after it was corrected", async () => {
    const { admin, guardian, student, thread } = await createTestChat(server);
    await sendParentMessage(guardian, thread);
    await admin.client.requestBody("PATCH", `/admin/guardians/${guardian.id}`, {
      email: generateEmail(),
    });
    assert.ok((await downloadTranscript(admin, student)).includes(guardian.email));
  });
});

describe("exporting a leaver's records", () => {
  test("holds their classes, guardians, marks, receipts and chats, and no classmate's", async () => {
    const { admin, teacher, schoolClass, students, student, guardian, thread } =
      await createTestChat(server);
    const registerKey = buildRegisterKey(schoolClass);
    await saveRegister(teacher, registerKey, buildMarks(students, ["absent", "excused"]));
    await saveRegister(teacher, registerKey, buildMarks(students, ["late", "excused"]));
    const entry = await createEntry(teacher, schoolClass);
    await guardian.client.create(`/parent/diary/${entry.id}/seen`);
    await sendStaffMessage(teacher, thread, { text: "Good luck" });
    await withdrawStudent(admin, student);

    const files = await downloadFiles(admin, getRecordsPath(student));
    const records = JSON.parse(files["records.json"]);
    assertProperties(records.enrolments[0], { class_label: "5B", ends_on: "2027-01-10" });
    assertProperties(records.guardians[0], { name: "Farah Haddad", email: guardian.email });
    assert.deepEqual(
      records.marks.map(({ status }) => status),
      ["late"],
    );
    assert.deepEqual(
      records.mark_revisions.map(({ status }) => status),
      ["absent", "late"],
    );
    assert.match(String(files["records.html"]), /Good luck.*late.*Fractions.*Added student/s);
    assert.doesNotMatch(Object.values(files).join(), /Ortega|excused/);
  });

  test("lists the mail to their guardians", async () => {
    const { admin, teacher, schoolClass, student, guardian } = await createTestChat(server);
    await admin.client.requestBody("PATCH", "/admin/school", { family_mail: true });
    await createEntry(teacher, schoolClass);
    await server.runDueJobs();
    await withdrawStudent(admin, student);

    const files = await downloadFiles(admin, getRecordsPath(student));
    assert.deepEqual(
      JSON.parse(files["records.json"]).mails.map(({ kind, email }) => [kind, email]),
      [["diary", guardian.email]],
    );
  });

  test("is refused while the student is at the school", async () => {
    const { admin, student } = await createTestChat(server);
    assertErrorCode(
      await admin.client.post(getRecordsPath(student), { reason: REASON }),
      422,
      "student_enrolled",
    );
  });
});

for (const [name, getPath] of [
  ["conversations", getConversationsPath],
  ["records", getRecordsPath],
]) {
  describe(`the ${name} export`, () => {
    async function createLeaver(studentFields) {
      const chat = await createTestChat(server);
      await sendParentMessage(chat.guardian, chat.thread, { text: "<script>alert(1)</script>" });
      await withdrawStudent(chat.admin, chat.student, studentFields);
      return { ...chat, path: getPath(chat.student) };
    }

    test("demands a reason", async () => {
      const { admin, path } = await createLeaver();
      assertInvalidFields(await admin.client.post(path, { reason: "  " }), "reason");
    });

    test("is logged with its reason", async () => {
      const { admin, path } = await createLeaver();
      await downloadFiles(admin, path);
      const [entry] = await listAuditEntries(admin, `${name}.export`);
      assertProperties(entry, { summary: `Exported the ${name} of Amir Haddad`, reason: REASON });
    });

    test("keeps typed text as text", async () => {
      const { admin, path } = await createLeaver({ full_name: "<script>Amir" });
      const page = String((await downloadFiles(admin, path, "<script>reason"))[`${name}.html`]);
      assert.match(page, /&lt;script&gt;alert/);
      assert.doesNotMatch(page, /<script/);
    });

    test("is refused to teachers and to other schools", async () => {
      const { teacher, path } = await createLeaver();
      const otherSchool = await createTestSchool(server);
      assertStatus(await teacher.client.post(path, { reason: REASON }), 403);
      assertStatus(await otherSchool.admin.client.post(path, { reason: REASON }), 404);
    });
  });
}

describe("the list of leavers", () => {
  const listNames = (admin, query) => listFieldValues(admin, "/admin/leavers", "full_name", query);

  test("gains a student on their leaving date", async () => {
    const { admin, student } = await createTestChat(server);
    await withdrawStudent(admin, student, { effective_on: "2027-01-12" });
    assert.deepEqual(await listNames(admin), []);
    await server.setTime("2027-01-12T00:00Z");
    assert.deepEqual(await listNames(admin), ["Amir Haddad"]);
  });

  test("finds a student whom an admin deleted", async () => {
    const { admin, students } = await createTestChat(server);
    await admin.client.requestBody("DELETE", `/admin/students/${students[0].id}`);
    await withdrawStudent(admin, students[1]);
    assert.deepEqual(await listNames(admin, { search: "haddad" }), ["Amir Haddad"]);
  });

  test("leaves out a student who is yet to join", async () => {
    const school = await createTestSchool(server);
    await school.addStudent(await school.addClass("1A"), "Zoe Lund", { joined_on: "2027-09-01" });
    assert.deepEqual(await listNames(school.admin), []);
  });
});
