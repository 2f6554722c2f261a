import MemoryMap from 'nrf-intel-hex';
import { compile, TARGETS } from '../../scripts/lib/firmware';
import { SKETCH_TEXT } from '../../src/assets/carried';

const NUDGE_MS = 50;
const compiled = new Map();

/** Fills in the sketch's two empty functions, as a user does, and puts it on the chip. */
export async function upload(chip, { above = '', setup = '', loop = '' }) {
  const sketch = SKETCH_TEXT.replace('void mySetup() {', `${above}\n$&${setup}`).replace(
    'void myLoop() {',
    `$&${loop}`,
  );
  const name = chip.build + sketch;
  if (!compiled.has(name))
    compiled.set(name, await compile(TARGETS[chip.build], { 'PinControl.ino': sketch }));
  for (const [address, block] of MemoryMap.fromHex(compiled.get(name).hex))
    chip.flash.bytes.set(block, address);
}

/** Moves millis() on. Its counter is a number in RAM that keeps step with the run's time. */
export async function skipAhead(chip, run, ms) {
  const { cpu } = chip.core;
  const read = (address) => cpu.dataView.getUint32(address, true);
  let addresses = Array.from({ length: 1200 }, (_, offset) => 0x100 + offset);
  for (const stepMs of [9, 260]) {
    const before = addresses.map(read);
    await run(stepMs);
    addresses = addresses.filter((address, index) => Math.abs(read(address) - before[index] - stepMs) <= 3);
  }
  // A mere copy of the counter does not keep a nudge.
  for (const address of addresses) {
    const nudged = read(address) + NUDGE_MS;
    cpu.dataView.setUint32(address, nudged, true);
    await run(3);
    if (read(address) >= nudged) return cpu.dataView.setUint32(address, read(address) + ms - NUDGE_MS, true);
  }
  throw new Error('The counter of millis() was not found');
}
