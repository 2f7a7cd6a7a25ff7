import * as v from "valibot";
import { sendFrame } from "./connectionRegistry.js";
import { handleAccessChange, handleDataChange } from "./eventHandlers.js";

export const realtimeFeature = {
  events: { "access.changed": handleAccessChange, "data.changed": handleDataChange },
  frames: {
    ping: {
      schema: v.object({}),
      handle: (context, connection) => sendFrame(connection, { type: "pong" }),
    },
  },
};
