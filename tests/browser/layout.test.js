// What is in reach, and what lies over what, at the sizes of real phones.
import { setUpDemo } from './demo';
import { HOLD, withFingers } from './fingers';
import { lookAt } from './look';

const openDemo = setUpDemo();

const ROBOT = {
  D2: { ...HOLD, label: 'Forward', order: -9 },
  D4: { ...HOLD, label: 'Reverse', order: -8 },
  D7: { ...HOLD, label: 'Left', order: -7 },
  D8: { ...HOLD, label: 'Right', order: -6 },
  D5: { mode: 'PWM', failSafe: true, label: 'Left speed', order: -5 },
  D6: { mode: 'PWM', failSafe: true, label: 'Right speed', order: -4 },
  D9: { mode: 'SERVO', failSafe: true, label: 'Gripper', order: -3 },
};

// The status bar and home bar of an iPhone of that size.
const SYSTEM_BARS = 47 + 34;
const HOME_BAR_ON_SIDE = 21;
// The navigator's header is this much taller in a browser than on that iPhone.
const HEADER_SURPLUS = 64 - 44;

const isOnTop = (locator) =>
  locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return [0.1, 0.9].every((share) =>
      element.contains(document.elementFromPoint(x + width / 2, y + height * share)),
    );
  });

test('a robot’s four Holds and three sliders fit one 390×844 screen', async () => {
  const { page, boxOf } = await withFingers(openDemo, ROBOT);
  await page.screenshot({ path: 'build/screens/390-robot.png' });
  const { y, height } = await page.getByTestId('tile-D9').boundingBox();
  expect(y + height - HEADER_SURPLUS).toBeLessThan(844 - SYSTEM_BARS);
  expect((await boxOf('Hold Forward, D2')).y).toBeGreaterThan(100);
});

test('the robot fits 844×390 too, under one bar that has All off', async () => {
  const { page, find } = await withFingers(openDemo, ROBOT, { width: 844, height: 390 });
  await page.screenshot({ path: 'build/screens/844-robot.png' });
  const { y, height } = await page.getByTestId('tile-D9').boundingBox();
  expect(y + height).toBeLessThan(390 - HOME_BAR_ON_SIDE);
  expect(await isOnTop(find('button', 'All off'))).toBe(true);
});

test('no tile covers another after the tallest of a row has shrunk', async () => {
  const { page, press } = await withFingers(openDemo, {
    D13: { order: 99 },
    D9: { order: -2 },
    D10: { order: -1 },
    D2: { mode: 'OUTPUT' },
  });
  for (const [pinKey, mode] of [
    ['D9', 'PWM'],
    ['D10', 'Servo'],
    ['D9', 'Output'],
  ]) {
    await press(`Settings for ${pinKey}`);
    await press(mode, 'radio');
    await press('Save');
  }
  await page.getByRole('switch', { name: 'D9' }).waitFor();
  const [upper, lower] = await Promise.all(
    ['D10', 'D3'].map((key) => page.getByTestId(`tile-${key}`).boundingBox()),
  );
  expect(lower.y).toBeGreaterThan(upper.y + upper.height);
});

test('an error just above Save scrolls into view', async () => {
  const { page, press, find } = await withFingers(
    openDemo,
    { A0: { order: -1 } },
    { width: 320, height: 568 },
  );
  await press('Settings for A0');
  const field = find('textbox', 'Reference voltage');
  await field.fill('3V3');
  await field.evaluate((input) => input.scrollIntoView({ block: 'end' }));
  await press('Save');
  await page.waitForTimeout(300);
  await page.screenshot({ path: 'build/screens/320-error-in-view.png' });
  expect(await isOnTop(page.getByText('Enter a number'))).toBe(true);
});

test('a pin of the bottom row that is dragged sideways, with a drift, lands under the finger', async () => {
  const { page, press, touch, find } = await withFingers(
    openDemo,
    {},
    { boardType: 'MEGA', width: 568, height: 320 },
  );
  await press('Edit layout');
  await find('button', 'Move D7').evaluate((handle) => handle.scrollIntoView({ block: 'end' }));
  await page.waitForTimeout(600);
  const finger = await touch('Move D7');
  for (let step = 0; step < 6; step++) await finger.move(31, 0.5);
  await page.waitForTimeout(500);
  await finger.lift();
  await page.waitForFunction(
    () => document.querySelectorAll('[aria-label^="Move "]')[7].ariaLabel === 'Move D7',
  );
  expect(await isOnTop(find('button', 'Move D7'))).toBe(true);
});

test('on a 568×320 phone the state and All off stay as the grid scrolls', async () => {
  const { page, find, touchAt, changes, touch } = await withFingers(openDemo, ROBOT, {
    width: 568,
    height: 320,
  });
  const thumb = await touchAt(284, 150);
  for (let step = 0; step < 8; step++) await thumb.move(0, -10);
  await changes();
  await thumb.lift();
  const seen = [
    find('button', 'Diagnostics'),
    find('button', 'All off'),
    page.getByText('Connected', { exact: true }).last(),
  ];
  expect(await Promise.all(seen.map(isOnTop))).toEqual([true, true, true]);
  await touch('Hold Left, D7');
  expect(await changes()).toEqual(['D7=1']);
});

test('no word breaks at 320 wide, or on half a screen', async () => {
  const pins = {
    D2: { label: 'Temperature sensor', idleWord: 'Disconnected' },
    D3: { label: 'Bewässerungsventil' },
  };
  await lookAt(await withFingers(openDemo, pins), 'long-words', 'Temperature sensor', [
    [320, 568],
    [390, 380],
  ]);
});

test.each([
  [390, 844],
  [568, 320],
])('at %i×%i a toast covers no action, Restore outputs included', async (width, height) => {
  const { page, press, find, see } = await withFingers(
    openDemo,
    {},
    { width, height, areOutputsHalted: true },
  );
  await press('All off');
  await see('All outputs are off.');
  await page.screenshot({ path: `build/screens/${width}-toast.png` });
  const actions = ['Restore outputs', 'See traffic', 'All off', 'Close'].map((name) => find('button', name));
  expect(await Promise.all(actions.map(isOnTop))).toEqual([true, true, true, true]);
});

test('a pin that is dragged to the foot of a long grid scrolls it, and lands there', async () => {
  const { page, press, touch, find } = await withFingers(openDemo, {}, { height: 568 });
  await press('Edit layout');
  await find('button', 'Move D2').hover();
  const finger = await touch('Move D2');
  for (let step = 0; step < 10; step++) await finger.move(0, 27);
  await page.screenshot({ path: 'build/screens/390-dragging.png' });
  await page.waitForFunction(
    () => document.querySelector('[aria-label="Move A5"]').getBoundingClientRect().bottom < 568,
  );
  await page.waitForTimeout(300);
  await finger.lift();
  await page.waitForFunction(
    () => [...document.querySelectorAll('[aria-label^="Move "]')].at(-1).ariaLabel === 'Move D2',
  );
  expect(await page.getByRole('checkbox').count()).toBe(18);
});
