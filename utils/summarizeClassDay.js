import { countTotals } from "@/rules/attendance";
import {
  findClosure,
  getAttendanceStatus,
  getPeriodsOnDate,
  isSchoolDay,
} from "@/rules/attendanceStatus";
import { joinDetails } from "@/utils/formatText";
import { createRegisterKey, formatTotals } from "@/utils/registers";

function describePeriods(periods) {
  const subjects = [...new Set(periods.map((period) => period.subject))].join(", ");
  return joinDetails(
    subjects,
    `${periods.length === 1 ? "period" : "periods"} ${periods.map((period) => period.index).join(", ")}`,
  );
}

function describeTiming(period, time) {
  if (time < period.starts) return `Next at ${period.starts}`;
  return time < period.ends ? `Now, until ${period.ends}` : `Ended at ${period.ends}`;
}

function describeIdleClass(assignedClass, calendar, today) {
  if (assignedClass.student_count === 0) return "No students yet";
  if (isSchoolDay(calendar, today)) return "No period today";
  return joinDetails("No school today", findClosure(calendar, today)?.name);
}

/** The status that work still on this device gives a class, most urgent first, or null. */
function getLocalStatus({ refusedItem, queuedToday }) {
  if (refusedItem) return "not_saved";
  return queuedToday.length > 0 ? "waiting" : null;
}

/**
 * One row of Home. `sessions` are today's saved registers; `queuedItems` and `drafts` are this device's.
 * `status` is that of getLocalStatus, or else the server's. `registerKey` is the one to open next.
 */
export function summarizeClassDay({
  assignedClass,
  sessions,
  calendar,
  queuedItems,
  drafts,
  schoolTime: { today, time },
}) {
  const isForClassToday = ({ registerKey }) =>
    registerKey.class_id === assignedClass.id && registerKey.date === today;
  const queuedToday = queuedItems.filter((item) => isForClassToday(item.payload));
  const takenRegisters = [
    ...queuedToday.map(({ payload }) => ({
      ...payload.registerKey,
      totals: countTotals(payload.marks),
    })),
    ...sessions,
  ];
  const savedPeriodIds = takenRegisters.map((register) => register.period_id);
  const progress = getAttendanceStatus({
    assignedClass,
    calendar,
    date: today,
    savedPeriodIds,
    hasUnsavedMarks: drafts.some(isForClassToday),
  });

  const periods = assignedClass.takes_day_attendance ? [] : getPeriodsOnDate(assignedClass, today);
  const openPeriods = periods.filter(({ id }) => !savedPeriodIds.includes(id));
  const period =
    openPeriods.filter(({ starts }) => starts <= time).pop() ??
    openPeriods[0] ??
    periods[periods.length - 1];
  const periodId = period?.id ?? null;
  const totals = takenRegisters.find((register) => register.period_id === periodId)?.totals;

  const refusedItem = queuedToday.find((item) => item.state !== "waiting");
  const unsavedChange = drafts
    .filter(isForClassToday)
    .find(({ registerKey }) => savedPeriodIds.includes(registerKey.period_id));
  const summary = {
    id: assignedClass.id,
    label: assignedClass.label,
    status: getLocalStatus({ refusedItem, queuedToday }) ?? progress,
    hasUnsavedChanges: Boolean(unsavedChange),
    isDue: progress === "not_taken" || progress === "partial",
    isInProgress: Boolean(period) && period.starts <= time && time < period.ends,
    startsAt: period?.starts ?? "00:00",
    registerKey:
      refusedItem?.payload.registerKey ??
      unsavedChange?.registerKey ??
      createRegisterKey(assignedClass.id, today, periodId),
  };
  if (progress === null)
    return { ...summary, title: describeIdleClass(assignedClass, calendar, today) };

  const pendingDetail = period
    ? describeTiming(period, time)
    : `${assignedClass.student_count} to mark`;
  return {
    ...summary,
    title: period ? describePeriods(periods) : "Day attendance",
    detail: joinDetails(
      assignedClass.is_cover && "Cover",
      totals ? formatTotals(totals) : pendingDetail,
    ),
  };
}
