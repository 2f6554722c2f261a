import type { Pin } from './pins/pin';

/** Goes over some pins once per interval. A round that does not fit takes longer; none piles up. */
export class PollRound {
  private left: Pin[] = [];
  private startedAt = -Infinity;

  constructor(private readonly includes: (pin: Pin) => boolean) {}

  nextStartAt(pollMs: number): number {
    return this.startedAt + pollMs;
  }

  peek(pins: Pin[], pollMs: number, now: number): Pin | undefined {
    const isWanted = (pin: Pin) => pin.setup.visible && pin.canRead && this.includes(pin);
    // An edit may have replaced a pin, and the old one would take the new value for a reset.
    this.left = this.left.filter((pin) => pins.includes(pin) && isWanted(pin));
    if (this.left.length === 0 && now >= this.nextStartAt(pollMs)) {
      this.left = pins.filter(isWanted);
      if (this.left.length > 0) this.startedAt = now;
    }
    return this.left[0];
  }

  advance(): void {
    this.left.shift();
  }
}
