import { FFE1, FFE2, hm10Gatt, NORDIC_GATT, REDBEAR_GATT } from '../../rig/radio/gatt';
import { Random } from '../../rig/random';
import { checkLineFor } from '../../src/services/protocol/checks';
import { linkToFake, linkToSketch, settled } from '../support/link';

async function switchAndRead(link) {
  await link.settle(6000);
  link.tap('D5', 1);
  link.chip.apply('D2', 1);
  await link.until(() => link.app.views.D2.value === 1 && link.app.isSettled, 400);
  expect(link.chip.drive('D5')).toBe('high');
  expect([link.phone.mostWritesAtOnce, link.app.errors]).toEqual([1, []]);
}

const pins = { D5: { mode: 'OUTPUT' } };

test.each([
  ['an HM-10 or HM-11', 'uno', { gatt: hm10Gatt() }],
  ['a Nordic UART module', 'uno', { gatt: NORDIC_GATT }],
  ['a RedBear BLE Mini at 57600 baud', 'uno-57600', { gatt: REDBEAR_GATT, baud: 57600 }],
])('a pin is switched and read through %s', async (_, build, module) => {
  await switchAndRead(linkToSketch({ build, module, pins, os: 'ios' }));
});

test.each([
  ['with response only', hm10Gatt(['write']), FFE1, true],
  ['without response only', hm10Gatt(['writeWithoutResponse']), FFE1, false],
  ['not at all, but FFE2 does', hm10Gatt([], ['write']), FFE2, true],
  ['as FFE2 does', hm10Gatt(['write'], ['write', 'writeWithoutResponse']), FFE1, true],
])('field case 4: FFE1 takes writes %s', async (_, gatt, characteristic, withResponse) => {
  const link = linkToSketch({ module: { gatt }, pins });
  await switchAndRead(link);
  for (const write of link.phone.writes) expect(write).toMatchObject({ characteristic, withResponse });
});

const bothWritable = hm10Gatt(['write'], ['write']);
const writtenTo = ({ phone }) => [...new Set(phone.writes.map(({ characteristic }) => characteristic))];

test('FFE1 claims to be writable but rejects the write, and FFE2 carries the data', async () => {
  const link = linkToSketch({ module: { gatt: { ...bothWritable, rejects: FFE1, toBoard: FFE2 } }, pins });
  await switchAndRead(link);
  expect([writtenTo(link), link.phone.connectStarts.length]).toEqual([[FFE2], 1]);
});

test.each([
  ['silence', (link) => link.block('toPhone')],
  ['a busy stack', (link) => link.phone.mishaps.push('busyWrite')],
])('%s never moves the writes to FFE2', async (_, spoil) => {
  const link = linkToFake({ module: { gatt: bothWritable } });
  spoil(link);
  await link.run(30_000);
  expect(writtenTo(link)).toEqual([FFE1]);
});

test('a module with nothing to write to is named as unsupported and let go', async () => {
  const link = linkToFake({ module: { gatt: hm10Gatt([], []) } });
  await link.run(1000);
  expect([link.app.phase, link.module.isConnected]).toEqual([
    { name: 'idle', problem: 'noSerialService' },
    false,
  ]);
});

describe.each([
  ['uno-spi', false, ['D4', 'D7', 'D8', 'D10', 'D11', 'D12', 'D13']],
  ['mega-spi', false, ['D4', 'D7', 'D8', 'D50', 'D51', 'D52', 'D53']],
  ['feather', true, ['D4', 'D7', 'D8']],
])('Bluefruit over SPI on %s', (build, lowVoltage, radioPins) => {
  test('switches and reads a pin by the rules of SDEP, through not-ready replies, and names its own pins', async () => {
    const random = new Random(3);
    const link = linkToSketch({ build, pins });
    link.board.port.isBusy = () => random.chance(0.3);
    await switchAndRead(link);
    expect(link.board.port.violations).toEqual([]);
    expect(link.board.port.notReadyCount).toBeGreaterThan(50);
    expect(link.app.phase.abilities).toMatchObject({ lowVoltage, radioPins });
    expect(link.sent.filter((line) => radioPins.includes(line.split(',')[1]))).toEqual([]);
  });
});

test('field case 12: a Feather refuses M,D8,O, bare or checked, and the radio keeps its pin', async () => {
  const link = linkToSketch({ build: 'feather' });
  link.app.disconnect();
  await link.run(1100);
  const { port } = link.board;
  port.takeFromBoard(Infinity);
  port.toBoard(`M,D8,O\nW,D8,0\n${checkLineFor('a', 'V')}\nV\n${checkLineFor('b', 'M,D8,O')}\nM,D8,O\n`);
  await link.run(100);
  expect(port.takeFromBoard(Infinity).match(/E,pin reserved for radio/g)).toHaveLength(3);
  expect([port.violations, link.drivesOf('D8').includes('released')]).toEqual([[], false]);
});

test('a module that stays not ready blocks nothing: the fail-safe still trips', async () => {
  const link = await settled(
    linkToSketch({ build: 'feather', pins: { D5: { mode: 'OUTPUT', failSafe: true } } }),
  );
  link.tap('D5', 1);
  await link.settle();
  link.board.port.isBusy = () => true;
  await link.until(() => link.chip.drive('D5') === 'low', 1000);
});

test('a Nano profile works on an Uno build, with the two missing pins refused once each', async () => {
  const link = await settled(linkToSketch({ boardType: 'NANO', remembered: { D13: 1 } }));
  await link.run(1500);
  expect(link.chip.drive('D13')).toBe('high');
  expect([link.app.views.A6.status, link.app.errors]).toEqual([
    'refused',
    ['A6: unknown pin', 'A7: unknown pin'],
  ]);
});
