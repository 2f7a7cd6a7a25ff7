import { MINUTE_MS } from "@chalkpost/rules/durations.js";
import { extractPasswordCode } from "../../../support/accountRequests.js";
import {
  buildRegisterKey,
  createActivity,
  createBroadcast,
  createEntry,
  createThread,
  saveRegister,
  sendParentMessage,
  sendStaffMessage,
  uploadPhoto,
} from "../../../support/apiRequests.js";
import { getLinkUrl, updateGuardian } from "../../../support/familyMailFixtures.js";
import { createTestSchool } from "../../../support/fixtures.js";
import {
  confirmPreview,
  mapToLeaving,
  mapToNewClass,
  mapToUnchanged,
  withdrawStudent,
} from "../../../support/recordRequests.js";
import { TEST_START_TIME, TEST_TODAY } from "../../../support/testServer.js";
import { previewFile } from "../../imports/requests.js";

export const ROSTER_CSV =
  "Student name,Class,Mother,Mother email\nNoor Aziz,5B,Hala Aziz,hala@family.example\n";
export const NEXT_WEEK = { starts_on: "2027-01-18", ends_on: "2027-01-22" };

const SETUP_TIME = "2026-12-28T09:00:00.000Z";
const EARLY_MORNING = "2027-01-11T08:40:00.000Z";

async function addPeople({ builder, name }) {
  const addStaff = (givenName) => builder.addStaff(`${givenName} ${name}`);
  const addStudent = (schoolClass, givenName) =>
    builder.addStudent(schoolClass, `${givenName} ${name}`);
  const addGuardian = (student, givenName) => builder.addGuardian(student, `${givenName} ${name}`);

  const classTeacher = await addStaff("Maya");
  const colleague = await addStaff("Tomas");
  const schoolClass = await builder.addClass("5B", { class_teacher_id: classTeacher.id });
  const otherClass = await builder.addClass("6A", { class_teacher_id: colleague.id });
  const archivedClass = await builder.addClass("4C", { class_teacher_id: classTeacher.id });
  const child = await addStudent(schoolClass, "Amir");
  const classmate = await addStudent(schoolClass, "Bea");
  const otherChild = await addStudent(otherClass, "Chen");
  return {
    classTeacher,
    colleague,
    schoolClass,
    otherClass,
    archivedClass,
    child,
    classmate,
    otherChild,
    emptyClass: await builder.addClass("1A"),
    leaver: await addStudent(archivedClass, "Dara"),
    subjectTeacher: await addStaff("Priya"),
    unassignedTeacher: await addStaff("Jonas"),
    formerSubstitute: await addStaff("Ines"),
    deactivatedTeacher: await addStaff("Karl"),
    parent: await addGuardian(child, "Farah"),
    restrictedGuardian: await addGuardian(child, "Omar"),
    classmateParent: await addGuardian(classmate, "Lucia"),
    otherParent: await addGuardian(otherChild, "Wen"),
  };
}

function addCover({ admin, classTeacher }, substitute, dates) {
  return admin.client.create("/admin/cover", {
    covers_staff_id: classTeacher.id,
    staff_id: substitute.id,
    ...dates,
  });
}

async function addTimetable(school) {
  const { builder, admin, schoolClass, subjectTeacher } = school;
  await builder.assignTeacher(school.deactivatedTeacher, schoolClass, "subject");
  await addCover(school, school.formerSubstitute, {
    starts_on: "2026-12-28",
    ends_on: "2027-01-10",
  });
  await admin.client.requestBody("PATCH", "/admin/school", {
    family_mail: true,
    absence_notices: true,
  });
  return {
    assignment: await builder.assignTeacher(subjectTeacher, schoolClass, "subject"),
    period: await builder.addPeriod(schoolClass, subjectTeacher),
    closure: await admin.client.create("/admin/closed-days", { name: "Half term", ...NEXT_WEEK }),
  };
}

async function createPost(create, author, schoolClass, title, fields) {
  return create(author, schoolClass, { title, photo_keys: [await uploadPhoto(author)], ...fields });
}

async function createChat(teacher, guardian, text) {
  const thread = await createThread(teacher, guardian);
  await sendParentMessage(guardian, thread, { text });
  return sendStaffMessage(teacher, thread, { text, photo_key: await uploadPhoto(teacher) });
}

async function findMail({ server }, person, subjectText) {
  await server.runDueJobs();
  return server.parts.mailer.mails.findLast(
    ({ to, subject }) => to === person.email && subject.includes(subjectText),
  );
}

async function findLinkSecret(school, guardian, subjectText) {
  return getLinkUrl(await findMail(school, guardian, subjectText))
    .split("/")
    .at(-1);
}

async function addLastTerm(school) {
  const { name, admin, classTeacher, formerSubstitute, parent, archivedClass } = school;
  const substituteEntry = await createEntry(formerSubstitute, school.schoolClass);
  const archivedEntry = await createPost(
    createEntry,
    classTeacher,
    archivedClass,
    `${name} Romans`,
  );
  await withdrawStudent(admin, school.leaver);
  await admin.client.requestBody("DELETE", `/admin/classes/${archivedClass.id}`);
  return {
    substituteEntry,
    archivedEntry,
    cover: await addCover(school, school.colleague, NEXT_WEEK),
    substituteMessage: await createChat(formerSubstitute, parent, `${name} lost coat`),
    expiredLink: await findLinkSecret(school, parent, substituteEntry.title),
  };
}

