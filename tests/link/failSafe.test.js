import { restoredValue } from '../../src/model/restart';
import { linkToSketch, settled } from '../support/link';

const pins = {
  D4: { mode: 'OUTPUT', failSafe: true },
  D7: { mode: 'OUTPUT', failSafe: true, activeLow: true },
  D9: { mode: 'PWM', failSafe: true },
};

const ON = { D4: 'high', D7: 'low', D9: 'high', D13: 'high' };
const TRIPPED = { D4: 'low', D7: 'high', D9: 'low', D13: 'high' };

const drives = ({ chip }) =>
  Object.fromEntries(Object.keys(ON).map((pinKey) => [pinKey, chip.drive(pinKey)]));

async function running() {
  const link = await settled(linkToSketch({ pins }));
  Object.entries({ D4: 1, D7: 0, D9: 255, D13: 1 }).forEach(([pinKey, value]) => link.tap(pinKey, value));
  await link.settle();
  expect(drives(link)).toEqual(ON);
  return link;
}

async function expectToStayTripped(link) {
  expect(drives(link)).toEqual(TRIPPED);
  link.changes.length = 0;
  await link.run(300);
  await link.settle();
  await link.run(500);
  expect(link.changes).toEqual([]);
  expect(['D4', 'D7', 'D9', 'D13'].map((pinKey) => link.app.views[pinKey].value)).toEqual([0, 1, 0, 1]);
}

test('field case 10: a dropped link turns fail-safe pins off for good and leaves the others', async () => {
  const link = await running();
  link.module.dropLink();
  await link.run(1000);
  await expectToStayTripped(link);
  link.tap('D4', 1);
  await link.settle();
  expect(link.chip.drive('D4')).toBe('high');
});

test('neither a buffered nor a retried write turns a tripped pin on again', async () => {
  const link = await running();
  link.module.isReachable = false;
  link.tap('D9', 200);
  await link.run(1000);
  expect(link.app.views.D4.status).toBe('unknown');
  link.module.isReachable = true;
  await expectToStayTripped(link);
});

test('a board reset does not restart a fail-safe pin', async () => {
  const link = await running();
  link.chip.reset();
  await link.until(() => link.chip.drive('D13') === 'high');
  await link.settle();
  await expectToStayTripped(link);
});

test('the background trips it at once, is not taken for silence, and the return brings the screen up to date', async () => {
  const link = await running();
  link.app.setPresence('background');
  await link.run(100);
  expect(drives(link)).toEqual(TRIPPED);
  expect(link.clock.appTimerCount).toBe(0);
  link.chip.apply('D2', 1);
  await link.run(4000);
  link.app.setPresence('active');
  await expectToStayTripped(link);
  expect(link.app.views.D2.value).toBe(1);
  expect(link.phone.connectStarts).toHaveLength(1);
});

test('marking a pin that is on leaves it on, and it is remembered as off', async () => {
  const link = await settled(linkToSketch({ remembered: { D13: 1 } }));
  link.app.change('D13', { failSafe: true });
  await link.run(1500);
  expect([
    link.chip.drive('D13'),
    link.app.views.D13.value,
    restoredValue(link.app.pins[0], link.app.memoryOf('D13')),
  ]).toEqual(['high', 1, 0]);
  link.app.change('D13', { failSafe: false });
  await link.run(200);
  expect(restoredValue(link.app.pins[0], link.app.memoryOf('D13'))).toBe(1);
});

const isPulsing = async (link, pinKey) => {
  link.changes.length = 0;
  await link.run(60);
  return link.drivesOf(pinKey).includes('high');
};

test('a fail-safe servo loses its pulses with the link, and only a gesture brings them back', async () => {
  const link = await settled(linkToSketch({ pins: { D3: { mode: 'SERVO', failSafe: true } } }));
  link.tap('D3', 180);
  await link.settle();
  expect(await isPulsing(link, 'D3')).toBe(true);
  link.module.dropLink();
  await link.run(1000);
  expect(await isPulsing(link, 'D3')).toBe(false);
  await link.settle();
  expect([await isPulsing(link, 'D3'), link.app.views.D3]).toEqual([
    false,
    { value: null, status: 'undriven', reason: 'failSafe' },
  ]);
});

test('a continuous servo that was stopped stays stopped, although a stall hid the confirmation', async () => {
  const link = await settled(
    linkToSketch({ build: 'pro8', pins: { D3: { mode: 'SERVO' } }, remembered: { D3: 180 } }),
  );
  link.tap('D3', 90);
  await link.until(() => link.sent.includes('W,D3,90'));
  link.module.stall(4000);
  link.sent.length = 0;
  await link.run(4000);
  await link.settle();
  expect([link.sent.filter((line) => line.startsWith('W,D3')), link.app.views.D3.value]).toEqual([[], 90]);
});
