import { END_OF_DAY } from "@chalkpost/rules/activities.js";
import { formatDate, toSchoolDate, toSchoolTime } from "@chalkpost/rules/schoolTime.js";

// A mail may be read days later, so these never say "today" or "tomorrow".

/** "Monday 11 January" */
export function formatFullDay(date) {
  return formatDate(date, "dddd D MMMM");
}

/** "Monday 11 January at 09:00", in the school's time. */
export function formatInstant(utcOffsets, instant) {
  return `${formatFullDay(toSchoolDate(utcOffsets, instant))} at ${toSchoolTime(utcOffsets, instant)}`;
}

export function formatActivityTimes(utcOffsets, { starts_at: startsAt, ends_at: endsAt }) {
  const start = formatInstant(utcOffsets, startsAt);
  if (!endsAt) return start;

  const lastDay = toSchoolDate(utcOffsets, endsAt);
  const endTime = toSchoolTime(utcOffsets, endsAt);
  const isSingleDay = lastDay === toSchoolDate(utcOffsets, startsAt);
  if (endTime === END_OF_DAY) return isSingleDay ? start : `${start} to ${formatFullDay(lastDay)}`;
  return isSingleDay
    ? `${start} until ${endTime}`
    : `${start} to ${formatInstant(utcOffsets, endsAt)}`;
}
