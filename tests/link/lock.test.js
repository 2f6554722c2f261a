import { HeadlessApp } from '../../rig/headlessApp';
import { Random } from '../../rig/random';
import { anotherBoardAccepted, lockEdited } from '../../src/reducers/events';
import { linkToFake, linkToSketch, settled } from '../support/link';

const KEY = '0123456789ABCDEF0A1B';
const OTHER_KEY = 'FEDCBA9876543210C2D3';
const LOCKED_OUT = { name: 'idle', problem: 'locked' };

const locked = (options) => settled(linkToSketch({ build: 'pro8', key: KEY, ...options }), 15_000);
const isLocked = ({ app }) => app.phase.abilities?.isLocked;

/** Another copy of the app, once the first has let go. */
async function secondPhone(link, options) {
  link.app.disconnect();
  await link.run(2000);
  const app = new HeadlessApp(link.clock, link.module.identity.id, 'UNO', { id: 'board-2', ...options });
  await link.until(() => app.isSettled || app.phase.name === 'idle', 10_000);
  return app;
}

test('a new board is locked before any pin is set, and then works as ever', async () => {
  const link = await locked();
  expect([isLocked(link), link.app.profile.nextLockStep, link.app.notices]).toEqual([
    true,
    null,
    [expect.stringMatching(/spare key/)],
  ]);
  expect(link.sent.indexOf(`L,${KEY}`)).toBeLessThan(link.sent.findIndex((line) => /^[MU],/.test(line)));
  link.tap('D13', 1);
  link.chip.apply('D2', 1);
  await link.run(200);
  expect([link.chip.drive('D13'), link.app.views.D13.status, link.app.views.D2.value]).toEqual([
    'high',
    'confirmed',
    1,
  ]);
  expect(link.app.control.diagnosticsOf('board-1').log.failedChecks).toBe(0);
});

test('the fake board locks as the sketch does', async () => {
  const link = await settled(linkToFake({ key: KEY }));
  expect(isLocked(link)).toBe(true);
  expect((await secondPhone(link)).phase).toEqual(LOCKED_OUT);
});

test.each([null, OTHER_KEY])(
  'a phone with the key %s moves and reads nothing, and is told why',
  async (key) => {
    const link = await locked();
    link.changes.length = 0;
    const stranger = await secondPhone(link, { key, remembered: { D13: 1 } });
    expect([stranger.phase, stranger.views.D2.value, stranger.profile.identity, link.changes]).toEqual([
      LOCKED_OUT,
      null,
      null,
      [],
    ]);
    expect(link.sent.join()).not.toContain(OTHER_KEY);
  },
);

test('a second phone with the key works', async () => {
  const link = await locked();
  const friend = await secondPhone(link, { key: KEY });
  friend.request('D13', 1);
  await link.until(() => link.chip.drive('D13') === 'high');
});

test('a lost phone’s board is cleared with the jumper, and locks to a new key', async () => {
  const link = await locked();
  link.app.disconnect();
  link.chip.isJumpered = true;
  link.chip.reset();
  await link.run(2000);
  link.chip.isJumpered = false;
  link.chip.reset();
  const owner = await secondPhone(link, { key: OTHER_KEY });
  expect([owner.isSettled, owner.phase.abilities.isLocked]).toEqual([true, true]);
  owner.disconnect();
  await link.run(2000);
  link.app.reconnect();
  await link.until(() => link.app.phase.problem === 'locked');
});

test('a profile that meets other boards, and is given their keys, still opens its own', async () => {
  const link = await locked();
  const own = link.chip.eeprom.bytes.slice();
  const meet = async (bytes) => {
    link.app.disconnect();
    link.board.powerOff();
    link.chip.eeprom.bytes.set(bytes);
    link.board.powerOn();
    await link.run(2000);
    link.app.reconnect();
    await link.until(() => link.app.phase.name === 'asking');
    link.app.store.dispatch(anotherBoardAccepted({ boardId: 'board-1', ...link.app.phase.question }));
    await link.handOver(link.app, link.app);
  };
  link.app.store.dispatch(lockEdited({ boardId: 'board-1', typedKey: OTHER_KEY }));
  await meet(own.map(() => 0xff));
  expect(link.app.profile).toMatchObject({ key: null, formerKeys: [KEY], nextLockStep: 'ask' });
  await meet(own);
  expect(link.app.profile).toMatchObject({ key: KEY, formerKeys: [], nextLockStep: null });
});

