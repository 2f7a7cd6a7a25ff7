import { deleteUnattachedUploads } from "./deleteUnattachedUploads.js";
import { registerPhotoRoutes } from "./routes.js";

export const photosFeature = {
  routes: [registerPhotoRoutes],
  jobs: { delete_unattached_uploads: deleteUnattachedUploads },
  schedules: { delete_unattached_uploads: "23 2 * * *" },
};
