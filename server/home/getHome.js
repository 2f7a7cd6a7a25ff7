import { getAttendanceStatus } from "@chalkpost/rules/attendanceStatus.js";
import { buildStaffBroadcastsSql, buildUnreadBroadcastCountSql } from "../broadcasts/queries.js";
import { buildUnreadChatsSql } from "../chat/threads.js";
import { buildAssignedClassesSql, toAssignedClasses } from "../classes/assignedClasses.js";
import { sql } from "../database/sql.js";
import { buildCalendarSql } from "../schools/calendar.js";

export async function getHome(db, actor) {
  const home = await db.queryRow(sql`
    SELECT
      (SELECT coalesce(json_agg(class), '[]') FROM (
         SELECT assigned.*, (
           SELECT coalesce(json_agg(json_build_object('period_id', session.period_id, 'totals', totals)), '[]')
           FROM attendance_sessions session, LATERAL (
             SELECT count(*) FILTER (WHERE status = 'present') AS present, count(*) FILTER (WHERE status = 'absent') AS absent,
                    count(*) FILTER (WHERE status = 'late') AS late, count(*) FILTER (WHERE status = 'excused') AS excused
             FROM attendance_marks WHERE session_id = session.id
           ) totals
           WHERE session.class_id = assigned.id AND session.date = ${actor.today}
         ) AS sessions
         FROM (${buildAssignedClassesSql(actor)}) assigned
       ) class) AS classes,
      (SELECT coalesce(json_agg(broadcast), '[]')
       FROM (${buildStaffBroadcastsSql(actor)} ORDER BY b.sent_at DESC, b.id DESC LIMIT 3) broadcast) AS broadcasts,
      ${buildUnreadBroadcastCountSql(actor)} AS unread_broadcast_count,
      ${buildCalendarSql(actor.schoolId, actor.today)} AS calendar,
      chats.*
    FROM (${buildUnreadChatsSql(actor)}) chats`);

  const classes = toAssignedClasses(actor, home.classes).map((assignedClass) => ({
    ...assignedClass,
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
