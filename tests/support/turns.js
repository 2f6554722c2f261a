// Two phones and the sketch's own code take turns at one board, among resets and lost packets.
import { Random } from '../../rig/random';
import { REFEREED_PWM_PIN } from '../../rig/referee';
import { isSameSetup } from '../../rig/referee/setupBook';
import { levelFor } from '../../src/model/pins';
import { setScene } from './scene';
import { addOwnCode } from './steeredCode';

const LOST_SHARE = 0.04;
const RESTART_SHARE = 0.12;

const PINS = {
  [REFEREED_PWM_PIN]: { mode: 'PWM' },
  D4: { mode: 'OUTPUT' },
  D5: { mode: 'OUTPUT', startUp: 'LAST' },
  D6: { mode: 'OUTPUT', startUp: 'STAY_OFF' },
  D7: { mode: 'OUTPUT', failSafe: true },
  D8: { mode: 'OUTPUT', behaviour: 'HOLD' },
  D9: { mode: 'OUTPUT', behaviour: 'PULSE', activeLow: true, pulseMs: 700 },
  D13: { mode: 'OUTPUT', activeLow: true },
};

const OWN_WRITES = [
  ...[0, 60, 255].map((value) => [REFEREED_PWM_PIN, value]),
  ...['D4', 'D5', 'D6', 'D13'].flatMap((pinKey) => [0, 1].map((level) => [pinKey, level])),
];

/** Resolves to the broken promises, of the first turn that breaks any, and a count of all that has happened. */
export async function takeTurns({ board: kind, seed, turns, isLocked }, onStart = () => {}) {
  const random = new Random(seed);
  const scene = setScene({ board: kind, pins: PINS, isLocked });
  const { clock, board, module, referee, apps } = scene;
  const writeAsOwnCode = await addOwnCode(scene, OWN_WRITES);
  const setups = Object.keys(PINS).map((pinKey) => scene.app.pin(pinKey));
  const counts = { turns: 0, taps: 0, ownWrites: 0, restarts: 0, kills: 0, lostPackets: 0 };
  const pause = () => clock.run(random.pick([30, 150, 150, 600, 1500]) * random.between(0.5, 1.5));
  onStart(scene);
  const amiss = await scene.comeToRest();
  await clock.run(2000);
  scene.app.disconnect();
  module.tamper = (packet) => (random.chance(LOST_SHARE) && ++counts.lostPackets ? [] : [packet]);

  async function pauseAndMaybeRestart() {
    await pause();
    if (!random.chance(RESTART_SHARE)) return;
    counts.restarts++;
    if (random.chance(0.5)) board.reset();
    else await scene.cutPower(random.between(50, 1000));
    await pause();
  }

  async function tap() {
    const setup = random.pick(setups);
    const { pinKey, mode, behaviour } = setup;
    const isOn = behaviour !== 'SWITCH' || random.chance(0.6);
    counts.taps++;
    referee.tap(pinKey, mode === 'PWM' && isOn ? random.int(1, 255) : levelFor(setup, isOn), scene.app);
    if (behaviour !== 'HOLD') return;
    await pause();
    referee.tap(pinKey, levelFor(setup, false), scene.app);
  }

  async function ownWrite() {
    counts.ownWrites++;
    await writeAsOwnCode(random.pick(OWN_WRITES));
  }

  async function doSome(deeds) {
    for (let left = random.int(1, 4); left > 0; left--) {
      await random.pick(deeds)();
      await pauseAndMaybeRestart();
    }
  }

  async function phonesTurn(app) {
    scene.app = app;
    app.reconnect();
    await pauseAndMaybeRestart();
    amiss.push(...(await scene.comeToRest()));
    for (const setup of setups)
      if (!isSameSetup(setup, app.pin(setup.pinKey)))
        amiss.push(`${setup.pinKey} has another set-up on ${app.boardId}`);
    if (random.chance(0.5)) scene.resumeOutputs();
    await doSome([tap, tap, tap, tap, tap, tap, ownWrite]);
    if (random.chance(0.25) && ++counts.kills) referee.kill(app);
    else app.disconnect();
    if (random.chance(0.05)) referee.allOff(app);
  }

  const actors = [...apps.map((app) => () => phonesTurn(app)), () => doSome([ownWrite])];
  for (let actor = actors[0]; counts.turns < turns && amiss.length === 0; counts.turns++) {
    actor = random.pick(actors.filter((other) => other !== actor));
    await actor();
    amiss.unshift(...scene.findings());
  }
  return { amiss, counts };
}
