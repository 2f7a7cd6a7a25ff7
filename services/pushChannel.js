import { ENDPOINTS } from "@/config/endpoints";
import { ignoreError } from "@/services/errors";

/**
 * The interface that an entry point may hand in, as `createPushChannel({ api, socket })`:
 *
 *   PushChannel {
 *     register(): Promise<token>
 *     onReceive(handler): unsubscribe
 *   }
 *
 * `handler` receives `{ kind, item_id, class_id, thread_id, guardian_id, title, body }`.
 * Returns a function that disconnects the channel.
 */
export function connectPushChannel(pushChannel, { api, connectivity, onPush }) {
  let isRegistered = false;

  async function registerToken() {
    if (isRegistered) return;
    await api.put(ENDPOINTS.pushToken, { token: await pushChannel.register() });
    isRegistered = true;
  }

  const tryToRegister = () => registerToken().catch(ignoreError);
  const subscriptions = [pushChannel.onReceive(onPush), connectivity.onReconnect(tryToRegister)];
  tryToRegister();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
