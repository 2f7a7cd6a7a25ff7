import { sql } from "../database/sql.js";

const FOREIGN_KEY_VIOLATION = "23503";

/** Runs `deleteStatement` and returns true, or returns false if history still references the row. */
export async function deleteUnlessReferenced(tx, deleteStatement) {
  await tx.execute(sql`SAVEPOINT before_delete`);
  try {
    await tx.execute(deleteStatement);
    return true;
  } catch (error) {
    if (error.code !== FOREIGN_KEY_VIOLATION) throw error;
    await tx.execute(sql`ROLLBACK TO SAVEPOINT before_delete`);
    return false;
  }
}
