import type { PinView } from '../../src/model/types';
import type { PinHistory } from './pinHistory';

/** No claim outlives its truth by more than this, whatever the radio does. */
export const STALE_MS = 1000;

export const isLiveClaim = ({ status }: PinView) => ['confirmed', 'sent', 'undriven'].includes(status);
const isOffline = ({ status }: PinView) => status === 'offline' || status === 'unconfirmed';
const claimedValue = ({ status, value }: PinView) => (status === 'undriven' ? null : value);

/** Decides whether one tile tells the truth. */
export class ViewJudge {
  /** What the tile says that the pin holds now, and when that may be said from. */
  private claim: { value: number | null; from: number } | null = null;
  private lastSeen: { value: number | null; at: number } | null = null;

  constructor(
    private readonly history: PinHistory,
    private readonly off: number | null,
  ) {}

  /** Judges a view as it appears. A reading may be `ageMs` old by then. */
  accepts(view: PinView, now: number, ageMs: number): boolean {
    this.claim = null;
    if (isLiveClaim(view) || view.status === 'running') {
      const value = claimedValue(view);
      this.lastSeen = { value, at: now };
      if (now - this.history.lastHeldAt(value) > ageMs) return false;
      this.claim = { value, from: -Infinity };
    } else if (view.status === 'offline' && view.reason === 'failSafe') {
      // The board may still be counting down.
      this.claim = { value: view.value, from: now };
    } else if (isOffline(view)) return this.couldBeLastSeen(view.value);
    return true;
  }

  /** True, once, when the claim has stood wrong for too long. A frozen app can withdraw nothing. */
  hasGoneStale(now: number, limitMs: number, frozenMsSince: (at: number) => number): boolean {
    if (!this.claim) return false;
    const wrongSince = Math.max(this.claim.from, this.history.lastHeldAt(this.claim.value));
    if (now - wrongSince <= limitMs || now - wrongSince - frozenMsSince(wrongSince) <= limitMs) return false;
    this.claim = null;
    return true;
  }

  // A report may have reached the app and not the tile, as behind a pending request.
  private couldBeLastSeen(shown: number | null): boolean {
    const { lastSeen, history } = this;
    if (shown === null || !lastSeen) return true;
    return (shown === this.off ? [shown, null] : [shown]).some(
      (value) => value === lastSeen.value || history.lastHeldAt(value) >= lastSeen.at - STALE_MS,
    );
  }
}
