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
    if (this.left.length === 0 && now >= this.nextStartAt(pollMs)) {
      this.left = pins.filter(this.includes);
      this.startedAt = now;
    }
    // An edit may have replaced a pin, whose old object would mistake the new value for a reset.
    const isWanted = (pin: Pin) => pin.setup.visible && pin.canRead && pins.includes(pin);
    while (this.left[0] && !isWanted(this.left[0])) this.left.shift();
    return this.left[0];
  }

  advance(): void {
    this.left.shift();
  }
}
