// Two phones at one board. Connecting changes nothing.
import { linkToFake, linkToSketch, settled } from '../support/link';

const RELAY = { mode: 'OUTPUT', activeLow: true };
const HOUSE = {
  D2: { pullUp: true, activeLow: true },
  D3: { mode: 'SERVO' },
  D4: { mode: 'OUTPUT', behaviour: 'HOLD' },
  D7: { ...RELAY, behaviour: 'PULSE', pulseMs: 750 },
  D8: { ...RELAY, startUp: 'STAY_OFF' },
  D9: { mode: 'PWM', startUp: 'LAST' },
  D13: RELAY,
};
const pinsOf = (app) => Object.fromEntries(app.pins.map((pin) => [pin.pinKey, pin]));
const changesSent = ({ sent }) => sent.filter((line) => /^[MOUWPQ](,|$)/.test(line));
const driven = ({ fake }, ...pinKeys) => pinKeys.map((pinKey) => fake.pins.get(pinKey).driven);

async function set(link, app, pinKey, value) {
  app.request(pinKey, value);
  await link.until(() => app.isSettled);
}

async function restart(link) {
  await link.run(2500);
  link.fake.reset();
}

test('a second phone shows the first one’s pins with no setting up, and neither sends a change', async () => {
  const link = await settled(linkToSketch({ build: 'pro8', pins: HOUSE }));
  await set(link, link.app, 'D8', 0);
  link.changes.length = link.sent.length = 0;
  const partner = await link.handOver(link.app);
  expect(pinsOf(partner)).toMatchObject(HOUSE);
  expect([partner.views.D8.value, partner.views.D13.value]).toEqual([0, 1]);
  expect(partner.notices).toEqual([expect.stringMatching(/^The set-up of D13, .* was taken over/)]);
  expect([changesSent(link), link.changes]).toEqual([[], []]);

  link.sent.length = 0;
  await link.handOver(partner, link.app);
  expect([link.sent.filter((line) => /^[MOUWT],/.test(line)), link.changes, link.app.notices]).toEqual([
    [],
    [],
    [],
  ]);
});

describe.each([
  [
    'another phone',
    async (link) => {
      const partner = await link.handOver(link.app);
      await set(link, partner, 'D13', 0);
      await set(link, partner, 'D9', 40);
      partner.disconnect();
    },
  ],
  [
    'own code',
    async (link) => {
      link.app.disconnect();
      await link.run(300);
      link.fake.writeAsOwnCode('D13', 0);
      link.fake.writeAsOwnCode('D9', 40);
    },
  ],
])('what %s has changed', (_, change) => {
  test.each([false, true])('stays so when the first phone returns (restart: %s)', async (restarts) => {
    const link = await settled(
      linkToFake({ pins: { D9: { mode: 'PWM' } }, remembered: { D13: 1, D9: 200 } }),
    );
    await change(link);
    if (restarts) await restart(link);
    link.sent.length = 0;
    await link.handOver(link.app, link.app);
    expect(driven(link, 'D13', 'D9')).toEqual([0, 40]);
    expect(link.sent).not.toContain('W,D13,1');
    expect([link.app.views.D13.reason, link.app.views.D9.reason]).toEqual([
      'changedOnBoard',
      'changedOnBoard',
    ]);
  });
});

test('a board that one phone has restored is not restored again by the next', async () => {
  const link = await settled(linkToFake({ remembered: { D13: 1 } }));
  const partner = await link.handOver(link.app);
  await restart(link);
  await link.until(() => partner.resets.length === 1 && partner.isSettled);
  link.sent.length = 0;
  await link.handOver(partner, link.app);
  expect([driven(link, 'D13'), changesSent(link)]).toEqual([[1], []]);
});

test('a phone that is new to a restarted board leaves the restore to one that knew it', async () => {
  const link = await settled(linkToFake({ remembered: { D13: 1 } }));
  link.app.disconnect();
  await restart(link);
  const partner = await link.handOver(link.app);
  await link.handOver(partner, partner);
  expect(driven(link, 'D13')).toEqual([0]);
  await link.handOver(partner, link.app);
  expect(driven(link, 'D13')).toEqual([1]);
});

test('what a phone with restore off has left off is not restored by the next', async () => {
  const link = await settled(linkToFake({ remembered: { D13: 1 } }));
  const partner = await link.handOver(link.app, { restoreOnConnect: false });
  await restart(link);
  await link.until(() => partner.resets.length === 1 && partner.isSettled);
  expect(partner.views.D13).toMatchObject({ value: 0, reason: 'restarted' });
  await link.handOver(partner, link.app);
  expect(driven(link, 'D13')).toEqual([0]);
});

