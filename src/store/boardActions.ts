import { v4 as uuid } from 'uuid';
import { pinsAfterChange } from '../model/boardChange';
import type { PinEdits } from '../model/fields';
import { newKey } from '../model/key';
import { editedPin } from '../model/pins';
import { withSetup } from '../model/setupCode';
import type { BoardProfile, PinConfig, SharedSetup } from '../model/types';
import {
  allDataDeleted,
  anotherBoardAccepted,
  boardAdded,
  boardDeleted,
  boardEdited,
  lockEdited,
  pasteAccepted,
  pinsEdited,
  setupPasted,
} from '../reducers/events';
import { selectPhase, selectPins } from '../reducers/selectors';
import type { SetupQuestion } from '../services/connection/machine';
import { timestamp } from './timestamp';
import type { Thunk } from './thunk';

export type ModuleChoice = Pick<BoardProfile, 'deviceId' | 'address' | 'moduleFamily'>;
export type BoardEdits = ModuleChoice & Pick<BoardProfile, 'name' | 'boardType' | 'autoConnect'>;

/** Only while the board is not connected: the next connection compares it with the board's own set-up. */
const applyPaste =
  (profile: BoardProfile, { pins, key }: SharedSetup): Thunk =>
  (dispatch, getState) => {
    const boardId = profile.id;
    const edits = pinsAfterChange(pins, profile).pins.flatMap((pin) => {
      const before = getState().pins[boardId]?.[pin.pinKey];
      return before ? [{ before, after: { ...pin, id: before.id, boardId } }] : [];
    });
    dispatch(setupPasted({ boardId, key }));
    dispatch(pinsEdited(edits));
  };

export const addBoard =
  (edits: BoardEdits, locks: boolean, pasted: SharedSetup | null): Thunk<string> =>
  (dispatch, getState, { board, persistence }) => {
    // Disconnect first, or the previous board would count as used more recently than the new one.
    board.release();
    const id = uuid();
    const profile: BoardProfile = {
      ...edits,
      id,
      abilities: null,
      areOutputsHalted: false,
      key: locks ? newKey() : null,
      typedKey: null,
      formerKeys: [],
      lockSeen: null,
      // Becomes `lock` only once the key is saved, below, so that a crash cannot lock the user out.
      nextLockStep: locks ? 'ask' : null,
      isPasted: false,
      identity: null,
      epoch: null,
      isUnproven: false,
      lastConnectedAt: null,
      createdAt: timestamp(),
    };
    dispatch(boardAdded(profile));
    if (pasted) dispatch(applyPaste(profile, pasted));
    board.connect(id);
    void persistence.save().then((isSaved) => {
      const isLockUnknown = getState().boards[id]?.lockSeen === null;
      if (locks && isSaved && isLockUnknown) dispatch(lockEdited({ boardId: id, nextLockStep: 'lock' }));
    });
    return id;
  };

export const editBoard =
  (boardId: string, edits: Partial<BoardEdits>, pasted: SharedSetup | null = null): Thunk =>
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
      pasted || (phase.name === 'idle' ? phase.problem !== null && 'deviceId' in edits : isRetargeted);
    if (mustReconnect) board.release();
    dispatch(boardEdited({ profile, pins, forgotten: [...dropped, ...demoted] }));
    if (pasted) dispatch(applyPaste(profile, pasted));
    if (mustReconnect) board.connect(boardId);
  };

export const answerSetupQuestion =
  (boardId: string, question: SetupQuestion, whose: 'phone' | 'board'): Thunk =>
  (dispatch, getState, { board }) => {
    const { about, identity, epoch, conflicts } = question;
    if (about !== 'paste') {
      dispatch(anotherBoardAccepted({ boardId, identity: whose === 'phone' ? identity : null, epoch }));
    } else if (whose === 'phone') {
      dispatch(pasteAccepted({ boardId, ...question }));
    } else {
      const edits = selectPins(getState(), boardId).flatMap((before) => {
        const code = conflicts[before.pinKey];
        return code ? [{ before, after: withSetup(before, code) }] : [];
      });
      dispatch(pinsEdited(edits));
    }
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
  (dispatch, _, { board, persistence }) => {
    board.release();
    dispatch(allDataDeleted());
    return persistence.save();
  };

export const editPins =
  (changes: { pin: PinConfig; edits: PinEdits }[]): Thunk =>
  (dispatch, getState) => {
    const edited = changes.flatMap(({ pin: { boardId, pinKey }, edits }) => {
      const before = getState().pins[boardId]?.[pinKey];
      return before ? [{ before, after: editedPin(before, edits) }] : [];
    });
    dispatch(pinsEdited(edited));
  };
