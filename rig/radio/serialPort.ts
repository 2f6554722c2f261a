import type { Chip } from '../chip/chip';
import type { EmulatedClock } from '../emulatedClock';
import type { BoardPort } from './boardPort';

const BUFFER_BYTES = 90;
const BAUD_TOLERANCE = 0.04;
const GARBAGE = [0xff, 0x00, 0xf8, 0x80];

/** An 8N1 line between a module and the chip's UART, behind the module's 90-byte buffer. */
export class SerialPort implements BoardPort {
  lostBytes = 0;
  /** Tells when each byte reaches the chip. */
  onDelivered: (byte: string) => void = () => {};
  private readonly toChip: number[] = [];
  private readonly fromChip: { byte: number; at: number }[] = [];
  private readonly byteMs: number;
  private garbageCount = 0;

  constructor(
    private readonly chip: Chip,
    private readonly clock: EmulatedClock,
    private readonly baud = 9600,
    private readonly bufferBytes = BUFFER_BYTES,
  ) {
    this.byteMs = 10_000 / baud;
    chip.starts.add(({ usart }) => {
      usart.onByteTransmit = (byte) =>
        this.fromChip.push({ byte: this.asHeard(byte), at: chip.now + this.byteMs });
    });
  }

  toBoard(bytes: string): void {
    for (const byte of bytes) {
      if (this.toChip.length >= this.bufferBytes) this.lostBytes++;
      else if (this.toChip.push(byte.charCodeAt(0)) === 1) this.shiftOut();
    }
  }

  takeFromBoard(limit: number): string {
    const notYet = this.fromChip.findIndex(({ at }) => at > this.clock.now());
    const count = Math.min(limit, notYet < 0 ? Infinity : notYet);
    return this.fromChip.splice(0, count).reduce((text, { byte }) => text + String.fromCharCode(byte), '');
  }

  private shiftOut(): void {
    this.clock.wireAfter(this.byteMs, () => {
      const byte = this.asHeard(this.toChip.shift() ?? 0);
      if (this.toChip.length > 0) this.shiftOut();
      if (!this.chip.core?.usart.rxEnable) return;
      this.chip.core.usart.writeByte(byte, true);
      this.onDelivered(String.fromCharCode(byte));
    });
  }

  private asHeard(byte: number): number {
    const error = Math.abs((this.chip.core?.usart.baudRate ?? this.baud) / this.baud - 1);
    return error <= BAUD_TOLERANCE ? byte : (GARBAGE[this.garbageCount++ % GARBAGE.length] ?? 0);
  }
}
