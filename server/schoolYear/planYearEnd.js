import { createHash } from "node:crypto";
import { MAX_CLASS_SIZE } from "@chalkpost/rules/roster.js";
import { addDays, formatFullDate } from "@chalkpost/rules/schoolTime.js";
import { sql } from "../database/sql.js";
import { groupBy } from "../groupBy.js";
import { HttpError, ValidationError } from "../http/errors.js";
import { getSchoolYear } from "./getSchoolYear.js";

export class StaleYearEndError extends HttpError {
  constructor() {
    super(
      409,
      "stale_preview",
      "The classes have changed, so nothing was done. Check them and preview again.",
    );
  }
}

const isSameLabel = (first, second) => first.toLowerCase() === second.toLowerCase();

function requireValidLastDay(actor, year, lastDay) {
  if (lastDay > actor.today)
    throw new ValidationError({ last_day: "End the year on its last day, or after it" });
  if (year.last_used_on && lastDay < year.last_used_on) {
    const lastUsedOn = formatFullDate(year.last_used_on);
    throw new ValidationError({ last_day: `The classes were still in use on ${lastUsedOn}` });
  }
  if (year.previous_year_end_on && lastDay <= year.previous_year_end_on) {
    const endedOn = formatFullDate(year.previous_year_end_on);
    throw new ValidationError({ last_day: `A year was already ended on ${endedOn}` });
  }
}

/** Adds to each of `openClasses` its `outcome`, its `newLabel` and the `nameField` for errors. */
function applyMappings(openClasses, mappings) {
  if (mappings.length !== openClasses.length) throw new StaleYearEndError();
  return openClasses.map((schoolClass) => {
    const index = mappings.findIndex((mapping) => mapping.class_id === schoolClass.id);
    if (index === -1) throw new StaleYearEndError();
    const { outcome, name } = mappings[index];
    return { ...schoolClass, outcome, newLabel: name, nameField: `classes.${index}.name` };
  });
}

/** The memberships of `classes` from `firstDay` on, by student and date. A planned joining or leaving date is kept. */
function listRemainingEnrolments(db, classes, firstDay) {
  return db.queryRows(sql`
    SELECT e.student_id, s.full_name, e.class_id, e.roll_no, greatest(e.starts_on, ${firstDay}) AS starts_on, e.ends_on
    FROM enrolments e JOIN students s ON s.id = e.student_id
    WHERE e.class_id = ANY (${classes.map(({ id }) => id)}) AND e.dates && daterange(${firstDay}, NULL)
    ORDER BY s.full_name, s.id, e.starts_on`);
}

function filterByClasses(enrolments, classes) {
  return enrolments.filter((enrolment) => classes.some(({ id }) => id === enrolment.class_id));
}

function listStudentIds(enrolments) {
  return [...new Set(enrolments.map((enrolment) => enrolment.student_id))];
}

function groupByNewLabel(movingClasses) {
  const groups = groupBy(movingClasses, ({ newLabel }) => newLabel.toLowerCase());
  return [...groups.values()];
}

/** A move between two classes that merge is no longer a move. */
function joinAdjacentEnrolments(enrolments) {
  const joined = [];
  for (const enrolment of enrolments) {
    const previous = joined.at(-1);
    const isContinuation =
      previous?.student_id === enrolment.student_id &&
      previous.ends_on === addDays(enrolment.starts_on, -1);
    if (isContinuation) previous.ends_on = enrolment.ends_on;
    else joined.push({ ...enrolment });
  }
  return joined;
}

/** Several `sourceClasses` merge, and are then numbered again by name. */
function planNewClass(sourceClasses, { classes, enrolments, staffing }) {
  const [{ newLabel: label, nameField }] = sourceClasses;
  const namesake = classes.find((schoolClass) => isSameLabel(schoolClass.label, label));
  if (namesake?.outcome === "keep")
    throw new ValidationError({
      [nameField]: `${namesake.label} stays as it is, so its name is taken`,
    });

  const members = joinAdjacentEnrolments(filterByClasses(enrolments, sourceClasses));
  const studentIds = listStudentIds(members);
  if (studentIds.length > MAX_CLASS_SIZE)
    throw new ValidationError({ [nameField]: `A class can hold up to ${MAX_CLASS_SIZE} students` });

  const renumberMember = (member) => ({
    ...member,
    roll_no: studentIds.indexOf(member.student_id) + 1,
  });
  const staffingClass = { same_name: namesake, same_students: sourceClasses[0] }[staffing];
  return {
    label,
    source_labels: sourceClasses.map((schoolClass) => schoolClass.label),
    student_count: studentIds.length,
    class_teacher_name: staffingClass?.class_teacher_name ?? null,
    staffing_class_id: staffingClass?.id ?? null,
    enrolments: sourceClasses.length > 1 ? members.map(renumberMember) : members,
  };
}

/** The class that a student is due to be in last decides whether they leave. */
function planLeavingClass(schoolClass, enrolments) {
  const lastEnrolments = enrolments.filter(
    (enrolment, index) => enrolment.student_id !== enrolments[index + 1]?.student_id,
  );
  const leaverNames = filterByClasses(lastEnrolments, [schoolClass]).map(
    (leaver) => leaver.full_name,
  );
  return { id: schoolClass.id, label: schoolClass.label, leaver_names: leaverNames };
}

/** Works out what a year end would do, changing nothing. `preview_hash` identifies the result. */
export async function planYearEnd(db, actor, { last_day: lastDay, staffing, classes: mappings }) {
  const year = await getSchoolYear(db, actor);
  if (year.previous_year_end_on === actor.today)
    throw new HttpError(409, "year_already_ended", "The year has already been ended today");
  const classes = applyMappings(year.classes, mappings);
  requireValidLastDay(actor, year, lastDay);

  const firstDay = addDays(lastDay, 1);
  const enrolments = await listRemainingEnrolments(db, classes, firstDay);
  const filterByOutcome = (...outcomes) =>
    classes.filter(({ outcome }) => outcomes.includes(outcome));
  const toReference = ({ id, label }) => ({ id, label });
  const plan = {
    last_day: lastDay,
    first_day: firstDay,
    archived_classes: filterByOutcome("move", "leave").map(toReference),
    kept_classes: filterByOutcome("keep").map(toReference),
    new_classes: groupByNewLabel(filterByOutcome("move")).map((sourceClasses) =>
      planNewClass(sourceClasses, { classes, enrolments, staffing }),
    ),
    leaving_classes: filterByOutcome("leave").map((schoolClass) =>
      planLeavingClass(schoolClass, enrolments),
    ),
  };
  return { ...plan, preview_hash: createHash("sha256").update(JSON.stringify(plan)).digest("hex") };
}
