import { unusedPins } from '../model/layout';
import type { PinConfig } from '../model/types';
import { visibilitySet } from '../reducers/pins';
import { selectPins } from '../reducers/selectors';
import type { Thunk } from './thunk';

const setVisible = (boardId: string, pins: PinConfig[], visible: boolean) =>
  visibilitySet({ boardId, pinKeys: pins.map(({ pinKey }) => pinKey), visible });

export const showAllPins =
  (boardId: string): Thunk =>
  (dispatch, getState) =>
    void dispatch(setVisible(boardId, selectPins(getState(), boardId), true));

export const hideUnusedPins =
  (boardId: string): Thunk =>
  (dispatch, getState) => {
    const state = getState();
    const profile = state.boards[boardId];
    const unused = profile ? unusedPins(profile, selectPins(state, boardId), state.pinStates[boardId]) : [];
    dispatch(setVisible(boardId, unused, false));
  };
