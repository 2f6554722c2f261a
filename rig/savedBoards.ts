import { byPinKey, defaultPins, pinIdOf } from '../src/model/pins';
import { DEFAULT_SETTINGS, type AppSettings, type BoardProfile, type PinConfig } from '../src/model/types';
import { BOARD_PREFIX, SETTINGS_KEY } from '../src/services/storage/archive';
import { encodeBoard, encodeSettings } from '../src/services/storage/format';

export interface BoardSeed extends Partial<BoardProfile> {
  pins?: Record<string, Partial<PinConfig>>;
  values?: Record<string, number>;
}

/** Storage entries as the app would have saved them. */
export function savedEntries(boards: BoardSeed[], settings: Partial<AppSettings> = {}): [string, string][] {
  const anHourAgo = Date.now() - 3_600_000;
  const entries = boards.map(({ pins = {}, values = {}, ...overrides }, index): [string, string] => {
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
      lastConnectedAt: null,
      createdAt,
      ...overrides,
    };
    const states = Object.entries(values).map(([pinKey, value]) => [
      pinKey,
      { pinId: pinIdOf(profile.id, pinKey), value, confirmed: true, updatedAt: createdAt },
    ]);
    const configs = defaultPins(profile).map((pin) => ({ ...pin, ...pins[pin.pinKey] }));
    return [
      BOARD_PREFIX + profile.id,
      encodeBoard({ profile, pins: byPinKey(configs), states: Object.fromEntries(states) }),
    ];
  });
  return [
    ...entries,
    [SETTINGS_KEY, encodeSettings({ ...DEFAULT_SETTINGS, bluetoothExplained: true, ...settings })],
  ];
}
