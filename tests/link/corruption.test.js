import { flipBit, loseByte } from '../../rig/faults';
import { Random } from '../../rig/random';
import { Referee } from '../../rig/referee';
import { playFaultBurst } from '../support/faultBurst';
import { linkToFake, linkToSketch, settled } from '../support/link';

// D12 and D13 are one lost byte away from D2 and D3.
const pins = { D3: { mode: 'OUTPUT' } };

/** Damages the next text that matches, and counts the matches. */
function damageNext(pattern, damage) {
  const hit = {
    count: 0,
    apply: (text) => text.replace(pattern, (frame) => (hit.count++ === 0 ? damage(frame) : frame)),
  };
  return hit;
}

test('every single-byte loss of a write ends with the right pin driven, and no other', async () => {
  const link = await settled(linkToSketch({ build: 'pro8', pins }));
  const referee = new Referee(link.board, link.app, link.clock);
  for (let at = 0; at < 14; at++) {
    const hit = damageNext(/.{5}\nW,D13,.\n/, (frame) => loseByte(frame, at));
    link.module.tamper = (packet) => [hit.apply(packet)];
    referee.tap('D13', (at + 1) % 2);
    await link.settle(1000);
    expect([hit.count > 1, referee.mismatches()]).toEqual([true, []]);
  }
  expect([referee.wrongActuations, referee.wrongReadings, link.app.errors]).toEqual([[], [], []]);
});

describe.each([
  ['a pushed input', /^\d\w{4}\nD,D12,.\n/m, 14, (link, value) => link.fake.apply('D12', value), 'D12'],
  ['the reply to a read', /^[a-z]\w{4}\nA,A0,.\n/m, 13, (link, value) => link.fake.apply('A0', value), 'A0'],
  ['a confirmation', /^[a-z]\w{4}\nK\n/m, 8, (link, value) => link.tap('D13', value), 'D13'],
])('%s', (_, pattern, length, act, pinKey) => {
  test('shows nothing wrong after any lost byte or changed bit, and comes right', async () => {
    const link = await settled(linkToFake({ pins }));
    const wrong = [];
    link.onShown(
      (view) =>
        view.status === 'confirmed' &&
        view.value !== link.fake.pins.get(view.pinKey).value &&
        wrong.push(view),
    );
    let value = 0;
    for (let at = 0; at < length; at++) {
      for (const bit of [null, 0, 1, 2, 3, 4, 5, 6, 7]) {
        value ^= 1;
        const hit = damageNext(pattern, (frame) =>
          bit === null ? loseByte(frame, at) : flipBit(frame, at, bit),
        );
        link.module.port.tamper = hit.apply;
        act(link, value);
        await link.until(() => link.app.views[pinKey].value === value && link.app.isSettled, 2000);
        expect(hit.count).toBeGreaterThan(0);
        await link.run(300);
      }
    }
    expect(wrong).toEqual([]);
  });
});

test('a burst of every kind of fault moves no wrong pin and leaves no mismatch', async () => {
  const link = await settled(linkToSketch({ pins }));
  const faults = { seed: 11, share: 0.4, count: 150 };
  expect(await playFaultBurst(link, faults)).toEqual([[], [], []]);
});

test('random bytes into the app change no reading, and the next command works', async () => {
  const random = new Random(5);
  const link = await settled(linkToSketch());
  const before = structuredClone(link.app.views);
  const changed = [];
  link.onShown((view) => view.value !== before[view.pinKey].value && changed.push(view));
  for (let count = 0; count < 600; count++) {
    const byte = () =>
      random.chance(0.7) ? random.pick([...'\n\n,,DAKZ0123']) : String.fromCharCode(random.int(0, 255));
    link.module.notify(count % 50 ? Array.from({ length: 20 }, byte).join('') : '\nD,D2,1\nA,A0,5\nZ,1\n');
    await link.run(1);
  }
  await link.settle(2000);
  expect([changed, link.app.views]).toEqual([[], before]);
  link.tap('D13', 1);
  await link.settle();
  expect(link.chip.drive('D13')).toBe('high');
});

test('lost questions cannot switch the checks off', async () => {
  const link = linkToSketch();
  let lost = 0;
  link.module.tamper = (packet) => [packet.includes('\nV\n') && lost++ < 4 ? 'H\n' : packet];
  await link.settle();
  expect([lost, link.app.phase.abilities.features.includes('checks')]).toEqual([5, true]);
});
