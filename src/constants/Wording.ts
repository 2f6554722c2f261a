import { has } from '../model/abilities';
import { BOARDS, boardTypeNamed } from '../model/boards';
import { listOf, type PinSwitch } from '../model/pins';
import type {
  Abilities,
  BoardType,
  ConnectionState,
  DisplayType,
  ModuleFamily,
  PinConfig,
  PinMode,
} from '../model/types';
import {
  RETRY_DELAYS_MS,
  type Heard,
  type Phase,
  type Problem,
  type SetupQuestion,
} from '../services/connection/machine';
import type { ChooserProblem, ScanProblem } from '../services/transport/types';

export const MODE_TITLES: Record<PinMode, string> = {
  OUTPUT: 'Output',
  PWM: 'PWM',
  SERVO: 'Servo',
  INPUT: 'Input',
  ANALOG: 'Analog',
};

export const STATE_TITLES: Record<ConnectionState, string> = {
  DISCONNECTED: 'Disconnected',
  SCANNING: 'Scanning',
  CONNECTING: 'Connecting',
  HANDSHAKING: 'Handshaking',
  CONNECTED: 'Connected',
  ERROR: 'Error',
};

export const DISPLAY_TITLES: Record<DisplayType, string> = { CHART: 'Chart', GAUGE: 'Gauge', METER: 'Meter' };

const FAMILY_TITLES: Record<ModuleFamily, string> = {
  HM10: 'HM-10',
  NORDIC_UART: 'Nordic UART',
  REDBEAR: 'RedBear',
};

export const familyTitleOf = (family: ModuleFamily | null) => (family ? FAMILY_TITLES[family] : 'Bluetooth');

const NOT_FOUND =
  'Check that the board is nearby and that no other phone or app is using it. Or switch its power off and on.';

const NOT_LISTED = `${NOT_FOUND} Then try Show all devices. An HC-05 or HC-06 cannot work: it is not Bluetooth LE. Uno and Nano mean the Uno R3 and the classic Nano.`;

export interface Explanation {
  title: string;
  advice: string;
}

