import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { hiddenLast } from '../model/layout';
import { byPinKey, defaultPins, defaultVRef, inOrder } from '../model/pins';
import type { SavedData } from '../model/types';
import {
  allDataDeleted,
  boardAdded,
  boardDeleted,
  boardEdited,
  boardGreeted,
  boardTakenOver,
  pinsEdited,
} from './events';

const slice = createSlice({
  name: 'pins',
  initialState: {} as SavedData['pins'],
  reducers: {
    pinMoved(state, { payload }: PayloadAction<{ boardId: string; pinKey: string; by: number }>) {
      const pins = hiddenLast(inOrder(state[payload.boardId]));
      const from = pins.findIndex(({ pinKey }) => pinKey === payload.pinKey);
      if (from < 0) return;
      pins.splice(Math.max(0, from + payload.by), 0, ...pins.splice(from, 1));
      hiddenLast(pins).forEach((pin, order) => (pin.order = order));
    },
    allShown(state, { payload: boardId }: PayloadAction<string>) {
      hiddenLast(inOrder(state[boardId])).forEach((pin, order) =>
        Object.assign(pin, { order, visible: true }),
      );
    },
    visibilitySet(
      state,
      { payload }: PayloadAction<{ boardId: string; pinKeys: string[]; visible: boolean }>,
    ) {
      for (const pinKey of payload.pinKeys) {
        const pin = state[payload.boardId]?.[pinKey];
        if (pin) pin.visible = payload.visible;
      }
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(boardAdded, (state, { payload }) => void (state[payload.id] = byPinKey(defaultPins(payload))))
      .addCase(boardEdited, (state, { payload }) => void (state[payload.profile.id] = byPinKey(payload.pins)))
      .addCase(pinsEdited, (state, { payload: edits }) => {
        for (const { after } of edits) {
          const pins = state[after.boardId];
          if (pins) pins[after.pinKey] = after;
        }
      })
      .addCase(boardTakenOver, (state, { payload: { boardId, pins } }) => {
        Object.assign(state[boardId] ?? {}, byPinKey(pins.map(({ pin }) => pin)));
      })
      .addCase(boardGreeted, (state, { payload: { boardId, abilities, wasLowVoltage } }) => {
        // A reference that the user has changed stays.
        for (const pin of Object.values(state[boardId] ?? {})) {
          if (pin.kind === 'ANALOG' && pin.vRef === defaultVRef(wasLowVoltage))
            pin.vRef = defaultVRef(abilities.lowVoltage);
        }
      })
      .addCase(boardDeleted, (state, { payload }) => void delete state[payload])
      .addCase(allDataDeleted, () => ({})),
});

export const { pinMoved, allShown, visibilitySet } = slice.actions;
export const pins = slice.reducer;
