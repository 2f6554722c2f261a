import { PinState } from 'avr8js';
import { HARDWARE } from '../../rig/chip/layouts';
import { OPTION } from '../../src/services/protocol/commands';
import { bench, LAST, presetOldPins, presetPins } from '../support/eeprom';

const LAST_RELAY = OPTION.offIsHigh | OPTION.startsAtLast;
const RELAY_ON = { code: LAST.relay, distance: 1 };
const OLD_RELAY_ON = [0x80 | LAST_RELAY, 0];
const drivesOf = (changes, pin) =>
  changes.filter(({ pinKey }) => pinKey === `D${pin}`).map(({ drive }) => drive);

test('eight active-low relays come through a power cut as set, with no phone and no click', async () => {
  const board = await bench();
  await board.connect();
  const relays = [2, 3, 4, 5, 6, 7, 8, 9].map((pin) => ({ pin, keeps: pin < 6, level: pin % 2 }));
  for (const { pin, keeps, level } of relays) {
    await board.ask(
      `M,D${pin},O`,
      `O,D${pin},${keeps ? LAST_RELAY : OPTION.offIsHigh}`,
      `W,D${pin},${level}`,
    );
  }
  await board.save();
  const changes = await board.powerCycle(null, 60);
  for (const { pin, keeps, level } of relays) {
    expect(drivesOf(changes, pin)).toEqual(keeps && level === 0 ? ['low'] : ['pulledUp', 'high']);
  }
  expect(changes.at(-1).at).toBeLessThan(20);
});

test('PWM and pull-ups return; pulses, fail-safes, servos and unwritten outputs never start on', async () => {
  const board = await bench();
  await board.connect();
  await board.ask('M,D2,I', 'O,D2,1', 'M,D3,P', 'O,D3,16', 'W,D3,255', 'M,D4,O', 'O,D4,20', 'W,D4,1');
  await board.ask('M,D7,O', 'O,D7,16', 'P,D7,5000,1', 'M,D8,O', 'O,D8,16', 'M,D9,S', 'W,D9,90');
  await board.save();
  const changes = await board.powerCycle();
  expect([2, 3, 4, 7, 8, 9].map((pin) => drivesOf(changes, pin))).toEqual([
    ['pulledUp'],
    ['pulledUp', 'high'],
    ['low'],
    ['low'],
    [],
    [],
  ]);
  for (const level of [0, 1, 0]) {
    board.apply('D2', level);
    await board.clock.run(25);
  }
  const [, count] = await board.ask('V', 'N,D2');
  // Twice the edges, plus the level.
  expect(count).toBe('Y,6,0');
});

test('a session that never asked for the identity adds no pin, and takes out one that it changes', async () => {
  const board = await bench();
  presetPins(board.chip, (pin) => (pin < 4 ? RELAY_ON : null));
  await board.powerCycle();
  await board.ask('V', 'O,D2,0', 'M,D4,O', 'W,D4,1');
  await board.save();
  await board.powerCycle();
  expect(['D2', 'D3', 'D4'].map(board.level)).toEqual([null, 0, null]);
});

test('three short starts leave everything off until one lasts, and the last values are kept', async () => {
  const board = await bench();
  presetPins(board.chip, (pin) => (pin === 2 ? RELAY_ON : null));
  // The load takes the supply down the moment that it is switched on.
  let isWeak = true;
  let afterCut = null;
  board.chip.changes.add(({ drive }) => {
    if (isWeak && drive === 'low') afterCut = board.chip.eeprom.bytes.slice();
  });
  const levels = [];
  for (let start = 0; start < 5; start++) {
    await board.powerCycle(afterCut);
    levels.push(board.level('D2'));
    await board.hurry(1800);
  }
  expect(levels).toEqual([0, 0, 0, 1, 1]);
  isWeak = false;
  await board.save(300);
  expect(board.level('D2')).toBe(1);
  await board.powerCycle();
  expect(board.level('D2')).toBe(0);
});

describe.each(['uno', 'pro8', 'mega', 'leonardo', 'uno-spi', 'feather'])('%s', (build) => {
  test.each([
    [2, (chip) => presetPins(chip, () => RELAY_ON)],
    [1, (chip) => presetOldPins(chip, OLD_RELAY_ON)],
  ])(
    'starts every pin of a version %i record within 20 ms, and is cleared by the jumper',
    async (_, preset) => {
      const board = await bench(build);
      preset(board.chip);
      const changes = await board.powerCycle();
      expect(board.level('D3')).toBe(0);
      const lastPin = build === 'mega' ? 'D53' : 'D9';
      expect(changes.find(({ pinKey }) => pinKey === lastPin).at).toBeLessThan(20);

      board.chip.isJumpered = true;
      await board.powerCycle();
      expect(board.level('D3')).toBeNull();
      await board.save();
      board.chip.isJumpered = false;
      await board.powerCycle();
      expect(board.level('D3')).toBeNull();
    },
  );
});

describe('what is not a jumper', () => {
  const { port: name, receive, send } = HARDWARE.uno.layout.serialPins;
  const echo = (us) => (core, port) =>
    port.addListener(() => {
      const level = port.pinState(send) !== PinState.Low;
      core.after(us / 1000, () => port.setPin(receive, level));
    });
  const noise = (core, port, level = false) => {
    port.setPin(receive, level);
    core.after(0.0011, () => noise(core, port, !level));
  };
  const crosstalk = (core, port) =>
    port.addListener(() => {
      port.setPin(receive, port.pinState(send) !== PinState.Low);
      core.after(0.01, () => port.setPin(receive, true));
    });

  test.each([
    ['an echo one bit late at 115200 baud', echo(8.7)],
    ['a line held low by an unpowered module', (_, port) => port.setPin(receive, false)],
    ['noise', noise],
    ['crosstalk', crosstalk],
  ])('%s clears nothing', async (_, wire) => {
    const board = await bench();
    presetPins(board.chip, () => RELAY_ON);
    board.chip.starts.add((core) => wire(core, core.ports.get(name)));
    await board.powerCycle();
    expect(board.level('D3')).toBe(0);
  });

  test('a module sees one dip, shorter than half a bit at 115200 baud', async () => {
    const board = await bench();
    const edges = [];
    board.chip.starts.add((core) => {
      const port = core.ports.get(name);
      port.addListener(() => {
        if ((port.pinState(send) === PinState.Low) !== (edges.length % 2 === 1)) edges.push(core.nowMs);
      });
    });
    await board.powerCycle();
    expect(edges).toHaveLength(2);
    expect((edges[1] - edges[0]) * 1000).toBeLessThan(4.3);
  });
});
