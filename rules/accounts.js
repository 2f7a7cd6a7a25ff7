import * as v from "valibot";
import { booleanSchema, createRequiredTextSchema, emailSchema } from "./fields.js";

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;
const MAX_TOKEN_LENGTH = 1000;

export const NOT_STAFF_MESSAGE = "This account is not a staff account";

const passwordSchema = v.pipe(
  v.string("Enter your password"),
  v.nonEmpty("Enter your password"),
  v.maxCodePoints(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer`),
);

const newPasswordSchema = v.pipe(
  passwordSchema,
  v.minCodePoints(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`),
);

export const loginSchema = v.object({
  email: emailSchema,
  password: passwordSchema,
  use_cookie: v.optional(booleanSchema),
});

export const refreshSchema = v.object({
  refresh_token: v.optional(createRequiredTextSchema(MAX_TOKEN_LENGTH, "Sign in again")),
});

export const forgotPasswordSchema = v.object({ email: emailSchema });

export const passwordCodeSchema = v.object({
  code: createRequiredTextSchema(MAX_TOKEN_LENGTH, "Open the link in your e-mail again"),
});

export const resetPasswordSchema = v.object({
  ...passwordCodeSchema.entries,
  password: newPasswordSchema,
});

export const changePasswordSchema = v.object({
  current_password: passwordSchema,
  password: newPasswordSchema,
});
