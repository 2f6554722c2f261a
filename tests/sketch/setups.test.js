// Set-ups, rows and last values on the wire: one suite for the sketch and the fake board.
import crc32 from 'crc/calculators/crc32';
import { lock, logIn, restart } from '../support/lockedTerminal';
import { fakeTerminal, pulsesOn, sketchTerminal } from '../support/terminal';

const hex = (value) => value.toString(16).toUpperCase();
const pulseMs = (ms) => hex(ms * 128 + 4);
const pulseSeconds = (seconds) => hex(seconds * 128 + 7);

/** The two digests, worked out from the rows alone. */
function digestsOf(rows) {
  const [ofPins, ofLasts] = [Buffer.alloc(5 * rows.length), Buffer.alloc(2 * rows.length)];
  rows.forEach((row, index) => {
    const [, code, value = -1, last = -1] = /^(\w+)(?::(\d+))?(?:\/(\d+)?\*?)?$/.exec(row);
    ofPins.writeUIntLE(parseInt(code, 16), 5 * index, 3);
    ofPins.writeUInt16LE(Number(value) + 1, 5 * index + 3);
    ofLasts.writeUInt16LE(Number(last) + 1, 2 * index);
  });
  return [ofPins, ofLasts].map((bytes) => hex(crc32(bytes) >>> 0).padStart(8, '0')).join();
}

