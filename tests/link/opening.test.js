// The first moments of a connection. Opening always ends, and no tap is lost to it.
import { linkToFake, linkToSketch, settled } from '../support/link';

const KEY = '0123456789ABCDEF0A1B';
const DOOR = { D7: { mode: 'OUTPUT', activeLow: true, behaviour: 'PULSE', pulseMs: 100 } };
const isProof = (packet) => packet.includes('\nF,');

describe('a locked board that has just started recovers', () => {
  test.each([
    ['from a lost proof', () => []],
    ['from another reset 200 ms later', (link, packet) => (link.chip.reset(), [packet])],
  ])('%s', async (_, atFirstProof) => {
    const link = await settled(linkToSketch({ build: 'pro8', key: KEY, remembered: { D13: 1 } }));
    let proofs = 0;
    link.module.tamper = (packet) =>
      isProof(packet) && proofs++ === 0 ? atFirstProof(link, packet) : [packet];
    link.chip.reset();
    await link.until(() => link.chip.drive('D13') === 'high', 2500);
    link.app.allOff();
    await link.until(() => link.chip.drive('D13') === 'low', 100);
    expect(proofs).toBe(2);
  });
});

test.each([
  ['at first', (link) => link.fake.reset()],
  ['after a session timeout', (link) => link.module.stall(1000)],
])('a session that will not open %s is a drop', async (_, endSession) => {
  const link = await settled(linkToFake({ key: KEY }));
  link.module.tamper = (packet) => (isProof(packet) ? [] : [packet]);
  endSession(link);
  await link.until(() => link.app.phase.name === 'waiting', 7000);
});

describe.each(['pro8', 'uno-1.1.0'])('on %s', (build) => {
  test('a Pulse tapped as soon as the app says Connected is given once, and no older word stands for it', async () => {
    const link = await settled(linkToSketch({ build, pins: DOOR }));
    link.tap('D7', 0);
    await link.until(() => link.app.views.D7.status === 'confirmed');
    link.app.disconnect();
    await link.run(300);
    link.app.reconnect();
    await link.until(() => link.app.phase.name === 'connected');
    expect(link.app.views.D7.reason).toBeNull();
    link.changes.length = 0;
    link.tap('D7', 0);
    await link.run(800);
    expect([link.drivesOf('D7'), link.app.views.D7.reason]).toEqual([['low', 'high'], 'pulsed']);
  });
});

test('All off while offline claims nothing of an idle Pulse', async () => {
  const link = await settled(linkToFake({ pins: DOOR }));
  link.app.disconnect();
  link.app.allOff();
  expect(link.app.views.D7).toEqual({ value: 1, status: 'unconfirmed', reason: null });
});

test('All off while offline leaves a servo without the fail-safe to its restore', async () => {
  const link = await settled(linkToFake({ pins: { D3: { mode: 'SERVO' } }, remembered: { D3: 120 } }));
  link.app.disconnect();
  link.app.allOff();
  link.fake.reset();
  await link.handOver(link.app, link.app);
  expect(link.fake.pins.get('D3').driven).toBe(120);
});

test('a restore that the link’s end cuts short leaves no relay under a tile that says Off', async () => {
  const relays = ['D2', 'D3', 'D4', 'D5', 'D6', 'D7', 'D8', 'D9'];
  const each = (value) => Object.fromEntries(relays.map((pinKey) => [pinKey, value]));
  const link = await settled(linkToFake({ pins: each({ mode: 'OUTPUT' }), remembered: each(1) }));
  link.fake.reset();
  await link.until(() => link.fake.pins.get('D2').driven === 1);
  link.module.isReachable = false;
  link.module.dropLink();
  await link.run(1500);
  expect(link.app.views).toMatchObject({ ...each({ value: 1 }), D9: { value: 1, status: 'unconfirmed' } });
  link.module.isReachable = true;
  await link.settle(10_000);
  expect(relays.map((pinKey) => link.fake.pins.get(pinKey).driven)).toEqual(Array(8).fill(1));
});
