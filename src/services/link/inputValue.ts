import type { PinView } from '../../model/types';

const HOLD_MS = 200;

/** The value of one input. A change is shown at once, and stays long enough to be seen. */
export class InputValue {
  view: PinView = { value: null, status: 'waiting' };
  private latest: number | null = null;
  private heldUntil = Infinity;

  constructor(private readonly holdsPulses: boolean) {}

  get dueAt(): number {
    return this.heldUntil;
  }

  reported(value: number, now: number): void {
    this.latest = value;
    if (this.heldUntil !== Infinity) return;
    if (this.holdsPulses && this.view.value !== null && this.view.value !== value)
      this.heldUntil = now + HOLD_MS;
    this.view = { value, status: 'confirmed' };
  }

  expire(now: number): void {
    if (now < this.heldUntil) return;
    this.heldUntil = Infinity;
    this.view = { value: this.latest, status: 'confirmed' };
  }
}
