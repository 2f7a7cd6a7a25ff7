import { loginSchema, refreshSchema } from "@chalkpost/rules/accounts.js";
import { consumeRateLimit } from "../access/rateLimits.js";
import { BOOLEAN, defineObject, NO_CONTENT, STRING, UUID } from "../http/responseSchemas.js";
import { IP_ADDRESS_LIMIT } from "./limits.js";
import { getProfile, profileResponse } from "./profile.js";
import {
  clearRefreshCookie,
  moveRefreshTokenToCookie,
  readRefreshCookie,
} from "./refreshCookie.js";
import { endSession, refreshSession } from "./sessions.js";
import { signIn } from "./signIn.js";

const tokenProperties = { access_token: STRING, refresh_token: STRING };
const staffLoginResponse = defineObject({
  ...profileResponse.properties,
  school_id: UUID,
  is_admin: BOOLEAN,
  ...tokenProperties,
});
const parentLoginResponse = defineObject({
  user: defineObject({ id: UUID, email: STRING }),
  ...tokenProperties,
});

export function registerSessionRoutes(app, context) {
  const { db, clock, settings, tokens } = context;

  app.post("/auth/login", {
    access: "public",
    schema: {
      summary: "Sign in as staff",
      body: loginSchema,
      response: { 200: staffLoginResponse },
    },
    async handler({ body, ip }, reply) {
      await consumeRateLimit(db, IP_ADDRESS_LIMIT, ip, clock.now());
      const { user, ...sessionTokens } = await signIn(context, "staff", body);
      const profile = await getProfile(db, user.id, clock.now());
      const response = {
        ...profile,
        school_id: user.school_id,
        is_admin: user.is_admin,
        ...sessionTokens,
      };
      return body.use_cookie ? moveRefreshTokenToCookie(reply, settings, response) : response;
    },
  });

  app.post("/parent/auth/login", {
    access: "public",
    schema: {
      summary: "Sign in as a parent",
      body: loginSchema,
      response: { 200: parentLoginResponse },
    },
    async handler({ body, ip }) {
      await consumeRateLimit(db, IP_ADDRESS_LIMIT, ip, clock.now());
      return signIn(context, "parent", body);
    },
  });

  app.post("/auth/refresh", {
    access: "public",
    schema: {
      summary: "Exchange a refresh token for new tokens",
      body: refreshSchema,
      response: { 200: defineObject({ user_id: UUID, ...tokenProperties }) },
    },
    async handler(request, reply) {
      if (request.body.refresh_token) return refreshSession(context, request.body.refresh_token);
      const response = await refreshSession(context, readRefreshCookie(request, settings));
      return moveRefreshTokenToCookie(reply, settings, response);
    },
  });

  app.post("/auth/logout", {
    access: "user",
    schema: { summary: "End this session", response: { 204: NO_CONTENT } },
    async handler({ actor }, reply) {
      await endSession(db, actor.sessionId);
      clearRefreshCookie(reply, settings);
      return reply.code(204).send();
    },
  });

  app.post("/auth/socket-token", {
    access: "user",
    schema: {
      summary: "Get a one-minute token that only opens the socket",
      response: { 200: defineObject({ token: STRING }) },
    },
    handler: async ({ actor }) => ({ token: tokens.signToken("socket", { sid: actor.sessionId }) }),
  });

  app.get("/me", {
    access: "staff",
    schema: {
      summary: "Get the signed-in member of staff and their school",
      response: { 200: profileResponse },
    },
    handler: ({ actor }) => getProfile(db, actor.userId, actor.now),
  });
}
