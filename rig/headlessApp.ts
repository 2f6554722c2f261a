import { configureStore } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { honouredSetup } from '../src/model/abilities';
import { BLANK_MEMORY } from '../src/model/memory';
import { editedPin, isWritable } from '../src/model/pins';
import { hasSetup } from '../src/model/setupCode';
import type {
  AppSettings,
  BoardProfile,
  BoardType,
  PinConfig,
  PinMemory,
  PinSetup,
  PinView,
  SavedData,
} from '../src/model/types';
import { rootReducer } from '../src/reducers';
import { pinsEdited } from '../src/reducers/events';
import { selectPhase, selectPins, selectView } from '../src/reducers/selectors';
import type { Clock } from '../src/services/clock';
import type { Phase, Presence } from '../src/services/connection/machine';
import { Listeners } from '../src/services/listeners';
import { Samples } from '../src/services/samples';
import { decodeBoard, encodeBoard } from '../src/services/storage/format';
import { BleTransport } from '../src/services/transport/ble/bleTransport';
import { PlxAdapter } from '../src/services/transport/plx/plxAdapter';
import type { Transport } from '../src/services/transport/types';
import { BoardControl } from '../src/store/boardControl';
import { Phone } from './phone/phone';
import { savedData } from './savedBoards';

export interface HeadlessOptions extends Partial<AppSettings> {
  pins?: Record<string, Partial<PinSetup>>;
  remembered?: Record<string, number>;
  transport?: Transport;
  /** Each phone at one board needs its own. */
  id?: string;
  /** The board is locked with it, unless it already is. */
  key?: string | null;
}

const UNSETTLED: PinView['status'][] = ['waiting', 'restoring', 'pending', 'unknown', 'silent'];

/** One run of the app, from its launch until the system ends it. */
function launch(data: SavedData, clock: Clock, given?: Transport) {
  const transport =
    given ?? new BleTransport(new PlxAdapter(Phone.current.os, async () => null, clock), clock);
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: data,
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
  });
  const deaths = new Listeners<void>();
  const mortalClock: Clock = {
    now: () => clock.now(),
    after(ms, action) {
      const cancel = clock.after(ms, () => {
        forget();
        action();
      });
      const forget = deaths.add(cancel);
      return () => {
        forget();
        cancel();
      };
    },
  };
  const samples = new Samples();
  const control = new BoardControl({ transport, clock: mortalClock }, store, samples);
  const kill = () => {
    deaths.emit();
    transport.disconnect();
  };
  return { transport, store, samples, control, kill };
}

/** The app's store, connection, link and Bluetooth adapter with one saved board, and no screens or storage. */
export class HeadlessApp {
  /** What each tile shows, connected or not. */
  readonly views: Record<string, PinView | undefined> = {};
  readonly viewChanges = new Listeners<PinView & { pinKey: string }>();
  /** Each change of the store, ahead of the views that it changes. */
  readonly changes = new Listeners<void>();
  readonly samples = new Listeners<{ pinKey: string; value: number }>();
  /** Every toast. */
  readonly notices: string[] = [];
  /** For each reset noticed, whether the outputs were halted after it. */
  readonly resets: boolean[] = [];
  readonly boardId: string;
  presence: Presence = 'active';
  private run;
  private resetsOfEarlierRuns = 0;
  private lastNotice: unknown = null;

  constructor(
    private readonly clock: Clock,
    deviceId: string,
    boardType: BoardType,
    options: HeadlessOptions = {},
  ) {
    const { pins, remembered: values, transport, key = null, id = 'board-1', ...settings } = options;
    this.boardId = id;
    this.run = launch(
      savedData([{ id, deviceId, boardType, pins, values, key }], settings),
      clock,
      transport,
    );
    this.subscribe();
    this.reconnect();
  }

  get transport(): Transport {
    return this.run.transport;
  }

  get store() {
    return this.run.store;
  }

  get control(): BoardControl {
    return this.run.control;
  }

  get profile(): BoardProfile | undefined {
    return this.store.getState().boards[this.boardId];
  }