describe.each([
  ['the compiled sketch', () => sketchTerminal('uno-115200')],
  ['the fake board', fakeTerminal],
])('%s', (_, open) => {
  let board;
  beforeEach(async () => {
    board = await open();
    await board.ask('V', 'I', 'G,1,7');
  });

  const rowsOf = async (...pins) => {
    const rows = await board.rows();
    return pins.map((pin) => rows[pin - 2]);
  };
  /** Lets the board save, restarts it, and introduces a phone. */
  async function restartAfter(ms, phone = 7) {
    await board.clock.run(ms);
    await restart(board);
    return (await board.ask('V', 'I', `G,1,${phone}`)).at(-1);
  }

  test('takes each kind of set-up without driving, and starts from it', async () => {
    const codes = ['19', '45', '2A', '46', '16', '1B', pulseMs(60_000), pulseSeconds(86_400), '82'];
    const replies = await board.ask(...codes.map((code, index) => `U,D${index + 2},${code}`));
    expect(replies).toEqual(['K,1', 'K,16', 'K,8', 'K', 'K,4', 'K,12', 'K', 'K', 'K']);
    const levels = () => codes.map((_, index) => board.level(`D${index + 2}`));
    expect(levels()).toEqual(codes.map(() => null));
    expect((await board.rows()).join()).toBe('19,45/0,2A/1,46/,16/,1B/1,753004/0,A8C007/0,82/0,0,0,0');

    await restartAfter(400);
    expect(levels()).toEqual([null, 0, 1, null, null, 1, 0, 0, 0]);
    expect(await board.ask('R,D2', 'T,D2', 'T,D9')).toEqual([
      'D,D2,1',
      'C,D2,19,45:0/0,2A:1/1,46/,16/,1B:1/1,753004:0/0',
      'C,D9,A8C007:0/0,82:0/0,0,0,0',
    ]);
  });

  test('fills a page to the last character of a frame', async () => {
    await board.ask(...[2, 3, 4, 5, 6].map((pin) => `U,D${pin},753004`));
    expect(await board.ask('T,D2')).toEqual([`C,D2${',753004/0'.repeat(5)}`]);
    await board.ask('U,D2,53004', 'W,D2,0');
    expect(await board.ask('T,D2')).toEqual([`C,D2,53004:0${',753004/0'.repeat(4)}`]);
  });

  test('refuses a code that makes no sense, and what a pin lacks', async () => {
    await board.ask('U,D3,2', 'W,D3,1');
    const lengths = [pulseMs(49), pulseMs(60_001), pulseSeconds(0), pulseSeconds(86_401)];
    const codes = ['8', '80', '62', '3', 'D', 'E', '102', '1000002', '100000002', ...lengths];
    const lines = [...codes.map((code) => `U,D3,${code}`), 'G,1,0', 'G,1,4095', 'G,0,1'];
    expect(await board.ask(...lines)).toEqual(lines.map(() => 'E,value out of range'));
    expect(await board.ask('U,D2,5', 'U,D2,6', 'U,A0,1')).toEqual(Array(3).fill('E,pin lacks that mode'));
    expect(await board.ask('T,A0', 'T,D14', 'T,D1')).toEqual([
      'E,unknown pin',
      'E,unknown pin',
      'E,pin reserved for serial',
    ]);
    expect(await board.ask('U,D3', 'U,D3,', 'U,D3,2G', 'T', 'T,D3,1', 'G,1,', 'C,D2,0')).toEqual([]);
    expect(await rowsOf(2, 3)).toEqual(['0', '2:1']);
  });

  test.each([
    ['start-up choice', '42', 1, '42:1'],
    ['fail-safe', '12', 1, '12:1'],
    ['kind', '13', 0, '13:0'],
    ['mode', '5', null, '5'],
    ['set-up to none', '0', null, '0'],
  ])('on a change of %s leaves a lit pin as documented', async (_, code, level, row) => {
    await board.ask('U,D3,2', 'W,D3,1', `U,D3,${code}`);
    expect([board.level('D3'), ...(await rowsOf(3))]).toEqual([level, row]);
  });

  test('moves a driven pin to its new off level, and lets a pulse of another length run on', async () => {
    await board.ask('U,D3,2', 'W,D3,0', 'U,D3,A', 'U,D4,1904', 'P,D4,900,1', 'U,D4,F004');
    await board.ask('M,D7,O', 'W,D7,1', 'U,D7,2');
    expect(await rowsOf(3, 4, 7)).toEqual(['A:1', 'F004:1', '2:1']);
  });

  test('takes a pin out at another M or O, but not at the same M or a mute, which U keeps', async () => {
    await board.ask(
      'U,D2,9',
      'U,D3,22',
      'U,D4,22',
      'U,D5,22',
      'O,D2,2',
      'M,D3,O',
      'M,D4,I',
      'O,D5,8',
      'W,D5,1',
    );
    expect(await rowsOf(2, 3, 4, 5)).toEqual(['9', '22/0', '0', '0']);
    expect(await board.ask('U,D2,11', 'U,D2,2')).toEqual(['K,3', 'K']);
  });

  test('unmutes inputs and forgets serials for a phone, and not for a plain G', async () => {
    await board.ask('U,D2,1', 'O,D2,2', 'U,D4,1904', 'P,D4,50,1', 'U,D7,1904', 'P,D7,5000,2');
    await board.clock.run(50);
    expect(await board.ask('G,5', 'M,D2,I', 'R,D4')).toEqual(['J,1', 'K,2', 'T,D4,1,0']);
    const [, ...replies] = await board.ask('G,5,8', 'M,D2,I', 'R,D4', 'P,D7,50,3', 'P,D4,500,1');
    expect(replies.join(' ')).toMatch(/^K D,D4,0 T,D7,0,4\d\d\d T,D4,1,(500|49\d)$/);
    board.apply('D2', 1);
    expect(await board.typeChecked('')).toEqual(['0:D,D2,1']);
  });

  test('gives digests of exactly what its rows say', async () => {
    await board.ask('U,D2,19', 'U,D3,45', 'W,D3,255', 'U,D4,A', 'W,D4,0', 'U,D5,6', 'W,D5,0', 'U,D6,6');
    const [, running] = await board.ask('U,D13,A8C007', 'G,2,7');
    expect(running).toBe(`J,1,0,${digestsOf(await board.rows())}`);
    const started = await restartAfter(700);
    expect(await rowsOf(3, 4, 5, 6)).toEqual(['45:255/255*', 'A:1/0*', '6/0*', '6/']);
    expect(started).toBe(`J,1,0,${digestsOf(await board.rows())}`);
  });

  test('keeps no on for a Hold, a Pulse or a pin with the fail-safe', async () => {
    await board.ask('U,D2,53', 'W,D2,1', 'U,D3,56', 'W,D3,90', 'U,D4,1944', 'W,D4,1');
    await board.ask('U,D7,52', 'W,D7,1', 'U,D8,42', 'W,D8,1', 'P,D8,9000,1');
    await restartAfter(700);
    expect(await rowsOf(2, 3, 4, 7, 8)).toEqual(['53:0/0*', '56/*', '1944:0/0*', '52:0/0*', '42:0/0*']);
  });

  test('names the last phone to change a pin, through a session timeout and until the next V', async () => {
    const pins = [2, 3, 4, 5];
    await board.ask(...pins.flatMap((pin) => [`U,D${pin},2`, `W,D${pin},1`]));
    await board.ask('V', 'G,1,4094', 'W,D2,1', 'X', 'C', 'Q,D3', 'V', 'W,D4,0');
    await restartAfter(500);
    expect(await rowsOf(...pins)).toEqual(['2:0/1*', '2:0/0', '2:0/0', '2:0/1*']);
    await board.ask('G,1,4094');
    expect(await rowsOf(...pins)).toEqual(['2:0/1', '2:0/0*', '2:0/0', '2:0/1']);
  });

  test('remembers the phone through a new proof', async () => {
    await lock(board);
    await logIn(board);
    await board.ask('G,1,9', 'U,D2,2');
    await logIn(board);
    await board.ask('W,D2,1', 'M,D3,I');
    await board.clock.run(450);
    await restart(board);
    await logIn(board);
    await board.ask('G,1,9');
    expect(await rowsOf(2, 3)).toEqual(['2:0/1*', '0']);
  });

  test('lets any first write replace a last value, even at the level that the pin has', async () => {
    await board.ask('U,D2,2', 'W,D2,1', 'U,D3,6', 'W,D3,45', 'U,D4,2', 'W,D4,1');
    await board.clock.run(700);
    await restart(board);
    await board.type('W,D2,0\n');
    await board.ask('V', 'G,1,8', 'Q');
    expect(await rowsOf(2, 3, 4)).toEqual(['2:0', '6/45', '2:0']);
    await restartAfter(60, 8);
    expect(await rowsOf(2, 3, 4)).toEqual(['2:0/0', '6/45', '2:0/0*']);
  });

  test.each([
    [440, '45:0/0*'],
    [560, '45:80/80*'],
  ])('after a PWM value has rested for %i ms, starts as %s', async (ms, row) => {
    await board.ask('U,D3,45', 'W,D3,40');
    await board.clock.run(600);
    await board.ask('W,D3,80');
    await restartAfter(ms);
    expect(await rowsOf(3)).toEqual([row]);
  });

  test('says when it was held off, and lets All off reach the record then', async () => {
    await board.ask('U,D2,42', 'W,D2,1');
    const flags = [];
    for (const ms of [450, 0, 0, 0]) flags.push((await restartAfter(ms)).split(',')[2]);
    expect(flags).toEqual(['0', '0', '0', '1']);
    expect(await rowsOf(2)).toEqual(['42:0/1*']);
    await board.ask('Q');
    expect(await restartAfter(30)).toMatch(/^J,1,1,/);
    expect(await rowsOf(2)).toEqual(['42:0/0*']);
    expect(await restartAfter(2050)).toMatch(/^J,1,0,/);
  });

  test('tells a phone how often a count has begun anew since the start', async () => {
    expect(await board.ask('M,D2,I', 'U,D2,11', 'N,D2')).toContain('Y,1,0,R2');
    await restartAfter(400);
    expect(await board.ask('M,D2,I', 'U,D2,19', 'N,D2')).toContain('Y,1,0');
    expect(await board.ask('U,D2,1', 'N,D2')).toContain('Y,0,0,R1');
    expect(await board.ask('M,D2,O', 'M,D2,I', 'N,D2')).toContain('Y,0,0,R2');
    expect(await board.ask('V', 'N,D2')).toContain('Y,0,0');
  });

  test('takes partial set-ups from an app of 1.1.0, and keeps those that it does not change', async () => {
    await board.ask('U,D2,19', 'U,D3,13', 'U,D4,1904', 'U,D5,22', 'V', 'I', 'G,1');
    await board.ask(
      'M,D2,I',
      'O,D2,3',
      'M,D3,O',
      'O,D3,4',
      'W,D3,0',
      'M,D4,O',
      'W,D4,0',
      'W,D5,0',
      'O,D5,16',
    );
    await board.ask('M,D6,P', 'W,D6,9', 'M,D7,I', 'O,D7,1', 'M,D8,O', 'M,D9,S', 'W,D9,90');
    expect(await board.ask('T,D2')).toEqual(['C,D2,19,13:0,1904:0,C2:0,85:9,91,0,0,0,0,0,0']);
  });
});

