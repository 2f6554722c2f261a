import type { UnknownAction } from '@reduxjs/toolkit';
import type { RootState } from '../reducers';
import type { Clock } from '../services/clock';
import type { Presence } from '../services/connection/machine';
import type { KeyValueStore } from '../services/storage/archive';
import type { Chooser, Transport } from '../services/transport/types';

/** What differs between a phone, the demo and a test. */
export interface Environment {
  transport: Transport;
  chooser?: Chooser;
  clock: Clock;
  /** Tells at once, and at each change. */
  watchPresence(listener: (presence: Presence) => void): void;
  storage: KeyValueStore;
}

export interface StoreAccess {
  getState(): RootState;
  dispatch(action: UnknownAction): void;
}
