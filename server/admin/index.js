import { assignmentResource } from "./assignments.js";
import { classResource } from "./classes.js";
import { guardianResource } from "./guardians.js";
import { registerInvitationRoutes } from "./invitationRoutes.js";
import { periodResource } from "./periods.js";
import { registerResourceRoutes } from "./resourceRoutes.js";
import { registerSchoolRoutes } from "./schoolRoutes.js";
import { staffResource } from "./staff.js";
import { studentResource } from "./students.js";

const RESOURCES = [
  staffResource,
  classResource,
  assignmentResource,
  periodResource,
  studentResource,
  guardianResource,
];

function registerRosterRoutes(app, { db }) {
  for (const resource of RESOURCES) registerResourceRoutes(app, db, resource);
}

export const adminFeature = {
  routes: [registerRosterRoutes, registerSchoolRoutes, registerInvitationRoutes],
};
