export const EXPIRY_MS = 2000;

export interface Request {
  /** Null takes a servo's pulses away. */
  value: number | null;
  isOff: boolean;
  tappedAt: number;
  pulseMs?: number;
  wasSent?: boolean;
  wasCarriedOut?: boolean;
  /** A restore has replaced it, and the tile has said so. */
  isGivenUp?: boolean;
}

interface Write {
  value: number | null;
  sentAt: number;
  request?: Request;
}

/** What one phone's user has asked of one pin, and which writes of it are on the wire. */
export class RequestBook {
  /** Oldest first, from the last that went on the wire. */
  open: Request[] = [];
  /** Neither carried out nor overtaken. */
  private writes: Write[] = [];

  get latest(): Request | undefined {
    return this.open.at(-1);
  }

  written(value: number | null, sentAt: number): void {
    const matches = this.open.filter((request) => request.value === value);
    const [first, request] = [matches[0], matches.at(-1)];
    // Once a request has gone out, none before it may.
    if (first) this.open.splice(0, this.open.indexOf(first));
    if (request) request.wasSent = true;
    this.writes.push({ value, sentAt, request });
  }

  /** The pin's values mean something else from now on, and only an off stands. */
  redefined(off: number | null): void {
    this.open = this.open.filter(({ isOff }) => isOff).map((request) => ({ ...request, value: off }));
  }

  /** The tile has called the pin settled, so nothing from before may move it. */
  close(): void {
    this.open = [];
    this.writes = [];
  }

  /** Uses up the first write of that value that can be explained, with those before it. */
  take<Why>(value: number | null, explain: (write: Write) => Why | null): Why | null {
    for (const [index, write] of this.writes.entries()) {
      const why = write.value === value && explain(write);
      if (!why) continue;
      this.writes.splice(0, index + 1);
      if (write.request) write.request.wasCarriedOut = true;
      return why;
    }
    return null;
  }
}
