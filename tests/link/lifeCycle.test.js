import { EmulatedClock } from '../../rig/emulatedClock';
import { HeadlessApp } from '../../rig/headlessApp';
import { hm10Gatt } from '../../rig/radio/gatt';
import { FakeBoard } from '../../src/services/transport/fake/fakeBoard';
import { FAKE_MODULE, FakeTransport } from '../../src/services/transport/fake/fakeTransport';
import { linkToFake, linkToSketch, settled } from '../support/link';

const inPhase = (link, name, limitMs) => link.until(() => link.app.phase.name === name, limitMs);

test('field case 1: module notices in front of the hello do not delay it or raise an error', async () => {
  const link = linkToSketch();
  await link.run(50);
  link.board.port.toBoard('OK+LOSTOK+CONN');
  await inPhase(link, 'connected', 3000);
  await link.run(1000);
  expect(link.app.errors).toEqual([]);
});

test('field case 2: OK+CONN is not taken for the reply to a lost hello, and a repeated one connects', async () => {
  const link = linkToSketch();
  link.block('toBoard');
  await inPhase(link, 'greeting');
  await link.run(100);
  link.module.notify('OK+CONN\n');
  await link.run(200);
  expect(link.phone.writes.map(({ packet }) => packet)).toEqual(['H\n']);
  link.block(null);
  await inPhase(link, 'connected', 1000);
});

test('field case 5: with no notification it is an error at 3 s, nothing is restored, and a late OK still connects', async () => {
  const link = linkToSketch({ remembered: { D13: 1 } });
  link.block('toPhone');
  await inPhase(link, 'greeting');
  await link.run(2990);
  expect(link.app.phase.name).toBe('greeting');
  await inPhase(link, 'noSketch', 20);
  expect(new Set(link.sent)).toEqual(new Set(['H']));
  await link.run(500);
  link.block(null);
  await link.settle(12_000);
  expect([link.chip.drive('D13'), link.phone.connectStarts.length]).toEqual(['high', 1]);
});

test('a cut-off command left on the board is not completed by the hello', async () => {
  const link = linkToSketch();
  await link.run(50);
  link.board.port.toBoard('M,D4,O\nW,D4,1');
  await link.settle();
  expect(link.drivesOf('D4')).toEqual([]);
});

test('three seconds without a line is a drop', async () => {
  const link = await settled(linkToFake());
  link.block('toPhone');
  await link.run(2700);
  expect(link.app.phase.name).toBe('connected');
  await inPhase(link, 'waiting', 300);
});

test('retries follow after 1, 2, 4, 8 and 8 s, each given 10 s, and then it rests', async () => {
  const link = await settled(linkToFake());
  link.module.isReachable = false;
  link.module.dropLink();
  const droppedAt = link.clock.now();
  await link.run(120_000);
  expect(link.phone.connectStarts.slice(1).map((at) => Math.round(at - droppedAt))).toEqual([
    1000, 13_000, 27_000, 45_000, 63_000,
  ]);
  expect(link.app.phase).toEqual({ name: 'idle', problem: 'notInRange' });
  expect([link.clock.appTimerCount, link.phone.openSubscriptions]).toEqual([0, 0]);
});

test('field case 14: a drop reported three ways starts one retry schedule', async () => {
  const link = await settled(linkToSketch({ module: { gatt: hm10Gatt(['write']) } }));
  link.tap('D13', 1);
  link.module.dropLink();
  await link.run(900);
  expect([link.app.phase, link.clock.appTimerCount]).toEqual([
    { name: 'waiting', retry: 1, problem: 'linkLost' },
    1,
  ]);
  await link.settle();
  expect(link.phone.connectStarts).toHaveLength(2);
});

