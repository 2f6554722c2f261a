// Timed pulses, all off and counts: one suite for the sketch and the fake board.
import { IS_WHOLE } from '../support/runs';
import { fakeTerminal, pulsesOn, sketchTerminal } from '../support/terminal';

/** Schedules levels on a pin, each as [ms from now, level]. */
const play = (board, pinKey, steps) =>
  steps.forEach(([ms, level]) => board.clock.wireAfter(ms, () => board.apply(pinKey, level)));
const bounceTo = (level, from) => [0, 1, 2, 3, 4].map((step) => [from + step, level ^ (step % 2)]);

describe.each([
  ['the compiled sketch', sketchTerminal],
  ['the fake board', fakeTerminal],
])('%s', (_, open) => {
  let board;
  beforeEach(async () => {
    board = await open();
    await board.ask('V', 'M,D7,O', 'M,D2,I', 'O,D2,2');
  });

  test('ends a pulse with no session, and gives no second one for its serial', async () => {
    const [, started, ignored] = await board.ask('O,D7,8', 'P,D7,400,3', 'P,D7,5000,4', 'V', 'X');
    expect(started).toMatch(/^T,D7,3,(400|39\d)$/);
    expect(ignored).toMatch(/^T,D7,3,3\d\d$/);
    expect(await board.type('R,D7\n')).toEqual(['D,D7,0']);
    await board.clock.run(400);
    expect(await board.ask('V', 'P,D7,400,3', 'R,D7')).toEqual(['V,UNO,764', 'T,D7,3,0', 'T,D7,3,0']);
    expect(board.level('D7')).toBe(1);
    await board.ask('P,D7,60000,4');
    expect(board.level('D7')).toBe(0);
  });

  test.each([
    ['W,D7,1', 'D,D7,1'],
    ['W,D7,0', 'D,D7,0'],
    ['Q', 'D,D7,0'],
    ['Q,D7', 'D,D7,0'],
    ['O,D7,8', 'D,D7,1'],
    ['M,D7,I', 'D,D7,0'],
  ])('lets %s end a pulse and clear its serial', async (line, reading) => {
    await board.ask('P,D7,150,1', line);
    await board.clock.run(160);
    expect(await board.ask('R,D7')).toEqual([reading]);
    expect((await board.ask('M,D7,O', 'P,D7,150,1')).at(-1)).toMatch(/^T,D7,1,1\d\d$/);
  });

  test('cuts the pulse of a fail-safe pin short, and keeps its serial', async () => {
    await board.ask('O,D7,4', 'P,D7,5000,1', 'X');
    expect(await board.ask('C', 'P,D7,5000,1')).toEqual(['K', 'T,D7,1,0']);
    expect(board.level('D7')).toBe(0);
  });

  test('refuses what is out of range or on the wrong pin', async () => {
    const ranges = [
      'P,D7,49,1',
      'P,D7,60001,1',
      'P,D7,65636,1',
      'P,D7,50,0',
      'P,D7,50,257',
      'G,0',
      'G,10000',
    ];
    expect(await board.ask(...ranges)).toEqual(ranges.map(() => 'E,value out of range'));
    expect(await board.ask('P,D2,50,1', 'P,A0,50,1')).toEqual(Array(2).fill('E,set mode O first'));
    expect(await board.ask('N,D7', 'N,A2')).toEqual(Array(2).fill('E,set mode I first'));
    expect(await board.ask('Q,A0', 'Q,D2', 'Q,D0')).toEqual(['K', 'K', 'E,pin reserved for serial']);
    expect(board.level('D7')).toBe(null);
  });

  test('answers neither its own replies nor half a command', async () => {
    expect(await board.ask('T,D7,1,50', 'Y,2,0', 'J,5', 'P,D7,50', 'Q,', 'N', 'G')).toEqual([]);
  });

  test('turns one pin off, or all but servos without the fail-safe', async () => {
    await board.ask('O,D7,8', 'M,D8,O', 'W,D8,1', 'M,D9,P', 'W,D9,99');
    await board.ask('M,D3,S', 'O,D3,4', 'W,D3,10', 'M,D5,S', 'W,D5,45');
    expect(await board.ask('Q,D8', 'R,D8', 'R,D9')).toEqual(['K', 'D,D8,0', 'A,D9,99']);
    expect(await board.ask('Q', 'R,D3', 'R,D5')).toEqual(['K', 'U,D3', 'A,D5,45']);
    expect(['D7', 'D8', 'D9', 'D3', 'D2'].map(board.level)).toEqual([1, 0, 0, null, null]);
  });

  test('counts and dates the edges of a muted input with no session', async () => {
    await board.ask('X');
    play(board, 'D2', [...bounceTo(1, 1), ...bounceTo(0, 80), [200, 1], [202, 0], ...bounceTo(1, 300)]);
    await board.clock.run(1600);
    expect(await board.ask('V', 'M,D2,I', 'O,D2,0', 'N,D2')).toEqual(['V,UNO,764', 'K,2', 'K', 'Y,11,1']);
  });

  test('restarts a count with the pull-up, whose own change of level is no edge', async () => {
    play(board, 'D2', [
      [10, 1],
      [40, null],
    ]);
    await board.clock.run(80);
    expect(await board.ask('N,D2', 'O,D2,3', 'N,D2')).toEqual(['Y,4,0', 'K,3', 'Y,1,0']);
  });

  test('tells of chatter, and of the edges since', async () => {
    play(
      board,
      'D2',
      Array.from({ length: 12 }, (_, step) => [10 + 25 * step, 1 - (step % 2)]),
    );
    await board.clock.run(320);
    expect(await board.ask('N,D2')).toEqual(['Y,24,0,0']);
    play(board, 'D2', [[500, 1]]);
    await board.clock.run(550);
    expect(await board.ask('N,D2', 'M,D2,O', 'M,D2,I', 'N,D2')).toEqual(['Y,27,0,1', 'K', 'K', 'Y,1,0']);
  });

  test('keeps the first epoch until a reset', async () => {
    expect(await board.ask('G,9999', 'V', 'G,7')).toEqual(['J,9999', 'V,UNO,764', 'J,9999']);
    board.reset();
    await board.type('');
    expect(await board.ask('V', 'G,7')).toEqual(['V,UNO,765', 'J,7']);
  });
});

