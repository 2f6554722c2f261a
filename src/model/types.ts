export const BOARD_TYPES = ['UNO', 'MEGA', 'LEONARDO', 'NANO', 'PRO'] as const;
export const MODULE_FAMILIES = ['HM10', 'NORDIC_UART', 'REDBEAR'] as const;
export const PIN_MODES = ['OUTPUT', 'PWM', 'SERVO', 'INPUT', 'ANALOG'] as const;
export const DISPLAY_TYPES = ['CHART', 'GAUGE', 'METER'] as const;

export type BoardType = (typeof BOARD_TYPES)[number];
export type ModuleFamily = (typeof MODULE_FAMILIES)[number];
export type PinMode = (typeof PIN_MODES)[number];
export type DisplayType = (typeof DISPLAY_TYPES)[number];

/** What a board's sketch says about itself. */
export interface Abilities {
  /** False for a board that knows only H, M, W and R: no confirmations, pull-ups or fail-safe. */
  checked: boolean;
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
}

export interface PinConfig extends PinSetup {
  id: string;
  boardId: string;
  kind: 'DIGITAL' | 'ANALOG';
  pwmCapable: boolean;
  label: string;
  order: number;
  displayType: DisplayType | null;
  vRef: number;
  windowSize: number;
}

/** Values are electrical throughout: an active-low relay that is off holds 1. */
export interface Remembered {
  value: number;
  /** False while the board may hold another value, as after a request that it has not confirmed. */
  confirmed: boolean;
}

export interface PinState extends Remembered {
  pinId: string;
  updatedAt: string;
}

export type PinStatus =
  /** Connected, but the pin has not been read yet. */
  | 'waiting'
  | 'pending'
  | 'confirmed'
  /** Written to a board that cannot confirm it. */
  | 'sent'
  | 'unknown'
  | 'undriven'
  | 'refused';

export interface PinView {
  value: number | null;
  status: PinStatus;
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
