import { deleteErasedPhotos, eraseUnusedAccounts } from "./eraseStudent.js";
import { registerSafeguardingRoutes } from "./routes.js";

export const safeguardingFeature = {
  routes: [registerSafeguardingRoutes],
  jobs: { delete_erased_photos: deleteErasedPhotos, erase_unused_accounts: eraseUnusedAccounts },
};
