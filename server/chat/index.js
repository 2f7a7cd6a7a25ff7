import { deliverMessages, deliverStatus } from "./deliverEvents.js";
import { chatFrames } from "./frames.js";
import { registerChatRoutes } from "./routes.js";

export const chatFeature = {
  routes: [registerChatRoutes],
  frames: chatFrames,
  events: { "messages.stored": deliverMessages, "messages.marked": deliverStatus },
};