async function addPostsAndChats(school) {
  const { name, classTeacher, colleague, schoolClass, otherClass } = school;
  const addPost = (create, title, fields) =>
    createPost(create, classTeacher, schoolClass, `${name} ${title}`, fields);
  const addChat = (guardian, text) => createChat(classTeacher, guardian, `${name} ${text}`);
  return {
    entry: await addPost(createEntry, "spelling", { requires_ack: true }),
    draft: await addPost(createEntry, "surprise test", { status: "draft" }),
    activity: await addPost(createActivity, "farm visit"),
    classBroadcast: await createBroadcast(classTeacher, schoolClass, { title: `${name} kit` }),
    schoolBroadcast: await createBroadcast(school.admin, null, { title: `${name} snow day` }),
    otherClassPosts: [
      await createPost(createEntry, colleague, otherClass, `${name} algebra`),
      await createActivity(colleague, otherClass, { title: `${name} concert` }),
      await createBroadcast(colleague, otherClass, { title: `${name} exams` }),
    ],
    message: await addChat(school.parent, "inhaler"),
    restrictedMessage: await addChat(school.restrictedGuardian, "pick-up time"),
    classmateMessage: await addChat(school.classmateParent, "new glasses"),
  };
}

async function addRegisters(school) {
  const { classTeacher, colleague, schoolClass, otherClass } = school;
  const marks = [
    { student_id: school.child.id, status: "absent", note: `${school.name} dentist` },
    { student_id: school.classmate.id, status: "present" },
  ];
  await saveRegister(classTeacher, buildRegisterKey(schoolClass), marks);
  // With the whole class absent, its notices are held for the office.
  await saveRegister(colleague, buildRegisterKey(otherClass), [
    { student_id: school.otherChild.id, status: "absent" },
  ]);
  const { items } = await classTeacher.client.read("/reports/registers", {
    from: TEST_TODAY,
    to: TEST_TODAY,
  });
  return { marks, register: items[0] };
}

async function collectMailedSecrets(school) {
  const { server, parent, restrictedGuardian, colleague, entry } = school;
  await server.anonymous.create("/auth/forgot", { email: colleague.email });
  await server.runDueJobs();
  await server.advanceTime(15 * MINUTE_MS);
  const chatSubject = school.classTeacher.display_name;
  return {
    resetCode: extractPasswordCode(await findMail(school, colleague, "new Chalkpost password")),
    entryLink: await findLinkSecret(school, parent, entry.title),
    chatLink: await findLinkSecret(school, parent, chatSubject),
    restrictedEntryLink: await findLinkSecret(school, restrictedGuardian, entry.title),
    restrictedChatLink: await findLinkSecret(school, restrictedGuardian, chatSubject),
  };
}

/**
 * A school with one of everything, whose names and texts all contain `name`. `onSignedIn(school)`
 * runs while the substitute, the deactivated teacher and the restricted guardian still have access.
 */
export async function createFullSchool(server, name, onSignedIn) {
  await server.setTime(SETUP_TIME);
  const builder = await createTestSchool(server, { name });
  const { admin } = builder;
  const school = { server, builder, name, admin };
  const runSteps = async (...steps) => {
    for (const step of steps) Object.assign(school, await step(school));
  };

  await runSteps(addPeople, addTimetable, addLastTerm);
  await onSignedIn?.(school);
  await server.setTime(EARLY_MORNING);
  await runSteps(addPostsAndChats, addRegisters, collectMailedSecrets);
  await server.setTime(TEST_START_TIME);
  await updateGuardian(admin, school.restrictedGuardian, { restricted: true });
  await admin.client.requestBody("DELETE", `/admin/staff/${school.deactivatedTeacher.id}`);
  return school;
}

/** Adds an import and a year end that are previewed and ready to apply. */
export async function addPreviews(school) {
  return {
    ...school,
    importPreview: await previewFile(school.admin, ROSTER_CSV),
    yearEnd: await confirmPreview(school.admin, {
      last_day: TEST_TODAY,
      staffing: "same_students",
      classes: [
        mapToNewClass(school.schoolClass, "6B"),
        mapToLeaving(school.otherClass),
        mapToUnchanged(school.emptyClass),
      ],
    }),
  };
}

/** The columns of access-table.md. */
export function getPeople(school, otherAdmin) {
  return {
    nobody: { email: "nobody@school.example" },
    classTeacher: school.classTeacher,
    subjectTeacher: school.subjectTeacher,
    unassignedTeacher: school.unassignedTeacher,
    formerSubstitute: school.formerSubstitute,
    deactivatedTeacher: school.deactivatedTeacher,
    admin: school.admin,
    otherAdmin,
    parent: school.parent,
    otherParent: school.otherParent,
    restrictedGuardian: school.restrictedGuardian,
  };
}
