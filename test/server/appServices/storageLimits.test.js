import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { DAY_MS } from "../../../rules/durations.js";
import { addDays } from "../../../rules/schoolTime.js";
import {
  buildMarks,
  createEntry,
  saveRegister,
  sendStaffMessage,
} from "../../support/apiRequests.js";
import { queries, registers } from "./support/appModules.js";
import { mockTime } from "./support/mockTime.js";
import { setUpPhoneSuite } from "./support/phoneSuite.js";

const ANDROID_TOTAL_BYTES = 6_000_000;
const ANDROID_VALUE_BYTES = 2_000_000;
// SQLite's pages and key index count towards the total as well.
const MAX_PAYLOAD_FRACTION = 2 / 3;

const CLASS_COUNT = 9;
const STUDENT_COUNT = 32;
const GUARDIAN_COUNT = 2 * STUDENT_COUNT;
const SCHOOL_DAY_COUNT = 190;
const OFFLINE_DAY_COUNT = 5;
// Three bytes a character in UTF-8.
const TEXT = "गृहकार्य".repeat(15);

const { createSignedInTeacher } = await setUpPhoneSuite();

const buildList = (length, buildItem) => Array.from({ length }, (value, index) => buildItem(index));

/** Real responses for one small class, multiplied to the size of full ones. */
async function buildFullResponses({ teacher, schoolClass, students, thread, registerKey }) {
  const entry = await createEntry(teacher, schoolClass, { body: TEXT });
  const message = await sendStaffMessage(teacher, thread, { text: TEXT });
  const register = await saveRegister(teacher, registerKey, buildMarks(students));
  const roster = await teacher.client.read(`/classes/${schoolClass.id}/roster`);
  const [listedThread] = (await teacher.client.read("/threads")).items;
  return {
    roster: {
      enrolments: buildList(STUDENT_COUNT, () => roster.enrolments[0]),
      guardians: buildList(GUARDIAN_COUNT, () => roster.guardians[0]),
    },
    register: {
      ...register,
      marks: buildList(STUDENT_COUNT, () => ({ ...register.marks[0], student_id: randomUUID() })),
    },
    diary: {
      pages: buildList(10, () => ({ items: buildList(20, () => entry) })),
      pageParams: buildList(10, String),
    },
    threads: buildList(CLASS_COUNT * GUARDIAN_COUNT, () => ({ ...listedThread, id: randomUUID() })),
    messages: buildList(20, () => message),
  };
}

test("a year with nine classes, ending with a week offline, stays inside Android's limits", async (context) => {
  const fixture = await createSignedInTeacher();
  const { phone, guardian } = fixture;
  const { roster, register, diary, threads, messages } = await buildFullResponses(fixture);
  const classIds = buildList(CLASS_COUNT, () => randomUUID());
  const writeQuery = (query, data) => phone.session.cache.write(query, () => data);
  await phone.goOffline();
  let peakBytes = 0;

  for (let day = 0; day < SCHOOL_DAY_COUNT; day += 1) {
    // The budget must also count what earlier launches stored.
    if (day % 30 === 0) {
      await phone.restart();
      await writeQuery(queries.THREADS_QUERY, { items: threads });
      for (const classId of classIds) await writeQuery(queries.getRosterQuery(classId), roster);
    }
    const { chatCache, saveRegister: queueRegister, sendMessage } = phone.session;
    for (const [index, classId] of classIds.entries()) {
      const registerKey = registers.createRegisterKey(
        classId,
        addDays(fixture.registerKey.date, day),
        null,
      );
      const thread = threads[(day * CLASS_COUNT + index) % threads.length];
      await writeQuery(queries.getRegisterQuery(registerKey), register);
      await writeQuery(chatCache.getMessagesQuery(thread.id), { messages });
      if (day % 5 === 0)
        await writeQuery(queries.defineQuery("/diary", { params: { class_id: classId } }), diary);
      if (day < SCHOOL_DAY_COUNT - OFFLINE_DAY_COUNT) continue;
      await queueRegister({ registerKey, register, title: "Attendance" });
      await sendMessage({ guardianId: guardian.id, title: "Message", text: TEXT, photos: [] });
    }
    peakBytes = Math.max(peakBytes, phone.disk.countBytes());
    mockTime.skip(DAY_MS);
  }
  await phone.restart();

  const largestValueBytes = Math.max(
    ...[...phone.disk.values.values()].map((value) => Buffer.byteLength(value)),
  );
  context.diagnostic(`peakBytes=${peakBytes} largestValueBytes=${largestValueBytes}`);
  assert.ok(peakBytes < ANDROID_TOTAL_BYTES * MAX_PAYLOAD_FRACTION);
  assert.ok(largestValueBytes < ANDROID_VALUE_BYTES);
  assert.equal(phone.listUnsentItems().length, 2 * CLASS_COUNT * OFFLINE_DAY_COUNT);
  const { cache } = phone.session;
  assert.equal((await cache.read(queries.THREADS_QUERY)).items.length, threads.length);
  for (const classId of classIds)
    assert.deepEqual(await cache.read(queries.getRosterQuery(classId)), roster);
});
