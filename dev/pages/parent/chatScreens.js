import { createElement, createText } from "../shared/dom.js";
import { createButton, createListScreen } from "./components.js";
import { createThreadScreen } from "./threadScreen.js";

function showThread(phone, thread) {
  return phone.showScreen(
    createThreadScreen(phone, thread, () => phone.showScreen(createChatListScreen(phone))),
  );
}

function createNewChatScreen(phone) {
  async function openThread(child, teacher) {
    const thread = await phone.api.post("/parent/threads", {
      guardian_id: child.guardian_id,
      staff_id: teacher.id,
    });
    await showThread(phone, thread);
  }

  return createListScreen({
    api: phone.api,
    path: "/parent/children",
    emptyMessage: "This account has no child in a class.",
    createCard: (child) =>
      createElement(
        "section.card",
        {},
        createText("strong", child.full_name),
        createText("span.muted", `Choose a teacher of ${child.class_label}`),
        child.teachers.map((teacher) =>
          createButton("option", () => openThread(child, teacher), teacher.display_name),
        ),
      ),
  });
}

function createThreadCard(phone, thread) {
  const preview = thread.last_message ? (thread.last_message.text ?? "Photo") : "No messages yet";
  return createButton(
    "card",
    () => showThread(phone, thread),
    createElement(
      "div.row",
      {},
      createText("strong", thread.staff_name),
      thread.unread_count > 0 && createText("span.badge", `${thread.unread_count} unread`),
    ),
    createText("span.muted", `${thread.class_label} · About ${thread.student_name}`),
    createText("span", preview),
  );
}

export function createChatListScreen(phone) {
  const listScreen = createListScreen({
    api: phone.api,
    path: "/parent/threads",
    emptyMessage: "No chats yet. Start one with a teacher.",
    createCard: (thread) => createThreadCard(phone, thread),
  });
  const newChatButton = createButton(
    "button",
    () => phone.showScreen(createNewChatScreen(phone)),
    "New chat",
  );
  return {
    ...listScreen,
    elements: [createElement("div.toolbar", {}, newChatButton), ...listScreen.elements],
  };
}
