import { createSelector } from '@reduxjs/toolkit';
import { takerOf } from '../model/abilities';
import { offlineView } from '../model/memory';
import { inOrder } from '../model/pins';
import type { ConnectionState, PinConfig, PinView } from '../model/types';
import { connectionStateOf, IDLE } from '../services/connection/machine';
import type { RootState } from '.';

export const selectIsLoaded = (state: RootState) => state._persist?.rehydrated === true;

/** Oldest first: a list that kept the latest on top would move as boards connect. */
export const selectBoards = createSelector([(state: RootState) => state.boards], (boards) =>
  Object.values(boards).sort((a, b) => Number(a.createdAt > b.createdAt) - Number(a.createdAt < b.createdAt)),
);

export const selectBoardOnModule = (state: RootState, deviceId: string) =>
  selectBoards(state).find((board) => board.deviceId === deviceId);

export const selectPins = createSelector(
  [(state: RootState, boardId: string) => state.pins[boardId]],
  (pins) => inOrder(pins),
);

export const selectShownKeys = createSelector([selectPins], (pins) =>
  pins.filter(({ visible }) => visible).map(({ pinKey }) => pinKey),
);

export const selectSightings = createSelector([({ scan }: RootState) => scan], ({ sightings, findsAll }) =>
  sightings.filter(({ moduleFamily }) => findsAll || moduleFamily),
);

export const selectPhase = ({ connection }: RootState, boardId: string) =>
  connection.boardId === boardId ? connection.phase : IDLE;

export function selectConnectionState(state: RootState, boardId: string): ConnectionState {
  const phase = selectPhase(state, boardId);
  return phase.name === 'idle' && state.scan.status === 'scanning' ? 'SCANNING' : connectionStateOf(phase);
}

export const selectPinState = (state: RootState, { boardId, pinKey }: PinConfig) =>
  state.pinStates[boardId]?.[pinKey];

/** What the pin's tile shows, connected or not. Compare it field by field. */
export function selectView(state: RootState, pin: PinConfig): PinView {
  const { boardId, views } = state.connection;
  return (boardId === pin.boardId && views[pin.pinKey]) || offlineView(pin, selectPinState(state, pin));
}

export const selectTaker = (state: RootState, { boardId, pinKey }: PinConfig) =>
  takerOf(selectAbilities(state, boardId), pinKey);

export const selectAbilities = (state: RootState, boardId: string) =>
  state.boards[boardId]?.abilities ?? null;
