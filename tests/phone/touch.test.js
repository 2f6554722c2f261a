// Fingers and screen readers as each phone reports them, from the release bundle to the chip's pins.
import { onDashboard, PLATFORMS } from '../support/phone';

const HOLD = { mode: 'OUTPUT', behaviour: 'HOLD', failSafe: true };
const PINS = {
  D2: HOLD,
  D4: HOLD,
  D5: { mode: 'PWM' },
  D7: { mode: 'OUTPUT', behaviour: 'PULSE', pulseMs: 100 },
  D8: { mode: 'OUTPUT' },
};
const UNUSED = 'D3 D6 D9 D10 D11 D12 D13 A0 A1 A2 A3 A4 A5'.split(' ');
const PULSE = 'Pulse D7 for 0.1 s';
const FULL = 0.99;

async function openRobot(os, seed) {
  const hidden = Object.fromEntries(UNUSED.map((pinKey) => [pinKey, { visible: false }]));
  const { app, chip } = await onDashboard(os, { pins: { ...PINS, ...hidden }, ...seed });
  const seen = [];
  const high = new Set();
  chip.changes.add(({ pinKey, drive }) => {
    if (drive === 'high' && high.add(pinKey)) seen.push(`${pinKey} on`);
    else if (high.delete(pinKey)) seen.push(`${pinKey} off`);
  });
  /** What the pins have done since the last call, however briefly. */
  async function changes(ms = 300) {
    await app.run(ms);
    return seen.splice(0);
  }
  return { app, changes };
}

describe.each(PLATFORMS)('on %s', (os) => {
  test('All off does not work the Hold that was touched first', async () => {
    const { app, changes } = await openRobot(os);
    const [left, right] = [app.touch('Hold D2'), app.touch('Hold D4')];
    expect(await changes()).toEqual(['D2 on', 'D4 on']);
    left.lift();
    expect(await changes(500)).toEqual(['D2 off']);
    await app.tap('All off');
    expect(await changes()).toEqual(['D4 off']);
    right.lift();
    expect(await changes()).toEqual([]);
  });

  test.each([
    [PULSE, ['D7 on', 'D7 off']],
    ['D8', ['D8 on']],
  ])('a tap on a slider does not work %s, which was touched first', async (name, itsOwn) => {
    const { app, changes } = await openRobot(os);
    const first = app.touch(name);
    app.touch('Hold D4');
    expect(await changes()).toEqual(['D4 on']);
    first.lift();
    expect(await changes(600)).toEqual(itsOwn);
    await app.tap('D5', FULL);
    expect(await changes()).toEqual(['D5 on']);
  });

  test.each(['first', 'second'])(
    'a Hold follows the first of two fingers on it, when the %s lifts sooner',
    async (sooner) => {
      const { app, changes } = await openRobot(os);
      const first = app.touch('Hold D2');
      expect(await changes()).toEqual(['D2 on']);
      const fingers = { first, second: app.touch('Hold D2', 0.8) };
      const after = { landing: await changes(500) };
      for (const which of sooner === 'first' ? ['first', 'second'] : ['second', 'first']) {
        fingers[which].lift();
        after[which] = await changes();
      }
      expect(after).toEqual({ landing: [], first: ['D2 off'], second: [] });
    },
  );

  test('All off acts as each finger lands, though it slides at once, and not again as it lifts', async () => {
    const { app, changes } = await openRobot(os);
    const switchOn = async () => {
      await app.tap('D8');
      expect(await changes()).toEqual(['D8 on']);
    };
    await switchOn();
    const sliding = app.touch('All off');
    await app.run(30);
    sliding.move(0, 9);
    expect(await changes()).toEqual(['D8 off']);
    const fingers = [sliding];
    for (const across of [0.2, 0.8]) {
      await switchOn();
      fingers.push(app.touch('All off', across));
      expect(await changes()).toEqual(['D8 off']);
    }
    await switchOn();
    for (const finger of fingers) finger.lift();
    expect(await changes()).toEqual([]);
  });

  test('no other button of the Dashboard is worked by a finger elsewhere', async () => {
    const { app } = await openRobot(os, { areOutputsHalted: true });
    for (const name of ['Restore outputs', 'Close', 'Settings for D8', 'Disconnect']) {
      await app.tap('All off');
      await app.see('Close');
      const resting = app.touch(name);
      await app.tap('Decrease D5');
      const thumb = app.touch('Hold D4');
      resting.move(0, 200);
      resting.lift();
      await app.tap('Decrease D5');
      thumb.lift();
      await app.run(200);
      expect(app.words).toContain(name);
    }
    await app.tap('Disconnect');
    await app.see('State: Disconnected');
  });

  test('a touch that the system takes ends a Hold and works no switch', async () => {
    const { app, changes } = await openRobot(os);
    app.touch('D8');
    app.touch('Hold D2');
    expect(await changes()).toEqual(['D2 on']);
    app.touchScreen.cancel();
    expect(await changes()).toEqual(['D2 off']);
  });

  test('a finger that lands just before the app loses the screen starts no Hold', async () => {
    const { app, changes } = await openRobot(os);
    app.touch('Hold D2');
    await app.run(30);
    app.rig.phone.moveTo(os === 'ios' ? 'inactive' : 'background');
    await app.run(500);
    app.rig.phone.moveTo('active');
    expect(await changes(1000)).toEqual([]);
  });

  test('a screen reader’s double tap moves no slider', async () => {
    const { app, changes } = await openRobot(os);
    await app.activate('D5');
    expect(await changes()).toEqual([]);
  });

  test('a screen reader’s Hold starts again after All off, and passes to a finger without a break', async () => {
    const { app, changes } = await openRobot(os);
    for (const name of ['Hold D2', 'All off', 'Hold D2']) {
      await app.activate(name);
      await app.run(200);
    }
    app.touch('Hold D2');
    expect(await changes(1500)).toEqual(['D2 on', 'D2 off', 'D2 on']);
  });

  test('a screen reader works each control once, even straight after a finger', async () => {
    const { app, changes } = await openRobot(os);
    await app.tap('D8');
    expect(await changes(150)).toEqual(['D8 on']);
    await app.activate('D8');
    expect(await changes()).toEqual(['D8 off']);
    await app.activate('Hold D2');
    expect([await changes(900), await changes()]).toEqual([['D2 on'], ['D2 off']]);
    await app.activate('D8');
    expect(await changes()).toEqual(['D8 on']);
    await app.activate('All off');
    expect(await changes()).toEqual(['D8 off']);
    await app.activate('Disconnect');
    await app.see('State: Disconnected');
  });
});
