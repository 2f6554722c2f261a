// Visits every screen and state upright and on its side, on phones and a tablet.
import { readFileSync } from 'node:fs';
import { savedEntries } from '../../rig/savedBoards';
import { FAKE_MODULE } from '../../src/services/transport/fake/fakeTransport';
import { setUpDemo } from './demo';
import { lookAt } from './look';

const openDemo = setUpDemo();

const LESSON = readFileSync('tests/support/set-up-1.txt', 'utf8');
const LONGEST_NAME = 'Greenhouse ventilation & watering, north';
const UNBROKEN_LABEL = 'W'.repeat(24);

const BOARDS = [
  {
    name: LONGEST_NAME,
    deviceId: FAKE_MODULE.deviceId,
    pins: {
      D4: { label: 'Winch', mode: 'OUTPUT', behaviour: 'HOLD', failSafe: true, order: -11 },
      D5: { label: 'Garage', mode: 'OUTPUT', behaviour: 'PULSE', pulseMs: 86_399_000, order: -10 },
      D7: { label: 'Porch lamp', mode: 'OUTPUT', activeLow: true, order: -9 },
      D2: { label: 'Door', pullUp: true, order: -8 },
      D9: { label: 'Fan', mode: 'PWM', failSafe: true, order: -7 },
      D3: { label: 'Vent', mode: 'SERVO', order: -6 },
      A0: { label: 'Soil', displayType: 'GAUGE', order: -5 },
      A1: { label: 'Light', windowSize: 10, order: -4 },
      A2: { label: 'Tank', displayType: 'METER', order: -3 },
      D13: { label: UNBROKEN_LABEL, order: -2 },
    },
    values: { D7: 0, D3: 90 },
  },
  { name: 'W'.repeat(40), boardType: 'MEGA', autoConnect: false },
];

async function open(options) {
  const demo = await openDemo({ query: 'panel=off', ...options });
  return {
    ...demo,
    look: (name, text, sizes) => lookAt(demo, name, text, sizes),
    simulate: (code) => demo.page.evaluate(`void (simulation.${code})`),
  };
}

// For a state that passes in seconds.
const NARROW = [
  [320, 568],
  [568, 320],
];

test('the way to a first board is whole and accessible', async () => {
  const { page, press, look, simulate } = await open();
  await look('empty', 'No boards yet');
  await press('Get the sketch');
  await look('help', 'Upload it');
  await press('Back');
  await press('Add board');
  await look('explanation', 'Allow Bluetooth');
  await simulate('transport.setRadioProblem("denied")');
  await press('Continue');
  await look('denied', 'Bluetooth permission denied');
  await simulate('transport.setRadioProblem("bluetoothOff")');
  await look('bluetooth-off', 'Bluetooth is off');
  await simulate('transport.setRadioProblem(null)');
  await look('scanning', 'Modules nearby: 1');
  await press('Scan for modules', 'switch');
  await look('scan-ended', 'Not sure which is yours?');
  await press(/^Simulated board/);
  await look('add', 'Board type');
  await page.getByLabel('Name', { exact: true }).fill('');
  await press('Save');
  await look('add-error', 'Enter a name.', NARROW);
  await page.getByLabel('Name', { exact: true }).fill('My Uno');
  await press('Save');
  await look('first-dashboard', 'Confirmed');
  await press('Disconnect');
  await press('Back');
  await press('Add board');
  await press(/^Simulated board/);
  await look('already-saved', 'Already saved as');
});

test('a board in use is whole and accessible', async () => {
  const { page, press, look, simulate } = await open({ saved: savedEntries(BOARDS, { pollMs: 100 }) });
  await look('boards', /^Connected$/);
  await press(`Options for ${LONGEST_NAME}`);
  await look('board-menu', 'Rename');
  await press('Rename');
  await look('rename', 'Rename board');
  await press('Back');
  await press(`Options for ${LONGEST_NAME}`);
  await press('Edit');
  await look('edit-board', 'Choose another module');
  await press('Back');
  await press('Settings');
  await look('settings', 'Restore last pin states');
  await press('Delete all data');
  await look('confirm', 'Delete all data?');
  await press('Cancel');
  await press('Back');
  await press(/^Greenhouse/);
  await simulate('board.apply("A2", 700)');
  for (const value of [300, 620, 480, 900]) {
    await simulate(`board.apply("A1", ${value})`);
    await page.waitForTimeout(250);
  }
  await look('dashboard', 'Confirmed');
  await press(/^Pulse Garage/);
  await look('pulse', /^23:59:\d\d left$/);
  await press('All off');
  await look('all-off', 'All outputs are off.', NARROW);
  await press('Close');
  await press('Settings for Porch lamp, D7');
  await look('pin-output', 'Active low');
  await press('Back');
  await press('Diagnostics');
  await look('diagnostics', 'Round trip');
  await press('Back');
  await press('Edit layout');
  await look('layout', 'Drag a pin');
  await press('Hide unused');
  await look('layout-hidden', 'Shown: 10');
  await press('Done');
  await page.getByTestId('tile-A1').scrollIntoViewIfNeeded();
  await look('analog', /^Last \d+ s$/);
  await press('Settings for Soil, A0');
  await look('pin-analog', 'Reference voltage');
});

