import { ENDPOINTS } from "@/config/endpoints";
import { MESSAGE_EXPIRY_MS } from "@/rules/retries";
import { ApiError, ignoreError } from "@/services/errors";

const ACK_TIMEOUT_MS = 10000;

/** Resolves to the acknowledged message, or to null if the socket closes or times out first. */
function sendOverSocket(socket, input) {
  const subscriptions = [];
  const answer = new Promise((resolve, reject) => {
    const subscribeToAnswer = (frameType, handler) =>
      socket.subscribe(
        frameType,
        ({ type, ...frame }) => frame.client_id === input.client_id && handler(frame),
      );
    const timer = setTimeout(() => resolve(null), ACK_TIMEOUT_MS);
    subscriptions.push(
      () => clearTimeout(timer),
      subscribeToAnswer("message.ack", (ack) =>
        resolve({ ...input, ...ack, sender_role: "staff" }),
      ),
      subscribeToAnswer("error", (error) => reject(new ApiError(error.status, error))),
      socket.subscribe("closed", () => resolve(null)),
    );
    socket.send({ type: "message.send", ...input });
  });
  return answer.finally(() => subscriptions.forEach((unsubscribe) => unsubscribe()));
}

/** Sends chat messages through the outbox. An item's id is its client_id. */
export function createMessageQueue({ api, socket, outbox, chatCache, photos, createId }) {
  /** Resolves to null for a message that was discarded meanwhile, as during its photo's upload. */
  async function deliverMessage(input) {
    if (!(await outbox.read(input.client_id))) return null;
    // A repeated photo message may be stored under an earlier upload's key, which only HTTP returns.
    const acknowledged =
      socket.isReady() && !input.photo_key ? await sendOverSocket(socket, input) : null;
    return acknowledged ?? api.post(ENDPOINTS.messages(input.thread_id), input);
  }

  async function sendItem({ id, payload }) {
    const thread = await chatCache.openThread(payload.guardianId);
    const message = await photos.submitWithPhotos(payload.photos, ([photoKey = null]) =>
      deliverMessage({
        client_id: id,
        thread_id: thread.id,
        text: payload.text,
        photo_key: photoKey,
      }),
    );
    if (message) await chatCache.addMessage(message);
    await outbox.remove(id);
  }

  // A message whose ack was lost can expire although the server has it.
  chatCache.onMessagesFetched((messages) => {
    for (const { client_id: clientId } of messages) {
      if (outbox.store.getState()[clientId]?.state === "failed")
        outbox.remove(clientId).catch(ignoreError);
    }
  });

  outbox.registerSender("message", {
    send: sendItem,
    expiryMs: MESSAGE_EXPIRY_MS,
    release: ({ payload }) => photos.removePhotos(payload.photos),
  });

  /** `payload` is `{ guardianId, title, text, photos }`. Resolves once the message is stored on the device. */
  function sendMessage(payload) {
    return outbox.enqueue(createId(), () => ({
      kind: "message",
      queueKey: `chat:${payload.guardianId}`,
      payload,
    }));
  }

  return { sendMessage };
}
