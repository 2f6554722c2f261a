/** What a pin has really held. Null is an output that is not driven. */
export class PinHistory {
  private readonly leftAt = new Map<number | null, number>();

  constructor(public value: number | null) {}

  change(value: number | null, at: number): void {
    this.leftAt.set(this.value, at);
    this.value = value;
  }

  /** Infinity if it still does, and minus Infinity if it never has. */
  lastHeldAt(value: number | null): number {
    return value === this.value ? Infinity : (this.leftAt.get(value) ?? -Infinity);
  }
}
