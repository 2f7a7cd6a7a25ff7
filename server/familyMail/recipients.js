import { sql } from "../database/sql.js";
import { publishDataChange } from "../realtime/publishEvent.js";
import { getUtcOffsets } from "../schools/timeZones.js";

/** The address and school of `mail`'s recipient, or null if the account has been erased. */
export async function getRecipient(db, mail, now) {
  const recipient = await db.queryRow(sql`
    SELECT u.email, school.name AS school_name, school.timezone, school.family_mail AS is_school_mailing,
           EXISTS (SELECT FROM unreachable_addresses
                   WHERE user_id = u.id AND school_id = school.id AND reason = 'unsubscribed') AS is_unsubscribed
    FROM users u, schools school
    WHERE u.id = ${mail.user_id} AND school.id = ${mail.school_id}`);
  return recipient ? { ...recipient, utc_offsets: getUtcOffsets(recipient.timezone, now) } : null;
}

/** Sets or clears one `reason` why the school's mail does not reach `mail`'s recipient. */
export async function setUnreachable(tx, mail, reason, isUnreachable) {
  const { user_id: userId, school_id: schoolId } = mail;
  const changedCount = await tx.execute(
    isUnreachable
      ? sql`INSERT INTO unreachable_addresses (user_id, school_id, reason)
            VALUES (${userId}, ${schoolId}, ${reason}) ON CONFLICT DO NOTHING`
      : sql`DELETE FROM unreachable_addresses
            WHERE user_id = ${userId} AND school_id = ${schoolId} AND reason = ${reason}`,
  );
  if (changedCount > 0)
    await publishDataChange(tx, { schoolId, topics: ["diary", "reachability"] });
}
