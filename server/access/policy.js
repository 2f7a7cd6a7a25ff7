import { sql } from "../database/sql.js";
import { ForbiddenError, NotFoundError } from "../http/errors.js";

// What a member of staff may touch. Another school's row is a 404; a row of their own school that
// is not theirs is a 403. Parents' access is decided by the functions in migrations/008_access.sql.

const NOT_ASSIGNED_MESSAGE = "You aren't assigned to this class";

export function getAssignedClassIds(actor) {
  return [...new Set(actor.assignments.map((assignment) => assignment.classId))];
}

export function isAssignedToClass(actor, classId) {
  return actor.assignments.some((assignment) => assignment.classId === classId);
}

/** The staff ids that `actor` counts as in `classId` today: their own, and those they cover. */
export function getActingTeacherIds(actor, classId) {
  return actor.assignments
    .filter((assignment) => assignment.classId === classId)
    .map((assignment) => assignment.coversStaffId ?? actor.userId);
}

/** What scopes the actor's own lists. A query builder takes these values, or SQL fragments in their place. */
export function getStaffScope(actor) {
  const { userId, schoolId, today, now } = actor;
  const classIds = getAssignedClassIds(actor);
  const teacherIds = [
    ...new Set(classIds.flatMap((classId) => getActingTeacherIds(actor, classId))),
  ];
  return { userId, schoolId, classIds, teacherIds, today, now };
}

/** Returns `row` if it exists and its school_id is the actor's. */
export function requireSchoolRow(actor, row) {
  if (!row || row.school_id !== actor.schoolId) throw new NotFoundError();
  return row;
}

/** Returns `row` if the actor is assigned to its class_id. */
export function requireClassRow(actor, row) {
  requireSchoolRow(actor, row);
  if (!isAssignedToClass(actor, row.class_id)) throw new ForbiddenError(NOT_ASSIGNED_MESSAGE);
  return row;
}

/** Returns `row` if the actor is assigned to its class_id and is its author_id. */
export function requireAuthoredRow(actor, row) {
  requireClassRow(actor, row);
  if (row.author_id !== actor.userId)
    throw new ForbiddenError("Only the teacher who wrote this can change it");
  return row;
}

export async function requireClassAccess(db, actor, classId) {
  if (isAssignedToClass(actor, classId)) return;
  requireSchoolRow(
    actor,
    await db.queryRow(sql`SELECT school_id FROM classes WHERE id = ${classId}`),
  );
  throw new ForbiddenError(NOT_ASSIGNED_MESSAGE);
}

/** The user who may read a thread_access row as `role`, or null. */
export function getThreadReaderId(threadAccess, role) {
  return role === "staff" ? threadAccess.staff_id : threadAccess.parent_user_id;
}

/** Returns `threadAccess`, a thread_access row, if the actor may read it. */
export function requireThreadReader(actor, threadAccess) {
  if (threadAccess && getThreadReaderId(threadAccess, actor.role) === actor.userId)
    return threadAccess;
  requireSchoolRow(actor, threadAccess);
  throw new ForbiddenError("You don't have access to this chat");
}
