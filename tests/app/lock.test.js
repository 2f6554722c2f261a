import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { codeOf, keyIn, newKey } from '../../src/model/key';
import { control, onDashboard, sees, TestApp } from '../support/app';
import { add, addOnAnotherPhone, choose, hasButton, profileOf, takePhone } from '../support/household';

const untilLocked = (app, lockSeen = 'locked') =>
  app.until(() => profileOf(app).lockSeen === lockSeen && app.state.connection.phase.name === 'connected');

async function lockedBoard(build = 'pro8') {
  const key = newKey();
  const { app, ...rest } = await onDashboard({ build, key });
  expect(profileOf(app).lockSeen).toBe('locked');
  return { app, key, ...rest };
}

async function typeKey(app, key) {
  await app.see(/Type the key/);
  await app.press('Type the key');
  await app.type('Key', codeOf(key));
  await app.press('Save');
  await app.settle();
}

/** From the list of boards to Edit board. */
async function unlock(app) {
  await app.settle();
  await choose(app, 'Edit');
  await app.press('Unlock');
  await app.press('Unlock it');
  await app.see('Not locked');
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
  expect(sees(/spare key, use Copy set-up/)).toBe(true);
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
  const anotherBoards = codeOf(newKey());
  await app.type('Key', anotherBoards);
  await app.press('Save');
  await app.see('That key does not open this board.');
  expect(screen.getByLabelText('Key')).toHaveDisplayValue(anotherBoards);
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
  await app.press('Lock');
  await app.see(/its key could not be saved/);
  await app.run(500);
  expect(board.takeLines().filter((line) => line.startsWith('L,'))).toEqual([]);
});

test('a key that may have reached the board is shown, and deleting it is warned of', async () => {
  const [key, earlier] = [newKey(), newKey()];
  const app = new TestApp();
  await app.launch([{ name: 'Desk lamp', key, identity: '1A2B3C4D', formerKeys: [earlier] }], {
    autoConnect: false,
  });
  await choose(app, 'Delete');
  expect([sees(/stays locked/), sees(codeOf(key)), hasButton('Delete and clear')]).toEqual([
    true,
    true,
    false,
  ]);
  await app.press('Cancel');
  await choose(app, 'Edit');
  expect([sees(/^Earlier keys/), sees(codeOf(earlier))]).toEqual([true, true]);
  expect([sees('Not known whether it is locked'), sees(codeOf(key))]).toEqual([true, true]);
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
  const { app } = await onDashboard({ build: 'pro8', nextLockStep: 'ask' });
  expect(sees('Lock this board?')).toBe(true);
  await app.press(answer);
  await untilLocked(app, isLocked ? 'locked' : 'open');
  await app.restart();
  await app.press(/^Desk lamp/);
  await app.settle();
  expect([sees('Lock this board?'), profileOf(app).abilities.isLocked]).toEqual([false, isLocked]);
});

test('Unlock and then Lock shuts a former guest out, and neither is offered offline', async () => {
  const { app, key } = await lockedBoard('fake');
  await app.press('Back');
  await unlock(app);
  const lock = control('button', 'Lock');
  for (let tap = 0; tap < 2; tap++) fireEvent.press(lock, { nativeEvent: {} });
  await app.see('Locked');
  const owner = await addOnAnotherPhone(app);
  await app.see('This board is locked');
  await app.press('Type the key');
  await app.type('Key', codeOf(key));
  await app.press('Save');
  await app.see('That key does not open this board.');

  await takePhone(app, owner);
  await app.press(/^Desk lamp/);
  await app.settle();
  await app.press('Disconnect');
  await app.press('Back');
  await choose(app, 'Edit');
  expect([sees('Locked'), sees(/As last seen/), hasButton('Unlock')]).toEqual([true, true, false]);
});

test('a guest who deletes the board leaves it locked', async () => {
  const { app, key } = await lockedBoard('fake');
  const owner = await addOnAnotherPhone(app);
  await typeKey(app, key);
  await app.press('Back');
  await choose(app, 'Delete');
  expect(sees(/stays locked and goes on driving its pins, also after a new upload/)).toBe(true);
  await app.press('Delete');
  await app.see('No boards yet');
  await takePhone(app, owner);
  await app.settle();
  expect(profileOf(app).abilities.isLocked).toBe(true);
});

test('an owner who finds the lock gone is told, and offered it again', async () => {
  const { app, key } = await lockedBoard('fake');
  const owner = await addOnAnotherPhone(app);
  await typeKey(app, key);
  await app.press('Back');
  await unlock(app);
  await takePhone(app, owner);
  await app.press(/^Desk lamp/);
  await app.see('This board is no longer locked');
  await app.press('Lock');
  await untilLocked(app);
});

test.each(['was refused before', 'adds it with the defaults'])(
  'a board that its owner has unlocked stays so for a phone that %s',
  async (history) => {
    const { app } = await lockedBoard();
    let guest;
    if (history === 'was refused before') {
      const owner = await addOnAnotherPhone(app);
      await app.see('This board is locked');
      guest = await takePhone(app, owner);
    } else await app.press('Back');
    await unlock(app);
    await (guest ? takePhone(app, guest) : addOnAnotherPhone(app));
    await app.settle();
    expect([sees(/left unlocked, since others/), profileOf(app).abilities.isLocked]).toEqual([true, false]);
    await app.restart();
    await app.settle();
    expect([sees(/left unlocked/), profileOf(app).abilities.isLocked]).toEqual([false, false]);
  },
);

test('a phone that was refused knows so after a restart, and the key changes nothing of the lock', async () => {
  const { app, key } = await lockedBoard('fake');
  await addOnAnotherPhone(app, () => app.press('Auto-connect', 'switch'));
  await app.see('This board is locked');
  await app.restart();
  await choose(app, 'Edit');
  expect(sees('Locked, and this phone lacks its key')).toBe(true);
  await typeKey(app, key);
  expect([sees('Locked'), sees(codeOf(key))]).toEqual([true, true]);
});

test.each([
  ['the board', (app) => choose(app, 'Delete')],
  ['all data', (app) => app.press('Settings').then(() => app.press('Delete all data'))],
])('deleting %s can clear it, which unlocks it and releases its pins', async (_, ask) => {
  const { app, chip } = await lockedBoard();
  await app.press('Back');
  await ask(app);
  await app.press('Delete and clear');
  await app.see('No boards yet');
  expect(chip.drive('D13')).toBe('released');
  chip.reset();
  await app.run(2000);
  expect(chip.drive('D13')).toBe('released');
  await add(app);
  await untilLocked(app);
});

test('a board that does not confirm the clearing keeps its profile and key', async () => {
  const { app, chip, key } = await lockedBoard();
  await app.press('Back');
  await choose(app, 'Delete');
  chip.powerOff();
  await app.press('Delete and clear');
  await app.see(/has not confirmed that it is cleared, so nothing was deleted/);
  expect(profileOf(app).key).toBe(key);
});

test('the key is in no Diagnostics copy', async () => {
  const { app, key } = await lockedBoard('fake');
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
