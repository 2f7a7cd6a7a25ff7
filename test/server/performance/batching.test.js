import assert from "node:assert/strict";
import { describe, mock, test } from "node:test";
import { createRegisterLoader } from "../../../server/attendance/loadRegister.js";
import { createQueuedBatcher } from "../../../server/database/createBatcher.js";
import { createHomeLoader } from "../../../server/home/getHome.js";
import {
  buildMarks,
  buildRegisterKey,
  createBroadcast,
  saveRegister,
  sendParentMessage,
} from "../../support/apiRequests.js";
import { createTestChat } from "../../support/chatFixtures.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { waitUntil } from "../../support/waitUntil.js";

const server = await setUpServerSuite();

/** Teachers of three schools. Only the second has a register, a broadcast and an unread message. */
async function createTeachers() {
  const { tokens, loadActor } = server.instance.context;
  const chats = await Promise.all([1, 2, 3].map(() => createTestChat(server)));
  const { admin, teacher, guardian, schoolClass, students, thread } = chats[1];
  await saveRegister(teacher, buildRegisterKey(schoolClass), buildMarks(students, ["absent"]));
  await createBroadcast(admin, null);
  await sendParentMessage(guardian, thread);

  return Promise.all(
    chats.map(async (chat) => ({
      actor: await loadActor(
        tokens.verifyToken(chat.teacher.client.getAccessToken(), ["access"]).sid,
      ),
      registerKey: { ...buildRegisterKey(chat.schoolClass), period_id: null },
    })),
  );
}

async function assertBatchMatchesSingles(createLoader) {
  // Only the loader gets this object, so the server's event handlers do not add to the count.
  const db = { queryRows: mock.fn(server.db.queryRows) };
  const loadItem = createLoader(db);
  const loadForTeacher = ({ actor, registerKey }) => loadItem(actor, registerKey);
  const teachers = await createTeachers();
  const expected = [];
  for (const teacher of teachers) expected.push(await loadForTeacher(teacher));

  db.queryRows.mock.resetCalls();
  assert.deepEqual(await Promise.all(teachers.map(loadForTeacher)), expected);
  assert.equal(db.queryRows.mock.callCount(), 1);
}

describe("teachers who share a query", () => {
  test("each get their own Home", () => assertBatchMatchesSingles(createHomeLoader));

  test("each get their own register", () => assertBatchMatchesSingles(createRegisterLoader));
});

test("a queued batch runs although the previous one never ends", async () => {
  const batches = [];
  const runItem = createQueuedBatcher((items) => {
    batches.push(items);
    return batches.length === 1 ? new Promise(() => {}) : Promise.resolve(items);
  });
  runItem("stalled");
  await waitUntil(() => batches.length === 1);

  assert.deepEqual(await Promise.all([runItem("first"), runItem("second")]), ["first", "second"]);
  assert.deepEqual(batches, [["stalled"], ["first", "second"]]);
});
