import { unusedPins } from '../model/layout';
import type { PinConfig } from '../model/types';
import { visibilitySet } from '../reducers/pins';
import { selectPins } from '../reducers/selectors';
import type { Thunk } from './thunk';

// All of a Mega's tiles in one task would keep the link's heartbeat waiting.
const PINS_AT_ONCE = 18;

const setVisible =
  (boardId: string, pins: PinConfig[], visible: boolean): Thunk =>
  (dispatch, _, { clock }) => {
    const pinKeys = pins.slice(0, PINS_AT_ONCE).map(({ pinKey }) => pinKey);
    dispatch(visibilitySet({ boardId, pinKeys, visible }));
    if (pins.length > PINS_AT_ONCE)
      clock.after(0, () => dispatch(setVisible(boardId, pins.slice(PINS_AT_ONCE), visible)));
  };

export const showAllPins =
  (boardId: string): Thunk =>
  (dispatch, getState) => {
    const hidden = selectPins(getState(), boardId).filter(({ visible }) => !visible);
    dispatch(setVisible(boardId, hidden, true));
  };

export const hideUnusedPins =
  (boardId: string): Thunk =>
  (dispatch, getState) => {
    const state = getState();
    const profile = state.boards[boardId];
    const unused = profile ? unusedPins(profile, selectPins(state, boardId), state.pinStates[boardId]) : [];
    dispatch(setVisible(boardId, unused, false));
  };
