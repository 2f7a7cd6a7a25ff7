import { notificationSettingsSchema } from "@chalkpost/rules/notifications.js";
import { sql } from "../database/sql.js";
import { parseInput } from "../http/requestSchemas.js";
import { allowNull, BOOLEAN, defineObject, STRING } from "../http/responseSchemas.js";
import { publishDataChange } from "../realtime/publishEvent.js";

export const notificationSettingsResponse = defineObject({
  notify_chat: BOOLEAN,
  notify_school_broadcasts: BOOLEAN,
  notify_class_broadcasts: BOOLEAN,
  quiet_starts: allowNull(STRING),
  quiet_ends: allowNull(STRING),
});

export async function updateNotificationSettings(tx, actor, changes) {
  const staff = await tx.queryRow(
    sql`SELECT * FROM staff_users WHERE id = ${actor.userId} FOR NO KEY UPDATE`,
  );
  const settings = parseInput(notificationSettingsSchema, { ...staff, ...changes });
  await tx.execute(sql`
    UPDATE staff_users
    SET notify_chat = ${settings.notify_chat}, notify_school_broadcasts = ${settings.notify_school_broadcasts},
        notify_class_broadcasts = ${settings.notify_class_broadcasts},
        quiet_starts = ${settings.quiet_starts}, quiet_ends = ${settings.quiet_ends}
    WHERE id = ${actor.userId}`);
  await publishDataChange(tx, {
    schoolId: actor.schoolId,
    userId: actor.userId,
    topics: ["profile"],
  });
  return settings;
}

/** Moves `token` to the actor's session, so that the device's previous user gets no more pushes on it. */
export async function registerPushToken(tx, actor, token) {
  await tx.execute(sql`SELECT pg_advisory_xact_lock(hashtext(${token}))`);
  await tx.execute(sql`UPDATE sessions SET push_token = NULL WHERE push_token = ${token}`);
  await tx.execute(sql`UPDATE sessions SET push_token = ${token} WHERE id = ${actor.sessionId}`);
}
