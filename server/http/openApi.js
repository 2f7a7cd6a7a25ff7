import swagger from "@fastify/swagger";
import { toJsonSchema } from "@valibot/to-json-schema";
import { requiresToken } from "../access/routeAccess.js";
import { defineObject, STRING } from "./responseSchemas.js";

const REQUEST_PARTS = ["params", "querystring", "body"];

const errorResponse = {
  description: "An error. `message` can be shown to the user.",
  ...defineObject({
    error: defineObject({
      code: STRING,
      message: STRING,
      fields: { type: "object", additionalProperties: STRING },
    }),
  }),
};

function describeRoute({ schema = {}, url, route }) {
  const operation = {
    ...schema,
    // JSON Schema for a body that the handler reads itself, such as an upload.
    body: schema.unvalidatedBody,
    tags: [route.access],
    security: requiresToken(route.access) ? [{ accessToken: [] }] : [],
    response: { ...schema.response, default: errorResponse },
  };
  for (const part of REQUEST_PARTS.filter((name) => schema[name])) {
    operation[part] = toJsonSchema(schema[part], {
      typeMode: "input",
      errorMode: "ignore",
      target: "openapi-3.0",
    });
  }
  return { schema: operation, url };
}

export async function registerOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      info: { title: "Chalkpost API", version: "1" },
      components: { securitySchemes: { accessToken: { type: "http", scheme: "bearer" } } },
    },
    transform: describeRoute,
  });
  app.get("/openapi.json", { access: "public", schema: { hide: true } }, async () => app.swagger());
}
