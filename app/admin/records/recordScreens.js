import { ArchivedClassListScreen } from "@/app/admin/records/ArchivedClassListScreen";
import { ArchivedClassScreen } from "@/app/admin/records/ArchivedClassScreen";
import { AuditLogScreen } from "@/app/admin/records/AuditLogScreen";
import { ErasureScreen } from "@/app/admin/records/ErasureScreen";
import { LeaverListScreen } from "@/app/admin/records/LeaverListScreen";
import { LeaverScreen } from "@/app/admin/records/LeaverScreen";
import { VacanciesScreen } from "@/app/admin/records/VacanciesScreen";
import { YearEndScreen } from "@/app/admin/records/YearEndScreen";

export const RECORD_SCREENS = [
  {
    name: "AdminVacancies",
    title: "Needs a teacher",
    component: VacanciesScreen,
    menu: {
      group: "Office",
      icon: "person-add-outline",
      description: "Classes and periods to fill",
    },
  },
  {
    name: "AdminAuditLog",
    title: "Audit log",
    component: AuditLogScreen,
    menu: {
      group: "Records",
      icon: "shield-checkmark-outline",
      description: "Who changed, exported or read what",
    },
  },
  {
    name: "AdminLeavers",
    title: "Leavers",
    component: LeaverListScreen,
    menu: { group: "Records", icon: "exit-outline", description: "Export or erase their records" },
  },
  {
    name: "AdminArchivedClasses",
    title: "Archived classes",
    component: ArchivedClassListScreen,
    menu: {
      group: "Records",
      icon: "archive-outline",
      description: "Earlier years' diaries and photos",
    },
  },
  {
    name: "AdminYearEnd",
    title: "Year end",
    component: YearEndScreen,
    menu: { group: "Records", icon: "flag-outline", description: "Move every class up a year" },
  },
  { name: "AdminLeaver", title: "Leaver", component: LeaverScreen },
  { name: "AdminErasure", title: "Erase records", component: ErasureScreen },
  { name: "AdminArchivedClass", title: "Archived class", component: ArchivedClassScreen },
];
