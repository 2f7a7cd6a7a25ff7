import { createElement, createText } from "../shared/dom.js";
import { createCardHeader, createListScreen, createPhotoGrid } from "./components.js";

const KIND_LABELS = {
  absence: "Attendance",
  absence_cleared: "Attendance",
  activity: "Activity",
  broadcast: "Broadcast",
  diary: "Diary",
  event: "Event",
  message: "Message",
  reminder: "Reminder",
};

function createFeedCard(phone, { label, instant, title, body, photoKeys = [] }) {
  return createElement(
    "article.card",
    {},
    createCardHeader("info", label, phone.formatSchoolInstant(instant)),
    createText("strong", title),
    createText("p.body-text", body),
    createPhotoGrid(phone.api, photoKeys),
  );
}

function defineFeedScreen(path, emptyMessage, toCardFields) {
  return (phone) =>
    createListScreen({
      api: phone.api,
      path,
      emptyMessage,
      createCard: (item) => createFeedCard(phone, { ...item, ...toCardFields(item) }),
    });
}

export const createActivitiesScreen = defineFeedScreen(
  "/parent/activities",
  "No activities yet. Post one in the staff app.",
  (activity) => ({
    label: `${KIND_LABELS[activity.kind]} · ${activity.class_label}`,
    instant: activity.starts_at,
    body: activity.description,
    photoKeys: activity.photo_keys,
  }),
);

export const createBroadcastsScreen = defineFeedScreen(
  "/parent/broadcasts",
  "No broadcasts yet. Send one in the staff app.",
  (broadcast) => ({
    label: broadcast.class_label ?? "School",
    instant: broadcast.sent_at,
  }),
);

export const createNotificationsScreen = defineFeedScreen(
  "/parent/notifications",
  "No notifications yet.",
  (notification) => ({
    label: KIND_LABELS[notification.kind],
    instant: notification.created_at,
  }),
);
