import { editedPin, offValueOf } from '../../src/model/pins';
import type { PinSetup } from '../../src/model/types';
import type { Presence } from '../../src/services/connection/machine';
import type { EmulatedClock } from '../emulatedClock';
import type { HeadlessApp } from '../headlessApp';
import type { Board } from '../rig';
import type { WiredFake } from '../wiredFake';
import type { BoardBooks, PhoneBooks, PinBooks } from './books';
import { explainDrive, explainStart } from './driveJudge';
import { LinkWatch } from './linkWatch';
import { PinHistory, ValueHistory } from './pinHistory';
import { probe } from './probes';
import { SetupBook } from './setupBook';
import { TileJudge, type Findings } from './tileJudge';

export { REFEREED_PWM_PIN } from './probes';

const LOOK_MS = 20;

/**
 * Holds one board and its phones to the link's promises. It starts on a new board or a settled link, with
 * every input low, and each gesture and input must go through it.
 */
export class Referee implements Findings {
  readonly wrongActuations: string[] = [];
  readonly wrongReadings: string[] = [];
  private readonly books: BoardBooks;
  private readonly pins = new Map<string, PinBooks>();
  private readonly phones = new Map<HeadlessApp, PhoneBooks & { tiles: TileJudge[] }>();

  /** `holder` is the phone that has had the link last. A gesture is made on it unless another is named. */
  constructor(
    private readonly board: Board | WiredFake,
    private holder: HeadlessApp,
    private readonly clock: EmulatedClock,
    { isBasic = false, isLocked = false } = {},
  ) {
    const link = new LinkWatch(board.module, clock, isLocked);
    this.books = { link, isBasic, starts: [] };
    holder.pins.forEach((setup) => this.watch(setup));
    link.commands.add((fields) =>
      this.tilesOf(this.holder).forEach((tile) => tile.sent(fields, clock.now())),
    );
    ('fake' in board ? board : board.chip).starts.add(() => this.noteStart());
    this.addPhone(holder);
    this.look();
  }

  addPhone(app: HeadlessApp): void {
    const { clock } = this;
    const phone = { app, openedAt: -Infinity, pausedAt: -Infinity, tiles: [] as TileJudge[] };
    phone.tiles = app.pins.map(
      (setup) =>
        new TileJudge(this.pin(setup.pinKey), phone, setup, (kind, what) =>
          this.blame(kind, setup.pinKey, what),
        ),
    );
    this.phones.set(app, phone);
    let phase = app.phase.name;
    app.changes.add(() => {
      if (app.presence === 'background') phone.pausedAt = clock.now();
      if (phase === app.phase.name) return;
      phase = app.phase.name;
      if (phase === 'opening') [this.holder, phone.openedAt] = [app, clock.now()];
      if (phase === 'connected') for (const tile of phone.tiles) tile.connected(app.pin(tile.setup.pinKey));
    });
    app.viewChanges.add(({ pinKey, ...view }) => this.tile(app, pinKey).shown(view, clock.now()));
    app.samples.add(({ pinKey, value }) => {
      if (clock.now() - this.pin(pinKey).applied.lastHeldAt(value) > this.books.link.readingAgeMs)
        this.blame('wrongReadings', pinKey, `charted ${value}`);
    });
    for (const [pinKey, view] of Object.entries(app.views))
      if (view) this.tile(app, pinKey).shown(view, clock.now());
  }

  /** Does nothing while the tile's control is disabled. */
  tap(pinKey: string, value: number, app = this.holder): void {
    if (!this.tile(app, pinKey).tapped(value, this.clock.now())) return;
    app.request(pinKey, value);
    const view = app.views[pinKey];
    const hasMoved =
      view?.value === value && (view.status === 'pending' || value === offValueOf(app.pin(pinKey)));
    if (app.phase.name === 'connected' && !hasMoved)
      this.blame('wrongReadings', pinKey, 'did not move at once');
  }

  allOff(app = this.holder): void {
    for (const tile of this.tilesOf(app)) tile.allOff(this.clock.now());
    app.allOff();
  }

  edit(pinKey: string, changes: Partial<PinSetup>, app = this.holder): void {
    this.tile(app, pinKey).edited(editedPin(app.pin(pinKey), changes));
    app.change(pinKey, changes);
  }

