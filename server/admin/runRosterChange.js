import { sql } from "../database/sql.js";
import { ValidationError } from "../http/errors.js";
import { publishAccessChange, publishDataChange } from "../realtime/publishEvent.js";

const FIELD_ERRORS_BY_CONSTRAINT = {
  classes_label_key: { name: "There is already a class with this name" },
  periods_slot_key: { index: "This class already has that period on that day" },
  students_external_id_key: {
    external_id: "Another student has this ID. Search Students and Leavers for it.",
  },
  teacher_assignments_class_teacher_key: {
    role: "This class already has a class teacher. To replace them, edit the class.",
  },
  teacher_assignments_key: { staff_id: "This teacher is already linked to the class" },
};

/**
 * Runs an admin's `change(tx)` in a transaction. Changes to one school run one at a time, so a check
 * made inside `change` still holds at the commit. Open sockets and screens follow the result.
 */
export async function runRosterChange(db, actor, change) {
  try {
    return await db.runTransaction(async (tx) => {
      await tx.execute(sql`SELECT FROM schools WHERE id = ${actor.schoolId} FOR NO KEY UPDATE`);
      const result = await change(tx);
      await publishAccessChange(tx, { schoolId: actor.schoolId });
      await publishDataChange(tx, { schoolId: actor.schoolId, topics: ["roster"] });
      return result;
    });
  } catch (error) {
    const fields = FIELD_ERRORS_BY_CONSTRAINT[error.constraint];
    throw fields ? new ValidationError(fields) : error;
  }
}
