import { createReducer } from '@reduxjs/toolkit';
import { changesMeaning, offValueOf, pinIdOf } from '../model/pins';
import type { SavedData } from '../model/types';
import { allDataDeleted, boardAdded, boardDeleted, boardEdited, pinEdited, valuesRemembered } from './events';

export const pinStates = createReducer<SavedData['pinStates']>({}, (builder) =>
  builder
    .addCase(boardAdded, (state, { payload }) => void (state[payload.id] = {}))
    .addCase(valuesRemembered, (state, { payload: { boardId, values, at } }) => {
      const states = state[boardId];
      if (!states) return;
      for (const [pinKey, remembered] of Object.entries(values)) {
        states[pinKey] = { ...remembered, pinId: pinIdOf(boardId, pinKey), updatedAt: at };
      }
    })
    .addCase(pinEdited, (state, { payload: { before, after, at } }) => {
      const states = state[after.boardId];
      const off = offValueOf(after);
      const mustStartOff = after.failSafe && states?.[after.pinKey]?.value !== off;
      if (!states || !(changesMeaning(before, after) || mustStartOff)) return;
      // Kept as an unconfirmed request, so that it is written even with restore switched off.
      if (off === null) delete states[after.pinKey];
      else states[after.pinKey] = { pinId: after.id, value: off, confirmed: false, updatedAt: at };
    })
    .addCase(boardEdited, (state, { payload: { profile, forgotten } }) => {
      for (const pinKey of forgotten) delete state[profile.id]?.[pinKey];
    })
    .addCase(boardDeleted, (state, { payload }) => void delete state[payload])
    .addCase(allDataDeleted, () => ({})),
);
