import crc16ccitt from 'crc/calculators/crc16ccitt';

/** The tags that a board accepts, and counts in. */
export const BOARD_TAGS = 'abcdefghijklmnopqrstuvwxyz';
/** The tags that the app sends. A `d` that reaches an Uno's bootloader erases the start of the sketch. */
export const COMMAND_TAGS = BOARD_TAGS.replace('d', '');
export const PUSH_TAGS = '0123456789';

const CHECK_LINE = /^[a-z0-9][0-9A-F]{4}$/;
// These lines keep the plain check: they open a locked session, or say that it is closed.
const NEVER_KEYED = /^[VIFSZ](,|$)/;
const encoder = new TextEncoder();

export const isCheckLine = (line: string) => CHECK_LINE.test(line);

/** In a locked board's session the CRC starts from a secret. */
export function checkLineFor(tag: string, line: string, secret?: number): string {
  const crc = crc16ccitt(encoder.encode(tag + line), NEVER_KEYED.test(line) ? undefined : secret);
  return tag + crc.toString(16).toUpperCase().padStart(4, '0');
}

interface Frame {
  line: string;
  /** Null for a bare line. */
  tag: string | null;
}

/** Pairs each line with the check line in front of it. */
export class FrameReader {
  private heldCheck: string | null = null;

  /** Null for a check line, and for a line whose check fails. */
  read(line: string, secret?: number): Frame | null {
    const check = this.heldCheck;
    this.heldCheck = isCheckLine(line) ? line : null;
    if (this.heldCheck) return null;
    if (check === null) return { line, tag: null };
    const tag = check.charAt(0);
    return checkLineFor(tag, line, secret) === check ? { line, tag } : null;
  }
}
