import fc from "fast-check";

const SEED = 20270111;
const RUN_COUNT = 300;

/** Checks a fast-check property, given as arbitraries followed by a predicate, with a fixed seed. */
export function checkProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), { seed: SEED, numRuns: RUN_COUNT });
}
