import { shouldAlert } from "@/rules/notifications";
import { PROFILE_QUERY, THREADS_QUERY } from "@/services/cache/queries";
import { createEmitter } from "@/utils/createEmitter";

/** Turns socket events and pushes into at most one alert per item, shaped like a push. */
export function createAlerts({ cache, clock }) {
  const { subscribe, emit } = createEmitter();
  const alertedItemIds = new Set();

  const getProfile = () => cache.queryClient.getQueryData(PROFILE_QUERY.queryKey);

  function handlePush(push) {
    if (alertedItemIds.has(push.item_id)) return;
    alertedItemIds.add(push.item_id);
    const { notifications, school } = getProfile();
    if (shouldAlert(push, notifications, school.utc_offsets, clock.now())) emit("alert", push);
  }

  async function findThread(threadId) {
    const findInCache = async () =>
      (await cache.read(THREADS_QUERY))?.items.find(({ id }) => id === threadId);
    return (await findInCache()) ?? cache.invalidateTopics(["threads"]).then(findInCache);
  }

  return {
    handlePush,
    onAlert: (handler) => subscribe("alert", handler),

    handleBroadcast({ id, author_id: authorId, class_id, title, body }) {
      if (authorId !== getProfile().user.id)
        handlePush({ kind: "broadcast", item_id: id, class_id, title, body });
    },

    async handleMessage(message) {
      const thread = message.sender_role === "parent" && (await findThread(message.thread_id));
      if (!thread) return;
      handlePush({
        kind: "message",
        item_id: message.id,
        guardian_id: thread.guardian_id,
        title: thread.guardian_name,
        body: message.text ?? "Photo",
      });
    },
  };
}
