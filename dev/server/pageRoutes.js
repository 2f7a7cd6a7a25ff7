import { createRequire } from "node:module";
import { basename, dirname, join } from "node:path";
import staticFiles from "@fastify/static";

export const PAGE_ROUTE_OPTIONS = { access: "public", schema: { hide: true } };

const PAGE_POLICY = "default-src 'self'; img-src 'self' blob: data:; frame-ancestors 'none'";
const FONT_PATH = createRequire(import.meta.url).resolve(
  "@expo-google-fonts/fredoka/600SemiBold/Fredoka_600SemiBold.ttf",
);

// dev/ itself is never a root, because dev/.cache holds the token secret and the photos.
const ASSET_DIRECTORIES = ["pages", "push"];
const resolveDirectory = (name) => join(import.meta.dirname, "..", name);

/** Serves pages/`pageName`/index.html at `path`, with the scripts, styles and font that pages load. */
export async function registerPageRoutes(app, path, pageName) {
  await app.register(staticFiles, { root: resolveDirectory("pages"), serve: false });

  app.get(path, PAGE_ROUTE_OPTIONS, (request, reply) =>
    reply.header("Content-Security-Policy", PAGE_POLICY).sendFile(`${pageName}/index.html`),
  );
  app.get("/dev/heading-font.ttf", PAGE_ROUTE_OPTIONS, (request, reply) =>
    reply.sendFile(basename(FONT_PATH), dirname(FONT_PATH)),
  );
  for (const name of ASSET_DIRECTORIES) {
    app.get(`/dev/${name}/*`, PAGE_ROUTE_OPTIONS, (request, reply) =>
      reply.sendFile(request.params["*"], resolveDirectory(name)),
    );
  }
}
