import { setClassTeacher } from "../admin/teacherLinks.js";
import { rawSql, sql } from "../database/sql.js";
import { StalePreviewError } from "./StalePreviewError.js";

const PLAN_COLUMNS = {
  classes: "id uuid, name text, section text, label text",
  staff: "email text, display_name text",
  assignments: "email text, class_id uuid, role text",
  periods:
    "class_id uuid, weekday int, index int, subject text, email text, starts time, ends time",
  students: "id uuid, full_name text, external_id text",
  enrolments: "student_id uuid, class_id uuid, roll_no int",
  roll_numbers: "student_id uuid, starts_on date, roll_no int",
  leavers: "student_id uuid",
  guardians: "id uuid, student_id uuid, name text, relation text, email text, phone text",
};

/** One list of the stored plan as a relation named `planned`. The rows never leave PostgreSQL. */
function buildPlannedSql(importId, listName) {
  return sql`
    jsonb_to_recordset((SELECT plan -> ${listName}::text FROM imports WHERE id = ${importId}))
    AS planned (${rawSql(PLAN_COLUMNS[listName])})`;
}

function writeClasses(tx, { schoolId }, importId) {
  return tx.execute(sql`
    INSERT INTO classes (id, school_id, name, section, label)
    SELECT id, ${schoolId}, name, section, label FROM ${buildPlannedSql(importId, "classes")}`);
}

// Ordered, so that two schools that import the same addresses cannot deadlock.
function writeUsers(tx, actor, importId) {
  return tx.execute(sql`
    INSERT INTO users (email)
    SELECT email FROM ${buildPlannedSql(importId, "staff")}
    UNION SELECT email FROM ${buildPlannedSql(importId, "guardians")} WHERE email IS NOT NULL
    ORDER BY email
    ON CONFLICT (email) DO NOTHING`);
}

async function writeStaff(tx, { schoolId }, importId) {
  await tx.execute(sql`
    INSERT INTO staff_users AS staff (id, school_id, display_name, email)
    SELECT (SELECT id FROM users WHERE email = planned.email), ${schoolId}, display_name, email
    FROM ${buildPlannedSql(importId, "staff")}
    ON CONFLICT (id) DO UPDATE SET display_name = excluded.display_name WHERE staff.school_id = excluded.school_id`);

  // The roster hash covers this school only, and another may have taken an address since the preview.
  const takenStaff = await tx.queryRow(sql`
    SELECT id FROM ${buildPlannedSql(importId, "staff")} JOIN staff_users USING (email)
    WHERE school_id <> ${schoolId} LIMIT 1`);
  if (takenStaff) throw new StalePreviewError();
}

async function writeAssignments(tx, actor, importId) {
  const assignments = sql`${buildPlannedSql(importId, "assignments")} JOIN users USING (email)`;
  const replacements = await tx.queryRows(sql`
    SELECT class_id, users.id FROM ${assignments} JOIN class_teachers USING (class_id) WHERE role = 'class'`);
  for (const { class_id: classId, id } of replacements)
    await setClassTeacher(tx, actor, classId, id);

  await tx.execute(sql`
    INSERT INTO teacher_assignments (school_id, staff_id, class_id, role)
    SELECT ${actor.schoolId}, users.id, class_id, role FROM ${assignments}
    ON CONFLICT ON CONSTRAINT teacher_assignments_key DO UPDATE SET role = 'class' WHERE excluded.role = 'class'`);
}

function writePeriods(tx, { schoolId }, importId) {
  return tx.execute(sql`
    INSERT INTO periods (school_id, class_id, weekday, index, subject, teacher_id, starts, ends)
    SELECT ${schoolId}, class_id, weekday, index, subject, (SELECT id FROM users WHERE email = planned.email), starts, ends
    FROM ${buildPlannedSql(importId, "periods")}
    ON CONFLICT (class_id, weekday, index) WHERE archived_at IS NULL DO UPDATE
    SET subject = excluded.subject, teacher_id = excluded.teacher_id, starts = excluded.starts, ends = excluded.ends`);
}

function writeStudents(tx, { schoolId }, importId) {
  return tx.execute(sql`
    INSERT INTO students (id, school_id, full_name, external_id)
    SELECT id, ${schoolId}, full_name, external_id FROM ${buildPlannedSql(importId, "students")}
    ON CONFLICT (id) DO UPDATE SET full_name = excluded.full_name, external_id = excluded.external_id`);
}

/** The set-based form of withdrawStudent, and of the part of enrolStudent that ends a membership. */
async function endEnrolments(tx, { today }, importId) {
  const joinerIds = sql`SELECT student_id FROM ${buildPlannedSql(importId, "enrolments")}`;
  const leaverIds = sql`SELECT student_id FROM ${buildPlannedSql(importId, "leavers")}`;
  await tx.execute(
    sql`DELETE FROM enrolments WHERE student_id IN (${joinerIds}) AND starts_on >= ${today}`,
  );
  await tx.execute(sql`
    DELETE FROM enrolments e
    WHERE student_id IN (${leaverIds}) AND starts_on >= ${today}
      AND starts_on > (SELECT min(starts_on) FROM enrolments WHERE student_id = e.student_id)`);
  await tx.execute(sql`
    UPDATE enrolments SET ends_on = greatest(starts_on, ${today}) - 1
    WHERE student_id IN (${joinerIds} UNION ALL ${leaverIds}) AND dates && daterange(${today}, NULL)`);
}

/** As in enrolStudent, a membership of the same class that ended yesterday is extended. */
async function writeEnrolments(tx, { schoolId, today }, importId) {
  await tx.execute(sql`
    UPDATE enrolments e SET roll_no = planned.roll_no FROM ${buildPlannedSql(importId, "roll_numbers")}
    WHERE e.student_id = planned.student_id AND e.starts_on = planned.starts_on`);
  await tx.execute(sql`
    WITH extended AS (
      UPDATE enrolments e SET ends_on = NULL, roll_no = planned.roll_no FROM ${buildPlannedSql(importId, "enrolments")}
      WHERE e.student_id = planned.student_id AND e.class_id = planned.class_id AND e.ends_on = ${today}::date - 1
      RETURNING e.student_id
    )
    INSERT INTO enrolments (school_id, student_id, class_id, roll_no, starts_on)
    SELECT ${schoolId}, student_id, class_id, roll_no, ${today} FROM ${buildPlannedSql(importId, "enrolments")}
    WHERE student_id NOT IN (SELECT student_id FROM extended)`);
}

function writeGuardians(tx, { schoolId }, importId) {
  return tx.execute(sql`
    INSERT INTO guardians (id, school_id, student_id, parent_user_id, name, relation, phone)
    SELECT coalesce(id, gen_random_uuid()), ${schoolId}, student_id,
           (SELECT id FROM users WHERE email = planned.email), name, relation, phone
    FROM ${buildPlannedSql(importId, "guardians")}
    ON CONFLICT (id) DO UPDATE
    SET parent_user_id = excluded.parent_user_id, name = excluded.name, relation = excluded.relation, phone = excluded.phone`);
}

/** Each is `(tx, actor, importId)`, in foreign key order. */
export const WRITE_STEPS = [
  writeClasses,
  writeUsers,
  writeStaff,
  writeAssignments,
  writePeriods,
  writeStudents,
  endEnrolments,
  writeEnrolments,
  writeGuardians,
];
