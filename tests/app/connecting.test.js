import { screen as keepAwake } from 'expo-keep-awake';
import { FakePort } from '../../rig/radio/fakePort';
import { FakeBoard } from '../../src/services/transport/fake/fakeBoard';
import { control, onDashboard, sees, TestApp, tile } from '../support/app';

function addFake(app, id, settings) {
  const fake = Object.assign(new FakeBoard('UNO', app.rig.clock.boardSide), settings);
  return { fake, module: app.rig.addModule(new FakePort(fake), { id }) };
}

describe('auto-connect', () => {
  async function launch(settings) {
    const app = new TestApp();
    const modules = ['a', 'b', 'c'].map((id) => addFake(app, id).module);
    await app.launch(
      [
        { deviceId: 'a', lastConnectedAt: '2026-03-02T10:00:00.000Z' },
        { deviceId: 'b', lastConnectedAt: '2026-03-01T10:00:00.000Z' },
        { deviceId: 'c', lastConnectedAt: '2026-03-03T10:00:00.000Z', autoConnect: false },
      ],
      settings,
    );
    await app.run(2000);
    return { app, modules, connected: () => modules.map((module) => module.isConnected) };
  }

  const leaveAndReturn = async (app) => {
    await app.moveTo('background');
    await app.moveTo('active');
    await app.run(2000);
  };

  test('picks the profile connected last among those that allow it, and keeps the screen awake', async () => {
    const { app, connected } = await launch();
    expect([connected(), keepAwake.isAwake]).toEqual([[true, false, false], true]);
    await leaveAndReturn(app);
    expect(app.rig.phone.connectStarts).toHaveLength(1);
  });

  test('needs the global switch', async () => {
    expect((await launch({ autoConnect: false })).connected()).toEqual([false, false, false]);
  });

  test('tries again on return to the foreground after the retries ran out', async () => {
    const { app, modules, connected } = await launch();
    modules[0].isReachable = false;
    await app.run(90_000);
    expect(app.state.connection.phase.name).toBe('idle');
    modules[0].isReachable = true;
    await leaveAndReturn(app);
    expect(connected()).toEqual([true, false, false]);
  });

  test('rests after Disconnect until the next launch', async () => {
    const { app, connected } = await launch();
    await app.press(/^Board 1/);
    await app.press('Disconnect');
    await leaveAndReturn(app);
    expect([connected(), keepAwake.isAwake]).toEqual([[false, false, false], false]);
    await app.restart();
    await app.run(2000);
    expect(connected()).toEqual([true, false, false]);
  });
});

test('a tap meant for one board never reaches the next', async () => {
  const app = new TestApp();
  const [first, second] = ['a', 'b'].map((id) => app.addBoard('uno', { id }));
  await app.launch([{ deviceId: 'a' }, { deviceId: 'b', autoConnect: false }]);
  await app.press(/^Board 1/);
  await app.settle();
  first.module.isReachable = false;
  await app.press('D13', 'switch');
  await app.press('Back');
  await app.press(/^Board 2/);
  await app.settle();
  await app.run(1000);
  expect(second.takeLines().filter((line) => line.startsWith('W,'))).toEqual(['W,D13,0']);
  expect([first.module.isConnected, first.chip.drive('D13')]).toEqual([false, 'low']);
});

test('a switch with no answer shows Unknown, and a tap on it asks for off', async () => {
  const { app, board, chip } = await onDashboard();
  board.module.tamper = (packet, direction) => (direction === 'toPhone' ? [] : [packet]);
  await app.press('D13', 'switch');
  await app.run(2050);
  expect([tile('D13').getByText('Unknown'), chip.drive('D13')]).toEqual([expect.anything(), 'high']);
  await app.press('D13, unknown', 'switch');
  board.module.tamper = (packet) => [packet];
  await app.settle();
  expect(chip.drive('D13')).toBe('low');
});

test('field case 3: at a wrong baud rate it says "Sketch not detected" with the baud hint', async () => {
  const { app, board } = await onDashboard({ module: { baud: 115_200 }, connects: false });
  for (let count = 0; count < 40; count++) {
    app.rig.clock.radioAfter(count * 100, () => board.module.notify('\xff\x00\xf8\x80'.repeat(5)));
  }
  await app.see('Sketch not detected');
  expect(sees(/baud rate/)).toBe(true);
});

test('field case 9: a motor that resets the Uno each time is restored three times, then the power supply is named', async () => {
  const { app, chip } = await onDashboard();
  let starts = 0;
  const stop = chip.changes.add(({ pinKey, drive }) => {
    if (pinKey !== 'D13' || drive !== 'high') return;
    starts++;
    app.rig.clock.wireAfter(80, () => chip.reset(60));
  });
  await app.run(2100);
  await app.press('D13', 'switch');
  await app.see('Check the power supply', 8000);
  await app.run(1500);
  expect([starts, chip.drive('D13')]).toEqual([1 + 3, 'low']);
  expect(control('switch', 'D13')).not.toBeChecked();
  stop();
  await app.press('Restore outputs');
  await app.settle();
  expect([chip.drive('D13'), sees('Check the power supply')]).toEqual(['high', false]);
});

test('field case 13: an Uno profile answered by a Mega drives nothing until the profile is corrected', async () => {
  const { app, board, chip } = await onDashboard({
    build: 'mega',
    boardType: 'UNO',
    values: { D13: 1 },
    connects: false,
  });
  await app.see(/This board says it is a Mega/);
  await app.run(500);
  expect(board.takeLines().filter((line) => /^[MWOR],/.test(line))).toEqual([]);
  await app.press('Change to Mega');
  await app.press('Save');
  await app.settle(8000);
  expect([chip.drive('D13'), sees('D53')]).toEqual(['high', true]);
});

test('a Feather’s radio pins show as taken, and its reference starts at 3.3 V unless the user has set one', async () => {
  const { app, chip } = await onDashboard({ build: 'feather', pins: { A1: { vRef: 12 } } });
  ['A0', 'A1'].forEach((pinKey) => chip.apply(pinKey, 1023));
  await app.until(() => sees('3.30 V') && sees('12.00 V'));
  expect(
    ['D4', 'D5', 'D7', 'D8'].map((pinKey) => tile(pinKey).queryByText('Taken by the radio') !== null),
  ).toEqual([true, false, true, true]);
});

test('an E line raises a toast with its text, and its repeats raise no second one', async () => {
  const { app, board } = await onDashboard();
  const complain = async () => {
    board.module.notify('\nE,too hot\n');
    await app.run(700);
  };
  await complain();
  expect(sees('too hot')).toBe(true);
  await app.press('Close');
  await complain();
  expect(sees('too hot')).toBe(false);
});

test('options that a basic board cannot honour are disabled, with the reason', async () => {
  const app = new TestApp();
  addFake(app, 'a', { isBasic: true });
  await app.launch([{ deviceId: 'a' }]);
  await app.press(/^Board 1/);
  await app.settle();
  await app.press('Settings for D13');
  expect(control('switch', 'Fail-safe')).toBeDisabled();
  expect(control('switch', 'Active low')).toBeEnabled();
  expect(sees(/knows only the basic commands/)).toBe(true);
});
