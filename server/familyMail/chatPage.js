import { randomUUID } from "node:crypto";
import { buildMessageVisibilitySql } from "../access/messagePolicy.js";
import { markMessages } from "../chat/messages.js";
import { sql } from "../database/sql.js";
import { NotFoundError } from "../http/errors.js";
import { formatInstant } from "./formatTimes.js";
import { renderTypedText } from "./typedText.js";

// With the layout, this keeps a page under 30 kB.
const MAX_PAGE_MESSAGE_BYTES = 14000;
const MESSAGE_MARKUP_BYTES = 450;

function estimateMessageBytes({ text }) {
  return MESSAGE_MARKUP_BYTES + Buffer.byteLength(renderTypedText(text ?? ""));
}

function splitIntoPages(messages) {
  const pages = [];
  let remainingBytes = 0;
  for (const message of messages) {
    const byteCount = estimateMessageBytes(message);
    if (byteCount > remainingBytes) {
      pages.push([]);
      remainingBytes = MAX_PAGE_MESSAGE_BYTES;
    }
    pages.at(-1).push(message);
    remainingBytes -= byteCount;
  }
  return pages;
}

/** The messages that `mail` announced and those that followed, oldest first. */
export function listLinkedMessages(db, mail) {
  return db.queryRows(sql`
    SELECT m.seq, m.sender_role, m.text, m.photo_key, m.created_at,
           m.sender_role = 'staff' AND m.seq > t.parent_read_seq AS is_unread
    FROM chat_messages m JOIN chat_threads t ON t.id = m.thread_id
    WHERE m.thread_id = ${mail.thread_id} AND m.seq >= ${mail.first_seq}
      AND ${buildMessageVisibilitySql({ role: "parent", userId: mail.user_id })}
    ORDER BY m.seq`);
}

/** Marks read the first page with an unread message, or else the last. Returns that page's index. */
export async function markChatPageRead(db, { mail, parent }) {
  const pages = splitIntoPages(await listLinkedMessages(db, mail));
  if (pages.length === 0) throw new NotFoundError();
  const messages = pages.find((page) => page.some((message) => message.is_unread)) ?? pages.at(-1);
  await markMessages(db, parent, mail.thread_id, { seq: messages.at(-1).seq, status: "read" });
  return pages.indexOf(messages);
}

/**
 * The page at `requestedIndex`, or else the last, or null before the chat is opened. A GET marks
 * nothing, so the pages end before the first unread message.
 */
export async function findChatPage(db, link, requestedIndex) {
  const messages = await listLinkedMessages(db, link.mail);
  const unreadIndex = messages.findIndex((message) => message.is_unread);
  const pages = splitIntoPages(unreadIndex === -1 ? messages : messages.slice(0, unreadIndex));
  if (pages.length === 0) return null;

  const pageIndex = Math.min(requestedIndex ?? Infinity, pages.length - 1);
  return {
    view: "chat",
    link,
    pageIndex,
    pageCount: pages.length,
    hasUnreadMessage: unreadIndex !== -1,
    formId: randomUUID(),
    messages: pages[pageIndex].map((message) => ({
      ...message,
      time: formatInstant(link.recipient.utc_offsets, message.created_at),
    })),
  };
}
