import { sketchTerminal } from '../support/terminal';

async function watching(...pinKeys) {
  const board = await sketchTerminal();
  await board.ask('V', ...pinKeys.map((pinKey) => `M,${pinKey},I`));
  const at = (ms, pinKey, level) => board.clock.wireAfter(ms, () => board.apply(pinKey, level));
  const pushesWithin = async (ms) => {
    await board.clock.run(ms);
    return board.port
      .takeFromBoard(Infinity)
      .split('\n')
      .filter((line) => line.startsWith('D,'));
  };
  /** A heartbeat every 30 ms, each of which grants a push. */
  const beatFor = (ms) => {
    for (let due = 30; due < ms; due += 30)
      board.clock.wireAfter(due, () => board.port.toBoard(board.frame('B')));
  };
  return { at, beatFor, pushesWithin };
}

test('the first edge goes out at once and its bounce is ignored', async () => {
  const { at, pushesWithin } = await watching('D2');
  [1, 0, 1, 0, 1].forEach((level, index) => at(index * 4.5, 'D2', level));
  expect(await pushesWithin(15)).toEqual(['D,D2,1']);
  expect(await pushesWithin(200)).toEqual([]);
});

test('a pulse of 0.5 ms is reported, and the settled level follows', async () => {
  const { at, pushesWithin } = await watching('D2');
  at(1, 'D2', 1);
  at(1.5, 'D2', 0);
  expect(await pushesWithin(100)).toEqual(['D,D2,1', 'D,D2,0']);
});

test('pulses on many pins at once are all latched', async () => {
  const pinKeys = ['D2', 'D3', 'D4', 'D5', 'D6', 'D7', 'D8'];
  const { at, beatFor, pushesWithin } = await watching(...pinKeys);
  beatFor(500);
  for (const pinKey of pinKeys) [1, 0].forEach((level, index) => at(1 + 2 * index, pinKey, level));
  const pushes = await pushesWithin(500);
  for (const pinKey of pinKeys) {
    expect(pushes.filter((line) => line.includes(`${pinKey},`))).toEqual([`D,${pinKey},1`, `D,${pinKey},0`]);
  }
});

test('a chattering pin is slowed, and its settled level still follows', async () => {
  const { at, beatFor, pushesWithin } = await watching('D2');
  beatFor(850);
  for (let step = 1; step <= 55; step++) at(step * 10, 'D2', step % 2);
  await pushesWithin(200);
  const pushes = await pushesWithin(650);
  expect(pushes.length).toBeLessThanOrEqual(5);
  expect(pushes.at(-1)).toBe('D,D2,1');
});

test("a chattering pin leaves credit for a quiet pin's edge", async () => {
  const { at, beatFor, pushesWithin } = await watching('D2', 'D3');
  for (let step = 1; step <= 110; step++) at(step * 10, 'D2', step % 2);
  beatFor(400);
  [1, 0].forEach((level, index) => at(1000 + 2 * index, 'D3', level));
  await pushesWithin(990);
  expect(await pushesWithin(100)).toEqual(['D,D3,1']);
});
