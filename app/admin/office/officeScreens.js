import { AbsenceNoticesScreen } from "@/app/admin/office/AbsenceNoticesScreen";
import { CalendarScreen } from "@/app/admin/office/CalendarScreen";
import { ClosureFormScreen } from "@/app/admin/office/ClosureFormScreen";
import { CoverFormScreen } from "@/app/admin/office/CoverFormScreen";
import { CoverListScreen } from "@/app/admin/office/CoverListScreen";
import { TodayScreen } from "@/app/admin/office/TodayScreen";
import { UnreachableGuardiansScreen } from "@/app/admin/office/UnreachableGuardiansScreen";
import { REPORT_SCREENS } from "@/app/reports/reportScreens";

// The admin stack has its own copy of these routes, so that they open beside its menu.
const [REPORT_SCREEN, ...REPORT_DETAIL_SCREENS] = REPORT_SCREENS;

const createMenuItem = (icon, description) => ({ group: "Office", icon, description });

export const OFFICE_SCREENS = [
  {
    name: "AdminToday",
    title: "Today",
    component: TodayScreen,
    menu: createMenuItem("today-outline", "Missing registers and absences"),
  },
  {
    name: "AdminCover",
    title: "Cover",
    component: CoverListScreen,
    menu: createMenuItem("swap-horizontal-outline", "Substitutes for teachers who are away"),
  },
  {
    ...REPORT_SCREEN,
    menu: createMenuItem("bar-chart-outline", "Attendance by class and student"),
  },
  {
    name: "AdminUnreachableGuardians",
    title: "Cannot be reached",
    component: UnreachableGuardiansScreen,
    menu: createMenuItem("mail-unread-outline", "Guardians that mail does not reach"),
  },
  {
    name: "AdminAbsenceNotices",
    title: "Absence notices",
    component: AbsenceNoticesScreen,
    menu: createMenuItem("notifications-outline", "Tell guardians of an absence"),
  },
  {
    name: "AdminCalendar",
    title: "School days",
    component: CalendarScreen,
    menu: createMenuItem("calendar-outline", "The school week and holidays"),
  },
  { name: "AdminCoverForm", title: "Cover details", component: CoverFormScreen },
  { name: "AdminClosureForm", title: "Closed days", component: ClosureFormScreen },
  ...REPORT_DETAIL_SCREENS,
];
