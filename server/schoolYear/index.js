import { registerArchiveRoutes } from "./archiveRoutes.js";
import { registerVacancyRoutes } from "./vacancyRoutes.js";
import { registerYearEndRoutes } from "./yearEndRoutes.js";

export const schoolYearFeature = {
  routes: [registerArchiveRoutes, registerVacancyRoutes, registerYearEndRoutes],
};
