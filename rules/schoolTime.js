import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";
import { DAY_MS, MINUTE_MS } from "./durations.js";

dayjs.extend(utc);

// `utcOffsets` is the school's [{ from, minutes }] table, sorted by `from` (epoch milliseconds).
// The server builds it, because dayjs's timezone plugin returns Invalid Date on Hermes.

const DATE_FORMAT = "YYYY-MM-DD";
const MIN_DATE = "1970-01-01";
const MAX_DATE = "2199-12-31";

function getOffsetMs(utcOffsets, epochMs) {
  let index = utcOffsets.length - 1;
  while (index > 0 && utcOffsets[index].from > epochMs) index -= 1;
  return utcOffsets[index].minutes * MINUTE_MS;
}

function toWallClockIsoString(utcOffsets, instant) {
  const epochMs = new Date(instant).getTime();
  return dayjs.utc(epochMs + getOffsetMs(utcOffsets, epochMs)).toISOString();
}

/** The school's calendar date at `instant`, as YYYY-MM-DD. */
export function toSchoolDate(utcOffsets, instant) {
  return toWallClockIsoString(utcOffsets, instant).slice(0, 10);
}

/** The school's time of day at `instant`, as HH:MM. */
export function toSchoolTime(utcOffsets, instant) {
  return toWallClockIsoString(utcOffsets, instant).slice(11, 16);
}

/**
 * The ISO instant at which the school's clocks show `date` and `time`. A time that occurs twice
 * resolves to its first occurrence; a skipped time moves forward by the length of the gap.
 */
export function toInstant(utcOffsets, date, time) {
  const wallClockMs = dayjs.utc(`${date}T${time}`).valueOf();
  const candidates = [-DAY_MS, DAY_MS].map(
    (shiftMs) => wallClockMs - getOffsetMs(utcOffsets, wallClockMs + shiftMs),
  );
  const match = candidates.find(
    (epochMs) => epochMs + getOffsetMs(utcOffsets, epochMs) === wallClockMs,
  );
  return new Date(match ?? candidates[0]).toISOString();
}

export function formatDate(date, pattern) {
  return dayjs.utc(date).format(pattern);
}

/** "11 Jan 2027" */
export function formatFullDate(date) {
  return formatDate(date, "D MMM YYYY");
}

export function isCalendarDate(text) {
  // dayjs parses a long run of digits slowly.
  if (text?.length !== DATE_FORMAT.length) return false;
  return text >= MIN_DATE && text <= MAX_DATE && formatDate(text, DATE_FORMAT) === text;
}

export function addDays(date, dayCount) {
  return dayjs.utc(date).add(dayCount, "day").format(DATE_FORMAT);
}

export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** The ISO weekday of `date`: 1 is Monday and 7 is Sunday. */
export function getWeekday(date) {
  return dayjs.utc(date).day() || 7;
}

/** The Monday of the week that `date` is in. */
export function getWeekStart(date) {
  return addDays(date, 1 - getWeekday(date));
}

export function getWeekdayName(weekday) {
  return dayjs.utc(0).day(weekday).format("dddd");
}
