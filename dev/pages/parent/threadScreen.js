import { createElement, createText } from "../shared/dom.js";
import { createActionHandler } from "./actions.js";
import { createButton, createPhotoGrid } from "./components.js";

function createBubble(phone, message) {
  const sentAt = phone.formatSchoolInstant(message.created_at);
  return createElement(
    `div.bubble.${message.sender_role}`,
    {},
    message.photo_key && createPhotoGrid(phone.api, [message.photo_key]),
    createText("p.body-text", message.text),
    createText(
      "small",
      message.sender_role === "parent" ? `${sentAt} · ${message.status}` : sentAt,
    ),
  );
}

function createComposer(api, messagesPath) {
  const textInput = createElement("input", {
    placeholder: "Message",
    ariaLabel: "Message",
    dir: "auto",
  });
  const photoName = createText("p.notice.info", "");
  const photoInput = createElement("input", {
    type: "file",
    accept: "image/jpeg,image/png,image/webp",
    hidden: true,
    onchange: renderPhotoName,
  });

  function renderPhotoName() {
    photoName.textContent = photoInput.files[0]?.name ?? "";
  }

  async function sendMessage() {
    const [file] = photoInput.files;
    const upload = file && (await api.post("/uploads", file));
    await api.post(messagesPath, { text: textInput.value, photo_key: upload?.photo_key });
    textInput.form.reset();
    renderPhotoName();
  }

  return createElement(
    "form.toolbar",
    { onsubmit: createActionHandler(sendMessage) },
    photoName,
    photoInput,
    createElement(
      "div.row",
      {},
      createButton("button.secondary", () => photoInput.click(), "Photo"),
      textInput,
      createText("button.button", "Send"),
    ),
  );
}

function describeAvailability(phone, thread) {
  if (!thread?.is_open) return "This chat is closed.";
  if (!thread.staff_back_at) return "";
  return `${thread.staff_name} is back on ${phone.formatSchoolInstant(thread.staff_back_at)}.`;
}

export function createThreadScreen(phone, thread, onBack) {
  const { api } = phone;
  const messagesPath = `/parent/threads/${thread.id}/messages`;
  const messageList = createElement("div.stack.scroller", { tabIndex: 0 });
  const availabilityNotice = createText("p.notice.warning", "");
  const title = createElement(
    "div.fill",
    {},
    createText("strong", thread.staff_name),
    createText("p.muted", `About ${thread.student_name}`),
  );
  const toolbar = createElement(
    "div.toolbar",
    {},
    createElement("div.row", {}, createButton("button.secondary", onBack, "Back"), title),
    availabilityNotice,
  );

  /** `items` is newest first. */
  function createPageElements({ items, next }) {
    const bubbles = items.map((message) => createBubble(phone, message)).reverse();
    if (!next) return bubbles;
    const olderPath = `${messagesPath}?before_seq=${items.at(-1).seq}`;
    const olderButton = createButton(
      "button.secondary",
      async () => olderButton.replaceWith(...createPageElements(await api.get(olderPath))),
      "Show older messages",
    );
    return [olderButton, ...bubbles];
  }

  return {
    elements: [toolbar, messageList, createComposer(api, messagesPath)],
    async refresh() {
      const [page, threads] = await Promise.all([
        api.get(messagesPath),
        api.get("/parent/threads"),
      ]);
      availabilityNotice.textContent = describeAvailability(
        phone,
        threads.items.find(({ id }) => id === thread.id),
      );
      messageList.replaceChildren(...createPageElements(page));
      messageList.scrollTop = messageList.scrollHeight;

      const unreadMessage = page.items.find(
        (message) => message.sender_role === "staff" && message.status !== "read",
      );
      if (unreadMessage && messageList.isConnected && !document.hidden)
        await api.post(`/parent/threads/${thread.id}/mark`, {
          seq: unreadMessage.seq,
          status: "read",
        });
    },
  };
}
