// One suite for the sketch and the fake board, so that the two cannot drift apart.
import { checkLineFor } from '../../src/services/protocol/checks';
import { fakeTerminal, sketchTerminal } from '../support/terminal';

const framed = (tag, line) => `${checkLineFor(tag, line)}\n${line}\n`;

describe.each([
  ['the compiled sketch', sketchTerminal],
  ['the fake board', fakeTerminal],
])('%s', (_, open) => {
  let board;
  beforeEach(async () => (board = await open()));

  test('names itself at boot and to a hello', async () => {
    expect(board.bootLines).toEqual(['OK,UNO']);
    expect(await board.type('H\n')).toEqual(['OK,UNO']);
  });

  test('obeys bare lines, and answers only reads', async () => {
    board.apply('A0', 512);
    board.apply('D2', 1);
    expect(await board.type('M,D13,O\nW,D13,1\nM,D2,I\nM,A0,A\n')).toEqual([]);
    expect(board.level('D13')).toBe(1);
    expect(await board.type('R,A0\nR,D2\nR,D13\n')).toEqual(['A,A0,512', 'D,D2,1', 'D,D13,1']);
  });

  test('takes CR LF, either letter case and spaces around fields', async () => {
    expect(await board.type('m,d13,o\r\n w , D13 , 1 \r\n\r\nr,d13\r\nh\r\n')).toEqual(['D,D13,1', 'OK,UNO']);
  });

  test('reads back the last value of a PWM or servo pin', async () => {
    await board.type('M,D9,P\nW,D9,128\nM,D3,S\nW,D3,45\n');
    expect(await board.type('R,D9\nR,D3\n')).toEqual(['A,D9,128', 'A,D3,45']);
  });

  test.each([
    ['Q,D13,1', 'unknown command'],
    ['WRITE,D13,1', 'unknown command'],
    ['B', 'unknown command'],
    ['W,D13', 'malformed line'],
    ['W,D13,', 'malformed line'],
    ['W,D13,1,1', 'malformed line'],
    ['W,D13,1x', 'malformed line'],
    ['W,D1 3,1', 'malformed line'],
    [`W,D13,${'0'.repeat(40)}1`, 'line too long'],
    ['W,D14,1', 'unknown pin'],
    ['W,D269,1', 'unknown pin'],
    ['R,A6', 'unknown pin'],
    ['M,D1,O', 'pin reserved for serial'],
    ['M,D13,X', 'unknown mode'],
    ['M,D13,P', 'pin lacks that mode'],
    ['M,D13,A', 'pin lacks that mode'],
    ['M,A0,O', 'pin lacks that mode'],
    ['W,D12,1', 'set mode O, P or S first'],
    ['W,D13,2', 'value out of range'],
    ['W,D13,-1', 'value out of range'],
    ['W,D13,257', 'value out of range'],
    ['W,D13,65537', 'value out of range'],
    ['W,D3,181', 'value out of range'],
  ])('refuses %s: %s', async (line, cause) => {
    await board.type('M,D13,O\nW,D13,0\nM,D3,S\n');
    expect(await board.type(`${line}\n`)).toEqual([`E,${cause}`]);
    expect(['D13', 'D12', 'D3'].map(board.level)).toEqual([0, null, null]);
  });

  test('drives nothing on M, holds on the same M and lets go on another', async () => {
    await board.type('M,D7,O\n');
    expect(board.level('D7')).toBe(null);
    await board.type('W,D7,1\nM,D7,O\n');
    expect(board.level('D7')).toBe(1);
    await board.type('M,D7,I\n');
    expect(board.level('D7')).toBe(null);
  });

  test('confirms checked commands under their own tags', async () => {
    const frames = ['V', 'M,D13,O', 'R,D13', 'W,D13,1', 'B']
      .map((line, index) => framed('abcde'[index], line))
      .join('');
    expect(await board.typeChecked(frames)).toEqual(['a:V,UNO,765', 'b:K', 'c:U,D13', 'd:K', 'e:B,0']);
    expect(board.level('D13')).toBe(1);
  });

  test('keeps options through the same M and clears them on another', async () => {
    expect(await board.ask('V', 'M,D2,I', 'O,D2,1', 'R,D2', 'M,D2,I', 'M,D2,O', 'O,D2,1')).toEqual(
      expect.arrayContaining(['K,1', 'D,D2,1', 'E,mode lacks that option']),
    );
    expect(await board.ask('O,D2,4', 'M,D2,O', 'M,D2,I')).toEqual(['K,4', 'K,4', 'K']);
  });

  test('ignores a repeated or replayed frame', async () => {
    await board.ask('V', 'M,D13,O');
    const on = board.frame('W,D13,1');
    await board.type(on);
    await board.ask('W,D13,0');
    expect(await board.type(on)).toEqual([]);
    expect(board.level('D13')).toBe(0);
  });

  test('refuses bare M and W from the first good check until a reset', async () => {
    await board.ask('V', 'M,D13,O');
    expect(await board.type('W,D13,1\n')).toEqual([]);
    await board.ask('X');
    expect(await board.type('W,D13,1\n')).toEqual(['E,checks are on until reset']);
    expect(board.level('D13')).toBe(null);
    board.reset();
    await board.type('');
    await board.type('M,D13,O\nW,D13,1\n');
    expect(board.level('D13')).toBe(1);
  });

  test('pushes numbered edges of an input, unless it is muted', async () => {
    await board.ask('V', 'M,D2,I', 'M,D4,I', 'O,D4,2');
    board.apply('D2', 1);
    board.apply('D4', 1);
    expect(await board.typeChecked('')).toEqual(['0:D,D2,1']);
    expect(await board.ask('B')).toEqual(['B,1']);
  });

  describe('with inputs that outrun the commands', () => {
    const PINS = ['D2', 'D3', 'D4', 'D5', 'D6', 'D7'];
    const pushesIn = (lines) => lines.filter((line) => /^\d:/.test(line)).map((line) => line.slice(2));
    const pushesAfter = async (ms) => {
      await board.clock.run(ms);
      return pushesIn(await board.typeChecked(''));
    };
    const edge = (pinKey, level) => {
      board.apply(pinKey, level);
      return pushesAfter(25);
    };
    beforeEach(() => board.ask('V', ...PINS.map((pinKey) => `M,${pinKey},I`)));

    test('pushes four, and then one for each good command', async () => {
      // Apart, or their order would depend on where the scan happens to be.
      PINS.forEach((pinKey, index) => board.clock.wireAfter(index, () => board.apply(pinKey, 1)));
      expect(await pushesAfter(300)).toHaveLength(4);
      const beat = board.frame('B');
      expect(pushesIn(await board.typeChecked(beat))).toEqual(['D,D6,1']);
      expect(await board.typeChecked(beat)).toEqual([]);
      expect(pushesIn(await board.ask('B'))).toEqual(['D,D7,1']);
    });

    test('keeps the last credit for a quiet pin, and latches what has to wait', async () => {
      const pushes = [];
      for (const level of [1, 0, 1, 0, 1]) pushes.push(...(await edge('D2', level)));
      expect(pushes).toEqual(['D,D2,1', 'D,D2,0', 'D,D2,1']);
      expect(await edge('D3', 1)).toEqual(['D,D3,1']);
      expect(pushesIn(await board.ask('B'))).toEqual([]);
      expect(pushesIn(await board.ask('B', 'B'))).toEqual(['D,D2,0', 'D,D2,1']);
    });

    test('drops a latched pulse that is too old to show', async () => {
      for (const pinKey of ['D2', 'D3', 'D4', 'D5']) await edge(pinKey, 1);
      for (const level of [1, 0]) await edge('D6', level);
      await pushesAfter(250);
      expect(await board.ask('B', 'R,D6')).toEqual(['B,4', 'D,D6,0']);
    });

    test('still counts a pin as quiet after a read that found no change', async () => {
      expect(await board.ask('R,D3')).toEqual(['D,D3,0']);
      for (const level of [1, 0, 1, 0]) await edge('D2', level);
      expect(await edge('D3', 1)).toEqual(['D,D3,1']);
    });

    test('gives the last credit to a waiting pin after half a second', async () => {
      for (const level of [1, 0, 1, 0]) await edge('D2', level);
      expect(await pushesAfter(300)).toEqual([]);
      expect(await pushesAfter(200)).toEqual(['D,D2,0']);
    });

    test('starts a new session with full credit', async () => {
      PINS.forEach((pinKey) => board.apply(pinKey, 1));
      await pushesAfter(1000);
      expect(await board.ask('C')).toEqual(['K']);
      PINS.forEach((pinKey) => board.apply(pinKey, 0));
      expect(await pushesAfter(300)).toHaveLength(4);
    });
  });

  test('trips the fail-safe when another session begins, and not when this one continues', async () => {
    await board.ask('V', 'M,D8,O', 'O,D8,4', 'W,D8,1', 'M,D13,O', 'W,D13,1', 'C');
    expect(['D8', 'D13'].map(board.level)).toEqual([1, 1]);
    await board.ask('V');
    expect(['D8', 'D13'].map(board.level)).toEqual([0, 1]);
  });

  test('leaves a fail-safe servo undriven from a trip until the next write', async () => {
    await board.ask('V', 'M,D3,S', 'O,D3,4', 'W,D3,180', 'M,D5,S', 'W,D5,45', 'X', 'C');
    expect(board.level('D3')).toBe(null);
    expect(await board.ask('R,D3', 'R,D5', 'M,D3,S')).toEqual(['U,D3', 'A,D5,45', 'K,4']);
    expect(await board.ask('W,D3,90', 'R,D3')).toEqual(['K', 'A,D3,90']);
  });

  test('after silence puts fail-safe pins to their own off level, and obeys nothing until opened again', async () => {
    await board.ask('V', 'M,D7,O', 'O,D7,12', 'W,D7,0', 'M,D8,O', 'O,D8,4', 'W,D8,1', 'M,D13,O', 'W,D13,1');
    await board.ask('M,D12,O', 'O,D12,4');
    await board.clock.run(800);
    expect(['D7', 'D8'].map(board.level)).toEqual([0, 1]);
    await board.clock.run(150);
    expect(await board.ask('W,D8,1')).toEqual(['Z,0']);
    expect(['D7', 'D8', 'D12', 'D13'].map(board.level)).toEqual([1, 0, null, 1]);
    expect(await board.ask('C', 'W,D8,1')).toEqual(['K', 'K']);
  });

  describe.each([
    ['answers ERROR to each line', (lines) => 'ERROR\r\n'.repeat(lines.length)],
    ['echoes', (lines) => `${lines.join('\n')}\n`],
  ])('behind a module that %s', (_, answer) => {
    test.each([
      ['a bare line', () => 'R,D2\n'],
      ['a frame with no session', () => framed('a', 'B')],
      ['a frame in a session', () => framed('a', 'V') + framed('b', 'B')],
      ['the end of a session', () => framed('a', 'V') + framed('b', 'X')],
    ])('falls quiet after %s', async (_, first) => {
      let lines = await board.type(first());
      expect(lines).not.toEqual([]);
      for (let round = 0; round < 4 && lines.length > 0; round++) lines = await board.type(answer(lines));
      expect(lines).toEqual([]);
    });
  });

  test('answers three senseless lines in a row, and more after a command or a pause', async () => {
    const errorsFor = async (text) => (await board.type(text)).filter((line) => line.startsWith('E,')).length;
    expect(await errorsFor('Q\n'.repeat(5))).toBe(3);
    expect(await errorsFor('H\nQ\nQ\nQ\nQ\n')).toBe(3);
    await board.clock.run(1100);
    expect(await errorsFor('Q\n')).toBe(1);
    expect(await errorsFor('R,D99\n'.repeat(5))).toBe(5);
  });

  test('lets a frame that is no command neither move the tag count nor keep the session open', async () => {
    await board.type(framed('a', 'V') + framed('k', 'K'));
    expect(await board.typeChecked(framed('b', 'B'))).toEqual(['b:B,0']);
    await board.clock.run(600);
    await board.type(framed('c', 'B,0'));
    await board.clock.run(400);
    expect(await board.typeChecked(framed('e', 'B'))).toEqual(['e:Z,0']);
  });

  test('lets no app continue after a reset until it has started over', async () => {
    await board.ask('V', 'B');
    board.reset();
    await board.type('');
    expect(await board.ask('B', 'C', 'V', 'V', 'B')).toEqual(['Z,1', 'Z,1', 'V,UNO,765', 'V,UNO,764', 'B,0']);
  });
});

describe('the fake board with a basic sketch', () => {
  test('answers every unknown line with an error', async () => {
    const board = await fakeTerminal({ isBasic: true });
    expect(await board.type(framed('a', 'V').repeat(3))).toEqual(Array(6).fill('E,unknown command'));
  });

  test('reads an undriven output as whatever floats on it', async () => {
    const board = await fakeTerminal({ isBasic: true });
    expect(await board.type('M,D7,O\nR,D7\nR,D7\n')).toEqual(['D,D7,0', 'D,D7,1']);
    board.apply('D7', 1);
    expect(await board.type('R,D7\nR,D7\nW,D7,0\nR,D7\n')).toEqual(['D,D7,1', 'D,D7,1', 'D,D7,0']);
  });
});

test('the sketch of release 1.0.0 has no fail-safe for a servo, and says so', async () => {
  const board = await sketchTerminal('uno-1.0.0');
  expect(await board.ask('V', 'M,D3,S', 'O,D3,4')).toEqual(['V,UNO,1', 'K', 'E,mode lacks that option']);
});
