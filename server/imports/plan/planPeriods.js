import { doPeriodsOverlap } from "@chalkpost/rules/roster.js";
import { getWeekdayName } from "@chalkpost/rules/schoolTime.js";
import { groupBy } from "../../groupBy.js";
import { cleanText, toNameKey } from "../read/text.js";

const toSlotKey = (period) => `${period.class_id} ${period.weekday} ${period.index}`;

/** Returns `findTeacherEmail(record)`, which takes an address or a unique name and reports any other. */
function createTeacherFinder({ review, roster }) {
  const activeStaff = roster.staff.filter((staff) => staff.active);
  const staffByEmail = groupBy(activeStaff, (staff) => staff.email);
  const staffByName = groupBy(activeStaff, (staff) => toNameKey(staff.display_name));
  return function findTeacherEmail({ row, teacher }) {
    const candidates =
      staffByEmail.get(teacher.toLowerCase()) ?? staffByName.get(toNameKey(teacher)) ?? [];
    if (candidates.length === 0)
      review.addError(
        row,
        "teacher",
        "Nobody on your staff has this name or address. Import the staff list first.",
      );
    if (candidates.length > 1)
      review.addError(
        row,
        "teacher",
        "More than one member of staff has this name. Use their e-mail address.",
      );
    return candidates[0]?.email;
  };
}

function isSamePeriod(existing, period) {
  return (
    cleanText(existing.subject) === period.subject &&
    ["email", "starts", "ends"].every((field) => existing[field] === period[field])
  );
}

/** Warns of each planned period whose teacher has another at that time once the import is applied. */
function warnOfOverlaps({ review, roster, classes, plan }, rowsBySlot, namesByEmail) {
  const openClassIds = new Set(roster.classes.map(({ id }) => id));
  const openPeriods = roster.periods.filter((period) => openClassIds.has(period.class_id));
  const timetable = new Map(
    [...openPeriods, ...plan.periods].map((period) => [toSlotKey(period), period]),
  );
  const toTeacherDayKey = (period) => `${period.email} ${period.weekday}`;
  const periodsByTeacherDay = groupBy(timetable.values(), toTeacherDayKey);

  for (const period of plan.periods.filter(({ email }) => email)) {
    const overlap = periodsByTeacherDay
      .get(toTeacherDayKey(period))
      .find((other) => other !== period && doPeriodsOverlap(period, other));
    if (overlap)
      review.addWarning(
        rowsBySlot.get(toSlotKey(period)),
        "teacher",
        `${namesByEmail.get(period.email)} also teaches ${classes.getLabel(overlap.class_id)} on ${getWeekdayName(overlap.weekday)}, ${overlap.starts}–${overlap.ends}`,
      );
  }
}

/** Periods are matched by class, day and number. A period that the file lacks is kept. */
export function planPeriods(context, records) {
  const { review, roster, classes, plan } = context;
  const findTeacherEmail = createTeacherFinder(context);
  const namesByEmail = new Map(roster.staff.map((staff) => [staff.email, staff.display_name]));
  const existingPeriods = new Map(roster.periods.map((period) => [toSlotKey(period), period]));
  const rowsBySlot = new Map();
  const assignments = new Map();
  const describePeriod = ({ subject, starts, ends, email }) =>
    `${subject}, ${starts}–${ends}, ${namesByEmail.get(email) ?? "no teacher"}`;

  for (const record of records.filter(({ row }) => !review.isSkipped(row))) {
    const { row, schoolClass, teacher, ...fields } = record;
    const classId = classes.resolveId(schoolClass);
    const slotKey = toSlotKey({ ...fields, class_id: classId });
    const existing = existingPeriods.get(slotKey);
    const email = teacher ? findTeacherEmail(record) : (existing?.email ?? null);
    if (rowsBySlot.has(slotKey))
      review.addError(
        row,
        "index",
        `Row ${rowsBySlot.get(slotKey).number} already has this class, day and period`,
      );
    if (review.isSkipped(row)) continue;

    rowsBySlot.set(slotKey, row);
    classes.markUsed(classId);
    const period = { ...fields, class_id: classId, email };
    if (existing && isSamePeriod(existing, period)) {
      review.countRecord("periods", "unchanged");
      continue;
    }
    plan.periods.push(period);
    if (email)
      assignments.set(`${classId} ${email}`, { email, class_id: classId, role: "subject" });
    review.addRecord("periods", {
      isNew: !existing,
      rows: [row],
      title: `${classes.getLabel(classId)}, ${getWeekdayName(period.weekday)}, period ${period.index}`,
      details: [describePeriod(period), existing && `Was ${describePeriod(existing)}`].filter(
        Boolean,
      ),
    });
  }
  plan.assignments = [...assignments.values()];
  warnOfOverlaps(context, rowsBySlot, namesByEmail);
}
