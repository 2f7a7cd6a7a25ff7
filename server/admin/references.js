import { requireSchoolRow } from "../access/policy.js";
import { sql } from "../database/sql.js";
import { ValidationError } from "../http/errors.js";

export async function requireOpenClass(tx, actor, classId) {
  const schoolClass = requireSchoolRow(
    actor,
    await tx.queryRow(sql`SELECT * FROM classes WHERE id = ${classId}`),
  );
  if (schoolClass.archived_on)
    throw new ValidationError({ class_id: "This class has been archived" });
  return schoolClass;
}

export async function requireActiveStaff(tx, actor, staffId, fieldName) {
  const staff = requireSchoolRow(
    actor,
    await tx.queryRow(sql`SELECT * FROM staff_users WHERE id = ${staffId}`),
  );
  if (!staff.active)
    throw new ValidationError({ [fieldName]: "This member of staff has been deactivated" });
  return staff;
}
