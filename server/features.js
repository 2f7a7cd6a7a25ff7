import { accountsFeature } from "./accounts/index.js";
import { activitiesFeature } from "./activities/index.js";
import { adminFeature } from "./admin/index.js";
import { attendanceFeature } from "./attendance/index.js";
import { auditFeature } from "./audit/index.js";
import { broadcastsFeature } from "./broadcasts/index.js";
import { chatFeature } from "./chat/index.js";
import { classesFeature } from "./classes/index.js";
import { diaryFeature } from "./diary/index.js";
import { familiesFeature } from "./families/index.js";
import { familyMailFeature } from "./familyMail/index.js";
import { homeFeature } from "./home/index.js";
import { importsFeature } from "./imports/index.js";
import { notificationsFeature } from "./notifications/index.js";
import { officeFeature } from "./office/index.js";
import { photosFeature } from "./photos/index.js";
import { realtimeFeature } from "./realtime/index.js";
import { reportsFeature } from "./reports/index.js";
import { safeguardingFeature } from "./safeguarding/index.js";
import { schoolYearFeature } from "./schoolYear/index.js";

/**
 * A feature may define:
 * - routes: functions `(app, context)` that add HTTP routes
 * - frames: `{ [type]: { schema, handle(context, connection, frame) } }` for frames from sockets
 * - events: `{ [type]: (context, payload) }`, run in every process after publishEvent commits
 * - jobs: `{ [name]: (context, payload) }`, run at least once after enqueueJob commits
 * - schedules: `{ [jobName]: cronPattern }`
 */
export const FEATURES = [
  accountsFeature,
  activitiesFeature,
  adminFeature,
  attendanceFeature,
  auditFeature,
  broadcastsFeature,
  chatFeature,
  classesFeature,
  diaryFeature,
  familiesFeature,
  familyMailFeature,
  homeFeature,
  importsFeature,
  notificationsFeature,
  officeFeature,
  photosFeature,
  realtimeFeature,
  reportsFeature,
  safeguardingFeature,
  schoolYearFeature,
];
