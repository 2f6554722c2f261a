// Resets, other sketches and silences are noticed, and nothing else is taken for one.
import { checkLineFor } from '../../src/services/protocol/checks';
import { linkToFake, linkToSketch, settled } from '../support/link';

test('within 1 s of the board falling silent no tile says Live or Confirmed, and none takes its old value for new', async () => {
  const link = await settled(linkToFake());
  link.module.stall(2000);
  link.fake.apply('D2', 1);
  await link.run(1000);
  expect(new Set(Object.values(link.app.views).map(({ status }) => status))).toEqual(new Set(['silent']));
  await link.run(1000);
  await link.settle();
  expect(link.app.views.D2.value).toBe(1);
});

test.each([60, 160])(
  'a press of 60 ms, %i ms after a release, lights the lamp as long as any',
  async (afterMs) => {
    const link = await settled(linkToSketch({ build: 'pro8' }));
    link.chip.apply('D2', 1);
    await link.run(500);
    const shown = [];
    link.onShown(({ pinKey, value }) => pinKey === 'D2' && shown.push([value, link.clock.now()]));
    for (const [level, ms] of [
      [0, afterMs],
      [1, 60],
      [0, 600],
    ]) {
      link.chip.apply('D2', level);
      await link.run(ms);
    }
    expect(shown.map(([value]) => value)).toEqual([0, 1, 0]);
    expect(shown[2][1] - shown[1][1]).toBeGreaterThanOrEqual(199);
  },
);

test('a pulse that a stall has held back does not stay on the lamp past 1 s after its end', async () => {
  const lit = { sooner: 0, later: 0 };
  for (let stallMs = 700; stallMs <= 900; stallMs += 20) {
    const link = await settled(linkToFake({ pollMs: 100 }));
    const isLit = () => link.app.views.D2.value === 1 && link.app.views.D2.status === 'confirmed';
    await link.run(1000);
    link.module.stall(stallMs);
    [1, 0].forEach((level) => link.fake.apply('D2', level));
    await link.run(800);
    lit.sooner += isLit();
    await link.run(200);
    lit.later += isLit();
  }
  expect(lit.sooner).toBeGreaterThan(0);
  expect(lit.later).toBe(0);
});

test('a frozen app takes its own pause for no drop', async () => {
  const link = await settled(linkToFake());
  link.phone.freeze(4000);
  await link.run(4500);
  await link.settle();
  expect(link.phone.connectStarts).toHaveLength(1);
});

test('three resets, 7 s apart, are each reported', async () => {
  const link = await settled(linkToFake());
  for (let count = 0; count < 3; count++) {
    await link.run(7000);
    link.fake.reset();
  }
  await link.run(2000);
  expect(link.app.notices).toEqual(Array(3).fill('The board restarted.'));
});

test('a stall of 2.5 s changes nothing on a basic sketch', async () => {
  const link = await settled(linkToFake({ isBasic: true, remembered: { D13: 1 }, pollMs: 5000 }));
  await link.run(1000);
  link.sent.length = 0;
  link.module.stall(2500);
  await link.run(5000);
  expect([link.app.resets, link.sent.filter((line) => /^[MW],/.test(line))]).toEqual([[], []]);
  expect(link.app.views.D13).toMatchObject({ value: 1, status: 'confirmed' });
});

test.each([true, false])(
  'a basic sketch’s floating relay pin is not taken for On (restart seen: %s)',
  async (isSeen) => {
    const pins = { D7: { mode: 'OUTPUT', activeLow: true } };
    const link = await settled(linkToFake({ isBasic: true, restoreOnConnect: false, pins }));
    const levels = new Set();
    link.app.viewChanges.add(({ pinKey, value }) => pinKey === 'D7' && levels.add(value));
    if (!isSeen) link.module.dropLink();
    link.fake.apply('D7', 0);
    link.fake.reset();
    await link.run(2000);
    await link.settle();
    expect([[...levels], link.fake.pins.get('D7').driven, link.app.memoryOf('D7').seen.value]).toEqual([
      [1],
      1,
      1,
    ]);
  },
);

test('our sketch uploaded over a basic one, behind a live link, is noticed', async () => {
  const link = await settled(linkToFake({ isBasic: true, pins: { D13: { failSafe: true } } }));
  link.fake.isBasic = false;
  link.fake.reset();
  await link.until(() => link.fake.pins.get('D13').options === 4);
  expect(link.phone.connectStarts).toHaveLength(1);
});

describe('a reply to V', () => {
  function answering(reply) {
    const link = linkToFake();
    link.module.port.tamper = (text) =>
      text.replace(/a\w{4}\nV,UNO,\d+\n/g, `${checkLineFor('a', reply)}\n${reply}\n`);
    return link;
  }

  test('with fields that the app does not know connects', async () => {
    const link = await settled(answering('V,UNO,4097,D4,later=1'));
    expect(link.app.phase.abilities).toEqual({
      features: ['checks'],
      isLocked: false,
      lowVoltage: false,
      radioPins: ['D4'],
      ownCodePins: [],
    });
  });

  test('that makes no sense ends the handshake with a message', async () => {
    const link = answering('V2');
    await link.until(() => link.app.phase.heard === 'strangeSketch');
  });
});

test('a fail-safe that is taken off as the board falls silent leaves the pin unconfirmed', async () => {
  const link = await settled(linkToFake({ pins: { D13: { failSafe: true } } }));
  link.tap('D13', 1);
  await link.settle();
  link.module.isReachable = false;
  link.app.change('D13', { failSafe: false });
  await link.run(5000);
  expect([link.fake.pins.get('D13').driven, link.app.views.D13.status]).toEqual([0, 'unconfirmed']);
});

test('a fail-safe that is set and taken off again offline changes nothing', async () => {
  const link = await settled(linkToFake({ remembered: { D13: 1 } }));
  link.app.disconnect();
  [true, false].forEach((failSafe) => link.app.change('D13', { failSafe }));
  link.app.reconnect();
  await link.settle();
  expect(link.fake.pins.get('D13').driven).toBe(1);
});

test('Restore outputs leaves a motor alone that was started during the halt', async () => {
  const link = await settled(
    linkToFake({ pins: { D9: { mode: 'PWM', failSafe: true } }, remembered: { D13: 1 } }),
  );
  for (let count = 0; count < 3; count++) {
    link.fake.reset();
    await link.run(1500);
  }
  link.tap('D9', 200);
  await link.settle();
  link.app.resumeOutputs();
  await link.settle();
  expect([link.app.resets, link.fake.pins.get('D9').driven, link.fake.pins.get('D13').driven]).toEqual([
    [false, false, true],
    200,
    1,
  ]);
});

test('a Pulse whose late reply comes just before a drop is told as unknown', async () => {
  const link = await settled(
    linkToSketch({ build: 'pro8', pins: { D7: { mode: 'OUTPUT', behaviour: 'PULSE' } } }),
  );
  const reasons = new Set();
  link.app.viewChanges.add(({ pinKey, reason }) => pinKey === 'D7' && reason && reasons.add(reason));
  link.chip.changes.add(({ drive }) => drive === 'high' && link.module.stall(2500));
  link.tap('D7', 1);
  link.app.transport.onLine(
    (line) => line.startsWith('T,') && link.clock.after(0, () => link.module.dropLink()),
  );
  await link.run(6000);
  expect([...reasons]).toEqual(['pulseUnknown']);
});
