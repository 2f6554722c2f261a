import type { PinSetup, Remembered } from '../../model/types';
import { Alarm, type Cancel, type Clock } from '../clock';
import { isCheckLine, PUSH_TAGS } from '../protocol/checks';
import type { Report } from '../protocol/reports';
import type { Transport } from '../transport/types';
import { Channel, type Answer, type Exchange } from './channel';
import type { Greeting } from './handshake';
import { PinLink, type PinListener, type Step } from './pinLink';
import { PushCounter } from './pushCounter';
import type { ResetWatch } from './resetWatch';
import { Scheduler } from './scheduler';

const HEARTBEAT_IDLE_MS = 250;
const HEARTBEAT_BUSY_MS = 500;
// The sketch closes its session, and trips its fail-safes, after this long without a good line.
const FAIL_SAFE_MS = 900;
const DROP_MS = 3000;
const READS_PAUSE_MS = 500;

export interface LinkConfig {
  pins: PinSetup[];
  pollMs: number;
  restoreOnConnect: boolean;
}

export interface LinkListener extends Omit<PinListener, 'onStateLost'> {
  onBoardError(text: string): void;
  onReset(isHalted: boolean): void;
  /** The board has fallen silent, or is no longer the one that was greeted. */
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
  private phase: 'open' | 'reopening' | 'suspended' | 'stopped' = 'open';
  private pins: PinLink[] = [];
  private readonly checked: boolean;
  private readonly channel: Channel;
  private readonly scheduler: Scheduler;
  private readonly alarm: Alarm;
  private readonly pushes = new PushCounter(() => this.pins.forEach((pin) => (pin.isStale = true)));
  private stopListening: Cancel = () => {};
  private heartbeatAt: number;
  /** The last answer before any sign of a reset. */
  aliveAt: number;
  private isRestoring = false;
  /** The board has reset, so the next session must start over rather than continue. */
  private mustStartOver = false;
  /** Held until a heartbeat shows that it was not the remains of a command cut by a reset. */
  private heldError: string | null = null;
  private isUpdating = false;

  constructor(
    private readonly parts: LinkParts,
    private config: LinkConfig,
  ) {
    const { transport, clock, greeting } = parts;
    this.checked = greeting.abilities.checked;
    this.channel = new Channel(transport, clock, this.checked, (hasRestarted) =>
      this.onSessionClosed(hasRestarted),
    );
    this.scheduler = new Scheduler(this.channel, clock, this.checked, config.pollMs);
    this.alarm = new Alarm(clock);
    this.heartbeatAt = this.aliveAt = clock.now();
  }

  start(remembered: Record<string, Remembered | undefined>): void {
    const { transport, clock, greeting, listener } = this.parts;
    const pinListener = { ...listener, onStateLost: () => this.recoverFromReset() };
    this.pins = this.config.pins
      .filter(({ pinKey }) => !greeting.abilities.radioPins.includes(pinKey))
      .map((setup) => new PinLink(setup, remembered[setup.pinKey] ?? null, this.checked, clock, pinListener));
    this.stopListening = transport.onLine((line) => {
      this.receive(line);
      this.update();
    });
    this.restore();
  }

  /** Sets every pin up again. */
  restore(): void {
    const how = this.config.restoreOnConnect ? 'restore' : 'readBack';
    this.isRestoring = true;
    for (const pin of this.pins) pin.start(this.parts.resets.isHalted ? 'leaveUndriven' : how);
    this.update();
  }

  configure(config: LinkConfig): void {
    this.config = config;
    this.scheduler.pollMs = config.pollMs;
    for (const setup of config.pins) this.pin(setup.pinKey)?.reconfigure(setup);
    this.update();
  }

  request(pinKey: string, value: number): void {
    if (this.phase === 'suspended') return;
    this.pin(pinKey)?.output?.ask(value, this.parts.clock.now());
    this.update();
  }

  suspend(): void {
    if (this.phase === 'suspended') return;
    for (const { output } of this.pins) {
      output?.dropGesture();
      // Our sketch needs only the X below; any other needs the writes.
      if (!this.checked) output?.trip();
    }
    this.update();
    if (this.checked) this.channel.send([{ command: { verb: 'X' }, onAnswer: () => {} }]);
    this.phase = 'suspended';
    if (this.checked) this.tripFailSafes();
    this.alarm.clear();
    this.update();
  }

  resume(): void {
    if (this.phase !== 'suspended') return;
    this.channel.giveUpOnAll();
    this.channel.lastHeardAt = this.parts.clock.now();
    this.phase = this.checked ? 'reopening' : 'open';
    for (const pin of this.pins) pin.isStale = true;
    this.sendHeartbeat();
    this.update();
  }

  stop(): void {
    this.phase = 'stopped';
    this.stopListening();
    this.alarm.clear();
  }

  private pin(pinKey: string): PinLink | undefined {
    return this.pins.find((pin) => pin.setup.pinKey === pinKey);
  }

