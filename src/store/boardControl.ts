import type { BoardProfile } from '../model/types';
import { phaseChanged } from '../reducers/connection';
import { allOffRemembered, haltChanged, moduleChosenAgain } from '../reducers/events';
import { selectBoardOnModule, selectBoards, selectIsLoaded, selectPins } from '../reducers/selectors';
import { Connection } from '../services/connection/connection';
import type { LockChange } from '../services/connection/lockChange';
import { isAttempt, PAIRING_MS, type Presence, type Problem } from '../services/connection/machine';
import { Diagnostics } from '../services/diagnostics/diagnostics';
import { Listeners } from '../services/listeners';
import type { Samples } from '../services/samples';
import { allOffNotice } from './allOffNotice';
import { BoardFeed } from './boardFeed';
import type { Environment, StoreAccess } from './environment';

interface Current {
  boardId: string;
  connection: Connection;
  /** The parts of the store that the link was last told of. */
  lastConfig: unknown[];
}

/** Decides which board is connected, one at a time. */
export class BoardControl {
  private current: Current | null = null;
  private diagnostics: Diagnostics | null = null;
  /** Boards whose module has been chosen since the page loaded. */
  private readonly chosen = new Set<string>();
  /** After a cancel, that board's next chooser lists every device, since its module may not advertise its service. */
  private lastCancelled: string | null = null;
  private readonly storeChanges = new Listeners<void>();
  private userDisconnected = false;
  private presence: Presence = 'active';
  /** When the app last lost the screen during an attempt, which is how a PIN dialog looks on Android. */
  private promptedAt = -Infinity;

  constructor(
    private readonly environment: Pick<Environment, 'transport' | 'chooser' | 'clock'>,
    private readonly store: StoreAccess,
    private readonly samples: Samples,
  ) {
    environment.transport.onTraffic((traffic) => this.diagnostics?.log.add(traffic, Date.now()));
  }

  /** Kept for the board used last, through its reconnections. */
  diagnosticsOf(boardId: string): Diagnostics {
    return this.diagnostics?.boardId === boardId ? this.diagnostics : new Diagnostics(boardId);
  }

  /** Connects at the user's tap, which is the only moment at which a browser shows its chooser. */
  async open(boardId: string): Promise<void> {
    const { chooser } = this.environment;
    const ownId = this.store.getState().boards[boardId]?.deviceId ?? '';
    this.connect(boardId);
    if (!chooser || chooser.hasChosen(ownId)) return;
    const { current } = this;
    const outcome = await chooser.choose(this.lastCancelled === boardId);
    this.lastCancelled = outcome === 'noneChosen' ? boardId : null;
    if (this.current !== current || outcome === 'noneChosen') return;
    const refuse = (problem: Problem) =>
      this.store.dispatch(phaseChanged({ boardId, phase: { name: 'idle', problem } }));
    if (typeof outcome === 'string') return refuse(outcome);
    const { deviceId } = outcome;
    if (deviceId !== ownId && selectBoardOnModule(this.store.getState(), deviceId))
      return refuse('anotherBoards');
    this.chosen.add(boardId);
    this.store.dispatch(moduleChosenAgain({ boardId, deviceId }));
    this.connect(boardId);
  }

  connect(boardId: string): void {
    const { transport, clock } = this.environment;
    const profile = this.store.getState().boards[boardId];
    if (!profile) return;
    this.release();
    this.userDisconnected = false;
    this.samples.keepOnly((pinId) => pinId.startsWith(boardId));
    this.noteChoice(profile);
    this.diagnostics = this.diagnosticsOf(boardId);
    const feed = new BoardFeed(profile, this.store, clock, this.samples, this.diagnostics);
    const connection = new Connection(transport, clock, feed, this.diagnostics, this.presence);
    this.current = { boardId, connection, lastConfig: [] };
    connection.open();
  }

  disconnect(): void {
    this.userDisconnected = true;
    this.release();
  }

  /** Ends the connection to that board, or to any. */
  release(boardId?: string): void {
    const { current } = this;
    if (!current || (boardId !== undefined && boardId !== current.boardId)) return;
    this.current = null;
    current.connection.close();
  }

  autoConnect(): void {
    const state = this.store.getState();
    const { phase } = state.connection;
    // A cancelled PIN stops Auto-connect, as Disconnect does.
    const isBusy = phase.name !== 'idle' || phase.problem === 'notPaired';
    if (!selectIsLoaded(state) || !state.settings.autoConnect || this.userDisconnected || isBusy) return;
    const lastUsed = ({ lastConnectedAt, createdAt }: BoardProfile) => lastConnectedAt ?? createdAt;
    const latest = selectBoards(state)
      .filter(({ autoConnect }) => autoConnect)
      .reduce<BoardProfile | null>(
        (best, next) => (best && lastUsed(best) > lastUsed(next) ? best : next),
        null,
      );
    if (latest) this.connect(latest.id);
  }

  request(boardId: string, pinKey: string, value: number): void {
    if (this.current?.boardId === boardId) this.current.connection.request(pinKey, value);
  }

  allOff(boardId: string): void {
    if (this.current?.boardId === boardId && this.current.connection.allOff()) return;
    this.store.dispatch(allOffRemembered(selectPins(this.store.getState(), boardId)));
    this.store.dispatch(allOffNotice('remembered'));
  }

  resetCount(boardId: string, pinKey: string): void {
    if (this.current?.boardId === boardId) this.current.connection.resetCount(pinKey);
  }

  async changeLock(boardId: string, change: LockChange): Promise<boolean> {
    return this.current?.boardId === boardId && this.current.connection.changeLock(change);
  }

  resumeOutputs(): void {
    if (!this.current) return;
    this.store.dispatch(haltChanged({ boardId: this.current.boardId, areOutputsHalted: false }));
    this.current.connection.resumeOutputs();
  }

  setPresence(presence: Presence): void {
    if (presence === this.presence) return;
    const isReturn = this.presence === 'background';
    this.presence = presence;
    const now = this.environment.clock.now();
    if (presence === 'background') {
      this.promptedAt = isAttempt(this.store.getState().connection.phase) ? now : -Infinity;
    }
    this.current?.connection.setPresence(presence);
    if (isReturn && now - this.promptedAt > PAIRING_MS) this.autoConnect();
  }

  /** Resolves when the attempt that is under way has connected or failed. */
  attemptEnded(): Promise<void> {
    return new Promise((resolve) => {
      const look = () => {
        if (isAttempt(this.store.getState().connection.phase)) return;
        stopListening();
        resolve();
      };
      const stopListening = this.storeChanges.add(look);
      look();
    });
  }

  /** Passes edits of pins and settings on to the link. */
  followStore(): void {
    this.storeChanges.emit();
    const { current } = this;
    if (!current) return;
    const { pins, settings } = this.store.getState();
    const parts = [pins[current.boardId], settings];
    if (parts.every((part, index) => part === current.lastConfig[index])) return;
    current.lastConfig = parts;
    current.connection.refreshConfig();
  }

  /** After a page reload, notes once that a saved board's module has been chosen again, on whichever screen. */
  private noteChoice({ id, deviceId, lastConnectedAt }: BoardProfile): void {
    if (!this.environment.chooser?.hasChosen(deviceId) || this.chosen.has(id)) return;
    this.chosen.add(id);
    if (lastConnectedAt !== null) this.store.dispatch(moduleChosenAgain({ boardId: id, deviceId }));
  }
}
