import type { Command } from '../../protocol/commands';
import { HEARTBEAT, type Channel } from './channel';

/** `press` is a Hold's. It is sent without pacing, or its release could replace it before it went. */
export type Urgency = 'off' | 'press' | 'write' | 'read';

/** The sketch closes its session, and trips its fail-safes, after this long without a good command. */
export const SESSION_TIMEOUT_MS = 900;
const DROP_MS = 3000;
// The board's buffer holds 63 bytes and a module's 90.
const WORK_BYTES = 63;
const MOST_BYTES = 90;
const SILENT_PROBE_MS = 500;
// With more, the board would mistake a new tag for a repeated one.
const MOST_UNANSWERED = 12;
// Early probes may exceed that: one that the board ignores does no harm, and any other may save the link.
const MOST_WITH_EARLY_PROBES = 18;
// This many commands in a row with no line back, not even a damaged one, look like a stall.
const STALL_COMMANDS = 3;
// The gap between probes when buffers are full. The session times out in it, which stops a flood of pushes.
const LAST_RESORT_MS = 1000;
// Losses come in bursts, so the radio counts as lossy for this long after one.
const LOSSY_MS = 5000;

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

/** Every deadline of a session, from the radio's measured interval and what is unanswered. */
export class Timing {
  constructor(private readonly channel: Channel) {}

  /** When nothing shown can be called live any more. */
  get silentAt(): number {
    return this.channel.provenAt + this.silenceMs;
  }

  get silenceMs(): number {
    return clamp(8 * this.intervalMs, SESSION_TIMEOUT_MS, 2500);
  }

  get dropAt(): number {
    return this.channel.lastHeardAt + DROP_MS;
  }

  /** A session that has not opened in this time is a drop. */
  get openingMs(): number {
    return Math.max(5000, 16 * this.intervalMs);
  }

  /** How late a command can still be obeyed: each packet ahead may arrive just in time to keep the session open. */
  get longestDelayMs(): number {
    return (this.channel.unanswered.length + 1) * SESSION_TIMEOUT_MS;
  }

  /** Among polls a heartbeat is still needed this often, since only its reply shows a lost push. */
  get pushCheckMs(): number {
    return Math.max(500, 4 * this.intervalMs);
  }

  /** How long the radio needs for all that has been sent. */
  get flushMs(): number {
    return Math.min(1500, (this.channel.unanswered.length + 1) * this.intervalMs + 50);
  }

  /** When that command may go, or Infinity if a reply must come first. */
  turnAt(command: Command, urgency: Urgency, now: number): number {
    const { channel } = this;
    // Probes take no room from an off: they are so short that the wire drains them faster than a radio brings them.
    if (urgency === 'off') return channel.bytesWith(command, false) <= MOST_BYTES ? now : Infinity;
    if (now >= this.overdueAt || !this.hasRoom(command, WORK_BYTES)) return Infinity;
    if (urgency === 'press') return now;
    // When a heartbeat is due, this command goes instead, since it keeps the session alive just as well.
    return Math.min(channel.pace.turnAt(urgency === 'write', channel.unanswered), this.keepAliveAt);
  }

  /** When to send a probe, a heartbeat or a repeated off. It keeps the session open, and its reply shows losses. */
  get probeAt(): number {
    return Math.min(this.heartbeatAt, this.earlyProbeAt);
  }

  private get heartbeatAt(): number {
    const { channel, overdueAt, keepAliveAt } = this;
    if (!this.hasRoom(HEARTBEAT, MOST_BYTES)) return channel.lastSentAt + LAST_RESORT_MS;
    if (channel.lastSentAt < overdueAt) return Math.min(overdueAt, keepAliveAt);
    return keepAliveAt < this.silentAt ? keepAliveAt : channel.lastSentAt + SILENT_PROBE_MS;
  }

  /** Only on a radio that loses packets. On one that is late or has stalled, probes would queue ahead of an off. */
  private get earlyProbeAt(): number {
    const { lastSentAt, lostAt, unanswered, sentSinceLastLine } = this.channel;
    const mayBeLost = unanswered.length > 0 && lastSentAt < lostAt + LOSSY_MS;
    const mayBeStalled = sentSinceLastLine >= STALL_COMMANDS;
    if (!mayBeLost || mayBeStalled || !this.hasRoom(HEARTBEAT, WORK_BYTES, MOST_WITH_EARLY_PROBES))
      return Infinity;
    return lastSentAt + Math.max(90, 1.5 * this.roundTripMs);
  }

  private hasRoom(command: Command, limitBytes: number, limitCount = MOST_UNANSWERED): boolean {
    return this.channel.unanswered.length < limitCount && this.channel.bytesWith(command) <= limitBytes;
  }

  private get intervalMs(): number {
    return this.channel.pace.intervalMs;
  }

  /** The last one counts too, since the measured interval lags when a radio slows down. */
  private get roundTripMs(): number {
    return Math.max(2 * this.intervalMs, this.channel.pace.lastRoundTripMs);
  }

  private get keepAliveAt(): number {
    const { lastSentAt, unanswered } = this.channel;
    // On the slowest radios even heartbeats would keep a queue standing, so they leave it time to drain.
    return lastSentAt + clamp(this.roundTripMs, 250, unanswered.length < 3 ? 400 : 650);
  }

  private get overdueAt(): number {
    const { unanswered, lastReplyAt, pace } = this.channel;
    const timeoutMs = Math.max(
      150,
      4 * this.intervalMs,
      Math.min(SESSION_TIMEOUT_MS, 1.5 * pace.lastRoundTripMs),
    );
    return Math.max(unanswered[0]?.sentAt ?? Infinity, lastReplyAt) + timeoutMs;
  }
}
