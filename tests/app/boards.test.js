// Adding boards, telling them apart, and learning from the list what is wrong.
import { act, screen } from '@testing-library/react-native';
import { FakePort } from '../../rig/radio/fakePort';
import { hm10Gatt } from '../../rig/radio/gatt';
import { FakeBoard } from '../../src/services/transport/fake/fakeBoard';
import { control, sees, TestApp } from '../support/app';

const NO_BOARD = { toBoard() {}, takeFromBoard: () => '' };

const addFake = (app, options, boardType = 'UNO') =>
  app.rig.addModule(new FakePort(new FakeBoard(boardType, app.rig.clock.boardSide)), options);

async function pick(app, name) {
  await app.see(name);
  await app.press(new RegExp(`^${name}`));
}

test('picking a module that is saved offers its board, and adds no second profile', async () => {
  const app = new TestApp();
  const { module, chip } = app.addBoard('pro8');
  await app.launch([{ name: 'Porch', deviceId: module.identity.id, autoConnect: false, values: { D13: 1 } }]);
  await app.press('Add board');
  await pick(app, 'HMSoft');
  expect(sees('Already saved as Porch')).toBe(true);
  await app.press('Open it');
  await app.settle();
  expect([Object.keys(app.state.boards), chip.drive('D13')]).toEqual([['board-1'], 'high']);
  await app.press('Back');
  expect(sees('Saved boards: 1')).toBe(true);
  await app.press('Add board');
  expect(sees('Porch is saved and connected, so its module is not listed.')).toBe(true);
});

test('Edit board asks before it takes another board’s module', async () => {
  const app = new TestApp();
  addFake(app, { id: 'b' });
  await app.launch([{ deviceId: 'a' }, { deviceId: 'b' }], { autoConnect: false });
  await app.press('Options for Board 1');
  await app.press('Edit');
  await app.press('Choose another module');
  await pick(app, 'HMSoft');
  expect(sees('Already saved as Board 2')).toBe(true);
  await app.press('Use it here');
  await app.press('Save');
  expect(app.state.boards['board-1'].deviceId).toBe('b');
});

test('a name is suggested by board type, is not one in use, and gives way to a typed one', async () => {
  const app = new TestApp();
  addFake(app, { id: 'new' });
  await app.launch([{ name: 'My Mega', autoConnect: false }]);
  await app.press('Add board');
  await pick(app, 'HMSoft');
  const names = [screen.getByLabelText('Name').props.value];
  const choose = async (type) => {
    await app.press(type, 'radio');
    names.push(screen.getByLabelText('Name').props.value);
  };
  await choose('Mega');
  await app.type('Name', 'Robot');
  await choose('Nano');
  expect(names).toEqual(['My Uno', 'My Mega 2', 'Robot']);
});

test('a board just added is the most recent, even if it has never connected and another was in use', async () => {
  const app = new TestApp();
  const [, added] = [addFake(app, { id: 'old', name: 'Old' }), addFake(app, { id: 'new', name: 'New' })];
  await app.launch([{ deviceId: 'old' }]);
  await app.settle();
  await app.press('Add board');
  await pick(app, 'New');
  added.isReachable = false;
  await app.press('Save');
  added.isReachable = true;
  await app.restart();
  await app.settle();
  expect(app.state.boards[app.state.connection.boardId].deviceId).toBe('new');
});

test('both Auto-connect hints name the board that does connect', async () => {
  const app = await new TestApp().launch([{ autoConnect: false }]);
  await app.press('Settings');
  expect(sees(/most recently used board that has its own Auto-connect on/)).toBe(true);
  await app.press('Back');
  await app.press('Options for Board 1');
  await app.press('Edit');
  expect(sees(/most recently used board that has this on/)).toBe(true);
});

test.each([
  ['Not a supported module', (app) => app.rig.addModule(NO_BOARD, { id: 'bad', gatt: hm10Gatt([], []) })],
  ['Board not in range', (app) => (addFake(app, { id: 'bad' }).isReachable = false)],
  ['Sketch not detected', (app) => app.rig.addModule(NO_BOARD, { id: 'bad' })],
])('"%s" leads to Edit board, and another module connects on Save', async (problem, addBadModule) => {
  const app = new TestApp();
  addBadModule(app);
  addFake(app, { id: 'spare', name: 'Spare' });
  await app.launch([{ deviceId: 'bad' }]);
  await app.press(/^Board 1/);
  await app.run(90_000);
  expect(sees(problem)).toBe(true);
  await app.press('Edit board');
  await app.press('Choose another module');
  await pick(app, 'Spare');
  await app.press('Save');
  await app.settle();
  expect(sees(problem)).toBe(false);
});

test.each([
  ['Disconnected: Bluetooth is off', (app) => app.rig.phone.setState('PoweredOff')],
  ['Module connected: Sketch not detected', (app) => app.rig.addModule(NO_BOARD, { id: 'a' })],
  ['Module connected: This board says it is a Mega', (app) => addFake(app, { id: 'a' }, 'MEGA')],
])('the list says "%s", on that board alone', async (why, prepare) => {
  const app = new TestApp();
  await act(async () => prepare(app));
  await app.launch([{ deviceId: 'a' }, { autoConnect: false }]);
  await app.see(why, 8000);
  expect(control('button', /^Board 2.*, Disconnected$/)).toBeVisible();
});

test('boards of one name show their modules’ addresses', async () => {
  const twins = ['A8:10:87:00:00:01', 'A8:10:87:00:00:02'];
  await new TestApp().launch(twins.map((deviceId) => ({ name: 'Robot', deviceId, autoConnect: false })));
  expect(twins.map(sees)).toEqual([true, true]);
});

test('settings apply at once, Back asks nothing, and a bad interval changes nothing', async () => {
  const app = await new TestApp().launch([]);
  await app.press('Settings');
  await app.press('Restore last pin states', 'switch');
  await app.type('Analog polling interval', '250');
  await app.press('Back');
  expect([sees('No boards yet'), sees(/Discard/)]).toEqual([true, false]);
  await app.press('Settings');
  for (const typed of ['5', '50', '500', '5000', '50000']) await app.type('Analog polling interval', typed);
  expect(sees('Out of range: enter 100 to 5000 ms. It stays at 250 ms.')).toBe(true);
  await app.restart();
  expect(app.state.settings).toMatchObject({ restoreOnConnect: false, pollMs: 250 });
});
