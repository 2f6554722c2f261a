import { has } from '../../model/abilities';
import { isHeldBack } from '../../model/memory';
import { changesMeaning, changesSetup, isWritable, offValueOf } from '../../model/pins';
import type { Abilities, PinMemory, PinSetup } from '../../model/types';
import { Alarm, type Cancel, type Clock } from '../clock';
import type { Transport } from '../transport/types';
import { allOffStep, type AllOffOutcome } from './allOff';
import { Epoch } from './pins/epoch';
import { InputPin } from './pins/inputPin';
import type { Start } from './pins/outputMachine';
import { OutputPin } from './pins/outputPin';
import type { Pin, PinContext } from './pins/pin';
import { Publisher, type PublisherListener } from './publisher';
import { Scheduler } from './scheduler';
import { dialectFor } from './session/dialect';
import type { OpenerListener } from './session/opener';
import { Session, type ChannelListener, type Exchange } from './session/session';

// A timer that fires this late shows that the app itself has stood still.
const FREEZE_MS = 100;

export interface LinkConfig {
  pins: PinSetup[];
  pollMs: number;
  restoreOnConnect: boolean;
  /** After repeated resets, until the user says otherwise. */
  areOutputsHalted: boolean;
}

/** The saved board behind a link. The first two give its present state. */
export interface LinkOwner
  extends
    PublisherListener,
    ChannelListener,
    Pick<OpenerListener, 'keys' | 'onSecrets'>,
    Pick<PinContext, 'onSample' | 'onRefusal' | 'dateOf'> {
  config(): LinkConfig;
  memoryOf(setup: PinSetup): PinMemory;
  /** Null unlocks. Undefined if the lock is as wished. */
  keyToSet(abilities: Abilities): string | null | undefined;
  onLockRefused(text: string): void;
  onBoardError(text: string): void;
  onAllOff(outcome: AllOffOutcome): void;
}

interface LinkParts extends Omit<OpenerListener, 'keys' | 'onSecrets'> {
  transport: Pick<Transport, 'write' | 'isWriting' | 'onWritten' | 'onLine'>;
  clock: Clock;
  abilities: Abilities;
  owner: LinkOwner;
  onReset(): void;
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
  private isSettingKey = false;
  private isUpdating = false;

  constructor(private readonly parts: LinkParts) {
    const { transport, clock, abilities, owner, onReset } = parts;
    const dialect = dialectFor(abilities);
    this.context = {
      ...owner,
      clock,
      abilities,
      dialect,
      onReset,
      epoch: new Epoch(),
      isSilent: () => this.session.isSilent,
      silentAt: () => this.session.silentAt,
    };
    this.session = new Session(transport, clock, abilities, dialect, {
      ...owner,
      ...parts,
      onReading: (reading) => this.pin(reading.pinKey)?.take(reading),
      onLapse: () => this.outputs.forEach((pin) => pin.lapse()),
      onMissedPushes: () => this.inputs.forEach((pin) => pin.isPushed && pin.markUnread()),
      onSilenceOver: () => this.inputs.forEach((pin) => pin.markUnread()),
      offToRepeat: () => this.scheduler.offToRepeat(this.pins),
    });
    this.scheduler = new Scheduler(this.session, clock, owner.config().pollMs, (mayRepeat) =>
      this.awaitsAllOff && has(abilities, 'allOff') ? allOffStep(this.outputs, mayRepeat) : undefined,
    );
    this.publisher = new Publisher(owner);
    this.alarm = new Alarm(clock);
    this.aliveAt = clock.now();
  }

  /** Touches no pin: first it must be known which board this is. */
  open(): void {
    const { transport } = this.parts;
    this.subscriptions = [
      transport.onWritten(() => this.update()),
      transport.onLine((line) => {
        this.session.receive(line);
        this.update();
      }),
    ];
    this.session.start();
    this.update();
  }

  start(isFresh: boolean): void {
    const { abilities, owner } = this.parts;
    const setups = owner.config().pins.filter(({ pinKey }) => !abilities.radioPins.includes(pinKey));
    this.pins = setups.map((setup) => this.createPin(setup));
    // A board with a start-up record drives its pins as it starts.
    this.restore(this.outputs, isFresh && !has(abilities, 'identity'));
  }

