import { existsSync } from "node:fs";
import { extname } from "node:path";
import staticFiles from "@fastify/static";

const IMMUTABLE_CACHE = "public, max-age=31536000, immutable";
const CONTENT_HASH = /[0-9a-f]{32}/;

// react-native-web injects style elements, and expo-image shows fetched photos through blob URLs.
const WEB_APP_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "connect-src 'self' blob: data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join("; ");

/** Serves the exported web build under /app/ when `webDirectory` exists. */
export async function registerWebApp(app, webDirectory) {
  if (!existsSync(webDirectory)) return;
  await app.register(staticFiles, {
    root: webDirectory,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });

  const options = { access: "public", schema: { hide: true } };
  app.get("/", options, (request, reply) => reply.redirect("/app/"));
  app.get("/app", options, (request, reply) => reply.redirect("/app/"));
  app.get("/app/*", options, (request, reply) => {
    const path = request.params["*"];
    const filePath = extname(path) ? path : "index.html";
    return reply
      .header("Content-Security-Policy", WEB_APP_POLICY)
      .header("Cache-Control", CONTENT_HASH.test(filePath) ? IMMUTABLE_CACHE : "no-cache")
      .sendFile(filePath);
  });
}
