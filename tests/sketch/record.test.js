import { createCipheriv } from 'node:crypto';
import { bench, KIND, OPTION, presetPins } from '../support/eeprom';
import { pulsesOn } from '../support/terminal';

const LAST_OUTPUT = KIND.output | OPTION.last;
const ID = '0A1B2C3D';
const KEY = '00112233445566778899';

/** The EEPROM as a power cut would leave it in each write of an action, with several values in the torn cell. */
async function cutsDuring({ chip: { eeprom } }, action, tearsOf) {
  const images = [];
  eeprom.onWrite = ({ address, value }) => {
    for (const torn of tearsOf(value)) images.push(eeprom.bytes.slice().fill(torn, address, address + 1));
  };
  await action();
  eeprom.onWrite = () => {};
  return images;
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
  const allOn = () => [LAST_OUTPUT, 1];
  const fills = [
    () => {},
    () => bytes.fill(0),
    () => bytes.fill(1),
    () => bytes.set(bytes.map((_, index) => (index * 2654435761) >>> 13)),
    () => presetPins(board.chip, allOn, { version: 2 }),
    () => {
      presetPins(board.chip, allOn);
      bytes[190] ^= 1;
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
  ['a blank slot', 0],
  ['a used slot', 16],
])('a cut in any write to %s leaves the old pins or the new', async (_, earlierSaves) => {
  const board = await bench('uno-115200');
  presetPins(board.chip, (pin) => [LAST_OUTPUT, pin === 2 ? 1 : 0]);
  await board.powerCycle();
  await board.connect();
  for (let save = 1; save <= earlierSaves; save++) {
    await board.ask(`W,D13,${save % 2}`);
    await board.save();
  }
  await board.save(2000);
  await board.connect();
  // The off starts the save, so it comes last.
  await board.ask('W,D7,1', 'W,D12,1');
  const stop = () => board.ask('W,D2,0').then(() => board.save());
  const images = await cutsDuring(board, stop, (value) => [0, 0xff, value + 16, value]);
  const outcomes = [];
  for (const image of images) {
    await board.powerCycle(image, 10);
    outcomes.push(['D2', 'D7', 'D12', 'D13'].map(board.level).join(''));
  }
  expect(images.length).toBeGreaterThanOrEqual(4 * 6);
  expect(outcomes).toEqual([...Array(images.length - 1).fill('1000'), '0110']);
});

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
    const [, id, challenge] = (await board.connect()).at(-1).split(',');
    expect(id).toBe(ID);
    if (challenge) expect(challenge.slice(10)).toBe(proofOf(KEY, challenge.slice(0, 10)));
    states.add(challenge ? 'locked' : 'open');
  }
  expect([...states]).toEqual(['open', 'locked']);
});

test('no run number comes twice, round the ring and through a cut in any write', async () => {
  const board = await bench('uno-115200');
  const { eeprom } = board.chip;
  presetPins(board.chip, () => [LAST_OUTPUT, 1]);
  const claimed = [];
  // A start that switches a pin on claims a run, as a locked one does.
  const start = async (image) => {
    const bytes = (image ?? eeprom.bytes).slice().fill(0xff, 168, 184);
    await board.powerCycle(bytes, 45);
    const runs = Array.from({ length: 16 }, (_, slot) =>
      Buffer.from(eeprom.bytes).readUIntLE(slot * 8 + 2, 3),
    );
    return Math.max(...runs.filter((run) => run !== 0xffffff));
  };
  for (let count = 0; count < 18; count++) claimed.push(await start());
  expect(claimed).toEqual(claimed.map((_, index) => index + 1));
  const images = await cutsDuring(board, start, (value) => [0, 0xff, value + 16]);
  expect(images.length).toBeGreaterThanOrEqual(3 * 4);
  for (const image of images) expect(await start(image)).toBe(19);
});

test('a dragged slider is saved once, and the save neither bends a servo nor holds up a command', async () => {
  const board = await bench('uno-115200');
  const { eeprom } = board.chip;
  await board.connect();
  await board.ask('M,D9,S', 'W,D9,90', 'M,D3,P', 'O,D3,16', 'M,D4,O');
  eeprom.writes.fill(0);
  for (let value = 1; value <= 20; value++) {
    await board.ask(`W,D3,${value}`);
    await board.hurry(100);
  }
  expect(Math.max(...eeprom.writes)).toBe(0);
  await board.hurry(450);
  board.changes.length = 0;
  await board.clock.run(10);
  expect(eeprom.pending).not.toBeNull();
  board.port.toBoard(board.frame('W,D4,1'));
  await board.clock.run(2.5);
  expect(board.level('D4')).toBe(1);
  await board.clock.run(90);
  const widths = pulsesOn('D9', board.changes).map(({ width }) => width);
  expect(widths.length).toBeGreaterThan(3);
  for (const width of widths) expect(Math.abs(width - 1472)).toBeLessThan(2);
});

test.each(['uno', 'mega'])('%s lasts ten years at 200 changes and 50 power-ups a day', async (build) => {
  // One whole turn of each ring.
  const TURN = 16;
  const board = await bench(build);
  const { writes } = board.chip.eeprom;
  presetPins(board.chip, () => [LAST_OUTPUT, 1], { slots: TURN });

  for (let start = 0; start < TURN; start++) {
    await board.powerCycle();
    await board.connect();
    await board.save(2050);
  }
  const byStarts = writes.slice();
  writes.fill(0);
  await board.connect();
  for (let change = 0; change < TURN; change++) {
    await board.ask(`W,D2,${change % 2}`);
    await board.save();
  }
  expect([Math.max(...byStarts), Math.max(...writes)]).toEqual([2, 1]);
  const tenYears = [...writes].map((count, cell) => ((count * 200 + byStarts[cell] * 50) / TURN) * 3653);
  expect(Math.max(...tenYears)).toBeLessThan(100_000);
});
