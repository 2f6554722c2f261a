// Any good command puts off the fail-safe, so none but the off itself may follow a marked pin's lost off.
import { linkToFake, settled } from '../support/link';

const pins = {
  D4: { mode: 'OUTPUT', behaviour: 'HOLD' },
  D5: { mode: 'OUTPUT', behaviour: 'HOLD' },
  D9: { mode: 'PWM' },
};
const driven = (link, pinKey) => link.fake.pins.get(pinKey).driven;

async function holding() {
  const link = await settled(linkToFake({ pins, pollMs: 100, remembered: { D13: 1 } }));
  link.tap('D4', 1);
  await link.settle();
  return link;
}

const STOPS = { 'its release': (link) => link.tap('D4', 0), 'All off': (link) => link.app.allOff() };

test.each([
  ['its release', 'arrive'],
  ['its release', 'are lost'],
  ['All off', 'arrive'],
])('a Hold is off within 1 s of %s, though its every off is lost and replies %s', async (stop, replies) => {
  const link = await holding();
  link.module.tamper = (packet, direction) =>
    (direction === 'toBoard' ? /W,D4,0|Q/.test(packet) : replies === 'are lost') ? [] : [packet];
  STOPS[stop](link);
  for (let turn = 1; turn <= 9; turn++) {
    await link.run(100);
    link.tap('D9', turn);
    link.tap('D13', 0);
    link.tap('D5', 1);
  }
  await link.run(100);
  expect(driven(link, 'D4')).toBe(0);
});

test('two Holds whose offs are lost each get theirs again, with no reply to go by', async () => {
  const link = await holding();
  link.tap('D5', 1);
  await link.settle();
  link.block('toBoard');
  ['D4', 'D5'].forEach((pinKey) => link.tap(pinKey, 0));
  await link.run(50);
  link.block('toPhone');
  await link.run(250);
  expect([driven(link, 'D4'), driven(link, 'D5')]).toEqual([0, 0]);
});

test('a Hold whose on lost only its reply is not taken for off', async () => {
  const link = await holding();
  link.block('toPhone');
  link.tap('D5', 1);
  await link.run(50);
  link.module.tamper = (packet) => (/W,D5,0|Q/.test(packet) ? [] : [packet]);
  link.app.allOff();
  link.tap('D9', 9);
  await link.run(1000);
  expect(driven(link, 'D5')).toBe(0);
});

test('another pin’s off is not held up for good by one that is always lost', async () => {
  const link = await holding();
  link.module.tamper = (packet) => (packet.includes('W,D4,0') ? [] : [packet]);
  link.tap('D4', 0);
  await link.run(200);
  link.tap('D13', 0);
  await link.run(1800);
  expect([driven(link, 'D4'), driven(link, 'D13')]).toEqual([0, 0]);
});
