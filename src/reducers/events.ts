// Actions that more than one slice, or a slice and a service, respond to.
import { createAction } from '@reduxjs/toolkit';
import type { Abilities, BoardProfile, ModuleFamily, PinConfig, PinMemory } from '../model/types';
import type { SetupQuestion } from '../services/connection/machine';
import type { TakeOver } from '../services/connection/owner';

export const boardAdded = createAction<BoardProfile>('boardAdded');

export const boardEdited = createAction<{
  profile: BoardProfile;
  pins: PinConfig[];
  /** Pins whose last values no longer apply. */
  forgotten: string[];
}>('boardEdited');

export const boardDeleted = createAction<string>('boardDeleted');

export const allDataDeleted = createAction('allDataDeleted');

export const moduleChosenAgain = createAction<{ boardId: string; deviceId: string }>('moduleChosenAgain');

export const moduleReached = createAction<{ boardId: string; moduleFamily: ModuleFamily }>('moduleReached');

export const lockEdited = createAction<
  { boardId: string } & Partial<Pick<BoardProfile, 'key' | 'typedKey' | 'lockSeen' | 'nextLockStep'>>
>('lockEdited');

export const boardTakenOver = createAction<{ boardId: string } & TakeOver>('boardTakenOver');

/** With no identity, the profile is as new, and takes whatever set-up the board has. */
export const anotherBoardAccepted = createAction<{
  boardId: string;
  identity: string | null;
  epoch: number | null;
}>('anotherBoardAccepted');

export const setupPasted = createAction<{ boardId: string; key: string | null }>('setupPasted');

/** The pasted set-ups are to replace those of the board, as edits of them would. */
export const pasteAccepted = createAction<{ boardId: string } & SetupQuestion>('pasteAccepted');

export const boardGreeted = createAction<{
  boardId: string;
  abilities: Abilities;
  wasLowVoltage: boolean;
  at: string;
}>('boardGreeted');

export const boardLeft = createAction<{ boardId: string; at: string }>('boardLeft');

export const pinsEdited = createAction<{ before: PinConfig; after: PinConfig }[]>('pinsEdited');

export const haltChanged = createAction<{ boardId: string; areOutputsHalted: boolean }>('haltChanged');

export const pinsRemembered = createAction<{
  boardId: string;
  /** Without `seenAt`, a pin keeps its date. */
  pins: Record<string, { memory: PinMemory; seenAt: string | null }>;
}>('pinsRemembered');

export const allOffRemembered = createAction<PinConfig[]>('allOffRemembered');
