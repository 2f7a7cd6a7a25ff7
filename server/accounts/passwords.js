import { hash, verify } from "@node-rs/argon2";
import { dictionary } from "@zxcvbn-ts/language-common";
import { ValidationError } from "../http/errors.js";

const COMMON_PASSWORDS = new Set(dictionary["passwords-common"]);
const REPEATED_PATTERN = /^(.{1,4})\1+$/su;

// Keyboards differ in whether they send "é" as one code point or two.
const normalizePassword = (password) => password.normalize("NFKC");

/** Hashes with argon2id, the library's default, after refusing a common `password`. */
export async function hashNewPassword(password) {
  if (COMMON_PASSWORDS.has(password.toLowerCase()) || REPEATED_PATTERN.test(password)) {
    throw new ValidationError({
      password: "That password is too easy to guess. Try a few unrelated words.",
    });
  }
  return hash(normalizePassword(password));
}

export async function verifyPassword(passwordHash, password) {
  if (passwordHash) return verify(passwordHash, normalizePassword(password));
  // Equal work, so that response time does not reveal which addresses have an account.
  await hash(normalizePassword(password));
  return false;
}
