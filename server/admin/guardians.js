import { idSchema, nameSchema } from "@chalkpost/rules/fields.js";
import { guardianChangesSchema, guardianSchema } from "@chalkpost/rules/roster.js";
import * as v from "valibot";
import { requireSchoolRow } from "../access/policy.js";
import { upsertUser } from "../accounts/users.js";
import { emptySql, sql } from "../database/sql.js";
import { ValidationError } from "../http/errors.js";
import { createCursorSchema, toPage } from "../http/pagination.js";
import { requireUnchanged } from "../http/requestSchemas.js";
import { allowNull, BOOLEAN, defineObject, STRING, UUID } from "../http/responseSchemas.js";
import { studentResource } from "./students.js";

const GUARDIAN_PAGE_SIZE = 200;

/** do_not_contact is also true when the restriction is on the guardian's row for a twin. */
function buildGuardiansSql(actor) {
  return sql`
    SELECT g.*, u.email, s.full_name AS student_name,
           coalesce((SELECT restricted FROM current_guardians(${actor.now}) WHERE guardian_id = g.id), g.restricted)
             AS do_not_contact
    FROM guardians g
    JOIN students s ON s.id = g.student_id AND s.archived_at IS NULL
    LEFT JOIN users u ON u.id = g.parent_user_id
    WHERE g.archived_at IS NULL`;
}

const guardianQuerySchema = v.object({
  student_id: v.optional(idSchema),
  cursor: createCursorSchema([nameSchema, idSchema]),
});

const guardianResponse = defineObject({
  id: UUID,
  student_id: UUID,
  student_name: STRING,
  parent_user_id: allowNull(UUID),
  name: STRING,
  relation: STRING,
  email: allowNull(STRING),
  phone: allowNull(STRING),
  restricted: BOOLEAN,
  do_not_contact: BOOLEAN,
});

async function listGuardians(db, actor, { student_id: studentId, cursor }) {
  const rows = await db.queryRows(sql`
    ${buildGuardiansSql(actor)} AND g.school_id = ${actor.schoolId}
      ${studentId ? sql`AND g.student_id = ${studentId}` : emptySql}
      ${cursor ? sql`AND (g.name, g.id) > (${cursor[0]}, ${cursor[1]})` : emptySql}
    ORDER BY g.name, g.id
    LIMIT ${GUARDIAN_PAGE_SIZE + 1}`);
  return toPage(rows, (guardian) => [guardian.name, guardian.id], GUARDIAN_PAGE_SIZE);
}

async function resolveParentUserId(tx, { id = null, student_id: studentId, email }) {
  if (!email) return null;
  const parentUserId = await upsertUser(tx, email);
  const duplicate = await tx.queryRow(sql`
    SELECT id FROM guardians
    WHERE student_id = ${studentId} AND parent_user_id = ${parentUserId} AND archived_at IS NULL AND id IS DISTINCT FROM ${id}`);
  if (duplicate)
    throw new ValidationError({ email: "Another guardian of this student has that address" });
  return parentUserId;
}

/**
 * A restriction outlives its guardian row. When the same account is linked to the student again,
 * it moves to the row with `guardianId`, where an admin can see and lift it.
 */
function inheritRestriction(tx, guardianId) {
  return tx.execute(sql`
    WITH inherited AS (
      UPDATE guardians archived SET restricted = false
      FROM guardians linked
      WHERE linked.id = ${guardianId} AND archived.student_id = linked.student_id
        AND archived.parent_user_id = linked.parent_user_id AND archived.restricted AND archived.archived_at IS NOT NULL
      RETURNING archived.id
    )
    UPDATE guardians SET restricted = true WHERE id = ${guardianId} AND EXISTS (SELECT FROM inherited)`);
}

/**
 * A restriction reaches a twin's row only through the shared address. Before `guardian`'s address
 * changes, this turns it on in each row that it reaches, so that only an admin can lift it.
 */
function restrictTwinRows(tx, actor, guardian) {
  return tx.execute(sql`
    UPDATE guardians g SET restricted = true
    FROM current_guardians(${actor.now}) access
    WHERE access.guardian_id = g.id AND access.restricted
      AND g.parent_user_id = ${guardian.parent_user_id} AND g.school_id = ${actor.schoolId}`);
}

async function createGuardian(tx, actor, input) {
  requireSchoolRow(actor, await studentResource.find(tx, actor, input.student_id));
  const guardian = await tx.queryRow(sql`
    INSERT INTO guardians (school_id, student_id, parent_user_id, name, relation, phone, restricted)
    VALUES (${actor.schoolId}, ${input.student_id}, ${await resolveParentUserId(tx, input)}, ${input.name},
            ${input.relation}, ${input.phone}, ${input.restricted ?? false})
    RETURNING id`);
  await inheritRestriction(tx, guardian.id);
  return guardian.id;
}

async function updateGuardian(tx, actor, guardian, changes) {
  requireUnchanged(guardian, changes, ["student_id"]);
  const updated = { ...guardian, ...changes };
  await tx.execute(sql`
    UPDATE guardians SET restricted = ${updated.restricted} WHERE id = ${guardian.id}`);
  const isAddressChanged = updated.email !== guardian.email;
  if (isAddressChanged) await restrictTwinRows(tx, actor, guardian);
  const parentUserId = isAddressChanged
    ? await resolveParentUserId(tx, updated)
    : guardian.parent_user_id;
  await tx.execute(sql`
    UPDATE guardians
    SET parent_user_id = ${parentUserId}, name = ${updated.name}, relation = ${updated.relation}, phone = ${updated.phone}
    WHERE id = ${guardian.id}`);
  await inheritRestriction(tx, guardian.id);
}

function describeGuardian(guardian) {
  const { email, phone, relation, restricted } = guardian;
  const name = `${guardian.name}, guardian of ${guardian.student_name}`;
  return {
    name,
    note: `${email ?? "no e-mail"}${restricted ? ", restricted" : ""}`,
    values: { name: guardian.name, relation, "e-mail": email, phone },
    state: {
      value: restricted,
      summary: restricted ? `Restricted ${name}` : `Lifted the restriction on ${name}`,
    },
    studentId: guardian.student_id,
  };
}

export const guardianResource = {
  path: "/admin/guardians",
  entity: "guardian",
  schemas: {
    query: guardianQuerySchema,
    create: guardianSchema,
    update: guardianChangesSchema,
    response: guardianResponse,
  },
  list: listGuardians,
  find: (db, actor, id) => db.queryRow(sql`${buildGuardiansSql(actor)} AND g.id = ${id}`),
  create: createGuardian,
  update: updateGuardian,
  remove: (tx, actor, { id }) =>
    tx.execute(sql`UPDATE guardians SET archived_at = ${actor.now} WHERE id = ${id}`),
  describe: describeGuardian,
};
