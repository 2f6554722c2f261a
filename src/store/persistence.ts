import { persistReducer, type PersistConfig } from 'redux-persist';
import type { SavedData } from '../model/types';
import { rootReducer, type RootState } from '../reducers';
import { selectIsLoaded } from '../reducers/selectors';
import { readProblemChanged, saveEnded } from '../reducers/storage';
import { Archive, emptyData, type KeyValueStore, type Reading } from '../services/storage/archive';
import type { StoreAccess } from './environment';

/**
 * The storage engine under redux-persist. Left alone, that library answers a slow or failed read
 * by saving defaults over the data, so it is given no answer until there is a good one.
 */
export class Persistence {
  private readonly archive: Archive;
  private reading: Reading | null = null;
  private release: (data: SavedData) => void = () => {};
  private readonly loaded = new Promise<SavedData>((resolve) => (this.release = resolve));

  constructor(
    storage: KeyValueStore,
    private readonly store: StoreAccess,
  ) {
    this.archive = new Archive(storage);
  }

  createReducer() {
    const config = {
      key: 'root',
      whitelist: Object.keys(emptyData()),
      timeout: 0,
      serialize: false,
      deserialize: false,
      storage: {
        getItem: () => this.loaded,
        // The library hands over one changed slice per timer tick, so the store is the fresher source.
        setItem: () => this.save(),
        removeItem: () => this.archive.erase(),
      },
    };
    return persistReducer(config as PersistConfig<ReturnType<typeof rootReducer>>, rootReducer) as (
      ...args: Parameters<typeof rootReducer>
    ) => RootState;
  }

  async load(): Promise<void> {
    this.store.dispatch(readProblemChanged(null));
    this.reading = await this.archive.read().catch(() => null);
    if (!this.reading) return this.store.dispatch(readProblemChanged({ kind: 'failed' }));
    const { data, unreadableKeys, hasNewerFormat } = this.reading;
    if (unreadableKeys.length === 0) return this.release(data);
    this.store.dispatch(
      readProblemChanged({
        kind: hasNewerFormat ? 'newer' : 'corrupt',
        unreadableCount: unreadableKeys.length,
        readableBoards: Object.keys(data.boards).length,
      }),
    );
  }

  /** Erases what could not be read, and goes on with the rest. */
  async startAfresh(): Promise<void> {
    const { reading } = this;
    // If even this fails, the app must still open; the next launch asks again.
    await this.archive.erase(reading?.unreadableKeys).catch(() => {});
    this.release(reading?.data ?? emptyData());
  }

  /** True once all that the store held at the call is in the storage. */
  async save(): Promise<boolean> {
    const state = this.store.getState();
    if (!selectIsLoaded(state)) return false;
    const failed = await this.archive.save(state).then(
      () => false,
      () => true,
    );
    if (failed !== this.store.getState().storage.saveFailed) this.store.dispatch(saveEnded({ failed }));
    return !failed;
  }
}
