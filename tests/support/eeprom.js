import { sketchTerminal } from './terminal';

const TCCR0B = 0x45;
const PRESCALER = { none: 1, by64: 3 };
const ENTRY_BYTES = 4;

export const MARKS_AT = 168;
export const PINS_AT = 184;
/** Set-ups that start at their last value. */
export const LAST = { switch: 0x42, relay: 0x4a, pwm: 0x45 };

function crcOf(bytes) {
  let crc = 0xffff;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = (crc >> 1) ^ (crc & 1 ? 0x8408 : 0);
  }
  return [crc & 0xff, crc >> 8];
}

const slotOf = (version, number, content) => [
  0xa7,
  version,
  ...content,
  ...crcOf([number, ...content]),
  number,
];

/** The pins' area as docs/eeprom.md lays it out. */
export function layoutOf({ build }) {
  const [count, ringsAt, ringSlots, end] = build.startsWith('mega') ? [52, 506, 6, 1928] : [12, 266, 7, 648];
  const pins = Array.from({ length: count }, (_, index) => index + 2);
  return { pins, ringSlots, end, ringAt: (pin) => ringsAt + (pin - 2) * ringSlots * ENTRY_BYTES };
}

/** Writes a record. `pinOf` gives a pin's code and its last value, or null. */
export function presetPins(chip, pinOf, { version = 2 } = {}) {
  const { pins, ringSlots, ringAt } = layoutOf(chip);
  const cells = Buffer.from(chip.eeprom.bytes.buffer);
  const content = Buffer.alloc(3 * pins.length);
  for (const pin of pins) {
    const { code = 0, distance = 0, writer = 0, credit = 255 } = pinOf(pin) ?? {};
    content.writeUIntLE(code, 3 * (pin - 2), 3);
    const bits = distance | (writer << 8);
    const check = (bits.toString(2).replaceAll('0', '').length + 1) % 8;
    for (let slot = 0; slot < ringSlots; slot++)
      cells.writeUInt32LE(bits | (check << 20) | (credit << 23), ringAt(pin) + slot * ENTRY_BYTES);
  }
  cells.set([...slotOf(version, 0, content), ...slotOf(version, 1, content)], PINS_AT);
}

/** Fills every slot of a version 1 record, with the same two bytes for each pin. */
export function presetOldPins(chip, bytesOfPin) {
  const content = layoutOf(chip).pins.flatMap(() => bytesOfPin);
  chip.eeprom.bytes.set(
    Array.from({ length: 16 }, (_, number) => slotOf(1, number, content)).flat(),
    PINS_AT,
  );
}

/** The EEPROM as a power cut would leave it in each write of an action, with several values in the torn cell. */
export async function cutsDuring({ chip: { eeprom } }, action, tearsOf) {
  const images = [];
  eeprom.onWrite = ({ address, value }) => {
    for (const torn of tearsOf(value)) images.push(eeprom.bytes.slice().fill(torn, address, address + 1));
  };
  await action();
  eeprom.onWrite = () => {};
  return images;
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
    /** Lets nearly this much pass on the sketch's clock, which runs 64 times as fast and so drops a few ticks. */
    async hurry(ms) {
      chip.core.cpu.writeData(TCCR0B, PRESCALER.none);
      await clock.run(ms / 64);
      chip.core.cpu.writeData(TCCR0B, PRESCALER.by64);
    },
    /** A power cycle, as if every start so far had lasted. */
    startAfresh(image, ms) {
      chip.powerOff();
      return board.powerCycle((image ?? chip.eeprom.bytes).slice().fill(0xff, MARKS_AT, PINS_AT), ms);
    },
    countWrites: () => chip.eeprom.writes.reduce((sum, count) => sum + count),
    /** Waits out a rest of the values, or another time, and then the writes that follow. */
    async save(ms = 560) {
      await board.hurry(ms);
      for (let before = -1; before !== board.countWrites();) {
        before = board.countWrites();
        await clock.run(build === 'mega' ? 150 : 30);
      }
    },
    connect: () => terminal.ask('V', 'I'),
    introduce: (phone = 7) => terminal.ask('V', `G,1,${phone}`),
  };
  return board;
}
