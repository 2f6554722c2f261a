import { playFaultBurst } from '../support/faultBurst';
import { linkToFake, linkToSketch, settled } from '../support/link';

test('packets that cross directions move no wrong pin, raise no error and leave no mismatch', async () => {
  const link = await settled(linkToSketch({ build: 'pro8', pins: { D3: { mode: 'OUTPUT' } } }));
  const faults = { seed: 3, share: 0.3, count: 100, kinds: ['crossed'] };
  expect(await playFaultBurst(link, faults)).toEqual([[], [], []]);
  expect(link.app.errors).toEqual([]);
});

test("the app's own question, echoed, is no sign that the sketch knows the checks", async () => {
  const link = linkToFake({ isBasic: true });
  link.module.traffic.add(({ packet, direction }) => direction === 'toBoard' && link.module.notify(packet));
  await link.settle();
  expect(link.app.phase.abilities.features.includes('checks')).toBe(false);
});
