import type { Clock } from '../../clock';
import type { Reading } from '../../protocol/reports';
import type { Transport } from '../../transport/types';
import { Channel, HEARTBEAT, type Exchange, type LinkStats } from './channel';
import type { Answer, Dialect, News } from './dialect';
import { reopening, type Dialogue } from './dialogue';
import { PushCounter } from './pushCounter';
import type { Step } from './step';
import { SESSION_TIMEOUT_MS, Timing, type Urgency } from './timing';

// A write needs this long to get from the module into the pin.
const WIRE_MS = 100;
// The most pushes that the sketch sends ahead of our commands.
const PUSH_CREDIT = 4;

/** The board has restarted, is not as it was at the greeting, or is out of reach. */
export type Ending = 'reset' | 'changed' | 'dropped';

interface SessionListener {
  /** A reading that nobody asked for. */
  onReading(reading: Reading): void;
  onBoardError(text: string): void;
  /** The board has closed the session, which trips its fail-safes. */
  onClosed(): void;
  onMissedPushes(): void;
  /** The board is heard again after a silence, so every reading is old. */
  onSilenceOver(): void;
  onEnd(ending: Ending): void;
  /** An off that is to go again in place of a heartbeat. */
  offToRepeat(): Step | undefined;
}

/** Keeps the board's session alive, opens it again once it has closed, and tells when there is room to send. */
export class Session {
  private phase: 'open' | 'opening' | 'suspended' | 'stopped' = 'opening';
  /** Before the first opening, a locked board's restart flag is still set and shows no new reset. */
  private hasOpened = false;
  /** One at a time: a second one, delayed by the radio, could reopen the session and let a late write through. */
  private opening: { dialogue: Dialogue<void>; since: number } | null = null;
  private key: string | null = null;
  private readonly channel: Channel;
  private readonly timing: Timing;
  private readonly pushes: PushCounter;
  private beatAt: number;
  private resumedAt = -Infinity;
  /** Each command earns the board one push, so this many would fill its credit again. */
  private creditOwed = 0;
  /** Not shown until a heartbeat proves that a reset did not cause it. */
  private heldError: string | null = null;

  constructor(
    private readonly transport: Pick<Transport, 'write' | 'isWriting'>,
    private readonly clock: Clock,
    private readonly dialect: Dialect,
    stats: LinkStats,
    private readonly listener: SessionListener,
  ) {
    this.channel = new Channel(transport, clock, dialect, stats);
    this.timing = new Timing(this.channel);
    this.pushes = new PushCounter(listener.onMissedPushes);
    this.beatAt = clock.now();
  }

  /** Runs the dialogue that opens the session. Its last step calls `markOpen`, or ends the link. */
  open(dialogue: Dialogue<void>): void {
    this.phase = 'opening';
    this.opening = { dialogue, since: this.clock.now() };
    this.continueDialogue(dialogue, []);
  }

