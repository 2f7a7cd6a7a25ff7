import { ENDPOINTS } from "@/config/endpoints";
import { HOME_QUERY } from "@/services/cache/queries";
import { isTransientError } from "@/services/errors";

/** The preference that lists opened broadcasts until the server has recorded them as read. */
export const PENDING_READS_KEY = "pendingBroadcastReads";

const decrementUnreadCount = (home) =>
  home && { ...home, unread_broadcast_count: Math.max(home.unread_broadcast_count - 1, 0) };

export function createBroadcastReads({ api, cache, preferences }) {
  const listPendingIds = () => preferences.get(PENDING_READS_KEY) ?? [];

  async function reportRead(broadcastId) {
    await api.post(ENDPOINTS.broadcastRead(broadcastId)).catch((error) => {
      if (isTransientError(error)) throw error;
    });
    await cache.invalidateTopics(["broadcasts"]);
    const remainingIds = listPendingIds().filter((id) => id !== broadcastId);
    await preferences.set(PENDING_READS_KEY, remainingIds);
  }

  async function markRead(broadcastId) {
    if (listPendingIds().includes(broadcastId)) return;
    await Promise.allSettled([
      preferences.set(PENDING_READS_KEY, [...listPendingIds(), broadcastId]),
      cache.write(HOME_QUERY, decrementUnreadCount),
    ]);
    await flush();
  }

  function flush() {
    return Promise.allSettled(listPendingIds().map(reportRead));
  }

  return { markRead, flush };
}
