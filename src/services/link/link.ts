import { has, takerOf } from '../../model/abilities';
import { afterNewMeaning, BLANK_MEMORY } from '../../model/memory';
import { changesMeaning, isWritable, offValueOf } from '../../model/pins';
import type { PinTakenOver } from '../../model/takeOver';
import type { Abilities, PinMemory, PinSetup, PinStart } from '../../model/types';
import { Alarm, type Cancel, type Clock } from '../clock';
import type { Transport } from '../transport/types';
import { allOffStep } from './allOff';
import type { LinkOwner } from './news';
import { InputPin } from './pins/inputPin';
import { OutputPin } from './pins/outputPin';
import type { Pin, PinContext } from './pins/pin';
import { Publisher } from './publisher';
import { Scheduler } from './scheduler';
import type { LinkStats } from './session/channel';
import { dialectFor } from './session/dialect';
import type { Dialogue } from './session/dialogue';
import { Session, type Ending } from './session/session';

// A timer that fires this late shows that the app itself was frozen.
const FREEZE_MS = 100;

const FROM_SCRATCH: PinStart = {
  needsMode: true,
  needsSetup: true,
  ifStopped: 'changedOnBoard',
};

interface LinkParts {
  transport: Pick<Transport, 'write' | 'isWriting' | 'onWritten' | 'onLine'>;
  clock: Clock;
  abilities: Abilities;
  owner: LinkOwner;
  stats: LinkStats;
  onEnd(ending: Ending): void;
}

/** Keeps a greeted board's pins and the app in step, until it is stopped or the board restarts. */
export class Link {
  /** The last reply before any sign of a reset. */
  aliveAt: number;
  /** The last reply during a restore. */
  restoredAt = -Infinity;
  private pins: Pin[] = [];
  private readonly context: PinContext;
  private readonly session: Session;
  private readonly scheduler: Scheduler;
  private readonly publisher: Publisher;
  private readonly alarm: Alarm;
  private subscriptions: Cancel[] = [];
  private dueAt = Infinity;
  private isRestoring = false;
  private awaitsAllOff = false;
  private isUpdating = false;

  constructor(private readonly parts: LinkParts) {
    const { transport, clock, abilities, owner, stats, onEnd } = parts;
    const dialect = dialectFor(abilities);
    this.context = {
      owner,
      clock,
      abilities,
      dialect,
      epoch: null,
      onReset: () => onEnd('reset'),
      intervalMs: () => this.session.intervalMs,
      isSilent: () => this.session.isSilent,
      silentAt: () => this.session.silentAt,
    };
    this.session = new Session(transport, clock, dialect, stats, {
      onEnd,
      onBoardError: (text) => owner.tell({ type: 'error', text }),
      onReading: (reading) => this.pin(reading.pinKey)?.take(reading),
      onClosed: () => this.outputs.forEach((pin) => pin.noteSessionClosed()),
      onMissedPushes: () => this.inputs.forEach((pin) => pin.isPushed && pin.markUnread()),
      onSilenceOver: () => this.pins.forEach((pin) => pin.markUnread()),
      offToRepeat: () => this.scheduler.offToRepeat(this.pins),
    });
    this.scheduler = new Scheduler(this.session, clock, owner.saved().settings.pollMs, (mayRepeat) =>
      this.awaitsAllOff && has(abilities, 'allOff') ? allOffStep(this.outputs, mayRepeat) : undefined,
    );
    this.publisher = new Publisher(owner);
    this.alarm = new Alarm(clock);
    this.aliveAt = clock.now();
  }

  /** Touches no pin: first it must be known which board this is. */
  open(dialogue: Dialogue<void>): void {
    const { transport } = this.parts;
    this.subscriptions = [
      transport.onWritten(() => this.update()),
      transport.onLine((line) => {
        this.session.receive(line);
        this.update();
      }),
    ];
    this.session.open(dialogue);
    this.update();
  }

  start(epoch: number | null, pins: PinTakenOver[]): void {
    this.session.markOpen();
    this.context.epoch = epoch;
    this.isRestoring = pins.some(({ memory }) => memory.asked?.kind === 'restore');
    this.pins = pins
      .filter(({ pin }) => !takerOf(this.parts.abilities, pin.pinKey))
      .map(({ pin, memory, start }) => this.createPin(pin, memory, start));
    this.update();
  }

  resumeOutputs(): void {
    this.isRestoring = true;
    this.outputs.forEach((pin) => pin.resume());
    this.update();
  }

