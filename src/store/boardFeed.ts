import { isOwnBoard, keysOf, keyToSet } from '../model/lock';
import { afterFailSafe, afterReset, blankMemory, mayBeOn } from '../model/memory';
import { isWritable, pinIdOf } from '../model/pins';
import type { Abilities, BoardProfile, PinMemory, PinSetup, PinView } from '../model/types';
import { phaseChanged, viewsChanged } from '../reducers/connection';
import {
  boardGreeted,
  boardIdentified,
  boardLeft,
  haltChanged,
  lockEdited,
  moduleReached,
  pinsRemembered,
} from '../reducers/events';
import { noticeRaised } from '../reducers/notice';
import { selectBoards, selectPhase, selectPins } from '../reducers/selectors';
import { Alarm, type Clock } from '../services/clock';
import type { BoardSource, Reset } from '../services/connection/connection';
import type { Phase } from '../services/connection/machine';
import type { Diagnostics } from '../services/diagnostics/diagnostics';
import type { Remembered } from '../services/link/publisher';
import type { Samples } from '../services/samples';
import { allOffNotice } from './allOffNotice';
import { reasonNotice } from './reasonNotice';
import { timestamp } from './timestamp';
import type { StoreAccess } from './environment';

// By then the board has closed its session, whatever was still on its way.
const FAIL_SAFE_MS = 1000;
// An error that has been quiet this long is news again.
const REPEAT_ERROR_MS = 10_000;

/** Feeds one board's connection from the store, and the store from it. */
export class BoardFeed {
  readonly source: BoardSource;
  private readonly boardId: string;
  private readonly failSafe: Alarm;
  private readonly errorsHeardAt = new Map<string, number>();

  constructor(
    { id: boardId, deviceId, boardType }: BoardProfile,
    private readonly store: StoreAccess,
    private readonly clock: Clock,
    private readonly samples: Samples,
    private readonly diagnostics: Diagnostics,
  ) {
    this.boardId = boardId;
    this.failSafe = new Alarm(clock);
    const profile = () => store.getState().boards[boardId];
    this.source = {
      deviceId,
      boardType,
      lastAbilities: () => profile()?.abilities ?? null,
      config: () => ({
        ...store.getState().settings,
        pins: this.pins,
        areOutputsHalted: profile()?.areOutputsHalted ?? false,
      }),
      memoryOf: (setup) => this.memoryOf(setup),
      keys: () => selectBoards(store.getState()).flatMap(keysOf),
      keyToSet: (abilities) => this.keyToSet(abilities),
      onLockRefused: (text) => {
        store.dispatch(lockEdited({ boardId, lockWish: null }));
        this.raise(text);
      },
      onSecrets: ({ fromBoard }) => (diagnostics.log.secret = fromBoard),
      onIdentity: (identity, provenKey) => this.onIdentity(identity, provenKey),
      onModule: (moduleFamily) => store.dispatch(moduleReached({ boardId, moduleFamily })),
      onPhase: (phase) => this.onPhase(phase),
      onViews: (views) => this.onViews(views),
      onSample: (pinKey, value) => {
        const pinId = pinIdOf(boardId, pinKey);
        samples.of(pinId).add({ pinId, value, t: Date.now() });
      },
      onRemember: (pins) => this.remember(pins),
      dateOf: timestamp,
      onAllOff: (outcome) => store.dispatch(allOffNotice(outcome)),
      onRefusal: (pinKey, text) => this.raiseError(`${pinKey}: ${text}`),
      onBoardError: (text) => this.raiseError(text),
      onRoundTrip: (ms) => diagnostics.addRoundTrip(ms),
      onRetry: () => diagnostics.retries++,
      onReset: (reset) => this.onReset(reset),
    };
  }

  private get pins() {
    return selectPins(this.store.getState(), this.boardId);
  }

  private get isConnected(): boolean {
    return selectPhase(this.store.getState(), this.boardId).name === 'connected';
  }

  private memoryOf(setup: PinSetup): PinMemory {
    return this.store.getState().pinStates[this.boardId]?.[setup.pinKey] ?? blankMemory(setup);
  }

