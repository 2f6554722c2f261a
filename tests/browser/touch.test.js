import { setUpDemo } from './demo';
import { HOLD, withFingers } from './fingers';

const openDemo = setUpDemo();
const openRobot = (pins) => withFingers(openDemo, pins);

test('several fingers work Holds, switches, a slider and its buttons at once, and All off too', async () => {
  const { touch, changes } = await openRobot();
  const left = await touch('Hold D2');
  const right = await touch('Hold D3');
  expect(await changes()).toEqual(['D2=1', 'D3=1']);
  for (const finger of [await touch('D4'), await touch('D6'), await touch('Increase D5')])
    await finger.lift();
  await right.lift();
  expect((await changes()).sort()).toEqual(['D3=0', 'D4=1', 'D5=1', 'D6=1']);
  const slider = await touch('D5');
  for (let step = 0; step < 7; step++) await slider.move(13, 0);
  expect((await changes()).at(-1)).toBe('D5=255');
  await (await touch('All off')).lift();
  expect((await changes()).sort()).toEqual(['D2=0', 'D4=0', 'D5=0', 'D6=0']);
  await slider.move(-20, 0);
  await left.lift();
  expect(await changes()).toEqual([]);
});

test('a Hold takes a quick tap, ignores wobble, and ends on a cancelled touch or on leaving', async () => {
  const { touch, changes, topOf, find, press } = await openRobot();
  await (await touch('Hold D2')).lift();
  expect(await changes()).toEqual(['D2=1', 'D2=0']);

  const top = await topOf('Hold D2');
  const thumb = await touch('Hold D2');
  expect(await changes()).toEqual(['D2=1']);
  for (let step = 0; step < 6; step++) await thumb.move(2, -10);
  expect([await changes(), await topOf('Hold D2')]).toEqual([[], top]);
  await thumb.cancel();
  expect(await changes()).toEqual(['D2=0']);

  for (const [away, back] of [
    ['Settings for D4', 'Back'],
    ['Edit layout', 'Done'],
  ]) {
    const finger = await touch('Hold D2');
    expect(await changes()).toEqual(['D2=1']);
    await find('button', away).press('Enter');
    expect(await changes()).toEqual(['D2=0']);
    await finger.lift();
    await press(back);
  }
});

test('a second finger leaves a held Hold on, and All off acts under a finger that slides', async () => {
  const { touch, changes } = await openRobot();
  const first = await touch('Hold D2');
  expect(await changes()).toEqual(['D2=1']);
  const second = await touch('Hold D2');
  expect(await changes()).toEqual([]);
  await second.lift();
  expect(await changes()).toEqual([]);
  await first.lift();
  expect(await changes()).toEqual(['D2=0']);

  await (await touch('D4')).lift();
  expect(await changes()).toEqual(['D4=1']);
  await (await touch('All off')).move(0, 20);
  expect(await changes()).toEqual(['D4=0']);
});

test('a mouse and a screen reader each work a switch once, however soon after the other', async () => {
  const { page, find, changes } = await openRobot();
  const clickAsScreenReader = (role, name) => find(role, name).evaluate((element) => element.click());
  await find('switch', 'D4').click();
  await page.waitForFunction('changes.length > 0');
  await clickAsScreenReader('switch', 'D4');
  expect(await changes()).toEqual(['D4=1', 'D4=0']);
  await clickAsScreenReader('button', 'Hold D2');
  await page.waitForFunction('changes.length > 1');
  expect(await changes()).toEqual(['D2=1', 'D2=0']);
});

test('a key holds while it is down, and switches once', async () => {
  const { page, find, changes } = await openRobot();
  await find('button', 'Hold D2').focus();
  for (const key of ['Space', 'Enter']) {
    for (let repeat = 0; repeat < 3; repeat++) await page.keyboard.down(key);
    // Longer than a screen reader's hold.
    await page.waitForTimeout(1000);
    expect(await changes()).toEqual(['D2=1']);
    await page.keyboard.up(key);
    expect(await changes()).toEqual(['D2=0']);
  }
  await find('switch', 'D4').press('Enter');
  expect(await changes()).toEqual(['D4=1']);
});

test.each(['Hold D2', 'D4', 'D5', 'Increase D5', 'Pulse D7 for 0.5 s'])(
  'a thumb that drifts sideways on %s and then scrolls works nothing',
  async (name) => {
    const { touch, changes, topOf } = await openRobot();
    const top = await topOf('D6');
    const thumb = await touch(name);
    // Sent together, as a round trip for each would be a rest on a busy computer.
    await Promise.all([thumb.move(9, 0), thumb.move(0, -20)]);
    for (let step = 0; step < 5; step++) await thumb.move(step * 3, -12);
    expect(await changes()).toEqual([]);
    await thumb.lift();
    expect(await changes()).toEqual([]);
    expect(await topOf('D6')).toBeLessThan(top - 30);
  },
);

