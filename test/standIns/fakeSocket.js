import { ResponseError } from "./errors.js";
import { storeMessage } from "./routes/chat.js";

/** The server's side of the fake sockets. `openSocket(url)` returns the part of WebSocket that the app uses. */
export function createSocketHub({ db, clock }) {
  const connections = new Set();
  const hub = { openSocket, sendToUser, publishChange };

  function sendToUser(userId, frame) {
    for (const { session, deliver } of connections) if (session.user.id === userId) deliver(frame);
  }

  function publishChange(topic) {
    for (const { id } of db.staff.list()) sendToUser(id, { type: "data.changed", topics: [topic] });
  }

  function answerFrame(session, frame) {
    if (frame.type === "ping") return { type: "pong" };
    try {
      const request = {
        db,
        sockets: hub,
        session,
        now: clock.now(),
        id: frame.thread_id,
        body: frame,
      };
      const { client_id, id, status, thread_id, seq, sender_id, created_at } =
        storeMessage(request);
      return { type: "message.ack", client_id, id, status, thread_id, seq, sender_id, created_at };
    } catch (error) {
      if (!(error instanceof ResponseError)) throw error;
      return { type: "error", status: error.status, ...error.body, client_id: frame.client_id };
    }
  }

  function openSocket(url) {
    const session = db.sessions.find({ access_token: new URL(url).searchParams.get("token") });
    const connection = {
      session,
      deliver(frame) {
        const data = JSON.stringify(frame);
        setTimeout(() => connections.has(connection) && socket.onmessage?.({ data }));
      },
    };
    const socket = {
      send(data) {
        if (connections.has(connection)) connection.deliver(answerFrame(session, JSON.parse(data)));
      },
      close() {
        connections.delete(connection);
        setTimeout(() => socket.onclose?.());
      },
    };

    connections.add(connection);
    if (session) connection.deliver({ type: "ready" });
    else socket.close();
    return socket;
  }

  return hub;
}
