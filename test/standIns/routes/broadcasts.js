import { broadcastSchema } from "../../../rules/broadcasts.js";
import { createForbiddenError, requireValid } from "../errors.js";
import { insertPost, requireAssignment, toPage, toPostResponse } from "../records.js";

function isRecipient(db, staffId, { class_id }) {
  return class_id === null || Boolean(db.assignments.find({ class_id, staff_id: staffId }));
}

function toBroadcastResponse(db, staffId, broadcast) {
  const read = db.broadcastReads.find({ broadcast_id: broadcast.id, staff_id: staffId });
  return { ...toPostResponse(db, broadcast), read_at: read?.read_at ?? null };
}

function markRead({ db, user, now }, broadcast) {
  db.broadcastReads.findOrInsert(
    { broadcast_id: broadcast.id, staff_id: user.id },
    { read_at: now },
  );
  return toBroadcastResponse(db, user.id, broadcast);
}

export function listBroadcasts({ db, user }) {
  return db.broadcasts
    .list()
    .filter((broadcast) => isRecipient(db, user.id, broadcast))
    .map((broadcast) => toBroadcastResponse(db, user.id, broadcast))
    .reverse();
}

export function addBroadcastRoutes(addRoute) {
  addRoute("GET /broadcasts", "staff", (request) => toPage(listBroadcasts(request)));
  addRoute("GET /broadcasts/:id", "staff", ({ db, user, id }) =>
    toBroadcastResponse(db, user.id, db.broadcasts.get(id)),
  );
  addRoute("POST /broadcasts/:id/read", "staff", (request) =>
    markRead(request, request.db.broadcasts.get(request.id)),
  );

  addRoute("POST /broadcasts 201", "staff", (request) => {
    const { db, user, now, sockets } = request;
    const input = requireValid(broadcastSchema, request.body);
    if (input.class_id) requireAssignment(request, input.class_id);
    else if (!db.staff.get(user.id).is_admin)
      throw createForbiddenError("Only an admin can send to the whole school");

    const broadcast = insertPost(request, db.broadcasts, { ...input, sent_at: now });
    const response = markRead(request, broadcast);
    for (const { id } of db.staff.list().filter((staff) => isRecipient(db, staff.id, broadcast)))
      sockets.sendToUser(id, {
        type: "broadcast.new",
        broadcast: toBroadcastResponse(db, id, broadcast),
      });
    return response;
  });
}
