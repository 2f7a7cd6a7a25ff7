import { emailSchema, nameSchema } from "@chalkpost/rules/fields.js";
import * as v from "valibot";
import { sendInvitationMail } from "../accounts/passwordMail.js";
import { upsertUser } from "../accounts/users.js";
import { sql } from "../database/sql.js";
import { ValidationError } from "../http/errors.js";
import { parseInput } from "../http/requestSchemas.js";
import { isSupportedTimeZone } from "./timeZones.js";

const newSchoolSchema = v.object({
  name: nameSchema,
  timezone: nameSchema,
  admin_name: nameSchema,
  admin_email: emailSchema,
});

/** Creates an empty school and mails its first admin. Nothing is created if the mail fails. */
export async function createSchool(context, input) {
  const {
    name,
    timezone,
    admin_name: adminName,
    admin_email: adminEmail,
  } = parseInput(newSchoolSchema, input);
  if (!(await isSupportedTimeZone(context.db, timezone))) {
    throw new ValidationError({ timezone: "Use an IANA time zone name such as Europe/London" });
  }

  return context.db.runTransaction(async (tx) => {
    const school = await tx.queryRow(
      sql`INSERT INTO schools (name, timezone) VALUES (${name}, ${timezone}) RETURNING id`,
    );
    const adminId = await upsertUser(tx, adminEmail);
    const insertedCount = await tx.execute(sql`
      INSERT INTO staff_users (id, school_id, display_name, email, is_admin, invited_at)
      VALUES (${adminId}, ${school.id}, ${adminName}, ${adminEmail}, true, ${context.clock.now()})
      ON CONFLICT (id) DO NOTHING`);
    if (insertedCount === 0)
      throw new ValidationError({ admin_email: "This address already has a staff account" });

    await sendInvitationMail({ ...context, db: tx }, { staffId: adminId });
    return { schoolId: school.id, adminId };
  });
}
