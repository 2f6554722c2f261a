import { FaultInjector } from '../../rig/faults';
import { Random } from '../../rig/random';
import { Referee } from '../../rig/referee';

/**
 * Taps and edges at random until the faults are spent, on pins that are one lost byte apart.
 * Resolves to the wrong actuations, the wrong readings and the mismatches that are left.
 */
export async function playFaultBurst(link, { seed, share, count, kinds }) {
  const random = new Random(seed);
  const referee = new Referee(link.board, link.app, link.clock);
  const injector = Object.assign(new FaultInjector(random, share, kinds), { remaining: count });
  link.module.tamper = injector.tamper;
  while (injector.remaining > 0) {
    referee.tap(random.pick(['D3', 'D13']), random.int(0, 1));
    referee.apply(random.pick(['D2', 'D12']), random.int(0, 1));
    await link.run(random.between(40, 160));
  }
  await link.run(2000);
  return [referee.wrongActuations, referee.wrongReadings, referee.mismatches()];
}
