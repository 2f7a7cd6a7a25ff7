import { registerReportRoutes } from "./routes.js";

export const reportsFeature = { routes: [registerReportRoutes] };
