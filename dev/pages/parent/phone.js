import { createLocalPushChannel } from "../../push/createLocalPushChannel.js";
import { createElement, createText } from "../shared/dom.js";
import { formatInstant } from "../shared/format.js";
import { showError } from "./actions.js";
import { createChatListScreen } from "./chatScreens.js";
import { createButton } from "./components.js";
import { createDiaryScreen } from "./diaryScreens.js";
import {
  createActivitiesScreen,
  createBroadcastsScreen,
  createNotificationsScreen,
} from "./feedScreens.js";
import { openParentSocket } from "./socket.js";

const TABS = {
  Diary: createDiaryScreen,
  Activities: createActivitiesScreen,
  Chat: createChatListScreen,
  Broadcasts: createBroadcastsScreen,
  Notifications: createNotificationsScreen,
};
const REFRESH_FRAME_TYPES = ["ready", "message.new", "message.status", "broadcast.new"];
const BANNER_DURATION_MS = 6000;

function createChildLine(child) {
  return createElement(
    "p.muted",
    {},
    createText("bdi", child.full_name),
    ` · ${child.class_label} · ${child.school_name}`,
  );
}

/** The simulated parent app for the session of `api`. Returns `{ elements, close() }`. */
export async function createPhone(api, parentName) {
  const { items: children } = await api.get("/parent/children");
  const banner = createElement("p.notice.info", { role: "status", dir: "auto" });
  const unreadBadge = createElement("span.badge", { hidden: true });
  const screenContainer = createElement("div.screen");
  const socket = openParentSocket(api);
  const phone = {
    api,
    showScreen,
    formatSchoolInstant: (instant) => formatInstant(instant, children[0]?.timezone),
  };
  const tabButtons = new Map(
    Object.keys(TABS).map((label) => [
      label,
      createButton("tab", () => showTab(label), label, label === "Chat" && unreadBadge),
    ]),
  );
  let currentScreen = null;
  let refreshQueue = Promise.resolve();
  let bannerTimer = null;

  async function syncThreads() {
    const { items: threads } = await api.get("/parent/threads");
    const unreadThreads = threads.filter((thread) => thread.unread_count > 0);
    unreadBadge.hidden = unreadThreads.length === 0;
    unreadBadge.textContent = unreadThreads.reduce((sum, thread) => sum + thread.unread_count, 0);
    for (const { id, last_seq: lastSeq, delivered_seq: deliveredSeq } of unreadThreads) {
      if (deliveredSeq < lastSeq)
        socket.send({ type: "message.mark", thread_id: id, seq: lastSeq, status: "delivered" });
    }
  }

  // Refreshes run one at a time, so that an older response never replaces a newer one.
  function refreshPhone() {
    refreshQueue = refreshQueue
      .then(() => currentScreen?.refresh())
      .then(syncThreads)
      .catch(showError);
    return refreshQueue;
  }

  function showScreen(screen) {
    currentScreen = screen;
    screenContainer.replaceChildren(...screen.elements);
    return refreshPhone();
  }

  function showTab(selectedLabel) {
    for (const [label, button] of tabButtons) button.ariaCurrent = String(label === selectedLabel);
    return showScreen(TABS[selectedLabel](phone));
  }

  function handlePush(push) {
    banner.textContent = [push.title, push.body].filter(Boolean).join(" · ");
    clearTimeout(bannerTimer);
    bannerTimer = setTimeout(() => banner.replaceChildren(), BANNER_DURATION_MS);
    refreshPhone();
  }

  for (const frameType of REFRESH_FRAME_TYPES) socket.subscribe(frameType, refreshPhone);
  document.addEventListener("visibilitychange", refreshPhone);
  const pushChannel = createLocalPushChannel({ api, socket });
  pushChannel.onReceive(handlePush);
  await api.put("/me/push-token", { token: await pushChannel.register() });
  await showTab("Diary");

  return {
    elements: [
      createElement(
        "header",
        {},
        createText("strong", parentName),
        children.map(createChildLine),
        banner,
      ),
      screenContainer,
      createElement("nav", {}, [...tabButtons.values()]),
    ],
    close() {
      document.removeEventListener("visibilitychange", refreshPhone);
      socket.close();
    },
  };
}