  /** Applies edits of pins and settings. */
  refreshConfig(): void {
    const { pins, states, settings } = this.parts.owner.saved();
    this.scheduler.pollMs = settings.pollMs;
    this.pins = this.pins.map((pin) => {
      const setup = pins[pin.setup.pinKey];
      if (!setup || setup === pin.setup) return pin;
      const memory = states[setup.pinKey] ?? BLANK_MEMORY;
      if (changesMeaning(pin.setup, setup) || pin.isRefused)
        return this.createPin(setup, afterNewMeaning(setup, pin.memoryAfterEdit(memory)), FROM_SCRATCH);
      pin.edit(setup, memory);
      return pin;
    });
    this.update();
  }

  request(pinKey: string, value: number): void {
    const pin = this.pin(pinKey);
    if (!this.session.isRunning || !(pin instanceof OutputPin)) return;
    // Releasing a Hold must not replace the All off that is under way.
    if (this.awaitsAllOff && value === offValueOf(pin.setup) && pin.hasWork) return;
    this.awaitsAllOff &&= !pin.hasOff || value === offValueOf(pin.setup);
    pin.ask(value);
    this.update();
  }

  allOff(): void {
    this.awaitsAllOff = true;
    this.outputs.forEach((pin) => pin.turnOffWithAll());
    this.update();
  }

  releaseHolds(): void {
    this.outputs.forEach((pin) => pin.releaseHold());
    this.update();
  }

  resetCount(pinKey: string): void {
    this.inputs.find(({ setup }) => setup.pinKey === pinKey)?.resetCount();
    this.update();
  }

  /** Gives the store every pin's last value, with its age. */
  remember(): void {
    this.inputs.forEach((pin) => pin.rememberReading());
    this.publisher.publish(this.pins, this.session, this.parts.clock.now(), true);
  }

  suspend(): void {
    this.remember();
    for (const pin of this.outputs) {
      pin.abandon();
      pin.noteSessionClosed();
    }
    // Offs go out before the session closes, for pins whose fail-safe the board does not hold.
    this.update();
    this.session.suspend();
    this.update();
  }

  resume(): void {
    this.session.resume();
    this.update();
  }

  /** Closes the board's session, which trips its fail-safes. Returns the ms for which the link must stay up. */
  endSession(): number {
    return this.session.suspend();
  }

  stop(): void {
    this.remember();
    if (this.awaitsAllOff) this.parts.owner.tell({ type: 'allOff', outcome: 'remembered' });
    this.session.stop();
    this.subscriptions.forEach((cancel) => cancel());
    this.alarm.clear();
  }

  private get inputs(): InputPin[] {
    return this.pins.filter((pin) => pin instanceof InputPin);
  }

  private get outputs(): OutputPin[] {
    return this.pins.filter((pin) => pin instanceof OutputPin);
  }

  private pin(pinKey: string): Pin | undefined {
    return this.pins.find((pin) => pin.setup.pinKey === pinKey);
  }

  private createPin(setup: PinSetup, memory: PinMemory, start: PinStart): Pin {
    return new (isWritable(setup.mode) ? OutputPin : InputPin)(setup, memory, start, this.context);
  }

  /** Runs after every line, gesture and timer: sends what is due, and publishes what has changed. */
  private update(): void {
    const { session, alarm } = this;
    if (session.isStopped) return;
    // A listener may call back in; the pass under way then runs again.
    if (this.isUpdating) return alarm.set(0, () => this.update());
    this.isUpdating = true;
    alarm.clear();
    const now = this.parts.clock.now();
    if (session.isRunning) session.watch(now - this.dueAt > FREEZE_MS ? now - this.dueAt : 0);
    for (const pin of this.pins) pin.passTime(now);
    if (session.isRunning) this.transmit();
    if (!session.isStopped) this.publisher.publish(this.pins, session, now);
    this.isUpdating = false;
    this.dueAt = session.isRunning ? this.nextDeadline(now) : Infinity;
    if (session.isRunning && !alarm.isSet) alarm.set(Math.max(1, this.dueAt - now), () => this.update());
  }

  private transmit(): void {
    const { session } = this;
    if (!session.isSilent) this.aliveAt = session.lastReplyAt;
    if (this.isRestoring) this.restoredAt = this.aliveAt;
    this.isRestoring &&= this.pins.some((pin) => pin.hasWork);
    if (this.pins.length > 0) this.scheduler.fill(this.pins);
    session.keepAlive();
    if (!this.awaitsAllOff || this.outputs.some((pin) => pin.hasOff && pin.hasWork)) return;
    this.awaitsAllOff = false;
    const hasLeftServo = this.outputs.some(
      (pin) => pin.setup.failSafe && !pin.hasOff && pin.memory.seen.value !== null,
    );
    this.parts.owner.tell({ type: 'allOff', outcome: hasLeftServo ? 'servoLeft' : 'done' });
  }

  private nextDeadline(now: number): number {
    let next = Infinity;
    for (const { deadlines } of [this.session, this.scheduler, ...this.pins])
      for (const moment of deadlines) if (moment > now && moment < next) next = moment;
    return next;
  }
}
