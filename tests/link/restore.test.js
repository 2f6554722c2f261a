import { Random } from '../../rig/random';
import { catalogueOf } from '../../src/model/boards';
import { linkToSketch, settled, writesTo } from '../support/link';
import { IS_WHOLE } from '../support/runs';

const commandsFor = (pinKey, sent) => sent.filter((line) => new RegExp(`^[MOUW],${pinKey},`).test(line));

test('field case 18: an active-low relay that is off is never low, through boot, restore, reset and reconnect', async () => {
  const link = await settled(
    linkToSketch({ pins: { D7: { mode: 'OUTPUT', activeLow: true, failSafe: true } } }),
  );
  expect(commandsFor('D7', link.sent)).toEqual(['M,D7,O', 'U,D7,1A', 'W,D7,1']);
  link.chip.reset(100);
  await link.until(() => link.chip.drive('D7') === 'high');
  link.module.dropLink();
  await link.run(100);
  await link.settle();
  expect(link.chip.drive('D7')).toBe('high');
  expect(link.drivesOf('D7')).not.toContain('low');
});

test('no write goes out before the pin’s mode and options are confirmed', async () => {
  const link = linkToSketch({ pins: { D7: { mode: 'OUTPUT', failSafe: true } } });
  link.module.tamper = (packet) => (packet.includes('U,D7') ? [] : [packet]);
  await link.run(1500);
  link.tap('D7', 1);
  await link.run(500);
  expect(writesTo('D7', link.sent)).toEqual([]);
  link.block(null);
  await link.settle();
  expect(link.chip.drive('D7')).toBe('high');
});

test('a reconnect to a board that kept running moves no pin, hidden ones included', async () => {
  const link = await settled(
    linkToSketch({ pins: { D4: { mode: 'OUTPUT', visible: false } }, remembered: { D4: 1, D13: 1 } }),
  );
  expect(link.chip.drive('D4')).toBe('high');
  link.changes.length = 0;
  link.module.dropLink();
  await link.run(100);
  await link.settle();
  expect(link.changes).toEqual([]);
});

test('with restore off, outputs are read back, and one that is not driven is written off', async () => {
  const pins = { D4: { mode: 'OUTPUT', activeLow: true }, D9: { mode: 'PWM' }, D3: { mode: 'SERVO' } };
  const link = await settled(
    linkToSketch({ pins, restoreOnConnect: false, remembered: { D4: 0, D9: 200, D3: 90, D13: 1 } }),
  );
  expect(['D4', 'D9', 'D3', 'D13'].map((pinKey) => link.chip.drive(pinKey))).toEqual([
    'high',
    'low',
    'released',
    'low',
  ]);
  expect(link.app.views.D3).toMatchObject({ value: null, status: 'undriven' });

  link.tap('D9', 77);
  await link.settle();
  link.module.dropLink();
  await link.run(100);
  link.sent.length = 0;
  await link.settle();
  expect(link.app.views.D9).toMatchObject({ value: 77, status: 'confirmed' });
  expect(link.sent.filter((line) => line.startsWith('W,'))).toEqual([]);
});

test('a change of mode starts off, and a change of Active low writes the new off level', async () => {
  const link = await settled(linkToSketch({ pins: { D9: { mode: 'PWM' } }, remembered: { D9: 255 } }));
  link.app.change('D9', { mode: 'OUTPUT' });
  await link.settle();
  expect(link.chip.drive('D9')).toBe('low');
  link.app.change('D9', { activeLow: true });
  await link.settle();
  expect(link.chip.drive('D9')).toBe('high');
  link.app.change('D9', { mode: 'INPUT', pullUp: true });
  await link.settle();
  expect(link.chip.drive('D9')).toBe('pulledUp');
  expect(link.app.views.D9).toMatchObject({ value: 1, status: 'confirmed' });
});

test('an option switched off while offline is taken off the board at the next connection', async () => {
  const link = await settled(linkToSketch({ pins: { D2: { pullUp: true } } }));
  link.module.dropLink();
  await link.run(100);
  link.app.change('D2', { pullUp: false });
  await link.settle();
  expect(link.chip.drive('D2')).toBe('released');
});