test('field case 15: an attempt that outlives its 10 s is "not in range", and its late link is closed', async () => {
  const link = linkToSketch({ build: 'pro8' });
  link.phone.endsAttempts = false;
  link.board.powerOff();
  await link.run(10_000);
  expect(link.app.phase).toEqual({ name: 'waiting', retry: 1, problem: 'notInRange' });
  link.board.powerOn();
  const connect = jest.spyOn(link.module, 'connect');
  await link.run(500);
  expect([connect.mock.calls.length, link.module.isConnected, link.sent]).toEqual([1, false, []]);
});

test('an id that iOS has forgotten is not retried', async () => {
  const link = linkToFake({ os: 'ios' });
  link.phone.modules.length = 0;
  await link.run(5000);
  expect([link.app.phase, link.phone.connectStarts.length]).toEqual([
    { name: 'idle', problem: 'forgotten' },
    1,
  ]);
});

const INTO_PHASE = {
  connecting: (link) => (link.module.isReachable = false),
  greeting: (link) => link.block('toPhone'),
  noSketch: (link) => link.block('toPhone'),
  connected: () => {},
  waiting: (link) => (link.module.isReachable = false),
  wrongBoard: (link) => (link.fake.boardType = 'MEGA'),
};

describe.each(Object.keys(INTO_PHASE))('while %s', (name) => {
  async function reach() {
    const link = linkToFake();
    INTO_PHASE[name](link);
    await inPhase(link, name, 11_000);
    await link.run(50);
    link.tap('D13', 1);
    return link;
  }

  async function expectNothingLeft(link) {
    const writes = link.phone.writes.length;
    // Long enough for the goodbye to leave.
    await link.run(200);
    expect([link.clock.appTimerCount, link.phone.openSubscriptions, link.module.isConnected]).toEqual([
      0,
      0,
      false,
    ]);
    await link.run(30_000);
    expect(link.phone.writes).toHaveLength(writes);
  }

  test('closing leaves no timer, listener or command behind', async () => {
    const link = await reach();
    link.app.disconnect();
    await expectNothingLeft(link);
    expect([link.app.transport.lines.count, link.app.transport.events.count]).toEqual([0, 0]);
  });

  test('switching Bluetooth off leaves none either, and switching it on connects again', async () => {
    const link = await reach();
    link.phone.setState('PoweredOff');
    await expectNothingLeft(link);
    expect(link.app.phase).toEqual({ name: 'blocked', problem: 'bluetoothOff' });
    Object.assign(link.module, { isReachable: true }).tamper = (packet) => [packet];
    link.fake.boardType = 'UNO';
    link.phone.setState('PoweredOn');
    await link.settle();
    expect(link.fake.pins.get('D13').driven).toBe(0);
  });
});

test('a link that drops in the background waits for the foreground', async () => {
  const link = await settled(linkToFake());
  link.app.setPresence('background');
  link.module.dropLink();
  await link.run(60_000);
  expect([link.app.phase.name, link.phone.connectStarts.length]).toEqual(['parked', 1]);
  link.app.setPresence('active');
  await link.settle();
});

describe('the fake transport', () => {
  function connectTo(settings) {
    const clock = new EmulatedClock();
    const transport = Object.assign(new FakeTransport(new FakeBoard('UNO', clock), clock), settings);
    return { clock, transport, app: new HeadlessApp(clock, FAKE_MODULE.deviceId, 'UNO', { transport }) };
  }

  test('connects, answers A0 with 512, and can drop', async () => {
    const { clock, transport, app } = connectTo({});
    await clock.run(2000);
    expect(app.views.A0.value).toBe(512);
    transport.drop();
    expect(app.phase).toEqual({ name: 'waiting', retry: 1, problem: 'linkLost' });
  });

  test.each([
    [{ isSilent: true }, 3200, { name: 'noSketch' }],
    [{ refuses: true }, 200, { name: 'waiting', problem: 'refused' }],
    [{ isPowered: false }, 10_200, { name: 'waiting', problem: 'notInRange' }],
  ])('with %j', async (settings, ms, phase) => {
    const { clock, app } = connectTo(settings);
    await clock.run(ms);
    expect(app.phase).toMatchObject(phase);
  });
});
