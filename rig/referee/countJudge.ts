import type { Tally } from '../../src/model/types';
import { ValueHistory } from './pinHistory';

// The sketch's 20 ms, and its clock's grain.
const BOUNCE_MS = 23;

/** Decides whether one input's count is true. */
export class CountJudge {
  private readonly history: ValueHistory;
  private edgeAt = -Infinity;
  /** Edges have come close enough to pass for bounce, so the true count is known only from above. */
  private mayHaveMerged = false;
  private shown: number;

  constructor(private count: number) {
    this.history = new ValueHistory(count);
    this.shown = count;
  }

  edge(isActive: boolean, at: number): void {
    this.mayHaveMerged ||= at - this.edgeAt < BOUNCE_MS;
    this.edgeAt = at;
    if (isActive) this.history.set(++this.count, at);
  }

  /** Judges a count as it appears. It may be `ageMs` old by then. */
  accepts(tally: Tally, now: number, ageMs: number): boolean {
    const isNew = tally.count !== this.shown;
    this.shown = tally.count;
    return !isNew || this.wasTrueSince(tally, now - ageMs);
  }

  isCurrent(tally: Tally): boolean {
    return this.wasTrueSince(tally, Infinity);
  }

  private wasTrueSince({ count, isLowerBound }: Tally, at: number): boolean {
    return isLowerBound || this.mayHaveMerged ? count <= this.count : this.history.lastHeldAt(count) >= at;
  }
}
