import type { Clock } from '../clock';
import { checkLineFor, COMMAND_TAGS, FrameReader } from '../protocol/checks';
import { encodeCommand, type Command } from '../protocol/commands';
import { parseReport, type Report } from '../protocol/reports';
import type { Transport } from '../transport/types';

/** `passed`: a later reply shows that a board without confirmations has read the command. */
export type Answer = Report | { kind: 'passed' } | { kind: 'lost' };

export interface Exchange {
  command: Command;
  onAnswer(answer: Answer): void;
}

/** What can go on the wire next. `begin` is called only if it does. */
export interface Step {
  exchanges: Exchange[];
  begin(): void;
}

interface Unanswered extends Exchange {
  tag: string | null;
  bytes: number;
  sentAt: number;
}

export interface Unasked {
  report: Report;
  tag: string | null;
}

export interface ChannelListener {
  onRoundTrip(ms: number): void;
  /** A command or its reply was lost, so what it was for goes out again. */
  onRetry(): void;
}

// The board's receive buffer holds 63 bytes.
const WINDOW_BYTES = 63;
const CHECK_BYTES = 6;
const HELLO_BYTES = 2;
const GIVE_UP_MS = 1000;

const getsNoPlainReply = ({ verb }: Command) => verb === 'M' || verb === 'W';

function answersPlainly(report: Report, command: Command): boolean {
  if (report.kind === 'hello') return command.verb === 'H';
  return command.verb === 'R' && 'pinKey' in report && report.pinKey === command.pinKey;
}

/**
 * Pairs commands with their replies and bounds what is unanswered. The board answers in order,
 * so a reply also proves that every command before it, or its reply, was lost.
 */
export class Channel {
  lastSentAt: number;
  lastHeardAt: number;
  private readonly frames = new FrameReader();
  private unanswered: Unanswered[] = [];
  // The handshake opens the session with the first tag.
  private tagCount = 1;

  constructor(
    private readonly transport: Pick<Transport, 'write'>,
    private readonly clock: Clock,
    private readonly checked: boolean,
    private readonly listener: ChannelListener,
    /** The board has answered a command with Z: it has restarted, or its fail-safe has tripped. */
    private readonly onClosed: (hasRestarted: boolean) => void,
  ) {
    this.lastSentAt = this.lastHeardAt = clock.now();
  }

  /** True if the last command will never be answered unless another follows it. */
  get needsFollower(): boolean {
    const last = this.unanswered[this.unanswered.length - 1];
    return !this.checked && last !== undefined && getsNoPlainReply(last.command);
  }

  hasRoomFor(exchanges: Exchange[], spareBytes: number): boolean {
    const used = this.unanswered.reduce((sum, { bytes }) => sum + bytes, this.checked ? 0 : HELLO_BYTES);
    return (
      exchanges.reduce((sum, { command }) => sum + this.sizeOf(command), used + spareBytes) <= WINDOW_BYTES
    );
  }

  /** A probe asks what became of the lines before it, and must not take the room that an off may need. */
  send(exchanges: Exchange[], isProbe = false): void {
    const isCounted = !isProbe || this.unanswered.length === 0;
    this.lastSentAt = this.clock.now();
    const lines = exchanges.flatMap((exchange) => {
      const line = encodeCommand(exchange.command);
      const tag = this.checked ? COMMAND_TAGS.charAt(this.tagCount++ % COMMAND_TAGS.length) : null;
      this.unanswered.push({
        ...exchange,
        tag,
        bytes: isCounted ? this.sizeOf(exchange.command) : 0,
        sentAt: this.lastSentAt,
      });
      return tag ? [checkLineFor(tag, line), line] : [line];
    });
    this.transport.write(...lines);
  }

  /** Hands a reply to its exchange, and returns any other well-formed report. */
  receive(text: string): Unasked | null {
    const frame = this.checked ? this.frames.read(text) : { line: text, tag: null };
    const report = frame && parseReport(frame.line);
    if (!frame || !report) return null;
    const index = this.unanswered.findIndex(({ tag, command }) =>
      this.checked ? tag === frame.tag : answersPlainly(report, command),
    );
    if (index >= 0 || !this.checked) this.lastHeardAt = this.clock.now();
    if (index < 0) return { report, tag: frame.tag };

    this.unanswered.splice(0, index + 1).forEach((exchange, position) => {
      if (position === index) {
        this.listener.onRoundTrip(this.clock.now() - exchange.sentAt);
        exchange.onAnswer(report);
      } else if (!this.checked && getsNoPlainReply(exchange.command)) exchange.onAnswer({ kind: 'passed' });
      else this.lose(exchange);
    });
    if (report.kind === 'closed') this.onClosed(report.fresh);
    return null;
  }

  giveUpOnOverdue(): void {
    this.giveUpOn(this.clock.now() - GIVE_UP_MS);
  }

  giveUpOnAll(): void {
    this.giveUpOn(Infinity);
  }

  private giveUpOn(sentBefore: number): void {
    const count = this.unanswered.filter(({ sentAt }) => sentAt <= sentBefore).length;
    this.unanswered.splice(0, count).forEach((exchange) => this.lose(exchange));
  }

  private lose({ onAnswer }: Exchange): void {
    this.listener.onRetry();
    onAnswer({ kind: 'lost' });
  }

  private sizeOf(command: Command): number {
    return encodeCommand(command).length + 1 + (this.checked ? CHECK_BYTES : 0);
  }
}
