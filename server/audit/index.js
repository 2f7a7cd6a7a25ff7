import { registerAuditRoutes } from "./routes.js";

export const auditFeature = { routes: [registerAuditRoutes] };
