// Faults that the seeded sequences have found, each cut down to its cause.
import { linkToFake, settled } from '../support/link';
import { play } from '../support/sequence';

const drivenOn = ({ fake }, pinKey) => fake.pins.get(pinKey).driven;

async function running(pinKey, setup, value, options) {
  const link = await settled(linkToFake({ pins: { [pinKey]: setup }, ...options }));
  link.tap(pinKey, value);
  await link.settle();
  return link;
}

test('a marked servo that is read just ahead of its trip does not come back as confirmed', async () => {
  const link = await running('D9', { mode: 'SERVO', failSafe: true }, 180, { pollMs: 5000 });
  await link.run(1100);
  link.app.setPresence('background');
  await link.run(1500);
  const statuses = [];
  link.app.viewChanges.add(({ pinKey, status }) => pinKey === 'D9' && statuses.push(status));
  link.app.setPresence('active');
  await link.settle();
  expect(statuses).not.toContain('confirmed');
  expect(link.app.views.D9).toEqual({ value: null, status: 'undriven', reason: 'failSafe' });
});

test('a running output that is made a servo is not called undriven before the board has let go', async () => {
  const link = await running('D5', { mode: 'OUTPUT' }, 1);
  link.module.stall(500);
  link.app.change('D5', { mode: 'SERVO' });
  await link.run(300);
  expect([drivenOn(link, 'D5'), link.app.views.D5.status]).toEqual([1, 'waiting']);
  await link.settle();
  expect([drivenOn(link, 'D5'), link.app.views.D5.status]).toEqual([null, 'undriven']);
});

test('a pin that is unmarked just after an unheard trip is not turned on by the next restore', async () => {
  const link = await running('D7', { mode: 'OUTPUT', failSafe: true }, 1);
  link.module.stall(2000);
  await link.run(1200);
  link.app.change('D7', { failSafe: false });
  link.fake.reset();
  await link.until(() => link.app.resets.length === 1);
  await link.settle();
  expect(drivenOn(link, 'D7')).toBe(0);
});

test('a pin that is unmarked while the board holds it on is restored on', async () => {
  const link = await running('D7', { mode: 'OUTPUT', failSafe: true }, 1);
  link.app.change('D7', { failSafe: false });
  await link.run(300);
  link.fake.reset();
  await link.until(() => link.app.resets.length === 1);
  await link.settle();
  expect(drivenOn(link, 'D7')).toBe(1);
});

test('an output that a reset has stopped says so, even if the reply that told of the reset is lost', async () => {
  const link = await running('D7', { mode: 'OUTPUT' }, 1, { restoreOnConnect: false });
  link.app.disconnect();
  await link.run(1000);
  link.fake.reset();
  let lost = 0;
  link.module.port.tamper = (text) => text.replace(/V,UNO,\d+/, (reply) => (lost++ ? reply : ''));
  link.app.reconnect();
  await link.settle();
  expect(link.app.views.D7).toEqual({ value: 0, status: 'confirmed', reason: 'restarted' });
});

test('making a marked output active-low is not blamed on the fail-safe', async () => {
  const link = await running('D7', { mode: 'OUTPUT', failSafe: true }, 0);
  link.app.change('D7', { activeLow: true });
  await link.settle();
  expect(link.app.views.D7).toEqual({ value: 1, status: 'confirmed', reason: null });
  expect(link.app.notices).toEqual([]);
});

test('a floating level is not taken for an on that expired before it was sent', async () => {
  const link = linkToFake({ isBasic: true, pins: { D7: { mode: 'OUTPUT' } }, restoreOnConnect: false });
  link.fake.apply('D7', 1);
  await link.until(() => link.app.phase.name === 'connected');
  link.module.stall(2200);
  link.tap('D7', 1);
  await link.run(2200);
  await link.settle();
  expect([drivenOn(link, 'D7'), link.app.memoryOf('D7').seen.value]).toEqual([0, 0]);
});

test('an edit in the middle of a round of reads is no reset on a basic sketch', async () => {
  const steps = [{ type: 'toggle', pinKey: 'D11', option: 'activeLow', waitMs: 1100 }];
  expect(await play({ board: 'basic', radio: 'reference', restoreOnConnect: true, steps })).toEqual([]);
});

test('a short time in the background does not let an expired on reach a basic sketch', async () => {
  const link = await running('D7', { mode: 'OUTPUT' }, 0, { isBasic: true, pollMs: 5000 });
  await link.run(1100);
  link.module.stall(2600);
  link.tap('D7', 1);
  link.app.setPresence('background');
  await link.run(100);
  link.app.setPresence('active');
  await link.run(3000);
  expect(link.sent).not.toContain('W,D7,1');
});