export const PROBLEMS: Record<Problem | ScanProblem | ChooserProblem | 'noneFound', Explanation> = {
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
  locked: {
    title: 'This board is locked',
    advice:
      'Type its key, which Edit board shows on a phone that has it. Or clear the board: unplug the module, join pin 0 to pin 1 with a jumper, and press reset.',
  },
  scanFailed: { title: 'The scan failed', advice: 'Switch Bluetooth off and on, then retry.' },
  notInRange: { title: 'Board not in range', advice: NOT_FOUND },
  noneFound: { title: 'Board not in range', advice: NOT_LISTED },
  noneChosen: { title: 'No module was chosen', advice: `Not in the list? ${NOT_LISTED}` },
  mustChoose: {
    title: 'Choose the module again',
    advice:
      'A browser forgets it at a reload. Pick it in the browser’s list, which Reconnect opens. Only the same board’s outputs are restored.',
  },
  anotherBoards: {
    title: 'That is another board’s module',
    advice:
      'It is saved under another name, so nothing was sent to it. Tap Reconnect and pick this board’s own.',
  },
  browserRefuses: {
    title: 'The browser refused Bluetooth',
    advice:
      'Allow Bluetooth devices in its settings for this site, and allow the browser in the system’s own.',
  },
  refused: {
    title: 'The module refused the connection',
    advice:
      'Another phone may be using it. If it is paired in the phone’s Bluetooth settings, remove it there.',
  },
  notPaired: {
    title: 'The module wants its PIN',
    advice:
      'Tap Reconnect and type it. If nothing asks, remove the module in the system’s Bluetooth settings first.',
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
};

export const LOCK_PURPOSE = 'A locked board obeys only this phone, and phones that you give its key.';

const noSketch = (advice: string): Explanation => ({ title: 'Sketch not detected', advice });

const NO_SKETCH: Record<Heard, Explanation> = {
  nothing: noSketch(
    'Nothing came from the board. Check that the sketch is uploaded, and that TX and RX are crossed. Then press the board’s reset button, and watch this message.',
  ),
  garbage: noSketch(
    'Only garbage came from the board, so the baud rate is wrong. Set BAUD_RATE in the sketch to the module’s, often 9600 or 115200, and upload it again.',
  ),
  strangeSketch: {
    title: 'Sketch not understood',
    advice:
      'The board answers, but not in a way that this app knows. Update the app, or upload the sketch that it carries.',
  },
  text: noSketch(
    'The board sends text, but not this app’s. Another sketch is running: upload the app’s own.',
  ),
};

function explain({ about, conflicts, isLocked }: SetupQuestion): Explanation {
  const advice = {
    blankBoard:
      'It is new, cleared, or has another sketch. Set its pins up as yours only if it is wired the same way.',
    otherBoard: 'Its pins have a set-up of their own. Give it yours only if it is wired the same way.',
    paste: `It differs from the pasted one at ${listOf(Object.keys(conflicts))}. Replace it only if the board is wired for the pasted one.`,
  }[about];
  return {
    title: about === 'paste' ? 'The board has another set-up' : 'This is not the board that you saved',
    advice: `${advice}${isLocked || about === 'paste' ? '' : ' It is not locked.'} No pin has been changed.`,
  };
}

/** Why a board of that type cannot be used in that phase, if there is a reason. */
export function troubleOf(phase: Phase, savedType: BoardType): Explanation | null {
  if (phase.name === 'noSketch') return NO_SKETCH[phase.heard];
  if (phase.name === 'asking') return explain(phase.question);
  if (phase.name !== 'wrongBoard')
    return 'problem' in phase && phase.problem ? PROBLEMS[phase.problem] : null;
  const boardType = boardTypeNamed(phase.reported);
  return {
    title: `This board says it is ${boardType === 'UNO' ? 'an' : 'a'} ${boardType ? BOARDS[boardType].title : phase.reported}`,
    advice: `It is saved as ${BOARDS[savedType].title}, whose pins differ, so nothing has been sent to it.`,
  };
}

export const retryOf = (phase: Phase) =>
  'retry' in phase && phase.retry > 0
    ? `Retry ${phase.retry} of ${RETRY_DELAYS_MS.length}${phase.name === 'waiting' ? ' soon' : ''}`
    : null;

export const unavailableOn = (abilities: Abilities | null) =>
  `Not available: this board’s sketch ${has(abilities, 'checks') ? 'is too old' : 'knows only the basic commands'}. Upload the app’s own sketch.`;

export const whyNoLock = (abilities: Abilities | null) =>
  has(abilities, 'identity') ? 'Its sketch forbids locking: ALLOW_LOCK is 0.' : unavailableOn(abilities);

/** High and Low serve only a plain input: with Active low, a lit lamp would sit beside "Low". */
export function inputWordOf({ activeWord, idleWord, activeLow }: PinConfig, isActive: boolean): string {
  if (!activeWord && !idleWord && !activeLow) return isActive ? 'High' : 'Low';
  return isActive ? activeWord || 'Active' : idleWord || 'Idle';
}

/** The address, or where iOS or a browser hides it, the start of the id that it gave the module. */
export const moduleIdOf = ({ address, deviceId }: { address: string | null; deviceId: string }) =>
  address ??
  deviceId
    .toUpperCase()
    .replace(/^(\w{8}-\w{4})-.*/, '$1')
    .replace(/^(.{8}).*==$/, '$1');

/** How a pin is named to a screen reader: its label may be anything, so the id goes with it. */
export const spokenNameOf = ({ label, pinKey }: { label: string; pinKey: string }) =>
  label === pinKey ? pinKey : `${label}, ${pinKey}`;

export const TAKERS = {
  radio: { title: 'Radio', name: 'the radio' },
  ownCode: { title: 'Own code', name: 'your own code' },
};

export const BEHAVIOUR_TITLES = { SWITCH: 'Switch', HOLD: 'Hold', PULSE: 'Pulse' };

export const SWITCH_TITLES: Record<PinSwitch, string> = {
  pullUp: 'Pull-up',
  activeLow: 'Active low',
  failSafe: 'Fail-safe',
};

export const kindTitleOf = ({ mode, behaviour }: Pick<PinConfig, 'mode' | 'behaviour'>) =>
  behaviour === 'SWITCH' ? MODE_TITLES[mode] : BEHAVIOUR_TITLES[behaviour];