  resumeOutputs(app = this.holder): void {
    for (const tile of this.tilesOf(app)) tile.resumeOutputs();
    app.resumeOutputs();
  }

  setPresence(presence: Presence, app = this.holder): void {
    if (presence !== 'active') for (const tile of this.tilesOf(app)) tile.leftScreen(this.clock.now());
    app.setPresence(presence);
  }

  kill(app = this.holder): void {
    for (const tile of this.tilesOf(app)) tile.killed();
    app.killAndRelaunch();
  }

  apply(pinKey: string, value: number): void {
    const { applied } = this.pin(pinKey);
    if (value !== applied.value)
      for (const app of this.phones.keys()) this.tile(app, pinKey).edge(value, this.clock.now());
    applied.set(value, this.clock.now());
    this.board.apply(pinKey, value);
  }

  /** `write` has the sketch's own code write that value, and ends once it has. */
  async byOwnCode(pinKey: string, value: number, write: () => unknown): Promise<void> {
    const pin = this.pin(pinKey);
    if (value === pin.driven.value) pin.driven.add({ value, at: this.clock.now(), cause: 'ownCode' });
    pin.ownValue = value;
    await write();
    delete pin.ownValue;
  }

  appliedTo(pinKey: string): number | null {
    return this.pin(pinKey).applied.value;
  }

  drivenOn(pinKey: string): number | null {
    return this.pin(pinKey).driven.value;
  }

  /** Pins whose tile does not state what the pin holds. */
  mismatches(app = this.holder): string[] {
    return this.tilesOf(app).flatMap(({ setup, mismatch }) =>
      mismatch ? [`${setup.pinKey} ${mismatch}`] : [],
    );
  }

  private watch(setup: PinSetup): void {
    const { pinKey } = setup;
    const driven = new PinHistory(null);
    const pin = {
      board: this.books,
      driven,
      applied: new ValueHistory(0),
      setups: new SetupBook(),
      attendedAt: -Infinity,
      offsSentAt: new Map(),
    };
    this.pins.set(pinKey, pin);
    probe(this.board, this.clock, setup, (value, at, isRestart) => {
      const drive = { value, at };
      if (driven.changes.length === 0) return driven.add({ ...drive, cause: 'setUp' });
      if (value === driven.value) return;
      const why = isRestart
        ? explainStart(pin, drive)
        : explainDrive(pin, this.tile(this.holder, pinKey), drive);
      if (!why) this.blame('wrongActuations', pinKey, `went to ${value}`);
      driven.add({ ...drive, cause: 'unknown', ...why });
    });
  }

  private noteStart(): void {
    const at = this.clock.now();
    this.books.starts.push(at);
    for (const { driven, setups } of this.pins.values()) {
      // The power may have gone well before this start.
      setups.restarted(this.books.link.reachedAt);
      driven.add({ value: null, at, cause: 'restart' });
    }
  }

  private pin(pinKey: string): PinBooks {
    const pin = this.pins.get(pinKey);
    if (!pin) throw new Error(`The board has no pin ${pinKey}`);
    return pin;
  }

  private tilesOf(app: HeadlessApp): TileJudge[] {
    return this.phones.get(app)?.tiles ?? [];
  }

  private tile(app: HeadlessApp, pinKey: string): TileJudge {
    const tile = this.tilesOf(app).find(({ setup }) => setup.pinKey === pinKey);
    if (!tile) throw new Error(`The referee does not follow ${pinKey} on ${app.boardId}`);
    return tile;
  }

  private look(): void {
    const now = this.clock.now();
    this.books.link.look();
    for (const phone of this.phones.values()) {
      if (this.clock.isAppFrozen || phone.app.presence === 'background') phone.pausedAt = now;
      for (const tile of phone.tiles) if (tile.isInUse) tile.look(now);
    }
    this.clock.wireAfter(LOOK_MS, () => this.look());
  }

  private blame(kind: keyof Findings, pinKey: string, what: string): void {
    this[kind].push(`${pinKey} ${what} at ${this.clock.now().toFixed(0)} ms`);
  }
}
