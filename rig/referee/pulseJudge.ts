import type { PinView } from '../../src/model/types';

const ERROR_MS = 2;

/** Decides whether a Pulse came once for its tap, lasted its time, and was told truly. */
export class PulseJudge {
  private hasUnspentTap = false;
  private hasPulsedSinceTap = false;
  private endsAt = Infinity;

  constructor(private readonly lengthMs: number) {}

  /** A tap on a running pulse asks for nothing. */
  tapped(): void {
    if (this.endsAt !== Infinity) return;
    this.hasUnspentTap = true;
    this.hasPulsedSinceTap = false;
  }

  acceptsStart(at: number): boolean {
    const isAsked = this.hasUnspentTap;
    this.hasUnspentTap = false;
    this.hasPulsedSinceTap = true;
    this.endsAt = at + this.lengthMs;
    return isAsked;
  }

  /** An end at any other time needs a request of its own. */
  endsOnTime(at: number): boolean {
    const isOnTime = Math.abs(at - this.endsAt) <= ERROR_MS;
    this.endsAt = Infinity;
    return isOnTime;
  }

  /** True, once, when the pulse has outlasted its time. */
  hasStuck(now: number): boolean {
    if (now <= this.endsAt + ERROR_MS) return false;
    this.endsAt = Infinity;
    return true;
  }

  acceptsOutcome({ reason }: PinView): boolean {
    return reason !== 'pulsed' || this.hasPulsedSinceTap;
  }
}
