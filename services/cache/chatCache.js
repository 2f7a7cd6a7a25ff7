import { replaceEqualDeep } from "@tanstack/react-query";
import { ENDPOINTS } from "@/config/endpoints";
import { getLaterStatus } from "@/rules/chat";
import { defineQuery, THREADS_QUERY } from "@/services/cache/queries";
import { createEmitter } from "@/utils/createEmitter";

/** The union of two message lists, newest first, cut at the first gap in `seq` so that paging refills it. */
function mergeMessages(knownMessages, newMessages) {
  const messagesBySeq = new Map(knownMessages.map((message) => [message.seq, message]));
  for (const message of newMessages) {
    const knownMessage = messagesBySeq.get(message.seq);
    const status = getLaterStatus(knownMessage?.status, message.status);
    messagesBySeq.set(message.seq, replaceEqualDeep(knownMessage, { ...message, status }));
  }
  const messages = [...messagesBySeq.values()].sort((first, second) => second.seq - first.seq);
  return { messages: messages.filter((message, index) => message.seq === messages[0].seq - index) };
}

function raiseStatus({ messages }, { seq, status }) {
  const isRaised = (message) =>
    message.sender_role === "staff" &&
    message.seq <= seq &&
    getLaterStatus(message.status, status) !== message.status;
  return {
    messages: messages.map((message) => (isRaised(message) ? { ...message, status } : message)),
  };
}

/** The thread list led by the thread of `message`, or undefined if the list already has that message. */
function addLastMessage(page, message) {
  const thread = page?.items.find(({ id }) => id === message.thread_id);
  if (!thread || thread.last_seq >= message.seq) return undefined;
  const { seq, created_at: createdAt, sender_role, text } = message;
  const updatedThread = {
    ...thread,
    last_seq: seq,
    last_message_at: createdAt,
    last_message: { sender_role, text },
  };
  return { ...page, items: [updatedThread, ...page.items.filter((other) => other !== thread)] };
}

/** Threads and their messages. A thread's data is `{ messages }`: an unbroken run, newest first. */
export function createChatCache({ api, cache }) {
  const { queryClient } = cache;
  const { subscribe, emit } = createEmitter();
  let lastAddedMessageId = null;

  function getMessagesQuery(threadId) {
    const query = defineQuery(ENDPOINTS.messages(threadId), { topics: ["messages", threadId] });
    async function fetchLatestMessages() {
      const { items } = await api.get(ENDPOINTS.messages(threadId));
      emit("fetched", items);
      const merged = mergeMessages(queryClient.getQueryData(query.queryKey)?.messages ?? [], items);
      // A status covers all earlier messages, including those older than this page.
      const oldestOwnMessage = items.filter((message) => message.sender_role === "staff").pop();
      return oldestOwnMessage ? raiseStatus(merged, oldestOwnMessage) : merged;
    }
    // Structural sharing compares by index, so one new message would copy and redraw all the others.
    return { ...query, queryFn: fetchLatestMessages, structuralSharing: false };
  }

  return {
    getMessagesQuery,
    onMessagesFetched: (handler) => subscribe("fetched", handler),

    async openThread(guardianId) {
      const knownThread = (await cache.read(THREADS_QUERY))?.items.find(
        (thread) => thread.guardian_id === guardianId,
      );
      if (knownThread) return knownThread;

      const thread = await api.post(ENDPOINTS.threads, { guardian_id: guardianId });
      await cache.write(
        THREADS_QUERY,
        (page) =>
          page && { ...page, items: [thread, ...page.items.filter(({ id }) => id !== thread.id)] },
      );
      return thread;
    },

    async addMessage(message) {
      let isContiguous = false;
      await cache.write(getMessagesQuery(message.thread_id), ({ messages } = { messages: [] }) => {
        isContiguous = message.seq <= (messages[0]?.seq ?? 0) + 1;
        return mergeMessages(messages, [message]);
      });
      // A sent message arrives twice, as its ack and as message.new. One refetch covers both.
      if (message.id === lastAddedMessageId) return;
      lastAddedMessageId = message.id;
      if (message.sender_role === "staff")
        await cache.write(THREADS_QUERY, (page) => addLastMessage(page, message));
      cache.invalidateTopics(isContiguous ? ["threads"] : ["threads", message.thread_id]);
    },

    async applyStatus(statusFrame) {
      const query = getMessagesQuery(statusFrame.thread_id);
      await cache.write(query, (data) => data && raiseStatus(data, statusFrame));
      const newestSeq = queryClient.getQueryData(query.queryKey)?.messages[0]?.seq ?? 0;
      if (newestSeq < statusFrame.seq) cache.invalidateTopics([statusFrame.thread_id]);
    },

    async loadOlderMessages(threadId, beforeSeq) {
      const { items } = await api.get(ENDPOINTS.messages(threadId), { before_seq: beforeSeq });
      await cache.write(
        getMessagesQuery(threadId),
        (data) => data && mergeMessages(data.messages, items),
      );
    },

    async markRead(threadId, seq) {
      await api.post(ENDPOINTS.markMessages(threadId), { seq, status: "read" });
      cache.invalidateTopics(["threads"]);
    },

    /** Downloads the thread's new messages, and only then reports them delivered. */
    async markDelivered(thread) {
      const query = getMessagesQuery(thread.id);
      if ((await cache.read(query))?.messages[0]?.seq !== thread.last_seq) {
        const data = await query.queryFn();
        await cache.write(query, (current) =>
          mergeMessages(current?.messages ?? [], data.messages),
        );
      }
      await api.post(ENDPOINTS.markMessages(thread.id), {
        seq: thread.last_seq,
        status: "delivered",
      });
    },
  };
}
