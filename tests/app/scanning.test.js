import { screen } from '@testing-library/react-native';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { NORDIC_GATT, REDBEAR_GATT } from '../../rig/radio/gatt';
import { control, onDashboard, sees, TestApp, tile } from '../support/app';

const NO_BOARD = { toBoard() {}, takeFromBoard: () => '' };

const rowLabels = () =>
  screen.queryAllByRole('button', { name: /dBm|no signal/ }).map(({ props }) => props.accessibilityLabel);

afterEach(() => jest.restoreAllMocks());

function android(version, answer) {
  const system = { answer, granted: false, asked: [] };
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async () => system.granted);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async (permissions) => {
    system.asked.push(...permissions.map((name) => name.replace('android.permission.', '')));
    system.granted = system.answer === 'granted';
    return Object.fromEntries(permissions.map((name) => [name, system.answer]));
  });
  return system;
}

async function onScan(os, prepare = () => {}) {
  const app = new TestApp(os);
  app.rig.addModule(NO_BOARD);
  prepare(app.rig.phone);
  await app.launch();
  await app.press('Add board');
  return app;
}

test('on iOS the Bluetooth manager, which raises the prompt, is created only after the explanation', async () => {
  const app = await onScan('ios');
  await app.moveTo('background');
  await app.moveTo('active');
  expect([sees('Allow Bluetooth'), app.rig.phone.managersCreated]).toEqual([true, 0]);
  await app.press('Continue');
  await app.see('HMSoft');
});

