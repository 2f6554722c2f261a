// The specification's twelve checks, from the screens to the pins of the compiled sketch.
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { control, onDashboard, sees, TestApp, tile, tileKeys } from '../support/app';
import { pulsesOn } from '../support/terminal';

test('1. Empty start: Boards shows "No boards yet" and an Add board button', async () => {
  await new TestApp().launch();
  expect(screen.getByText('No boards yet')).toBeVisible();
  expect(control('button', 'Add board')).toBeEnabled();
});

test('2. Permission denied: Scan shows the explanation and Open settings', async () => {
  const app = new TestApp();
  app.rig.phone.setState('Unauthorized');
  await app.launch();
  await app.press('Add board');
  await app.press('Continue');
  await app.see('Bluetooth permission denied');
  expect(sees(/needs Bluetooth to find/)).toBe(true);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await app.press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('3. Add a board: the Dashboard shows D2-D13 and A0-A5, and reaches CONNECTED', async () => {
  const app = new TestApp();
  app.addBoard();
  await app.launch();
  await app.press('Add board');
  await app.press('Continue');
  await app.see('HMSoft');
  await app.press(/^HMSoft/);
  await app.press('Uno', 'radio');
  await app.type('Name', 'Desk lamp');
  await app.press('Save');
  await app.see('State: Connected');
  expect(sees('Desk lamp')).toBe(true);
  expect(tileKeys().join(' ')).toBe('D13 D2 D3 D4 D5 D6 D7 D8 D9 D10 D11 D12 A0 A1 A2 A3 A4 A5');
});

test('4. Toggle an output: the board receives W,D13,1 and its LED lights', async () => {
  const { app, board, chip } = await onDashboard();
  expect(chip.drive('D13')).toBe('low');
  await app.press('D13', 'switch');
  expect(control('switch', 'D13')).toBeChecked();
  expect(tile('D13').getByText('Pending')).toBeVisible();
  await app.settle();
  expect(board.takeLines()).toContain('W,D13,1');
  expect(chip.drive('D13')).toBe('high');
  expect(tile('D13').getByText('Confirmed')).toBeVisible();
});

test('5. Set a PWM value: the last write is W,D9,128', async () => {
  const { app, board, chip } = await onDashboard();
  await app.editPin('D9', () => app.press('PWM', 'radio'));
  await app.settle();
  fireEvent(control('adjustable', 'D9'), 'layout', { nativeEvent: { layout: { width: 275 } } });
  await app.run(0);
  const finger = await app.touch('D9', 10);
  for (const x of [20, 50, 90, 138]) await finger.moveTo(x);
  await finger.lift(138);
  await app.settle();
  expect(board.takeLines().findLast((line) => line.startsWith('W,'))).toBe('W,D9,128');
  expect(tile('D9').getByText('128')).toBeVisible();
  const changes = [];
  chip.changes.add((change) => changes.push(change));
  await app.run(10);
  expect(pulsesOn('D9', changes)[0].width / 2000).toBeCloseTo(128 / 255, 2);
});

test('6. Mode limits: D4 on an Uno offers only Output and Input', async () => {
  const { app } = await onDashboard({ connects: false });
  await app.press('Settings for D4');
  expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Output',
    'Input',
  ]);
});

test('7. Analog display: a gauge reads 512 and 2.50 V', async () => {
  const { app, chip } = await onDashboard();
  await app.editPin('A0', () => app.press('Gauge', 'radio'));
  chip.apply('A0', 512);
  await app.see('512');
  expect(control('img', 'A0 gauge: 512, 2.50 V')).toBeVisible();
  expect(tile('A0').getByText('2.50 V')).toBeVisible();
});

test('8. Rename a label: it is still there after a restart', async () => {
  const { app } = await onDashboard();
  await app.editPin('D13', () => app.type('Label', 'Porch'));
  await app.restart();
  await app.press(/^Desk lamp/);
  expect(tile('D13').getByText('Porch')).toBeVisible();
});

test('9. Restore states: after a power cycle the board receives M,D9,P and then W,D9,200', async () => {
  const { app, board } = await onDashboard({ pins: { D9: { mode: 'PWM' } }, values: { D9: 199 } });
  await app.press('Increase D9');
  await app.settle();
  board.powerOff();
  await app.run(500);
  board.powerOn();
  board.takeLines();
  await app.see(/1 of 5/);
  await app.settle();
  expect(board.takeLines().filter((line) => /^[MW],D9/.test(line))).toEqual(['M,D9,P', 'W,D9,200']);
});

test('10. Missing sketch: after 3 s the state is ERROR with "Sketch not detected"', async () => {
  const { app, chip } = await onDashboard({ connects: false });
  chip.powerOff();
  await app.see('State: Handshaking');
  await app.run(2800);
  expect(sees('Sketch not detected')).toBe(false);
  await app.run(200);
  expect([sees('State: Error'), sees('Sketch not detected')]).toEqual([true, true]);
});

test('11. Connection drop: after 5 retries the Dashboard is greyed out, shows the last values and offers Reconnect', async () => {
  const { app, board, chip } = await onDashboard({ values: { D13: 1 } });
  chip.apply('A0', 700);
  await app.see('700');
  board.powerOff();
  await app.see('Retry 1 of 5 soon');
  expect(control('switch', 'D13')).toBeDisabled();
  for (const retry of [1, 2, 3, 4, 5]) await app.see(`Retry ${retry} of 5`, 20_000);
  await app.run(11_000);
  expect([sees('State: Disconnected'), sees(/etry/)]).toEqual([true, false]);
  expect(control('switch', 'D13')).toBeDisabled();
  expect(control('switch', 'D13')).toBeChecked();
  expect(tile('A0').getByText('700')).toBeVisible();
  expect(tile('A0').getByText(/ago$/)).toBeVisible();

  board.powerOn();
  await app.press('Reconnect');
  await app.settle();
  expect(chip.drive('D13')).toBe('high');
});

test('12. Delete a board: it disappears and its pins are removed from storage', async () => {
  const { app, board } = await onDashboard({ pins: { D13: { label: 'Porch' } } });
  await app.press('Back');
  fireEvent(control('button', /^Desk lamp/), 'longPress');
  await app.press('Delete');
  expect(sees('Delete Desk lamp?')).toBe(true);
  await app.press('Delete');
  await app.run(6000);
  await app.saved();
  expect(sees('No boards yet')).toBe(true);
  expect(app.storage.text).not.toMatch(/Porch|Desk lamp|board-1/);
  expect([board.module.isConnected, app.rig.clock.appTimerCount]).toEqual([false, 0]);
});
