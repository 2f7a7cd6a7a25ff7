import { deliverNotifications } from "./deliverNotifications.js";
import { registerNotificationRoutes } from "./routes.js";

export const notificationsFeature = {
  routes: [registerNotificationRoutes],
  jobs: { deliver_notifications: deliverNotifications },
};
