import { offValueOf } from '../../src/model/pins';
import type { PinView, Reason } from '../../src/model/types';
import type { PinBooks, TileBooks } from './books';
import type { Change } from './pinHistory';
import { isClaim, isOffline } from './viewJudge';

/** Decides whether an output's tile gives a reason when one is due, and whether it is the true one. */
export class WordJudge {
  /** What the tile last called settled. `value` is missing once there is nothing to compare with. */
  private settled: { value?: number | null; at: number; changeCount: number } = {
    at: -Infinity,
    changeCount: 0,
  };
  private reason: Reason | null = null;
  /** A reason raises a toast as it appears, whatever the tile's status. */
  private hasTold = false;

  constructor(
    private readonly pin: PinBooks,
    private readonly tile: TileBooks,
  ) {}

  /** The user has done, or been told, something that explains the next value. */
  expectChange(): void {
    delete this.settled.value;
  }

  /** Judges a view as it appears, before it closes the requests. Null if all is well. */
  complaintAbout(view: PinView, now: number): string | null {
    const { value, status } = view;
    // Such a tile says only "Not confirmed".
    const reason = status === 'unconfirmed' && view.reason === 'failSafe' ? null : view.reason;
    const isSettled = isClaim(view);
    const hasMoved = isSettled && 'value' in this.settled && value !== this.settled.value;
    const isNew =
      reason !== null &&
      (reason !== this.reason || (hasMoved && !this.isPulsing) || (reason === 'pulsed' && isOffline(view)));
    this.reason = reason;
    this.hasTold ||= isNew;
    const complaint =
      isNew && !this.isTrue(reason, view)
        ? `said ${reason} untruly`
        : isSettled
          ? this.omission(view, hasMoved)
          : null;
    if (!isSettled) return complaint;
    const shown = this.pin.driven.changes.findLastIndex((change) => (change.value ?? this.off) === value);
    this.settled = { value, at: now, changeCount: shown + 1 };
    this.hasTold = false;
    return complaint;
  }

  private get off(): number | null {
    return offValueOf(this.tile.setup);
  }

  /** What has happened to the pin since the tile was last settled. */
  private get news(): Change[] {
    return this.pin.driven.changes.slice(this.settled.changeCount);
  }

  private get isPulsing(): boolean {
    return this.news.some(({ cause, pulseEndsAt }) => cause === 'pulseEnd' || pulseEndsAt);
  }

  private omission({ value }: PinView, hasMoved: boolean): string | null {
    const { requests, phone } = this.tile;
    if (this.hasTold) return null;
    if (requests.latest) return value === requests.latest.value ? null : 'swallowed a tap';
    const isExplained = this.isPulsing || (phone.app.profile?.areOutputsHalted && value === this.off);
    return hasMoved && !isExplained ? 'changed with no word of why' : null;
  }

  private isTrue(reason: Reason, view: PinView): boolean {
    const { news, settled, off } = this;
    const { board, driven, setups } = this.pin;
    const { requests, phone } = this.tile;
    const tap = requests.latest;
    const has = (cause: Change['cause']) => news.some((change) => change.cause === cause);
    if (['failSafe', 'stoppedLate', 'restarted'].includes(reason) && isClaim(view) && view.value !== off)
      return false;
    switch (reason) {
      case 'failSafe': {
        // A phone that hears nothing cannot know that something else stopped the pin first.
        const wasOn = driven.changes
          .slice(Math.max(0, settled.changeCount - 1))
          .some(({ value }) => (value ?? off) !== off);
        const mayHaveClosed =
          view.status === 'offline' || Math.max(board.link.mayHaveClosedAt, phone.pausedAt) >= settled.at;
        const { phase } = phone.app;
        const knowsOfRestart = isOffline(view)
          ? phase.name === 'greeting' && phase.isFresh
          : !board.isBasic && board.starts.some((at) => at > settled.at && at < phone.openedAt);
        const hasFailSafe = setups.possible.some(({ failSafe }) => failSafe);
        return (
          has('failSafe') || (wasOn && hasFailSafe && mayHaveClosed && !knowsOfRestart && !has('stoppedLate'))
        );
      }
      case 'stoppedLate':
        // A basic sketch cannot tell that a restart has stopped it sooner.
        return has('stoppedLate') || (driven.value ?? off) !== off || (board.isBasic && has('restart'));
      case 'restarted':
        return has('restart');
      case 'changedOnBoard': {
        // A restart can bring back an older change of another's, or leave its record half made.
        const suspects = has('restart') ? [...news, driven.lastSet] : news;
        const isAnothers = ({ cause, by }: Change) => cause === 'ownCode' || (by && by !== phone.app.boardId);
        const wasKeptOff = [...this.pin.offsSentAt].some(([other, at]) => other !== phone && at > settled.at);
        return suspects.some(isAnothers) || (has('restart') && (wasKeptOff || board.isBasic));
      }
      case 'notCarriedOut':
        // With its reply lost, a write that was at once undone looks the same. A pulse has a serial.
        return tap !== undefined && (!tap.wasCarriedOut || (!tap.pulseMs && driven.latest.cause !== 'tap'));
      case 'unconfirmed':
        return tap !== undefined;
      case 'pulsed':
        if (!tap?.pulseMs || tap.tappedAt < phone.openedAt || isOffline(view)) return false;
        return driven.changes.some(({ at, pulseEndsAt }) => pulseEndsAt && at >= tap.tappedAt);
      case 'pulseUnknown':
        return requests.open.some(({ pulseMs }) => pulseMs);
    }
  }
}
