import MemoryMap from 'nrf-intel-hex';
import { compile, TEST_TARGETS } from '../../scripts/lib/firmware';
import { SKETCH_TEXT } from '../../src/assets/carried';
import { bench, LAST, layoutOf, PINS_AT, presetPins } from '../support/eeprom';
import { challengeOf, lock } from '../support/lockedTerminal';

// D11 blinks D2, D12 fades D3 through zero, and D13 stops D4.
const OWN_CODE = `
  static unsigned long steppedAt;
  static uint8_t step;
  if (millis() - steppedAt >= 10) {
    steppedAt = millis();
    step++;
    if (levelOf(11)) pins::write(2, step % 2);
    if (levelOf(12)) pins::write(3, abs(step % 16 - 8));
    if (levelOf(13)) pins::turnOff(4);
  }`;

let hex;
beforeAll(async () => {
  const source = SKETCH_TEXT.replace('void loop() {', (start) => start + OWN_CODE);
  ({ hex } = await compile(TEST_TARGETS['uno-115200'], { 'PinControl.ino': source }));
});

/** A board with that own code, whose D2 to D4 phone 7 has left on. */
async function busyBoard(credit = 255) {
  const board = await bench('uno-115200');
  const { chip } = board;
  for (const [address, block] of MemoryMap.fromHex(hex)) chip.flash.bytes.set(block, address);
  presetPins(chip, (pin) =>
    pin > 4 ? null : { code: pin === 3 ? LAST.pwm : LAST.switch, distance: 1, writer: 7, credit },
  );
  await board.powerCycle();
  const { ringAt } = layoutOf(chip);
  const wearOf = (pin) => [...chip.eeprom.writes.slice(ringAt(pin), ringAt(pin + 1))];
  /** Every save writes the last byte of its entry. */
  const savesOf = (pin) => wearOf(pin).reduce((sum, count, cell) => sum + (cell % 4 === 3 ? count : 0), 0);
  return { ...board, wearOf, savesOf };
}

test('a blinking pin spends its credit evenly over its ring, and is then left off', async () => {
  const board = await busyBoard();
  board.apply('D11', 1);
  await board.clock.run(3500);
  const spent = board.savesOf(2);
  expect(spent).toBeGreaterThanOrEqual(253);
  expect(spent).toBeLessThanOrEqual(255);
  expect(Math.max(...board.wearOf(2))).toBe(Math.ceil(spent / layoutOf(board.chip).ringSlots));
  await board.hurry(20_000);
  expect(board.savesOf(2)).toBe(spent);
  board.apply('D11', 0);
  await board.powerCycle();
  expect(board.level('D2')).toBe(0);
});

test('a fading pin costs one save, and beside it and a blinking one an off is saved at once', async () => {
  const board = await busyBoard();
  for (const pinKey of ['D11', 'D12']) board.apply(pinKey, 1);
  await board.clock.run(1000);
  expect(board.savesOf(3)).toBe(1);
  board.apply('D13', 1);
  await board.clock.run(45);
  for (const pinKey of ['D11', 'D12', 'D13']) board.apply(pinKey, 0);
  await board.powerCycle();
  await board.introduce();
  expect((await board.rows()).slice(1, 3)).toEqual(['45:0/0', '42:0/0']);
});

test('a blinking pin holds up no set-up, not even its own', async () => {
  const board = await busyBoard();
  board.apply('D11', 1);
  await board.introduce();
  await board.ask('U,D2,A');
  await board.clock.run(200);
  await board.powerCycle();
  await board.introduce();
  expect((await board.rows())[0]).toMatch(/^A:/);
});

test('the last credits go to an on, a phone’s off and an off by no phone', async () => {
  const board = await busyBoard(4);
  const images = [];
  for (const [phone, level] of [
    [7, 0],
    [7, 1],
    [7, 0],
    [8, 1],
    [7, 0],
    [7, 1],
  ]) {
    await board.introduce(phone);
    await board.ask(`W,D2,${level}`);
    await board.save(0);
    images.push(board.chip.eeprom.bytes.slice());
  }
  expect(board.savesOf(2)).toBe(4);
  const rows = [];
  for (const image of images) {
    await board.startAfresh(image);
    await board.introduce();
    rows.push((await board.rows())[0]);
  }
  expect(rows).toEqual(['42:0/0*', '42:1/1*', '42:0/0*', '42:0/0', '42:0/0', '42:0/0']);
});

test('a write of the recorded on saves nothing', async () => {
  const board = await busyBoard();
  await board.introduce(8);
  await board.ask('W,D2,1', 'W,D3,1');
  await board.save();
  expect([2, 3].map(board.savesOf)).toEqual([0, 0]);
});

test('an on that waits is saved when a quarter of an hour brings credit', async () => {
  // The slowest chip is the cheapest to emulate.
  const board = await bench('pro8');
  presetPins(board.chip, (pin) => (pin === 2 ? { code: LAST.switch, credit: 2 } : null));
  await board.powerCycle();
  await board.type('W,D2,1\n');
  await board.hurry(14.5 * 60_000);
  expect(Math.max(...board.chip.eeprom.writes.slice(PINS_AT))).toBe(0);
  await board.save(1.5 * 60_000);
  await board.powerCycle();
  expect(board.level('D2')).toBe(1);
});

test('starts earn a spent pin one save each, and at 50 a day no cell wears out in ten years', async () => {
  // Whole turns of the marks and the run numbers, and of the starts that give credit.
  const STARTS = 48;
  const board = await busyBoard(1);
  board.apply('D11', 1);
  await board.save(2050);
  board.chip.eeprom.writes.fill(0);
  for (let start = 0; start < STARTS; start++) {
    await board.powerCycle(null, 70);
    await board.save(2000);
  }
  expect(Math.abs(board.savesOf(2) - STARTS)).toBeLessThanOrEqual(2);
  expect((Math.max(...board.chip.eeprom.writes) / STARTS) * 50 * 3653).toBeLessThan(30_000);
});

test('after three quick resets, neither a lock nor own code writes anything', async () => {
  const board = await busyBoard();
  await lock(board);
  await board.save(2050);
  board.apply('D11', 1);
  const writes = [];
  for (let start = 0; start < 8; start++) {
    board.chip.eeprom.writes.fill(0);
    await board.powerCycle(null, 100);
    writes.push(board.countWrites());
  }
  expect(writes.map(Boolean)).toEqual([true, true, true, false, false, false, false, false]);
  const challenge = await challengeOf(board);
  await board.powerCycle();
  expect(await challengeOf(board)).not.toBe(challenge);
});
