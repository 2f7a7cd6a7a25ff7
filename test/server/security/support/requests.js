import { generateSecret } from "../../../../server/access/secrets.js";
import {
  buildActivity,
  buildBroadcast,
  buildEntry,
  buildMessageFrame,
  buildRegisterKey,
  createImage,
} from "../../../support/apiRequests.js";
import { TEST_PASSWORD } from "../../../support/fixtures.js";
import { TEST_TODAY } from "../../../support/testServer.js";
import { buildAdminRequests, buildItemRequest } from "./adminRequests.js";

export const NEW_PASSWORD = "plum kettle orbit";
export const MESSAGE_TEXT = "He has a hospital appointment";

const PHOTO_BYTES = await createImage().jpeg().toBuffer();
const FORM_ID = "7f0c2f0e-5b1a-4c56-9d0b-3a1f6c8e2b47";

function getRefreshToken(server, { client }) {
  if (!client) return undefined;
  const { tokens } = server.instance.context;
  const { sid } = tokens.verifyToken(client.getAccessToken(), ["access"]);
  return tokens.signToken("refresh", { sid, gen: 1 });
}

function buildAccountRequests({ server, resetCode }, person) {
  const credentials = { body: { email: person.email, password: TEST_PASSWORD } };
  return {
    "GET /app/*": { params: { "*": "diary" } },
    "POST /auth/login": credentials,
    "POST /parent/auth/login": credentials,
    "POST /auth/refresh": { body: { refresh_token: getRefreshToken(server, person) } },
    "POST /auth/forgot": { body: { email: person.email } },
    "POST /auth/reset/check": { body: { code: resetCode } },
    "POST /auth/reset/check with a made-up code": { body: { code: generateSecret() } },
    "POST /auth/reset": { body: { code: resetCode, password: NEW_PASSWORD } },
    "POST /auth/reset with a made-up code": {
      body: { code: generateSecret(), password: NEW_PASSWORD },
    },
    "POST /auth/password": { body: { current_password: TEST_PASSWORD, password: NEW_PASSWORD } },
    "PATCH /me/notifications": { body: { quiet_starts: "18:00", quiet_ends: "07:00" } },
    "PUT /me/push-token": { body: { token: "device-token" } },
  };
}

function buildPostRequests(school) {
  const { schoolClass, entry, draft, activity, classBroadcast } = school;
  const classQuery = { query: { class_id: schoolClass.id } };
  const changes = { class_id: schoolClass.id, title: "Changed", photo_keys: draft.photo_keys };
  const photos = { photo_keys: draft.photo_keys };
  return {
    "GET /diary": classQuery,
    "POST /diary": { body: buildEntry(schoolClass) },
    "POST /diary with the class teacher's photo": { body: buildEntry(schoolClass, photos) },
    "GET /diary/:id": buildItemRequest(entry),
    "GET /diary/:id of a draft": buildItemRequest(draft),
    "PATCH /diary/:id": buildItemRequest(entry, changes),
    "PATCH /diary/:id by the former substitute": buildItemRequest(school.substituteEntry, {
      title: "Changed",
    }),
    "DELETE /diary/:id": buildItemRequest(entry),
    "GET /diary/:id/receipts": buildItemRequest(entry),
    "GET /diary/:id/revisions": buildItemRequest(entry),
    "POST /diary/:id/remind": buildItemRequest(entry),
    "POST /parent/diary/:id/seen": buildItemRequest(entry),
    "POST /parent/diary/:id/seen of a draft": buildItemRequest(draft),
    "POST /parent/diary/:id/ack": buildItemRequest(entry),
    "GET /activities": classQuery,
    "POST /activities": { body: buildActivity(schoolClass) },
    "POST /activities with the class teacher's photo": { body: buildActivity(schoolClass, photos) },
    "GET /activities/:id": buildItemRequest(activity),
    "PATCH /activities/:id": buildItemRequest(activity, changes),
    "DELETE /activities/:id": buildItemRequest(activity),
    "POST /broadcasts": { body: buildBroadcast(schoolClass) },
    "POST /broadcasts to one's own school": { body: buildBroadcast(null) },
    "GET /broadcasts/:id": buildItemRequest(classBroadcast),
    "GET /broadcasts/:id to the school": buildItemRequest(school.schoolBroadcast),
    "POST /broadcasts/:id/read": buildItemRequest(classBroadcast),
  };
}

