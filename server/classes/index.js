import { registerClassRoutes } from "./routes.js";

export const classesFeature = { routes: [registerClassRoutes] };
