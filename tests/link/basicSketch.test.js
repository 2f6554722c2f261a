// A board that knows only H, M, W and R.
import { withoutChecks } from '../../rig/faults';
import { linkToFake, linkToSketch, settled, writesTo } from '../support/link';

const basic = (options) => linkToFake({ isBasic: true, ...options });

async function connected(options) {
  const link = await settled(basic(options));
  link.sent.length = 0;
  return link;
}

test('it connects without an error, and then hears nothing but the four basic lines', async () => {
  const link = await connected({ pins: { D2: { pullUp: true }, D4: { mode: 'OUTPUT', failSafe: true } } });
  link.tap('D13', 1);
  await link.run(5000);
  expect(link.app.phase.abilities.features).toEqual([]);
  expect(link.sent.filter((line) => !/^(H|[MWR],.*)$/.test(line))).toEqual([]);
  expect([link.app.errors, link.app.resets]).toEqual([[], []]);
});

test('a digital write is confirmed by reading it back, and a lost one is repeated', async () => {
  const link = await connected();
  let lost = 0;
  link.module.tamper = (packet) => [packet.replace('W,D13,1\n', (line) => (lost++ ? line : ''))];
  link.tap('D13', 1);
  await link.settle();
  expect([lost, link.fake.pins.get('D13').driven, link.app.views.D13.status]).toEqual([2, 1, 'confirmed']);
});

test('PWM and servo values show as sent, and those pins are never read', async () => {
  const link = await connected({ pins: { D9: { mode: 'PWM' } } });
  link.tap('D9', 128);
  await link.run(2500);
  expect([link.app.views.D9, link.fake.pins.get('D9').driven]).toEqual([
    { value: 128, status: 'sent', reason: null },
    128,
  ]);
  expect(link.sent).not.toContain('R,D9');
});

test('visible inputs are polled round-robin once per interval, and hidden ones are not', async () => {
  const link = await connected({ pollMs: 1000, pins: { D4: { visible: false } } });
  await link.run(700);
  link.sent.length = 0;
  link.fake.apply('D2', 1);
  await link.run(5000);
  expect(link.app.views.D2.value).toBe(1);
  const reads = (pinKey) => link.sent.filter((line) => line === `R,${pinKey}`).length;
  expect(['D2', 'A5', 'D4'].map(reads)).toEqual([5, 5, 0]);
});

test.each([
  ['announced', (packet) => [packet]],
  ['silent', (packet) => [packet.replace('OK,UNO\n', '')]],
])('a reset is restored when it is %s', async (_, tamper) => {
  const link = await connected({ pins: { D9: { mode: 'PWM' } }, remembered: { D13: 1, D9: 200 } });
  link.module.tamper = tamper;
  link.fake.reset();
  await link.run(35);
  link.block(null);
  await link.until(
    () => link.fake.pins.get('D13').driven === 1 && link.fake.pins.get('D9').driven === 200,
    2500,
  );
  expect(writesTo('D9', link.sent)).toEqual(['W,D9,200']);
});

test('the app itself writes a fail-safe pin off as it goes to the background', async () => {
  const link = await connected({ pins: { D13: { failSafe: true } } });
  link.tap('D13', 1);
  await link.run(300);
  link.app.setPresence('background');
  await link.run(100);
  expect(link.fake.pins.get('D13').driven).toBe(0);
  link.app.setPresence('active');
  await link.settle();
  expect(link.app.views.D13).toMatchObject({ value: 0, status: 'confirmed' });
});

test('a fail-safe pin that has run through an outage is stopped, and said to have run until now', async () => {
  const link = await connected({ pins: { D13: { failSafe: true } } });
  link.tap('D13', 1);
  await link.settle();
  link.module.dropLink();
  await link.run(100);
  await link.settle();
  expect([link.fake.pins.get('D13').driven, link.app.notices]).toEqual([
    0,
    ['The board had no fail-safe for D13, which kept running until now.'],
  ]);
});

test('a Stay off pin stays on through a mere drop', async () => {
  const link = await connected({ pins: { D13: { startUp: 'STAY_OFF' } } });
  link.tap('D13', 1);
  await link.settle();
  await link.handOver(link.app, link.app);
  expect(link.fake.pins.get('D13').driven).toBe(1);
});

test('field case 7: notifications that cut lines anywhere give whole readings only', async () => {
  const link = await connected({ pollMs: 1e9 });
  link.fake.apply('A0', 100);
  await link.run(1000);
  link.block('toPhone');
  const samples = [];
  link.app.samples.add(({ pinKey, value }) => samples.push([pinKey, value]));
  ['A,A0,5', '12\r\nD,D', '2,1\n'].forEach((packet) => link.module.notify(packet));
  expect([samples, link.app.views.D2.value]).toEqual([[['A0', 512]], 1]);
});

test('a servo’s unconfirmed move is not undone', async () => {
  const link = await connected({ pins: { D9: { mode: 'SERVO' } }, remembered: { D9: 10 } });
  await link.run(300);
  link.tap('D9', 90);
  link.app.setPresence('background');
  await link.run(50);
  link.app.setPresence('active');
  await link.run(3000);
  expect([writesTo('D9', link.sent), link.fake.pins.get('D9').driven]).toEqual([['W,D9,90'], 90]);
});

test('a restart is still told after a stall has held up the greeting', async () => {
  const link = await connected({ remembered: { D13: 1 } });
  link.fake.reset();
  await link.run(200);
  link.module.stall(4000);
  await link.until(() => link.app.phase.name === 'noSketch');
  await link.settle();
  expect(link.app.notices).toEqual(['The board restarted.']);
});

test('malformed lines, and readings that do not fit their pin, are ignored', async () => {
  const link = await connected({ pollMs: 1e9 });
  await link.run(1000);
  const before = structuredClone(link.app.views);
  link.module.notify('A,A0,1024\nD,D2,2\nA,D2,1\nD,A1,1\nD,D99,1\nD,D2\nZ\n');
  await link.run(100);
  expect([link.app.views, link.app.phase.name]).toEqual([before, 'connected']);
});

test('the compiled sketch can be driven on the basic lines alone', async () => {
  const link = linkToSketch({ remembered: { D13: 1 } });
  link.module.tamper = withoutChecks;
  link.chip.apply('A0', 512);
  await link.settle();
  expect([link.app.phase.abilities.features, link.chip.drive('D13'), link.app.views.A0.value]).toEqual([
    [],
    'high',
    512,
  ]);
});
