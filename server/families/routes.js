import { requireClassAccess } from "../access/policy.js";
import { idParamsSchema } from "../http/requestSchemas.js";
import { getClassFamilies, getStudentFamily } from "./involvement.js";
import {
  classFamiliesResponse,
  studentFamilyResponse,
  unreachableGuardiansResponse,
} from "./responses.js";
import { listUnreachableGuardians, unreachableQuerySchema } from "./unreachableGuardians.js";

export function registerFamilyRoutes(app, { db }) {
  app.get("/classes/:id/families", {
    access: "staff",
    schema: {
      summary:
        "Get a class's share seen by week and each family's involvement, least reached first",
      params: idParamsSchema,
      response: { 200: classFamiliesResponse },
    },
    async handler({ actor, params }) {
      await requireClassAccess(db, actor, params.id);
      return getClassFamilies(db, actor, params.id);
    },
  });

  app.get("/students/:id/family", {
    access: "staff",
    schema: {
      summary: "Get a student's guardians, recent attendance and involvement",
      params: idParamsSchema,
      response: { 200: studentFamilyResponse },
    },
    handler: ({ actor, params }) => getStudentFamily(db, actor, params.id),
  });

  app.get("/admin/unreachable-guardians", {
    access: "admin",
    schema: {
      summary: "List the guardians whom mail does not reach, and the students who have none",
      querystring: unreachableQuerySchema,
      response: { 200: unreachableGuardiansResponse },
    },
    handler: ({ actor, query }) => listUnreachableGuardians(db, actor, query),
  });
}
