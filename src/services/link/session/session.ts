import { has } from '../../../model/abilities';
import type { Abilities } from '../../../model/types';
import type { Clock } from '../../clock';
import type { Reading } from '../../protocol/reports';
import type { Transport } from '../../transport/types';
import { Channel, HEARTBEAT, type ChannelListener, type Exchange } from './channel';
import type { Answer, Dialect, News } from './dialect';
import { Opener, type OpenerListener } from './opener';
import { PushCounter } from './pushCounter';
import type { Step } from './step';
import { Timing, type Urgency } from './timing';

export type { ChannelListener, Exchange };

// A write needs this long to get from the module into the pin.
const WIRE_MS = 100;
// The most pushes that the sketch sends ahead of our commands.
const PUSH_CREDIT = 4;

export interface SessionListener extends ChannelListener, OpenerListener {
  /** A reading that nobody asked for. */
  onReading(reading: Reading): void;
  onBoardError(text: string): void;
  /** The board has closed the session, which trips its fail-safes. */
  onLapse(): void;
  onMissedPushes(): void;
  /** The board is heard again after a silence, so every reading is old. */
  onSilenceOver(): void;
  /** The board has restarted, perhaps with another sketch. */
  onReset(): void;
  /** An off that is to go again in place of a heartbeat. */
  offToRepeat(): Step | undefined;
}

/** Keeps the board's session alive, opens it again after a lapse, and tells when there is room to send. */
export class Session {
  private phase: 'open' | 'opening' | 'suspended' | 'stopped' = 'open';
  /** A locked board calls itself fresh until then. */
  private hasOpened = false;
  private readonly opener: Opener;
  private readonly channel: Channel;
  private readonly timing: Timing;
  private readonly pushes: PushCounter;
  private beatAt: number;
  /** Each command earns the board one push, so this many would fill its credit again. */
  private creditOwed = 0;
  /** Held until a heartbeat shows that no reset lay behind it. */
  private heldError: string | null = null;

  constructor(
    private readonly transport: Pick<Transport, 'write' | 'isWriting'>,
    private readonly clock: Clock,
    private readonly abilities: Abilities,
    private readonly dialect: Dialect,
    private readonly listener: SessionListener,
  ) {
    this.channel = new Channel(transport, clock, dialect, listener);
    this.timing = new Timing(this.channel);
    this.pushes = new PushCounter(listener.onMissedPushes);
    this.beatAt = clock.now();
    this.opener = new Opener(
      abilities,
      (exchange) => this.send(exchange),
      () => this.takeOpen(),
      {
        ...listener,
        onSecrets: (secrets) => {
          dialect.secrets = secrets;
          listener.onSecrets(secrets);
        },
      },
    );
  }

  /** Finds out which board this is. The greeting has opened the session of one that is not locked. */
  start(): void {
    if (has(this.abilities, 'identity')) return this.reopen();
    this.takeOpen();
    this.listener.onIdentity(null, null);
  }

  get isRunning(): boolean {
    return this.phase === 'open' || this.phase === 'opening';
  }

  get isStopped(): boolean {
    return this.phase === 'stopped';
  }

  get isSilent(): boolean {
    return this.phase !== 'open' || this.clock.now() >= this.timing.silentAt;
  }

  get silentAt(): number {
    return this.timing.silentAt;
  }

  get lastReplyAt(): number {
    return this.channel.lastReplyAt;
  }

  /** The moments at which time alone changes something. */
  get deadlines(): number[] {
    const { timing } = this;
    return [timing.silentAt, timing.dropAt, this.probeAt, this.cutAt];
  }

  /** A heartbeat for a turn among the reads. It earns the board a push, which is worth only a turn that is spare. */
  wantedHeartbeat(isSpareTurn: boolean): Exchange | null {
    const isCheckDue = this.dialect.pushesInputs && this.clock.now() - this.beatAt >= this.timing.pushCheckMs;
    return isCheckDue || (isSpareTurn && this.creditOwed > 0) ? this.heartbeat() : null;
  }

  /** When that may be sent. All but an off wait here rather than in the write queue, where nothing overtakes. */
  turnAt({ command }: Exchange, urgency: Urgency): number {
    const { phase, opener } = this;
    const isOff = urgency === 'off';
    // What follows the opening may be obeyed however late, which does no harm to an off or a first mode.
    const isEarly = phase === 'opening' && opener.isOpening && !this.hasOpened && command.verb === 'M';
    const isAllowed = phase === 'open' || isEarly || (isOff && (phase !== 'opening' || opener.isOpening));
    const isQueueing = this.transport.isWriting && urgency !== 'press' && !isOff;
    return isAllowed && !isQueueing ? this.timing.turnAt(command, urgency, this.clock.now()) : Infinity;
  }

