export const RECORD_LINKS = {
  AdminVacancies: "vacancies",
  AdminAuditLog: "audit-log",
  AdminLeavers: "leavers",
  AdminLeaver: "leaver/:studentId",
  AdminErasure: "leaver/:studentId/erase",
  AdminYearEnd: "year-end",
  AdminArchivedClasses: "archived-classes",
  AdminArchivedClass: "archived-class/:classId",
};
