import { registerResourceRoutes } from "../admin/resourceRoutes.js";
import { SYNC_NOTICES_JOB } from "./absenceNoticeJobs.js";
import { registerAbsenceNoticeRoutes } from "./absenceNoticeRoutes.js";
import { syncAbsenceNotices } from "./absenceNotices.js";
import { closureResource } from "./closures.js";
import { coverResource } from "./cover.js";
import { registerTodayRoute } from "./todayRoute.js";

function registerOfficeResources(app, { db }) {
  registerResourceRoutes(app, db, coverResource);
  registerResourceRoutes(app, db, closureResource);
}

export const officeFeature = {
  routes: [registerOfficeResources, registerTodayRoute, registerAbsenceNoticeRoutes],
  jobs: { [SYNC_NOTICES_JOB]: syncAbsenceNotices },
};