  send(exchange: Exchange): void {
    if (this.isStopped) return;
    if (exchange.command.verb === 'B') this.beatAt = this.clock.now();
    this.creditOwed = Math.max(0, this.creditOwed - 1);
    this.channel.send({
      ...exchange,
      onAnswer: (answer) => {
        exchange.onAnswer(answer);
        // Losses come in bursts, so a push may have gone with it.
        if (answer.kind === 'lost') this.beatAt = -Infinity;
        if (answer.kind === 'closed') this.takeClosed(answer.fresh);
      },
    });
  }

  receive(line: string): void {
    const wasSilent = this.isSilent;
    const news = this.channel.receive(line);
    if (news) this.takeNews(news);
    if (wasSilent && !this.isSilent) this.listener.onSilenceOver();
  }

  /** `frozenMs` is time in which the app did not run, and so could not have heard anything. */
  watch(frozenMs: number): void {
    const now = this.clock.now();
    this.channel.lastHeardAt = Math.min(now, this.channel.lastHeardAt + frozenMs);
    if (now >= this.timing.dropAt || now >= this.cutAt) this.listener.onLost();
  }

  keepAlive(): void {
    const isDue = this.clock.now() >= this.probeAt && !this.transport.isWriting;
    if (this.phase === 'opening' && this.opener.isIdle) this.opener.attempt();
    else if (isDue) this.probe();
  }

  /** Closes the board's session, and returns how long that may take to reach it. */
  suspend(): number {
    if (this.isRunning && this.dialect.hasSessions)
      this.channel.send({ command: { verb: 'X' }, onAnswer: () => {} });
    if (this.isRunning) this.phase = 'suspended';
    return this.timing.flushMs;
  }

  resume(): void {
    if (this.phase !== 'suspended') return;
    // Without tags, a late reply would pass for the answer to a newer command.
    if (this.dialect.hasSessions) this.channel.giveUp();
    // Time in the background is not silence.
    this.channel.lastHeardAt = this.clock.now();
    this.reopen();
  }

  stop(): void {
    this.phase = 'stopped';
  }

  /** A sketch without sessions would obey a late write, and only ending the link empties the phone's queue. */
  private get cutAt(): number {
    const expiries = this.dialect.hasSessions
      ? []
      : this.channel.unanswered.map(({ expiresAt = Infinity }) => expiresAt);
    return Math.min(...expiries) - WIRE_MS;
  }

  private get offToRepeat(): Step | undefined {
    return this.phase === 'open' ? this.listener.offToRepeat() : undefined;
  }

  private get probeAt(): number {
    return Math.min(this.timing.heartbeatAt(), this.offToRepeat ? this.timing.repeatAt() : Infinity);
  }

  /** A heartbeat puts off the fail-safe, and so would keep a marked pin on whose off has been lost. */
  private probe(): void {
    const off = this.offToRepeat;
    off?.begin();
    this.send(off ? { ...off, isRepeat: true } : this.heartbeat());
  }

  private heartbeat(): Exchange {
    return { command: HEARTBEAT, onAnswer: (answer) => this.takeBeat(answer) };
  }

  private takeBeat(answer: Answer): void {
    if (answer.kind === 'lost') this.listener.onMissedPushes();
    if (answer.kind !== 'beat' || this.phase !== 'open') return;
    if (answer.nextPush !== null) this.pushes.compare(answer.nextPush);
    if (this.heldError) this.listener.onBoardError(this.heldError);
    this.heldError = null;
  }

  private reopen(): void {
    this.phase = 'opening';
    this.keepAlive();
  }

  private takeOpen(): void {
    this.hasOpened = true;
    if (this.phase !== 'opening') return;
    this.phase = 'open';
    this.heldError = null;
    this.pushes.restart();
  }

  private takeClosed(hasRestarted: boolean): void {
    if (hasRestarted && this.isRunning && this.hasOpened) return this.listener.onReset();
    if (this.phase !== 'open') return;
    this.reopen();
    this.listener.onLapse();
  }

  private takeNews(news: News): void {
    switch (news.kind) {
      case 'reading':
        if (news.pushNumber === null) return this.listener.onReading(news.reading);
        this.creditOwed = Math.min(PUSH_CREDIT, this.creditOwed + 1);
        if (this.phase === 'open' && this.pushes.accept(news.pushNumber))
          this.listener.onReading(news.reading);
        return;
      case 'error':
        if (news.isDoubtful) this.heldError = news.text;
        else this.listener.onBoardError(news.text);
        return;
      case 'boot':
        if (news.isProof) return this.listener.onReset();
        // Its reply tells a restart from a stray OK.
        if (this.isRunning && this.isWaitingInVain) this.send(this.heartbeat());
        return;
      case 'otherSketch':
        return this.listener.onLost();
    }
  }

  private get isWaitingInVain(): boolean {
    return this.clock.now() - this.channel.lastSentAt > this.channel.pace.intervalMs;
  }
}
