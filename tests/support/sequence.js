// Makes up sequences of everything that can happen to a link, and plays them before the pins' judges.
import * as fc from 'fast-check';
import { FaultInjector } from '../../rig/faults';
import { Random } from '../../rig/random';
import { catalogueOf } from '../../src/model/boards';
import { changesMeaning, isWritable, levelFor, MAX_VALUE, offValueOf } from '../../src/model/pins';
import { linkToFake, linkToSketch } from './link';
import { PinJudge } from './promises';

const TICK_MS = 100;

const RADIOS = {
  reference: {},
  '48.75x1': { intervalMs: 48.75, packetsPerEvent: 1 },
  '100x2': { intervalMs: 100, packetsPerEvent: 2 },
  '200x1': { intervalMs: 200, packetsPerEvent: 1 },
  '400x2': { intervalMs: 400, packetsPerEvent: 2 },
  slowWrites: { writeMs: 200 },
};

const DIGITAL_PINS = {
  D2: { mode: 'INPUT' },
  D3: { mode: 'OUTPUT', activeLow: true },
  D11: { mode: 'OUTPUT', failSafe: true },
};
const EVERY_MODE = { ...DIGITAL_PINS, D5: { mode: 'PWM' }, D9: { mode: 'SERVO' }, A1: { mode: 'ANALOG' } };

/** A chip's ports show levels, so PWM and servo values are followed on the fake. */
const pinsOn = (board) => (['fake', 'basic'].includes(board) ? EVERY_MODE : DIGITAL_PINS);

/** `board` is `fake`, `basic` or a build of the sketch. */
export function anySequence(board, maxLength) {
  const pinKeys = Object.keys(pinsOn(board));
  const modes = [...new Set(Object.values(pinsOn(board)).map(({ mode }) => mode))];
  const outputKey = fc.constantFrom(...pinKeys.filter((pinKey) => /^D(?!2)/.test(pinKey)));
  const step = (weight, type, fields = {}) => ({
    weight,
    arbitrary: fc.record({
      type: fc.constant(type),
      ...fields,
      waitMs: fc.constantFrom(0, 20, 70, 300, 1100, 2500),
    }),
  });
  const anyStep = fc.oneof(
    step(10, 'tap', { pinKey: outputKey, share: fc.constantFrom(0, 1, 1, 0.5) }),
    step(3, 'edge', { pinKey: fc.constantFrom(...pinKeys), level: fc.constantFrom(0, 1) }),
    step(3, 'toggle', { pinKey: outputKey, option: fc.constantFrom('failSafe', 'failSafe', 'activeLow') }),
    step(1, 'mode', {
      pinKey: outputKey,
      mode: fc.constantFrom(...modes.filter((mode) => mode !== 'ANALOG')),
    }),
    step(board === 'basic' ? 0 : 1, 'faults', { count: fc.integer({ min: 1, max: 20 }) }),
    step(2, 'stall', { ms: fc.constantFrom(300, 1000, 2500, 4000) }),
    step(1, 'freeze', { ms: fc.constantFrom(200, 1000, 1500) }),
    step(1, 'background', { ms: fc.constantFrom(50, 1500) }),
    step(1, 'reset'),
    step(1, 'drop'),
    step(1, 'disconnect'),
    step(3, 'reconnect'),
  );
  return fc.record({
    board: fc.constant(board),
    radio: fc.constantFrom('reference', 'reference', 'reference', ...Object.keys(RADIOS)),
    restoreOnConnect: fc.boolean(),
    steps: fc.array(anyStep, { minLength: 1, maxLength, size: 'max' }),
  });
}

function connect({ board, radio, restoreOnConnect }) {
  const { writeMs = 0, ...module } = RADIOS[radio];
  const hidden = catalogueOf('UNO').map(({ pinKey }) => [pinKey, { visible: false }]);
  const options = { pins: { ...Object.fromEntries(hidden), ...pinsOn(board) }, module, restoreOnConnect };
  const isFake = pinsOn(board) === EVERY_MODE;
  const link = isFake
    ? linkToFake({ ...options, isBasic: board === 'basic' })
    : linkToSketch({ ...options, build: board });
  link.phone.writeMs = writeMs;
  const driven = (pinKey) =>
    isFake ? link.fake.pins.get(pinKey).driven : ({ high: 1, low: 0 }[link.chip.drive(pinKey)] ?? null);
  return { ...link, hardware: link.fake ?? link.chip, driven, turnMs: link.module.intervalMs + writeMs };
}

