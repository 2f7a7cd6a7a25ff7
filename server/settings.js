import { isIP } from "node:net";
import { resolve } from "node:path";
import { SECOND_MS } from "@chalkpost/rules/durations.js";
import { validateInput } from "@chalkpost/rules/validation.js";
import * as v from "valibot";
import { ConfigurationError } from "./runCommand.js";

const MIN_SECRET_LENGTH = 32;
const NAMED_PROXY_RANGES = ["loopback", "linklocal", "uniquelocal"];
const BITS_BY_IP_VERSION = { 4: 32, 6: 128 };

function createUrlSchema(protocols) {
  const message = `must be a URL that starts with ${protocols.map((protocol) => `${protocol}//`).join(" or ")}`;
  return v.pipe(
    v.optional(v.string(), ""),
    v.check((text) => protocols.includes(URL.parse(text)?.protocol), message),
  );
}

function createNumberSchema(defaultValue, min, max) {
  const message = `must be an integer from ${min} to ${max}`;
  return v.pipe(
    v.optional(v.string(), String(defaultValue)),
    v.digits(message),
    v.toNumber(),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

function isProxyRange(text) {
  const [, address = "", prefixLength = "1"] = text.match(/^([^/]+)(?:\/([1-9]\d*))?$/) ?? [];
  return (
    NAMED_PROXY_RANGES.includes(text) || Number(prefixLength) <= BITS_BY_IP_VERSION[isIP(address)]
  );
}

const environmentSchema = v.object({
  DATABASE_URL: createUrlSchema(["postgres:", "postgresql:"]),
  HOST: v.pipe(
    v.optional(v.string(), "127.0.0.1"),
    v.nonEmpty("must be a host name or IP address"),
  ),
  PORT: createNumberSchema(4000, 0, 65535),
  PUBLIC_URL: v.pipe(
    createUrlSchema(["https:", "http:"]),
    v.check((text) => URL.parse(text)?.pathname === "/", "must have no path"),
  ),
  TOKEN_SECRET: v.pipe(
    v.optional(v.string(), ""),
    v.minLength(
      MIN_SECRET_LENGTH,
      `must be at least ${MIN_SECRET_LENGTH} random characters (openssl rand -hex 32)`,
    ),
  ),
  SMTP_URL: createUrlSchema(["smtp:", "smtps:"]),
  MAIL_FROM: v.pipe(
    v.optional(v.string(), ""),
    v.regex(/^[^\r\n]+@[^\r\n]+$/, "must be the sender's e-mail address"),
  ),
  MAIL_PER_MINUTE: createNumberSchema(300, 1, 100000),
  PHOTO_DIR: v.pipe(
    v.optional(v.string(), ""),
    v.nonEmpty("must be the path of a writable directory"),
  ),
  SHUTDOWN_TIMEOUT_SECONDS: createNumberSchema(25, 1, 3600),
  TRUSTED_PROXIES: v.pipe(
    v.optional(v.string(), "loopback"),
    v.check(
      (text) => text === "" || text.split(",").every((range) => isProxyRange(range.trim())),
      `must list IP addresses, CIDR ranges or ${NAMED_PROXY_RANGES.join(", ")}, separated by commas`,
    ),
  ),
});

/** Validates `environment` and throws a ConfigurationError that names each invalid variable. */
export function readSettings(environment) {
  const { value, fields } = validateInput(environmentSchema, { ...environment });
  if (fields) {
    const lines = Object.entries(fields).map(([name, message]) => `  ${name} ${message}`);
    throw new ConfigurationError(["Missing or invalid settings:", ...lines].join("\n"));
  }
  const publicUrl = new URL(value.PUBLIC_URL).origin;
  return {
    databaseUrl: value.DATABASE_URL,
    host: value.HOST,
    port: value.PORT,
    publicUrl,
    appUrl: `${publicUrl}/app`,
    tokenSecret: value.TOKEN_SECRET,
    smtpUrl: value.SMTP_URL,
    mailFrom: value.MAIL_FROM,
    mailPerMinute: value.MAIL_PER_MINUTE,
    photoDirectory: resolve(value.PHOTO_DIR),
    webDirectory: resolve(import.meta.dirname, "../dist/web"),
    shutdownTimeoutMs: value.SHUTDOWN_TIMEOUT_SECONDS * SECOND_MS,
    trustedProxies: value.TRUSTED_PROXIES,
  };
}
