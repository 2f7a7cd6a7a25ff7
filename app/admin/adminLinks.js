import { IMPORT_LINKS } from "@/app/admin/imports/importLinks";
import { OFFICE_LINKS } from "@/app/admin/office/officeLinks";
import { RECORD_LINKS } from "@/app/admin/records/recordLinks";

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
  ...IMPORT_LINKS,
  ...OFFICE_LINKS,
  ...RECORD_LINKS,
};
