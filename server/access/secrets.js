import { createHash, randomBytes } from "node:crypto";

export function generateSecret() {
  return randomBytes(32).toString("base64url");
}

export function hashSecret(secret) {
  return createHash("sha256").update(secret).digest();
}
