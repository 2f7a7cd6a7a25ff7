import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { HOUR_MS } from "@chalkpost/rules/durations.js";
import { sql } from "../../../server/database/sql.js";
import {
  buildMarks,
  buildRegisterKey,
  createActivity,
  createEntry,
  createThread,
  listFieldValues,
  saveRegister,
  sendParentMessage,
  sendStaffMessage,
  uploadPhoto,
} from "../../support/apiRequests.js";
import { createTestChat } from "../../support/chatFixtures.js";
import { createMailingClassroom } from "../../support/familyMailFixtures.js";
import { createTestClassroom, createTestSchool, generateEmail } from "../../support/fixtures.js";
import { listAuditEntries, withdrawStudent } from "../../support/recordRequests.js";
import {
  assertErrorCode,
  assertInvalidFields,
  assertProperties,
  assertStatus,
} from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { previewFile } from "../imports/requests.js";
import { findTraces } from "./findTraces.js";

const server = await setUpServerSuite();

function requestErasure(person, student, fields) {
  return person.client.post(`/admin/leavers/${student.id}/erase`, {
    reason: "family_request",
    full_name: student.full_name,
    ...fields,
  });
}

async function withdrawAndErase(admin, student) {
  await withdrawStudent(admin, student);
  assertStatus(await requestErasure(admin, student), 204);
  await server.runDueJobs();
}

function exportConversations(admin, student, reason) {
  return admin.client.create(`/admin/students/${student.id}/conversation-export`, { reason });
}

/** Adds a student who has used every feature. `identifiers` are the values that erasure must remove. */
async function createStudentWithHistory() {
  const { school, admin, teacher, schoolClass, students } = await createTestClassroom(server, {
    studentCount: 1,
  });
  await admin.client.requestBody("PATCH", "/admin/school", {
    family_mail: true,
    absence_notices: true,
  });
  const student = await school.addStudent(schoolClass, "Quilla Varnhagen", {
    external_id: "UPN-X771",
  });
  const mother = await school.addGuardian(student, "Ysolde Varnhagen", { phone: "020 7946 0011" });
  const father = await school.addGuardian(student, "Tobiah Wexcombe", { restricted: true });
  const correctedEmail = generateEmail();
  await admin.client.requestBody("PATCH", `/admin/guardians/${father.id}`, {
    email: correctedEmail,
  });
  await admin.client.requestBody("DELETE", `/admin/guardians/${father.id}`);

  const notes = ["Orthodontist", "Chickenpox"];
  for (const note of notes) {
    const marks = [...buildMarks(students), { student_id: student.id, status: "absent", note }];
    await saveRegister(teacher, buildRegisterKey(schoolClass), marks);
  }
  const entry = await createEntry(teacher, schoolClass);
  await mother.client.create(`/parent/diary/${entry.id}/seen`);
  const thread = await createThread(teacher, mother);
  const messages = [
    await sendStaffMessage(teacher, thread, {
      text: "A grazed knee",
      photo_key: await uploadPhoto(teacher),
    }),
    await sendParentMessage(mother, thread, {
      text: "Her inhaler",
      photo_key: await uploadPhoto(mother),
    }),
  ];
  const unsentPhotoKey = await uploadPhoto(mother);
  await server.anonymous.create("/auth/forgot", { email: mother.email });
  await exportConversations(admin, student, "Custody hearing");
  await exportConversations(admin, students[0], "A quarrel with quilla varnhagen");
  await server.advanceTime(HOUR_MS);
  await server.runDueJobs();
  await previewFile(admin, "Student ID,Student name,Class\nUPN-X771,Quilla R Varnhagen,5B");

  const identifiers = [
    [student.id, student.external_id, "Quilla", "Varnhagen", "Custody hearing", ...notes],
    [mother, father].map((guardian) => [
      guardian.id,
      guardian.parent_user_id,
      guardian.name,
      guardian.email,
    ]),
    [mother.phone, correctedEmail, thread.id, unsentPhotoKey],
    messages.map((message) => [message.id, message.text, message.photo_key]),
  ].flat(2);
  return { admin, student, identifiers };
}

test("erasure leaves no trace in any table or in the photo directory", async () => {
  const { admin, student, identifiers } = await createStudentWithHistory();
  const locationsBefore = await findTraces(server, identifiers);
  for (const location of [
    "absence_notices",
    "attendance_revisions",
    "audit_log",
    "diary_receipts",
    "family_mails",
    "imports",
    "notifications",
    "users",
    "PHOTO_DIR",
  ])
    assert.ok(locationsBefore.includes(location), `expected a trace in ${location} before erasure`);

  await withdrawAndErase(admin, student);
  assert.deepEqual(await findTraces(server, identifiers), []);
});

test("a student whom an admin deleted can be erased", async () => {
  const { admin, student } = await createTestChat(server);
  await admin.client.requestBody("DELETE", `/admin/students/${student.id}`);
  assertStatus(await requestErasure(admin, student), 204);
  assert.deepEqual(await findTraces(server, [student.id]), []);
});

test("deleting a student without history leaves no trace of them or their guardian", async () => {
  const { school, admin, schoolClass } = await createTestClassroom(server, { studentCount: 0 });
  const student = await school.addStudent(schoolClass, "Odile Varnhagen");
  const guardian = await school.addGuardian(student, "Imre Varnhagen");
  await admin.client.requestBody("DELETE", `/admin/students/${student.id}`);
  await server.runDueJobs();

  assert.deepEqual(await findTraces(server, ["Varnhagen", guardian.email, student.id]), []);
  const [summary] = await listFieldValues(admin, "/admin/audit-log", "summary");
  assert.equal(summary, "Removed a student who has since been erased");
});

