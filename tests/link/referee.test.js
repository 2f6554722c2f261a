import { Random } from '../../rig/random';
import { Referee } from '../../rig/referee';
import { CountJudge } from '../../rig/referee/countJudge';
import { DriveJudge } from '../../rig/referee/driveJudge';
import { PinHistory } from '../../rig/referee/pinHistory';
import { ViewJudge } from '../../rig/referee/viewJudge';
import { linkToSketch, settled } from '../support/link';

const PORTB = 0x25;
const D13 = 0x20;

async function refereed(pins) {
  const link = await settled(linkToSketch({ build: 'pro8', pins }));
  const { cpu } = link.chip.core;
  const flip = () => cpu.writeData(PORTB, cpu.data[PORTB] ^ D13);
  return { link, flip, referee: new Referee(link.board, link.app, link.clock) };
}

test('a wrong flip of a confirmed output is caught, however soon after whatever taps', async () => {
  const random = new Random(1);
  const { link, flip, referee } = await refereed();
  const missed = [];
  for (let round = 0; round < 30; round++) {
    for (let taps = random.int(1, 4); taps > 0; taps--) {
      referee.tap('D13', random.int(0, 1));
      await link.run(random.between(0, 50));
    }
    await link.until(() => link.app.views.D13.status === 'confirmed');
    expect(referee.wrongActuations.splice(0)).toEqual([]);
    flip();
    if (referee.wrongActuations.length !== 1) missed.push(round);
    flip();
    referee.wrongActuations.length = 0;
  }
  expect(missed).toEqual([]);
});

test('a marked pin may go off when the board hears nothing, and not on a live link', async () => {
  const { link, flip, referee } = await refereed({ D13: { failSafe: true } });
  referee.tap('D13', 1);
  await link.settle();
  link.module.stall(1200);
  await link.run(2500);
  expect([link.chip.drive('D13'), referee.wrongActuations]).toEqual(['low', []]);
  referee.tap('D13', 1);
  await link.settle();
  flip();
  expect(referee.wrongActuations).toEqual([expect.stringContaining('D13 went to 0')]);
});

test('an input that the board never hears of is caught standing wrong', async () => {
  const { link, referee } = await refereed();
  link.chip.apply = () => {};
  referee.apply('D2', 1);
  await link.run(950);
  expect(referee.wrongReadings).toEqual([]);
  await link.run(500);
  expect(referee.wrongReadings).toEqual([expect.stringContaining('D2 still showed 0')]);
});

test('a Pulse is caught when it comes again, and when it outlasts its time', async () => {
  const { link, flip, referee } = await refereed({ D13: { behaviour: 'PULSE', pulseMs: 100 } });
  referee.tap('D13', 1);
  await link.until(() => link.app.views.D13.reason === 'pulsed');
  expect([referee.wrongActuations, referee.wrongReadings]).toEqual([[], []]);
  flip();
  await link.run(110);
  expect(referee.wrongActuations.join()).toMatch(/^D13 went to 1.*D13 stuck on/);
});

test('a Hold is caught when its release never reaches the pin', async () => {
  const { link, referee } = await refereed({ D13: { behaviour: 'HOLD' } });
  referee.tap('D13', 1);
  await link.run(1100);
  link.app.request = () => {};
  referee.tap('D13', 0);
  await link.run(950);
  expect(referee.wrongActuations).toEqual([]);
  await link.run(100);
  expect(referee.wrongActuations).toEqual([expect.stringContaining('D13 stuck on')]);
});

test.each(
  [
    ['that is true', 2, false, true],
    ['that was true just now', 1, false, true],
    ['that is too high', 3, false, false],
    ['that is too high for a lower bound', 3, true, false],
    ['that is long out of date', 1, false, false, 5000],
    ['that is low and says so', 1, true, true, 5000],
  ].map(([name, count, isLowerBound, isRight, now = 300]) => [name, { count, isLowerBound }, now, isRight]),
)('a count %s', (_, tally, now, isRight) => {
  const judge = new CountJudge(0);
  [true, false, true].forEach((isActive, index) => judge.edge(isActive, 100 * index));
  expect(judge.accepts(tally, now, 500)).toBe(isRight);
});

describe('a drive', () => {
  const tap = (value, at) => (judge) => judge.tapped(value, at);
  const write = (value) => (judge) => judge.written(value);
  const drive = (value, at) => (judge) => expect(judge.accepts(value, at)).toBe(true);
  const restore = (isMarked) => (judge) => judge.restoreBegan(isMarked);

  test.each([
    ['asked for and sent', [tap(200, 0), write(200)], 200, 100, true],
    ['asked for and never sent', [tap(200, 0)], 200, 100, false],
    ['sent and never asked for', [write(200)], 200, 100, false],
    ['of an expired on', [tap(200, 0), write(200)], 200, 2001, false],
    [
      'of an expired on that was asked for again',
      [tap(200, 0), write(200), tap(200, 1900)],
      200,
      2100,
      false,
    ],
    ['of a late off', [tap(0, 0), write(0)], 0, 9000, true],
    ['of a replaced request that was on its way', [tap(200, 0), write(200), tap(0, 5)], 200, 30, true],
    ['behind a later one', [tap(200, 0), write(200), tap(9, 5), write(9), drive(9, 40)], 200, 50, false],
    ['of a request sent after a later one', [tap(200, 0), tap(0, 5), write(0), write(200)], 200, 50, false],
    ['that restores the confirmed value', [restore(false), write(100)], 100, 9000, true],
    ['that restores a value since lowered', [tap(50, 0), restore(false), write(100)], 100, 9000, false],
    ['that restores an unconfirmed rise', [tap(200, 0), restore(false), write(200)], 200, 9000, false],
    ['that restores a marked pin to on', [restore(true), write(100)], 100, 9000, false],
  ])('%s', (_, steps, value, at, isRight) => {
    const judge = new DriveJudge(0, 100);
    steps.forEach((step) => step(judge));
    expect(judge.accepts(value, at)).toBe(isRight);
  });
});

describe('offline, a tile whose pin was seen on and still is', () => {
  function seenOn() {
    const judge = new ViewJudge(new PinHistory(1), 0);
    judge.accepts({ value: 1, status: 'confirmed', reason: null }, 0, 500);
    return judge;
  }

  test('may show on and may not show off', () => {
    const accepts = (value) => seenOn().accepts({ value, status: 'offline', reason: null }, 5000, 500);
    expect([accepts(1), accepts(0)]).toEqual([true, false]);
  });

  test('has 1 s for its word that the fail-safe has acted to come true', () => {
    const judge = seenOn();
    judge.accepts({ value: 0, status: 'offline', reason: 'failSafe' }, 5000, 500);
    expect([5990, 6010].map((now) => judge.hasGoneStale(now, 1000, () => 0))).toEqual([false, true]);
  });
});
