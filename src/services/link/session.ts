import type { Clock } from '../clock';
import { isCheckLine, PUSH_TAGS } from '../protocol/checks';
import type { Report } from '../protocol/reports';
import type { Transport } from '../transport/types';
import { Channel, type Answer, type ChannelListener, type Step } from './channel';
import type { Greeting } from './handshake';
import { PushCounter } from './pushCounter';

const HEARTBEAT_IDLE_MS = 250;
const HEARTBEAT_BUSY_MS = 500;
const FALTERING_MS = 500;
// The sketch closes its session, and trips its fail-safes, after this long without a good line.
const FAIL_SAFE_MS = 900;
const DROP_MS = 3000;

interface SessionListener extends ChannelListener {
  /** A reading that nobody asked for. */
  onReading(report: Report & { pinKey: string }): void;
  onBoardError(text: string): void;
  /** The board's fail-safes have tripped. */
  onTripped(): void;
  /** Changes of inputs may have been missed. */
  onMissedNews(): void;
  /** The board has restarted and holds nothing. */
  onReset(): void;
  /** The board has fallen silent, or is no longer the one that was greeted. */
  onLost(): void;
}

/** Keeps the board's session alive with heartbeats, and opens it again after a trip or a reset. */
export class Session {
  readonly channel: Channel;
  private phase: 'open' | 'reopening' | 'suspended' | 'stopped' = 'open';
  private readonly checked: boolean;
  private readonly pushes: PushCounter;
  private heartbeatAt: number;
  /** The board has reset, so the next session must start over rather than continue. */
  private mustStartOver = false;
  /** Held until a heartbeat shows that it was not the remains of a command cut by a reset. */
  private heldError: string | null = null;

  constructor(
    transport: Pick<Transport, 'write'>,
    private readonly clock: Clock,
    private readonly greeting: Greeting,
    private readonly listener: SessionListener,
  ) {
    this.checked = greeting.abilities.checked;
    this.channel = new Channel(transport, clock, this.checked, listener, (hasRestarted) =>
      this.onClosed(hasRestarted),
    );
    this.pushes = new PushCounter(listener.onMissedNews);
    this.heartbeatAt = clock.now();
  }

  get isOpen(): boolean {
    return this.phase === 'open';
  }

  get isRunning(): boolean {
    return this.isOpen || this.phase === 'reopening';
  }

  get isStopped(): boolean {
    return this.phase === 'stopped';
  }

  /** Answers have stopped coming, so reads would only pile up. */
  get isFaltering(): boolean {
    return this.silenceMs >= FALTERING_MS;
  }

  get mayHaveTripped(): boolean {
    return this.checked && this.silenceMs >= FAIL_SAFE_MS;
  }

  /** The next moment at which time alone changes something. */
  get dueAt(): number {
    const { lastSentAt, lastHeardAt } = this.channel;
    return Math.min(
      lastSentAt + HEARTBEAT_IDLE_MS,
      lastHeardAt + (this.silenceMs < FAIL_SAFE_MS ? FAIL_SAFE_MS : DROP_MS),
    );
  }

  private get silenceMs(): number {
    return this.clock.now() - this.channel.lastHeardAt;
  }

  receive(line: string): void {
    // The handshake took our own sketch for another; a new one will know better.
    if (!this.checked && isCheckLine(line)) return this.listener.onLost();
    const unasked = this.channel.receive(line);
    if (!unasked) return;
    const { report, tag } = unasked;
    if (!this.checked) return this.takePlain(report);
    if (tag === null && report.kind === 'error') this.heldError = report.text;
    const isPush = tag !== null && PUSH_TAGS.includes(tag) && report.kind === 'level';
    if (isPush && this.isOpen && this.pushes.accept(Number(tag))) this.listener.onReading(report);
  }

  watchSilence(): void {
    if (this.silenceMs >= DROP_MS) this.listener.onLost();
    else this.channel.giveUpOnOverdue();
  }

  /** A heartbeat is needed among other traffic too, since only its reply shows a lost push. */
  overdueHeartbeat(): Step | null {
    return this.clock.now() - this.heartbeatAt >= HEARTBEAT_BUSY_MS ? this.heartbeat() : null;
  }

  keepAlive(): void {
    const isIdle = this.clock.now() - this.channel.lastSentAt >= HEARTBEAT_IDLE_MS;
    if (isIdle || this.channel.needsFollower) this.sendHeartbeat();
  }

  suspend(): void {
    if (!this.isRunning) return;
    if (this.checked) this.channel.send([{ command: { verb: 'X' }, onAnswer: () => {} }]);
    this.phase = 'suspended';
    this.listener.onTripped();
  }

  resume(): void {
    if (this.phase !== 'suspended') return;
    this.channel.giveUpOnAll();
    // Time in the background is not silence.
    this.channel.lastHeardAt = this.clock.now();
    this.phase = this.checked ? 'reopening' : 'open';
    this.listener.onMissedNews();
    this.sendHeartbeat();
  }

  stop(): void {
    this.phase = 'stopped';
  }

  private takePlain(report: Report): void {
    if (report.kind === 'error') this.listener.onBoardError(report.text);
    else if (report.kind === 'hello') this.listener.onReset();
    else if ('pinKey' in report) this.listener.onReading(report);
  }

  private heartbeat(): Step {
    const reopener = this.mustStartOver ? 'V' : 'C';
    const verb = !this.checked ? 'H' : this.phase === 'reopening' ? reopener : 'B';
    return {
      exchanges: [{ command: { verb }, onAnswer: (answer) => this.takeHeartbeat(answer) }],
      begin: () => (this.heartbeatAt = this.clock.now()),
    };
  }

  private sendHeartbeat(): void {
    const step = this.heartbeat();
    step.begin();
    this.channel.send(step.exchanges, true);
  }

  private takeHeartbeat(answer: Answer): void {
    if (answer.kind === 'beat' && this.isOpen) {
      this.pushes.compare(answer.nextPush);
      if (this.heldError) this.listener.onBoardError(this.heldError);
      this.heldError = null;
    }
    if (this.phase !== 'reopening') return;
    if (answer.kind === 'done' && !this.mustStartOver) this.reopen();
    if (answer.kind === 'opened') this.startOver(answer);
  }

  private onClosed(hasRestarted: boolean): void {
    const isNews = this.isOpen || (hasRestarted && !this.mustStartOver);
    this.mustStartOver ||= hasRestarted;
    if (!isNews || !this.isRunning) return;
    this.phase = 'reopening';
    this.listener.onTripped();
    this.sendHeartbeat();
  }

  private reopen(): void {
    this.phase = 'open';
    this.heldError = null;
    this.pushes.restart();
    this.listener.onMissedNews();
  }

  private startOver(greeting: Greeting): void {
    // It may have been given another sketch.
    const [before, now] = [this.greeting, greeting].map(({ board, abilities }) =>
      JSON.stringify([board, abilities]),
    );
    if (now !== before) return this.listener.onLost();
    this.mustStartOver = false;
    this.reopen();
    this.listener.onReset();
  }
}
