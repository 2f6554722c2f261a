// Nothing is lost on these radios. "400×2" is an event every 400 ms with two packets.
import { checkLineFor } from '../../src/services/protocol/checks';
import { linkToFake, linkToSketch, settled, writesTo } from '../support/link';

const radio = (intervalMs, packetsPerEvent) => ({ intervalMs, packetsPerEvent });

function toggleAt5Hz({ chip, clock }, pinKeys) {
  pinKeys.forEach((pinKey, index) => {
    let level = 0;
    const toggle = () => {
      chip.apply(pinKey, (level ^= 1));
      clock.wireAfter(100, toggle);
    };
    clock.wireAfter(17 * index, toggle);
  });
}

/** The most bytes that were ever sent and not yet passed by a reply. */
function watchUnanswered({ app }) {
  const sizes = [];
  const peak = { bytes: 0 };
  app.transport.onTraffic(({ direction, bytes }) => {
    if (direction === 'sent' && !bytes.endsWith('H\n')) sizes.push([bytes[0], bytes.length]);
    peak.bytes = Math.max(
      peak.bytes,
      sizes.reduce((sum, [, size]) => sum + size, 0),
    );
  });
  app.transport.onLine(
    (line) =>
      /^[a-z][0-9A-F]{4}$/.test(line) && sizes.splice(0, sizes.findIndex(([tag]) => tag === line[0]) + 1),
  );
  return peak;
}

describe.each(['uno', 'uno-1.0.0'])('on the sketch %s', (build) => {
  test.each([
    [400, 2],
    [200, 1],
  ])('an off right after a reconnect at %i×%i arrives, late', async (...pace) => {
    const link = await settled(linkToSketch({ build, remembered: { D13: 1 } }));
    Object.assign(link.module, radio(...pace)).dropLink();
    await link.run(100);
    await link.until(() => link.app.phase.name === 'connected', 6000);
    link.tap('D13', 0);
    await link.until(() => link.chip.drive('D13') === 'low', 2500);
    expect(link.phone.connectStarts).toHaveLength(2);
  });
});

test.each([
  ['pro8', 48.75, 1],
  ['pro8', 100, 2],
  ['uno-1.0.0', 100, 2],
])('three inputs at 5 Hz on %s at %d×%i are no drop', async (build, ...pace) => {
  const link = await settled(linkToSketch({ build, module: radio(...pace) }), 10_000);
  toggleAt5Hz(link, ['D2', 'D3', 'D4']);
  await link.run(10_000);
  expect([link.app.phase.name, link.phone.connectStarts.length, link.app.notices]).toEqual([
    'connected',
    1,
    [],
  ]);
});

test('pushes never outrun the radio: a busy board’s settled level follows at once', async () => {
  const link = await settled(linkToSketch({ build: 'pro8', module: radio(200, 1) }), 20_000);
  toggleAt5Hz(link, ['D2', 'D3', 'D4', 'D5']);
  await link.run(6000);
  link.chip.apply('D12', 1);
  await link.until(() => link.app.views.D12.value === 1, 1500);
});

describe('when each write takes 200 ms', () => {
  async function slowWrites(options) {
    const link = await settled(linkToFake(options));
    link.phone.writeMs = 200;
    await link.run(1500);
    return link;
  }

  test('a motor dragged to 0 stops by the second write', async () => {
    const link = await slowWrites({ pins: { D9: { mode: 'PWM' } } });
    for (let value = 250; value > 0; value -= 5) {
      link.tap('D9', value);
      await link.run(60);
    }
    const before = link.phone.writes.length;
    link.tap('D9', 0);
    await link.until(() => link.fake.pins.get('D9').driven === 0, 460);
    expect(link.phone.writes[before].packet).toContain('W,D9,0');
  });

  test('no on lands under a switch that has long shown off', async () => {
    const pinKeys = ['D4', 'D5', 'D6', 'D13'];
    const link = await slowWrites({
      pins: Object.fromEntries(pinKeys.map((key) => [key, { mode: 'OUTPUT' }])),
    });
    const askedOnAt = {};
    const ages = [];
    link.module.traffic.add(({ packet }) => {
      for (const [, pinKey] of packet.matchAll(/W,(D\d+),1/g))
        ages.push(link.clock.now() - askedOnAt[pinKey]);
    });
    for (let count = 0; count < 60; count++) {
      const [pinKey, value] = [pinKeys[count % 4], 1 - (Math.floor(count / 4) % 2)];
      if (value) askedOnAt[pinKey] = link.clock.now();
      link.tap(pinKey, value);
      await link.run(333);
    }
    expect(ages.length).toBeGreaterThan(20);
    expect(Math.max(...ages)).toBeLessThan(1000);
  });
});

