import { isWritable, pinIdOf } from '../model/pins';
import type { BoardProfile, Remembered } from '../model/types';
import { haltChanged, phaseChanged, pinViewChanged } from '../reducers/connection';
import { boardGreeted, boardLeft, moduleReached, valuesRemembered } from '../reducers/events';
import { noticeRaised } from '../reducers/notice';
import { selectPins } from '../reducers/selectors';
import { Alarm, type Clock } from '../services/clock';
import type { BoardSource } from '../services/connection/connection';
import type { Phase } from '../services/connection/machine';
import type { Diagnostics } from '../services/diagnostics/diagnostics';
import type { Samples } from '../services/samples';
import { timestamp } from './timestamp';
import type { StoreAccess } from './types';

const KEEP_READINGS_EVERY_MS = 5000;
// An error that has been quiet this long is news again.
const REPEAT_ERROR_MS = 10_000;

/** Feeds one board's connection from the store, and the store from it. */
export class BoardFeed {
  readonly source: BoardSource;
  private readonly boardId: string;
  private readonly keeping: Alarm;
  private readonly errorsHeardAt = new Map<string, number>();

  constructor(
    { id: boardId, deviceId, boardType }: BoardProfile,
    private readonly store: StoreAccess,
    private readonly clock: Clock,
    samples: Samples,
    private readonly diagnostics: Diagnostics,
    isChosenAgain: boolean,
  ) {
    this.boardId = boardId;
    this.keeping = new Alarm(clock);
    this.source = {
      deviceId,
      boardType,
      knownToCheck: () => store.getState().boards[boardId]?.abilities?.checked ?? false,
      config: () => ({
        ...store.getState().settings,
        isChosenAgain,
        pins: selectPins(store.getState(), boardId),
      }),
      remembered: () => store.getState().pinStates[boardId] ?? {},
      onModule: (moduleFamily) => store.dispatch(moduleReached({ boardId, moduleFamily })),
      onPhase: (phase) => this.onPhase(phase),
      onView: (pinKey, view) => store.dispatch(pinViewChanged({ pinKey, view })),
      onSample: (pinKey, value) => {
        const pinId = pinIdOf(boardId, pinKey);
        samples.of(pinId).add({ pinId, value, t: Date.now() });
      },
      onRemember: (pinKey, remembered) => this.remember({ [pinKey]: remembered }),
      onRefusal: (pinKey, text) => this.raise(`${pinKey}: ${text}`),
      onBoardError: (text) => this.raise(text),
      onRoundTrip: (ms) => diagnostics.addRoundTrip(ms),
      onRetry: () => diagnostics.retries++,
      onReset: (isHalted) => {
        diagnostics.resets++;
        if (isHalted) store.dispatch(haltChanged(true));
        else this.raise('The board restarted.');
      },
    };
  }

  /** Remembers the readings every few seconds while connected. */
  startKeeping(): void {
    if (this.store.getState().connection.phase.name !== 'connected') return;
    this.keeping.set(KEEP_READINGS_EVERY_MS, () => {
      this.keepReadings();
      this.startKeeping();
    });
  }

  /** Remembers them once more. After this the views grow old, and must not be dated again. */
  stopKeeping(): void {
    if (!this.keeping.isSet) return;
    this.keeping.clear();
    this.keepReadings();
    this.store.dispatch(boardLeft({ boardId: this.boardId, at: timestamp() }));
  }

  private onPhase(phase: Phase): void {
    const { boardId, store } = this;
    this.diagnostics.log.isConnected = phase.name === 'connected';
    this.stopKeeping();
    store.dispatch(phaseChanged({ boardId, phase }));
    if (phase.name !== 'connected') return;
    const wasLowVoltage = store.getState().boards[boardId]?.abilities?.lowVoltage ?? false;
    store.dispatch(boardGreeted({ boardId, abilities: phase.abilities, wasLowVoltage, at: timestamp() }));
    this.startKeeping();
  }

  private keepReadings(): void {
    const state = this.store.getState();
    const values: Record<string, Remembered> = {};
    for (const { pinKey, mode, visible } of selectPins(state, this.boardId)) {
      const view = state.connection.views[pinKey];
      const kept = state.pinStates[this.boardId]?.[pinKey];
      if (!view || view.value === null || (view.status !== 'confirmed' && view.status !== 'sent')) continue;
      // The link alone decides what an output remembers; here it only gets a newer date.
      const isCurrent = isWritable(mode) ? kept?.confirmed && kept.value === view.value : visible;
      if (isCurrent) values[pinKey] = { value: view.value, confirmed: true };
    }
    this.remember(values);
  }

  private remember(values: Record<string, Remembered>): void {
    this.store.dispatch(valuesRemembered({ boardId: this.boardId, values, at: timestamp() }));
  }

  private raise(text: string): void {
    const now = this.clock.now();
    for (const [known, at] of this.errorsHeardAt)
      if (now - at > REPEAT_ERROR_MS) this.errorsHeardAt.delete(known);
    if (!this.errorsHeardAt.has(text)) this.store.dispatch(noticeRaised({ text, tone: 'error' }));
    this.errorsHeardAt.set(text, now);
  }
}
