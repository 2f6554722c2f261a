// Seeded sequences of everything that can happen to a link, with the promises checked after each step.
import * as fc from 'fast-check';
import { FaultInjector } from '../../rig/faults';
import { Random } from '../../rig/random';
import { offValueOf } from '../../src/model/pins';
import { linkToFake, linkToSketch } from '../support/link';

const PINS = ['D2', 'D3', 'D12', 'D13'];
// Two seconds of retries, and the way to the board.
const PENDING_MS = 2000 + 1000;
const IN_FLIGHT_MS = 1200;

const pin = fc.constantFrom(...PINS);
const step = (type, fields = {}) =>
  fc.record({ type: fc.constant(type), waitMs: fc.constantFrom(0, 20, 70, 300, 1100), ...fields });
const anyStep = fc.oneof(
  { weight: 6, arbitrary: step('tap', { pinKey: pin, on: fc.boolean() }) },
  { weight: 2, arbitrary: step('edge', { pinKey: pin, level: fc.constantFrom(0, 1) }) },
  step('configure', {
    pinKey: pin,
    changes: fc.record({ mode: fc.constantFrom('OUTPUT', 'INPUT'), activeLow: fc.boolean() }),
  }),
  step('faults', { count: fc.integer({ min: 1, max: 30 }) }),
  step('stall', { ms: fc.constantFrom(200, 1000, 2500) }),
  step('reset'),
  step('drop'),
  step('background', { ms: fc.constantFrom(50, 1500) }),
);

const SETUP = {
  pins: { D3: { mode: 'OUTPUT', activeLow: true }, D12: { mode: 'OUTPUT', failSafe: true } },
};

function onSketch(restoreOnConnect) {
  const link = linkToSketch({ ...SETUP, build: 'pro8', restoreOnConnect });
  const { chip } = link;
  const level = (pinKey) => ({ high: 1, low: 0 })[chip.drive(pinKey)] ?? null;
  return {
    link,
    level,
    changes: chip.changes,
    apply: (...args) => chip.apply(...args),
    reset: () => chip.reset(),
  };
}

function onFake(restoreOnConnect) {
  const link = linkToFake({ ...SETUP, restoreOnConnect });
  const { fake } = link;
  const level = (pinKey) => fake.pins.get(pinKey).driven;
  return {
    link,
    level,
    changes: fake.changes,
    apply: (...args) => fake.apply(...args),
    reset: () => fake.reset(),
  };
}

async function play({ link, level, changes, apply, reset }, steps) {
  const { app, clock, module } = link;
  const injector = new FaultInjector(new Random(steps.length), 0.5);
  module.tamper = injector.tamper;
  await link.settle();

  const setupOf = (pinKey) => app.config.pins.find((setup) => setup.pinKey === pinKey);
  const model = Object.fromEntries(
    PINS.map((pinKey) => [
      pinKey,
      {
        level: level(pinKey),
        input: 0,
        wantsOn: false,
        wasOn: false,
        askedOnAt: -Infinity,
        editedAt: -Infinity,
        offAt: -Infinity,
      },
    ]),
  );
  const breaches = [];
  changes.add(() => {
    for (const pinKey of PINS) {
      const [state, setup, now] = [model[pinKey], setupOf(pinKey), clock.now()];
      if (state.level === level(pinKey)) continue;
      state.level = level(pinKey);
      if (state.level === null || state.level === offValueOf(setup)) continue;
      const isEdit = now - state.editedAt < IN_FLIGHT_MS;
      const isGesture = now - state.askedOnAt < PENDING_MS;
      const isRestore = state.wasOn && !setup.failSafe && (state.wantsOn || now - state.offAt < IN_FLIGHT_MS);
      if (!isEdit && !isGesture && !isRestore) breaches.push(`${pinKey} went on at ${now}`);
      state.wasOn = true;
    }
  });

  const actions = {
    tap({ pinKey, on }) {
      const setup = setupOf(pinKey);
      if (setup.mode !== 'OUTPUT' || app.phase.name !== 'connected') return;
      const value = on ? 1 - offValueOf(setup) : offValueOf(setup);
      // An on may be restored later only if the pin has followed it.
      if (on && !model[pinKey].wantsOn) model[pinKey].wasOn = level(pinKey) === value;
      Object.assign(model[pinKey], { wantsOn: on }, on ? { askedOnAt: clock.now() } : { offAt: clock.now() });
      link.tap(pinKey, value);
      expect(app.views[pinKey]).toEqual({ value, status: 'pending' });
    },
    edge: ({ pinKey, level: input }) => apply(pinKey, (model[pinKey].input = input)),
    configure({ pinKey, changes: edits }) {
      const before = setupOf(pinKey);
      if (before.mode === edits.mode && before.activeLow === edits.activeLow) return;
      Object.assign(model[pinKey], { editedAt: clock.now(), wantsOn: false });
      app.change(pinKey, edits);
    },
    faults: ({ count }) => (injector.remaining = count),
    stall({ ms }) {
      module.isReachable = false;
      clock.radioAfter(ms, () => (module.isReachable = true));
    },
    reset,
    drop: () => module.dropLink(),
    async background({ ms }) {
      app.connection.setPresence('background');
      await link.run(ms);
      if (ms > 1000) {
        const marked = PINS.filter(
          (pinKey) => setupOf(pinKey).failSafe && clock.now() - model[pinKey].editedAt > 10_000,
        );
        expect(marked.filter((pinKey) => level(pinKey) === 1 - offValueOf(setupOf(pinKey)))).toEqual([]);
      }
      app.connection.setPresence('active');
    },
  };

  for (const next of steps) {
    await actions[next.type](next);
    await link.run(next.waitMs);
    expect(breaches).toEqual([]);
  }

  injector.remaining = 0;
  module.isReachable = true;
  await link.run(1000);
  await link.settle(15_000);
  app.connection.resumeOutputs();
  await link.run(1500);
  expect(breaches).toEqual([]);
  for (const pinKey of PINS) {
    const [setup, state] = [setupOf(pinKey), model[pinKey]];
    const isOutput = setup.mode === 'OUTPUT';
    expect({ pinKey, ...app.views[pinKey] }).toEqual({
      pinKey,
      value: isOutput ? level(pinKey) : state.input,
      status: 'confirmed',
    });
    if (!state.wantsOn)
      expect({ pinKey, level: level(pinKey) }).toEqual({ pinKey, level: offValueOf(setup) });
  }
  app.connection.close();
  await link.run(20);
  expect([clock.appTimerCount, link.phone.openSubscriptions]).toEqual([0, 0]);
}

test.each([
  ['the compiled sketch', onSketch, 6],
  ['the fake board', onFake, 600],
])('the promises hold through any sequence on %s', async (_, create, numRuns) => {
  const steps = fc.array(anyStep, { minLength: 1, maxLength: 40, size: 'max' });
  await fc.assert(
    fc.asyncProperty(fc.boolean(), steps, (restoreOnConnect, sequence) =>
      play(create(restoreOnConnect), sequence),
    ),
    { seed: 20270106, numRuns, endOnFailure: create === onSketch },
  );
});
