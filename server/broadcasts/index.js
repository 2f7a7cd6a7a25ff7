import { deliverBroadcast } from "./deliverBroadcast.js";
import { registerBroadcastRoutes } from "./routes.js";

export const broadcastsFeature = {
  routes: [registerBroadcastRoutes],
  events: { "broadcast.sent": deliverBroadcast },
};
