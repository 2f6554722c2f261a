import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { Samples } from '../services/samples';
import { BoardControl } from './boardControl';
import type { Environment, StoreAccess } from './environment';
import { Persistence } from './persistence';
import { ScanControl } from './scanControl';
import type { Controls } from './thunk';

/** Builds the store and its services, reads the saved data and auto-connects. */
export function createRuntime(environment: Environment) {
  const access: StoreAccess = {
    getState: () => store.getState(),
    dispatch: (action) => void store.dispatch(action),
  };
  const samples = new Samples();
  const controls: Controls = {
    chooser: environment.chooser,
    board: new BoardControl(environment, access, samples),
    scan: new ScanControl(environment, access),
    persistence: new Persistence(environment.storage, access),
  };
  const store = configureStore({
    reducer: controls.persistence.createReducer(),
    // The two development checks walk every saved pin on every reading.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: controls }, immutableCheck: false, serializableCheck: false }),
  });
  store.subscribe(() => controls.board.followStore());
  environment.watchPresence((presence) => {
    controls.board.setPresence(presence);
    controls.scan.setPresence(presence);
    // Timers stop in the background, and redux-persist saves from one.
    if (presence === 'background') void controls.persistence.save();
  });
  persistStore(store, null, () => controls.board.autoConnect());
  void controls.persistence.load();
  return { store, samples };
}

export type Runtime = ReturnType<typeof createRuntime>;
export type AppDispatch = Runtime['store']['dispatch'];
