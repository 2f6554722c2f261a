const PACKET_BYTES = 20;

/** Sends text in packets of 20 bytes, one write at a time. What waits behind a slow write shares packets. */
export class WriteQueue {
  isWriting = false;
  private waiting: string[] = [];

  constructor(
    private readonly send: (packet: string) => Promise<unknown>,
    private readonly onFailure: (error: unknown) => void,
    private readonly onEmpty: () => void,
  ) {}

  add(lines: string[]): void {
    let text = lines.map((line) => `${line}\n`).join('');
    const last = this.waiting[this.waiting.length - 1];
    if (last !== undefined && last.length + text.length <= PACKET_BYTES) text = this.waiting.pop() + text;
    for (let at = 0; at < text.length; at += PACKET_BYTES)
      this.waiting.push(text.slice(at, at + PACKET_BYTES));
    if (!this.isWriting) void this.drain();
  }

  clear(): void {
    this.waiting = [];
  }

  private async drain(): Promise<void> {
    this.isWriting = true;
    try {
      for (let packet = this.waiting.shift(); packet; packet = this.waiting.shift()) await this.send(packet);
    } catch (error) {
      this.clear();
      this.onFailure(error);
    }
    this.isWriting = false;
    this.onEmpty();
  }
}
