import { sql } from "../database/sql.js";

/** Returns the id of the user with the normalised `email`, creating one without a password if needed. */
export async function upsertUser(tx, email) {
  const user = await tx.queryRow(sql`
    INSERT INTO users (email) VALUES (${email})
    ON CONFLICT (email) DO UPDATE SET password_hash = users.password_hash
    RETURNING id`);
  return user.id;
}

export function findUserByEmail(db, email) {
  return db.queryRow(sql`
    SELECT u.id, u.email, u.password_hash, staff.school_id, staff.is_admin, staff.display_name,
           staff.id IS NOT NULL AS is_staff,
           EXISTS (SELECT FROM guardians WHERE parent_user_id = u.id AND archived_at IS NULL) AS is_parent
    FROM users u
    LEFT JOIN staff_users staff ON staff.id = u.id AND staff.active
    WHERE u.email = ${email}`);
}
