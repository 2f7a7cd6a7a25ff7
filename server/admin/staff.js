import { staffChangesSchema, staffSchema } from "@chalkpost/rules/roster.js";
import * as v from "valibot";
import { enqueueInvitations } from "../accounts/passwordMail.js";
import { endUserSessions } from "../accounts/sessions.js";
import { upsertUser } from "../accounts/users.js";
import { sql } from "../database/sql.js";
import { ValidationError } from "../http/errors.js";
import { toSinglePage } from "../http/pagination.js";
import { requireUnchanged } from "../http/requestSchemas.js";
import {
  allowNull,
  BOOLEAN,
  defineObject,
  INSTANT,
  STRING,
  UUID,
} from "../http/responseSchemas.js";

const SELECT_STAFF = sql`
  SELECT staff.*, u.password_hash IS NOT NULL AS has_password
  FROM staff_users staff JOIN users u USING (id)`;

const staffResponse = defineObject({
  id: UUID,
  school_id: UUID,
  display_name: STRING,
  email: STRING,
  is_admin: BOOLEAN,
  active: BOOLEAN,
  invited_at: allowNull(INSTANT),
  has_password: BOOLEAN,
});

/** An admin without a password does not count, because their invitation may never arrive. */
async function requireAnotherAdmin(tx, staff) {
  const otherAdmin = await tx.queryRow(sql`
    ${SELECT_STAFF}
    WHERE school_id = ${staff.school_id} AND is_admin AND active AND password_hash IS NOT NULL AND id <> ${staff.id}
    LIMIT 1`);
  if (!otherAdmin)
    throw new ValidationError(
      {
        is_admin:
          "The school needs an admin. First make someone an admin who has chosen their password.",
      },
      "last_admin",
    );
}

async function listStaff(db, actor) {
  return toSinglePage(
    await db.queryRows(
      sql`${SELECT_STAFF} WHERE school_id = ${actor.schoolId} ORDER BY NOT active, lower(display_name)`,
    ),
  );
}

/** Inviting a deactivated colleague's address reactivates them. */
async function inviteStaff(tx, actor, input) {
  const staffId = await upsertUser(tx, input.email);
  const writtenCount = await tx.execute(sql`
    INSERT INTO staff_users AS staff (id, school_id, display_name, email, is_admin)
    VALUES (${staffId}, ${actor.schoolId}, ${input.display_name}, ${input.email}, ${input.is_admin ?? false})
    ON CONFLICT (id) DO UPDATE SET active = true, display_name = excluded.display_name, is_admin = excluded.is_admin
    WHERE staff.school_id = excluded.school_id AND NOT staff.active`);
  if (writtenCount === 0)
    throw new ValidationError({ email: "This address already has a staff account" });
  await enqueueInvitations(tx, [staffId], actor.now);
  return staffId;
}

async function updateStaff(tx, actor, staff, changes) {
  requireUnchanged(staff, changes, ["email"]);
  const updated = { ...staff, ...changes };
  if (staff.is_admin && !updated.is_admin) await requireAnotherAdmin(tx, staff);
  await tx.execute(sql`
    UPDATE staff_users SET display_name = ${updated.display_name}, is_admin = ${updated.is_admin} WHERE id = ${staff.id}`);
}

async function deactivateStaff(tx, actor, staff) {
  if (staff.is_admin) await requireAnotherAdmin(tx, staff);
  await endUserSessions(tx, staff.id, { role: "staff" });
  await tx.execute(
    sql`UPDATE staff_users SET active = false, is_admin = false WHERE id = ${staff.id}`,
  );
  // An archived class keeps its teachers as a record; current_assignments gives them no access to it.
  const openClassIds = sql`SELECT id FROM classes WHERE school_id = ${staff.school_id} AND archived_on IS NULL`;
  await tx.execute(sql`
    DELETE FROM teacher_assignments WHERE ${staff.id} IN (staff_id, covers_staff_id) AND class_id IN (${openClassIds})`);
  await tx.execute(sql`
    UPDATE periods SET teacher_id = NULL
    WHERE teacher_id = ${staff.id} AND archived_at IS NULL AND class_id IN (${openClassIds})`);
}

function describeStaff({ display_name: name, is_admin: isAdmin }) {
  return {
    name: `${isAdmin ? "admin" : "teacher"} ${name}`,
    values: { name },
    state: {
      value: isAdmin,
      summary: isAdmin ? `Made ${name} an admin` : `Took admin rights from ${name}`,
    },
  };
}

export const staffResource = {
  path: "/admin/staff",
  entity: "staff",
  schemas: {
    query: v.object({}),
    create: staffSchema,
    update: staffChangesSchema,
    response: staffResponse,
  },
  list: listStaff,
  find: (db, actor, id) => db.queryRow(sql`${SELECT_STAFF} WHERE id = ${id}`),
  create: inviteStaff,
  update: updateStaff,
  remove: deactivateStaff,
  describe: describeStaff,
};
