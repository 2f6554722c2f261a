// The zero of each set of digits that a phone's keypad types: Arabic, Persian, the scripts of
// India, Thai, Lao, Tibetan, Burmese, Khmer and full-width.
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20, 0x1040,
  0x17e0, 0xff10,
];

/** With Latin digits, and a point for any decimal mark. */
export function toPlainNumeral(typed: string): string {
  return typed
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace(/[,，．。٫٬、]/g, '.')
    .replace(/[^ -~]/g, (char) => {
      const zero = ZEROS.find((start) => char.charCodeAt(0) >= start && char.charCodeAt(0) <= start + 9);
      return zero === undefined ? char : String(char.charCodeAt(0) - zero);
    })
    .trim();
}
