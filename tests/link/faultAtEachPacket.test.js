// One mishap at each packet in turn, from the first hello until the last pin has been restored.
import { IS_WHOLE, SEED, TIME_LIMIT_MS } from '../support/runs';
import { setScene } from '../support/scene';

// The board and the app take three restarts within 2 s of each other for a weak supply.
const LASTING_MS = 2400;

const PINS = {
  D2: { mode: 'INPUT', pullUp: true },
  D3: { mode: 'PWM' },
  D4: { mode: 'OUTPUT', activeLow: true },
  D5: { mode: 'OUTPUT', startUp: 'LAST' },
  D6: { mode: 'OUTPUT', startUp: 'STAY_OFF' },
  D7: { mode: 'OUTPUT', failSafe: true },
  D8: { mode: 'OUTPUT', behaviour: 'PULSE' },
};
const RUNNING = { D3: 90, D4: 0, D5: 1, D6: 1, D7: 1 };

/** Each counts the packets of its directions, and returns what arrives in place of the one that it strikes. */
const MISHAPS = {
  'a lost command': { directions: ['toBoard'], strike: () => [] },
  'a lost reply': { directions: ['toPhone'], strike: () => [] },
  'a reset': {
    restarts: true,
    strike: ({ clock, board }, packet) => (clock.radioAfter(0, () => board.reset()), [packet]),
  },
  'a drop': { strike: ({ module }) => (module.dropLink(), []) },
};

/** Resolves to the number of packets struck. One board serves them all, since setting one up takes longest. */
async function sweep({ board, isLocked, isRestore, mishap, stride }) {
  const { directions = ['toBoard', 'toPhone'], restarts = false, strike } = MISHAPS[mishap];
  const scene = setScene({ board, pins: PINS, isLocked });
  const { app, clock, module, referee } = scene;
  referee.apply('D2', 0);
  expect(await scene.comeToRest()).toEqual([]);
  for (let struck = 0; ; struck++) {
    const target = struck * stride + (SEED % Math.min(stride, 5));
    for (const [pinKey, value] of Object.entries(RUNNING)) referee.tap(pinKey, value);
    await clock.run(isRestore || restarts ? LASTING_MS : 400);
    app.disconnect();
    await clock.run(300);
    if (isRestore) await scene.cutPower(100);

    let count = 0;
    module.tamper = (packet, direction) =>
      directions.includes(direction) && count++ === target ? strike(scene, packet) : [packet];
    const amiss = await scene.comeToRest();
    module.tamper = (packet) => [packet];
    const pins = Object.fromEntries(Object.keys(RUNNING).map((pinKey) => [pinKey, referee.drivenOn(pinKey)]));
    const hasRestarted = isRestore || (restarts && count > target);
    expect({ target, amiss: [...scene.findings(), ...amiss], pins }).toEqual({
      target,
      amiss: [],
      pins: { ...RUNNING, D6: Number(!hasRestarted), D7: 0 },
    });
    if (count <= target) return struck;
  }
}

const cases = (IS_WHOLE ? ['fake', 'pro8'] : ['fake']).flatMap((board) =>
  ['unlocked', 'locked'].flatMap((lock) =>
    ['opening', 'restoring'].flatMap((stage) =>
      Object.keys(MISHAPS).map((mishap) => [board, lock, stage, mishap]),
    ),
  ),
);

test.each(cases)(
  'on %s, %s, %s survives %s at any packet',
  async (board, lock, stage, mishap) => {
    const isRestore = stage === 'restoring';
    const stride = IS_WHOLE ? 1 : isRestore ? 11 : 3;
    const struck = await sweep({ board, isLocked: lock === 'locked', isRestore, mishap, stride });
    if (IS_WHOLE) process.stdout.write(`${board}, ${lock}, ${stage}, ${mishap}: ${struck} packets\n`);
    expect(struck).toBeGreaterThan(0);
  },
  TIME_LIMIT_MS,
);