/** Resolves to the broken promises, of the first step that breaks any. `onStart` gets the link, to trace it. */
export async function play(sequence, onStart = () => {}) {
  const link = connect(sequence);
  const { app, clock, module, phone, hardware, driven, turnMs } = link;
  const isBasic = sequence.board === 'basic';
  const injector = new FaultInjector(new Random(1), 0.5);
  const breaches = [];
  let [resetCount, troubleAt, pausedAt] = [0, -Infinity, -Infinity];
  const world = {
    app,
    clock,
    driven,
    // How old a value shown as true may be, and how late a restore may land.
    staleMs: Math.min(2500, Math.max(1000, 8 * turnMs)) + TICK_MS,
    lateMs: (isBasic ? 3000 : 1000) + 4 * turnMs,
    // A polled input, or one whose push was lost, is as old as its next read.
    rereadMs: () => (isBasic || clock.now() - troubleAt < 3000 ? 1000 + 16 * turnMs : 0),
    canRead: (mode) => !isBasic || mode === 'OUTPUT',
    // Only the app can stop a write on its way to a basic sketch, and only while it runs.
    isBeyondRecall: (askedAt) => isBasic && pausedAt >= askedAt && clock.now() - askedAt < 6000,
    isHalted: () => Object.values(app.store.getState().boards)[0].areOutputsHalted,
    breach: (text) => breaches.push(text),
  };
  const judges = Object.fromEntries(
    Object.keys(pinsOn(sequence.board)).map((key) => [key, new PinJudge(key, world)]),
  );
  const everyJudge = (check) => Object.values(judges).forEach((judge) => judge[check]());
  hardware.changes.add(() => everyJudge('checkPin'));
  module.tamper = injector.tamper;
  onStart(link);

  async function run(ms, isDone = () => false) {
    for (let left = ms; left >= 0 && breaches.length === 0 && !isDone(); left -= TICK_MS) {
      await link.run(Math.min(left, TICK_MS));
      if (injector.remaining > 0) troubleAt = clock.now();
      everyJudge('checkTile');
    }
  }

  // Between ticks too, since a confirmation that is soon overtaken still counts.
  module.traffic.add(() =>
    clock.radioAfter(0, () => Object.values(judges).forEach((judge) => judge.followConfirmations())),
  );

  function edit(pinKey, changes) {
    const before = judges[pinKey].setup;
    app.change(pinKey, changes);
    judges[pinKey].edited(before, changesMeaning(before, judges[pinKey].setup));
  }

  const actions = {
    tap({ pinKey, share }) {
      const judge = judges[pinKey];
      const { setup } = judge;
      if (!isWritable(setup.mode) || app.phase.name !== 'connected') return;
      const value =
        setup.mode === 'OUTPUT' ? levelFor(setup, share > 0) : Math.round(share * MAX_VALUE[setup.mode]);
      judge.asked(value);
      app.request(pinKey, value);
      if (judge.view.value !== value || judge.view.status !== 'pending') judge.breach('did not move at once');
    },
    edge({ pinKey, level }) {
      hardware.apply(pinKey, level);
      judges[pinKey].applied.set(level, clock.now());
    },
    toggle: ({ pinKey, option }) => edit(pinKey, { [option]: !judges[pinKey].setup[option] }),
    mode: ({ pinKey, mode }) => edit(pinKey, { mode }),
    faults: ({ count }) => (injector.remaining = count),
    stall: ({ ms }) => module.stall(ms),
    async freeze({ ms }) {
      pausedAt = clock.now();
      phone.freeze(ms);
      await link.run(ms + 1);
    },
    async background({ ms }) {
      const marked = Object.values(judges).filter(({ pinKey }) => app.memoryOf(pinKey).hasFailSafe);
      app.setPresence('background');
      pausedAt = clock.now();
      await link.run(ms);
      const isOn = (judge) => ![null, offValueOf(judge.setup)].includes(judge.driven.value);
      if (ms > world.lateMs) marked.filter(isOn).forEach((judge) => judge.breach('is on in the background'));
      app.setPresence('active');
    },
    reset() {
      resetCount++;
      hardware.reset();
    },
    drop: () => module.dropLink(),
    disconnect: () => app.disconnect(),
    reconnect: () => app.phase.name === 'idle' && app.reconnect(),
  };

  function resumeOutputs() {
    if (!world.isHalted()) return;
    everyJudge('expectChange');
    app.resumeOutputs();
  }

  const isAtRest = () =>
    app.phase.name === 'connected' &&
    Object.values(judges).every(
      ({ view, setup }) =>
        ['confirmed', 'sent', 'undriven'].includes(view.status) ||
        (view.status === 'unknown' && isWritable(setup.mode) && !world.canRead(setup.mode)),
    );
  await run(40_000, isAtRest);
  for (const step of sequence.steps) {
    await actions[step.type](step);
    await run(step.waitMs);
    if (breaches.length > 0) return breaches;
  }

  injector.remaining = 0;
  for (const finish of [() => {}, actions.reconnect, resumeOutputs]) {
    finish();
    await run(world.staleMs + world.rereadMs());
    if (app.phase.name !== 'idle') await run(40_000, isAtRest);
  }
  if (breaches.length > 0) return breaches;
  everyJudge('checkAtRest');
  if (app.resets.length > resetCount) breaches.push('A reset was reported that never happened');
  app.disconnect();
  await link.run(2000);
  if (clock.appTimerCount + phone.openSubscriptions > 0)
    breaches.push('A timer or subscription is left over');
  return breaches;
}
