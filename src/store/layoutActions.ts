import { unusedPins } from '../model/layout';
import { visibilitySet } from '../reducers/pins';
import { selectPins } from '../reducers/selectors';
import type { Thunk } from './thunk';

export const hideUnusedPins =
  (boardId: string): Thunk =>
  (dispatch, getState) => {
    const state = getState();
    const profile = state.boards[boardId];
    const unused = profile ? unusedPins(profile, selectPins(state, boardId), state.pinStates[boardId]) : [];
    dispatch(visibilitySet({ boardId, pinKeys: unused.map(({ pinKey }) => pinKey), visible: false }));
  };
