import { Random } from '../../rig/random';
import { linkToSketch } from '../support/link';
import { sketchTerminal } from '../support/terminal';

describe.each(['uno', 'pro8', 'mega'])('on %s', (build) => {
  test('spikes of up to 200 µs are no edges, and pulses of 2 ms are', async () => {
    const random = new Random(1);
    const board = await sketchTerminal(build);
    await board.ask('V', 'M,D2,I');
    await board.clock.run(20);
    const pulse = async (ms, restMs) => {
      board.apply('D2', 1);
      board.chip.core.after(ms, () => board.apply('D2', 0));
      await board.clock.run(ms + random.between(restMs, restMs + 1));
    };
    for (let us = 5; us <= 200; us += 5) await pulse(us / 1000, 1);
    for (let count = 0; count < 80; count++) await pulse(0.2, 1);
    expect(await board.ask('N,D2')).toEqual(['Y,0,0']);
    for (let count = 0; count < 5; count++) await pulse(2, 50);
    expect((await board.ask('N,D2')).at(-1)).toMatch(/^Y,20,/);
  });
});

test.each(['pro8', 'mega', 'feather'])(
  'the sketch’s own work on %s never keeps it from counting',
  async (build) => {
    const link = linkToSketch({ build, key: '0123456789ABCDEF0A1B' });
    await link.until(() => link.app.views.D2.tally, 10_000);
    link.app.disconnect();
    link.chip.apply('D2', 1);
    await link.run(300);
    link.app.reconnect();
    await link.until(() => link.app.views.D2.tally.count === 1);
    expect(link.app.views.D2.tally.gaps).toBe(0);
  },
);
