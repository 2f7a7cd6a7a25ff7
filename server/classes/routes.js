import { getStaffScope, requireClassAccess } from "../access/policy.js";
import { toSinglePage } from "../http/pagination.js";
import { idParamsSchema } from "../http/requestSchemas.js";
import { definePage } from "../http/responseSchemas.js";
import {
  assignedClassResponse,
  buildAssignedClassesSql,
  toAssignedClasses,
} from "./assignedClasses.js";
import { childResponse, listChildren } from "./children.js";
import { getRoster, rosterResponse } from "./roster.js";

export function registerClassRoutes(app, { db }) {
  app.get("/me/classes", {
    access: "staff",
    schema: {
      summary: "List the teacher's classes with their own periods",
      response: { 200: definePage(assignedClassResponse) },
    },
    handler: async ({ actor }) =>
      toSinglePage(
        toAssignedClasses(actor, await db.queryRows(buildAssignedClassesSql(getStaffScope(actor)))),
      ),
  });

  app.get("/classes/:id/roster", {
    access: "staff",
    schema: {
      summary: "Get a class's dated roster and its guardians' contacts",
      params: idParamsSchema,
      response: { 200: rosterResponse },
    },
    async handler({ actor, params }) {
      await requireClassAccess(db, actor, params.id);
      return getRoster(db, actor, params.id);
    },
  });

  app.get("/parent/children", {
    access: "parent",
    schema: {
      summary: "List the parent's children and their teachers",
      response: { 200: definePage(childResponse) },
    },
    handler: async ({ actor }) => toSinglePage(await listChildren(db, actor)),
  });
}
