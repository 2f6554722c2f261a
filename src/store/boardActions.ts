import { v4 as uuid } from 'uuid';
import { pinsAfterChange } from '../model/boardChange';
import type { PinEdits } from '../model/fields';
import { newKey } from '../model/key';
import { editedPin } from '../model/pins';
import type { BoardProfile, PinConfig } from '../model/types';
import {
  allDataDeleted,
  anotherBoardAccepted,
  boardAdded,
  boardDeleted,
  boardEdited,
  pinEdited,
} from '../reducers/events';
import { selectPhase, selectPins } from '../reducers/selectors';
import type { Stranger } from '../services/connection/machine';
import { timestamp } from './timestamp';
import type { Thunk } from './thunk';

export type ModuleChoice = Pick<BoardProfile, 'deviceId' | 'address' | 'moduleFamily'>;
export type BoardEdits = ModuleChoice & Pick<BoardProfile, 'name' | 'boardType' | 'autoConnect'>;

export const addBoard =
  (edits: BoardEdits, locks: boolean): Thunk<string> =>
  (dispatch, _, { board }) => {
    const id = uuid();
    // First, so that the board that is left does not count as used after this one.
    board.release();
    dispatch(
      boardAdded({
        ...edits,
        id,
        abilities: null,
        areOutputsHalted: false,
        key: locks ? newKey() : null,
        typedKey: null,
        formerKeys: [],
        lockWish: locks ? 'lock' : null,
        identity: null,
        epoch: null,
        isUnproven: false,
        lastConnectedAt: null,
        createdAt: timestamp(),
      }),
    );
    board.connect(id);
    return id;
  };

export const editBoard =
  (boardId: string, edits: Partial<BoardEdits>): Thunk =>
  (dispatch, getState, { board }) => {
    const before = getState().boards[boardId];
    if (!before) return;
    const isOtherModule = (edits.deviceId ?? before.deviceId) !== before.deviceId;
    const profile = { ...before, ...edits, isUnproven: before.isUnproven || isOtherModule };
    const current = selectPins(getState(), boardId);
    const { pins, dropped, demoted } = pinsAfterChange(current, profile);
    const isRetargeted = isOtherModule || profile.boardType !== before.boardType;
    const phase = selectPhase(getState(), boardId);
    const mustReconnect =
      phase.name === 'idle' ? phase.problem !== null && 'deviceId' in edits : isRetargeted;
    if (mustReconnect) board.release();
    dispatch(boardEdited({ profile, pins, forgotten: [...dropped, ...demoted] }));
    if (mustReconnect) board.connect(boardId);
  };

/** Takes that board in place of the one that the profile knew, with the phone's set-up or the board's own. */
export const acceptBoard =
  (boardId: string, { identity, epoch }: Stranger, setup: 'phone' | 'board'): Thunk =>
  (dispatch, _, { board }) => {
    dispatch(anotherBoardAccepted({ boardId, identity: setup === 'phone' ? identity : null, epoch }));
    board.connect(boardId);
  };

export const deleteBoard =
  (boardId: string): Thunk =>
  (dispatch, _, { board }) => {
    board.release(boardId);
    dispatch(boardDeleted(boardId));
  };

/** True once it has gone from the storage too. */
export const deleteAllData =
  (): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { board, persistence }) => {
    board.release();
    dispatch(allDataDeleted());
    await persistence.save();
    return !getState().storage.saveFailed;
  };

export const editPin =
  ({ boardId, pinKey }: PinConfig, edits: PinEdits): Thunk =>
  (dispatch, getState) => {
    const before = getState().pins[boardId]?.[pinKey];
    if (before) dispatch(pinEdited({ before, after: editedPin(before, edits) }));
  };
