import { recordReceipt } from "../diary/receipts.js";
import { NotFoundError } from "../http/errors.js";
import { findChatPage, listLinkedMessages, markChatPageRead } from "./chatPage.js";
import { LINK_LIFETIME_DAYS } from "./links.js";

/** What the mailed URL shows. Mail scanners fetch it, so it holds nothing about the child or the item's content. */
export function getLandingPage(link) {
  return link.isExpired
    ? { view: "expired", statusCode: 410, link, lifetimeDays: LINK_LIFETIME_DAYS }
    : { view: "landing", link };
}

/** Records an entry's receipt or a chat's read mark. Returns the path of the page that shows the item. */
export async function openItem(db, link, form) {
  const { item, itemPath, mail, parent } = link;
  if (item.type === "chat") return `${itemPath}?page=${await markChatPageRead(db, link)}`;
  if (item.type === "entry") {
    const isAcknowledged = form.intent === "acknowledge" && item.requiresAck;
    await db.runTransaction((tx) => recordReceipt(tx, parent, mail.item_id, { isAcknowledged }));
  }
  return itemPath;
}

/** An entry or chat is shown only after openItem, so that nobody reads it unrecorded. */
export async function getItemPage(db, link, query) {
  const { item } = link;
  if (link.isExpired || (item.type === "entry" && !item.isSeen)) return getLandingPage(link);
  if (item.type !== "chat") return { view: "post", link };
  const chatPage = await findChatPage(db, link, query.page);
  return chatPage ? { ...chatPage, isReplySent: query.reply === "sent" } : getLandingPage(link);
}

export async function requireLinkedPhoto(db, { isExpired, item, mail }, photoKey) {
  const photoKeys =
    item.type === "chat"
      ? (await listLinkedMessages(db, mail)).map((message) => message.photo_key)
      : item.photoKeys;
  if (isExpired || !photoKeys.includes(photoKey)) throw new NotFoundError();
}
