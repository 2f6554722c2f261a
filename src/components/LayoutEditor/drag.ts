import type { Point } from './slots';

/** The one drag of a grid. It outlives every render, so that moving a pin renders no handle. */
export class Drag {
  travel: Point = { x: 0, y: 0 };
  private pinKey: string | null = null;
  /** How many places the pin would move if it were dropped now. */
  private shift = 0;

  constructor(private readonly onLift: (pinKey: string | null) => void) {}

  /** A second finger lifts nothing. */
  lift(pinKey: string): void {
    if (this.pinKey !== null) return;
    this.pinKey = pinKey;
    this.travel = { x: 0, y: 0 };
    this.shift = 0;
    this.onLift(pinKey);
  }

  move(pinKey: string, travel: Point): void {
    if (pinKey === this.pinKey) this.travel = travel;
  }

  hover(shift: number): void {
    this.shift = shift;
  }

  /** The places by which that pin moves. */
  drop(pinKey: string): number {
    if (pinKey !== this.pinKey) return 0;
    this.pinKey = null;
    this.onLift(null);
    return this.shift;
  }
}
