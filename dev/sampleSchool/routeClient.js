import { createSession } from "../../server/accounts/sessions.js";

/** Calls the routes of `server` in-process as `userId`. Each method resolves to the response body. */
export function createRouteClient({ app, context }, userId, role) {
  const { tokens } = context;
  let sessionPromise = null;

  // The clock jumps by days between requests, so each request gets a new access token.
  async function signAccessToken() {
    sessionPromise ??= createSession(context, userId, role);
    const { sid } = tokens.verifyToken((await sessionPromise).refresh_token, ["refresh"]);
    return tokens.signToken("access", { sid });
  }

  async function sendRequest(method, url, payload, headers) {
    const authorization = `Bearer ${await signAccessToken()}`;
    const response = await app.inject({
      method,
      url,
      payload,
      headers: { authorization, ...headers },
    });
    if (response.statusCode >= 300)
      throw new Error(
        `Seeding failed: ${method} ${url} returned ${response.statusCode} ${response.body}`,
      );
    return response.body ? response.json() : null;
  }

  return {
    get: (url) => sendRequest("GET", url),
    post: (url, body) => sendRequest("POST", url, body),
    put: (url, body) => sendRequest("PUT", url, body),
    patch: (url, body) => sendRequest("PATCH", url, body),
    uploadPhoto: async (jpegBytes) =>
      (await sendRequest("POST", "/uploads", jpegBytes, { "content-type": "image/jpeg" }))
        .photo_key,
  };
}
