import { errorCodes } from "fastify";

/** Treats an empty body as none, because many HTTP clients send a Content-Type on every request. */
export function registerBodyParsers(app) {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("application/json", { parseAs: "string" }, (request, text, done) =>
    text === "" ? done(null, undefined) : parseJson(request, text, done),
  );
  app.addContentTypeParser("*", { parseAs: "buffer" }, async (request, bytes) => {
    if (bytes.length > 0) throw new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE();
  });
}
