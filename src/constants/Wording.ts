import type { DisplayType, ModuleFamily, PinMode } from '../model/types';
import type { Problem } from '../services/connection/machine';
import type { ScanProblem } from '../services/transport/types';

export const MODE_TITLES: Record<PinMode, string> = {
  OUTPUT: 'Output',
  PWM: 'PWM',
  SERVO: 'Servo',
  INPUT: 'Input',
  ANALOG: 'Analog',
};

export const DISPLAY_TITLES: Record<DisplayType, string> = { CHART: 'Chart', GAUGE: 'Gauge', METER: 'Meter' };

export const FAMILY_TITLES: Record<ModuleFamily, string> = {
  HM10: 'HM-10',
  NORDIC_UART: 'Nordic UART',
  REDBEAR: 'RedBear',
};

export interface Explanation {
  title: string;
  advice: string;
}

export const PROBLEMS: Record<Problem | ScanProblem | 'noSketch', Explanation> = {
  bluetoothOff: {
    title: 'Bluetooth is off',
    advice: 'Switch it on in the phone’s settings. The app then carries on by itself.',
  },
  unsupported: { title: 'No Bluetooth LE', advice: 'This device cannot talk to a Bluetooth LE module.' },
  denied: {
    title: 'Bluetooth permission denied',
    advice: 'Allow Bluetooth for this app, and it carries on.',
  },
  deniedForGood: {
    title: 'Bluetooth permission denied',
    advice: 'The phone will not ask again. Allow it in the app’s system settings, then come back.',
  },
  locationOff: {
    title: 'Location is off',
    advice:
      'This version of Android finds Bluetooth modules only while Location is on. The app never reads it.',
  },
  scanningTooOften: {
    title: 'Too many scans',
    advice: 'Android allows five scans in 30 seconds. Wait half a minute, then retry.',
  },
  scanFailed: { title: 'The scan failed', advice: 'Switch Bluetooth off and on, then retry.' },
  notInRange: {
    title: 'Board not in range',
    advice: 'Check that it has power, is nearby and is not connected to another phone.',
  },
  refused: {
    title: 'The module refused the connection',
    advice:
      'Another phone may be using it. If it is paired in the phone’s Bluetooth settings, remove it there.',
  },
  forgotten: {
    title: 'The phone no longer knows this module',
    advice: 'Edit the board and choose its module again. Its pins are kept.',
  },
  noSerialService: {
    title: 'Not a supported module',
    advice: 'It offers no serial service that the app can use. Edit the board and choose another module.',
  },
  linkLost: { title: 'Connection lost', advice: 'Check that the board has power and is nearby.' },
  noSketch: {
    title: 'Sketch not detected',
    advice:
      'The module answers, but the board does not. Check that the sketch is uploaded, that TX and RX are crossed, and that the sketch’s baud rate is the module’s.',
  },
};

/** The address, or where iOS hides it, the start of the id that the phone gave the module. */
export const moduleIdOf = ({ address, deviceId }: { address: string | null; deviceId: string }) =>
  address ?? deviceId.toUpperCase().replace(/^(\w{8}-\w{4})-.*/, '$1');

/** How a pin is named to a screen reader: its label may be anything, so the id goes with it. */
export const spokenNameOf = ({ label, pinKey }: { label: string; pinKey: string }) =>
  label === pinKey ? pinKey : `${label}, ${pinKey}`;
