// What the screens say, and leave unsaid, when nothing is wrong.
import { fireEvent } from '@testing-library/react-native';
import { control, onDashboard, sees, TestApp, tile, tileKeys } from '../support/app';
import { add } from '../support/household';

test('a healthy board flashes no "No answer", advice or empty count, also after the background and a reset', async () => {
  const app = new TestApp();
  const board = app.addBoard('fake');
  await app.launch();
  const noise = /No answer|Lock this board\?|not detected|Connection lost|Count|No change/;
  const watch = async (ms) => {
    for (let passed = 0; passed < ms; passed += 100) {
      await app.run(passed && 100);
      expect(sees(noise)).toBe(false);
    }
    await app.settle();
  };
  await add(app);
  await watch(1500);
  await app.moveTo('background');
  await app.run(2000);
  await app.moveTo('active');
  await watch(300);
  await app.run(2000);
  board.reset();
  await app.run(5000);
  expect(sees(noise)).toBe(false);
});

test('a Pulse’s button says Pulse, and a chart claims to be recent only while it is', async () => {
  const { app } = await onDashboard({ build: 'fake', pins: { D7: { mode: 'OUTPUT', behaviour: 'PULSE' } } });
  expect(control('button', /^Pulse D7/)).toHaveTextContent(/Pulse$/);
  await app.see(/^Last \d+ s$/);
  await app.press('Disconnect');
  expect([sees(/^Last \d+ s$/), sees(/^Over \d+ s$/)]).toEqual([false, true]);
});

test('before Save, the form names the off level, a count that goes and set-ups that are replaced', async () => {
  const { app, board } = await onDashboard({ build: 'fake', pins: { D9: { mode: 'PWM', label: 'Fan' } } });
  await app.run(1500);
  board.apply('D2', 1);
  await app.until(() => tile('D2').queryByText('Count 1') !== null);
  await app.press('Settings for D2');
  expect(sees(/Save erases|is driven/)).toBe(false);
  await app.press('Output', 'radio');
  expect(sees(/D2 is driven low\. Most relay boards switch on at low/)).toBe(true);
  await app.press('Active low', 'switch');
  expect(sees(/D2 is driven high/)).toBe(true);
  await app.press('Input', 'radio');
  expect(sees('Save erases the count of 1.')).toBe(true);
  await app.press('Apply to other pins');
  for (const name of ['D3', 'Fan, D9']) await app.press(name, 'checkbox');
  expect(control('checkbox', 'Fan, D9')).toHaveTextContent(/PWM/);
  expect(sees('Save replaces the set-up of Fan.')).toBe(true);
});

test('pins that were put in order stay first after Show all', async () => {
  const pins = Object.fromEntries(['D3', 'D7', 'D11', 'A2'].map((pinKey) => [pinKey, { label: 'In use' }]));
  const { app } = await onDashboard({ build: 'fake', pins });
  await app.press('Edit layout');
  await app.press('Hide unused');
  fireEvent(control('button', 'Move In use, A2'), 'accessibilityAction', {
    nativeEvent: { actionName: 'earlier' },
  });
  await app.press('Show all');
  await app.press('Done');
  expect(tileKeys().slice(0, 6)).toEqual(['D3', 'D7', 'A2', 'D11', 'D13', 'D2']);
});
