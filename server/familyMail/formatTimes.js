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
