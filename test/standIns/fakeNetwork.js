import { ResponseError } from "./errors.js";

export const FAKE_API_URL = "https://chalkpost.test";
export const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

function parseRequest(url, { method = "GET", headers = {}, body }) {
  const { pathname, searchParams } = new URL(url);
  return {
    routeName: `${method} ${pathname.replace(UUID_PATTERN, ":id")}`,
    id: pathname.match(UUID_PATTERN)?.[0],
    query: Object.fromEntries(searchParams),
    accessToken: headers.Authorization?.replace("Bearer ", ""),
    body: typeof body === "string" ? JSON.parse(body) : body,
  };
}

function rejectOnAbort(signal) {
  return new Promise((resolve, reject) => {
    signal.addEventListener("abort", () => reject(new Error("Request aborted")));
  });
}

/**
 * One device's connection to an in-memory `server`, in the shape of services/device/createNetwork.js.
 * `readFile(uri)` returns the bytes that `uploadFile` sends.
 */
export function createFakeNetwork(server, { readFile } = {}) {
  const faultsByRouteName = new Map();
  const cannedBodiesByRouteName = new Map();
  const changeHandlers = new Set();
  const sockets = [];
  const requests = [];
  const heldRequests = [];
  let isOnline = true;

  function toResponse({ status, body }) {
    return new Response(JSON.stringify(body), {
      status,
      headers: {
        "Content-Type": "application/json",
        "Chalkpost-Time": String(server.clock.now().getTime()),
      },
    });
  }

  function requireOnline() {
    if (!isOnline) throw new Error("Network request failed");
  }

  async function sendRequest(url, options) {
    requireOnline();
    const request = parseRequest(url, options);
    requests.push(request);
    const fault = faultsByRouteName.get(request.routeName);
    if (fault === "timeout") return rejectOnAbort(options.signal);
    if (fault === "held") {
      await Promise.race([
        new Promise((release) => heldRequests.push(release)),
        rejectOnAbort(options.signal),
      ]);
      return toResponse(server.handleRequest(request));
    }
    if (fault === "captivePortal") return new Response("<h1>Guest wifi</h1>");
    if (fault === "lostResponse") {
      server.handleRequest(request);
      throw new Error("Connection reset");
    }
    const cannedBody = cannedBodiesByRouteName.get(request.routeName);
    if (cannedBody) return toResponse({ status: 200, body: cannedBody });
    try {
      if (fault) throw fault;
      return toResponse(server.handleRequest(request));
    } catch (error) {
      if (!(error instanceof ResponseError)) throw error;
      return toResponse({ status: error.status, body: { error: error.body } });
    }
  }

  return {
    fetch: sendRequest,
    async uploadFile(url, { uri, headers, signal, onProgress }) {
      const body = await readFile(uri);
      onProgress(0.5);
      return sendRequest(url, { method: "POST", headers, signal, body });
    },
    openSocket(url) {
      requireOnline();
      sockets.push(server.openSocket(url));
      return sockets.at(-1);
    },
    onNetworkChange(handler) {
      changeHandlers.add(handler);
      return () => changeHandlers.delete(handler);
    },

    listRequests: (routeName) => requests.filter((request) => request.routeName === routeName),
    /** Answers `routeName` with `body`, for a route or a state that the in-memory server lacks. */
    setResponse: (routeName, body) => cannedBodiesByRouteName.set(routeName, body),
    /** `fault` is a ResponseError, "timeout", "held", "captivePortal" or "lostResponse". It applies until `clearFaults`. */
    setFault: (routeName, fault) => faultsByRouteName.set(routeName, fault),
    clearFaults: () => faultsByRouteName.clear(),
    releaseHeldRequests: () => heldRequests.splice(0).forEach((release) => release()),
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      if (!isOnline) sockets.splice(0).forEach((socket) => socket.close());
      changeHandlers.forEach((handler) => handler());
    },
  };
}
