import { MINUTE_MS } from "@chalkpost/rules/durations.js";
import { ForbiddenError, UnauthorizedError } from "../http/errors.js";
import { createRateCounter } from "./processLimits.js";

const REQUEST_LIMIT = { maxAttempts: 20000, windowMs: MINUTE_MS };

// "public" is open to anyone. "link" routes authorise the secret in their URL.
const TOKENLESS_RULES = ["public", "link"];

const ACTOR_RULES = {
  user: () => true,
  staff: (actor) => actor.role === "staff",
  admin: (actor) => actor.role === "staff" && actor.isAdmin,
  parent: (actor) => actor.role === "parent",
};

export function requiresToken(access) {
  return Object.hasOwn(ACTOR_RULES, access);
}

/**
 * Makes each route's `access` option mandatory, checks it before the body is read, and sets
 * `request.actor`. `app.routeTable` lists every route.
 */
export function enforceRouteAccess(app, { tokens, loadActor }) {
  const requestCounter = createRateCounter(REQUEST_LIMIT);
  app.decorateRequest("actor", null);
  app.decorate("routeTable", []);

  async function authenticateRequest(request, access) {
    const token = request.headers.authorization?.replace(/^Bearer /i, "");
    const claims = tokens.verifyToken(token, ["access"]);
    request.actor = claims && (await loadActor(claims.sid));
    if (!request.actor) throw new UnauthorizedError();
    requestCounter.consumeAttempt(request.actor.userId, request.actor.now);
    if (!ACTOR_RULES[access](request.actor)) throw new ForbiddenError();
  }

  app.addHook("onRoute", (route) => {
    const { method, url, access, schema } = route;
    if (requiresToken(access)) {
      route.onRequest = [
        (request) => authenticateRequest(request, access),
        route.onRequest ?? [],
      ].flat();
    } else if (!TOKENLESS_RULES.includes(access)) {
      throw new Error(`Route ${method} ${url} has no valid access option: access=${access}`);
    }
    app.routeTable.push({ method, url, access, schema });
  });
}
