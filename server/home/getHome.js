import { getAttendanceStatus } from "@chalkpost/rules/attendanceStatus.js";
import { getStaffScope } from "../access/policy.js";
import { TOTALS_SQL } from "../attendance/totalsSql.js";
import { buildStaffBroadcastsSql, buildUnreadBroadcastCountSql } from "../broadcasts/queries.js";
import { buildUnreadChatsSql } from "../chat/threads.js";
import { buildAssignedClassesSql, toAssignedClasses } from "../classes/assignedClasses.js";
import { createBatcher } from "../database/createBatcher.js";
import { sql } from "../database/sql.js";
import { buildCalendarSql } from "../schools/calendar.js";

const SCOPE = {
  userId: sql`scope."userId"`,
  schoolId: sql`scope."schoolId"`,
  classIds: sql`scope."classIds"`,
  teacherIds: sql`scope."teacherIds"`,
  today: sql`scope.today`,
  now: sql`scope.now`,
};

function selectHomes(db, scopes) {
  return db.queryRows(sql`
    SELECT
      (SELECT coalesce(json_agg(class), '[]') FROM (
         SELECT assigned.*, (
           SELECT coalesce(json_agg(json_build_object(
             'period_id', session.period_id, 'saved_at', session.saved_at, 'totals', totals)), '[]')
           FROM attendance_sessions session, LATERAL (
             SELECT ${TOTALS_SQL} AS totals FROM attendance_marks WHERE session_id = session.id
           ) counted
           WHERE session.class_id = assigned.id AND session.date = ${SCOPE.today}
         ) AS sessions
         FROM (${buildAssignedClassesSql(SCOPE)}) assigned
       ) class) AS classes,
      (SELECT coalesce(json_agg(broadcast), '[]')
       FROM (${buildStaffBroadcastsSql(SCOPE)} ORDER BY b.sent_at DESC, b.id DESC LIMIT 3) broadcast) AS broadcasts,
      ${buildUnreadBroadcastCountSql(SCOPE)} AS unread_broadcast_count,
      ${buildCalendarSql(SCOPE.schoolId, SCOPE.today)} AS calendar,
      chats.*
    FROM ROWS FROM (
      json_to_recordset(${JSON.stringify(scopes)})
        AS ("userId" uuid, "schoolId" uuid, "classIds" uuid[], "teacherIds" uuid[], today date, now timestamptz)
    ) WITH ORDINALITY scope, LATERAL (${buildUnreadChatsSql(SCOPE)}) chats
    ORDER BY scope.ordinality`);
}

function toHomeResponse(actor, home) {
  const classes = toAssignedClasses(actor, home.classes).map((assignedClass) => ({
    ...assignedClass,
    sessions: assignedClass.sessions.map((session) => ({
      ...session,
      saved_at: new Date(session.saved_at),
    })),
    attendance_status: getAttendanceStatus({
      assignedClass,
      calendar: home.calendar,
      date: actor.today,
      savedPeriodIds: assignedClass.sessions.map((session) => session.period_id),
    }),
  }));
  const broadcasts = home.broadcasts.map((broadcast) => ({
    ...broadcast,
    sent_at: new Date(broadcast.sent_at),
    read_at: broadcast.read_at && new Date(broadcast.read_at),
  }));
  return { ...home, today: actor.today, classes, broadcasts };
}

/** Returns `getHome(actor)`. */
export function createHomeLoader(db) {
  const selectHome = createBatcher((scopes) => selectHomes(db, scopes));
  return async (actor) => toHomeResponse(actor, await selectHome(getStaffScope(actor)));
}