test('the key is in no line of Diagnostics, even behind a module that echoes', async () => {
  const link = await locked();
  const { log } = link.app.control.diagnosticsOf('board-1');
  log.add({ direction: 'received', bytes: `L,${KEY}\n?${KEY.slice(2)}\n` }, 0);
  const text = JSON.stringify(log.lines(true));
  expect(text).toContain('L,(key)');
  expect(text).not.toContain(KEY.slice(4, 12));
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'a fault at any moment of locking leaves the owner in (seed %i)',
  async (seed) => {
    const random = new Random(seed);
    const link = linkToSketch({ build: 'pro8', key: KEY });
    await link.until(() => link.sent.includes(`L,${KEY}`));
    await link.run(random.between(0, 90));
    if (seed % 4 === 0) link.module.dropLink();
    else if (seed % 4 === 1) link.block('toPhone');
    else link.board.powerOff();
    await link.run(400);
    link.block(null);
    if (seed % 4 > 1) link.board.powerOn();
    await link.until(() => link.app.isSettled && isLocked(link), 20_000);
  },
);

test('unlocking lets a phone without the key in, even if its confirmation is lost', async () => {
  const link = await locked();
  link.sent.length = 0;
  void link.app.control.changeLock('board-1', { kind: 'unlock' });
  await link.until(() => link.sent.some((line) => line.startsWith('L,')));
  link.block('toPhone');
  await link.run(400);
  link.block(null);
  await link.until(() => link.app.isSettled && !isLocked(link), 15_000);
  expect(link.app.profile).toMatchObject({ lockSeen: 'open', nextLockStep: null });
  expect((await secondPhone(link)).isSettled).toBe(true);
});

test.each([
  ['a drop', (link) => link.module.dropLink()],
  ['the background', (link) => link.app.setPresence('background')],
])('an unlock that %s cuts short is not carried out later', async (_, interrupt) => {
  const link = await settled(linkToFake({ key: KEY }));
  const unlocking = link.app.control.changeLock('board-1', { kind: 'unlock' });
  interrupt(link);
  await link.run(5000);
  link.app.setPresence('active');
  await link.settle();
  expect([await unlocking, link.fake.memory.key]).toEqual([false, KEY]);
});

describe.each(['unlock', 'clear'])('to %s', (kind) => {
  test.each(['toBoard', 'toPhone'])('outlasts a loss %s, and says only what is true', async (direction) => {
    const link = await settled(linkToFake({ key: KEY, pins: { D7: { mode: 'OUTPUT', failSafe: true } } }));
    link.tap('D7', 1);
    await link.run(1200);
    link.app.notices.length = 0;
    let sentAt = null;
    link.module.tamper = (packet, way) => {
      if (/^[LY],/m.test(packet) && way === 'toBoard') sentAt ??= link.clock.now();
      return way === direction && sentAt !== null && link.clock.now() < sentAt + 100 ? [] : [packet];
    };
    const change = link.app.control.changeLock('board-1', { kind });
    await link.run(5000);
    expect([await change, link.fake.memory.key]).toEqual([true, null]);
    expect(link.app.notices).toEqual(
      kind === 'clear' ? [] : [expect.stringMatching(/^The fail-safe turned off D7/)],
    );
  });
});

test('a new board is locked though the link ends just as it takes its identity', async () => {
  const link = linkToFake({ key: KEY });
  const stopWatching = link.fake.changes.add(() => link.fake.memory.id && link.block('toPhone'));
  await link.until(() => link.fake.memory.id !== null);
  link.app.killAndRelaunch();
  stopWatching();
  link.block(null);
  expect(link.app.profile.identity).toBe(null);
  await link.handOver(link.app, link.app);
  expect(link.fake.memory.key).toBe(KEY);
});

test.each([
  [{ build: 'uno-lockless' }, /left unlocked.*ALLOW_LOCK 0/],
  [{ build: 'uno-1.0.0' }, /left unlocked.*has no lock/],
  [{ isBasic: true }, /left unlocked.*has no lock/],
])('a request for the lock that %j cannot honour is told once', async (board, notice) => {
  const link = await settled((board.build ? linkToSketch : linkToFake)({ ...board, key: KEY }), 10_000);
  await link.handOver(link.app, link.app);
  expect(link.app.notices).toEqual([expect.stringMatching(notice)]);
});

test('the sketch of 1.1.0 is cleared too', async () => {
  const link = await locked({ build: 'uno-1.1.0', pins: { D7: { mode: 'OUTPUT', activeLow: true } } });
  const clearing = link.app.control.changeLock('board-1', { kind: 'clear' });
  await link.until(() => link.app.phase.name === 'idle');
  await link.run(1500);
  link.chip.reset();
  await link.run(100);
  expect([await clearing, link.chip.drive('D7')]).toEqual([true, 'released']);
  expect((await link.handOver(link.app)).isSettled).toBe(true);
});

test('after a stall the session is opened again, with the fail-safe tripped and nothing else moved', async () => {
  const link = await locked({ pins: { D7: { mode: 'OUTPUT', failSafe: true } }, remembered: { D13: 1 } });
  link.tap('D7', 1);
  await link.run(200);
  link.changes.length = 0;
  link.block('toBoard');
  await link.run(1500);
  link.block(null);
  await link.run(1000);
  await link.settle();
  expect(link.changes).toMatchObject([{ pinKey: 'D7', drive: 'low' }]);
  expect([link.app.views.D7.reason, link.app.resets]).toEqual(['failSafe', []]);
});

test('a reset in the background is noticed, though its boot line is lost', async () => {
  const link = await locked({ remembered: { D13: 1 } });
  link.app.setPresence('background');
  await link.run(500);
  link.block('toPhone');
  link.chip.reset();
  await link.run(500);
  link.block(null);
  link.app.setPresence('active');
  await link.until(() => link.app.resets.length === 1);
  await link.settle();
  expect(link.chip.drive('D13')).toBe('high');
});

test.each([200, 400])('a locked board works on a radio of %i ms and one packet', async (intervalMs) => {
  const link = await settled(
    linkToSketch({ build: 'pro8', key: KEY, module: { intervalMs, packetsPerEvent: 1 } }),
    60_000,
  );
  link.tap('D13', 1);
  await link.until(() => link.app.views.D13.status === 'confirmed' && link.chip.drive('D13') === 'high');
  expect(isLocked(link)).toBe(true);
});

test('an input is in doubt as soon as the heartbeat that would show its lost push is lost too', async () => {
  const link = await settled(linkToFake({ key: KEY, pollMs: 5000 }));
  await link.run(2000);
  link.block('toPhone');
  link.fake.apply('D2', 1);
  const sentBefore = link.sent.length;
  await link.until(() => link.sent.slice(sentBefore).includes('B'));
  await link.run(100);
  link.block(null);
  link.tap('D13', 1);
  await link.until(() => link.app.views.D13.status === 'confirmed');
  expect(link.app.views.D2).not.toMatchObject({ value: 0, status: 'confirmed' });
});
