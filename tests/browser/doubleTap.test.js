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

test('a double tap on Delete in the menu does not confirm it, and a later tap there does', async () => {
  const { press, boxOf, tap, see, find } = await open();
  await press('Back');
  await press('Options for Robot');
  const inMenu = await boxOf('button', 'Delete');
  await press('Delete');
  const spot = overlapOf(inMenu, await boxOf('button', 'Delete'));
  await press('Cancel');
  await press('Options for Robot');
  await boxOf('button', 'Delete');
  await tap(spot, 2);
  expect([
    await find('heading', 'Delete Robot?').count(),
    await find('button', 'Options for Robot').count(),
  ]).toEqual([1, 1]);
  await tap(spot, 1);
  await see('No boards yet');
});

test('two or three taps on Reconnect end connected, and on Disconnect disconnected', async () => {
  const { boxOf, tap, see } = await open();
  const box = await boxOf('button', 'Disconnect');
  const spot = overlapOf(box, box);
  await tap(spot, 2);
  await see('State: Disconnected');
  await tap(spot, 2);
  await see('State: Connected');
  await tap(spot, 4);
  await see('State: Disconnected');
});

test('a double tap on Save does not switch the tile beneath, and one on a switch works it twice', async () => {
  const outputs = Array.from({ length: 11 }, (_, index) => [`D${index + 2}`, { mode: 'OUTPUT' }]);
  const { page, press, boxOf, tap, changes, see } = await open(Object.fromEntries(outputs));
  const switches = await page
    .getByRole('switch')
    .evaluateAll((all) => all.map((one) => one.getBoundingClientRect().toJSON()));
  await press('Settings for D2');
  const save = await boxOf('button', 'Save');
  const spot = overlapOf(
    save,
    switches.find(({ bottom }) => bottom > save.y + 4),
  );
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
