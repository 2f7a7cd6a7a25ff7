import { STATUS_CODES } from "node:http";
import { MINUTE_MS } from "@chalkpost/rules/durations.js";
import { WebSocketServer } from "ws";
import { createRateCounter } from "../access/processLimits.js";
import { CLOSE_CODES, sendFrame } from "./connectionRegistry.js";
import { revalidateConnection } from "./eventHandlers.js";
import { handleFrame } from "./handleFrame.js";

const MAX_FRAME_BYTES = 32 * 1024;
const MAX_PENDING_FRAMES = 500;
const MAX_SOCKETS_PER_ACCOUNT = 25;
const FRAME_LIMIT = { maxAttempts: 20000, windowMs: MINUTE_MS };
const HEARTBEAT_INTERVAL_MS = 30000;
const CLOSE_TIMEOUT_MS = 2000;

// The "close" event that follows every socket error does the cleanup.
const ignoreError = () => {};

function refuseUpgrade(stream, statusCode) {
  stream.end(
    `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}\r\nConnection: close\r\n\r\n`,
    () => stream.destroy(),
  );
}

/** Serves /ws?token=… on `httpServer`. */
export function attachSocketServer(context, { httpServer, frames, eventListener }) {
  const { tokens, loadActor, connections, logger, clock } = context;
  const frameCounter = createRateCounter(FRAME_LIMIT);
  const socketServer = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MAX_FRAME_BYTES,
    closeTimeout: CLOSE_TIMEOUT_MS,
  });
  const pendingFrames = new Set();
  let isClosing = false;

  async function receiveFrame(connection, data) {
    const { socket } = connection;
    if (isClosing || socket.readyState !== socket.OPEN) return;
    const isWithinRate = frameCounter.tryAttempt(connection.actor.userId, clock.now());
    if (!isWithinRate || connection.pendingFrameCount >= MAX_PENDING_FRAMES)
      return socket.close(CLOSE_CODES.policyViolation);

    const handling = handleFrame(context, frames, connection, data);
    connection.pendingFrameCount += 1;
    pendingFrames.add(handling);
    await handling;
    pendingFrames.delete(handling);
    connection.pendingFrameCount -= 1;
  }

  async function openConnection(socket, actor) {
    const connection = { socket, actor, isAlive: true, pendingFrameCount: 0 };
    connections.add(connection);
    socket.on("message", (data) => receiveFrame(connection, data));
    socket.on("pong", () => {
      connection.isAlive = true;
    });
    socket.on("error", ignoreError);
    socket.on("close", () => connections.remove(connection));
    try {
      // The session may have ended after `actor` was loaded but before the registry held the socket.
      await revalidateConnection(context, connection);
      sendFrame(connection, { type: "ready" });
    } catch {
      socket.close(CLOSE_CODES.restart);
    }
  }

  async function handleUpgrade(request, stream, head) {
    const [path, query] = request.url.split("?");
    if (path !== "/ws") return refuseUpgrade(stream, 404);

    const claims = tokens.verifyToken(new URLSearchParams(query).get("token"), [
      "access",
      "socket",
    ]);
    const actor = claims && (await loadActor(claims.sid));
    if (!actor) return refuseUpgrade(stream, 401);
    if (connections.getByUser(actor.userId).length >= MAX_SOCKETS_PER_ACCOUNT)
      return refuseUpgrade(stream, 429);
    if (isClosing || !eventListener.isSubscribed()) return refuseUpgrade(stream, 503);
    socketServer.handleUpgrade(request, stream, head, (socket) => openConnection(socket, actor));
  }

  httpServer.on("upgrade", (request, stream, head) => {
    stream.on("error", ignoreError);
    handleUpgrade(request, stream, head).catch((error) => {
      logger.warn({ err: error }, "socket upgrade failed");
      refuseUpgrade(stream, 503);
    });
  });

  const heartbeatTimer = setInterval(() => {
    for (const connection of connections.getAll()) {
      if (connection.isAlive) connection.socket.ping();
      else connection.socket.terminate();
      connection.isAlive = false;
    }
  }, HEARTBEAT_INTERVAL_MS);

  async function close() {
    isClosing = true;
    clearInterval(heartbeatTimer);
    await Promise.all(pendingFrames);
    connections.closeAll(CLOSE_CODES.restart);
  }

  return { close };
}
