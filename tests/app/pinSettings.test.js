import { screen } from '@testing-library/react-native';
import { BASIC_SKETCH } from '../../src/model/abilities';
import { control, onDashboard, sees, TestApp, tile } from '../support/app';

const FAIL_SAFE = 'Fail-safe';
const pinsOf = (app) => app.state.pins['board-1'];

test('eight active-low relays are set up in 15 taps or fewer, and none is ever low', async () => {
  const { app, chip } = await onDashboard({ pins: { D3: { label: 'Pump' } } });
  const relays = ['D2', 'D3', 'D4', 'D5', 'D6', 'D7', 'D8', 'D9'];
  const low = [];
  chip.changes.add(({ pinKey, drive }) => relays.includes(pinKey) && drive === 'low' && low.push(pinKey));
  const taps = jest.spyOn(app, 'press');
  await app.editPin('D2', async () => {
    await app.type('Label', 'Lamp');
    await app.press('Output', 'radio');
    await app.press('Active low', 'switch');
    await app.press('Apply to other pins');
    for (const relay of relays.slice(1)) await app.press(new RegExp(`${relay}$`), 'checkbox');
  });
  await app.until(() => relays.every((relay) => chip.drive(relay) === 'high'));
  await app.settle();
  expect(taps.mock.calls.length).toBeLessThanOrEqual(15);
  expect([low, chip.drive('D10')]).toEqual([[], 'released']);
  expect(relays.slice(0, 3).map((relay) => pinsOf(app)[relay].label)).toEqual(['Lamp', 'Pump', 'D4']);
});

test('Apply asks once for every load at risk, and copies a Pulse', async () => {
  const relay = { mode: 'OUTPUT', activeLow: true };
  const { app } = await onDashboard({
    connects: false,
    pins: { D4: relay, D7: relay, D5: { mode: 'PWM', failSafe: true } },
  });
  await app.editPin('D13', async () => {
    await app.press('Pulse', 'radio');
    await app.type('Pulse length', '1,2 s');
    await app.press('Apply to other pins');
    for (const other of ['D4', 'D5', 'D7', 'D8']) await app.press(other, 'checkbox');
  });
  expect([sees(/^D4, D7 will leave[^\n]*$/), pinsOf(app).D8.mode]).toEqual([true, 'INPUT']);
  await app.press('Save anyway');
  for (const pinKey of ['D13', 'D4', 'D5', 'D7', 'D8'])
    expect(pinsOf(app)[pinKey]).toMatchObject({
      mode: 'OUTPUT',
      behaviour: 'PULSE',
      pulseMs: 1200,
      activeLow: false,
    });
});

test('Apply leaves out a pin that cannot take the mode, even if it was ticked before', async () => {
  const { app } = await onDashboard({ connects: false });
  await app.editPin('D3', async () => {
    await app.press('Apply to other pins');
    for (const other of ['D4', 'D5']) await app.press(other, 'checkbox');
    await app.press('PWM', 'radio');
    const offered = screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);
    expect(offered).toEqual(['D5', 'D6', 'D9', 'D10', 'D11']);
  });
  expect([pinsOf(app).D4.mode, pinsOf(app).D5.mode]).toEqual(['INPUT', 'PWM']);
});

test('options that both modes have are kept, and dropping a fail-safe asks', async () => {
  const { app } = await onDashboard({
    connects: false,
    pins: { D2: { activeLow: true, pullUp: true }, D3: { mode: 'PWM', failSafe: true } },
  });
  await app.editPin('D2', () => app.press('Output', 'radio'));
  await app.editPin('D3', () => app.press('Servo', 'radio'));
  expect(pinsOf(app).D2).toMatchObject({ mode: 'OUTPUT', activeLow: true, pullUp: false });
  await app.editPin('D3', () => app.press(FAIL_SAFE, 'switch'));
  expect(sees('This drops the fail-safe')).toBe(true);
  await app.press('Cancel');
  expect(pinsOf(app).D3).toMatchObject({ mode: 'SERVO', failSafe: true });
});