  get pins(): PinConfig[] {
    return selectPins(this.store.getState(), this.boardId);
  }

  get phase(): Phase {
    return selectPhase(this.store.getState(), this.boardId);
  }

  /** The toasts that pass on an error of the board's. */
  get errors(): string[] {
    return this.notices.filter((text) => !/^(The|Something|All|Not) /.test(text));
  }

  /** Connected, with no visible pin or output still waiting for the board. */
  get isSettled(): boolean {
    const isOpen = ({ pinKey, visible, mode }: PinSetup) =>
      (visible || isWritable(mode)) && UNSETTLED.includes(this.views[pinKey]?.status ?? 'waiting');
    const isStarted = Object.keys(this.store.getState().connection.views).length > 0;
    return this.phase.name === 'connected' && isStarted && !this.pins.some(isOpen);
  }

  memoryOf(pinKey: string): PinMemory {
    return this.store.getState().pinStates[this.boardId]?.[pinKey] ?? BLANK_MEMORY;
  }

  /** Its tile says that a setting is not on the board yet. */
  isSetupPending(pinKey: string): boolean {
    const abilities = this.profile?.abilities;
    return (
      !abilities || !hasSetup(honouredSetup(this.pin(pinKey), abilities), this.memoryOf(pinKey).seen.setup)
    );
  }

  request(pinKey: string, value: number): void {
    this.control.request(this.boardId, pinKey, value);
  }

  change(pinKey: string, changes: Partial<PinSetup>): void {
    const before = this.pin(pinKey);
    this.store.dispatch(pinsEdited([{ before, after: editedPin(before, changes) }]));
  }

  allOff(): void {
    this.control.allOff(this.boardId);
  }

  disconnect(): void {
    this.control.disconnect();
  }

  reconnect(): void {
    this.control.connect(this.boardId);
  }

  resumeOutputs(): void {
    this.control.resumeOutputs();
  }

  setPresence(presence: Presence): void {
    this.presence = presence;
    this.control.setPresence(presence);
  }

  /** The system ends the app, which says no goodbye. It starts again from what it had saved, offline. */
  killAndRelaunch(): void {
    const { boardId, profile } = this;
    const { pins, pinStates, settings } = this.store.getState();
    if (!profile) throw new Error('The board has been deleted');
    const saved = decodeBoard(
      encodeBoard({ profile, pins: pins[boardId] ?? {}, states: pinStates[boardId] ?? {} }),
    );
    this.run.kill();
    this.resetsOfEarlierRuns = this.resets.length;
    this.presence = 'active';
    this.run = launch(
      {
        boards: { [boardId]: saved.profile },
        pins: { [boardId]: saved.pins },
        pinStates: { [boardId]: saved.states },
        settings,
      },
      this.clock,
    );
    this.subscribe();
  }

  pin(pinKey: string): PinConfig {
    const pin = this.store.getState().pins[this.boardId]?.[pinKey];
    if (!pin) throw new Error(`The board has no pin ${pinKey}`);
    return pin;
  }

  private subscribe(): void {
    const { store, samples } = this.run;
    store.subscribe(() => this.follow());
    this.follow();
    for (const { id, pinKey } of this.pins) {
      samples
        .of(id)
        .subscribe(() => this.samples.emit({ pinKey, value: samples.of(id).newest()?.value ?? NaN }));
    }
  }

  private follow(): void {
    this.control.followStore();
    const state = this.store.getState();
    if (state.notice && state.notice !== this.lastNotice) this.notices.push(state.notice.text);
    this.lastNotice = state.notice;
    if (
      this.phase.name === 'connected' &&
      this.resetsOfEarlierRuns + this.control.diagnosticsOf(this.boardId).resets > this.resets.length
    )
      this.resets.push(state.boards[this.boardId]?.areOutputsHalted ?? false);
    this.changes.emit();
    for (const pin of this.pins) {
      const [before, view] = [this.views[pin.pinKey], selectView(state, pin)];
      if (shallowEqual(before, view)) continue;
      this.views[pin.pinKey] = view;
      this.viewChanges.emit({ ...view, pinKey: pin.pinKey });
    }
  }
}
