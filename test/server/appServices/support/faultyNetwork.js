import { setTimeout as sleep } from "node:timers/promises";
import WebSocket from "ws";
import { dropRequest, forwardRequest } from "./faults.js";
import { mockTime } from "./mockTime.js";

const ANSWER_FRAME_TYPES = ["ready", "pong", "message.ack", "error"];

const forwardFrame = (frame, forward) => forward();

function rejectOnAbort(signal) {
  return new Promise((resolve, reject) => {
    signal.addEventListener("abort", () => reject(signal.reason));
  });
}

/**
 * The network between one phone and the real server. Tests replace `handleRequest` (see faults.js),
 * `handleFrame`, which sees the frames of both directions, and `areSocketsBlocked`.
 */
export function createFaultyNetwork() {
  const changeHandlers = new Set();
  const connections = new Set();
  let pendingRequestCount = 0;

  async function fetchFromServer(url, options) {
    pendingRequestCount += 1;
    try {
      const response = await fetch(url, options);
      return new Response(response.status === 204 ? null : await response.arrayBuffer(), response);
    } finally {
      pendingRequestCount -= 1;
    }
  }

  async function sendRequest(url, { signal, ...options }, killSignal) {
    killSignal.throwIfAborted();
    const request = {
      route: `${options.method} ${new URL(url).pathname}`,
      sentAt: mockTime.now(),
      forward: () => fetchFromServer(url, options),
    };
    network.requests.push(request);
    return Promise.race([
      network.handleRequest(request),
      rejectOnAbort(signal),
      rejectOnAbort(killSignal),
    ]);
  }

  function openSocket(url, killSignal) {
    if (network.areSocketsBlocked || killSignal.aborted) {
      const refusedSocket = { close() {} };
      queueMicrotask(() => refusedSocket.onclose?.());
      return refusedSocket;
    }

    const webSocket = new WebSocket(url);
    const connection = { webSocket, pendingAnswerCount: 1 };
    const socket = {
      close: () => webSocket.terminate(),
      send: (data) =>
        network.handleFrame(JSON.parse(data), () => {
          connection.pendingAnswerCount += 1;
          webSocket.send(data);
        }),
    };
    connections.add(connection);
    killSignal.addEventListener("abort", socket.close);
    webSocket.on("message", (data) => {
      const frame = JSON.parse(data);
      if (ANSWER_FRAME_TYPES.includes(frame.type)) connection.pendingAnswerCount -= 1;
      network.handleFrame(frame, () => socket.onmessage?.({ data: String(data) }));
    });
    webSocket.on("error", socket.close);
    webSocket.on("close", () => {
      connections.delete(connection);
      socket.onclose?.();
    });
    return socket;
  }

  const isBusy = () =>
    pendingRequestCount > 0 ||
    [...connections].some(
      ({ webSocket, pendingAnswerCount }) =>
        pendingAnswerCount > 0 || webSocket.readyState !== WebSocket.OPEN,
    );

  const network = {
    requests: [],
    handleRequest: forwardRequest,
    handleFrame: forwardFrame,
    areSocketsBlocked: false,

    listRequests: (routePattern) =>
      network.requests.filter(({ route }) => routePattern.test(route)),

    blockSockets() {
      network.areSocketsBlocked = true;
      for (const { webSocket } of connections) webSocket.terminate();
    },

    /** Joins a network on which `handleRequest` receives every request, and tells the app. */
    disconnect(handleRequest = dropRequest) {
      network.handleRequest = handleRequest;
      network.blockSockets();
      changeHandlers.forEach((handler) => handler());
    },

    /** Removes every fault and tells the app. */
    restore() {
      network.handleRequest = forwardRequest;
      network.handleFrame = forwardFrame;
      network.areSocketsBlocked = false;
      changeHandlers.forEach((handler) => handler());
    },

    /** Resolves to the `{ route, status }` of each request. */
    async deliverDelayedRequests() {
      const results = [];
      for (const request of network.requests.filter(({ isDelayed }) => isDelayed)) {
        request.isDelayed = false;
        results.push({ route: request.route, status: (await request.forward()).status });
      }
      return results;
    },

    /** Resolves once the server has answered all it received and the app has sent nothing more. */
    async waitForIdle() {
      // TanStack Query restores and persists in zero-delay timers, which take a turn of their own.
      for (let idleTurnCount = 0; idleTurnCount < 3;) {
        await sleep(0);
        idleTurnCount = isBusy() ? 0 : idleTurnCount + 1;
      }
    },

    /** The shape of services/device/createNetwork.js, for a process that ends with `killSignal`. */
    createAppInterface: (killSignal) => ({
      fetch: (url, options) => sendRequest(url, options, killSignal),
      uploadFile(url, { uri, headers, signal }) {
        const body = Buffer.from(uri.split(",")[1], "base64");
        return sendRequest(url, { method: "POST", headers, signal, body }, killSignal);
      },
      openSocket: (url) => openSocket(url, killSignal),
      onNetworkChange(handler) {
        changeHandlers.add(handler);
        return () => changeHandlers.delete(handler);
      },
    }),
  };
  return network;
}
