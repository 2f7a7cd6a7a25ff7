import pino from "pino";

// URLs carry tokens and search terms, and database and SMTP error messages quote user data,
// so the log gets only route patterns, error codes and stack frames.
const serializers = {
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  res: (reply) => ({ statusCode: reply.statusCode }),
  err: (error) => ({
    type: error?.constructor?.name,
    code: error?.code,
    constraint: error?.constraint,
    responseCode: error?.responseCode,
    frames: error?.stack
      ?.replace(error.message, "")
      .match(/^\s+at .+$/gm)
      ?.map((frame) => frame.trim()),
  }),
};

export function createLogger(destination) {
  return pino({ serializers }, destination);
}
