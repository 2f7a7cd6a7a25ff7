import { idSchema, photoKeySchema } from "@chalkpost/rules/fields.js";
import formBody from "@fastify/formbody";
import * as v from "valibot";
import { toHttpError } from "../http/toHttpError.js";
import { sendPhotoFile } from "../photos/photoFiles.js";
import { photoSizeQuerySchema } from "../photos/routes.js";
import { sendReply } from "./chatReply.js";
import { getItemPage, getLandingPage, openItem, requireLinkedPhoto } from "./itemPages.js";
import { requireItemLink, requireLink } from "./links.js";
import { setUnreachable } from "./recipients.js";
import { renewLink } from "./renewLink.js";
import { sendPage } from "./sendPage.js";

// A form's POST is answered with a redirect to a GET, so that Back and reload repeat nothing.
const SEE_OTHER = 303;

const itemFormSchema = v.variant(
  "intent",
  [
    v.object({ intent: v.literal("reply"), form_id: idSchema, text: v.string() }),
    v.object({ intent: v.optional(v.picklist(["open", "acknowledge", "renew"]), "open") }),
  ],
  "Go back to the e-mail and open its link again.",
);
const itemQuerySchema = v.object({
  page: v.optional(v.pipe(v.string(), v.digits(), v.toNumber())),
  reply: v.optional(v.literal("sent")),
});
const photoParamsSchema = v.object({ secret: v.string(), key: photoKeySchema });
const mailSettingsFormSchema = v.object({ intent: v.optional(v.picklist(["stop", "start"])) });

const defineOptions = (schema) => ({ access: "link", schema: { hide: true, ...schema } });

function sendErrorPage(error, request, reply) {
  const { statusCode, headers, message } = toHttpError(error, request.log.child({ req: request }));
  const heading = statusCode === 404 ? "We can't open this" : "That didn't work";
  return sendPage(reply.headers(headers), { view: "status", statusCode, heading, message });
}

async function submitReplyForm(context, link, form, reply) {
  try {
    await sendReply(context, link, form);
    return reply.redirect(`${link.itemPath}?reply=sent`, SEE_OTHER);
  } catch (error) {
    const { statusCode, message } = toHttpError(error, context.logger);
    // A redirect would lose the typed text. Back can return to this page only if the browser may
    // store it, so it shows no message and no child's name.
    reply.header("Cache-Control", "private, no-cache");
    return sendPage(reply, {
      view: "unsentReply",
      statusCode,
      link,
      formId: form.form_id,
      replyText: form.text,
      replyError: message,
    });
  }
}

function registerItemRoutes(app, context) {
  const { db } = context;

  app.get("/family/:secret", defineOptions(), async ({ params }, reply) =>
    sendPage(reply, getLandingPage(await requireItemLink(context, params.secret))),
  );

  app.post(
    "/family/:secret",
    defineOptions({ body: itemFormSchema }),
    async ({ params, body }, reply) => {
      const link = await requireItemLink(context, params.secret);
      if (body.intent === "reply" && link.item.type === "chat")
        return submitReplyForm(context, link, body, reply);
      if (!link.isExpired) return reply.redirect(await openItem(db, link, body), SEE_OTHER);
      if (body.intent !== "renew") return reply.redirect(link.path, SEE_OTHER);
      await renewLink(db, link);
      return reply.redirect(`${link.path}/renewed`, SEE_OTHER);
    },
  );

  app.get(
    "/family/:secret/item",
    defineOptions({ querystring: itemQuerySchema }),
    async ({ params, query }, reply) => {
      const link = await requireItemLink(context, params.secret);
      return sendPage(reply, await getItemPage(db, link, query));
    },
  );

  app.get("/family/:secret/renewed", defineOptions(), async ({ params }, reply) =>
    sendPage(reply, {
      view: "status",
      link: await requireLink(context, params.secret),
      heading: "A new link is on its way",
      message: "We're sending it to the same address. It can take a few minutes to arrive.",
    }),
  );
}

function registerLinkedPhotoRoutes(app, context) {
  const { db, settings } = context;

  app.get(
    "/family/:secret/item/photos/:key",
    defineOptions({ params: photoParamsSchema, querystring: itemQuerySchema }),
    async ({ params, query }, reply) => {
      const link = await requireItemLink(context, params.secret);
      await requireLinkedPhoto(db, link, params.key);
      return sendPage(reply, { view: "photo", link, key: params.key, pageIndex: query.page });
    },
  );

  app.get(
    "/family/:secret/photos/:key",
    defineOptions({ params: photoParamsSchema, querystring: photoSizeQuerySchema }),
    async ({ params, query }, reply) => {
      await requireLinkedPhoto(db, await requireItemLink(context, params.secret), params.key);
      return sendPhotoFile(reply, settings.photoDirectory, params.key, query.size);
    },
  );
}

// The mail settings outlast the link's expiry and its item, and show nothing about a child.
function registerMailSettingsRoutes(app, context) {
  app.get("/family/:secret/mail", defineOptions(), async ({ params }, reply) =>
    sendPage(reply, { view: "mailSettings", link: await requireLink(context, params.secret) }),
  );

  app.post(
    "/family/:secret/mail",
    defineOptions({ body: mailSettingsFormSchema }),
    async ({ params, body }, reply) => {
      const { mail, path } = await requireLink(context, params.secret);
      await context.db.runTransaction((tx) =>
        setUnreachable(tx, mail, "unsubscribed", body.intent !== "start"),
      );
      // A one-click unsubscribe has no intent, and RFC 8058 forbids redirecting it.
      return body.intent ? reply.redirect(`${path}/mail`, SEE_OTHER) : reply.send();
    },
  );
}

export async function registerFamilyPageRoutes(app, context) {
  await app.register(formBody);
  // A one-click unsubscribe may be multipart. Its content is fixed, so it is not parsed.
  app.addContentTypeParser("multipart/form-data", { parseAs: "buffer" }, async () => ({}));
  app.setErrorHandler(sendErrorPage);
  registerItemRoutes(app, context);
  registerLinkedPhotoRoutes(app, context);
  registerMailSettingsRoutes(app, context);
}
