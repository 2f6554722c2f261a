// The boards of the manual's examples, set up as its pages say.
import type { BoardSeed } from '../../rig/savedBoards';
import { catalogueOf } from '../../src/model/boards';
import type { PinConfig } from '../../src/model/types';
import { FAKE_MODULE } from '../../src/services/transport/fake/fakeTransport';

const hoursAgo = (hours: number) => new Date(Date.now() - hours * 3_600_000).toISOString();

/** The simulated Uno, showing only these pins, in this order. */
function simulated(
  name: string,
  shown: Record<string, Partial<PinConfig>>,
  values: BoardSeed['values'] = {},
): BoardSeed {
  const order = Object.keys(shown);
  const pins = catalogueOf('UNO').map(({ pinKey }, index) => [
    pinKey,
    pinKey in shown
      ? { ...shown[pinKey], order: order.indexOf(pinKey) }
      : { visible: false, order: order.length + index },
  ]);
  const { deviceId, address } = FAKE_MODULE;
  return { name, deviceId, address, lastConnectedAt: hoursAgo(1), pins: Object.fromEntries(pins), values };
}

export function elsewhere(name: string, address: string, hours: number, rest: BoardSeed = {}): BoardSeed {
  return { name, deviceId: address, address, lastConnectedAt: hoursAgo(hours), ...rest };
}

const hold = (label: string): Partial<PinConfig> => ({ label, mode: 'OUTPUT', behaviour: 'HOLD' });

export const GREENHOUSE = simulated(
  'Greenhouse',
  {
    D7: { label: 'Lamp', mode: 'OUTPUT', activeLow: true },
    D2: { label: 'Door', pullUp: true, activeWord: 'Open', idleWord: 'Closed' },
    D9: { label: 'Fan', mode: 'PWM', failSafe: true },
    D3: { label: 'Vent', mode: 'SERVO' },
    A0: { label: 'Light' },
    A1: { label: 'Soil', displayType: 'GAUGE' },
  },
  { D7: 0, D3: 120 },
);

export const DESK = simulated(
  'Desk lamp',
  { D7: { label: 'Lamp', mode: 'OUTPUT', activeLow: true } },
  { D7: 0 },
);

export const GARAGE = simulated('Garage', {
  D7: { label: 'Opener', mode: 'OUTPUT', behaviour: 'PULSE', activeLow: true },
  D2: { label: 'Door', pullUp: true, activeWord: 'Open', idleWord: 'Closed' },
});

export const ROBOT = simulated('Robot', {
  D2: hold('Left forward'),
  D4: hold('Left back'),
  D8: hold('Right back'),
  D7: hold('Right forward'),
  D5: { label: 'Left speed', mode: 'PWM', failSafe: true },
  D6: { label: 'Right speed', mode: 'PWM', failSafe: true },
  D9: { label: 'Gripper', mode: 'SERVO' },
});

export const GARDEN = simulated('Garden', {
  D7: { label: 'Valve', mode: 'OUTPUT', behaviour: 'PULSE', pulseMs: 600_000, activeLow: true },
  A0: { label: 'Soil', displayType: 'GAUGE' },
});

export const SENSORS = simulated('Windowsill', {
  A0: { label: 'Light' },
  A1: { label: 'Soil', displayType: 'GAUGE' },
  A2: { label: 'Tank', displayType: 'METER' },
});

export const TANK = simulated('Rain barrel', {
  D7: { label: 'Pump', mode: 'OUTPUT', activeLow: true },
  A0: { label: 'Tank', displayType: 'METER' },
});

export const CLASS_SET = [
  simulated('Bench 1', {}),
  ...['3B:7E', '41:09', '5C:D2'].map((end, index) =>
    elsewhere(`Bench ${index + 2}`, `02:00:00:00:${end}`, 24 * 7, { autoConnect: false }),
  ),
];
