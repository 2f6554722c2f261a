// Makes up sequences of everything that can happen to a board and its phones, and plays them before the referee.
import * as fc from 'fast-check';
import { FaultInjector } from '../../rig/faults';
import { Random } from '../../rig/random';
import { isWritable, levelFor, MAX_VALUE } from '../../src/model/pins';
import { withSetup } from '../../src/model/setupCode';
import { BEHAVIOURS, START_UPS } from '../../src/model/types';
import { isFake, RADIOS, setScene } from './scene';

const CALM_MS = 3000;

const hasPulses = (board) => board !== 'basic' && board !== 'uno-1.0.0';
/** An older sketch keeps no set-ups, so each phone still gives it its own. */
const isShared = (board) => hasPulses(board) && board !== 'uno-1.1.0';

/** A chip's ports show levels, so PWM and servo values are followed on the fake. */
const pinsOn = (board) => ({
  D2: { mode: 'INPUT' },
  D3: { mode: 'OUTPUT', activeLow: true },
  D11: { mode: 'OUTPUT', failSafe: true },
  ...(isFake(board) && { D5: { mode: 'PWM' }, D9: { mode: 'SERVO' }, A1: { mode: 'ANALOG' } }),
  ...(hasPulses(board) && {
    D6: { mode: 'OUTPUT', behaviour: 'HOLD' },
    D10: { mode: 'OUTPUT', behaviour: 'PULSE' },
  }),
});

/** `board` is `fake`, `basic` or a build of the sketch. */
export function anySequence(board, maxLength) {
  const pinKeys = Object.keys(pinsOn(board));
  const modes = [...new Set(Object.values(pinsOn(board)).map(({ mode }) => mode))];
  const pinKey = fc.constantFrom(...pinKeys.filter((key) => /^D(?!2)/.test(key)));
  const share = fc.constantFrom(0, 1, 1, 0.5);
  const onOtherPhone = fc.constantFrom(false, false, isShared(board));
  const edit = (field, values) => ({
    pinKey,
    onOtherPhone,
    changes: fc.record({ [field]: fc.constantFrom(...values) }),
  });
  const step = (weight, type, fields = {}) => ({
    weight: Number(weight),
    arbitrary: fc.record({
      type: fc.constant(type),
      ...fields,
      waitMs: fc.constantFrom(0, 20, 70, 300, 1100, 2500),
    }),
  });
  const anyStep = fc.oneof(
    step(14, 'tap', { pinKey, share }),
    step(3, 'tapOnConnecting', { pinKey, share }),
    step(1, 'allOff', { onOtherPhone }),
    step(2, 'edge', { pinKey: fc.constantFrom(...pinKeys), level: fc.constantFrom(0, 1) }),
    step(board === 'fake' && 3, 'ownCode', { pinKey, share }),
    step(3, 'toggle', { pinKey, onOtherPhone, option: fc.constantFrom('failSafe', 'failSafe', 'activeLow') }),
    step(
      1,
      'edit',
      edit(
        'mode',
        modes.filter((mode) => mode !== 'ANALOG'),
      ),
    ),
    step(hasPulses(board), 'edit', edit('behaviour', BEHAVIOURS)),
    step(hasPulses(board) && 3, 'edit', edit('startUp', ['LAST', ...START_UPS])),
    step(board !== 'basic', 'faults', { count: fc.integer({ min: 1, max: 20 }) }),
    step(2, 'stall', { ms: fc.constantFrom(300, 1000, 2500, 4000) }),
    step(1, 'freeze', { ms: fc.constantFrom(200, 1000, 1500) }),
    step(1, 'background', { ms: fc.constantFrom(50, 1500) }),
    step(2, 'reset', { times: fc.constantFrom(1, 1, 1, 4) }),
    step(1, 'powerCut', { ms: fc.constantFrom(100, 4000) }),
    step(1, 'resumeOutputs'),
    step(1, 'drop'),
    step(1, 'kill'),
    step(1, 'disconnect'),
    step(3, 'reconnect'),
    step(isShared(board) && 3, 'handOver'),
  );
  return fc.record({
    board: fc.constant(board),
    radio: fc.constantFrom('reference', 'reference', 'reference', ...Object.keys(RADIOS)),
    restoreOnConnect: fc.constantFrom(true, true, false),
    isLocked: fc.constantFrom(false, hasPulses(board)),
    steps: fc.array(anyStep, { minLength: 1, maxLength, size: 'max' }),
  });
}

