import { createReducer } from '@reduxjs/toolkit';
import { afterAllOff, afterEdit, BLANK_MEMORY, forgotten, withSeen } from '../model/memory';
import { pinIdOf } from '../model/pins';
import type { PinMemory, SavedData } from '../model/types';
import {
  allDataDeleted,
  allOffRemembered,
  anotherBoardAccepted,
  boardAdded,
  boardDeleted,
  boardEdited,
  boardTakenOver,
  pasteAccepted,
  pinEdited,
  pinsRemembered,
} from './events';

type States = SavedData['pinStates'];

const memoryOf = (state: States, boardId: string, pinKey: string) => state[boardId]?.[pinKey] ?? BLANK_MEMORY;

/** Without a date, the pin keeps its own. */
function put(
  state: States,
  boardId: string,
  pinKey: string,
  { seen, asked }: PinMemory,
  date?: string | null,
): void {
  const states = state[boardId];
  const updatedAt = date === undefined ? (states?.[pinKey]?.updatedAt ?? null) : date;
  if (states) states[pinKey] = { seen, asked, pinId: pinIdOf(boardId, pinKey), updatedAt };
}

export const pinStates = createReducer<States>({}, (builder) =>
  builder
    .addCase(boardAdded, (state, { payload }) => void (state[payload.id] = {}))
    .addCase(anotherBoardAccepted, (state, { payload: { boardId } }) => {
      for (const [pinKey, memory] of Object.entries(state[boardId] ?? {}))
        put(state, boardId, pinKey, forgotten(memory), null);
    })
    .addCase(pasteAccepted, (state, { payload: { boardId, conflicts } }) => {
      for (const [pinKey, setup] of Object.entries(conflicts)) {
        const memory = memoryOf(state, boardId, pinKey);
        if (memory.seen.setup !== setup)
          put(state, boardId, pinKey, withSeen(forgotten(memory), { setup }), null);
      }
    })
    .addCase(boardTakenOver, (state, { payload: { boardId, pins } }) => {
      for (const { pin, memory, change } of pins)
        put(state, boardId, pin.pinKey, memory, change && memory.seen.value === null ? null : undefined);
    })
    .addCase(pinsRemembered, (state, { payload: { boardId, pins } }) => {
      for (const [pinKey, { memory, seenAt }] of Object.entries(pins))
        put(state, boardId, pinKey, memory, seenAt ?? undefined);
    })
    .addCase(allOffRemembered, (state, { payload: pins }) => {
      for (const pin of pins.filter(({ kind }) => kind === 'DIGITAL'))
        put(state, pin.boardId, pin.pinKey, afterAllOff(pin, memoryOf(state, pin.boardId, pin.pinKey)));
    })
    .addCase(pinEdited, (state, { payload: { before, after } }) => {
      const { boardId, pinKey } = after;
      const memory = afterEdit(before, after, memoryOf(state, boardId, pinKey));
      put(state, boardId, pinKey, memory, memory.seen.value === null ? null : undefined);
    })
    .addCase(boardEdited, (state, { payload: { profile, forgotten } }) => {
      for (const pinKey of forgotten) delete state[profile.id]?.[pinKey];
    })
    .addCase(boardDeleted, (state, { payload }) => void delete state[payload])
    .addCase(allDataDeleted, () => ({})),
);
