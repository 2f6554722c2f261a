import type { PinView } from '../../src/model/types';
import type { ValueHistory } from './pinHistory';

/** The tile states what the pin holds now. */
export const isClaim = ({ status }: PinView) => ['confirmed', 'sent', 'undriven', 'running'].includes(status);
export const isOffline = ({ status }: PinView) => status === 'offline' || status === 'unconfirmed';
export const claimedValue = ({ status, value }: PinView) => (status === 'undriven' ? null : value);

/** Decides whether the value on one tile is true. */
export class ViewJudge {
  /** What the tile says that the pin may hold now, and when that may be said from. */
  private claim: { values: (number | null)[]; from: number } | null = null;
  /** Whatever the app has last heard of the pin is from this moment or later. */
  private seenSince = -Infinity;

  /** `mayFloat` is for an Output on a basic sketch, which cannot tell a pin that floats on from one that is driven on. */
  constructor(
    private readonly history: ValueHistory,
    private readonly off: number | null,
    private readonly mayFloat = false,
  ) {}

  /** Since when the tile has been wrong, or Infinity. */
  get wrongSince(): number {
    const { claim, history } = this;
    return claim ? Math.max(claim.from, ...claim.values.map((value) => history.lastHeldAt(value))) : Infinity;
  }

  /** Judges a view as it appears. A reading may be `ageMs` old by then. */
  accepts(view: PinView, now: number, ageMs: number): boolean {
    if (this.claim) this.seenSince = Math.min(now, this.wrongSince) - ageMs;
    this.claim = null;
    if (isClaim(view)) {
      const value = claimedValue(view);
      this.claim = {
        values: this.mayFloat && view.status === 'sent' ? [value, null] : [value],
        from: -Infinity,
      };
    } else if (isOffline(view) && view.reason === 'failSafe') {
      // The board may still be counting down.
      this.claim = { values: [view.value, null], from: now };
    } else if (isOffline(view)) return this.couldBeLastSeen(view.value);
    return now - this.wrongSince <= ageMs;
  }

  // A report may have reached the app and not the tile, as behind a pending request.
  private couldBeLastSeen(shown: number | null): boolean {
    const values = shown === this.off || this.mayFloat ? [shown, null] : [shown];
    return shown === null || values.some((value) => this.history.lastHeldAt(value) >= this.seenSince);
  }
}
