import { toSchoolDate } from "@/rules/schoolTime";
import { observeQuery } from "@/services/cache/observeQuery";
import { HOME_QUERY, PROFILE_QUERY, THREADS_QUERY } from "@/services/cache/queries";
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
  broadcastReads,
  alerts,
  connectivity,
  clock,
  appState,
}) {
  let lastCatchUpAt = clock.now();

  function hasDateChanged() {
    const utcOffsets = cache.queryClient.getQueryData(PROFILE_QUERY.queryKey).school.utc_offsets;
    return toSchoolDate(utcOffsets, clock.now()) !== toSchoolDate(utcOffsets, lastCatchUpAt);
  }

  function sendQueuedWork() {
    outbox.flush();
    broadcastReads.flush();
  }

  function catchUp() {
    lastCatchUpAt = clock.now();
    sendQueuedWork();
    cache.invalidateAll();
  }

  function reconnect() {
    socket.ensureConnected();
    catchUp();
  }

  function pollIfNeeded() {
    if (connectivity.isOffline() || !appState.getState().isActive) return;
    if (hasDateChanged()) catchUp();
    else if (!socket.isReady()) cache.invalidateTopics(POLLED_TOPICS);
  }

  function acknowledgeDelivery({ items }) {
    const undeliveredThreads = items.filter(
      (thread) => thread.unread_count > 0 && thread.delivered_seq < thread.last_seq,
    );
    for (const thread of undeliveredThreads) chatCache.markDelivered(thread).catch(ignoreError);
  }

  /** Whether an item arrived while the app was in use, with no socket to announce it. */
  const isUnannounced = (sentAt) => !socket.isReady() && new Date(sentAt) > lastCatchUpAt;

  function alertPolledMessages(messages) {
    messages
      .filter((message) => message.status !== "read" && isUnannounced(message.created_at))
      .reverse()
      .forEach(alerts.handleMessage);
  }

  function alertPolledBroadcasts({ broadcasts }) {
    broadcasts
      .filter((broadcast) => !broadcast.read_at && isUnannounced(broadcast.sent_at))
      .reverse()
      .forEach(alerts.handleBroadcast);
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
    chatCache.onMessagesFetched(alertPolledMessages),
    observeQuery(cache.queryClient, HOME_QUERY, alertPolledBroadcasts),
  ];
  socket.ensureConnected();
  sendQueuedWork();

  return function stopLiveUpdates() {
    clearInterval(pollTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
