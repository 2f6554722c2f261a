import Denque from 'denque';
import { checkLineFor, isCheckLine } from '../protocol/checks';
import type { Traffic } from '../transport/types';

const LINES_EACH_WAY = 200;
// Bytes that never end a line, as at a wrong baud rate, are cut into pieces of this length.
const LONGEST_LINE = 60;

const POLL_OR_HEARTBEAT = /^([RN],|B$)/;
const THEIR_REPLY = /^[ADUBY],[!-~]+$/;
const NEVER_BARE = /^[ABCDJKSTUVXYZ](,|$)/;
// Matches a key even if it is echoed, cut or damaged. A challenge has only 16 digits, and so stays visible.
const KEY = /(?<=L,)[0-9A-F].*|[0-9A-F]{17,}/;

export interface LoggedLine {
  direction: Traffic['direction'];
  /** Counts the lines of both directions. */
  number: number;
  at: number;
  check: string | null;
  bytes: string;
  isDamaged: boolean;
}

const ring = () => new Denque<LoggedLine>([], { capacity: LINES_EACH_WAY });

// Two rings, or a few seconds of polls would push out everything worth reading.
const oneWay = () => ({ notable: ring(), routine: ring(), check: null as string | null, partial: '' });

/** The latest lines in each direction, as they crossed the radio, with any key hidden. */
export class TrafficLog {
  failedChecks = 0;
  /** While this is false, no line counts as routine. */
  isConnected = false;
  /** The CRC start value of a locked board's lines, in its latest session. */
  secret: number | undefined;
  private readonly ways = { sent: oneWay(), received: oneWay() };
  private expectsChecks = false;
  private count = 0;
  private lastAt = 0;

  add({ direction, bytes }: Traffic, at: number): void {
    const way = this.ways[direction];
    this.lastAt = at;
    for (const byte of bytes) {
      if (byte !== '\n') way.partial += byte;
      if (byte === '\n' || way.partial.length >= LONGEST_LINE) this.finishLine(direction);
    }
  }

  /** Oldest first, with the bytes that still wait for their line end. */
  lines(withRoutine: boolean): LoggedLine[] {
    const byNumber = (a: LoggedLine, b: LoggedLine) => a.number - b.number;
    const lines = (['sent', 'received'] as const).flatMap((direction) => {
      const { notable, routine, partial } = this.ways[direction];
      const isStray = partial !== '' && !this.isConnected;
      return [
        ...notable.toArray(),
        ...(withRoutine ? routine.toArray() : []),
        ...(isStray ? [this.entry(direction, null, partial)] : []),
      ]
        .sort(byNumber)
        .slice(-LINES_EACH_WAY);
    });
    return lines.sort(byNumber);
  }

  private entry(direction: Traffic['direction'], check: string | null, bytes: string): LoggedLine {
    const isGood = (secret?: number) =>
      check === null || checkLineFor(check.charAt(0), bytes, secret) === check;
    const isDamaged = direction === 'received' && !isGood(this.secret) && !isGood();
    const line = { direction, number: this.count++, at: this.lastAt, check, bytes, isDamaged };
    // The check would give away 16 bits of the key.
    return KEY.test(bytes) ? { ...line, check: null, bytes: bytes.replace(KEY, '(key)') } : line;
  }

  private finishLine(direction: Traffic['direction']): void {
    const way = this.ways[direction];
    const { check } = way;
    const line = way.partial.replace(/\r$/, '');
    way.partial = '';
    way.check = isCheckLine(line) ? line : null;
    if (check === null && (way.check || line === '')) return;
    const entry = this.entry(direction, check, way.check ? '' : line);
    if (direction === 'sent') this.expectsChecks = this.isConnected && check !== null;
    // A line whose check line was itself damaged arrives bare.
    const isOrphan =
      direction === 'received' && this.expectsChecks && check === null && NEVER_BARE.test(line);
    entry.isDamaged ||= isOrphan;
    if (entry.isDamaged) this.failedChecks++;
    way[this.isRoutine(entry) ? 'routine' : 'notable'].push(entry);
  }

  private isRoutine({ direction, check, bytes, isDamaged }: LoggedLine): boolean {
    const isPush = /^\d/.test(check ?? '');
    const pattern = direction === 'sent' ? POLL_OR_HEARTBEAT : THEIR_REPLY;
    return this.isConnected && !isDamaged && !isPush && pattern.test(bytes);
  }
}