function buildClassRequests({ schoolClass, child, period, marks, register }) {
  const dayKey = buildRegisterKey(schoolClass);
  const dates = { from: "2026-09-01", to: TEST_TODAY };
  const classReport = { query: { ...dates, class_id: schoolClass.id } };
  const childReport = { query: { ...dates, student_id: child.id } };
  return {
    "GET /classes/:id/roster": buildItemRequest(schoolClass),
    "GET /classes/:id/families": buildItemRequest(schoolClass),
    "GET /students/:id/family": buildItemRequest(child),
    "GET /attendance": { query: dayKey },
    "GET /attendance for a period": { query: buildRegisterKey(schoolClass, { period }) },
    "PUT /attendance": {
      body: { ...dayKey, marks: marks.map((mark) => ({ ...mark, status: "late" })) },
    },
    "PUT /attendance for a period": {
      body: { ...buildRegisterKey(schoolClass, { period }), marks },
    },
    "GET /attendance/sessions": { query: dayKey },
    "GET /reports/attendance": { query: dates },
    "GET /reports/attendance for 5B": classReport,
    "GET /reports/attendance for the child": childReport,
    "GET /reports/attendance/totals.csv": { query: dates },
    "GET /reports/attendance/marks.csv": classReport,
    "GET /reports/registers": { query: dates },
    "GET /reports/registers for the child": childReport,
    "GET /reports/registers/:id": buildItemRequest(register),
  };
}

function buildChatRequests(school) {
  const { message, restrictedMessage, substituteMessage, classmateMessage } = school;
  const buildThreadRequest = ({ thread_id: id }, body) => buildItemRequest({ id }, body);
  const text = { text: MESSAGE_TEXT };
  const photo = { photo_key: school.draft.photo_keys[0] };
  const mark = { seq: 2, status: "read" };
  return {
    "POST /threads": { body: { guardian_id: school.parent.id } },
    "POST /threads with the restricted guardian": {
      body: { guardian_id: school.restrictedGuardian.id },
    },
    "GET /threads/:id/messages": buildThreadRequest(message),
    "GET /threads/:id/messages of the former substitute": buildThreadRequest(substituteMessage),
    "POST /threads/:id/messages": buildThreadRequest(message, { ...text, ...photo }),
    "POST /threads/:id/messages to the restricted guardian": buildThreadRequest(
      restrictedMessage,
      text,
    ),
    "POST /threads/:id/mark": buildThreadRequest(message, mark),
    "POST /parent/threads": {
      body: {
        guardian_id: school.parent.id,
        student_id: school.child.id,
        staff_id: school.subjectTeacher.id,
      },
    },
    "POST /parent/threads naming only the child": { body: { student_id: school.child.id } },
    "GET /parent/threads/:id/messages": buildThreadRequest(message),
    "GET /parent/threads/:id/messages of a classmate's parent":
      buildThreadRequest(classmateMessage),
    "GET /parent/threads/:id/messages of the restricted guardian":
      buildThreadRequest(restrictedMessage),
    "POST /parent/threads/:id/messages": buildThreadRequest(message, text),
    "POST /parent/threads/:id/messages of the restricted guardian": buildThreadRequest(
      restrictedMessage,
      text,
    ),
    "POST /parent/threads/:id/messages with the class teacher's photo": buildThreadRequest(
      message,
      photo,
    ),
    "POST /parent/threads/:id/mark": buildThreadRequest(message, mark),
  };
}

