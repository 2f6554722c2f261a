const FRAME_BITS = 10;

/** An 8N1 receiver on a line of another speed: from each falling edge it samples ten bits at its own pace. */
export class BitSampler {
  private level = 1;
  private knownUntil = 0;
  private sampleAt = Infinity;
  private samples: number[] = [];

  constructor(
    private readonly ownBaud: () => number,
    private readonly onByte: (byte: number, at: number) => void,
  ) {}

  hear(byte: number, baud: number, at: number): void {
    this.idleUntil(at);
    this.knownUntil = at;
    const frame = (byte | 0x100) << 1;
    for (let bit = 0; bit < FRAME_BITS; bit++) this.hold((frame >> bit) & 1, this.knownUntil + 1000 / baud);
  }

  idleUntil(at: number): void {
    if (at > this.knownUntil) this.hold(1, at);
  }

  private hold(level: number, until: number): void {
    const bitMs = 1000 / this.ownBaud();
    if (this.sampleAt === Infinity && level < this.level) this.sampleAt = this.knownUntil + bitMs / 2;
    this.level = level;
    this.knownUntil = until;
    while (this.sampleAt < until) {
      const isWhole = this.samples.push(level) === FRAME_BITS;
      // A byte with a bad stop bit is kept, as neither the bootloaders nor the Arduino core look at that.
      if (isWhole) this.onByte(parseInt(this.samples.slice(1, -1).reverse().join(''), 2), this.sampleAt);
      const isFalseStart = this.samples[0] === 1;
      if (isWhole || isFalseStart) [this.samples, this.sampleAt] = [[], Infinity];
      else this.sampleAt += bitMs;
    }
  }
}