test.each([
  ['heard', (packet) => [packet]],
  ['lost', (packet) => [packet.replace('OK,UNO\n', '')]],
])('a reset behind a live link is restored, with the boot line %s and no error', async (_, tamper) => {
  const link = await settled(linkToSketch({ remembered: { D13: 1 } }));
  link.module.tamper = tamper;
  link.chip.reset(3);
  await link.until(() => link.chip.drive('D13') === 'high', 1500);
  await link.run(600);
  expect([link.app.resets, link.app.errors, link.phone.connectStarts.length]).toEqual([[false], [], 1]);
});

test('a late OK is not taken for a reset', async () => {
  const link = await settled(linkToSketch());
  link.board.port.toBoard('H\n');
  await link.run(600);
  expect(link.app.resets).toEqual([]);
});

test('a motor that browns out the module too is restored three times and no more', async () => {
  const link = linkToSketch({ remembered: { D13: 1 } });
  link.chip.changes.add(({ pinKey, drive }) => {
    if (pinKey === 'D13' && drive === 'high') link.clock.radioAfter(100, () => link.board.powerOn());
  });
  await link.until(() => link.app.resets.includes(true), 10_000);
  await link.run(1500);
  expect(link.drivesOf('D13').filter((drive) => drive === 'high')).toHaveLength(3);
  expect(link.app.views.D13).toMatchObject({ value: 0, status: 'confirmed' });
});

test('resets that are far apart never stop the outputs', async () => {
  const link = await settled(linkToSketch({ build: 'pro8', remembered: { D13: 1 } }));
  for (let count = 0; count < 4; count++) {
    await link.run(2400);
    link.chip.reset();
    await link.until(() => link.chip.drive('D13') === 'high');
  }
  expect(link.app.resets).toEqual([false, false, false, false]);
});

test('field case 6: a full Mega restore loses nothing in a 90-byte buffer', async () => {
  const digital = catalogueOf('MEGA')
    .filter(({ kind }) => kind === 'DIGITAL')
    .map(({ pinKey }) => pinKey);
  const link = await settled(
    linkToSketch({
      build: 'mega',
      pins: Object.fromEntries(digital.map((pinKey) => [pinKey, { mode: 'OUTPUT' }])),
      remembered: Object.fromEntries(digital.map((pinKey) => [pinKey, 1])),
    }),
  );
  expect(digital.filter((pinKey) => link.chip.drive(pinKey) !== 'high')).toEqual([]);
  expect(link.board.port.lostBytes).toBe(0);
  expect(Math.max(...link.phone.writes.map(({ packet }) => packet.length))).toBeLessThanOrEqual(20);
  // Each once, and every mode before any value.
  expect(
    link.sent
      .filter((line) => /^[MW],/.test(line))
      .map((line) => line[0])
      .join(''),
  ).toBe('M'.repeat(68) + 'W'.repeat(52));
});

test('field case 8: a Mega with 68 pins at 100 ms keeps refreshing each, keeps its queue short and toggles promptly', async () => {
  const random = new Random(8);
  const link = await settled(linkToSketch({ build: 'mega', pollMs: 100 }), 8000);
  for (let number = 14; number <= 53; number++) link.board.float(`D${number}`, random);
  const unanswered = new Map();
  let mostBytes = 0;
  const write = link.app.transport.write.bind(link.app.transport);
  link.app.transport.write = (...lines) => {
    unanswered.set(lines[0][0], lines.join('\n').length + 1);
    mostBytes = Math.max(
      mostBytes,
      [...unanswered.values()].reduce((sum, bytes) => sum + bytes),
    );
    write(...lines);
  };
  link.app.transport.onLine((line) => /^[a-z][0-9A-F]{4}$/.test(line) && unanswered.delete(line[0]));

  for (let round = 1; round <= (IS_WHOLE ? 6 : 2); round++) {
    link.sent.length = 0;
    await link.run(10_000);
    expect(new Set(link.sent.filter((line) => line.startsWith('R,'))).size).toBe(68);
    expect(link.module.packetsWaiting).toBeLessThanOrEqual(2);
    link.tap('D13', round % 2);
    await link.until(() => link.chip.drive('D13') === (round % 2 ? 'high' : 'low'), 80);
  }
  expect(mostBytes).toBeLessThan(64);
});