test('a board in trouble is whole and accessible', async () => {
  const { page, press, look, see, simulate } = await open({ saved: savedEntries(BOARDS) });
  await press(/^Greenhouse/);
  await see('Confirmed');
  await press('Increase Fan, D9');
  await page.waitForTimeout(200);
  await simulate('setSilent(true)');
  await see('No answer');
  await page.screenshot({ path: 'build/screens/390-silent.png' });
  await simulate('setSilent(false)');
  await look('tripped', 'Off by fail-safe', NARROW);
  await press('Close');
  await simulate('transport.setPowered(false)');
  await look('connecting', /^Retry 1 of 5/);
  await press('Disconnect');
  await press('Settings for Porch lamp, D7');
  await press('Fail-safe', 'switch');
  await press('Save');
  await look('offline', 'Fail-safe not on the board yet');
  await simulate('transport.setPowered(true)');
  await simulate('board.clear()');
  await press('Reconnect');
  await look('unknown-board', 'This is not the board');
  await simulate('swapBoard("MEGA", false)');
  await press('Reconnect');
  await look('wrong-board', 'This board says it is');
  await simulate('setSilent(true)');
  await press('Reconnect');
  await look('no-sketch', 'Sketch not detected');
  await press('Back');
  await look('boards-why', 'Module connected: Sketch not detected');
});

test('the lock is whole and accessible', async () => {
  const { page, press, look, see } = await open({
    saved: savedEntries([{ ...BOARDS[0], nextLockStep: 'ask' }]),
  });
  const show = (text) => page.getByText(text, { exact: true }).scrollIntoViewIfNeeded();
  await press(/^Greenhouse/);
  await look('lock-question', 'Lock this board?');
  await page.evaluate(() => void (navigator.storage.persist = () => (window.wasAskedToPersist = true)));
  await press('Lock');
  await see('For a spare key');
  expect(await page.evaluate('wasAskedToPersist')).toBe(true);
  await press('Settings for Porch lamp, D7');
  await show('Last value');
  await look('start-up', 'When the board starts');
  await press('Back');
  await press('Back');
  await press(`Options for ${LONGEST_NAME}`);
  await press('Edit');
  await show('Unlock');
  await look('lock-key', /^Locked$/);
  await press('Back');
  await press(`Options for ${LONGEST_NAME}`);
  await press('Delete');
  await look('lock-delete', 'stays locked');
  await press('Delete');
  await press('Add board');
  await press(/^Simulated board/);
  await page.getByLabel('Name', { exact: true }).fill('Garage');
  await show('Lock this board');
  await look('lock-add', 'Lock this board');
  await press('Save');
  await look('locked-out', 'This board is locked');
  await press('Clear the board');
  await look('lock-clear', 'Join pin 0 to pin 1');
  await press('Back');
  await press('Type the key');
  await see('Five groups');
  await page.getByLabel('Key', { exact: true }).fill('7KQ2 M9');
  await press('Save');
  await look('lock-slip', 'typing slip');
});

test('handing a set-up on is whole and accessible', async () => {
  const { page, press, look, see } = await open({ saved: savedEntries(BOARDS) });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const paste = async (text) => {
    await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
    await press('Paste set-up');
  };
  await see(/^Connected$/);
  await press(`Options for ${LONGEST_NAME}`);
  await press('Edit');
  await paste(LESSON.slice(0, -30));
  await look('paste-cut', 'is cut short', NARROW);
  await paste(LESSON);
  await look('pasted', 'Save gives every pin');
  await press('Save');
  await look('paste-question', 'The board has another set-up');
});

test('unreadable storage is whole and accessible', async () => {
  const { look } = await open({ saved: [['pin-control/board/damaged', '{"version":1,"prof']] });
  await look('unreadable', 'Could not read your boards');
});
