// One board and two phones before the referee.
import { HeadlessApp } from '../../rig/headlessApp';
import { Random } from '../../rig/random';
import { Referee } from '../../rig/referee';
import { Rig } from '../../rig/rig';
import { catalogueOf } from '../../src/model/boards';

const KEY = '5B0C7E19A4D2F8366E01';
// Longer than all the app's retries together.
const LONGEST_WAIT_MS = 60_000;

export const RADIOS = {
  reference: {},
  '48.75x1': { intervalMs: 48.75, packetsPerEvent: 1 },
  '100x2': { intervalMs: 100, packetsPerEvent: 2 },
  '200x1': { intervalMs: 200, packetsPerEvent: 1 },
  '400x2': { intervalMs: 400, packetsPerEvent: 2 },
  slowWrites: { writeMs: 200 },
};

export const isFake = (kind) => kind === 'fake' || kind === 'basic';

/**
 * `board` is `fake`, `basic` or a build of the sketch. The first phone has those pins, and is connecting.
 * The second shows the same tiles with no setting up, and is offline.
 */
export function setScene({
  board: kind,
  radio = 'reference',
  pins,
  isLocked = false,
  restoreOnConnect = true,
}) {
  const { writeMs = 0, ...pace } = RADIOS[radio];
  // A board's identity decides its secrets, and so what a damaged byte turns into.
  const identities = new Random(1);
  crypto.getRandomValues = (bytes) => bytes.map(() => identities.int(0, 255));
  const rig = new Rig();
  const { clock, phone } = rig;
  const board = isFake(kind) ? rig.addFake(pace) : rig.addBoard(kind, pace);
  const isBasic = kind === 'basic';
  if (isBasic) board.fake.isBasic = true;
  phone.writeMs = writeMs;

  const apps = [pins, {}].map((setups, index) => {
    const shown = catalogueOf('UNO').map(({ pinKey }) => [
      pinKey,
      { visible: pinKey in pins, ...setups[pinKey] },
    ]);
    return new HeadlessApp(clock, board.module.identity.id, board.boardType, {
      id: `phone-${index}`,
      pins: Object.fromEntries(shown),
      key: isLocked ? KEY : null,
      restoreOnConnect: restoreOnConnect || index > 0,
    });
  });
  apps[1].disconnect();
  const referee = new Referee(board, apps[0], clock, { isBasic, isLocked });
  referee.addPhone(apps[1]);

  const scene = {
    clock,
    phone,
    board,
    module: board.module,
    referee,
    apps,
    /** The phone whose turn it is. */
    app: apps[0],
    get otherApp() {
      return apps.find((app) => app !== scene.app);
    },
    findings: () => [...referee.wrongActuations, ...referee.wrongReadings],

    /** Does what a user would to get going again, and resolves to whatever is still amiss. */
    async comeToRest() {
      const { app } = scene;
      if (app.phase.name === 'idle') app.reconnect();
      const amiss = () =>
        app.phase.name === 'connected' ? referee.mismatches(app) : [`The link is ${app.phase.name}`];
      for (let waitedMs = 0; waitedMs < LONGEST_WAIT_MS && amiss().length > 0; waitedMs += 50)
        await clock.run(50);
      return amiss();
    },

    resumeOutputs() {
      const { app } = scene;
      if (app.phase.name === 'connected' && app.profile.areOutputsHalted) referee.resumeOutputs(app);
    },

    async cutPower(ms) {
      board.powerOff();
      await clock.run(ms);
      board.powerOn();
    },
  };
  return scene;
}
