import { registerHomeRoutes } from "./routes.js";

export const homeFeature = { routes: [registerHomeRoutes] };
