import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { CPU } from 'avr8js';
import MemoryMap from 'nrf-intel-hex';
import { hexFileOf, type Build } from '../../scripts/lib/firmware';
import { avrCoreFolder } from '../../scripts/lib/tools';
import { HARDWARE } from './layouts';

const SPMCSR = 0x57;
const RAMPZ = 0x5b;
const Z = 30;
const SPM = { fillBuffer: 0x01, erasePage: 0x03, writePage: 0x05 };
const ERASED = 0xff;
// Debian's Optiboot runs past the end of the chip, and over its own version record.
const OVERHANG_BYTES = 0x100;
const OPTIBOOT_VERSION_RECORD = /^:027FFE00.*\s+/m;

/** Program memory, which outlasts resets. */
export class Flash {
  readonly bytes: Uint8Array;
  private readonly pageBytes: number;

  constructor(build: Build) {
    const { flashBytes, pageBytes } = HARDWARE[build].layout;
    const sketch = MemoryMap.fromHex(readFileSync(hexFileOf(build), 'utf8'));
    this.bytes = sketch.slicePad(0, flashBytes + OVERHANG_BYTES);
    this.pageBytes = pageBytes;
  }

  /** Loads one of the installed Arduino core's bootloaders, and returns the address where it starts. */
  burn(bootloader: string): number {
    const hex = readFileSync(path.join(avrCoreFolder(), 'bootloaders', bootloader), 'utf8');
    const blocks = MemoryMap.fromHex(hex.replace(OPTIBOOT_VERSION_RECORD, ''));
    for (const [address, block] of blocks) this.bytes.set(block, address);
    return Math.min(...blocks.keys());
  }

  /** avr8js skips SPM, so its work is done at the write to SPMCSR that must come just before it. */
  allowWritesFrom(cpu: CPU): void {
    const { bytes, pageBytes } = this;
    const buffer = new Uint8Array(pageBytes).fill(ERASED);
    cpu.writeHooks[SPMCSR] = (operation) => {
      const address = ((cpu.data[RAMPZ] ?? 0) << 16) | cpu.dataView.getUint16(Z, true);
      const offset = address % pageBytes;
      const page = bytes.subarray(address - offset, address - offset + pageBytes);
      if (operation === SPM.fillBuffer) buffer.set(cpu.data.subarray(0, 2), offset & ~1);
      if (operation === SPM.erasePage) page.fill(ERASED);
      if (operation === SPM.writePage) {
        // Writing can only clear bits.
        page.set(page.map((byte, index) => byte & (buffer[index] ?? ERASED)));
        buffer.fill(ERASED);
      }
      return true;
    };
  }
}