  private keyToSet(abilities: Abilities): string | null | undefined {
    const { boards, storage } = this.store.getState();
    const profile = boards[this.boardId];
    const key = profile && keyToSet(profile, abilities);
    // A key that a crash could still lose would lock its owner out.
    return key && storage.unsavedKeys.includes(key) ? undefined : key;
  }

  private onIdentity(identity: string | null, provenKey: string | null): boolean {
    const { boardId, store } = this;
    const profile = store.getState().boards[boardId];
    if (!profile) return false;
    const isAnothers = (other: BoardProfile) =>
      other.identity === identity && other.deviceId !== profile.deviceId;
    if (identity !== null && identity !== profile.identity && selectBoards(store.getState()).some(isAnothers))
      return false;
    store.dispatch(boardIdentified({ boardId, identity, provenKey, isOwn: isOwnBoard(profile, identity) }));
    return true;
  }

  private onPhase(phase: Phase): void {
    const { boardId, store, isConnected: wasConnected } = this;
    this.diagnostics.log.isConnected = phase.name === 'connected';
    store.dispatch(phaseChanged({ boardId, phase }));
    this.samples.interruptAll();
    if (phase.name === 'connected') {
      const wasLowVoltage = store.getState().boards[boardId]?.abilities?.lowVoltage ?? false;
      store.dispatch(boardGreeted({ boardId, abilities: phase.abilities, wasLowVoltage, at: timestamp() }));
    } else if (wasConnected) {
      store.dispatch(boardLeft({ boardId, at: timestamp() }));
      if (this.pins.some((pin) => afterFailSafe(pin, this.memoryOf(pin)).reason === 'failSafe'))
        this.failSafe.set(FAIL_SAFE_MS, () => this.isConnected || this.apply(afterFailSafe));
    }
  }

  private onViews(views: Record<string, PinView>): void {
    for (const [pinKey, { status }] of Object.entries(views))
      if (status !== 'confirmed') this.samples.interrupt(pinIdOf(this.boardId, pinKey));
    this.store.dispatch(viewsChanged(views));
  }

  private onReset({ wasInUse, isOneTooMany }: Reset): void {
    const hadOutputOn = this.pins.some((pin) => isWritable(pin.mode) && mayBeOn(pin, this.memoryOf(pin)));
    this.apply((setup, memory) => afterReset(setup, memory, wasInUse));
    if (wasInUse) this.diagnostics.resets++;
    if (isOneTooMany) this.store.dispatch(haltChanged({ boardId: this.boardId, areOutputsHalted: true }));
    else if (wasInUse || hadOutputOn) this.raise('The board restarted.');
  }

  private apply(rule: (setup: PinSetup, memory: PinMemory) => PinMemory): void {
    const changed = this.pins.flatMap((pin) => {
      const [before, memory] = [this.memoryOf(pin), rule(pin, this.memoryOf(pin))];
      return memory === before ? [] : [[pin.pinKey, { memory, seenMsAgo: null }]];
    });
    this.remember(Object.fromEntries(changed));
  }

  private remember(pins: Record<string, Remembered>): void {
    const notice = reasonNotice(
      this.pins.flatMap((pin) => {
        const reason = pins[pin.pinKey]?.memory.reason;
        return reason && reason !== this.memoryOf(pin).reason ? [{ label: pin.label, reason }] : [];
      }),
    );
    const dated = Object.entries(pins).map(([pinKey, { memory, seenMsAgo }]) => [
      pinKey,
      { memory, seenAt: seenMsAgo === null ? null : timestamp(seenMsAgo) },
    ]);
    this.store.dispatch(pinsRemembered({ boardId: this.boardId, pins: Object.fromEntries(dated) }));
    if (notice) this.raise(notice);
  }

  private raiseError(text: string): void {
    const now = this.clock.now();
    for (const [known, at] of this.errorsHeardAt)
      if (now - at > REPEAT_ERROR_MS) this.errorsHeardAt.delete(known);
    if (!this.errorsHeardAt.has(text)) this.raise(text);
    this.errorsHeardAt.set(text, now);
  }

  private raise(text: string): void {
    this.store.dispatch(noticeRaised({ text, tone: 'error' }));
  }
}
