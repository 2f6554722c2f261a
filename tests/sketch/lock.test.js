// The lock: one suite for the sketch and the fake board, and then what only the sketch can show.
import { checkLineFor } from '../../src/services/protocol/checks';
import { challengeFor, secretsFor, unmasked } from '../../src/services/protocol/lock';
import { askPatiently, challengeOf, ID, KEY, lock, logIn, restart } from '../support/lockedTerminal';
import { fakeTerminal, pulsesOn, sketchTerminal } from '../support/terminal';

const OTHER_KEY = KEY.replace(/.$/, '7');
const framed = (tag, line, start) => `${checkLineFor(tag, line, start)}\n${line}\n`;
const BOARDS = [
  ['the compiled sketch', sketchTerminal],
  ['the fake board', fakeTerminal],
];

describe.each(BOARDS)('%s, unlocked', (_, open) => {
  test('takes one identity for good, and needs it to lock', async () => {
    const board = await open();
    expect(await board.ask('I', 'V', 'I', `L,${KEY}`, 'F,0000000000', 'L,12')).toEqual([
      'Z,1',
      'V,UNO,765',
      'S,00000000',
      'E,set an identity first',
      'Z,0',
    ]);
    expect(await askPatiently(board, `I,${ID}`)).toBe(`S,${ID}`);
    await restart(board);
    expect(await board.ask('V', 'I,11111111')).toEqual(['V,UNO,765', `S,${ID}`]);
  });

  test('starts its pins as a session that asked for its identity left them', async () => {
    const board = await open();
    const levels = () => ['D4', 'D5', 'D6', 'D7', 'D8'].map(board.level);
    await board.ask(
      'V',
      'I',
      'M,D2,I',
      'O,D2,1',
      'M,D4,O',
      'O,D4,8',
      'W,D4,0',
      'M,D5,O',
      'O,D5,16',
      'W,D5,1',
    );
    await board.ask('M,D6,O', 'O,D6,20', 'W,D6,1', 'M,D7,O', 'O,D7,8', 'M,D8,O', 'O,D8,16', 'P,D8,9000,1');
    await board.clock.run(2100);
    await restart(board);
    expect(levels()).toEqual([1, 1, 0, null, 0]);
    board.apply('D2', 0);
    expect(await board.ask('V', 'N,D2', 'O,D4,0', 'W,D5,0', 'W,D7,1')).toEqual(
      expect.arrayContaining(['Y,2,0']),
    );
    await board.clock.run(2100);
    await restart(board);
    expect(levels()).toEqual([null, 0, 0, null, 0]);
  });
});

