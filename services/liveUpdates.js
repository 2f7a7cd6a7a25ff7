import { toSchoolDate } from "@/rules/schoolTime";
import { observeQuery } from "@/services/cache/observeQuery";
import { PROFILE_QUERY, THREADS_QUERY } from "@/services/cache/queries";
import { ignoreError } from "@/services/errors";

const POLL_INTERVAL_MS = 10000;

// Rosters change rarely, and refetching every class's on each poll would burden a weak network.
const POLLED_TOPICS = ["threads", "messages", "broadcasts", "diary", "activities", "attendance"];

/** Applies socket events to the cache, and catches up whenever some may have been missed. Returns a stop function. */
export function startLiveUpdates({
  socket,
  cache,
  chatCache,
  outbox,
  alerts,
  connectivity,
  clock,
  appState,
}) {
  const getToday = () =>
    toSchoolDate(
      cache.queryClient.getQueryData(PROFILE_QUERY.queryKey).school.utc_offsets,
      clock.now(),
    );
  let lastCatchUpDate = getToday();

  function catchUp() {
    lastCatchUpDate = getToday();
    outbox.flush();
    cache.invalidateAll();
  }

  function reconnect() {
    socket.ensureConnected();
    catchUp();
  }

  function pollIfNeeded() {
    if (connectivity.isOffline() || !appState.getState().isActive) return;
    if (getToday() !== lastCatchUpDate) catchUp();
    else if (!socket.isReady()) cache.invalidateTopics(POLLED_TOPICS);
  }

  function acknowledgeDelivery({ items }) {
    const undeliveredThreads = items.filter(
      (thread) => thread.unread_count > 0 && thread.delivered_seq < thread.last_seq,
    );
    for (const thread of undeliveredThreads) chatCache.markDelivered(thread).catch(ignoreError);
  }

  const pollTimer = setInterval(pollIfNeeded, POLL_INTERVAL_MS);
  const subscriptions = [
    socket.subscribe("ready", catchUp),
    socket.subscribe("closed", () => connectivity.isOffline() || connectivity.probe()),
    socket.subscribe("data.changed", ({ topics }) => cache.invalidateTopics(topics)),
    socket.subscribe("message.status", chatCache.applyStatus),
    socket.subscribe("message.new", ({ message }) => {
      chatCache.addMessage(message);
      alerts.handleMessage(message);
    }),
    socket.subscribe("broadcast.new", ({ broadcast }) => {
      cache.invalidateTopics(["broadcasts"]);
      alerts.handleBroadcast(broadcast);
    }),
    connectivity.onReconnect(reconnect),
    appState.subscribe(({ isActive }) => isActive && reconnect()),
    observeQuery(cache.queryClient, THREADS_QUERY, acknowledgeDelivery),
  ];
  socket.ensureConnected();
  outbox.flush();

  return function stopLiveUpdates() {
    clearInterval(pollTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
