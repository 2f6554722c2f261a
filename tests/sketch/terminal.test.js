import { flipBit, loseByte } from '../../rig/faults';
import { Random } from '../../rig/random';
import { catalogueOf } from '../../src/model/boards';
import { sketchTerminal } from '../support/terminal';

test('the sketch drives nothing and pulls nothing up at boot', async () => {
  const board = await sketchTerminal();
  await board.clock.run(200);
  expect(board.changes).toEqual([]);
});

test('the first write sets the level before the direction', async () => {
  const board = await sketchTerminal();
  await board.type('M,D7,O\nW,D7,1\nM,D7,I\n');
  expect(board.changes.map(({ drive }) => drive)).toEqual(['pulledUp', 'high', 'pulledUp', 'released']);
});

test('module chatter gets no error, with or without a line end', async () => {
  const board = await sketchTerminal();
  expect(
    await board.type('+CONNECTED\r\nOK+CONN:001122334455\r\nDISCONNECTED\r\nW,D1OK+LOSTOK+CONNH\n'),
  ).toEqual(['OK,UNO']);
});

test('a half-received line is dropped after two seconds', async () => {
  const board = await sketchTerminal('pro8');
  await board.type('M,D13,O\nW,D13,1');
  await board.clock.run(2050);
  expect(await board.type('\nH\n')).toEqual(['OK,PRO']);
  expect(board.level('D13')).toBe(null);
});

test('a pasted read of a whole Mega is answered in full, and a write behind it is not lost', async () => {
  const board = await sketchTerminal('mega');
  const pinKeys = catalogueOf('MEGA').map(({ pinKey }) => pinKey);
  const replies = await board.type(`${pinKeys.map((pinKey) => `R,${pinKey}\n`).join('')}M,D13,O\nW,D13,1\n`);
  expect(replies.map((reply) => reply.split(',')[1])).toEqual(pinKeys);
  expect(board.level('D13')).toBe(1);
});

test.each([1, 2, 3])('random bytes move no pin, and the next command works (seed %i)', async (seed) => {
  const random = new Random(seed);
  const board = await sketchTerminal('uno-57600');
  await board.type('M,D13,O\nW,D13,0\n');
  board.changes.length = 0;
  const byte = () =>
    random.chance(0.5) ? random.pick([...'\n\n,,,MWRD0123 ']) : String.fromCharCode(random.int(0, 255));
  const replies = await board.type(`${Array.from({ length: 4000 }, byte).join('')}\n`);
  expect(board.changes).toEqual([]);
  expect(replies.filter((reply) => !/^(E,[ -~]+|OK,UNO|[DA],[DA]\d+,\d+)$/.test(reply))).toEqual([]);
  await board.type('W,D13,1\n');
  expect(board.level('D13')).toBe(1);
});

test.each(['W,D13,1', 'W,D12,0', 'M,D12,I', 'O,D2,1', 'R,D13', 'X'])(
  'no lost byte and no changed bit in a checked %s moves a pin or is confirmed',
  async (line) => {
    const board = await sketchTerminal('uno-57600');
    await board.ask('V', 'M,D2,I', 'M,D3,O', 'W,D3,0', 'M,D13,O', 'W,D13,0', 'M,D12,O', 'O,D12,4', 'W,D12,1');
    board.changes.length = 0;
    const length = line.length + 7;
    const damages = Array.from({ length }, (_, at) => [
      (frame) => loseByte(frame, at),
      ...[0, 1, 2, 3, 4, 5, 6, 7].map((bit) => (frame) => flipBit(frame, at, bit)),
    ]).flat();
    for (const damage of damages) {
      // The first heartbeat may be taken down with the frame, if that lost its line end.
      const replies = await board.typeChecked(
        damage(board.frame(line)) + board.frame('B') + board.frame('B'),
      );
      expect(new Set(replies.map((reply) => reply.slice(2)))).toEqual(new Set(['B,0']));
    }
    expect(board.changes).toEqual([]);
  },
);
