import { registerFamilyRoutes } from "./routes.js";

export const familiesFeature = { routes: [registerFamilyRoutes] };
