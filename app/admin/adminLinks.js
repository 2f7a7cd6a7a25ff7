import { toLinkingScreens } from "@/app/navigation/StackContainer";
import { REPORT_SCREENS } from "@/app/reports/reportScreens";

// Apart from the screens, because those load on demand and the linking table is needed at start.
export const ADMIN_LINKS = {
  AdminMenu: "",
  AdminSchool: "school",
  AdminStaff: "staff",
  AdminStaffForm: "staff/edit/:id?",
  AdminClasses: "classes",
  AdminClassForm: "classes/edit/:id?",
  AdminClass: "class/:classId",
  AdminAssignmentForm: "class/:classId/teacher/:id?",
  AdminTimetable: "class/:classId/timetable",
  AdminPeriodForm: "class/:classId/period/:id?",
  AdminStudents: "students",
  AdminStudentForm: "students/edit/:id?",
  AdminStudent: "student/:studentId",
  AdminMembershipForm: "student/:studentId/membership",
  AdminGuardianForm: "student/:studentId/guardian/:id?",
  AdminImport: "import",

  AdminToday: "today",
  AdminCover: "cover",
  AdminCoverForm: "cover/edit/:id?",
  AdminCalendar: "school-days",
  AdminClosureForm: "school-days/closed/:id?",
  AdminAbsenceNotices: "absence-notices",
  AdminUnreachableGuardians: "unreachable",
  ...toLinkingScreens(REPORT_SCREENS),

  AdminVacancies: "vacancies",
  AdminAuditLog: "audit-log",
  AdminLeavers: "leavers",
  AdminLeaver: "leaver/:studentId",
  AdminErasure: "leaver/:studentId/erase",
  AdminYearEnd: "year-end",
  AdminArchivedClasses: "archived-classes",
  AdminArchivedClass: "archived-class/:classId",
};
