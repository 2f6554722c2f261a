import type { Chip } from '../chip/chip';
import type { EmulatedClock } from '../emulatedClock';
import { BitSampler } from './bitSampler';
import type { BoardPort } from './boardPort';

const BUFFER_BYTES = 90;
const BAUD_TOLERANCE = 0.04;

/** An 8N1 line between a module and the chip's UART, behind the module's 90-byte buffer. */
export class SerialPort implements BoardPort {
  lostBytes = 0;
  /** Tells when each byte reaches the chip. */
  onDelivered: (byte: string) => void = () => {};
  private readonly toChip: number[] = [];
  private readonly fromChip: { byte: number; at: number }[] = [];
  private readonly byteMs: number;
  private readonly chipSampler = new BitSampler(
    () => this.chipBaud,
    (byte, at) => this.clock.wireAfter(Math.max(0, at - this.clock.now()), () => this.deliver(byte)),
  );
  private readonly moduleSampler = new BitSampler(
    () => this.baud,
    (byte, at) => this.fromChip.push({ byte, at }),
  );

  constructor(
    private readonly chip: Chip,
    private readonly clock: EmulatedClock,
    private readonly baud = 9600,
    private readonly bufferBytes = BUFFER_BYTES,
  ) {
    this.byteMs = 10_000 / baud;
    chip.starts.add(({ usart }) => {
      usart.onByteTransmit = (byte) => {
        if (this.isInStep) this.fromChip.push({ byte, at: chip.now + this.byteMs });
        else this.moduleSampler.hear(byte, this.chipBaud, chip.now);
      };
    });
  }

  toBoard(bytes: string): void {
    for (const byte of bytes) {
      if (this.toChip.length >= this.bufferBytes) this.lostBytes++;
      else if (this.toChip.push(byte.charCodeAt(0)) === 1) this.shiftOut();
    }
  }

  takeFromBoard(limit: number): string {
    this.moduleSampler.idleUntil(this.clock.now());
    const notYet = this.fromChip.findIndex(({ at }) => at > this.clock.now());
    const count = Math.min(limit, notYet < 0 ? Infinity : notYet);
    return this.fromChip.splice(0, count).reduce((text, { byte }) => text + String.fromCharCode(byte), '');
  }

  private get chipBaud(): number {
    const usart = this.chip.core?.usart;
    return usart?.rxEnable ? usart.baudRate : this.baud;
  }

  private get isInStep(): boolean {
    return Math.abs(this.chipBaud / this.baud - 1) <= BAUD_TOLERANCE;
  }

  private shiftOut(): void {
    const { isInStep, clock } = this;
    const [byte = 0] = this.toChip;
    if (!isInStep) this.chipSampler.hear(byte, this.baud, clock.now());
    clock.wireAfter(this.byteMs, () => {
      this.toChip.shift();
      if (this.toChip.length > 0) this.shiftOut();
      else this.chipSampler.idleUntil(clock.now() + 10_000 / this.chipBaud);
      if (isInStep && this.isInStep) this.deliver(byte);
    });
  }

  private deliver(byte: number): void {
    if (!this.chip.core?.usart.rxEnable) return;
    this.chip.core.usart.receive(byte);
    this.onDelivered(String.fromCharCode(byte));
  }
}
