import { createReducer } from '@reduxjs/toolkit';
import { afterIdentified, onAnotherBoard } from '../model/lock';
import type { SavedData } from '../model/types';
import {
  allDataDeleted,
  anotherBoardAccepted,
  boardAdded,
  boardDeleted,
  boardEdited,
  boardGreeted,
  boardLeft,
  boardTakenOver,
  haltChanged,
  lockEdited,
  moduleChosenAgain,
  moduleReached,
  pasteAccepted,
  setupPasted,
} from './events';

export const boards = createReducer<SavedData['boards']>({}, (builder) =>
  builder
    .addCase(boardAdded, (state, { payload }) => void (state[payload.id] = payload))
    .addCase(boardEdited, (state, { payload: { profile } }) => void (state[profile.id] = profile))
    .addCase(moduleChosenAgain, (state, { payload: { boardId, deviceId } }) => {
      const profile = state[boardId];
      if (profile) state[boardId] = { ...profile, deviceId, isUnproven: true };
    })
    .addCase(lockEdited, (state, { payload: { boardId, ...lock } }) => {
      const profile = state[boardId];
      if (profile) state[boardId] = { ...profile, ...lock };
    })
    .addCase(boardTakenOver, (state, { payload: { boardId, findings, areOutputsHalted } }) => {
      const profile = state[boardId];
      if (profile) state[boardId] = { ...afterIdentified(profile, findings), areOutputsHalted };
    })
    .addCase(anotherBoardAccepted, (state, { payload: { boardId, identity, epoch } }) => {
      const profile = state[boardId];
      if (profile) state[boardId] = onAnotherBoard(profile, identity, epoch);
    })
    .addCase(setupPasted, (state, { payload: { boardId, key } }) => {
      const profile = state[boardId];
      if (profile) state[boardId] = { ...profile, isPasted: true, typedKey: key ?? profile.typedKey };
    })
    .addCase(pasteAccepted, (state, { payload: { boardId, identity, epoch } }) => {
      const profile = state[boardId];
      if (profile) state[boardId] = { ...profile, identity, epoch: profile.epoch ?? epoch, isPasted: false };
    })
    .addCase(moduleReached, (state, { payload: { boardId, moduleFamily } }) => {
      const profile = state[boardId];
      if (profile) profile.moduleFamily = moduleFamily;
    })
    .addCase(boardGreeted, (state, { payload: { boardId, abilities, at } }) => {
      const profile = state[boardId];
      if (profile) state[boardId] = { ...profile, abilities, lastConnectedAt: at };
    })
    .addCase(haltChanged, (state, { payload: { boardId, areOutputsHalted } }) => {
      const profile = state[boardId];
      if (profile) profile.areOutputsHalted = areOutputsHalted;
    })
    .addCase(boardLeft, (state, { payload: { boardId, at } }) => {
      const profile = state[boardId];
      if (profile) profile.lastConnectedAt = at;
    })
    .addCase(boardDeleted, (state, { payload }) => void delete state[payload])
    .addCase(allDataDeleted, () => ({})),
);