test('Active low ticked on an Input outlasts the change to Output, and unticking it asks first', async () => {
  const { app, chip } = await onDashboard({ build: 'pro8' });
  const drives = [];
  chip.changes.add(({ pinKey, drive }) => pinKey === 'D7' && drives.push(drive));
  await app.editPin('D7', async () => {
    await app.press('Active low', 'switch');
    await app.press('Output', 'radio');
  });
  await app.settle();
  await app.editPin('D7', () => app.press('Active low', 'switch'));
  await app.run(300);
  expect([sees('This may switch a load on'), chip.drive('D7'), drives.includes('low')]).toEqual([
    true,
    'high',
    false,
  ]);
});

test('the fail-safe outlasts the change from Output to PWM', async () => {
  const { app } = await onDashboard({ connects: false, pins: { D9: { mode: 'OUTPUT', failSafe: true } } });
  await app.editPin('D9', () => app.press('PWM', 'radio'));
  expect(pinsOf(app).D9).toMatchObject({ mode: 'PWM', failSafe: true });
  await app.press('Settings for D9');
  expect(control('switch', FAIL_SAFE)).toBeChecked();
});

test('the fields warn of the LED on D13 and of AREF', async () => {
  const { app } = await onDashboard({ connects: false, pins: { D13: { mode: 'INPUT' } } });
  const hints = [];
  for (const pinKey of ['D13', 'D12', 'A0']) {
    await app.press(`Settings for ${pinKey}`);
    hints.push([sees(/LED holds D13 low/), sees(/Leave AREF unwired/)]);
    await app.press('Back');
  }
  expect(hints).toEqual([
    [true, false],
    [false, false],
    [false, true],
  ]);
});

test('a bad pulse length is kept with its message, and blocks nothing once hidden', async () => {
  const { app } = await onDashboard({ connects: false });
  await app.editPin('D13', async () => {
    await app.press('Pulse', 'radio');
    await app.type('Pulse length', '500 h');
  });
  expect(sees(/enter 0.05 s to 24 h/)).toBe(true);
  expect(screen.getByLabelText('Pulse length')).toHaveDisplayValue('500 h');
  await app.press('Hold', 'radio');
  expect(control('switch', FAIL_SAFE)).toBeChecked();
  expect(control('switch', FAIL_SAFE)).toBeDisabled();
  await app.press('Save');
  expect(pinsOf(app).D13).toMatchObject({ behaviour: 'HOLD', failSafe: true, pulseMs: 500 });
});

test('a sketch that cannot pulse or count says so', async () => {
  const app = await new TestApp().launch([{ autoConnect: false, abilities: BASIC_SKETCH }]);
  await app.press(/^Board 1/);
  await app.press('Settings for D2');
  expect(screen.getAllByText(/knows only the basic commands/)).toHaveLength(2);
  await app.press('Back');
  await app.press('Settings for D13');
  for (const behaviour of ['Hold', 'Pulse']) {
    expect(control('radio', behaviour)).toBeDisabled();
    expect(control('radio', behaviour)).toHaveTextContent(/knows only the basic commands/);
  }
  expect(control('radio', 'Switch')).toBeEnabled();
});

test('a door opened twice while the phone was away shows both, until the count is reset', async () => {
  const { app, chip } = await onDashboard({ prepare: (_, board) => board.chip.apply('D2', 1) });
  const shows = (text) => app.until(() => tile('D2').queryByText(text) !== null);
  await app.editPin('D2', async () => {
    await app.press('Active low', 'switch');
    await app.type('When active', 'Open');
    await app.type('When idle', 'Closed');
  });
  await app.settle();
  await app.run(1000);
  await app.press('Disconnect');
  await app.run(500);
  for (const level of [0, 1, 0, 1]) {
    chip.apply('D2', level);
    await app.run(500);
  }
  await app.press('Reconnect');
  await shows('Count 2');
  expect(tile('D2').getByText(/^Changed /)).toBeVisible();
  expect(control('img', 'D2: Closed, bulb off')).toBeVisible();
  chip.apply('D2', 0);
  await shows('Count 3');
  expect(control('img', 'D2: Open, bulb on')).toBeVisible();

  chip.reset();
  await shows(/^Count at least \d+$/);
  await app.settle();
  await app.editPin('D2', () => app.press('Reset count'));
  expect(tile('D2').queryByText(/^Count/)).toBe(null);
});
