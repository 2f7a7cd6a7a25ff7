import { countDaysBetween, formatDate, toSchoolDate, toSchoolTime } from "@/rules/schoolTime";
import { capitalize } from "@/utils/formatText";

const RELATIVE_DAY_NAMES = { "-1": "yesterday", 0: "today", 1: "tomorrow" };

/** "today", "tomorrow", "Mon 11 Jan", or with the year when it is not `today`'s. */
export function formatDay(date, today) {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ??
    formatDate(date, isSameYear ? "ddd D MMM" : "ddd D MMM YYYY")
  );
}

/** "Today – Fri 15 Jan", or one day when `range` starts and ends on it. */
export function formatDayRange(range, today) {
  const dates = new Set([range.starts_on, range.ends_on]);
  return capitalize([...dates].map((date) => formatDay(date, today)).join(" – "));
}

/** "today at 09:02". `schoolTime` is the result of useSchoolTime. */
export function formatDayAndTime(instant, { utcOffsets, today }) {
  return `${formatDay(toSchoolDate(utcOffsets, instant), today)} at ${toSchoolTime(utcOffsets, instant)}`;
}

/** "09:02" for an instant today, otherwise with its day: "yesterday 09:02". */
export function formatTimestamp(instant, { utcOffsets, today }) {
  const date = toSchoolDate(utcOffsets, instant);
  const time = toSchoolTime(utcOffsets, instant);
  return date === today ? time : `${formatDay(date, today)} ${time}`;
}

/** The time for an instant today, otherwise only its day. */
export function formatTimeOrDay(instant, { utcOffsets, today }) {
  const date = toSchoolDate(utcOffsets, instant);
  return date === today ? toSchoolTime(utcOffsets, instant) : formatDay(date, today);
}
