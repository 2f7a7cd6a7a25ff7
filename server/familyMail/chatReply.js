import { createHash } from "node:crypto";
import { MAX_MESSAGE_LENGTH } from "@chalkpost/rules/chat.js";
import { HOUR_MS } from "@chalkpost/rules/durations.js";
import { createRequiredTextSchema } from "@chalkpost/rules/fields.js";
import * as v from "valibot";
import { consumeRateLimit } from "../access/rateLimits.js";
import { HttpError } from "../http/errors.js";
import { parseInput } from "../http/requestSchemas.js";

const REPLY_LIMIT = { name: "family-reply", maxAttempts: 60, windowMs: HOUR_MS };

const replySchema = v.object({
  text: createRequiredTextSchema(MAX_MESSAGE_LENGTH, "Write a message first"),
});

// The same form sent twice is one message, but new text typed after the browser's Back is another.
function deriveClientId(formId, text) {
  const digest = createHash("sha256").update(`${formId} ${text}`).digest("hex");
  return digest.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, "$1-$2-$3-$4-$5");
}

export async function sendReply({ db, sendMessage }, { mail, parent, isExpired }, form) {
  if (isExpired)
    throw new HttpError(
      410,
      "link_expired",
      "This link has expired. Copy your reply, then go back to ask for a new link.",
    );
  const { text } = parseInput(replySchema, { text: form.text.replaceAll("\r\n", "\n") });
  await consumeRateLimit(db, REPLY_LIMIT, parent.userId, parent.now);
  await sendMessage(parent, {
    thread_id: mail.thread_id,
    client_id: deriveClientId(form.form_id, text),
    text,
    photo_key: null,
  });
}
