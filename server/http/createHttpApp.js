import { MINUTE_MS } from "@chalkpost/rules/durations.js";
import cookie from "@fastify/cookie";
import cors from "@fastify/cors";
import Fastify, { LogController } from "fastify";
import { enforceRouteAccess } from "../access/routeAccess.js";
import { sql } from "../database/sql.js";
import { registerBodyParsers } from "./bodyParsers.js";
import { NotFoundError } from "./errors.js";
import { registerOpenApi } from "./openApi.js";
import { compileValidator } from "./requestSchemas.js";
import { defineObject, STRING } from "./responseSchemas.js";
import { toHttpError } from "./toHttpError.js";
import { registerWebApp } from "./webApp.js";

const MAX_BODY_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

// The app corrects its clock by this header, and treats a response without it as a proxy's or a captive portal's.
const SERVER_TIME_HEADER = "Chalkpost-Time";

const DEFAULT_HEADERS = {
  "Cache-Control": "no-store",
  "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
  "Referrer-Policy": "no-referrer",
  "X-Content-Type-Options": "nosniff",
};

function sendError(error, request, reply) {
  const httpError = toHttpError(error, request.log.child({ req: request }));
  return reply
    .code(httpError.statusCode)
    .headers({ ...DEFAULT_HEADERS, ...httpError.headers })
    .type("application/json")
    .send({ error: httpError.toJSON() });
}

export async function createHttpApp(context, routeRegistrars) {
  const { settings, logger, clock, db } = context;
  const setDefaultHeaders = (reply) =>
    reply.headers(DEFAULT_HEADERS).header(SERVER_TIME_HEADER, clock.now().getTime());
  const app = Fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustedProxies,
    frameworkErrors: (error, request, reply) => sendError(error, request, setDefaultHeaders(reply)),
  });
  registerBodyParsers(app);
  app.setValidatorCompiler(compileValidator);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new NotFoundError(), request, reply));
  app.addHook("onRequest", (request, reply, done) => {
    setDefaultHeaders(reply);
    done();
  });

  const appOrigin = new URL(settings.appUrl).origin;
  if (appOrigin !== settings.publicUrl) {
    await app.register(cors, {
      origin: appOrigin,
      credentials: true,
      methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
      exposedHeaders: [SERVER_TIME_HEADER, "Content-Disposition", "Retry-After"],
    });
  }
  await app.register(cookie, { hook: false });

  enforceRouteAccess(app, context);
  await registerOpenApi(app);
  await registerWebApp(app, settings.webDirectory);
  app.get(
    "/health",
    {
      access: "public",
      schema: {
        summary: "Check that the database answers",
        response: { 200: defineObject({ status: STRING }) },
      },
    },
    () => db.queryRow(sql`SELECT 'ok' AS status`),
  );
  for (const registerRoutes of routeRegistrars) {
    await app.register(async (scope) => registerRoutes(scope, context));
  }
  return app;
}
