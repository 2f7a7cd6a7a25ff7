import assert from "node:assert/strict";
import { describe, test } from "node:test";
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

async function assertBatchMatchesSingles(context, items, loadItem) {
  const expected = [];
  for (const item of items) expected.push(await loadItem(item));

  const queryRows = context.mock.method(server.db, "queryRows");
  assert.deepEqual(await Promise.all(items.map(loadItem)), expected);
  assert.equal(queryRows.mock.callCount(), 1);
}

describe("teachers who share a query", () => {
  test("each get their own Home", async (context) => {
    const getHome = createHomeLoader(server.db);
    await assertBatchMatchesSingles(context, await createTeachers(), ({ actor }) => getHome(actor));
  });

  test("each get their own register", async (context) => {
    const loadRegister = createRegisterLoader(server.db);
    await assertBatchMatchesSingles(context, await createTeachers(), ({ actor, registerKey }) =>
      loadRegister(actor, registerKey),
    );
  });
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
