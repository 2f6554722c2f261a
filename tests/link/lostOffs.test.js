// A heartbeat puts off the fail-safe, so a fail-safe pin's unconfirmed off goes again in its place.
import { FaultInjector } from '../../rig/faults';
import { Random } from '../../rig/random';
import { afterALoss, linkToFake, linkToSketch, settled, writesTo } from '../support/link';

const pins = {
  D4: { mode: 'OUTPUT', behaviour: 'HOLD' },
  D5: { mode: 'OUTPUT', behaviour: 'HOLD' },
};
const driven = (link, ...pinKeys) => pinKeys.map((pinKey) => link.fake.pins.get(pinKey).driven);

/** Both Holds are down, and D13, which has no fail-safe, is on. */
async function holding(linkTo = linkToFake) {
  const link = await settled(linkTo({ pins, pollMs: 100, remembered: { D13: 1 } }));
  ['D4', 'D5'].forEach((pinKey) => link.tap(pinKey, 1));
  await link.settle();
  return link;
}

test.each([
  ['their release', (link) => ['D4', 'D5'].forEach((pinKey) => link.tap(pinKey, 0)), [0, 0, 1]],
  ['All off', (link) => link.app.allOff(), [0, 0, 0]],
])('Holds stop though %s is lost, with no reply to go by', async (_, stop, expected) => {
  const link = await holding();
  link.block('toBoard');
  stop(link);
  await link.run(60);
  link.block('toPhone');
  await link.run(450);
  expect(driven(link, 'D4', 'D5', 'D13')).toEqual(expected);
});

test('a Hold whose on lost only its reply is not taken for off', async () => {
  const link = await settled(linkToFake({ pins }));
  link.block('toPhone');
  link.tap('D4', 1);
  await link.until(() => driven(link, 'D4')[0] === 1);
  link.module.tamper = () => [];
  link.tap('D4', 0);
  await link.run(50);
  link.block('toPhone');
  await link.run(450);
  expect(driven(link, 'D4')).toEqual([0]);
});

test('an off goes again sooner only on a radio that loses packets, and only a few times', async () => {
  async function offsInStall(prepare) {
    const link = await settled(linkToFake({ pins, pollMs: 5000 }));
    await link.run(1500);
    link.tap('D4', 1);
    await prepare(link);
    link.module.stall(2000);
    const offs = [];
    link.module.sent.add((packet) => packet.includes('W,D4,0') && offs.push(link.clock.now()));
    link.tap('D4', 0);
    await link.run(1500);
    return { firstGapMs: Math.round(offs[1] - offs[0]), count: offs.length };
  }
  const [late, lossy] = [await offsInStall((link) => link.run(560)), await offsInStall(afterALoss)];
  expect([late.firstGapMs, lossy.firstGapMs]).toEqual([150, 90]);
  expect(lossy.count).toBeLessThanOrEqual(10);
});

test('each of 200 releases stops its Hold within 1 s, while a third of the packets are damaged', async () => {
  const link = await holding();
  const injector = Object.assign(new FaultInjector(new Random(4), 0.35), { remaining: Infinity });
  for (let release = 0; release < 200; release++) {
    link.module.tamper = injector.tamper;
    await link.run(200);
    link.tap('D4', 0);
    await link.until(() => driven(link, 'D4')[0] === 0, 1000);
    link.block(null);
    await link.settle();
    link.tap('D4', 1);
    await link.until(() => driven(link, 'D4')[0] === 1);
  }
});

describe.each([
  ['a good radio', (link) => link],
  ['a radio that has just lost a packet', afterALoss],
])('on %s, the repeats', (_, prepare) => {
  test('hold up no other off, and keep a Hold that is still down running', async () => {
    const link = await prepare(await holding());
    link.block('toPhone');
    link.tap('D4', 0);
    await link.run(500);
    link.tap('D13', 0);
    await link.run(75);
    expect(driven(link, 'D13')).toEqual([0]);
    link.block(null);
    await link.run(1500);
    expect(driven(link, 'D4', 'D5')).toEqual([0, 1]);
  });

  test('overflow no buffer in a stall, and leave room for All off before a Disconnect', async () => {
    const link = await prepare(await holding(linkToSketch));
    link.module.stall(700);
    link.tap('D4', 0);
    await link.run(470);
    link.app.allOff();
    await link.run(200);
    link.app.disconnect();
    await link.run(400);
    expect(writesTo('D4', link.sent).length).toBeGreaterThan(3);
    expect([link.chip.drive('D13'), link.board.port.lostBytes]).toEqual(['low', 0]);
  });
});
