import Denque from 'denque';

export interface SentPacket {
  sentAt: number;
  /** The last arrival before it was sent. */
  heardAt: number;
  /** It was sent right after another, to share that one's connection event. */
  isSecond: boolean;
}

const SAMPLES = 12;
const INTERVAL_UNTIL_MEASURED_MS = 200;
// A packet takes 21 ms at 9600 baud, and a poll with its reply 28.
const SHORTEST_GAP_MS = 30;
// At intervals up to this, the serial wire hides whether two packets shared an event. A wrong guess costs little.
const FAST_INTERVAL_MS = 35;
const FIRST_PENALTY = 32;
const LONGEST_PENALTY = 2048;

/**
 * Measures the radio from the replies, and spaces packets so that they do not queue in the phone,
 * where an off could not overtake them.
 */
export class Pace {
  intervalMs = INTERVAL_UNTIL_MEASURED_MS;
  lastRoundTripMs = 0;
  private readonly samples = new Denque<number>([], { capacity: SAMPLES });
  private carriesPairs: boolean | null = null;
  private repliedAt = -Infinity;
  /** Replies to wait for before sending two packets in one event again, since a small buffer may drop the second. */
  private penalty = 0;
  private nextPenalty = FIRST_PENALTY;

  /** When the next packet may go. Reads go singly, which leaves a fast radio's second packet to a tap. */
  turnAt(isWrite: boolean, flights: SentPacket[]): number {
    const perEvent = isWrite && this.mayPair ? 2 : 1;
    // One event's packets may be on their way to the board, and one's on their way back. A fast radio takes a third.
    const isFast = this.intervalMs <= FAST_INTERVAL_MS;
    const window = Math.max(isFast ? 3 : 2, isFast || this.carriesPairs ? 2 * perEvent : 0);
    if (flights.length >= window) return Infinity;
    return (flights.at(-perEvent)?.sentAt ?? -Infinity) + Math.max(this.intervalMs, SHORTEST_GAP_MS);
  }

  answered({ sentAt, heardAt, isSecond }: SentPacket, now: number): void {
    // Lines arrive only at connection events, and at least two lie between `heardAt` and the reply: one for each way.
    this.samples.push(Math.min(now - sentAt, (now - heardAt) / 2));
    this.intervalMs = Math.min(...this.samples.toArray());
    if (isSecond)
      this.carriesPairs = now - this.repliedAt < this.intervalMs / 2 && now - sentAt < 2.5 * this.intervalMs;
    this.repliedAt = now;
    this.lastRoundTripMs = now - sentAt;
    this.penalty = Math.max(0, this.penalty - 1);
  }

  lost({ isSecond }: SentPacket): void {
    if (!isSecond || this.penalty > 0) return;
    this.penalty = this.nextPenalty;
    this.nextPenalty = Math.min(2 * this.nextPenalty, LONGEST_PENALTY);
  }

  private get mayPair(): boolean {
    return this.penalty === 0 && (this.carriesPairs !== false || this.intervalMs <= FAST_INTERVAL_MS);
  }
}
