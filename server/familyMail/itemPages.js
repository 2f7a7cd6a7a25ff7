import { HOUR_MS } from "@chalkpost/rules/durations.js";
import { consumeRateLimit } from "../access/rateLimits.js";
import { sql } from "../database/sql.js";
import { recordReceipt } from "../diary/receipts.js";
import { ForbiddenError } from "../http/errors.js";
import { formatInstant } from "./formatTimes.js";
import { LINK_LIFETIME_DAYS } from "./links.js";
import { wakeSender } from "./sendDueMail.js";

const RENEWAL_LIMIT = { name: "family-link", maxAttempts: 10, windowMs: HOUR_MS };

/** What a GET shows. Mail scanners fetch it, so it holds nothing about the child or the item's content. */
export function getLandingPage(link) {
  return link.isExpired
    ? { view: "expired", statusCode: 410, link, lifetimeDays: LINK_LIFETIME_DAYS }
    : { view: "landing", link };
}

/** The page of any item except a chat. Opening an entry records its receipt. */
export async function openPostPage({ db }, link, { isAcknowledged }) {
  const { item, mail, parent, recipient } = link;
  if (item.type !== "entry") return { view: "post", link };
  const receipt = await db.runTransaction((tx) =>
    recordReceipt(tx, parent, mail.item_id, { isAcknowledged: isAcknowledged && item.requiresAck }),
  );
  return {
    view: "post",
    link,
    acknowledgedTime: receipt.ack_at && formatInstant(recipient.utc_offsets, receipt.ack_at),
  };
}

/** Queues the link's mail again, to the same address. */
export async function renewLink({ db }, link) {
  const { mail, parent, recipient } = link;
  if (!recipient.is_school_mailing)
    throw new ForbiddenError(
      "The school isn't sending e-mails at the moment. Please contact the school office.",
    );
  await consumeRateLimit(db, RENEWAL_LIMIT, parent.userId, parent.now);
  await db.runTransaction(async (tx) => {
    await tx.execute(
      sql`UPDATE family_mails SET due_at = ${parent.now}, failure_count = 0 WHERE id = ${mail.id}`,
    );
    await wakeSender(tx);
  });
  return {
    view: "status",
    link,
    heading: "A new link is on its way",
    message: "We're sending it to the same address. It can take a few minutes to arrive.",
  };
}
