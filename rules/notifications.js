import * as v from "valibot";
import { booleanSchema, checkFields, timeSchema } from "./fields.js";
import { addDays, toInstant, toSchoolDate, toSchoolTime } from "./schoolTime.js";

const settingFields = v.object({
  notify_chat: booleanSchema,
  notify_school_broadcasts: booleanSchema,
  notify_class_broadcasts: booleanSchema,
  quiet_starts: v.nullable(timeSchema),
  quiet_ends: v.nullable(timeSchema),
});

export const notificationChangesSchema = v.partial(settingFields);

export const notificationSettingsSchema = v.pipe(
  settingFields,
  checkFields(
    ["quiet_starts", "quiet_ends"],
    ({ quiet_starts: starts, quiet_ends: ends }) =>
      starts === null ? ends === null : ends !== null && ends !== starts,
    "Choose a start and a different end for quiet hours",
  ),
);

/** The ISO instant at which the current quiet hours end, or null outside them. */
export function getQuietHoursEnd({ quiet_starts: starts, quiet_ends: ends }, utcOffsets, now) {
  if (!starts) return null;
  const time = toSchoolTime(utcOffsets, now);
  const isQuiet = starts < ends ? time >= starts && time < ends : time >= starts || time < ends;
  if (!isQuiet) return null;

  const today = toSchoolDate(utcOffsets, now);
  const endsAt = toInstant(utcOffsets, time < ends ? today : addDays(today, 1), ends);
  // When the clocks go back, `ends` can occur twice; quiet hours stop at the first.
  return new Date(endsAt) > new Date(now) ? endsAt : null;
}

/** Whether a member of staff with `settings` gets a banner or push for `{ kind, class_id }`. */
export function shouldAlert(notification, settings, utcOffsets, now) {
  if (getQuietHoursEnd(settings, utcOffsets, now)) return false;
  if (notification.kind === "message") return settings.notify_chat;
  return notification.class_id
    ? settings.notify_class_broadcasts
    : settings.notify_school_broadcasts;
}
