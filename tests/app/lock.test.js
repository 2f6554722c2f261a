import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { codeOf, keyIn, newKey } from '../../src/model/key';
import { control, onDashboard, sees, TestApp } from '../support/app';
import { MemoryStorage } from '../support/memoryStorage';

const profileOf = (app) => Object.values(app.state.boards)[0];
const hasButton = (name) => screen.queryByRole('button', { name }) !== null;
const untilLocked = (app, isLocked = true) =>
  app.until(() => profileOf(app).abilities?.isLocked === isLocked && profileOf(app).lockWish === null);

async function add(app, edit) {
  await app.press('Add board');
  if (hasButton('Continue')) await app.press('Continue');
  await app.see('HMSoft');
  await app.press(/^HMSoft/);
  await app.type('Name', 'Desk lamp');
  await edit?.();
  await app.press('Save');
}

async function lockedBoard() {
  const key = newKey();
  const { app, ...rest } = await onDashboard({ build: 'pro8', key, lockWish: 'lock' });
  await untilLocked(app);
  await app.settle();
  return { app, key, ...rest };
}

/** The same radio with nothing saved, which adds the board. */
async function addOnAnotherPhone(app, edit) {
  await app.saved();
  app.storage = new MemoryStorage();
  await app.restart();
  await app.run(1000);
  await add(app, edit);
}

async function choose(app, item) {
  await app.press('Options for Desk lamp');
  await app.press(item);
}

async function switchesLed(app, chip) {
  await app.settle();
  await app.press('D13', 'switch');
  await app.until(() => chip.drive('D13') === 'high');
}

test('adding a board locks it; a second phone is told so, and works once the code is typed', async () => {
  const app = new TestApp();
  const { chip } = app.addBoard('pro8');
  await app.launch();
  await add(app, () => expect(control('switch', 'Lock this board')).toBeChecked());
  await untilLocked(app);
  await app.settle();
  await app.press('Back');
  await choose(app, 'Edit');
  expect([sees('Locked'), hasButton('Type the key')]).toEqual([true, false]);
  await app.press('Copy');
  const code = setStringAsync.mock.lastCall[0];
  expect([sees(code), keyIn(code)]).toEqual([true, profileOf(app).key]);

  await addOnAnotherPhone(app);
  await app.see('This board is locked');
  await app.press('Type the key');
  const slip = (code[0] === '7' ? '8' : '7') + code.slice(1);
  await app.type('Key', slip);
  await app.press('Save');
  expect(sees(/typing slip/)).toBe(true);
  expect(screen.getByLabelText('Key')).toHaveDisplayValue(slip);
  await app.type('Key', codeOf(newKey()));
  await app.press('Save');
  await app.run(1000);
  await app.see('This board is locked');
  await app.press('Type the key');
  await app.type('Key', ` ${[...code.replace(/\W/g, '').toLowerCase()].join(' ')}`);
  await app.press('Save');
  await switchesLed(app, chip);
});

test('a board gets no key that the phone has not saved', async () => {
  const app = new TestApp();
  const board = app.addBoard('pro8');
  await app.launch();
  app.storage.before = async (kind) => {
    if (kind === 'write') throw new Error('The disk is full');
  };
  await add(app);
  await app.saved();
  await app.settle();
  expect(board.takeLines().filter((line) => line.startsWith('L'))).toEqual([]);
  app.storage.before = async () => {};
  await app.press('D13', 'switch');
  await app.saved();
  expect(app.storage.text).toContain(profileOf(app).key);
  await untilLocked(app);
});

test('a key that may have reached the board is shown, and deleting it is warned of', async () => {
  const key = newKey();
  const app = new TestApp();
  await app.launch([{ name: 'Desk lamp', key, identity: '1A2B3C4D' }], { autoConnect: false });
  await choose(app, 'Delete');
  expect(sees(/left locked: Desk lamp/)).toBe(true);
  await app.press('Cancel');
  await choose(app, 'Edit');
  expect(sees(codeOf(key))).toBe(true);
});

