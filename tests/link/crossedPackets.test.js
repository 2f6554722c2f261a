import { FaultInjector } from '../../rig/faults';
import { Random } from '../../rig/random';
import { Referee } from '../../rig/referee';
import { linkToFake, linkToSketch, settled } from '../support/link';

test('packets that cross directions move no wrong pin, raise no error and leave no mismatch', async () => {
  const random = new Random(3);
  const link = await settled(linkToSketch({ build: 'pro8', pins: { D3: { mode: 'OUTPUT' } } }));
  const referee = new Referee(link.board, link.app, link.clock);
  const injector = Object.assign(new FaultInjector(random, 0.3, ['crossed']), { remaining: 100 });
  link.module.tamper = injector.tamper;
  while (injector.remaining > 0) {
    referee.tap(random.pick(['D3', 'D13']), random.int(0, 1));
    referee.apply(random.pick(['D2', 'D12']), random.int(0, 1));
    await link.run(random.between(40, 160));
  }
  await link.run(2000);
  expect([referee.wrongActuations, referee.wrongReadings, referee.mismatches()]).toEqual([[], [], []]);
  expect(link.app.errors).toEqual([]);
});

test("the app's own question, echoed, is no sign that the sketch knows the checks", async () => {
  const link = linkToFake({ isBasic: true });
  link.module.traffic.add(({ packet, direction }) => direction === 'toBoard' && link.module.notify(packet));
  await link.settle();
  expect(link.app.phase.abilities.features.includes('checks')).toBe(false);
});
