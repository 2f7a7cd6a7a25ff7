import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useServices } from "@/contexts/ServicesContext";
import { useSession } from "@/contexts/SessionContext";
import { useContacts } from "@/hooks/chat/useContacts";
import { useAction } from "@/hooks/useAction";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useOutboxItems } from "@/hooks/useStoredRecords";
import { THREADS_QUERY } from "@/services/cache/queries";
import { ignoreError } from "@/services/errors";

const NO_MESSAGES = [];

function toQueuedMessage(queuedItem) {
  const { id, state, queuedAt, payload } = queuedItem;
  return {
    client_id: id,
    sender_role: "staff",
    text: payload.text,
    status: state,
    created_at: queuedAt,
    queuedItem,
  };
}

/** Marks the thread read up to `seq` while it is on screen with the app in front. */
function useMarkRead(threadId, seq) {
  const { chatCache } = useSession();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const isActive = useStore(useServices().device.appState, (state) => state.isActive);

  useEffect(() => {
    if (seq && isFocused && isActive && !isOffline)
      chatCache.markRead(threadId, seq).catch(ignoreError);
  }, [chatCache, threadId, seq, isFocused, isActive, isOffline]);
}

/** The chat with a guardian. The server has no thread for it until the first message is sent. */
export function useThread(guardianId) {
  const { chatCache } = useSession();
  const threadsQuery = useQuery(THREADS_QUERY);
  const contacts = useContacts();
  const queuedItems = useOutboxItems((item) => item.payload.guardianId === guardianId);
  const thread = threadsQuery.data?.items.find((candidate) => candidate.guardian_id === guardianId);
  const messagesQuery = useQuery({
    ...chatCache.getMessagesQuery(thread?.id),
    enabled: Boolean(thread),
  });
  const storedMessages = messagesQuery.data?.messages ?? NO_MESSAGES;

  const messages = useMemo(() => {
    const unstoredItems = queuedItems.filter(
      (item) => !storedMessages.some((message) => message.client_id === item.id),
    );
    return [...unstoredItems.reverse().map(toQueuedMessage), ...storedMessages];
  }, [queuedItems, storedMessages]);

  const newestParentMessage = storedMessages.find((message) => message.sender_role === "parent");
  useMarkRead(thread?.id, newestParentMessage?.status === "read" ? null : newestParentMessage?.seq);

  const oldestSeq = storedMessages[storedMessages.length - 1]?.seq;
  const olderPage = useAction(() => chatCache.loadOlderMessages(thread.id, oldestSeq));

  return {
    contact: thread ?? contacts.get(guardianId),
    query: thread ? messagesQuery : threadsQuery,
    messages,
    olderPage: oldestSeq > 1 ? olderPage : null,
    isHistoryMissing: thread?.last_seq > 0 && !messagesQuery.data && messagesQuery.isFetched,
  };
}