test('a lost phone’s board is recovered by the jumper', async () => {
  const { app, chip } = await lockedBoard();
  await addOnAnotherPhone(app);
  await app.see('This board is locked');
  await app.press('Clear the board');
  expect(sees(/Join pin 0 to pin 1/)).toBe(true);
  chip.isJumpered = true;
  chip.reset();
  await app.run(3000);
  chip.isJumpered = false;
  await app.press('Back');
  await app.press('Reconnect');
  await untilLocked(app);
  await switchesLed(app, chip);
});

test.each([
  ['Lock', true],
  ['Leave unlocked', false],
])('an older profile is asked once, and answers %s', async (answer, isLocked) => {
  const { app } = await onDashboard({ build: 'pro8', lockWish: 'ask' });
  expect(sees('Lock this board?')).toBe(true);
  await app.press(answer);
  await untilLocked(app, isLocked);
  await app.restart();
  await app.press(/^Desk lamp/);
  await app.settle();
  expect([sees('Lock this board?'), profileOf(app).abilities.isLocked]).toEqual([false, isLocked]);
});

test('Edit board unlocks at the next connection, and locks at once while connected', async () => {
  const { app, key } = await lockedBoard();
  await app.press('Disconnect');
  await app.press('Back');
  await choose(app, 'Delete');
  expect(sees(/left locked: Desk lamp.*its key.*jumper/)).toBe(true);
  await app.press('Cancel');
  await choose(app, 'Edit');
  await app.press('Unlock');
  expect([sees('Will be unlocked at the next connection'), sees(codeOf(key))]).toEqual([true, true]);
  await app.press('Back');
  await app.press(/^Desk lamp/);
  await untilLocked(app, false);
  await app.settle();
  await app.press('Back');
  await choose(app, 'Edit');
  expect([sees('Not locked'), hasButton('Copy')]).toEqual([true, false]);
  await app.press('Lock');
  await app.see('Locked');
});

test.each([
  ['the board', (app) => choose(app, 'Delete')],
  ['all data', (app) => app.press('Settings').then(() => app.press('Delete all data'))],
])('deleting %s unlocks it first', async (_, ask) => {
  const { app } = await lockedBoard();
  await app.press('Back');
  await ask(app);
  expect(sees(/Desk lamp is unlocked first/)).toBe(true);
  await app.press('Delete');
  await app.see('No boards yet');
  await app.run(1000);
  await add(app, () => app.press('Lock this board', 'switch'));
  await app.settle();
  expect(profileOf(app).abilities.isLocked).toBe(false);
});

test('a board that does not confirm the unlocking keeps its profile and key', async () => {
  const { app, chip, key } = await lockedBoard();
  await app.press('Back');
  await choose(app, 'Delete');
  chip.powerOff();
  await app.press('Delete');
  await app.see(/Desk lamp has not confirmed that it is unlocked, so nothing was deleted/, 20_000);
  expect(profileOf(app).key).toBe(key);
});

test('the key is in no Diagnostics copy', async () => {
  const { app, key } = await lockedBoard();
  await app.press('Diagnostics');
  await app.press('Show polls and heartbeats', 'switch');
  await app.press('Copy');
  const report = setStringAsync.mock.lastCall[0];
  expect(report).toMatch(/ L,/);
  for (const part of [key.slice(0, 8), key.slice(-8), codeOf(key)]) expect(report).not.toContain(part);
});

test('Last value is applied to other pins, and comes back with no phone; a fail-safe pin has no choice', async () => {
  const { app, chip } = await onDashboard({ build: 'pro8' });
  await app.editPin('D7', async () => {
    await app.press('Output', 'radio');
    await app.press('Fail-safe', 'switch');
    expect([sees(/never starts on/), sees('Last value')]).toEqual([true, false]);
    await app.press('Fail-safe', 'switch');
    await app.press('Last value', 'radio');
    await app.press('Apply to other pins');
    await app.press('D8', 'checkbox');
  });
  await app.settle();
  for (const pin of ['D8', 'D13']) await app.press(pin, 'switch');
  await app.settle();
  await app.press('Disconnect');
  await app.run(3000);
  chip.reset();
  await app.run(2500);
  expect(['D7', 'D8', 'D13'].map((pin) => chip.drive(pin))).toEqual(['low', 'high', 'low']);
});
