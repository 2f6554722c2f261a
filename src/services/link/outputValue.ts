import { clampValue, isNearerOff, offValueOf } from '../../model/pins';
import type { PinSetup, PinStatus, PinView, Remembered } from '../../model/types';

const CONFIRM_MS = 2000;

export interface Request {
  value: number;
  /** A user's gesture, as opposed to a restore. */
  isGesture: boolean;
  /** When it turns unknown. A restore's time starts when it is first sent. */
  dueAt: number;
}

/** How a pin gets its value when the app does not know what the board holds. */
export type Start = 'restore' | 'readBack' | 'leaveUndriven';

/** The value of one Output, PWM or servo pin: what is asked for, what is true, and what to remember. */
export class OutputValue {
  request: Request | null = null;
  view: PinView = { value: null, status: 'waiting' };
  /** The latest gesture's value, for as long as the board has not confirmed it. */
  private unmet: number | null;
  private isReadingBack = false;

  constructor(
    private setup: PinSetup,
    public remembered: Remembered | null,
  ) {
    this.unmet = remembered && !remembered.confirmed ? remembered.value : null;
  }

  /** True while only a report from the board can settle the value. */
  get needsReading(): boolean {
    return !this.request && (this.isReadingBack || this.view.status === 'unknown');
  }

  get isOverdue(): boolean {
    return this.view.status === 'unknown';
  }

  private get off(): number | null {
    return offValueOf(this.setup);
  }

  reconfigure(setup: PinSetup): void {
    const changesWhatIsKept = setup.failSafe !== this.setup.failSafe;
    this.setup = setup;
    if (changesWhatIsKept && this.remembered) {
      this.remember(this.view.status === 'confirmed' ? (this.view.value ?? 0) : this.remembered.value);
    }
  }

  start(how: Start): void {
    this.isReadingBack = false;
    // A gesture still within its two seconds, or one for off, outranks what was remembered.
    if (this.request?.isGesture && how !== 'leaveUndriven') return;
    this.request = null;
    const value = this.setup.failSafe ? this.off : (this.remembered?.value ?? this.off);
    if (how === 'leaveUndriven') {
      this.view = { value: this.off, status: 'undriven' };
    } else if (value !== null && (how === 'restore' || this.setup.failSafe)) {
      this.restore(value);
    } else {
      this.isReadingBack = true;
      this.view = { value, status: 'waiting' };
    }
  }

  ask(wanted: number, now: number): void {
    const value = clampValue(this.setup.mode, wanted);
    this.unmet = value;
    this.isReadingBack = false;
    this.request = { value, isGesture: true, dueAt: now + CONFIRM_MS };
    this.view = { value, status: 'pending' };
    // Until the board answers it may hold either value, and the one nearer off is kept.
    const kept = this.remembered?.value ?? this.off;
    if (kept !== null) this.remembered = { value: this.nearerOff(value, kept), confirmed: false };
  }

  /** The board's fail-safe has tripped or is about to: whatever was asked for, the pin stays off. */
  trip(): void {
    if (this.setup.failSafe && this.off !== null && this.view.status !== 'undriven') this.restore(this.off);
  }

  /** Stops retrying a gesture that is not for off. */
  dropGesture(): void {
    if (!this.request?.isGesture || this.request.value === this.off) return;
    this.request = null;
    this.doubt();
  }

  doubt(): void {
    this.view = { value: this.view.value, status: 'unknown' };
  }

  markSent(request: Request, now: number): void {
    request.dueAt = Math.min(request.dueAt, now + CONFIRM_MS);
  }

  expire(now: number): void {
    if (!this.request || now < this.request.dueAt) return;
    this.doubt();
    this.dropGesture();
  }

  /** The board has taken a write, which a newer request may have overtaken. */
  written(request: Request, status: Extract<PinStatus, 'confirmed' | 'sent'>): void {
    if (this.request === request) this.request = null;
    if (!this.request) this.view = { value: request.value, status };
    this.remember(request.value);
  }

  /** The board says what the pin holds: null if it is not driven. */
  reported(value: number | null): void {
    if (this.request) return;
    const wasReadingBack = this.isReadingBack;
    this.isReadingBack = false;
    if (value === null) {
      if (wasReadingBack && this.off !== null) this.restore(this.off);
      else this.view = { value: this.off, status: 'undriven' };
    } else if (wasReadingBack && this.unmet !== null && isNearerOff(this.setup, this.unmet, value)) {
      this.restore(this.unmet);
    } else {
      this.view = { value, status: 'confirmed' };
      this.remember(value);
    }
  }

  private restore(value: number): void {
    this.unmet = null;
    this.request = { value, isGesture: false, dueAt: Infinity };
    this.view = { value, status: 'pending' };
  }

  private remember(value: number): void {
    if (value === this.unmet && !this.request) this.unmet = null;
    // A fail-safe pin is off by the time anyone reads what was remembered.
    const held = this.setup.failSafe ? (this.off ?? value) : value;
    const kept = this.nearerOff(this.unmet ?? held, held);
    this.remembered = { value: kept, confirmed: kept === held && !this.request };
  }

  private nearerOff(value: number, otherwise: number): number {
    return isNearerOff(this.setup, value, otherwise) ? value : otherwise;
  }
}
