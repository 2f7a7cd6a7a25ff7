import { idSchema } from "@chalkpost/rules/fields.js";
import { assignmentChangesSchema, assignmentSchema } from "@chalkpost/rules/roster.js";
import * as v from "valibot";
import { describeDates } from "../audit/describeDates.js";
import { emptySql, sql } from "../database/sql.js";
import { ValidationError } from "../http/errors.js";
import { toSinglePage } from "../http/pagination.js";
import { parseInput, requireUnchanged } from "../http/requestSchemas.js";
import { allowNull, DATE, defineObject, STRING, UUID } from "../http/responseSchemas.js";
import { requireActiveStaff, requireOpenClass } from "./references.js";
import { unlinkTeacher } from "./teacherLinks.js";

const SELECT_ASSIGNMENTS = sql`
  SELECT a.*, c.label AS class_label, staff.display_name AS staff_name, covered.display_name AS covers_staff_name
  FROM teacher_assignments a
  JOIN classes c ON c.id = a.class_id AND c.archived_on IS NULL
  JOIN staff_users staff ON staff.id = a.staff_id
  LEFT JOIN staff_users covered ON covered.id = a.covers_staff_id`;

const assignmentResponse = defineObject({
  id: UUID,
  staff_id: UUID,
  staff_name: STRING,
  class_id: UUID,
  class_label: STRING,
  role: STRING,
  covers_staff_id: allowNull(UUID),
  covers_staff_name: allowNull(STRING),
  starts_on: allowNull(DATE),
  ends_on: allowNull(DATE),
});

async function listAssignments(db, actor, { class_id: classId }) {
  return toSinglePage(
    await db.queryRows(sql`
      ${SELECT_ASSIGNMENTS}
      WHERE c.school_id = ${actor.schoolId} ${classId ? sql`AND a.class_id = ${classId}` : emptySql}
      ORDER BY c.label, a.starts_on NULLS FIRST, a.role, staff.display_name`),
  );
}

async function requireCoveredTeacher(tx, actor, { covers_staff_id: staffId, class_id: classId }) {
  await requireActiveStaff(tx, actor, staffId, "covers_staff_id");
  const assignment = await tx.queryRow(sql`
    SELECT id FROM teacher_assignments WHERE staff_id = ${staffId} AND class_id = ${classId} AND covers_staff_id IS NULL`);
  if (!assignment)
    throw new ValidationError({ covers_staff_id: "That teacher doesn't teach this class" });
}

async function createAssignment(tx, actor, input) {
  await requireOpenClass(tx, actor, input.class_id);
  await requireActiveStaff(tx, actor, input.staff_id, "staff_id");
  if (input.covers_staff_id) await requireCoveredTeacher(tx, actor, input);

  // Naming a period's teacher has already assigned them, so an existing subject assignment is reused.
  const assignment = await tx.queryRow(sql`
    INSERT INTO teacher_assignments AS a (school_id, staff_id, class_id, role, covers_staff_id, starts_on, ends_on)
    VALUES (${actor.schoolId}, ${input.staff_id}, ${input.class_id}, ${input.role},
            ${input.covers_staff_id}, ${input.starts_on}, ${input.ends_on})
    ON CONFLICT ON CONSTRAINT teacher_assignments_key DO UPDATE SET role = excluded.role, ends_on = excluded.ends_on
    WHERE a.role IN ('subject', excluded.role)
    RETURNING id`);
  if (!assignment)
    throw new ValidationError({ staff_id: "This teacher is already the class teacher" });
  return assignment.id;
}

async function updateAssignment(tx, actor, assignment, changes) {
  requireUnchanged(assignment, changes, ["staff_id", "class_id", "covers_staff_id"]);
  const updated = parseInput(assignmentSchema, { ...assignment, ...changes });
  await tx.execute(sql`
    UPDATE teacher_assignments SET role = ${updated.role}, starts_on = ${updated.starts_on}, ends_on = ${updated.ends_on}
    WHERE id = ${assignment.id}`);
}

function removeAssignment(tx, actor, assignment) {
  if (assignment.covers_staff_id)
    return tx.execute(sql`DELETE FROM teacher_assignments WHERE id = ${assignment.id}`);
  return unlinkTeacher(tx, assignment.staff_id, assignment.class_id);
}

function describeAssignment(assignment) {
  const { staff_name: staffName, class_label: classLabel, role } = assignment;
  if (!assignment.covers_staff_id)
    return {
      name: `${staffName} as ${role} teacher of ${classLabel}`,
      values: { role: `${role} teacher` },
    };
  const dates = describeDates(assignment);
  return {
    name: `${staffName} as cover for ${assignment.covers_staff_name} in ${classLabel}`,
    note: dates,
    values: { "date range": dates },
  };
}

export const assignmentResource = {
  path: "/admin/assignments",
  entity: "assignment",
  schemas: {
    query: v.object({ class_id: v.optional(idSchema) }),
    create: assignmentSchema,
    update: assignmentChangesSchema,
    response: assignmentResponse,
  },
  list: listAssignments,
  find: (db, actor, id) => db.queryRow(sql`${SELECT_ASSIGNMENTS} WHERE a.id = ${id}`),
  create: createAssignment,
  update: updateAssignment,
  remove: removeAssignment,
  describe: describeAssignment,
};
