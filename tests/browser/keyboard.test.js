import { setUpDemo } from './demo';
import { withFingers } from './fingers';

const openDemo = setUpDemo();

test('Space works a switch once, and a choice, and scrolls nothing', async () => {
  const { page, find, press, changes, topOf } = await withFingers(openDemo);
  const top = await topOf('D4');
  await find('switch', 'D4').press('Space', { delay: 60 });
  expect([await changes(), await topOf('D4')]).toEqual([['D4=1'], top]);
  await press('Settings for D4');
  for (const [role, name] of [
    ['switch', 'Active low'],
    ['radio', 'Input'],
  ]) {
    await find(role, name).press('Space');
    expect(await page.getByRole(role, { name, exact: true, checked: true }).count()).toBe(1);
  }
});

test('the keyboard returns to the button that opened a screen', async () => {
  const { page, find } = await withFingers(openDemo);
  await find('button', 'Settings for D6').focus();
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await find('button', 'Save').press('Enter');
  await find('switch', 'D6').waitFor();
  expect(await page.locator(':focus').getAttribute('aria-label')).toBe('Settings for D6');
});

test('a key shields no spot that a finger touched before it', async () => {
  const { page, find, touch, changes } = await withFingers(openDemo);
  await (await touch('All off')).lift();
  await find('switch', 'D4').press('Enter');
  expect(await changes()).toEqual(['D4=1']);
  const { x, y, width, height } = await find('button', 'All off').boundingBox();
  await find('button', 'Edit layout').press('Enter');
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  expect(await changes()).toEqual(['D4=0']);
});
