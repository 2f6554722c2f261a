import type { CPU } from 'avr8js';

// The same on all three chips. Their ready vectors differ (22 on the 328P, 30 on the 32U4 and
// the 2560); the sketch polls, so that interrupt is refused rather than modelled.
const EECR = 0x3f;
const EEDR = 0x40;
const EEAR = 0x41;
const CONTROL = { read: 0x01, write: 0x02, arm: 0x04, unmodelled: 0x38 };
const ARMED_CYCLES = 4;
const HALT_CYCLES = { read: 4, write: 2 };
const WRITE_MS = 3.4;

export interface CellWrite {
  address: number;
  value: number;
}

/** Data memory, which outlasts resets and power cuts. */
export class Eeprom {
  /** Copy it with `slice`, and preset it with `set`. */
  readonly bytes: Uint8Array;
  /** How many writes each cell has begun. */
  readonly writes: Uint32Array;
  pending: CellWrite | null = null;
  /** What a power cut leaves in the cell being written. */
  tear = ({ address, value }: CellWrite): number => value ^ (1 + ((address * 73 + value) % 255));
  onWrite: (write: CellWrite) => void = () => {};

  constructor(size: number) {
    this.bytes = new Uint8Array(size).fill(0xff);
    this.writes = new Uint32Array(size);
  }

  /** A reset lets a write finish, as long as the supply holds. */
  finishWrite(): void {
    if (this.pending) this.bytes[this.pending.address] = this.pending.value;
    this.pending = null;
  }

  cutPower(): void {
    if (this.pending) this.bytes[this.pending.address] = this.tear(this.pending);
    this.pending = null;
  }

  attach(cpu: CPU, cyclesPerMs: number): void {
    let armedUntil = -1;
    cpu.readHooks[EECR] = () =>
      (this.pending ? CONTROL.write : 0) | (cpu.cycles <= armedUntil ? CONTROL.arm : 0);
    cpu.writeHooks[EECR] = (control) => {
      if (control & CONTROL.unmodelled) throw new Error('Only polled, atomic EEPROM writes are modelled');
      if (this.pending) return true;
      const address = cpu.dataView.getUint16(EEAR, true) % this.bytes.length;
      if (control & CONTROL.read) {
        cpu.data[EEDR] = this.bytes[address] ?? 0;
        cpu.cycles += HALT_CYCLES.read;
      } else if (control & CONTROL.write && cpu.cycles <= armedUntil) {
        this.pending = { address, value: cpu.data[EEDR] ?? 0 };
        this.writes[address] = (this.writes[address] ?? 0) + 1;
        this.onWrite(this.pending);
        cpu.addClockEvent(() => this.finishWrite(), WRITE_MS * cyclesPerMs);
        cpu.cycles += HALT_CYCLES.write;
      } else if (control & CONTROL.arm) {
        armedUntil = cpu.cycles + ARMED_CYCLES;
      }
      return true;
    };
  }
}
