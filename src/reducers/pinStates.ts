import { createReducer } from '@reduxjs/toolkit';
import { changesMeaning, freshStartOf, pinIdOf } from '../model/pins';
import type { SavedData } from '../model/types';
import {
  allDataDeleted,
  boardAdded,
  boardDeleted,
  boardEdited,
  moduleChosenAgain,
  pinEdited,
  valuesRemembered,
} from './events';

export const pinStates = createReducer<SavedData['pinStates']>({}, (builder) =>
  builder
    .addCase(boardAdded, (state, { payload }) => void (state[payload.id] = {}))
    .addCase(moduleChosenAgain, (state, { payload }) => void (state[payload.boardId] = {}))
    .addCase(valuesRemembered, (state, { payload: { boardId, values, at } }) => {
      const states = state[boardId];
      if (!states) return;
      for (const [pinKey, remembered] of Object.entries(values)) {
        states[pinKey] = { ...remembered, pinId: pinIdOf(boardId, pinKey), updatedAt: at };
      }
    })
    .addCase(pinEdited, (state, { payload: { before, after, at } }) => {
      const states = state[after.boardId];
      const start = freshStartOf(after);
      const mustStartOff = after.failSafe && states?.[after.pinKey]?.value !== start?.value;
      if (!states || !(changesMeaning(before, after) || mustStartOff)) return;
      if (start) states[after.pinKey] = { ...start, pinId: after.id, updatedAt: at };
      else delete states[after.pinKey];
    })
    .addCase(boardEdited, (state, { payload: { profile, forgotten } }) => {
      for (const pinKey of forgotten) delete state[profile.id]?.[pinKey];
    })
    .addCase(boardDeleted, (state, { payload }) => void delete state[payload])
    .addCase(allDataDeleted, () => ({})),
);