function actionsIn(scene, injector) {
  const { clock, phone, board, module, referee } = scene;
  const appFor = ({ onOtherPhone }) => (onOtherPhone ? scene.otherApp : scene.app);
  const actions = {
    tap({ pinKey, share }) {
      const setup = scene.app.pin(pinKey);
      const level = levelFor(setup, share > 0 || setup.behaviour === 'PULSE');
      const value = setup.mode === 'OUTPUT' ? level : Math.round(share * MAX_VALUE[setup.mode]);
      if (isWritable(setup.mode)) referee.tap(pinKey, value, scene.app);
    },
    async tapOnConnecting(step) {
      actions.reconnect();
      await clock.runUntil(() => scene.app.phase.name === 'connected', 10_000);
      actions.tap(step);
    },
    async ownCode({ pinKey, share }) {
      const { mode } = board.fake.pins.get(pinKey);
      const setups = scene.apps.map((app) => app.pin(pinKey));
      setups.push(withSetup(setups[0], board.fake.memory.setups[pinKey]));
      // The app turns off a Hold or Pulse pin that it finds on.
      if (!isWritable(mode) || setups.some(({ behaviour }) => behaviour !== 'SWITCH')) return;
      const value = Math.round(share * MAX_VALUE[mode]);
      await referee.byOwnCode(pinKey, value, () => board.fake.writeAsOwnCode(pinKey, value));
    },
    allOff: (step) => referee.allOff(appFor(step)),
    edge: ({ pinKey, level }) => referee.apply(pinKey, level),
    edit: (step) => referee.edit(step.pinKey, step.changes, appFor(step)),
    toggle: (step) =>
      actions.edit({ ...step, changes: { [step.option]: !appFor(step).pin(step.pinKey)[step.option] } }),
    faults: ({ count }) => (injector.remaining = count),
    stall: ({ ms }) => module.stall(ms),
    async freeze({ ms }) {
      phone.freeze(ms);
      await clock.run(ms + 1);
    },
    async background({ ms }) {
      referee.setPresence('background', scene.app);
      await clock.run(ms);
      referee.setPresence('active', scene.app);
    },
    async reset({ times = 1 }) {
      for (let left = times; left > 0; left--) {
        board.reset();
        if (left > 1) await clock.run(400);
      }
    },
    powerCut: ({ ms }) => scene.cutPower(ms),
    resumeOutputs: () => scene.resumeOutputs(),
    drop: () => module.dropLink(),
    kill: () => referee.kill(scene.app),
    disconnect: () => scene.app.disconnect(),
    reconnect: () => scene.app.phase.name === 'idle' && scene.app.reconnect(),
    handOver() {
      scene.app.disconnect();
      scene.app = scene.otherApp;
      scene.app.reconnect();
    },
  };
  return actions;
}

/** Resolves to the broken promises, of the first step that breaks any. `onStart` gets the scene, to trace it. */
export async function play({ steps, ...options }, onStart = () => {}) {
  const scene = setScene({ ...options, pins: pinsOn(options.board) });
  const { clock, phone, board, module, apps, findings } = scene;
  const injector = new FaultInjector(new Random(1), 0.5);
  const actions = actionsIn(scene, injector);
  module.tamper = injector.tamper;
  onStart(scene);

  await scene.comeToRest();
  let startCount = 0;
  (board.chip ?? board).starts.add(() => startCount++);
  for (const step of steps) {
    await actions[step.type](step);
    await clock.run(step.waitMs);
    if (findings().length > 0) return findings();
  }

  injector.remaining = 0;
  await clock.runUntil(() => !module.isStalled, 10_000);
  await scene.comeToRest();
  await clock.run(CALM_MS);
  const amiss = await scene.comeToRest();
  scene.resumeOutputs();
  amiss.push(...(await scene.comeToRest()));
  if (apps.some(({ resets }) => resets.length > startCount))
    amiss.push('A reset was reported that never happened');
  scene.app.disconnect();
  await clock.run(2000);
  if (clock.appTimerCount + phone.openSubscriptions > 0) amiss.push('A timer or subscription is left over');
  return [...findings(), ...amiss];
}
