import { compareByLabel } from "@chalkpost/rules/classes.js";
import { toInstant } from "@chalkpost/rules/schoolTime.js";
import { requireSchoolRow } from "../access/policy.js";
import { listClassActivities } from "../activities/queries.js";
import { recordArchiveRead } from "../audit/recordArchiveRead.js";
import { sql } from "../database/sql.js";
import { listEntries } from "../diary/queries.js";
import { ForbiddenError } from "../http/errors.js";
import { toSinglePage } from "../http/pagination.js";

const SELECT_CLASSES = sql`
  SELECT c.*,
         (SELECT display_name FROM class_teachers JOIN staff_users ON id = class_teacher_id WHERE class_id = c.id)
           AS class_teacher_name,
         (SELECT count(*) FROM enrolments WHERE class_id = c.id AND dates @> c.archived_on) AS student_count
  FROM classes c`;

/** Returns the class if it is archived, and logs that the actor read it. */
async function openArchivedClass(db, actor, classId) {
  const schoolClass = requireSchoolRow(
    actor,
    await db.queryRow(sql`${SELECT_CLASSES} WHERE c.id = ${classId}`),
  );
  if (!schoolClass.archived_on) throw new ForbiddenError("This class hasn't been archived");
  await recordArchiveRead(db, actor, classId);
  return schoolClass;
}

export async function listArchivedClasses(db, actor) {
  const classes = await db.queryRows(
    sql`${SELECT_CLASSES} WHERE c.school_id = ${actor.schoolId} AND c.archived_on IS NOT NULL`,
  );
  return toSinglePage(
    classes.sort(
      (first, second) =>
        second.archived_on.localeCompare(first.archived_on) || compareByLabel(first, second),
    ),
  );
}

export async function getArchivedClass(db, actor, classId) {
  const schoolClass = await openArchivedClass(db, actor, classId);
  const enrolments = await db.queryRows(sql`
    SELECT e.id, s.full_name, e.roll_no, e.starts_on, e.ends_on
    FROM enrolments e JOIN students s ON s.id = e.student_id
    WHERE e.class_id = ${classId} AND NOT isempty(e.dates)
    ORDER BY e.roll_no, e.starts_on`);
  return { ...schoolClass, enrolments };
}

export async function listArchivedEntries(db, actor, classId, query) {
  const { archived_on: lastDay } = await openArchivedClass(db, actor, classId);
  const countedAt = new Date(toInstant(actor.utcOffsets, lastDay, "12:00"));
  return listEntries(db, actor, { ...query, class_id: classId }, countedAt);
}

export async function listArchivedActivities(db, actor, classId, query) {
  await openArchivedClass(db, actor, classId);
  return listClassActivities(db, actor, { ...query, class_id: classId });
}
