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
  if (toSchoolTime(utcOffsets, endsAt) !== END_OF_DAY)
    return `${start} to ${formatInstant(utcOffsets, endsAt)}`;
  const lastDay = toSchoolDate(utcOffsets, endsAt);
  return lastDay === toSchoolDate(utcOffsets, startsAt)
    ? start
    : `${start} to ${formatFullDay(lastDay)}`;
}
