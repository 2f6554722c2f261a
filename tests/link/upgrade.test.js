// A board that ran release 1.1.0 gets the present sketch.
import { Flash } from '../../rig/chip/flash';
import { linkToSketch, settled } from '../support/link';

const RELAY = { mode: 'OUTPUT', activeLow: true };
const PINS = {
  D2: { pullUp: true, activeLow: true },
  D3: { mode: 'SERVO' },
  D4: { mode: 'OUTPUT', behaviour: 'HOLD' },
  D7: { ...RELAY, behaviour: 'PULSE', pulseMs: 750 },
  D8: { ...RELAY, startUp: 'STAY_OFF' },
  D12: { ...RELAY, startUp: 'LAST' },
};

test('the phone that knew it fills in what its record lacks, even after a new phone has come first', async () => {
  const link = await settled(linkToSketch({ build: 'uno-1.1.0', pins: PINS, remembered: { D13: 1 } }));
  link.tap('D12', 0);
  await link.run(800);
  link.app.disconnect();
  await link.run(200);
  link.chip.flash.bytes.set(new Flash('uno').bytes);
  link.chip.reset();
  link.changes.length = 0;
  const partner = await link.handOver(link.app);
  await link.handOver(partner, link.app);
  expect(link.app.notices.at(-1)).toBe('The board restarted.');
  await link.handOver(link.app, partner);
  expect(Object.fromEntries(partner.pins.map((pin) => [pin.pinKey, pin]))).toMatchObject(PINS);
  expect(['D7', 'D8', 'D12', 'D13'].map(link.drivesOf)).toEqual([
    ['pulledUp', 'high'],
    ['pulledUp', 'high'],
    ['low'],
    ['low', 'high'],
  ]);
});
