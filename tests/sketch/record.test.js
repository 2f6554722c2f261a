import { createCipheriv, createHash } from 'node:crypto';
import { bench, cutsDuring, LAST, layoutOf, PINS_AT, presetPins } from '../support/eeprom';
import { askPatiently } from '../support/lockedTerminal';
import { pulsesOn } from '../support/terminal';

const LIT = { code: LAST.switch, distance: 1 };
const ID = '0A1B2C3D';
const KEY = '00112233445566778899';

const TEARS = (value) => [0, 0xff, value ^ 0x11, value];
const withoutRepeats = (list) => list.filter((item, index) => item !== list[index - 1]);

async function askAndSave(board, phone, ...lines) {
  await board.introduce(phone);
  await board.ask(...lines);
  await board.save();
}

/** The first rows from D3 that phone 7 is told after a start from each image. */
async function rowsAfter(board, images, count = 1) {
  const outcomes = [];
  for (const image of images) {
    await board.startAfresh(image, 10);
    await board.introduce();
    const [page] = await board.ask('T,D3');
    const [, , ...rows] = page.split(',');
    outcomes.push(rows.slice(0, count).join());
  }
  return outcomes;
}

/** The three bytes by which a challenge shows the board's key: AES-CMAC of one short block. */
function proofOf(key, counter) {
  const aes = (block) =>
    createCipheriv('aes-128-ecb', Buffer.from(key.padEnd(32, '0'), 'hex'), null)
      .update(block.toString(16).padStart(32, '0'), 'hex')
      .toString('hex');
  const double = (block) => BigInt.asUintN(128, block << 1n) ^ (block >> 127n ? 0x87n : 0n);
  const message = BigInt(`0x01${ID}${counter}800000000000`);
  return aes(message ^ double(double(BigInt(`0x${aes(0n)}`))))
    .slice(0, 6)
    .toUpperCase();
}

test('a blank, foreign, damaged or later record drives nothing and locks nothing', async () => {
  const board = await bench();
  const { bytes } = board.chip.eeprom;
  const allOn = () => LIT;
  const fills = [
    () => {},
    () => bytes.fill(0),
    () => bytes.fill(1),
    () => bytes.set(bytes.map((_, index) => (index * 2654435761) >>> 13)),
    () => presetPins(board.chip, allOn, { version: 3 }),
    () => {
      presetPins(board.chip, allOn);
      bytes[190] ^= 1;
      bytes[231] ^= 1;
    },
  ];
  for (const fill of fills) {
    board.chip.powerOff();
    bytes.fill(0xff);
    fill();
    expect(await board.powerCycle()).toEqual([]);
    await board.type('M,D2,O\nW,D2,1\n');
    expect(board.level('D2')).toBe(1);
  }
});

test.each([
  ['the first slot of a ring', []],
  ['a later slot', [0, 200]],
])('a cut in any write of a value to %s leaves the old one, off or the new', async (_, earlierValues) => {
  const board = await bench('uno-115200');
  presetPins(board.chip, (pin) => (pin === 3 ? { code: LAST.pwm, distance: 200, writer: 9 } : LIT));
  await board.powerCycle();
  await board.save(0);
  for (const value of earlierValues) await askAndSave(board, 9, `W,D3,${value}`);
  const images = await cutsDuring(board, () => askAndSave(board, 7, 'W,D3,77'), TEARS);
  expect([...new Set(await rowsAfter(board, images, 2))]).toEqual([
    '45:200/200,42:1/1',
    '45:0/0*,42:1/1',
    '45:77/77*,42:1/1',
  ]);
});

test('a cut in any write of a set-up never pairs it with the value of another', async () => {
  const board = await bench('uno-115200');
  presetPins(board.chip, () => LIT);
  await board.powerCycle();
  const change = async (...lines) => {
    await board.save(0);
    const images = await cutsDuring(
      board,
      () => askAndSave(board, 7, ...lines),
      (value) => [~value, value],
    );
    const outcomes = await rowsAfter(board, images, 2);
    // Only the set-up and the level that the pin starts at matter here.
    return withoutRepeats(outcomes.map((rows) => rows.replace(/\/\d+\*?/g, '')));
  };
  expect(await change('U,D3,45', 'W,D3,1')).toEqual(['42:1,42:1', '42:0,42:1', '45:0,42:1', '45:1,42:1']);
  expect(await change('U,D3,4A', 'W,D3,0')).toEqual(['45:1,42:1', '45:0,42:1', '4A:1,42:1', '4A:0,42:1']);
});

test('a set-up waits for its off, also behind the saves of many other pins', async () => {
  const board = await bench('uno-115200');
  presetPins(board.chip, () => LIT);
  await board.powerCycle();
  await board.save(0);
  await board.introduce();
  const lines = [
    ...layoutOf(board.chip)
      .pins.slice(2)
      .map((pin) => `Q,D${pin}`),
    'U,D3,4A',
  ];
  const burst = () => board.type(lines.map(board.frame).join('')).then(() => board.save(0));
  const images = await cutsDuring(board, burst, (value) => [value]);
  expect(withoutRepeats(await rowsAfter(board, images))).toEqual(['42:1/1', '42:0/0', '4A:1/1']);
});

