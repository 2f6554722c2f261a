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

/** Keeps each board under a key of its own, so that a damaged one costs no other and a save touches only what changed. */
export class Archive {
  private stored = emptyData();
  private latest = this.stored;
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
    const doomed = keys ?? (await this.ownKeys());
    if (doomed.length > 0) await this.store.multiRemove(doomed);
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
    const { stored } = this;
    const entries = Object.values(data.boards)
      .filter(({ id }) =>
        (['boards', 'pins', 'pinStates'] as const).some((part) => data[part][id] !== stored[part][id]),
      )
      .map((profile): [string, string] => [
        BOARD_PREFIX + profile.id,
        encodeBoard({ profile, pins: data.pins[profile.id] ?? {}, states: data.pinStates[profile.id] ?? {} }),
      ]);
    if (data.settings !== stored.settings) entries.push([SETTINGS_KEY, encodeSettings(data.settings)]);
    // Removals first: on a full disk they are what makes room.
    await this.erase(
      Object.keys(stored.boards)
        .filter((id) => !data.boards[id])
        .map((id) => BOARD_PREFIX + id),
    );
    // A write that fails halfway may leave any of these boards behind, so all count as stored, and as changed.
    this.stored = { ...stored, boards: data.boards, pins: {} };
    if (entries.length > 0) await this.store.multiSet(entries);
    this.stored = data;
  }
}
