// Three whole jobs, set up through the screens as a new user would.
import { control, onDashboard, sees, TestApp, tile } from '../support/app';
import { pulsesOn } from '../support/terminal';

test('a lamp on an active-low relay, with a door switch', async () => {
  const { app, chip } = await onDashboard();
  const relay = [];
  chip.changes.add(({ pinKey, drive }) => pinKey === 'D7' && relay.push(drive));
  await app.editPin('D7', async () => {
    await app.type('Label', 'Lamp');
    await app.press('Output', 'radio');
    await app.press('Active low', 'switch');
  });
  await app.editPin('D2', async () => {
    await app.press('Pull-up', 'switch');
    await app.press('Active low', 'switch');
  });
  await app.until(() => tile('D2').queryByText('Idle') !== null);
  expect(relay).not.toContain('low');

  await app.press('Lamp, D7', 'switch');
  await app.run(300);
  chip.apply('D2', 0);
  await app.run(100);
  expect(control('img', 'D2: Active, bulb on')).toBeVisible();
  await app.moveTo('background');
  await app.run(1500);
  expect(chip.drive('D7')).toBe('low');
});

test('a two-motor robot with a servo that goes out of range', async () => {
  const { app, board, chip } = await onDashboard();
  for (const motor of ['D5', 'D10']) {
    await app.editPin(motor, async () => {
      await app.press('PWM', 'radio');
      await app.press('Fail-safe', 'switch');
    });
    await app.press(`Increase ${motor}`);
  }
  await app.editPin('D9', () => app.press('Servo', 'radio'));
  await app.press('Increase D9');
  await app.settle();
  const changes = [];
  chip.changes.add((change) => changes.push(change));
  const pulsing = async () => {
    changes.length = 0;
    await app.run(60);
    return ['D5', 'D10', 'D9'].filter((pinKey) => pulsesOn(pinKey, changes).length > 0);
  };
  expect(await pulsing()).toEqual(['D5', 'D10', 'D9']);

  board.module.isReachable = false;
  await app.run(1000);
  expect(await pulsing()).toEqual(['D9']);
  await app.see(/1 of 5/);
  await app.until(() => tile('D5').queryByText('0') !== null, 1000);
  board.module.isReachable = true;
  await app.settle();
  expect(await pulsing()).toEqual(['D9']);
  expect(tile('D9').getByText('91°')).toBeVisible();
});

test('a class with thirty saved boards', async () => {
  const app = new TestApp();
  const board = app.addBoard('uno', { id: 'table-17' });
  const tables = Array.from({ length: 30 }, (_, index) => ({
    name: `Table ${30 - index}`,
    deviceId: `table-${30 - index}`,
  }));
  await app.launch(tables);
  expect(sees('Saved boards: 30')).toBe(true);
  await app.press(/^Table 17,/);
  await app.settle();
  await app.saved();
  app.storage.writes.length = 0;
  await app.press('D13', 'switch');
  await app.settle();
  await app.saved();
  expect([board.chip.drive('D13'), [...new Set(app.storage.writes.flat())]]).toEqual([
    'high',
    ['pin-control/board/board-14'],
  ]);
  await app.restart();
  await app.settle();
  expect(control('button', /^Table 17,.*Connected$/)).toBeVisible();
});
