import { createHash, randomUUID } from "node:crypto";
import { MAX_MESSAGE_LENGTH } from "@chalkpost/rules/chat.js";
import { HOUR_MS } from "@chalkpost/rules/durations.js";
import { createRequiredTextSchema } from "@chalkpost/rules/fields.js";
import * as v from "valibot";
import { consumeRateLimit } from "../access/rateLimits.js";
import { markMessages } from "../chat/messages.js";
import { sql } from "../database/sql.js";
import { parseInput } from "../http/requestSchemas.js";
import { toHttpError } from "../http/toHttpError.js";
import { formatInstant } from "./formatTimes.js";

const REPLY_LIMIT = { name: "family-reply", maxAttempts: 60, windowMs: HOUR_MS };

// With the layout and a refused reply, this keeps a page under 30 kB.
const MAX_PAGE_MESSAGE_BYTES = 14000;
const MESSAGE_MARKUP_BYTES = 450;
const ESCAPED_CHARACTER = /[&<>"']/g;

const replySchema = v.object({
  text: createRequiredTextSchema(MAX_MESSAGE_LENGTH, "Write a message first"),
});

function estimateMessageBytes({ text }) {
  return (
    MESSAGE_MARKUP_BYTES + Buffer.byteLength((text ?? "").replace(ESCAPED_CHARACTER, "&quot;"))
  );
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
    ORDER BY m.seq`);
}

/** Shows the page at `requestedIndex`, or else the first with an unread message, or else the last, and marks it read. */
export async function openChatPage({ db }, link, requestedIndex) {
  const { mail, parent, recipient } = link;
  const pages = splitIntoPages(await listLinkedMessages(db, mail));
  const messages =
    pages[requestedIndex] ??
    pages.find((page) => page.some((message) => message.is_unread)) ??
    pages.at(-1);
  await db.runTransaction((tx) =>
    markMessages(tx, parent, mail.thread_id, { seq: messages.at(-1).seq, status: "read" }),
  );
  return {
    view: "chat",
    link,
    pageIndex: pages.indexOf(messages),
    pageCount: pages.length,
    formId: randomUUID(),
    messages: messages.map((message) => ({
      ...message,
      time: formatInstant(recipient.utc_offsets, message.created_at),
    })),
  };
}

// The same form sent twice is one message, but new text typed after the browser's Back is another.
function deriveClientId(formId, text) {
  const digest = createHash("sha256").update(`${formId} ${text}`).digest("hex");
  return digest.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, "$1-$2-$3-$4-$5");
}

/** Sends the form's reply and shows the chat. A failed reply stays in the form, beside the reason. */
export async function sendReply(context, link, form) {
  const { mail, parent } = link;
  try {
    const { text } = parseInput(replySchema, { text: form.text.replaceAll("\r\n", "\n") });
    await consumeRateLimit(context.db, REPLY_LIMIT, parent.userId, parent.now);
    await context.sendMessage(parent, {
      thread_id: mail.thread_id,
      client_id: deriveClientId(form.form_id, text),
      text,
      photo_key: null,
    });
  } catch (error) {
    const { statusCode, message } = toHttpError(error, context.logger);
    return {
      ...(await openChatPage(context, link)),
      statusCode,
      formId: form.form_id,
      replyText: form.text,
      replyError: message,
    };
  }
  return { ...(await openChatPage(context, link)), isReplySent: true };
}