test.each([
  [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'], false],
  [30, ['ACCESS_FINE_LOCATION'], true],
])('Android API %i is asked for %j after the explanation', async (version, permissions, namesLocation) => {
  const system = android(version, 'granted');
  const app = await onScan('android');
  expect([system.asked, sees(/calls that permission Location/)]).toEqual([[], namesLocation]);
  await app.press('Continue');
  await app.see('HMSoft');
  expect(system.asked).toEqual(permissions);
});

test('a denial can be asked again; one for good leads to the settings, and the return from them scans', async () => {
  const system = android(33, 'denied');
  const app = await onScan('android');
  await app.press('Continue');
  system.answer = 'never_ask_again';
  await app.press('Ask again');
  await app.moveTo('active');
  expect([sees(/will not ask again/), sees('Ask again'), sees('Open settings')]).toEqual([true, false, true]);
  system.granted = true;
  await app.moveTo('active');
  await app.see('HMSoft');
});

test('Bluetooth off shows a banner with Retry, and switching it on scans', async () => {
  const app = await onScan('ios', (phone) => phone.setState('PoweredOff'));
  await app.press('Continue');
  await app.see('Bluetooth is off');
  await app.press('Retry');
  await app.see('Bluetooth is off');
  app.rig.clock.radioAfter(0, () => app.rig.phone.setState('PoweredOn'));
  await app.see('HMSoft');
});

test('location services off has its own message and way out', async () => {
  android(29, 'granted');
  const app = await onScan('android', (phone) => (phone.isLocationOn = false));
  await app.press('Continue');
  await app.see('Location is off');
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  await app.press('Location settings');
  expect(sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  app.rig.phone.isLocationOn = true;
  await app.moveTo('active');
  await app.see('HMSoft');
});

test('a sixth scan in 30 s says so, and works again after the wait', async () => {
  android(33, 'granted');
  const app = await onScan('android');
  await app.press('Continue');
  for (let count = 0; count < 10; count++) await app.press('Scan for modules', 'switch');
  await app.see('Too many scans');
  await app.run(30_000);
  await app.press('Retry');
  await app.see('-60 dBm');
});

test.each([
  [false, true],
  [true, false],
])('a scan ends at 10 s; module in range: %s, "Board not in range": %s', async (isReachable, complains) => {
  const app = await onScan('ios', (phone) => (phone.modules[0].isReachable = isReachable));
  await app.press('Continue');
  await app.run(9900);
  expect(control('switch', 'Scan for modules')).toBeChecked();
  await app.run(300);
  expect(control('switch', 'Scan for modules')).not.toBeChecked();
  expect(sees(/HC-05 or HC-06 cannot work.*Uno R3 and the classic Nano/)).toBe(complains);
  expect([sees('Board not in range'), app.rig.phone.openSubscriptions]).toEqual([complains, 0]);
});

test('leaving the screen stops the scan', async () => {
  const app = await onScan('ios');
  await app.press('Continue');
  await app.see('HMSoft');
  await app.press('Back');
  expect([app.rig.phone.openSubscriptions, app.rig.clock.appTimerCount]).toEqual([0, 0]);
});

test('field case 16: modules of one name can be told apart, stay in place, and show which are saved', async () => {
  const app = new TestApp('ios');
  const modules = [1, 2, 3].map((number) =>
    app.rig.addModule(NO_BOARD, {
      id: `0000000${number}-AAAA-4BBB-8CCC-DDDDDDDDDDDD`,
      rssi: -50 - number,
      manufacturerData: number < 3 ? `HM\xa8\x10\x87\x00\x00${String.fromCharCode(number)}` : null,
    }),
  );
  app.rig.addModule(NO_BOARD, { id: 'F0:00:00:00:00:04', name: null, gatt: NORDIC_GATT });
  app.rig.addModule(NO_BOARD, { id: 'F0:00:00:00:00:05', name: 'Biscuit', gatt: REDBEAR_GATT });
  app.rig.addModule(NO_BOARD, { id: 'F0:00:00:00:00:06', gatt: { ...NORDIC_GATT, service: 'headphones' } });
  await app.launch([{ name: 'Table 2', deviceId: modules[1].identity.id, autoConnect: false }]);
  await app.press('Add board');
  await app.see('Modules nearby: 5');
  modules[0].identity.rssi = -95;
  modules[2].identity.rssi = -30;
  await app.run(1200);
  expect(rowLabels()).toEqual([
    'HMSoft, A8:10:87:00:00:01, HM-10, -95 dBm',
    'HMSoft, A8:10:87:00:00:02, HM-10, Saved as Table 2, -52 dBm',
    'HMSoft, 00000003-AAAA, HM-10, -30 dBm',
    'Unnamed module, F0:00:00:00:00:04, Nordic UART, -60 dBm',
    'Biscuit, F0:00:00:00:00:05, RedBear, -60 dBm',
  ]);
});

test('a module that does not advertise its service is found with Show all devices, and connects', async () => {
  const app = new TestApp();
  app.addBoard('pro8', { name: 'Shy', hidesService: true });
  await app.launch([]);
  await app.press('Add board');
  await app.run(1000);
  expect(rowLabels()).toEqual([]);
  await app.press('Show all devices', 'switch');
  await app.see('May not be a serial module');
  await app.press(/^Shy/);
  await app.type('Name', 'Shy');
  await app.press('Save');
  await app.see('State: Connected');
  expect(sees('Uno · HM-10')).toBe(true);
});

test('one tap sorts fifteen modules by signal, and rows move only then', async () => {
  const app = await onScan('ios', (phone) => (phone.modules.length = 0));
  const modules = Array.from({ length: 15 }, (_, at) =>
    app.rig.addModule(NO_BOARD, { id: `m${at}`, rssi: at - 90 }),
  );
  await app.press('Continue');
  await app.see('Modules nearby: 15');
  await app.press('Sort by signal');
  modules[0].identity.rssi = -20;
  await app.run(1200);
  const order = app.state.scan.sightings.map(({ deviceId }) => deviceId);
  expect(order).toEqual(modules.map(({ identity }) => identity.id).reverse());
  expect(rowLabels()).toContain('HMSoft, M0, HM-10, -20 dBm');
});

test('looking at several modules’ forms costs no scan, and keeps the list', async () => {
  android(33, 'granted');
  const app = await onScan('android');
  await app.press('Continue');
  await app.see('HMSoft');
  for (let count = 0; count < 6; count++) {
    await app.press(/^HMSoft/);
    await app.press('Back');
  }
  expect([rowLabels().length, app.rig.phone.scanStarts.length]).toEqual([1, 1]);
});

test('leaving the app ends a scan, which no timer would do there', async () => {
  const app = await onScan('ios');
  await app.press('Continue');
  await app.see('HMSoft');
  await app.moveTo('background');
  expect(app.rig.phone.openSubscriptions).toBe(0);
});

test('a profile pointed at another module keeps its pins, and starts that board’s outputs off', async () => {
  const { app, board } = await onDashboard({ pins: { D13: { label: 'Porch' } }, values: { D13: 1 } });
  const spare = app.addBoard('uno', { id: 'A8:10:87:1C:3F:02', name: 'Spare' });
  await app.press('Back');
  await app.press('Options for Desk lamp');
  await app.press('Edit');
  await app.press('Choose another module');
  await app.see('Spare');
  await app.press(/^Spare/);
  await app.press('Save');
  await app.press(/^Desk lamp/);
  await app.see('This is not the board that you saved');
  await app.press('Set it up');
  await app.settle();
  expect(tile('D13').getByText('Porch')).toBeVisible();
  expect([board.module.isConnected, spare.module.isConnected, spare.chip.drive('D13')]).toEqual([
    false,
    true,
    'low',
  ]);
});
