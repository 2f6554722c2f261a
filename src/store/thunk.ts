import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { RootState } from '../reducers';
import type { Chooser } from '../services/transport/types';
import type { BoardControl } from './boardControl';
import type { Persistence } from './persistence';
import type { ScanControl } from './scanControl';

/** The services that an action may call. */
export interface Controls {
  chooser?: Chooser;
  board: BoardControl;
  scan: ScanControl;
  persistence: Persistence;
}

export type Thunk<Result = void> = ThunkAction<Result, RootState, Controls, UnknownAction>;
