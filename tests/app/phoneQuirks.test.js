// What a phone does by itself is neither the user's doing nor a fact about the module.
import { control, onDashboard, sees } from '../support/app';

const onAndroid = (options) => onDashboard({ os: 'android', build: 'pro8', ...options });

test('after a change of text size, which mounts the screens anew, a running output can be switched off', async () => {
  const { app, chip } = await onAndroid({ values: { D13: 1 } });
  await app.moveTo('background');
  await app.remount(() => app.rig.phone.moveTo('active'));
  await app.press(/^Desk lamp/);
  await app.settle();
  await app.press('D13', 'switch');
  await app.until(() => chip.drive('D13') === 'low', 500);
});

describe.each(['android', 'ios'])('a module with a PIN on %s', (os) => {
  const withPin = (pinEntry) =>
    onDashboard({
      os,
      build: 'pro8',
      module: { demandsPin: true },
      connects: false,
      prepare: (phone) => (phone.pinEntry = pinEntry),
    });

  test.each([5000, 12_000])(
    'pairs once when it is typed in %i ms, with no error meanwhile',
    async (afterMs) => {
      const { app, chip } = await withPin({ afterMs });
      // The sketch has nothing to do meanwhile, and is slow to emulate.
      chip.powerOff();
      await app.run(afterMs);
      expect(sees('State: Handshaking')).toBe(true);
      chip.reset();
      await app.settle();
      expect([app.rig.phone.pairingDialogs, app.rig.phone.connectStarts.length]).toEqual([1, 1]);
    },
  );

  test('is not asked for again after Cancel, until Reconnect', async () => {
    const { app, chip } = await withPin({ afterMs: 1000, cancels: true });
    chip.powerOff();
    await app.run(60_000);
    await app.moveTo('background');
    await app.moveTo('active');
    await app.run(2000);
    expect([sees('The module wants its PIN'), app.rig.phone.pairingDialogs]).toEqual([true, 1]);
    app.rig.phone.pinEntry = { afterMs: 500 };
    chip.reset();
    await app.press('Reconnect');
    await app.settle();
  });
});

test.each([true, false])(
  'a PIN that takes 15 s to type in a notification is asked for once, with no error (holds up discovery: %s)',
  async (holdsUpDiscovery) => {
    const { app, chip } = await onAndroid({
      module: { demandsPin: true },
      connects: false,
      prepare: (phone) => (phone.pinEntry = { afterMs: 15_000, isNotification: true, holdsUpDiscovery }),
    });
    chip.powerOff();
    for (let second = 0; second < 15; second++) {
      await app.run(1000);
      expect(sees(/State: (Connecting|Handshaking)/)).toBe(true);
    }
    chip.reset();
    await app.settle();
    expect(app.rig.phone.pairingDialogs).toBe(1);
  },
);

test.each([
  [true, 20_000],
  [true, Infinity],
  [false, 30_000],
  [false, Infinity],
])(
  'an ignored PIN is asked for once, and named (holds up discovery: %s, link ends at %d ms)',
  async (holdsUpDiscovery, endsAt) => {
    const { app, board, chip } = await onAndroid({
      module: { demandsPin: true },
      connects: false,
      prepare: (phone) => (phone.pinEntry = { afterMs: 1e6, isNotification: true, holdsUpDiscovery }),
    });
    chip.powerOff();
    app.rig.clock.radioAfter(endsAt, () => board.module.dropLink());
    await app.run(60_000);
    expect([sees('The module wants its PIN'), app.rig.phone.pairingDialogs]).toEqual([true, 1]);
  },
);

test('an attempt that ends while the user is away restores nothing until the return', async () => {
  const { app, chip } = await onAndroid({ values: { D13: 1 }, connects: false });
  await app.moveTo('background');
  await app.run(2000);
  expect(chip.drive('D13')).toBe('released');
  await app.moveTo('active');
  await app.until(() => chip.drive('D13') === 'high');
});

