import { TEST_PASSWORD } from "./fixtures.js";
import { createHttpClient } from "./httpClient.js";

export function requestLogin(server, email, password = TEST_PASSWORD) {
  return server.anonymous.post("/auth/login", { email, password });
}

export function requestRefresh(server, refreshToken) {
  return server.anonymous.post("/auth/refresh", { refresh_token: refreshToken });
}

/** Signs in through `loginPath`, and adds to the response a `client` that holds its access token. */
export async function logIn(server, email, loginPath = "/auth/login") {
  const session = await server.anonymous.create(loginPath, { email, password: TEST_PASSWORD });
  return { ...session, client: createHttpClient(server.url, () => session.access_token) };
}

export function extractPasswordCode(mail) {
  return mail.text.match(/#code=(\S+)$/m)[1];
}
