// Real touches, as Chromium's own input pipeline delivers them, on the simulated board.
import { savedEntries } from '../../rig/savedBoards';
import { FAKE_MODULE } from '../../src/services/transport/fake/fakeTransport';
import { setUpDemo } from './demo';

const openDemo = setUpDemo();

const HOLD = { mode: 'OUTPUT', behaviour: 'HOLD', failSafe: true };
const PINS = {
  D2: HOLD,
  D3: HOLD,
  D4: { mode: 'OUTPUT' },
  D5: { mode: 'PWM' },
  D6: { mode: 'OUTPUT' },
  D7: { mode: 'OUTPUT', behaviour: 'PULSE' },
};

/** Runs in the page: notes each change of a pin, so that a blip is not missed. */
function recordChanges(pinKeys) {
  window.changes = [];
  for (const pinKey of pinKeys) {
    const pin = window.simulation.board.pins.get(pinKey);
    let { driven } = pin;
    const set = (value) => {
      if (value !== driven) window.changes.push(`${pinKey}=${value}`);
      driven = value;
    };
    Object.defineProperty(pin, 'driven', { get: () => driven, set });
  }
}

async function openRobot(pins = PINS) {
  const saved = savedEntries([{ name: 'Robot', deviceId: FAKE_MODULE.deviceId, pins }]);
  const demo = await openDemo({ saved, hasTouch: true, query: 'panel=off' });
  const { page } = demo;
  await demo.press(/^Robot/);
  await page.getByTestId('tile-D7').getByText('Confirmed', { exact: true }).waitFor();
  await page.waitForTimeout(300);
  await page.evaluate(recordChanges, Object.keys(pins));
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let count = 0;
  const fingers = new Set();

  async function touchAt(x, y) {
    const point = { id: count++, x, y };
    await send('touchStart', [...fingers.add(point)]);
    return {
      move(dx, dy) {
        Object.assign(point, { x: point.x + dx, y: point.y + dy });
        return send('touchMove', [...fingers]);
      },
      lift: () => fingers.delete(point) && send('touchEnd', [point]),
      cancel: () => fingers.delete(point) && send('touchCancel', []),
    };
  }
  const boxOf = (name) => page.getByLabel(name, { exact: true }).boundingBox();
  return {
    ...demo,
    touchAt,
    async touch(name) {
      const { x, y, width, height } = await boxOf(name);
      return touchAt(x + width / 2, y + height / 2);
    },
    topOf: async (name) => (await boxOf(name)).y,
    async changes() {
      await page.waitForTimeout(350);
      return page.evaluate('changes.splice(0)');
    },
  };
}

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

test('a key holds while it is down, and switches once', async () => {
  const { page, find, changes } = await openRobot();
  await find('button', 'Hold D2').focus();
  for (let repeat = 0; repeat < 3; repeat++) await page.keyboard.down('Space');
  expect(await changes()).toEqual(['D2=1']);
  await page.keyboard.up('Space');
  expect(await changes()).toEqual(['D2=0']);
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

test('a touch that stops a fling works nothing, and the next one does', async () => {
  const everyPin = Array.from({ length: 12 }, (_, index) => [`D${index + 2}`, HOLD]);
  const { page, touchAt, changes } = await openRobot(Object.fromEntries(everyPin));
  // Where the fling has got to is chance, so try until the touch lands on a moving button.
  await page.evaluate(() => {
    addEventListener('scroll', () => (window.scrolledAt = performance.now()), true);
    const note = ({ target }) => {
      window.stoppedOnHold =
        performance.now() - window.scrolledAt < 100 && !!target.closest('[aria-label^=Hold]');
    };
    addEventListener('pointerdown', note, true);
  });
  for (let attempt = 0; attempt < 12; attempt++) {
    const thumb = await touchAt(195, 500);
    for (let step = 0; step < 4; step++) await thumb.move(0, attempt % 2 ? 25 : -25);
    await thumb.lift();
    await page.waitForTimeout(40);
    const stop = await touchAt(100, 400 + 35 * attempt);
    const seen = await changes();
    await stop.lift();
    if (await page.evaluate('stoppedOnHold')) {
      expect([...seen, ...(await changes())]).toEqual([]);
      await page.waitForFunction('performance.now() - window.scrolledAt > 700');
      const boxes = await page
        .locator('[aria-label^=Hold]')
        .evaluateAll((all) => all.map((hold) => hold.getBoundingClientRect().toJSON()));
      const { x, y } = boxes.find((box) => box.y > 300 && box.y < 700);
      await touchAt(x + 20, y + 20);
      expect(await changes()).toEqual([expect.stringMatching(/=1$/)]);
      return;
    }
    await changes();
  }
  throw new Error('No touch landed on a Hold during a fling');
});
