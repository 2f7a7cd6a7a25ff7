import { createElement, createText } from "../shared/dom.js";
import { formatCalendarDate } from "../shared/format.js";
import { createButton, createCardHeader, createListScreen, createPhotoGrid } from "./components.js";

function createReceiptChip(entry) {
  if (entry.ack_at) return createText("span.chip.success", "Acknowledged");
  if (!entry.seen_at) return createText("span.chip.error", "New");
  return entry.requires_ack
    ? createText("span.chip.warning", "Please acknowledge")
    : createText("span.chip.info", "Seen");
}

function createEntrySummary(entry) {
  const dueText = entry.due_date && `Due ${formatCalendarDate(entry.due_date)}`;
  const details = [
    entry.class_label,
    entry.author_name,
    formatCalendarDate(entry.entry_date),
    entry.edited_at && "edited",
  ];
  return [
    entry.type === "homework"
      ? createCardHeader("warning", "Homework", dueText)
      : createCardHeader("info", "Note", dueText),
    createText("strong", entry.title),
    createElement(
      "div.row",
      {},
      createText("span.muted", details.filter(Boolean).join(" · ")),
      createReceiptChip(entry),
    ),
  ];
}

function createEntryScreen(phone, entry) {
  const content = createElement("div.stack.scroller");

  /** `receiptType` is "seen" or "ack". */
  async function recordReceipt(receiptType) {
    const receipt = await phone.api.post(`/parent/diary/${entry.id}/${receiptType}`);
    const needsAck = entry.requires_ack && !receipt.ack_at;
    content.replaceChildren(
      createElement(
        "article.card",
        {},
        createEntrySummary({ ...entry, ...receipt }),
        createText("p.body-text", entry.body),
        createPhotoGrid(phone.api, entry.photo_keys),
        needsAck && createButton("button", () => recordReceipt("ack"), "Acknowledge"),
      ),
      createButton(
        "button.secondary",
        () => phone.showScreen(createDiaryScreen(phone)),
        "Back to the diary",
      ),
    );
  }

  return { elements: [content], refresh: () => recordReceipt("seen") };
}

export function createDiaryScreen(phone) {
  return createListScreen({
    api: phone.api,
    path: "/parent/diary",
    emptyMessage: "No entries yet. Publish one in the staff app.",
    createCard: (entry) =>
      createButton(
        "card",
        () => phone.showScreen(createEntryScreen(phone, entry)),
        createEntrySummary(entry),
      ),
  });
}
