import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { PHOTO_URI } from "../server/appServices/support/phone.js";
import { buildBroadcast, buildEntry, createImage } from "../support/apiRequests.js";
import { generateEmail } from "../support/fixtures.js";
import { createHttpClient } from "../support/httpClient.js";

const WRITE_TIMEOUT_MS = 90000;
const RETRY_DELAY_MS = 250;
const MESSAGES_PER_PHOTO = 20;
const STATUSES = ["present", "late", "excused"];
const PHOTO_BYTES = await createImage().jpeg().toBuffer();

/** Returns `post(person, path, body)`, which alternates between `instances` until one answers. */
function createRetryingPost(instances) {
  let requestCount = 0;
  return async function post(person, path, body) {
    const deadline = Date.now() + WRITE_TIMEOUT_MS;
    while (Date.now() < deadline) {
      requestCount += 1;
      const { url } = instances[requestCount % instances.length];
      const response = await createHttpClient(url, person.client.getAccessToken)
        .post(path, body)
        .catch(() => null);
      if (response?.status < 300) return response.body;
      if (response && response.status !== 503) {
        const { error } = response.body;
        throw new Error(`POST ${path} answered ${response.status}: ${error.message}`, {
          cause: error,
        });
      }
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`POST ${path} did not succeed within ${WRITE_TIMEOUT_MS} ms`);
  };
}

async function sendTeacherMessage({ phones, threads, writes }, index) {
  const { session } = phones[index % phones.length];
  const thread = threads[index % threads.length];
  const text = `Teacher message ${index}`;
  const hasPhoto = index % MESSAGES_PER_PHOTO === 0;
  const photos = hasPhoto ? [await session.photos.addPhoto(PHOTO_URI)] : [];
  await session.sendMessage({ guardianId: thread.guardian_id, title: "Message", text, photos });
  writes.messages.push({ threadId: thread.id, text, hasPhoto });
}

async function sendParentMessage({ guardians, threads, writes }, index, post) {
  const guardian = guardians[index % guardians.length];
  const { id: threadId } = threads[index % threads.length];
  const text = `Parent message ${index}`;
  const path = `/parent/threads/${threadId}`;
  const { seq } = await post(guardian, `${path}/messages`, { client_id: randomUUID(), text });
  writes.messages.push({ threadId, text, hasPhoto: false });
  await post(guardian, `${path}/mark`, { seq, status: "read" });
}

// The note identifies the save among the register's revisions.
async function saveRegister({ phones, students, registerKey, writes }, index) {
  const edits = Object.fromEntries(
    students.map(({ id }, studentIndex) => [
      id,
      { status: STATUSES[(index + studentIndex) % STATUSES.length], note: `Save ${index}` },
    ]),
  );
  const register = { saved_at: null, marks: students.map(({ id }) => ({ student_id: id })) };
  await phones[0].session.saveRegister({ registerKey, register, edits, title: "Attendance" });
  writes.lastRegisterMarks = edits;
}

async function publishEntry({ teacher, schoolClass, registerKey, writes }, index, post) {
  const { photo_key: photoKey } = await post(teacher, "/uploads", PHOTO_BYTES);
  const entry = buildEntry(schoolClass, {
    client_id: randomUUID(),
    title: `Entry ${index}`,
    entry_date: registerKey.date,
    photo_keys: [photoKey],
  });
  await post(teacher, "/diary", entry);
  writes.entryTitles.push(entry.title);
}

async function sendBroadcast({ admin, writes }, index, post) {
  const broadcast = buildBroadcast(null, { client_id: randomUUID(), title: `Broadcast ${index}` });
  await post(admin, "/broadcasts", broadcast);
  writes.broadcastTitles.push(broadcast.title);
}

async function inviteStaff({ admin, writes }, index, post) {
  const email = generateEmail();
  await post(admin, "/admin/staff", { display_name: `Teacher ${index}`, email }).catch((error) => {
    // The address is taken when an earlier attempt was committed but not answered.
    if (!error.cause?.fields?.email) throw error;
  });
  writes.invitedEmails.push(email);
}

const WORKLOADS = [
  { write: sendTeacherMessage, intervalMs: 700 },
  { write: sendParentMessage, intervalMs: 300 },
  { write: saveRegister, intervalMs: 900 },
  { write: publishEntry, intervalMs: 4000 },
  { write: sendBroadcast, intervalMs: 9000 },
  { write: inviteStaff, intervalMs: 2500 },
];

/** Returns a function that stops the load, and resolves once the writes in flight have ended. */
export function startLoad({ instances }, classrooms) {
  const post = createRetryingPost(instances);
  let isStopped = false;

  async function repeatWrite(classroom, { write, intervalMs }) {
    for (let index = 0; !isStopped; index += 1) {
      await write(classroom, index, post).catch((error) =>
        classroom.writes.failures.push(error.message),
      );
      await sleep(intervalMs);
    }
  }

  const loops = classrooms.flatMap((classroom) =>
    WORKLOADS.map((workload) => repeatWrite(classroom, workload)),
  );
  return function stopLoad() {
    isStopped = true;
    return Promise.all(loops);
  };
}
