import { isDateInRange } from "./roster.js";
import { getWeekday } from "./schoolTime.js";

/** `calendar` is `{ school_days: [weekday], closed_days: [{ name, starts_on, ends_on }] }`. */
export function isSchoolDay(calendar, date) {
  return calendar.school_days.includes(getWeekday(date)) && !findClosure(calendar, date);
}

export function findClosure(calendar, date) {
  return calendar.closed_days.find((closure) => isDateInRange(date, closure));
}

export function getPeriodsOnDate(assignedClass, date) {
  const weekday = getWeekday(date);
  return assignedClass.periods.filter((period) => period.weekday === weekday);
}

/**
 * A teacher's attendance status for one class on `date`: "done", "partial", "not_taken", or null
 * when there is nothing to take. `savedPeriodIds` holds null for a saved day register.
 */
export function getAttendanceStatus({
  assignedClass,
  calendar,
  date,
  savedPeriodIds,
  hasUnsavedMarks = false,
}) {
  const takesDay = assignedClass.takes_day_attendance;
  const periods = getPeriodsOnDate(assignedClass, date);
  const savedPeriodCount = periods.filter((period) => savedPeriodIds.includes(period.id)).length;

  const isDone = takesDay
    ? savedPeriodIds.includes(null)
    : periods.length > 0 && savedPeriodCount === periods.length;
  if (isDone) return "done";
  if (savedPeriodCount > 0 || hasUnsavedMarks) return "partial";

  const isDue =
    assignedClass.student_count > 0 &&
    isSchoolDay(calendar, date) &&
    (takesDay || periods.length > 0);
  return isDue ? "not_taken" : null;
}
