// Real touches, as Chromium's own input pipeline delivers them.
import { savedEntries } from '../../rig/savedBoards';
import { FAKE_MODULE } from '../../src/services/transport/fake/fakeTransport';

export const HOLD = { mode: 'OUTPUT', behaviour: 'HOLD', failSafe: true };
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

/** A Dashboard on the simulated board, with fingers for it. */
export async function withFingers(
  openDemo,
  pins = PINS,
  { boardType = 'UNO', areOutputsHalted = false, ...options } = {},
) {
  const saved = savedEntries([
    { name: 'Robot', boardType, areOutputsHalted, deviceId: FAKE_MODULE.deviceId, pins },
  ]);
  const demo = await openDemo({ saved, hasTouch: true, query: `panel=off&board=${boardType}`, ...options });
  const { page } = demo;
  await demo.press(/^Robot/);
  await demo.see(/^(Confirmed|Not driven)$/);
  await page.waitForTimeout(600);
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
    boxOf,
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
