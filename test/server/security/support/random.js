import { createHash } from "node:crypto";

/** A deterministic source of choices: the same `seed` gives the same sequence. */
export function createRandom(seed) {
  let drawCount = 0;

  /** An integer from 0 to `bound` - 1. */
  function pickInteger(bound) {
    drawCount += 1;
    return createHash("sha256").update(`${seed} ${drawCount}`).digest().readUInt32BE() % bound;
  }

  return { pickInteger, pickItem: (items) => items[pickInteger(items.length)] };
}
