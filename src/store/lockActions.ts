import { newKey } from '../model/key';
import { lockEdited } from '../reducers/events';
import { noticeRaised } from '../reducers/notice';
import { selectPhase } from '../reducers/selectors';
import type { Phase } from '../services/connection/machine';
import type { Thunk } from './thunk';

const failure = (text: string) => noticeRaised({ text, tone: 'error' });

const unconfirmed = (state: string) =>
  failure(`The board has not confirmed that it is ${state}. Check it in Edit board, while connected.`);

/** Locks the connected board with a new key. */
export const lockBoard =
  (boardId: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { board, persistence }) => {
    const phase = selectPhase(getState(), boardId);
    // The old key may be replaced only once the board is known to be unlocked.
    if (phase.name !== 'connected' || phase.abilities.isLocked) return;
    const key = newKey();
    dispatch(lockEdited({ boardId, key, nextLockStep: 'ask' }));
    // A key that a crash could still lose would lock its owner out.
    const isSaved = await persistence.save();
    // A second tap has replaced the key meanwhile.
    if (getState().boards[boardId]?.key !== key) return;
    if (!isSaved) dispatch(failure('The board was left unlocked, since its key could not be saved.'));
    else if (!(await board.changeLock(boardId, { kind: 'lock', key }))) dispatch(unconfirmed('locked'));
  };

export const unlockBoard =
  (boardId: string): Thunk<Promise<void>> =>
  async (dispatch, _, { board }) => {
    if (!(await board.changeLock(boardId, { kind: 'unlock' }))) dispatch(unconfirmed('unlocked'));
  };

export const leaveLock = (boardId: string) => lockEdited({ boardId, nextLockStep: null });

/** True once the board has confirmed that it is unlocked and has released its pins. */
export const clearBoard =
  (boardId: string): Thunk<Promise<boolean>> =>
  async (dispatch, _, { board }) => {
    const isCleared = await board.changeLock(boardId, { kind: 'clear' });
    if (!isCleared)
      dispatch(failure('The board has not confirmed that it is cleared, so nothing was deleted.'));
    return isCleared;
  };

/** Connects with that key, and tells how it ended. It becomes the profile's only once it has opened the board. */
export const tryKey =
  (boardId: string, typedKey: string): Thunk<Promise<Phase>> =>
  async (dispatch, getState, { board }) => {
    dispatch(lockEdited({ boardId, typedKey }));
    await board.open(boardId);
    await board.attemptEnded();
    return selectPhase(getState(), boardId);
  };
