// What screens may ask of the connection, the scanner and the storage.
import type { PinConfig } from '../model/types';
import { selectPhase } from '../reducers/selectors';
import { settingsChanged } from '../reducers/settings';
import { holdsLink } from '../services/connection/machine';
import type { Diagnostics } from '../services/diagnostics/diagnostics';
import type { Chooser } from '../services/transport/types';
import type { Controls, Thunk } from './thunk';

const using =
  (use: (controls: Controls) => unknown): Thunk =>
  (_dispatch, _getState, controls) =>
    void use(controls);

/** Connects, unless that board is connected or on its way. */
export const openBoard =
  (boardId: string): Thunk =>
  (_, getState, { board }) => {
    if (!holdsLink(selectPhase(getState(), boardId))) void board.open(boardId);
  };

export const reconnect = (boardId: string) => using(({ board }) => board.open(boardId));

export const disconnect = () => using(({ board }) => board.disconnect());

export const resumeOutputs = () => using(({ board }) => board.resumeOutputs());

export const requestValue = ({ boardId, pinKey }: PinConfig, value: number) =>
  using(({ board }) => board.request(boardId, pinKey, value));

export const allOff = (boardId: string) => using(({ board }) => board.allOff(boardId));

export const resetCount = ({ boardId, pinKey }: PinConfig) =>
  using(({ board }) => board.resetCount(boardId, pinKey));

export const askForBluetoothAndScan =
  (): Thunk =>
  (dispatch, _, { scan }) => {
    dispatch(settingsChanged({ bluetoothExplained: true }));
    scan.start(true);
  };

/** Never raises a system prompt before the user has read the explanation. */
export const scanIfExplained =
  (): Thunk =>
  (_, getState, { scan }) => {
    if (getState().settings.bluetoothExplained) scan.start(false);
  };

export const getChooser =
  (): Thunk<Chooser | undefined> =>
  (_dispatch, _getState, { chooser }) =>
    chooser;

export const getDiagnostics =
  (boardId: string): Thunk<Diagnostics> =>
  (_dispatch, _getState, { board }) =>
    board.diagnosticsOf(boardId);

export const findAllDevices = (findsAll: boolean) => using(({ scan }) => scan.setFindsAll(findsAll));

export const stopScan = () => using(({ scan }) => scan.stop());

export const leaveScan = () => using(({ scan }) => scan.leave());

export const retryLoad = () => using(({ persistence }) => persistence.load());

export const startAfresh = () => using(({ persistence }) => persistence.startAfresh());

export const retrySave = () => using(({ persistence }) => persistence.save());
