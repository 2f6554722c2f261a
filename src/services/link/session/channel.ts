import type { Abilities } from '../../../model/types';
import type { Clock } from '../../clock';
import { COMMAND_TAGS } from '../../protocol/checks';
import type { Command } from '../../protocol/commands';
import type { Secrets } from '../../protocol/lock';
import type { Transport } from '../../transport/types';
import type { Answer, Dialect, News, Outgoing } from './dialect';
import { Pace, type SentPacket } from './pace';

export const HEARTBEAT: Command = { verb: 'B' };

export interface Exchange {
  command: Command;
  /** An off resent in place of a heartbeat. Its bytes count as a heartbeat's, to leave room for a newer off. */
  isRepeat?: boolean;
  /** By then it must have arrived, or the board's session must have ended. */
  expiresAt?: number;
  onAnswer(answer: Answer): void;
}

/** For Diagnostics. */
export interface LinkStats {
  noteGreeting(abilities: Abilities): void;
  noteRoundTrip(ms: number): void;
  noteLoss(): void;
  noteSecrets(secrets: Secrets): void;
}

type Unanswered = Exchange & SentPacket & Outgoing;

const sizeOf = ({ lines }: Outgoing) => lines.join('\n').length + 1;

/**
 * Pairs commands with their replies. The board answers in order, so a reply proves that those
 * before it were lost. Time alone proves nothing: a radio is far more often late than lossy.
 */
export class Channel {
  readonly pace = new Pace();
  unanswered: Unanswered[] = [];
  lastSentAt: number;
  /** The last good line of any kind. */
  lastHeardAt: number;
  lastReplyAt: number;
  /** When the latest answered command was sent: the board is known to have been there since. */
  provenAt: number;
  /** When a command last proved to be lost. */
  lostAt = -Infinity;
  sentSinceLastLine = 0;
  /** When the last line came, even a damaged one. */
  private lastLineAt = -Infinity;
  private sentCount = 0;

  constructor(
    private readonly transport: Pick<Transport, 'write'>,
    private readonly clock: Clock,
    private readonly dialect: Dialect,
    private readonly stats: LinkStats,
  ) {
    this.lastSentAt = this.lastHeardAt = this.lastReplyAt = this.provenAt = clock.now();
  }

  /** The bytes that a stalled radio may be holding, if that command joined them. */
  bytesWith(command: Command, countsProbes = true): number {
    // A stall holds both directions, so whatever was sent well before the last line has left.
    const leftBy = this.lastLineAt - 2 * this.pace.intervalMs;
    const held = this.unanswered.filter(
      ({ sentAt, command: { verb }, isRepeat }) =>
        sentAt > leftBy && (countsProbes || (verb !== 'B' && !isRepeat)),
    );
    const bytesOf = (unsent: Command) => sizeOf(this.dialect.encode(unsent, this.sentCount));
    return held.reduce(
      (sum, each) => sum + (each.isRepeat ? bytesOf(HEARTBEAT) : sizeOf(each)),
      bytesOf(command),
    );
  }

  send(exchange: Exchange): void {
    const now = this.clock.now();
    const outgoing = this.dialect.encode(exchange.command, this.sentCount++);
    const isSecond = this.unanswered.length > 0 && now - this.lastSentAt < 0.9 * this.pace.intervalMs;
    this.unanswered.push({ ...exchange, ...outgoing, sentAt: now, heardAt: this.lastHeardAt, isSecond });
    this.lastSentAt = now;
    this.sentSinceLastLine++;
    if (exchange.command.verb === 'F') this.stats.noteSecrets(exchange.command.secrets);
    this.transport.write(...outgoing.lines);
  }

  /** Hands a reply to its exchange, and returns what any other line means. */
  receive(line: string): News | null {
    const now = this.clock.now();
    this.lastLineAt = now;
    this.sentSinceLastLine = 0;
    const incoming = this.dialect.decode(line);
    for (const [index, exchange] of this.unanswered.entries()) {
      const answer = exchange.answerIn(incoming);
      if (!answer) continue;
      // The tags have come round, so this may be the reply to a later command.
      if (incoming.tag && index + COMMAND_TAGS.length < this.unanswered.length) return null;
      this.lose(index);
      this.unanswered.shift();
      this.lastHeardAt = this.lastReplyAt = now;
      this.provenAt = exchange.sentAt;
      this.pace.answered(exchange, now);
      this.stats.noteRoundTrip(now - exchange.sentAt);
      exchange.onAnswer(answer);
      return null;
    }
    if (incoming.news?.kind === 'reading') this.lastHeardAt = now;
    return incoming.news;
  }

  /** For when no reply can come any more. */
  giveUp(): void {
    this.lose(this.unanswered.length);
  }

  /** For Diagnostics, when the link ends with them still unanswered. */
  countAsLost(): void {
    this.unanswered.forEach(() => this.stats.noteLoss());
  }

  private lose(count: number): void {
    for (const exchange of this.unanswered.splice(0, count)) {
      this.lostAt = this.clock.now();
      this.pace.lost(exchange);
      this.stats.noteLoss();
      exchange.onAnswer({ kind: 'lost' });
    }
  }
}
