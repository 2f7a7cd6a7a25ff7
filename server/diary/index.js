import { registerParentDiaryRoutes } from "./parentRoutes.js";
import { registerDiaryRoutes } from "./routes.js";

export const diaryFeature = { routes: [registerDiaryRoutes, registerParentDiaryRoutes] };
