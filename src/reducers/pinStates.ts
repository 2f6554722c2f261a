import { createReducer } from '@reduxjs/toolkit';
import { afterAllOff, afterEdit, BLANK_MEMORY, forAnotherBoard, withSeen } from '../model/memory';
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
  pinsEdited,
  pinsRemembered,
} from './events';

type States = SavedData['pinStates'];

const memoryOf = (state: States, boardId: string, pinKey: string) => state[boardId]?.[pinKey] ?? BLANK_MEMORY;

function put(state: States, boardId: string, pinKey: string, { seen, asked }: PinMemory): void {
  const states = state[boardId];
  const updatedAt = states?.[pinKey]?.updatedAt ?? null;
  if (states) states[pinKey] = { seen, asked, pinId: pinIdOf(boardId, pinKey), updatedAt };
}

function setDate(state: States, boardId: string, pinKey: string, updatedAt: string | null): void {
  const pinState = state[boardId]?.[pinKey];
  if (pinState) pinState.updatedAt = updatedAt;
}

export const pinStates = createReducer<States>({}, (builder) =>
  builder
    .addCase(boardAdded, (state, { payload }) => void (state[payload.id] = {}))
    .addCase(anotherBoardAccepted, (state, { payload: { boardId } }) => {
      for (const [pinKey, memory] of Object.entries(state[boardId] ?? {})) {
        put(state, boardId, pinKey, forAnotherBoard(memory));
        setDate(state, boardId, pinKey, null);
      }
    })
    .addCase(pasteAccepted, (state, { payload: { boardId, conflicts } }) => {
      for (const [pinKey, setup] of Object.entries(conflicts)) {
        const memory = memoryOf(state, boardId, pinKey);
        if (memory.seen.setup === setup) continue;
        put(state, boardId, pinKey, withSeen(forAnotherBoard(memory), { setup }));
        setDate(state, boardId, pinKey, null);
      }
    })
    .addCase(boardTakenOver, (state, { payload: { boardId, pins } }) => {
      for (const { pin, memory, change } of pins) {
        put(state, boardId, pin.pinKey, memory);
        if (change && memory.seen.value === null) setDate(state, boardId, pin.pinKey, null);
      }
    })
    .addCase(pinsRemembered, (state, { payload: { boardId, pins } }) => {
      for (const [pinKey, { memory, seenAt }] of Object.entries(pins)) {
        put(state, boardId, pinKey, memory);
        if (seenAt) setDate(state, boardId, pinKey, seenAt);
      }
    })
    .addCase(allOffRemembered, (state, { payload: pins }) => {
      for (const pin of pins.filter(({ kind }) => kind === 'DIGITAL'))
        put(state, pin.boardId, pin.pinKey, afterAllOff(pin, memoryOf(state, pin.boardId, pin.pinKey)));
    })
    .addCase(pinsEdited, (state, { payload: edits }) => {
      for (const { before, after } of edits) {
        const { boardId, pinKey } = after;
        const memory = afterEdit(before, after, memoryOf(state, boardId, pinKey));
        put(state, boardId, pinKey, memory);
        if (memory.seen.value === null) setDate(state, boardId, pinKey, null);
      }
    })
    .addCase(boardEdited, (state, { payload: { profile, forgotten } }) => {
      for (const pinKey of forgotten) delete state[profile.id]?.[pinKey];
    })
    .addCase(boardDeleted, (state, { payload }) => void delete state[payload])
    .addCase(allDataDeleted, () => ({})),
);
