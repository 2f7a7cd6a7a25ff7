import { createHash } from "node:crypto";

/** A pseudo-random number in [0, 1) that depends only on `keys`, so every seed run gives the same data. */
export function hashToFraction(...keys) {
  return createHash("sha256").update(keys.join("|")).digest().readUInt32BE() / 2 ** 32;
}