describe.each(BOARDS)('%s, locked', (_, open) => {
  let board;
  beforeEach(async () => {
    board = await open();
    expect(await lock(board)).toBe('K');
    expect(await logIn(board)).toBe('K');
    expect(await board.ask('M,D7,O', 'W,D7,0', 'M,D2,I')).toEqual(['K', 'K', 'K']);
  });

  async function leave() {
    await board.ask('X');
    board.secrets.current = null;
  }

  test('obeys its key, also after a reset, and stays fresh until then', async () => {
    await restart(board);
    expect(await board.ask('V', 'V', 'C')).toEqual(['V,UNO,1021', 'V,UNO,1021', 'Z,1']);
    await logIn(board);
    expect(await board.ask('M,D7,O', 'W,D7,1', 'R,D7', 'C')).toEqual(['K', 'K', 'D,D7,1', 'K']);
    expect(await board.ask('V', 'W,D7,0')).toEqual(['V,UNO,1020', 'Z,0']);
    expect(board.level('D7')).toBe(1);
  });

  test('answers no bare line but a hello', async () => {
    expect(await board.type('R,D2\nW,D7,1\n')).toEqual([]);
    await restart(board);
    const refusals = Array(4).fill('E,board is locked');
    expect(await board.type('H\nM,D8,O\nW,D8,1\nR,D2\nR,A0\n')).toEqual(['OK,UNO', ...refusals]);
    expect(board.level('D8')).toBe(null);
  });

  test('obeys no plain check', async () => {
    await leave();
    const lines = ['C', 'W,D7,1', 'P,D7,500,1', 'R,D2', 'R,A0', 'N,D2', 'M,D7,I', 'Q', 'L', `L,${OTHER_KEY}`];
    expect(await board.ask('V', ...lines)).toEqual(['V,UNO,1020', ...lines.map(() => 'Z,0')]);
    expect(board.level('D7')).toBe(0);
  });

  test('refuses another key, and takes no second answer to a challenge', async () => {
    await leave();
    const challenge = await challengeOf(board);
    expect(secretsFor(OTHER_KEY, ID, challenge)).toBe(null);
    const wrong = secretsFor(OTHER_KEY, ID, challengeFor(OTHER_KEY, ID, challenge.slice(0, 10)));
    for (const secrets of [wrong, secretsFor(KEY, ID, challenge)]) {
      board.secrets.current = secrets;
      expect(await board.ask(`F,${secrets.proof}`, 'W,D7,1')).toEqual(['Z,0', 'Z,0']);
    }
    expect(board.level('D7')).toBe(0);
  });

  test.each([0, 2, 4, 6, 9])('refuses a proof that is wrong only in digit %i', async (at) => {
    const secrets = (board.secrets.current = secretsFor(KEY, ID, await challengeOf(board)));
    const guess = [...secrets.proof].with(at, secrets.proof[at] === '0' ? '1' : '0').join('');
    expect(await board.ask(`F,${guess}`, 'W,D7,1')).toEqual(['Z,0', 'Z,0']);
  });

  test('refuses a recorded session, also after a reset', async () => {
    const { proof, toBoard } = board.secrets.current;
    const recording = ['V', 'I', `F,${proof}`, 'M,D8,O', 'W,D8,1', 'R,D2'].map((line, index) =>
      framed('abcefg'[index], line, toBoard),
    );
    for (const interrupt of [leave, () => restart(board)]) {
      await interrupt();
      let heard = '';
      for (const frame of recording) heard += (await board.typeChecked(frame)).join('');
      expect(heard).toMatch(/^a:V,UNO,\d+b:S,\w{8},\w{16}(.:Z,\d){4}$/);
      expect(board.level('D8')).toBe(null);
    }
  });

  test('never repeats a challenge, across resets and clearing', async () => {
    const seen = [];
    for (const interrupt of [restart, restart, () => board.clear()]) {
      seen.push(await challengeOf(board), await challengeOf(board));
      await interrupt(board);
    }
    await restart(board);
    expect(await board.ask('V', 'I')).toEqual(['V,UNO,765', 'S,00000000']);
    await lock(board);
    seen.push(await challengeOf(board));
    expect(new Set(seen).size).toBe(7);
    expect(seen.every((challenge) => secretsFor(KEY, ID, challenge))).toBe(true);
  });

  test('bears seven failed checks in a row, and ends the session at the eighth', async () => {
    const { toBoard } = board.secrets.current;
    const guess = (count) =>
      board.type(Array.from({ length: count }, (_, n) => framed('m', 'W,D7,1', toBoard ^ (n + 1))).join(''));
    for (const count of [7, 7]) {
      expect(await guess(count)).toEqual([]);
      expect(await board.ask('B')).toEqual(['B,0']);
    }
    await guess(7);
    expect(await board.type(framed('m', 'R,D2'))).toEqual([]);
    expect(await board.ask('W,D7,1')).toEqual(['Z,0']);
    expect(board.level('D7')).toBe(0);
  });

  test.each(['OK+LOST', 'OK+CONN'])('ends the session at %s', async (notice) => {
    await board.ask('O,D7,4', 'W,D7,1');
    await board.type(`${notice}\n`);
    expect(board.level('D7')).toBe(0);
    expect(await board.ask('W,D7,1', 'C')).toEqual(['Z,0', 'Z,0']);
  });

  test("masks each push that a stranger could hear after the owner's link drops", async () => {
    const secrets = board.secrets.current;
    const pushes = [];
    for (const level of [1, 0, 1]) {
      await board.clock.run(30);
      board.apply('D2', level);
      pushes.push(...(await board.typeChecked('')));
    }
    expect(pushes.join(' ')).toMatch(/^0:X,\w\w 1:X,\w\w 2:X,\w\w$/);
    const lines = pushes.map((push, number) => unmasked(push.slice(2), number, secrets));
    expect(lines).toEqual(['D,D2,1', 'D,D2,0', 'D,D2,1']);
  });

  test.each([
    [3000, 'K'],
    [4200, 'Z,0'],
  ])('answers a proof that comes %i ms after its challenge with %s', async (lateMs, reply) => {
    board.secrets.current = secretsFor(KEY, ID, await challengeOf(board));
    await board.clock.run(lateMs);
    expect(await board.ask(`F,${board.secrets.current.proof}`, 'W,D7,1')).toEqual([reply, reply]);
  });

  test('keeps its key against lines that have only the session’s check', async () => {
    const earlier = board.secrets.current.removalProof;
    await logIn(board);
    const { proof } = board.secrets.current;
    for (const line of ['L', 'Y', `L,${OTHER_KEY}`, `L,${proof}`, `Y,${proof}`, `L,${earlier}`])
      expect(await askPatiently(board, line)).toBe('E,needs proof of the key');
    await restart(board);
    expect(await logIn(board)).toBe('K');
  });

  test('is cleared for good by the time that it says so', async () => {
    await board.ask('U,D4,42', 'W,D4,1', 'U,D9,5', 'W,D9,100', 'U,D10,6', 'W,D10,90');
    await board.clock.run(600);
    const levels = () => ['D4', 'D7', 'D9', 'D10'].map(board.level);
    expect(await askPatiently(board, `Y,${board.secrets.current.removalProof}`)).toBe('K');
    expect(levels()).toEqual([null, null, null, null]);
    await restart(board);
    expect(levels()).toEqual([null, null, null, null]);
    expect(await board.ask('V', 'I')).toEqual(['V,UNO,765', 'S,00000000']);
  });

  test('unlocks, and confirms it under the check of the session that asked', async () => {
    expect(await askPatiently(board, `L,${board.secrets.current.removalProof}`)).toBe('K');
    await restart(board);
    expect(await board.ask('V', 'I', 'M,D8,O')).toEqual(['V,UNO,765', `S,${ID}`, 'K']);
  });
});

