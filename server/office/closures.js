import { closureChangesSchema, closureSchema } from "@chalkpost/rules/office.js";
import * as v from "valibot";
import { describeDates } from "../audit/describeDates.js";
import { sql } from "../database/sql.js";
import { toSinglePage } from "../http/pagination.js";
import { parseInput } from "../http/requestSchemas.js";
import { DATE, defineObject, STRING, UUID } from "../http/responseSchemas.js";

/** Current and future closures in date order, then past ones from the most recent. */
async function listClosures(db, actor) {
  return toSinglePage(
    await db.queryRows(sql`
      SELECT * FROM closed_days WHERE school_id = ${actor.schoolId}
      ORDER BY CASE WHEN ends_on >= ${actor.today} THEN starts_on END NULLS LAST, starts_on DESC`),
  );
}

async function createClosure(tx, actor, input) {
  const closure = await tx.queryRow(sql`
    INSERT INTO closed_days (school_id, name, starts_on, ends_on)
    VALUES (${actor.schoolId}, ${input.name}, ${input.starts_on}, ${input.ends_on})
    RETURNING id`);
  return closure.id;
}

function updateClosure(tx, actor, closure, changes) {
  const updated = parseInput(closureSchema, { ...closure, ...changes });
  return tx.execute(sql`
    UPDATE closed_days SET name = ${updated.name}, starts_on = ${updated.starts_on}, ends_on = ${updated.ends_on}
    WHERE id = ${closure.id}`);
}

function describeClosure(closure) {
  const dates = describeDates(closure);
  return {
    name: `the closure ${closure.name}`,
    note: dates,
    values: { name: closure.name, "date range": dates },
  };
}

export const closureResource = {
  path: "/admin/closed-days",
  entity: "closure",
  schemas: {
    query: v.object({}),
    create: closureSchema,
    update: closureChangesSchema,
    response: defineObject({ id: UUID, name: STRING, starts_on: DATE, ends_on: DATE }),
  },
  list: listClosures,
  find: (db, actor, id) => db.queryRow(sql`SELECT * FROM closed_days WHERE id = ${id}`),
  create: createClosure,
  update: updateClosure,
  remove: (tx, actor, { id }) => tx.execute(sql`DELETE FROM closed_days WHERE id = ${id}`),
  describe: describeClosure,
};
