import { sketchTerminal } from './terminal';

const TCCR0B = 0x45;
const PRESCALER = { none: 1, by64: 3 };
const PINS_AT = 184;

export const KIND = { input: 0x40, output: 0x80, pwm: 0xc0 };
export const OPTION = { pullUp: 1, failSafe: 4, offIsHigh: 8, last: 16 };

function crcOf(bytes) {
  let crc = 0xffff;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = (crc >> 1) ^ (crc & 1 ? 0x8408 : 0);
  }
  return [crc & 0xff, crc >> 8];
}

/** Writes a start-up record as docs/eeprom.md lays it out. `entryOf` gives a pin's two bytes. */
export function presetPins({ eeprom, build }, entryOf, { version = 1, slots = 1 } = {}) {
  const count = build.startsWith('mega') ? 52 : 12;
  const content = Array.from({ length: count }, (_, index) => entryOf(index + 2) ?? [0, 0]).flat();
  for (let number = 0; number < slots; number++) {
    const slot = [0xa7, version, ...content, ...crcOf([number, ...content]), number];
    eeprom.bytes.set(slot, PINS_AT + number * slot.length);
  }
}

/** A terminal, with ways to cut the power and to pass the sketch's long waits quickly. */
export async function bench(build = 'uno') {
  const terminal = await sketchTerminal(build);
  const { chip, clock, changes, port } = terminal;
  const board = {
    ...terminal,
    /** Cuts the power and restores it. Resolves to the pins' changes, timed from the start. */
    async powerCycle(image, ms = 20) {
      chip.powerOff();
      if (image) chip.eeprom.bytes.set(image);
      changes.length = 0;
      const start = clock.now();
      chip.reset();
      await clock.run(ms);
      port.takeFromBoard(Infinity);
      return changes.map((change) => ({ ...change, at: change.at - start }));
    },
    /** Lets this much pass on the sketch's clock, which runs 64 times as fast meanwhile. */
    async hurry(ms) {
      chip.core.cpu.writeData(TCCR0B, PRESCALER.none);
      await clock.run(ms / 64);
      chip.core.cpu.writeData(TCCR0B, PRESCALER.by64);
    },
    /** Waits out a rest of the values, or a longer time, and then the writes that follow. */
    async save(ms = 540) {
      await board.hurry(ms);
      const total = () => chip.eeprom.writes.reduce((sum, count) => sum + count);
      for (let before = -1; before !== total();) {
        before = total();
        await clock.run(build === 'mega' ? 30 : 10);
      }
    },
    connect: () => terminal.ask('V', 'I'),
  };
  return board;
}