describe('the compiled sketch', () => {
  test('keeps a key that it has confirmed through a power cut at that moment', async () => {
    const board = await sketchTerminal();
    await lock(board);
    board.chip.powerOff();
    await restart(board);
    expect(await board.ask('V')).toEqual(['V,UNO,1021']);
  });

  test('stays locked, and repeats no challenge, whichever cell of the owner or the run goes bad', async () => {
    const board = await sketchTerminal('pro8');
    await lock(board);
    const challenge = await challengeOf(board);
    const saved = board.chip.eeprom.bytes.slice();
    const written = [...saved.keys()].filter((address) => address < 168 && saved[address] !== 0xff);
    for (const address of written.filter((_, index) => index % 3 === 0)) {
      board.chip.powerOff();
      board.chip.eeprom.bytes.set(saved);
      board.chip.eeprom.bytes[address] ^= 1 << (address % 8);
      await restart(board);
      const next = await challengeOf(board);
      expect([address, next !== challenge, Boolean(next && secretsFor(KEY, ID, next))]).toEqual([
        address,
        true,
        true,
      ]);
    }
  });

  test('repeats no challenge if a cell takes no write', async () => {
    const board = await sketchTerminal('pro8');
    const { eeprom } = board.chip;
    eeprom.onWrite = (write) => write.address === 2 && (write.value = eeprom.bytes[2]);
    await lock(board);
    const first = await challengeOf(board);
    await restart(board);
    expect(await challengeOf(board)).not.toBe(first);
  });

  test('sends no queued reading once the module says that the owner has gone', async () => {
    const board = await sketchTerminal();
    await lock(board);
    await logIn(board);
    // Refusals are long, and so hold the reading up.
    const frames = ['W,D9,1', 'W,D9,1', 'W,D9,1', 'R,A0'].map(board.frame).join('');
    const replies = await board.typeChecked(`${frames}OK+LOST`);
    expect(replies[0]).toContain('E,');
    expect(replies.join()).not.toContain('A0');
  });

  test('refuses a key if its settings forbid locking, and ignores a stored one', async () => {
    const [locked, board] = [await sketchTerminal(), await sketchTerminal('uno-lockless')];
    await lock(locked);
    board.chip.eeprom.bytes.set(locked.chip.eeprom.bytes);
    await restart(board);
    expect(await board.ask('V', 'I', `L,${KEY}`, 'M,D7,O')).toEqual([
      'V,UNO,637',
      `S,${ID}`,
      'E,locking is forbidden',
      'K',
    ]);
  });

  test.each([
    ['pro8', 11],
    ['mega', 51],
  ])('on %s ends pulses and counts 2 ms taps while it works out challenges', async (build, inputCount) => {
    const board = await sketchTerminal(build);
    const inputs = Array.from({ length: inputCount }, (_, index) => `D${index + 3}`);
    await lock(board);
    await logIn(board);
    await board.ask('M,D2,O', ...inputs.flatMap((pinKey) => [`M,${pinKey},I`, `O,${pinKey},2`]));
    const rounds = 12;
    for (let round = 0; round < rounds; round++) {
      await logIn(board);
      await board.ask(`P,D2,80,${1 + (round % 9)}`);
      const endsIn = board.changes.at(-1).at + 80 - board.clock.now();
      // The line takes 8.3 ms, so each round meets the work at another point.
      board.clock.wireAfter(endsIn - 8.3 - round * 0.3, () => board.port.toBoard(board.frame('I')));
      for (const level of [1, 0])
        board.clock.wireAfter(endsIn + 2 - 2 * level, () => board.apply('D3', level));
      await board.clock.run(160);
      await board.type('');
    }
    const errors = pulsesOn('D2', board.changes).map(({ width }) => Math.abs(width - 80_000));
    expect(errors).toHaveLength(rounds);
    expect(Math.max(...errors)).toBeLessThan(2000);
    await logIn(board);
    expect((await board.ask('N,D3'))[0]).toMatch(`Y,${4 * rounds},`);
  });
});
