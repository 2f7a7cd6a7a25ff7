import assert from "node:assert/strict";
import { after, describe, test } from "node:test";
import { listOperations } from "../../../bench/operations/listOperations.js";
import { startMeasuredSchool } from "../../../bench/operations/startMeasuredSchool.js";
import { sql } from "../../../server/database/sql.js";

const schools = await Promise.all([
  startMeasuredSchool({ classCount: 3, classSize: 2, dayCount: 3, threadLength: 4 }),
  startMeasuredSchool({ classCount: 6, classSize: 5, dayCount: 9, threadLength: 12 }),
]);
after(() => Promise.all(schools.map(({ server }) => server.close())));

test("the query counter sees pooled queries and those of a transaction", async () => {
  const [{ db, countQueries }] = schools;
  const queryCount = await countQueries(async () => {
    await db.execute(sql`SELECT 1`);
    await db.runTransaction((tx) => tx.execute(sql`SELECT 2`));
  });
  assert.equal(queryCount, 4);
});

describe("makes no more queries in a larger school", () => {
  for (const { name, prepare } of listOperations(schools[0])) {
    test(name, async () => {
      const [smallCount, largeCount] = await Promise.all(
        schools.map(async (school) => school.countQueries(await prepare(school))),
      );
      assert.ok(largeCount <= smallCount, `smallCount=${smallCount}, largeCount=${largeCount}`);
    });
  }
});
