import { once } from "node:events";
import WebSocket from "ws";
import { waitUntil } from "./waitUntil.js";

/** Opens a socket and resolves after its `ready` frame. */
export async function openTestSocket(baseUrl, token) {
  const socket = new WebSocket(`${baseUrl.replace("http", "ws")}/ws?token=${token}`);
  const frames = [];
  socket.on("message", (data) => frames.push(JSON.parse(data)));
  await once(socket, "open");

  const getFrames = (type) => frames.filter((frame) => frame.type === type);
  const waitForFrame = (type, matches = () => true) =>
    waitUntil(() => getFrames(type).find(matches));
  const send = (frame) => socket.send(JSON.stringify(frame));

  /** Resolves once every frame that the server has already sent has arrived. */
  function flushFrames() {
    const pongCount = getFrames("pong").length;
    send({ type: "ping" });
    return waitUntil(() => getFrames("pong").length > pongCount);
  }

  await waitForFrame("ready");
  return {
    socket,
    getFrames,
    waitForFrame,
    flushFrames,
    send,
    waitForClose: () => waitUntil(() => socket.readyState === WebSocket.CLOSED),
    close: () => socket.close(),
  };
}

/** Each method resolves to `{ status, headers, body }`. A Buffer or FormData body is sent as it is. */
export function createHttpClient(baseUrl, getAccessToken = () => null) {
  async function request(method, path, body, headers = {}) {
    const accessToken = getAccessToken();
    const isJson = body !== undefined && !Buffer.isBuffer(body) && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      redirect: "manual",
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(isJson && { "Content-Type": "application/json" }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const hasJson = response.headers.get("content-type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  /** Returns the body of a request that set-up code needs to succeed. */
  async function requestBody(method, path, body) {
    const response = await request(method, path, body);
    if (response.status >= 300)
      throw new Error(
        `${method} ${path} answered ${response.status}: ${JSON.stringify(response.body)}`,
      );
    return response.body;
  }

  const addQuery = (path, query) => (query ? `${path}?${new URLSearchParams(query)}` : path);
  return {
    request,
    requestBody,
    get: (path, query) => request("GET", addQuery(path, query)),
    post: (path, body, headers) => request("POST", path, body, headers),
    put: (path, body) => request("PUT", path, body),
    patch: (path, body) => request("PATCH", path, body),
    delete: (path) => request("DELETE", path),
    read: (path, query) => requestBody("GET", addQuery(path, query)),
    create: (path, body) => requestBody("POST", path, body),
    openSocket: () => openTestSocket(baseUrl, getAccessToken()),
  };
}
