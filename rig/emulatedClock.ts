import { setImmediate } from 'node:timers/promises';
import type { Cancel, Clock } from '../src/services/clock';

interface Appointment {
  at: number;
  action: () => void;
  /** Set by the app, or able to reach it: promises must settle before time moves on. */
  reachesApp: boolean;
  isAppTimer: boolean;
}

export interface Clocked {
  runUntil(ms: number): void;
}

/** Time that passes only when told to, in step with any emulated chips. */
export class EmulatedClock implements Clock {
  readonly chips = new Set<Clocked>();
  /** While set, the app's timers wait, and fire late. */
  holdsAppTimers = false;
  /** The same, for a reason of its own: the app's thread is blocked. */
  isAppFrozen = false;
  private time = 0;
  /** Soonest last. */
  private readonly agenda: Appointment[] = [];

  now = (): number => this.time;

  /** For a fake board, whose timers are not the app's. */
  readonly boardSide: Clock = { now: this.now, after: (ms, action) => this.wireAfter(ms, action) };

  get appTimerCount(): number {
    return this.agenda.filter(({ isAppTimer }) => isAppTimer).length;
  }

  /** The app's timers. */
  after(ms: number, action: () => void): Cancel {
    return this.add({ at: this.time + ms, action, reachesApp: true, isAppTimer: true });
  }

  /** Something that happens to the phone. */
  radioAfter(ms: number, action: () => void): Cancel {
    return this.add({ at: this.time + ms, action, reachesApp: true, isAppTimer: false });
  }

  /** Something that happens on a wire. */
  wireAfter(ms: number, action: () => void): Cancel {
    return this.add({ at: this.time + ms, action, reachesApp: false, isAppTimer: false });
  }

  async run(ms: number): Promise<void> {
    await this.runUntil(() => false, ms);
  }

  /** Stops as soon as the condition holds, and tells whether it does. */
  async runUntil(condition: () => boolean, limitMs: number): Promise<boolean> {
    const end = this.time + limitMs;
    await setImmediate();
    while (!condition()) {
      const timersWait = this.holdsAppTimers || this.isAppFrozen;
      const index = this.agenda.findLastIndex(({ isAppTimer }) => !(isAppTimer && timersWait));
      const next = this.agenda[index];
      if (!next || next.at > end) {
        this.moveTo(end);
        return condition();
      }
      this.agenda.splice(index, 1);
      this.moveTo(Math.max(this.time, next.at));
      next.action();
      if (next.reachesApp) await setImmediate();
    }
    return true;
  }

  private moveTo(time: number): void {
    for (const chip of this.chips) chip.runUntil(time);
    this.time = time;
  }

  private add(appointment: Appointment): Cancel {
    const { agenda } = this;
    let index = agenda.length;
    while (index > 0 && (agenda[index - 1]?.at ?? 0) <= appointment.at) index--;
    agenda.splice(index, 0, appointment);
    return () => {
      const position = agenda.lastIndexOf(appointment);
      if (position >= 0) agenda.splice(position, 1);
    };
  }
}