function buildPhotoRequests(school) {
  const buildPhotoRequest = (item) => ({ params: { key: item.photo_key ?? item.photo_keys[0] } });
  return {
    "POST /uploads": { file: PHOTO_BYTES },
    "GET /photos/:key on an entry": buildPhotoRequest(school.entry),
    "GET /photos/:key on a draft": buildPhotoRequest(school.draft),
    "GET /photos/:key on an activity": buildPhotoRequest(school.activity),
    "GET /photos/:key in an archived class": buildPhotoRequest(school.archivedEntry),
    "GET /photos/:key in the parent's chat": buildPhotoRequest(school.message),
    "GET /photos/:key in the former substitute's chat": buildPhotoRequest(school.substituteMessage),
    "GET /photos/:key in the restricted guardian's chat": buildPhotoRequest(
      school.restrictedMessage,
    ),
  };
}

function buildLinkRequests(school) {
  const { entryLink, chatLink, expiredLink, restrictedEntryLink, restrictedChatLink } = school;
  const [photoKey] = school.entry.photo_keys;
  const buildGet = (secret, key) => ({ params: { secret, ...(key && { key }) } });
  const buildPost = (secret, body) => ({ params: { secret }, body, isForm: true });
  const reply = { intent: "reply", form_id: FORM_ID, text: MESSAGE_TEXT };
  return {
    "GET /family/:secret": buildGet(entryLink),
    "GET /family/:secret made up": buildGet(generateSecret()),
    "GET /family/:secret of the restricted guardian": buildGet(restrictedEntryLink),
    "POST /family/:secret": buildPost(entryLink, { intent: "acknowledge" }),
    "POST /family/:secret expired": buildPost(expiredLink, { intent: "open" }),
    "POST /family/:secret expired, asking for a new one": buildPost(expiredLink, {
      intent: "renew",
    }),
    "POST /family/:secret of the restricted guardian": buildPost(restrictedEntryLink, {
      intent: "open",
    }),
    "POST /family/:secret with a reply": buildPost(chatLink, reply),
    "POST /family/:secret with the restricted guardian's reply": buildPost(
      restrictedChatLink,
      reply,
    ),
    "GET /family/:secret/item": buildGet(entryLink),
    "GET /family/:secret/item expired": buildGet(expiredLink),
    "GET /family/:secret/item of the restricted guardian": buildGet(restrictedEntryLink),
    "GET /family/:secret/renewed": buildGet(expiredLink),
    "GET /family/:secret/item/photos/:key": buildGet(entryLink, photoKey),
    "GET /family/:secret/item/photos/:key of another item": buildGet(chatLink, photoKey),
    "GET /family/:secret/photos/:key": buildGet(entryLink, photoKey),
    "GET /family/:secret/photos/:key of another item": buildGet(chatLink, photoKey),
    "GET /family/:secret/photos/:key of the restricted guardian": buildGet(
      restrictedEntryLink,
      photoKey,
    ),
    "GET /family/:secret/mail": buildGet(entryLink),
    "POST /family/:secret/mail": buildPost(entryLink, { intent: "stop" }),
  };
}

const REQUEST_BUILDERS = [
  buildAccountRequests,
  buildPostRequests,
  buildClassRequests,
  buildChatRequests,
  buildPhotoRequests,
  buildLinkRequests,
  buildAdminRequests,
];

/** The request for the row `label` of the "Routes" table. A row that is not listed here takes no input. */
export function buildRequest(label, school, person) {
  const [method, url] = label.split(" ");
  const requests = Object.assign(...REQUEST_BUILDERS.map((build) => build(school, person)));
  return { method, url, ...requests[label] };
}

/** The frame for the row `label` of the "Frames" table. */
export function buildFrame(label, { message, restrictedMessage, substituteMessage, draft }) {
  const buildSendFrame = ({ thread_id: id }, fields) =>
    buildMessageFrame({ id }, { text: MESSAGE_TEXT, ...fields });
  const frames = {
    ping: { type: "ping" },
    "message.send": buildSendFrame(message),
    "message.send with the class teacher's photo": buildSendFrame(message, {
      photo_key: draft.photo_keys[0],
    }),
    "message.send in the former substitute's chat": buildSendFrame(substituteMessage),
    "message.send in the restricted guardian's chat": buildSendFrame(restrictedMessage),
    "message.mark": { type: "message.mark", thread_id: message.thread_id, seq: 2, status: "read" },
  };
  return frames[label];
}
