import type { Clock } from '../clock';
import type { Channel, Step } from './channel';
import type { PinLink } from './pinLink';
import { PollRound } from './pollRound';

// One poll per connection event leaves the event's other packet free for a tap.
const POLL_GAP_MS = 30;
// The longest write, so that one always fits behind the reads.
const WRITE_BYTES = 16;
const DOUBLE_CHECK_EVERY = 4;
const STALE_READS_PER_POLL = 4;
const STARVED_MS = 250;

interface Candidate extends Step {
  spareBytes: number;
}

type Lane = 'gesture' | 'restore' | 'read';

const LANES: Lane[] = ['gesture', 'restore', 'read'];

function leastRecentlyWritten(pins: PinLink[]): PinLink | undefined {
  return pins.reduce<PinLink | undefined>(
    (best, pin) => (best && best.lastWriteAt <= pin.lastWriteAt ? best : pin),
    undefined,
  );
}

/** Decides which pin gets the wire next: gestures, then the restore, then reads. None starves. */
export class Scheduler {
  private readonly measurements: PollRound;
  private readonly doubleChecks: PollRound;
  private readonly waitingSince: Partial<Record<Lane, number>> = {};
  private polledAt = -Infinity;
  private pollCount = 0;
  private staleTurn = 0;

  constructor(
    private readonly channel: Channel,
    private readonly clock: Clock,
    checked: boolean,
    public pollMs: number,
  ) {
    // A board that pushes nothing has no other way to show its inputs.
    const isMeasured = ({ setup }: PinLink) =>
      setup.mode === 'ANALOG' || (!checked && setup.mode === 'INPUT');
    this.measurements = new PollRound(isMeasured);
    this.doubleChecks = new PollRound((pin) => !isMeasured(pin));
  }

  /** The next moment at which a poll may become possible. */
  get dueAt(): number {
    const moments = [
      this.polledAt + POLL_GAP_MS,
      this.measurements.nextStartAt(this.pollMs),
      this.doubleChecks.nextStartAt(this.pollMs),
    ];
    return Math.min(...moments.filter((moment) => moment > this.clock.now()));
  }

  /** Sends all that fits. `heartbeat` takes the next poll's turn if it is given. */
  fill(pins: PinLink[], mayRead: boolean, heartbeat: () => Step | null): void {
    for (;;) {
      const waiting = pins.filter((pin) => pin.canWrite);
      const restoring = waiting.filter((pin) => !pin.isUrgent);
      const candidates: Record<Lane, Candidate | null> = {
        gesture: this.write(leastRecentlyWritten(waiting.filter((pin) => pin.isUrgent))),
        // Every mode goes out before any value.
        restore: this.write(restoring.find((pin) => pin.needsMode) ?? restoring[0]),
        read: mayRead && restoring.length === 0 ? this.read(pins, heartbeat()) : null,
      };
      const lane = this.chooseLane(candidates);
      const step = lane && candidates[lane];
      if (!lane || !step || !this.channel.hasRoomFor(step.exchanges, step.spareBytes)) return;
      delete this.waitingSince[lane];
      step.begin();
      this.channel.send(step.exchanges);
    }
  }

  private chooseLane(candidates: Record<Lane, Candidate | null>): Lane | undefined {
    const now = this.clock.now();
    for (const lane of LANES) {
      this.waitingSince[lane] = candidates[lane] ? (this.waitingSince[lane] ?? now) : undefined;
    }
    const ready = LANES.filter((lane) => candidates[lane]);
    return ready.find((lane) => now - (this.waitingSince[lane] ?? now) >= STARVED_MS) ?? ready[0];
  }

  private write(pin: PinLink | undefined): Candidate | null {
    const step = pin?.nextWrite();
    return step ? { ...step, spareBytes: 0 } : null;
  }

  private read(pins: PinLink[], heartbeat: Step | null): Candidate | null {
    const now = this.clock.now();
    const isPollTime = now >= this.polledAt + POLL_GAP_MS;
    const paced = (step: Step, after = () => {}): Candidate => ({
      exchanges: step.exchanges,
      spareBytes: WRITE_BYTES,
      begin: () => {
        this.polledAt = now;
        step.begin();
        after();
      },
    });
    if (heartbeat && isPollTime) return paced(heartbeat);

    // Stale pins go as fast as the window allows, with a poll after every few.
    const stale = pins.filter((pin) => pin.needsReading && pin.canRead);
    const poll = isPollTime ? this.nextPoll(pins, now) : null;
    const isPollsTurn = this.staleTurn >= STALE_READS_PER_POLL;
    if (stale[0] && !(poll && isPollsTurn)) return paced(stale[0].nextRead(), () => this.staleTurn++);
    if (!poll) return null;
    return paced(poll.pin.nextRead(), () => {
      this.staleTurn = 0;
      this.pollCount++;
      poll.round.advance();
    });
  }

  private nextPoll(pins: PinLink[], now: number): { pin: PinLink; round: PollRound } | null {
    const rounds = [this.measurements, this.doubleChecks];
    if (this.pollCount % DOUBLE_CHECK_EVERY === 0) rounds.reverse();
    for (const round of rounds) {
      const pin = round.peek(pins, this.pollMs, now);
      if (pin) return { pin, round };
    }
    return null;
  }
}
