import assert from "node:assert/strict";
import { test } from "node:test";
import { createMessageWriter } from "../../../server/chat/messageWriter.js";
import { sql } from "../../../server/database/sql.js";
import { buildMessageFrame } from "../../support/apiRequests.js";
import { createTestChat } from "../../support/chatFixtures.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { waitUntil } from "../../support/waitUntil.js";

const server = await setUpServerSuite();

const BLOCKED_SESSIONS_SQL = sql`
  SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event IN ('transactionid', 'tuple')`;

/** Sends each frame through its own writer. All pass their checks before `lockSql` commits. */
async function sendBehindLock(teacher, frames, lockSql) {
  const { db, clock } = server.instance.context;
  const actor = { role: "staff", userId: teacher.id, schoolId: teacher.school_id };
  let results;
  await db.runTransaction(async (tx) => {
    await tx.execute(lockSql);
    results = Promise.allSettled(
      frames.map((frame) => createMessageWriter(db, clock)(actor, frame)),
    );
    await waitUntil(async () => (await db.execute(BLOCKED_SESSIONS_SQL)) === frames.length);
  });
  return results;
}

const buildLockSql = (thread) => sql`SELECT FROM chat_threads WHERE id = ${thread.id} FOR UPDATE`;

test("writers that race with one client_id both return the one stored message", async () => {
  const { teacher, thread, listMessageValues } = await createTestChat(server);
  const frame = buildMessageFrame(thread);

  const [first, second] = await sendBehindLock(teacher, [frame, frame], buildLockSql(thread));

  assert.equal(second.value.id, first.value.id);
  assert.deepEqual(await listMessageValues("id"), [first.value.id]);
});

test("writers that race in one thread number their messages without a gap", async () => {
  const { teacher, thread } = await createTestChat(server);
  const frames = [buildMessageFrame(thread), buildMessageFrame(thread)];

  const results = await sendBehindLock(teacher, frames, buildLockSql(thread));

  assert.deepEqual(results.map(({ value }) => value.seq).sort(), [1, 2]);
});

test("a message whose thread is erased after its check is refused", async () => {
  const { teacher, thread } = await createTestChat(server);
  const eraseSql = sql`DELETE FROM chat_threads WHERE id = ${thread.id}`;

  const [result] = await sendBehindLock(teacher, [buildMessageFrame(thread)], eraseSql);

  assert.equal(result.reason.statusCode, 404);
});
