import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export class Random {
  private readonly generator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
    // Neighbouring seeds start out alike.
    this.generator.unsafeJump?.();
  }

  int(min: number, max: number): number {
    return unsafeUniformIntDistribution(min, max, this.generator);
  }

  between(min: number, max: number): number {
    return min + ((max - min) * this.int(0, 1e6)) / 1e6;
  }

  chance(probability: number): boolean {
    return this.between(0, 1) < probability;
  }

  pick<T>(items: readonly T[]): T {
    return items[this.int(0, items.length - 1)] as T;
  }
}
