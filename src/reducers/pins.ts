import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { byPinKey, defaultPins, defaultVRef, inOrder } from '../model/pins';
import type { SavedData } from '../model/types';
import {
  allDataDeleted,
  boardAdded,
  boardDeleted,
  boardEdited,
  boardGreeted,
  boardTakenOver,
  pinEdited,
} from './events';

const slice = createSlice({
  name: 'pins',
  initialState: {} as SavedData['pins'],
  reducers: {
    /** `by` counts the shown pins. A hidden one keeps its place for when it is shown again. */
    pinMoved(state, { payload }: PayloadAction<{ boardId: string; pinKey: string; by: number }>) {
      const shown = inOrder(state[payload.boardId]).filter(({ visible }) => visible);
      const places = shown.map(({ order }) => order);
      const from = shown.findIndex(({ pinKey }) => pinKey === payload.pinKey);
      if (from < 0) return;
      shown.splice(Math.max(0, from + payload.by), 0, ...shown.splice(from, 1));
      shown.forEach((pin, index) => (pin.order = places[index] ?? pin.order));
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
      .addCase(pinEdited, (state, { payload: { after } }) => {
        const pins = state[after.boardId];
        if (pins) pins[after.pinKey] = after;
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

export const { pinMoved, visibilitySet } = slice.actions;
export const pins = slice.reducer;
