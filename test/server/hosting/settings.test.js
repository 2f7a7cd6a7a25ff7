import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { readSettings } from "../../../server/settings.js";
import { assertProperties } from "../../support/responseAssertions.js";

const VALID_ENVIRONMENT = {
  DATABASE_URL: "postgres://127.0.0.1/chalkpost",
  PUBLIC_URL: "https://chalkpost.school.example",
  TOKEN_SECRET: "x".repeat(32),
  SMTP_URL: "smtp://mail.school.example",
  MAIL_FROM: "chalkpost@school.example",
  PHOTO_DIR: "photos",
};

describe("readSettings", () => {
  const INVALID_SETTINGS = [
    ["DATABASE_URL", "mysql://127.0.0.1/chalkpost"],
    ["PORT", "65536"],
    ["PUBLIC_URL", "chalkpost.school.example"],
    ["PUBLIC_URL", "https://school.example/chalkpost"],
    ["TOKEN_SECRET", "short"],
    ["SMTP_URL", "mail.school.example"],
    ["MAIL_FROM", "Chalkpost"],
    ["TRUSTED_PROXIES", "true"],
    ["TRUSTED_PROXIES", "10.0.0.0/33"],
  ];
  for (const [name, value] of INVALID_SETTINGS) {
    test(`refuses ${name}=${value}`, () => {
      assert.throws(
        () => readSettings({ ...VALID_ENVIRONMENT, [name]: value }),
        new RegExp(`${name} must`),
      );
    });
  }

  test("accepts addresses, CIDR ranges and named ranges in TRUSTED_PROXIES", () => {
    const trustedProxies = "loopback, 10.0.0.0/8,fd00::1";
    assertProperties(readSettings({ ...VALID_ENVIRONMENT, TRUSTED_PROXIES: trustedProxies }), {
      trustedProxies,
    });
  });
});
