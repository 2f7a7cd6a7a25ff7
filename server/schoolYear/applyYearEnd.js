import { randomUUID } from "node:crypto";
import { formatFullDate } from "@chalkpost/rules/schoolTime.js";
import { recordAuditEntry } from "../audit/recordAuditEntry.js";
import { sql } from "../database/sql.js";
import { YEAR_END_ACTION } from "./getSchoolYear.js";
import { planYearEnd, StaleYearEndError } from "./planYearEnd.js";

async function archiveClasses(tx, classIds, { last_day: lastDay, first_day: firstDay }) {
  await tx.execute(sql`UPDATE classes SET archived_on = ${lastDay} WHERE id = ANY (${classIds})`);
  await tx.execute(sql`
    UPDATE enrolments SET ends_on = greatest(starts_on, ${firstDay}) - 1
    WHERE class_id = ANY (${classIds}) AND dates && daterange(${firstDay}, NULL)`);
}

/** A student who was yet to join an old class joins the new one instead. */
function deleteReplacedEnrolments(tx, archivedClassIds) {
  return tx.execute(sql`
    DELETE FROM enrolments e
    WHERE class_id = ANY (${archivedClassIds}) AND isempty(dates)
      AND EXISTS (SELECT FROM enrolments WHERE student_id = e.student_id AND dates @> e.starts_on)`);
}

/** Copies teachers and timetable from each class's staffing_class_id. Cover ends with the old class. */
async function copyStaffing(tx, newClassesSql) {
  await tx.execute(sql`
    INSERT INTO teacher_assignments (school_id, staff_id, class_id, role)
    SELECT school_id, staff_id, new_class.id, role
    FROM ${newClassesSql} JOIN teacher_assignments ON class_id = staffing_class_id AND covers_staff_id IS NULL`);
  await tx.execute(sql`
    INSERT INTO periods (school_id, class_id, weekday, index, subject, teacher_id, starts, ends)
    SELECT school_id, new_class.id, weekday, index, subject, teacher_id, starts, ends
    FROM ${newClassesSql} JOIN periods ON class_id = staffing_class_id AND archived_at IS NULL`);
}

async function createNewClasses(tx, actor, newClasses) {
  const rows = newClasses.map((newClass) => ({ ...newClass, id: randomUUID() }));
  const newClassesSql = sql`
    json_to_recordset(${JSON.stringify(rows)}) AS new_class (id uuid, label text, staffing_class_id uuid, enrolments json)`;
  await tx.execute(sql`
    INSERT INTO classes (id, school_id, name, label) SELECT id, ${actor.schoolId}, label, label FROM ${newClassesSql}`);
  await tx.execute(sql`
    INSERT INTO enrolments (school_id, class_id, student_id, roll_no, starts_on, ends_on)
    SELECT ${actor.schoolId}, new_class.id, e.*
    FROM ${newClassesSql},
         json_to_recordset(new_class.enrolments) AS e (student_id uuid, roll_no integer, starts_on date, ends_on date)`);
  await copyStaffing(tx, newClassesSql);
}

function summarizePlan(plan) {
  const moves = plan.new_classes.map(
    (newClass) => `${newClass.source_labels.join(" and ")} became ${newClass.label}`,
  );
  const changes = [...moves, ...plan.leaving_classes.map(({ label }) => `${label} left`)];
  return `Ended the school year on ${formatFullDate(plan.last_day)}: ${changes.join(", ")}`;
}

/** Carries out the plan that `input.preview_hash` identifies, or nothing if the plan is now different. */
export async function applyYearEnd(tx, actor, input) {
  const plan = await planYearEnd(tx, actor, input);
  if (plan.preview_hash !== input.preview_hash) throw new StaleYearEndError();

  const archivedClassIds = plan.archived_classes.map(({ id }) => id);
  await archiveClasses(tx, archivedClassIds, plan);
  await createNewClasses(tx, actor, plan.new_classes);
  await deleteReplacedEnrolments(tx, archivedClassIds);
  await recordAuditEntry(tx, actor, { action: YEAR_END_ACTION, summary: summarizePlan(plan) });
  return plan;
}