test('a module with a random address is reached at launch and after Bluetooth was off, within the limit on scans', async () => {
  const { app } = await onAndroid({ module: { hasRandomAddress: true } });
  const { phone } = app.rig;
  const cycle = async () => {
    app.rig.clock.radioAfter(0, () => phone.setState('PoweredOff'));
    app.rig.clock.radioAfter(100, () => phone.setState('PoweredOn'));
    await app.run(500);
  };
  await cycle();
  await app.see('State: Connected', 1000);
  phone.modules[0].isReachable = false;
  for (let count = 0; count < 6; count++) await cycle();
  expect(phone.scanStarts).toHaveLength(5);
});

test.each([[['noServices']], [['dropInDiscovery']], [['gatt133']]])(
  '%j is retried with no word of it',
  async (mishaps) => {
    const { app } = await onAndroid({ connects: false, prepare: (phone) => phone.mishaps.push(...mishaps) });
    await app.until(() => !sees('State: Connecting'));
    expect([sees(/State: (Handshaking|Connected)/), app.rig.phone.connectStarts.length]).toEqual([true, 2]);
  },
);

test('leaving ends the scan before an attempt, and Bluetooth coming on meanwhile starts none', async () => {
  const { app } = await onAndroid({ connects: false, prepare: (_, board) => board.powerOff() });
  const { phone } = app.rig;
  await app.run(500);
  await app.moveTo('background');
  expect(phone.openSubscriptions).toBe(0);
  await app.moveTo('active');
  await app.press('Back');
  await app.press('Add board');
  app.rig.clock.radioAfter(0, () => phone.setState('PoweredOff'));
  await app.see('Bluetooth is off');
  await app.moveTo('background');
  app.rig.clock.radioAfter(0, () => phone.setState('PoweredOn'));
  await app.run(500);
  expect(phone.openSubscriptions).toBe(0);
});

test('a module that was just in use is not blamed for several empty discoveries', async () => {
  const { app } = await onAndroid();
  app.rig.phone.mishaps.push('noServices', 'noServices', 'noServices');
  app.rig.clock.radioAfter(0, () => app.rig.phone.setState('PoweredOff'));
  app.rig.clock.radioAfter(50, () => app.rig.phone.setState('PoweredOn'));
  await app.see('Retry 1 of 5 soon');
  expect(sees('Not a supported module')).toBe(false);
  await app.settle();
});

test('GATT 133 twice gives the advice for a board out of range', async () => {
  const { app } = await onAndroid({
    connects: false,
    prepare: (phone) => phone.mishaps.push('gatt133', 'gatt133'),
  });
  await app.see('Board not in range');
  expect([sees(/refused/), app.rig.phone.connectStarts.length]).toEqual([false, 2]);
  expect(sees(/other phone or app.*power off and on/)).toBe(true);
});

test('Android is asked for a short connection interval', async () => {
  const { board } = await onAndroid({ prepare: (phone) => (phone.shortIntervalMs = 15) });
  expect(board.module.intervalMs).toBe(15);
});

test('a board without the sketch that appears on the fifth retry gets all its retries after a power cycle', async () => {
  const { app, board } = await onAndroid();
  board.powerOff();
  await app.see('Retry 5 of 5 soon', 70_000);
  board.module.isReachable = true;
  await app.see('Sketch not detected', 15_000);
  app.rig.clock.radioAfter(0, () => board.powerOn());
  await app.see('Retry 1 of 5 soon');
  await app.settle();
});

test('auto-connect applies again after Reconnect', async () => {
  const { app, board } = await onAndroid();
  await app.press('Disconnect');
  await app.press('Reconnect');
  await app.settle();
  board.powerOff();
  await app.run(90_000);
  expect(control('button', 'Reconnect')).toBeVisible();
  board.powerOn();
  await app.moveTo('background');
  await app.moveTo('active');
  await app.settle();
});
