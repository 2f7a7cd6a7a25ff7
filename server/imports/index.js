import { deleteExpiredImports } from "./previews.js";
import { registerImportRoutes } from "./routes.js";

export const importsFeature = {
  routes: [registerImportRoutes],
  jobs: { delete_expired_imports: deleteExpiredImports },
  schedules: { delete_expired_imports: "*/15 * * * *" },
};