test.each([
  ['Hold', HOLD, '[aria-label^=Hold]'],
  ['servo’s track', { mode: 'SERVO' }, '[aria-valuemax="180"]'],
])('a touch that stops a fling on a %s works nothing, and the next one does', async (_, setup, selector) => {
  const everyPin = Array.from({ length: 11 }, (_, index) => [`D${index + 2}`, setup]);
  const { page, touchAt, changes } = await withFingers(openDemo, Object.fromEntries(everyPin), {
    boardType: 'MEGA',
  });
  // Where the fling has got to is chance, so try until the touch lands on a moving button.
  await page.evaluate((css) => {
    addEventListener('scroll', () => (window.scrolledAt = performance.now()), true);
    const note = ({ target }) => {
      window.stoppedOnOne = performance.now() - window.scrolledAt < 100 && !!target.closest(css);
    };
    addEventListener('pointerdown', note, true);
  }, selector);
  for (let attempt = 0; attempt < 24; attempt++) {
    const thumb = await touchAt(195, 500);
    for (let step = 0; step < 4; step++) await thumb.move(0, attempt % 2 ? 25 : -25);
    await thumb.lift();
    await page.waitForTimeout(40);
    const stop = await touchAt(100, 300 + 35 * (attempt % 12));
    const seen = await changes();
    await stop.lift();
    if (await page.evaluate('stoppedOnOne')) {
      expect([...seen, ...(await changes())]).toEqual([]);
      await page.waitForFunction('performance.now() - window.scrolledAt > 700');
      const boxes = await page
        .locator(selector)
        .evaluateAll((all) => all.map((hold) => hold.getBoundingClientRect().toJSON()));
      const { x, y } = boxes.find((box) => box.y > 300 && box.y < 700);
      await (await touchAt(x + 20, y + 20)).lift();
      expect((await changes())[0]).toMatch(/=[1-9]/);
      return;
    }
    await changes();
  }
  throw new Error('No touch landed on one during a fling');
});

test('no curve of a thumb that sets out to scroll moves a servo, and a true drag does', async () => {
  const { touchAt, boxOf, changes, press } = await openRobot({ D3: { mode: 'SERVO' } });
  await press('Increase D3');
  await press('Decrease D3');
  expect((await changes()).at(-1)).toBe('D3=90');
  const touchTrack = async (share) => {
    const { x, y, width } = await boxOf('D3');
    return touchAt(x + width * share, y + 22);
  };
  for (const [share, drift, way] of [
    [0.85, 9, -1],
    [0.85, -20, 1],
    [0.5, 30, -1],
    [0.2, 18, 1],
    [0.8, -34, -1],
  ]) {
    const thumb = await touchTrack(share);
    const steps = [
      [drift / 2, 0],
      [drift / 2, way * 2],
      [0, way * 10],
      [0, way * 20],
    ];
    await Promise.all(steps.map((step) => thumb.move(...step)));
    expect(await changes()).toEqual([]);
    await thumb.lift();
    expect([drift, await changes()]).toEqual([drift, []]);
  }
  const arc = await touchTrack(0.65);
  for (const step of [
    [8, -1],
    [8, -2],
    [8, -3],
    [7, -4],
    [6, -5],
    [0, -20],
    [0, -30],
  ])
    await arc.move(...step);
  await arc.lift();
  expect(await changes()).toEqual([]);
  const thumb = await touchTrack(0.5);
  await thumb.move(20, 1);
  expect(Number((await changes()).at(-1).slice(3))).toBeGreaterThan(105);
  await thumb.lift();
});

test('a held + repeats until the finger lifts, a tap is one step, and a held − ends at 0', async () => {
  const { page, touch, changes } = await openRobot();
  await (await touch('Increase D5')).lift();
  expect(await changes()).toEqual(['D5=1']);
  const finger = await touch('Increase D5');
  await page.waitForFunction('changes.length >= 5');
  await finger.lift();
  const steps = await changes();
  expect(steps).toEqual(steps.map((_, index) => `D5=${index + 2}`));
  expect(await changes()).toEqual([]);
  await touch('Decrease D5');
  await page.waitForFunction('changes.at(-1) === "D5=0"');
});

test('a finger that slides far away ends a repeat, and a Hold', async () => {
  const { page, touch, changes } = await openRobot();
  const finger = await touch('Increase D5');
  await page.waitForFunction('changes.length >= 2');
  await finger.move(0, 50);
  await changes();
  expect(await changes()).toEqual([]);
  await finger.lift();
  await (await touch('Increase D5')).lift();
  expect(await changes()).toHaveLength(1);
  const thumb = await touch('Hold D2');
  await page.waitForFunction('changes.length === 1');
  for (let step = 0; step < 5; step++) await thumb.move(0, 30);
  expect(await changes()).toEqual(['D2=1', 'D2=0']);
});

test('40 points across and 12 down is a drag, in one move or in many', async () => {
  const { touch, changes } = await openRobot();
  for (const [moves, across] of [
    [1, 40],
    [8, -40],
  ]) {
    const thumb = await touch('D5');
    for (let step = 0; step < moves; step++) await thumb.move(across / moves, 12 / moves);
    await thumb.lift();
    expect(Math.sign((await changes()).at(-1).slice(3) - 128)).toBe(Math.sign(across));
  }
});

test('turning the phone ends a drag where it was', async () => {
  const { page, touch, changes } = await openRobot();
  const thumb = await touch('D5');
  for (let step = 0; step < 3; step++) await thumb.move(13, 0);
  expect(await changes()).not.toEqual([]);
  await page.setViewportSize({ width: 844, height: 390 });
  await changes();
  await thumb.move(2, 0);
  await thumb.lift();
  expect(await changes()).toEqual([]);
});

test('turning the phone keeps the top pin of a scrolled grid in view', async () => {
  const { page } = await withFingers(openDemo, {}, { boardType: 'MEGA' });
  const tilesInView = async () => {
    await page.waitForTimeout(1000);
    return page.locator('[data-testid^=tile-D]').evaluateAll((tiles) =>
      tiles
        .filter((tile) => {
          const { top, bottom } = tile.getBoundingClientRect();
          return bottom > 120 && top < window.innerHeight;
        })
        .map((tile) => Number(tile.dataset.testid.slice(6))),
    );
  };
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 1700);
  const first = Math.min(...(await tilesInView()));
  expect(first).toBeGreaterThan(15);
  for (const [width, height] of [
    [844, 390],
    [390, 844],
  ]) {
    await page.setViewportSize({ width, height });
    expect(await tilesInView()).toContain(first);
  }
});