test("a deleted student whose guardian was mailed is kept as a leaver", async () => {
  const { admin, students, mailEntry } = await createMailingClassroom(server);
  await mailEntry();
  await admin.client.requestBody("DELETE", `/admin/students/${students[1].id}`);
  assert.deepEqual(await listFieldValues(admin, "/admin/leavers", "full_name"), ["Bea Ortega"]);
});

test("erasure ends the deleted account's session and socket", async () => {
  const { admin, student, guardian } = await createTestChat(server);
  const socket = await guardian.client.openSocket();
  await withdrawAndErase(admin, student);
  await socket.waitForClose();
  assertStatus(await guardian.client.get("/parent/children"), 401);
});

describe("erasure keeps", () => {
  test("classmates' marks and revisions", async () => {
    const { admin, teacher, schoolClass, students } = await createTestChat(server);
    await saveRegister(
      teacher,
      buildRegisterKey(schoolClass),
      buildMarks(students, ["absent", "late"]),
    );
    await withdrawAndErase(admin, students[0]);

    const register = await teacher.client.read("/attendance", buildRegisterKey(schoolClass));
    assertProperties(register.totals, { absent: 0, late: 1 });
    assert.ok((await findTraces(server, [students[1].id])).includes("attendance_revisions"));
  });

  test("the account of a sibling's parent, without the erased child's notifications", async () => {
    const { school, admin, teacher, schoolClass, student, guardian } = await createTestChat(server);
    const siblingClass = await school.addClass("2A", { class_teacher_id: teacher.id });
    const sibling = await school.addStudent(siblingClass, "Nadia Haddad");
    await school.addGuardian(sibling, guardian.name, { email: guardian.email });
    const siblingEntry = await createEntry(teacher, siblingClass);
    await createEntry(teacher, schoolClass);
    await withdrawAndErase(admin, student);

    assert.deepEqual(await listFieldValues(guardian, "/parent/diary", "id"), [siblingEntry.id]);
    assert.deepEqual(
      await server.db.queryRows(
        sql`SELECT item_id FROM notifications WHERE user_id = ${guardian.parent_user_id}`,
      ),
      [{ item_id: siblingEntry.id }],
    );
  });

  test("the account of a parent who is also staff", async () => {
    const { school, admin, teacher, student } = await createTestChat(server);
    await school.addGuardian(student, teacher.display_name, { email: teacher.email });
    await withdrawAndErase(admin, student);
    assertStatus(await teacher.client.get("/me"), 200);
  });

  test("a chat photo that is also on a class activity", async () => {
    const { admin, teacher, schoolClass, student, thread } = await createTestChat(server);
    const photoKey = await uploadPhoto(teacher);
    await createActivity(teacher, schoolClass, { photo_keys: [photoKey] });
    await sendStaffMessage(teacher, thread, { photo_key: photoKey });
    await withdrawAndErase(admin, student);
    assertStatus(await teacher.client.get(`/photos/${photoKey}`), 200);
  });
});

describe("the audit log after an erasure", () => {
  test("records the erasure and its reason", async () => {
    const { admin, student } = await createTestChat(server);
    await withdrawAndErase(admin, student);
    const [entry] = await listAuditEntries(admin, "records.erase");
    assertProperties(entry, { staff_name: "Ada Lindqvist", reason: "The family asked for it" });
  });

  test("still shows who made an export", async () => {
    const { admin, student } = await createTestChat(server);
    await exportConversations(admin, student, "Referral 14");
    await withdrawAndErase(admin, student);
    const [entry] = await listAuditEntries(admin, "conversations.export");
    assertProperties(entry, {
      summary: "Exported the conversations of a student who has since been erased",
      staff_name: "Ada Lindqvist",
      reason: null,
    });
  });

  test("loses only the whole name from another student's reason", async () => {
    const { school, admin, schoolClass, student } = await createTestChat(server);
    const leaver = await school.addStudent(schoolClass, "J. (Jo) Lin");
    await exportConversations(admin, student, "Dispute with J. (Jo) Lin and J. (Jo) Linton");
    await withdrawAndErase(admin, leaver);
    const [entry] = await listAuditEntries(admin, "conversations.export");
    assert.equal(entry.reason, "Dispute with [erased student] and J. (Jo) Linton");
  });
});

describe("erasure is refused", () => {
  test("before the student's leaving date", async () => {
    const { admin, student } = await createTestChat(server);
    await withdrawStudent(admin, student, { effective_on: "2027-01-12" });
    assertErrorCode(await requestErasure(admin, student), 422, "student_enrolled");
  });

  test("without the student's name or a listed reason", async () => {
    const { admin, student } = await createTestChat(server);
    await withdrawStudent(admin, student);
    assertInvalidFields(
      await requestErasure(admin, student, { full_name: "Bea Ortega" }),
      "full_name",
    );
    assertInvalidFields(await requestErasure(admin, student, { reason: "Amir moved" }), "reason");
  });

  test("to teachers and to other schools", async () => {
    const { admin, teacher, student } = await createTestChat(server);
    const otherSchool = await createTestSchool(server);
    await withdrawStudent(admin, student);
    assertStatus(await requestErasure(teacher, student), 403);
    assertStatus(await requestErasure(otherSchool.admin, student), 404);
  });
});
