import { moduleChosenAgain } from '../../src/reducers/events';
import { linkToSketch, settled } from '../support/link';

const RELAYS = ['D2', 'D3', 'D4', 'D5', 'D6', 'D7', 'D8', 'D9'];
const relay = (startUp) => ({ mode: 'OUTPUT', activeLow: true, startUp });
const drives = (link, pinKeys) => pinKeys.map((pinKey) => link.chip.drive(pinKey));

async function cutPowerWithNoPhone(link) {
  await link.run(3000);
  link.app.disconnect();
  await link.run(500);
  link.board.powerOff();
  await link.run(500);
  link.changes.length = 0;
  link.board.powerOn();
  await link.run(20);
}

async function reconnect(link) {
  link.app.reconnect();
  await link.run(100);
  await link.settle();
}

test('eight active-low relays come through a power cut as set, and the app contradicts none', async () => {
  const startUps = ['OFF', 'OFF', 'STAY_OFF', 'STAY_OFF', 'LAST', 'LAST', 'LAST', 'LAST'];
  const pins = Object.fromEntries(RELAYS.map((pinKey, index) => [pinKey, relay(startUps[index])]));
  const link = await settled(linkToSketch({ pins, key: '0123456789ABCDEF0A1B' }));
  for (const pinKey of ['D2', 'D4', 'D6', 'D8']) link.tap(pinKey, 0);
  await cutPowerWithNoPhone(link);
  expect(drives(link, RELAYS)).toEqual(['high', 'high', 'high', 'high', 'low', 'high', 'low', 'high']);
  expect(RELAYS.filter((pinKey) => link.drivesOf(pinKey).includes('low'))).toEqual(['D6', 'D8']);
  expect(['D6', 'D8'].flatMap(link.drivesOf)).toEqual(['low', 'low']);
  link.changes.length = 0;
  await reconnect(link);
  expect(link.changes).toMatchObject([{ pinKey: 'D2', drive: 'low' }]);
  expect(RELAYS.map((pinKey) => link.app.views[pinKey].value)).toEqual([0, 1, 1, 1, 0, 1, 0, 1]);
});

test('a board that is met for the first time is greeted once', async () => {
  const link = await settled(linkToSketch({ build: 'pro8' }));
  expect(link.sent.filter((line) => line === 'V')).toHaveLength(1);
});

test('Stay off and Last value keep what they hold through a mere reconnection', async () => {
  const link = await settled(
    linkToSketch({ pins: { D2: relay('STAY_OFF'), D3: { mode: 'PWM', startUp: 'LAST' } } }),
  );
  link.tap('D2', 0);
  link.tap('D3', 255);
  await link.run(300);
  link.changes.length = 0;
  link.module.dropLink();
  await link.run(100);
  await link.settle();
  expect([link.changes, link.app.views.D2.value, link.app.views.D3.value]).toEqual([[], 0, 255]);
});

test('an All off made offline reaches a pin that has started at its last value', async () => {
  const link = await settled(linkToSketch({ pins: { D2: relay('LAST') } }));
  link.tap('D2', 0);
  await cutPowerWithNoPhone(link);
  link.app.allOff();
  expect(link.chip.drive('D2')).toBe('low');
  await reconnect(link);
  expect([link.chip.drive('D2'), link.app.views.D2.value]).toEqual(['high', 1]);
});

test.each([0, 20, 150])('a confirmed off outlasts a power cut %i ms later', async (laterMs) => {
  const link = await settled(linkToSketch({ pins: { D2: relay('LAST') } }));
  link.tap('D2', 0);
  await link.run(3000);
  link.tap('D2', 1);
  await link.until(() => link.app.views.D2.status === 'confirmed');
  await link.run(laterMs);
  link.board.powerOff();
  link.changes.length = 0;
  link.board.powerOn();
  await link.run(100);
  await link.settle();
  expect([link.chip.drive('D2'), link.app.views.D2.value]).toEqual(['high', 1]);
  // By then the board has recorded it, and needs no phone.
  if (laterMs === 150) expect(link.drivesOf('D2')).not.toContain('low');
});

test('Stay off chosen offline puts right a pin that has started at its last value', async () => {
  const link = await settled(linkToSketch({ pins: { D2: relay('LAST') } }));
  link.tap('D2', 0);
  await cutPowerWithNoPhone(link);
  link.app.change('D2', { startUp: 'STAY_OFF' });
  await reconnect(link);
  expect(link.chip.drive('D2')).toBe('high');
});

test('a lit lamp that is given Last value offline is restored after a power cut', async () => {
  const link = await settled(linkToSketch({ build: 'pro8', remembered: { D13: 1 } }));
  link.app.disconnect();
  link.app.change('D13', { startUp: 'LAST' });
  await cutPowerWithNoPhone(link);
  await reconnect(link);
  expect([link.chip.drive('D13'), link.app.views.D13.reason]).toEqual(['high', null]);
});

test('the same board is restored through a module that is new to the profile', async () => {
  const link = await settled(linkToSketch({ build: 'pro8', remembered: { D13: 1 } }));
  await cutPowerWithNoPhone(link);
  link.board.powerOff();
  const other = link.rig.addBoard('pro8', { id: 'other' });
  other.chip.eeprom.bytes.set(link.chip.eeprom.bytes);
  other.chip.reset();
  link.app.store.dispatch(moduleChosenAgain({ boardId: 'board-1', deviceId: 'other' }));
  await reconnect(link);
  expect(other.chip.drive('D13')).toBe('high');
});
