import { ENDPOINTS } from "@/config/endpoints";
import { getRetryDelayMs } from "@/rules/retries";
import { createEmitter } from "@/utils/createEmitter";

const PING_INTERVAL_MS = 20000;
const RESPONSE_TIMEOUT_MS = 8000;

/**
 * The socket interface. `subscribe(type, handler)` receives frames by type, and "closed" when the
 * connection is lost. `openSocket(url)` returns a WebSocket.
 */
export function createSocketClient({ apiUrl, api, openSocket }) {
  const { subscribe, emit } = createEmitter();
  let state = "closed";
  let socket = null;
  let failureCount = 0;
  let idleTimer = null;
  let responseTimer = null;

  function clearTimers() {
    clearTimeout(idleTimer);
    clearTimeout(responseTimer);
    responseTimer = null;
  }

  function releaseSocket() {
    clearTimers();
    if (!socket) return;
    socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function handleDisconnect() {
    if (state === "stopped") return;
    releaseSocket();
    state = "closed";
    failureCount += 1;
    idleTimer = setTimeout(connect, getRetryDelayMs(failureCount));
    emit("closed");
  }

  // A dead socket stays "open", so silence after a request is the only sign of it.
  function expectResponse() {
    responseTimer ??= setTimeout(handleDisconnect, RESPONSE_TIMEOUT_MS);
  }

  /** Sends a frame that the server answers. */
  function send(frame) {
    expectResponse();
    socket.send(JSON.stringify(frame));
  }

  const sendPing = () => send({ type: "ping" });

  function handleMessage({ data }) {
    const frame = JSON.parse(data);
    clearTimers();
    idleTimer = setTimeout(sendPing, PING_INTERVAL_MS);
    if (frame.type === "ready") {
      state = "ready";
      failureCount = 0;
    }
    emit(frame.type, frame);
  }

  async function connect() {
    clearTimers();
    state = "connecting";
    try {
      const { token } = await api.post(ENDPOINTS.socketToken);
      if (state === "stopped") return;
      socket = openSocket(`${apiUrl.replace(/^http/, "ws")}/ws?token=${token}`);
      socket.onmessage = handleMessage;
      socket.onclose = handleDisconnect;
      expectResponse();
    } catch {
      handleDisconnect();
    }
  }

  return {
    subscribe,
    send,
    isReady: () => state === "ready",
    /** Connects without waiting for the backoff, or checks that the connection is alive. */
    ensureConnected() {
      if (state === "closed") connect();
      else if (state === "ready") sendPing();
    },
    stop() {
      state = "stopped";
      releaseSocket();
      emit("closed");
    },
  };
}
