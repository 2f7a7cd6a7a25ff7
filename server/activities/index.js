import { registerActivityRoutes } from "./routes.js";

export const activitiesFeature = { routes: [registerActivityRoutes] };