  private receive(line: string): void {
    // The handshake took our own sketch for another; a new one will know better.
    if (!this.checked && isCheckLine(line)) return this.parts.listener.onLost();
    const unasked = this.channel.receive(line);
    if (!unasked) return;
    const { report, tag } = unasked;
    if (!this.checked) return this.takePlain(report);
    if (tag === null && report.kind === 'error') this.heldError = report.text;
    const isPush = tag !== null && PUSH_TAGS.includes(tag) && report.kind === 'level';
    if (isPush && this.phase === 'open' && this.pushes.accept(Number(tag)))
      this.pin(report.pinKey)?.take(report);
  }

  private takePlain(report: Report): void {
    if (report.kind === 'error') this.parts.listener.onBoardError(report.text);
    else if (report.kind === 'hello') this.recoverFromReset();
    else if ('pinKey' in report) this.pin(report.pinKey)?.take(report);
  }

  private recoverFromReset(): void {
    const { resets, listener } = this.parts;
    this.channel.giveUpOnAll();
    resets.reset(this.aliveAt);
    listener.onReset(resets.isHalted);
    this.restore();
  }

  private tripFailSafes(): void {
    for (const pin of this.pins) pin.output?.trip();
  }

  private heartbeat(): Step {
    const reopener = this.mustStartOver ? 'V' : 'C';
    const verb = !this.checked ? 'H' : this.phase === 'reopening' ? reopener : 'B';
    const exchange: Exchange = { command: { verb }, onAnswer: (answer) => this.takeHeartbeat(answer) };
    return { exchanges: [exchange], begin: () => (this.heartbeatAt = this.parts.clock.now()) };
  }

  private sendHeartbeat(): void {
    const step = this.heartbeat();
    step.begin();
    this.channel.send(step.exchanges, true);
  }

  private takeHeartbeat(answer: Answer): void {
    if (answer.kind === 'beat' && this.phase === 'open') {
      this.pushes.compare(answer.nextPush);
      if (this.heldError) this.parts.listener.onBoardError(this.heldError);
      this.heldError = null;
    }
    if (this.phase !== 'reopening') return;
    if (answer.kind === 'done' && !this.mustStartOver) this.reopen();
    if (answer.kind === 'opened') this.startOver(answer);
  }

  private onSessionClosed(hasRestarted: boolean): void {
    const isNews = this.phase === 'open' || (hasRestarted && !this.mustStartOver);
    this.mustStartOver ||= hasRestarted;
    if (!isNews || !this.isRunning) return;
    this.phase = 'reopening';
    this.tripFailSafes();
    this.sendHeartbeat();
  }

  private reopen(): void {
    this.phase = 'open';
    this.heldError = null;
    this.pushes.restart();
    for (const pin of this.pins) pin.isStale = true;
  }

  private startOver({ board, abilities }: Greeting): void {
    const { greeting, listener } = this.parts;
    // It may have been given another sketch.
    if (JSON.stringify([board, abilities]) !== JSON.stringify([greeting.board, greeting.abilities])) {
      return listener.onLost();
    }
    this.mustStartOver = false;
    this.reopen();
    this.recoverFromReset();
  }

  /** Runs after every line, gesture and timer: sends what is due and publishes what has changed. */
  private update(): void {
    // A listener may call back in; the pass under way then runs again.
    if (this.isUpdating) return this.alarm.set(0, () => this.update());
    this.isUpdating = true;
    this.alarm.clear();
    if (this.isRunning) this.watchSilence();
    for (const pin of this.pins) if (this.phase !== 'stopped') pin.publish();
    if (this.isRunning) this.transmit();
    this.isUpdating = false;
    if (this.isRunning && !this.alarm.isSet) this.alarm.set(this.msUntilDue(), () => this.update());
  }

  private get isRunning(): boolean {
    return this.phase === 'open' || this.phase === 'reopening';
  }

  private get silenceMs(): number {
    return this.parts.clock.now() - this.channel.lastHeardAt;
  }

  private watchSilence(): void {
    if (this.silenceMs >= DROP_MS) return this.parts.listener.onLost();
    this.channel.giveUpOnOverdue();
    if (!this.checked || this.silenceMs < FAIL_SAFE_MS) return;
    for (const { setup, output } of this.pins) if (setup.failSafe && !output?.request) output?.doubt();
  }

  private transmit(): void {
    const now = this.parts.clock.now();
    if (this.phase === 'open') {
      this.aliveAt = this.channel.lastHeardAt;
      if (this.isRestoring) this.parts.resets.restoring(this.aliveAt);
      this.isRestoring &&= this.pins.some((pin) => pin.hasWork);
      const heartbeat = () => (now - this.heartbeatAt >= HEARTBEAT_BUSY_MS ? this.heartbeat() : null);
      this.scheduler.fill(this.pins, this.silenceMs < READS_PAUSE_MS, heartbeat);
    }
    if (this.channel.needsFollower || now - this.channel.lastSentAt >= HEARTBEAT_IDLE_MS)
      this.sendHeartbeat();
  }

  private msUntilDue(): number {
    const { lastSentAt, lastHeardAt } = this.channel;
    const now = this.parts.clock.now();
    const moments = [
      lastSentAt + HEARTBEAT_IDLE_MS,
      lastHeardAt + (this.silenceMs < FAIL_SAFE_MS ? FAIL_SAFE_MS : DROP_MS),
      this.scheduler.dueAt,
      ...this.pins.map((pin) => pin.dueAt),
    ];
    return Math.max(1, Math.ceil(Math.min(...moments) - now));
  }
}
