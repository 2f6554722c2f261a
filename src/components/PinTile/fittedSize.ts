// A little over the mean width of a bold letter, as a share of the font's size.
const LETTER_WIDTH = 0.62;
const SMALLEST = 11;
// Runs that no line may break inside. East Asian text breaks anywhere.
const WORDS = /[^\s\u2e80-\uffff-]+/g;

/** The largest font size, up to the usual one, at which the longest word stays on one line. */
export function fittedSize(text: string, room: number, usual: number): number {
  const longest = Math.max(1, ...(text.match(WORDS) ?? []).map(({ length }) => length));
  return Math.max(SMALLEST, Math.min(usual, Math.floor(room / (longest * LETTER_WIDTH))));
}
