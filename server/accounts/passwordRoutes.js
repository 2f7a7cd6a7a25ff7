import {
  changePasswordSchema,
  forgotPasswordSchema,
  passwordCodeSchema,
  resetPasswordSchema,
} from "@chalkpost/rules/accounts.js";
import { consumeRateLimit } from "../access/rateLimits.js";
import { BOOLEAN, defineObject, NO_CONTENT, STRING } from "../http/responseSchemas.js";
import { IP_ADDRESS_LIMIT } from "./limits.js";
import { changePassword, getPasswordCodeUser, redeemPasswordCode } from "./passwordChanges.js";
import { enqueueResetMail } from "./passwordMail.js";

export function registerPasswordRoutes(app, context) {
  const { db, clock } = context;

  app.post("/auth/forgot", {
    access: "public",
    schema: {
      summary: "Mail a link that sets a new password",
      body: forgotPasswordSchema,
      response: { 202: defineObject({}) },
    },
    async handler({ body, ip }, reply) {
      await consumeRateLimit(db, IP_ADDRESS_LIMIT, ip, clock.now());
      await enqueueResetMail(context, body.email);
      return reply.code(202).send({});
    },
  });

  app.post("/auth/reset/check", {
    access: "public",
    schema: {
      summary: "Get the account of a mailed code, without using the code",
      body: passwordCodeSchema,
      response: { 200: defineObject({ email: STRING, is_staff: BOOLEAN }) },
    },
    async handler({ body, ip }) {
      await consumeRateLimit(db, IP_ADDRESS_LIMIT, ip, clock.now());
      return getPasswordCodeUser(context, body.code);
    },
  });

  app.post("/auth/reset", {
    access: "public",
    schema: {
      summary: "Set a password with a mailed code",
      body: resetPasswordSchema,
      response: { 204: NO_CONTENT },
    },
    async handler({ body, ip }, reply) {
      await consumeRateLimit(db, IP_ADDRESS_LIMIT, ip, clock.now());
      await redeemPasswordCode(context, body);
      return reply.code(204).send();
    },
  });

  app.post("/auth/password", {
    access: "user",
    schema: {
      summary: "Change the password and end other sessions",
      body: changePasswordSchema,
      response: { 204: NO_CONTENT },
    },
    async handler({ actor, body }, reply) {
      await changePassword(db, actor, body);
      return reply.code(204).send();
    },
  });
}
