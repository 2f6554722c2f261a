const EXPIRY_MS = 2000;

interface Request {
  value: number;
  tappedAt: number;
}

interface Write {
  value: number;
  /** Minus Infinity if no open request asks for it. */
  expiresAt: number;
}

/** Decides whether one output may go to a value. It keeps its own books, and takes none from the app's. */
export class DriveJudge {
  /** Oldest first, from the last that went on the wire. */
  private requests: Request[] = [];
  /** On the wire, and neither carried out nor overtaken. */
  private writes: Write[] = [];
  /** What the app may remember: several values while a confirmation may or may not have reached it. */
  private remembered: number[];
  private restorable: number[] = [];

  constructor(
    private readonly off: number,
    value: number | null,
  ) {
    this.remembered = [value ?? off];
  }

  tapped(value: number, now: number): void {
    this.requests.push({ value, tappedAt: now });
    this.remembered = this.remembered.map((other) => this.nearerOff(value, other));
  }

  written(value: number): void {
    const matches = this.requests.filter((request) => request.value === value);
    const [first, last] = [matches[0], matches.at(-1)];
    // Once a request has gone out, none before it may.
    if (first) this.requests.splice(0, this.requests.indexOf(first));
    const lifeMs = value === this.off ? Infinity : EXPIRY_MS;
    this.writes.push({ value, expiresAt: last ? last.tappedAt + lifeMs : -Infinity });
  }

  restoreBegan(isMarked: boolean): void {
    this.restorable = isMarked ? [this.off] : [...this.remembered];
  }

  /** The tile has called the pin settled, so nothing from before may move it. */
  confirmed(value: number): void {
    this.requests = [];
    this.writes = [];
    this.restorable = [];
    this.remembered = [value];
  }

  /** Uses up the write that explains the drive, with those before it. */
  accepts(value: number | null, at: number): boolean {
    const isRestorable = value !== null && this.restorable.includes(value);
    const index = this.writes.findIndex(
      (write) => write.value === value && (isRestorable || at <= write.expiresAt),
    );
    if (value === null || index < 0) return false;
    this.writes.splice(0, index + 1);
    if (!isRestorable) this.restorable = [];
    this.remembered.push(this.nearerOff(value, this.requests.at(-1)?.value ?? value));
    return true;
  }

  private nearerOff(one: number, other: number): number {
    return Math.abs(one - this.off) < Math.abs(other - this.off) ? one : other;
  }
}
