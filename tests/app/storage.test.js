import { savedEntries } from '../../rig/savedBoards';
import { FakePort } from '../../rig/radio/fakePort';
import { decodeBoard, encodeBoard } from '../../src/services/storage/format';
import { FakeBoard } from '../../src/services/transport/fake/fakeBoard';
import formatOne from '../support/saved-format-1.json';
import { onDashboard, sees, TestApp, tile } from '../support/app';
import { MemoryStorage } from '../support/memoryStorage';

const twoBoards = () => savedEntries([{ name: 'Robot' }, { name: 'Porch' }], { autoConnect: false });

async function launchOn(entries, before) {
  const app = new TestApp();
  app.storage = Object.assign(new MemoryStorage(entries), before && { before });
  await app.launch();
  await app.saved();
  return app;
}

test('the committed sample of format 1 opens whole', async () => {
  const app = await launchOn(Object.entries(formatOne).map(([key, record]) => [key, JSON.stringify(record)]));
  const [id] = Object.keys(app.state.boards);
  const { boards, pins, pinStates, settings } = app.state;
  expect(boards[id]).toMatchObject({
    name: 'Greenhouse 🌱',
    boardType: 'UNO',
    abilities: { features: ['checks'] },
  });
  expect(pins[id].D7).toMatchObject({
    label: 'Pump',
    mode: 'OUTPUT',
    activeLow: true,
    failSafe: true,
    order: 0,
  });
  expect(pins[id].D2).toMatchObject({ label: 'D2', pullUp: true, visible: false });
  expect(pins[id].A0).toMatchObject({ displayType: 'GAUGE', vRef: 3.3, windowSize: 120 });
  expect(pinStates[id]).toMatchObject({
    D7: { seen: { setup: null, value: 1 }, asked: { kind: 'off' } },
    D3: { seen: { value: 90 }, asked: null, updatedAt: '2027-01-06T08:00:00.000Z' },
    D9: { seen: { value: null }, asked: { kind: 'restore', value: 200 } },
    A0: { seen: { value: 512 } },
  });
  expect(settings).toMatchObject({ autoConnect: false, pollMs: 250, restoreOnConnect: false });
  expect(app.storage.writes).toEqual([]);

  const saved = { profile: boards[id], pins: pins[id], states: pinStates[id] };
  expect(decodeBoard(encodeBoard(saved))).toEqual(saved);
});

test('field case 17: a read that takes 6 s overwrites nothing', async () => {
  const app = await launchOn(
    twoBoards(),
    (kind) => kind === 'read' && new Promise((done) => setTimeout(done, 6000)),
  );
  expect(sees('Reading your boards…')).toBe(true);
  await app.moveTo('background');
  while (!sees('Robot')) await app.saved();
  expect([sees('Porch'), app.storage.writes]).toEqual([true, []]);
});

test('field case 17: a read that fails once overwrites nothing, and Retry opens the boards', async () => {
  let failures = 1;
  const app = await launchOn(twoBoards(), async () => failures-- > 0 && Promise.reject(new Error('busy')));
  expect(sees('Could not read your boards')).toBe(true);
  await app.moveTo('background');
  await app.press('Retry');
  await app.saved();
  expect([sees('Robot'), sees('Porch'), app.storage.writes]).toEqual([true, true, []]);
});

test.each([
  ['cut off', (text) => text.slice(0, 200), /damaged/],
  [
    'with a mode that its pin lacks',
    (text) => text.replace('"D4","mode":"INPUT"', '"D4","mode":"PWM"'),
    /damaged/,
  ],
  ['from a newer version', (text) => text.replace('"version":3', '"version":4'), /newer version/],
])(
  'a record %s is left alone until the user erases it, and the other boards are kept',
  async (_, damage, cause) => {
    const entries = twoBoards().map(([key, text], index) => [key, index === 0 ? damage(text) : text]);
    const app = await launchOn(entries);
    await app.press('Retry');
    await app.press('Start afresh');
    expect([sees(cause), [...app.storage.items]]).toEqual([true, entries]);
    await app.press('Erase');
    await app.restart();
    expect([sees('Robot'), sees('Porch')]).toEqual([false, true]);
  },
);

test('a failed save is shown, and nothing is lost once its own board is written again', async () => {
  const app = await launchOn(twoBoards());
  await app.press(/^Robot/);
  app.storage.before = async () => Promise.reject(new Error('disk full'));
  await app.editPin('D13', () => app.type('Label', 'Gate'));
  await app.saved();
  expect(sees('Changes not saved')).toBe(true);
  app.storage.before = async () => {};
  await app.press('Retry saving');
  expect([sees('Changes not saved'), app.storage.text.includes('Gate')]).toEqual([false, true]);
  expect(app.storage.writes).toEqual([['pin-control/board/board-1']]);
});

test('an idle connection rewrites its board 30 times an hour', async () => {
  const app = new TestApp();
  app.rig.addModule(new FakePort(new FakeBoard('UNO', app.rig.clock.boardSide)), { id: 'a' });
  await app.launch([{ deviceId: 'a' }], { pollMs: 5000 });
  await app.settle();
  await app.saved();
  app.storage.writes.length = 0;
  for (let count = 0; count < 60; count++) {
    await app.run(10_000);
    await app.saved();
  }
  expect(app.storage.writes).toHaveLength(30 / 6);
});

test('readings are saved at backgrounding and at disconnect, and show their age after a restart', async () => {
  const { app, board, chip } = await onDashboard({ build: 'pro8', settings: { pollMs: 100 } });
  chip.apply('A0', 111);
  await app.see('111');
  await app.moveTo('background');
  expect(app.storage.text).toContain('"value":111');

  await app.moveTo('active');
  chip.apply('A0', 777);
  await app.see('777');
  await app.press('Disconnect');
  board.powerOff();
  await app.restart();
  await app.press(/^Desk lamp/);
  expect(tile('A0').getByText('777')).toBeVisible();
  expect(tile('A0').getByText('seconds ago')).toBeVisible();
});

test('Delete all data removes every board for good', async () => {
  const { app, board } = await onDashboard();
  await app.press('Back');
  await app.press('Settings');
  await app.press('Delete all data');
  await app.press('Delete');
  await app.run(300);
  await app.moveTo('background');
  await app.restart();
  expect([[...app.storage.items.keys()], sees('No boards yet'), board.module.isConnected]).toEqual([
    ['pin-control/settings'],
    true,
    false,
  ]);
});

test('Delete all data that the storage refuses shows only the failure, and Retry finishes it', async () => {
  const app = await launchOn(twoBoards());
  app.storage.before = async () => Promise.reject(new Error('refused'));
  await app.press('Settings');
  await app.press('Delete all data');
  await app.press('Delete');
  await app.saved();
  expect([sees('Changes not saved'), sees('All data deleted.')]).toEqual([true, false]);
  app.storage.before = async () => {};
  await app.press('Retry saving');
  expect([sees('Changes not saved'), app.storage.text.includes('Robot')]).toEqual([false, false]);
});
