import { deliverNotifications } from "./deliverNotifications.js";
import { registerNotificationRoutes } from "./routes.js";
import { retryPush } from "./sendPushes.js";

export const notificationsFeature = {
  routes: [registerNotificationRoutes],
  jobs: { deliver_notifications: deliverNotifications, retry_push: retryPush },
};
