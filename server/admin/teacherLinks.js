import { sql } from "../database/sql.js";

/** Assigns `staffId` to the class as a subject teacher, unless they are already assigned. */
export function ensureAssignment(tx, actor, staffId, classId) {
  return tx.execute(sql`
    INSERT INTO teacher_assignments (school_id, staff_id, class_id, role)
    VALUES (${actor.schoolId}, ${staffId}, ${classId}, 'subject')
    ON CONFLICT ON CONSTRAINT teacher_assignments_key DO NOTHING`);
}

/** Removes a teacher from a class, with any cover for them there. Their periods then need a teacher. */
export async function unlinkTeacher(tx, staffId, classId) {
  await tx.execute(sql`
    DELETE FROM teacher_assignments WHERE class_id = ${classId} AND coalesce(covers_staff_id, staff_id) = ${staffId}`);
  await tx.execute(sql`
    UPDATE periods SET teacher_id = NULL WHERE class_id = ${classId} AND teacher_id = ${staffId} AND archived_at IS NULL`);
}

/** Replaces the class teacher. The previous one stays assigned only if they teach a period there. */
export async function setClassTeacher(tx, actor, classId, staffId) {
  const previous = await tx.queryRow(sql`
    UPDATE teacher_assignments a SET role = 'subject'
    WHERE class_id = ${classId} AND role = 'class' AND covers_staff_id IS NULL AND staff_id IS DISTINCT FROM ${staffId}
    RETURNING staff_id, EXISTS (
      SELECT FROM periods WHERE class_id = a.class_id AND teacher_id = a.staff_id AND archived_at IS NULL
    ) AS teaches_period`);
  if (previous && !previous.teaches_period) await unlinkTeacher(tx, previous.staff_id, classId);
  if (staffId === null) return;

  await ensureAssignment(tx, actor, staffId, classId);
  await tx.execute(sql`
    UPDATE teacher_assignments SET role = 'class'
    WHERE class_id = ${classId} AND staff_id = ${staffId} AND covers_staff_id IS NULL`);
}
