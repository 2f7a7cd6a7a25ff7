import { idSchema } from "@chalkpost/rules/fields.js";
import { periodChangesSchema, periodSchema } from "@chalkpost/rules/roster.js";
import { getWeekdayName } from "@chalkpost/rules/schoolTime.js";
import * as v from "valibot";
import { emptySql, sql } from "../database/sql.js";
import { toSinglePage } from "../http/pagination.js";
import { parseInput, requireUnchanged } from "../http/requestSchemas.js";
import { allowNull, defineObject, INTEGER, STRING, UUID } from "../http/responseSchemas.js";
import { deleteUnlessReferenced } from "./deleteUnlessReferenced.js";
import { requireActiveStaff, requireOpenClass } from "./references.js";
import { ensureAssignment } from "./teacherLinks.js";

const SELECT_PERIODS = sql`
  SELECT p.*, c.label AS class_label, staff.display_name AS teacher_name
  FROM periods p
  JOIN classes c ON c.id = p.class_id AND c.archived_on IS NULL
  LEFT JOIN staff_users staff ON staff.id = p.teacher_id
  WHERE p.archived_at IS NULL`;

const periodResponse = defineObject({
  id: UUID,
  class_id: UUID,
  class_label: STRING,
  weekday: INTEGER,
  index: INTEGER,
  subject: STRING,
  teacher_id: allowNull(UUID),
  teacher_name: allowNull(STRING),
  starts: STRING,
  ends: STRING,
});

async function listPeriods(db, actor, { class_id: classId, teacher_id: teacherId }) {
  return toSinglePage(
    await db.queryRows(sql`
      ${SELECT_PERIODS} AND c.school_id = ${actor.schoolId} ${classId ? sql`AND p.class_id = ${classId}` : emptySql}
        ${teacherId ? sql`AND p.teacher_id = ${teacherId}` : emptySql}
      ORDER BY c.label, p.weekday, p.index`),
  );
}

async function assignPeriodTeacher(tx, actor, { teacher_id: teacherId, class_id: classId }) {
  if (teacherId === null) return;
  await requireActiveStaff(tx, actor, teacherId, "teacher_id");
  await ensureAssignment(tx, actor, teacherId, classId);
}

async function createPeriod(tx, actor, input) {
  await requireOpenClass(tx, actor, input.class_id);
  await assignPeriodTeacher(tx, actor, input);
  const period = await tx.queryRow(sql`
    INSERT INTO periods (school_id, class_id, weekday, index, subject, teacher_id, starts, ends)
    VALUES (${actor.schoolId}, ${input.class_id}, ${input.weekday}, ${input.index}, ${input.subject},
            ${input.teacher_id}, ${input.starts}, ${input.ends})
    RETURNING id`);
  return period.id;
}

async function updatePeriod(tx, actor, period, changes) {
  requireUnchanged(period, changes, ["class_id"]);
  const updated = parseInput(periodSchema, { ...period, ...changes });
  await assignPeriodTeacher(tx, actor, updated);
  await tx.execute(sql`
    UPDATE periods
    SET weekday = ${updated.weekday}, index = ${updated.index}, subject = ${updated.subject},
        teacher_id = ${updated.teacher_id}, starts = ${updated.starts}, ends = ${updated.ends}
    WHERE id = ${period.id}`);
}

async function removePeriod(tx, actor, { id }) {
  if (await deleteUnlessReferenced(tx, sql`DELETE FROM periods WHERE id = ${id}`)) return;
  await tx.execute(sql`UPDATE periods SET archived_at = ${actor.now} WHERE id = ${id}`);
}

function describePeriod(period) {
  const { subject, index, teacher_name: teacher } = period;
  const day = getWeekdayName(period.weekday);
  return {
    name: `${period.class_label}'s period ${index} on ${day}`,
    note: `${subject}, ${teacher ?? "no teacher"}`,
    values: { day, number: index, subject, teacher, time: `${period.starts}–${period.ends}` },
  };
}

export const periodResource = {
  path: "/admin/periods",
  entity: "period",
  schemas: {
    query: v.object({ class_id: v.optional(idSchema), teacher_id: v.optional(idSchema) }),
    create: periodSchema,
    update: periodChangesSchema,
    response: periodResponse,
  },
  list: listPeriods,
  find: (db, actor, id) => db.queryRow(sql`${SELECT_PERIODS} AND p.id = ${id}`),
  create: createPeriod,
  update: updatePeriod,
  remove: removePeriod,
  describe: describePeriod,
};
