import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { Eta } from "eta";
import { renderTypedText } from "./typedText.js";

const VIEWS_DIRECTORY = join(import.meta.dirname, "views");
const STYLESHEET = readFileSync(join(VIEWS_DIRECTORY, "page.css"), "utf8").replace(/\s+/g, " ");

const PAGE_HEADERS = {
  // Escaping and links can make the longest entry exceed 30 kB. Every browser accepts gzip.
  "Content-Encoding": "gzip",
  "Content-Security-Policy": [
    "default-src 'none'",
    `style-src 'sha256-${createHash("sha256").update(STYLESHEET).digest("base64")}'`,
    "img-src 'self' data:",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join("; "),
  "X-Robots-Tag": "noindex, nofollow",
};

const templates = new Eta({ views: VIEWS_DIRECTORY, cache: true, rmWhitespace: true });

/** `page` is `{ view, statusCode? }` with the values that the template views/<view>.eta reads. */
export function sendPage(reply, page) {
  const html = templates.render(page.view, { ...page, stylesheet: STYLESHEET, renderTypedText });
  return reply
    .code(page.statusCode ?? 200)
    .headers(PAGE_HEADERS)
    .type("text/html; charset=utf-8")
    .send(gzipSync(html));
}
