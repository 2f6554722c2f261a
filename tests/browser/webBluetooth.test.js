// The built app, Chromium's own Web Bluetooth and the compiled sketch. Only BlueZ and the modules are stand-ins.
import { hm10Gatt, NORDIC_GATT } from '../../rig/radio/gatt';
import { savedEntries } from '../../rig/savedBoards';
import { setUpBluetoothDemo, TALL, until } from './bluetoothDemo';

const onLinux = (title, tests) =>
  process.platform === 'linux'
    ? describe(title, tests)
    : describe.skip(`${title} (skipped: Chromium uses BlueZ only on Linux)`, tests);

const picture = async ({ page }, name) => {
  // Screens slide and notices fade in.
  await page.waitForTimeout(350);
  await page.screenshot({ path: `build/screens/390-bluetooth-${name}.png` });
};

async function addBoard({ page, press, find, see, chooser }, board) {
  await press('Add board');
  await press('Choose module');
  await chooser.pick(board);
  await find('textbox', 'Name').fill('Lamp');
  await press('Save');
  await see('State: Connected');
  await confirmedD13({ page });
}

const confirmedD13 = ({ page }) =>
  page.getByTestId('tile-D13').getByText('Confirmed', { exact: true }).waitFor();

async function switchD13(demo, { chip }, drive) {
  await demo.press('D13', 'switch');
  await until(() => chip.drive('D13') === drive);
  await confirmedD13(demo);
}

async function readD2({ find }, { chip }) {
  chip.apply('D2', 1);
  await find('img', 'D2: High, bulb on').waitFor();
  chip.apply('D2', 0);
  await find('img', 'D2: Low, bulb off').waitFor();
}

const RECORD_WRITES = `{
  window.writes = [];
  const { setItem } = Storage.prototype;
  Storage.prototype.setItem = function (key, value) {
    window.writes.push(key);
    setItem.call(this, key, value);
  };
}`;

function changesOf({ chip }) {
  const changes = [];
  chip.changes.add(({ pinKey, drive }) => changes.push(`${pinKey} ${drive}`));
  return changes;
}

