export const BOARD_TYPES = ['UNO', 'MEGA', 'LEONARDO', 'NANO', 'PRO'] as const;
export const MODULE_FAMILIES = ['HM10', 'NORDIC_UART', 'REDBEAR'] as const;
export const PIN_MODES = ['OUTPUT', 'PWM', 'SERVO', 'INPUT', 'ANALOG'] as const;
/** How the user operates an Output. */
export const BEHAVIOURS = ['SWITCH', 'HOLD', 'PULSE'] as const;
export const DISPLAY_TYPES = ['CHART', 'GAUGE', 'METER'] as const;
/** What a sketch can do beyond the basic lines. `checks` brings confirmations, pushes, pull-ups and the fail-safe. */
export const FEATURES = [
  'checks',
  'servoFailSafe',
  'pulse',
  'allOff',
  'counts',
  'identity',
  'lock',
  'setups',
] as const;
/** What an Output or PWM pin does when the board starts. `OFF` lasts until the app restores it. */
export const START_UPS = ['OFF', 'STAY_OFF', 'LAST'] as const;
/** `lock`: Add board asked for the lock. The others are questions for the user; `askAgain` if the lock has gone. */
export const LOCK_STEPS = ['lock', 'ask', 'askAgain', 'askUnlock'] as const;
/** `keyless` is locked against this phone. */
export const LOCK_STATES = ['open', 'locked', 'keyless'] as const;

export type Feature = (typeof FEATURES)[number];
export type StartUp = (typeof START_UPS)[number];
export type LockStep = (typeof LOCK_STEPS)[number];
export type LockState = (typeof LOCK_STATES)[number];
export type BoardType = (typeof BOARD_TYPES)[number];
export type ModuleFamily = (typeof MODULE_FAMILIES)[number];
export type PinMode = (typeof PIN_MODES)[number];
export type Behaviour = (typeof BEHAVIOURS)[number];
export type DisplayType = (typeof DISPLAY_TYPES)[number];

/** What has become of an output or its last gesture, where its value alone does not say. */
export type Reason =
  | 'failSafe'
  /** The board lacked the pin's fail-safe, so the pin ran until this connection. */
  | 'stoppedLate'
  | 'restarted'
  | 'changedOnBoard'
  | 'notCarriedOut'
  | 'unconfirmed'
  | 'pulsed'
  | 'pulseUnknown';

/** What a board's sketch says about itself. */
export interface Abilities {
  features: Feature[];
  isLocked: boolean;
  lowVoltage: boolean;
  radioPins: string[];
  ownCodePins: string[];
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
  /** The board kept resetting, so its outputs stay off until the user says otherwise. */
  areOutputsHalted: boolean;
  /** In hex. It is kept after an unlock, since that may not have reached the board. */
  key: string | null;
  /** Typed or pasted, and not yet known to open anything. */
  typedKey: string | null;
  /** The keys of this profile's earlier boards, which may still be locked. */
  formerKeys: string[];
  /** Null before the first connection, and after a lock change is sent until the board has shown the result. */
  lockSeen: LockState | null;
  nextLockStep: LockStep | null;
  /** A pasted set-up has yet to be compared with the board's. */
  isPasted: boolean;
  /** The identity of the board that the remembered values came from. */
  identity: string | null;
  /**
   * The epoch is a random number that the first phone gives a board after each start, and that the board keeps
   * until it restarts. This is the one from the last connection, so a different one shows a restart.
   */
  epoch: number | null;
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

/**
 * The tally is the count on an input's tile: how often it has become active. The phone keeps it through resets.
 * `edges`, `epoch`, `restarts` and `gaps` are the board's figures as last read, so that only new edges are added.
 */
export interface Tally {
  count: number;
  /** Some may have been missed, in a reset, while the pin chattered or while own code blocked. */
  isLowerBound: boolean;
  changedAt: string | null;
  edges: number;
  epoch: number;
  /** How often the board had begun its count anew in that epoch. */
  restarts: number;
  /** How often the board had been kept from counting in that epoch. */
  gaps: number;
}

/** What the phone last saw of a pin. Values are electrical: an active-low relay that is off holds 1. */
export interface Seen {
  /** As a code of setupCode.ts, or null if unknown. A saved set-up that differs is an edit still to be sent. */
  setup: number | null;
  /** Null if the pin was not driven, or has never been seen. */
  value: number | null;
  /** The value was not reported: it is off because the fail-safe must have tripped. */
  isTripped: boolean;
  tally: Tally | null;
}

/**
 * What the board has not yet taken. `off` and `less` are sent at the next connection, and `more` never again.
 * `restore` is a write that the app makes by itself, and `heldBack` one that waits for Restore outputs.
 */
export type Asked = { kind: 'off' } | { kind: 'less' | 'more' | 'restore' | 'heldBack'; value: number };

export interface PinMemory {
  seen: Seen;
  asked: Asked | null;
}

/** What a board tells of a digital pin. */
export interface HeldPin {
  setup: number;
  value: number | null;
  /** Its value before the board started, for as long as nobody has written it since. */
  last?: { value: number | null; isMine: boolean };
}

/** What a connection learns of a board before it touches a pin. */
export interface Findings {
  abilities: Abilities;
  identity: string | null;
  /** Its identity is the one that this profile gave it, when it was added with the lock. */
  isIdentityOurs: boolean;
  /** The key that has opened it, or null if it is not locked. */
  provenKey: string | null;
  removalProof?: string;
  epoch: number | null;
  /** No phone has connected since it started. */
  isFresh: boolean;
  /** Three short starts have made it start with everything off. */
  isHeldOff: boolean;
  /** Empty for a sketch that keeps no set-ups. */
  pins: Record<string, HeldPin>;
}

/** What a new link must send or read for a pin. */
export interface PinStart {
  needsMode: boolean;
  needsSetup: boolean;
  /** As the board has just told it. Without one, the pin is read. */
  value?: number | null;
  /** Set if the pin is being restored. `reason` explains a value that differs from the one last seen. */
  restore?: { reason: Reason | null };
  /** The reason, if the pin turns out to have gone off. */
  ifStopped: Reason;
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
  /** Only while a long pulse runs. */
  secondsLeft?: number;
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

/** One board's part of the saved data, by pin key. */
export interface SavedBoard {
  profile: BoardProfile;
  pins: Record<string, PinConfig>;
  states: Record<string, PinState>;
}

/** What one phone hands to another. Its pins are in order, and belong to no board yet. */
export interface SharedSetup extends Pick<BoardProfile, 'boardType' | 'name' | 'key'> {
  pins: PinConfig[];
}

/** Everything that outlives the app. Pins and their states go by board id, then by pin key. */
export interface SavedData {
  boards: Record<string, BoardProfile>;
  pins: Record<string, Record<string, PinConfig>>;
  pinStates: Record<string, Record<string, PinState>>;
  settings: AppSettings;
}

export type ConnectionState =
  'DISCONNECTED' | 'SCANNING' | 'CONNECTING' | 'HANDSHAKING' | 'CONNECTED' | 'ERROR';