test.each([false, true])(
  'one phone’s halt spares what another has turned on since (restart: %s)',
  async (restarts) => {
    const link = await settled(linkToFake({ pins: { D13: { startUp: 'LAST' } }, remembered: { D13: 1 } }));
    while (!link.app.profile.areOutputsHalted) {
      link.fake.reset();
      await link.run(1500);
    }
    const partner = await link.handOver(link.app);
    await set(link, partner, 'D13', 1);
    partner.disconnect();
    if (restarts) await restart(link);
    await link.handOver(partner, link.app);
    expect(driven(link, 'D13')).toEqual([1]);
  },
);

test('a first set-up that is cut short outlasts a guest’s visit', async () => {
  const link = linkToFake({ pins: HOUSE });
  await link.until(() => link.sent.some((line) => line.startsWith('U,')));
  await link.handOver(await link.handOver(link.app), link.app);
  expect([pinsOf(link.app), driven(link, 'D8')]).toMatchObject([HOUSE, [1]]);
});

test('an offline edit is sent, unless another phone has changed that pin meanwhile', async () => {
  const link = await settled(linkToFake());
  const partner = await link.handOver(link.app);
  for (const pinKey of ['D4', 'D7']) link.app.change(pinKey, { mode: 'OUTPUT' });
  partner.change('D7', RELAY);
  await set(link, partner, 'D7', 0);
  link.sent.length = 0;
  await link.handOver(partner, link.app);
  expect(changesSent(link)).toEqual(['M,D4,O', 'U,D4,2', 'W,D4,0']);
  expect([pinsOf(link.app).D7, link.app.views.D7]).toMatchObject([RELAY, { value: 0, status: 'confirmed' }]);
  expect(link.app.notices).toEqual(['The board has a newer set-up of D7, so your edit was dropped.']);
});

test.each(['M,D7,O', 'U,D7,A'])(
  'an edit that a drop cuts short after %s is finished, with no word',
  async (line) => {
    const link = await settled(linkToFake());
    link.app.change('D7', RELAY);
    link.block('toPhone');
    if (line[0] === 'U') link.module.tamper = (packet) => (link.sent.includes(line) ? [] : [packet]);
    await link.until(() => link.sent.includes(line));
    link.module.dropLink();
    link.block(null);
    await link.run(100);
    await link.settle();
    expect([driven(link, 'D7'), link.app.notices]).toEqual([[1], []]);
  },
);

test('All off made offline reaches an output that another phone has added since', async () => {
  const link = await settled(linkToFake());
  const partner = await link.handOver(link.app);
  partner.change('D7', RELAY);
  await set(link, partner, 'D7', 0);
  link.app.allOff();
  await link.handOver(partner, link.app);
  expect(driven(link, 'D7')).toEqual([1]);
});

test('a pin that one phone hides is still pushed to the other', async () => {
  const link = await settled(linkToFake({ pins: { D2: { visible: false } } }));
  link.fake.apply('D2', 1);
  await link.until(() => link.sent.includes('O,D2,2'));
  const partner = await link.handOver(link.app, { pollMs: 5000 });
  await link.run(1500);
  link.fake.apply('D2', 0);
  await link.until(() => partner.views.D2.value === 0, 100);
});

test('a count that another phone has restarted on the board is a lower bound', async () => {
  const link = await settled(linkToFake());
  await link.until(() => link.app.views.D2.tally !== undefined);
  const partner = await link.handOver(link.app);
  link.fake.apply('D2', 0);
  for (const pullUp of [true, false]) {
    partner.change('D2', { pullUp });
    await link.run(300);
  }
  await link.handOver(partner, link.app);
  await link.until(() => link.app.views.D2.tally.isLowerBound);
});

describe.each(['uno-1.0.0', 'uno-1.1.0'])('the sketch %s', (build) => {
  test('gets its modes, but values only after a restart', async () => {
    const link = await settled(linkToSketch({ build, remembered: { D13: 1 } }));
    const partner = await link.handOver(link.app);
    expect(link.chip.drive('D13')).toBe('high');
    link.chip.reset();
    await link.until(() => partner.resets.length === 1 && partner.isSettled);
    expect(link.chip.drive('D13')).toBe('high');
    await set(link, partner, 'D13', 0);
    link.sent.length = 0;
    await link.handOver(partner, link.app);
    expect([link.chip.drive('D13'), link.sent.includes('M,D13,O')]).toEqual(['low', true]);
  });

  test('gets no rest of a restore that another phone may have overtaken', async () => {
    const link = linkToSketch({ build, remembered: { D13: 1 } });
    await link.until(() => link.sent.includes('W,D13,1'));
    const partner = await link.handOver(link.app);
    await set(link, partner, 'D13', 0);
    await link.handOver(partner, link.app);
    expect(link.chip.drive('D13')).toBe('low');
  });
});
