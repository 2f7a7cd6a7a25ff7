import { messageFrameSchema, messageMarkSchema } from "@chalkpost/rules/chat.js";
import { idSchema } from "@chalkpost/rules/fields.js";
import * as v from "valibot";
import { sendFrame } from "../realtime/connectionRegistry.js";
import { markMessages } from "./messages.js";

export const chatFrames = {
  "message.send": {
    schema: messageFrameSchema,
    async handle({ sendMessage }, connection, frame) {
      const { client_id, id, status, thread_id, seq, sender_id, created_at } = await sendMessage(
        connection.actor,
        frame,
      );
      sendFrame(connection, {
        type: "message.ack",
        client_id,
        id,
        status,
        thread_id,
        seq,
        sender_id,
        created_at,
      });
    },
  },
  "message.mark": {
    schema: v.object({ ...messageMarkSchema.entries, thread_id: idSchema }),
    handle({ db, clock }, connection, frame) {
      const actor = { ...connection.actor, now: clock.now() };
      return markMessages(db, actor, frame.thread_id, frame);
    },
  },
};
