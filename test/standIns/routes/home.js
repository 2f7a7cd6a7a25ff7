import { countTotals } from "../../../rules/attendance.js";
import { getAttendanceStatus } from "../../../rules/attendanceStatus.js";
import { compareByLabel } from "../../../rules/classes.js";
import { getClassLabel, requireAssignment, toPage } from "../records.js";
import { listBroadcasts } from "./broadcasts.js";
import { listThreads } from "./chat.js";

function listAssignedClasses({ db, user }) {
  return db.assignments
    .list({ staff_id: user.id })
    .map(({ class_id, role }) => ({
      ...db.classes.get(class_id),
      label: getClassLabel(db, class_id),
      role,
      is_cover: false,
      takes_day_attendance: role === "class",
      student_count: db.students.list({ class_id }).length,
      periods: db.periods
        .list({ class_id, teacher_id: user.id })
        .map(({ class_id: classId, teacher_id: teacherId, ...period }) => period),
    }))
    .sort(compareByLabel);
}

function addAttendance({ db, today }, assignedClass) {
  const registers = db.registers.list({ class_id: assignedClass.id, date: today });
  return {
    ...assignedClass,
    sessions: registers.map(({ period_id, saved_at, marks }) => ({
      period_id,
      saved_at,
      totals: countTotals(marks),
    })),
    attendance_status: getAttendanceStatus({
      assignedClass,
      calendar: db.calendar,
      date: today,
      savedPeriodIds: registers.map((register) => register.period_id),
    }),
  };
}

export function addHomeRoutes(addRoute) {
  addRoute("GET /me/classes", "staff", (request) => toPage(listAssignedClasses(request)));

  addRoute("GET /me/home", "staff", (request) => {
    const broadcasts = listBroadcasts(request);
    const unreadThreads = listThreads(request).filter((thread) => thread.unread_count > 0);
    return {
      today: request.today,
      calendar: request.db.calendar,
      classes: listAssignedClasses(request).map((assignedClass) =>
        addAttendance(request, assignedClass),
      ),
      broadcasts: broadcasts.slice(0, 3),
      unread_broadcast_count: broadcasts.filter((broadcast) => !broadcast.read_at).length,
      unread_chat_count: unreadThreads.reduce((sum, thread) => sum + thread.unread_count, 0),
      unread_family_count: unreadThreads.length,
    };
  });

  addRoute("GET /classes/:id/roster", "staff", (request) => {
    const { db } = request;
    requireAssignment(request, request.id);
    const students = db.students.list({ class_id: request.id });
    return {
      enrolments: students.map(({ id, full_name, roll_no, joined_on }) => ({
        student_id: id,
        full_name,
        roll_no,
        starts_on: joined_on,
        ends_on: null,
      })),
      guardians: students
        .flatMap(({ id }) => db.guardians.list({ student_id: id }))
        .map(({ email, parent_user_id: parentUserId, restricted, ...guardian }) => ({
          ...guardian,
          has_account: Boolean(parentUserId),
          do_not_contact: restricted,
        })),
    };
  });
}