test('own code on the fake board replaces a last value, as a terminal does', async () => {
  const board = await fakeTerminal();
  await board.ask('V', 'G,1,7', 'U,D2,42', 'W,D2,1', 'U,D3,42');
  board.writeAsOwnCode('D2', 0);
  board.writeAsOwnCode('D3', 1);
  await restart(board);
  await board.ask('V', 'G,1,7');
  expect((await board.rows()).slice(0, 2)).toEqual(['42:0/0', '42:1/1']);
});

test('a servo that becomes an input in mid-pulse finishes the pulse and keeps the pull-up', async () => {
  const board = await sketchTerminal('uno-115200');
  await board.ask('V', 'U,D3,6', 'W,D3,180');
  await board.clock.run(40);
  const nextPulseAt = pulsesOn('D3', board.changes).at(-1).start / 1000 + 40;
  await board.clock.run(nextPulseAt - board.clock.now() - 1);
  await board.ask('U,D3,11');
  expect(Math.abs(pulsesOn('D3', board.changes).at(-1).width - 2400)).toBeLessThan(2);
  expect(board.chip.drive('D3')).toBe('pulledUp');
});

test("a radio's pins are paged as 0, and take no set-up", async () => {
  const board = await sketchTerminal('uno-spi');
  await board.clock.run(1100);
  await board.type('');
  const [, ...replies] = await board.ask('V', 'U,D4,2', 'U,D5,2', 'T,D4');
  expect(replies).toEqual(['E,pin reserved for radio', 'K', 'C,D4,0,2/0,0,0,0,0,0,0,0,0']);
});

