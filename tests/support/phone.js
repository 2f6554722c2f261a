import { PhoneApp } from '../../rig/native/phoneApp';
import { Rig } from '../../rig/rig';
import { savedEntries } from '../../rig/savedBoards';

export const PLATFORMS = ['android', 'ios'];

/** Until it is connected, and every shown pin has been set up and read. */
export const settle = (app) =>
  app.until(
    () =>
      app.sees('State: Connected') &&
      app.sees(/^(Confirmed|Not driven)$/) &&
      !app.sees(/^(Reading|Restoring|Pending)$/),
    'a connection',
  );

/** That platform's release bundle with one saved board, on its Dashboard. */
export async function onDashboard(os, seed = {}) {
  const rig = new Rig(os);
  const board = rig.addBoard('pro8');
  const { boardType, module, chip } = board;
  const app = new PhoneApp(
    rig,
    savedEntries([{ name: 'Robot', deviceId: module.identity.id, boardType, ...seed }]),
  );
  await app.tap(/^Robot/);
  await settle(app);
  return { app, board, chip };
}
