import { createReducer } from '@reduxjs/toolkit';
import { afterAllOff, afterEdit, blankMemory, onAnotherBoard } from '../model/memory';
import { pinIdOf } from '../model/pins';
import type { SavedData } from '../model/types';
import {
  allDataDeleted,
  allOffRemembered,
  boardAdded,
  boardDeleted,
  boardEdited,
  boardIdentified,
  pinEdited,
  pinsRemembered,
} from './events';

export const pinStates = createReducer<SavedData['pinStates']>({}, (builder) =>
  builder
    .addCase(boardAdded, (state, { payload }) => void (state[payload.id] = {}))
    .addCase(boardIdentified, (state, { payload: { boardId, isOwn } }) => {
      if (isOwn) return;
      for (const pin of Object.values(state[boardId] ?? {}))
        Object.assign(pin, onAnotherBoard(pin), { updatedAt: null });
    })
    .addCase(pinsRemembered, (state, { payload: { boardId, pins } }) => {
      const states = state[boardId];
      if (!states) return;
      for (const [pinKey, { memory, seenAt }] of Object.entries(pins)) {
        const updatedAt = seenAt ?? states[pinKey]?.updatedAt ?? null;
        states[pinKey] = { ...memory, pinId: pinIdOf(boardId, pinKey), updatedAt };
      }
    })
    .addCase(allOffRemembered, (state, { payload: pins }) => {
      for (const pin of pins) {
        const last = state[pin.boardId]?.[pin.pinKey];
        if (last) Object.assign(last, afterAllOff(pin, last));
      }
    })
    .addCase(pinEdited, (state, { payload: { before, after } }) => {
      const states = state[after.boardId];
      if (!states) return;
      const last = states[after.pinKey];
      const updatedAt = (before.mode === after.mode && last?.updatedAt) || null;
      states[after.pinKey] = {
        ...afterEdit(before, after, last ?? blankMemory(before)),
        pinId: after.id,
        updatedAt,
      };
    })
    .addCase(boardEdited, (state, { payload: { profile, forgotten } }) => {
      for (const pinKey of forgotten) delete state[profile.id]?.[pinKey];
    })
    .addCase(boardDeleted, (state, { payload }) => void delete state[payload])
    .addCase(allDataDeleted, () => ({})),
);