onLinux('over Web Bluetooth', () => {
  const openDemo = setUpBluetoothDemo();

  async function openWithD13On(identity) {
    const demo = await openDemo();
    const board = demo.rig.addBoard('uno', identity);
    await addBoard(demo, board);
    await switchD13(demo, board, 'high');
    return { ...demo, board };
  }

  async function reload({ page, find, board }) {
    await page.reload();
    await find('button', /^Lamp, /).waitFor();
    await until(() => !board.module.isConnected);
  }

  test('a new user adds a board, switches D13, reads D2, and needs no tap after a drop or a power cut', async () => {
    const demo = await openDemo({ query: '', width: 1000 });
    const { page, rig, press, see, chooser } = demo;
    const board = rig.addBoard('uno');
    await press('Use a real board', 'link');
    await page.waitForURL(/\?radio=bluetooth$/);
    await page.setViewportSize({ width: 390, height: TALL });
    await addBoard(demo, board);
    await switchD13(demo, board, 'high');
    await readD2(demo, board);
    await picture(demo, 'dashboard');

    const changes = changesOf(board);
    board.module.dropLink();
    await see('1 of 5');
    await confirmedD13(demo);
    await readD2(demo, board);
    expect(changes).toEqual([]);

    board.powerOff();
    await see('1 of 5');
    board.powerOn();
    await until(() => board.chip.drive('D13') === 'high');
    await confirmedD13(demo);
    await switchD13(demo, board, 'low');
    expect(chooser.timesOpened()).toBe(1);
  });

  test('after a reload nothing happens until one tap, and the board is read back with no pin moved', async () => {
    const demo = await openWithD13On();
    const { page, board, press, find, see, chooser } = demo;
    const changes = changesOf(board);
    await reload(demo);
    await page.waitForTimeout(1000);
    await picture(demo, 'reloaded');
    expect([chooser.timesOpened(), board.module.isConnected]).toEqual([1, false]);

    await press(/^Lamp, /);
    await chooser.pick(board);
    await see('State: Connected');
    await confirmedD13(demo);
    expect([await find('switch', 'D13').isChecked(), changes]).toEqual([true, []]);
    await switchD13(demo, board, 'low');
  });

  test('the same board chosen after a reload and a restart is restored', async () => {
    const demo = await openWithD13On();
    const { board, press, chooser } = demo;
    await reload(demo);
    board.chip.reset();
    await until(() => board.chip.drive('D13') !== 'high');

    await press(/^Lamp, /);
    await chooser.pick(board);
    await until(() => board.chip.drive('D13') === 'high');
    await confirmedD13(demo);
    expect(await demo.find('switch', 'D13').isChecked()).toBe(true);
  });

  test('another module chosen after a reload does not get the first one’s outputs', async () => {
    const demo = await openWithD13On();
    const { rig, board, press, find, see, chooser } = demo;
    await reload(demo);
    // Two running chips would halve the speed of a busy computer.
    board.chip.powerOff();
    const other = rig.addBoard('uno', { id: 'A8:10:87:1C:3F:02' });
    const changes = changesOf(other);

    await press(/^Lamp, /);
    await chooser.pick(other);
    await press('Set it up');
    await see('State: Connected');
    await confirmedD13(demo);
    expect(changes).not.toContain('D13 high');
    expect([await find('switch', 'D13').isChecked(), board.module.isConnected]).toEqual([false, false]);
    await switchD13(demo, other, 'high');
  });

  test('a cancelled chooser says so and can be raised again, when adding and after a reload', async () => {
    const demo = await openDemo();
    const { rig, press, see, chooser } = demo;
    const board = rig.addBoard('uno');
    await press('Add board');
    await picture(demo, 'choose');
    await press('Choose module');
    await chooser.cancel();
    await see('No module was chosen');
    await picture(demo, 'none-chosen');
    await press('Back');
    await addBoard(demo, board);

    await reload({ ...demo, board });
    await press(/^Lamp, /);
    await chooser.cancel();
    await see('Choose the module again');
    await picture(demo, 'choose-again');
    await demo.find('button', 'Reconnect').first().click();
    await chooser.pick(board);
    await see('State: Connected');
    expect(chooser.timesOpened()).toBe(4);
  });

  test('a hidden tab is the background, so a pin that needs the link goes off', async () => {
    const demo = await openDemo();
    const { rig, press, see, hide } = demo;
    const board = rig.addBoard('uno');
    await addBoard(demo, board);
    await press(/^Settings for D13/);
    await press('Fail-safe', 'switch');
    await press('Save');
    await switchD13(demo, board, 'high');
    await demo.page.waitForTimeout(2000);
    expect(board.chip.drive('D13')).toBe('high');

    const show = await hide();
    await until(() => board.chip.drive('D13') === 'low');
    await show();
    await see('State: Connected');
    await readD2(demo, board);
    expect([board.chip.drive('D13'), await demo.find('switch', 'D13').isChecked()]).toEqual(['low', false]);
  });

  test('real boards are saved apart from simulated ones, and a second tab waits for the first to close', async () => {
    const first = await openDemo({ saved: savedEntries([{ name: 'Robot' }]) });
    await first.see('No boards yet');
    await first.page.context().addInitScript(RECORD_WRITES);
    const second = await first.openTab('radio=bluetooth');
    await second.see('Open in another tab');
    await picture(second, 'other-tab');
    // Chromium shows its chooser only to the tab in front.
    await first.page.bringToFront();
    const board = first.rig.addBoard('uno');
    await addBoard(first, board);
    await switchD13(first, board, 'high');
    expect(await second.page.evaluate('window.writes')).toEqual([]);

    await first.page.close();
    await second.find('button', /^Lamp, /).waitFor();
    const simulator = await second.openTab('panel=off');
    await simulator.find('button', /^Robot, /).waitFor();
    expect(await simulator.find('button', /^Lamp, /).count()).toBe(0);
    expect(await second.find('button', /^Robot, /).count()).toBe(0);
  });

  test('a browser without Web Bluetooth says what to use', async () => {
    const demo = await openDemo({ hasWebBluetooth: false });
    await demo.see('This browser has no Web Bluetooth');
    await picture(demo, 'unsupported');
    expect(await demo.page.getByRole('alert').textContent()).toMatch(/Chrome or Edge/);
  });

  test.each([
    ['a Nordic UART module', NORDIC_GATT],
    ['an HM-10 clone that takes only writes with response', hm10Gatt(['write'])],
  ])('%s switches and reads', async (_, gatt) => {
    const demo = await openWithD13On({ gatt });
    await readD2(demo, demo.board);
    expect(demo.board.chip.drive('D13')).toBe('high');
  });
});
