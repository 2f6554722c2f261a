import { afterCount, fromZero } from '../../../model/tally';
import type { PinSetup, Tally } from '../../../model/types';
import type { Step } from '../session/step';
import type { PinContext } from './pin';

const CALM_GAP_MS = 150;
// Otherwise the meaningless count of a floating pin would crowd out other traffic.
const CHATTER_GAP_MS = 20_000;
// Finds a pulse that the board counted but had no room to push.
const SWEEP_MS = 30_000;

/** Keeps one input's tally up to date, by reading the board's count. */
export class Counter {
  private askedAt = -Infinity;
  private gapMs = CALM_GAP_MS;
  private hasChanged = true;
  private isAsking = false;
  /** The count has been reset, so the board's next answer is only a baseline. */
  private isRestarting = false;

  constructor(
    public tally: Tally | null,
    private readonly epoch: number,
    private readonly context: PinContext,
  ) {}

  get dueAt(): number {
    if (this.isAsking) return Infinity;
    return this.askedAt + (this.hasChanged ? this.gapMs : SWEEP_MS);
  }

  /** A baseline is read even while the pin is hidden. */
  get needsBaseline(): boolean {
    return this.tally === null || this.isRestarting;
  }

  restart(): void {
    this.tally &&= fromZero(this.tally);
    this.isRestarting = true;
    this.askedAt = -Infinity;
  }

  noteChange(): void {
    this.hasChanged = true;
  }

  nextStep(setup: PinSetup): Step {
    const { clock, owner } = this.context;
    return {
      command: { verb: 'N', pinKey: setup.pinKey },
      begin: () => {
        this.isAsking = true;
        this.hasChanged = false;
        this.askedAt = clock.now();
      },
      onAnswer: (answer) => {
        this.isAsking = false;
        if (answer.kind !== 'count') return this.noteChange();
        this.gapMs = answer.edgesSinceChatter === 0 ? CHATTER_GAP_MS : CALM_GAP_MS;
        const tally = afterCount(
          setup,
          this.tally,
          answer,
          this.epoch,
          owner.dateOf(1000 * answer.secondsAgo),
        );
        this.tally = this.isRestarting ? fromZero(tally) : tally;
        this.isRestarting = false;
      },
    };
  }
}
