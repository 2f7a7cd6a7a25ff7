import { AssignmentFormScreen } from "@/app/admin/setup/AssignmentFormScreen";
import { ClassFormScreen } from "@/app/admin/setup/ClassFormScreen";
import { ClassListScreen } from "@/app/admin/setup/ClassListScreen";
import { ClassOverviewScreen } from "@/app/admin/setup/ClassOverviewScreen";
import { GuardianFormScreen } from "@/app/admin/setup/GuardianFormScreen";
import { MembershipFormScreen } from "@/app/admin/setup/MembershipFormScreen";
import { PeriodFormScreen } from "@/app/admin/setup/PeriodFormScreen";
import { SchoolScreen } from "@/app/admin/setup/SchoolScreen";
import { StaffFormScreen } from "@/app/admin/setup/StaffFormScreen";
import { StaffListScreen } from "@/app/admin/setup/StaffListScreen";
import { StudentFormScreen } from "@/app/admin/setup/StudentFormScreen";
import { StudentListScreen } from "@/app/admin/setup/StudentListScreen";
import { StudentOverviewScreen } from "@/app/admin/setup/StudentOverviewScreen";
import { TimetableScreen } from "@/app/admin/setup/TimetableScreen";

export const SETUP_SCREENS = [
  {
    name: "AdminClasses",
    title: "Classes",
    component: ClassListScreen,
    menu: {
      group: "Your school",
      icon: "easel-outline",
      description: "Their teachers and timetables",
    },
  },
  {
    name: "AdminStudents",
    title: "Students",
    component: StudentListScreen,
    menu: {
      group: "Your school",
      icon: "people-outline",
      description: "Guardians, moves and leavers",
    },
  },
  {
    name: "AdminStaff",
    title: "Staff",
    component: StaffListScreen,
    menu: { group: "Your school", icon: "id-card-outline", description: "Invitations and admins" },
  },
  {
    name: "AdminSchool",
    title: "School",
    component: SchoolScreen,
    menu: {
      group: "Your school",
      icon: "school-outline",
      description: "Name, time zone and mail to families",
    },
  },
  { name: "AdminStaffForm", title: "Member of staff", component: StaffFormScreen },
  { name: "AdminClassForm", title: "Class details", component: ClassFormScreen },
  { name: "AdminClass", title: "Class", component: ClassOverviewScreen },
  { name: "AdminAssignmentForm", title: "Link a teacher", component: AssignmentFormScreen },
  { name: "AdminTimetable", title: "Timetable", component: TimetableScreen },
  { name: "AdminPeriodForm", title: "Period", component: PeriodFormScreen },
  { name: "AdminStudentForm", title: "Student details", component: StudentFormScreen },
  { name: "AdminStudent", title: "Student", component: StudentOverviewScreen },
  { name: "AdminMembershipForm", title: "Move or leave", component: MembershipFormScreen },
  { name: "AdminGuardianForm", title: "Guardian", component: GuardianFormScreen },
];
