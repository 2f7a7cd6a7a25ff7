import {
  addDays,
  getWeekday,
  toInstant,
  toSchoolDate,
  toSchoolTime,
} from "@chalkpost/rules/schoolTime.js";
import { getUtcOffsets } from "../../server/schools/timeZones.js";

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

// The sample posts and messages of day 0 are all timed before this.
const DAY_ZERO_CUTOFF_TIME = "09:15";

/**
 * Converts a `day` offset, counted in school days, to a date. Day 0 is today, or the previous school
 * day before DAY_ZERO_CUTOFF_TIME. Today is always a school day, so a weekend has registers to take.
 */
export function createCalendar(timezone, now) {
  const utcOffsets = getUtcOffsets(timezone, now);
  const today = toSchoolDate(utcOffsets, now);
  const schoolWeekdays = [...new Set([...MONDAY_TO_FRIDAY, getWeekday(today)])];

  function addSchoolDays(startDate, dayCount) {
    let date = startDate;
    for (let remainingCount = Math.abs(dayCount); remainingCount > 0;) {
      date = addDays(date, Math.sign(dayCount));
      if (schoolWeekdays.includes(getWeekday(date))) remainingCount -= 1;
    }
    return date;
  }

  const isBeforeCutoff = toSchoolTime(utcOffsets, now) < DAY_ZERO_CUTOFF_TIME;
  const dayZeroDate = isBeforeCutoff ? addSchoolDays(today, -1) : today;
  const getDate = (day) => addSchoolDays(dayZeroDate, day);
  return {
    schoolWeekdays,
    getDate,
    getInstant: (day, time) => new Date(toInstant(utcOffsets, getDate(day), time)),
  };
}
