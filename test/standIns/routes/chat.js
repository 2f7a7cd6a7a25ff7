import { randomUUID } from "node:crypto";
import {
  CLOSED_THREAD_MESSAGE,
  getLaterStatus,
  messageMarkSchema,
  messageSchema,
} from "../../../rules/chat.js";
import { createForbiddenError, requireValid } from "../errors.js";
import { getClassLabel, requireUploads, toPage } from "../records.js";

function toThreadResponse(db, thread) {
  const guardian = db.guardians.get(thread.guardian_id);
  const student = db.students.get(guardian.student_id);
  const lastMessage = db.messages.list({ thread_id: thread.id }).at(-1);
  const received = db.messages.list({ thread_id: thread.id, sender_role: "parent" });
  return {
    ...thread,
    guardian_name: guardian.name,
    relation: guardian.relation,
    has_account: Boolean(guardian.parent_user_id),
    student_id: student.id,
    student_name: student.full_name,
    class_id: student.class_id,
    class_label: getClassLabel(db, student.class_id),
    is_open: !guardian.restricted,
    do_not_contact: guardian.restricted,
    last_message_at: lastMessage?.created_at ?? null,
    last_message: lastMessage
      ? { sender_role: lastMessage.sender_role, text: lastMessage.text }
      : null,
    last_seq: lastMessage?.seq ?? 0,
    delivered_seq: received.findLast((message) => message.status !== "sent")?.seq ?? 0,
    unread_count: received.filter((message) => message.status !== "read").length,
  };
}

function getOtherUserId({ db, session }, threadId) {
  const thread = db.threads.get(threadId);
  return session.role === "parent"
    ? thread.staff_id
    : db.guardians.get(thread.guardian_id).parent_user_id;
}

export function listThreads({ db, user }) {
  return db.threads.list({ staff_id: user.id }).map((thread) => toThreadResponse(db, thread));
}

/** Stores `request.body` in the thread `request.id`, once per client_id. */
export function storeMessage(request) {
  const { db, id: threadId, session, now, sockets } = request;
  const input = requireValid(messageSchema, request.body);
  const storedMessage = db.messages.find({ thread_id: threadId, client_id: input.client_id });
  if (storedMessage) return storedMessage;
  const thread = toThreadResponse(db, db.threads.get(threadId));
  if (!thread.is_open) throw createForbiddenError(CLOSED_THREAD_MESSAGE, "thread_closed");
  if (input.photo_key) requireUploads(db, [input.photo_key]);

  const message = db.messages.insert({
    ...input,
    client_id: input.client_id ?? randomUUID(),
    thread_id: threadId,
    seq: thread.last_seq + 1,
    sender_role: session.role,
    sender_id: session.user.id,
    status: "sent",
    created_at: now,
  });
  sockets.sendToUser(getOtherUserId(request, threadId), { type: "message.new", message });
  return message;
}

function markMessages(request) {
  const { db, id: threadId, user, sockets } = request;
  const { seq, status } = requireValid(messageMarkSchema, request.body);
  for (const message of db.messages.list({ thread_id: threadId })) {
    if (message.sender_id !== user.id && message.seq <= seq)
      message.status = getLaterStatus(message.status, status);
  }
  sockets.sendToUser(getOtherUserId(request, threadId), {
    type: "message.status",
    thread_id: threadId,
    seq,
    status,
  });
}

export function addChatRoutes(addRoute) {
  addRoute("GET /threads", "staff", (request) => toPage(listThreads(request)));
  addRoute("POST /threads 201", "staff", ({ db, user, body }) =>
    toThreadResponse(
      db,
      db.threads.findOrInsert({ staff_id: user.id, guardian_id: body.guardian_id }),
    ),
  );
  addRoute("GET /threads/:id/messages", "staff", ({ db, id }) =>
    toPage(db.messages.list({ thread_id: id }).reverse()),
  );
  addRoute("POST /threads/:id/messages 201", "staff", storeMessage);
  addRoute("POST /threads/:id/mark 204", "staff", markMessages);
  addRoute("POST /parent/threads/:id/messages 201", "parent", storeMessage);
  addRoute("POST /parent/threads/:id/mark 204", "parent", markMessages);
}
