import { idSchema, photoKeySchema } from "@chalkpost/rules/fields.js";
import formBody from "@fastify/formbody";
import * as v from "valibot";
import { NotFoundError } from "../http/errors.js";
import { toHttpError } from "../http/toHttpError.js";
import { sendPhotoFile } from "../photos/photoFiles.js";
import { photoSizeQuerySchema } from "../photos/routes.js";
import { listLinkedMessages, openChatPage, sendReply } from "./chatPage.js";
import { getLandingPage, openPostPage, renewLink } from "./itemPages.js";
import { requireItemLink, requireLink } from "./links.js";
import { setUnreachable } from "./recipients.js";
import { sendPage } from "./sendPage.js";

// Every form posts to the link's own URL, so a reloaded or restored tab lands on a working page.
const itemFormSchema = v.variant(
  "intent",
  [
    v.object({ intent: v.literal("reply"), form_id: idSchema, text: v.string() }),
    v.object({
      intent: v.optional(v.picklist(["open", "acknowledge", "renew"]), "open"),
      page_index: v.optional(v.pipe(v.string(), v.digits(), v.toNumber())),
    }),
  ],
  "Go back to the e-mail and open its link again.",
);

const mailSettingsFormSchema = v.object({
  intent: v.optional(v.picklist(["stop", "start"]), "stop"),
});

function submitItemForm(context, link, form) {
  if (link.isExpired)
    return form.intent === "renew" ? renewLink(context, link) : getLandingPage(link);
  if (link.item.type !== "chat")
    return openPostPage(context, link, { isAcknowledged: form.intent === "acknowledge" });
  return form.intent === "reply"
    ? sendReply(context, link, form)
    : openChatPage(context, link, form.page_index);
}

async function listPhotoKeys(db, { isExpired, item, mail }) {
  if (isExpired) return [];
  if (item.type !== "chat") return item.photoKeys;
  return (await listLinkedMessages(db, mail)).map((message) => message.photo_key);
}

function sendErrorPage(error, request, reply) {
  const { statusCode, headers, message } = toHttpError(error, request.log.child({ req: request }));
  const heading = statusCode === 404 ? "We can't open this" : "That didn't work";
  return sendPage(reply.headers(headers), { view: "status", statusCode, heading, message });
}

export async function registerFamilyPageRoutes(app, context) {
  const { db, settings } = context;
  await app.register(formBody);
  // A one-click unsubscribe (RFC 8058) may be multipart. Its content is fixed, so it is not parsed.
  app.addContentTypeParser("multipart/form-data", { parseAs: "buffer" }, async () => ({}));
  app.setErrorHandler(sendErrorPage);

  const defineOptions = (schema) => ({ access: "link", schema: { hide: true, ...schema } });

  app.get("/family/:secret", defineOptions(), async ({ params }, reply) =>
    sendPage(reply, getLandingPage(await requireItemLink(context, params.secret))),
  );

  app.post(
    "/family/:secret",
    defineOptions({ body: itemFormSchema }),
    async ({ params, body }, reply) => {
      const link = await requireItemLink(context, params.secret);
      return sendPage(reply, await submitItemForm(context, link, body));
    },
  );

  app.get(
    "/family/:secret/photos/:key",
    defineOptions({
      params: v.object({ secret: v.string(), key: photoKeySchema }),
      querystring: photoSizeQuerySchema,
    }),
    async ({ params, query }, reply) => {
      const photoKeys = await listPhotoKeys(db, await requireItemLink(context, params.secret));
      if (!photoKeys.includes(params.key)) throw new NotFoundError();
      return sendPhotoFile(reply, settings.photoDirectory, params.key, query.size);
    },
  );

  // The mail settings outlast the link's expiry and its item, and show nothing about a child.
  app.get("/family/:secret/mail", defineOptions(), async ({ params }, reply) => {
    const link = await requireLink(context, params.secret);
    return sendPage(reply, {
      view: "mailSettings",
      link,
      isStopped: link.recipient.is_unsubscribed,
    });
  });

  app.post(
    "/family/:secret/mail",
    defineOptions({ body: mailSettingsFormSchema }),
    async ({ params, body }, reply) => {
      const link = await requireLink(context, params.secret);
      const isStopped = body.intent === "stop";
      await db.runTransaction((tx) => setUnreachable(tx, link.mail, "unsubscribed", isStopped));
      return sendPage(reply, { view: "mailSettings", link, isStopped });
    },
  );
}
