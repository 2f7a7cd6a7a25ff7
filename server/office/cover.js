import { compareByLabel } from "@chalkpost/rules/classes.js";
import { coverChangesSchema, coverSchema } from "@chalkpost/rules/office.js";
import * as v from "valibot";
import { requireActiveStaff } from "../admin/references.js";
import { describeDates } from "../audit/describeDates.js";
import { sql } from "../database/sql.js";
import { ValidationError } from "../http/errors.js";
import { toSinglePage } from "../http/pagination.js";
import { parseInput, requireUnchanged } from "../http/requestSchemas.js";
import { DATE, defineArray, defineObject, STRING, UUID } from "../http/responseSchemas.js";

// A cover is the set of dated assignments with the same substitute, teacher and dates.
// The id of any of those assignments identifies it.

const coverResponse = defineObject({
  id: UUID,
  staff_id: UUID,
  staff_name: STRING,
  covers_staff_id: UUID,
  covers_staff_name: STRING,
  starts_on: DATE,
  ends_on: DATE,
  classes: defineArray(defineObject({ id: UUID, label: STRING })),
});

async function queryCovers(db, actor, havingSql) {
  const covers = await db.queryRows(sql`
    SELECT (array_agg(a.id ORDER BY a.id))[1] AS id, array_agg(a.id) AS assignment_ids,
           a.school_id, a.staff_id, a.covers_staff_id, a.starts_on, a.ends_on,
           (SELECT display_name FROM staff_users WHERE id = a.staff_id) AS staff_name,
           (SELECT display_name FROM staff_users WHERE id = a.covers_staff_id) AS covers_staff_name,
           json_agg(json_build_object('id', c.id, 'label', c.label)) AS classes
    FROM teacher_assignments a
    JOIN classes c ON c.id = a.class_id AND c.archived_on IS NULL
    WHERE c.school_id = ${actor.schoolId} AND a.covers_staff_id IS NOT NULL
    GROUP BY a.school_id, a.staff_id, a.covers_staff_id, a.starts_on, a.ends_on
    HAVING ${havingSql}
    ORDER BY a.starts_on, covers_staff_name, staff_name`);
  return covers.map((cover) => ({ ...cover, classes: cover.classes.sort(compareByLabel) }));
}

async function findCover(db, actor, id) {
  const [cover] = await queryCovers(db, actor, sql`bool_or(a.id = ${id})`);
  return cover;
}

async function requireAvailableDates(tx, actor, cover, ownAssignmentIds) {
  if (cover.ends_on < actor.today)
    throw new ValidationError({ ends_on: "The last day can't be in the past" });
  const overlap = await tx.queryRow(sql`
    SELECT starts_on, ends_on FROM teacher_assignments a
    JOIN classes c ON c.id = a.class_id AND c.archived_on IS NULL
    WHERE staff_id = ${cover.staff_id} AND covers_staff_id = ${cover.covers_staff_id}
      AND dates && daterange(${cover.starts_on}, ${cover.ends_on}, '[]') AND a.id <> ALL (${ownAssignmentIds})`);
  if (overlap) {
    throw new ValidationError({
      staff_id: `They already cover this teacher (${describeDates(overlap)}). Change those dates instead.`,
    });
  }
}

/** Assigns the substitute to each of the teacher's classes that `cover` lacks. Returns the new rows. */
function insertAssignments(tx, cover) {
  return tx.queryRows(sql`
    INSERT INTO teacher_assignments (school_id, staff_id, class_id, role, covers_staff_id, starts_on, ends_on)
    SELECT a.school_id, ${cover.staff_id}, a.class_id, a.role, a.staff_id, ${cover.starts_on}, ${cover.ends_on}
    FROM teacher_assignments a JOIN classes c ON c.id = a.class_id AND c.archived_on IS NULL
    WHERE a.staff_id = ${cover.covers_staff_id} AND a.covers_staff_id IS NULL
    ON CONFLICT ON CONSTRAINT teacher_assignments_key DO NOTHING
    RETURNING id`);
}

async function createCover(tx, actor, input) {
  await requireActiveStaff(tx, actor, input.covers_staff_id, "covers_staff_id");
  await requireActiveStaff(tx, actor, input.staff_id, "staff_id");
  await requireAvailableDates(tx, actor, input, []);
  const [assignment] = await insertAssignments(tx, input);
  if (!assignment)
    throw new ValidationError({ covers_staff_id: "This teacher has no classes of their own" });
  return assignment.id;
}

async function updateCover(tx, actor, cover, changes) {
  requireUnchanged(cover, changes, ["staff_id", "covers_staff_id"]);
  const updated = parseInput(coverSchema, { ...cover, ...changes });
  await requireAvailableDates(tx, actor, updated, cover.assignment_ids);
  await tx.execute(sql`
    UPDATE teacher_assignments SET starts_on = ${updated.starts_on}, ends_on = ${updated.ends_on}
    WHERE id = ANY (${cover.assignment_ids})`);
  await insertAssignments(tx, updated);
}

function describeCover(cover) {
  const dates = describeDates(cover);
  return {
    name: `${cover.staff_name} as cover for ${cover.covers_staff_name}`,
    note: dates,
    values: { "date range": dates },
  };
}

export const coverResource = {
  path: "/admin/cover",
  entity: "cover",
  schemas: {
    query: v.object({}),
    create: coverSchema,
    update: coverChangesSchema,
    response: coverResponse,
  },
  list: async (db, actor) =>
    toSinglePage(await queryCovers(db, actor, sql`a.ends_on >= ${actor.today}`)),
  find: findCover,
  create: createCover,
  update: updateCover,
  remove: (tx, actor, cover) =>
    tx.execute(sql`DELETE FROM teacher_assignments WHERE id = ANY (${cover.assignment_ids})`),
  describe: describeCover,
};
