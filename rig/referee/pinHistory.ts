/** A change that a power cut follows this soon may be missing from the board's record. */
export const RECORD_LAG_MS = 1000;

/** The values that something has really had, so that a tile that is late can be told from one that lies. */
export class ValueHistory {
  private readonly leftAt = new Map<number | null, number>();

  constructor(public value: number | null) {}

  set(value: number | null, at: number): void {
    this.leftAt.set(this.value, at);
    this.value = value;
  }

  /** Infinity if it still does, and minus Infinity if it never has. */
  lastHeldAt(value: number | null): number {
    return value === this.value ? Infinity : (this.leftAt.get(value) ?? -Infinity);
  }
}

export interface Change {
  /** Null if the pin is not driven. */
  value: number | null;
  at: number;
  /** `restart` also covers an off that leaves the pin as a restart would. */
  cause:
    'tap' | 'restore' | 'ownCode' | 'failSafe' | 'stoppedLate' | 'pulseEnd' | 'setUp' | 'restart' | 'unknown';
  /** The phone that made it. */
  by?: string;
  /** That phone's tile has shown it. */
  isConfirmed?: boolean;
  pulseEndsAt?: number;
}

/** Everything that has set a pin, and why. */
export class PinHistory extends ValueHistory {
  readonly changes: Change[] = [];

  get latest(): Change {
    return this.changes.at(-1) ?? { value: null, at: -Infinity, cause: 'restart' };
  }

  /** The latest change that was someone's own doing. */
  get lastSet(): Change {
    return this.changes.findLast(({ cause }) => cause !== 'restart' && cause !== 'restore') ?? this.latest;
  }

  add(change: Change): void {
    this.changes.push(change);
    this.set(change.value, change.at);
  }
}

/** What that phone, or else the board, may take for the last value that anyone set. */
export function lastValues(changes: Change[], phone?: string): (number | null)[] {
  const values = [];
  let cutAt = Infinity;
  for (const { value, at, cause, by, isConfirmed } of changes.toReversed()) {
    if (cause === 'restart') {
      cutAt = at;
      continue;
    }
    values.push(value);
    if (phone && by === phone ? isConfirmed : cutAt - at > RECORD_LAG_MS) break;
  }
  return values;
}
