import type { PinSetup, Remembered } from '../../model/types';
import { Alarm, type Cancel, type Clock } from '../clock';
import type { Transport } from '../transport/types';
import type { ChannelListener } from './channel';
import type { Greeting } from './handshake';
import { PinLink, type PinListener } from './pinLink';
import type { ResetWatch } from './resetWatch';
import { Scheduler } from './scheduler';
import { Session } from './session';

export interface LinkConfig {
  pins: PinSetup[];
  pollMs: number;
  restoreOnConnect: boolean;
  /** The module may be on another machine, so a pin with nothing remembered is read rather than set to off. */
  isChosenAgain?: boolean;
}

export interface LinkListener extends Omit<PinListener, 'onStateLost'>, ChannelListener {
  onBoardError(text: string): void;
  onReset(isHalted: boolean): void;
  onLost(): void;
}

interface LinkParts {
  transport: Pick<Transport, 'write' | 'onLine'>;
  clock: Clock;
  greeting: Greeting;
  resets: ResetWatch;
  listener: LinkListener;
}

/** Keeps a greeted board's pins and the app in step until it is stopped. */
export class Link {
  /** The last answer before any sign of a reset. */
  aliveAt: number;
  private pins: PinLink[] = [];
  private readonly session: Session;
  private readonly scheduler: Scheduler;
  private readonly alarm: Alarm;
  private stopListening: Cancel = () => {};
  private isRestoring = false;
  private isUpdating = false;

  constructor(
    private readonly parts: LinkParts,
    private config: LinkConfig,
  ) {
    const { transport, clock, greeting, listener } = parts;
    this.session = new Session(transport, clock, greeting, {
      onReading: (report) => this.pin(report.pinKey)?.take(report),
      onTripped: () => this.tripFailSafes(),
      onMissedNews: () => this.pins.forEach((pin) => (pin.isStale = true)),
      onReset: () => this.recoverFromReset(),
      onBoardError: listener.onBoardError,
      onRoundTrip: listener.onRoundTrip,
      onRetry: listener.onRetry,
      onLost: listener.onLost,
    });
    this.scheduler = new Scheduler(this.session.channel, clock, greeting.abilities.checked, config.pollMs);
    this.alarm = new Alarm(clock);
    this.aliveAt = clock.now();
  }

  start(remembered: Record<string, Remembered | undefined>): void {
    const { transport, clock, greeting, listener } = this.parts;
    const { checked, radioPins } = greeting.abilities;
    const pinListener = { ...listener, onStateLost: () => this.recoverFromReset() };
    this.pins = this.config.pins
      .filter(({ pinKey }) => !radioPins.includes(pinKey))
      .map((setup) => new PinLink(setup, remembered[setup.pinKey] ?? null, checked, clock, pinListener));
    this.stopListening = transport.onLine((line) => {
      this.session.receive(line);
      this.update();
    });
    this.restore();
  }

  /** Sets every pin up again. */
  restore(): void {
    const { restoreOnConnect, isChosenAgain } = this.config;
    this.isRestoring = true;
    for (const pin of this.pins) {
      const how = restoreOnConnect && (pin.output?.remembered || !isChosenAgain) ? 'restore' : 'readBack';
      pin.start(this.parts.resets.isHalted ? 'leaveUndriven' : how);
    }
    this.update();
  }

  configure(config: LinkConfig): void {
    this.config = config;
    this.scheduler.pollMs = config.pollMs;
    for (const setup of config.pins) this.pin(setup.pinKey)?.reconfigure(setup);
    this.update();
  }

  request(pinKey: string, value: number): void {
    if (!this.session.isRunning) return;
    this.pin(pinKey)?.output?.ask(value, this.parts.clock.now());
    this.update();
  }

  suspend(): void {
    for (const { output } of this.pins) output?.dropGesture();
    // A board without a fail-safe of its own needs the writes, while they can still be sent.
    if (!this.parts.greeting.abilities.checked) this.tripFailSafes();
    this.update();
    this.session.suspend();
    this.update();
  }

  resume(): void {
    this.session.resume();
    this.update();
  }

  stop(): void {
    this.session.stop();
    this.stopListening();
    this.alarm.clear();
  }

  private pin(pinKey: string): PinLink | undefined {
    return this.pins.find((pin) => pin.setup.pinKey === pinKey);
  }

  private recoverFromReset(): void {
    const { resets, listener } = this.parts;
    this.session.channel.giveUpOnAll();
    resets.reset(this.aliveAt);
    listener.onReset(resets.isHalted);
    this.restore();
  }

  private tripFailSafes(): void {
    for (const { output } of this.pins) output?.trip();
  }

  /** Runs after every line, gesture and timer: publishes what has changed and sends what is due. */
  private update(): void {
    const { session, alarm } = this;
    // A listener may call back in; the pass under way then runs again.
    if (this.isUpdating) return alarm.set(0, () => this.update());
    this.isUpdating = true;
    alarm.clear();
    if (session.isRunning) this.watchSilence();
    for (const pin of this.pins) if (!session.isStopped) pin.publish();
    if (session.isOpen) this.transmit();
    if (session.isRunning) session.keepAlive();
    this.isUpdating = false;
    if (session.isRunning && !alarm.isSet) alarm.set(this.msUntilDue(), () => this.update());
  }

  private watchSilence(): void {
    this.session.watchSilence();
    if (!this.session.mayHaveTripped) return;
    for (const { setup, output } of this.pins) if (setup.failSafe && !output?.request) output?.doubt();
  }

  private transmit(): void {
    const { session } = this;
    this.aliveAt = session.channel.lastHeardAt;
    if (this.isRestoring) this.parts.resets.restoring(this.aliveAt);
    this.isRestoring &&= this.pins.some((pin) => pin.hasWork);
    this.scheduler.fill(this.pins, !session.isFaltering, () => session.overdueHeartbeat());
  }

  private msUntilDue(): number {
    const dueAt = Math.min(this.session.dueAt, this.scheduler.dueAt, ...this.pins.map((pin) => pin.dueAt));
    return Math.max(1, Math.ceil(dueAt - this.parts.clock.now()));
  }
}
