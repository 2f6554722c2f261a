import { hasJustLocked } from '../model/lock';
import { afterFailSafe } from '../model/memory';
import { pinIdOf } from '../model/pins';
import type { BoardProfile, LockState, PinView } from '../model/types';
import { phaseChanged, viewsChanged } from '../reducers/connection';
import {
  boardGreeted,
  boardLeft,
  boardTakenOver,
  lockEdited,
  moduleReached,
  pinsRemembered,
} from '../reducers/events';
import { selectBoards, selectPhase, selectPins, selectView } from '../reducers/selectors';
import { Alarm, type Clock } from '../services/clock';
import type { Phase } from '../services/connection/machine';
import type { BoardNews, BoardOwner, TakeOver } from '../services/connection/owner';
import type { Diagnostics } from '../services/diagnostics/diagnostics';
import type { Remembered } from '../services/link/news';
import { askForLastingStorage } from '../services/platform/lastingStorage';
import type { Samples } from '../services/samples';
import { allOffNotice } from './allOffNotice';
import { BoardNotices } from './boardNotices';
import type { StoreAccess } from './environment';
import { timestamp } from './timestamp';

// By then the board has closed its session, whatever was still on its way.
const FAIL_SAFE_MS = 1000;

/** The lock state that an unfinished attempt shows: null (unknown) for another board, undefined for no change. */
function lockSeenIn(phase: Phase): LockState | null | undefined {
  if (phase.name === 'idle' && phase.problem === 'locked') return 'keyless';
  if (phase.name !== 'asking') return undefined;
  if (phase.question.about !== 'paste') return null;
  return phase.question.isLocked ? 'locked' : undefined;
}

/** Feeds one board's connection from the store, and the store from it. */
export class BoardFeed implements BoardOwner {
  readonly dateOf = timestamp;
  private readonly boardId: string;
  private readonly failSafe: Alarm;
  private readonly notices: BoardNotices;

  constructor(
    private readonly firstProfile: BoardProfile,
    private readonly store: StoreAccess,
    clock: Clock,
    private readonly samples: Samples,
    private readonly diagnostics: Diagnostics,
  ) {
    this.boardId = firstProfile.id;
    this.failSafe = new Alarm(clock);
    this.notices = new BoardNotices(store, clock);
  }

  saved() {
    const { boards, pins, pinStates, settings } = this.store.getState();
    const { boardId } = this;
    return {
      profile: boards[boardId] ?? this.firstProfile,
      pins: pins[boardId] ?? {},
      states: pinStates[boardId] ?? {},
      settings,
    };
  }

  profiles(): BoardProfile[] {
    return selectBoards(this.store.getState());
  }

  tell(news: BoardNews): void {
    const { boardId, store } = this;
    switch (news.type) {
      case 'phase':
        return this.takePhase(news.phase);
      case 'module':
        return store.dispatch(moduleReached({ boardId, moduleFamily: news.moduleFamily }));
      case 'takenOver':
        return this.takeOver(news);
      case 'views':
        return this.takeViews(news.views);
      case 'memories':
        return this.remember(news.memories);
      case 'sample': {
        const pinId = pinIdOf(boardId, news.pinKey);
        return this.samples.of(pinId).add({ pinId, value: news.value, t: Date.now() });
      }
      case 'allOff':
        return store.dispatch(allOffNotice(news.outcome));
      case 'lockChanging':
        return store.dispatch(lockEdited({ boardId, lockSeen: null }));
      case 'lockRefused':
        store.dispatch(lockEdited({ boardId, nextLockStep: null }));
        return this.notices.tellError(news.text);
      case 'error':
        return this.notices.tellError(news.text);
    }
  }

  private get isConnected(): boolean {
    return selectPhase(this.store.getState(), this.boardId).name === 'connected';
  }

  private takeOver(takeOver: TakeOver): void {
    if (takeOver.restart === 'inUse') this.diagnostics.resets++;
    const saved = this.saved();
    if (hasJustLocked(saved.profile, takeOver.findings)) {
      askForLastingStorage();
      this.notices.tellLocked();
    }
    this.notices.tellTakeOver(takeOver, saved);
    this.store.dispatch(boardTakenOver({ boardId: this.boardId, ...takeOver }));
  }

  private takePhase(phase: Phase): void {
    const { boardId, store, isConnected: wasConnected } = this;
    this.diagnostics.log.isConnected = phase.name === 'connected';
    if (phase.name === 'connecting' && phase.retry > 0 && !phase.isFound) this.diagnostics.retries++;
    store.dispatch(phaseChanged({ boardId, phase }));
    this.samples.interruptAll();
    const lockSeen = lockSeenIn(phase);
    if (lockSeen !== undefined) store.dispatch(lockEdited({ boardId, lockSeen }));
    if (phase.name === 'connected') {
      const wasLowVoltage = this.saved().profile.abilities?.lowVoltage ?? false;
      store.dispatch(boardGreeted({ boardId, abilities: phase.abilities, wasLowVoltage, at: timestamp() }));
    } else if (wasConnected) {
      store.dispatch(boardLeft({ boardId, at: timestamp() }));
      const hasRestarted = phase.name === 'greeting' && phase.isFresh;
      if (this.trips.length > 0 && !hasRestarted)
        this.failSafe.set(FAIL_SAFE_MS, () => this.isConnected || this.concludeTrips());
    }
  }

  private get trips() {
    const { states } = this.saved();
    return selectPins(this.store.getState(), this.boardId).flatMap((pin) => {
      const before = states[pin.pinKey];
      const memory = before && afterFailSafe(pin, before);
      return memory && memory !== before ? [{ pin, memory }] : [];
    });
  }

  private concludeTrips(): void {
    const { trips } = this;
    this.remember(
      Object.fromEntries(trips.map(({ pin, memory }) => [pin.pinKey, { memory, seenMsAgo: null }])),
    );
    this.notices.tellReasons(trips.map(({ pin }) => [pin, selectView(this.store.getState(), pin).reason]));
  }

  private takeViews(views: Record<string, PinView>): void {
    const { pins } = this.saved();
    const changed = Object.entries(views).flatMap(([pinKey, view]) =>
      pins[pinKey] ? [{ pin: pins[pinKey], view }] : [],
    );
    for (const { pin, view } of changed) if (view.status !== 'confirmed') this.samples.interrupt(pin.id);
    this.store.dispatch(viewsChanged(views));
    this.notices.tellReasons(changed.map(({ pin, view }) => [pin, view.reason]));
  }

  private remember(pins: Record<string, Remembered>): void {
    const dated = Object.entries(pins).map(([pinKey, { memory, seenMsAgo }]) => [
      pinKey,
      { memory, seenAt: seenMsAgo === null ? null : timestamp(seenMsAgo) },
    ]);
    this.store.dispatch(pinsRemembered({ boardId: this.boardId, pins: Object.fromEntries(dated) }));
  }
}
