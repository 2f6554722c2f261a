// The checks that saved records pass. They run on every pin of every board before the first screen, where
// zod takes several times as long over hundreds of boards, and would have to be loaded first.

/** Returns what it is given, typed, or throws. */
export type Shape<Value> = (held: unknown) => Value;

export type Fields = Record<string, unknown>;

export function misfit(held: unknown): never {
  throw new Error(`A saved record does not fit its format at ${JSON.stringify(held)}`);
}

export const text: Shape<string> = (held) => (typeof held === 'string' ? held : misfit(held));

export const flag: Shape<boolean> = (held) => (typeof held === 'boolean' ? held : misfit(held));

export const integer: Shape<number> = (held) =>
  typeof held === 'number' && Number.isSafeInteger(held) ? held : misfit(held);

export const list: Shape<unknown[]> = (held) => (Array.isArray(held) ? held : misfit(held));

export const fields: Shape<Fields> = (held) =>
  typeof held === 'object' && held !== null && !Array.isArray(held) ? (held as Fields) : misfit(held);

export const within =
  ({ min, max }: { min: number; max: number }): Shape<number> =>
  (held) =>
    typeof held === 'number' && held >= min && held <= max ? held : misfit(held);

export const oneOf =
  <Value>(options: readonly Value[]): Shape<Value> =>
  (held) =>
    options.includes(held as Value) ? (held as Value) : misfit(held);

export const listOf =
  <Value>(shape: Shape<Value>): Shape<Value[]> =>
  (held) =>
    list(held).map(shape);

export const orNull =
  <Value>(shape: Shape<Value>): Shape<Value | null> =>
  (held) =>
    held === null ? null : shape(held);

/** For a field that may be left out. */
export const read = <Value>(held: unknown, shape: Shape<Value>, usual: Value): Value =>
  held === undefined ? usual : shape(held);
