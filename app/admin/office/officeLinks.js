import { toLinkingScreens } from "@/app/navigation/StackContainer";
import { REPORT_SCREENS } from "@/app/reports/reportScreens";

export const OFFICE_LINKS = {
  AdminToday: "today",
  AdminCover: "cover",
  AdminCoverForm: "cover/edit/:id?",
  AdminCalendar: "school-days",
  AdminClosureForm: "school-days/closed/:id?",
  AdminAbsenceNotices: "absence-notices",
  AdminUnreachableGuardians: "unreachable",
  ...toLinkingScreens(REPORT_SCREENS),
};
