import { bench, cutsDuring, layoutOf, PINS_AT, presetOldPins } from '../support/eeprom';
import { askPatiently, ID, lock, logIn } from '../support/lockedTerminal';

const LEVELS = { D3: 1, D4: 0, D5: null, D7: 1, D8: 0, D12: 0 };
const ROWS = '91,C5:255/255,CA:0/0,81,81,8A:1/1*,D2:0/0*,81,81,81,C2:0/0,81';
const levelsOf = (board) =>
  Object.fromEntries(Object.keys(LEVELS).map((pinKey) => [pinKey, board.level(pinKey)]));

/** The released sketch, set up as its app would. Its older slots have D12 on. */
async function releasedBoard() {
  const board = await bench('uno-1.1.0');
  await board.ask('V');
  await askPatiently(board, `I,${ID}`);
  await board.ask('M,D2,I', 'O,D2,1', 'M,D3,P', 'O,D3,16', 'W,D3,255', 'M,D4,O', 'O,D4,24', 'W,D4,0');
  await board.ask('M,D5,S', 'W,D5,90', 'M,D7,O', 'O,D7,8', 'W,D7,0', 'M,D8,O', 'O,D8,20', 'W,D8,1');
  await board.ask('M,D12,O', 'O,D12,16');
  for (const level of [1, 0, 1, 0]) {
    await board.ask(`W,D12,${level}`);
    await board.save();
  }
  return board;
}

test('what 1.1.0 stored opens whole, with its key', async () => {
  const [released, board] = [await releasedBoard(), await bench('uno-115200')];
  await lock(released);
  await board.powerCycle(released.chip.eeprom.bytes);
  expect(levelsOf(board)).toEqual(LEVELS);
  await board.save(0);
  expect(await board.type('')).toEqual(['OK,UNO']);
  expect(Math.max(...board.chip.eeprom.writes.slice(layoutOf(board.chip).end))).toBe(0);

  board.chip.eeprom.writes.fill(0);
  await board.powerCycle();
  expect(await logIn(board)).toBe('K');
  await board.ask('G,1,7');
  expect((await board.rows()).join()).toBe(ROWS);
  expect(Math.max(...board.chip.eeprom.writes.slice(PINS_AT))).toBe(0);
  // A phone that fills in the servo may still restore its angle.
  await board.ask('M,D5,S', 'U,D5,6');
  expect((await board.rows())[3]).toBe('6/*');
});

test('a cut in any write of the migration loses nothing', async () => {
  const [released, board] = [await releasedBoard(), await bench('uno-115200')];
  const migrate = () => board.powerCycle(released.chip.eeprom.bytes).then(() => board.save(0));
  const images = await cutsDuring(board, migrate, (value) => [value ^ 0x81]);
  expect(images.length).toBeGreaterThan(100);
  // Writes that take no time keep the many second tries short.
  const { eeprom } = board.chip;
  eeprom.onWrite = () => eeprom.finishWrite();
  for (const image of images) {
    await board.powerCycle(image);
    expect(levelsOf(board)).toEqual(LEVELS);
    await board.powerCycle(null, 6);
    expect([eeprom.bytes[PINS_AT + 1], eeprom.bytes[PINS_AT + 42]]).toEqual([2, 2]);
    await board.ask('V');
    expect((await board.rows()).join()).toBe(ROWS);
  }
});

test('a record that 1.1.0 had cleared stays empty', async () => {
  const [released, board] = [await releasedBoard(), await bench('uno-115200')];
  await released.clear();
  const migrate = () => board.powerCycle(released.chip.eeprom.bytes).then(() => board.save(0));
  const images = await cutsDuring(board, migrate, (value) => [value]);
  for (const image of images) expect(await board.powerCycle(image, 12)).toEqual([]);
  await board.ask('V');
  expect(await board.rows()).toEqual(Array(12).fill('0'));
});

test.each([
  ['mega', 'T,D52', 'C,D52,C2:1/1,C2:1/1'],
  ['uno-spi', 'T,D6', 'C,D6,C2:1/1,0,0,C2:1/1,0,0,0,0'],
])('%s migrates every pin but the radio’s', async (build, line, page) => {
  const board = await bench(build);
  presetOldPins(board.chip, [0x90, 1]);
  await board.powerCycle();
  await board.save(0);
  await board.powerCycle(null, build === 'mega' ? 40 : 1100);
  expect(await board.ask('V', line)).toContain(page);
});
