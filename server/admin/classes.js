import { compareByLabel, formatClassLabel } from "@chalkpost/rules/classes.js";
import { classChangesSchema, classSchema } from "@chalkpost/rules/roster.js";
import * as v from "valibot";
import { sql } from "../database/sql.js";
import { ValidationError } from "../http/errors.js";
import { toSinglePage } from "../http/pagination.js";
import { allowNull, defineObject, INTEGER, STRING, UUID } from "../http/responseSchemas.js";
import { deleteUnlessReferenced } from "./deleteUnlessReferenced.js";
import { requireActiveStaff } from "./references.js";
import { setClassTeacher } from "./teacherLinks.js";

const classResponse = defineObject({
  id: UUID,
  school_id: UUID,
  name: STRING,
  section: STRING,
  label: STRING,
  class_teacher_id: allowNull(UUID),
  class_teacher_name: allowNull(STRING),
  student_count: INTEGER,
  joiner_count: INTEGER,
  vacant_period_count: INTEGER,
});

function buildClassesSql(actor) {
  return sql`
    SELECT c.*, t.class_teacher_id, staff.display_name AS class_teacher_name,
           (SELECT count(*) FROM enrolments WHERE class_id = c.id AND dates @> ${actor.today}::date) AS student_count,
           (SELECT count(*) FROM enrolments WHERE class_id = c.id AND lower(dates) > ${actor.today}) AS joiner_count,
           (SELECT count(*) FROM periods WHERE class_id = c.id AND teacher_id IS NULL AND archived_at IS NULL)
             AS vacant_period_count
    FROM classes c
    LEFT JOIN class_teachers t ON t.class_id = c.id
    LEFT JOIN staff_users staff ON staff.id = t.class_teacher_id
    WHERE c.school_id = ${actor.schoolId} AND c.archived_on IS NULL`;
}

async function applyClassTeacher(tx, actor, classId, { class_teacher_id: staffId }) {
  if (staffId === undefined) return;
  if (staffId !== null) await requireActiveStaff(tx, actor, staffId, "class_teacher_id");
  await setClassTeacher(tx, actor, classId, staffId);
}

async function createClass(tx, actor, input) {
  const { id } = await tx.queryRow(sql`
    INSERT INTO classes (school_id, name, section, label)
    VALUES (${actor.schoolId}, ${input.name}, ${input.section ?? ""}, ${formatClassLabel(input.name, input.section)})
    RETURNING id`);
  await applyClassTeacher(tx, actor, id, input);
  return id;
}

async function updateClass(tx, actor, schoolClass, changes) {
  const { id, name, section } = { ...schoolClass, ...changes };
  await tx.execute(sql`
    UPDATE classes SET name = ${name}, section = ${section ?? ""}, label = ${formatClassLabel(name, section)} WHERE id = ${id}`);
  await applyClassTeacher(tx, actor, id, changes);
}

async function removeClass(tx, actor, { id, label }) {
  const enrolment = await tx.queryRow(sql`
    SELECT id FROM enrolments WHERE class_id = ${id} AND dates && daterange(${actor.today}, NULL) LIMIT 1`);
  if (enrolment)
    throw new ValidationError(
      { id: `${label} still has students. Move or remove them first.` },
      "class_has_students",
    );

  if (await deleteUnlessReferenced(tx, sql`DELETE FROM classes WHERE id = ${id}`)) return;
  await tx.execute(sql`
    UPDATE classes
    SET archived_on = least((SELECT max(ends_on) FROM enrolments WHERE class_id = ${id}), ${actor.today})
    WHERE id = ${id}`);
}

function describeClass({ label, class_teacher_name: teacherName }) {
  return {
    name: `class ${label}`,
    note: teacherName ?? "no class teacher",
    values: { name: label, "class teacher": teacherName },
  };
}

export const classResource = {
  path: "/admin/classes",
  entity: "class",
  schemas: {
    query: v.object({}),
    create: classSchema,
    update: classChangesSchema,
    response: classResponse,
  },
  list: async (db, actor) =>
    toSinglePage((await db.queryRows(buildClassesSql(actor))).sort(compareByLabel)),
  find: (db, actor, id) => db.queryRow(sql`${buildClassesSql(actor)} AND c.id = ${id}`),
  create: createClass,
  update: updateClass,
  remove: removeClass,
  describe: describeClass,
};
