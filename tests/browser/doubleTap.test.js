import { setUpDemo } from './demo';
import { withFingers } from './fingers';

const openDemo = setUpDemo();

/** The middle of what the two boxes share. */
function overlapOf(one, other) {
  const middle = (from, size) => {
    const [start, end] = [
      Math.max(one[from], other[from]),
      Math.min(one[from] + one[size], other[from] + other[size]),
    ];
    expect(end - start).toBeGreaterThan(4);
    return (start + end) / 2;
  };
  return [middle('x', 'width'), middle('y', 'height')];
}

async function open(pins) {
  const demo = await withFingers(openDemo, pins);
  const { page, touchAt, find } = demo;
  return {
    ...demo,
    async boxOf(role, name) {
      await page.waitForTimeout(600);
      return find(role, name).boundingBox();
    },
    async tap(spot, count) {
      for (let tap = 0; tap < count; tap++) {
        await (await touchAt(spot[0] + tap, spot[1] + tap)).lift();
        await page.waitForTimeout(100);
      }
      await page.waitForTimeout(700);
    },
  };
}

async function openOutputs() {
  const outputs = Array.from({ length: 11 }, (_, index) => [`D${index + 2}`, { mode: 'OUTPUT' }]);
  const demo = await open(Object.fromEntries(outputs));
  const switches = await demo.page
    .getByRole('switch')
    .evaluateAll((all) => all.map((one) => one.getBoundingClientRect().toJSON()));
  const switchUnder = (box) =>
    overlapOf(
      box,
      switches.find(({ bottom, right }) => bottom > box.y + 4 && right > box.x + 4),
    );
  return { ...demo, switchUnder };
}

test.each([320, 390, 568])(
  'at %i points, no answer that deletes appears where the menu’s Delete was',
  async (width) => {
    const { page, press, boxOf } = await open();
    await page.setViewportSize({ width, height: width < 500 ? 700 : 320 });
    await press('Back');
    await press('Options for Robot');
    const inMenu = await boxOf('button', 'Delete');
    await press('Delete');
    for (const answer of ['Delete and clear', 'Delete'])
      expect((await boxOf('button', answer)).x).toBeGreaterThan(inMenu.x + inMenu.width);
  },
);

test('a double tap beside a dialog closes it, and does not work the button beneath', async () => {
  const { press, boxOf, tap, find } = await open();
  await press('Back');
  const beneath = await boxOf('button', 'Add board');
  await press('Options for Robot');
  await boxOf('button', 'Rename');
  await tap(overlapOf(beneath, beneath), 2);
  expect([await find('button', 'Rename').count(), await find('button', 'Add board').count()]).toEqual([0, 1]);
});

test('a double tap on Reconnect ends connected, and on Disconnect disconnected', async () => {
  const { boxOf, tap, see } = await open();
  const box = await boxOf('button', 'Disconnect');
  const spot = overlapOf(box, box);
  await tap(spot, 2);
  await see('State: Disconnected');
  await tap(spot, 2);
  await see('State: Connected');
});

test('a double tap in the header goes one screen back, or one on', async () => {
  const { page, press, boxOf, tap } = await open();
  await press('Settings for D4');
  for (const [action, title] of [
    ['Back', 'Dashboard'],
    ['Edit layout', 'Edit layout'],
    ['Done', 'Dashboard'],
  ]) {
    const box = await boxOf('button', action);
    await tap(overlapOf(box, box), 2);
    expect(await page.getByRole('heading', { level: 1 }).textContent()).toBe(title);
  }
});

test('a double tap on Save does not switch the tile beneath, and one on a switch works it twice', async () => {
  const { press, boxOf, tap, changes, see, switchUnder } = await openOutputs();
  await press('Settings for D2');
  const spot = switchUnder(await boxOf('button', 'Save'));
  await tap(spot, 2);
  await see('State: Connected');
  expect(await changes()).toEqual([]);
  await tap(spot, 2);
  expect(await changes()).toEqual([expect.stringMatching(/=1$/), expect.stringMatching(/=0$/)]);
});

test('a double tap on an eye hides one pin, though the next takes its place', async () => {
  const { press, boxOf, tap, see } = await open();
  await press('Edit layout');
  const eye = await boxOf('checkbox', 'Show D2');
  await tap(overlapOf(eye, eye), 2);
  await see('Shown: 17');
});

test('tapping on does not keep the cover up', async () => {
  const { press, boxOf, tap, page } = await open();
  await press('Edit layout');
  const eye = await boxOf('checkbox', 'Show D2');
  await tap(overlapOf(eye, eye), 12);
  expect(await page.getByRole('checkbox', { checked: false }).count()).toBeGreaterThan(1);
});

test('the lift of a long press leaves the menu open, which then holds the keyboard until Escape', async () => {
  const { page, press, boxOf, touchAt, find } = await open();
  await press('Back');
  const row = await boxOf('button', /^Robot/);
  const finger = await touchAt(...overlapOf(row, row));
  await find('button', 'Rename').waitFor();
  await page.waitForTimeout(600);
  await finger.lift();
  await page.waitForTimeout(600);
  const inDialog = [];
  for (let count = 0; count < 7; count++) {
    await page.keyboard.press('Tab');
    inDialog.push(
      await page.evaluate(
        'document.activeElement === document.body || !!document.activeElement.closest("[role=dialog]")',
      ),
    );
  }
  expect([await find('button', 'Rename').count(), inDialog.every(Boolean)]).toEqual([1, true]);
  await page.keyboard.press('Escape');
  await find('button', 'Rename').waitFor({ state: 'detached' });
});

test('a tap meant for a toast that has just left by itself switches nothing', async () => {
  const { page, press, boxOf, tap, changes, switchUnder } = await openOutputs();
  await press('All off');
  const spot = switchUnder(await boxOf('button', 'Close'));
  await page.waitForFunction(() => !document.querySelector('[aria-label=Close]'));
  await page.waitForTimeout(100);
  await tap(spot, 1);
  expect(await changes()).toEqual([]);
  await tap(spot, 1);
  expect(await changes()).toEqual([expect.stringMatching(/=1$/)]);
});
