import type { PinSetup } from '../../src/model/types';
import { RECORD_LAG_MS } from './pinHistory';

const KEPT_ON_BOARD = ['mode', 'behaviour', 'activeLow', 'pullUp', 'failSafe', 'startUp'] as const;

export const isSameSetup = (one: PinSetup, other: PinSetup) =>
  KEPT_ON_BOARD.every((field) => one[field] === other[field]) &&
  (one.behaviour !== 'PULSE' || one.pulseMs === other.pulseMs);

/** The set-ups that the board may hold for one pin: several while an edit may or may not have reached it. */
export class SetupBook {
  /** Null is no set-up, as on a new board or halfway through an edit. */
  private entries: { setup: PinSetup | null; until: number }[] = [{ setup: null, until: Infinity }];

  get possible(): PinSetup[] {
    return this.entries.flatMap(({ setup, until }) => (setup && until === Infinity ? [setup] : []));
  }

  get mayBeBlank(): boolean {
    return this.entries.some(({ setup, until }) => !setup && until === Infinity);
  }

  mayHold = (setup: PinSetup): boolean => this.possible.some((held) => isSameSetup(held, setup));

  offered(setup: PinSetup): void {
    this.entries.push({ setup, until: Infinity }, { setup: null, until: Infinity });
  }

  /** A tile says that the board holds it. The board is then judged by that one alone. */
  claimed(setup: PinSetup, now: number): void {
    this.entries = this.entries
      .map((entry) => ({ ...entry, until: Math.min(entry.until, now) }))
      .filter(({ until }) => now - until <= RECORD_LAG_MS)
      .concat({ setup, until: Infinity });
  }

  restarted(at: number): void {
    for (const entry of this.entries) if (at - entry.until <= RECORD_LAG_MS) entry.until = Infinity;
  }
}
