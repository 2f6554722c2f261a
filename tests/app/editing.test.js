import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { joinSketch } from '../../scripts/lib/sketchSource';
import { control, onDashboard, sees, TestApp, tile, tileKeys } from '../support/app';

const act = (element, actionName) =>
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });

test('a bad value gets a message at its field and keeps what was typed; a decimal comma is taken', async () => {
  const { app, chip } = await onDashboard();
  await app.editPin('A0', async () => {
    await app.type('Label', '👩‍👩‍👧‍👦'.repeat(25));
    await app.type('Reference voltage', ' 3,3 V');
    await app.type('Chart window', '301');
  });
  expect([sees(/24 characters at most/), sees(/enter 10 to 300 samples/)]).toEqual([true, true]);
  expect(screen.getByLabelText('Chart window')).toHaveDisplayValue('301');
  await app.type('Label', 'رطوبة 👩‍👩‍👧‍👦');
  await app.type('Chart window', '٣٠٠');
  await app.press('Save');
  chip.apply('A0', 1023);
  await app.see('3.30 V');
  expect(app.state.pins['board-1'].A0).toMatchObject({ label: 'رطوبة 👩‍👩‍👧‍👦', windowSize: 300 });
});

test('a label never reaches the wire, and saving it sends nothing', async () => {
  const { app, board } = await onDashboard();
  board.takeLines();
  await app.editPin('D13', () => app.type('Label', 'x\nW,D13,1'));
  await app.run(500);
  expect(board.takeLines().filter((line) => /^[MWO],|x W/.test(line))).toEqual([]);
  expect(sees('x W,D13,1')).toBe(true);
});

test('going back asks before typed text is lost', async () => {
  const { app } = await onDashboard({ connects: false });
  await app.press('Settings for D13');
  await app.type('Label', 'Porch');
  await app.press('Back');
  await app.press('Cancel');
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Porch');
  await app.press('Back');
  await app.press('Discard');
  expect(tile('D13').queryByText('Porch')).toBe(null);
});

test('leaving an active-low Output asks first, and the change clears its value and what an Input lacks', async () => {
  const { app, chip } = await onDashboard({
    pins: { D7: { mode: 'OUTPUT', activeLow: true, failSafe: true } },
  });
  await app.editPin('D7', () => app.press('Input', 'radio'));
  await app.run(300);
  expect([sees('This may switch a load on'), chip.drive('D7')]).toEqual([true, 'high']);
  await app.press('Save anyway');
  expect(app.state.pinStates['board-1'].D7).toMatchObject({ seen: { value: null }, asked: null });
  await app.settle();
  expect(chip.drive('D7')).toBe('released');
  expect(app.state.pins['board-1'].D7).toMatchObject({ activeLow: true, failSafe: false });
});

test('Active low saved offline is written at the next connection, even with restore off', async () => {
  const { app, chip } = await onDashboard({ settings: { restoreOnConnect: false } });
  await app.press('Disconnect');
  await app.editPin('D13', () => app.press('Active low', 'switch'));
  await app.press('Save anyway');
  await app.press('Reconnect');
  await app.settle();
  expect(chip.drive('D13')).toBe('high');
  expect(control('switch', 'D13')).not.toBeChecked();
});

test('a screen reader reaches exactly 128', async () => {
  const { app, board } = await onDashboard({ pins: { D9: { mode: 'PWM' } }, values: { D9: 100 } });
  for (let count = 0; count < 2; count++) {
    act(control('adjustable', 'D9'), 'increment');
    await app.settle();
  }
  expect(control('adjustable', 'D9')).toHaveAccessibilityValue({ now: 128 });
  expect(board.takeLines()).toContain('W,D9,128');
});

test('order and hidden pins are remembered, and a hidden pin is neither polled nor pushed', async () => {
  const { app, board, chip } = await onDashboard();
  await app.press('Edit layout');
  act(control('button', 'Move D3'), 'earlier');
  await app.press('Show D4', 'checkbox');
  await app.press('Show A0', 'checkbox');
  await app.restart();
  await app.press(/^Desk lamp/);
  await app.settle();
  expect(tileKeys().slice(0, 4)).toEqual(['D13', 'D3', 'D2', 'D5']);
  board.takeLines();
  chip.apply('D4', 1);
  await app.run(1500);
  const lines = board.takeLines();
  expect(['R,D4', 'R,A0', 'R,A1'].map((line) => lines.includes(line))).toEqual([false, false, true]);
  expect(app.state.connection.views.D4.value).toBe(null);
});

test('a change of board type keeps the shared pins, and asks before it drops any', async () => {
  const app = await new TestApp().launch([
    {
      boardType: 'MEGA',
      autoConnect: false,
      pins: { D9: { label: 'Fan', mode: 'PWM' }, D4: { mode: 'SERVO' } },
      values: { D9: 80, D4: 90, D40: 1 },
    },
  ]);
  await app.press('Options for Board 1');
  await app.press('Edit');
  await app.press('Uno', 'radio');
  await app.press('Save');
  expect(sees(/removed, with their settings: D14, .* and 45 more.*become inputs: D4\./s)).toBe(true);
  expect(app.state.boards['board-1'].boardType).toBe('MEGA');
  await app.press('Change type');
  await app.restart();
  const { pins, pinStates } = app.state;
  expect(Object.keys(pins['board-1'])).toHaveLength(18);
  expect([pins['board-1'].D9.label, pins['board-1'].D4.mode, Object.keys(pinStates['board-1'])]).toEqual([
    'Fan',
    'INPUT',
    ['D9'],
  ]);
});

test('a board is renamed without losing its connection', async () => {
  const { app } = await onDashboard();
  await app.press('Back');
  await app.press('Options for Desk lamp');
  await app.press('Rename');
  await app.type('Name', '  机器人   1 ');
  await app.press('Save');
  expect(control('button', /^机器人 1, Uno.*, Connected$/)).toBeVisible();
  expect(app.rig.phone.connectStarts).toHaveLength(1);
});

test('a new polling interval applies to the running link', async () => {
  const { app, board } = await onDashboard();
  await app.press('Back');
  await app.press('Settings');
  await app.type('Analog polling interval', '5 000 ms');
  await app.run(600);
  board.takeLines();
  await app.run(3000);
  expect([app.state.settings.pollMs, board.takeLines().includes('R,A0')]).toEqual([5000, false]);
});

test('without a configured address, Sketch Help offers the folder to copy and no link', async () => {
  const app = await new TestApp().launch();
  await app.press('Get the sketch');
  await app.press('Copy');
  expect(setStringAsync).toHaveBeenCalledWith('firmware/PinControl');
  expect([sees('Copied.'), sees('Open')]).toEqual([true, false]);
});

test('Sketch Help copies the whole sketch as it is in firmware/', async () => {
  const app = await new TestApp().launch();
  await app.press('Get the sketch');
  await app.press('Copy the sketch');
  expect(setStringAsync).toHaveBeenLastCalledWith(joinSketch());
  expect([sees('Copied.'), sees(/HC-05 and HC-06 cannot work/)]).toEqual([true, true]);
});