test('one bad cell brings back no older set-up, also after a cut between the two copies', async () => {
  const board = await bench('uno-115200');
  presetPins(board.chip, () => ({ code: 0x02 }));
  await board.powerCycle();
  const cuts = await cutsDuring(
    board,
    () => askAndSave(board, 7, 'U,D3,A'),
    (value) => [value],
  );
  const firstCopy = cuts[(await rowsAfter(board, cuts)).indexOf('A:1/1')];
  expect(firstCopy).not.toBe(cuts.at(-1));
  await board.startAfresh(firstCopy);
  await board.save();
  for (const saved of [cuts.at(-1), board.chip.eeprom.bytes.slice()]) {
    const damaged = [0, 20, 40, 41, 61, 81].map((offset) =>
      saved.with(PINS_AT + offset, saved[PINS_AT + offset] ^ 4),
    );
    expect(withoutRepeats(await rowsAfter(board, damaged))).toEqual(['A:1/1']);
  }
});

test('a last value with any one bit of its value or writer flipped is off', async () => {
  const board = await bench('uno-115200');
  presetPins(board.chip, (pin) => (pin === 3 ? { code: LAST.pwm, distance: 90, writer: 7 } : null));
  const [whole, { ringAt }] = [board.chip.eeprom.bytes.slice(), layoutOf(board.chip)];
  const flipped = Array.from({ length: 20 }, (_, bit) => {
    const address = ringAt(4) - 4 + (bit >> 3);
    return whole.with(address, whole[address] ^ (1 << (bit % 8)));
  });
  const filled = [0, 0xff].map((value) => whole.slice().fill(value, ringAt(3), ringAt(4)));
  expect(await rowsAfter(board, [whole, ...flipped, ...filled])).toEqual([
    '45:90/90*',
    ...Array(22).fill('45:0/0'),
  ]);
});

test.each([1, 2, 3])(
  'garbage %i in the area needs no formatting, and what follows it is left alone',
  async (seed) => {
    const board = await bench('uno-115200');
    const [{ bytes, writes }, { pins, end }] = [board.chip.eeprom, layoutOf(board.chip)];
    bytes.set(
      createHash('shake128', { outputLength: end - PINS_AT })
        .update(`${seed}`)
        .digest(),
      PINS_AT,
    );
    await board.powerCycle();
    for (const [verb, argument, level] of [
      ['U', 42, 0],
      ['W', 1, 1],
      ['W', 0, 0],
      ['W', 1, 1],
    ]) {
      await askAndSave(board, 7, ...pins.map((pin) => `${verb},D${pin},${argument}`));
      await board.startAfresh();
      expect(pins.map((pin) => board.level(`D${pin}`))).toEqual(pins.map(() => level));
    }
    expect(Math.max(...writes.slice(end))).toBe(0);
  },
);

test('a cut in any write of a key leaves the board open or locked with that key, and its identity', async () => {
  const board = await bench('uno-115200');
  await board.ask('V', `I,${ID}`);
  await board.save();
  const lock = async () => {
    await board.ask(`L,${KEY}`);
    await board.save();
  };
  const images = await cutsDuring(board, lock, (value) => [value ^ 0x42, value]);
  const states = new Set();
  for (const image of images) {
    await board.powerCycle(image, 35);
    await board.ask('V');
    const [, id, challenge] = (await askPatiently(board, 'I')).split(',');
    expect(id).toBe(ID);
    if (challenge) expect(challenge.slice(10)).toBe(proofOf(KEY, challenge.slice(0, 10)));
    states.add(challenge ? 'locked' : 'open');
  }
  expect([...states]).toEqual(['open', 'locked']);
});

test('no run number comes twice, round the ring and through a cut in any write', async () => {
  const board = await bench('uno-115200');
  const { eeprom } = board.chip;
  presetPins(board.chip, () => LIT);
  const claimed = [];
  // Every start of a board that has a record claims a run.
  const start = async (image) => {
    await board.startAfresh(image, 75);
    const runs = Array.from({ length: 16 }, (_, slot) =>
      Buffer.from(eeprom.bytes).readUIntLE(slot * 8 + 2, 3),
    );
    return Math.max(...runs.filter((run) => run !== 0xffffff));
  };
  for (let count = 0; count < 18; count++) claimed.push(await start());
  expect(claimed).toEqual(claimed.map((_, index) => index + 1));
  const images = await cutsDuring(board, start, (value) => [0, 0xff, value + 16]);
  expect(images.length).toBeGreaterThanOrEqual(3 * 4);
  for (const image of images) expect([19, 20]).toContain(await start(image));
});

test('a dragged slider is not saved on its way, and the save neither bends a servo nor holds up a command', async () => {
  const board = await bench('uno-115200');
  const { eeprom } = board.chip;
  await board.connect();
  await board.ask('M,D9,S', 'W,D9,90', 'M,D3,P', 'O,D3,16', 'M,D4,O');
  await board.ask('W,D3,99');
  await board.save();
  await board.ask('C', 'W,D3,98');
  await board.save(0);
  eeprom.writes.fill(0);
  for (let value = 1; value <= 20; value++) {
    expect(await board.ask(`W,D3,${value}`)).toEqual(['K']);
    await board.hurry(100);
  }
  expect(Math.max(...eeprom.writes)).toBe(0);
  await board.hurry(300);
  board.changes.length = 0;
  for (let ms = 0; ms < 200 && !eeprom.pending; ms++) await board.clock.run(1);
  expect(eeprom.pending).not.toBeNull();
  board.port.toBoard(board.frame('W,D4,1'));
  await board.clock.run(2.5);
  expect(board.level('D4')).toBe(1);
  await board.clock.run(90);
  const widths = pulsesOn('D9', board.changes).map(({ width }) => width);
  expect(widths.length).toBeGreaterThan(3);
  for (const width of widths) expect(Math.abs(width - 1472)).toBeLessThan(2);
});
