import { BLANK_MEMORY, withSeen } from '../src/model/memory';
import { byPinKey, defaultPins, editedPin } from '../src/model/pins';
import {
  DEFAULT_SETTINGS,
  type AppSettings,
  type BoardProfile,
  type PinConfig,
  type SavedData,
} from '../src/model/types';
import { BOARD_PREFIX, emptyData, recordOf, SETTINGS_KEY } from '../src/services/storage/archive';

export interface BoardSeed extends Partial<BoardProfile> {
  pins?: Record<string, Partial<PinConfig>>;
  /** As the board last reported them. */
  values?: Record<string, number>;
}

export function savedData(boards: BoardSeed[], settings: Partial<AppSettings> = {}): SavedData {
  const data = { ...emptyData(), settings: { ...DEFAULT_SETTINGS, bluetoothExplained: true, ...settings } };
  const anHourAgo = Date.now() - 3_600_000;
  boards.forEach(({ pins = {}, values = {}, ...overrides }, index) => {
    const createdAt = new Date(anHourAgo + index).toISOString();
    const profile: BoardProfile = {
      id: `board-${index + 1}`,
      name: `Board ${index + 1}`,
      boardType: 'UNO',
      deviceId: `02:00:00:00:01:${index}`,
      address: null,
      moduleFamily: 'HM10',
      autoConnect: true,
      abilities: null,
      areOutputsHalted: false,
      key: null,
      typedKey: null,
      formerKeys: [],
      lockSeen: null,
      nextLockStep: overrides.key ? 'lock' : null,
      isPasted: false,
      identity: null,
      epoch: null,
      isUnproven: false,
      lastConnectedAt: null,
      createdAt,
      ...overrides,
    };
    const configs = defaultPins(profile).map((pin) => editedPin(pin, pins[pin.pinKey] ?? {}));
    const states = configs.flatMap((pin) => {
      const value = values[pin.pinKey];
      if (value === undefined) return [];
      return [[pin.pinKey, { ...withSeen(BLANK_MEMORY, { value }), pinId: pin.id, updatedAt: createdAt }]];
    });
    data.boards[profile.id] = profile;
    data.pins[profile.id] = byPinKey(configs);
    data.pinStates[profile.id] = Object.fromEntries(states);
  });
  return data;
}

/** Storage entries as the app would have saved them. */
export function savedEntries(boards: BoardSeed[], settings?: Partial<AppSettings>): [string, string][] {
  const data = savedData(boards, settings);
  const keys = [...Object.keys(data.boards).map((id) => BOARD_PREFIX + id), SETTINGS_KEY];
  return keys.map((key) => [key, recordOf(key, data) ?? '']);
}
