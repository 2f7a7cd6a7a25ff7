import { toSchoolDate } from "@chalkpost/rules/schoolTime.js";
import { createQueuedBatcher } from "../database/createBatcher.js";
import { sql } from "../database/sql.js";
import { getUtcOffsets } from "../schools/timeZones.js";

function toActor(row, now) {
  const actor = { role: row.role, sessionId: row.id, userId: row.user_id, now };
  if (row.role === "parent") return actor;

  const utcOffsets = getUtcOffsets(row.timezone, now);
  return {
    ...actor,
    schoolId: row.school_id,
    isAdmin: row.is_admin,
    assignments: row.assignments ?? [],
    utcOffsets,
    today: toSchoolDate(utcOffsets, now),
  };
}

async function loadActors(db, sessionIds, now) {
  const rows = await db.queryRows(sql`
    SELECT session.id, session.role, session.user_id, staff.school_id, staff.is_admin, school.timezone,
           (SELECT json_agg(json_build_object('classId', class_id, 'role', role, 'coversStaffId', covers_staff_id))
            FROM current_assignments(${now}) WHERE staff_id = staff.id) AS assignments
    FROM sessions session
    LEFT JOIN staff_users staff ON session.role = 'staff' AND staff.id = session.user_id
    LEFT JOIN schools school ON school.id = staff.school_id
    WHERE session.id = ANY (${sessionIds}) AND (session.role = 'parent' OR staff.active)`);
  const actorsBySessionId = new Map(rows.map((row) => [row.id, toActor(row, now)]));
  return sessionIds.map((sessionId) => actorsBySessionId.get(sessionId) ?? null);
}

/**
 * Returns `loadActor(sessionId)`, which resolves to the signed-in person or null.
 *
 * Every actor has { role, sessionId, userId, now }. Staff also have
 * { schoolId, isAdmin, assignments: [{ classId, role, coversStaffId }], utcOffsets, today }.
 * Nothing is cached, so revoked access ends at the next request; concurrent lookups share one query.
 */
export function createActorLoader(db, clock) {
  return createQueuedBatcher((sessionIds) => loadActors(db, sessionIds, clock.now()));
}
