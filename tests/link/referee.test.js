import { Random } from '../../rig/random';
import { Referee } from '../../rig/referee';
import { CountJudge } from '../../rig/referee/countJudge';
import { lastValues } from '../../rig/referee/pinHistory';
import { linkToSketch, settled } from '../support/link';
import { setScene } from '../support/scene';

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

test('a fail-safe pin may go off when the board hears nothing, and not on a live link', async () => {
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
  expect(referee.wrongReadings).toEqual([expect.stringContaining('D2 still showed an old value')]);
});

test('a Pulse is caught when it comes again, and when it outlasts its time', async () => {
  const { link, flip, referee } = await refereed({ D13: { behaviour: 'PULSE', pulseMs: 100 } });
  referee.tap('D13', 1);
  await link.until(() => link.app.views.D13.status === 'confirmed');
  expect([referee.wrongActuations, referee.wrongReadings]).toEqual([[], []]);
  flip();
  expect(referee.wrongActuations).toEqual([expect.stringContaining('D13 went to 1')]);
  flip();
  link.app.change('D13', { pulseMs: 400 });
  referee.tap('D13', 1);
  await link.run(300);
  expect(referee.wrongActuations.at(-1)).toContain('D13 stuck on');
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

describe('with a dimmer that is confirmed at 100', () => {
  const tap =
    (value) =>
    ({ referee }) =>
      referee.tap('D3', value);
  const wait =
    (ms) =>
    ({ clock }) =>
      clock.run(ms);
  const send =
    (value) =>
    ({ phone }) =>
      phone.written.emit(`W,D3,${value}\n`);
  const drive =
    (value) =>
    ({ board }) =>
      board.fake.writeAsOwnCode('D3', value);
  const ownCode = (value) => (scene) => scene.referee.byOwnCode('D3', value, () => drive(value)(scene));
  const reset = ({ board }) => board.reset();
  const show =
    (value, status, reason = null) =>
    ({ app }) =>
      app.viewChanges.emit({ pinKey: 'D3', value, status, reason });

  /** Whether the referee objects to the last step. The app is frozen, and the steps play its part. */
  async function objects(kind, steps, setup) {
    const scene = setScene({ board: 'fake', pins: { D3: { mode: 'PWM', ...setup } } });
    await scene.comeToRest();
    tap(100)(scene);
    await scene.clock.run(1500);
    scene.phone.freeze(60_000);
    scene.app.request = () => {};
    for (const step of steps) {
      scene.referee[kind].length = 0;
      await step(scene);
    }
    return scene.referee[kind].length > 0;
  }

  test.each(
    [
      ['asked for and sent', true, [tap(200), send(200), drive(200)]],
      ['asked for and never sent', false, [tap(200), drive(200)]],
      ['sent and never asked for', false, [send(200), drive(200)]],
      ['of an expired on', false, [tap(200), send(200), wait(2001), drive(200)]],
      [
        'of an expired on that was asked for again',
        false,
        [tap(200), send(200), wait(1900), tap(200), wait(200), drive(200)],
      ],
      ['of a late off', true, [tap(0), send(0), wait(9000), drive(0)]],
      ['of a replaced request that was on its way', true, [tap(200), send(200), tap(0), drive(200)]],
      ['behind a later one', false, [tap(200), send(200), tap(9), send(9), drive(9), drive(200)]],
      ['of a request sent after a later one', false, [tap(200), tap(0), send(0), send(200), drive(200)]],
      ['that restores the confirmed value', true, [reset, send(100), drive(100)]],
      ['that restores with no restart', false, [ownCode(0), send(100), drive(100)]],
      ['that restores a value since lowered', false, [tap(50), wait(10), reset, send(100), drive(100)]],
      ['that restores an unconfirmed rise', false, [tap(200), wait(3000), reset, send(200), drive(200)]],
      ['that restores a fail-safe pin', false, [reset, send(100), drive(100)], { failSafe: true }],
    ].map(([name, isRight, steps, setup]) => ({ name, isRight, steps, setup })),
  )('a drive $name is right: $isRight', async ({ isRight, steps, setup }) => {
    expect(await objects('wrongActuations', steps, setup)).toBe(!isRight);
  });

  test.each([
    ['the last value, offline', true, [show(100, 'offline')]],
    ['another value, offline', false, [show(0, 'offline')]],
    ['a change with no word of why', false, [ownCode(0), show(0, 'confirmed')]],
    ['Changed elsewhere, after own code', true, [ownCode(0), show(0, 'confirmed', 'changedOnBoard')]],
    ['Changed elsewhere, after a restart', false, [reset, show(0, 'confirmed', 'changedOnBoard')]],
    ['Off after restart, after a restart', true, [reset, show(0, 'confirmed', 'restarted')]],
    ['Off after restart, after own code', false, [ownCode(0), show(0, 'confirmed', 'restarted')]],
    ['Off by fail-safe, with none', false, [ownCode(0), show(0, 'confirmed', 'failSafe')]],
    ['the old value after a tap, with no word', false, [tap(200), show(100, 'confirmed')]],
    ['Not carried out, of a lost tap', true, [tap(200), show(100, 'confirmed', 'notCarriedOut')]],
    [
      'Not carried out, of one that was',
      false,
      [tap(200), send(200), drive(200), show(200, 'confirmed', 'notCarriedOut')],
    ],
    ['Pulsed, with no pulse', false, [show(100, 'confirmed', 'pulsed')]],
    ['Pulse unknown, with no tap', false, [show(100, 'offline', 'pulseUnknown')]],
  ])('a tile that shows %s is right: %s', async (_, isRight, steps) => {
    expect(await objects('wrongReadings', steps)).toBe(!isRight);
  });
});

test.each([
  [1001, [0]],
  [999, [0, 1]],
])('an on that own code has replaced %i ms before a cut leaves %j to restore', (cutAt, values) => {
  const changes = [
    { value: 1, at: -5000, cause: 'tap', by: 'phone', isConfirmed: true },
    { value: 0, at: 0, cause: 'ownCode' },
    { value: null, at: cutAt, cause: 'restart' },
  ];
  expect(lastValues(changes, 'phone')).toEqual(values);
});
