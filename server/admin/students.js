import { idSchema, nameSchema, searchSchema } from "@chalkpost/rules/fields.js";
import {
  describeMembership,
  MAX_CLASS_SIZE,
  studentChangesSchema,
  studentSchema,
} from "@chalkpost/rules/roster.js";
import * as v from "valibot";
import { buildSearchSql } from "../database/search.js";
import { emptySql, sql } from "../database/sql.js";
import { createCursorSchema, toPage } from "../http/pagination.js";
import {
  allowNull,
  BOOLEAN,
  DATE,
  defineArray,
  defineObject,
  INTEGER,
  STRING,
  UUID,
} from "../http/responseSchemas.js";
import { eraseStudentTraces } from "../safeguarding/eraseStudent.js";
import { deleteUnlessReferenced } from "./deleteUnlessReferenced.js";
import {
  cancelWithdrawal,
  changeRollNumber,
  enrolStudent,
  moveStudent,
  rescheduleEnrolment,
  setLeavingDate,
  withdrawStudent,
} from "./enrolments.js";

const STUDENT_PAGE_SIZE = 100;

const studentQuerySchema = v.object({
  class_id: v.optional(idSchema),
  search: searchSchema,
  cursor: createCursorSchema([nameSchema, idSchema]),
});

const studentResponse = defineObject({
  id: UUID,
  class_id: UUID,
  class_label: STRING,
  roll_no: INTEGER,
  full_name: STRING,
  external_id: allowNull(STRING),
  active: BOOLEAN,
  joined_on: DATE,
  ends_on: allowNull(DATE),
  // Today's and the planned ones, in order. Empty for a student who has left.
  enrolments: defineArray(
    defineObject({ class_label: STRING, starts_on: DATE, ends_on: allowNull(DATE) }),
  ),
  guardian_count: INTEGER,
});

function buildStudentsSql(actor) {
  return sql`
    SELECT s.*, s.starts_on AS joined_on,
           (SELECT label FROM classes WHERE id = s.class_id) AS class_label,
           (SELECT coalesce(json_agg(enrolment ORDER BY starts_on), '[]') FROM (
              SELECT (SELECT label FROM classes WHERE id = e.class_id) AS class_label, starts_on, ends_on
              FROM enrolments e WHERE student_id = s.id AND dates && daterange(${actor.today}, NULL)
            ) enrolment) AS enrolments,
           (SELECT count(*) FROM guardians WHERE student_id = s.id AND archived_at IS NULL) AS guardian_count
    FROM students_on(${actor.today}) s
    WHERE s.school_id = ${actor.schoolId} AND s.archived_at IS NULL`;
}

/** Whether student `s` is in the class, left the school from it, or is due to join it. */
function buildClassFilterSql(actor, classId) {
  return sql`EXISTS (
    SELECT FROM enrolments e
    WHERE e.student_id = s.id AND e.class_id = ${classId} AND (e.class_id = s.class_id OR lower(e.dates) > ${actor.today}))`;
}

async function listStudents(db, actor, { class_id: classId, search, cursor }) {
  const pageSize = classId ? MAX_CLASS_SIZE : STUDENT_PAGE_SIZE;
  const rows = await db.queryRows(sql`
    ${buildStudentsSql(actor)}
      AND ${buildSearchSql(sql`concat_ws(' ', s.full_name, s.external_id)`, search)}
      ${classId ? sql`AND ${buildClassFilterSql(actor, classId)}` : emptySql}
      ${cursor ? sql`AND (s.full_name, s.id) > (${cursor[0]}, ${cursor[1]})` : emptySql}
    ORDER BY s.full_name, s.id
    LIMIT ${pageSize + 1}`);
  return toPage(rows, (student) => [student.full_name, student.id], pageSize);
}

