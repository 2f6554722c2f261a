// More to send than the radio carries, from fingers or from stalls.
import { linkToFake, settled } from '../support/link';

const HOLD = { mode: 'OUTPUT', behaviour: 'HOLD' };
const pins = { D4: HOLD, D5: HOLD, D7: { mode: 'OUTPUT', behaviour: 'PULSE', pulseMs: 100 } };

/** When the pin went on, each time. */
function startsOf({ fake, clock }, pinKey) {
  const starts = [];
  let wasOn = false;
  fake.changes.add(() => {
    const isOn = fake.pins.get(pinKey).driven === 1;
    if (isOn && !wasOn) starts.push(clock.now());
    wasOn = isOn;
  });
  return starts;
}

test('two Holds tapped at 5 Hz starve neither a Pulse nor an analog pin', async () => {
  const link = await settled(linkToFake({ pins, module: { intervalMs: 48.75, packetsPerEvent: 1 } }), 10_000);
  const [pulses, holds] = [startsOf(link, 'D7'), startsOf(link, 'D5')];
  const shown = [];
  for (let tick = 0; tick < 90; tick++) {
    ['D4', 'D5'].forEach((pinKey) => link.tap(pinKey, 1 - (tick % 2)));
    if (tick % 15 === 0) link.tap('D7', 1);
    if (tick % 30 === 0) link.fake.apply('A0', tick);
    await link.run(100);
    if (tick % 30 === 29) shown.push(link.app.views.A0.value);
  }
  expect([pulses.length, shown]).toEqual([6, [0, 30, 60]]);
  expect(holds.length).toBeGreaterThan(10);
});

describe.each([0, 10, 20, 50, 80])(
  'through stalls of 750 ms with one packet between them, %i ms into the first',
  (intoMs) => {
    async function trickling(prepare = () => {}) {
      const link = await settled(linkToFake({ pins, pollMs: 100, module: { packetsPerEvent: 1 } }));
      prepare(link);
      await link.run(1000);
      for (let stall = 0; stall < 8; stall++)
        link.clock.radioAfter(780 * stall, () => link.module.stall(750));
      await link.run(intoMs);
      return link;
    }

    test('an expired Pulse is not given', async () => {
      const link = await trickling();
      const [pulses, tappedAt] = [startsOf(link, 'D7'), link.clock.now()];
      link.tap('D7', 1);
      await link.run(8000);
      expect(pulses.filter((at) => at > tappedAt + 2000)).toEqual([]);
    });

    test('a Hold is off within 3 s of its release', async () => {
      const link = await trickling(({ tap }) => tap('D4', 1));
      link.tap('D4', 0);
      await link.until(() => link.fake.pins.get('D4').driven === 0, 3000);
    });
  },
);
