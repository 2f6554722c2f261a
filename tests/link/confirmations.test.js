import { restoredValue } from '../../src/model/restart';
import { linkToSketch, settled, writesTo } from '../support/link';

const PWM = { pins: { D9: { mode: 'PWM' } } };

/** Loses only the packets that match, so that the link itself stays up. */
const lose = (link, pattern) => (link.module.tamper = (packet) => (pattern.test(packet) ? [] : [packet]));

test('a switch moves at once, and is remembered only when the board has confirmed it', async () => {
  const link = await settled(linkToSketch());
  link.tap('D13', 1);
  expect(link.app.views.D13).toMatchObject({ value: 1, status: 'pending' });
  expect(link.app.memoryOf('D13')).toMatchObject({ seen: { value: 0 }, asked: { kind: 'more', value: 1 } });
  await link.settle();
  expect(link.chip.drive('D13')).toBe('high');
  expect(link.app.memoryOf('D13')).toMatchObject({ seen: { value: 1 }, asked: null });
});

test('a lost write is retried', async () => {
  const link = await settled(linkToSketch());
  lose(link, /W,/);
  link.tap('D13', 1);
  await link.run(600);
  expect(link.app.views.D13.status).toBe('pending');
  link.block(null);
  await link.settle(500);
  expect(link.chip.drive('D13')).toBe('high');
});

test('a request for on turns unknown at 2 s, is given up, and the board’s report settles the switch', async () => {
  const link = await settled(linkToSketch());
  lose(link, /,D13/);
  link.tap('D13', 1);
  await link.run(1990);
  expect(link.app.views.D13.status).toBe('pending');
  await link.run(20);
  expect(link.app.views.D13.status).toBe('unknown');
  await link.run(100);
  link.block(null);
  await link.settle();
  expect(link.app.views.D13).toMatchObject({ value: 0, status: 'confirmed' });
  expect(link.drivesOf('D13')).toEqual(['low']);
});

test('a request for off is remembered at once, and still retried after 2 s', async () => {
  const link = await settled(linkToSketch({ remembered: { D13: 1 } }));
  lose(link, /W,/);
  link.tap('D13', 0);
  expect(link.app.memoryOf('D13')).toMatchObject({ seen: { value: 1 }, asked: { kind: 'off' } });
  await link.run(2600);
  expect(link.app.views.D13.status).toBe('unknown');
  link.block(null);
  await link.settle();
  expect(link.chip.drive('D13')).toBe('low');
});

test('off reaches a board that can no longer be heard', async () => {
  const link = await settled(linkToSketch({ remembered: { D13: 1 } }));
  link.block('toPhone');
  await link.run(700);
  link.tap('D13', 0);
  await link.run(100);
  expect(link.chip.drive('D13')).toBe('low');
});

test.each([true, false])(
  'a reconnect undoes no unconfirmed off or lower value (restore %s)',
  async (restoreOnConnect) => {
    const link = await settled(linkToSketch({ ...PWM, restoreOnConnect }));
    link.tap('D13', 1);
    link.tap('D9', 200);
    await link.settle();
    link.tap('D13', 0);
    link.tap('D9', 50);
    link.module.dropLink();
    await link.run(100);
    await link.settle();
    expect(link.chip.drive('D13')).toBe('low');
    expect(writesTo('D9', link.sent).at(-1)).toBe('W,D9,50');
  },
);

test.each([
  ['D13', 1, 0],
  ['D9', 255, 100],
])(
  'with restore off, %s is not left at an unconfirmed %i that the user took back to %i',
  async (pinKey, up, down) => {
    const link = await settled(linkToSketch({ ...PWM, restoreOnConnect: false }));
    link.block('toPhone');
    link.tap(pinKey, up);
    await link.until(() => link.chip.drive(pinKey) === 'high');
    link.tap(pinKey, down);
    link.module.dropLink();
    link.block(null);
    await link.run(100);
    await link.settle();
    expect([writesTo(pinKey, link.sent).at(-1), link.app.views[pinKey].value]).toEqual([
      `W,${pinKey},${down}`,
      down,
    ]);
  },
);

test('an unconfirmed on is not replayed after a reconnect', async () => {
  const link = await settled(linkToSketch());
  link.tap('D13', 1);
  link.module.dropLink();
  await link.run(100);
  await link.settle();
  expect(link.drivesOf('D13')).toEqual(['low']);
});

test('an on that a stalled radio delivers late is not obeyed', async () => {
  const link = await settled(linkToSketch());
  link.module.isReachable = false;
  link.tap('D13', 1);
  await link.run(2300);
  link.module.isReachable = true;
  await link.settle();
  expect(link.drivesOf('D13')).toEqual(['low']);
  expect(link.app.views.D13.value).toBe(0);
});

test('a confirmation of an overtaken on neither moves the switch nor is remembered', async () => {
  const link = await settled(linkToSketch());
  const seen = [];
  link.tap('D13', 1);
  link.tap('D13', 0);
  link.app.viewChanges.add(() =>
    seen.push(link.app.views.D13.value, restoredValue(link.app.pins[0], link.app.memoryOf('D13'))),
  );
  await link.until(() => link.chip.drive('D13') === 'high');
  await link.settle();
  expect(new Set(seen)).toEqual(new Set([0]));
  expect(link.chip.drive('D13')).toBe('low');
});

test('slider values are clamped, go out 50 ms apart or more for each pin, and the last is always sent', async () => {
  const link = await settled(linkToSketch({ pins: { D9: { mode: 'PWM' }, D3: { mode: 'SERVO' } } }));
  const sentAt = { D9: [], D3: [] };
  const write = link.app.transport.write.bind(link.app.transport);
  link.app.transport.write = (...lines) => {
    sentAt[/^W,(\w+)/.exec(lines[1])?.[1]]?.push(link.clock.now());
    write(...lines);
  };
  for (let value = -20; value <= 300; value += 2) {
    link.tap('D9', value);
    link.tap('D3', value);
    await link.run(4);
  }
  await link.settle();
  expect(writesTo('D9', link.sent).at(-1)).toBe('W,D9,255');
  expect(writesTo('D3', link.sent).at(-1)).toBe('W,D3,180');
  for (const times of Object.values(sentAt)) {
    expect(times.length).toBeGreaterThan(6);
    expect(Math.min(...times.slice(1).map((time, index) => time - times[index]))).toBeGreaterThanOrEqual(50);
  }
  expect(link.app.errors).toEqual([]);
});

test('a 2 ms pulse stays on the lamp long enough to see', async () => {
  const link = await settled(linkToSketch());
  link.chip.apply('D2', 1);
  await link.run(2);
  link.chip.apply('D2', 0);
  await link.until(() => link.app.views.D2.value === 1, 60);
  await link.run(190);
  expect(link.app.views.D2.value).toBe(1);
  await link.until(() => link.app.views.D2.value === 0, 20);
});

test('a lost push is noticed without waiting for a poll', async () => {
  const link = await settled(linkToSketch({ pollMs: 1e9 }));
  await link.run(1000);
  link.block('toPhone');
  link.chip.apply('D12', 1);
  await link.run(70);
  link.block(null);
  expect(link.app.views.D12.value).toBe(0);
  await link.until(() => link.app.views.D12.value === 1, 1000);
});