async function createStudent(tx, actor, input) {
  const { id } = await tx.queryRow(sql`
    INSERT INTO students (school_id, full_name, external_id)
    VALUES (${actor.schoolId}, ${input.full_name}, ${input.external_id})
    RETURNING id`);
  await enrolStudent(tx, actor, {
    studentId: id,
    classId: input.class_id,
    rollNo: input.roll_no,
    startsOn: input.joined_on ?? actor.today,
  });
  return id;
}

/** Today, except that correcting a future joiner's class or number leaves their first day as it is. */
function getDefaultEffectiveDate(actor, student, changes) {
  const isFutureJoiner = student.joined_on > actor.today;
  return isFutureJoiner && changes.active === undefined ? student.joined_on : actor.today;
}

async function updateMembership(tx, actor, student, changes) {
  const effectiveOn = changes.effective_on ?? getDefaultEffectiveDate(actor, student, changes);
  if (changes.active === false) {
    return changes.effective_on
      ? setLeavingDate(tx, actor, student.id, effectiveOn)
      : withdrawStudent(tx, student.id, effectiveOn);
  }

  const state = await tx.queryRow(
    sql`SELECT * FROM students_on(${effectiveOn}) WHERE id = ${student.id}`,
  );
  const enrolment = {
    studentId: student.id,
    classId: changes.class_id ?? state.class_id,
    rollNo: changes.roll_no,
    startsOn: effectiveOn,
  };
  if (changes.active && student.enrolments.length === 0) return enrolStudent(tx, actor, enrolment);
  if ((changes.active && !state.active) || enrolment.classId !== state.class_id)
    return moveStudent(tx, actor, enrolment);

  if (changes.roll_no && changes.roll_no !== state.roll_no)
    await changeRollNumber(tx, state, changes.roll_no, effectiveOn);

  if (state.active && changes.class_id && changes.effective_on)
    await rescheduleEnrolment(tx, actor, state, enrolment);
  else if (changes.active) await cancelWithdrawal(tx, actor, student.id);
}

async function updateStudent(tx, actor, student, changes) {
  const updated = { ...student, ...changes };
  await tx.execute(sql`
    UPDATE students SET full_name = ${updated.full_name}, external_id = ${updated.external_id} WHERE id = ${student.id}`);
  await updateMembership(tx, actor, student, changes);
}

async function removeStudent(tx, actor, student) {
  const { id } = student;
  // Deleting would cascade to the guardians that imports must keep recognising, and to receipts and mail.
  const guardianWithHistory = await tx.queryRow(sql`
    SELECT id FROM guardians g
    WHERE student_id = ${id} AND (
      restricted OR archived_at IS NOT NULL
      OR EXISTS (SELECT FROM diary_receipts WHERE guardian_id = g.id)
      OR EXISTS (SELECT FROM family_mails WHERE guardian_id = g.id))
    LIMIT 1`);
  const isDeleted =
    !guardianWithHistory &&
    (await deleteUnlessReferenced(tx, sql`DELETE FROM students WHERE id = ${id}`));
  // Without its row, the student could not be erased later.
  if (isDeleted) return eraseStudentTraces(tx, student);

  await withdrawStudent(tx, id, actor.today);
  await tx.execute(sql`UPDATE students SET archived_at = ${actor.now} WHERE id = ${id}`);
}

function describeStudent(student) {
  const membership = describeMembership(student);
  return {
    name: `student ${student.full_name}`,
    note: membership,
    values: { name: student.full_name, "roll number": student.roll_no, ID: student.external_id },
    state: {
      value: membership,
      summary: `Changed student ${student.full_name}: ${student.active ? `now in ${membership}` : membership}`,
    },
    studentId: student.id,
  };
}

export const studentResource = {
  path: "/admin/students",
  entity: "student",
  schemas: {
    query: studentQuerySchema,
    create: studentSchema,
    update: studentChangesSchema,
    response: studentResponse,
  },
  list: listStudents,
  find: (db, actor, id) => db.queryRow(sql`${buildStudentsSql(actor)} AND s.id = ${id}`),
  create: createStudent,
  update: updateStudent,
  remove: removeStudent,
  describe: describeStudent,
};