test.each([
  ['checked', false],
  ['basic', true],
])('an on that a stall holds past its time is never carried out by a %s sketch', async (_, isBasic) => {
  const link = await settled(linkToFake({ isBasic }));
  const levels = new Set();
  link.fake.changes.add(() => levels.add(link.fake.pins.get('D13').driven));
  link.module.stall(2500);
  link.tap('D13', 1);
  await link.run(3000);
  await link.settle();
  expect([levels.has(1), link.app.views.D13.value]).toEqual([false, 0]);
});

test('an off waits behind one packet of a restore on a slow radio', async () => {
  const link = await settled(
    linkToSketch({ build: 'pro8', pins: { D2: { mode: 'OUTPUT' } }, remembered: { D2: 1 } }),
  );
  link.chip.reset();
  Object.assign(link.module, radio(200, 1)).dropLink();
  link.sent.length = 0;
  await link.until(() => link.sent.includes('M,D8,I'), 8000);
  link.sent.length = 0;
  link.tap('D2', 0);
  await link.until(() => link.sent.includes('W,D2,0'), 401);
  expect(link.sent.filter((line) => line.includes(',')).length).toBeLessThanOrEqual(2);
});

test.each([
  ['a 2.7 s stall', {}, 2700],
  ['a module that buffers 20 bytes', { bufferBytes: 20 }, 0],
])('a restore settles through %s, with little unanswered', async (_, module, stallMs) => {
  const link = linkToSketch({ build: 'pro8', module, remembered: { D13: 1 } });
  const peak = watchUnanswered(link);
  await link.until(() => link.sent.includes('M,D5,I'));
  link.module.stall(stallMs);
  await link.settle(8000);
  expect([link.chip.drive('D13'), link.phone.connectStarts.length]).toEqual(['high', 1]);
  // The module's buffer, and a probe of last resort for each second.
  expect(peak.bytes).toBeLessThanOrEqual(90 + 8 * Math.floor(stallMs / 1000));
  // A small buffer shows itself only by losing something.
  expect(link.board.port.lostBytes).toBeLessThanOrEqual(stallMs ? 0 : 40);
});

test('a radio that slows to 400×1 behind a live link recovers', async () => {
  const link = await settled(linkToFake());
  Object.assign(link.module, radio(400, 1));
  await link.run(40_000);
  link.tap('D13', 1);
  await link.until(() => link.app.views.D13.status === 'confirmed', 4000);
  expect([link.fake.pins.get('D13').driven, link.phone.connectStarts.length]).toEqual([1, 1]);
});

test('sliders that never rest starve neither the analog readings nor each other', async () => {
  const pins = { D9: { mode: 'PWM' }, D10: { mode: 'PWM' } };
  const link = await settled(linkToFake({ pins, module: radio(100, 1) }), 10_000);
  let samples = 0;
  link.app.samples.add(() => samples++);
  for (let count = 0; count < 400; count++) {
    ['D9', 'D10'].forEach((pinKey) => link.tap(pinKey, 1 + (count % 250)));
    await link.run(20);
  }
  expect(
    Math.min(samples, writesTo('D9', link.sent).length, writesTo('D10', link.sent).length),
  ).toBeGreaterThan(5);
});

test('a push that comes again after a newer one is not believed', async () => {
  const link = await settled(linkToFake());
  for (const level of [1, 0]) {
    link.fake.apply('D2', level);
    await link.run(300);
  }
  link.module.notify(`${checkLineFor('0', 'D,D2,1')}\nD,D2,1\n`);
  expect(link.app.views.D2.value).toBe(0);
});
