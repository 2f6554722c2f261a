import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { DEFAULT_SETTINGS, type SavedData } from '../../model/types';
import { decodeBoard, decodeSettings, encodeBoard, encodeSettings, NewerFormatError } from './format';

export type KeyValueStore = Pick<AsyncStorageStatic, 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'>;

const PREFIX = 'pin-control/';
export const SETTINGS_KEY = `${PREFIX}settings`;
export const BOARD_PREFIX = `${PREFIX}board/`;

export interface Reading {
  data: SavedData;
  unreadableKeys: string[];
  hasNewerFormat: boolean;
}

export const emptyData = (): SavedData => ({
  boards: {},
  pins: {},
  pinStates: {},
  settings: DEFAULT_SETTINGS,
});

const BOARD_PARTS = ['boards', 'pins', 'pinStates'] as const;

const changedIds = (before: Record<string, unknown>, after: Record<string, unknown>) =>
  before === after
    ? []
    : [...Object.keys(before), ...Object.keys(after)].filter((id) => before[id] !== after[id]);

/** Null for a board that has been deleted. */
export function recordOf(key: string, data: SavedData): string | null {
  if (key === SETTINGS_KEY) return encodeSettings(data.settings);
  const id = key.slice(BOARD_PREFIX.length);
  const profile = data.boards[id];
  return profile
    ? encodeBoard({ profile, pins: data.pins[id] ?? {}, states: data.pinStates[id] ?? {} })
    : null;
}

/** Keeps each board under a key of its own, so that a damaged one costs no other and a save touches only what changed. */
export class Archive {
  private stored = emptyData();
  private latest = this.stored;
  /** Keys that have changed, until a write of them has succeeded. */
  private readonly unsaved = new Set<string>();
  private saving: Promise<void> = Promise.resolve();

  constructor(private readonly store: KeyValueStore) {}

  async read(): Promise<Reading> {
    const reading: Reading = { data: emptyData(), unreadableKeys: [], hasNewerFormat: false };
    const { data } = reading;
    for (const [key, text] of await this.store.multiGet(await this.ownKeys())) {
      try {
        if (key === SETTINGS_KEY) {
          data.settings = decodeSettings(text ?? '');
        } else {
          const { profile, pins, states } = decodeBoard(text ?? '');
          data.boards[profile.id] = profile;
          data.pins[profile.id] = pins;
          data.pinStates[profile.id] = states;
        }
      } catch (error) {
        reading.unreadableKeys.push(key);
        reading.hasNewerFormat ||= error instanceof NewerFormatError;
      }
    }
    this.stored = this.latest = data;
    return reading;
  }

  /** Erases those records, or all of the app's. */
  async erase(keys?: string[]): Promise<void> {
    const keysToErase = keys ?? (await this.ownKeys());
    if (keysToErase.length > 0) await this.store.multiRemove(keysToErase);
  }

  /** One write at a time. What a failed one left unsaved goes out with the next. */
  save(data: SavedData): Promise<void> {
    this.latest = data;
    const write = () => this.write(this.latest);
    this.saving = this.saving.then(write, write);
    return this.saving;
  }

  private async ownKeys(): Promise<string[]> {
    return (await this.store.getAllKeys()).filter(
      (key) => key === SETTINGS_KEY || key.startsWith(BOARD_PREFIX),
    );
  }

  private async write(data: SavedData): Promise<void> {
    const { stored, unsaved } = this;
    for (const part of BOARD_PARTS)
      for (const id of changedIds(stored[part], data[part])) unsaved.add(BOARD_PREFIX + id);
    if (data.settings !== stored.settings) unsaved.add(SETTINGS_KEY);
    this.stored = data;
    const records = [...unsaved].map((key) => [key, recordOf(key, data)] as const);
    // Removals first: on a full disk they are what makes room.
    await this.erase(records.flatMap(([key, text]) => (text === null ? [key] : [])));
    const entries = records.flatMap(([key, text]): [string, string][] =>
      text === null ? [] : [[key, text]],
    );
    if (entries.length > 0) await this.store.multiSet(entries);
    unsaved.clear();
  }
}
