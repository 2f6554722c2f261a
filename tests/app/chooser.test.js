// The store's rules for a module that is chosen again. The browser's own chooser is met in tests/browser.
import { sees, TestApp } from '../support/app';

async function afterReload(pickedId) {
  const app = new TestApp();
  const [lamp, pump] = ['lamp', 'pump'].map((id) => app.addBoard('pro8', { id }));
  const chosen = new Set();
  app.chooser = {
    hasChosen: (deviceId) => chosen.has(deviceId),
    choose: async () => chosen.add(pickedId) && { deviceId: pickedId },
  };
  const used = { lastConnectedAt: '2026-03-01T10:00:00.000Z', values: { D13: 1 } };
  const boards = [
    { name: 'Lamp', deviceId: 'lamp', ...used },
    { name: 'Pump', deviceId: 'pump', ...used },
  ];
  await app.launch(boards, { autoConnect: false });
  return { app, lamp, pump };
}

test('another saved board’s module is refused, and both keep what they had', async () => {
  const { app, lamp, pump } = await afterReload('pump');
  lamp.powerOff();
  const before = app.state.pinStates;
  await app.press(/^Lamp/);
  await app.run(500);
  expect([sees('That is another board’s module'), pump.takeLines()]).toEqual([true, ['']]);
  expect([app.state.boards['board-1'].deviceId, app.state.pinStates]).toEqual(['lamp', before]);
});

test('a module chosen on another screen is read back too, and only the first time', async () => {
  const { app, lamp } = await afterReload('lamp');
  await app.chooser.choose();
  await app.press(/^Lamp/);
  await app.settle();
  expect(lamp.chip.drive('D13')).toBe('low');
  await app.press('D13', 'switch');
  await app.settle();
  await app.press('Disconnect');
  lamp.chip.reset();
  await app.press('Reconnect');
  await app.settle();
  expect(lamp.chip.drive('D13')).toBe('high');
});
