export type Cancel = () => void;

export interface Clock {
  /** Milliseconds that never run backwards. */
  now(): number;
  after(ms: number, action: () => void): Cancel;
}

export const systemClock: Clock = {
  now: () => performance.now(),
  after(ms, action) {
    const timer = setTimeout(action, ms);
    return () => clearTimeout(timer);
  },
};

/** A timer with one pending action at most. */
export class Alarm {
  private cancel: Cancel | null = null;

  constructor(private readonly clock: Clock) {}

  get isSet(): boolean {
    return this.cancel !== null;
  }

  set(ms: number, action: () => void): void {
    this.clear();
    this.cancel = this.clock.after(ms, () => {
      this.cancel = null;
      action();
    });
  }

  clear(): void {
    this.cancel?.();
    this.cancel = null;
  }
}
