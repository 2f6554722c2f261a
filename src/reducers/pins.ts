import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { byPinKey, defaultPins, defaultVRef, inOrder } from '../model/pins';
import type { SavedData } from '../model/types';
import { allDataDeleted, boardAdded, boardDeleted, boardEdited, boardGreeted, pinEdited } from './events';

const slice = createSlice({
  name: 'pins',
  initialState: {} as SavedData['pins'],
  reducers: {
    pinMoved(state, { payload }: PayloadAction<{ boardId: string; pinKey: string; by: number }>) {
      const ordered = inOrder(state[payload.boardId]);
      const from = ordered.findIndex(({ pinKey }) => pinKey === payload.pinKey);
      if (from < 0) return;
      ordered.splice(Math.max(0, from + payload.by), 0, ...ordered.splice(from, 1));
      ordered.forEach((pin, order) => (pin.order = order));
    },
    pinVisibilityToggled(state, { payload }: PayloadAction<{ boardId: string; pinKey: string }>) {
      const pin = state[payload.boardId]?.[payload.pinKey];
      if (pin) pin.visible = !pin.visible;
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

export const { pinMoved, pinVisibilityToggled } = slice.actions;
export const pins = slice.reducer;
