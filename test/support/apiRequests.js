import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { TEST_TODAY } from "./testServer.js";

// Requests with valid defaults. `person` is a signed-in fixture from fixtures.js.

/** The value of `fieldName` in each item on the first page of a list. */
export async function listFieldValues(person, path, fieldName, query) {
  const { items } = await person.client.read(path, query);
  return items.map((item) => item[fieldName]);
}

/** The `items` of each page of a list. */
export async function readAllPages(person, path, query) {
  const { items, next } = await person.client.read(path, query);
  return next
    ? [items, ...(await readAllPages(person, path, { ...query, cursor: next }))]
    : [items];
}

export function buildEntry(schoolClass, fields) {
  return {
    class_id: schoolClass.id,
    type: "homework",
    title: "Fractions",
    body: "Page 12",
    entry_date: TEST_TODAY,
    status: "published",
    ...fields,
  };
}

export function createEntry(person, schoolClass, fields) {
  return person.client.create("/diary", buildEntry(schoolClass, fields));
}

export function buildActivity(schoolClass, fields) {
  return {
    class_id: schoolClass.id,
    kind: "event",
    title: "Museum trip",
    description: "Bring a packed lunch",
    starts_at: "2027-01-20T09:00:00.000Z",
    ...fields,
  };
}

export function createActivity(person, schoolClass, fields) {
  return person.client.create("/activities", buildActivity(schoolClass, fields));
}

/** A null `schoolClass` addresses the school. */
export function buildBroadcast(schoolClass, fields) {
  return {
    class_id: schoolClass?.id ?? null,
    title: "Early finish",
    body: "We close at 2",
    ...fields,
  };
}

export function createBroadcast(person, schoolClass, fields) {
  return person.client.create("/broadcasts", buildBroadcast(schoolClass, fields));
}

export function buildRegisterKey(schoolClass, { date = TEST_TODAY, period } = {}) {
  const modeFields = period ? { mode: "period", period_id: period.id } : { mode: "day" };
  return { class_id: schoolClass.id, date, ...modeFields };
}

/** Gives each of `students` the status at the same index of `statuses`, or "present". */
export function buildMarks(students, statuses = []) {
  return students.map((student, index) => ({
    student_id: student.id,
    status: statuses[index] ?? "present",
  }));
}

export function saveRegister(person, registerKey, marks) {
  return person.client.requestBody("PUT", "/attendance", { ...registerKey, marks });
}

export function createThread(teacher, guardian) {
  return teacher.client.create("/threads", { guardian_id: guardian.id });
}

export function sendStaffMessage(teacher, thread, fields = { text: "Hello" }) {
  return teacher.client.create(`/threads/${thread.id}/messages`, fields);
}

export function sendParentMessage(guardian, thread, fields = { text: "Thank you" }) {
  return guardian.client.create(`/parent/threads/${thread.id}/messages`, fields);
}

export function buildMessageFrame(thread, fields) {
  return {
    type: "message.send",
    client_id: randomUUID(),
    thread_id: thread.id,
    text: "Hello",
    ...fields,
  };
}

/** A sharp pipeline for a picture of one colour. */
export function createImage({ width = 64, height = 48, background = "teal" } = {}) {
  return sharp({ create: { width, height, background, channels: 4 } });
}

/** Returns the photo key. */
export async function uploadPhoto(person, bytes) {
  const upload = await person.client.create(
    "/uploads",
    bytes ?? (await createImage().jpeg().toBuffer()),
  );
  return upload.photo_key;
}

/** Registers a push token, and returns a function that runs due jobs and lists that token's pushes. */
export async function registerPushDevice(server, person, token = randomUUID()) {
  await person.client.requestBody("PUT", "/me/push-token", { token });
  return async function listPushes() {
    await server.runDueJobs();
    return server.pushes.filter((push) => push.token === token);
  };
}
