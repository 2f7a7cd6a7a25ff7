import { sql } from "../database/sql.js";
import {
  BOOLEAN,
  defineArray,
  defineObject,
  INTEGER,
  STRING,
  UUID,
} from "../http/responseSchemas.js";
import { notificationSettingsResponse } from "../notifications/settings.js";
import { getUtcOffsets } from "../schools/timeZones.js";

export const profileResponse = defineObject({
  user: defineObject({
    id: UUID,
    school_id: UUID,
    email: STRING,
    display_name: STRING,
    is_admin: BOOLEAN,
  }),
  school: defineObject({
    id: UUID,
    name: STRING,
    timezone: STRING,
    family_mail: BOOLEAN,
    utc_offsets: defineArray(defineObject({ from: INTEGER, minutes: INTEGER })),
  }),
  notifications: notificationSettingsResponse,
});

export async function getProfile(db, staffId, now) {
  const { school, ...staff } = await db.queryRow(sql`
    SELECT staff.*, to_json(school) AS school
    FROM staff_users staff JOIN schools school ON school.id = staff.school_id
    WHERE staff.id = ${staffId}`);
  return {
    user: staff,
    notifications: staff,
    school: { ...school, utc_offsets: getUtcOffsets(school.timezone, now) },
  };
}
