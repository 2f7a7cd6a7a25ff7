export const INPUT_COUNT = Number(process.env.FUZZ_COUNT ?? 1000);
export const SEED = process.env.FUZZ_SEED ?? "1";