test('bouncing presses at 5 a second each count once', async () => {
  const presses = IS_WHOLE ? 1000 : 150;
  // The slowest chip: the cheapest to emulate, and the hardest for the sketch.
  const board = await sketchTerminal('pro8');
  await board.ask('V', 'M,D2,I', 'X');
  for (let press = 0; press < presses; press++) {
    const heldMs = 6 + ((press * 37) % 150);
    play(board, 'D2', [...bounceTo(1, 1), ...bounceTo(0, 1 + heldMs)]);
    await board.clock.run(200);
  }
  expect(await board.ask('C', 'N,D2')).toEqual(['K', `Y,${4 * presses},0`]);
}, 300_000);

test('a Mega counts a 2 ms tap on each of 51 inputs at once, while it times a pulse', async () => {
  const board = await sketchTerminal('mega');
  const inputs = Array.from({ length: 51 }, (_, index) => `D${index + 3}`);
  await board.ask('V', 'M,D2,O', ...inputs.map((pinKey) => `M,${pinKey},I`), 'P,D2,100,1');
  for (const pinKey of inputs)
    play(board, pinKey, [
      [1, 1],
      [3, 0],
    ]);
  await board.clock.run(300);
  const replies = await board.ask(...inputs.map((pinKey) => `N,${pinKey}`));
  expect(replies.filter((reply) => reply.startsWith('Y,4,'))).toHaveLength(inputs.length);
  expect(Math.abs(pulsesOn('D2', board.changes)[0].width - 100_000)).toBeLessThan(2000);
});
