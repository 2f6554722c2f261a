// Copy set-up and Paste set-up, through the screens and down to the pins.
import { readFileSync } from 'node:fs';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { newKey } from '../../src/model/key';
import { setupIn } from '../../src/services/storage/setupText';
import { onDashboard, sees, TestApp, tile, tileKeys } from '../support/app';
import { choose, profileOf, takePhone } from '../support/household';

const LESSON = readFileSync('tests/support/set-up-1.txt', 'utf8');
const RELAY = { mode: 'OUTPUT', activeLow: true, label: 'Heater', order: -1 };

/** From an empty app. Gives the number of taps. */
async function addByPasting(app) {
  const press = jest.spyOn(app, 'press');
  await app.press('Add board');
  await app.press('Continue');
  await app.see('HMSoft');
  await app.press(/^HMSoft/);
  await app.press('Paste set-up');
  await app.press('Save');
  return press.mock.calls.length;
}

async function pasteInEditBoard(app) {
  await app.press('Back');
  await choose(app, 'Edit');
  await app.press('Paste set-up');
  await app.press('Save');
}

test('a partner reaches the owner’s labelled Dashboard in five taps, and no pin moves', async () => {
  const key = newKey();
  const { app, chip } = await onDashboard({
    build: 'pro8',
    key,
    pins: { D7: RELAY, D4: { mode: 'OUTPUT', behaviour: 'PULSE', label: 'Tür 🚪' }, D2: { visible: false } },
    values: { D7: 0, D13: 1 },
  });
  const layout = tileKeys();
  await app.press('Back');
  await choose(app, 'Edit');
  await app.press('Copy set-up');
  expect(setupIn(await getStringAsync()).key).toBe(null);
  await app.press('Include the key', 'checkbox');
  await app.press('Copy set-up');

  const moves = [];
  chip.changes.add((change) => moves.push(change));
  await takePhone(app);
  expect(await addByPasting(app)).toBe(5);
  await app.settle();
  expect([tileKeys(), moves, app.state.notice]).toEqual([layout, [], null]);
  expect(tile('D7').getByRole('switch', { name: 'Heater, D7' })).toBeChecked();
  expect(tile('D4').getByText('Tür 🚪')).toBeVisible();
  expect(profileOf(app)).toMatchObject({ name: 'Desk lamp', boardType: 'PRO', key, lockSeen: 'locked' });
});

test('a student gets a four-pin lesson onto a new board in five taps', async () => {
  const app = new TestApp();
  const { chip } = app.addBoard('pro8');
  await app.launch();
  await setStringAsync(`Today's lesson:\r\n${LESSON}\r\nBring a red LED.`);
  expect(await addByPasting(app)).toBe(5);
  await app.settle();
  expect([tileKeys(), chip.drive('D7'), chip.drive('D9')]).toEqual([['D7', 'D9', 'D2', 'A0'], 'low', 'low']);
  await app.press('Red LED, D7', 'switch');
  await app.until(() => chip.drive('D7') === 'high');
});

describe.each([
  ['Edit board', pasteInEditBoard],
  ['Add board', (app) => takePhone(app).then(() => addByPasting(app))],
])('a paste in %s that differs from the board', (_, paste) => {
  test.each([
    ['Keep it', ['high', 'high']],
    ['Replace it', ['low', 'high']],
  ])('moves nothing until "%s", and labels the pins either way', async (answer, drives) => {
    const { app, chip } = await onDashboard({ build: 'pro8', pins: { D7: RELAY }, values: { D13: 1 } });
    const moves = [];
    chip.changes.add((change) => moves.push(change));
    await setStringAsync(LESSON);
    await paste(app);
    await app.see('The board has another set-up');
    await app.restart();
    await app.press(/^Lesson 3/);
    await app.see(/differs from the pasted one at D7, D9, D2\./);
    expect(moves).toEqual([]);
    await app.press(answer);
    await app.settle();
    expect(['D7', 'D13'].map((pinKey) => chip.drive(pinKey))).toEqual(drives);
    expect([sees('Red LED'), sees(/dropped|taken over/), moves.length > 0]).toEqual([
      true,
      false,
      answer === 'Replace it',
    ]);
  });
});

test('a set-up for another chip is refused, and changes nothing', async () => {
  const app = await new TestApp().launch([{ boardType: 'MEGA' }], { autoConnect: false });
  const { boards, pins } = app.state;
  await setStringAsync(LESSON);
  await choose(app, 'Edit');
  await app.press('Paste set-up');
  expect(sees(/for another chip: its board type is Uno/)).toBe(true);
  await app.press('Save');
  expect(app.state).toMatchObject({ boards, pins });
});
