import assert from "node:assert/strict";
import { test } from "node:test";
import { createClassroom, START_DATE } from "../standIns/classroom.js";
import { UUID_PATTERN } from "../standIns/fakeNetwork.js";
import { createImage } from "../support/apiRequests.js";
import { createInMemoryBackend, createRealBackend } from "./backends.js";

/** Performs one school day on `backend`, and returns what each read route then answers. */
async function collectResponses(backend) {
  const classroom = await createClassroom(backend);
  const { admin, teacher, classId, students, guardians } = classroom;
  const period = await classroom.addPeriod(teacher);
  const upload = await teacher.send("POST", "/uploads", await createImage().jpeg().toBuffer());
  const entry = await classroom.addEntry({ requires_ack: true, photo_keys: [upload.photo_key] });
  const activity = await classroom.addActivity();
  const broadcast = await classroom.addBroadcast();
  const thread = await classroom.addThread();
  await teacher.send("PATCH", `/diary/${entry.id}`, { title: "Decimals" });
  await teacher.send("PATCH", `/activities/${activity.id}`, { title: "Zoo trip" });
  await teacher.send("PUT", "/attendance", classroom.buildRegister(["present", "late"]));
  await guardians[0].send("POST", `/parent/diary/${entry.id}/ack`);
  await classroom.sendParentMessage(thread, "Thank you");

  const readPath = (path) => (path.startsWith("/admin") ? admin : teacher).send("GET", path);
  const {
    user,
    school: { utc_offsets: utcOffsets, ...school },
  } = await readPath("/me");
  return {
    profile: { user, school },
    notifications: await teacher.send("PATCH", "/me/notifications", { notify_chat: false }),
    home: await readPath("/me/home"),
    classes: await readPath("/me/classes"),
    roster: await readPath(`/classes/${classId}/roster`),
    register: await readPath(`/attendance?class_id=${classId}&date=${START_DATE}&mode=day`),
    sessions: await readPath(`/attendance/sessions?class_id=${classId}&date=${START_DATE}`),
    diary: await readPath(`/diary?class_id=${classId}`),
    receipts: await readPath(`/diary/${entry.id}/receipts`),
    upcomingActivities: await readPath(`/activities?class_id=${classId}&when=upcoming`),
    pastActivities: await readPath(`/activities?class_id=${classId}&when=past`),
    broadcasts: await readPath("/broadcasts"),
    readBroadcast: await teacher.send("POST", `/broadcasts/${broadcast.id}/read`),
    threads: await readPath("/threads"),
    messages: await readPath(`/threads/${thread.id}/messages`),
    adminSchool: await readPath("/admin/school"),
    adminStaff: await readPath(`/admin/staff/${teacher.id}`),
    adminClasses: await readPath("/admin/classes"),
    adminAssignments: await readPath(`/admin/assignments?class_id=${classId}`),
    adminPeriod: await readPath(`/admin/periods/${period.id}`),
    adminStudents: await readPath(`/admin/students?class_id=${classId}`),
    adminGuardians: await readPath(`/admin/guardians?student_id=${students[0].id}`),
  };
}

/** `value` with only the object fields that `template` has, and with UUIDs masked. */
function projectOnto(template, value) {
  if (typeof value === "string") return value.replace(UUID_PATTERN, "<uuid>");
  if (!template || !value || typeof value !== "object") return value;
  if (Array.isArray(value)) return value.map((item, index) => projectOnto(template[index], item));
  return Object.fromEntries(
    Object.keys(template).map((field) => [field, projectOnto(template[field], value[field])]),
  );
}

const inMemoryResponses = await collectResponses(createInMemoryBackend());
const realResponses = await collectResponses(await createRealBackend());

for (const [name, response] of Object.entries(inMemoryResponses)) {
  test(`gives each field of the in-memory ${name} response the real server's value`, () => {
    assert.deepEqual(projectOnto(response, response), projectOnto(response, realResponses[name]));
  });
}

for (const timezone of ["Europe/London", "Pacific/Auckland"]) {
  test(`uses the real server's offset changes for ${timezone}`, async () => {
    const { utcOffsets } = createInMemoryBackend({ timezone }).db;
    const { admin } = await createRealBackend({ timezone });
    const { school } = await admin.client.read("/me");
    const isInRange = ({ from }) => from >= utcOffsets[0].from && from <= utcOffsets.at(-1).from;
    assert.deepEqual(utcOffsets, school.utc_offsets.filter(isInRange));
  });
}