  markOpen(): void {
    if (this.hasOpened) this.pushes.restart();
    this.hasOpened = true;
    this.phase = 'open';
    this.opening = this.heldError = null;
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

  /** The app has closed the session itself, or has only just asked for it again. */
  get isPaused(): boolean {
    return this.phase === 'suspended' || this.clock.now() < this.resumedAt + this.timing.silenceMs;
  }

  get silentAt(): number {
    return this.timing.silentAt;
  }

  get intervalMs(): number {
    return this.channel.pace.intervalMs;
  }

  get lastReplyAt(): number {
    return this.channel.lastReplyAt;
  }

  /** The moments at which time alone changes something. */
  get deadlines(): number[] {
    const { timing } = this;
    return [timing.silentAt, this.dropAt, timing.probeAt];
  }

  /** A heartbeat to send among the reads: to look for lost pushes, or in a spare turn to give the board push credit. */
  wantedHeartbeat(isSpareTurn: boolean): Exchange | null {
    const isCheckDue = this.dialect.pushesInputs && this.clock.now() - this.beatAt >= this.timing.pushCheckMs;
    return isCheckDue || (isSpareTurn && this.creditOwed > 0) ? this.heartbeat() : null;
  }

  /** When that may be sent. Most commands wait here, since in the write queue an off could not overtake them. */
  turnAt(exchange: Exchange, urgency: Urgency): number {
    const { phase, timing, channel, transport } = this;
    const now = this.clock.now();
    const isQueueing = transport.isWriting && urgency !== 'press';
    const isTooLate = now + channel.pace.lastRoundTripMs > this.dropTimeOf(exchange);
    const isAllowed =
      urgency === 'off'
        ? phase !== 'opening' || this.isAboutToOpen
        : phase === 'open' && !isQueueing && !isTooLate;
    return isAllowed ? timing.turnAt(exchange.command, urgency, now) : Infinity;
  }

  send(exchange: Exchange): void {
    if (this.isStopped) return;
    if (exchange.command.verb === 'B') this.beatAt = this.clock.now();
    if (exchange.command.verb === 'F') this.key = exchange.command.key;
    this.creditOwed = Math.max(0, this.creditOwed - 1);
    this.channel.send({
      ...exchange,
      expiresAt: this.dropTimeOf(exchange),
      onAnswer: (answer) => {
        const isReset = answer.kind === 'closed' && answer.fresh && this.isRunning && this.hasOpened;
        if (isReset) return this.listener.onEnd('reset');
        exchange.onAnswer(answer);
        // Losses come in bursts, so a push may have gone with it.
        if (answer.kind === 'lost') this.beatAt = -Infinity;
        if (answer.kind === 'closed' && this.phase === 'open') this.takeClosed();
      },
    });
  }

  receive(line: string): void {
    const wasSilent = this.hasOpened && this.isSilent;
    const news = this.channel.receive(line);
    if (news) this.takeNews(news);
    if (wasSilent && !this.isSilent) this.listener.onSilenceOver();
  }

  /** `frozenMs` is time in which the app did not run, and so could not have heard anything. */
  watch(frozenMs: number): void {
    const now = this.clock.now();
    this.channel.lastHeardAt = Math.min(now, this.channel.lastHeardAt + frozenMs);
    if (this.opening) this.opening.since += frozenMs;
    if (now >= this.dropAt) this.listener.onEnd('dropped');
  }

  keepAlive(): void {
    if (this.clock.now() >= this.timing.probeAt && !this.transport.isWriting) this.probe();
  }

  /** Closes the board's session, and returns how long that may take to reach it. */
  suspend(): number {
    if (this.isRunning && this.dialect.hasSessions)
      this.channel.send({ command: { verb: 'X' }, onAnswer: () => {} });
    if (this.isRunning) this.phase = 'suspended';
    this.opening = null;
    return this.timing.flushMs;
  }

  resume(): void {
    if (this.phase !== 'suspended') return;
    // Without tags, a late reply would pass for the answer to a newer command.
    if (this.dialect.hasSessions) this.channel.giveUp();
    // Time in the background is not silence.
    this.channel.lastHeardAt = this.resumedAt = this.clock.now();
    this.open(this.reopening());
  }

  stop(): void {
    if (this.phase === 'open' && this.isSilent) this.channel.countAsLost();
    this.phase = 'stopped';
    this.opening = null;
  }

  /** The command that opens the session is on its way. An off may follow it, since a late off does no harm. */
  private get isAboutToOpen(): boolean {
    return this.channel.unanswered.some(({ command }) => command.verb === 'C' || command.verb === 'F');
  }

  /** When to drop the link so that this command cannot arrive expired. Nothing else empties the phone's queue. */
  private dropTimeOf({ expiresAt = Infinity }: Exchange): number {
    const isInTime = this.dialect.hasSessions && this.clock.now() + this.timing.longestDelayMs <= expiresAt;
    return isInTime ? Infinity : expiresAt - WIRE_MS;
  }

  private get dropAt(): number {
    const { opening, timing, channel } = this;
    // No drop is needed once the session must have closed, since the board then obeys nothing. Two timeouts of
    // silence show that: had one packet kept it open, the next would have brought its reply.
    const closedBy = !this.dialect.hasSessions
      ? Infinity
      : opening
        ? -Infinity
        : channel.lastHeardAt + 2 * SESSION_TIMEOUT_MS;
    const dropTimes = channel.unanswered
      .map(({ expiresAt = Infinity }) => expiresAt)
      .filter((at) => at + WIRE_MS < closedBy);
    return Math.min(timing.dropAt, (opening?.since ?? Infinity) + timing.openingMs, ...dropTimes);
  }

  /** Repeats an unconfirmed off in place of a heartbeat, which would delay the fail-safe and keep that pin on. */
  private probe(): void {
    const off = this.phase === 'open' ? this.listener.offToRepeat() : undefined;
    off?.begin();
    this.send(off ? { ...off, isRepeat: true, expiresAt: Infinity } : this.heartbeat());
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

  private continueDialogue(dialogue: Dialogue<void>, lastAnswers: Answer[]): void {
    if (this.opening?.dialogue !== dialogue) return;
    // A large board on a slow radio takes many steps.
    if (lastAnswers[0]?.kind === 'table' || lastAnswers[0]?.kind === 'done')
      this.opening.since = this.clock.now();
    const { value: commands } = dialogue.next(lastAnswers);
    const answers: Answer[] = [];
    for (const command of commands ?? [])
      this.send({
        command,
        onAnswer: (answer) =>
          answers.push(answer) === commands?.length && this.continueDialogue(dialogue, answers),
      });
  }

  private *reopening(): Dialogue<void> {
    if (yield* reopening(this.key)) this.markOpen();
    else this.listener.onEnd('changed');
  }

  private takeClosed(): void {
    this.open(this.reopening());
    this.listener.onClosed();
  }

  private takeNews(news: News): void {
    switch (news.kind) {
      case 'reading':
        if (news.pushNumber === null) return this.listener.onReading(news.reading);
        this.creditOwed = Math.min(PUSH_CREDIT, this.creditOwed + 1);
        if ((this.phase === 'open' || !this.hasOpened) && this.pushes.accept(news.pushNumber))
          this.listener.onReading(news.reading);
        return;
      case 'error':
        if (news.isDoubtful) this.heldError = news.text;
        else this.listener.onBoardError(news.text);
        return;
      case 'boot':
        if (news.isProof) return this.listener.onEnd('reset');
        // The reply to a heartbeat shows whether this OK was a restart or a stray line.
        if (this.isRunning && this.hasLastCommandLeft) this.send(this.heartbeat());
        return;
      case 'otherSketch':
        return this.listener.onEnd('dropped');
    }
  }

  private get hasLastCommandLeft(): boolean {
    return this.clock.now() - this.channel.lastSentAt > this.channel.pace.intervalMs;
  }
}
