export const OFFICE_ENDPOINTS = {
  today: "/admin/today",
  cover: "/admin/cover",
  closedDays: "/admin/closed-days",
  absenceNoticeDecision: (decision) => `/admin/absence-notices/${decision}`,
  report: "/reports/attendance",
  reportCsv: (kind) => `/reports/attendance/${kind}.csv`,
  reportRegisters: "/reports/registers",
  registerHistory: (registerId) => `/reports/registers/${registerId}`,
};