  /** Starts the outputs that a halt has left undriven. */
  resumeOutputs(): void {
    this.restore(
      this.outputs.filter(({ setup, memory }) => isHeldBack(setup, memory)),
      false,
    );
  }

  private restore(outputs: OutputPin[], isFresh: boolean): void {
    const { areOutputsHalted, restoreOnConnect } = this.parts.owner.config();
    const how: Start['how'] = areOutputsHalted ? 'leaveUndriven' : restoreOnConnect ? 'restore' : 'readBack';
    this.isRestoring = true;
    for (const pin of outputs) pin.start({ how, isFresh });
    this.update();
  }

  /** Takes up edits of pins and settings. */
  refreshConfig(): void {
    const { owner } = this.parts;
    const { pins: setups, pollMs } = owner.config();
    this.scheduler.pollMs = pollMs;
    this.pins = this.pins.map((pin) => {
      const setup = setups.find(({ pinKey }) => pinKey === pin.setup.pinKey) ?? pin.setup;
      if (setup !== pin.setup && (changesMeaning(pin.setup, setup) || pin.isRefused))
        return this.replacePin(pin, setup);
      if (changesSetup(pin.setup, setup)) pin.edit(setup, owner.memoryOf(setup));
      return pin;
    });
    this.update();
  }

  request(pinKey: string, value: number): void {
    const pin = this.pin(pinKey);
    if (!this.session.isRunning || !(pin instanceof OutputPin)) return;
    // A finger that lifts from a Hold afterwards takes nothing back.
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

  /** Has every pin's last value remembered, with its age. */
  remember(): void {
    this.inputs.forEach((pin) => pin.rememberReading());
    this.publisher.publish(this.pins, this.session, this.parts.clock.now(), true);
  }

  suspend(): void {
    this.remember();
    for (const pin of this.outputs) {
      pin.abandon();
      pin.lapse();
    }
    // A mark that the board does not hold needs its write, while that can still be sent.
    this.update();
    this.session.suspend();
    this.update();
  }

  resume(): void {
    this.session.resume();
    this.update();
  }

  /** Ends the board's session, which trips its fail-safes. Returns how long that needs the link. */
  sayGoodbye(): number {
    return this.session.suspend();
  }

  stop(): void {
    this.remember();
    if (this.awaitsAllOff) this.parts.owner.onAllOff('remembered');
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

  private createPin(setup: PinSetup): Pin {
    return new (isWritable(setup.mode) ? OutputPin : InputPin)(
      setup,
      this.parts.owner.memoryOf(setup),
      this.context,
    );
  }

  private replacePin(old: Pin, setup: PinSetup): Pin {
    const pin = this.createPin(setup);
    // Another mode releases the pin on the board.
    if (pin instanceof OutputPin) pin.start({ how: 'restore', isFresh: old.setup.mode !== setup.mode });
    return pin;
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
    this.setKey();
    if (!this.isSettingKey && this.pins.length > 0) this.scheduler.fill(this.pins);
    session.keepAlive();
    if (!this.awaitsAllOff || this.outputs.some((pin) => pin.hasOff && pin.hasWork)) return;
    this.awaitsAllOff = false;
    const hasLeftServo = this.outputs.some(
      (pin) => pin.setup.failSafe && !pin.hasOff && pin.memory.reported !== null,
    );
    this.parts.owner.onAllOff(hasLeftServo ? 'servoLeft' : 'done');
  }

  /** Whatever comes of it, only a new greeting can tell how the board stands. */
  private setKey(): void {
    const { abilities, owner, clock, onChanged } = this.parts;
    const key = this.isSettingKey ? undefined : owner.keyToSet(abilities);
    if (key === undefined) return;
    const exchange: Exchange = {
      command: { verb: 'L', hex: key ?? undefined },
      onAnswer: (answer) => {
        if (answer.kind === 'error') owner.onLockRefused(answer.text);
        onChanged();
      },
    };
    this.isSettingKey = this.session.turnAt(exchange, 'press') <= clock.now();
    if (this.isSettingKey) this.session.send(exchange);
  }

  private nextDeadline(now: number): number {
    let next = Infinity;
    for (const { deadlines } of [this.session, this.scheduler, ...this.pins])
      for (const moment of deadlines) if (moment > now && moment < next) next = moment;
    return next;
  }
}
