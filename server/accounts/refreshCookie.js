import { SECOND_MS } from "@chalkpost/rules/durations.js";
import { ForbiddenError } from "../http/errors.js";
import { SESSION_IDLE_TIMEOUT_MS } from "./sessions.js";

const COOKIE_NAME = "chalkpost_refresh";

function getCookieOptions({ publicUrl }) {
  return {
    path: "/auth",
    httpOnly: true,
    sameSite: "strict",
    secure: publicUrl.startsWith("https:"),
  };
}

/** Sets `body.refresh_token` as an HttpOnly cookie and returns `body` without it. */
export function moveRefreshTokenToCookie(
  reply,
  settings,
  { refresh_token: refreshToken, ...body },
) {
  const options = { ...getCookieOptions(settings), maxAge: SESSION_IDLE_TIMEOUT_MS / SECOND_MS };
  reply.header("Set-Cookie", reply.server.serializeCookie(COOKIE_NAME, refreshToken, options));
  return body;
}

export function clearRefreshCookie(reply, settings) {
  reply.header(
    "Set-Cookie",
    reply.server.serializeCookie(COOKIE_NAME, "", { ...getCookieOptions(settings), maxAge: 0 }),
  );
}

export function readRefreshCookie(request, settings) {
  // SameSite does not separate sibling subdomains, such as a school's pupil-run site.
  const { origin, cookie = "" } = request.headers;
  if (origin && origin !== new URL(settings.appUrl).origin) throw new ForbiddenError();
  return request.server.parseCookie(cookie)[COOKIE_NAME];
}
