import type { Clock } from '../clock';
import { InputPin } from './pins/inputPin';
import { OutputPin } from './pins/outputPin';
import type { Pin, WriteLane } from './pins/pin';
import { PollRound } from './pollRound';
import type { Session } from './session/session';
import type { Step } from './session/step';

// A double-check reads an output or a pushed input. A Mega needs more of them, to cover its pins within seconds.
const pollsPerDoubleCheck = (pins: Pin[]) => (pins.length > 30 ? 2 : 6);
const READS_PER_HEARTBEAT = 4;
const POLLS_PER_COUNT = 4;
const STALE_READS_PER_POLL = 4;
// A lane that has been passed over this often goes next, after any off or press.
const STARVED_TURNS = 4;

type Lane = WriteLane | 'read';

const LANES: Lane[] = ['off', 'press', 'gesture', 'restore', 'read'];
const URGENCIES = { off: 'off', press: 'press', gesture: 'write', restore: 'write', read: 'read' } as const;

const isPolled = (pin: Pin) => pin instanceof InputPin && !pin.isPushed;

const leastRecentlyWritten = (pins: Pin[]) =>
  pins.reduce<Pin | undefined>(
    (best, pin) => (best && best.lastWriteAt <= pin.lastWriteAt ? best : pin),
    undefined,
  );

const followedBy = (step: Step, after: () => void): Step => ({
  ...step,
  begin() {
    step.begin();
    after();
  },
});

/** Decides which pin gets the wire next: offs, a Hold's press, other gestures, the restore, then reads. None starves. */
export class Scheduler {
  private readonly polls = new PollRound(isPolled);
  private readonly doubleChecks = new PollRound((pin) => !isPolled(pin));
  private readonly passedOver = { off: 0, press: 0, gesture: 0, restore: 0, read: 0 };
  private turnAt = Infinity;
  private pollCount = 0;
  private countedAtPoll = 0;
  private readsInARow = 0;
  private staleReadsInARow = 0;

  constructor(
    private readonly session: Pick<Session, 'turnAt' | 'send' | 'wantedHeartbeat'>,
    private readonly clock: Clock,
    public pollMs: number,
    private readonly allOffStep: (mayRepeat: boolean) => Step | undefined,
  ) {}

  /** The moments at which more may become possible. */
  get deadlines(): number[] {
    return [this.turnAt, this.polls.nextStartAt(this.pollMs), this.doubleChecks.nextStartAt(this.pollMs)];
  }

  /** Sends all that the radio has room for. */
  fill(pins: Pin[]): void {
    for (;;) {
      const steps = this.nextSteps(pins);
      const ready = LANES.filter((lane) => steps[lane]);
      const lane =
        ready.find(
          (waiting) => waiting === 'off' || waiting === 'press' || this.passedOver[waiting] >= STARVED_TURNS,
        ) ?? ready[0];
      const step = lane && steps[lane];
      this.turnAt = step ? this.session.turnAt(step, URGENCIES[lane]) : Infinity;
      if (!step || this.turnAt > this.clock.now()) return;
      for (const other of LANES)
        this.passedOver[other] = steps[other] && other !== lane ? this.passedOver[other] + 1 : 0;
      step.begin();
      this.session.send(step);
    }
  }

  /** Fail-safe pins that are being stopped take turns. */
  offToRepeat(pins: Pin[]): Step | undefined {
    const pin = leastRecentlyWritten(
      pins.filter((each) => each instanceof OutputPin && each.awaitsFailSafeOff),
    );
    return pin && (this.allOffStep(true) ?? pin.nextWrite());
  }

  private nextSteps(pins: Pin[]): Record<Lane, Step | undefined> {
    const waiting: Record<WriteLane, Pin[]> = { off: [], press: [], gesture: [], restore: [] };
    for (const pin of pins) {
      const { lane } = pin;
      if (lane) waiting[lane].push(pin);
    }
    const { off, press, gesture, restore } = waiting;
    return {
      off: this.allOffStep(false) ?? leastRecentlyWritten(off)?.nextWrite(),
      press: press[0]?.nextWrite(),
      gesture: leastRecentlyWritten(gesture)?.nextWrite(),
      // Every mode goes out before any value.
      restore: (restore.find((pin) => pin.needsMode) ?? restore[0])?.nextWrite(),
      read: restore.length === 0 ? this.readOrHeartbeat(pins) : undefined,
    };
  }

  private readOrHeartbeat(pins: Pin[]): Step | undefined {
    const read = this.read(pins);
    const heartbeat =
      (!read || this.readsInARow >= READS_PER_HEARTBEAT) && this.session.wantedHeartbeat(!read);
    if (heartbeat) return { ...heartbeat, begin: () => (this.readsInARow = 0) };
    return read && followedBy(read, () => this.readsInARow++);
  }

  private read(pins: Pin[]): Step | undefined {
    const isReadable = (pin: Pin) => pin.needsReading && pin.canRead;
    const stale = pins.find((pin) => !(pin instanceof InputPin) && isReadable(pin)) ?? pins.find(isReadable);
    const poll = this.poll(pins);
    if (stale && !(poll && this.staleReadsInARow >= STALE_READS_PER_POLL))
      return followedBy(stale.nextRead(), () => this.staleReadsInARow++);
    const count = (!poll || this.pollCount >= this.countedAtPoll + POLLS_PER_COUNT) && this.count(pins);
    return count ? followedBy(count, () => (this.countedAtPoll = this.pollCount)) : poll;
  }

  private count(pins: Pin[]): Step | undefined {
    for (const pin of pins) {
      const step = pin instanceof InputPin && pin.nextCount(this.clock.now());
      if (step) return step;
    }
  }

  private poll(pins: Pin[]): Step | undefined {
    const rounds = [this.polls, this.doubleChecks];
    if ((this.pollCount + 1) % (pollsPerDoubleCheck(pins) + 1) === 0) rounds.reverse();
    for (const round of rounds) {
      const pin = round.peek(pins, this.pollMs, this.clock.now());
      if (!pin) continue;
      return followedBy(pin.nextRead(), () => {
        this.staleReadsInARow = 0;
        this.pollCount++;
        round.advance();
      });
    }
  }
}
