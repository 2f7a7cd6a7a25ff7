import { mockTime, setTimeout } from "./mockTime.js";

// Handlers for `network.handleRequest`. `request.forward()` sends the request to the real server.

export const forwardRequest = (request) => request.forward();

export const hangRequest = () => new Promise(() => {});

export async function dropRequest() {
  throw new Error("Network request failed");
}

export const dropResponse = (request) => request.forward().then(dropRequest);

export async function duplicateRequest(request) {
  const [, response] = await Promise.all([request.forward(), request.forward()]);
  return response;
}

/** Hangs, and reaches the server only in `network.deliverDelayedRequests()`. */
export function delayRequest(request) {
  request.isDelayed = true;
  return hangRequest();
}

/** The server answers at once, and its response takes `delayMs` of mocked time to arrive. */
export function createSlowHandler(delayMs) {
  return async (request) => {
    const response = await request.forward();
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return response;
  };
}

export function createPortalHandler(status = 200) {
  return async () =>
    new Response("<h1>Guest wifi</h1>", { status, headers: { "Content-Type": "text/html" } });
}

/** Answers as our own server does when it fails. */
export function createServerErrorHandler(status) {
  return async () =>
    Response.json(
      { error: { code: "unavailable", message: "Please try again" } },
      { status, headers: { "Chalkpost-Time": mockTime.now().getTime() } },
    );
}

/** Applies `handler` to requests whose "METHOD /path" matches `routePattern`, and forwards the rest. */
export function limitToRoute(routePattern, handler) {
  return (request) => (routePattern.test(request.route) ? handler(request) : request.forward());
}
