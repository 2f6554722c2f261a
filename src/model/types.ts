export const BOARD_TYPES = ['UNO', 'MEGA', 'LEONARDO', 'NANO', 'PRO'] as const;
export const MODULE_FAMILIES = ['HM10', 'NORDIC_UART', 'REDBEAR'] as const;
export const PIN_MODES = ['OUTPUT', 'PWM', 'SERVO', 'INPUT', 'ANALOG'] as const;
/** How an Output is worked. */
export const BEHAVIOURS = ['SWITCH', 'HOLD', 'PULSE'] as const;
export const DISPLAY_TYPES = ['CHART', 'GAUGE', 'METER'] as const;
/** What a sketch can do beyond the basic lines. `checks` brings confirmations, pushes, pull-ups and the fail-safe. */
export const FEATURES = ['checks', 'servoFailSafe', 'pulse', 'allOff', 'counts', 'identity', 'lock'] as const;
/** What an Output or PWM pin does when the board starts. `OFF` lasts until the app restores it. */
export const START_UPS = ['OFF', 'STAY_OFF', 'LAST'] as const;
/** `ask` puts the question to the user, once the board can lock. */
export const LOCK_WISHES = ['lock', 'unlock', 'ask'] as const;
/** What has become of an output's last gesture, where its value alone does not say. */
export const REASONS = ['failSafe', 'notCarriedOut', 'changedOnBoard', 'pulsed', 'pulseUnknown'] as const;

export type Feature = (typeof FEATURES)[number];
export type StartUp = (typeof START_UPS)[number];
export type LockWish = (typeof LOCK_WISHES)[number];
export type Reason = (typeof REASONS)[number];
export type BoardType = (typeof BOARD_TYPES)[number];
export type ModuleFamily = (typeof MODULE_FAMILIES)[number];
export type PinMode = (typeof PIN_MODES)[number];
export type Behaviour = (typeof BEHAVIOURS)[number];
export type DisplayType = (typeof DISPLAY_TYPES)[number];

/** What a board's sketch says about itself. */
export interface Abilities {
  features: Feature[];
  isLocked: boolean;
  lowVoltage: boolean;
  radioPins: string[];
}

export interface BoardProfile {
  id: string;
  name: string;
  boardType: BoardType;
  deviceId: string;
  /** The module's address where it is known: on iOS `deviceId` differs from phone to phone. */
  address: string | null;
  /** Null until a connection has shown it, where the module was picked without that being known. */
  moduleFamily: ModuleFamily | null;
  autoConnect: boolean;
  /** As of the last connection. */
  abilities: Abilities | null;
  /** The board kept resetting, so its outputs stay undriven until the user says otherwise. */
  areOutputsHalted: boolean;
  /** In hex. It outlives an unlock, which may not have reached the board. */
  key: string | null;
  /** Not yet known to open anything. */
  typedKey: string | null;
  /** Of boards that this profile has had before, which may still be locked. */
  formerKeys: string[];
  /** Carried out once, when the board can. */
  lockWish: LockWish | null;
  /** Of the board that the remembered values came from. */
  identity: string | null;
  /** The module has been chosen anew, and no board has answered through it since. */
  isUnproven: boolean;
  lastConnectedAt: string | null;
  createdAt: string;
}

/** The part of a pin's configuration that the link acts on. */
export interface PinSetup {
  pinKey: string;
  mode: PinMode;
  visible: boolean;
  pullUp: boolean;
  activeLow: boolean;
  failSafe: boolean;
  behaviour: Behaviour;
  pulseMs: number;
  startUp: StartUp;
}

export interface PinConfig extends PinSetup {
  id: string;
  boardId: string;
  kind: 'DIGITAL' | 'ANALOG';
  pwmCapable: boolean;
  label: string;
  /** An input's own words for its two states, or empty. */
  activeWord: string;
  idleWord: string;
  order: number;
  displayType: DisplayType | null;
  vRef: number;
  windowSize: number;
}

/** How often an input has been active, and where the board's own count stood then. */
export interface Tally {
  count: number;
  /** Some may have been missed, in a reset or while the pin chattered. */
  isLowerBound: boolean;
  changedAt: string | null;
  edges: number;
  epoch: number;
}

/** What is remembered of a pin, by the rules in memory.ts. Values are electrical: an active-low relay that is off holds 1. */
export interface PinMemory {
  /** What the board last said. Null if the pin was not driven, or has never been seen. */
  reported: number | null;
  /** What a restore asks for. Null if the pin must be read instead. */
  wanted: number | null;
  /** The latest request, for as long as the board has not confirmed it. */
  asked: number | null;
  /** The board has confirmed that it holds the fail-safe. */
  hasFailSafe: boolean;
  /** A saved setting has not reached the board yet. */
  isEditPending: boolean;
  reason: Reason | null;
  tally: Tally | null;
}

export interface PinState extends PinMemory {
  pinId: string;
  /** When the board last showed the pin. */
  updatedAt: string | null;
}

/** Only `pending` shows a value that is asked for. Every other status shows the one last reported. */
export type PinStatus =
  /** Connected, but the pin has not been read yet. */
  | 'waiting'
  | 'restoring'
  | 'pending'
  /** The board is timing a pulse. */
  | 'running'
  | 'confirmed'
  /** Written to a board that cannot confirm it. */
  | 'sent'
  /** Shows no value at all. */
  | 'unknown'
  | 'undriven'
  | 'refused'
  /** Connected, but the board has stopped answering. */
  | 'silent'
  | 'offline'
  /** Offline, with a request still open, so the pin may differ. */
  | 'unconfirmed';

export interface PinView {
  value: number | null;
  status: PinStatus;
  reason: Reason | null;
  tally?: Tally;
}

export interface AnalogSample {
  pinId: string;
  value: number;
  t: number;
}

export interface AppSettings {
  autoConnect: boolean;
  pollMs: number;
  restoreOnConnect: boolean;
  /** The user has read why the app needs Bluetooth, so the system may now ask. */
  bluetoothExplained: boolean;
}

export const DEFAULT_SETTINGS: AppSettings = {
  autoConnect: true,
  pollMs: 500,
  restoreOnConnect: true,
  bluetoothExplained: false,
};

/** Everything that outlives the app. Pins and their states go by board id, then by pin key. */
export interface SavedData {
  boards: Record<string, BoardProfile>;
  pins: Record<string, Record<string, PinConfig>>;
  pinStates: Record<string, Record<string, PinState>>;
  settings: AppSettings;
}

export type ConnectionState =
  'DISCONNECTED' | 'SCANNING' | 'CONNECTING' | 'HANDSHAKING' | 'CONNECTED' | 'ERROR';
