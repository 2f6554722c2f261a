import type { PinLink } from './pinLink';

/** Goes over some pins once per interval. A round that does not fit takes longer; none piles up. */
export class PollRound {
  private left: PinLink[] = [];
  private startedAt = -Infinity;

  constructor(private readonly includes: (pin: PinLink) => boolean) {}

  nextStartAt(pollMs: number): number {
    return this.startedAt + pollMs;
  }

  peek(pins: PinLink[], pollMs: number, now: number): PinLink | undefined {
    const isWanted = (pin: PinLink) => pin.setup.visible && pin.canRead && this.includes(pin);
    this.left = this.left.filter(isWanted);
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