test.each([
  ['pro8', 11],
  ['mega', 51],
])('%s ends pulses and counts 2 ms taps while it works out digests and rows', async (build, inputCount) => {
  const board = await sketchTerminal(build);
  const inputs = Array.from({ length: inputCount }, (_, index) => `U,D${index + 3},1`);
  await board.ask('V', 'U,D2,1904', ...inputs);
  const rounds = 16;
  for (let round = 0; round < rounds; round++) {
    await board.ask(`P,D2,80,${1 + (round % 9)}`);
    const endsIn = board.changes.at(-1).at + 80 - board.clock.now();
    const frame = board.frame(round % 2 ? 'T,D2' : 'G,1,7');
    // Each round meets the work at another point.
    board.clock.wireAfter(endsIn - frame.length * 1.042 - round * 0.3, () => board.port.toBoard(frame));
    for (const level of [1, 0]) board.clock.wireAfter(endsIn + 2 - 2 * level, () => board.apply('D3', level));
    await board.clock.run(100);
    await board.type('');
  }
  const errors = pulsesOn('D2', board.changes).map(({ width }) => Math.abs(width - 80_000));
  expect(errors).toHaveLength(rounds);
  expect(Math.max(...errors)).toBeLessThan(2000);
  expect((await board.ask('N,D3')).at(-1)).toMatch(`Y,${4 * rounds},`);
});
