import { Random } from '../../rig/random';
import { catalogueOf } from '../../src/model/boards';
import { SERIAL_BUILDS } from '../support/builds';
import { pulsesOn, sketchTerminal } from '../support/terminal';

// The emulator has no model of the ATmega32U4's Timer4, so there the registers are checked.
const TIMER4 = {
  D6: { compare: 0xd2, control: 0xc2, enable: 0x08 },
  D13: { compare: 0xcf, control: 0xc0, enable: 0x80 },
};

const pwmPinsOf = (boardType) =>
  catalogueOf(boardType)
    .filter((pin) => pin.pwmCapable)
    .map((pin) => pin.pinKey);
const servoWidth = (degrees) => 544 + (degrees * (2400 - 544)) / 180;
const setUp = (pinKeys, mode) => pinKeys.map((pinKey) => `M,${pinKey},${mode}\n`).join('');

/** Records the pins while the serial port is busy both ways, as its interrupts delay a servo's edges. */
async function record(board, ms) {
  await board.clock.run(45);
  board.changes.length = 0;
  await board.type('R,A0\n'.repeat(ms / 10));
  return [...board.changes];
}

function expectDuty(pinKey, changes, value) {
  const pulses = pulsesOn(pinKey, changes);
  const high = pulses.slice(0, -1).reduce((sum, { width }) => sum + width, 0);
  const duty = (255 * high) / (pulses.at(-1).start - pulses[0].start);
  expect({ pinKey, isOff: Math.abs(duty - value) > 1 && duty }).toEqual({ pinKey, isOff: false });
}

function expectServo(pinKey, changes, degrees) {
  const pulses = pulsesOn(pinKey, changes);
  expect(pulses.length).toBeGreaterThanOrEqual(2);
  expect({ pinKey, off: pulses.filter(({ width }) => Math.abs(width - servoWidth(degrees)) > 15) }).toEqual({
    pinKey,
    off: [],
  });
}

describe.each(SERIAL_BUILDS)('on %s', (build, boardType) => {
  const pinKeys = pwmPinsOf(boardType);
  const isMeasurable = (pinKey) => !(build === 'leonardo' && pinKey in TIMER4);

  test('every PWM pin has its duty within 1/255', async () => {
    const board = await sketchTerminal(build);
    await board.type(setUp(pinKeys, 'P'));
    for (const value of [1, 128, 254, 255, 0]) {
      await board.type(pinKeys.map((pinKey) => `W,${pinKey},${value}\n`).join(''));
      const changes = await record(board, 40);
      for (const pinKey of pinKeys) {
        if (value % 255 === 0) {
          expect([board.level(pinKey), pulsesOn(pinKey, changes)]).toEqual([value / 255, []]);
        } else if (isMeasurable(pinKey)) {
          expectDuty(pinKey, changes, value);
        } else {
          const { data } = board.chip.core.cpu;
          const { compare, control, enable } = TIMER4[pinKey];
          expect([data[compare], data[control] & enable]).toEqual([value, enable]);
        }
      }
    }
  });

  test('every PWM pin drives a servo within 15 µs, all at once', async () => {
    const board = await sketchTerminal(build);
    await board.type(setUp(pinKeys, 'S'));
    expect(await record(board, 40)).toEqual([]);
    for (const angleOf of [() => 0, () => 180, (index) => 5 + index * 12]) {
      await board.type(pinKeys.map((pinKey, index) => `W,${pinKey},${angleOf(index)}\n`).join(''));
      const changes = await record(board, 200);
      pinKeys.forEach((pinKey, index) => expectServo(pinKey, changes, angleOf(index)));
    }
  });

  test('field case 11: a servo on D3 leaves every other PWM pin right', async () => {
    const board = await sketchTerminal(build);
    const others = pinKeys.filter((pinKey) => pinKey !== 'D3' && isMeasurable(pinKey));
    await board.type(
      `M,D3,S\nW,D3,90\n${setUp(others, 'P')}${others.map((pinKey) => `W,${pinKey},200\n`).join('')}`,
    );
    const changes = await record(board, 200);
    expectServo('D3', changes, 90);
    const starts = pulsesOn('D3', changes).map(({ start }) => start);
    expect(Math.round((starts[1] - starts[0]) / 100)).toBe(200);
    for (const pinKey of others) expectDuty(pinKey, changes, 200);
  });
});

test.each(['D3', 'D5', 'D9'])(
  'no change of mode on %s, at any moment, leaves a stray pulse',
  async (pinKey) => {
    const random = new Random(7);
    const board = await sketchTerminal('uno-57600');
    await board.type('M,D10,S\nW,D10,30\n');
    for (let round = 0; round < 40; round++) {
      await board.type(`M,${pinKey},P\nW,${pinKey},250\n`);
      await board.clock.run(random.between(0, 3));
      await board.type(`M,${pinKey},S\n`);
      expect(board.chip.drive(pinKey)).toBe('released');

      board.changes.length = 0;
      await board.type(`W,${pinKey},180\n`);
      await board.clock.run(random.between(20, 40));
      // Straight on to a small duty, which must not start with the large one from before.
      await board.type(`M,${pinKey},P\nW,${pinKey},10\n`);
      const releasedAt = board.changes.find(
        (change) => change.pinKey === pinKey && change.drive === 'released',
      ).at;
      for (const { start, width } of pulsesOn(pinKey, board.changes)) {
        if (start < releasedAt * 1000) expect(Math.abs(width - 2400)).toBeLessThan(15);
        else expect(width).toBeLessThan((2544 * 11) / 255);
      }
      expectServo('D10', board.changes, 30);
    }
  },
);

test('a trip at any moment ends the pulses of every fail-safe servo whole, and spares the others', async () => {
  const servos = ['D3', 'D5', 'D6', 'D9', 'D11'];
  const random = new Random(11);
  const board = await sketchTerminal('uno-57600');
  await board.ask('V', 'M,D10,S', 'W,D10,30', ...servos.flatMap((key) => [`M,${key},S`, `O,${key},4`]));
  for (let round = 0; round < 12; round++) {
    board.changes.length = 0;
    await board.ask('C', ...servos.map((pinKey) => `W,${pinKey},180`));
    await board.clock.run(random.between(45, 65));
    await board.ask('X');
    expect(servos.map(board.level)).toEqual(servos.map(() => null));
    for (const pinKey of servos) expectServo(pinKey, board.changes, 180);
    expectServo('D10', board.changes, 30);
  }
});
