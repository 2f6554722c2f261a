// How much the seeded tests explore. SEED=7 takes another seed, and WHOLE=1 the whole runs in place of a sample.
export const SEED = Number(process.env.SEED ?? 20270106);
export const IS_WHOLE = Boolean(process.env.WHOLE);
export const TIME_LIMIT_MS = IS_WHOLE ? 3_600_000 : undefined;
